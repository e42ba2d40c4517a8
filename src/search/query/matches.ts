import type { TextRange } from "@/src/types/text-range";
import { finish, type Steps } from "@/src/utils/steps";
import { bridgeSpaces, hasWord, KANA } from "../text/fold";
import { PASSAGE_BREAK } from "../text/passages";
import { ordinaryWord, SEPARATORS, type Word, wordsOf } from "../text/words";
import { parseQuery, type Query, type Term, tellingWords } from "./parse";

/** Where a term, a word of the query or all of it stands in a text. */
export interface Match extends TextRange {
	/** Where the last word ends, of which a prefix matches only the start. */
	wordEnd: number;
	/** The characters of each term. */
	marks: TextRange[];
}

/** Its group is the whole stretch that holds a place. */
const STRETCH_AROUND = new RegExp(`[^${SEPARATORS}]*(?<=([^${SEPARATORS}]*))`, "y");

/** Each further letter makes a clue slower to compile than it is quicker to run. */
const CLUE_LENGTH = 4;
const JOINER = "[-_.,'’()–/]?";
/** Characters that fold only to their other case: plain Greek and Cyrillic, Thai, kana, Han and Hangul. */
const STEADY = "Α-Ωα-ρσ-ωА-ИК-ик-я\\u0e01-\\u0e32\\u0e34-\\u0e4eぁ-ゖァ-ー一-\\u9fff가-힣“”–—「」";
/** How else a text may write a folded character, if not as its capital. */
const OTHER_FORM = new Map(KANA.map(([katakana, hiragana]) => [hiragana, katakana])).set(".", ",");

/** The starts of the terms, but for those that hold another's, as a compound holds its last part's. */
function startsOf(terms: Term[]): string[] {
	const starts = new Set<string>();
	for (const text of terms.map(({ text }) => text).sort((a, b) => a.length - b.length)) {
		const isHeld = (start: string): boolean => start.length === CLUE_LENGTH && text.includes(start);
		if (![...starts].some(isHeld)) starts.add(text.slice(0, CLUE_LENGTH));
	}
	return [...starts];
}

/** Finds wherever a match is possible, so that most of a text is never folded. */
function clueOf(terms: Term[]): RegExp {
	const starts = startsOf(terms).map((start) => {
		const [first, ...rest] = start
			.split("")
			.map((unit) => unit + (OTHER_FORM.get(unit) ?? unit.toUpperCase()))
			.map((units) => `[${units.replace(/[-\\\]^]/g, "\\$&")}]`);
		// A few small letters are in the middle of many words, where they start nothing.
		const isCommon = start.length < CLUE_LENGTH && /^[a-z]/.test(start);
		return [first + (isCommon ? `(?<![a-zA-Z]${start.charAt(0)})` : ""), ...rest].join(JOINER);
	});
	const steady = terms.some(({ text }) => text.includes("'")) ? STEADY : `${STEADY}’`;
	// A backslash or a percent sign may start an escape.
	const unsteady = `[^\\0-$&-[\\]-\\x7f](?<![${steady}${SEPARATORS}])`;
	return new RegExp([...starts, unsteady].join("|"), "g");
}

function matchAt(start: number, end: number, wordEnd: number): Match {
	return { start, end, wordEnd, marks: [{ start, end }] };
}

function standsAt({ text, match }: Term, word: string, at: number, joints?: number[]): boolean {
	if (!word.startsWith(text, at)) return false;
	const end = at + text.length;
	return end === word.length || (match === "part" ? !!joints?.includes(end) : match !== "whole");
}

function placesIn({ kind, text, parts, joints }: Word, term: Term): number[] {
	if (kind !== "run") return parts.filter((part) => standsAt(term, text, part, joints));
	const places: number[] = [];
	let place = text.indexOf(term.text);
	for (; place >= 0; place = text.indexOf(term.text, place + term.text.length)) places.push(place);
	return places;
}

