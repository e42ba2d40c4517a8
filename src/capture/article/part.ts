import { type Steps, walkInSteps } from "@/src/utils/steps";
import type { Tag } from "../html/tree";
import { Boilerplate, type BoilerplateLevel } from "./boilerplate";

/** A block of the page, weighed in characters. Its "own" text stands outside its child parts. */
export interface Part {
	tag: Tag;
	parent: Part | null;
	children: Part[];
	previous: Part | undefined;
	/** Its place in the page's order. The parts inside it follow, up to `end`. */
	order: number;
	end: number;
	text: number;
	ownText: number;
	links: number;
	/** Link text that leads elsewhere on the same site, as menus and teasers do. */
	siteLinks: number;
	/** Text that reads as content, leaving out what is set aside. */
	prose: number;
	ownProse: number;
	/** The page's prose up to it. */
	proseBefore: number;
	/** Its text in whole sentences, and its number of long paragraphs, whatever is set aside. */
	sentences: number;
	paragraphs: number;
	/** Text that speaks against it: lists of links, and what is set aside. */
	noise: number;
	ownNoise: number;
	/** What comes first in it, labels aside. A link here leads to another of the site's pages. */
	opening: "heading" | "linked heading" | "link" | "prose" | null;
	/** Whether one of its short lines gives a day or a time, or signs a comment. */
	isDated: boolean;
	/** Whether it is or holds a form or a button, other than an exhibit's own. */
	hasControl: boolean;
	/** Whether it is or holds a table or code. */
	hasExhibit: boolean;
	/** What its markup says of it. */
	boilerplate: BoilerplateLevel;
	/** What its shape says of it, whatever its name. */
	shape: "teaser" | "reply" | null;
	/** 1, or less inside boilerplate. Never 0, since a wrapper may only be badly named. */
	trust: number;
}

export const LONG_LINE = 80;
const TRUST = [1, 1, 0.25, 0.05] as const;
/** However long it is, a part that is set aside counts no more than this against its parent. */
const MAX_ASIDE_NOISE = 100;

export function emptyPart(
	tag: Tag,
	parent: Part | null,
	boilerplate: BoilerplateLevel,
	order: number,
): Part {
	return {
		tag,
		parent,
		children: [],
		previous: parent?.children.at(-1),
		order,
		end: order,
		text: 0,
		ownText: 0,
		links: 0,
		siteLinks: 0,
		prose: 0,
		ownProse: 0,
		proseBefore: 0,
		sentences: 0,
		paragraphs: 0,
		noise: 0,
		ownNoise: 0,
		opening: null,
		isDated: false,
		hasControl: false,
		hasExhibit: false,
		boilerplate,
		shape: null,
		trust: 1,
	};
}

/** Visits parts in the page's order, going into those for which `visit` gives true. */
export function walkParts(parts: Part[], visit: (part: Part) => boolean): Steps<void> {
	return walkInSteps(parts, (part) => (visit(part) ? part.children : undefined));
}

/** Adds up prose and noise through the page, as its parts are judged at present. */
export function weigh(root: Part): Steps<void> {
	let prose = 0;
	let asideUntil = 0;
	function enter(part: Part): Part[] {
		const level = part.shape === "reply" ? Boilerplate.certain : part.boilerplate;
		part.trust = Math.min(part.parent?.trust ?? 1, TRUST[level]);
		part.prose = part.ownProse;
		part.noise = part.ownNoise;
		part.proseBefore = prose;
		if (part.end > asideUntil && isSetAside(part)) asideUntil = part.end;
		if (part.order >= asideUntil) prose += part.ownProse;
		return part.children;
	}
	function leave(part: Part): void {
		const { parent } = part;
		if (!parent) return;
		const isAside = isSetAside(part);
		if (!isAside) parent.prose += part.prose;
		parent.noise += isAside ? Math.min(part.text, MAX_ASIDE_NOISE) : part.noise;
	}
	return walkInSteps([root], enter, leave);
}

/** Whether its text counts for nothing in the parts around it. */
export function isSetAside(part: Part): boolean {
	return part.shape !== null || part.boilerplate >= Boilerplate.likely;
}

export function contains(outer: Part, inner: Part): boolean {
	return inner.order >= outer.order && inner.order < outer.end;
}

export function isParagraph({ tag, ownProse }: Part): boolean {
	return tag.name === "p" && ownProse >= LONG_LINE;
}

/** The child with the most prose, among those that are not set aside. */
export function heaviestIn(part: Part): Part | undefined {
	let heaviest: Part | undefined;
	for (const child of part.children) {
		if (child.prose > (heaviest?.prose ?? 0) && !isSetAside(child)) heaviest = child;
	}
	return heaviest;
}

/** A part and those around it, nearest first. */
export function partsAround(part: Part): Part[] {
	const around: Part[] = [];
	for (let outer: Part | null = part; outer; outer = outer.parent) around.push(outer);
	return around;
}

/** The prose between two places in the page's order, leaving out what is set aside. */
export function proseBetween(parts: Part[], start: number, end: number): number {
	const all = parts[0]?.prose ?? 0;
	return Math.max(0, (parts[end]?.proseBefore ?? all) - (parts[start]?.proseBefore ?? all));
}
