import type { Query, QueryWord, Term } from "./query";
import { MAX_WORD_LENGTH, STRETCH, wordsOf } from "./words";

/** Raise this when any text would give other tokens. Each library then rebuilds its index. */
export const TOKENIZER_VERSION = 1;

/** Enough for ranking to tell a subject from a passing mention. */
const MAX_REPEATS = 3;
/** Prefixes up to this length have tokens of their own, as thousands of words may share one. */
const SHORT_PREFIX = 3;

const PREFIX_SIGN = "^";
const FILTER_SIGN = ":";
/** Stands before each token of a title or tag. */
export const LABEL_SCOPE = "=";

const ORDINARY_WORD = /^[A-Z]?[a-z]{1,40}[.,]?$/;
const NON_ASCII = /[^\0-\x7f]/;

/** Counts the words of an entry, a text at a time. */
export class Vocabulary {
	private readonly words = new Map<string, number>();
	private readonly runs = new Set<string>();
	private readonly stretches = new Map<string, number>();

	/** Returns the words that no earlier text had. */
	add(text: string): string[] {
		const fresh: string[] = [];
		const count = (word: string): void => {
			const seen = this.words.get(word) ?? 0;
			if (seen === 0) fresh.push(word);
			if (seen < MAX_REPEATS) this.words.set(word, seen + 1);
		};
		for (const stretch of text.match(STRETCH) ?? []) {
			const seen = this.stretches.get(stretch) ?? 0;
			if (seen === MAX_REPEATS) continue;
			this.stretches.set(stretch, seen + 1);
			if (ORDINARY_WORD.test(stretch)) {
				const punctuated = stretch.charAt(stretch.length - 1) < "a";
				count((punctuated ? stretch.slice(0, -1) : stretch).toLowerCase());
				continue;
			}
			for (const { text: word, unspaced, parts } of wordsOf(stretch)) {
				if (unspaced) this.runs.add(word);
				else for (const part of parts) count(word.slice(part, part + MAX_WORD_LENGTH));
			}
		}
		return fresh;
	}

	/** What the index is given, divided by spaces. */
	tokens(scope = ""): string {
		const tokens: string[] = [];
		const prefixes = new Set<string>();
		for (const [word, repeats] of this.words) {
			const letters = NON_ASCII.test(word) ? [...word] : word;
			let prefix = "";
			for (let index = 0; index < SHORT_PREFIX && index < letters.length; index++) {
				prefix += letters[index];
				prefixes.add(prefix);
			}
			if (letters.length <= SHORT_PREFIX) continue;
			for (let repeat = 0; repeat < repeats; repeat++) tokens.push(word);
		}
		for (const run of this.runs) {
			const letters = [...run];
			for (const letter of letters) prefixes.add(letter);
			// The sign keeps the pairs of two runs from reading as one phrase.
			if (letters.length > 1) tokens.push(pairsOf(letters, scope), FILTER_SIGN);
		}
		for (const prefix of prefixes) tokens.push(PREFIX_SIGN + prefix);
		return tokens.length > 0 ? scope + tokens.join(` ${scope}`) : "";
	}
}

/** A run is indexed as its overlapping pairs in order, so a phrase of pairs finds any part of it. */
function pairsOf(letters: string[], scope: string): string {
	return letters
		.slice(1)
		.map((letter, index) => letters[index] + letter)
		.join(` ${scope}`);
}

/** A token that no word can spell, for a chip or a tag. */
export function filterToken(name: string): string {
	return FILTER_SIGN + Array.from(name, (point) => point.codePointAt(0)?.toString(36)).join(".");
}

export function isShort({ text, unspaced }: Term): boolean {
	return [...text].length <= (unspaced ? 1 : SHORT_PREFIX);
}

function termExpression(term: Term, scope: string): string {
	if (isShort(term)) return `"${scope}${PREFIX_SIGN}${term.text}"`;
	return term.unspaced ? `"${scope}${pairsOf([...term.text], scope)}"` : `"${scope}${term.text}"*`;
}

function wordExpression(word: QueryWord, scope: string): string {
	const whole = termExpression(word, scope);
	if (word.parts.length === 0) return whole;
	return `(${whole} OR (${word.parts.map((part) => termExpression(part, scope)).join(" AND ")}))`;
}

/** An FTS5 expression. Folded text holds no quote, so nothing typed can become syntax. */
export function expressionFor(query: Query, operator: "AND" | "OR", scope = ""): string {
	return `(${query.map((word) => wordExpression(word, scope)).join(` ${operator} `)})`;
}
