import { parser } from "../parser";
/**
 * Stands for a piece of real markup while the text around it is escaped. Like the other
 * placeholders it is a Unicode noncharacter, which `withoutInvisibles` removes from text.
 */
export const MARKUP = "\uFDD0";

const ANY_SYNTAX = /[\\`*_~^\]]|[<&!][^ ]/;

const SYNTAX_FORMS = [
	String.raw`\\(?=[!-/:-@[-\x60{-~\n${MARKUP}]|$)`,
	"`",
	String.raw`(?<! )\*|\*(?! )`,
	String.raw`(?<![A-Za-z\d])_|_(?![A-Za-z\d])`,
	`~(?=[~${MARKUP}])|(?<=[~${MARKUP}])~`,
	// `\[` and `\(` would open a formula, so a link is broken at its closing bracket.
	String.raw`\](?=\()|(?<=^\[[ xX])\](?= )`,
	String.raw`\^(?=[[${MARKUP}])|(?<=\[)\^`,
	String.raw`<(?=[A-Za-z/!?]|[^\s<>@]{1,64}@)`,
	String.raw`&(?=#?\w{1,32};)`,
	`!(?=${MARKUP})`,
];
/** Looking ahead first spares most characters a try at each form. */
const INLINE_SYNTAX = new RegExp(`(?=${ANY_SYNTAX.source})(?:${SYNTAX_FORMS.join("|")})`, "g");

/** A dollar that could end a formula. Prices, as in "$5 and $10", have none. */
const CLOSING_DOLLAR = /\$\$|\$[\\^_{<>][^$]*\$|\$[^$]*[^ $]\$(?!\d)|\$\s[^$]* \$(?!\d)/;

const BLOCK_MARKER = /^(?:#{1,6}(?= |$)|>|[-+](?= |$)|[-=:|](?=[-=:| ]*$))/gm;

/** Escapes only what the reader would take for syntax within a line. */
export function escapeInline(text: string, besideDollars = false): string {
	const escaped = ANY_SYNTAX.test(text) ? text.replace(INLINE_SYNTAX, "\\$&") : text;
	if (!text.includes("$")) return escaped;
	const risky = besideDollars || CLOSING_DOLLAR.test(text);
	return risky ? escaped.replaceAll("$", "\\$") : escaped;
}

/** Keeps a paragraph's lines from becoming a heading, list, quote, table or definition. */
export function escapeLineStarts(paragraph: string): string {
	if (/^[A-Za-z]/.test(paragraph) && !paragraph.includes("\n")) return paragraph;
	return paragraph
		.replace(BLOCK_MARKER, "\\$&")
		.replace(/^(\d{1,9})([.)])(?= |$)/gm, "$1\\$2")
		.replace(/^\[(?=(?:\\.|[^\\[\]])*\]:)/, "&#91;");
}

export function withoutInvisibles(text: string): string {
	return text.replace(/[\0\u00AD\u200B\uFEFF\uFDD0-\uFDEF]/g, "");
}

/** Markdown that reads as exactly this plain text. */
export function textToMarkdown(text: string): string {
	const lines = withoutInvisibles(text)
		.split(/\r\n?|\n/)
		.map((line) => line.replace(/\s+/g, " ").trim());
	return lines
		.join("\n")
		.trim()
		.split(/\n{2,}/)
		.map((paragraph) => escapeLineStarts(escapeInline(paragraph)))
		.join("\n\n");
}

/** An address as the target of a link or an image. */
export function escapeAddress(address: string): string {
	return address
		.replace(/[\s<>\\`|]/g, encodeURIComponent)
		.replaceAll("(", "%28")
		.replaceAll(")", "%29")
		.replace(/&(?=#?\w{1,32};)/g, "\\&");
}

/** Brackets in a link's label must pair up. A backslash before one would open a formula. */
export function escapeBrackets(label: string): string {
	if (!/[[\]]/.test(label.replace(/\[[^[\]\\]*\]/g, ""))) return label;
	return label.replace(/\\\\|\\?\]|\[/g, (found) => {
		if (found === "\\\\") return found;
		return found === "[" ? "&#91;" : "&#93;";
	});
}

/** A run of backticks that the code does not contain. */
function backticksFor(code: string, atLeast: number): string {
	const shortest = "`".repeat(atLeast);
	if (!code.includes(shortest)) return shortest;
	const runs = code.match(/`+/g) ?? [];
	return "`".repeat(runs.reduce((longest, run) => Math.max(longest, run.length + 1), atLeast));
}

export function codeSpan(code: string): string {
	const ticks = backticksFor(code, 1);
	const padding = code.startsWith("`") || code.endsWith("`") ? " " : "";
	return ticks + padding + code + padding + ticks;
}

export function fence(code: string, language = ""): string {
	const ticks = backticksFor(code, 3);
	return code && `${ticks}${language}\n${code}\n${ticks}`;
}

// Plain text, such as a scan, is stored as Markdown with nothing added but escapes.

/** Markdown that reads as this text, with its indents and spacing. */
export function verbatimMarkdown(text: string): string {
	return text
		.split(/(\n\s*\n)/)
		.map((part) => escapeLineStarts(escapeInline(part)))
		.join("")
		.replace(/^[ \t](?=[ \t]*\S)/gm, (space) => `&#${space.charCodeAt(0)};`);
}

/** `excerpt` without its escapes if `whole` is such plain text, and otherwise as it is. */
export function unescapedIfVerbatim(excerpt: string, whole: string = excerpt): string {
	const { unescapeAll } = parser.utils;
	const text = unescapeAll(excerpt);
	return text !== excerpt && verbatimMarkdown(unescapeAll(whole)) === whole ? text : excerpt;
}
