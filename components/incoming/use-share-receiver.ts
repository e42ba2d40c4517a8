import { useEffect, useState, useSyncExternalStore } from "react";
import { showToast } from "@/components/ui/toast";
import { useWaitingShares } from "@/contexts/incoming-shares";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { openEntry } from "@/hooks/navigation";
import { previewed, useTakeText } from "@/hooks/use-paste";
import { type Receipt, receiveFiles } from "@/src/actions/capture/receive-share";
import type { ReceivedFile, Share } from "@/src/device/incoming/contract";
import { mediaDevices } from "@/src/device/media";
import { reportFailure } from "@/src/utils/errors";

/** What the receiver is doing with the share in hand. */
type Receiving =
	| { step: "routing" }
	| { step: "saving"; count: number; share: number | null; cancel(): void }
	| { step: "reporting"; receipt: Receipt; close(): void };

export const countOfFiles = (count: number): string => (count === 1 ? "1 file" : `${count} files`);

/** Takes waiting shares one at a time, while the app is unlocked and no preview is open. */
export function useShareReceiver(): Receiving | null {
	const library = useLibrary();
	const takeText = useTakeText();
	const waiting = useWaitingShares();
	const [next] = useSyncExternalStore(waiting.subscribe, waiting.get);
	const preview = useSyncExternalStore(previewed.subscribe, previewed.get);
	const [receiving, setReceiving] = useState<Receiving | null>(null);
	const isFree = !useLocked() && !preview && !receiving;

	async function saveFiles(files: ReceivedFile[]): Promise<void> {
		const count = files.length;
		const stop = new AbortController();
		const onProgress = (share: number | null): void =>
			setReceiving({ step: "saving", count, share, cancel: () => stop.abort() });
		onProgress(null);
		const receipt = await receiveFiles(library, mediaDevices, files, {
			signal: stop.signal,
			onProgress,
		});
		const texts = receipt.texts.map((text): Share => ({ kind: "text", text }));
		waiting.set([...texts, ...waiting.get()]);
		if (receipt.notebookId) openEntry({ id: receipt.notebookId, kind: "notebook" });
		if (receipt.refused.length > 0) {
			await new Promise<void>((close) => setReceiving({ step: "reporting", receipt, close }));
		} else if (receipt.saved > 0) {
			showToast(`Saved ${countOfFiles(receipt.saved)}`);
		}
	}

	async function take(share: Share): Promise<void> {
		if (share.kind === "files") return saveFiles(share.files);
		if (share.kind === "text") return takeText({ text: share.text, html: null, isShared: true });
		showToast("The share could not be read. Copy it and use Paste instead.");
	}

	useEffect(() => {
		if (!isFree || !next || waiting.get()[0] !== next) return;
		setReceiving({ step: "routing" });
		waiting.set(waiting.get().slice(1));
		void take(next)
			.catch((error: unknown) => showToast(reportFailure(error, "The share could not be saved")))
			.then(() => setReceiving(null));
	});

	return receiving;
}
