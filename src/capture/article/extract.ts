import { simplify } from "../html/simplify";
import { createTag, parseHtml, wordsOf } from "../html/tree";
import { writeMarkdown } from "../html/writer";
import { findByline } from "./byline";
import { articleContent, threadContent } from "./content";
import { findHeadline } from "./headline";
import { readMetadata } from "./metadata";
import { placeStreamedParts } from "./streamed";
import { isThread } from "./thread";
import { isWall, speaksAsWall } from "./walls";

export interface Article {
	/** Plain text, like the byline and the description. Empty when the page names none. */
	title: string;
	byline: string | null;
	description: string | null;
	/** Empty when the page is blocked. */
	markdown: string;
	/** "short" is under 200 characters. "blocked" is a consent wall, a challenge or a script's shell. */
	outcome: "article" | "short" | "blocked";
}

const MIN_ARTICLE_LENGTH = 200;

/** Reads a page fetched from `url`. Throws `OwnerError` past the nesting limit. */
export function extractArticle(html: string, url: string): Article {
	const root = parseHtml(html);
	const metadata = readMetadata(root, url);
	const mayBeThread = isThread(root, metadata.types, url);
	if (html.includes('<template id="')) placeStreamedParts(root);
	const footnotes = simplify(root);
	const { title, heading } = findHeadline(root, metadata, url);
	const pageByline = findByline(root, heading, metadata);
	const page = { root, url, title, heading, description: metadata.description };
	const { nodes, main, author } = (mayBeThread && threadContent(page)) || articleContent(page);

	const byline = (metadata.author ? pageByline : author) || pageByline || null;
	const about = { title, byline, description: metadata.description || null };
	const text = wordsOf(createTag("div", nodes));
	const isSigned = byline !== null || metadata.isArticle;
	if (isWall({ html, text, main, hasHeading: heading !== undefined, isSigned })) {
		return {
			...about,
			title: speaksAsWall(title) ? "" : title,
			markdown: "",
			outcome: metadata.isPlayer ? "short" : "blocked",
		};
	}
	return {
		...about,
		markdown: writeMarkdown(nodes, footnotes, metadata.baseUrl),
		outcome: text.length < MIN_ARTICLE_LENGTH ? "short" : "article",
	};
}
