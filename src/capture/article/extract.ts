import { finish, type Steps } from "@/src/utils/steps";
import { parseInSteps } from "../html/parse";
import { simplify } from "../html/simplify";
import { createTag, type Tag } from "../html/tree";
import { firstWords } from "../html/walk";
import { writeMarkdown } from "../html/writer";
import { findByline } from "./byline";
import { findContent } from "./content";
import { findHeadline, isOtherStory } from "./headline";
import { type Metadata, readMetadata } from "./metadata";
import { placeStreamedParts } from "./streamed";
import { callsItselfThread } from "./thread";
import type { Wall } from "./wall-phrases";
import { findWall, isOfWall, MAX_TEASER_LENGTH, MAX_WALL_LENGTH } from "./walls";

export interface Article {
	/** Plain text, like the byline and the description. Empty when the page names none. */
	title: string;
	byline: string | null;
	description: string | null;
	/** Empty behind a wall. */
	markdown: string;
	/** All that the page shows, before anything was chosen or cleaned. */
	original: string | null;
	/** "short" is under 200 characters, and "part" is what a paywall lets through. */
	outcome: "article" | "short" | "part" | Wall;
}

export const MIN_ARTICLE_LENGTH = 200;

/** Reads a page fetched from `url`. Throws `OwnerError` past the nesting limit. */
export function extractArticle(html: string, url: string): Article {
	return finish(extractInSteps(html, url));
}

export function* extractInSteps(html: string, url: string): Steps<Article> {
	const root = yield* parseInSteps(html);
	const metadata = yield* readMetadata(root, url);
	const isThread = callsItselfThread(metadata.types, url);
	if (html.includes('<template id="')) yield* placeStreamedParts(root);
	const footnotes = yield* simplify(root, { isPage: true });
	const original = yield* writeMarkdown(root.children, footnotes, metadata.baseUrl);
	const { title, heading } = yield* findHeadline(root, metadata, url);
	const pageByline = yield* findByline(root, heading, metadata);
	const isLive = metadata.types.includes("LiveBlogPosting");
	const page = { root, url, title, heading, description: metadata.description, isThread, isLive };
	const { nodes, main, author, isPart } = yield* findContent(page);

	const shown = createTag("div", nodes);
	const declared = yield* declaredBody(metadata, title, shown);
	const text = firstWords(declared ?? shown, MAX_WALL_LENGTH);
	const byline = (metadata.author ? pageByline : (author ?? pageByline)) || null;
	const description = metadata.description || null;
	const isSigned = byline !== null || metadata.isArticle;
	const isCut = (isPart && !declared) || (metadata.isPaid && text.length < MAX_TEASER_LENGTH);
	const found = { html, url, title, text, main, hasHeading: heading !== undefined, isSigned };
	const wall = !declared && findWall(found);
	if (wall) {
		const isOwn = (label: string): boolean => metadata.isArticle || !isOfWall(label);
		return {
			title: isOwn(title) ? title : "",
			byline,
			description: isOwn(metadata.description) ? description : null,
			markdown: "",
			original,
			outcome: metadata.isPlayer ? "short" : isCut ? "signIn" : wall,
		};
	}
	const isShort = text.length < MIN_ARTICLE_LENGTH;
	// The few words beside a player are its controls.
	const said = isShort && metadata.isPlayer && description ? [] : [declared ?? shown];
	const markdown = yield* writeMarkdown(said, footnotes, metadata.baseUrl);
	const outcome = isCut ? "part" : isShort ? "short" : "article";
	return { title, byline, description, markdown, original, outcome };
}

/** A page that leaves its text to a script may still give it whole in its linked data. */
function* declaredBody(
	{ body, headline }: Metadata,
	title: string,
	shown: Tag,
): Steps<Tag | undefined> {
	if (body === "" || isOtherStory(headline, title)) return undefined;
	const longerThan = 2 * firstWords(shown, body.length).length;
	if (body.length <= longerThan) return undefined;
	const markup = /<\/\w+>|<br/.test(body) ? body : body.replaceAll("<", "&lt;");
	const root = yield* parseInSteps(
		markup.includes("</p>") ? markup : markup.replaceAll("\n", "<br><br>"),
	);
	yield* simplify(root);
	return root.textLength > longerThan ? root : undefined;
}
