import { type Folded, fold } from "./fold";

/** Longer words are told apart by this many letters only. */
export const MAX_WORD_LENGTH = 64;

/** No word crosses one of these, so text can be taken a stretch at a time. */
export const SEPARATORS = '\\s!"$%&()*/:;<=>?@[\\\\\\]^`{|}~、。，！？';
export const STRETCH = new RegExp(`[^${SEPARATORS}]+`, "g");

/** A folded word without its joiners: `max_retryCount` is `maxretrycount`. */
export interface Word extends Omit<Folded, "shape"> {
	/** A run of Chinese, Japanese or Thai, in which a match may start anywhere. */
	unspaced: boolean;
	/** Where a match may start: 0, 3 and 8 in that example. */
	parts: number[];
	/** Where each part that follows a hyphen, underscore or dot starts: 3 in that example. */
	joints: number[];
}

const ORDINARY = /^[A-Z]?[a-z]{1,40}[.,]?$/;
const WORD = /u[u~]*|e~*|[aAk0][aAk0~]*(?:[-.':][aAk0][aAk0~]*){0,200}(?:\+\+?|#)?/g;
/** `.NET` or `.env`, kept as a word of its own beside `net` or `env`. */
const DOTTED_NAME = /\.[aA][aA0~]*/g;
/** A change of script, case or digits, or the last capital of an acronym as in `HTTPServer`. */
const PART_START = /(?<=a~*)[Ak0]|(?<=A~*)(?:[k0]|A(?=~*a~*a))|(?<=k)[aA0]|(?<=0)[aAk]/g;

/** Arabic writes "the", and "and the" or "in the", as the start of the next word. */
const ARABIC_ARTICLE = /^(?:[\u0648\u0641\u0628\u0643]?\u0627|\u0644)\u0644(?=...)/;
/** What follows an apostrophe is a word in `l'homme` and `d'or`, but not in `don't` or `we'll`. */
const CONTRACTION = /^(?:.?|ll|re|ve)$/;

/** Between digits a dot belongs to the number, a comma before thousands joins, and the rest divide. */
function readNumbers(shape: string): string {
	return shape
		.replace(/0[-'](?=0)/g, "0 ")
		.replace(/0,(?=000(?!0))/g, "0-")
		.replace(/0\.(?=0)/g, "0:");
}

function plainWord(folded: Folded, start: number, end: number, unspaced: boolean): Word {
	const text = folded.text.slice(start, end);
	const article = ARABIC_ARTICLE.exec(text)?.[0];
	return {
		text,
		starts: folded.starts.slice(start, end),
		ends: folded.ends.slice(start, end),
		unspaced,
		parts: article ? [0, article.length] : [0],
		joints: [],
	};
}

/** Hashes and base64 change case or digits every letter or two, and those are not parts. */
function innerPartStarts(shape: string): Set<number> {
	const starts = Array.from(shape.matchAll(PART_START), ({ index }) => index);
	return new Set(starts.length >= 8 && starts.length * 3 > shape.length ? [] : starts);
}

function compoundWord(folded: Folded, start: number, shape: string): Word {
	const word: Word = { text: "", starts: [], ends: [], unspaced: false, parts: [], joints: [] };
	const inner = innerPartStarts(shape);
	for (let index = 0; index < shape.length; index++) {
		if ("-.'".includes(shape.charAt(index))) continue;
		const before = shape.charAt(index - 1);
		const joint = before === "-" || before === ".";
		const elided =
			before === "'" && !CONTRACTION.test(folded.text.slice(start + index, start + shape.length));
		if (joint) word.joints.push(word.text.length);
		if (index === 0 || joint || elided || before === ":" || inner.has(index)) {
			word.parts.push(word.text.length);
		}
		word.text += folded.text.charAt(start + index);
		word.starts.push(folded.starts[start + index] ?? 0);
		word.ends.push(folded.ends[start + index] ?? 0);
	}
	return word;
}

/** A short cut for most stretches of English: the folded word, when that is all there is to it. */
export function ordinaryWord(stretch: string): string | null {
	if (!ORDINARY.test(stretch)) return null;
	const isPunctuated = stretch.charAt(stretch.length - 1) < "a";
	return (isPunctuated ? stretch.slice(0, -1) : stretch).toLowerCase();
}

/** The words of one stretch, with offsets into it. */
export function wordsOf(stretch: string): Word[] {
	const folded = fold(stretch);
	const shape = readNumbers(folded.shape);
	const words: Word[] = [];
	for (const { 0: found, index } of shape.matchAll(WORD)) {
		const simple = /^[ue]|^A?a*$/.test(found);
		words.push(
			simple
				? plainWord(folded, index, index + found.length, found.startsWith("u"))
				: compoundWord(folded, index, found),
		);
	}
	for (const { 0: found, index } of shape.matchAll(DOTTED_NAME)) {
		words.push(plainWord(folded, index, index + found.length, false));
	}
	return words;
}
