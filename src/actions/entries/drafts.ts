import { readDraft, readDraftIds, removeDraft, writeDraft } from "@/src/stores/entries/drafts";
import type { Library } from "@/src/stores/library";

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
