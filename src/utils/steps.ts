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
