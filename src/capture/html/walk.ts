import { type Steps, walkInSteps } from "@/src/utils/steps";
import type { HtmlNode } from "./tree";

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
