import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { Parser } from "htmlparser2";
import { OwnerError } from "@/src/utils/errors";
import { finish, type Steps } from "@/src/utils/steps";
import { cutBetweenCharacters } from "@/src/utils/text";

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

const MAX_DEPTH = 512;
const SLICE_LENGTH = 8000;
const LONGEST_ENTITY = 40;

export function names(list: string): Set<string> {
	return new Set(list.trim().split(/\s+/));
}

export const HEADINGS = names("h1 h2 h3 h4 h5 h6");

export const BLOCKS = names(`
	address article aside blockquote body caption center dd details div dl dt fieldset figcaption
	figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav noscript ol p pre
	section summary table tbody td tfoot th thead tr ul`);

const ENDED_BY_NEXT = names("p li td tr");

/** Builds the tree of a page or a fragment. Its depth is capped, so walks over it may recurse. */
export function parseHtml(html: string): Tag {
	return finish(parseInSteps(html));
}

export function* parseInSteps(html: string): Steps<Tag> {
	const root = createTag("#root", []);
	/** The tags that the parser holds open. Some have been closed here already. */
	const unclosed: Tag[] = [];
	let open = root;
	let depth = 0;

	function close(): void {
		const { parent } = open;
		if (!parent) return;
		// A list that grew has room for many more, which would be most of a large page's memory.
		open.children = open.children.slice();
		parent.textLength += open.textLength;
		parent.tagCount += open.tagCount + 1;
		open = parent;
		depth--;
	}

	function onopentag(name: string, attributes: Tag["attributes"]): void {
		if (ENDED_BY_NEXT.has(name))
			for (let count = unendedSince(open, name); count > 0; count--) close();
		if (++depth > MAX_DEPTH) {
			throw new OwnerError(`This page is nested more than ${MAX_DEPTH} levels deep.`);
		}
		const tag: Tag = { name, attributes, children: [], parent: open, textLength: 0, tagCount: 0 };
		open.children.push(tag);
		unclosed.push(tag);
		open = tag;
	}

	function ontext(text: string): void {
		const isProse = open.name !== "script" && open.name !== "style";
		const decoded = isProse && text.includes("&") ? decodeHTML(text) : text;
		open.children.push(decoded);
		if (isProse) open.textLength += decoded.trim().length;
	}

	function onclosetag(): void {
		if (unclosed.pop() === open) close();
	}

	// Left to itself, the tokenizer would inspect every character in search of entities.
	const options = { decodeEntities: false, detachStrings: false };
	const parser = new Parser({ onopentag, ontext, onclosetag }, options);
	for (let start = 0; start < html.length; ) {
		const slice = sliceFrom(html, start);
		start += slice.length;
		parser.write(slice.replaceAll("\r\n", "\n").replaceAll("\r", "\n"));
		yield;
	}
	parser.end();
	return root;
}

/** Ends before a tag if it can. A longer text is cut where no entity or character is split. */
function sliceFrom(html: string, start: number): string {
	const slice = html.slice(start, start + SLICE_LENGTH);
	if (slice.length < SLICE_LENGTH) return slice;
	for (const sign of "<\r\n &") {
		const end = slice.lastIndexOf(sign);
		if (end > (sign === "<" ? 0 : LONGEST_ENTITY)) return slice.slice(0, end);
	}
	return cutBetweenCharacters(slice, SLICE_LENGTH - 2);
}

/** How many tags a new paragraph, item or cell closes. The parser misses the last one behind a `<font>`. */
function unendedSince(open: Tag, name: string): number {
	let count = 1;
	for (let tag: Tag | null = open; tag && count <= 8; tag = tag.parent, count++) {
		if (tag.name === name) return count;
		if (BLOCKS.has(tag.name) && tag.name !== "p" && !(name === "tr" && tag.name === "td")) break;
	}
	return 0;
}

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
	return decodeHTMLAttribute(tag.attributes[name] ?? "").trim();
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
	for (const child of within.children) {
		if (typeof child === "string") continue;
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
