import type { Steps } from "@/src/utils/steps";
import { isPause, mapInSteps } from "@/src/utils/steps";
import { looksLikeCode } from "../code-or-prose";
import { eachMatch, type Rule, replaceInProse, replaceParagraphs } from "../rule";
import { isSeparator, tableRow } from "../table-rows";

const LONGEST_HEADING = 80;
const QUOTED_CELL = /\t"([^"\t\n]{0,500}\n[^"\t]{0,2000})"(?=\t|\n|$)/g;
const ABOVE_EMPTY_ROW = /^(\S[^\t\n]*\t.*\n)\t{1,99}\n(?=\S[^\t\n]*\t)/gm;

/** Tabs also indent code and line up forms, lists and comments; a table has headings. */
function isHeader(cells: string[]): boolean {
	const [corner = "", ...others] = cells;
	const isHeading = (cell: string): boolean =>
		cell.length <= LONGEST_HEADING && !/^(?:#|\/\/|;) |^=|[;{,]$|\w{4}[.!]$| .* .*[.!]$/.test(cell);
	return (
		others.length > (corner ? 0 : 1) &&
		others.every((cell) => cell.trim() && isHeading(cell)) &&
		isHeading(corner) &&
		!/^(?:[-*+•]|\d+[.)]|\w[.)])$|:$/.test(corner.trim()) &&
		!looksLikeCode(corner)
	);
}

function* tableEnd(rows: string[][], start: number): Steps<number> {
	const header = rows[start] ?? [];
	// A sheet's title is a row with only its first cell filled.
	const followsRow = rows[start - 1]?.slice(1).some((cell) => cell !== "");
	if (followsRow || !isHeader(header)) return start;
	// Beside pipes, tabs only line up the columns.
	if (/^ *\||\t *\||\| *\t/.test(header.join("\t"))) return start;
	// A row may have lost its empty last cells, but one that starts with a tab must be whole.
	const isRow = (cells: string[] = []): boolean =>
		cells.length === header.length
			? header.length > 2 || cells[0] !== ""
			: cells.length > 1 && cells.length < header.length && cells[0] !== "";
	let end = start + 1;
	let hasWholeRow = false;
	// With no first cell at all, the tabs are the indentation of code.
	let isIndented = header[0] === "";
	for (; isRow(rows[end]); end++) {
		if (isPause(end)) yield;
		hasWholeRow ||= rows[end]?.length === header.length;
		isIndented &&= rows[end]?.[0] === "";
	}
	const isRagged = (rows[end]?.length ?? 0) > 1;
	return hasWholeRow && !isRagged && !isIndented ? end : start;
}

/** A spreadsheet puts a cell that has several lines between quotes. */
function* joinQuotedCells(lines: string[]): Steps<string[]> {
	const text = lines.join("\n");
	let [joined, copied] = ["", 0];
	yield* eachMatch(text, QUOTED_CELL, ({ 0: whole, 1: cell = "", index }) => {
		joined += `${text.slice(copied, index)}\t${cell.replaceAll("\n", "<br>")}`;
		copied = index + whole.length;
	});
	return copied === 0 ? lines : (joined + text.slice(copied)).split("\n");
}

function* convertTables(written: string[]): Steps<string[]> {
	if (written.slice(0, 50).some((line) => isSeparator(line))) return written;
	const lines = yield* joinQuotedCells(written);
	// Some apps end every row with a tab.
	const endings = yield* mapInSteps(lines, (line) => !line.includes("\t") || line.endsWith("\t"));
	const endInTabs = !endings.includes(false);
	const rows = yield* mapInSteps(lines, (line) =>
		(endInTabs ? line.replace(/\t$/, "") : line).split("\t"),
	);
	const result: string[] = [];
	for (let at = 0; at < lines.length; at++) {
		if (isPause(at)) yield;
		const end = yield* tableEnd(rows, at);
		if (end === at) {
			result.push(lines[at] ?? "");
			continue;
		}
		const indent = /^ */.exec(lines[at] ?? "")?.[0];
		if (at > 0) result.push("");
		yield* mapInSteps(rows.slice(at, end), (cells, row) => {
			result.push(indent + tableRow(cells.map((cell) => cell.trim().replace(/\\?\|/g, "\\|"))));
			if (row === 0) result.push(indent + tableRow(cells.map(() => "---")));
		});
		if (end < lines.length) result.push("");
		at = end - 1;
	}
	return result.length > lines.length ? result : written;
}

export const emptyTabRows: Rule = {
	summary: ["fixed", "the spacing"],
	*find(page) {
		if (!page.text.includes("\t\n")) return [];
		return yield* replaceInProse(page, ABOVE_EMPTY_ROW, ([, row = ""]) => row);
	},
};

export const tabTables: Rule = {
	summary: ["repaired", "table"],
	find: (page) => replaceParagraphs(page, /\t/, convertTables),
};
