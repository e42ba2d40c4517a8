import { oneLine } from "@/src/utils/one-line";
import { finish } from "@/src/utils/steps";
import { readWhole } from "./reading";
import { rowText } from "./rows";

const OPENING_LENGTH = 600;
/** A title this long that the text starts with was cut from it, and is no coincidence. */
const CUT_TITLE_LENGTH = 40;

/** How a text's start already says its title, in which case the reader does not say it twice. */
export function titleInBody(title: string, markdown: string): "heading" | "opening" | null {
	const { rows, document } = finish(readWhole(markdown.slice(0, OPENING_LENGTH)));
	const texts = rows.map((row) => oneLine(rowText(row, document.definitions)));
	if (texts[0] === title && rows[0]?.leaf.kind === "heading") return "heading";
	const opening = oneLine(texts.join(" "));
	const isCutFromIt = title.length >= CUT_TITLE_LENGTH && opening.startsWith(title);
	return isCutFromIt || opening === title ? "opening" : null;
}
