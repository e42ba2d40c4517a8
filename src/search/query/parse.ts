import { bridgeSpaces, fold } from "../text/fold";
import { MAX_WORD_LENGTH, pairsOf, tokensOf } from "../text/tokens";
import { isInSequence, STRETCH, type Word, wordsOf } from "../text/words";
import { ENGLISH, isStopWord } from "./language";

const MAX_QUERY_LENGTH = 1000;
/** Each further word of a phrase makes FTS5 read all its uses again. */
export const MAX_PHRASE_WORDS = 16;
/** A longer query is no phrase to step through, so a word that it repeats counts once. */
const MAX_ORDERED_WORDS = 32;
/** A word with more joints is tried with all of them open and with none, and not in every mixture. */
const MAX_MIXED_JOINTS = 3;

/**
 * Folded text that must start a word, be all of one, be all of it up to a joint, as `gluten` is of
 * `gluten-free`, or stand anywhere in a run.
 */
export interface Term {
	text: string;
	match: "prefix" | "whole" | "part" | "run";
	/** What the index holds in its place, in order. */
	tokens: string[];
}

export interface QueryWord {
	typed: string;
	/** Ways to write it, each as terms side by side: `email` and `e mail` for `e-mail`. */
	spellings: Term[][];
}

/** Plain data, so that a hit can hand it to the reader. */
export type Query = QueryWord[];

