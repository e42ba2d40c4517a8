import { useEffect, useState, useSyncExternalStore } from "react";
import { useLibrary } from "@/contexts/library";
import { tagFilter } from "@/hooks/navigation";
import type { Listing } from "@/src/actions/entries/listing";
import { TYPING_PAUSE_MS } from "@/src/actions/entries/listing";
import type { Chip } from "@/src/types/entry";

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
export function useListing(): ListingControls {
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
	useEffect(
		() =>
			changes.subscribe((_, kind) => {
				if (kind !== "added") return;
				setTyped("");
				setChip("all");
				clearTag();
				setAdditions((count) => count + 1);
			}),
		[changes],
	);

	return { listing: { query, chip, tag }, typed, setTyped, setChip, clearTag, additions };
}
