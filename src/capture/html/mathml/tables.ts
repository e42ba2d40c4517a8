import { findTag, hasClass, isTag, lineOf, type Tag } from "../tree";

/** By the brackets around a table. */
const MATRICES = new Map([
	["", "matrix"],
	["()", "pmatrix"],
	["[]", "bmatrix"],
	["\\{\\}", "Bmatrix"],
	["||", "vmatrix"],
	["\\|\\|", "Vmatrix"],
]);

/** KaTeX centres a numbered equation between empty cells. */
function isPadding(cell: Tag): boolean {
	const isMarked = cell.attributes.width === "50%" || hasClass(cell, /mtr-glue|mml-eqn-num/);
	return isMarked && lineOf(cell) === "";
}

function cellsOf(row: Tag): Tag[] {
	const cells = row.children.filter(isTag).filter((cell) => !isPadding(cell));
	// An equation's number comes first in the markup and last on the page.
	return row.name === "mlabeledtr" ? [...cells.slice(1), ...cells.slice(0, 1)] : cells;
}

/** An attribute's value for each row or column. The last one stands for the rest. */
function valuesOf(list: string, count: number): string[] {
	const values = list.trim().split(/\s+/);
	return Array.from({ length: count }, (_, at) => values[at] ?? values.at(-1) ?? "");
}

function tagOf(label: string): string {
	const number = /^\\text\{\(([^{}]+)\)\}$/.exec(label)?.[1];
	return number ? `\\tag{${number}}` : `\\qquad ${label}`;
}

export function bracketed(tex: string, open: string, close: string): string {
	return open || close ? `\\left${open || "."} ${tex} \\right${close || "."}` : tex;
}

interface Surroundings {
	open?: string;
	close?: string;
	/** The sides that have a rule, as an `menclose` names them. */
	frame?: string;
}

export function tableToTex(
	table: Tag,
	cellToTex: (cell: Tag) => string,
	{ open = "", close = "", frame = "" }: Surroundings = {},
): string {
	const { columnalign = "center", columnlines = "", rowlines = "", width } = table.attributes;
	const rows = table.children.filter(isTag).map((row) => cellsOf(row).map(cellToTex));
	const [equation, label] = rows[0] ?? [];
	if (width === "100%" && label && rows.flat().length === 2) return `${equation} ${tagOf(label)}`;

	const count = rows.reduce((most, row) => Math.max(most, row.length), 1);
	const rule = (lines: string, between: number, before: string, after: string): boolean[] => [
		frame.includes(before),
		...valuesOf(lines, between - 1).map((line) => /solid|dashed/.test(line)),
		frame.includes(after),
	];
	const bars = rule(columnlines, count, "left", "right").map((on) => (on ? "|" : ""));
	const rules = rule(rowlines, rows.length, "top", "bottom").map((on) => (on ? "\\hline " : ""));
	const columns = valuesOf(columnalign, count)
		.map((align, at) => bars[at] + (/^[lr]/.exec(align)?.[0] ?? "c"))
		.concat(bars.slice(-1))
		.join("");
	// After a row's end, a bracket or star would be read as its option.
	const lines = rows.map((cells, at) => rules[at] + cells.join(" & ").replace(/^[[*]/, "{}$&"));
	const body = [...lines, ...rules.slice(-1).filter(Boolean)].join(" \\\\ ");
	const within = (name: string, option = ""): string =>
		`\\begin{${name}}${option} ${body} \\end{${name}}`;

	if (findTag(table, (cell) => hasClass(cell, /mml-eqn-num/), 2)) {
		return within(count > 1 ? "align" : rows.length > 1 ? "gather" : "equation");
	}
	if (!rules.some(Boolean)) {
		const matrix = /^c+$/.test(columns) && MATRICES.get(open + close);
		const isScript = table.parent?.attributes.scriptlevel === "1";
		if (matrix === "matrix" && isScript && count === 1) return `\\substack{${body}}`;
		if (matrix) return within(matrix);
		if (open + close === "\\{" && open && /^ll?$/.test(columns)) return within("cases");
		if (/^(?:rl)+r?$/.test(columns)) return bracketed(within("aligned"), open, close);
	}
	return bracketed(within("array", `{${columns}}`), open, close);
}
