import type { MarkdownIt, StateBlock, StateInline } from "markdown-it";
import { lineText } from "./lines";

const MAX_FORMULA_LINES = 200;
const CLOSING_PUNCTUATION = /^ ?[.,;:?。，；：？、]?$/;

interface Delimiters {
	pattern: RegExp;
	display: boolean;
	isMaths: (tex: string, before: string, after: string) => boolean;
}

const TEX_SYNTAX = /\\[a-zA-Z]|[\^_]/;
const TEX_SIGN = /\\[a-zA-Z]|[=^+<>]|[^\\]_/;

/** What may touch a word or a number, as in `CO$_2$`, `25$^\circ$C` and `3$\times$4`. */
const ATTACHED = /^(?:\{\})?[_^](?:[{\\]|[\w+*-]{1,2}$|\w[_^])|^\\(?:[a-zA-Z]{2}|[,%])|^[<>=]$/;
/** One end of a range or a sum of prices, as in `$.50-$.99`. */
const OPEN_AMOUNT = /^\s*[-+−]?[.,]?\d[^\\^_]*[-–—−+×*/=~<>]\s*$/;
const NO_OPERAND = /^[-–—\s/,|~+]*$/;

/** Tells `$x$` from prices and shell variables. */
function isDollarMaths(tex: string, before: string, after: string): boolean {
	if (/\s$/.test(tex) !== /^\s/.test(tex) || OPEN_AMOUNT.test(tex)) return false;
	if (ATTACHED.test(tex)) return true;
	if (/[A-Za-z0-9$]$/.test(before) || /\d/.test(after)) return false;
	if (/^(?:[/)]|[.,;:!?]\s)/.test(tex) || (after === "$" && !TEX_SYNTAX.test(tex))) return false;
	// The sign follows its amount in `10 $ + 5 $`.
	if (
		/\d\s$/.test(before) &&
		/\d\s?$/.test(tex) &&
		/^\s?(?:[^\w\s\\(]|[a-z]{2})[^\\^_]*$/.test(tex)
	)
		return false;
	if (/^\s/.test(tex)) return TEX_SIGN.test(tex);
	if (/[([]$/.test(tex)) return false;
	if (/[A-Za-z{(_]/.test(after) && /[/:;_.,=-]$|^[{_]|^[A-Z_]{3}/.test(tex)) return false;
	return !/^\d[\d,.]*[kKMB]?\+?[\s*]+[a-z]{2}/.test(tex) || TEX_SIGN.test(tex.replace(/\d\+ /, ""));
}

/** Tells `$$x$$` from price levels, as in `$$-$$$` and `$$ (moderate) or $$$`. */
function isDoubleDollarMaths(tex: string, before: string, after: string): boolean {
	if (NO_OPERAND.test(tex) || /^[,.;)]|^\s+(?:[a-z]{2,}\s+)*$/.test(tex)) return false;
	const isAmongWords = /\S $/.test(before) && /^ .*[A-Za-z]{3}[ ,;.)]/.test(tex);
	if (isAmongWords && !TEX_SIGN.test(tex)) return false;
	return !(before.endsWith("$") || after === "$") || TEX_SYNTAX.test(tex);
}

const ENVIRONMENT = String.raw`\\begin\{((?:equation|align(?:ed)?(?:at)?|flalign|gather(?:ed)?|multline|eqnarray|split|d?cases|array|[pbBvV]?matrix)\*?)\}`;
const ENVIRONMENT_START = new RegExp(ENVIRONMENT, "y");

/** Braces with what they hold, to the given depth. */
function group(depth: number): string {
	return String.raw`\{(?:[^\\{}$]|\\.${depth > 1 ? `|${group(depth - 1)}` : ""}){0,500}\}`;
}

// No pattern runs past the next opener, so unclosed openers cost linear time.
const DELIMITERS: Delimiters[] = [
	{
		pattern: /\$\$((?:[^\\$`]|\\[^`]){1,8000})\$\$/y,
		display: true,
		isMaths: isDoubleDollarMaths,
	},
	{ pattern: /\$((?:[^\\$`\n]|\\.){1,2000})\$/y, display: false, isMaths: isDollarMaths },
	{ pattern: /\\\(((?:[^\\]|\\[^()]){1,2000})\\\)/y, display: false, isMaths: () => true },
	{
		// These are also how Markdown escapes plain brackets, as in \[1\].
		pattern: /\\\[((?:[^\\]|\\[^[\]]){1,8000})\\\]/y,
		display: true,
		isMaths: (tex) => TEX_SIGN.test(tex) || /^\s+\S.*\s$/s.test(tex),
	},
	{
		pattern: new RegExp(
			String.raw`(${ENVIRONMENT}(?:(?!\\begin\{\2\})[^\x60]){1,8000}?\\end\{\2\})`,
			"y",
		),
		display: true,
		isMaths: (tex) => /[&=^_]|\\\\/.test(tex),
	},
	{
		pattern: new RegExp(String.raw`(\\boxed${group(5)})`, "y"),
		display: false,
		isMaths: (tex) => !tex.endsWith("d{}"),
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
		if (!isMaths(tex, src.substring(pos - 2, pos), src.charAt(end))) continue;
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
		const at = text.indexOf(closer);
		if (at >= 0) return CLOSING_PUNCTUATION.test(text.slice(at + closer.length)) ? line + 1 : null;
	}
	return null;
}

/** What closes the display formula that opens at `start`, if one does. */
function closerOf(source: string, start: number): string | undefined {
	if (source.startsWith("$$", start)) return "$$";
	if (source[start] !== "\\") return undefined;
	if (source[start + 1] === "[") return "\\]";
	ENVIRONMENT_START.lastIndex = start;
	const name = ENVIRONMENT_START.exec(source)?.[1];
	return name && `\\end{${name}}`;
}

/** A formula over several lines, some of which may look like lists or heading underlines. */
function formulaBlock(state: StateBlock, first: number, limit: number, silent: boolean): boolean {
	const start = (state.bMarks[first] ?? 0) + (state.tShift[first] ?? 0);
	const closer = closerOf(state.src, start);
	if (!closer) return false;
	// An outer quote marks a line that it has taken as a paragraph's next one with a negative indent.
	const indent = state.sCount[first] ?? 0;
	if (indent < 0 || indent - state.blkIndent >= 4) return false;
	if (lineText(state, first).includes(closer, 2)) return false;
	const end = formulaEnd(state, first, limit, closer);
	if (end === null) return false;
	if (silent) return true;
	const token = state.push("formula_block", "", 0);
	const source = state.getLines(first, end, state.blkIndent, false).trim();
	const length = source.lastIndexOf(closer) + closer.length;
	token.content = closer.endsWith("}")
		? source.slice(0, length)
		: source.slice(2, length - 2).trim();
	token.info = source.slice(length).trim();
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
