import {
	contentOf,
	type Excerpt,
	firstContent,
	type MarkdownDocument,
	type ReaderBlock,
} from "../blocks";
import { definitionsUsedBy } from "../excerpts";
import { MARKERS } from "../resuming";
import type { Table } from "../tables";

const INDENT = /^((?:> ?)*)(?!>)([ \t]*)(?=\S)/gm;

/** An excerpt as it stands on its own: with the link definitions and footnotes that it uses. */
function standalone(markdown: string, excerpt: Excerpt, document: MarkdownDocument): string {
	const definitions = definitionsUsedBy(excerpt, document);
	// Directly under a footnote, a link's definition would be read as more of the note.
	const lines = definitions.map((text) => (text.startsWith("[^") ? `${text}\n` : text));
	return lines.length > 0 ? `${markdown}\n\n${lines.join("\n").trimEnd()}` : markdown;
}

/** Without the indent of the list that it was cut from, which would read as code. */
function outdented(markdown: string): string {
	let cut = Number.POSITIVE_INFINITY;
	return markdown.replace(INDENT, (whole, quotes: string, indent: string) => {
		const spaces = indent.replaceAll("\t", "    ");
		cut = Math.min(cut, spaces.length);
		return cut > 0 ? quotes + spaces.slice(cut) : whole;
	});
}

function proseSource({ source, start, elements }: ReaderBlock, markdown: string): string {
	if (!firstContent(elements)?.containers.length) return source;
	const from = markdown.indexOf(source, start);
	const before = markdown.slice(markdown.lastIndexOf("\n", from) + 1, from);
	// What starts within a line takes that line's quote marks, to stay one with its next lines.
	const lead = source.includes("\n") ? MARKERS.exec(before)?.[0].replace(/[^>\s]/g, " ") : "";
	return outdented(lead + source);
}

/** The table as it was written, less the indent or quote marks of what it stands in. */
function tableSource({ lines: [header, ...rows] }: Table, source: string): string {
	const [, separator = ""] = source.split(/\r\n?|\n/, 2);
	return [header, separator.replace(/^[\s>]+/, ""), ...rows].join("\n");
}

export function blockMarkdown(block: ReaderBlock, document: MarkdownDocument): string {
	const source =
		block.kind === "table"
			? tableSource(block.table, block.source)
			: proseSource(block, document.markdown);
	return standalone(source, contentOf(block), document);
}

export function excerptMarkdown(excerpt: Excerpt, document: MarkdownDocument): string {
	const source = document.markdown.slice(excerpt.start, excerpt.end);
	return standalone(source.replace(/^\s*\n/, "").trimEnd(), excerpt, document);
}

/** A paragraph without the markers around it. A list item that holds more keeps its own marker. */
export function partMarkdown(part: Excerpt, document: MarkdownDocument): string {
	const [first, second] = part.elements;
	const source =
		first && !second && "text" in first
			? (first.kind === "heading" ? `${"#".repeat(first.level)} ` : "") + first.text
			: outdented(document.markdown.slice(part.start, part.end)).trimEnd();
	return standalone(source, part, document);
}
