import type { MarkdownIt, StateBlock } from "markdown-it";
import { lineText } from "./lines";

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
			if (!startsTable?.(state, first, limit, true)) return false;
			if (silent) return true;
			const lines = [lineText(state, first), lineText(state, first + 1)];
			let end = first + 2;
			while (isRow(state, end, limit)) lines.push(lineText(state, end++));
			const token = state.push("table", "", 0);
			token.content = lines.join("\n");
			token.map = [first, end];
			state.line = end;
			return true;
		},
		{ alt: ["paragraph", "reference"] },
	);
}
