import { simplify } from "../html/simplify";
import { ancestorsOf, createTag, parseHtml, type Tag, wordsOf } from "../html/tree";
import { writeMarkdown } from "../html/writer";
import { findByline } from "./byline";
import { articleContent, threadContent } from "./content";
import { findHeadline } from "./headline";
import { readMetadata } from "./metadata";
import { placeStreamedParts } from "./streamed";
import { isThread } from "./thread";
import { isWall } from "./walls";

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
	const thread = isThread(root, metadata.types, url);
	if (html.includes('<template id="')) placeStreamedParts(root);
	const footnotes = simplify(root);
	const headline = findHeadline(root, metadata, url);
	const { title, heading } = headline;
	const byline = findByline(root, heading, metadata);
	const { nodes, main, author } =
		(thread && threadContent(root, headline, url)) || articleContent(root, headline, url);

	const text = wordsOf(createTag("div", nodes));
	const around = [main.tag, ...ancestorsOf(main.tag)];
	const hasArticleMarks =
		heading !== undefined &&
		main.trust === 1 &&
		(metadata.isArticle ||
			byline !== "" ||
			author !== undefined ||
			around.some(({ name }) => name === "article"));
	const description = metadata.description || null;
	const isNotice = main.trust < 1 && around.some(isConsentNotice);
	if (text === "" || isNotice || isWall(text, hasArticleMarks)) {
		return {
			title: isWall(title, false) ? "" : title,
			byline: null,
			description,
			markdown: "",
			outcome: "blocked",
		};
	}
	return {
		title,
		byline: (metadata.author && byline) || author || byline || null,
		description,
		markdown: writeMarkdown(nodes, footnotes, metadata.baseUrl),
		outcome: text.length < MIN_ARTICLE_LENGTH ? "short" : "article",
	};
}

function isConsentNotice(tag: Tag): boolean {
	return (
		tag.name !== "body" &&
		/cookie|consent|gdpr|onetrust/i.test(`${tag.attributes.class} ${tag.attributes.id}`)
	);
}
