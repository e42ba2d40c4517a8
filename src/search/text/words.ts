import { decodeHTMLStrict } from "entities";
import { type Folded, fold } from "./fold";

/** No word crosses one of these, so text can be taken a stretch at a time. */
export const SEPARATORS = "\\s、。，！？：；（）";
export const STRETCH = new RegExp(`[^${SEPARATORS}]+`, "g");

/** Folded text without its joiners: `max_retryCount` is `maxretrycount`. */
export interface Word extends Omit<Folded, "shape"> {
	/**
	 * A `run` is Chinese, Japanese, Korean or Thai, where a match may start anywhere. An `alias` spells
	 * other words a second way: `5551234` for `555-1234`, `α` for `\alpha`, `.net` for `net`.
	 */
	kind: "word" | "run" | "signs" | "alias";
	/** Where a match may start: 0, 3 and 8 in `maxretrycount`. */
	parts: number[];
	/** Those of the later parts that could as well be written after a space. */
	joints: number[];
}

const ORDINARY = /^([A-Z]?[a-z]{1,40})([.,:]?)$/;
/** The signs of `C++17`, `C#9` and `A+` are part of a name, and those of `Ctrl+C` and `n+=1` are not. */
const NAME_SIGN = "\\+\\+|\\+(?![aA0=(])|(?<![aA0]{2})#(?![aA])";
const WORD = new RegExp(
	`u[u~]*|e~*|[aA0][aA0~]*(?:[-.':][aA0][aA0~]*){0,200}(?:${NAME_SIGN})?`,
	"g",
);
const DOTTED_NAME = /\.[aA][aA0~]*/g;
/** A change of case or digits, or the last capital of an acronym as in `HTTPServer`. */
const PART_START = /(?<=a~*)[A0]|(?<=A~*)(?:0|A(?=~*a~*a))|(?<=0)[aA]/g;
/** What follows an apostrophe is a word in `l'homme` and `d'or`, but not in `don't` or `we'll`. */
const CONTRACTION = /^(?:.?|ll|re|ve)$/;

