import { ancestorsOf, erase, type HtmlNode, hasClass, type Tag, wordsOf } from "../html/tree";
import { Boilerplate } from "./boilerplate";
import { findLead } from "./lead";
import { findMainPart } from "./main-part";
import { measureParts } from "./measure";
import { isParagraph, type Part, partsAround, proseBetween, weigh } from "./part";
import { cleanPosts } from "./post";
import { prune } from "./prune";
import { findMisnamedBody, findReplies, MIN_BODY_LENGTH, markTeasers } from "./shapes";
import { findPosts, postNodes, signed } from "./thread";
import { trimEdges } from "./trim";

/** A simplified page, and what is known of it so far. */
interface Page {
	root: Tag;
	url: string;
	title: string;
	heading: Tag | undefined;
	description: string;
	/** Whether it says that it is a discussion. */
	isThread: boolean;
	/** Whether it says that it is a live blog, whose dated entries are no comments. */
	isLive: boolean;
}

/** `top` is the part that shows the title. */
interface Measured {
	parts: [Part, ...Part[]];
	top: Part | undefined;
}

interface Content {
	nodes: HtmlNode[];
	/** The part that holds the most of it, or its start. */
	main: Part;
	/** Who began a thread. Empty when the page does not say. */
	author?: string;
}

const MIN_OPENING_LENGTH = 80;

/** The page's article or its thread of posts, without the title. */
export function findContent(page: Page): Content {
	const declared = page.isThread && threadContent(page);
	if (declared) return declared;
	const measured = measurePage(page, page.isThread);
	const { parts, top } = measured;
	const replies = page.isLive ? [] : findReplies(parts, top);
	for (const reply of replies) reply.shape = "reply";
	pardonBody(measured);

	// Replies are comments only when there is a text above them to comment on.
	const [first] = replies;
	if (first && proseBetween(parts, top?.end ?? 0, first.order) < MIN_BODY_LENGTH) {
		const said = replies.reduce((sum, { text, links }) => sum + text - links, 0);
		const thread = said > proseBetween(parts, first.order, parts.length) && threadContent(page);
		if (thread) return thread;
		for (const reply of replies) reply.shape = null;
		pardonBody(measured);
	}
	return articleContent(page, measured);
}

function measurePage({ root, url, heading }: Page, keepsComments: boolean): Measured {
	const aroundTitle = new Set(heading ? [heading, ...ancestorsOf(heading)] : []);
	const parts = measureParts(root, { url, aroundTitle, keepsComments });
	const top = parts.find(({ tag }) => tag === heading);
	markTeasers(parts, top);
	return { parts, top };
}

/** Weighs the page so that no name can set its main text aside. */
function pardonBody({ parts, top }: Measured): void {
	weigh(parts[0]);
	const body = top && findMisnamedBody(parts, top);
	if (!body) return;
	for (const part of partsAround(body)) part.boilerplate = Boilerplate.none;
	weigh(parts[0]);
}

function articleContent(page: Page, { parts, top }: Measured): Content {
	const main = findMainPart(parts, top) ?? parts[0];
	trimEdges(prune(main), main, top, page.title);
	const lead = top ? findLead(parts, top, main, page.description) : [];
	if (page.heading) erase(page.heading);
	return { nodes: [...lead, main.tag], main };
}

function threadContent(page: Page): Content | undefined {
	const { parts, top } = measurePage(page, true);
	weigh(parts[0]);
	const posts = findPosts(parts, top);
	const [first] = posts;
	if (!first) return undefined;
	cleanPosts(posts.map(({ body }) => body));
	if (page.heading) erase(page.heading);
	const nodes = posts.flatMap(postNodes);

	// The opening post may be built unlike the replies.
	const start = first.frame.order;
	// It follows the title, or its paragraphs stand right beside that.
	const isCandidate = ({ order, end, children }: Part): boolean =>
		order >= (top?.end ?? start) || (end > (top?.end ?? start) && children.some(isParagraph));
	const above = parts.filter((part) => part.end <= start && isCandidate(part));
	const opening = findMainPart(above, undefined);
	if (!opening || !readsAsPost(opening)) {
		return { nodes, main: first.body, author: first.author };
	}
	const { author } = signed(opening, top, first.frame);
	prune(opening);
	return { nodes: [opening.tag, ...nodes], main: opening, author };
}

/** Above a thread also stand its figures, and notices to guests. */
function readsAsPost({ tag, prose, trust }: Part): boolean {
	if (prose * trust < MIN_OPENING_LENGTH || hasClass(tag, /notice|alert|announce|rules/i))
		return false;
	return /[.?!。？](?: |$)/.test(wordsOf(tag));
}
