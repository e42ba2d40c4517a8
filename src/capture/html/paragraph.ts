import { areOperands } from "@/src/markdown/rules/emphasis";
import {
	escapeBrackets,
	escapeInline,
	escapeLineStarts,
	MARKUP,
	withoutInvisibles,
} from "@/src/markdown/write/escape";
import { wouldFuse } from "../guard";
import { singleSpaced } from "./tree";

/** What encloses a stretch of text. Until the paragraph is finished, both ends are placeholders. */
export interface Style {
	open: string;
	close: string;
	/** An emphasis's delimiter, where no other stands near it. */
	mark?: string;
	/** A link's address. */
	target?: string;
}

export const BOLD: Style = { open: "\uFDD1", close: "\uFDD2", mark: "**" };
export const ITALIC: Style = { open: "\uFDD3", close: "\uFDD4", mark: "*" };
export const STRUCK: Style = { open: "\uFDD5", close: "\uFDD6", mark: "~~" };
export const LINK: Style = { open: "\uFDD7", close: "\uFDD8" };

const PLACEHOLDERS = /[\uFDD0-\uFDD8]/g;
/** Most text has no invisible character, no odd space and no sign of Markdown's. */
const PLAIN = String.raw`[ "#%'-)+-;=-Za-}\xAE-\u167F\u2010-\u2027\u3001-\uD7FF\uFF01-\uFF9F]*`;
const PLAIN_TEXT = new RegExp(`^${PLAIN}(?:[<&!] ${PLAIN})*$`);
const MAY_BE_SYNTAX = /[\\`*_~^[\]$]|[<&!](?! )/;
const EMPHASIS = /[\uFDD1-\uFDD6]/g;
const STRETCHES = [ITALIC, BOLD, STRUCK].map((style) => ({
	style,
	stretch: new RegExp(`${style.open}([^${style.close}]*)${style.close}`, "g"),
}));
const LINK_LABEL = /\uFDD7([^\uFDD8]*)/g;
const LETTER = /[\p{L}\p{N}\p{M}]/u;
const BOUNDARY = /^$|[\s\p{P}\p{S}\uFDD0-\uFDD8]/u;
const EDGE_PUNCTUATION = /^([\s\p{P}]{0,4})(.*?)([\s\p{P}]{0,4})$/su;
/** A longer paragraph is escaped part by part, so that no step is long. */
const PART_LENGTH = 8000;

/**
 * Gathers one paragraph's text. Spaces and styles are written only once text follows them, so no
 * style is empty, padded with spaces or split in two.
 */
export class Paragraph {
	private finished = "";
	private text = "";
	/** The same as Markdown, while it is plain text, links and one kind of emphasis on whole words. */
	private ready: string | null = "";
	private mark: string | undefined;
	private gap = "";
	private bullet = "";
	private written: readonly Style[] = [];
	/** What the `MARKUP` placeholders and the ends of links stand for, in order. */
	private markup: string[] = [];
	private lastMarkup = "";
	private last = "";
	private isSeparated = false;

	/** `isBlock` is false for the text of a heading or a cell. */
	constructor(private isBlock: boolean) {}

	get isEmpty(): boolean {
		return this.last === "";
	}

	/** The character that the next text would touch. */
	get touching(): string {
		return this.gap === "" ? this.last.slice(-1) : "";
	}

	get endsWithBreak(): boolean {
		return this.gap[0] === "\n";
	}

	addText(text: string, styles: readonly Style[]): void {
		let spaced = text;
		let words = text.trim();
		// Most of a page's texts only indent its markup.
		if (words === "" && (this.last === "" || this.gap !== "")) return;
		if (!PLAIN_TEXT.test(words) || words.includes("  ") || text.includes("\uFEFF")) {
			spaced = singleSpaced(withoutInvisibles(text));
			words = spaced.trim();
			if (MAY_BE_SYNTAX.test(words)) this.ready = null;
		}
		// A footnote's mark followed by a bracket would be a link, and followed by a colon its text.
		const joinsNote = this.lastMarkup.startsWith("[^") && /^[(:]/.test(words);
		if (spaced[0] !== words[0] || joinsNote) this.gap ||= " ";
		if (words === "") return;
		if (this.isSeparated && wouldFuse(this.last, words)) this.gap ||= " ";
		this.append(words, styles);
		if (spaced[spaced.length - 1] !== words[words.length - 1]) this.gap = " ";
	}

	/** Adds finished Markdown: code, a formula, an image or a footnote's mark. */
	addMarkup(markup: string, styles: readonly Style[]): void {
		if (/^[`$]/.test(markup) && this.lastMarkup.endsWith(markup.charAt(0))) this.gap ||= " ";
		this.ready = null;
		this.append(MARKUP, styles);
		this.markup.push(markup);
		this.lastMarkup = markup;
	}

	/** Starts the next text as a list's item, where no list can stand. */
	addBullet(): void {
		this.bullet = "• ";
	}

	addBreak(indent = ""): void {
		this.gap = `\n${indent}`;
	}

	/** Keeps the next word from running into the last. */
	separate(): void {
		this.isSeparated = true;
	}

	/** Gives its Markdown, and leaves it empty for the next. */
	finish(): string {
		this.endPart(this.finished !== "");
		const { finished } = this;
		this.finished = this.gap = this.bullet = this.last = this.lastMarkup = "";
		this.isSeparated = false;
		return finished;
	}

	private endPart(hasOthers: boolean): void {
		this.closeStyles(0);
		const part = this.ready ?? this.escaped(hasOthers);
		const opensWithLink = this.ready?.[0] === "[" && !part.includes("\n");
		this.finished += this.isBlock && !opensWithLink ? escapeLineStarts(part) : part;
		this.text = "";
		this.ready = "";
		this.mark = undefined;
		this.written = [];
		this.markup = [];
	}

	/** Another part may hold the dollar that would make a formula with one in this. */
	private escaped(hasOthers: boolean): string {
		if (!/[\uFDD0-\uFDD8]/.test(this.text)) return escapeInline(this.text, hasOthers);
		// Beside bold, stars would run together into one ambiguous delimiter.
		const italic = this.text.includes(BOLD.open) ? "_" : "*";
		const text = keepReadableEmphasis(this.text, italic);
		const hasDollars = hasOthers || this.markup.some((markup) => markup.includes("$"));
		let markupAt = 0;
		return escapedAround(text, hasDollars).replace(
			PLACEHOLDERS,
			(placeholder, place: number, whole: string) => {
				if (placeholder === MARKUP || placeholder === LINK.close) {
					return delimited(
						this.markup[markupAt++] ?? "",
						whole.charAt(place - 1) + whole.charAt(place + 1),
					);
				}
				if (placeholder === LINK.open) return "[";
				if (placeholder <= BOLD.close) return "**";
				return placeholder <= ITALIC.close ? italic : "~~";
			},
		);
	}

	private append(content: string, styles: readonly Style[]): void {
		const mayEndPart = this.gap !== "" || this.written.length + styles.length === 0;
		if (mayEndPart && this.text.length > PART_LENGTH) this.endPart(true);
		let shared = 0;
		while (shared < styles.length && styles[shared] === this.written[shared]) shared++;
		const lead = (this.last === "" ? "" : this.gap) + this.bullet;
		const touches = lead === "" && this.last !== "";
		if (shared < this.written.length)
			this.closeStyles(shared, touches && !/^[.,;:?)]/.test(content));
		if (lead !== "") this.write(lead);
		for (let at = shared; at < styles.length; at++) this.openStyle(styles[at] as Style, touches);
		this.write(content);
		this.written = styles;
		this.gap = "";
		this.bullet = "";
		this.lastMarkup = "";
		this.last = content;
		this.isSeparated = false;
	}

	private openStyle({ open, mark }: Style, touches: boolean): void {
		this.mark ??= mark;
		if (mark && (touches || mark !== this.mark)) this.ready = null;
		this.write(open, mark ?? "[");
	}

	private closeStyles(keep: number, touches = false): void {
		for (let at = this.written.length - 1; at >= keep; at--) {
			const { close, mark, target } = this.written[at] as Style;
			const ending = mark ?? `](${target})`;
			if (!mark) this.markup.push(ending);
			else if (touches) this.ready = null;
			this.write(close, ending);
		}
	}

	private write(text: string, markdown = text): void {
		this.text += text;
		if (this.ready !== null) this.ready += markdown;
	}
}

