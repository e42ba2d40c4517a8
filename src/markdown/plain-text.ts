import { readWhole } from "./reading";
import { rowText } from "./rows";
import { finish, type Steps } from "./steps";

/** `plainText` in short steps, for `finishBetweenFrames`. */
export function* readPlainText(markdown: string): Steps<string> {
	const { document, rows } = yield* readWhole(markdown);
	const texts: string[] = [];
	for (const row of rows) {
		texts.push(rowText(row, document.definitions));
		yield;
	}
	return texts.join("\n");
}

/** The text that the reader shows, a row to a line: no markup, link targets or fence languages. */
export function plainText(markdown: string): string {
	return finish(readPlainText(markdown));
}
