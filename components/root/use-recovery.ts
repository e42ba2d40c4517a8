import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { UNSAVED_EDIT } from "@/hooks/use-kept-draft";
import { openPreview, type PasteRequest } from "@/hooks/use-paste";
import { getDraft, listDrafts } from "@/src/actions/entries/drafts";
import { recoverPicture, recoverRecordings } from "@/src/actions/notebook/recording";
import { mediaDevices } from "@/src/device/media";
import { pickers } from "@/src/device/pickers";
import { recorder } from "@/src/device/recorder";
import { logError } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import { messageFor, reportFailure } from "@/src/utils/errors";

/** Runs once, when the library is first unlocked, so that what it shows is seen. */
function useOnceInSight(work: (library: Library) => Promise<void>): void {
	const library = useLibrary();
	const locked = useLocked();
	const started = useRef(false);
	useEffect(() => {
		if (locked || started.current) return;
		started.current = true;
		void work(library);
	}, [library, locked, work]);
}

const TOAST_MS = 15_000;

/** A preview opens again by itself. An edit is offered, and also waits behind its entry's Edit. */
async function recoverDrafts(library: Library): Promise<void> {
	const drafts = await listDrafts(library);
	const preview = drafts.find(({ entryId }) => !entryId);
	const edit = drafts.find(({ entryId }) => entryId);
	if (preview) {
		const request = await getDraft<PasteRequest>(library, preview.id);
		if (request) openPreview({ ...request, draftId: preview.id });
	} else if (edit) {
		showToast(UNSAVED_EDIT, {
			action: { label: "Continue", onPress: () => router.navigate(`/entry/${edit.id}/edit`) },
			durationMs: TOAST_MS,
		});
	}
}

/** Brings back what was unsaved when the app was last closed. */
export function useDraftRecovery(): void {
	useOnceInSight((library) =>
		recoverDrafts(library).catch((error) =>
			showToast(reportFailure(error, "What you had not saved could not be read")),
		),
	);
}

const NOTICES = {
	saved: "An interrupted recording was saved to its notebook",
	lost: "A recording was cut short when the app closed and could not be kept",
};

async function recoverMedia(library: Library): Promise<void> {
	try {
		const outcome = await recoverRecordings(library, mediaDevices, recorder);
		if (outcome) showToast(NOTICES[outcome]);
		if (await recoverPicture(library, mediaDevices, pickers)) {
			showToast("Your photo was saved in a new notebook");
		}
	} catch (error) {
		logError("Recover a recording or photo", error);
		showToast(`An interrupted recording or photo was not saved. ${messageFor(error)}`);
	}
}

export function useMediaRecovery(): void {
	useOnceInSight(recoverMedia);
}
