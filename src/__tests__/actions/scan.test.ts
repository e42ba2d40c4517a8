import fc from "fast-check";
import { addScanToNotebook, saveScan } from "@/src/actions/capture/scan";
import { countEntries, getEntry } from "@/src/actions/entries/entries";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { plainText } from "@/src/markdown/reading";
import { unescapedIfVerbatim, verbatimMarkdown } from "@/src/markdown/write/escape";
import { openTestLibrary } from "../support/library";

const RECEIPT = "# of items: 2\n1. Tea *large* $4\n- 2 x_y_ <b> $6\n---";

test("scanned signs read as they were seen, in an entry and in a notebook", async () => {
	const library = await openTestLibrary();
	const entry = await getEntry(library, await saveScan(library, RECEIPT));
	expect(plainText(entry.bodyMd)).toBe(RECEIPT);
	expect(entry.title).toBe("# of items: 2");

	const notebookId = await addScanToNotebook(library, "First", null);
	await addScanToNotebook(library, RECEIPT, notebookId);
	const blocks = await getBlocks(library, notebookId);
	expect(blocks.map(({ text }) => plainText(text))).toEqual(["First", RECEIPT]);
});

test("a failed save leaves no empty notebook behind", async () => {
	const library = await openTestLibrary();
	jest
		.spyOn(library.files, "freeBytes")
		.mockResolvedValueOnce(2 ** 30)
		.mockResolvedValue(0);
	await expect(addScanToNotebook(library, "Text", null)).rejects.toThrow("Not enough storage");
	expect((await countEntries(library)).all).toBe(0);
});

test("any scanned text comes back as it was, and other Markdown keeps its escapes", () => {
	const piece = fc.constantFrom(
		..."*_`#$\\[]()<>|~-&\n\t ab",
		"1. ",
		"&amp;",
		"&#32;",
		"\n\n",
		"    ",
	);
	fc.assert(
		fc.property(fc.string({ unit: piece, maxLength: 30 }), (text) => {
			expect(unescapedIfVerbatim(verbatimMarkdown(text))).toBe(text);
		}),
		{ seed: 3, numRuns: 2000 },
	);
	expect(unescapedIfVerbatim("1\\. Mix", "# Steps\n\n1\\. Mix")).toBe("1\\. Mix");
});
