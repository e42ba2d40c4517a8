import type { Steps } from "@/src/utils/steps";
import { HEADINGS, names } from "../html/tree";
import { firstWords } from "../html/walk";
import { Boilerplate, isLandmark, labelOf } from "./boilerplate";
import { APPEAL } from "./labels";
import { isNamedBody } from "./main-part";
import {
	isParagraph,
	LONG_LINE,
	type Part,
	partsAround,
	proseBetween,
	walkParts,
	weigh,
} from "./part";
import { isNotice, wallSpeaking } from "./walls";

/** What sites set at the head and the foot of an article, in sentences like its own. */
const CREDITS =
	/author|autor|bio|byline|meta|copyright|disclaimer|footer|cta|promo|gallery|caption/i;
const TEXT_BLOCKS = names("p ul ol dl");
const NEVER_A_BODY = names("footer nav aside");
/** With this much prose under the title, a page is more than its replies. */
export const MIN_BODY_LENGTH = 200;
const MAX_NOTICE_LENGTH = 2000;
const MAX_APPEAL_LENGTH = 400;
const MAX_LEAD_LENGTH = 800;
/** An article begins within this many parts of its title. */
const MAX_DISTANCE = 400;

/** Weighs the page so that no name sets aside the article, or what stands in its own flow. */
export function* overruleNames(parts: [Part, ...Part[]], top: Part | undefined): Steps<void> {
	const [root] = parts;
	yield* weigh(root);
	const body = top && findMisnamedBody(parts, top);
	for (const part of body ? partsAround(body) : []) part.boilerplate = Boilerplate.none;
	let flow: Part | undefined;
	let clearedUntil = 0;
	yield* walkParts([root], (part) => {
		if (part.shape) return false;
		if (flow && part.order >= flow.end) flow = undefined;
		if (!part.boilerplate) {
			if (!flow && isFlow(part, top)) flow = part;
			return true;
		}
		if (!flow || part.order < (top?.end ?? 0) || !isPlain(part)) return false;
		const before = proseBetween(parts, Math.max(flow.order, top?.end ?? 0), part.order);
		const after = proseBetween(parts, part.end, flow.end);
		const isContent = HEADINGS.has(part.tag.name)
			? proseBetween(parts, part.end, part.end + 2) > 0
			: readsAsContent(part, Math.min(before, after) < LONG_LINE, flow);
		if (!isContent && part.order >= clearedUntil) return false;
		part.boilerplate = Boilerplate.none;
		clearedUntil = Math.max(clearedUntil, part.end);
		return true;
	});
	if (body || clearedUntil > 0) yield* weigh(root);
}

/** Whether an article's text runs through it. */
function isFlow(part: Part, top: Part | undefined): boolean {
	const { tag, paragraphs, children } = part;
	return isNamedBody(tag) || top?.parent === part || (paragraphs > 0 && children.some(isParagraph));
}

/** A site's own parts lead somewhere or ask for something. */
function isPlain(part: Part): boolean {
	const { tag, text, links, paragraphs, hasControl, hasExhibit } = part;
	const isHeaded = part.opening === "heading";
	// A recipe has a button to print it.
	const isListing = isHeaded && part.children.some((child) => /^[uo]l$/.test(child.tag.name));
	const asks = hasControl && paragraphs < 3 && !isListing;
	const cites = isHeaded && part.sentences > 0 && part.siteLinks === 0;
	const mostLinked = tag.name === "table" ? 0.8 : hasExhibit || cites ? 0.6 : 0.35;
	return links < text * mostLinked && !asks && !isLandmark(tag);
}

/** Between the article's paragraphs any text will do. At its edges it must be built like them. */
function readsAsContent(part: Part, isAtEdge: boolean, flow: Part): boolean {
	const { tag, text, links, prose, sentences, isDated } = part;
	const isCredit = CREDITS.test(labelOf(tag));
	if (isAtEdge && (isCredit || (isDated && sentences > 0))) return false;
	if (part.hasExhibit || (tag.name === "li" && links === 0 && !isAtEdge && !isCredit && !isDated))
		return true;
	const isSection = part.opening === "heading" && isRunningText(part);
	if (isSection && !isAtEdge && links === 0 && !part.hasControl) return true;
	const isWritten = sentences >= text / 3;
	const isText = isAtEdge
		? isWritten &&
			isRunningText(part) &&
			(isNamedBody(flow.tag) || (tag.name === "p" && links === 0))
		: isWritten ||
			(!isCredit &&
				!isDated &&
				links === 0 &&
				(tag.name === "aside" || (prose > 0 && isRunningText(part))));
	if (!isSection && !isText) return false;
	if ((isNotice(tag) || part.hasControl) && speaksAsWall(part)) return false;
	const mayAppeal = text < MAX_APPEAL_LENGTH && (links > 0 || part.hasControl || !isSection);
	return !(mayAppeal && APPEAL.test(firstWords(tag, MAX_APPEAL_LENGTH)));
}

/** An author's paragraphs stand side by side, where comments and teasers come in a box each. */
function isRunningText({ tag, text, children }: Part): boolean {
	return (
		TEXT_BLOCKS.has(tag.name) ||
		children.some(
			(child) =>
				TEXT_BLOCKS.has(child.tag.name) || (child.text > text * 0.7 && isRunningText(child)),
		)
	);
}

/** The long text that follows the title is the article, even when it is named like boilerplate. */
function findMisnamedBody(parts: Part[], top: Part): Part | undefined {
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
	return partsAround(part).some(isAside) || speaksAsWall(part);
}

function speaksAsWall({ tag }: Part): boolean {
	return wallSpeaking(firstWords(tag, MAX_NOTICE_LENGTH)) !== undefined;
}
