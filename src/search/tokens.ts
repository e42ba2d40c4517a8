import { MAX_WORD_LENGTH, ordinaryWord, STRETCH, wordsOf } from "./words";

/** Prefixes up to this length have tokens of their own, as thousands of words share each. */
export const SHORT_PREFIX = 2;

/** Words up to this length fill a quarter of any text, so only their first uses are indexed. */
export const SMALL_WORD = 3;
const SMALL_WORD_USES = 2;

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

/** Lets a title or subject such as `recipes` rank as a whole word for `recipe`. */
export function singularsOf(words: string[]): string[] {
	return words
		.filter((word) => word.length > SMALL_WORD && word.endsWith("s"))
		.map((word) => word.slice(0, -1));
}

interface Tally {
	token: string;
	uses: number;
	indexedUses: number;
}

/** Keeps two runs, or a text's end and its title, from reading as one phrase. */
export const GAP = SIGNS.filter;

/** Gathers the words of an entry in their order, a text at a time. */
export class Vocabulary {
	readonly words: string[] = [];
	private readonly starts = new Set<string>();
	private readonly tallies = new Map<string, Tally>();
	/** Each stretch is taken apart once, and then only counted. */
	private readonly talliesOf = new Map<string, Tally[]>();
	private total = 0;

	/** Returns the words that no earlier text had. */
	add(text: string): string[] {
		const fresh: string[] = [];
		for (const stretch of text.match(STRETCH) ?? []) {
			let tallies = this.talliesOf.get(stretch);
			if (!tallies) {
				tallies = this.learn(stretch, fresh);
				this.talliesOf.set(stretch, tallies);
			}
			for (const tally of tallies) {
				if (tally.uses++ < tally.indexedUses) this.words.push(tally.token);
			}
			this.total += tallies.length;
		}
		return fresh;
	}

	private learn(stretch: string, fresh: string[]): Tally[] {
		const word = ordinaryWord(stretch);
		if (word) return [this.wordTally(word, fresh)];
		return wordsOf(stretch).flatMap(({ text, unspaced, parts }) => {
			if (!unspaced) {
				return parts.map((part) => this.wordTally(text.slice(part, part + MAX_WORD_LENGTH), fresh));
			}
			for (const letter of text) this.starts.add(letter);
			return [...pairsOf(text), GAP].map(
				(pair) => this.tallies.get(pair) ?? this.newTally(pair, Infinity),
			);
		});
	}

	private wordTally(word: string, fresh: string[]): Tally {
		const known = this.tallies.get(word);
		if (known) return known;
		const [first = "", second = ""] = word;
		this.starts.add(first).add(first + second);
		fresh.push(word);
		return this.newTally(word, word.length > SMALL_WORD ? Infinity : SMALL_WORD_USES);
	}

	private newTally(token: string, indexedUses: number): Tally {
		const tally = { token, uses: 0, indexedUses };
		this.tallies.set(token, tally);
		return tally;
	}

	prefixes(): string[] {
		return Array.from(this.starts, (start) => SIGNS.prefix + start);
	}

	/** The words that the text dwells on: once in a short note, 3 times in 500 words, 40 in 100,000. */
	subjects(): string[] {
		const enough = Math.sqrt(this.total) / 8;
		const subjects: string[] = [];
		this.tallies.forEach(({ token, uses }) => {
			if (uses >= enough) subjects.push(token);
		});
		return subjects;
	}
}
