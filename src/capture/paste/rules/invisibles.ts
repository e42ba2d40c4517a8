import type { Steps } from "@/src/utils/steps";
import { replaceInProse } from "../prose";

// Joiners and direction marks carry meaning, and so does the zero-width space that parts the
// words of Thai, Lao, Burmese and Khmer.
const MEANINGLESS = /[\0\ufeff\u2060\u00ad\ufffc]+|\u200b+/g;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]/;
const ODD_SPACE = /[\u00a0\u2002-\u200a\u202f]/g;
const MARKER = String.raw`(?:#{1,6}|[-*+>•]|\d{1,9}[.)])`;
const SPACE = String.raw`[ \u00a0\u2002-\u200a\u202f]`;
const BLOCK_START = new RegExp(`^[\u200e\u200f]?${SPACE}{0,40}(?:${MARKER}${SPACE}|$)`, "gm");

export function unifyLineEndings(text: string): string {
	return text.replace(/^\ufeff+/, "").replace(/\r\n?/g, "\n");
}

/** A fence behind an invisible character is no fence, so its code would be cleaned as prose. */
export function* exposeFences(text: string): Steps<string> {
	const hidden = /^[\ufeff\u200b\u200e\u200f\u2060]{1,4}(?=```)/gm;
	const isPlainFence = /^```/m;
	// Beside plain fences, the character may be there on purpose, to show a fence inside another.
	if (isPlainFence.test(text)) return yield* replaceInProse(text, hidden, () => "");
	return text.replace(hidden, "");
}

export function* dropInvisibles(text: string): Steps<string> {
	const visible = yield* replaceInProse(text, MEANINGLESS, ({ 0: run, index }) =>
		run[0] === "\u200b" && UNSPACED_SCRIPT.test(text.charAt(index - 1)) ? run : "",
	);
	return yield* replaceInProse(visible, /[\u2028\u2029]/g, () => "\n");
}

/** A no-break space stays in "10 km", but after `##` or `-` it stops the marker being one. */
export function* plainSpacesAtMarkers(text: string): Steps<string> {
	if (!/[\u00a0\u2002-\u200a\u202f\u200e\u200f]/.test(text)) return text;
	return yield* replaceInProse(text, BLOCK_START, ([start]) =>
		start.replace(/^[\u200e\u200f](?=.)/, "").replace(ODD_SPACE, " "),
	);
}
