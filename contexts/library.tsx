import { createContext, type ReactNode, use, useEffect, useSyncExternalStore } from "react";
import { type Opening, openLibrary, type Trouble } from "@/src/actions/library/open";
import { storage } from "@/src/device/storage";
import { logAs } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import { createSignal } from "@/src/utils/signal";

const LibraryContext = createContext<Library | null>(null);
/** Null while the library is being opened. */
const opening = createSignal<Opening | null>(null);

export function useLibrary(): Library {
	const library = use(LibraryContext);
	if (!library) throw new Error("No library is open");
	return library;
}

/**
 * Takes every screen away, runs `whileAway` (which closes the library, if one is open) and opens
 * whatever is then stored. It rejects when `whileAway` does.
 */
export async function reopenLibrary(whileAway?: () => Promise<unknown>): Promise<void> {
	opening.set(null);
	try {
		await whileAway?.();
	} finally {
		opening.set(await openLibrary(storage));
	}
}

interface LibraryProviderProps {
	waiting: ReactNode;
	renderTrouble: (trouble: Trouble) => ReactNode;
	children: ReactNode;
}

export function LibraryProvider({
	waiting,
	renderTrouble,
	children,
}: LibraryProviderProps): ReactNode {
	const state = useSyncExternalStore(opening.subscribe, opening.get);
	useEffect(() => {
		// What an earlier run left decrypted goes, whether or not the library opens.
		storage.scratch.sweep().catch(logAs("Sweep at launch"));
		void reopenLibrary();
		return () => {
			const last = opening.get();
			opening.set(null);
			if (last?.status === "open") void last.library.close();
		};
	}, []);
	if (!state) return waiting;
	if (state.status !== "open") return renderTrouble(state.status);
	return <LibraryContext value={state.library}>{children}</LibraryContext>;
}
