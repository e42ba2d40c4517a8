import type { MediaDevices } from "@/src/device/media/contract";
import type { Playback, PlaybackState } from "@/src/device/player/contract";
import { logAs } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import { reportFailure, stopIfCancelled } from "@/src/utils/errors";
import { createSignal, type Signal } from "@/src/utils/signal";
import { decryptToScratch, holdFile } from "../media/temporary-files";

interface VoiceState {
	status: "stopped" | "loading" | "playing";
	positionMs: number;
	failure: string | null;
}

/** The decrypted file exists only while it plays: stopping deletes it and keeps the position. */
export interface VoicePlayer {
	state: Signal<VoiceState>;
	play(): Promise<void>;
	stop(): void;
	seek(positionMs: number): Promise<void>;
}

/** One memo plays at a time. */
let stopCurrent: (() => void) | undefined;
let isSilenced = false;

/** Nothing plays during `work`. On iOS, playing would end a recording. */
export async function inSilence<Result>(work: () => Promise<Result>): Promise<Result> {
	stopCurrent?.();
	isSilenced = true;
	try {
		return await work();
	} finally {
		isSilenced = false;
	}
}

export function createVoicePlayer(
	library: Library,
	{ scratch, player }: MediaDevices,
	block: Pick<Block, "filePath" | "fileName" | "mimeType">,
): VoicePlayer {
	const state = createSignal<VoiceState>({ status: "stopped", positionMs: 0, failure: null });
	const update = (change: Partial<VoiceState>): void => state.set({ ...state.get(), ...change });
	let run: AbortController | undefined;
	let playback: Playback | null = null;

	function stop(): void {
		playback = null;
		run?.abort();
		update({ status: "stopped" });
	}

	function follow({ playing, positionMs, finished }: PlaybackState): void {
		if (!playback) return;
		if (finished) {
			stop();
			update({ positionMs: 0 });
		} else if (playing || state.get().status === "playing") {
			// The system pauses it too: for a call, or when headphones are pulled out.
			update({ status: playing ? "playing" : "stopped", positionMs });
		}
	}

	async function start(signal: AbortSignal): Promise<void> {
		const file = await decryptToScratch(library, scratch, block, { signal });
		const discard = holdFile(scratch, file);
		const opened = await player.open(file, follow).catch(logAs("Open a recording"));
		const close = (): Promise<void> => {
			opened?.close();
			return discard();
		};
		if (signal.aborted) return close();
		signal.addEventListener("abort", close);
		if (!opened) throw new Error("The file does not play");
		await opened.seek(state.get().positionMs);
		stopIfCancelled(signal);
		playback = opened;
		await opened.play();
	}

	return {
		state,
		stop,
		async play() {
			if (isSilenced) return update({ failure: "Stop the recording to listen to this" });
			stopCurrent?.();
			stopCurrent = stop;
			run = new AbortController();
			const { signal } = run;
			update({ status: "loading", failure: null });
			try {
				await start(signal);
			} catch (error) {
				if (signal.aborted) return;
				stop();
				update({ failure: reportFailure(error, "This recording could not be played") });
			}
		},
		async seek(positionMs) {
			update({ positionMs });
			await playback?.seek(positionMs);
		},
	};
}
