import { readDraft, readDraftIds, removeDraft, writeDraft } from "@/src/stores/entries/drafts";
import type { Library } from "@/src/stores/library";
import { requireFit } from "@/src/utils/text-limit";
import { reviseEntry } from "./entries";

// Unsaved work is kept in the encrypted library, so that it outlives the app being killed.

/** With null, the draft is removed. */
export function keepDraft({ db }: Library, id: string, draft: object | null): Promise<void> {
	return draft ? writeDraft(db, id, draft) : removeDraft(db, id);
}

export function getDraft<Draft>({ db }: Library, id: string): Promise<Draft | null> {
	return readDraft(db, id);
}

export function listDrafts({ db }: Library): ReturnType<typeof readDraftIds> {
	return readDraftIds(db);
}

export interface Edit {
	text: string;
	/** For a link card, its text when the edit began. A fetch may add the page below that. */
	cardText: string | null;
}

/** Saves the edit, and keeps below it what a fetch has brought in the meantime. */
export function editBody(library: Library, id: string, { text, cardText }: Edit): Promise<void> {
	return reviseEntry(library, id, ({ bodyMd: current }) => {
		requireFit("An entry", text, current);
		const kept = cardText !== null && current.startsWith(cardText) ? cardText.length : 0;
		const arrived = cardText === null ? "" : current.slice(kept).replace(/^\n+/, "");
		return { bodyMd: [text, arrived].filter(Boolean).join("\n\n") };
	});
}