/** Hebrew and Arabic write "and", "in", "to", "the" and the like as the start of the next word. */
const CLITICS = [
	"\u05d5?(?:[\u05db\u05de]?\u05e9)?[\u05d1\u05db\u05dc\u05de]?\u05d4?",
	"[\u0648\u0641]?(?:[\u0628\u0643]?(?:\u0627\u0644)?|\u0644\u0644?)",
];
const ONLY_CLITICS = new RegExp(`^(?:${CLITICS.join("|")})$`);
/** Behind "the" or Hebrew's "and" a word may have two letters. Elsewhere that would be chance. */
const SURE_CLITIC = /^\u05d5$|\u05d4$|[\u0627\u0644]\u0644$/;
const CLITIC_LENGTHS = [1, 2, 3, 4];
/** As in `\nhello`, `\xa0price`, `%shello`, `%2Fusers` and a terminal's `[31merror`. */
const ESCAPE = /^(?:\\(?:[nrtfvbs]|x[\da-f]{2}|u[\da-f]{4})|%(?:[sd]|\d[a-f])|[[;]\d\d?m)(?=..)/;

const ASCII_SIGNS = /[!-/:-@[-`{-~]+/g;
const OTHER_SIGN = /s~*/g;
/** `1,299.99` or `1.299,99`, whose last sign differs from the others and so starts the decimals. */
const AMOUNT = /\d{1,3}([ .,'])(?:\d{2,3}\1){0,6}\d{3}(?!\1)[.,]\d+/;
const DIGIT_GROUPS = new RegExp(
	`(?<!\\d)(?:${[
		AMOUNT,
		// An ISBN, whose groups may be single digits.
		/(?=(?:-?\d){10})\d+(?:-\d+){3,8}/,
		// `06 12 34 56`, but not `1.20.10`.
		/(?=(?:\D{0,2}\d){6})\d+(?:(?:[ .,'_–-]|\) ?| ?\()\d{2,}){2,8}/,
		// `555-1234` and `0171/1234567`, but not `10-20` or `03/2024`.
		/\d+(?:[ ,'_–-]|\) ?|(?<=\d{3})\/\d\d)\d{3,}/,
		// `12.500` and `555.1234`, but not `3.11`, `0.500` or `3.1415`.
		/(?:[1-9]\d?\.\d{3}|\d{3}\.\d{3,4})(?!\d)/,
	]
		.map(({ source }) => source)
		.join("|")})`,
	"g",
);
const DECIMAL_COMMA = /(?<![\d,.])\d+,\d\d?(?!,?\d)/g;

const TEX_COMMAND = /\\(?:var)?([a-zA-Z]{2,})/g;
/** HTML has TeX's names for most other letters and signs. */
const TEX_SIGNS = new Map(
	Object.entries({
		sqrt: "√",
		infty: "∞",
		neq: "≠",
		partial: "∂",
		exists: "∃",
		to: "→",
		cdot: "⋅",
	}),
);

function slice(folded: Folded, start: number, length: number, kind: Word["kind"]): Word {
	const starts = folded.starts.slice(start, start + length);
	return {
		text: folded.text.slice(start, start + length),
		starts,
		ends: folded.ends.slice(start, start + length),
		kind,
		parts: kind === "signs" ? starts.map((_, index) => index) : [0],
		joints: [],
	};
}

function append(word: Word, folded: Folded, at: number): void {
	word.text += folded.text.charAt(at);
	word.starts.push(folded.starts[at] ?? 0);
	word.ends.push(folded.ends[at] ?? 0);
}

/** Hashes and base64 change case or digits every letter or two, and those are not parts. */
function innerPartStarts(shape: string): Set<number> {
	const starts: number[] = [];
	while (PART_START.test(shape)) starts.push(PART_START.lastIndex - 1);
	return new Set(starts.length >= 8 && starts.length * 3 > shape.length ? [] : starts);
}

function compoundWord(folded: Folded, start: number, shape: string): Word {
	const word = slice(folded, start, 0, "word");
	const inner = innerPartStarts(shape);
	for (let index = 0; index < shape.length; index++) {
		if ("-.'".includes(shape.charAt(index))) continue;
		const before = shape.charAt(index - 1);
		const isJoint = before === "-" || before === "." || inner.has(index);
		const isElided =
			before === "'" && !CONTRACTION.test(folded.text.slice(start + index, start + shape.length));
		if (isJoint) word.joints.push(word.text.length);
		if (isJoint || isElided || before === ":") word.parts.push(word.text.length);
		append(word, folded, start + index);
	}
	return word;
}

/** Where the word itself may start, behind something that is joined to its front. */
function startsBehindPrefix(text: string, before: string): number[] {
	const escaped = ESCAPE.exec(before + text);
	if (escaped) return [escaped[0].length - before.length];
	if (text < "\u05d0" || text > "\u0650") return [];
	return CLITIC_LENGTHS.filter((length) => {
		const front = text.slice(0, length);
		return text.length - length >= (SURE_CLITIC.test(front) ? 2 : 3) && ONLY_CLITICS.test(front);
	});
}

function wordAt(folded: Folded, start: number, shape: string): Word {
	if (shape.startsWith("u")) return slice(folded, start, shape.length, "run");
	const word = /^e|^A?a*$/.test(shape)
		? slice(folded, start, shape.length, "word")
		: compoundWord(folded, start, shape);
	const behind = startsBehindPrefix(word.text, folded.text.charAt(start - 1));
	if (behind.length > 0) word.parts = [...new Set([0, ...behind, ...word.parts])];
	return word;
}

function joinedDigits(folded: Folded, start: number, groups: string): Word {
	const word = slice(folded, start, 0, "alias");
	const group = AMOUNT.exec(groups)?.[0] === groups ? /[.,]\d+$|\d+/g : /\d+/g;
	for (const { 0: digits, index } of groups.matchAll(group)) {
		if (index > 0 && index + digits.length < groups.length) word.parts.push(word.text.length);
		for (let at = 0; at < digits.length; at++) append(word, folded, start + index + at);
	}
	return { ...word, text: word.text.replace(",", ".") };
}

function texAliases(stretch: string): Word[] {
	return [...stretch.matchAll(TEX_COMMAND)].flatMap(({ 0: command, 1: name = "", index }) => {
		const { text } = fold(TEX_SIGNS.get(name) ?? decodeHTMLStrict(`&${name};`));
		const character = { text, shape: "", starts: [index], ends: [index + command.length] };
		return text.length === 1 && text > "\x7f" ? slice(character, 0, 1, "alias") : [];
	});
}

/** A short cut for most stretches of English: the folded word, and the sign after it, if any. */
export function ordinaryWord(stretch: string): [word: string, sign: string] | null {
	const found = ORDINARY.exec(stretch);
	return found && [found[1]?.toLowerCase() ?? "", found[2] ?? ""];
}

/** The words and runs of one stretch in order, then its signs and aliases, with offsets into it. */
export function wordsOf(stretch: string): Word[] {
	const folded = fold(stretch);
	// Between digits a dot belongs to the number, and other joiners divide.
	const shape = folded.shape.replace(/0[-'](?=0)/g, "0 ").replace(/0\.(?=0)/g, "0:");
	const words: Word[] = [];
	function add(text: string, pattern: RegExp, read: (at: number, found: string) => Word): void {
		for (let found = pattern.exec(text); found; found = pattern.exec(text)) {
			words.push(read(found.index, found[0]));
		}
	}
	add(shape, WORD, (at, found) => wordAt(folded, at, found));
	add(folded.text, ASCII_SIGNS, (at, { length }) => slice(folded, at, length, "signs"));
	add(shape, OTHER_SIGN, (at, { length }) => ({
		...slice(folded, at, length, "signs"),
		parts: [0],
	}));
	add(shape, DOTTED_NAME, (at, { length }) => slice(folded, at, length, "alias"));
	add(folded.text, DIGIT_GROUPS, (at, found) => joinedDigits(folded, at, found));
	add(folded.text, DECIMAL_COMMA, (at, found) => ({
		...slice(folded, at, found.length, "alias"),
		text: found.replace(",", "."),
	}));
	return stretch.includes("\\") ? [...words, ...texAliases(stretch)] : words;
}

/** Only these have neighbours. Signs and aliases never part two words that stand side by side. */
export function isInSequence({ kind }: Word): boolean {
	return kind === "word" || kind === "run";
}
