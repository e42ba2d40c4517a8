import { fenceOn, isBlank, nearestFilled, type Page } from "@/src/markdown/code-lines";
import { isPause, mapInSteps, type Steps } from "@/src/utils/steps";
import { codeLength, looksLikeCode, readsAsProse } from "../code-or-prose";
import { type Change, type Edit, type Rule, replaceLines } from "../rule";
import { findHeaders, type Header, stretchBelow } from "../widget-headers";
import { CAUTION, isCaution, saysCopy, saysCopyCode, WIDGET_WORDS } from "../widget-words";

/** A header that stands above code that already has its fence. */
function aboveFence(page: Page, header: Header): Edit | null {
	const { lines, kinds } = page;
	const { start, end, language, labels, glued } = header;
	const below = nearestFilled(lines, end, 1);
	const fence = kinds[below] === "open" && !glued ? fenceOn(lines[below] ?? "") : null;
	if (!fence) return null;
	// Without a button, "Python" above a fence may be the author's own caption.
	const isLowerCase = lines[start]?.trim() === language;
	const isBanner = fence.info
		? isLowerCase && fence.info === language
		: isLowerCase || below === end;
	if (!saysCopy(labels) && !(language && isBanner)) return null;
	const opening = fence.lead + fence.marker + (fence.info || (language ?? ""));
	return replaceLines(page, start, below + 1, [opening]);
}

/** Buttons that were left under code, fenced or bare. */
function belowCode(page: Page, header: Header): Edit | null {
	const { lines, kinds } = page;
	const { start, end, language, labels, glued } = header;
	if (language !== null || glued) return null;
	const above = nearestFilled(lines, start - 1, -1);
	const opensNothing = above === start - 1 || isBlank(lines[end]);
	const trails =
		kinds[above] === "close"
			? saysCopy(labels)
			: saysCopyCode(labels) && opensNothing && looksLikeCode(lines[above] ?? "");
	return trails ? replaceLines(page, above + 1, end, []) : null;
}

/** Drops the language line and buttons from beside code that needs no fence. */
export const codeLabels: Rule = {
	summary: ["removed", "code label"],
	clutter: WIDGET_WORDS,
	*find(page) {
		const changes: Change[] = [];
		yield* mapInSteps(yield* findHeaders(page), (header) => {
			const edit = aboveFence(page, header) ?? belowCode(page, header);
			if (edit) changes.push([edit]);
		});
		return changes;
	},
};

