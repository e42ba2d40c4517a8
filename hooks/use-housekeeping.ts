import { useEffect } from "react";
import { useLibrary } from "@/contexts/library";
import { tidyLibrary } from "@/src/actions/tidy";

const IDLE_MS = 3000;

/** Clears deleted words out of the index whenever the library has been left alone for a moment. */
export function useHousekeeping(): void {
	const library = useLibrary();
	useEffect(() => {
		let stop = (): void => undefined;
		function restart(): void {
			stop();
			const run = new AbortController();
			// What a failure leaves undone is taken up after the next change or launch.
			const tidy = (): Promise<void> => tidyLibrary(library, run.signal).catch(() => undefined);
			const timer = setTimeout(tidy, IDLE_MS);
			stop = () => {
				clearTimeout(timer);
				run.abort();
			};
		}
		restart();
		const unsubscribe = library.changes.subscribe(restart);
		return () => {
			stop();
			unsubscribe();
		};
	}, [library]);
}
