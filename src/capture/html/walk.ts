import { type Steps, walkInSteps } from "@/src/utils/steps";
import { findTags, type HtmlNode, lineOf, type Tag } from "./tree";

/** True goes on into a tag's children, and false passes over them. */
export type Visitor = (node: HtmlNode) => Descent | boolean;

/** Nodes to walk before the next sibling. */
export interface Descent {
	nodes: HtmlNode[];
	/** Takes over for these nodes and all inside them. */
	visit?: Visitor;
	done?: () => void;
}

/** Visits nodes in page order, in steps. */
export function walk(nodes: HtmlNode[], first: Visitor): Steps<void> {
	const visitors: Visitor[] = [];
	const endings: Descent["done"][] = [];
	let visit = first;

	function enter(node: HtmlNode): HtmlNode[] | undefined {
		const inner = visit(node);
		if (inner === false) return undefined;
		visitors.push(visit);
		endings.push(inner === true ? undefined : inner.done);
		if (inner === true) return typeof node === "string" ? [] : node.children;
		visit = inner.visit ?? visit;
		return inner.nodes;
	}

	return walkInSteps(nodes, enter, () => {
		visit = visitors.pop() ?? first;
		endings.pop()?.();
	});
}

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
