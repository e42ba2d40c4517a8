import { useEffect, useState } from "react";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { maintainLibrary, maintainOnLeaving } from "@/src/actions/library/maintenance";
import { startRecognition } from "@/src/actions/media/recognise";
import { appPresence, watchOwnerInput } from "@/src/device/app-state";
import { mediaDevices } from "@/src/device/media";
import { logAs } from "@/src/logger";
import { createSignal } from "@/src/utils/signal";

const IDLE_MS = 3000;

/** How many clean-ups that began on leaving still run. A PIN waits for them, so the lock says so. */
export const longCleanUps = createSignal(0);

/**
 * Clears deleted words out of the library whenever it has been left alone for a moment. A large
 * file is rewritten only when the owner leaves the app, since nothing can be read meanwhile.
 */
export function useHousekeeping(): void {
	const library = useLibrary();
	useEffect(() => {
		let run = new AbortController();
		let timer: ReturnType<typeof setTimeout> | undefined;
		function stop(): void {
			clearTimeout(timer);
			run.abort();
		}
		function start(maintain: typeof maintainOnLeaving): Promise<void> {
			stop();
			run = new AbortController();
			// What a failure leaves undone is taken up after the next change or launch.
			return maintain(library, run.signal).catch(logAs("Maintenance"));
		}
		async function startOnLeaving(): Promise<void> {
			longCleanUps.set(longCleanUps.get() + 1);
			await start(maintainOnLeaving);
			longCleanUps.set(longCleanUps.get() - 1);
		}
		function startWhenIdle(): void {
			stop();
			timer = setTimeout(() => start(maintainLibrary), IDLE_MS);
		}
		startWhenIdle();
		const watches = [
			library.changes.subscribe(startWhenIdle),
			watchOwnerInput(startWhenIdle),
			appPresence.watch((state) => (state === "away" ? startOnLeaving() : startWhenIdle())),
		];
		return () => {
			stop();
			for (const unwatch of watches) unwatch();
		};
	}, [library]);
}

/** Reading a file needs a decrypted copy of it, so it waits while the app is locked or out of sight. */
export function useRecognition(): void {
	const library = useLibrary();
	const isLocked = useLocked();
	const [isHere, setHere] = useState(true);
	useEffect(() => appPresence.watch((presence) => setHere(presence === "here")), []);
	useEffect(() => {
		if (isHere && !isLocked) return startRecognition(library, mediaDevices);
	}, [library, isHere, isLocked]);
}
