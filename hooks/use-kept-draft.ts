import { useEffect, useRef } from "react";
import { useLibrary } from "@/contexts/library";
import { keepDraft } from "@/src/actions/entries/drafts";
import { appPresence } from "@/src/device/app-state";
import { logAs } from "@/src/logger";

export const UNSAVED_EDIT = "An edit was not saved";
const WRITE_WITHIN_MS = 500;
/** Each write is of the whole text, so a long one waits longer: 4 seconds for 2 MB. */
const CHARACTERS_PER_MS = 500;

/**
 * Keeps `draft` in the library while it is not null: soon after each change, and at once when the
 * app goes to the background. It returns what removes the draft when the owner discards it.
 */
export function useKeptDraft(id: string, draft: object | null, length: number): () => void {
	const library = useLibrary();
	const due = useRef<{ draft: object | null } | null>(null);

	function write(): void {
		// Save reports a full disk. Until then the text is still on the screen.
		if (due.current) keepDraft(library, id, due.current.draft).catch(logAs("Keep a draft"));
		due.current = null;
	}

	useEffect(() => {
		const isWaiting = due.current !== null;
		due.current = { draft };
		if (!draft) write();
		else if (!isWaiting) setTimeout(write, Math.max(WRITE_WITHIN_MS, length / CHARACTERS_PER_MS));
		return appPresence.watch(write);
	}, [draft]);

	return () => {
		due.current = { draft: null };
		write();
	};
}
