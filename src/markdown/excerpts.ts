import type { MarkdownDocument, ReaderBlock } from "./blocks";
import { inlineText } from "./inline";
import { parser } from "./parser";
import { cellsOf, type Table } from "./tables";

/** The source of each footnote, by label. */
function footnoteSources({ markdown, blocks }: MarkdownDocument): Map<string, string> {
	const ranges = new Map<string, [number, number]>();
	for (const leaf of blocks.flatMap((block) => block.leaves)) {
		const [note] = leaf.containers;
		if (note?.kind !== "footnote") continue;
		const start =
			ranges.get(note.label)?.[0] ?? markdown.lastIndexOf(`[^${note.label}]:`, leaf.start + 3);
		ranges.set(note.label, [start, leaf.end]);
	}
	return new Map([...ranges].map(([label, range]) => [label, markdown.slice(...range).trimEnd()]));
}

/** The link definitions and footnotes that `source` refers to but does not hold, as written. */
export function definitionsUsedBy(source: string, document: MarkdownDocument): string[] {
	const { linkRanges, footnoteNumbers } = document.definitions;
	if (linkRanges.size + footnoteNumbers.size === 0) return [];
	const footnotes = footnoteSources(document);

	function definitionOf(label: string): string | undefined {
		if (label.startsWith("^")) return footnotes.get(label.slice(1));
		const range = linkRanges.get(parser.utils.normalizeReference(label));
		const lines = range && document.markdown.slice(range.start, range.end);
		return lines?.slice(lines.indexOf("[")).trimEnd();
	}

	// A set visits what is added while it is walked, so a footnote's own links come along.
	const texts = new Set([source]);
	for (const text of texts) {
		const outsideCode = text.replace(/`[^`\n]+`/g, "");
		for (const [, label = ""] of outsideCode.matchAll(/\[((?:[^[\]\\]|\\.){1,999})\](?!\()/g)) {
			const definition = definitionOf(label);
			if (definition) texts.add(definition);
		}
	}
	return [...texts].slice(1).filter((definition) => !source.includes(definition));
}

/** The Markdown from a block's heading to the next heading of its rank, or null without a heading. */
export function sectionOf(
	block: ReaderBlock,
	{ markdown, blocks }: MarkdownDocument,
): string | null {
	const level = block.kind === "prose" && block.headingLevel;
	if (!level) return null;
	const next = blocks.find(
		(other) =>
			other.start > block.start && other.kind === "prose" && (other.headingLevel ?? 7) <= level,
	);
	return markdown.slice(block.start, next?.start).trim();
}

/** A table's cells as plain text, the header first. */
export function tableTexts(table: Table, { definitions }: MarkdownDocument): string[][] {
	return table.lines.map((line) =>
		cellsOf(table, line).map((cell) => inlineText(cell, definitions)),
	);
}

export function footnoteText(label: string, { blocks, definitions }: MarkdownDocument): string {
	return blocks
		.flatMap((block) => block.leaves)
		.filter(({ containers: [note] }) => note?.kind === "footnote" && note.label === label)
		.flatMap((leaf) => ("text" in leaf ? [inlineText(leaf.text, definitions)] : []))
		.join("\n");
}
