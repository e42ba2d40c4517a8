import { parser } from "../parser";
import { escapeInline, escapeLineStarts } from "./escape";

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
