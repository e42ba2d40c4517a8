import { TEX_COMMAND } from "../code-or-prose";
import { type Rule, replaceInProse } from "../rule";

// Each pattern first steps over formulas that are already between dollars.
const BARE_DISPLAY =
	/\$\$[^$]*\$\$|^( {0,12})\[(?: ?\n((?:(?:[^\n[$]|\[.).*\n|(?<=[=-]{3}\n)\n){1,40}?) {0,12}\] ?| (.{1,1000}) \])$/gm;
const AS_HEADING = /^(#{1,2} \[\n(?:(?:[^\n[\]].*)?\n){2,40}?)\]$/gm;
const BARE_INLINE =
	/\$[^$\n]+\$|\((?<![^\s*\u3000-\u9fff\uff00-\uffef].)((?:[^()\n$`]|\([^()\n$`]{0,80}\)){1,200})\)/g;
const BARE_FORMULA = new RegExp(`${BARE_DISPLAY.source}|${BARE_INLINE.source}`, "gm");

/** Anything else between lone brackets is a list in some program's syntax, or a remark. */
function isFormula(body: string): boolean {
	if (/(?<!\\)\$|```/.test(body)) return false;
	if (TEX_COMMAND.test(body)) return true;
	const withoutCommands = body.replace(/(?<![^\s{(])\\[a-zA-Z]{2,}/g, "");
	const hasMath = withoutCommands !== body || /=| \+ |\w[\^_][\w{]/.test(body);
	return hasMath && !/[a-z]{4}|["']|,$|^\[.*\]$/m.test(withoutCommands);
}

/** The same button reads a lone `=` or `-` as a heading's underline, and writes that heading. */
export const formulaHeadings: Rule = {
	summary: ["repaired", "the signs in formulas"],
	find: (page) =>
		replaceInProse(page, AS_HEADING, ([whole, body = ""]) => {
			const tex = body.replace(
				/^(#{1,2}) ((?:.+\n)+)\n/gm,
				(_, marks, lines) => `${lines}${marks === "#" ? "=" : "-"}\n`,
			);
			return isFormula(tex.slice(1)) ? `${tex}]` : whole;
		}),
};

/** Its other mistakes: a lone `=` drawn out into an underline, and one backslash lost at a row's end. */
const unmangled = (tex: string): string =>
	tex.replace(/^( *[=-])[=-]{2,}\n+/gm, "$1\n").replace(/(?<!\\)\\$/gm, "\\\\");

function restoredDisplay([whole, indent, lines, line]: RegExpExecArray): string {
	if (lines && isFormula(lines)) return `${indent}$$\n${unmangled(lines)}${indent}$$`;
	return line && isFormula(line) && TEX_COMMAND.test(line) ? `${indent}$$${line}$$` : whole;
}

/** One Copy button drops the backslashes from `\[ … \]` and `\( … \)`. */
export const formulaBrackets: Rule = {
	summary: ["repaired", "formula"],
	*find(page) {
		const { text } = page;
		const mayHaveDisplays = text.includes("[\n") || text.includes("[ ");
		const displays = mayHaveDisplays
			? yield* replaceInProse(page, BARE_DISPLAY, restoredDisplay)
			: [];
		const keptBackslashes = text.includes("\\(") || text.includes("\\[");
		if (keptBackslashes || !(displays.length > 0 || text.includes("\\"))) return displays;
		return yield* replaceInProse(page, BARE_FORMULA, (match) => {
			const { 0: whole, 4: body, index } = match;
			if (!body) return restoredDisplay(match);
			const isTex = TEX_COMMAND.test(body);
			// Two of these signs tell a formula from a remark, which Chinese puts in wider brackets.
			const signs = [
				displays.length > 0,
				/^ \S(?:.*\S)? $/.test(body),
				isTex,
				isTex && (body.includes("=") || text.charAt(index - 1) >= "\u3000"),
			];
			return signs.filter(Boolean).length > 1 ? `\\(${body.trim()}\\)` : whole;
		});
	},
};
