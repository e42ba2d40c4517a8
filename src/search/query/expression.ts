import { hasWord } from "../text/fold";
import { MARKERS, placedTokens, SHORT_PREFIX } from "../text/tokens";
import { isInSequence, wordsOf } from "../text/words";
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

const SHORT_WORD = 3;
/** Enough to tell one sentence from another. */
const OPENING_WORDS = 10;

function quoted(tokens: string[], marker: string): string {
	return `"${tokens.map((token) => marker + token.replaceAll('"', '""')).join(" ")}"`;
}

export const asToken = (token: string): string => quoted([token], "");

function asTerm({ match, tokens }: Term, marker: string): string {
	return quoted(tokens, marker) + (match === "prefix" ? "*" : "");
}

function asSpelling(terms: Term[], marker: string): string {
	const [first, second] = terms;
	const longest = { prefix: SHORT_PREFIX, run: 1, whole: 0, part: 0 };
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

/** A short stop word may be half typed, as "the" is of "theory". A longer one seldom is. */
function finished(term: Term): Term {
	const isFinished = term.text.length > SHORT_WORD && isStopWord(term.text, ENGLISH);
	return isFinished ? { ...term, match: "whole" } : term;
}

const isWord = ({ typed }: QueryWord): boolean => hasWord([...typed][0] ?? "");

/** The words side by side. Null for one word or very many, and where a sign or a lone character has no place in the index. */
export function asPhrase(query: Query): string | null {
	const terms = phraseOf(query.map(({ typed }) => typed).join(" ")).map(finished);
	const isPlaced = terms.every(({ tokens }) => tokens.length > 0) && query.every(isWord);
	return query.length > 1 && terms.length < MAX_PHRASE_WORDS && isPlaced
		? asSpelling(terms, "")
		: null;
}

/** The first words as the index holds a sentence that starts with them. It does not make a match. */
export function asOpening(query: Query): string | null {
	const words = query.filter(isWord).slice(0, OPENING_WORDS);
	const last = phraseOf(words.pop()?.typed ?? "").filter(({ tokens }) => tokens.length > 0);
	const before = words
		.flatMap(({ typed }) => wordsOf(typed).filter(isInSequence))
		.map((word): Term => ({ text: word.text, match: "whole", tokens: placedTokens(word) }));
	return before.length > 0 ? asSpelling([...before, ...last.map(finished)], "") : null;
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
export function asAnyWord(words: Query): string {
	return anyOf(words.map(asQuickWord));
}

export function asLabelled(query: Query): string {
	return allOf(
		query.map((word) => anyOf([asWord(word, MARKERS.label), ...asWholeWord(word, MARKERS.label)])),
	);
}
