import { decodeHTML } from "entities/decode";
import { Parser } from "htmlparser2";
import { OwnerError } from "@/src/utils/errors";
import type { Steps } from "@/src/utils/steps";
import { cutBetweenCharacters } from "@/src/utils/text";
import { BLOCKS, createTag, MAX_DEPTH, names, type Tag } from "./tree";

const SLICE_LENGTH = 8000;
const LONGEST_ENTITY = 40;

const ENDED_BY_NEXT = names("p li td tr");

/** Builds the tree of a page or a fragment. Its depth is capped, so walks over it may recurse. */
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
