import { isCaption } from "../html/images";
import { findTag, HEADINGS, hasClass, lineOf, names } from "../html/tree";
import { Boilerplate } from "./boilerplate";
import { EMPTY_LABEL, LEAD_IN, POINTER, SITE_LABEL } from "./labels";
import { LONG_LINE, type Part } from "./part";

/** What keeps its pieces together, however short or linked they are. */
export const WHOLES = names("table pre blockquote");
const ITEMS = names("tbody tr td li dt dd blockquote");
const WITHIN_SENTENCES = names("a span time em strong b i");
/** With this much prose a part is more than a label or a list of links. */
const MIN_PROSE = 100;
const MAX_LABEL_LENGTH = 40;
const LIST = /^[uod]l$/;
const MIN_LEAD_IN_LENGTH = 16;
const MAX_LEAD_IN_LENGTH = 5000;

/** Whether a part within the article is the site's and not the author's. */
export function isClutter(part: Part, main: Part): boolean {
	const { tag, text, prose, boilerplate, parent } = part;
	if (part.shape) return true;
	const isWrapper = prose > main.prose * (boilerplate === Boilerplate.likely ? 2 : 0.5);
	if (boilerplate === Boilerplate.suspect && main.prose < MIN_PROSE && part.links === 0)
		return false;
	if (isWrapper && boilerplate !== Boilerplate.certain) return false;
	// A name or a date within a sentence is part of it.
	if (parent && WITHIN_SENTENCES.has(tag.name) && isSentence(parent)) return false;
	if (boilerplate >= Boilerplate.likely) return true;
	if (HEADINGS.has(tag.name)) return isPointer(part);
	if (parent && HEADINGS.has(parent.tag.name) && text === parent.text) return false;
	if (isCaption(tag)) return !captionsExhibit(part);
	if (isPointer(part) || asksForSomething(part)) return true;
	if (boilerplate === Boilerplate.suspect && text > 0 && prose < Math.max(LONG_LINE, text * 0.6)) {
		return !holdsContent(part);
	}
	if (part.ownText > 0 && text < 50 && EMPTY_LABEL.test(lineOf(tag))) return true;
	return isSignpost(part);
}

function isSentence({ tag, ownText }: Part): boolean {
	if (ownText > 40) return true;
	return tag.name === "p" && ownText > 8 && tag.tagCount < 20 && /[.!?。]$/.test(lineOf(tag));
}

/** Code, tables and a gallery's pictures are content, though none of them is prose. */
function holdsContent({ tag, text, links, hasExhibit }: Part): boolean {
	if (links > text / 2) return false;
	const isGallery = hasClass(tag, /caption|gallery|figure/i);
	return hasExhibit || (isGallery && findTag(tag, ({ name }) => name === "img", 8) !== undefined);
}

/** Links to elsewhere with next to no text of their own. A list of outside sources is not one. */
function isSignpost({ tag, parent, text, ownText, links, siteLinks, prose }: Part): boolean {
	if (tag.name === "table")
		return siteLinks > text * 0.8 && !findTag(tag, ({ name }) => name === "th", 3);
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
	return siteLinks > text * 0.8;
}

/** A caption that found no image is of a table or a listing, or of something that is not shown. */
function captionsExhibit({ tag, parent }: Part): boolean {
	if (/^(?:tab(?:le|elle|la|leau)|listing)\b/i.test(lineOf(tag))) return true;
	const isFigure = parent !== null && parent.children.length < 4;
	return isFigure && findTag(parent.tag, ({ name }) => WHOLES.has(name), 3) !== undefined;
}

/** A few words around a form, as for a newsletter. */
function asksForSomething(part: Part): boolean {
	const hasForm = part.text < 400 && part.children.some(({ tag }) => tag.name === "form");
	return hasForm && !holdsContent(part);
}

function isPointer({ tag, text, siteLinks }: Part): boolean {
	const isLine = /^(?:p|h\d|blockquote)$/.test(tag.name) && text < 250;
	if (!isLine || siteLinks === 0) return false;
	// A line set wholly in bold or italics stands apart from the text, so its label may be longer.
	const isSetOff = findTag(
		tag,
		(inner) => /^(?:b|strong|i|em)$/.test(inner.name) && inner.textLength === tag.textLength,
		1,
	);
	if (isSetOff && tag.name === "p") return lineOf(tag).indexOf(": ") >= text - siteLinks - 2;
	if (siteLinks <= text * 0.5) return false;
	const label = POINTER.exec(lineOf(tag))?.[0];
	return label !== undefined && text - siteLinks <= label.length + 2;
}

/** Whether it is a list that the author's own sentence leads up to, which no site's label does. */
export function isAnnounced(part: Part): boolean {
	const { previous } = part;
	if (!previous?.ownProse || previous.text > MAX_LEAD_IN_LENGTH || !isList(part)) return false;
	const sentence =
		lineOf(previous.tag)
			.split(/[.!?] |。(?!$)/)
			.at(-1) ?? "";
	const isLabel = sentence.length < MAX_LABEL_LENGTH * 1.5 && SITE_LABEL.test(sentence);
	return !isLabel && previous.text >= MIN_LEAD_IN_LENGTH && LEAD_IN.test(sentence);
}

function isList({ tag, text, links, children: [first] }: Part): boolean {
	const isLinkPerLine = links > text * 0.8 && findTag(tag, ({ name }) => name === "br", 1);
	return LIST.test(tag.name) || Boolean(isLinkPerLine) || (first?.text === text && isList(first));
}

/** Whether a short line, such as "More on this", only stands over the links that follow it. */
export function introduces(label: Part, { text, links, boilerplate, children }: Part): boolean {
	if (label.ownText === 0 || label.text > MAX_LABEL_LENGTH) return false;
	if (boilerplate || links < Math.max(25, text / 2)) return false;
	// One link may stand between a section's heading and its text.
	if (HEADINGS.has(label.tag.name)) return children.length > 1;
	return !/[.!?。！？”"]$/.test(lineOf(label.tag));
}
