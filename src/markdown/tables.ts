import type { Token } from "markdown-it";

export type Alignment = "left" | "center" | "right" | null;

export interface Table {
	alignments: Alignment[];
	/** The Markdown of each row, the header first, without list indent or quote marks. */
	lines: string[];
}

function splitRow(line: string): string[] {
	const cells = line.includes("\\|")
		? line.split(/(?<!\\)\|/).map((cell) => cell.replaceAll("\\|", "|"))
		: line.split("|");
	if (cells[0] === "") cells.shift();
	if (cells.at(-1) === "") cells.pop();
	return cells.map((cell) => cell.trim());
}

function alignmentOf(dashes: string): Alignment {
	if (dashes.endsWith(":")) return dashes.startsWith(":") ? "center" : "right";
	return dashes.startsWith(":") ? "left" : null;
}

export function readTable([header = "", separator = "", ...rows]: string[]): Table {
	return { alignments: splitRow(separator).map(alignmentOf), lines: [header, ...rows] };
}

/** What the parser's `table` token holds. */
export const tableOf = ({ meta }: Token): Table => meta?.table as Table;

/** The inline Markdown of a row's cells, one for each column, with `\|` read as a pipe. */
export function cellsOf(table: Table, line: string): string[] {
	const cells = splitRow(line);
	return table.alignments.map((_, column) => cells[column] ?? "");
}
