import { plainText } from "@/src/markdown/plain-text";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { cutPieces, type Piece } from "./pieces";

export type Source = Pick<Entry, "remark" | "byline" | "sourceUrl" | "sourceLabel">;

export function textOfPiece({ lead, text }: Piece): string {
	return plainText(lead + text);
}

/** What can be found in a notebook's blocks, as plain text. */
export function* blockPassages(blocks: Block[]): Generator<string> {
	for (const { text, placeLabel, ocrText } of blocks) {
		for (const piece of cutPieces(text ?? "")) yield textOfPiece(piece);
		if (placeLabel) yield placeLabel;
		if (ocrText) yield ocrText;
	}
	for (const { fileName } of blocks) if (fileName) yield fileName;
}

/** What can be found about where an entry came from. "AI chat" and "Other" name no source. */
export function sourcePassages({ remark, byline, sourceUrl, sourceLabel }: Source): string[] {
	const site = sourceUrl?.match(/\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/)?.[1];
	return [remark, byline, site && sourceLabel, site].filter((text): text is string => !!text);
}
