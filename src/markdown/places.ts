import type { TextRange } from "@/src/types/text-range";
import { depthOf } from "./measures";
import type { Reading } from "./reading";
import { type Row, rowText } from "./rows";

/** A height in the drawn text. */
export interface Place {
	row: number;
	/** How far down the row, from 0 to 1. */
	depth: number;
}

/** An offset into the text that a row shows. */
interface Character {
	row: number;
	start: number;
}

/** The rows of one element take equal shares of its source. */
function rangeOf(rows: Row[], index: number): TextRange {
	const element = rows[index]?.element;
	if (!element) return { start: 0, end: 0 };
	let first = index;
	let last = index;
	while (rows[first - 1]?.element === element) first--;
	while (rows[last + 1]?.element === element) last++;
	const length = (element.end - element.start) / (last - first + 1);
	const start = element.start + (index - first) * length;
	return { start, end: start + length };
}

/** A place as an offset into the Markdown, which holds at any width and text size. */
export function offsetOf(rows: Row[], { row, depth }: Place): number {
	const { start, end } = rangeOf(rows, row);
	return Math.ceil(start + depth * (end - start));
}

export function placeAt(rows: Row[], offset: number): Place {
	const first = rows.findIndex(({ element }) => element.end > offset);
	if (first < 0) return { row: rows.length - 1, depth: 1 };
	const { start, end } = rangeOf(rows, first);
	const parts = offset > start ? (offset - start) / (end - start) : 0;
	return { row: first + Math.floor(parts), depth: parts % 1 };
}

/** The first word of a row's shown text that lies at a place or below it. */
export function characterAt({ rows, document }: Reading, place: Place): Character {
	const row = rows[place.row];
	if (!row || !("text" in row.element)) return { row: place.row, start: 0 };
	const text = rowText(row, document.definitions);
	const starts = Array.from(text.matchAll(/\S{1,20}/g), ({ index }) => index);
	return {
		row: place.row,
		start: starts.find((at) => depthOf(row, text, at) >= place.depth) ?? text.length,
	};
}

/** The character `textOffset` into the shown text of the element that starts at `offset`. */
export function characterOf(
	{ rows, document }: Reading,
	{ offset, textOffset }: { offset: number; textOffset: number },
): Character {
	let row = rows.findIndex(({ element }) => element.start >= offset);
	let start = textOffset;
	for (let part = rows[row]; part && !part.endsElement; part = rows[++row]) {
		const { length } = rowText(part, document.definitions);
		if (start <= length) break;
		start -= length + 1;
	}
	return { row, start };
}
