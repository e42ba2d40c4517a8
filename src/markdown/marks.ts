import type { TextRange } from "@/src/types/text-range";

/** A stretch of shown text to highlight: a search match or the spoken sentence. */
export interface Mark extends TextRange {
	isCurrent?: boolean;
}

export const NO_MARKS: Mark[] = [];

export const coversAll = ({ start, end }: TextRange, text: string): boolean =>
	end - start >= text.length;

/** The parts of the marks that fall in a stretch, counted from its start. */
export function marksWithin(marks: Mark[], start: number, length: number): Mark[] {
	if (marks.length === 0) return NO_MARKS;
	return marks
		.filter((mark) => mark.end > start && mark.start < start + length)
		.map((mark) => ({
			start: Math.max(0, mark.start - start),
			end: Math.min(length, mark.end - start),
			isCurrent: mark.isCurrent,
		}));
}

/** Shares out the marks of a text among its parts, which stand `gap` characters apart. */
export function marksByPart(marks: Mark[], parts: string[], gap: number): Mark[][] {
	let start = 0;
	return parts.map(({ length }) => {
		const own = marksWithin(marks, start, length);
		start += length + gap;
		return own;
	});
}
