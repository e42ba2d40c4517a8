import { type Rule, replaceInProse } from "../rule";
import { cellsOf, isSeparator, leadOf } from "../table-rows";

const SPACED_ROW = /\|[ \t]?\n[ \t]{0,12}\n(?=( {0,12}\|.*))/g;
const FLAT_SEPARATOR = /\| ?(\|(?: ?:?-{3,99}:? ?\|){2,99}) ?\|/;
const BUTTON =
	/\|\n{1,3} {0,12}(?:Export to Sheets|Copy table|Download CSV|In Google (?:Tabellen|Sheets) exportieren|Exporter vers Sheets|Exportar a Hojas de cálculo|Exportar para as Planilhas|导出到 Google 表格|Google スプレッドシートにエクスポート) ?(?:\n{1,2}|$)/g;

/** Closes up a table that has a blank line after each of its rows. */
export const spacedRows: Rule = {
	summary: ["fixed", "the spacing"],
	find(page) {
		const { text } = page;
		let tableEnd = -1;
		return replaceInProse(page, SPACED_ROW, ({ 0: gap, 1: row = "", index }) => {
			const end = index + gap.length + row.length;
			const isHeader = /^\s{1,24}\|[ :]*-{3}/.test(text.slice(end, end + 40));
			if (!isSeparator(row) && (index > tableEnd || isHeader)) return gap;
			tableEnd = end;
			return "|\n";
		});
	},
};

/** Parts the rows of a table whose line breaks became spaces. */
export const flatTables: Rule = {
	summary: ["repaired", "table"],
	find: (page) =>
		replaceInProse(page, /^[ \t>]{0,12}\|.{0,9000}$/gm, ([line]) => {
			if (!line.includes("---")) return line;
			const columns = cellsOf(FLAT_SEPARATOR.exec(line)?.[1] ?? "").length;
			const cells = columns > 0 ? cellsOf(line) : [];
			// One more cell, an empty one, stands between each row and the next.
			const isEven = cells.every((cell, at) => at % (columns + 1) < columns || !cell.trim());
			if (cells.length <= columns * 2 || !isEven || !isSeparator(`|${cells[columns + 1]}|`))
				return line;
			const rows: string[] = [];
			for (let at = 0; at < cells.length; at += columns + 1) {
				rows.push(`${leadOf(line)}|${cells.slice(at, at + columns).join("|")}|`);
			}
			return rows.join("\n");
		}),
};

/** Drops the button that a chat app shows under a table. */
export const tableButtons: Rule = {
	summary: ["removed", "table button"],
	clutter: BUTTON,
	find: (page) => replaceInProse(page, BUTTON, ([found]) => (found.endsWith("\n") ? "|\n\n" : "|")),
};
