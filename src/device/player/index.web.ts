import type { Player } from "./contract";
import { loadedDurationMs } from "./contract";

function measure(audio: HTMLAudioElement): Promise<number | "failed"> {
	return new Promise((resolve) => {
		audio.onerror = () => resolve("failed");
		audio.ondurationchange = () => {
			// A browser's own recordings may state no length until their end has been sought.
			if (Number.isFinite(audio.duration)) resolve(audio.duration);
			else audio.currentTime = Number.MAX_SAFE_INTEGER;
		};
	});
}

export const player: Player = {
	async open({ uri }, onChange) {
		const audio = new Audio(uri);
		const close = (): void => {
			audio.onplay = audio.onpause = audio.ontimeupdate = null;
			audio.removeAttribute("src");
			audio.load();
		};
		const durationMs = await loadedDurationMs(measure(audio), close);
		if (durationMs === null) return null;
		audio.currentTime = 0;
		const report = (): void =>
			onChange?.({
				playing: !audio.paused,
				positionMs: audio.currentTime * 1000,
				finished: audio.ended,
			});
		audio.onplay = audio.onpause = audio.ontimeupdate = report;
		return {
			durationMs,
			play: () => audio.play(),
			async seek(positionMs) {
				audio.currentTime = positionMs / 1000;
			},
			close,
		};
	},
};