/** Signs that mean something wherever they stand. Others beside a word are only punctuation. */
const OPERATOR = /^(?:[-+*/%&|^<>=!:?~]{1,2}=|<?[=-]>|<-|&&|\|\||[$%]|[^\0-\x7f×°•])$/u;
const LONE_OPERATOR = /^(?![-.]+$)[-+*/%&|^<>=!:?~.@#$]{2,}$/;
const PUNCTUATION_AROUND = /^[(["'`)\]]+|[()[\]{}"'`.,;]+$/g;

export function termOf(text: string, match: Term["match"]): Term {
	return { text, match, tokens: [text] };
}

function prefixOf(word: Word): Term {
	if (word.kind !== "run") return termOf(tokensOf(word)[0] ?? "", "prefix");
	const text = [...word.text].slice(0, MAX_WORD_LENGTH).join("");
	return { text, match: "run", tokens: pairsOf(text) };
}

function wholeOf(word: Word): Term {
	const tokens = tokensOf(word);
	return { text: tokens[0] ?? "", match: "whole", tokens };
}

const startOf = ({ starts }: Word): number => starts[0] ?? 0;
const endOf = ({ ends }: Word): number => ends.at(-1) ?? 0;

/** The words of a text side by side. Two runs are one, as their script would write them. */
export function phraseOf(text: string): Term[] {
	const words: Word[] = [];
	for (const word of wordsOf(text).filter(isInSequence)) {
		const last = words.at(-1);
		if (last?.kind === "run" && word.kind === "run") last.text += word.text;
		else words.push(word);
	}
	words.splice(MAX_PHRASE_WORDS);
	return words.map((word, index) => (index < words.length - 1 ? wholeOf(word) : prefixOf(word)));
}

/** `gpt4o`, `gpt 4o`, `gpt4 o` and `gpt 4 o`. */
function spacings(text: string): string[] {
	const joints = wordsOf(text).flatMap(({ joints, starts }) => joints.map((at) => starts[at] ?? 0));
	const choices =
		joints.length > MAX_MIXED_JOINTS
			? [[], joints]
			: joints.reduce<number[][]>((sets, at) => sets.flatMap((set) => [set, set.concat(at)]), [[]]);
	return choices.map((cuts) =>
		[0, ...cuts].map((from, at) => text.slice(from, cuts[at])).join(" "),
	);
}

/** `3x4` may be written with × or `\times`. `1.5kg` and `1000ml` need forms, as an alias has no neighbours. */
function numberForms(text: string): string[] {
	if (/^(?!0x)[\d.,]+x\d/i.test(text)) {
		return ["x", " ", " \\times "].map((sign) => text.replace(/x(?=\d)/gi, sign));
	}
	if (/^\d+[.,]\d\d?[a-z]/i.test(text)) return [".", ","].map((sign) => text.replace(/[.,]/, sign));
	const bare = text.replace(/(?<=\d)[.,'](?=\d{3}(?!\d))/g, "");
	if (!/\d{4}/.test(bare) || !/[a-z]/i.test(bare)) return [text];
	return [
		text,
		bare,
		...[",", "."].map((sign) => bare.replace(/\d(?=(?:\d{3})+(?!\d))/g, `$&${sign}`)),
	];
}

/** In Unicode's order, which has two sigmas. */
const GREEK_NAMES =
	`alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron
	pi rho sigma sigma tau upsilon phi chi psi omega`.split(/\s+/);

/** In a formula, `2π` and `Δx` are written with the letter's name. */
function texForms(text: string): string[] {
	if (!/[a-z\d]/.test(fold(text).text)) return [text];
	const named = (letter: string): string =>
		` \\${GREEK_NAMES[fold(letter).text.charCodeAt(0) - "α".charCodeAt(0)]} `;
	return [text, text.replace(/[Α-ΡΣ-Ωα-ω\u00b5\u2126]/g, named)];
}

/** `10:30`, `1/2` and `555-1234` are each one word to whoever types them. */
function linkNumbers(stretch: string, words: Word[]): Word[][] {
	const groups: Word[][] = [];
	for (const word of words) {
		const last = groups.at(-1)?.at(-1);
		const link = last && stretch.slice(endOf(last) - 1, startOf(word) + 1);
		if (link && /^\d[-,:/'_]\d$/.test(link)) groups.at(-1)?.push(word);
		else groups.push([word]);
	}
	return groups;
}

function queryWordOf(
	stretch: string,
	group: Word[],
	aliases: Word[],
): QueryWord & { start: number } {
	const start = Math.min(...group.map(startOf));
	const end = Math.max(...group.map(endOf));
	const typed = stretch.slice(start, end);
	const own = group.every(({ kind }) => kind === "word")
		? [...new Set(numberForms(typed).flatMap(spacings).flatMap(texForms))].map(phraseOf)
		: [group.map(prefixOf)];
	// An alias stands in only for what it covers: `1,000` does not for `000ml`.
	const covering = aliases.filter((alias) => startOf(alias) <= start && endOf(alias) >= end);
	// A Greek letter is also found by its name.
	const letters = wordsOf(`\\${typed}`).filter(
		({ kind, text }) => kind === "alias" && /^[α-ω]$/.test(text) && /^[a-z]+$/i.test(typed),
	);
	const others = [...covering.map(prefixOf), ...letters.map(wholeOf)];
	return { start, typed, spellings: [...own, ...others.map((term) => [term])] };
}

function queryWordsOf(stretch: string, words: Word[]): Query {
	// A dot counts only in front of a name: `.NET`, but not `...and` or `node.js`.
	const isName = ({ kind, text }: Word): boolean => kind === "alias" && text.startsWith(".");
	const aliases = words.filter((word) => word.kind === "alias" && !isName(word));
	const names = words.filter((word) => isName(word) && startOf(word) === 0).map((name) => [name]);
	const operators = words.flatMap((word) => {
		if (word.kind !== "signs") return [];
		const isLone = LONE_OPERATOR.test(stretch);
		const typed = isLone ? (tokensOf(word)[0] ?? "") : word.text.replace(PUNCTUATION_AROUND, "");
		if (!isLone && !OPERATOR.test(typed)) return [];
		return { start: startOf(word), typed, spellings: [[termOf(typed, "prefix")]] };
	});
	return [...names, ...linkNumbers(stretch, words.filter(isInSequence))]
		.map((group) => queryWordOf(stretch, group, aliases))
		.concat(operators)
		.sort((a, b) => a.start - b.start)
		.map(({ typed, spellings }) => ({ typed, spellings }));
}

/** Takes off a shell's prompt and a formula's dollars, and makes one word of `1920 × 1080`. */
function normalized(typed: string): string {
	return typed
		.replace(/^\s*\$ (?=[a-z])/, "")
		.replace(/\$\$?([\\a-zA-Z](?:[^$]*[^$\s])?)\$\$?(?!\w)/g, "$1")
		.replace(/(\d)(?:×| [x×] )(?=\d)/g, "$1x");
}

/** A query has no syntax, so none is an error. Every word of it must match. */
export function parseQuery(typed: string): Query {
	const text = bridgeSpaces(normalized(typed.slice(0, MAX_QUERY_LENGTH)));
	const stretches = Array.from(text.match(STRETCH) ?? [], (stretch) => ({
		stretch,
		words: wordsOf(stretch),
	}));
	const hasWords = stretches.some(({ words }) => words.some(isInSequence));
	const query = stretches.flatMap(({ stretch, words }) =>
		hasWords
			? queryWordsOf(stretch, words)
			: words.map((signs) => ({ typed: signs.text, spellings: [[prefixOf(signs)]] })),
	);
	if (query.length <= MAX_ORDERED_WORDS) return query;
	return [...new Map(query.map((word) => [word.typed, word])).values()];
}

/** All but "of" and its like, unless there is no other word. */
export function tellingWords(query: Query): Query {
	const telling = query.filter(({ typed }) => !isStopWord(typed, ENGLISH));
	return telling.length > 0 ? telling : query;
}
