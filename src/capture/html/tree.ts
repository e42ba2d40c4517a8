import { decodeHTMLAttribute } from "entities/decode";

export interface Tag {
	name: string;
	/** As written, entities included. `attributeOf` decodes one. */
	attributes: Record<string, string | undefined>;
	children: HtmlNode[];
	parent: Tag | null;
	/** The characters of text inside it when parsed. */
	textLength: number;
	/** The tags inside it when parsed. Rules look only into small tags, which keeps them linear. */
	tagCount: number;
	/** What a selection shows here, once a rule has dropped it as clutter or given it another form. */
	shown?: HtmlNode[];
}

export type HtmlNode = Tag | string;

export const MAX_DEPTH = 512;

export function names(list: string): Set<string> {
	return new Set(list.trim().split(/\s+/));
}

export const HEADINGS = names("h1 h2 h3 h4 h5 h6");

export const BLOCKS = names(`
	address article aside blockquote body caption center dd details div dl dt fieldset figcaption
	figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav noscript ol p pre
	section summary table tbody td tfoot th thead tr ul`);

export function createTag(name: string, children: HtmlNode[]): Tag {
	return { name, attributes: {}, children, parent: null, textLength: 0, tagCount: 0 };
}

/** Turns a tag into another in place. */
export function rewrite(tag: Tag, name: string, attributes: Tag["attributes"], text: string): void {
	Object.assign(tag, { name, attributes, children: [text], textLength: text.length, tagCount: 0 });
}

/** Leaves nothing of a tag. Its parent's list stays as it is, so a walk over that goes on. */
export function erase(tag: Tag): void {
	rewrite(tag, "#erased", {}, "");
}

/** Erases a tag and declares that its words may be missing where they stood. */
export function dropClutter(tag: Tag): void {
	tag.shown ??= tag.children;
	erase(tag);
}

export function isTag(node: HtmlNode | undefined): node is Tag {
	return typeof node === "object";
}

export function attributeOf(tag: Tag, name: string): string {
	const value = tag.attributes[name] ?? "";
	return (value.includes("&") ? decodeHTMLAttribute(value) : value).trim();
}

export function hasClass(tag: Tag, pattern: RegExp): boolean {
	const classes = tag.attributes.class;
	return classes !== undefined && pattern.test(classes);
}

/** `edge` is put wherever a tag begins or ends. */
export function textOf(node: HtmlNode, edge = ""): string {
	if (typeof node === "string") return node;
	if (node.name === "br") return "\n";
	let text = edge;
	for (const child of node.children) text += textOf(child, edge);
	return text + edge;
}

export function lineOf(node: HtmlNode): string {
	return singleSpaced(textOf(node)).trim();
}

/** Its text on one line, with a space wherever a tag begins or ends. */
export function wordsOf(node: HtmlNode): string {
	return singleSpaced(textOf(node, " ")).trim();
}

export function singleSpaced(text: string): string {
	return text.replace(/\s{2,}|[^\S ]/g, " ");
}

/** The first matching tag, at most `levels` down. A rule that every tag may trigger sets a limit. */
export function findTag(
	within: Tag,
	matches: (tag: Tag) => boolean,
	levels = Number.POSITIVE_INFINITY,
): Tag | undefined {
	if (levels === 0) return undefined;
	for (const child of within.children) {
		if (typeof child === "string") continue;
		const found = matches(child) ? child : findTag(child, matches, levels - 1);
		if (found) return found;
	}
	return undefined;
}

/** The matching tags in page order, without looking inside them. */
export function findTags(within: Tag, matches: (tag: Tag) => boolean, found: Tag[] = []): Tag[] {
	const { children } = within;
	// Without a JIT, an iterator for each tag would be most of the work.
	for (let at = 0; at < children.length; at++) {
		const child = children[at];
		if (typeof child !== "object") continue;
		if (matches(child)) found.push(child);
		else findTags(child, matches, found);
	}
	return found;
}

/** The first nodes inside a tag, in page order. A rule judges a tag of any size by these. */
export function firstNodes(within: Tag, limit: number, found: HtmlNode[] = []): HtmlNode[] {
	for (const child of within.children) {
		if (found.length >= limit) break;
		found.push(child);
		if (typeof child !== "string") firstNodes(child, limit, found);
	}
	return found;
}

export const firstTags = (within: Tag, limit = 100): Tag[] =>
	firstNodes(within, limit).filter(isTag);

/** Where the last search among a tag's children ended, since they are mostly met in order. */
const places = new WeakMap<Tag, number>();

/** A tag's index among its parent's children. */
export function placeOf(tag: Tag): number {
	const { parent } = tag;
	if (!parent) return 0;
	const ahead = parent.children.indexOf(tag, places.get(parent));
	const at = ahead < 0 ? Math.max(0, parent.children.indexOf(tag)) : ahead;
	places.set(parent, at);
	return at;
}

/** The tags around a tag, nearest first. */
export function ancestorsOf(tag: Tag, limit = MAX_DEPTH): Tag[] {
	const ancestors: Tag[] = [];
	for (let above = tag.parent; above && ancestors.length < limit; above = above.parent) {
		ancestors.push(above);
	}
	return ancestors;
}
