import { mapInSteps, type Steps } from "@/src/utils/steps";
import { erase, type HtmlNode, hasClass, type Tag } from "../html/tree";
import { firstWords } from "../html/walk";
import { MIN_BODY_LENGTH, overruleNames } from "./flow";
import { findLead, findNotes } from "./lead-and-notes";
import { findMainPart } from "./main-part";
import { type Measured, measureParts } from "./measure";
import { isParagraph, type Part, proseBetween, weigh } from "./part";
import { cleanPosts } from "./post";
import { prune } from "./prune";
import { findReplies, markTeasers } from "./shapes";
import { findPosts, postNode, signed } from "./thread";
import { trimEdges } from "./trim";
import { findPaywall, opensAsPaywall } from "./walls";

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

interface Content {
	nodes: HtmlNode[];
	/** The part that holds the most of it, or its start. */
	main: Part;
	/** Who began a thread. Empty when the page does not say. */
	author?: string;
	/** Whether a paywall holds back the rest. */
	isPart?: boolean;
}

const MIN_OPENING_LENGTH = 80;

/** The page's article or its thread of posts, without the title. */
export function* findContent(page: Page): Steps<Content> {
	const declared = page.isThread && (yield* threadContent(page));
	if (declared) return declared;
	const measured = yield* measurePage(page, page.isThread);
	const { parts, top } = measured;
	const replies = page.isLive ? [] : yield* findReplies(parts, top);
	for (const reply of replies) reply.shape = "reply";
	yield* overruleNames(parts, top);

	// Replies are comments only when there is a text above them to comment on.
	const [first] = replies;
	if (first && proseBetween(parts, top?.end ?? 0, first.order) < MIN_BODY_LENGTH) {
		const said = replies.reduce((sum, { text, links }) => sum + text - links, 0);
		const thread =
			said > proseBetween(parts, first.order, parts.length) && (yield* threadContent(page));
		if (thread) return thread;
		for (const reply of replies) reply.shape = null;
		yield* overruleNames(parts, top);
	}
	return yield* articleContent(page, measured);
}

function* measurePage({ root, url, heading }: Page, keepsComments: boolean): Steps<Measured> {
	const { parts, top } = yield* measureParts(root, { url, heading, keepsComments });
	yield* markTeasers(parts, top);
	return { parts, top };
}

function* articleContent(page: Page, { parts, top }: Measured): Steps<Content> {
	const main = (yield* findMainPart(parts, top)) ?? parts[0];
	const paywall = findPaywall(parts, main);
	yield* trimEdges(yield* prune(main), main, top, page.title);
	const lead = top ? findLead(parts, top, main, page.description) : [];
	if (page.heading) erase(page.heading);
	if (paywall && opensAsPaywall(paywall)) erase(paywall.tag);
	const notes = yield* findNotes(parts, main);
	return { nodes: [...lead, main.tag, ...notes], main, isPart: paywall !== undefined };
}

function* threadContent(page: Page): Steps<Content | undefined> {
	const { parts, top } = yield* measurePage(page, true);
	yield* weigh(parts[0]);
	const posts = yield* findPosts(parts, top);
	const [first] = posts;
	if (!first) return undefined;
	yield* cleanPosts(posts.map(({ body }) => body));
	if (page.heading) erase(page.heading);
	const nodes = yield* mapInSteps(posts, postNode);

	// The opening post may be built unlike the replies.
	const start = first.frame.order;
	// It follows the title, or its paragraphs stand right beside that.
	const isCandidate = ({ order, end, children }: Part): boolean =>
		order >= (top?.end ?? start) || (end > (top?.end ?? start) && children.some(isParagraph));
	const above = parts.slice(0, start).filter((part) => part.end <= start && isCandidate(part));
	const opening = yield* findMainPart(above, undefined);
	if (!opening || !readsAsPost(opening)) {
		return { nodes, main: first.body, author: first.author };
	}
	const { author } = yield* signed(opening, top, first.frame);
	yield* prune(opening);
	return { nodes: [opening.tag, ...nodes], main: opening, author };
}

/** Above a thread also stand its figures, and notices to guests. */
function readsAsPost({ tag, prose, trust }: Part): boolean {
	if (prose * trust < MIN_OPENING_LENGTH || hasClass(tag, /notice|alert|announce|rules|banner/i))
		return false;
	return /[.?!。？](?: |$)/.test(firstWords(tag, 2000));
}
