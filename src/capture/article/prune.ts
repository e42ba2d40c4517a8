import { erase, findTag, HEADINGS, hasClass, lineOf, names, type Tag } from "../html/tree";
import { Furniture } from "./furniture";
import { isSetAside, type Part } from "./survey";

/** What keeps its pieces together, however short or linked they are. */
const WHOLES = names("table pre blockquote");
const ITEMS = names("table tbody tr td li dt dd blockquote");
const WITHIN_SENTENCES = names("a span time em strong b i");
/** With this much prose a part is more than a label or a list of links. */
const MIN_PROSE = 100;
const MIN_COPY_LENGTH = 2000;
const ADVERT_LABEL =
	/^[\s–—-]*(?:advert(?:isement|ising)?|ads?|sponsored(?: content)?|anzeige|werbung|publicidade?|publicité|pubblicità|reklama|advertentie|annonse?|реклама|广告|広告|광고|(?:story|article) continues.{0,30}|continue reading.{0,20})[\s.:–—-]*$/i;

/** Erases what is not the article's own from the part that holds it. Gives the parts that stay. */
export function prune(main: Part): Part[] {
	// Where cards outweigh the rest, they are the content: a guide's chapters, or a list of picks.
	const keepsCards = teaserText(main) > main.prose * 1.5;
	const kept: Part[] = [];
	const isCopy = copyFinder();
	const visit = (parent: Part): void => {
		for (const part of parent.children) {
			if (isCopy(part) || (part.isTeaser ? !keepsCards : isClutter(part, main))) {
				erase(part.tag);
				continue;
			}
			kept.push(part);
			const isWhole = part.isTeaser || (WHOLES.has(part.tag.name) && part.prose <= main.prose / 2);
			if (!isWhole) visit(part);
		}
	};
	visit(main);
	return kept;
}

/** A post is what its author wrote, links and all, so only named furniture goes. */
export function pruneFurniture(post: Part): void {
	for (const part of post.children) {
		const isControl = part.furniture && part.text > 0 && part.links === part.text;
		if (isControl || (part.furniture >= Furniture.likely && isClutter(part, post))) erase(part.tag);
		else pruneFurniture(part);
	}
}

/** Pages hold a long part twice to lay it out for two sizes of screen. Call in the page's order. */
function copyFinder(): (part: Part) => boolean {
	const byLength = new Map<number, Part>();
	return (part) => {
		if (part.prose < MIN_COPY_LENGTH || part.ownText > 0 || isSetAside(part)) return false;
		const earlier = byLength.get(part.text);
		if (!earlier) byLength.set(part.text, part);
		return (
			earlier !== undefined &&
			earlier.end <= part.order &&
			earlier.prose === part.prose &&
			openingOf(earlier) === openingOf(part)
		);
	};
}

/** The first text of a part, which pruning may have changed further on. */
function openingOf(part: Part): string {
	const inner = part.children.find((child) => child.prose > 0 && !child.furniture);
	return inner ? openingOf(inner) : lineOf(part.tag);
}

function teaserText(part: Part): number {
	if (part.isTeaser) return part.text - part.links;
	let text = 0;
	for (const child of part.children) if (!child.furniture) text += teaserText(child);
	return text;
}

function isClutter(part: Part, main: Part): boolean {
	const { tag, text, prose, furniture, parent } = part;
	const isWrapper = prose > main.prose * (furniture === Furniture.likely ? 2 : 0.5);
	if (isWrapper && furniture !== Furniture.certain) return false;
	// A name or a date within a sentence is part of it.
	if (parent && parent.ownText > 40 && WITHIN_SENTENCES.has(tag.name)) return false;
	if (furniture >= Furniture.likely) return true;
	if (HEADINGS.has(tag.name)) return false;
	if (furniture === Furniture.suspect && text > 0 && prose < Math.max(MIN_PROSE, text * 0.6)) {
		return !holdsContent(part);
	}
	if (part.ownText > 0 && text < 50 && ADVERT_LABEL.test(lineOf(tag))) return true;
	return isSignpost(part);
}

/** Code, tables and a gallery's pictures are content, though none of them is prose. */
function holdsContent({ tag, text, links }: Part): boolean {
	const isGallery = hasClass(tag, /caption|gallery|figure/i);
	const isContent = ({ name }: Tag): boolean =>
		name === "pre" || name === "table" || (isGallery && name === "img");
	return links <= text / 2 && findTag(tag, isContent, 8) !== undefined;
}

/** Links to elsewhere with next to no text of their own. A list of outside sources is not one. */
function isSignpost({ tag, parent, text, ownText, links, siteLinks, prose }: Part): boolean {
	if (links === 0 || prose >= MIN_PROSE || ITEMS.has(tag.name) || parent?.tag.name === "li") {
		return false;
	}
	if (tag.name === "ul" || tag.name === "ol") return siteLinks > text * 0.7;
	if (tag.name !== "p") return links > text * 0.6 && (ownText > 0 || siteLinks > 0 || text < 100);
	const isReadAlso = siteLinks > text * 0.5 && /^[^.:]{2,30}:/.test(lineOf(tag));
	return isReadAlso || siteLinks > text * 0.9;
}
