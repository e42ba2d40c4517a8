import type { Steps } from "@/src/utils/steps";
import { isDataTable } from "../html/tables";
import { erase, lineOf } from "../html/tree";
import { Boilerplate, isNotes } from "./boilerplate";
import { introduces, isAnnounced, isClutter, WHOLES } from "./clutter";
import { heaviestIn, isSetAside, type Part, walkParts } from "./part";

const MIN_COPY_LENGTH = 2000;

/** Erases what is not the article's own from the part that holds it. Gives the parts that stay. */
export function* prune(main: Part): Steps<Part[]> {
	if (isTable(main) || isTable(main.parent)) return [];
	// Where cards outweigh the rest, they are the content: a guide's chapters, or a list of picks.
	const keepsCards = (yield* teaserText(main)) > main.prose * 1.5;
	const kept: Part[] = [];
	const isCopy = copyFinder();
	const isInnocent = classedLikeText(main);
	yield* walkParts(main.children, (part) => {
		const { tag, previous, shape } = part;
		if (part.boilerplate === Boilerplate.suspect && isInnocent(part))
			part.boilerplate = Boilerplate.none;
		if (isAnnounced(part) || (part.prose < main.prose / 2 && isNotes(tag))) {
			kept.push(part);
			return false;
		}
		if (isCopy(part) || (shape === "teaser" ? !keepsCards : isClutter(part, main))) {
			if (previous && introduces(previous, part)) erase(previous.tag);
			erase(tag);
			return false;
		}
		kept.push(part);
		if (shape || isTable(part)) return false;
		return !(WHOLES.has(tag.name) && part.prose <= main.prose / 2);
	});
	return kept;
}

/** It keeps every cell, or its columns would shift. */
function isTable(part: Part | null): boolean {
	return part?.tag.name === "table" && isDataTable(part.tag);
}

/** A page builder calls every block a widget, the article's own text included. */
function classedLikeText(main: Part): (part: Part) => boolean {
	const classesOf = ({ tag }: Part): string[] => tag.attributes.class?.match(/\S+/g) ?? [];
	const innocent = new Set<string>();
	for (let part = heaviestIn(main); part; part = heaviestIn(part)) {
		if (part.boilerplate) for (const name of classesOf(part)) innocent.add(name);
	}
	return (part) => classesOf(part).some((name) => innocent.has(name));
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
	const inner = part.children.find((child) => child.prose > 0 && !child.boilerplate);
	return inner ? openingOf(inner) : lineOf(part.tag);
}

function* teaserText(main: Part): Steps<number> {
	let length = 0;
	yield* walkParts(main.children, ({ boilerplate, shape, text, links, siteLinks }) => {
		if (!boilerplate && shape === "teaser") length += text - links;
		return !boilerplate && shape !== "teaser" && siteLinks > 0;
	});
	return length;
}
