import editDistance from "damerau-levenshtein";
import type { Sql } from "@/src/device/db/contract";
import { readTerms } from "../index/vocabulary";
import { fold } from "../text/fold";
import { MARKERS, reversed } from "../text/tokens";
import { type Language, stemsOf } from "./language";

/** How much a use of each kind of spelling counts, beside one of the typed word. */
const WEIGHTS = { form: 0.85, completion: 0.6, compound: 0.6, oneEdit: 0.7, twoEdits: 0.6 };
const MOST_OF_A_KIND = { form: 16, completion: 3, compound: 16, typo: 3 };

const LONGEST_ENDING = 8;
const SHORTEST_TYPO = 4;
const TWO_EDITS_FROM = 6;
/** A typo is looked for among the words that share its first two letters, or nearly its first four. */
const SHARED_START = 2;
const EDITED_START = 4;

/** Tokens of the library that may stand for a typed one, each with its weight. */
export type Spellings = Map<string, number>;

/** The folded letters of the Unicode block that holds `letter`, which is its alphabet. */
function alphabetOf(letter: string): string[] {
	const first = letter.charCodeAt(0) & ~127;
	return Array.from({ length: 128 }, (_, at) => String.fromCharCode(first + at)).filter((other) => {
		const { text, shape } = fold(other);
		return text === other && shape === "a";
	});
}

/** How the intended word may start, if there is at most one slip in the letters that typos share. */
function likelyStarts(word: string): string[] {
	const alphabet = alphabetOf(word.charAt(SHARED_START));
	const edited = [0, 1].flatMap((at) => {
		const [before, after] = [word.slice(0, at), word.slice(at + 1)];
		const swapped = before + after.charAt(0) + word.charAt(at) + after.slice(1);
		const replaced = alphabet.map((letter) => before + letter + after);
		const inserted = alphabet.map((letter) => before + letter + word.slice(at));
		return [before + after, swapped, ...replaced, ...inserted];
	});
	return [word.slice(0, SHARED_START), ...edited.map((start) => start.slice(0, EDITED_START))];
}

/** The commonest of the nearest terms. A Hangul syllable counts as the letters that it is made of. */
function nearest(word: string, terms: string[], mostEdits: number): Spellings {
	const letters = word.normalize("NFD");
	const edits = terms.map((term) => editDistance(letters, term.normalize("NFD")).steps);
	const within = (steps: number, weight: number): [string, number][] =>
		terms.flatMap((term, at) =>
			edits[at] === steps && steps <= mostEdits ? [[term, weight]] : [],
		);
	const oneEdit = within(1, WEIGHTS.oneEdit);
	return new Map(
		(oneEdit.length > 0 ? oneEdit : within(2, WEIGHTS.twoEdits)).slice(0, MOST_OF_A_KIND.typo),
	);
}

async function readCorrections(sql: Sql, word: string): Promise<Spellings> {
	if (word.length < SHORTEST_TYPO) return new Map();
	const edits = word.length < TWO_EDITS_FROM ? 1 : 2;
	const terms = await readTerms(sql, likelyStarts(word), word.length - edits, word.length + edits);
	return nearest(word, terms, edits);
}

/** How the forms of a word start. A stem's last letter may change, as in `city` and `cities`. */
function formStarts(word: string, stems: string[]): string[] {
	return stems.flatMap((stem) => {
		const length = stem.length > 4 || /..[iy]$/.test(stem) ? stem.length - 1 : stem.length;
		return length < 2 ? [] : [stem.slice(0, length), word.slice(0, length)];
	});
}

/** The word's forms and the compounds that it ends. If the library has none, what it may be a typo of. */
export async function readSpellings(
	sql: Sql,
	word: string,
	languages: Language[],
): Promise<Spellings> {
	const spellings: Spellings = new Map();
	function add(terms: string[], kind: "form" | "completion" | "compound"): void {
		const fresh = terms.filter((term) => !spellings.has(term));
		for (const term of fresh.slice(0, MOST_OF_A_KIND[kind])) spellings.set(term, WEIGHTS[kind]);
	}
	const stems = languages.map((language) => stemsOf(word, language));
	const terms = await readTerms(
		sql,
		formStarts(word, stems.flat()),
		2,
		word.length + LONGEST_ENDING,
	);
	const isForm = (term: string): boolean =>
		languages.some((language, at) =>
			stemsOf(term, language).some((stem) => stems[at]?.includes(stem)),
		);
	add(terms.filter(isForm), "form");
	const isKnown = terms.includes(word);
	if (!isKnown)
		add(
			terms.filter((term) => term.startsWith(word)),
			"completion",
		);
	if (word.length > 3) {
		const ending = MARKERS.reversed + reversed(word);
		const compounds = await readTerms(sql, [ending], ending.length + 4, Infinity);
		add(
			compounds.map((term) => reversed(term.slice(1))),
			"compound",
		);
	}
	return isKnown ? spellings : new Map([...(await readCorrections(sql, word)), ...spellings]);
}

/** For two Hangul syllables that the library lacks, those with one letter changed in the second. */
export async function readSyllables(sql: Sql, pair: string): Promise<Spellings> {
	const terms = await readTerms(sql, [pair.charAt(0)], 2, 2);
	return terms.includes(pair) ? new Map() : nearest(pair, terms, 1);
}
