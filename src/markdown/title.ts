import { MAX_TITLE_LENGTH } from "@/src/types/entry";
import { finish } from "@/src/utils/steps";
import { cutBetweenCharacters, oneLine } from "@/src/utils/text";
import { splitBlocks } from "./blocks";
import { pageOf } from "./code-lines";
import { inlineText } from "./inline";
import { plainText } from "./plain-text";
import { readWhole } from "./reading";
import { rowText } from "./rows";

const OPENING_LENGTH = 60;
/** How much is parsed in full. Beyond it, only a `#` heading is looked for. */
const PARSED_LENGTH = 16_384;
const HEADING_LINE = /^#{1,6} \S/m;
/** The fields above an exported note, whose closing dashes would make them a heading. */
const FRONT_MATTER = /^---\r?\n[\w-]+:.*\r?\n(?:(?:[\w-]+:|[ -] ).*\r?\n){0,50}---\r?\n(?=\s*\S)/;
/** A copied chat puts a heading over each turn. */
const SPEAKER =
	/^\S+ said:?$|^(?:你|您|ChatGPT )[说說][:：]$|^(?:\S+ (?:dijo|disse|a dit|ha detto|sagte|zei)|You|Du|あなた|Dijiste|Vous avez dit|User|Assistant|ChatGPT|Claude|Gemini|Copilot) ?:$/;

function firstHeading(markdown: string): string | undefined {
	const { blocks, definitions } = splitBlocks(markdown.slice(0, PARSED_LENGTH));
	return blocks
		.flatMap(({ elements }) => elements)
		.map((element) =>
			element.kind === "heading" ? oneLine(inlineText(element.text, definitions)) : "",
		)
		.find((text) => text && !SPEAKER.test(text));
}

function lateHeading(markdown: string): string | undefined {
	if (markdown.length <= PARSED_LENGTH || !HEADING_LINE.test(markdown)) return undefined;
	const { lines, kinds } = finish(pageOf(markdown));
	return firstHeading(
		lines.find((line, at) => kinds[at] === "prose" && HEADING_LINE.test(line)) ?? "",
	);
}

function opening(markdown: string): string {
	const text = oneLine(plainText(cutBetweenCharacters(markdown.trimStart(), PARSED_LENGTH / 4)));
	return cutBetweenCharacters(text, [...text].slice(0, OPENING_LENGTH).join("").length);
}

/** The first heading outside code, without its markup, or else the first 60 characters. */
export function titleOf(markdown: string): string {
	const body = markdown.replace(FRONT_MATTER, "");
	const title = firstHeading(body) ?? lateHeading(body) ?? opening(body);
	return cutBetweenCharacters(title, MAX_TITLE_LENGTH).trimEnd() || "Untitled";
}

const COMPARED_LENGTH = 600;
/** A title this long that the text starts with was cut from it, and is no coincidence. */
const CUT_TITLE_LENGTH = 40;

/** How a text's start already says its title, in which case the reader does not say it twice. */
export function titleInBody(title: string, markdown: string): "heading" | "opening" | null {
	const { rows, document } = finish(readWhole(markdown.slice(0, COMPARED_LENGTH)));
	const texts = rows.map((row) => oneLine(rowText(row, document.definitions)));
	if (texts[0] === title && rows[0]?.element.kind === "heading") return "heading";
	const opening = oneLine(texts.join(" "));
	const isCutFromIt = title.length >= CUT_TITLE_LENGTH && opening.startsWith(title);
	return isCutFromIt || opening === title ? "opening" : null;
}
