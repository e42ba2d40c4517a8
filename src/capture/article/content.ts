import { ancestorsOf, erase, type HtmlNode, type Tag } from "../html/tree";
import { findLead } from "./lead";
import { findMainPart } from "./main-part";
import { prune, pruneFurniture } from "./prune";
import { type Part, survey } from "./survey";
import { findPosts, postNodes } from "./thread";
import { trimEdges } from "./trim";

/** A simplified page, and what is known of it so far. */
interface Page {
	root: Tag;
	url: string;
	title: string;
	heading: Tag | undefined;
	description: string;
}

interface Content {
	nodes: HtmlNode[];
	/** The part that holds the most of it, or its start. */
	main: Part;
	/** Who began a thread. */
	author?: string;
}

const MIN_OPENING_LENGTH = 80;

/** The page's article, without its title. */
export function articleContent(page: Page): Content {
	const { parts, top } = surveyPage(page, false);
	const main = findMainPart(parts, top) ?? parts[0];
	trimEdges(prune(main), main, top, page.title);
	const lead = top ? findLead(parts, top, main, page.description) : [];
	if (page.heading) erase(page.heading);
	return { nodes: [...lead, main.tag], main };
}

/** The posts of a thread, or undefined when none are found. */
export function threadContent(page: Page): Content | undefined {
	const { parts, top } = surveyPage(page, true);
	const posts = findPosts(parts);
	const [first] = posts;
	if (!first) return undefined;
	for (const { body } of posts) pruneFurniture(body);
	if (page.heading) erase(page.heading);
	const nodes = posts.flatMap(postNodes);

	// The opening post may be built unlike the replies.
	const start = first.frame.order;
	const above = parts.slice(top?.end ?? start, start).filter(({ end }) => end <= start);
	const opening = findMainPart(above, top);
	if (!opening || opening.prose * opening.trust < MIN_OPENING_LENGTH) {
		return { nodes, main: first.body, author: first.author };
	}
	prune(opening);
	return { nodes: [opening.tag, ...nodes], main: opening };
}

/** `top` is the part that shows the title. */
function surveyPage(
	{ root, url, heading }: Page,
	keepsComments: boolean,
): { parts: [Part, ...Part[]]; top: Part | undefined } {
	const aroundTitle = new Set(heading ? [heading, ...ancestorsOf(heading)] : []);
	const parts = survey(root, { url, aroundTitle, keepsComments });
	return { parts, top: parts.find(({ tag }) => tag === heading) };
}
