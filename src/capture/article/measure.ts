import { type Steps, walkInSteps } from "@/src/utils/steps";
import { ancestorsOf, BLOCKS, HEADINGS, type HtmlNode, names, type Tag } from "../html/tree";
import { Boilerplate, boilerplateJudge } from "./boilerplate";
import { emptyPart, isParagraph, LONG_LINE, type Part } from "./part";

interface Page {
	url: string;
	/** It and the tags around it are never boilerplate. */
	heading: Tag | undefined;
	keepsComments: boolean;
}

export interface Measured {
	/** In the page's order, the root first. */
	parts: [Part, ...Part[]];
	/** The part that shows the title. */
	top: Part | undefined;
}

/** Where a link leads. */
type Reach = "nowhere" | "site" | "outside";

const SHORT_SENTENCE = 25;
const SENTENCE_END = /[.!?:;…。！？：؟।]["'”’»)\]]?$/;
const CUT_SHORT = /(?:…|\.{3})\]?$/;
/** Chinese, Japanese and Korean say in one character what takes others two or three. */
const DENSE_SCRIPT = /^.{0,12}[\u3040-\u9FFF\uAC00-\uD7AF]/;
/** A day or a time of day, written out or as "3 days ago". */
export const STAMP =
	/\d:\d\d|\b\d\d?\D.{0,16}\b20\d\d\b|20\d\d[-./年]\d\d?[-./月]|\d[./-]\d\d?[./-]\d\d|\b(?:ago|temu)\b|назад|\b(?:vor|hace|há|il y a) \d/;
/** What follows a commenter's name where no date does. */
const SAYS = /^(?:says|wrote|sagt|schrieb|dice|dit|pisze|disse)\s?:$/;
/** Where a few words are content too. */
const TERSE = names("p li dt dd td");
/** The dates in these belong to what an article quotes or shows. */
const QUOTING = names("blockquote figure pre");

/** Measures every block of a simplified page. */
export function* measureParts(root: Tag, { url, heading, keepsComments }: Page): Steps<Measured> {
	const aroundTitle = new Set(heading ? [heading, ...ancestorsOf(heading)] : []);
	let top: Part | undefined;
	const judge = boilerplateJudge(keepsComments);
	const host = hostOf(url);
	const parts: [Part, ...Part[]] = [emptyPart(root, null, Boilerplate.none, 0)];

	function reachOf({ attributes: { href } }: Tag, part: Part): Reach {
		if (href === undefined) return "nowhere";
		if (href.includes("#") && /^(?:h\d|dt)$/.test(part.tag.name)) return "nowhere";
		const target = /^(?:https?:)?\/\//.test(href) ? hostOf(href) : host;
		return target === host || target.endsWith(`.${host}`) ? "site" : "outside";
	}

	let place: Place = { part: parts[0], line: emptyLine(), reach: "nowhere" };
	const outerPlaces: Place[] = [];

	function enter(node: HtmlNode): HtmlNode[] | undefined {
		if (typeof node === "string") {
			const words = node.trim();
			if (words !== "") addText(place, words);
			return undefined;
		}
		const { part, line, reach } = place;
		if (node.textLength === 0 && node.tagCount === 0) return undefined;
		outerPlaces.push(place);
		const holdsTitle = aroundTitle.has(node);
		const boilerplate = holdsTitle || node.parent?.name === "code" ? Boilerplate.none : judge(node);
		if (boilerplate || holdsTitle || BLOCKS.has(node.name) || node.name.includes("-")) {
			if (line.opensWithLink && line.text === line.siteLinks) part.opening ??= "link";
			place = { part: emptyPart(node, part, boilerplate, parts.length), line: emptyLine(), reach };
			parts.push(place.part);
			if (node === heading) top = place.part;
		}
		if (node.name === "a") place = { ...place, reach: reachOf(node, place.part) };
		else if (node.name === "form" || (node.name === "button" && node.textLength > 0))
			place.part.hasControl = true;
		else if (node.name === "table" || node.name === "pre") place.part.hasExhibit = true;
		return node.children;
	}

	function leave(node: HtmlNode): void {
		const { part, line } = place;
		place = outerPlaces.pop() ?? place;
		if (part.tag !== node) return;
		addLine(part, line);
		part.end = parts.length;
		// Without the room that it kept for growing.
		part.children = part.children.slice();
		if (part.hasExhibit) part.hasControl = false;
		if (part.parent) addPart(part.parent, part);
	}

	yield* walkInSteps(root.children, enter, leave);
	leave(root);
	return { parts, top };
}

function hostOf(address: string): string {
	return /\/\/(?:www\.)?([^/:?#]*)/.exec(address)?.[1] ?? "";
}

/** The text that stands directly in a block. */
interface Line {
	text: number;
	links: number;
	siteLinks: number;
	start: string;
	end: string;
	opensWithLink: boolean;
}

/** What the text at some point of the page counts towards. */
interface Place {
	part: Part;
	line: Line;
	reach: Reach;
}

function emptyLine(): Line {
	return { text: 0, links: 0, siteLinks: 0, start: "", end: "", opensWithLink: false };
}

function addText({ line, reach }: Place, words: string): void {
	const length = words.length * (DENSE_SCRIPT.test(words) ? 2 : 1);
	if (line.text === 0) line.opensWithLink = reach === "site" && length >= SHORT_SENTENCE;
	line.text += length;
	if (line.text < LONG_LINE) line.start += ` ${words}`;
	line.end = words;
	// An address written out is a source, never an item of a menu.
	if (reach === "nowhere" || /^(?:https?:|www\.)/.test(words)) return;
	line.links += length;
	if (reach === "site") line.siteLinks += length;
}

function addLine(part: Part, { text, links, siteLinks, start, end, opensWithLink }: Line): void {
	if (text === 0) return;
	const { name } = part.tag;
	part.ownText = text;
	part.text += text;
	part.links += links;
	part.siteLinks += siteLinks;
	const isSentence = text >= SHORT_SENTENCE && SENTENCE_END.test(end.slice(-2));
	const isLink = siteLinks > text * 0.8;
	if (links > text * 0.6) part.ownNoise = text;
	else if (text >= LONG_LINE || isSentence || name === "pre") part.ownProse = text - links;
	else if (TERSE.has(name) || (text >= 16 && name === "div" && !/\d\d/.test(start)))
		part.ownProse = (text - links) / 2;
	if (isSentence) part.sentences += part.ownProse;
	if (isParagraph(part)) part.paragraphs++;

	if (HEADINGS.has(name)) part.opening = isLink ? "linked heading" : "heading";
	else if (opensWithLink && name === "li" && CUT_SHORT.test(end.slice(-4))) {
		// In a list of excerpts, the link serves as the heading.
		part.opening = "linked heading";
	} else if (text < LONG_LINE && (STAMP.test(start) || (links > 0 && SAYS.test(end))))
		part.isDated = true;
	else if (isLink && text >= SHORT_SENTENCE) part.opening ??= "link";
	else if (part.ownProse >= LONG_LINE) part.opening ??= "prose";
}

function addPart(parent: Part, child: Part): void {
	parent.children.push(child);
	parent.text += child.text;
	parent.links += child.links;
	parent.siteLinks += child.siteLinks;
	parent.sentences += child.sentences;
	parent.paragraphs += child.paragraphs;
	parent.hasControl ||= child.hasControl;
	parent.hasExhibit ||= child.hasExhibit;
	parent.opening ??= child.opening;
	parent.isDated ||= child.isDated && !QUOTING.has(child.tag.name);
}
