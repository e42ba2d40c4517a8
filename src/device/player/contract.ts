import type { PlainFile } from "@/src/types/plain-file";

export const LOAD_LIMIT_MS = 15_000;

export interface PlaybackState {
	playing: boolean;
	positionMs: number;
	finished: boolean;
}

export interface Playback {
	durationMs: number;
	play(): Promise<void>;
	pause(): void;
	seek(positionMs: number): Promise<void>;
	close(): void;
}

export interface Player {
	/** Loads a file without starting it. Null when it does not play. */
	open(file: PlainFile, onChange?: (state: PlaybackState) => void): Promise<Playback | null>;
}
