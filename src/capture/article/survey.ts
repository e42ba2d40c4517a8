import { BLOCKS, HEADINGS, type Tag } from "../html/tree";
import { Furniture, type FurnitureLevel, furnitureJudge } from "./furniture";

/** A block of the page, weighed in characters. */
export interface Part {
	tag: Tag;
	parent: Part | null;
	children: Part[];
	furniture: FurnitureLevel;
	/** 1, or less inside furniture. Never 0, since a wrapper may only be badly named. */
	trust: number;
	/** Its place in the page's order. The parts inside it follow, up to `end`. */
	order: number;
	end: number;
	text: number;
	/** The text that stands directly in it, outside its child parts. */
	ownText: number;
	links: number;
	/** Link text that leads elsewhere on the same site, as menus and teasers do. */
	siteLinks: number;
	/** Text that reads as content, leaving out what lies in furniture. */
	prose: number;
	/** Text that speaks against it: lists of links, and furniture. */
	noise: number;
	/** Whether its first heading leads to another of the site's pages. Null when it has none. */
	linkedHeading: boolean | null;
	isTeaser: boolean;
}

interface Page {
	url: string;
	/** The title's heading and the tags around it, which are never furniture. */
	aroundTitle: Set<Tag>;
	keepsComments: boolean;
}

/** The text that stands directly in a block. */
interface Run {
	text: number;
	links: number;
	siteLinks: number;
	last: string;
}

/** Where a link leads. */
type Reach = "nowhere" | "site" | "outside";

export const LONG_LINE = 80;
const SHORT_SENTENCE = 25;
const TRUST = [1, 1, 0.25, 0.05] as const;
const MAX_TEASER_LENGTH = 600;
const CUT_SHORT = /(?:…|\.{3})\]?$/;
const SENTENCE_END = /[.!?:;…。！？؟।]["'”’»)\]]?$/;
/** Chinese, Japanese and Korean say in one character what takes others two or three. */
const DENSE_SCRIPT = /^.{0,12}[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** Weighs every block of a simplified page. The parts come in the page's order, the root first. */
export function survey(root: Tag, { url, aroundTitle, keepsComments }: Page): [Part, ...Part[]] {
	const judge = furnitureJudge(keepsComments);
	const host = hostOf(url);
	const parts: Part[] = [];

	function reachOf({ attributes: { href } }: Tag, part: Part): Reach {
		if (href === undefined) return "nowhere";
		if (HEADINGS.has(part.tag.name) && href.includes("#")) return "nowhere";
		return /^(?:https?:)?\/\//.test(href) && hostOf(href) !== host ? "outside" : "site";
	}

	function weigh(tag: Tag, parent: Part | null, furniture: FurnitureLevel, reach: Reach): Part {
		const part = emptyPart(tag, parent, furniture, parts.length);
		parts.push(part);
		const run: Run = { text: 0, links: 0, siteLinks: 0, last: "" };
		gather(tag, part, run, reach);
		addRun(part, run);
		part.end = parts.length;
		part.isTeaser = isTeaser(part) && !aroundTitle.has(tag);
		return part;
	}

	function gather(tag: Tag, part: Part, run: Run, outerReach: Reach): void {
		const reach = tag.name === "a" ? reachOf(tag, part) : outerReach;
		for (const child of tag.children) {
			if (typeof child === "string") {
				addText(run, child.trim(), reach);
			} else if (child.textLength > 0 || child.tagCount > 0) {
				const furniture = aroundTitle.has(child) ? Furniture.none : judge(child);
				const isPart = furniture || BLOCKS.has(child.name) || child.name.includes("-");
				if (isPart) addPart(part, weigh(child, part, furniture, reach));
				else gather(child, part, run, reach);
			}
		}
	}

	return [weigh(root, null, Furniture.none, "nowhere"), ...parts.slice(1)];
}

function hostOf(address: string): string | undefined {
	return /\/\/(?:www\.)?([^/:?#]*)/.exec(address)?.[1];
}

function emptyPart(tag: Tag, parent: Part | null, furniture: FurnitureLevel, order: number): Part {
	return {
		tag,
		parent,
		children: [],
		furniture,
		order,
		end: order,
		trust: Math.min(parent?.trust ?? 1, TRUST[furniture]),
		text: 0,
		ownText: 0,
		links: 0,
		siteLinks: 0,
		prose: 0,
		noise: 0,
		linkedHeading: null,
		isTeaser: false,
	};
}

function addText(run: Run, words: string, reach: Reach): void {
	if (words === "") return;
	const length = words.length * (DENSE_SCRIPT.test(words) ? 2 : 1);
	run.text += length;
	run.last = words;
	// An address written out is a source, never an item of a menu.
	if (reach === "nowhere" || /^(?:https?:|www\.)/.test(words)) return;
	run.links += length;
	if (reach === "site") run.siteLinks += length;
}

function addRun(part: Part, { text, links, siteLinks, last }: Run): void {
	if (text === 0) return;
	const { name } = part.tag;
	part.ownText = text;
	part.text += text;
	part.links += links;
	part.siteLinks += siteLinks;
	if (HEADINGS.has(name)) {
		part.linkedHeading = siteLinks > text * 0.8;
	}
	// In a list of excerpts, the link serves as the heading.
	if (name === "li" && siteLinks >= SHORT_SENTENCE && CUT_SHORT.test(last.slice(-4)))
		part.linkedHeading = true;
	if (links > text * 0.6) {
		part.noise += text;
	} else if (
		text >= LONG_LINE ||
		name === "pre" ||
		(text >= SHORT_SENTENCE && SENTENCE_END.test(last.slice(-2)))
	) {
		part.prose += text - links;
	} else if (name === "td" || name === "li" || name === "dd" || name === "p") {
		part.prose += (text - links) / 2;
	}
}

function addPart(parent: Part, child: Part): void {
	parent.children.push(child);
	parent.text += child.text;
	parent.links += child.links;
	parent.siteLinks += child.siteLinks;
	parent.linkedHeading ??= child.linkedHeading;
	if (isSetAside(child)) {
		parent.noise += Math.min(child.text, 100);
	} else {
		parent.prose += child.prose;
		parent.noise += child.noise;
	}
}

/** A card that advertises another page: a linked heading with a few lines about it. */
function isTeaser(part: Part): boolean {
	return (
		part.linkedHeading === true && part.text < MAX_TEASER_LENGTH && !HEADINGS.has(part.tag.name)
	);
}

/** Whether its text counts for nothing in the parts around it. */
export function isSetAside(part: Part): boolean {
	return part.isTeaser || part.furniture >= Furniture.likely;
}

export function contains(outer: Part, inner: Part): boolean {
	return inner.order >= outer.order && inner.order < outer.end;
}
