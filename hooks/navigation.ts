import { router } from "expo-router";
import { useState } from "react";
import type { EntrySummary } from "@/src/types/entry";
import { createSignal } from "@/src/utils/signal";

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

export function goToLibrary(): void {
	router.dismissTo("/");
}

/** With a query, the screen lands on its first match. */
export function openEntry({ id, kind }: Pick<EntrySummary, "id" | "kind">, query = ""): void {
	searchHandoff.set({ entryId: id, query });
	router.navigate(kind === "notebook" ? `/notebook/${id}` : `/entry/${id}`);
}

export function listTagged(tag: string): void {
	tagFilter.set(tag);
	goToLibrary();
}

// The owner's words pass between screens in memory, because a browser writes routes to disk.

export const searchHandoff = createSignal({ entryId: "", query: "" });

/** The tag whose entries the library lists. */
export const tagFilter = createSignal<string | null>(null);

/** The search that led to this entry, or "" when it was opened another way. */
export function useOpeningQuery(entryId: string): string {
	const [handed] = useState(searchHandoff.get);
	return handed.entryId === entryId ? handed.query : "";
}
