import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import type { Coordinates } from "@/src/types/coordinates";
import { toSixDecimals } from "@/src/utils/coordinates";
import { addBlock } from "./blocks";

export function addTextBlock(library: Library, entryId: string, text: string): Promise<Block> {
	return addBlock(library, entryId, { type: "text", text });
}

export function addLocationBlock(
	library: Library,
	entryId: string,
	{ lat, lng }: Coordinates,
): Promise<Block> {
	return addBlock(library, entryId, {
		type: "location",
		lat: toSixDecimals(lat),
		lng: toSixDecimals(lng),
	});
}
