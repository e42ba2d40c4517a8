import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { Player } from "./contract";
import { loadedDurationMs } from "./contract";

export const player: Player = {
	async open({ uri }, onChange) {
		// Otherwise iOS ends the audio session just after a pause, and with it any new recording.
		const native = createAudioPlayer(
			{ uri },
			{ updateInterval: 250, keepAudioSessionActive: true },
		);
		const loaded = new Promise<number | "failed">((resolve) => {
			native.addListener("playbackStatusUpdate", (status) => {
				if (status.error) resolve("failed");
				else if (status.isLoaded) resolve(status.duration);
				onChange?.({
					// While it seeks, iOS is waiting to play.
					playing: status.playing || status.timeControlStatus.startsWith("waiting"),
					positionMs: status.currentTime * 1000,
					finished: status.didJustFinish,
				});
			});
			if (native.isLoaded) resolve(native.duration);
		});
		const close = (): void => {
			native.pause();
			native.remove();
			native.release();
		};

		const durationMs = await loadedDurationMs(loaded, close);
		if (durationMs === null) return null;
		return {
			durationMs,
			async play() {
				await setAudioModeAsync({ playsInSilentMode: true });
				native.play();
			},
			seek: (positionMs) => native.seekTo(positionMs / 1000),
			close,
		};
	},
};
