import { eachInSteps, type Steps } from "@/src/utils/steps";
import { erase, findTag, HEADINGS, lineOf, names, type Tag } from "../html/tree";
import { DATE } from "./boilerplate";
import { isTypedByline } from "./byline";
import { keyOf } from "./headline";
import { APPEAL, PICTURE_CREDIT } from "./labels";
import { contains, LONG_LINE, type Part } from "./part";

const STRUCTURES = names("ul ol dl table pre blockquote");
const MAX_LABEL_LENGTH = 100;
const MIN_VERSE_LINES = 4;

/** Drops the labels that stand before an article's first text and after its last. */
export function* trimEdges(
	kept: Part[],
	main: Part,
	top: Part | undefined,
	title: string,
): Steps<void> {
	// Text that stands loose in the main part has no place in this order, and a short post is all edge.
	if (main.ownText > main.prose / 2 || main.prose < MAX_LABEL_LENGTH) return;
	const blocks = yield* textBlocks(kept);
	yield* trimStart(blocks, top && contains(main, top) ? top : undefined, keyOf(title));
	trimEnd(blocks);
}

function* textBlocks(parts: Part[]): Steps<Part[]> {
	const blocks: Part[] = [];
	yield* eachInSteps(parts, (part) => {
		const isBlock = part.ownText > 0 || part.shape !== null || STRUCTURES.has(part.tag.name);
		if (isBlock && part.order >= (blocks.at(-1)?.end ?? 0)) blocks.push(part);
	});
	return blocks;
}

function* trimStart(blocks: Part[], top: Part | undefined, titleKey: string): Steps<void> {
	for (const part of blocks) {
		yield;
		const { tag } = part;
		const isAboveTitle = top !== undefined && part.end <= top.order;
		const isTitle = part.text < 300 && titleKey !== "" && keyOf(lineOf(tag)) === titleKey;
		if (isTitle || (isAboveTitle && part.prose < 2 * MAX_LABEL_LENGTH)) erase(tag);
		else if (HEADINGS.has(tag.name)) continue;
		else if (part.prose >= LONG_LINE || tag.name === "pre") return;
		else if (!isLabel(part)) continue;
		else if (tag.name !== "p" || DATE.test(lineOf(tag)) || isTypedByline(tag)) erase(tag);
	}
}

/** Headings at the very end stood over clutter, and appeals and credits there are the site's. */
function trimEnd(blocks: Part[]): void {
	const last = blocks.findLastIndex((part) => {
		const { tag, text, links } = part;
		if (tag.name === "#erased" || HEADINGS.has(tag.name)) return false;
		const line = text < 300 && !STRUCTURES.has(tag.name) ? lineOf(tag) : "";
		if (PICTURE_CREDIT.test(line) || (links > 0 && APPEAL.test(line))) return false;
		return tag.name === "p" || !isLabel(part);
	});
	if (last >= 0) for (const part of blocks.slice(last + 1)) erase(part.tag);
}

/** Many lines alike are a poem or a list, however short each is. */
function holdsVerse({ children }: Part): boolean {
	const lines = children
		.slice(0, MIN_VERSE_LINES)
		.filter(
			({ tag, ownText, links }) =>
				ownText > 0 &&
				links === 0 &&
				tag.name === "div" &&
				tag.attributes.class === children[0]?.tag.attributes.class,
		);
	return lines.length === MIN_VERSE_LINES;
}

function isLabel({ tag, text, parent }: Part): boolean {
	if (STRUCTURES.has(tag.name) || text > MAX_LABEL_LENGTH || (parent && holdsVerse(parent)))
		return false;
	const isDrawn = ({ name }: Tag): boolean => name === "#formula" || name === "img";
	return !/[.!?:。！？…]["'”’»)]?$/.test(lineOf(tag)) && !findTag(tag, isDrawn);
}
