import { router } from "expo-router";
import type { EntrySummary } from "@/src/types/entry";
import { searchHandoff, tagFilter } from "./handoff";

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
