import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

/**
 * Lets the screen draw and take input between slices of a long job. It waits in React's own queue,
 * since Android runs no timers once the app is left and a hidden tab runs one a second.
 */
export function yieldToScreen(): Promise<void> {
	return new Promise((resolve) => {
		unstable_scheduleCallback(unstable_LowPriority, () => resolve());
	});
}
