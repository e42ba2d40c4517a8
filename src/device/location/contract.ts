import type { Refusal } from "@/src/types/refusal";
import type { Coordinates } from "@/src/utils/coordinates";

export const FIX_LIMIT_MS = 15_000;

export interface Locator {
	/** Asks for permission at first use. Null when no fix comes in time. */
	current(): Promise<Coordinates | Refusal | null>;
}
