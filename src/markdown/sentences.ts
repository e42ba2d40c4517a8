import type { TextRange } from "@/src/types/text-range";
import { finish } from "@/src/utils/steps";
import { inlineTokens, tokenText } from "./inline";
import { readWhole } from "./reading";

/** A sentence, and where it stands in the text of its row. */
export interface Sentence extends TextRange {
	row: number;
	/** What is spoken. */
	text: string;
}

const SENTENCE_END = /[.?!]["'”’)\]]*(?=\s)|[。？！][。？！」』”）]*|\n/g;
const NOTHING_TO_SAY = /^[\s!-/:-@[-`{-~\u2000-\u206F\u3000-\u3003]*$/;

/** TeX's commands and signs become spaces, so that offsets hold and only its letters are heard. */
function withoutTex(tex: string): string {
	return tex.replace(/\\(?:frac|left|right|text|math[a-z]+|begin|end)\b|[\\{}^_&.?!\n]/g, (sign) =>
		" ".repeat(sign.length),
	);
}

function* sentencesIn(text: string, row: number): Generator<Sentence> {
	const ends = Array.from(text.matchAll(SENTENCE_END), (end) => end.index + end[0].length);
	let from = 0;
	for (const to of [...ends, text.length]) {
		const stretch = text.slice(from, to);
		if (!NOTHING_TO_SAY.test(stretch)) {
			const start = to - stretch.trimStart().length;
			const end = from + stretch.trimEnd().length;
			yield { row, start, end, text: text.slice(start, end).replace(/\s+/g, " ") };
		}
		from = to;
	}
}

/** The sentences of prose and headings, found as they are asked for. Figures are not read. */
export function* sentencesOf(markdown: string): Generator<Sentence> {
	const { document, rows } = finish(readWhole(markdown));
	for (const [row, { element, content }] of rows.entries()) {
		if (element.kind !== "paragraph" && element.kind !== "heading") continue;
		const pieces = inlineTokens(content, document.definitions).map((token) => {
			if (token.type.endsWith("formula")) return withoutTex(token.content);
			// Text that was wrapped at a fixed width breaks its lines in mid-sentence.
			return token.type === "softbreak" ? " " : tokenText(token);
		});
		yield* sentencesIn(pieces.join(""), row);
	}
}
