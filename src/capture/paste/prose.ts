import { isBlank, pageOf } from "@/src/markdown/code-lines";
import type { TextRange } from "@/src/types/text-range";
import type { Steps } from "@/src/utils/steps";
import { isPause, mapInSteps } from "@/src/utils/steps";

/** Calls `visit` with each run of backticks. It makes no object for them, as a line may hold 100,000. */
function eachRun(text: string, visit: (start: number, length: number) => void): void {
	for (let start = text.indexOf("`"), end = 0; start >= 0; start = text.indexOf("`", end)) {
		end = start;
		while (text[end] === "`") end++;
		visit(start, end - start);
	}
}

/** The inline code of one paragraph: each run of backticks pairs with the next of its length. */
function codeSpans(paragraph: string): TextRange[] {
	if (!paragraph.includes("`")) return [];
	const lastOfLength = new Map<number, number>();
	eachRun(paragraph, (start, length) => lastOfLength.set(length, start));
	const spans: TextRange[] = [];
	let openedAt = 0;
	let awaited = 0;
	eachRun(paragraph, (start, length) => {
		if (length === awaited) {
			spans.push({ start: openedAt, end: start + length });
			awaited = 0;
		} else if (awaited === 0) {
			const escaped = paragraph[start - 1] === "\\" ? 1 : 0;
			openedAt = start + escaped;
			if ((lastOfLength.get(length - escaped) ?? 0) > start) awaited = length - escaped;
		}
	});
	return spans;
}

type Rewrite = (text: string) => string;

const asItIs: Rewrite = (text) => text;

/** Rewrites a line's inline code and the text around it, each in its own way. */
export function mapAroundCode(
	line: string,
	{ code = asItIs, text = asItIs }: { code?: Rewrite; text?: Rewrite },
): string {
	let result = "";
	let copied = 0;
	for (const { start, end } of codeSpans(line)) {
		result += text(line.slice(copied, start)) + code(line.slice(start, end));
		copied = end;
	}
	return result + text(line.slice(copied));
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
