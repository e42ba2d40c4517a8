import { useEffect, useMemo, useState } from "react";
import { runInBackground } from "@/hooks/run-in-background";
import { type Reading, readOpening, readWhole } from "@/src/markdown/reading";

interface ReadingSoFar {
	reading: Reading;
	/** The reading is of the whole of the present text. */
	isWhole: boolean;
	/** The reading is only of the text's start. */
	isOpening: boolean;
}

/** Gives the opening of a long text at once, and the whole of it when that has been parsed. */
export function useReading(markdown: string): ReadingSoFar {
	const opening = useMemo(() => readOpening(markdown), [markdown]);
	const [whole, setWhole] = useState<Reading | null>(null);
	const isShort = opening.document.markdown === markdown;
	useEffect(
		() => (isShort ? undefined : runInBackground(readWhole(markdown), setWhole)),
		[markdown, isShort],
	);
	// After an edit the old text stays until the new one is ready, which keeps the owner's place.
	const reading = isShort ? opening : (whole ?? opening);
	return {
		reading,
		isWhole: reading.document.markdown === markdown,
		isOpening: !isShort && !whole,
	};
}
