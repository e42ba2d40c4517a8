import { erase, findTag, HEADINGS, lineOf, names, type Tag } from "../html/tree";
import { DATE } from "./furniture";
import { keyOf } from "./headline";
import { contains, type Part } from "./survey";

/** What keeps its items together, however short or linked they are. */
const WHOLES = names("table pre blockquote");
const STRUCTURE = names("ul ol dl table pre blockquote");
const MAX_LABEL_LENGTH = 100;
const ADVERT_LABEL =
	/^\W*(?:advert(?:isement|ising)?|ads?|sponsored(?: content)?|anzeige|werbung|publicidade?|publicité|pubblicità|reklama|advertentie|annonse?|реклама|广告|広告|광고|(?:story|article) continues.{0,30}|continue reading.{0,20})[\s.:–—-]*$/i;

/** Erases what is not the article's own from the part that holds it. */
export function prune(main: Part, heading: Part | undefined, title: string): void {
	// Where cards outweigh the rest, they are the content: a guide's chapters, or a list of picks.
	const keepsCards = teaserText(main) > main.prose * 1.5;
	const kept: Part[] = [];
	const visit = (parent: Part): void => {
		for (const part of parent.children) {
			if (part.isTeaser && keepsCards) {
				kept.push(part);
				continue;
			}
			if (part.isTeaser || isClutter(part, main)) {
				erase(part.tag);
				continue;
			}
			if (part.ownText > 0 || STRUCTURE.has(part.tag.name)) kept.push(part);
			if (!WHOLES.has(part.tag.name) || part.prose > main.prose / 2) visit(part);
		}
	};
	visit(main);
	if (main.ownText > main.prose / 2) return;
	const blocks = outermost(kept);
	trimStart(blocks, heading && contains(main, heading) ? heading : undefined, title);
	trimEnd(blocks);
}

/** A post is what its author wrote, links and all, so only named furniture goes. */
export function pruneFurniture(post: Part): void {
	for (const part of post.children) {
		const isControl = part.furniture && part.links === part.text && part.text > 0;
		if (isControl || (part.furniture === "certain" && isClutter(part, post))) erase(part.tag);
		else pruneFurniture(part);
	}
}

function teaserText(part: Part): number {
	if (part.isTeaser) return part.text - part.links;
	return part.children.reduce((sum, child) => sum + (child.furniture ? 0 : teaserText(child)), 0);
}

function isClutter(part: Part, main: Part): boolean {
	const { tag, text, prose, furniture, parent } = part;
	if (prose > main.prose / 2 && (furniture !== "certain" || prose > main.prose * 2)) return false;
	// A name or a date within a sentence is part of it.
	if (parent && parent.ownText > 40 && /^(?:a|span|time|em|strong|b|i)$/.test(tag.name))
		return false;
	if (HEADINGS.has(tag.name)) return furniture === "certain";
	if (furniture === "certain") return true;
	if (furniture === "suspect" && text > 0 && (prose < 100 || prose < text * 0.6))
		return !holdsContent(part);
	if (part.ownText > 0 && text < 50 && ADVERT_LABEL.test(lineOf(tag))) return true;
	return isSignpost(part);
}

function holdsContent({ tag, text }: Part): boolean {
	const isContent = ({ name }: Tag): boolean =>
		name === "pre" || name === "table" || (name === "img" && tag.name !== "aside");
	return (
		text < 1000 &&
		findTag(tag, isContent) !== undefined &&
		/caption|gallery|figure/.test(tag.attributes.class ?? "")
	);
}

/** Links to elsewhere with next to no text of their own. */
function isSignpost(part: Part): boolean {
	const { tag, text, links, siteLinks, prose } = part;
	if (links === 0 || prose >= 100 || /^(?:table|tbody|tr|td|li|dt|dd|blockquote)$/.test(tag.name))
		return false;
	if (part.parent?.tag.name === "li") return false;
	if (tag.name !== "p")
		return tag.name === "ul" || tag.name === "ol"
			? siteLinks > text * 0.7
			: links > text * 0.6 && (part.ownText > 0 || siteLinks > 0 || text < 100);
	// "Read also: …"
	return siteLinks > text * 0.9 || (siteLinks > text * 0.5 && /^[^.:]{2,30}:/.test(lineOf(tag)));
}

function outermost(parts: Part[]): Part[] {
	let end = 0;
	return parts.filter((part) => {
		if (part.order < end) return false;
		end = part.end;
		return true;
	});
}

function isLabel(part: Part): boolean {
	if (STRUCTURE.has(part.tag.name) || part.text > MAX_LABEL_LENGTH) return false;
	const isFormula = ({ name }: Tag): boolean => name === "#formula" || name === "img";
	return !/[.!?:。！？…]["'”’»)]?$/.test(lineOf(part.tag)) && !findTag(part.tag, isFormula);
}

/** Drops what stands above the title, and the dates and labels between it and the text. */
function trimStart(blocks: Part[], heading: Part | undefined, title: string): void {
	for (const part of blocks) {
		const isAboveTitle = heading !== undefined && part.end <= heading.order;
		if (part.prose >= (isAboveTitle ? 200 : MAX_LABEL_LENGTH)) return;
		if (isAboveTitle || (title && keyOf(lineOf(part.tag)) === keyOf(title))) erase(part.tag);
		else if (HEADINGS.has(part.tag.name)) continue;
		else if (isLabel(part) && (part.tag.name !== "p" || DATE.test(lineOf(part.tag))))
			erase(part.tag);
	}
}

/** Drops the labels after the last of the text, and headings whose sections were clutter. */
function trimEnd(blocks: Part[]): void {
	const last = blocks.findLastIndex(
		(part) => !HEADINGS.has(part.tag.name) && (part.tag.name === "p" || !isLabel(part)),
	);
	if (last < 0) return;
	for (const part of blocks.slice(last + 1)) erase(part.tag);
}
