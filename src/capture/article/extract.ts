import { finish, type Steps } from "@/src/utils/steps";
import { simplify } from "../html/simplify";
import { createTag, parseHtml, parseInSteps, type Tag, wordsOf } from "../html/tree";
import { writeMarkdown } from "../html/writer";
import { findByline } from "./byline";
import { findContent } from "./content";
import { findHeadline, isOtherStory } from "./headline";
import { type Metadata, readMetadata } from "./metadata";
import { placeStreamedParts } from "./streamed";
import { callsItselfThread } from "./thread";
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
	return finish(extractInSteps(html, url));
}

export function* extractInSteps(html: string, url: string): Steps<Article> {
	const root = yield* parseInSteps(html);
	const metadata = yield* readMetadata(root, url);
	const isThread = callsItselfThread(metadata.types, url);
	if (html.includes('<template id="')) yield* placeStreamedParts(root);
	yield;
	const footnotes = yield* simplify(root, { isPage: true });
	yield;
	const { title, heading } = yield* findHeadline(root, metadata, url);
	const pageByline = yield* findByline(root, heading, metadata);
	const isLive = metadata.types.includes("LiveBlogPosting");
	const page = { root, url, title, heading, description: metadata.description, isThread, isLive };
	const { nodes, main, author } = yield* findContent(page);
	yield;

	const shown = createTag("div", nodes);
	const shownText = wordsOf(shown);
	const declared = yield* declaredBody(metadata, title, shownText.length * 2);
	const text = declared ? wordsOf(declared) : shownText;
	const byline = (metadata.author ? pageByline : (author ?? pageByline)) || null;
	const about = { title, byline, description: metadata.description || null };
	const isSigned = byline !== null || metadata.isArticle;
	if (!declared && isWall({ html, text, main, hasHeading: heading !== undefined, isSigned })) {
		return {
			...about,
			title: speaksAsWall(title) ? "" : title,
			markdown: "",
			outcome: metadata.isPlayer ? "short" : "blocked",
		};
	}
	yield;
	return {
		...about,
		markdown: yield* writeMarkdown([declared ?? shown], footnotes, metadata.baseUrl),
		outcome: text.length < MIN_ARTICLE_LENGTH ? "short" : "article",
	};
}

/** A page that leaves its text to a script may still give it whole in its linked data. */
function* declaredBody(
	{ body, headline }: Metadata,
	title: string,
	longerThan: number,
): Steps<Tag | undefined> {
	if (body.length <= longerThan || isOtherStory(headline, title)) return undefined;
	const markup = /<\/\w+>|<br/.test(body) ? body : body.replaceAll("<", "&lt;");
	const root = parseHtml(markup.includes("</p>") ? markup : markup.replaceAll("\n", "<br><br>"));
	yield* simplify(root);
	return root.textLength > longerThan ? root : undefined;
}
