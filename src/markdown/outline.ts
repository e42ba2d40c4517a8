import { oneLine } from "@/src/utils/text";
import { isSpeakerLabel, type MarkdownDocument } from "./blocks";
import { questionText } from "./excerpts";
import { labelText } from "./inline";
import type { Row } from "./rows";

export interface OutlineItem {
	row: number;
	/** How many items it stands under. */
	depth: number;
}

const BOLD_LINE = /^\*\*[^*\n]{1,100}\*\*:?[ \t]*(?:\n|$)/;
const BOLD_LEVEL = 7;

/** Answers often head their sections with a line in bold. */
function headingLevel({ block, element, startsElement }: Row): number | null {
	if (!startsElement || element.containers.length > 0 || isSpeakerLabel(block)) return null;
	if (element.kind === "heading") return element.text ? element.level : null;
	return element.kind === "paragraph" && BOLD_LINE.test(element.text) ? BOLD_LEVEL : null;
}

function questionLevel({ block, startsBlock }: Row): number | null {
	return startsBlock && block.turn?.role === "question" && isSpeakerLabel(block) ? 1 : null;
}

function itemsOf(rows: Row[], levelOf: (row: Row) => number | null): OutlineItem[] {
	let open: number[] = [];
	return rows.flatMap((row, index) => {
		const level = levelOf(row);
		if (level === null) return [];
		open = [...open.filter((outer) => outer < level), level];
		return [{ row: index, depth: open.length - 1 }];
	});
}

/** A conversation's questions, or else the headings. One alone makes no outline. */
export function outlineOf(rows: Row[]): OutlineItem[] {
	const outlines = [questionLevel, headingLevel].map((levelOf) => itemsOf(rows, levelOf));
	return outlines.find((items) => items.length > 1) ?? [];
}

/** The first line of a row of prose, or of the question that it labels. */
export function firstLineOf(row: Row, document: MarkdownDocument): string {
	const { turn } = row.block;
	if (turn?.role === "question" && isSpeakerLabel(row.block)) return questionText(turn, document);
	return oneLine(labelText(row.content, document.definitions).trimStart().split("\n", 1)[0] ?? "");
}
