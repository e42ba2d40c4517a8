import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import type { Library } from "@/src/stores/library";
import { MAX_BODY_BYTES } from "@/src/types/entry";
import { OwnerError } from "@/src/utils/errors";
import { formatBytes } from "@/src/utils/format";
import { reviseEntry } from "./entries";

const bytesOf = (text: string): number => utf8fromStringLoose(text).length;

/** Refuses a text past the limit rather than cut it. One that came in longer may stay as long. */
export function editBody(library: Library, id: string, bodyMd: string): Promise<void> {
	return reviseEntry(library, id, (current) => {
		const excess = bytesOf(bodyMd) - Math.max(MAX_BODY_BYTES, bytesOf(current.bodyMd));
		if (excess > 0) {
			throw new OwnerError(
				`An entry holds up to 2 MB. Shorten the text by ${formatBytes(excess)}.`,
			);
		}
		return { bodyMd };
	});
}
