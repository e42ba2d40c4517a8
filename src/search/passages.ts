import { hostOf } from "@/src/markdown/addresses";
import { plainText } from "@/src/markdown/plain-text";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { oneLine } from "@/src/utils/one-line";
import { cutPieces } from "./pieces";

const PASSAGE_LENGTH = 6000;

export type Source = Pick<Entry, "remark" | "byline" | "sourceUrl" | "sourceLabel">;

/** Some of an entry's text, and the part of its body that it comes from, if it does. */
export interface Passage {
	markdown: string;
	plain: string;
}

/** What can be found in a notebook's blocks, as plain text. */
export function* blockPassages(blocks: Block[]): Generator<string> {
	for (const { text, placeLabel, ocrText } of blocks) {
		for (const piece of cutPieces(text ?? "")) yield plainText(piece.lead + piece.text);
		if (placeLabel) yield placeLabel;
		for (const piece of cutPieces(ocrText ?? "")) yield piece.text;
	}
	for (const { fileName } of blocks) if (fileName) yield fileName;
}

/** The text of an entry's body and blocks, parsed only as it is asked for. */
export function* passagesOf(bodyMd: string, blocks: Block[]): Generator<Passage> {
	for (const { lead, text } of cutPieces(bodyMd)) {
		yield { markdown: text, plain: plainText(lead + text) };
	}
	let plain = "";
	for (const text of blockPassages(blocks)) {
		plain += `${text}\n`;
		if (plain.length < PASSAGE_LENGTH) continue;
		yield { markdown: "", plain };
		plain = "";
	}
	if (plain) yield { markdown: "", plain };
}

/** What can be found about where an entry came from. "AI chat" and "Other" name no source. */
export function sourcePassages({ remark, byline, sourceUrl, sourceLabel }: Source): string[] {
	const site = sourceUrl && hostOf(sourceUrl);
	return [remark, byline, site && sourceLabel, site].filter((text): text is string => !!text);
}

/** A row shows the title already, so a heading that repeats it is left out. */
export function withoutTitle(opening: string, title: string): string {
	return opening.startsWith(`${title}\n`) ? opening.slice(title.length).trimStart() : opening;
}

/** One line, with a dot where a heading, list item or cell ended without punctuation. */
export function runTogether(text: string): string {
	return oneLine(text.trim().replace(/([^\s.,;:!?。、，！？…]) ?[\t\n]\s*(?=[^\sa-z])/g, "$1 · "));
}
