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

/** Nodes that are being walked, and how far. */
interface Level {
	nodes: HtmlNode[];
	at: number;
	visit: Visitor;
	done: Descent["done"];
	outer: Level | null;
}

const NODES_PER_STEP = 100;
/** A longer text is a step's work by itself. */
const TEXT_PER_STEP = 500;

/** Visits nodes in page order, in steps. Without a JIT, each call spared here counts for every node. */
export function* walk(roots: HtmlNode[], first: Visitor): Steps<void> {
	let [nodes, visit, at] = [roots, first, 0];
	let outer: Level | null = null;
	for (let count = 1; ; count++) {
		if (count % NODES_PER_STEP === 0) yield;
		if (at < nodes.length) {
			const node = nodes[at++] as HtmlNode;
			if (typeof node === "string" && node.length > TEXT_PER_STEP) yield;
			const inner = visit(node);
			if (inner === false) continue;
			outer = { nodes, at, visit, done: inner === true ? undefined : inner.done, outer };
			at = 0;
			if (inner === true) nodes = typeof node === "string" ? [] : node.children;
			else {
				nodes = inner.nodes;
				visit = inner.visit ?? visit;
			}
		} else {
			if (!outer) return;
			outer.done?.();
			({ nodes, at, visit, outer } = outer);
		}
	}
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
