import { useEffect, useRef } from "react";
import { useLibrary } from "@/contexts/library";
import { saveReadingPlace } from "@/src/actions/entries/entries";
import { appPresence } from "@/src/device/app-state";
import { logAs } from "@/src/logger";
import { offsetOf, placeAt } from "@/src/markdown/places";
import type { Row } from "@/src/markdown/rows";
import type { Scroller } from "./scroller";

const SAVE_WITHIN_MS = 2000;

interface ReadingPlace {
	entryId: string;
	/** An offset, of which only the first counts. Null until the text is parsed, and after a search. */
	returnTo: number | null;
	rows: Row[];
	scroller: Scroller;
}

/** Returns to where the entry was left. What it gives back is called after each scroll. */
export function useReadingPlace({ entryId, returnTo, rows, scroller }: ReadingPlace): () => void {
	const library = useLibrary();
	const hasReturned = useRef(false);
	const unsaved = useRef<number | null>(null);

	useEffect(() => {
		if (returnTo === null || hasReturned.current) return;
		hasReturned.current = true;
		if (returnTo > 0 && !scroller.hasMoved()) scroller.jumpTo(placeAt(rows, returnTo));
	}, [returnTo, rows, scroller]);

	function save(): void {
		if (unsaved.current === null) return;
		saveReadingPlace(library, entryId, unsaved.current).catch(logAs("Save a reading place"));
		unsaved.current = null;
	}

	useEffect(() => {
		const stopWatching = appPresence.watch(save);
		return () => {
			stopWatching();
			save();
		};
	}, []);

	return () => {
		if (unsaved.current === null) setTimeout(save, SAVE_WITHIN_MS);
		const top = scroller.top();
		unsaved.current = top ? offsetOf(rows, top) : 0;
	};
}
