import { firstContent, type ReaderBlock } from "../blocks";
import { MARKERS } from "../resuming";

const INDENT = /^((?:> ?)*)(?!>)([ \t]*)(?=\S)/gm;

/** Prose that goes on after a figure, less the indent of the list it began in, which reads as code. */
export function outdented({ source, start, elements }: ReaderBlock, markdown: string): string {
	if (!firstContent(elements)?.containers.length) return source;
	const from = markdown.indexOf(source, start);
	const before = markdown.slice(markdown.lastIndexOf("\n", from) + 1, from);
	// What starts within a line takes that line's quote marks, to stay one with its next lines.
	const lead = source.includes("\n") ? MARKERS.exec(before)?.[0].replace(/[^>\s]/g, " ") : "";
	let cut = Number.POSITIVE_INFINITY;
	return (lead + source).replace(INDENT, (whole, quotes: string, indent: string) => {
		const spaces = indent.replaceAll("\t", "    ");
		cut = Math.min(cut, spaces.length);
		return cut > 0 ? quotes + spaces.slice(cut) : whole;
	});
}
