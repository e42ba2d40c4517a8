import { useEffect, useState, useSyncExternalStore } from "react";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import {
	createNotebookEditor,
	type NotebookEditor,
	type Typing,
} from "@/src/actions/notebook/editor";
import { appPresence } from "@/src/device/app-state";
import { logAs } from "@/src/logger";

export const RETRY_OFFER_MS = 60_000;

/** The page is gone by the time this can fail, so a toast holds on to what was typed. */
async function leave(editor: NotebookEditor): Promise<void> {
	if (await editor.leave()) return;
	showToast(editor.typing.get().failure ?? "", {
		action: { label: "Save again", onPress: () => leave(editor) },
		durationMs: RETRY_OFFER_MS,
	});
}

/** Saves what is typed after a pause, when the app goes to the background, and on leaving. */
export function useNotebookEditor(entryId: string, isNew: boolean): NotebookEditor {
	const library = useLibrary();
	const [editor] = useState(() => createNotebookEditor(library, entryId, isNew));
	useEffect(() => {
		const stopWatching = appPresence.watch(editor.save);
		return () => {
			stopWatching();
			// With a failure on show, the owner has already been asked and chose to leave.
			const wasAsked = editor.typing.get().failure !== null;
			(wasAsked ? editor.leave() : leave(editor)).catch(logAs("Leave a notebook"));
		};
	}, [editor]);
	return editor;
}

/** Watches one part of the typing, so that a key redraws its own field and not the page. */
export function useTyping<Part>({ typing }: NotebookEditor, pick: (all: Typing) => Part): Part {
	return useSyncExternalStore(typing.subscribe, () => pick(typing.get()));
}
