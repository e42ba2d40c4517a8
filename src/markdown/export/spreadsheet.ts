/** A signed amount, such as -5, +3.2%, -$1,200.50 or -1e-3. */
const SIGNED_NUMBER = /^[-+−][$€£¥₹]?\.?\d[\d.,]*(?:e[-+]?\d+)?(?: ?[%€])?$/i;
/** A dash or plus sign alone marks an empty cell and runs nothing. */
const FORMULA = /^\s*(?:[=@＝＠]|[-+－＋](?![-+]*$))/;

/** A call, a link to another program, or a sum: more than "-5 kg", "--force" or "@name". */
const RUNNABLE = /^\s*[=＝].*[^\s=]|[\w.]\s*\(|\|.*!|^\W+[A-Z]{1,2}\d|^[^a-z]+\d\s?[+*/^]\s?\d/i;

export const looksLikeFormula = (cell: string): boolean =>
	FORMULA.test(cell) && !SIGNED_NUMBER.test(cell);

export const canRun = (cell: string): boolean => looksLikeFormula(cell) && RUNNABLE.test(cell);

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
