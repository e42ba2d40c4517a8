import { stopIfCancelled } from "./errors";
import { yieldToScreen } from "./pause";

const FRAME_MS = 12;

/** Work that yields wherever it may be paused. */
export type Steps<Result> = Generator<void, Result>;

export function finish<Result>(steps: Steps<Result>): Result {
	let step = steps.next();
	while (!step.done) step = steps.next();
	return step.value;
}

/** Lets the screen draw whenever the work has taken most of a frame. */
export async function finishBetweenFrames<Result>(
	steps: Steps<Result>,
	signal?: AbortSignal,
): Promise<Result> {
	let resumedAt = Date.now();
	let step = steps.next();
	while (!step.done) {
		if (Date.now() - resumedAt > FRAME_MS) {
			await yieldToScreen();
			stopIfCancelled(signal);
			resumedAt = Date.now();
		}
		step = steps.next();
	}
	return step.value;
}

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
