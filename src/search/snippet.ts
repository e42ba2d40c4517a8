import type { TextRange } from "@/src/types/text-range";
import { cutBetweenCharacters } from "@/src/utils/characters";
import { matchQuery, matchWord, merged } from "./matches";
import { runTogether } from "./passages";
import type { Query } from "./query";

/** Text with the matched characters marked. */
export interface Snippet {
	text: string;
	marks: TextRange[];
}

/** Kept on each side of a match. Little, so that the match is on a row's first line. */
const CONTEXT = 24;
const SNIPPET_LENGTH = 150;
const ELLIPSIS = "…";

/** The text around the first match of each word, or null when there is none. */
export function snippetOf(text: string, wanted: Query, query: Query): Snippet | null {
	const fragments = merged(
		wanted
			.flatMap((word) => matchWord(text, word, 1).slice(0, 1 + word.parts.length))
			.map(({ start, end }) => ({ start: start - CONTEXT, end: end + CONTEXT })),
	);
	let snippet = "";
	for (const [index, { start, end }] of fragments.entries()) {
		const last = index === fragments.length - 1;
		const from = cutNear(text, start);
		const to = cutNear(text, last ? Math.max(end, from + SNIPPET_LENGTH - snippet.length) : end);
		if (index > 0) snippet += ` ${ELLIPSIS} `;
		else if (from > 0) snippet += ELLIPSIS;
		snippet += runTogether(text.slice(from, to));
		if (last && to < text.length - 1) snippet += ELLIPSIS;
	}
	return snippet ? marked(snippet, query) : null;
}

/** The gap between words nearest before `offset`, or without one, a gap between characters. */
function cutNear(text: string, offset: number): number {
	const start = offset - CONTEXT / 2;
	if (start <= 0) return 0;
	if (offset >= text.length) return text.length;
	const gap = text.slice(start, offset + 1).search(/\s\S*$/);
	return gap >= 0 ? start + gap : cutBetweenCharacters(text, offset).length;
}

export function marked(text: string, query: Query): Snippet {
	return { text, marks: matchQuery(text, query) };
}
