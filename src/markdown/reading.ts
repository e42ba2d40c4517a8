import { finish, type Steps } from "@/src/utils/steps";
import { type MarkdownDocument, readDocument } from "./blocks";
import { type Row, readRows, rowText } from "./rows";
import { WINDOW_SIZE } from "./windows";

/** A text made ready to draw. */
export interface Reading {
	document: MarkdownDocument;
	rows: Row[];
}

export function* readWhole(markdown: string): Steps<Reading> {
	const document = yield* readDocument(markdown);
	return { document, rows: yield* readRows(document) };
}

/** Enough for the first screen, in a time that does not depend on the text's length. */
export function readOpening(markdown: string): Reading {
	const opening = markdown.slice(0, WINDOW_SIZE);
	// Half an embedded image would show as thousands of stray characters.
	const shown = opening === markdown ? opening : opening.replace(/\]\(data:[^)(]*$/, "]()");
	return finish(readWhole(shown));
}

/** The text that the reader shows, a row to a line: no markup, link targets or fence languages. */
export function plainText(markdown: string, eachRow = (text: string): string => text): string {
	const { document, rows } = finish(readWhole(markdown));
	return rows.map((row) => eachRow(rowText(row, document.definitions))).join("\n");
}
