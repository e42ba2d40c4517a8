import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { withinTime } from "@/src/utils/within-time";
import { LOAD_LIMIT_MS, type Player } from "./contract";

export const player: Player = {
	async open({ uri }, onChange) {
		// Otherwise iOS ends the audio session just after a pause, and with it any new recording.
		const native = createAudioPlayer(
			{ uri },
			{ updateInterval: 250, keepAudioSessionActive: true },
		);
		const loaded = new Promise<number | null>((resolve) => {
			native.addListener("playbackStatusUpdate", (status) => {
				if (status.error) resolve(null);
				else if (status.isLoaded) resolve(status.duration);
				onChange?.({
					playing: status.playing,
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

		const seconds = await withinTime(LOAD_LIMIT_MS, loaded);
		if (seconds === null) {
			close();
			return null;
		}
		return {
			durationMs: Math.max(0, Math.round(seconds * 1000)),
			async play() {
				await setAudioModeAsync({ playsInSilentMode: true });
				native.play();
			},
			pause: () => native.pause(),
			seek: (positionMs) => native.seekTo(positionMs / 1000),
			close,
		};
	},
};
