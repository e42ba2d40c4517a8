import { type FixedText, logError } from "@/src/logger";

/** A failure whose message is written for the owner and names the cause. */
export class OwnerError extends Error {}

/** The owner stopped a job. It is never shown. */
export class Cancelled extends Error {}

/** Logs a failure and gives the words to show. Other errors' messages may hold paths or content. */
export function reportFailure<Text extends string>(
	error: unknown,
	fallback: FixedText<Text>,
): string {
	logError<Text>(fallback, error);
	return error instanceof OwnerError ? error.message : fallback;
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
	if (signal?.aborted) throw new Cancelled();
}