/** A copy button beside a language settles it. Anything less needs code to follow. */
function* opensBareCode(page: Page, header: Header, limit: number): Steps<boolean> {
	const { start, language, labels, glued } = header;
	if (glued || (language !== null && saysCopy(labels))) return true;
	const { code, hasFooter } = yield* stretchBelow(page, header, limit);
	const { lines } = page;
	const above = lines[nearestFilled(lines, start - 1, -1)] ?? "";
	const first = unescaped(code.slice(0, 50).find((line) => !/^\\?(?:#|\/\/|--) /.test(line)) ?? "");
	const isIntroduced =
		saysCopyCode(labels) &&
		/[:：]\s*$/.test(above.slice(-20)) &&
		isBlank(lines[start - 1]) &&
		!isBlank(lines[header.end]) &&
		!readsAsProse(code[0] ?? "", "", false);
	if (!hasFooter && !isIntroduced && !looksLikeCode(first, language)) return false;
	if (language === null) return saysCopyCode(labels) || (saysCopy(labels) && labels.length > 1);
	if (/^[a-z]+(?: [a-z]+){5,}$/.test(first)) return false;
	// Amid other code, a word such as `env` or `Properties` is a line of that code.
	if (first.trim() === "{" && !/^(?:js|java|type|$)/.test(language)) return false;
	const followsProse = !looksLikeCode(above) && /^\s*[^\sa-z]|[.:]$|^$/.test(above.slice(0, 400));
	if (header.indent)
		return /^\s*(?:[-*+]|\d+[.)]) | \S+[.:] *$/.test(above.slice(0, 400)) && followsProse;
	return followsProse || (isBlank(lines[start - 1]) && !isStatement(lines[start] ?? "", above));
}

/** A widget's caption is capitalised, unless an app has put it under a sentence. */
const isStatement = (word: string, above: string): boolean =>
	/^[a-z]/.test(word) && looksLikeCode(above, "bash");

const ESCAPE = /\\([!-/:-@[-`{-~])/g;
const LONGEST_EXPORTED_LINE = 2000;

const unescaped = (line: string): string =>
	line.length > LONGEST_EXPORTED_LINE ? line : line.replace(ESCAPE, "$1").replace(/ {2}$/, "");

/** A word processor exports code as prose: all of Markdown's signs escaped, and lines ended by spaces. */
function wasExported(code: string[], { language, labels }: Header): boolean {
	if (labels.length > 0 || /tex$|regex/.test(language ?? "")) return false;
	const sample = code
		.slice(0, 100)
		.map((line) => line.slice(0, 200))
		.join("\n");
	// A shell has escapes of its own, as in `find -name \*.txt`.
	const sign = /sh|cmd|console/.test(language ?? "") ? /(?:^| )\\[-#=]/m : /(?:^| )\\[-#=*<>+![]/m;
	const showsExport = sign.test(sample) || /\w\\_\w|\S {2}\n/.test(sample);
	return showsExport && !/\\\S|[_*]/.test(sample.replace(ESCAPE, ""));
}

function* fenced(page: Page, header: Header, limit: number): Steps<Change | null> {
	const { text, lines, starts } = page;
	const { start, indent, language, glued } = header;
	const { code, first, hasFooter } = yield* stretchBelow(page, header, limit);
	const plain = yield* mapInSteps(code, unescaped);
	const length = hasFooter
		? nearestFilled(code, code.length - 1, -1) + 1
		: yield* codeLength(plain, language ?? "");
	if (length === 0) return null;
	let longest = 2;
	const own = wasExported(code.slice(0, length), header) ? plain : code;
	const kept = yield* mapInSteps(own.slice(0, length), (line) => {
		longest = Math.max(longest, fenceOn(line)?.marker.length ?? 0);
		return line && indent + line.replace(/^[ \u00a0]+/, (lead) => " ".repeat(lead.length));
	});
	const marker = indent + "`".repeat(longest + 1);
	const gap = (at: number): string => (isBlank(lines[at]) ? "" : "\n");
	const body = replaceLines(page, first, first + length, kept);
	if (glued) body.start += (lines[first] ?? "").lastIndexOf(glued);
	const opening = `${gap(start - 1)}${marker}${language ?? ""}\n`;
	return [
		{ start: starts[start] ?? 0, end: body.start, text: opening },
		...(body.text === text.slice(body.start, body.end) ? [] : [body]),
		{ start: body.end, end: body.end, text: `\n${marker}${gap(first + length)}` },
	];
}

/** Fences the code of each widget, and drops its language line and buttons. */
export const bareCode: Rule = {
	summary: ["fenced", "code block"],
	clutter: WIDGET_WORDS,
	*find(page) {
		const headers = yield* findHeaders(page);
		const widgets: Header[] = [];
		for (const [at, header] of headers.entries()) {
			if (isPause(at)) yield;
			const limit = headers[at + 1]?.start ?? page.lines.length;
			if (yield* opensBareCode(page, header, limit)) widgets.push(header);
		}
		const changes: Change[] = [];
		for (const [at, header] of widgets.entries()) {
			if (isPause(at)) yield;
			const change = yield* fenced(page, header, widgets[at + 1]?.start ?? page.lines.length);
			if (change) changes.push(change);
		}
		return changes;
	},
};

/** Drops "Use code with caution." from under code, with the blank line above it. */
export const cautions: Rule = {
	summary: ["removed", "code label"],
	clutter: new RegExp(`${CAUTION.source}(?:\ncontent_copy)?`, "m"),
	*find(page) {
		const { lines, kinds } = page;
		const changes: Change[] = [];
		yield* mapInSteps(lines, (line, at) => {
			if (kinds[at] !== "prose" || !isCaution(line)) return;
			const above = nearestFilled(lines, at - 1, -1);
			if (kinds[above] !== "close" && !looksLikeCode(lines[above] ?? "")) return;
			const end = lines[at + 1] === "content_copy" ? at + 2 : at + 1;
			changes.push([replaceLines(page, isBlank(lines[end]) ? above + 1 : at, end, [])]);
		});
		return changes;
	},
};
