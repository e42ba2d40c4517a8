import editDistance from "damerau-levenshtein";
import type { Sql } from "@/src/device/db/contract";
import { countMatches } from "../index/read";
import { readTerms, startingWith, type TermRange } from "../index/vocabulary";
import { fold } from "../text/fold";
import { MARKERS, reversed } from "../text/tokens";
import { asToken } from "./expression";
import { type Language, stemsOf } from "./language";

/** How much a use of each kind of spelling counts, beside one of the typed word. */
const WEIGHTS = { form: 0.9, completion: 0.6, compound: 0.6, oneEdit: 0.7, twoEdits: 0.6 };
const MOST_OF_A_KIND = { form: 16, completion: 3, compound: 16, typo: 3 };

const LONGEST_ENDING = 8;
const SHORTEST_WORD = 3;
/** How a compound's last part may go on, in the languages that are rich in compounds. */
const COMPOUND_ENDINGS = ["", "s", "e", "n", "en", "er"];
const TWO_EDITS_FROM = 6;
/** A typo is looked for among the words that share its first two letters, nearly its first three or four, or its last six. */
const SHARED_START = 2;
const EDITED_START = 4;
const SHARED_END = 6;

/** Numbers, versions, emoji and names such as C++ have no other spelling. */
const FIXED = /[\d+#\ud800-\udfff]/;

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

/** All that one edit within its first letters makes of a word. */
function editsOf(word: string, letterCount: number): string[] {
	const alphabet = alphabetOf(word.charAt(SHARED_START));
	return [...word.slice(0, letterCount)].flatMap((typed, at) => {
		const [before, after] = [word.slice(0, at), word.slice(at + 1)];
		const swapped = before + after.charAt(0) + typed + after.slice(1);
		const replaced = alphabet.map((letter) => before + letter + after);
		const inserted = alphabet.map((letter) => before + letter + typed + after);
		return [before + after, swapped, ...replaced, ...inserted];
	});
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

/** The long words that have one of these endings, and a length in this range. */
async function readEndingIn(
	sql: Sql,
	endings: string[],
	shortest: number,
	longest: number,
): Promise<string[]> {
	const starts = endings.map((ending) => MARKERS.reversed + reversed(ending));
	const terms = await readTerms(sql, startingWith(starts), shortest + 1, longest + 1);
	return terms.map((term) => reversed(term.slice(1)));
}

async function readCorrections(sql: Sql, word: string): Promise<Spellings> {
	const edits = word.length < TWO_EDITS_FROM ? 1 : 2;
	const lengths = [word.length - edits, word.length + edits] as const;
	// Spares most of the comparing. Any three letters are one edit from some word, so they may only swap.
	const mostLost = word.length > SHORTEST_WORD ? edits : 0;
	const letters = [...word];
	const isAlike = (term: string): boolean =>
		letters.filter((letter) => !term.includes(letter)).length <= mostLost && !FIXED.test(term);

	// Most typos are one edit, and those words can be looked up without reading thousands of others.
	const ranges = editsOf(word, EDITED_START)
		.map((edited): TermRange => [edited, edited])
		.concat(startingWith([word.slice(0, EDITED_START)]));
	const near = nearest(word, (await readTerms(sql, ranges, ...lengths)).filter(isAlike), 1);
	if (near.size > 0) return near;

	const starts = editsOf(word, SHARED_START).map((edited) =>
		edited.slice(0, edited[0] === word[0] ? EDITED_START - 1 : EDITED_START),
	);
	const terms = new Set([
		...(await readTerms(sql, startingWith([word.slice(0, SHARED_START), ...starts]), ...lengths)),
		...(await readEndingIn(sql, [word.slice(-SHARED_END)], ...lengths)),
	]);
	return nearest(word, [...terms].filter(isAlike), edits);
}

/** For two Hangul syllables that the library lacks, those with one letter changed in the second. */
async function readSyllables(sql: Sql, pair: string): Promise<Spellings> {
	const terms = await readTerms(sql, startingWith([pair.charAt(0)]), 2, 2);
	return terms.includes(pair) ? new Map() : nearest(pair, terms, 1);
}

/** How the forms of a word start. A stem's last letter may change, as in `city` and `cities`. */
function formStarts(word: string, stems: string[]): string[] {
	return stems.flatMap((stem) => {
		const length = stem.length > 4 ? stem.length - 1 : stem.length;
		const starts = length < 2 ? [] : [stem.slice(0, length), word.slice(0, length)];
		return starts.flatMap((start) => [..."iy"].map((last) => start.replace(/(?<=..)[iy]$/, last)));
	});
}

/** The word's forms and the compounds that it ends. If the library lacks it, what it may have meant too. */
export async function readSpellings(
	sql: Sql,
	word: string,
	languages: Language[],
): Promise<Spellings> {
	if (/^[가-힣]{2}$/.test(word)) return readSyllables(sql, word);
	if (word.length < SHORTEST_WORD || FIXED.test(word)) return new Map();
	const stems = languages.map((language) => stemsOf(word, language));
	const starts = formStarts(word, stems.flat());
	const terms = await readTerms(sql, startingWith(starts), 2, word.length + LONGEST_ENDING);
	const isKnown = terms.includes(word);
	const isForm = (term: string): boolean =>
		languages.some((language, at) =>
			stemsOf(term, language).some((stem) => stems[at]?.includes(stem)),
		);
	const endings =
		word.length > SHORTEST_WORD ? COMPOUND_ENDINGS.map((ending) => word + ending) : [];
	const weighed = (found: string[], kind: "form" | "completion" | "compound"): [string, number][] =>
		found.slice(0, MOST_OF_A_KIND[kind]).map((term) => [term, WEIGHTS[kind]]);
	return new Map([
		...weighed(await readEndingIn(sql, endings, word.length + SHORTEST_WORD, Infinity), "compound"),
		...weighed(isKnown ? [] : terms.filter((term) => term.startsWith(word)), "completion"),
		...(isKnown ? [] : await readCorrections(sql, word)),
		...weighed(terms.filter(isForm), "form"),
	]);
}

/** The two words of the library that this one runs together, if it does. */
export async function readHalves(sql: Sql, word: string): Promise<string[]> {
	if (word.length <= 2 * SHORTEST_WORD || FIXED.test(word)) return [];
	const pairs = Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)]).slice(
		SHORTEST_WORD,
		1 - SHORTEST_WORD,
	);
	const uses = await countMatches(sql, pairs.flat().map(asToken), 1);
	return pairs.find((_, at) => uses[2 * at] && uses[2 * at + 1]) ?? [];
}
