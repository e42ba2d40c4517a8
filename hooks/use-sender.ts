import { useRef } from "react";
import { announce, showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { copyParcel } from "@/src/actions/copy-and-share/copy";
import { type Parcel, prepareParcel } from "@/src/actions/copy-and-share/parcel";
import { shareParcel } from "@/src/actions/copy-and-share/share";
import { clipboard } from "@/src/device/clipboard";
import { haptics } from "@/src/device/haptics";
import { mediaDevices } from "@/src/device/media";
import { scratch } from "@/src/device/scratch";
import { share } from "@/src/device/share";
import type { Choice, Output } from "@/src/markdown/outputs/output";
import type { Library } from "@/src/stores/library";
import { Cancelled, reportFailure } from "@/src/utils/errors";
import { createSignal } from "@/src/utils/signal";

/** Android's text sheet reports success before it is on screen, so a second tap could open another. */
const DOUBLE_TAP_MS = 700;

const ACTIVITIES: Partial<Record<Output["kind"], string>> = {
	recognised: "Recognising text",
	entry: "Recognising text",
	workedOut: "Reading the text",
};

interface Preparation {
	title: string;
	activity: string;
	/** From 0 to 1, once it is known. */
	share: number | null;
	job: AbortController;
}

/** The Copy or Share that is being prepared. It outlives the row or menu that started it. */
export const preparation = createSignal<Preparation | null>(null);

let isSharing = false;

async function prepare(library: Library, title: string, output: Output): Promise<Parcel> {
	// The last tap wins, so a slow Copy never overwrites a later one.
	preparation.get()?.job.abort();
	const job = new AbortController();
	const activity = ACTIVITIES[output.kind] ?? "Preparing the file";
	const onProgress = (done: number | null): void => {
		if (!job.signal.aborted) preparation.set({ title, activity, share: done, job });
	};
	onProgress(null);
	try {
		return await prepareParcel(library, mediaDevices, output, { signal: job.signal, onProgress });
	} finally {
		if (preparation.get()?.job === job) preparation.set(null);
	}
}

async function copy(library: Library, { label, output }: Choice): Promise<void> {
	const parcel = await prepare(library, label, output());
	await copyParcel({ clipboard, scratch }, parcel);
	haptics.success();
	announce("file" in parcel ? "Copied the picture" : label.replace("Copy", "Copied"));
}

async function openSheet(library: Library, { label, output }: Choice): Promise<void> {
	isSharing = true;
	try {
		await shareParcel({ share, scratch }, await prepare(library, label, output()));
	} finally {
		isSharing = false;
	}
}

async function send(library: Library, choice: Choice): Promise<boolean> {
	try {
		await (choice.verb === "copy" ? copy : openSheet)(library, choice);
		return true;
	} catch (error) {
		if (!(error instanceof Cancelled))
			showToast(reportFailure(error, `Could not ${choice.verb}. Try again.`));
		return false;
	}
}

/** Carries out a choice with all its feedback. It never rejects, and resolves to whether it worked. */
export function useSender(): (choice: Choice) => Promise<boolean> {
	const library = useLibrary();
	const lastShare = useRef({ label: "", at: 0 });
	return async (choice: Choice): Promise<boolean> => {
		if (choice.verb === "share") {
			const { label, at } = lastShare.current;
			if (isSharing || (label === choice.label && performance.now() - at < DOUBLE_TAP_MS))
				return false;
			lastShare.current = { label: choice.label, at: performance.now() };
		}
		return send(library, choice);
	};
}
