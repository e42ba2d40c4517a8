import { isBlank, type Page } from "@/src/markdown/code-lines";
import type { TextRange } from "@/src/types/text-range";
import { finish, isPause, type Steps } from "@/src/utils/steps";

/** Calls `visit` with each run of backticks. It makes no object for them, as a line may hold 100,000. */
function* eachRun(text: string, visit: (start: number, length: number) => void): Steps<void> {
	let count = 0;
	for (let start = text.indexOf("`"), end = 0; start >= 0; start = text.indexOf("`", end)) {
		for (end = start; text[end] === "`"; end++) if (isPause(count++)) yield;
		visit(start, end - start);
	}
}

/** The inline code of one paragraph: each run of backticks pairs with the next of its length. */
function* eachSpan(paragraph: string, visit: (start: number, end: number) => void): Steps<void> {
	const lastOfLength = new Map<number, number>();
	yield* eachRun(paragraph, (start, length) => lastOfLength.set(length, start));
	let openedAt = 0;
	let awaited = 0;
	yield* eachRun(paragraph, (start, length) => {
		if (length === awaited) {
			visit(openedAt, start + length);
			awaited = 0;
		} else if (awaited === 0) {
			const escaped = paragraph[start - 1] === "\\" ? 1 : 0;
			openedAt = start + escaped;
			if ((lastOfLength.get(length - escaped) ?? 0) > start) awaited = length - escaped;
		}
	});
}

type Rewrite = (text: string) => string;

const asItIs: Rewrite = (text) => text;

/** Rewrites a line's inline code and the text around it, each in its own way. */
export function mapAroundCode(
	line: string,
	{ code = asItIs, text = asItIs }: { code?: Rewrite; text?: Rewrite },
): string {
	if (!line.includes("`")) return text(line);
	let result = "";
	let copied = 0;
	const rewrite = eachSpan(line, (start, end) => {
		result += text(line.slice(copied, start)) + code(line.slice(start, end));
		copied = end;
	});
	finish(rewrite);
	return result + text(line.slice(copied));
}

const STARTS_BLOCK = /^\s*(?:[-*+|]|#{1,6}|\d{1,9}[.)]) /;

/** Where a text holds code of any kind, in order. */
export function* codeRanges({ text, lines, kinds, starts }: Page): Steps<TextRange[]> {
	const ranges: TextRange[] = [];
	let blockStart = 0;
	const add = (start: number, end: number): void => {
		ranges.push({ start: blockStart + start, end: blockStart + end });
	};
	for (let at = 0; at < lines.length; at++) {
		if (isPause(at)) yield;
		const end = (starts[at + 1] ?? 0) - 1;
		const next = lines[at + 1] ?? "";
		if (kinds[at] !== "prose") add(0, end - blockStart);
		else if (kinds[at + 1] === "prose" && !isBlank(next) && !STARTS_BLOCK.test(next)) continue;
		else {
			const paragraph = text.slice(blockStart, end);
			if (paragraph.includes("`")) yield* eachSpan(paragraph, add);
		}
		blockStart = end + 1;
	}
	return ranges;
}
