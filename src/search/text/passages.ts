import { hostOf } from "@/src/markdown/addresses";
import { cutProse } from "@/src/markdown/cuts";
import { readWhole } from "@/src/markdown/reading";
import { rowTextWithSubstitutes, type Substitute } from "@/src/markdown/rows";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import type { TextRange } from "@/src/types/text-range";
import { eachInSteps, type Steps } from "@/src/utils/steps";

/** Most answers fit in one section, and a snippet is still cut from little text. */
const SECTION_LENGTH = 8000;
export const PASSAGE_BREAK = "\n\n";

/** A place in an entry. */
export interface Passage {
	/** Null in the entry's body. */
	blockId: string | null;
	field: "bodyMd" | "text" | "ocrText" | "placeLabel" | "fileName";
	kind: "prose" | "code" | "table" | "formula" | "diagram";
	/** Where the paragraph or figure starts in the field's Markdown, and 0 in a plain field. */
	offset: number;
	/** How far into the text that it shows, or into the plain field. */
	textOffset: number;
}

const IN_BODY: Passage = {
	blockId: null,
	field: "bodyMd",
	kind: "prose",
	offset: 0,
	textOffset: 0,
};

/** Where a row starts in a section and in its Markdown, and how else it differs from `IN_BODY`. */
type Anchor = [start: number, offset: number, rest?: Partial<Passage>, substitutes?: Substitute[]];

/** Some of an entry's text as the reader shows it, which is ranked and read as one. */
export interface Section {
	text: string;
	/** An `Anchor` for each row, as JSON. */
	anchors: string;
}

export interface ReadSection {
	text: string;
	anchors: Anchor[];
}

type PlainRow = [text: string, offset: number, rest: Partial<Passage>, substitutes?: Substitute[]];

/** One row, or several where the text is too long for a section. */
function* addRows(rows: PlainRow[], row: PlainRow): Steps<void> {
	const [whole, offset, rest] = row;
	let end = 0;
	for (const text of whole.length > SECTION_LENGTH ? cutProse(whole) : [whole]) {
		const start = whole.indexOf(text, end);
		const textOffset = (rest.textOffset ?? 0) + start;
		if (text) rows.push(text === whole ? row : [text, offset, { ...rest, textOffset }]);
		end = start + text.length;
		yield;
	}
}

function* addMarkdown(
	plain: PlainRow[],
	markdown: string | null,
	origin: Partial<Passage>,
): Steps<void> {
	if (!markdown) return;
	const { document, rows } = yield* readWhole(markdown);
	let textOffset = 0;
	for (const row of rows) {
		const { kind, start } = row.element;
		const [text, substitutes] = rowTextWithSubstitutes(row, document.definitions);
		const rest = { ...origin };
		if (kind === "code" || kind === "table" || kind === "formula" || kind === "diagram") {
			rest.kind = kind;
		}
		if (row.startsElement) textOffset = 0;
		else rest.textOffset = textOffset;
		yield* addRows(plain, [text, start, rest, substitutes]);
		textOffset += text.length + 1;
	}
}

function addField(
	rows: PlainRow[],
	block: Block,
	field: "ocrText" | "placeLabel" | "fileName",
): Steps<void> {
	return addRows(rows, [block[field] ?? "", 0, { blockId: block.id, field }]);
}

/** Sections of like length, since BM25 would favour a short last one. */
function* sectionsOf(rows: PlainRow[]): Steps<Section[]> {
	let total = 0;
	yield* eachInSteps(rows, ([text]) => {
		total += text.length;
	});
	const length = total / Math.ceil(total / SECTION_LENGTH);
	const sections: Section[] = [];
	let text = "";
	let anchors: Anchor[] = [];
	let taken = 0;
	for (const [row, offset, rest, substitutes] of rows) {
		if (text) text += PASSAGE_BREAK;
		const anchor: Anchor = [text.length, offset];
		if (substitutes?.length) anchor.push(rest, substitutes);
		else if (Object.keys(rest).length > 0) anchor.push(rest);
		anchors.push(anchor);
		text += row;
		taken += row.length;
		if (taken < Math.min(total, length * (sections.length + 1))) continue;
		sections.push({ text, anchors: JSON.stringify(anchors) });
		text = "";
		anchors = [];
		yield;
	}
	return sections;
}

/** At least one. A long recognised text has sections of its own, which typing beside it leaves alone. */
export function* readSections(bodyMd: string, blocks: Block[]): Steps<Section[]> {
	// In an order that moving a block does not change.
	const sorted = [...blocks].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
	const rows: PlainRow[] = [];
	const documents: Section[][] = [];
	yield* addMarkdown(rows, bodyMd, {});
	for (const block of sorted) {
		yield* addMarkdown(rows, block.text, { blockId: block.id, field: "text" });
		yield* addField(rows, block, "placeLabel");
		const own: PlainRow[] = [];
		yield* addField((block.ocrText?.length ?? 0) > SECTION_LENGTH ? own : rows, block, "ocrText");
		documents.push(yield* sectionsOf(own));
	}
	for (const block of sorted) yield* addField(rows, block, "fileName");
	const [first = { text: "", anchors: "[]" }, ...others] = yield* sectionsOf(rows);
	return [first, ...others, ...documents.flat()];
}

/** The place in the entry of an offset in a section, and the range of the row that holds it. */
export function locate(
	{ text, anchors }: ReadSection,
	at: number,
): TextRange & { passage: Passage } {
	const index = anchors.findLastIndex(([start]) => start <= at);
	const [start, offset, rest] = anchors[index] ?? [0, 0];
	const passage = { ...IN_BODY, offset, ...rest };
	passage.textOffset += at - start;
	const next = anchors[index + 1];
	return { passage, start, end: next ? next[0] - PASSAGE_BREAK.length : text.length };
}

/** Those that overlap a range of a section, with offsets into the section. */
export function substitutesIn({ anchors }: ReadSection, from: number, to: number): Substitute[] {
	const found: Substitute[] = [];
	for (const { 0: row, 3: substitutes } of anchors) {
		if (!substitutes) continue;
		for (const [start, end, text] of substitutes) {
			if (row + end > from && row + start < to) found.push([row + start, row + end, text]);
		}
	}
	return found;
}

export type Source = Pick<Entry, "remark" | "byline" | "sourceUrl" | "sourceLabel">;

/** What can be found about where an entry came from. "AI chat" and "Other" name no source. */
export function sourceTexts({ remark, byline, sourceUrl, sourceLabel }: Source): string[] {
	const site = sourceUrl && hostOf(sourceUrl);
	return [remark, byline, site && sourceLabel, site].filter((text): text is string => !!text);
}
