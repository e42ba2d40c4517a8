import { runTogether } from "@/src/markdown/preview";
import type { TextRange } from "@/src/types/text-range";
import { cutBetweenCharacters } from "@/src/utils/text";
import { WRAP } from "./fold";
import { matchQuery, matchWord, merged } from "./matches";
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
/** How many matches of each word are compared in looking for the closest. */
const CANDIDATES = 12;

/** The plain text of one stored piece. */
export interface Excerpt {
	position: number;
	plain: string;
}

/** In the entry's order, with an ellipsis wherever text is left out before one. */
export function joined(excerpts: Excerpt[]): string {
	let next = 0;
	let text = "";
	for (const { position, plain } of [...excerpts].sort((a, b) => a.position - b.position)) {
		if (position > next) text += text ? ` ${ELLIPSIS} ` : ELLIPSIS;
		if (position >= next) text += plain;
		next = position + 1;
	}
	return text;
}

/** One match of each word that the text has: those that lie closest together. */
function closestMatches(text: string, words: Query): TextRange[] {
	const [anchors = [], ...others] = words
		.map((word) => matchWord(text, word, words.length > 1 ? CANDIDATES : 1))
		.filter((matches) => matches.length > 0);
	let best: TextRange[] = [];
	let least = Infinity;
	for (const anchor of anchors) {
		const distance = ({ start }: TextRange): number => Math.abs(start - anchor.start);
		const nearest = others.map((matches) =>
			matches.reduce((a, b) => (distance(b) < distance(a) ? b : a)),
		);
		const spread = nearest.reduce((sum, match) => sum + distance(match), 0);
		if (spread < least) [best, least] = [[anchor, ...nearest], spread];
	}
	return best;
}

/** The text around a match of each wanted word, or null when there is none. */
export function snippetOf(text: string, wanted: Query, query: Query): Snippet | null {
	const fragments = merged(
		closestMatches(text, wanted).map(({ start, end }) => ({
			start: start - CONTEXT,
			end: end + CONTEXT,
		})),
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
	return snippet ? marked(snippet.replace(/…(?: ?…)+/g, ELLIPSIS), query) : null;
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
	return { text: text.replaceAll(WRAP, " "), marks: matchQuery(text, query) };
}
