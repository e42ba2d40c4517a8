import { looksLikeCode } from "../code-or-prose";
import { codeSpans, mapParagraphs, replaceInProse } from "../prose";

const LEAD = /^[ \t>]*(?:(?:[-*+]|\d{1,9}[.)]) +(?=\|))?/;
const SEPARATOR = /^[|+]?(?=[^|+]*[-–—=])[-–—=:|+ \t]*$/;
const SOUND_SEPARATOR_CELL = /^\s*:?-+:?\s*$/;
const STARTS_BLOCK = /^[ \t>]*(?:$|#{1,6} |[-*+] |\d{1,9}[.)] |-{3}|\*{3})/;
const PIPE = /(?<!\\)\|/g;

const leadOf = (line: string): string => LEAD.exec(line)?.[0] ?? "";
const bodyOf = (line: string): string => line.slice(leadOf(line).length).trimEnd();
const isBordered = (line: string): boolean => /^\|.*\|$/.test(bodyOf(line));
const isSeparator = (line = ""): boolean => line.includes("|") && SEPARATOR.test(bodyOf(line));

function cellsOf(line: string): string[] {
	const cells = bodyOf(line).split(PIPE);
	return cells.slice(cells[0] === "" ? 1 : 0, cells.at(-1) === "" ? -1 : undefined);
}

export const tableRow = (cells: string[]): string => `| ${cells.join(" | ")} |`;
export const separatorRow = (columns: number): string => tableRow(Array(columns).fill("---"));

/** A table splits its rows before it reads code or formulas, so their pipes need a backslash. */
function escapeInnerPipes(row: string): string {
	let escaped = "";
	let copied = 0;
	for (const { start, end } of codeSpans(row)) {
		escaped += row.slice(copied, start) + row.slice(start, end).replace(PIPE, "\\|");
		copied = end;
	}
	return escaped + row.slice(copied);
}

function fitRow(row: string, columns: number): string {
	if (cellsOf(row).length <= columns) return row;
	const escaped = escapeInnerPipes(row);
	if (cellsOf(escaped).length <= columns) return escaped;
	return escaped.replace(/\$[^\s$][^$]{0,200}(?<!\s)\$|\\\(.{1,200}?\\\)/g, (formula) =>
		formula.replace(PIPE, "\\|"),
	);
}

/** Without a separator row, only lines that could be nothing else are a table. */
function looksLikeTable(rows: string[]): boolean {
	const [header = [], ...body] = rows.map((row) => cellsOf(escapeInnerPipes(row)));
	if (header.length < 2 || body.length === 0) return false;
	// The bars of |x| + |y| leave an operator where a heading would be.
	if (header.some((cell) => /^\s*[-+=<>≤≥×·](?:\s|$)/.test(cell))) return false;
	if (rows.every(isBordered)) return header.length === body[0]?.length;
	const isHeading = (cell: string): boolean =>
		/^\s*(?:\*\*)?[^\sa-z$./-].{0,40}$/.test(cell) && !looksLikeCode(cell);
	return (
		body.length > 1 && header.every(isHeading) && body.every((row) => row.length === header.length)
	);
}

/** `rows` starts with the header, and holds the separator if there is one. */
function repairTable([first = "", ...rest]: string[]): string[] {
	const separator = isSeparator(rest[0]) ? rest.shift() : undefined;
	const marks = cellsOf(separator ?? "");
	const header = fitRow(first, marks.length);
	const named = cellsOf(header).length;
	const body = rest.map((row) => fitRow(row, named));
	// A reader drops the cells that have no heading, so the header grows to the widest row.
	const columns = body.reduce((most, row) => Math.max(most, cellsOf(row).length), named);
	const lead = leadOf(header);
	const widened = [
		...cellsOf(header).map((cell) => cell.trim()),
		...Array(columns - named).fill(""),
	];
	const isSound =
		marks.length === columns && marks.every((mark) => SOUND_SEPARATOR_CELL.test(mark));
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

/** The line after the table whose header is at `start`, or `start` when none begins there. */
function tableEnd(lines: string[], start: number): number {
	const header = lines[start] ?? "";
	if (!header.includes("|") || isSeparator(header)) return start;
	const hasSeparator = isSeparator(lines[start + 1]);
	// Under a row or the border of a drawing, a line is no header unless a separator says so.
	const above = lines[start - 1] ?? "";
	const follows = isBordered(header) ? isBordered(above) : above.includes("|");
	if (!hasSeparator && (follows || /^\s*[+|][-=]{2}/.test(above))) return start;
	const needsBorder = isBordered(header) && !hasSeparator;
	const isRow = (line = ""): boolean =>
		needsBorder ? isBordered(line) : escapeInnerPipes(line).search(PIPE) >= 0;
	let end = start + (hasSeparator ? 2 : 1);
	while (isRow(lines[end]) && !isSeparator(lines[end + 1])) end++;
	return hasSeparator || looksLikeTable(lines.slice(start, end)) ? end : start;
}

function repairTables(lines: string[]): string[] {
	const result: string[][] = [];
	let inContainer = false;
	for (let at = 0; at < lines.length; at++) {
		const line = lines[at] ?? "";
		const end = tableEnd(lines, at);
		if (end === at) {
			inContainer ||= /^\s*(?:>|[-*+] |\d{1,9}[.)] )/.test(line);
			result.push([line]);
			continue;
		}
		const gap = leadOf(line)
			.replace(/[^\s>]/g, " ")
			.trimEnd();
		// A table may interrupt a paragraph, but not one in a list or quote that it stands outside.
		if (inContainer && !leadOf(line)) result.push([gap]);
		result.push(repairTable(lines.slice(at, end)));
		// A line of text directly below would become its last row.
		if (!STARTS_BLOCK.test(lines[end] ?? "")) result.push([gap]);
		inContainer = false;
		at = end - 1;
	}
	return result.flat();
}

export function repairPipeTables(text: string): string {
	return text.includes("|") ? mapParagraphs(text, repairTables) : text;
}

/** Closes up a table that has a blank line after each of its rows. */
export function joinSpacedRows(text: string): string {
	let isInTable = false;
	let expected = -1;
	return replaceInProse(text, /\|[ \t]?\n\n(?=(\|.*))/g, ({ 0: gap, 1: row = "", index }) => {
		const end = index + gap.length + row.length;
		const isHeader = /^\n\n?\|[ :]*-[-|: ]*(?:\n|$)/.test(text.slice(end, end + 400));
		isInTable =
			isSeparator(row) || (isInTable && index + 2 >= expected && index <= expected && !isHeader);
		expected = end;
		return isInTable ? "|\n" : gap;
	});
}

/** Drops the button that a chat app shows under a table. */
export function dropTableButtons(text: string): string {
	const button =
		/\|\n{1,3}(?:Export to Sheets|Copy table|Download CSV|In Google (?:Tabellen|Sheets) exportieren|Exporter vers Sheets|Exportar a Hojas de cálculo|Exportar para as Planilhas|导出到 Google 表格|Google スプレッドシートにエクスポート) ?(?:\n{1,2}|$)/g;
	return replaceInProse(text, button, ([found]) => (found.endsWith("\n") ? "|\n\n" : "|"));
}
