import type { PlainFile } from "@/src/types/plain-file";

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
