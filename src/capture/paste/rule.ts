import { isBlank, type Page } from "@/src/markdown/code-lines";
import type { TextRange } from "@/src/types/text-range";
import { eachInSteps, isPause, type Steps } from "@/src/utils/steps";
import { codeRanges } from "./inline-code";

/** A range of the text, and what takes its place. */
export interface Edit extends TextRange {
	text: string;
}

/** The edits to one passage, which are made or refused together. */
export type Change = Edit[];

/** A rule only proposes changes. `cleanUp` makes those that the guard allows. */
export interface Rule {
	/** In the order of the text, without overlaps. */
	find(page: Page): Steps<Change[]>;
	/** What it may remove, as a pattern with no capturing group. Without one, it may only change markup. */
	clutter?: RegExp;
	/** For the preview, as in "fenced 2 code blocks". A noun with "the" is not counted. */
	summary: [verb: string, noun: string];
}

const SEARCHED_PER_STEP = 30_000;
/** No pattern matches more than this, nor looks further back than that. */
const [LONGEST_MATCH, LOOK_BEHIND] = [10_000, 16];

/** Calls `visit` with each match of a global pattern, searching a long text part by part. */
export function* eachMatch(
	text: string,
	pattern: RegExp,
	visit: (match: RegExpExecArray) => void,
): Steps<void> {
	for (let from = 0, count = 0; from < text.length; ) {
		const start = Math.max(0, from - LOOK_BEHIND);
		const limit = from + SEARCHED_PER_STEP;
		const part = text.slice(start, limit + LONGEST_MATCH);
		while (from < limit) {
			pattern.lastIndex = from - start;
			const match = pattern.exec(part);
			if (!match || start + match.index >= limit) break;
			match.index += start;
			from = match.index + Math.max(1, match[0].length);
			visit(match);
			if (isPause(count++)) yield;
		}
		from = Math.max(from, limit);
		yield;
	}
}

type Replacement = (match: RegExpExecArray) => string;

/** Like `replace` with a global pattern. */
export function* replaceAnywhere(
	{ text }: Page,
	pattern: RegExp,
	replacement: Replacement,
): Steps<Change[]> {
	const changes: Change[] = [];
	yield* eachMatch(text, pattern, (match) => {
		const { 0: found, index: start } = match;
		const replaced = replacement(match);
		if (replaced !== found) changes.push([{ start, end: start + found.length, text: replaced }]);
	});
	return changes;
}

/** The changes that do not start in code of any kind. */
export function* outsideCode(page: Page, changes: Change[]): Steps<Change[]> {
	if (changes.length === 0) return changes;
	const code = yield* codeRanges(page);
	const kept: Change[] = [];
	let ahead = 0;
	yield* eachInSteps(changes, (change) => {
		const start = change[0]?.start ?? 0;
		while ((code[ahead]?.end ?? Infinity) <= start) ahead++;
		if ((code[ahead]?.start ?? Infinity) > start) kept.push(change);
	});
	return kept;
}

export function* replaceInProse(
	page: Page,
	pattern: RegExp,
	replacement: Replacement,
): Steps<Change[]> {
	return yield* outsideCode(page, yield* replaceAnywhere(page, pattern, replacement));
}

/** Lines `from` up to `to` give way to others, or to none. */
export function replaceLines(
	{ starts, lines }: Page,
	from: number,
	to: number,
	by: string[],
): Edit {
	const [start, end] = [starts[from] ?? 0, (starts[to] ?? 0) - 1];
	if (by.length > 0) return { start, end, text: by.join("\n") };
	if (to < lines.length) return { start, end: end + 1, text: "" };
	return { start: Math.max(0, start - 1), end, text: "" };
}

/** A longer line is no table's row or list's item that was typed, and would take long to split. */
const LONGEST_ROW = 20_000;

/** Rewrites each run of lines that has no blank line or code block in it, and that shows `sign`. */
export function* replaceParagraphs(
	page: Page,
	sign: RegExp,
	rewrite: (lines: string[]) => Steps<string[]>,
): Steps<Change[]> {
	const { text, lines, kinds } = page;
	const changes: Change[] = [];
	let [start, showsSign, isTooWide] = [0, false, false];
	for (let at = 0; at <= lines.length; at++) {
		const line = lines[at] ?? "";
		if (isPause(at) || line.length > 1000) yield;
		if (kinds[at] === "prose" && !isBlank(line)) {
			isTooWide ||= line.length > LONGEST_ROW;
			showsSign ||= !isTooWide && sign.test(line);
			continue;
		}
		if (showsSign && !isTooWide) {
			const edit = replaceLines(page, start, at, yield* rewrite(lines.slice(start, at)));
			if (edit.text !== text.slice(edit.start, edit.end)) changes.push([edit]);
		}
		start = at + 1;
		showsSign = isTooWide = false;
	}
	return changes;
}
