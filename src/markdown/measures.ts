import type { Definitions } from "./definitions";
import { inlineText } from "./inline";
import type { Row } from "./rows";
import { cellsOf, type Table } from "./tables";

// Estimates in characters. The parts of a long table or listing are drawn at different times and
// must agree on their width, and text inside a paragraph cannot be measured on a phone.

const SAMPLED_LINES = 40;
const SAMPLED_LENGTH = 3000;
const WIDEST_COLUMN = 30;
const LONGEST_WORD = 44;
const LONGEST_SCROLLING_LINE = 600;
const PROSE_COLUMNS = 40;

const RIGHT_TO_LEFT =
	/^[^A-Za-z\u00C0-\u052F\u0900-\u1FFF\u3040-\uD7AF]*?[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Whether the first letter belongs to a script that runs from the right. */
export function isRightToLeft(text: string): boolean {
	return RIGHT_TO_LEFT.test(text);
}

export function widthOf(line: string): number {
	return line.replace(/[\u2E80-\uD7AF\uFF00-\uFF60]/g, "__").replaceAll("\t", "____").length;
}

function longest(texts: string[]): number {
	return texts.reduce((most, text) => Math.max(most, widthOf(text)), 0);
}

/** Each column is as wide as its longest cell, up to a width where cells wrap between words. */
export function columnWidths(table: Table, definitions: Definitions): number[] {
	const step = Math.ceil(table.lines.length / SAMPLED_LINES);
	const sample = table.lines
		.filter((_, index) => index % step === 0 || index === table.lines.length - 1)
		.map((line) => cellsOf(table, line));
	return table.alignments.map((_, column) => {
		const text = sample
			.map((cells) => inlineText(cells[column]?.slice(0, SAMPLED_LENGTH) ?? "", definitions))
			.join("\n");
		const longestWord = longest(text.split(/[\s\u2E80-\uD7AF]/));
		return Math.max(
			Math.min(longest(text.split("\n")), WIDEST_COLUMN),
			Math.min(longestWord, LONGEST_WORD),
		);
	});
}

/** The longest line, or null for code such as a minified file, which is better wrapped. */
export function codeWidth(code: string): number | null {
	const length = code.split("\n").reduce((most, line) => Math.max(most, line.length), 0);
	return length > LONGEST_SCROLLING_LINE ? null : length;
}

/** How far down its row an offset into the row's text lies, from 0 to 1. */
export function depthOf(row: Row, text: string, offset: number): number {
	const columns = row.element.kind === "code" && codeWidth(text) ? Infinity : PROSE_COLUMNS;
	const height = (part: string): number =>
		part.split("\n").reduce((sum, line) => sum + 1 + Math.floor(widthOf(line) / columns), 0);
	return (height(text.slice(0, offset)) - 0.5) / height(text);
}
