import { isCaption } from "../html/images";
import { erase, findTag, HEADINGS, hasClass, lineOf, names, type Tag } from "../html/tree";
import { Furniture } from "./furniture";
import { EMPTY_LABEL, POINTER } from "./labels";
import { heaviestIn, isSetAside, type Part } from "./part";

/** What keeps its pieces together, however short or linked they are. */
const WHOLES = names("table pre blockquote");
const ITEMS = names("tbody tr td li dt dd blockquote");
const WITHIN_SENTENCES = names("a span time em strong b i");
/** With this much prose a part is more than a label or a list of links. */
const MIN_PROSE = 100;
const MIN_COPY_LENGTH = 2000;

/** Erases what is not the article's own from the part that holds it. Gives the parts that stay. */
export function prune(main: Part): Part[] {
	// Where cards outweigh the rest, they are the content: a guide's chapters, or a list of picks.
	const keepsCards = teaserText(main) > main.prose * 1.5;
	const kept: Part[] = [];
	const isCopy = copyFinder();
	const isInnocent = classedLikeText(main);
	const visit = (parent: Part): void => {
		for (const [index, part] of parent.children.entries()) {
			if (part.furniture === Furniture.suspect && isInnocent(part)) part.furniture = Furniture.none;
			if (
				isCopy(part) ||
				(part.shape ? part.shape === "reply" || !keepsCards : isClutter(part, main))
			) {
				const before = parent.children[index - 1];
				if (before && introduces(before, part)) erase(before.tag);
				erase(part.tag);
				continue;
			}
			kept.push(part);
			const isWhole = part.shape || (WHOLES.has(part.tag.name) && part.prose <= main.prose / 2);
			if (!isWhole) visit(part);
		}
	};
	visit(main);
	return kept;
}

/** A page builder calls every block a widget, the article's own text included. */
function classedLikeText(main: Part): (part: Part) => boolean {
	const classesOf = ({ tag }: Part): string[] => tag.attributes.class?.match(/\S+/g) ?? [];
	const innocent = new Set<string>();
	for (let part = heaviestIn(main); part; part = heaviestIn(part)) {
		if (part.furniture) for (const name of classesOf(part)) innocent.add(name);
	}
	return (part) => classesOf(part).some((name) => innocent.has(name));
}

/** Whether it is the heading of a list of links. */
function introduces(label: Part, links: Part): boolean {
	if (label.text > 40 || label.ownText === 0 || links.links < links.text * 0.5 || links.links < 25)
		return false;
	if (links.furniture) return false;
	return HEADINGS.has(label.tag.name)
		? links.children.length > 1
		: !/[.!?”"]$/.test(lineOf(label.tag));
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
	if (part.shape === "teaser") return part.text - part.links;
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
	if (HEADINGS.has(tag.name)) return isPointer(part);
	if (isCaption(tag) && parent && !findTag(parent.tag, ({ name }) => WHOLES.has(name), 3))
		return true;
	if (isPointer(part) || asksForSomething(part)) return true;
	if (furniture === Furniture.suspect && text > 0 && prose < Math.max(MIN_PROSE, text * 0.6)) {
		return !holdsContent(part);
	}
	if (part.ownText > 0 && text < 50 && EMPTY_LABEL.test(lineOf(tag))) return true;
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
	if (tag.name === "table") return siteLinks > text * 0.8;
	if (
		links === 0 ||
		prose >= MIN_PROSE ||
		ITEMS.has(tag.name) ||
		/^(?:li|dd|td)$/.test(parent?.tag.name ?? "")
	) {
		return false;
	}
	if (tag.name === "ul" || tag.name === "ol") return siteLinks > text * 0.7;
	if (tag.name !== "p") return links > text * 0.6 && (ownText > 0 || siteLinks > 0 || text < 100);
	return siteLinks > text * 0.9;
}

/** A few words around a form, as for a newsletter. */
function asksForSomething(part: Part): boolean {
	const hasForm = part.text < 400 && part.children.some(({ tag }) => tag.name === "form");
	return hasForm && !holdsContent(part);
}

function isPointer({ tag, text, siteLinks }: Part): boolean {
	const isLine = /^(?:p|h\d|blockquote)$/.test(tag.name) && text < 250;
	return isLine && siteLinks > text * 0.5 && POINTER.test(lineOf(tag));
}
