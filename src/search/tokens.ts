import { MAX_WORD_LENGTH, ordinaryWord, STRETCH, wordsOf } from "./words";

/** Raise this when any text would give other tokens. Each library then rebuilds its index. */
export const TOKENIZER_VERSION = 1;

/** Prefixes up to this length have tokens of their own, as thousands of words share each. */
export const SHORT_PREFIX = 2;

/** What a token starts with, unless it is simply a word of the entry. */
export const SIGNS = { prefix: "^", label: "=", subject: "%", filter: ":" };

/** A run is indexed as its overlapping pairs in order, so a phrase of pairs finds any part of it. */
export function pairsOf(run: string): string[] {
	const letters = [...run];
	return letters.slice(1).map((letter, index) => letters[index] + letter);
}

/** A token that no word can spell, for a chip or a tag. */
export function filterToken(name: string): string {
	return SIGNS.filter + Array.from(name, (point) => point.codePointAt(0)?.toString(36)).join(".");
}

interface Counter {
	uses: number;
}

/** Counts the words of an entry, a text at a time. */
export class Vocabulary {
	private readonly words = new Map<string, Counter>();
	private readonly pairs = new Map<string, Counter>();
	private readonly runs = new Set<string>();
	/** Each stretch is taken apart once, and then only counted. */
	private readonly countersOf = new Map<string, Counter[]>();
	private total = 0;

	/** Returns the words that no earlier text had. */
	add(text: string): string[] {
		const fresh: string[] = [];
		for (const stretch of text.match(STRETCH) ?? []) {
			let counters = this.countersOf.get(stretch);
			if (!counters) {
				counters = this.learn(stretch, fresh);
				this.countersOf.set(stretch, counters);
			}
			for (const counter of counters) counter.uses++;
			this.total += counters.length;
		}
		return fresh;
	}

	private learn(stretch: string, fresh: string[]): Counter[] {
		const word = ordinaryWord(stretch);
		if (word) return [counterFor(word, this.words, fresh)];
		return wordsOf(stretch).flatMap(({ text, unspaced, parts }) => {
			if (!unspaced) {
				return parts.map((part) =>
					counterFor(text.slice(part, part + MAX_WORD_LENGTH), this.words, fresh),
				);
			}
			this.runs.add(text);
			return pairsOf(text).map((pair) => counterFor(pair, this.pairs));
		});
	}

	tokens(): string[] {
		const tokens: string[] = [];
		const prefixes = new Set<string>();
		for (const word of this.words.keys()) {
			const [first = "", second = "", third] = word;
			prefixes.add(first).add(first + second);
			if (third) tokens.push(word);
		}
		for (const run of this.runs) {
			for (const letter of run) prefixes.add(letter);
			for (const pair of pairsOf(run)) tokens.push(pair);
			// Keeps the pairs of two runs from reading as one phrase.
			tokens.push(SIGNS.filter);
		}
		for (const prefix of prefixes) tokens.push(SIGNS.prefix + prefix);
		return tokens;
	}

	/** The words that the text dwells on: once in a short note, 3 times in 500 words, 40 in 100,000. */
	subjects(): string[] {
		const enough = Math.sqrt(this.total) / 8;
		const subjects: string[] = [];
		for (const counted of [this.words, this.pairs]) {
			counted.forEach(({ uses }, word) => {
				if (uses >= enough && (counted === this.pairs || word.length > SHORT_PREFIX))
					subjects.push(word);
			});
		}
		return subjects;
	}
}

function counterFor(word: string, counters: Map<string, Counter>, fresh?: string[]): Counter {
	let counter = counters.get(word);
	if (!counter) {
		counter = { uses: 0 };
		counters.set(word, counter);
		fresh?.push(word);
	}
	return counter;
}
