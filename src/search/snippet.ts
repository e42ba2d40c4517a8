import type { TextRange } from "@/src/types/text-range";
import { cutBetweenCharacters } from "@/src/utils/characters";
import { matchQuery, matchWord, merged } from "./matches";
import { runTogether } from "./passages";
import type { Query, QueryWord } from "./query";

/** Text with the matched characters marked. */
export interface Snippet {
	text: string;
	marks: TextRange[];
}

/** Kept on each side of a match. Little, so that the match is on a row's first line. */
const CONTEXT = 24;
const SNIPPET_LENGTH = 150;
const ELLIPSIS = "…";

/** Gathers the first match of each word of a query from an entry's passages. */
export class SnippetBuilder {
	/** The words that no passage has matched yet. */
	private missing: Query;
	private readonly found: { text: string; matches: TextRange[] }[] = [];

	constructor(private readonly query: Query) {
		this.missing = query;
	}

	lacks(word: QueryWord): boolean {
		return this.missing.includes(word);
	}

	/** Stops looking for the words of a text that the row shows anyway. */
	settleFor(shown: string): void {
		this.missing = this.missing.filter((word) => matchWord(shown, word, 1).length === 0);
	}

	/** Reads passages only while a word is missing. */
	offer(passages: string[]): void {
		for (const text of passages) {
			if (this.missing.length === 0) return;
			const firsts = this.missing.map((word) => matchWord(text, word, 1));
			this.missing = this.missing.filter((_, index) => firsts[index]?.length === 0);
			const matches = firsts.flatMap((ranges) => ranges.slice(0, 3));
			if (matches.length > 0) this.found.push({ text, matches });
		}
	}

	/** Null when nothing matched. */
	build(): Snippet | null {
		const fragments = this.found.flatMap(({ text, matches }) =>
			merged(matches.map(({ start, end }) => ({ start: start - CONTEXT, end: end + CONTEXT }))).map(
				(range) => ({ text, ...range }),
			),
		);
		let snippet = "";
		for (const [index, { text, start, end }] of fragments.entries()) {
			const last = index === fragments.length - 1;
			const from = cutNear(text, start);
			const to = cutNear(text, last ? Math.max(end, from + SNIPPET_LENGTH - snippet.length) : end);
			if (index > 0) snippet += ` ${ELLIPSIS} `;
			else if (from > 0) snippet += ELLIPSIS;
			snippet += runTogether(text.slice(from, to));
			if (last && to < text.trimEnd().length) snippet += ELLIPSIS;
		}
		return snippet ? marked(snippet, this.query) : null;
	}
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
