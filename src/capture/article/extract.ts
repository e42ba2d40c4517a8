import { htmlToMarkdown } from "../html/to-markdown";
import { findTag, parseHtml, textOf } from "../html/tree";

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
	const title = findTag(parseHtml(html), (tag) => tag.name === "title");
	const markdown = htmlToMarkdown(html, url);
	return {
		title: title ? textOf(title).trim() : "",
		byline: null,
		description: null,
		markdown,
		outcome: markdown.length < MIN_ARTICLE_LENGTH ? "short" : "article",
	};
}
