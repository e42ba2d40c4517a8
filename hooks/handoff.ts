import { useState } from "react";
import { createSignal } from "@/src/utils/signal";

// The owner's words pass between screens in memory, because a browser writes routes to disk.

export const searchHandoff = createSignal({ entryId: "", query: "" });

/** The tag whose entries the library lists. */
export const tagFilter = createSignal<string | null>(null);

/** The search that led to this entry, or "" when it was opened another way. */
export function useOpeningQuery(entryId: string): string {
	const [handed] = useState(searchHandoff.get);
	return handed.entryId === entryId ? handed.query : "";
}
