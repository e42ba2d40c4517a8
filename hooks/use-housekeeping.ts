import { useEffect } from "react";
import { useLibrary } from "@/contexts/library";
import { SMALL_FILE_BYTES, tidyLibrary } from "@/src/actions/tidy";
import { appPresence } from "@/src/device/app-state";

const IDLE_MS = 3000;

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
		function tidy(mostBytes?: number): void {
			stop();
			run = new AbortController();
			// What a failure leaves undone is taken up after the next change or launch.
			tidyLibrary(library, run.signal, mostBytes).catch(() => undefined);
		}
		function tidyWhenIdle(): void {
			stop();
			timer = setTimeout(() => tidy(SMALL_FILE_BYTES), IDLE_MS);
		}
		tidyWhenIdle();
		const unsubscribe = library.changes.subscribe(tidyWhenIdle);
		const unwatch = appPresence.watch((state) => (state === "away" ? tidy() : tidyWhenIdle()));
		return () => {
			stop();
			unsubscribe();
			unwatch();
		};
	}, [library]);
}
