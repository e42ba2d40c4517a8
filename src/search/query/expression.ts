import { hasWord } from "../text/fold";
import { MARKERS, SHORT_PREFIX } from "../text/tokens";
import { ENGLISH, isStopWord } from "./language";
import {
	MAX_PHRASE_WORDS,
	phraseOf,
	type Query,
	type QueryWord,
	type Term,
	tellingWords,
} from "./parse";

// FTS5 expressions. Every token is quoted, so nothing that is typed can become syntax.

function quoted(tokens: string[], marker: string): string {
	return `"${tokens.map((token) => marker + token.replaceAll('"', '""')).join(" ")}"`;
}

export const asToken = (token: string): string => quoted([token], "");

function asTerm({ match, tokens }: Term, marker: string): string {
	return quoted(tokens, marker) + (match === "prefix" ? "*" : "");
}

function asSpelling(terms: Term[], marker: string): string {
	const [first, second] = terms;
	const longest = { prefix: SHORT_PREFIX, run: 1, whole: 0 };
	if (first && !second && [...first.text].length <= longest[first.match]) {
		return quoted([MARKERS.start + first.text], marker);
	}
	return terms.map((term) => asTerm(term, marker)).join(" + ");
}

const anyOf = (parts: string[]): string => `(${[...new Set(parts)].join(" OR ")})`;
const allOf = (parts: string[]): string => `(${[...new Set(parts)].join(" AND ")})`;

export function asWord({ spellings }: QueryWord, marker = ""): string {
	return anyOf(spellings.map((terms) => asSpelling(terms, marker)));
}

/** FTS5 can skip through the uses of one token, but first gathers all those of a prefix. */
function unprefixed(term: Term): Term {
	const isLong = term.match === "prefix" && [...term.text].length > SHORT_PREFIX;
	return isLong ? { ...term, match: "whole" } : term;
}

export function asUnprefixed({ spellings }: QueryWord): string {
	return anyOf(spellings.map((terms) => asSpelling(terms.map(unprefixed), "")));
}

/** The words side by side. Null for one word or very many, and where a sign or a lone character has no place in the index. */
export function asPhrase(query: Query): string | null {
	const terms = phraseOf(query.map(({ typed }) => typed).join(" ")).map(
		(term): Term => (isStopWord(term.text, ENGLISH) ? { ...term, match: "whole" } : term),
	);
	const isPlaced =
		terms.every(({ tokens }) => tokens.length > 0) &&
		query.every(({ typed }) => hasWord([...typed][0] ?? ""));
	return query.length > 1 && terms.length < MAX_PHRASE_WORDS && isPlaced
		? asSpelling(terms, "")
		: null;
}

function asWholeWord({ spellings }: QueryWord, marker: string): string[] {
	const [term, second] = spellings[0] ?? [];
	return term?.match === "prefix" && !second ? [quoted(term.tokens, marker)] : [];
}

/**
 * Matches the sections that have every word, "the" and its like only whole. BM25 adds up all that an
 * expression names, so it also names what makes a match better: the words whole, in the title or
 * tags, and side by side.
 */
export function asRanking(query: Query): string {
	const telling = tellingWords(query);
	const words = query.map((word) =>
		telling.includes(word)
			? anyOf([asWord(word), asWord(word, MARKERS.label), ...asWholeWord(word, "")])
			: asUnprefixed(word),
	);
	const phrase = asPhrase(query);
	return phrase ? anyOf([allOf(words), phrase]) : allOf(words);
}

/** The word whole, or its start in the title or tags, which have few uses. */
function asQuickWord(word: QueryWord): string {
	return anyOf([asUnprefixed(word), asWord(word, MARKERS.label)]);
}

export function asQuickRanking(query: Query): string {
	return allOf(query.map(asQuickWord));
}

/** Ranks sections that are known to match. */
export function asAnyWord(words: Query, phrase: string | null): string {
	return anyOf(words.map(asQuickWord).concat(phrase ?? []));
}

export function asLabelled(query: Query): string {
	return allOf(
		query.map((word) => anyOf([asWord(word, MARKERS.label), ...asWholeWord(word, MARKERS.label)])),
	);
}
