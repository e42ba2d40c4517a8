import { MAX_WORD_LENGTH, STRETCH, type Word, wordsOf } from "./words";

const MAX_QUERY_LENGTH = 1000;

/** Folded text that must start a word, or if `unspaced`, may stand anywhere in a run. */
export interface Term {
	text: string;
	unspaced: boolean;
	/** Only a to z, or kana and Han. */
	isPlain: boolean;
	/** Finds wherever a match is possible, so that most of a text is never folded. */
	clue: RegExp;
}

/** One word of a query. `e-mail` is found as `email`, or failing that as `e` and `mail`. */
export interface QueryWord extends Term {
	typed: string;
	/** Empty unless the word has joiners. */
	parts: Term[];
}

/** Every word must match. */
export type Query = QueryWord[];

/** Each further letter makes the pattern slower to compile than it is quicker to run. */
const CLUE_LENGTH = 4;
const JOINER = "[-_.,'’·]?";
/** Characters that folding changes in case at most: plain Greek and Cyrillic, Thai, kana, Han and Hangul. */
const STEADY =
	"Α-Ωα-ρσ-ωА-ИК-ик-я\\u0e01-\\u0e32\\u0e34-\\u0e4eぁ-ゖァ-ー一-\\u9fff가-힣“”’–—…·、。，：；！？（）「」";

function termOf(folded: string, unspaced: boolean): Term {
	const text = unspaced ? folded : folded.slice(0, MAX_WORD_LENGTH);
	const letters = text.slice(0, CLUE_LENGTH).split("");
	// A small letter starts nothing in the middle of a word.
	const boundary = /^[a-z]/.test(text) ? `(?<![a-zA-Z]${text.charAt(0)})` : "";
	const [first, ...rest] = letters.map((letter) => `[${letter}${letter.toUpperCase()}]`);
	const spelling = [first + boundary, ...rest].join(JOINER);
	const clue = new RegExp(`${spelling}|[^\\0-\\x7f](?<![${STEADY}])`, "g");
	return { text, unspaced, isPlain: /^[a-zぁ-ゖァ-ー一-\u9fff]+$/.test(text), clue };
}

/** The signs of `C++17` and `C#9` are part of a name, and those of `Ctrl+C` and `page#top` are not. */
function withoutLinkingSign({ text, ends }: Word, next: Word | undefined): string {
	const linked = next !== undefined && !next.unspaced && next.starts[0] === ends.at(-1);
	return linked ? text.replace(/(?<!\+)\+$|(?<=..)#$/, "") : text;
}

function queryWordsOf(stretch: string): Query {
	const words = wordsOf(stretch);
	return words.flatMap((word, index) => {
		// A dot counts only in front of a name: `.NET`, but not `...and` or `node.js`.
		if (word.text.startsWith(".") && word.starts[0] !== 0) return [];
		const typed = stretch.slice(word.starts[0], word.ends.at(-1));
		const text = withoutLinkingSign(word, words[index + 1]);
		const parts = [0, ...word.joints].map((start, part) => text.slice(start, word.joints[part]));
		return {
			...termOf(text, word.unspaced),
			typed,
			parts: parts.length > 1 ? parts.map((part) => termOf(part, false)) : [],
		};
	});
}

/** A query has no syntax: whatever is not a word is left out. */
export function parseQuery(typed: string): Query {
	const words = (typed.slice(0, MAX_QUERY_LENGTH).match(STRETCH) ?? []).flatMap(queryWordsOf);
	const keyOf = (word: QueryWord): string => [word, ...word.parts].map(({ text }) => text).join();
	return [...new Map(words.map((word) => [keyOf(word), word])).values()];
}
