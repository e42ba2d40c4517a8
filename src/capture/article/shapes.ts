import { eachInSteps, type Steps } from "@/src/utils/steps";
import { findTag, HEADINGS, names } from "../html/tree";
import { labelsIn } from "./byline";
import { contains, isParagraph, LONG_LINE, type Part } from "./part";

const MAX_TEASER_LENGTH = 750;
const MIN_GRID_SIZE = 3;
const NEVER_A_REPLY = names("p tr td tbody blockquote figure");

/** Marks the cards that advertise other pages: a link with a few lines about it. */
export function* markTeasers(parts: Part[], top: Part | undefined): Steps<void> {
	const isCard = (part: Part): boolean =>
		(part.opening === "link" || part.opening === "linked heading") &&
		part.text < MAX_TEASER_LENGTH &&
		!HEADINGS.has(part.tag.name) &&
		part.tag.name !== "p" &&
		part.paragraphs < 2 &&
		!(top && contains(part, top));
	yield* eachInSteps(parts, ({ children, siteLinks }) => {
		if (siteLinks === 0 || children.length === 0) return;
		const cards = children.filter(isCard);
		// Without a heading, only their number tells cards from paragraphs beside a link.
		const isGrid = cards.filter(({ text, links }) => text > links + 20).length >= MIN_GRID_SIZE;
		for (const card of cards) {
			if (isGrid || card.opening === "linked heading") card.shape = "teaser";
		}
	});
}

/** The longest run of dated texts below the title: an article's comments, or a thread's posts. */
export function* findReplies(parts: Part[], top: Part | undefined): Steps<Part[]> {
	let best: Part[] = [];
	let bestLength = 0;
	yield* eachInSteps(parts, ({ children, isDated }) => {
		if (!isDated || children.length < 2) return;
		const replies = alike(
			children.filter((part) => part.order > (top?.order ?? 0) && isReply(part)),
		);
		const length = replies.reduce((sum, { text, links }) => sum + text - links, 0);
		const isRun = replies.length * 2 > children.filter(({ text }) => text > LONG_LINE).length;
		if (replies.length >= 2 && isRun && length > bestLength) [best, bestLength] = [replies, length];
	});
	// A date alone makes a timeline. A reply also says who wrote it.
	if (best.every(({ tag, links }) => links === 0 && labelsIn(tag).length < 2)) return [];
	// A box that holds little else goes with them, heading and all.
	const box = best[0]?.parent;
	if (!box) return [];
	const isFull = best.reduce((sum, { text }) => sum + text, 0) > box.text * 0.8;
	const run = isFull && box.parent && !(top && contains(box, top)) ? [box] : best;
	// Among an article's own paragraphs, they are its timeline, its transcript or its programme.
	const beside = run[0]?.parent?.children ?? [];
	return beside.filter(isParagraph).length > 1 ? [] : run;
}

/** Two make a run only as twins. Longer runs vary their classes, as odd and even rows do. */
function alike(parts: Part[]): Part[] {
	const first = parts[0]?.tag;
	return parts.filter(
		({ tag }) =>
			tag.name === first?.name &&
			(parts.length > 2 || tag.attributes.class === first.attributes.class),
	);
}

function isReply({ tag, isDated, opening, shape, children, text, links }: Part): boolean {
	if (!isDated || shape || NEVER_A_REPLY.has(tag.name)) return false;
	if (children.length === 0 || links > text / 2) return false;
	// The entries of a live blog or of release notes have headings.
	return opening !== "heading" || !findTag(tag, ({ name }) => /^h[123]$/.test(name), 3);
}
