import type { Steps } from "@/src/utils/steps";
import { createTag, findTag, hasClass, lineOf, type Tag } from "../html/tree";
import { firstWords, scanTags } from "../html/walk";
import { Boilerplate, isNotes, NOTES_HEADING } from "./boilerplate";
import { keyOf } from "./headline";
import { contains, isSetAside, type Part } from "./part";

const MIN_LEAD_LENGTH = 70;
/** Further from the title than this many parts, text belongs to something else. */
const MAX_DISTANCE = 150;
const LEAD_CLASS =
	/sub-?_?(?:title|head)|standfirst|\bde?c?k\b|\blead\b|summary|intro|teaser|bajada|chapo|vorspann/i;
const KEY_LENGTH = 60;

/** The opening paragraphs and picture, which pages often set apart between the title and the body. */
export function findLead(parts: Part[], top: Part, main: Part, description: string): Tag[] {
	const lead: Tag[] = [];
	const said = [keyOf(firstWords(main.tag, 3000)), keyOf(lineOf(top.tag))];
	const descriptionKey = keyOf(description).slice(0, KEY_LENGTH);
	let picture: Tag | undefined;
	let skipUntil = 0;
	let asideUntil = 0;
	for (const part of parts.slice(top.end, Math.min(main.order, top.end + MAX_DISTANCE))) {
		if (part.order < skipUntil || contains(part, main)) continue;
		if (isAside(part)) asideUntil = Math.max(asideUntil, part.end);
		const inAside = part.order < asideUntil;
		if (part.tag.name === "figure") {
			skipUntil = part.end;
			if (picture || inAside) continue;
			picture = findTag(part.tag, ({ name }) => name === "img");
			if (picture) lead.push(createTag("p", [picture]));
		} else if (part.ownText > 0 && part.tag.tagCount < 100) {
			const key = keyOf(lineOf(part.tag)).slice(0, KEY_LENGTH);
			const isDescription = key.length === KEY_LENGTH && key === descriptionKey;
			if (!isDescription && (inAside || !readsAsLead(part))) continue;
			if (!said.some((text) => text.includes(key))) lead.push(createTag("p", part.tag.children));
			said.push(key);
			skipUntil = part.end;
		}
	}
	return lead;
}

/** The notes that stand apart below an article that has marks for them. */
export function* findNotes(parts: Part[], main: Part): Steps<Tag[]> {
	const notes: Part[] = [];
	for (const part of parts.slice(main.end, main.end + MAX_DISTANCE)) {
		if (part.text === 0 || part.order < (notes.at(-1)?.end ?? 0)) continue;
		const isHeaded = part.opening === "heading" && NOTES_HEADING.test(firstWords(part.tag, 20));
		if (isNotes(part.tag) || (isHeaded && /^(?:ol|p)$/.test(part.children[1]?.tag.name ?? "")))
			notes.push(part);
	}
	if (notes.length === 0) return [];
	const marks = yield* scanTags(
		main.tag,
		({ name, children }) =>
			name === "sup" ||
			children.some((child) => typeof child === "string" && /\[1\]|[¹†]|\S\*(?!\w)/.test(child)),
	);
	return marks.length > 0 ? notes.map(({ tag }) => tag) : [];
}

function isAside(part: Part): boolean {
	const isHeader = part.tag.name === "header" || hasClass(part.tag, /head|teaser/i);
	return isSetAside(part) || (part.boilerplate === Boilerplate.suspect && !isHeader);
}

function readsAsLead({ tag, text, ownText, links, prose }: Part): boolean {
	if (links >= text / 3) return false;
	return hasClass(tag, LEAD_CLASS) || Math.min(ownText, prose) >= MIN_LEAD_LENGTH;
}
