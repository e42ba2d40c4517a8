/** A signed amount, such as -5, +3.2%, -$1,200.50 or -1e-3. */
const SIGNED_NUMBER = /^[-+−][$€£¥₹]?\.?\d[\d.,]*(?:e[-+]?\d+)?(?: ?[%€])?$/i;
/** A dash or plus sign alone marks an empty cell and runs nothing. */
const FORMULA = /^\s*(?:[=@＝＠]|[-+－＋](?![-+]*$))/;

/** An apostrophe makes a spreadsheet keep as text what it would otherwise run. */
function inert(cell: string): string {
	if (SIGNED_NUMBER.test(cell)) return cell.replace("−", "-");
	return FORMULA.test(cell) ? `'${cell}` : cell;
}

function delimited(
	rows: string[][],
	separator: string,
	needsQuotes: RegExp,
	lineEnd: string,
): string {
	const field = (cell: string): string =>
		needsQuotes.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
	return rows.map((cells) => cells.map(inert).map(field).join(separator)).join(lineEnd);
}

export function toTsv(rows: string[][]): string {
	return delimited(rows, "\t", /^"|[\t\r\n]/, "\n");
}

/** RFC 4180, behind the byte order mark without which Excel does not read UTF-8. */
export function toCsv(rows: string[][]): string {
	return `\ufeff${delimited(rows, ",", /[",;\t\r\n]/, "\r\n")}\r\n`;
}
