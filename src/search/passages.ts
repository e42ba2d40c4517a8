import { hostOf } from "@/src/markdown/addresses";
import { plainText } from "@/src/markdown/plain-text";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { cutPieces, excerptAt, type Piece } from "./pieces";
import type { QueryWord } from "./query";

const MAX_GUESSES = 3;

export type Source = Pick<Entry, "remark" | "byline" | "sourceUrl" | "sourceLabel">;

export function textOfPiece({ lead, text }: Piece): string {
	return plainText(lead + text);
}

export function* textsOf(pieces: Iterable<Piece>): Generator<string> {
	for (const piece of pieces) yield textOfPiece(piece);
}

/** The text around places where the Markdown itself has the word, spelt as typed or as folded. */
export function* likelyPassages(pieces: Piece[], word: QueryWord): Generator<string> {
	for (const piece of pieces) {
		let guesses = 0;
		for (const { index } of piece.text.matchAll(word.literal)) {
			yield textOfPiece(excerptAt(piece, index));
			if (++guesses === MAX_GUESSES) break;
		}
	}
}

/** What can be found in a notebook's blocks, as plain text. */
export function* blockPassages(blocks: Block[]): Generator<string> {
	for (const { text, placeLabel, ocrText } of blocks) {
		yield* textsOf(cutPieces(text ?? ""));
		if (placeLabel) yield placeLabel;
		if (ocrText) yield ocrText;
	}
	for (const { fileName } of blocks) if (fileName) yield fileName;
}

/** What can be found about where an entry came from. "AI chat" and "Other" name no source. */
export function sourcePassages({ remark, byline, sourceUrl, sourceLabel }: Source): string[] {
	const site = sourceUrl && hostOf(sourceUrl);
	return [remark, byline, site && sourceLabel, site].filter((text): text is string => !!text);
}
