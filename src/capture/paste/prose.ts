import type { Steps } from "@/src/markdown/steps";
import type { TextRange } from "@/src/types/text-range";
import { isBlank, pageOf } from "./code-lines";
import { isPause, mapInSteps } from "./pacing";

function runEnd(text: string, start: number): number {
	let end = start;
	while (text[end] === "`") end++;
	return end;
}

/** Where the next run of exactly `length` backticks starts, or -1. */
function runOf(length: number, text: string, from: number): number {
	const marks = "`".repeat(length);
	let at = text.indexOf(marks, from);
	while (at >= 0 && text[at + length] === "`") at = text.indexOf(marks, runEnd(text, at));
	return at;
}

/** The inline code of one paragraph: each run of backticks pairs with the next of its length. */
export function codeSpans(paragraph: string): TextRange[] {
	const spans: TextRange[] = [];
	/** The lengths of run that the rest of the paragraph does not hold. */
	let missing: Set<number> | undefined;
	let start = paragraph.indexOf("`");
	while (start >= 0) {
		const opened = runEnd(paragraph, start);
		if (paragraph[start - 1] === "\\") start++;
		const length = opened - start;
		const closer = length > 0 && !missing?.has(length) ? runOf(length, paragraph, opened) : -1;
		if (closer >= 0) spans.push({ start, end: closer + length });
		else missing = (missing ?? new Set<number>()).add(length);
		start = paragraph.indexOf("`", closer < 0 ? opened : closer + length);
	}
	return spans;
}

const STARTS_BLOCK = /^\s*(?:[-*+|]|#{1,6}|\d{1,9}[.)]) /;

function* codeRanges(text: string): Steps<TextRange[]> {
	const { lines, kinds } = yield* pageOf(text);
	const ranges: TextRange[] = [];
	let blockStart = 0;
	let end = -1;
	yield* mapInSteps(lines, (line, at) => {
		end += line.length + 1;
		const next = lines[at + 1] ?? "";
		if (kinds[at] !== "prose") ranges.push({ start: blockStart, end });
		else if (kinds[at + 1] === "prose" && !isBlank(next) && !STARTS_BLOCK.test(next)) return;
		else {
			for (const span of codeSpans(text.slice(blockStart, end))) {
				ranges.push({ start: blockStart + span.start, end: blockStart + span.end });
			}
		}
		blockStart = end + 1;
	});
	return ranges;
}

/** Like `replace` with a global pattern, but a match that starts in code of any kind stays. */
export function* replaceInProse(
	text: string,
	pattern: RegExp,
	replacement: (match: RegExpExecArray) => string,
): Steps<string> {
	let code: TextRange[] | undefined;
	let ahead = 0;
	let copied = 0;
	let result = "";
	let count = 0;
	for (const match of text.matchAll(pattern)) {
		if (isPause(count++)) yield;
		const replaced = replacement(match);
		if (replaced === match[0]) continue;
		code ??= yield* codeRanges(text);
		while ((code[ahead]?.end ?? Infinity) <= match.index) ahead++;
		if ((code[ahead]?.start ?? Infinity) <= match.index) continue;
		result += text.slice(copied, match.index) + replaced;
		copied = match.index + match[0].length;
	}
	return result + text.slice(copied);
}

/** Rewrites each run of lines that has no blank line or code block in it, and that shows `sign`. */
export function* mapParagraphs(
	text: string,
	sign: RegExp,
	rewrite: (lines: string[]) => Steps<string[]>,
): Steps<string> {
	if (!sign.test(text)) return text;
	const { lines, kinds } = yield* pageOf(text);
	const isText = (at: number): boolean => kinds[at] === "prose" && !isBlank(lines[at]);
	const result: string[] = [];
	for (let start = 0, end = 1; start < lines.length; start = end++) {
		if (isPause(result.length)) yield;
		const isParagraph = isText(start);
		while (isParagraph && isText(end)) end++;
		const run = lines.slice(start, end);
		const written = run.join("\n");
		result.push(isParagraph && sign.test(written) ? (yield* rewrite(run)).join("\n") : written);
	}
	return result.join("\n");
}
