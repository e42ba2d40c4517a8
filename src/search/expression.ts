import type { Query, Term } from "./query";
import { pairsOf, SHORT_PREFIX, SIGNS, SMALL_WORD } from "./tokens";

// FTS5 expressions. Folded text holds no quote, so nothing that is typed can become syntax.

type Express = (term: Term, sign: string) => string;

function isShort({ text, unspaced }: Term): boolean {
	return [...text].length <= (unspaced ? 1 : SHORT_PREFIX);
}

function asPrefix(term: Term, sign: string): string {
	if (isShort(term)) return `"${sign}${SIGNS.prefix}${term.text}"`;
	return term.unspaced
		? `"${sign}${pairsOf(term.text).join(` ${sign}`)}"`
		: `"${sign}${term.text}"*`;
}

function asWhole(term: Term, sign: string): string {
	return term.unspaced ? asPrefix(term, sign) : `"${sign}${term.text}"`;
}

/** Subjects are a set, so a run's pairs are in no order there, and they have no short prefixes. */
function asSubject(express: Express): Express {
	return (term) => {
		if (!term.unspaced && (express === asWhole || !isShort(term))) {
			return express(term, SIGNS.subject);
		}
		if (isShort(term)) return express(term, "");
		return `(${express(term, "")} AND "${SIGNS.subject}${pairsOf(term.text)[0]}")`;
	};
}

function combine(query: Query, express: Express, sign = "", operator = "AND"): string {
	const words = query.map((word) => {
		const parts = word.parts.map((part) => express(part, sign)).join(" AND ");
		return parts ? `(${express(word, sign)} OR (${parts}))` : express(word, sign);
	});
	return `(${words.join(` ${operator} `)})`;
}

/** The words side by side, the last perhaps in the plural. Small words need only be somewhere. */
function asPhrase(query: Query): string {
	const large = query.filter(({ text, unspaced }) => unspaced || text.length > SMALL_WORD);
	const placed = large.length > 1 ? large : query;
	const phrases = placed.map((word) => asWhole(word, "")).join(" ");
	// A pair of characters bridges two unspaced words.
	const between = query.length - 2 + query.filter(({ unspaced }) => unspaced).length;
	const near = (words: string): string => `NEAR(${words}, ${between})`;
	const either = `(${near(phrases)} OR ${near(phrases.replace(/([a-z])"$/, '$1s"'))})`;
	const others = query.filter((word) => !placed.includes(word));
	return others.length > 0 ? `(${either} AND ${combine(others, asPrefix)})` : either;
}

/** Every word as a whole word, anywhere. */
export function wholeWordsOf(query: Query): string {
	return combine(query, asWhole);
}

function inLabelsOrWhole(term: Term): string {
	const plural = term.unspaced ? "" : ` OR "${term.text}s"`;
	return `(${asPrefix(term, SIGNS.label)} OR ${asWhole(term, "")}${plural})`;
}

export interface Ranking {
	/** Best first. An entry belongs to the first that it matches, and the last holds every match. */
	tiers: string[];
	/** The tier in which the words stand together, if there are several. */
	phrase: string | null;
	/** The tier in which every word is a subject of the text. */
	subjects: string;
}

/**
 * FTS5 reads all the uses of a prefix before it answers, but those of a whole word only as needed.
 * So when a large library abounds in the whole words, they come before any that merely starts one in its text.
 */
export function rankingOf(query: Query, wholeWordsAbound: boolean): Ranking {
	const matching = combine(query, asPrefix);
	const withLabel = (rest: string): string | null =>
		query.length > 1 ? `(${combine(query, asPrefix, SIGNS.label, "OR")} AND ${rest})` : null;
	const phrase = query.length > 1 ? asPhrase(query) : null;
	const subjects = combine(query, asSubject(asWhole));
	const tiers = [
		combine(query, asWhole, SIGNS.label),
		combine(query, asPrefix, SIGNS.label),
		withLabel(wholeWordsAbound ? combine(query, inLabelsOrWhole) : matching),
		phrase,
		subjects,
		wholeWordsOf(query),
		withLabel(matching),
		combine(query, asSubject(asPrefix)),
		matching,
	].filter((tier) => tier !== null);
	return { tiers: [...new Set(tiers)], phrase, subjects };
}
