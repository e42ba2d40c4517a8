import { useEffect, useMemo, useState } from "react";
import { type Reading, readOpening, readWhole } from "@/src/markdown/reading";
import { runInBackground } from "./run-in-background";

/** Gives the opening of a long text at once, and the whole of it when that has been parsed. */
export function useReading(markdown: string): { reading: Reading; isWhole: boolean } {
	const opening = useMemo(() => readOpening(markdown), [markdown]);
	const [whole, setWhole] = useState<Reading | null>(null);
	const isShort = opening.document.markdown === markdown;
	useEffect(
		() => (isShort ? undefined : runInBackground(readWhole(markdown), setWhole)),
		[markdown, isShort],
	);
	// After an edit the old text stays until the new one is ready, which keeps the owner's place.
	const reading = isShort ? opening : (whole ?? opening);
	return { reading, isWhole: reading.document.markdown === markdown };
}
