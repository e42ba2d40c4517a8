import { createContext, type ReactNode, use, useEffect, useSyncExternalStore } from "react";
import { type FailedOpening, type Opening, openLibrary } from "@/src/actions/library/open";
import { whileAwake } from "@/src/device/app-state";
import { storage } from "@/src/device/storage";
import { logAs } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import { createSignal } from "@/src/utils/signal";

const LibraryContext = createContext<Library | null>(null);
/** Null while the library is being opened. */
const opening = createSignal<Opening | null>(null);
const upgraded = createSignal<number | null>(null);
/** Android can mount the screens anew while the last library is still replacing its file. */
let closed: Promise<unknown> | undefined;

export function useLibrary(): Library {
	const library = use(LibraryContext);
	if (!library) throw new Error("No library is open");
	return library;
}

/** From 0 to 1 while opening has to upgrade or index the library, and otherwise null. */
export function useUpgradeProgress(): number | null {
	return useSyncExternalStore(upgraded.subscribe, upgraded.get);
}

function openWithProgress(): Promise<Opening> {
	const opened: Promise<Opening> = openLibrary(storage, {
		onProgress(share) {
			if (upgraded.get() === null) void whileAwake(() => opened);
			upgraded.set(share);
		},
	});
	return opened;
}

/**
 * Takes every screen away, runs `whileAway` (which closes the library, if one is open) and opens
 * whatever is then stored. It rejects when `whileAway` does.
 */
export async function reopenLibrary(whileAway?: () => Promise<unknown>): Promise<void> {
	opening.set(null);
	try {
		await closed;
		await whileAway?.();
	} finally {
		opening.set(await openWithProgress());
		upgraded.set(null);
	}
}

interface LibraryProviderProps {
	waiting: ReactNode;
	renderTrouble: (trouble: FailedOpening) => ReactNode;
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
			if (last?.status === "open") closed = last.library.close().catch(logAs("Close the library"));
		};
	}, []);
	if (!state) return waiting;
	if (state.status !== "open") return renderTrouble(state);
	return <LibraryContext value={state.library}>{children}</LibraryContext>;
}
