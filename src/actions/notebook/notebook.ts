import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import type { Coordinates } from "@/src/utils/coordinates";
import { toSixDecimals } from "@/src/utils/coordinates";
import { getEntry } from "../entries/entries";
import { addBlock, getBlocks } from "./blocks";

export interface Notebook {
	entry: Entry | null;
	blocks: Block[];
}

export async function getNotebook(library: Library, id: string): Promise<Notebook> {
	const [entry, blocks] = await Promise.all([getEntry(library, id), getBlocks(library, id)]);
	return { entry: entry?.kind === "notebook" ? entry : null, blocks };
}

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
