import {
	BLOCKS,
	erase,
	findTag,
	HEADINGS,
	type HtmlNode,
	hasClass,
	isTag,
	rewrite,
	type Tag,
	wordsOf,
} from "../html/tree";
import { Furniture } from "./furniture";
import type { Part } from "./part";

const FORUM_LABEL = /^(?:(?:last )?edited .*\d|\{\{.*\}\}$)/i;
const KEY_LENGTH = 24;
const MAX_QUOTE_LENGTH = 70;
const MAX_CONTROL_LENGTH = 60;

/** Erases the forum's own additions from posts, which otherwise stay as written, links and all. */
export function cleanPosts(bodies: Part[]): void {
	/** The start of each text in the posts so far. */
	const said = new Set<string>();

	function clean(parent: Part, body: Part): void {
		for (const part of parent.children) {
			const { tag } = part;
			if (isAddition(part, body)) erase(tag);
			else if (tag.name === "blockquote" && tag.tagCount < 200 && repeats(tag)) shorten(tag);
			else if (hasClass(tag, /onebox|unfurl|link-?preview/i)) keepLink(tag);
			else clean(part, body);
		}
	}

	function repeats(quote: Tag): boolean {
		let balance = 0;
		for (const text of textsIn(quote))
			balance += said.has(keyOf(text)) ? text.length : -text.length;
		return balance > 0;
	}

	for (const body of bodies) {
		clean(body, body);
		for (const text of textsIn(body.tag)) said.add(keyOf(text));
	}
}

function isAddition(part: Part, body: Part): boolean {
	const { tag, furniture, text, prose, ownText, parent } = part;
	const isInSentence = !BLOCKS.has(tag.name) && (parent?.ownText ?? 0) > 40;
	if (furniture >= Furniture.likely) return !isInSentence && prose <= body.prose * 2;
	if (text === 0 || text > MAX_CONTROL_LENGTH || tag.tagCount > 10) return false;
	if (findTag(tag, ({ name }) => name === "pre" || name === "img")) return false;
	if (furniture && prose === 0 && BLOCKS.has(tag.name)) return true;
	const isButton = ({ attributes }: Tag): boolean => attributes.href === "#";
	return ownText > 0 && (findTag(tag, isButton) !== undefined || FORUM_LABEL.test(wordsOf(tag)));
}

function textsIn(node: HtmlNode, texts: string[] = []): string[] {
	if (!isTag(node)) texts.push(node.trim());
	else for (const child of node.children) textsIn(child, texts);
	return texts;
}

/** Quoting may change straight quotation marks to curly ones. */
function keyOf(text: string): string {
	return text.slice(0, KEY_LENGTH).replace(/[‘’“”"']/g, "");
}

/** A post that is quoted whole stands above already, so its opening words are enough. */
function shorten(quote: Tag): void {
	const words = wordsOf(quote);
	if (words.length <= MAX_QUOTE_LENGTH) return;
	const opening = words.slice(0, MAX_QUOTE_LENGTH).replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, "");
	rewrite(quote, "blockquote", {}, `${opening}…`);
}

/** The preview of a link stands for the link that its author wrote. */
function keepLink(preview: Tag): void {
	const heading = findTag(preview, ({ name }) => HEADINGS.has(name));
	const link = heading && findTag(heading, ({ name }) => name === "a");
	if (link) Object.assign(preview, { name: "p", children: [link] });
}
