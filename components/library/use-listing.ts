import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { useLibrary } from "@/contexts/library";
import { tagFilter } from "@/hooks/navigation";
import type { Listing } from "@/src/actions/entries/listing";
import type { Chip } from "@/src/types/entry";

export const TYPING_PAUSE_MS = 250;

export interface ListingControls {
	listing: Listing;
	typed: string;
	setTyped(text: string): void;
	setChip(chip: Chip): void;
	clearTag(): void;
	/** Goes up with each new entry, for which the list starts again from its top. */
	additions: number;
}

function clearTag(): void {
	tagFilter.set(null);
}

/** The home screen's search text and filters. The query follows the typing after a pause. */
export function useListing(entryCount: number | undefined): ListingControls {
	const { changes } = useLibrary();
	const [typed, setTyped] = useState("");
	const [query, setQuery] = useState("");
	const [chip, setChip] = useState<Chip>("all");
	const tag = useSyncExternalStore(tagFilter.subscribe, tagFilter.get);

	useEffect(() => {
		const timer = setTimeout(() => setQuery(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
		return () => clearTimeout(timer);
	}, [typed]);

	// Choosing a tag lists all its entries, whatever was searched for before.
	useEffect(
		() =>
			tagFilter.subscribe(() => {
				if (tagFilter.get() === null) return;
				setTyped("");
				setChip("all");
			}),
		[],
	);

	// What was just added must be in sight when the owner comes back.
	const [additions, setAdditions] = useState(0);
	const lastCount = useRef(entryCount);
	// The count comes some time after the change, and a search begun since then is newer still.
	const hasTypedSince = useRef(false);
	useEffect(
		() =>
			changes.subscribe(() => {
				hasTypedSince.current = false;
			}),
		[changes],
	);
	useEffect(() => {
		const grew = (entryCount ?? 0) > (lastCount.current ?? Number.POSITIVE_INFINITY);
		lastCount.current = entryCount;
		if (!grew || hasTypedSince.current) return;
		setTyped("");
		setChip("all");
		clearTag();
		setAdditions((count) => count + 1);
	}, [entryCount]);

	function type(text: string): void {
		hasTypedSince.current = true;
		setTyped(text);
	}

	return { listing: { query, chip, tag }, typed, setTyped: type, setChip, clearTag, additions };
}
