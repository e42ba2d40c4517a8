import type { PlainFile } from "@/src/types/plain-file";
import { withinTime } from "@/src/utils/async";
import { OwnerError } from "@/src/utils/errors";

export interface PlaybackState {
	playing: boolean;
	positionMs: number;
	finished: boolean;
}

export interface Playback {
	durationMs: number;
	play(): Promise<void>;
	seek(positionMs: number): Promise<void>;
	close(): void;
}

export interface Player {
	/** Loads a file without starting it. Null when it does not play; rejects when it is too slow to say. */
	open(file: PlainFile, onChange?: (state: PlaybackState) => void): Promise<Playback | null>;
}

const LOAD_LIMIT_MS = 15_000;

/** A file's length once it has loaded, or null if it failed to. The player is closed unless it did. */
export async function loadedDurationMs(
	loading: Promise<number | "failed">,
	close: () => void,
): Promise<number | null> {
	const seconds = await withinTime(LOAD_LIMIT_MS, loading);
	if (typeof seconds === "number") return Math.max(0, Math.round(seconds * 1000));
	close();
	// A slow file is not a damaged one, and a recording must not be thrown away for it.
	if (seconds === null) throw new OwnerError("This recording took too long to open");
	return null;
}
