import { addScanToNotebook, saveScan } from "@/src/actions/capture/scan";
import { countEntries, getEntry } from "@/src/actions/entries/entries";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { plainText } from "@/src/markdown/plain-text";
import { openTestLibrary } from "../support/library";

const RECEIPT = "# of items: 2\n1. Tea *large* $4\n- 2 x_y_ <b> $6\n---";

test("scanned signs read as they were seen, in an entry and in a notebook", async () => {
	const library = await openTestLibrary();
	const entry = await getEntry(library, await saveScan(library, RECEIPT));
	expect(plainText(entry.bodyMd)).toBe(RECEIPT);
	expect(entry.title).toMatch(/^# of items: 2/);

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
