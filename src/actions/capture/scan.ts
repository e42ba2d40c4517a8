import { titleOf } from "@/src/markdown/title";
import { verbatimMarkdown } from "@/src/markdown/write/verbatim";
import type { Library } from "@/src/stores/library";
import { createEntry, deleteEntry } from "../entries/entries";
import { addTextBlock } from "../notebook/notebook";

// Scanned text is plain, so its stars, hashes and dollars are escaped and read as they were seen.

const firstLineOf = (text: string): string =>
	titleOf(verbatimMarkdown(/\S.*/.exec(text)?.[0] ?? ""));

export function saveScan(library: Library, text: string): Promise<string> {
	return createEntry(library, {
		kind: "answer",
		title: firstLineOf(text),
		hasAutoTitle: true,
		bodyMd: verbatimMarkdown(text),
		sourceLabel: "Scanned text",
	});
}

/** Returns the notebook's id. Without one, it starts a notebook named after the text. */
export async function addScanToNotebook(
	library: Library,
	text: string,
	notebookId: string | null,
): Promise<string> {
	const id =
		notebookId ?? (await createEntry(library, { kind: "notebook", title: firstLineOf(text) }));
	try {
		await addTextBlock(library, id, verbatimMarkdown(text));
	} catch (error) {
		if (notebookId === null) await deleteEntry(library, id);
		throw error;
	}
	return id;
}
