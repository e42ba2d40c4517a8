import { mapInSteps } from "@/src/utils/steps";
import { mapAroundCode } from "../inline-code";
import { type Rule, replaceParagraphs } from "../rule";
import { escapePipes, isSeparator, leadOf } from "../table-rows";

const isWideRow = (line: string): boolean => line[leadOf(line).length] === "｜";

/** In such a row a pipe is text, and so is a bar in inline code. */
function narrowed(row: string): string {
	return mapAroundCode(row, { text: (text) => escapePipes(text).replaceAll("｜", "|") });
}

/** Takes the full-width bars of a Chinese or Japanese keyboard for pipes, if a separator has them. */
export const wideBars: Rule = {
	summary: ["repaired", "table"],
	find: (page) =>
		replaceParagraphs(page, /｜ ?:?[-–—]{2}/, (lines) => {
			let isInTable = false;
			return mapInSteps(lines, (line, at) => {
				isInTable = isWideRow(line) && (isInTable || isSeparator(narrowed(lines[at + 1] ?? "")));
				return isInTable ? narrowed(line) : line;
			});
		}),
};
