import type { MarkdownIt, StateBlock } from "markdown-it";
import { lineText } from "./lines";

const DRAWN_RULE = /^(?:[─━═―—–]{3,200}|<\/details>)$/i;
const DETAILS_START = /^<details(?: open)?>$/i;
const LONG_RULE = /^[-─━═―—–]{8,200}$/;

const MAX_CODE_LENGTH = 40_000;
const SAMPLED_LINES = 60;
const SAMPLED_LENGTH = 300;
/** Syntax that no sentence or worked sum has. */
const STATEMENT = new RegExp(
	[
		String.raw`[{[(]$|\w\(.*\);$|[\]"'];$|^[^=]*=[^=]*;$|^[\]})]+[;,]?$|^[a-z].* [|\\]$|^#include\b|^<[!?/a-z].*>$|^<\?php`,
		String.raw`^import (?:[\w.]+(?:$|;|, | as )|.*["'])|^from [\w.]+ import |^(?:using|use|package|return) .*;$`,
		String.raw`^(?:const|let|var) (?:[{[]|\w+ ?[=:])|^return (?:\S+$|.*[(_[+*])`,
		String.raw`^(?:(?:def|class|elif|except|function|for \S+ in)\b.*|(?:if|for|while|with) .*[=<>(._].*|else|try):$|^[a-z-]+: .*;$`,
		String.raw`^(?:[\w.$, ]+(?:=|<-) ?)?[A-Za-z_][\w.$]{3,}\(.*[),]$|^\w+[._]\w+ ?= |^[^\s$]+ ?= ?["'[]`,
		String.raw`^(?:SELECT|FROM|WHERE|GROUP BY|ORDER BY|DECLARE|Dim|End (?:Sub|If|Function))\b`,
	].join("|"),
);
const COMMENT = /^(?:#|\/\/|\/\*|\*\/|--|%|["';]|<!--)/;
const MARKDOWN = /^(?:[-*+•>]|\d+[.)]) |^(?:\||\*\*|\\\[|<\/?(?:details|summary))/;
const PROSE = new RegExp(`${MARKDOWN.source}|^[^a-z@][^=(){}<>]*$|[.!?。：]$`);

function drawnRule(state: StateBlock, line: number, _: number, silent: boolean): boolean {
	const indent = state.sCount[line] ?? 0;
	if (indent < 0 || indent - state.blkIndent >= 4) return false;
	const text = lineText(state, line);
	const isBareDetails = !silent && DETAILS_START.test(text) && state.isEmpty(line + 1);
	if (!DRAWN_RULE.test(text) && !isBareDetails) return false;
	if (silent) return true;
	state.line = line + 1;
	state.push("hr", "hr", 0).map = [line, state.line];
	return true;
}

const isLongRule = (state: StateBlock, line: number): boolean =>
	state.sCount[line] === 0 && LONG_RULE.test(lineText(state, line));

/** Comments and indented lines can hold any words, so they do not count against code. */
function isCode(state: StateBlock, first: number, end: number): boolean {
	let statements = 0;
	let sentences = 0;
	let isInString = false;
	for (let line = first; line < Math.min(end, first + SAMPLED_LINES); line++) {
		const text = lineText(state, line).slice(0, SAMPLED_LENGTH);
		if (text.startsWith("#!/")) return true;
		if (text.split('"""').length === 2) isInString = !isInString;
		if (
			!MARKDOWN.test(text) &&
			STATEMENT.test(text.replace(/(?:\s#|\s\/\/|(?<=[;\s])\s%) .*/, "").trimEnd())
		)
			statements++;
		else if (
			text &&
			!isInString &&
			!state.sCount[line] &&
			!COMMENT.test(text) &&
			PROSE.test(text)
		) {
			if (statements === 0) return false;
			sentences++;
		}
	}
	// One line can be a heading or a result.
	return statements > Math.max(1, 2 * sentences);
}

/** The line of the rule that closes the code under the rule on `first`, if that is code. */
function codeEnd(state: StateBlock, first: number): number | null {
	const limit = (state.bMarks[first] ?? 0) + MAX_CODE_LENGTH;
	for (let line = first + 1; (state.bMarks[line] ?? limit) < limit; line++) {
		// A window that ends here cannot tell. Taking its rest has the next window decide.
		if (line === state.lineMax) return state.env.isCutShort ? line : null;
		if (isLongRule(state, line)) return isCode(state, first + 1, line) ? line : null;
		if (lineText(state, line).startsWith("```")) break;
		if (line === first + 1 + SAMPLED_LINES && !isCode(state, first + 1, line)) break;
	}
	return null;
}

/** Assistants that write no Markdown set code between two long rules. */
function ruledCode(state: StateBlock, first: number): boolean {
	const end = state.level === 0 && isLongRule(state, first) ? codeEnd(state, first) : null;
	if (end === null) return false;
	const token = state.push("ruled_code", "code", 0);
	token.content = state.getLines(state.skipEmptyLines(first + 1), end, 0, false).trimEnd();
	state.line = end === state.lineMax || codeEnd(state, end) !== null ? end : end + 1;
	token.map = [first, state.line];
	return true;
}

/** Rules that are drawn with other characters than Markdown's, and the code between rules. */
export function ruledLines(md: MarkdownIt): void {
	md.block.ruler.before("hr", "ruled_code", ruledCode);
	md.block.ruler.before("hr", "drawn_rule", drawnRule, {
		alt: ["paragraph", "reference", "blockquote", "list"],
	});
}
