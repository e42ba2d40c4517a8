import type { Steps } from "@/src/utils/steps";
import { isPause, mapInSteps } from "@/src/utils/steps";
import { looksLikeCode } from "../code-or-prose";
import { mapAroundCode, mapParagraphs } from "../prose";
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
const DRAWN_BORDER = /^\s*\+[-=]{2}/;
const FORMULA_OR_LINK = /\$[^\s$][^$]{0,200}(?<!\s)\$|\\\(.{1,200}?\\\)|\[[^[\]]{1,200}\][([]/g;

/** A table splits its rows before it reads code or formulas, so their pipes need a backslash. */
function escapeInnerPipes(row: string): string {
	return mapAroundCode(row, { code: escapePipes });
}

function fitRow(row: string, columns: number): string {
	const hasLoneBacktick = /\| ` | ` \|/.test(row);
	if (hasLoneBacktick && cellsOf(row).length <= columns) return row;
	const escaped = escapeInnerPipes(row);
	if (cellsOf(escaped).length <= columns) return escaped;
	return escaped.replace(FORMULA_OR_LINK, escapePipes);
}

/** Without a separator row, only lines that could be nothing else are a table. */
function looksLikeTable(all: string[]): boolean {
	const rows = all.slice(0, ROWS_JUDGED);
	const [header = [], ...body] = rows.map((row) => cellsOf(escapeInnerPipes(row)));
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
function* repairTable([first = "", ...rest]: string[]): Steps<string[]> {
	const separator = isSeparator(rest[0]) ? rest.shift() : undefined;
	const marks = cellsOf(separator ?? "");
	const header = fitRow(first, marks.length);
	const named = cellsOf(header).length;
	const body = yield* mapInSteps(rest, (row) => fitRow(row, named));
	const widths = yield* mapInSteps(body, (row) => cellsOf(row).length);
	// A reader drops the cells that have no heading, so the header grows to the widest row.
	const columns = widths.reduce((most, width) => Math.max(most, width), named);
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
		...body,
	];
}

const startsWithPipe = (line: string): boolean => line[leadOf(line).length] === "|";
const hasPipe = (line: string): boolean => escapeInnerPipes(line).search(PIPE) >= 0;
/** Among rows with borders, a sentence may mention a pipe without being one of them. */
const isRowNotSentence = (line: string): boolean =>
	hasPipe(line) && (startsWithPipe(line) || !/[.:。：] ?$/.test(line));

/** The line after the table whose header is at `start`, or `start` when none begins there. */
function* tableEnd(lines: string[], start: number): Steps<number> {
	const header = lines[start] ?? "";
	if (!header.includes("|") || isSeparator(header)) return start;
	const above = lines[start - 1] ?? "";
	const hasSeparator = isSeparator(lines[start + 1]);
	const followsRow = isBordered(header) ? startsWithPipe(above) : above.includes("|");
	const introducesTable = /[:：] ?$/.test(header) && isBordered(lines[start + 1] ?? "");
	const isDrawn = DRAWN_BORDER.test(above) || DRAWN_BORDER.test(lines[start + 1] ?? "");
	if (isDrawn || ((followsRow || introducesTable) && !hasSeparator)) return start;
	const isBorderedRow = hasSeparator ? isRowNotSentence : startsWithPipe;
	const isRow = isBordered(header) ? isBorderedRow : hasPipe;
	const startsNext = (below = ""): boolean => below.includes("---") && isSeparator(below);
	let end = start + (hasSeparator ? 2 : 1);
	while (isRow(lines[end] ?? "") && !startsNext(lines[end + 1])) {
		if (isPause(end++)) yield;
	}
	return hasSeparator || looksLikeTable(lines.slice(start, end)) ? end : start;
}

function* repairTables(lines: string[]): Steps<string[]> {
	const result: string[][] = [];
	let containerWidth = 0;
	for (let at = 0; at < lines.length; at++) {
		const line = lines[at] ?? "";
		if (isPause(at)) yield;
		const end = yield* tableEnd(lines, at);
		if (end === at) {
			containerWidth = CONTAINER.exec(line)?.[0].length ?? containerWidth;
			result.push([line]);
			continue;
		}
		const gap = leadOf(line)
			.replace(/[^\s>]/g, " ")
			.trimEnd();
		// A table may interrupt a paragraph, but not one in a list or quote that it stands outside.
		if (leadOf(line).length < containerWidth) result.push([gap]);
		result.push(yield* repairTable(lines.slice(at, end)));
		// A line of text directly below would become its last row.
		const below = lines[end] ?? "";
		if (!STARTS_BLOCK.test(below) && !below.startsWith(`${gap}>`)) result.push([gap]);
		containerWidth = 0;
		at = end - 1;
	}
	return result.flat();
}

export function repairPipeTables(text: string): Steps<string> {
	return mapParagraphs(text, /\|/, repairTables);
}
