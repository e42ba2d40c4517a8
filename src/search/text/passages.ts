import { hostOf } from "@/src/markdown/addresses";
import { cutProse } from "@/src/markdown/cuts";
import { readWhole } from "@/src/markdown/reading";
import { rowText } from "@/src/markdown/rows";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import type { Steps } from "@/src/utils/steps";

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
type Anchor = [start: number, offset: number, rest?: Partial<Passage>];

/** Some of an entry's text as the reader shows it, which is ranked and read as one. */
export interface Section {
	text: string;
	/** An `Anchor` for each row, as JSON. */
	anchors: string;
}

type PlainRow = [text: string, offset: number, rest: Partial<Passage>];

function* markdownRows(markdown: string, origin: Partial<Passage>): Steps<PlainRow[]> {
	if (!markdown) return [];
	const { document, rows } = yield* readWhole(markdown);
	const plain: PlainRow[] = [];
	let textOffset = 0;
	for (const row of rows) {
		const { kind, start } = row.element;
		const text = rowText(row, document.definitions);
		const rest = { ...origin };
		if (kind === "code" || kind === "table" || kind === "formula" || kind === "diagram") {
			rest.kind = kind;
		}
		if (row.startsElement) textOffset = 0;
		else rest.textOffset = textOffset;
		if (text) plain.push([text, start, rest]);
		textOffset += text.length + 1;
		yield;
	}
	return plain;
}

function fieldRows(block: Block, field: "ocrText" | "placeLabel" | "fileName"): PlainRow[] {
	const whole = block[field] ?? "";
	let end = 0;
	return [...cutProse(whole)].filter(Boolean).map((text) => {
		const textOffset = whole.indexOf(text, end);
		end = textOffset + text.length;
		return [text, 0, { blockId: block.id, field, textOffset }];
	});
}

/** Sections of like length, since BM25 would favour a short last one. */
function* sectionsOf(rows: PlainRow[]): Steps<Section[]> {
	const total = rows.reduce((sum, [text]) => sum + text.length, 0);
	const length = total / Math.ceil(total / SECTION_LENGTH);
	const sections: Section[] = [];
	let text = "";
	let anchors: Anchor[] = [];
	let taken = 0;
	for (const [row, offset, rest] of rows) {
		if (text) text += PASSAGE_BREAK;
		anchors.push(
			Object.keys(rest).length > 0 ? [text.length, offset, rest] : [text.length, offset],
		);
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
	const written = [yield* markdownRows(bodyMd, {})];
	const documents: Section[][] = [];
	for (const block of blocks) {
		written.push(yield* markdownRows(block.text ?? "", { blockId: block.id, field: "text" }));
		written.push(fieldRows(block, "placeLabel"));
		const recognised = fieldRows(block, "ocrText");
		if ((block.ocrText?.length ?? 0) > SECTION_LENGTH)
			documents.push(yield* sectionsOf(recognised));
		else written.push(recognised);
	}
	written.push(blocks.flatMap((block) => fieldRows(block, "fileName")));
	const [first = { text: "", anchors: "[]" }, ...others] = yield* sectionsOf(written.flat());
	return [first, ...others, ...documents.flat()];
}

/** The place in the entry of an offset in a section, and the range of the row that holds it. */
export function locate(
	section: Section,
	at: number,
): { passage: Passage; start: number; end: number } {
	const anchors: Anchor[] = JSON.parse(section.anchors);
	const index = anchors.findLastIndex(([start]) => start <= at);
	const [start, offset, rest] = anchors[index] ?? [0, 0];
	const passage = { ...IN_BODY, offset, ...rest };
	passage.textOffset += at - start;
	const next = anchors[index + 1];
	return { passage, start, end: next ? next[0] - PASSAGE_BREAK.length : section.text.length };
}

export type Source = Pick<Entry, "remark" | "byline" | "sourceUrl" | "sourceLabel">;

/** What can be found about where an entry came from. "AI chat" and "Other" name no source. */
export function sourceTexts({ remark, byline, sourceUrl, sourceLabel }: Source): string[] {
	const site = sourceUrl && hostOf(sourceUrl);
	return [remark, byline, site && sourceLabel, site].filter((text): text is string => !!text);
}
