import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { formatDate, formatDuration } from "@/src/utils/format";
import { withFenceClosed } from "../conversation";
import { textToMarkdown } from "../write/escape";

function degreesOf({ lat, lng }: Block): [lat: string, lng: string] {
	return [(lat ?? 0).toFixed(6), (lng ?? 0).toFixed(6)];
}

export const coordinatesOf = (block: Block): string => degreesOf(block).join(", ");

export function mapLink(block: Block): string {
	const [lat, lng] = degreesOf(block);
	return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
}

/** The label if there is one, the coordinates and a link to a map. */
export function placeLines(block: Block): string[] {
	return [block.placeLabel ?? "", coordinatesOf(block), mapLink(block)].filter(Boolean);
}

export function voiceLine({ fileName, durationMs, createdAt }: Block): string {
	const name = fileName?.replace(/\.[a-z][a-z\d]{1,4}$/i, "") || "Voice memo";
	return `${name} (${formatDuration(durationMs ?? 0)}, ${formatDate(createdAt)})`;
}

function fileSection(noun: string, { fileName, ocrText }: Block): string {
	const caption = textToMarkdown(fileName ? `${noun}: ${fileName}` : noun);
	const text = ocrText === null ? "(Its text could not be read.)" : textToMarkdown(ocrText);
	return [`**${caption}**`, text].filter(Boolean).join("\n\n");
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
