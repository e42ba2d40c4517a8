import { type Steps, walkInSteps } from "@/src/utils/steps";
import {
	BLOCKS,
	erase,
	findTag,
	HEADINGS,
	type HtmlNode,
	hasClass,
	isTag,
	lineOf,
	rewrite,
	type Tag,
	wordsOf,
} from "../html/tree";
import { Boilerplate } from "./boilerplate";
import { isName } from "./byline";
import { keyOf } from "./headline";
import { type Part, walkParts } from "./part";

const FORUM_LABEL = /^(?:(?:last )?edited .*\d|\{\{.*\}\}$)/i;
const MAX_QUOTE_LENGTH = 70;
const MAX_LABEL_LENGTH = 50;
const MAX_QUOTE_TAGS = 200;
const MAX_CONTROL_LENGTH = 60;

/** Erases the forum's own additions from posts, which otherwise stay as written, links and all. */
export function* cleanPosts(bodies: Part[]): Steps<void> {
	/** Each text in the posts so far. */
	const said = new Set<string>();
	for (const body of bodies) {
		yield* walkParts(body.children, (part) => {
			const { tag } = part;
			if (isAddition(part, body)) erase(tag);
			else if (hasClass(tag, /onebox|unfurl|link-?preview/i)) keepLink(tag);
			else return !(tag.name === "blockquote" && shortened(tag, said));
			return false;
		});
		yield* walkInSteps(body.tag.children, (node) => {
			if (!isTag(node)) said.add(keyOf(node));
			else if (isForumLabel(node)) erase(node);
			else return node.children;
			return undefined;
		});
		yield;
	}
}

function isForumLabel(tag: Tag): boolean {
	if (tag.textLength > MAX_CONTROL_LENGTH || tag.tagCount > 10) return false;
	const isCode = ({ name }: Tag): boolean => name === "pre" || name === "code";
	return FORUM_LABEL.test(wordsOf(tag)) && !isCode(tag) && !findTag(tag, isCode);
}

function isAddition(part: Part, body: Part): boolean {
	const { tag, boilerplate, text, prose, ownText, parent } = part;
	const isInSentence = !BLOCKS.has(tag.name) && (parent?.ownText ?? 0) > 40;
	if (boilerplate >= Boilerplate.likely) return !isInSentence && prose <= body.prose * 2;
	if (text === 0 || text > MAX_CONTROL_LENGTH || tag.tagCount > 10) return false;
	if (findTag(tag, ({ name }) => name === "pre" || name === "img")) return false;
	if (boilerplate && prose === 0 && BLOCKS.has(tag.name)) return true;
	const isButton = ({ attributes }: Tag): boolean => attributes.href === "#";
	return ownText > 0 && findTag(tag, isButton) !== undefined;
}

function textsIn(node: HtmlNode, texts: string[] = []): string[] {
	if (!isTag(node)) texts.push(node.trim());
	else for (const child of node.children) textsIn(child, texts);
	return texts;
}

/** Cuts the quote of a post that stands above down to whose it is and how it begins. */
function shortened(quote: Tag, said: Set<string>): boolean {
	const texts = quote.tagCount < MAX_QUOTE_TAGS ? textsIn(quote).filter(keyOf) : [];
	const repeated = lineOf(texts.filter((text) => said.has(keyOf(text))).join(" "));
	// An excerpt was chosen, and a changed quote says something new. Only its labels may differ.
	const isNew = (text: string): boolean => text.length > MAX_LABEL_LENGTH && !said.has(keyOf(text));
	const isMostlyRepeated = repeated.length > Math.max(MAX_QUOTE_LENGTH, texts.join(" ").length / 2);
	if (!isMostlyRepeated || texts.some(isNew)) return false;
	const labels = texts.slice(
		0,
		texts.findIndex((text) => said.has(keyOf(text))),
	);
	const name = labels.map((label) => lineOf(label).replace(/:$/, "")).find(isName);
	const source = name ? `${name}: ` : "";
	const opening = repeated.slice(0, MAX_QUOTE_LENGTH).replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, "");
	rewrite(quote, "blockquote", {}, `${source}${opening}…`);
	return true;
}

/** The preview of a link stands for the link that its author wrote. */
function keepLink(preview: Tag): void {
	const heading = findTag(preview, ({ name }) => HEADINGS.has(name));
	const link = heading && findTag(heading, ({ name }) => name === "a");
	if (link) Object.assign(preview, { name: "p", children: [link] });
}
