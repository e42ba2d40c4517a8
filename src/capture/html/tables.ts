import { escapeLineStarts } from "@/src/markdown/write/escape";
import { findTag, findTags, HEADINGS, isTag, type Tag } from "./tree";

/** Spans and padding apply to this many columns, so a table cannot grow far beyond its source. */
const MAX_SPANNED_COLUMNS = 40;
/** A table without a header that has a longer cell is a page's layout. */
const MAX_CELL_LENGTH = 1000;

export function rowsOf(table: Tag): Tag[][] {
	const isCell = (tag: Tag): boolean => tag.name === "td" || tag.name === "th";
	return findTags(table, (tag) => tag.name === "tr")
		.map((row) => findTags(row, isCell))
		.filter((cells) => cells.length > 0);
}

/** False for a table that only places things on the page. */
export function isDataTable(table: Tag): boolean {
	if (/^(?:presentation|none)$/.test(table.attributes.role ?? "")) return false;
	if (findTag(table, (tag) => tag.name === "table")) return false;
	const rows = rowsOf(table);
	const cells = rows.flat();
	if (cells.reduce((sum, cell) => sum + cell.textLength, 0) < table.textLength / 2) return false;
	if (rows[0]?.every((cell) => cell.name === "th")) return true;
	if (rows.length < 2 || rows.every((row) => row.length < 2)) return false;
	if (cells.some((cell) => cell.textLength > MAX_CELL_LENGTH)) return false;
	return !findTag(table, (tag) => tag.name === "pre" || HEADINGS.has(tag.name));
}

/** A pipe table whose header is the first row. A span leaves the cells that it covers empty. */
export function tableMarkdown(table: Tag, writeCell: (cell: Tag) => string): string {
	const grid = placeCells(rowsOf(table));
	const texts = grid
		.map((row) => row.map((cell) => (cell ? oneLine(writeCell(cell)) : "")))
		.filter((row, index) => index === 0 || row.some(Boolean));
	const width = texts.reduce((widest, row) => Math.max(widest, row.length), 0);
	if (!texts.some((row) => row.some(Boolean))) return "";

	const [header = [], ...body] = texts;
	const rules = Array.from({ length: width }, (_, column) => ruleFor(grid[0]?.[column]));
	const lines = [
		lineFor(header, width),
		lineFor(rules, width),
		...body.map((row) => lineFor(row, Math.min(width, MAX_SPANNED_COLUMNS))),
	];
	const caption = table.children.filter(isTag).find((tag) => tag.name === "caption");
	const label = caption && writeCell(caption);
	return (label ? `${escapeLineStarts(label)}\n\n` : "") + lines.join("\n");
}

function placeCells(rows: Tag[][]): (Tag | null)[][] {
	const coveredUntil: number[] = new Array(MAX_SPANNED_COLUMNS).fill(0);
	return rows.map((cells, rowIndex) => {
		const row: (Tag | null)[] = [];
		let column = 0;
		for (const cell of cells) {
			while ((coveredUntil[column] ?? 0) > rowIndex) column++;
			while (row.length < column) row.push(null);
			row.push(cell);
			const end = Math.min(column + spanOf(cell.attributes.colspan), MAX_SPANNED_COLUMNS);

			coveredUntil.fill(rowIndex + spanOf(cell.attributes.rowspan), column, end);
			column = Math.max(end, column + 1);
		}
		return row;
	});
}

function spanOf(value: string | undefined): number {
	return value ? Math.max(1, Number.parseInt(value, 10) || 1) : 1;
}

function oneLine(markdown: string): string {
	return markdown.replaceAll("|", "\\|").replaceAll("\n", "<br>");
}

function lineFor(cells: string[], width: number): string {
	return `| ${cells.join(" | ")} |${"  |".repeat(Math.max(0, width - cells.length))}`;
}

function ruleFor(cell: Tag | null | undefined): string {
	const { align, style } = cell?.attributes ?? {};
	const side = align ?? style?.match(/text-align:\s*(\w+)/)?.[1];
	if (side === "center") return ":-:";
	return side === "right" ? "--:" : "---";
}
