import type { StateBlock } from "markdown-it";

/** A line without its list indent, quote marks and outer spaces. */
export function lineText(state: StateBlock, line: number): string {
	const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
	return state.src.slice(start, state.eMarks[line]).trim();
}
