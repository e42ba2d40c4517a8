import type { Steps } from "@/src/utils/steps";
import { TEX_COMMAND } from "../code-or-prose";
import { replaceInProse } from "../prose";

// Each pattern first steps over formulas that are already between dollars.
const BARE_DISPLAY =
	/\$\$[^$]*\$\$|^( {0,12})\[(?: ?\n((?:(?:[^\n[$]|\[.).*\n|(?<=[=-]{3}\n)\n){1,40}?) {0,12}\] ?| (.{1,1000}) \])$/gm;
const AS_HEADING = /^(#{1,2} \[\n(?:(?:[^\n[\]].*)?\n){2,40}?)\]$/gm;
const BARE_INLINE =
	/\$\$[^$]*\$\$|\$[^$\n]+\$|(?<![^\s*])\(((?:[^()\n$`]|\([^()\n$`]{0,80}\)){1,200})\)/g;

/** Anything else between lone brackets is a list in some program's syntax, or a remark. */
function isFormula(body: string): boolean {
	if (/(?<!\\)\$|```/.test(body)) return false;
	if (TEX_COMMAND.test(body)) return true;
	const withoutCommands = body.replace(/(?<![^\s{(])\\[a-zA-Z]{2,}/g, "");
	const hasMath = withoutCommands !== body || /=| \+ |\w[\^_][\w{]/.test(body);
	return hasMath && !/[a-z]{4}|["']|,$|^\[.*\]$/m.test(withoutCommands);
}

/** The same button reads a lone `=` or `-` as a heading's underline, and writes that heading. */
function restoreOperators(text: string): Steps<string> {
	return replaceInProse(text, AS_HEADING, ([whole, body = ""]) => {
		const tex = body.replace(
			/^(#{1,2}) ((?:.+\n)+)\n/gm,
			(_, marks, lines) => `${lines}${marks === "#" ? "=" : "-"}\n`,
		);
		return isFormula(tex.slice(1)) ? `${tex}]` : whole;
	});
}

/** Its other mistakes: a lone `=` drawn out into an underline, and one backslash lost at a row's end. */
const unmangled = (tex: string): string =>
	tex.replace(/^( *[=-])[=-]{2,}\n+/gm, "$1\n").replace(/(?<!\\)\\$/gm, "\\\\");

function restoreDisplays(text: string): Steps<string> {
	return replaceInProse(text, BARE_DISPLAY, ([whole, indent, lines, line]) => {
		if (lines && isFormula(lines)) return `${indent}$$\n${unmangled(lines)}${indent}$$`;
		return line && isFormula(line) && TEX_COMMAND.test(line) ? `${indent}$$${line}$$` : whole;
	});
}

/** One Copy button drops the backslashes from `\[ … \]` and `\( … \)`. */
export function* restoreFormulaBrackets(text: string): Steps<string> {
	const restored =
		text.includes("[\n") || text.includes("[ ")
			? yield* restoreDisplays(yield* restoreOperators(text))
			: text;
	const lostDisplays = restored !== text;
	if (/\\[([]/.test(text) || !(lostDisplays || TEX_COMMAND.test(text))) return restored;
	return yield* replaceInProse(restored, BARE_INLINE, ([whole, body = ""]) => {
		// Two of these three signs tell a formula from a remark in brackets.
		const isPadded = /^ \S(?:.*\S)? $/.test(body);
		const signs = [lostDisplays, isPadded, TEX_COMMAND.test(body)].filter(Boolean);
		return body && signs.length > 1 ? `\\(${body.trim()}\\)` : whole;
	});
}
