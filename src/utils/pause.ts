/** Lets the screen draw and take input between slices of a long job. */
export function yieldToScreen(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}