/** Escapes the text between the placeholders. */
function escapedAround(text: string, hasDollars: boolean): string {
	if (!MAY_BE_SYNTAX.test(text)) return text;
	const placeholders = text.match(PLACEHOLDERS) ?? [];
	let at = 0;
	return escapeInline(text.replace(PLACEHOLDERS, MARKUP), hasDollars)
		.replace(PLACEHOLDERS, () => placeholders[at++] ?? "")
		.replace(LINK_LABEL, (_, label: string) => LINK.open + escapeBrackets(label));
}

/** Dollars that touch a word are not read as a formula. */
function delimited(markup: string, neighbours: string): string {
	const isUnclear = markup.startsWith("$") && /[A-Za-z\d$]/.test(neighbours);
	return isUnclear ? `\\(${markup.slice(1, -1)}\\)` : markup;
}

/**
 * Markdown reads `**Note:**text` as stars. Punctuation that touches a word moves outside its
 * emphasis, and emphasis that still would not be read is left out.
 */
function keepReadableEmphasis(paragraph: string, italic: string): string {
	let text = paragraph;
	for (const { style, stretch } of STRETCHES) {
		if (!text.includes(style.open)) continue;
		const worksInsideWords = style !== ITALIC || italic === "*";
		const source = text.replaceAll(style.close + style.open, "");
		text = source.replace(stretch, (whole: string, inside: string, at: number) => {
			const before = source.slice(Math.max(0, at - 6), at).replace(EMPHASIS, "");
			const after = source.slice(at + whole.length, at + whole.length + 6).replace(EMPHASIS, "");
			const freeStart = BOUNDARY.test(before.slice(-1));
			const freeEnd = BOUNDARY.test(after.charAt(0));
			if (freeStart && freeEnd) return whole;
			const [, lead = "", core = "", tail = ""] = EDGE_PUNCTUATION.exec(inside) ?? [];
			const opens = freeStart || (worksInsideWords && LETTER.test(core.charAt(0)));
			const closes = freeEnd || (worksInsideWords && LETTER.test(core.slice(-1)));
			const isLikeSum = areOperands(before + lead, core) || areOperands(core, tail + after);
			const isWithinWord = /^[A-Za-z]{1,30}$/.test(inside) && (style !== ITALIC || freeStart);
			if (!opens || !closes || (isLikeSum && !isWithinWord)) return inside;
			const start = freeStart ? style.open + lead : lead + style.open;
			return start + core + (freeEnd ? tail + style.close : style.close + tail);
		});
	}
	return text.replaceAll(BOLD.close + BOLD.open, "").replaceAll(ITALIC.close + ITALIC.open, "");
}
