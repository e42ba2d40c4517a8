import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { placeLines, voiceLine } from "../outputs/notebook-offers";
import { parser } from "../parser";
import { textToMarkdown } from "../write/escape";

function fileSection(noun: string, { fileName, ocrText }: Block): string {
	const caption = textToMarkdown(fileName ? `${noun}: ${fileName}` : noun);
	const text = ocrText === null ? "(Its text could not be read.)" : textToMarkdown(ocrText);
	return [`**${caption}**`, text].filter(Boolean).join("\n\n");
}

/** A fence left open in one block would swallow all the blocks after it. */
function withFenceClosed(markdown: string): string {
	const last = parser.parse(`${markdown}\n\nend`, {}).at(-1);
	return last?.type === "fence" ? `${markdown}\n${last.markup}` : markdown;
}

function sectionOfBlock(block: Block): string {
	switch (block.type) {
		case "text":
			return withFenceClosed(block.text?.trimEnd() ?? "");
		case "image":
			return fileSection("Image", block);
		case "pdf":
			return fileSection("PDF", block);
		case "location":
			return placeLines(block).map(textToMarkdown).join("\n");
		case "voice":
			return textToMarkdown(voiceLine(block));
	}
}

/** A whole entry as one Markdown document. An answer is exactly its own text. */
export function entryDocument(entry: Entry, blocks: Block[]): string {
	const { kind, title, byline, sourceUrl, remark, bodyMd } = entry;
	if (kind === "answer")
		return sourceUrl ? `${bodyMd.trimEnd()}\n\nSource: <${sourceUrl}>` : bodyMd;
	const heading = `# ${textToMarkdown(title)}`;
	const body = `${bodyMd}\n`.startsWith(`${heading}\n`) ? bodyMd.slice(heading.length) : bodyMd;
	return [
		heading,
		byline && textToMarkdown(byline),
		sourceUrl && `Source: <${sourceUrl}>`,
		remark && `> ${textToMarkdown(remark)}`,
		body.replace(/^\n+/, ""),
		...blocks.map(sectionOfBlock),
	]
		.filter(Boolean)
		.join("\n\n");
}
