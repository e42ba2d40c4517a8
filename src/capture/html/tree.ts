import { Parser } from "htmlparser2";
import { OwnerError } from "@/src/utils/errors";

export interface Tag {
	name: string;
	attributes: Record<string, string | undefined>;
	children: HtmlNode[];
	parent: Tag | null;
}

export type HtmlNode = Tag | string;

const MAX_DEPTH = 512;

/** Builds the tree of a page or a fragment. Every walk over it may recurse, since depth is capped. */
export function parseHtml(html: string): Tag {
	const root: Tag = { name: "#root", attributes: {}, children: [], parent: null };
	let open = root;
	let depth = 0;
	new Parser({
		onopentag(name, attributes): void {
			if (++depth > MAX_DEPTH) {
				throw new OwnerError(`This page is nested more than ${MAX_DEPTH} levels deep.`);
			}
			const tag: Tag = { name, attributes, children: [], parent: open };
			open.children.push(tag);
			open = tag;
		},
		ontext(text): void {
			open.children.push(text);
		},
		onclosetag(): void {
			depth--;
			open = open.parent ?? root;
		},
	}).end(html);
	return root;
}

export function textOf(node: HtmlNode): string {
	return typeof node === "string" ? node : node.children.map(textOf).join("");
}

export function findTag(within: Tag, matches: (tag: Tag) => boolean): Tag | undefined {
	for (const child of within.children) {
		if (typeof child === "string") continue;
		const found = matches(child) ? child : findTag(child, matches);
		if (found) return found;
	}
	return undefined;
}
