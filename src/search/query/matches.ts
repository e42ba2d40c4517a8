import type { TextRange } from "@/src/types/text-range";
import { finish, type Steps } from "@/src/utils/steps";
import { bridgeSpaces, hasWord, KANA } from "../text/fold";
import { PASSAGE_BREAK } from "../text/passages";
import { ordinaryWord, SEPARATORS, type Word, wordsOf } from "../text/words";
import { ENGLISH, isStopWord } from "./language";
import { parseQuery, type Query, type QueryWord, type Term } from "./parse";

/** Where a term, a word of the query or all of it stands in a text. */
export interface Match extends TextRange {
	/** Where the last word ends, of which a prefix matches only the start. */
	wordEnd: number;
	/** The characters of each term. */
	marks: TextRange[];
}

const SEPARATOR = new RegExp(`[${SEPARATORS}]`);
const NEXT_SEPARATOR = new RegExp(SEPARATOR, "g");

/** Each further letter makes a clue slower to compile than it is quicker to run. */
const CLUE_LENGTH = 4;
const JOINER = "[-_.,'()–]?";
/** Characters that fold only to their other case: plain Greek and Cyrillic, Thai, kana, Han and Hangul. */
const STEADY = "Α-Ωα-ρσ-ωА-ИК-ик-я\\u0e01-\\u0e32\\u0e34-\\u0e4eぁ-ゖァ-ー一-\\u9fff가-힣“”–—「」";
const KATAKANA_OF = new Map(KANA.map(([katakana, hiragana]) => [hiragana, katakana]));

/** Finds wherever a match is possible, so that most of a text is never folded. */
function clueOf({ spellings }: QueryWord): RegExp {
	const starts = spellings.flat().map(({ text }) => {
		const [first, ...rest] = text
			.slice(0, CLUE_LENGTH)
			.split("")
			.map((unit) => unit + (KATAKANA_OF.get(unit) ?? unit.toUpperCase()))
			.map((units) => `[${units.replace(/[-\\\]^]/g, "\\$&")}]`);
		// A small letter starts nothing in the middle of a word.
		const boundary = /^[a-z]/.test(text) ? `(?<![a-zA-Z]${text.charAt(0)})` : "";
		return [first + boundary, ...rest].join(JOINER);
	});
	const unsteady = `[^\\0-$&-[\\]-\\x7f](?<![${STEADY}${SEPARATORS}])`;
	return new RegExp([...new Set(starts), unsteady].join("|"), "g");
}

function matchAt(start: number, end: number, wordEnd: number): Match {
	return { start, end, wordEnd, marks: [{ start, end }] };
}

function placesIn({ kind, text, parts }: Word, term: Term): number[] {
	if (kind !== "run") {
		return parts.filter((part) =>
			term.match === "whole" ? text.slice(part) === term.text : text.startsWith(term.text, part),
		);
	}
	const places: number[] = [];
	let place = text.indexOf(term.text);
	for (; place >= 0; place = text.indexOf(term.text, place + term.text.length)) places.push(place);
	return places;
}

/** Wherever one match of each list follows the last, with nothing but signs and spaces between. */
export function sideBySide(text: string, [first = [], ...others]: Match[][]): Match[] {
	return others.reduce((before, matches) => {
		let at = 0;
		return before.flatMap((left) => {
			while ((matches[at]?.start ?? Infinity) < left.end) at++;
			const right = matches[at];
			if (!right) return [];
			const between = text.slice(left.wordEnd, right.start);
			if (hasWord(between) || between.includes(PASSAGE_BREAK)) return [];
			return { ...right, start: left.start, marks: [...left.marks, ...right.marks] };
		});
	}, first);
}

/** Finds the words of one query in any number of texts. */
export class Matcher {
	private readonly sought: { spellings: Term[][]; clue: RegExp }[];
	private readonly words = new Map<string, Word[]>();

	constructor(readonly query: Query) {
		this.sought = query.map((word) => ({ ...word, clue: clueOf(word) }));
	}

	/** For each word of the query, its matches in order: all, or at least the first `limit`. */
	match(original: string, limit = Infinity): Match[][] {
		const text = bridgeSpaces(original);
		return this.sought.map(({ spellings, clue }) => {
			const found = spellings.map((terms) => terms.map((): Match[] => []));
			for (const [stretch, start] of stretchesWith(clue, text)) {
				spellings.forEach((terms, spelling) => {
					terms.forEach((term, at) => {
						for (const match of this.matchTerm(stretch, start, term))
							found[spelling]?.[at]?.push(match);
					});
				});
				if (found.some(([first = [], second]) => !second && first.length >= limit)) break;
			}
			return found.flatMap((terms) => sideBySide(text, terms)).sort((a, b) => a.start - b.start);
		});
	}

	private matchTerm(stretch: string, start: number, term: Term): Match[] {
		const [ordinary] = ordinaryWord(stretch) ?? [];
		if (ordinary && term.text >= "a") {
			const matches =
				term.match === "whole" ? ordinary === term.text : ordinary.startsWith(term.text);
			return matches ? [matchAt(start, start + term.text.length, start + ordinary.length)] : [];
		}
		const words = this.words.get(stretch) ?? wordsOf(stretch);
		this.words.set(stretch, words);
		return words.flatMap((word) =>
			placesIn(word, term).map((place) => {
				const end = start + (word.ends[place + term.text.length - 1] ?? 0);
				const wordEnd = word.kind === "run" ? end : start + (word.ends.at(-1) ?? 0);
				return matchAt(start + (word.starts[place] ?? 0), end, wordEnd);
			}),
		);
	}
}

function* stretchesWith(clue: RegExp, text: string): Generator<[stretch: string, start: number]> {
	clue.lastIndex = 0;
	for (let found = clue.exec(text); found; found = clue.exec(text)) {
		let start = found.index;
		while (start > 0 && !SEPARATOR.test(text.charAt(start - 1))) start--;
		NEXT_SEPARATOR.lastIndex = found.index;
		const end = NEXT_SEPARATOR.exec(text)?.index ?? text.length;
		clue.lastIndex = end + 1;
		yield [text.slice(start, end), start];
	}
}

/** In order, with overlapping ranges made one. */
export function merged(ranges: TextRange[]): TextRange[] {
	const result: TextRange[] = [];
	for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
		const last = result.at(-1);
		if (last && start < last.end) last.end = Math.max(last.end, end);
		else result.push({ start, end });
	}
	return result;
}

/** Whether each word of a query is worth a stop: all but "of" and its like, unless there is no other. */
export function tellingWords(query: Query): boolean[] {
	const telling = query.map(({ typed }) => !isStopWord(typed, ENGLISH));
	return telling.includes(true) ? telling : query.map(() => true);
}

/**
 * The matches in each of an entry's plain texts, in order and never overlapping. If the words of the
 * query stand side by side anywhere, only those places count. Otherwise each word does.
 */
export function* findAcross(texts: Iterable<string>, query: string | Query): Steps<TextRange[][]> {
	const matcher = new Matcher(typeof query === "string" ? parseQuery(query) : query);
	const isTelling = tellingWords(matcher.query);
	const phrases: TextRange[][] = [];
	const words: TextRange[][] = [];
	for (const text of texts) {
		const matches = matcher.match(text);
		phrases.push(merged(sideBySide(text, matches)));
		words.push(merged(matches.filter((_, index) => isTelling[index]).flat()));
		yield;
	}
	return phrases.some(({ length }) => length > 0) ? phrases : words;
}

export function findMatches(text: string, query: string | Query): TextRange[] {
	return finish(findAcross([text], query))[0] ?? [];
}
