import { escapeRegExp, oneLine } from "@/src/utils/text";
import type { BlockElement } from "./elements";
import {
	cutAtWord,
	firstLines,
	isSource,
	parseOpening,
	spokenElements,
	withoutPleasantry,
} from "./opening";

const PREVIEW_LENGTH = 160;
/** A preview comes from this much of a text's start. */
export const PREVIEWED_LENGTH = 2400;
/** A title that was cut from a longer line is at least this long. */
const CUT_TITLE_LENGTH = 20;
const MARKUP_LANGUAGE = /^(?:md|markdown|(?:la)?tex|html|xml|svg)$/i;

/** One line, with a dot where a heading, list item or cell ended without punctuation. */
export function runTogether(text: string): string {
	return oneLine(text.trim().replace(/([^\s.,;:!?。、，！？…]) ?[\t\n]\s*(?=[^\sa-z])/g, "$1 · "));
}

/** The lines that the title does not show already. Where it was cut from a line, the rest goes on. */
function afterTitle(lines: string[], title: string): string[] {
	if (lines.includes(title)) return lines.filter((line) => line !== title);
	const words = title.split(" ").map(escapeRegExp);
	const text = lines.join("\n");
	const found = new RegExp(words.join("\\s+"), "i").exec(text);
	if (!found) return lines;
	const above = text.slice(0, found.index).split("\n");
	const [rest = "", ...below] = text.slice(found.index + found[0].length).split("\n");
	const lead = withoutPleasantry(above.pop() + found[0]).slice(0, -found[0].length);
	// Only a pleasantry or a label such as "Title:" stands before a title. Elsewhere it is a mention.
	if (!/^(?:.{1,16}[:：.)–-]\s*["“]?)?$/.test(lead)) return lines;
	if (/^[\s.,;:!?"”\]。，：]*$/.test(rest)) return [...above, ...below];
	if (title.length < CUT_TITLE_LENGTH) return lines;
	// A saved title can end inside a word.
	const word = /^\w/.test(rest) ? (/\w*$/.exec(found[0])?.[0] ?? "") : "";
	const goesOn = /[.!?。]$/.test(title) || /^[.!?。]/.test(rest) ? "" : "…";
	return [goesOn + word + rest.replace(/^[.,;:!?。，、；：]?[\s·]*/, ""), ...below];
}

/** What a library row shows below the title: the words that follow it, or else the start of its code. */
export function previewOf(markdown: string, title: string): string {
	const document = parseOpening(markdown, PREVIEWED_LENGTH);
	function lineOf(isShown: (element: BlockElement) => boolean): string {
		const elements = spokenElements(document).filter(isShown);
		const lines = firstLines(elements, document.definitions, title.length + 2 * PREVIEW_LENGTH);
		return runTogether(afterTitle(lines, title).map(withoutPleasantry).join("\n"));
	}
	const line =
		lineOf((element) => !isSource(element)) ||
		lineOf((element) => element.kind === "code" && !MARKUP_LANGUAGE.test(element.language));
	const shown = cutAtWord(line, PREVIEW_LENGTH);
	return shown === line ? line : `${shown.replace(/\.$/, "")}…`;
}
