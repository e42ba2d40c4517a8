import { isPause, type Steps } from "@/src/utils/steps";

/** Scripts in which no space marks the end of a word, so each character counts as one. */
const UNSPACED = String.raw`[\u0e00-\u109f\u1780-\u17ff\u3041-\u30fa\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}]`;
const RAISED_DIGIT = "[⁰¹²³⁴-⁹₀-₉]";
const INVISIBLE = String.raw`[\0\u00ad\u200b\u2060\ufeff]`;
// Unicode properties are slow on the phone, so ASCII never reaches them.
const LETTER = String.raw`[A-Za-z\d]|${INVISIBLE}|(?![\0-\x7f]|${UNSPACED}|${RAISED_DIGIT})[\p{L}\p{N}\p{M}]`;
const WORD = String.raw`(?:${LETTER}|[.,](?<=\d.)(?=\d)){1,200}|${UNSPACED}|${RAISED_DIGIT}{1,200}`;
/** Operators, currencies, units and ticks. One dot and one bar among them are typed as markup. */
const SIGN = String.raw`[-+<=>%$&/@^~°‰–％٪✓-✘✅❌]|(?![\0-\x7f∙｜])[\p{Sm}\p{Sc}]`;
/** Where those are Markdown's own: a line of strokes, the marker of an item or a quote, a strike. */
const MARKUP = String.raw`(?=[-–=+>])(?<=^[ \t>|:]{0,40})(?:[-–—=:|+ \t]{2,20000}$|[-+>](?= )|>(?=>|$))|~~`;
const GAP = String.raw`[\s!"#'-*,.:;?[-\]_\x60{-}]{0,200}`;
const NEXT_WORD = new RegExp(`${GAP}(?:(${WORD})|[^])`, "uy");
const NEXT_WORD_OR_SIGN = new RegExp(`${GAP}(?:(${WORD}|${SIGN})|[^])`, "uy");
const NEXT_PAST_MARKUP = new RegExp(`${GAP}(?:${MARKUP}|(${WORD}|${SIGN})|[^])`, "muy");
const INVISIBLES = new RegExp(INVISIBLE, "g");
const TWO_LETTERS = new RegExp(`^(?:${LETTER}){2}$`, "u");

/** More ways than this to piece one word together arise only in text such as "aaaa". */
const MOST_WAYS = 8;

/** Gives a text's words one by one, without case or letter style. */
export class WordReader {
	private at = 0;

	constructor(private text: string) {}

	get isBeforeDigit(): boolean {
		return /\d/.test(this.text.charAt(this.at));
	}

	/** "" for what the pattern passes over, and null at the end. */
	next(pattern = NEXT_WORD): string | null {
		pattern.lastIndex = this.at;
		const found = pattern.exec(this.text);
		if (!found) return null;
		this.at = pattern.lastIndex;
		const word = found[1] ?? "";
		if (!/[^ -~]/.test(word)) return word.toUpperCase();
		return word.replace(INVISIBLES, "").normalize("NFKD").replace(/[−–]/, "-").toUpperCase();
	}
}

/** Whether two texts need a space between them to stay two words. */
export const wouldFuse = (left: string, right: string): boolean =>
	TWO_LETTERS.test(left.slice(-1) + right.charAt(0));

/**
 * The check that every clean-up answers to: each word, number and sign of `before` is in `after`,
 * in order, and has run into no other. A word may come apart, as "106" does into 10⁶.
 */
export function* keepsWords(before: string, after: string): Steps<boolean> {
	const wanted = new WordReader(before);
	const kept = new WordReader(after);
	let count = 0;
	for (let word: string | null = ""; word !== null; word = wanted.next(NEXT_PAST_MARKUP)) {
		if (isPause(count++)) yield;
		// A loose dash may come to start a line, but the minus of -5 may not become a list's marker.
		const pattern = wanted.isBeforeDigit ? NEXT_PAST_MARKUP : NEXT_WORD_OR_SIGN;
		/** What is left of the word, for each way in which its start has been found. */
		let rests: string[] = [];
		while (word !== "" && !rests.includes("")) {
			if (isPause(count++)) yield;
			const found = kept.next(pattern);
			if (found === null) return false;
			if (found === word) break;
			const shorter = [...rests, word]
				.filter((rest) => found !== "" && rest.startsWith(found))
				.map((rest) => rest.slice(found.length).replace(/^[.,]/, ""));
			rests = [...shorter, ...rests].slice(0, MOST_WAYS);
		}
	}
	return true;
}
