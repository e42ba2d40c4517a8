import type { MarkdownIt, StateBlock, StateInline } from "markdown-it";
import { lineText } from "./lines";

const MAX_FORMULA_LINES = 200;

interface Delimiters {
	pattern: RegExp;
	display: boolean;
	isMaths: (tex: string, before: string, after: string) => boolean;
}

const TEX_SIGN = /\\[a-zA-Z]|[=^+<>]|[^\\]_/;

/** Tells `$x$` from prices and shell variables. */
function isDollarMaths(tex: string, before: string, after: string): boolean {
	if (/[A-Za-z0-9$]/.test(before) || /\d/.test(after)) return false;
	if (/^\s/.test(tex)) return /\s$/.test(tex) && TEX_SIGN.test(tex);
	if (/[\s([]$/.test(tex)) return false;
	if (/[A-Za-z{(]/.test(after) && /[/:;_.,=-]$|^\{|^[A-Z_]{3}/.test(tex)) return false;
	return !/^\d[\d,.]*[kKMB]?[\s*]+[a-z]{2}/.test(tex) || TEX_SIGN.test(tex);
}

// No pattern runs past the next opener, so unclosed openers cost linear time.
const DELIMITERS: Delimiters[] = [
	{
		pattern: /\$\$((?:[^\\$`]|\\[^`]){1,8000})\$\$/y,
		display: true,
		isMaths: (tex) => !/^[,.;)]|^\s+(?:[a-z]{2,}\s+)*$/.test(tex),
	},
	{ pattern: /\$((?:[^\\$`\n]|\\.){1,2000})\$/y, display: false, isMaths: isDollarMaths },
	{ pattern: /\\\(((?:[^\\]|\\[^()]){1,2000})\\\)/y, display: false, isMaths: () => true },
	{
		// These are also how Markdown escapes plain brackets, as in \[1\].
		pattern: /\\\[((?:[^\\]|\\[^[\]]){1,8000})\\\]/y,
		display: true,
		isMaths: (tex) => TEX_SIGN.test(tex) || /^\s+\S.*\s$/s.test(tex),
	},
];

function formulaInText(state: StateInline, silent: boolean): boolean {
	const { src, pos } = state;
	if (src[pos] !== "$" && src[pos] !== "\\") return false;
	for (const { pattern, display, isMaths } of DELIMITERS) {
		pattern.lastIndex = pos;
		const tex = pattern.exec(src)?.[1];
		const end = pattern.lastIndex;
		if (!tex?.trim() || end > state.posMax) continue;
		if (!isMaths(tex, src.charAt(pos - 1), src.charAt(end))) continue;
		if (!silent) state.push(display ? "display_formula" : "formula", "", 0).content = tex.trim();
		state.pos = end;
		return true;
	}
	return false;
}

/** The line after the formula that starts on `first`, or null when it is never closed. */
function formulaEnd(
	state: StateBlock,
	first: number,
	limit: number,
	closer: string,
): number | null {
	for (let line = first + 1; line < first + MAX_FORMULA_LINES; line++) {
		// A window that ends here cannot tell. Taking its rest has the next window decide.
		if (state.env.isCutShort && line === state.bMarks.length - 1) return line;
		if (line >= limit) break;
		if (state.isEmpty(line)) continue;
		const text = lineText(state, line);
		if ((state.sCount[line] ?? 0) < state.blkIndent || /^(```|#+ |\\\[)/.test(text)) break;
		if (text.includes(closer)) return text.indexOf(closer) === text.length - 2 ? line + 1 : null;
	}
	return null;
}

/** A formula over several lines, some of which may look like lists or heading underlines. */
function formulaBlock(state: StateBlock, first: number, limit: number, silent: boolean): boolean {
	const start = (state.bMarks[first] ?? 0) + (state.tShift[first] ?? 0);
	const isDollars = state.src.startsWith("$$", start);
	if (!isDollars && !state.src.startsWith("\\[", start)) return false;
	// An outer quote marks a line that it has taken as a paragraph's next one with a negative indent.
	const indent = state.sCount[first] ?? 0;
	if (indent < 0 || indent - state.blkIndent >= 4) return false;
	const closer = isDollars ? "$$" : "\\]";
	if (lineText(state, first).includes(closer, 2)) return false;
	const end = formulaEnd(state, first, limit, closer);
	if (end === null) return false;
	if (silent) return true;
	const token = state.push("formula_block", "", 0);
	token.content = state.getLines(first, end, state.blkIndent, false).trim().slice(2, -2).trim();
	token.map = [first, end];
	state.line = end;
	return true;
}

export function maths(md: MarkdownIt): void {
	md.inline.ruler.before("escape", "formula", formulaInText);
	md.block.ruler.before("fence", "formula_block", formulaBlock, {
		alt: ["paragraph", "reference", "blockquote", "list"],
	});
}
