import { router } from "expo-router";
import { useState } from "react";
import { showToast } from "@/components/ui/toast";
import { links } from "@/src/device/links";
import { canOpen } from "@/src/markdown/addresses";
import type { SearchHit } from "@/src/search";
import type { EntrySummary } from "@/src/types/entry";
import { reportFailure } from "@/src/utils/errors";
import { createSignal } from "@/src/utils/signal";

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

export function goToLibrary(): void {
	router.dismissTo("/");
}

/** A search as it was typed, and what it found in one entry. */
export interface OpenedResult extends Pick<SearchHit, "query" | "passage"> {
	typed: string;
}

/** From a result, the screen lands on the passage that it showed. */
export function openEntry(
	{ id, kind }: Pick<EntrySummary, "id" | "kind">,
	result?: OpenedResult,
): void {
	searchHandoff.set({ entryId: id, result });
	router.navigate(kind === "notebook" ? `/notebook/${id}` : `/entry/${id}`);
}

export function listTagged(tag: string): void {
	tagFilter.set(tag);
	goToLibrary();
}

// The owner's words pass between screens in memory, because a browser writes routes to disk.

const searchHandoff = createSignal<{ entryId: string; result?: OpenedResult }>({
	entryId: "",
});

/** The tag whose entries the library lists. */
export const tagFilter = createSignal<string | null>(null);

/** The result that led to this entry, unless it was opened another way. */
export function useOpenedResult(entryId: string): OpenedResult | undefined {
	const [handed] = useState(searchHandoff.get);
	return handed.entryId === entryId ? handed.result : undefined;
}

export async function openLink(address: string): Promise<void> {
	if (!canOpen(address)) return;
	try {
		await links.open(new URL(address).href);
	} catch (error) {
		showToast(reportFailure(error, "This link could not be opened"));
	}
}
