import { hostOf } from "@/src/markdown/addresses";
import { plainText } from "@/src/markdown/plain-text";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { unwrapped } from "./fold";
import { cutPieces } from "./pieces";
import { recipeFor } from "./recipe";

/** Small, so that a snippet costs one page of the database and little text to look through. */
const STORED_LENGTH = 500;

export type Source = Pick<Entry, "remark" | "byline" | "sourceUrl" | "sourceLabel">;

/** Some of an entry's plain text, the part of its body that it comes from, if any, and the recipe. */
export interface Passage {
	text: string;
	recipe: string;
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

/** Cuts after a line if one ends soon, and otherwise between words. */
function pieceLength(plain: string): number {
	if (plain.length <= 1.5 * STORED_LENGTH) return plain.length;
	const rest = plain.slice(STORED_LENGTH);
	const lineEnd = rest.slice(0, STORED_LENGTH / 2).indexOf("\n");
	const gap = lineEnd >= 0 ? lineEnd : rest.search(/[ \n。，]/);
	return gap >= 0 ? STORED_LENGTH + gap + 1 : plain.length;
}

function* inPieces(markdown: string, whole: string): Generator<Passage> {
	let from = 0;
	for (let rest = whole; rest; ) {
		const plain = rest.slice(0, pieceLength(rest));
		rest = rest.slice(plain.length);
		const { recipe, used } = recipeFor(markdown.slice(from), plain);
		yield { text: markdown.slice(from, rest ? from + used : undefined), recipe, plain };
		from += used;
	}
}

/** The text of an entry's body and blocks as it is stored, parsed only as it is asked for. */
export function* passagesOf(bodyMd: string, blocks: Block[]): Generator<Passage> {
	for (const { lead, text } of cutPieces(bodyMd))
		yield* inPieces(text, `${plainText(lead + text, unwrapped)}\n`);
	let plain = "";
	for (const text of blockPassages(blocks)) {
		plain += `${unwrapped(text)}\n`;
		if (plain.length < STORED_LENGTH) continue;
		yield* inPieces("", plain);
		plain = "";
	}
	if (plain) yield* inPieces("", plain);
}

/** What can be found about where an entry came from. "AI chat" and "Other" name no source. */
export function sourcePassages({ remark, byline, sourceUrl, sourceLabel }: Source): string[] {
	const site = sourceUrl && hostOf(sourceUrl);
	return [remark, byline, site && sourceLabel, site].filter((text): text is string => !!text);
}
