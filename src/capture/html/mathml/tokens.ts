import { type Tag, textOf } from "../tree";
import { FONTS, FUNCTIONS, LARGE_OPERATORS, RELATIONS, SIGNS } from "./commands";

/** The TeX for one MathML element, with what its neighbours need to know of it. */
export interface Term {
	tex: string;
	/** The command that is still to go around it, which neighbours may share. */
	font?: string;
	/** An `atom` or `operator` takes scripts without braces, and an `infix` has a space each side. */
	kind?: "atom" | "operator" | "infix";
}

const INVISIBLE = /[\u2061-\u2064\u200b]/g;
const FUNCTION_APPLICATION = "\u2061";
const NEGATION = "\u0338";
const INFIX =
	/^[-+=<>−±×÷\u2190-\u21ff\u2208-\u220d\u2213-\u221d\u2223-\u222a\u2236-\u22ed\u27f5-\u27ff]/;
/** KaTeX writes narrow spaces as text. */
const NARROW_SPACES = new Map([
	["\u2009\u2063", "\\!"],
	["\u2005\u200a", "\\;"],
	["\u2005", "\\:"],
]);
const NOT_TEXT = /(\u2005\u200a\u2063?|[\u2005\u2009\u200a\u205f]\u2063?|\\)/;

export function signsToTex(signs: string): string {
	if (signs.endsWith(NEGATION)) return `\\not ${signsToTex(signs.replaceAll(NEGATION, ""))}`;
	return joinTerms(
		[...signs].map((sign) => ({ tex: SIGNS.get(sign) ?? sign.replace(/\s/, "\\,") })),
	);
}

export function textTerms(text: string, variant = ""): Term[] {
	const font = FONTS.get(variant)?.[1] ?? "\\text";
	return text.split(NOT_TEXT).flatMap((part, index): Term[] => {
		if (index % 2) return [{ tex: SIGNS.get(part) ?? NARROW_SPACES.get(part) ?? "\\," }];
		const words = part.replace(INVISIBLE, "").replace(/\s+/g, " ");
		if (words.trim() === "") return words ? [{ tex: "\\ " }] : [];
		const tex = words.replace(/[{}$%#&_]/g, "\\$&").replace(/[~^]/g, "\\$&{}");
		return [{ tex, font, kind: "atom" }];
	});
}

/** A name, number or operator. */
export function tokenTerms(tag: Tag, next: Tag | undefined): Term[] {
	const text = textOf(tag).replace(INVISIBLE, "").trim();
	if (text === "") return [];
	const { mathvariant, fence, stretchy } = tag.attributes;
	const isWord = /^[A-Za-z][\s\S]/.test(text);
	const usual = tag.name === "mi" && !isWord ? "italic" : "normal";
	const variant = mathvariant ?? usual;
	const hasLetters = /[A-Za-z]/.test(text);
	const tex = tag.name === "mn" ? signsToTex(text).replaceAll(",", "{,}") : signsToTex(text);
	if (hasLetters && variant === "normal") {
		if (FUNCTIONS.has(text)) return [{ tex: `\\${text}`, kind: "operator" }];
		if (tag.name === "mo" || next?.children[0] === FUNCTION_APPLICATION) {
			return [{ tex: `\\operatorname{${tex}}`, kind: "operator" }];
		}
	}
	const isAsTexSetsIt =
		variant === "italic" ? usual === "italic" : variant === "normal" && !hasLetters;
	if (!isAsTexSetsIt) return [{ tex, font: FONTS.get(variant)?.[0], kind: "atom" }];
	if (LARGE_OPERATORS.has(text)) return [{ tex, kind: "operator" }];
	if (tag.name === "mo" && !fence && !stretchy && INFIX.test(text)) {
		return [{ tex: RELATIONS.get(text) ?? tex, kind: "infix" }];
	}
	return [{ tex, kind: "atom" }];
}

export function joinTerms(terms: Term[]): string {
	let joined = "";
	for (const [index, { tex, font, kind }] of terms.entries()) {
		const before = terms[index - 1];
		// An operator at the start, or after another, is a number's sign.
		const followsInfix = before?.kind === "infix" && isOperand(terms[index - 2]);
		// Without a space, `\pi r` would be another command, and `\log_2 8` would read as 28.
		const wouldFuse =
			/\\[A-Za-z]+$|[_^]\w$/.test(before?.tex.slice(-24) ?? "") && /^[\wÀ-\uffff]/.test(tex);
		const isSpaced = followsInfix || (kind === "infix" && isOperand(before));
		if (isSpaced || (wouldFuse && !font?.startsWith("\\text") && font === before?.font))
			joined += " ";
		if (font && font !== before?.font) joined += `${font}{`;
		joined += tex;
		if (font && font !== terms[index + 1]?.font) joined += "}";
	}
	return joined;
}

function isOperand(term: Term | undefined): boolean {
	return term !== undefined && term.kind !== "infix" && !/^[([,]$/.test(term.tex);
}
