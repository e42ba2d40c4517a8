import { isPause } from "@/src/utils/steps";
import { firstTags, HEADINGS, type Tag } from "./tree";

/** Spans and padding apply to this many columns, so a table cannot grow far beyond its source. */
const MAX_SPANNED_COLUMNS = 40;
/** A table without a header that has a longer cell is a page's layout. */
const MAX_CELL_LENGTH = 1000;
const NODES_JUDGED = 2000;

export const isCell = ({ name }: Tag): boolean => name === "td" || name === "th";

/** The cells among a table's tags, row by row. */
export function rowsAmong(tags: Tag[]): Tag[][] {
	const rows: Tag[][] = [];
	for (const tag of tags) {
		if (tag.name === "tr") rows.push([]);
		else if (isCell(tag)) rows.at(-1)?.push(tag);
	}
	return rows.filter((cells) => cells.length > 0);
}

/** False for a table that only places things on the page. */
export function isDataTable(table: Tag): boolean {
	if (/^(?:presentation|none)$/.test(table.attributes.role ?? "")) return false;
	const tags = firstTags(table, NODES_JUDGED);
	if (tags.some(({ name }) => name === "table")) return false;
	const rows = rowsAmong(tags);
	if (rows[0]?.every((cell) => cell.name === "th")) return true;
	if (rows.length < 2 || rows.every((row) => row.length < 2)) return false;
	if (rows.flat().some((cell) => cell.textLength > MAX_CELL_LENGTH)) return false;
	return !tags.some(({ name }) => name === "pre" || HEADINGS.has(name));
}

/** A pipe table whose header is the first row. A span leaves the cells that it covers empty. */
export class Table {
	private header: string[] | null = null;
	private rules: string[] = [];
	private body: string[] = [];
	/** Joined to the body a few at a time, or all the copying would be left for a single step. */
	private lines: string[] = [];
	private width = 0;
	private row: string[] = [];
	private rowCount = 0;
	private column = 0;
	/** For each column, the row in which a span from above ends. */
	private coveredUntil: number[] = new Array(MAX_SPANNED_COLUMNS).fill(0);

	addCell(cell: Tag, markdown: string): void {
		const { row, rowCount, coveredUntil } = this;
		let { column } = this;
		while ((coveredUntil[column] ?? 0) > rowCount) column++;
		while (row.length < column) row.push("");
		row.push(markdown.replaceAll("|", "\\|").replaceAll("\n", "<br>"));
		if (!this.header) this.rules[column] = ruleFor(cell);
		const end = Math.min(column + spanOf(cell.attributes.colspan), MAX_SPANNED_COLUMNS);
		coveredUntil.fill(rowCount + spanOf(cell.attributes.rowspan), column, end);
		this.column = Math.max(end, column + 1);
	}

	endRow(): void {
		const { row } = this;
		if (row.length === 0) return;
		this.width = Math.max(this.width, row.length);
		const padding = Math.min(this.width, MAX_SPANNED_COLUMNS);
		if (this.header && row.some(Boolean)) this.lines.push(`\n${lineFor(row, padding)}`);
		if (isPause(this.rowCount)) this.body.push(this.lines.splice(0).join(""));
		this.header ??= row;
		this.row = [];
		this.column = 0;
		this.rowCount++;
	}

	finish(): string {
		this.endRow();
		const { header, width } = this;
		const body = this.body.concat(this.lines);
		if (!header || !(body.some(Boolean) || header.some(Boolean))) return "";
		const rules = Array.from({ length: width }, (_, column) => this.rules[column] ?? "---");
		// Strings that are added are copied at their first use: for body and original in one step.
		return [`${lineFor(header, width)}\n${lineFor(rules, width)}`].concat(body).join("");
	}
}

function spanOf(value: string | undefined): number {
	return value ? Math.max(1, Number.parseInt(value, 10) || 1) : 1;
}

function lineFor(cells: string[], width: number): string {
	return `| ${cells.join(" | ")} |${"  |".repeat(Math.max(0, width - cells.length))}`;
}

function ruleFor({ attributes: { align, style } }: Tag): string {
	const side = align ?? style?.match(/text-align:\s*(\w+)/)?.[1];
	if (side === "center") return ":-:";
	return side === "right" ? "--:" : "---";
}
