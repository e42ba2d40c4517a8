import { isEmbeddedImage } from "../addresses";
import { contentOf, type Excerpt, type MarkdownDocument, type ReaderBlock } from "../blocks";
import { definitionsUsedBy, sectionOf, tableTexts } from "../excerpts";
import { codeFileName } from "../export/code-file-name";
import { outdented } from "../export/markdown";
import { toCsv, toTsv } from "../export/spreadsheet";
import { pastableText } from "../export/text";
import { inlineText } from "../inline";
import type { Table } from "../tables";
import { fence } from "../write/code";
import {
	imageOffer,
	linkOffer,
	type Offer,
	type Output,
	offer,
	textOutput,
	toCopy,
	toShare,
} from "./output";

/** A block's files are named after the nearest heading above it. */
function stemOf(block: ReaderBlock, { blocks, definitions }: MarkdownDocument): string {
	const heading = blocks
		.filter(({ start }) => start <= block.start)
		.flatMap(({ elements }) => elements)
		.findLast((element) => element.kind === "heading");
	return (
		(heading && inlineText(heading.text, definitions)) ||
		(block.kind === "prose" ? "text" : block.kind)
	);
}

function withDefinitions(markdown: string, excerpt: Excerpt, document: MarkdownDocument): string {
	const definitions = definitionsUsedBy(excerpt, document);
	// Directly under a footnote, a link's definition would be read as more of the note.
	const lines = definitions.map((text) => (text.startsWith("[^") ? `${text}\n` : text));
	return lines.length > 0 ? `${markdown}\n\n${lines.join("\n").trimEnd()}` : markdown;
}

/** The table as it was written, less the indent or quote marks of what it stands in. */
function tableMarkdown({ lines: [header, ...rows] }: Table, source: string): string {
	const [, separator = ""] = source.split(/\r\n?|\n/, 2);
	return [header, separator.replace(/^[\s>]+/, ""), ...rows].join("\n");
}

export function readerOffer(block: ReaderBlock, document: MarkdownDocument): Offer {
	const stem = (): string => stemOf(block, document);
	const text = (content: string, extension: string): Output =>
		textOutput(content, `${stem()}.${extension}`);
	const markdown = (source: string, excerpt = contentOf(block)): Output =>
		text(withDefinitions(source, excerpt, document), "md");

	function drawingOffer(of: "diagram" | "formula", source: string, extension: string): Offer {
		const svg = (): Output => ({ kind: "svgFile", of, source, name: `${stem()}.svg` });
		return offer(of, {
			copy: () => text(source, extension),
			more: [{ ...toShare("as SVG file", svg), draws: source.trim() }],
		});
	}

	switch (block.kind) {
		case "prose": {
			const plain = (): Output => text(pastableText(block.elements, document.definitions), "txt");
			const section = (): Output => {
				const excerpt = sectionOf(block, document);
				return markdown(document.markdown.slice(excerpt.start, excerpt.end).trim(), excerpt);
			};
			const plainChoices = [toCopy("as plain text", plain), toShare("as plain text", plain)];
			const sectionChoices = [toCopy("whole section", section), toShare("whole section", section)];
			return offer("text", {
				copy: () => markdown(outdented(block, document.markdown)),
				more: block.headingLevel ? [...plainChoices, ...sectionChoices] : plainChoices,
			});
		}
		case "code": {
			// The parser reads every line ending as a line feed.
			const lineEnd = (): string => (block.source.includes("\r\n") ? "\r\n" : "\n");
			const code = (): string => block.code.replaceAll("\n", lineEnd());
			const name = (): string => codeFileName(stem(), block.language);
			return offer("code", {
				copy: () => textOutput(code(), name()),
				more: [
					toCopy("as fenced Markdown", () => text(fence(block.code, block.language), "md")),
					toShare("as a file", () => ({
						kind: "textFile",
						text: code() + lineEnd(),
						name: name(),
						mimeType: "text/plain",
					})),
				],
			});
		}
		case "table": {
			const cells = (): string[][] => tableTexts(block.table, document.definitions);
			return offer("table", {
				copy: () => markdown(tableMarkdown(block.table, block.source)),
				more: [
					toCopy("for a spreadsheet", () => text(toTsv(cells()), "tsv")),
					toShare("as CSV file", () => ({
						kind: "textFile",
						text: toCsv(cells()),
						name: `${stem()}.csv`,
						mimeType: "text/csv",
					})),
				],
			});
		}
		case "diagram":
			return drawingOffer("diagram", block.code, "mmd");
		case "formula":
			return drawingOffer("formula", block.tex.trim(), "tex");
		case "image":
			return isEmbeddedImage(block.address)
				? imageOffer(() => ({ address: block.address, name: block.label || stem() }))
				: linkOffer("image address", block.address, block.label);
	}
}
