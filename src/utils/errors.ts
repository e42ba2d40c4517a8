import { type FixedText, logError } from "@/src/logger";

/** A failure whose message is written for the owner and names the cause. */
export class OwnerError extends Error {}

/** The owner stopped a job. It is never shown. */
export class Cancelled extends Error {}

/** The words to show for a failure. Other errors' messages may hold paths or content. */
export function messageFor(error: unknown, fallback = ""): string {
	return error instanceof OwnerError ? error.message : fallback;
}

/** Logs a failure where it is caught, and gives the words to show. */
export function reportFailure<Text extends string>(
	error: unknown,
	fallback: FixedText<Text>,
): string {
	logError<Text>(fallback, error);
	return messageFor(error, fallback);
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
	if (signal?.aborted) throw new Cancelled();
}
