import { router } from "expo-router";
import { showToast } from "@/components/ui/toast";
import { openPreview, type PasteRequest } from "@/hooks/use-paste";
import { getDraft, listDrafts } from "@/src/actions/entries/drafts";
import type { Library } from "@/src/stores/library";
import { useOnceInSight } from "./use-once-in-sight";

const OFFER_MS = 15_000;

/** A preview opens again by itself. An edit is offered, and also waits behind its entry's Edit. */
async function recover(library: Library): Promise<void> {
	const drafts = await listDrafts(library);
	const preview = drafts.find(({ entryId }) => !entryId);
	const edit = drafts.find(({ entryId }) => entryId);
	if (preview) {
		const request = await getDraft<PasteRequest>(library, preview.id);
		if (request) openPreview({ ...request, draftId: preview.id });
	} else if (edit) {
		showToast("An edit was not saved", {
			action: { label: "Continue", onPress: () => router.navigate(`/entry/${edit.id}/edit`) },
			durationMs: OFFER_MS,
		});
	}
}

/** Brings back what was unsaved when the app was last closed. */
export function useDraftRecovery(): void {
	useOnceInSight((library) =>
		recover(library).catch(() => showToast("What you had not saved could not be read")),
	);
}
