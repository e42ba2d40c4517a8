import { finish } from "@/src/utils/steps";
import { readWhole } from "./reading";
import { rowText } from "./rows";

/** The text that the reader shows, a row to a line: no markup, link targets or fence languages. */
export function plainText(markdown: string, eachRow = (text: string): string => text): string {
	const { document, rows } = finish(readWhole(markdown));
	return rows.map((row) => eachRow(rowText(row, document.definitions))).join("\n");
}
