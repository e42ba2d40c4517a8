import type { Definitions } from "./definitions";
import { inlineText, readableText } from "./inline";
import type { Row } from "./rows";
import { cellsOf, type Table } from "./tables";

// Estimates in characters. The parts of a long table or listing are drawn at different times and
// must agree on their width, and text inside a paragraph cannot be measured on a phone.

const SAMPLED_CELLS = 1000;
const MEASURED_CELLS = 12;
const SAMPLED_CODE = 100_000;
const SAMPLED_LENGTH = 3000;
const WIDEST_COLUMN = 27;
const LONGEST_WORD = 44;
const LONGEST_NUMBER = 200;
const LONGEST_SCROLLING_LINE = 600;
const PROSE_COLUMNS = 40;

export function widthOf(line: string): number {
	return line.replace(/[\u2E80-\uD7AF\uFF00-\uFF60]/g, "__").replaceAll("\t", "____").length;
}

/** In proportional type, where digits and capitals are the widest. */
function longest(texts: string[]): number {
	const count = (text: string, signs: RegExp): number => text.match(signs)?.length ?? 0;
	const width = (text: string): number =>
		0.9 * widthOf(text) + 0.2 * count(text, /[\dA-Zmw%@]/g) - 0.35 * count(text, /[.,]/g);
	return texts.reduce((most, text) => Math.max(most, width(text)), 0);
}

/** Each column is as wide as its longest cell, up to a width where cells wrap between words. */
export function columnWidths(table: Table, definitions: Definitions): number[] {
	const { lines, alignments } = table;
	const step = Math.ceil((lines.length * alignments.length) / SAMPLED_CELLS);
	const sample = Array.from({ length: Math.ceil(lines.length / step) }, (_, at) =>
		cellsOf(table, lines[at * step]?.slice(0, SAMPLED_LENGTH) ?? ""),
	);
	return alignments.map((_, column) => {
		const cells = sample.map((row) => row[column] ?? "").sort((a, b) => b.length - a.length);
		const text = cells
			.slice(0, MEASURED_CELLS)
			.map((cell) => inlineText(cell, definitions, readableText))
			.join("\n");
		const words = text.split(/[\s\u2E80-\uD7AF]/);
		const numbers = [...words, ...cells].filter((word) => /^[-+−$€£]?\d[\d.,]*$/.test(word));
		const width = Math.max(
			Math.min(longest(text.split("\n")), WIDEST_COLUMN),
			Math.min(longest(words), LONGEST_WORD),
			Math.min(longest(numbers), LONGEST_NUMBER),
		);
		// Short cells need the spare character, since one wide letter would wrap them.
		return width + 1.2;
	});
}

/** The longest line, or null for code such as a minified file, which is better wrapped. */
export function codeWidth(code: string): number | null {
	const length = code
		.slice(0, SAMPLED_CODE)
		.split("\n")
		.reduce((most, line) => Math.max(most, line.length), 0);
	return length > LONGEST_SCROLLING_LINE ? null : length;
}

/** How far down its row an offset into the row's text lies, from 0 to 1. */
export function depthOf(row: Row, text: string, offset: number): number {
	const columns = row.element.kind === "code" && codeWidth(text) ? Infinity : PROSE_COLUMNS;
	const height = (part: string): number =>
		part.split("\n").reduce((sum, line) => sum + 1 + Math.floor(widthOf(line) / columns), 0);
	return (height(text.slice(0, offset)) - 0.5) / height(text);
}
