import type { BlockElement } from "./elements";

const FROM_RIGHT = "\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC";
const FROM_LEFT = "A-Za-z\u00C0-\u052F\u0900-\u1FFF\u3040-\uD7AF";
const LETTER_FROM_RIGHT = new RegExp(`[${FROM_RIGHT}]`);
const WORD = new RegExp(`[${FROM_RIGHT}]+|[${FROM_LEFT}]+`, "g");
const NOT_WORDS = /`[^`]*`|\$[^$]*\$|\]\([^)]*\)|<[^>]*>|https?:\S*/g;
const SAMPLED_LENGTH = 300;
const SAMPLED_ELEMENTS = 40;

export const hasRightToLeft = (text: string): boolean => LETTER_FROM_RIGHT.test(text);

/** Whether inline Markdown starts in a script that runs from the right, or is mostly in one. */
export function isRightToLeft(text: string): boolean {
	const sample = text.slice(0, SAMPLED_LENGTH);
	if (!hasRightToLeft(sample)) return false;
	const words = (sample.replace(NOT_WORDS, " ").match(WORD) ?? []).map(hasRightToLeft);
	return words[0] || 2 * words.filter(Boolean).length > words.length;
}

/** Whether `element` goes on with the list or quote that `before` is in. */
export function sharesDirection(before: BlockElement | undefined, element: BlockElement): boolean {
	const [outer] = element.containers;
	if (!outer?.isFirstElement) return outer !== undefined;
	return outer.kind !== "quote" && outer.kind === before?.containers[0]?.kind;
}

/** The direction of the element at `first`, or of most of the list or quote that it starts. */
export function startsFromRight(elements: BlockElement[], first: number): boolean {
	let texts = 0;
	let fromRight = 0;
	for (let at = first; at < first + SAMPLED_ELEMENTS; at++) {
		const element = elements[at];
		if (!element || (at > first && !sharesDirection(elements[at - 1], element))) break;
		if (!("text" in element)) continue;
		texts++;
		if (isRightToLeft(element.text)) fromRight++;
	}
	// Latin words are commoner in Arabic text than the reverse, so a tie goes to the right.
	return fromRight > 0 && 2 * fromRight >= texts;
}
