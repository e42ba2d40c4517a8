import { useEffect, useRef } from "react";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import type { Library } from "@/src/stores/library";

/** Runs once, when the library is first unlocked, so that what it shows is seen. */
export function useOnceInSight(work: (library: Library) => Promise<void>): void {
	const library = useLibrary();
	const locked = useLocked();
	const started = useRef(false);
	useEffect(() => {
		if (locked || started.current) return;
		started.current = true;
		void work(library);
	}, [library, locked, work]);
}
