import type { Steps } from "@/src/utils/steps";

const ITEMS_PER_STEP = 100;

/** Whether a loop has come far enough to offer the screen a turn. */
export const isPause = (count: number): boolean => count % ITEMS_PER_STEP === ITEMS_PER_STEP - 1;

export function* mapInSteps<Item, Result>(
	items: Item[],
	convert: (item: Item, at: number) => Result,
): Steps<Result[]> {
	const results: Result[] = [];
	for (const item of items) {
		if (isPause(results.length)) yield;
		results.push(convert(item, results.length));
	}
	return results;
}
