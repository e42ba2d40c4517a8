import type { Steps } from "@/src/utils/steps";
import { mapInSteps } from "@/src/utils/steps";

/** `open` and `close` are the lines of a fence; `code` is what it holds, or an indented block. */
export type LineKind = "prose" | "open" | "code" | "close";

export interface Page {
	text: string;
	lines: string[];
	kinds: LineKind[];
	/** Where each line starts in the text, and where one more would. */
	starts: number[];
}

export interface Fence {
	/** Indentation, quote marks and a list marker. */
	lead: string;
	marker: string;
	info: string;
}

const FENCE = /^([ \t>]*(?:(?:[-*+]|\d{1,9}[.)])[ \t][ \t>]*)?)(`{3,}|~{3,})/;
const LIST_ITEM = /^[ \t]*(?:[-*+]|\d{1,9}[.)])[ \t]/;
const QUOTE = /^[ \t>]*> ?/;
const TABBED_LIST_ITEM = /^\t+(?:[•◦▪][ \t]|\d{1,9}[.)]\t)|^ +[•◦▪] {2}/;
const TABBED_ROW = /^\S[^\t]*\t\S/;
const PLAIN_START = /^[^-\s\d*+>#`~]/;
const CODE_INDENT = 4;

export const isBlank = (line: string | undefined): boolean => !line?.trim();

export function fenceOn(line: string): Fence | null {
	const found = FENCE.exec(line);
	if (!found) return null;
	const [whole, lead = "", marker = ""] = found;
	const info = line.slice(whole.length).trim();
	return marker[0] === "`" && info.includes("`") ? null : { lead, marker, info };
}

const widthOf = (lead: string): number => lead.replaceAll("\t", "    ").length;
const indentOf = (line: string): number => widthOf(/^[ \t]*/.exec(line)?.[0] ?? "");
const quoteDepth = (line: string): number => (QUOTE.exec(line)?.[0].split(">").length ?? 1) - 1;

/** Whether `inner` is written so that it would close `outer`, were it bare. */
export function matchesFence(inner: Fence, outer: Fence): boolean {
	return (
		inner.marker.startsWith(outer.marker) &&
		!/[^ \t>]/.test(inner.lead) &&
		quoteDepth(inner.lead) === quoteDepth(outer.lead) &&
		widthOf(inner.lead) < widthOf(outer.lead) + CODE_INDENT
	);
}

/** Selections start list items, and a table whose corner is empty, with a tab. */
function isTabbedLayout(line: string, next = ""): boolean {
	return TABBED_LIST_ITEM.test(line) || (/^\t\S[^\t]*\t\S/.test(line) && TABBED_ROW.test(next));
}

/** Tells the kind of each line in turn. Where CommonMark is subtler, it errs towards code. */
export function lineClassifier(): (line: string, next?: string) => LineKind {
	const listIndents: number[] = [];
	let open: Fence | null = null;
	let inParagraph = false;

	function kindOutsideFence(line: string, next: string | undefined): LineKind {
		const body = line.replace(QUOTE, "");
		if (isBlank(body)) return "prose";
		const indent = indentOf(body);
		while (indent < (listIndents.at(-1) ?? 0)) listIndents.pop();
		const isDeep = indent >= (listIndents.at(-1) ?? 0) + CODE_INDENT;
		if (isDeep && !inParagraph && !isTabbedLayout(body, next)) return "code";
		const item = LIST_ITEM.exec(body);
		if (item) listIndents.push(widthOf(item[0]));
		open = fenceOn(line);
		return open ? "open" : "prose";
	}

	return (line, next) => {
		if (open?.lead.includes(">") && !QUOTE.test(line)) open = null;
		if (open) {
			const fence = line.includes(open.marker) && fenceOn(line);
			if (!fence || fence.info || !matchesFence(fence, open)) return "code";
			open = null;
			return "close";
		}
		// Most lines are empty or start a sentence, and need none of the tests.
		if (!line || PLAIN_START.test(line)) {
			inParagraph = line !== "";
			if (line) listIndents.length = 0;
			return "prose";
		}
		const kind = kindOutsideFence(line, next);
		inParagraph = kind === "prose" && !/^[\s>]*(?:#{1,6} |$)/.test(line);
		return kind;
	};
}

/** Finds the code in Markdown in one pass. */
export function* pageOf(text: string): Steps<Page> {
	const lines = text.split("\n");
	const starts = [0];
	const kindOf = lineClassifier();
	const kinds = yield* mapInSteps(lines, (line, at) => {
		starts.push((starts[at] ?? 0) + line.length + 1);
		return kindOf(line, lines[at + 1]);
	});
	return { text, lines, kinds, starts };
}

/** The nearest line from `from` onwards, or backwards, that is not blank. */
export function nearestFilled(lines: string[], from: number, step: 1 | -1): number {
	let at = from;
	while (at >= 0 && at < lines.length && isBlank(lines[at])) at += step;
	return at;
}
