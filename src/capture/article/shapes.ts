import { findTag, HEADINGS, names, wordsOf } from "../html/tree";
import { Boilerplate } from "./boilerplate";
import { labelsIn } from "./byline";
import {
	contains,
	isParagraph,
	LONG_LINE,
	type Part,
	paragraphsIn,
	partsAround,
	proseBetween,
} from "./part";
import { isNotice, speaksAsWall } from "./walls";

const MAX_TEASER_LENGTH = 750;
const MIN_GRID_SIZE = 3;
const NEVER_A_REPLY = names("p tr td tbody blockquote figure");
const NEVER_A_BODY = names("footer nav aside");
/** With this much prose under the title, a page is more than its replies. */
export const MIN_BODY_LENGTH = 200;
const MAX_NOTICE_LENGTH = 2000;
const MAX_LEAD_LENGTH = 800;
/** An article begins within this many parts of its title. */
const MAX_DISTANCE = 400;

/** Marks the cards that advertise other pages: a link with a few lines about it. */
export function markTeasers(parts: Part[], top: Part | undefined): void {
	const isCard = (part: Part): boolean =>
		(part.opening === "link" || part.opening === "linked heading") &&
		part.text < MAX_TEASER_LENGTH &&
		!HEADINGS.has(part.tag.name) &&
		part.tag.name !== "p" &&
		paragraphsIn(part) < 2 &&
		!(top && contains(part, top));
	for (const { children, siteLinks } of parts) {
		if (siteLinks === 0) continue;
		const cards = children.filter(isCard);
		// Without a heading, only their number tells cards from paragraphs beside a link.
		const isGrid = cards.filter(({ text, links }) => text > links + 20).length >= MIN_GRID_SIZE;
		for (const card of cards) {
			if (isGrid || card.opening === "linked heading") card.shape = "teaser";
		}
	}
}

/** The longest run of dated texts below the title: an article's comments, or a thread's posts. */
export function findReplies(parts: Part[], top: Part | undefined): Part[] {
	let best: Part[] = [];
	let bestLength = 0;
	for (const { children, isDated } of parts) {
		if (!isDated || children.length < 2) continue;
		const replies = alike(
			children.filter((part) => part.order > (top?.order ?? 0) && isReply(part)),
		);
		const length = replies.reduce((sum, { text, links }) => sum + text - links, 0);
		const isRun = replies.length * 2 > children.filter(({ text }) => text > LONG_LINE).length;
		if (replies.length >= 2 && isRun && length > bestLength) [best, bestLength] = [replies, length];
	}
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

/** The long text that follows the title is the article, even when it is named like boilerplate. */
export function findMisnamedBody(parts: Part[], top: Part): Part | undefined {
	const least = Math.max(MIN_BODY_LENGTH, proseBetween(parts, top.end, parts.length) * 0.7);
	const isBody = (part: Part): boolean =>
		part.boilerplate >= Boilerplate.likely &&
		part.prose > Math.max(least, part.noise) &&
		proseBetween(parts, top.end, part.order) < roomForLead(part) &&
		!isTrulyAside(part);
	return parts.slice(top.end, top.end + MAX_DISTANCE).find(isBody);
}

/** How much text may come before a body. Above a comment, even a little is the article. */
function roomForLead({ isDated, boilerplate, prose }: Part): number {
	if (isDated && boilerplate === Boilerplate.certain) return MIN_BODY_LENGTH;
	return Math.min(MAX_LEAD_LENGTH, MIN_BODY_LENGTH + prose / 10);
}

function isTrulyAside(part: Part): boolean {
	const isShort = part.prose < MAX_NOTICE_LENGTH;
	const isAside = ({ shape, tag }: Part): boolean =>
		shape !== null || NEVER_A_BODY.has(tag.name) || (isShort && isNotice(tag));
	return (
		partsAround(part).some(isAside) || speaksAsWall(wordsOf(part.tag).slice(0, MAX_NOTICE_LENGTH))
	);
}
