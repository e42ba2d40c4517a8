import type { Steps } from "@/src/utils/steps";
import { isPause, mapInSteps } from "@/src/utils/steps";
import { looksLikeCode } from "../code-or-prose";
import { mapParagraphs, replaceInProse } from "../prose";
import { tableRow } from "../table-rows";

const LONGEST_HEADING = 80;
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

function tableEnd(rows: string[][], start: number): number {
	const header = rows[start] ?? [];
	// A sheet's title is a row with only its first cell filled.
	const followsRow = rows[start - 1]?.slice(1).some((cell) => cell !== "");
	if (followsRow || !isHeader(header)) return start;
	// A row may have lost its empty last cells, but one that starts with a tab must be whole.
	const isRow = (cells: string[] = []): boolean =>
		cells.length === header.length
			? header.length > 2 || cells[0] !== ""
			: cells.length > 1 && cells.length < header.length && cells[0] !== "";
	let end = start + 1;
	while (isRow(rows[end])) end++;
	const isRagged = (rows[end]?.length ?? 0) > 1;
	const body = rows.slice(start + 1, end);
	const hasWholeRow = body.some((row) => row.length === header.length);
	// With no first cell at all, the tabs are the indentation of code.
	const isIndented = header[0] === "" && body.every(([first]) => first === "");
	return hasWholeRow && !isRagged && !isIndented ? end : start;
}

/** A spreadsheet puts a cell that has several lines between quotes. */
function joinQuotedCells(lines: string[]): string[] {
	return lines
		.join("\n")
		.replace(/(?<=\t)"([^"\t\n]{0,500}\n[^"\t]{0,2000})"(?=\t|\n|$)/g, (_, cell) =>
			cell.replaceAll("\n", "<br>"),
		)
		.split("\n");
}

function* convertTables(written: string[]): Steps<string[]> {
	const lines = joinQuotedCells(written);
	// Some apps end every row with a tab.
	const endInTabs = lines.every((line) => !line.includes("\t") || line.endsWith("\t"));
	const rows = yield* mapInSteps(lines, (line) =>
		(endInTabs ? line.replace(/\t$/, "") : line).split("\t"),
	);
	const result: string[] = [];
	for (let at = 0; at < lines.length; at++) {
		if (isPause(at)) yield;
		const end = tableEnd(rows, at);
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
	return result.some((line, at) => line !== lines[at]) ? result : written;
}

export function* tabsToTables(text: string): Steps<string> {
	if (!text.includes("\t")) return text;
	const closedUp = yield* replaceInProse(text, ABOVE_EMPTY_ROW, ([, row = ""]) => row);
	return yield* mapParagraphs(closedUp, /\t/, convertTables);
}
