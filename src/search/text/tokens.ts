import { bridgeSpaces } from "./fold";
import { isInSequence, ordinaryWord, STRETCH, type Word, wordsOf } from "./words";

/** Longer words and rows of signs are told apart by this many characters only. */
export const MAX_WORD_LENGTH = 64;
const MAX_SIGNS_LENGTH = 6;

/** Prefixes up to this length have tokens of their own, as thousands of words share each. */
export const SHORT_PREFIX = 2;

/** What a token starts with, unless it is simply a word. Folded words hold none of these. */
export const MARKERS = { start: "«", label: "¡", reversed: "»" };
/** Keeps two runs or two paragraphs from reading as one phrase. */
const GAP = "¿";

const STRETCH_OR_BREAK = new RegExp(`${STRETCH.source}|\\n\\n`, "g");
/** A word of this length may be a compound, and is indexed backwards too, to be found by its end. */
const COMPOUND_LENGTH = 8;

/** A run is indexed as its overlapping pairs in order, so a phrase of pairs finds any part of it. */
export function pairsOf(run: string): string[] {
	const letters = [...run];
	return letters.slice(1).map((letter, index) => letters[index] + letter);
}

export function reversed(word: string): string {
	return [...word].reverse().join("");
}

/** A run's pairs, or a word from each of its parts onwards. */
export function tokensOf({ text, kind, parts }: Word): string[] {
	if (kind === "run") return pairsOf(text);
	const length = kind === "signs" ? MAX_SIGNS_LENGTH : MAX_WORD_LENGTH;
	return parts.map((part) => text.slice(part, part + length));
}

/** What stands for a word or run between its neighbours. */
export function placedTokens(word: Word, tokens = tokensOf(word)): string[] {
	return word.kind === "run" ? [...tokens, GAP] : tokens;
}

/** Adds the tokens that need no place to `unordered`, and returns the others. */
function readStretch(stretch: string, unordered: Set<string>): string {
	function addStarts([first = "", second = ""]: string): void {
		unordered.add(MARKERS.start + first).add(MARKERS.start + first + second);
	}
	function addEnd(word: string): void {
		if (word.length >= COMPOUND_LENGTH) unordered.add(MARKERS.reversed + reversed(word));
	}
	const ordinary = ordinaryWord(stretch);
	if (ordinary) {
		const [word, sign] = ordinary;
		addStarts(word);
		addEnd(word);
		if (sign) addStarts(sign);
		return word;
	}
	const ordered: string[] = [];
	for (const word of wordsOf(stretch)) {
		const tokens = tokensOf(word);
		for (const start of word.kind === "run" ? word.text : tokens) addStarts(start);
		if (word.kind === "word" && !/\d/.test(word.text)) addEnd(tokens.at(-1) ?? "");
		if (isInSequence(word)) ordered.push(placedTokens(word, tokens).join(" "));
		else for (const token of tokens) if (token.length > SHORT_PREFIX) unordered.add(token);
	}
	return ordered.join(" ");
}

/** What the index holds for a text: its words in order, then each of its other tokens once. */
export function tokenize(text: string): string {
	const unordered = new Set([GAP]);
	const known = new Map([["\n\n", GAP]]);
	const ordered = (bridgeSpaces(text).match(STRETCH_OR_BREAK) ?? []).map((stretch) => {
		let tokens = known.get(stretch);
		if (tokens === undefined) {
			tokens = readStretch(stretch, unordered);
			known.set(stretch, tokens);
		}
		return tokens;
	});
	return `${ordered.join(" ")} ${[...unordered].join(" ")}`;
}

/** The same tokens, as those of a title or tag. */
export function asLabels(tokens: string): string {
	return tokens.replace(/[^ ]+/g, `${MARKERS.label}$&`);
}
