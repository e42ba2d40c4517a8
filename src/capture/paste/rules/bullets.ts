import type { Steps } from "@/src/utils/steps";
import { mapInSteps } from "@/src/utils/steps";
import { type Rule, replaceInProse, replaceParagraphs } from "../rule";

const DOT_ITEM = /^([ \t>]*)([•●·‣∙◦○▪■]|o(?=\t[^\t]+$))(?:[ \t\u00a0]+|(?<=•))(?=[^\s•])/;
const TABBED_NUMBER = /^(\t*)(\d{1,9}[.)])\t(?=[^\t]*$)/;
const ANY_ITEM = /^\s*(?:[-*+]|\d{1,9}[.)])\s/;
const HOLLOW_DOTS = "◦○▪■o";
/** Deep enough to nest under both "- " and "1. ". */
const LEVEL = "   ";

const itemOn = (line: string): RegExpExecArray | null =>
	DOT_ITEM.exec(line) ?? TABBED_NUMBER.exec(line);

function asList(lines: string[]): Steps<string[]> {
	const first = lines.slice(0, 100).find((line) => itemOn(line) || ANY_ITEM.test(line)) ?? "";
	const margin = /^\t+|^ +(?=\S {2})/.exec(first)?.[0] ?? "";
	let solidIndent: string | null = null;
	return mapInSteps(lines, (line, at) => {
		const item = itemOn(line);
		const [whole, indent = "", marker = ""] = item ?? [];
		// The letter is a dot only below a real one.
		if (!whole || (marker === "o" && solidIndent === null)) return line;
		const isHollow = HOLLOW_DOTS.includes(marker);
		if (!isHollow) solidIndent = indent;
		// Some apps show a sub-item only by the shape of its dot.
		const nesting = isHollow && indent === solidIndent ? LEVEL : "";
		const lead =
			indent.slice(indent.startsWith(margin) ? margin.length : 0).replaceAll("\t", LEVEL) + nesting;
		const converted = `${lead}${/\d/.test(marker) ? marker : "-"} ${line.slice(whole.length)}`;
		const next = lines[at + 1] ?? " ";
		const endsList = /^[^\s>]/.test(next) && !itemOn(next) && !ANY_ITEM.test(next);
		return endsList ? `${converted}\n` : converted;
	});
}

export const dotBullets: Rule = {
	summary: ["repaired", "list"],
	clutter: /^[ \t>]*o(?=\t[^\t\n]+$)/m,
	find: (page) => replaceParagraphs(page, /^[ \t>]*(?:[•●·‣∙◦○▪■]|\d+[.)]\t)/, asList),
};

/** Asterisks, since dashes directly under a line of text would make it a heading. */
export const longDashes: Rule = {
	summary: ["repaired", "divider"],
	find: (page) =>
		replaceInProse(page, /^[⸻⸺] ?$/gm, ({ index }) =>
			index < 2 || page.text[index - 2] === "\n" ? "---" : "***",
		),
};
