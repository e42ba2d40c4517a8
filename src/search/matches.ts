import type { TextRange } from "@/src/types/text-range";
import { unwrapped } from "./fold";
import { parseQuery, type Query, type QueryWord, type Term } from "./query";
import { ordinaryWord, SEPARATORS, type Word, wordsOf } from "./words";

const SEPARATOR = new RegExp(`[${SEPARATORS}]`);
const NEXT_SEPARATOR = new RegExp(SEPARATOR, "g");
const SPACE = 32;
const MAY_ATTACH = /[^\0-\x7f’、。，ぁ-ゖァ-ー一-\u9fff]/;

function placesIn(word: Word, term: Term): number[] {
	if (!word.unspaced) return word.parts.filter((part) => word.text.startsWith(term.text, part));
	const places: number[] = [];
	let place = word.text.indexOf(term.text);
	for (; place >= 0; place = word.text.indexOf(term.text, place + term.text.length)) {
		places.push(place);
	}
	return places;
}

/** The usual match: plain letters where a word may start, and no accent to follow them. */
function standsPlainlyAt(text: string, start: number, term: Term): boolean {
	const end = start + term.text.length;
	return (
		term.isPlain &&
		(term.unspaced || start === 0 || text.charCodeAt(start - 1) <= SPACE) &&
		!MAY_ATTACH.test(text.charAt(end)) &&
		text.slice(start, end).toLowerCase() === term.text
	);
}

/** Spares the folding of an identifier that only starts like the word. */
function cannotHold(stretch: string, term: Term): boolean {
	if (!term.isPlain) return false;
	const letters = stretch.replace(/[-_.,'’…]/g, "");
	return /^\w*$/.test(letters) && !letters.toLowerCase().includes(term.text);
}

function matchTerm(text: string, term: Term, limit: number): TextRange[] {
	const matches: TextRange[] = [];
	const { clue } = term;
	clue.lastIndex = 0;
	while (matches.length < limit) {
		const found = clue.exec(text);
		if (!found) break;
		let start = found.index;
		if (standsPlainlyAt(text, start, term)) {
			matches.push({ start, end: start + term.text.length });
			clue.lastIndex = start + term.text.length;
			continue;
		}
		while (start > 0 && !SEPARATOR.test(text.charAt(start - 1))) start--;
		NEXT_SEPARATOR.lastIndex = found.index;
		const end = NEXT_SEPARATOR.exec(text)?.index ?? text.length;
		const stretch = text.slice(start, end);
		const ordinary = ordinaryWord(stretch);
		if (ordinary?.startsWith(term.text)) matches.push({ start, end: start + term.text.length });
		for (const word of ordinary || cannotHold(stretch, term) ? [] : wordsOf(stretch)) {
			for (const place of placesIn(word, term)) {
				matches.push({
					start: start + (word.starts[place] ?? 0),
					end: start + (word.ends[place + term.text.length - 1] ?? 0),
				});
			}
		}
		clue.lastIndex = end + 1;
	}
	return matches;
}

/** The matches of one word of a query, or failing that of its parts, up to about `limit` each. */
export function matchWord(text: string, word: QueryWord, limit = Infinity): TextRange[] {
	const whole = matchTerm(text, word, limit);
	return whole.length > 0 ? whole : word.parts.flatMap((part) => matchTerm(text, part, limit));
}

export function hasWord(text: string, word: QueryWord): boolean {
	const has = (term: Term): boolean => matchTerm(text, term, 1).length > 0;
	return has(word) || (word.parts.length > 0 && word.parts.every(has));
}

/** In order, with overlapping ranges made one. */
export function merged(ranges: TextRange[]): TextRange[] {
	const result: TextRange[] = [];
	for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
		const last = result.at(-1);
		if (last && range.start < last.end) last.end = Math.max(last.end, range.end);
		else result.push({ ...range });
	}
	return result;
}

export function matchQuery(text: string, query: Query): TextRange[] {
	return merged(query.flatMap((word) => matchWord(text, word)));
}

let latest = { typed: "", query: parseQuery("") };

/** Where any word of `query` matches in plain `text`, in order and never overlapping. */
export function findMatches(text: string, query: string): TextRange[] {
	// A screen asks once for each block, so the query is parsed once for them all.
	if (query !== latest.typed) latest = { typed: query, query: parseQuery(query) };
	return matchQuery(unwrapped(text), latest.query);
}
