import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { MAX_BODY_BYTES } from "@/src/types/entry";
import { OwnerError } from "./errors";
import { formatBytes } from "./format";

/** Refuses a text past the limit rather than cut it. One that came in longer may stay as long. */
export function requireFit(holder: string, text: string, earlier = ""): void {
	const allowed = Math.max(MAX_BODY_BYTES, utf8fromStringLoose(earlier).length);
	const excess = utf8fromStringLoose(text).length - allowed;
	if (excess > 0) {
		throw new OwnerError(`${holder} holds up to 2 MB. Shorten the text by ${formatBytes(excess)}.`);
	}
}