function matchTerms(stretch: string, terms: Term[]): [Term, Match][] {
	const [ordinary, sign = ""] = ordinaryWord(stretch) ?? [];
	if (ordinary && !terms.some(({ text }) => text === sign)) {
		return terms
			.filter((term) => standsAt(term, ordinary, 0))
			.map((term) => [term, matchAt(0, term.text.length, ordinary.length)]);
	}
	const matches: [Term, Match][] = [];
	for (const word of wordsOf(stretch)) {
		for (const term of terms) {
			if (!word.text.includes(term.text)) continue;
			for (const place of placesIn(word, term)) {
				const end = word.ends[place + term.text.length - 1] ?? 0;
				const wordEnd = word.kind === "run" ? end : (word.ends.at(-1) ?? 0);
				matches.push([term, matchAt(word.starts[place] ?? 0, end, wordEnd)]);
			}
		}
	}
	return matches;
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

export const byStart = (a: TextRange, b: TextRange): number => a.start - b.start;

/** Finds the words of one query in any number of texts, folding each stretch once. */
export class Matcher {
	/** Whether each word is worth a stop. */
	readonly isTelling: boolean[];
	readonly terms: Term[];
	private readonly clue: RegExp;
	private readonly stretches = new Map<string, [Term, Match][]>();

	constructor(readonly query: Query) {
		const telling = tellingWords(query);
		this.isTelling = query.map((word) => telling.includes(word));
		this.terms = query.flatMap(({ spellings }) => spellings.flat());
		this.clue = clueOf(this.terms);
	}

	/** For each word of the query, its matches in order: from an offset on, and up to `limit` in all. */
	match(original: string, from = 0, limit = Infinity): Match[][] {
		const text = bridgeSpaces(original);
		const found = new Map<Term, Match[]>();
		const { clue } = this;
		clue.lastIndex = from;
		for (let count = 0; count < limit && clue.test(text); ) {
			STRETCH_AROUND.lastIndex = clue.lastIndex;
			const stretch = STRETCH_AROUND.exec(text)?.[1] ?? "";
			clue.lastIndex = STRETCH_AROUND.lastIndex;
			const start = clue.lastIndex - stretch.length;
			for (const [term, match] of this.matchStretch(stretch)) {
				const matches = found.get(term) ?? [];
				matches.push(matchAt(start + match.start, start + match.end, start + match.wordEnd));
				found.set(term, matches);
				count++;
			}
		}
		return this.query.map(({ spellings }) => {
			let matches: Match[] = [];
			for (const terms of spellings) {
				if (!terms.every((term) => found.has(term))) continue;
				const lists = terms.map((term) => found.get(term) ?? []);
				const more = sideBySide(text, lists);
				matches = matches.length > 0 ? matches.concat(more).sort(byStart) : more;
			}
			return matches;
		});
	}

	private matchStretch(stretch: string): [Term, Match][] {
		let matches = this.stretches.get(stretch);
		if (!matches) {
			matches = matchTerms(stretch, this.terms);
			this.stretches.set(stretch, matches);
		}
		return matches;
	}
}

/** In order, with overlapping ranges made one. */
export function merged(ranges: TextRange[]): TextRange[] {
	const result: TextRange[] = [];
	for (const { start, end } of [...ranges].sort(byStart)) {
		const last = result.at(-1);
		if (last && start < last.end) last.end = Math.max(last.end, end);
		else result.push({ start, end });
	}
	return result;
}

/**
 * The matches in each of an entry's plain texts, in order and never overlapping. If the words of the
 * query stand side by side anywhere, only those places count. Otherwise each word does.
 */
export function* findAcross(texts: Iterable<string>, query: string | Query): Steps<TextRange[][]> {
	const matcher = new Matcher(typeof query === "string" ? parseQuery(query) : query);
	const phrases: TextRange[][] = [];
	const words: TextRange[][] = [];
	for (const text of texts) {
		const matches = matcher.match(text);
		phrases.push(merged(sideBySide(text, matches)));
		words.push(merged(matches.filter((_, index) => matcher.isTelling[index]).flat()));
		yield;
	}
	return phrases.some(({ length }) => length > 0) ? phrases : words;
}

export function findMatches(text: string, query: string | Query): TextRange[] {
	return finish(findAcross([text], query))[0] ?? [];
}
