import type { MarkdownIt, StateBlock } from "markdown-it";
import { readTable } from "../tables";
import { lineText } from "./lines";

/** A row is drawn whole, so a wider table stays text. */
const MAX_COLUMNS = 1000;

function hasTooManyColumns(state: StateBlock, line: number): boolean {
	if ((state.eMarks[line] ?? 0) - (state.bMarks[line] ?? 0) < MAX_COLUMNS) return false;
	return (
		lineText(state, line)
			.slice(1, -1)
			.split("|", MAX_COLUMNS + 1).length > MAX_COLUMNS
	);
}

function isRow(state: StateBlock, line: number, limit: number): boolean {
	const indent = (state.sCount[line] ?? 0) - state.blkIndent;
	if (line >= limit || indent < 0 || indent >= 4) return false;
	const text = lineText(state, line);
	if (text.startsWith("|")) return true;
	const interrupters = state.md.block.ruler.getRules("blockquote");
	return text !== "" && !interrupters.some((rule) => rule(state, line, limit, true));
}

/**
 * Makes a table one token that holds its lines. The stock rule makes three tokens for each cell,
 * which stalls the screen on a long table, so it only recognises the header here.
 */
export function lazyTables(md: MarkdownIt): void {
	const [startsTable] = md.block.ruler.getRules("");
	md.block.ruler.at(
		"table",
		(state, first, limit, silent) => {
			if (hasTooManyColumns(state, first + 1) || !startsTable?.(state, first, limit, true))
				return false;
			if (silent) return true;
			const lines = [lineText(state, first), lineText(state, first + 1)];
			let end = first + 2;
			while (isRow(state, end, limit)) lines.push(lineText(state, end++));
			const token = state.push("table", "", 0);
			token.meta = { table: readTable(lines) };
			token.map = [first, end];
			state.line = end;
			return true;
		},
		{ alt: ["paragraph", "reference"] },
	);
}
