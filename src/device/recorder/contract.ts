import type { PlainFile } from "@/src/types/plain-file";
import type { Refusal } from "@/src/types/refusal";

export const RECORDING_NAME = "Voice memo";
export const BIT_RATE = 64_000;

export interface Recording {
	elapsedMs(): number;
	stop(): void;
	/** Resolves after `stop`, at the time limit, or when the system ends the recording. */
	finished: Promise<PlainFile>;
}

export interface Recorder {
	/** Asks for permission at first use. */
	start(limitMs: number): Promise<Recording | Refusal>;
	/** The files of ended recordings that were never discarded, as after the app was closed. */
	leftovers(): Promise<PlainFile[]>;
}
