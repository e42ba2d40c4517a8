import { withinTime } from "@/src/utils/within-time";
import { LOAD_LIMIT_MS, type Player } from "./contract";

function measure(audio: HTMLAudioElement): Promise<number | null> {
	return new Promise((resolve) => {
		audio.onerror = () => resolve(null);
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
		const seconds = await withinTime(LOAD_LIMIT_MS, measure(audio));
		if (seconds === null) return null;
		audio.currentTime = 0;
		const report = (): void =>
			onChange?.({
				playing: !audio.paused,
				positionMs: audio.currentTime * 1000,
				finished: audio.ended,
			});
		audio.onplay = audio.onpause = audio.ontimeupdate = report;
		return {
			durationMs: Math.round(seconds * 1000),
			play: () => audio.play(),
			pause: () => audio.pause(),
			async seek(positionMs) {
				audio.currentTime = positionMs / 1000;
			},
			close() {
				audio.onplay = audio.onpause = audio.ontimeupdate = null;
				audio.removeAttribute("src");
				audio.load();
			},
		};
	},
};
