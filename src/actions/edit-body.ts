import type { Library } from "@/src/stores/library";
import { requireFit } from "@/src/utils/text-limit";
import { reviseEntry } from "./entries";

export function editBody(library: Library, id: string, bodyMd: string): Promise<void> {
	return reviseEntry(library, id, (current) => {
		requireFit("An entry", bodyMd, current.bodyMd);
		return { bodyMd };
	});
}
