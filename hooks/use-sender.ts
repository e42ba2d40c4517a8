import { useEffect, useRef, useState } from "react";
import { announce, showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { entryFormats } from "@/src/actions/copy-and-share/entry-formats";
import type { Format } from "@/src/actions/copy-and-share/format";
import { send } from "@/src/actions/copy-and-share/send";
import { clipboard } from "@/src/device/clipboard";
import { haptics } from "@/src/device/haptics";
import { mediaDevices } from "@/src/device/media";
import { share } from "@/src/device/share";
import type { Library } from "@/src/stores/library";
import { Cancelled, reportFailure } from "@/src/utils/errors";
import { createSignal } from "@/src/utils/signal";

/** Android's text sheet reports success before it is on screen, so a second tap could open another. */
const DOUBLE_TAP_MS = 700;
const TICK_MS = 2000;
const FAILURES = {
	Copy: "Could not copy. Try again.",
	Share: "Could not share. Try again.",
} as const;

interface Preparation {
	format: Format;
	/** From 0 to 1, once it is known. */
	share: number | null;
	job: AbortController;
}

interface Sender {
	/** Never rejects. */
	send(format: Format): Promise<void>;
	/** True for two seconds after a copy has worked. */
	isCopied: boolean;
}

/** The Copy or Share that is being prepared. It outlives the row or menu that started it. */
export const preparation = createSignal<Preparation | null>(null);

let isSharing = false;

async function sendWithFeedback(
	library: Library,
	format: Format,
	onCopied: (message: string) => void,
): Promise<void> {
	// The last tap wins, so a slow Copy never overwrites a later one.
	preparation.get()?.job.abort();
	const job = new AbortController();
	function onProgress(done: number | null): void {
		if (!job.signal.aborted) preparation.set({ format, share: done, job });
	}
	function hideProgress(): void {
		if (preparation.get()?.job === job) preparation.set(null);
	}
	onProgress(null);
	try {
		const devices = { ...mediaDevices, clipboard, share };
		const sent = await send(
			format,
			{ library, devices, job: { signal: job.signal, onProgress } },
			hideProgress,
		);
		if (format.verb === "Share") return;
		haptics.success();
		onCopied(`Copied ${"file" in sent ? "the picture" : format.what}`);
	} catch (error) {
		hideProgress();
		if (!(error instanceof Cancelled)) showToast(reportFailure(error, FAILURES[format.verb]));
	}
}

/** Sends formats with all their feedback. Where no icon can turn into a tick, `confirm` is a toast. */
export function useSender(confirm: (message: string) => void = announce): Sender {
	const library = useLibrary();
	const lastShare = useRef({ what: "", at: 0 });
	const [copies, setCopies] = useState(0);
	useEffect(() => {
		if (copies === 0) return;
		const timer = setTimeout(() => setCopies(0), TICK_MS);
		return () => clearTimeout(timer);
	}, [copies]);

	function onCopied(message: string): void {
		confirm(message);
		setCopies((count) => count + 1);
	}

	return {
		isCopied: copies > 0,
		async send(format: Format): Promise<void> {
			if (format.verb === "Copy") return sendWithFeedback(library, format, onCopied);
			const { what, at } = lastShare.current;
			if (isSharing || (what === format.what && performance.now() - at < DOUBLE_TAP_MS)) return;
			lastShare.current = { what: format.what, at: performance.now() };
			isSharing = true;
			await sendWithFeedback(library, format, onCopied);
			isSharing = false;
		},
	};
}

interface EntrySending {
	copyAll(entryId: string): Promise<void>;
	shareEntry(entryId: string): Promise<void>;
	/** True for two seconds after `copyAll` has worked. */
	isCopied: boolean;
}

/** Copy and Share for a whole entry, as one Markdown document. Neither rejects. */
export function useEntrySending(): EntrySending {
	const { send, isCopied } = useSender();
	return {
		isCopied,
		copyAll: (entryId: string): Promise<void> => send(entryFormats(entryId)[0]),
		shareEntry: (entryId: string): Promise<void> => send(entryFormats(entryId)[1]),
	};
}
