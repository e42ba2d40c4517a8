import { type Steps, walkInSteps } from "@/src/utils/steps";
import { findTags, type HtmlNode, lineOf, type Tag } from "../html/tree";

/** Plain recursion is quicker, and a hundred such tags are still a short step. */
const SMALL_TAG_COUNT = 100;

/** The matching tags in page order, without looking inside them, in a tree of any size. */
export function* scanTags(within: Tag, matches: (tag: Tag) => boolean): Steps<Tag[]> {
	const found: Tag[] = [];
	yield* walkInSteps(within.children, (node) => {
		if (typeof node === "string") return undefined;
		if (matches(node)) found.push(node);
		else if (node.tagCount > SMALL_TAG_COUNT) return node.children;
		else findTags(node, matches, found);
		return undefined;
	});
	return found;
}

/** The first `length` characters of a node's words on one line. The rest is never read. */
export function firstWords(node: HtmlNode, length: number): string {
	let words = "";
	const fills = (inner: HtmlNode): boolean => {
		if (typeof inner !== "string") return inner.children.some(fills);
		const text = inner.trim();
		if (text) words += ` ${lineOf(text.slice(0, 2 * length))}`;
		return words.length > length;
	};
	fills(node);
	return words.slice(1, length + 1);
}
