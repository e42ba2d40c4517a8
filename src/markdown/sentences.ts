import type { TextRange } from "@/src/types/text-range";
import { oneLine } from "@/src/utils/text";
import { texToText } from "./formula/text";
import { inlineTokens, readableText, tokenText, withoutStruck } from "./inline";
import type { Reading } from "./reading";
import { withPlainScripts } from "./scripts";

/** A sentence, and where it stands in the text of its row. */
export interface Sentence extends TextRange {
	row: number;
	/** What is spoken. */
	text: string;
}

const SENTENCE_END = /[.?!؟۔]["'”’»)\]]*(?=\s)|[。？！।॥][。？！」』”）]*|\n/g;
const NOTHING_TO_SAY = /^[\s!-/:-@[-`{-~\u2000-\u206F\u2500-\u257F\u3000-\u3003]*$/;
/** Holds a formula's place, so that offsets stay true and no sentence ends within it. */
const FORMULA = /\uFDD0\uFDD1*/g;
/** A formula's cancelled number that another replaces. A cancelled factor only loses its strokes. */
const CANCELLED = /(?:\S\u0336){1,30}\s*(?=[$€£]?\d(?!\u0336))|\u0336/g;

const speakable = (text: string): string => oneLine(withPlainScripts(text.replace(CANCELLED, "")));

function sentencesIn({ rows, document }: Reading, row: number): Sentence[] {
	const { element, content = "" } = rows[row] ?? {};
	if (element?.kind === "formula") {
		const text = speakable(texToText(content) + (element.punctuation ?? ""));
		return NOTHING_TO_SAY.test(text) ? [] : [{ row, start: 0, end: content.length, text }];
	}
	if (element?.kind !== "paragraph" && element?.kind !== "heading") return [];
	const formulas: string[] = [];
	const tokens = inlineTokens(content, document.definitions);
	const standing = new Set(withoutStruck(tokens));
	const pieces = tokens.map((token, at) => {
		if (!standing.has(token)) return " ".repeat(tokenText(token).length);
		// Text that was wrapped at a fixed width breaks its lines in mid-sentence.
		if (!token.type.endsWith("formula")) return token.type === "softbreak" ? " " : tokenText(token);
		formulas.push(readableText(token, at, tokens));
		return "\uFDD0".padEnd(token.content.length, "\uFDD1");
	});
	const shown = pieces.join("");
	const ends = Array.from(shown.matchAll(SENTENCE_END), (end) => end.index + end[0].length);
	return [...ends, shown.length].flatMap((to, at) => {
		const from = ends[at - 1] ?? 0;
		const stretch = shown.slice(from, to);
		const text = speakable(stretch.replace(FORMULA, () => formulas.shift() ?? ""));
		const range = { start: to - stretch.trimStart().length, end: from + stretch.trimEnd().length };
		return NOTHING_TO_SAY.test(text) ? [] : [{ row, ...range, text }];
	});
}

/**
 * The sentences from the one that holds `place`, or backwards from the one before it. They are
 * found as they are asked for. Of the figures, only formulas are read.
 */
export function* sentencesFrom(
	reading: Reading,
	place: Pick<Sentence, "row" | "start">,
	step: 1 | -1,
): Generator<Sentence> {
	const isEarlier = ({ row, end }: Sentence): boolean =>
		row < place.row || (row === place.row && end <= place.start);
	for (let row = place.row; row >= 0 && row < reading.rows.length; row += step) {
		const sentences = sentencesIn(reading, row);
		yield* step > 0
			? sentences.filter((s) => !isEarlier(s))
			: sentences.filter(isEarlier).reverse();
	}
}
