/** A signed amount, such as -5, +3.2%, -$1,200.50 or -1e-3. */
const SIGNED_NUMBER = /^[-+−][$€£¥₹]?\.?\d[\d.,]*(?:e[-+]?\d+)?(?: ?[%€])?$/i;
/** A dash or plus sign alone marks an empty cell and runs nothing. */
const FORMULA = /^\s*(?:[=@＝＠]|[-+－＋](?![-+]*$))/;

/** What a spreadsheet could compute: more than "-5 kg", "--force (optional)" or "@name". */
const RUNNABLE = [
	/^\s*[=＝].*[\w"]/,
	// A call. After a space, brackets are an aside unless they hold a text, a reference or a call.
	/^\s*[^\s@＠].*[a-z]\d*(?:\(|\s+\([^()]*(?:["(:]|[a-z]\$?\d))/i,
	/^\W+[A-Z][A-Z\d.]*\s*\(/,
	// A link to another program.
	/\|[^|]*!/,
	// A reference, or a sum.
	/^\W+[A-Z]{1,3}\$?\d+\s*(?:$|[-+*/^&:=<>])/,
	/^\W+\d[\d.,%)]*\s*[-+*/^&](?:[^A-Za-z]|[A-Z]{1,3}\d)+$/,
];

export const looksLikeFormula = (cell: string): boolean =>
	FORMULA.test(cell) && !SIGNED_NUMBER.test(cell);

export const canRun = (cell: string): boolean =>
	looksLikeFormula(cell) && RUNNABLE.some((pattern) => pattern.test(cell));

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
