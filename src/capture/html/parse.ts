import { decodeHTML } from "entities/decode";
import { Parser } from "htmlparser2";
import { OwnerError } from "@/src/utils/errors";
import type { Steps } from "@/src/utils/steps";
import { cutBetweenCharacters } from "@/src/utils/text";
import { BLOCKS, createTag, HEADINGS, MAX_DEPTH, names, type Tag } from "./tree";

const SLICE_LENGTH = 8000;
const LONGEST_ENTITY = 40;

const ENDED_BY_NEXT = names("p li td tr");
/** Inside these, markup is text or follows other rules. */
const ENCLAVES = names(`
	script style title textarea iframe noembed noframes xmp plaintext svg math template`);
const ORDINARY = names(`
	a b i em strong small span time code label br img meta link
	article aside div figure footer h1 h2 h3 h4 h5 h6 header li nav ol p section td tr ul`);
const EMPTY = names("br img meta link");
const TAG_NAME = /[a-z][a-z\d]*/y;
const ATTRIBUTE = /[ \t\n]+([a-z][a-z\d:-]*)="|[ \t\n]*\/?>/y;

/** Builds the tree of a page or a fragment. Its depth is capped, so walks over it may recurse. */
export function* parseInSteps(html: string): Steps<Tag> {
	const builder = new TreeBuilder();
	for (let start = 0; start < html.length; ) {
		const slice = sliceFrom(html, start);
		start += slice.length;
		builder.read(slice.replaceAll("\r\n", "\n").replaceAll("\r", "\n"));
		yield;
	}
	return builder.finish();
}

/**
 * Reads the ordinary, well-nested tags that make up most of a page, which without a JIT cost the
 * parser several times as much. The parser gets all the others, and does every repair.
 */
class TreeBuilder {
	private root = createTag("#root", []);
	private open = this.root;
	private depth = 0;
	/** The tags that are open to the parser's mind. Some have been closed here already. */
	private unclosed: Tag[] = [];
	/** How many of the last of those the parser has yet to be told of. */
	private untold = 0;
	private enclave: Tag | null = null;
	private givenLength = 0;
	private parser = new Parser(
		{
			onopentag: (name, attributes) => this.untold === 0 && this.openTag(name, attributes),
			ontext: (text) => this.addText(text),
			onclosetag: () => this.closeTag(),
		},
		// Left to itself, the tokenizer would inspect every character in search of entities.
		{ decodeEntities: false, detachStrings: false },
	);

	read(html: string): void {
		for (let at = 0; at < html.length; ) {
			const isBetweenTags = this.parser.startIndex === this.givenLength;
			if (isBetweenTags && !this.enclave) at = this.readOrdinary(html, at);
			if (at === html.length) return;
			if (this.untold > 0) {
				this.give(
					this.unclosed
						.slice(-this.untold)
						.map(({ name }) => `<${name}>`)
						.join(""),
				);
				this.untold = 0;
			}
			const last = this.enclave ? indexOrEnd(html, `</${this.enclave.name}`, at) : at;
			const end = indexOrEnd(html, "<", last + 1);
			this.give(html.slice(at, end));
			at = end;
		}
	}

	finish(): Tag {
		this.parser.end();
		while (this.open.parent) this.close();
		return this.root;
	}

	private give(html: string): void {
		this.givenLength += html.length;
		this.parser.write(html);
	}

	/** Gives the place of the first tag that is for the parser. */
	private readOrdinary(html: string, from: number): number {
		for (let at = from; ; ) {
			const start = indexOrEnd(html, "<", at);
			if (start > at) this.addText(html.slice(at, start));
			at = html[start + 1] === "/" ? this.readEndTag(html, start) : this.readTag(html, start);
			if (at === start) return start;
		}
	}

	private readTag(html: string, start: number): number {
		TAG_NAME.lastIndex = start + 1;
		if (!TAG_NAME.test(html)) return start;
		const name = html.slice(start + 1, TAG_NAME.lastIndex);
		const outer = this.unclosed[this.unclosed.length - 1]?.name ?? "";
		if (!ORDINARY.has(name) || mayEnd(outer, name)) return start;
		const attributes: Tag["attributes"] = {};
		for (let at = TAG_NAME.lastIndex; at > 0; ) {
			ATTRIBUTE.lastIndex = at;
			const found = ATTRIBUTE.exec(html);
			if (!found) break;
			const end = ATTRIBUTE.lastIndex;
			if (found[1] === undefined) {
				this.openTag(name, attributes);
				if (EMPTY.has(name)) this.closeTag();
				else this.untold++;
				return end;
			}
			at = html.indexOf('"', end) + 1;
			attributes[found[1]] ??= html.slice(end, at - 1);
		}
		return start;
	}

	private readEndTag(html: string, start: number): number {
		const name = this.untold > 0 && this.unclosed[this.unclosed.length - 1]?.name;
		if (!name || !html.startsWith(name, start + 2) || html[start + 2 + name.length] !== ">")
			return start;
		this.untold--;
		this.closeTag();
		return start + name.length + 3;
	}

	private openTag(name: string, attributes: Tag["attributes"]): void {
		if (ENDED_BY_NEXT.has(name))
			for (let count = unendedSince(this.open, name); count > 0; count--) this.close();
		if (++this.depth > MAX_DEPTH) {
			throw new OwnerError(`This page is nested more than ${MAX_DEPTH} levels deep.`);
		}
		const parent = this.open;
		this.open = { name, attributes, children: [], parent, textLength: 0, tagCount: 0 };
		parent.children.push(this.open);
		this.unclosed.push(this.open);
		if (ENCLAVES.has(name)) this.enclave ??= this.open;
	}

	private addText(text: string): void {
		const { open } = this;
		const isProse = open.name !== "script" && open.name !== "style";
		const decoded = isProse && text.includes("&") ? decodeHTML(text) : text;
		open.children.push(decoded);
		if (isProse) open.textLength += decoded.trim().length;
	}

	private closeTag(): void {
		const tag = this.unclosed.pop();
		if (tag === this.enclave) this.enclave = null;
		if (tag === this.open) this.close();
	}

	private close(): void {
		const { open } = this;
		const { parent } = open;
		if (!parent) return;
		// A list that grew has room for many more, which would be most of a large page's memory.
		open.children = open.children.slice();
		parent.textLength += open.textLength;
		parent.tagCount += open.tagCount + 1;
		this.open = parent;
		this.depth--;
	}
}

function indexOrEnd(text: string, part: string, from: number): number {
	const at = text.indexOf(part, from);
	return at < 0 ? text.length : at;
}

/** Whether an ordinary tag might end the one that it starts in, as a list does a paragraph. */
function mayEnd(outer: string, name: string): boolean {
	if (name === "td") return outer !== "tr";
	if (name === "tr") return outer !== "tbody" && outer !== "table";
	if (name === outer) return name !== "div" && name !== "span";
	return (outer === "p" || HEADINGS.has(outer)) && BLOCKS.has(name);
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
