import { createSignal } from "@/src/utils/signal";

const inputs = createSignal(null);

export const watchOwnerInput = inputs.subscribe;

/** For each touch and key. Idle work stops, so the next request finds the database free. */
export function noteOwnerInput(): void {
	inputs.set(null);
}
