import { useEffect, useSyncExternalStore } from "react";
import { createSignal } from "@/src/utils/signal";

const undrawn = createSignal<string[]>([]);

/** The sources of the diagrams and formulas on the screen that could not be drawn. */
export function useUndrawn(): string[] {
	return useSyncExternalStore(undrawn.subscribe, undrawn.get, undrawn.get);
}

export function useReportUndrawn(source: string): void {
	useEffect(() => {
		undrawn.set([...undrawn.get(), source]);
		return () => undrawn.set(undrawn.get().filter((_, at, all) => at !== all.indexOf(source)));
	}, [source]);
}
