import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

/** iOS fires timers from its thread's run loop, which the native queue holds until it is empty. */
const QUEUE_HOLDS_TIMERS = process.env.EXPO_OS === "ios" && "nativeRuntimeScheduler" in globalThis;
/** Waiting for a timer costs the rest of a frame. */
const TIMERS_EVERY_MS = 100;

let timersRanAt = 0;

/**
 * Lets the screen draw and take input between slices of a long job. It waits in React's own queue,
 * since Android runs no timers once the app is left and a hidden tab runs one a second.
 */
export async function yieldToScreen(): Promise<void> {
	if (QUEUE_HOLDS_TIMERS && performance.now() - timersRanAt > TIMERS_EVERY_MS) {
		await new Promise((resolve) => setTimeout(resolve, 0));
		timersRanAt = performance.now();
	}
	await new Promise<void>((resolve) => {
		unstable_scheduleCallback(unstable_LowPriority, () => resolve());
	});
}
