import type { Steps } from "@/src/utils/steps";
import {
	ancestorsOf,
	BLOCKS,
	findTags,
	type HtmlNode,
	hasClass,
	isTag,
	lineOf,
	type Tag,
} from "../html/tree";
import { scanTags } from "../html/walk";
import { DATE } from "./boilerplate";
import type { Metadata } from "./metadata";

const MAX_BYLINE_LENGTH = 200;
const MAX_LABEL_LENGTH = 60;
const MIN_TEXT_LENGTH = 2000;
const AUTHOR_CLASS = /(?<!has-|no-|with-)(?:author|byline)|user-?_?name|creator|autor|auteur/i;
const INTRODUCTION =
	/^(?:(?:written|posted|published|text|words|about|the) ){0,2}(?:by|von|por|par|door|author|autor)\b:?\s*/i;
/** What stands beside a name, and is none. */
const CAPTION =
	/\b(?:author|auteur|autor|publisher|starter|posted|edited|updated)\b|:$|(?:^| )(?:on|at|in|am|vom|le|el)$/i;
const TYPED_BYLINE = /^(?:By|Von|Por|Par) [A-ZÀ-Þ]\S* [A-ZÀ-Þ].*[^.:]$/;

/** The author that the page declares, or else the one that it shows near the title. */
export function* findByline(
	root: Tag,
	heading: Tag | undefined,
	metadata: Metadata,
): Steps<string> {
	const declared = metadata.author.replace(INTRODUCTION, "");
	if (
		/^[^,]/.test(declared) &&
		declared !== metadata.siteName &&
		!CAPTION.test(declared) &&
		declared.length <= MAX_BYLINE_LENGTH
	) {
		return declared;
	}
	for (const around of heading ? ancestorsOf(heading, 5) : [root]) {
		const shown =
			(yield* findAuthor(around, /comment|related|sidebar/i)) ||
			lineOf((yield* scanTags(around, isTypedByline))[0] ?? "").replace(INTRODUCTION, "");
		// Beyond the part that holds the text, a name is someone else's.
		if (shown || around.textLength > MIN_TEXT_LENGTH) return shown;
	}
	return "";
}

export function isTypedByline(tag: Tag): boolean {
	const isLine = BLOCKS.has(tag.name) && tag.textLength < MAX_LABEL_LENGTH && tag.tagCount < 8;
	return isLine && TYPED_BYLINE.test(lineOf(tag));
}

/** The first name that markup calls an author's, outside the parts whose class matches `skip`. */
export function* findAuthor(within: Tag, skip?: RegExp): Steps<string> {
	const isSkipped = (tag: Tag): boolean =>
		skip !== undefined && hasClass(tag, skip) && tag.textLength < within.textLength / 2;
	const tags = yield* scanTags(within, (one) => isSkipped(one) || isAuthor(one));
	// A class may name a whole row of credits, so a tag that is marked as the author comes first.
	const marked = tags.flatMap((tag) =>
		isSkipped(tag) ? [] : isMarked(tag) ? tag : findTags(tag, isMarked),
	);
	for (const tag of [...marked, ...tags]) {
		const name = isSkipped(tag) ? undefined : labelsIn(tag).find(isName);
		if (name) return name;
	}
	return "";
}

function isAuthor(tag: Tag): boolean {
	if (tag.textLength > MAX_BYLINE_LENGTH || tag.tagCount > 60 || tag.name === "td") return false;
	return isMarked(tag) || hasClass(tag, AUTHOR_CLASS);
}

function isMarked({ attributes: { rel, itemprop } }: Tag): boolean {
	return rel === "author" || itemprop === "author";
}

export function isName(label: string): boolean {
	return (
		/[^\d\s#.,:/-]/.test(label) &&
		!/^[A-Z]{2}$/.test(label) &&
		label.split(" ").length <= 7 &&
		!DATE.test(label) &&
		!CAPTION.test(label)
	);
}

/** The short texts in a node, without the signs between them or a leading "By". */
export function labelsIn(node: HtmlNode): string[] {
	if (isTag(node)) return node.children.flatMap(labelsIn);
	const text = lineOf(node);
	if (text.length > MAX_LABEL_LENGTH) return [];
	const label = text.replace(/^[\s,·•»|-]+|[\s,·•»|-]+$/g, "").replace(INTRODUCTION, "");
	return label.length > 1 ? [label] : [];
}
