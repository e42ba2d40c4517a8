import { verbatimMarkdown } from "@/src/markdown/write/escape";
import { firstLineTitle } from "@/src/stores/entries/labels";
import type { Library } from "@/src/stores/library";
import { createEntry, deleteEntry } from "../entries/entries";
import { addTextBlock } from "../notebook/notebook";

// Scanned text is plain, so its stars, hashes and dollars are escaped and read as they were seen.

export function saveScan(library: Library, text: string): Promise<string> {
	const bodyMd = verbatimMarkdown(text);
	return createEntry(library, {
		kind: "answer",
		title: firstLineTitle(bodyMd),
		hasAutoTitle: true,
		bodyMd,
		sourceLabel: "Scanned text",
	});
}

/** Returns the notebook's id. Without one, it starts a notebook named after the text. */
export async function addScanToNotebook(
	library: Library,
	text: string,
	notebookId: string | null,
): Promise<string> {
	const id = notebookId ?? (await createEntry(library, { kind: "notebook" }));
	try {
		await addTextBlock(library, id, verbatimMarkdown(text));
	} catch (error) {
		if (notebookId === null) await deleteEntry(library, id);
		throw error;
	}
	return id;
}
