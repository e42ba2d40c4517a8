import type { Steps } from "@/src/utils/steps";
import { eachInSteps, isPause, mapInSteps } from "@/src/utils/steps";
import { looksLikeCode } from "../code-or-prose";
import { mapAroundCode } from "../inline-code";
import { type Rule, replaceParagraphs } from "../rule";
import {
	cellsOf,
	escapePipes,
	isBordered,
	isSeparator,
	leadOf,
	PIPE,
	tableRow,
} from "../table-rows";

const ROWS_JUDGED = 50;
const SOUND_MARK = /^\s*:?-+:?\s*$/;
const STARTS_BLOCK = /^[ \t>]*(?:$|#{1,6} |[-*+] |\d{1,9}[.)] |-{3}|\*{3})/;
const CONTAINER = /^\s*(?:>|[-*+] |\d{1,9}[.)] )/;
/** A corner, a joint or an arrow. No table's separator has one. */
const DRAWN = /(?:^|[ |])[+.'][-=]{2,}[+.']|[─-╿]{2}|--+>\||\|<--/;
const ONLY_STROKES = /^[ |+=_/\\^v.'<>–—-]+$/;
const HEADING_OR_ITEM = /^[ \t>]*(?:#{1,6}|[-*+]|\d{1,9}[.)]) +[^\s|]/;
const INLINE_MARKUP =
	/\$[^\s$][^$]{0,200}(?<!\s)\$|\\\(.{1,200}?\\\)|\[[^[\]]{1,200}\][([]|\*\*[^\s*|][^*]{0,200}[^\s*|]\*\*/g;

/** A table splits its rows before it reads code or formulas, so their pipes need a backslash. */
function escapeInnerPipes(row: string): string {
	return mapAroundCode(row, { code: escapePipes });
}

function fitRow(row: string, columns: number): string {
	const hasLoneBacktick = /\| ` | ` \|/.test(row);
	if (hasLoneBacktick && cellsOf(row).length <= columns) return row;
	const escaped = escapeInnerPipes(row);
	if (cellsOf(escaped).length <= columns) return escaped;
	return escaped.replace(INLINE_MARKUP, escapePipes);
}

/** Without a separator row, only lines that could be nothing else are a table. */
function looksLikeTable(rows: string[]): boolean {
	const [header = [], ...body] = rows.map((row) => cellsOf(fitRow(row, 0)));
	if (header.length < 2 || body.length === 0) return false;
	// The bars of |x| + |y| leave an operator where a heading would be.
	if (header.some((cell) => /^\s*[-+=<>≤≥×·](?:\s|$)/.test(cell))) return false;
	if (isBordered(rows[0] ?? "")) return body.some((row) => row.length === header.length);
	const isHeading = (cell: string): boolean =>
		/^\s*(?:\*\*)?[^\sa-z$./-].{0,40}$/.test(cell) &&
		!/=|->|\([^)]*$/.test(cell) &&
		!looksLikeCode(cell);
	if (body.some((row) => row.length !== header.length)) return false;
	const hasFigures = body.every((row) => row.some((cell) => /^ ?[$€£]?\d[\d.,]*%? ?$/.test(cell)));
	if (header.every(isHeading)) return hasFigures || body.length > 1;
	return hasFigures && header.every((cell) => /^ ?[a-z_]{2,30} ?$/.test(cell));
}

/** `rows` starts with the header, and holds the separator if there is one. */
function* repairTable(rows: string[]): Steps<string[]> {
	const [first = "", second] = rows;
	const separator = isSeparator(second) ? second : undefined;
	const rest = rows.slice(separator ? 2 : 1);
	const marks = cellsOf(separator ?? "");
	const header = fitRow(first, marks.length);
	const named = cellsOf(header).length;
	const body = yield* mapInSteps(rest, (row) => fitRow(row, named));
	// A reader drops the cells that have no heading, so the header grows to the widest row.
	let columns = named;
	yield* mapInSteps(body, (row) => {
		columns = Math.max(columns, cellsOf(row).length);
	});
	const lead = leadOf(header);
	const widened = [
		...cellsOf(header).map((cell) => cell.trim()),
		...Array(columns - named).fill(""),
	];
	const isSound = marks.length === columns && marks.every((mark) => SOUND_MARK.test(mark));
	const alignments = widened.map((_, at) => {
		const mark = marks[at]?.trim() ?? "";
		return `${mark.startsWith(":") ? ":" : ""}---${mark.endsWith(":") ? ":" : ""}`;
	});
	return [
		columns > named ? lead + tableRow(widened) : header,
		separator && isSound ? separator : lead.replace(/[^\s>]/g, " ") + tableRow(alignments),
	].concat(body);
}

const startsWithPipe = (line: string): boolean => line[leadOf(line).length] === "|";
const hasPipe = (line: string): boolean =>
	!HEADING_OR_ITEM.test(line) && escapeInnerPipes(line).search(PIPE) >= 0;
/** Among rows with borders, a sentence may mention a pipe without being one of them. */
const isRowNotSentence = (line: string): boolean =>
	hasPipe(line) && (startsWithPipe(line) || !/[.:。：] ?$/.test(line));

/** The line after the table whose header is at `start`, or `start` when none begins there. */
function* tableEnd(lines: string[], start: number): Steps<number> {
	const header = lines[start] ?? "";
	if (!header.includes("|") || isSeparator(header) || HEADING_OR_ITEM.test(header)) return start;
	const above = lines[start - 1] ?? "";
	const hasSeparator = isSeparator(lines[start + 1]);
	const followsRow = isBordered(header) ? startsWithPipe(above) : above.includes("|");
	const introducesTable = /[:：] ?$/.test(header) && isBordered(lines[start + 1] ?? "");
	if ((followsRow || introducesTable) && !hasSeparator) return start;
	const isBorderedRow = hasSeparator ? isRowNotSentence : startsWithPipe;
	const isRow = isBordered(header) ? isBorderedRow : hasPipe;
	const startsNext = (below = ""): boolean => below.includes("---") && isSeparator(below);
	let end = start + (hasSeparator ? 2 : 1);
	while (isRow(lines[end] ?? "") && !startsNext(lines[end + 1])) {
		if (isPause(end++)) yield;
	}
	return hasSeparator || looksLikeTable(lines.slice(start, Math.min(end, start + ROWS_JUDGED)))
		? end
		: start;
}

/** A table has one line of strokes, under its header. A box, a board or a chart has others. */
function isDrawing(lines: string[]): boolean {
	const isSound = (line: string): boolean =>
		isSeparator(line) && cellsOf(line).every((mark) => SOUND_MARK.test(mark));
	const strokes = lines.filter((line) => ONLY_STROKES.test(line) && !/^(?:-{3}|[ >]*)$/.test(line));
	const hasTop = strokes[0] === lines[0] && /[-=_]{2}/.test(lines[0] ?? "");
	if (hasTop || strokes.some((line) => DRAWN.test(line))) return true;
	if (lines.some(isSound)) return false;
	return (
		strokes.length > 1 || !strokes.every(isSeparator) || lines.some((line) => DRAWN.test(line))
	);
}

function* repairTables(lines: string[]): Steps<string[]> {
	if (isDrawing(lines.slice(0, ROWS_JUDGED))) return lines;
	const result: string[] = [];
	let containerWidth = 0;
	for (let at = 0; at < lines.length; at++) {
		const line = lines[at] ?? "";
		if (isPause(at)) yield;
		// Rows set far in under other lines are a part of some code, as in a test's scenario.
		const isDeep =
			leadOf(line).length >= Math.max(containerWidth, leadOf(lines[0] ?? "").length) + 4;
		const end = isDeep && !CONTAINER.test(line) ? at : yield* tableEnd(lines, at);
		if (end === at) {
			containerWidth = CONTAINER.exec(line)?.[0].length ?? containerWidth;
			result.push(line);
			continue;
		}
		const gap = leadOf(line)
			.replace(/[^\s>]/g, " ")
			.trimEnd();
		// A table may interrupt a paragraph, but not one in a list or quote that it stands outside.
		if (leadOf(line).length < containerWidth) result.push(gap);
		yield* eachInSteps(yield* repairTable(lines.slice(at, end)), (row) => result.push(row));
		// A line of text directly below would become its last row.
		const below = lines[end] ?? "";
		if (!STARTS_BLOCK.test(below) && !below.startsWith(`${gap}>`)) result.push(gap);
		containerWidth = 0;
		at = end - 1;
	}
	return result;
}

export const pipeTables: Rule = {
	summary: ["repaired", "table"],
	find: (page) => replaceParagraphs(page, /\|/, repairTables),
};
