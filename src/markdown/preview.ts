import { cutBetweenCharacters, oneLine } from "@/src/utils/text";
import { plainText } from "./plain-text";

const PREVIEW_LENGTH = 160;
/** A preview comes from this much of a text's start. */
export const PREVIEWED_LENGTH = 1200;
const EMBEDDED_DATA = /\(data:[^)\s]*/g;

/** One line, with a dot where a heading, list item or cell ended without punctuation. */
export function runTogether(text: string): string {
	return oneLine(text.trim().replace(/([^\s.,;:!?。、，！？…]) ?[\t\n]\s*(?=[^\sa-z])/g, "$1 · "));
}

/** A row shows the title already, so a heading that repeats it is left out. */
export function withoutTitle(opening: string, title: string): string {
	return opening.startsWith(`${title}\n`) ? opening.slice(title.length).trimStart() : opening;
}

/** What a library row shows below the title: the start of the text, ended at a word. */
export function previewOf(markdown: string, title: string): string {
	const opening = cutBetweenCharacters(markdown.replace(EMBEDDED_DATA, "("), PREVIEWED_LENGTH);
	const line = runTogether(withoutTitle(`${plainText(opening)}\n`, title));
	if (line.length <= PREVIEW_LENGTH) return line;
	return `${cutBetweenCharacters(line, PREVIEW_LENGTH).replace(/(?: ·)? \S{0,20}$/, "")}…`;
}
