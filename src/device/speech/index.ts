import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";
import type { Speech } from "./contract";

/** Android lists aliases beside its real voices; iOS lists novelty voices beside the natural ones. */
const PREFERRED_VOICE = /-local$|^com\.apple\.(voice|ttsbundle)\./;

function merit({ identifier, quality }: ExpoSpeech.Voice): number {
	const enhanced = quality === ExpoSpeech.VoiceQuality.Enhanced;
	return (PREFERRED_VOICE.test(identifier) ? 2 : 0) + (enhanced ? 1 : 0);
}

/** Above normal speed, iOS's scale climbs about three times as fast as the speech should. */
function engineRate(rate: number): number {
	return Platform.OS === "ios" && rate > 1 ? 1 + (rate - 1) / 3 : rate;
}

export const speech: Speech = {
	async voices() {
		// As patched, Android lists and uses only the voices that need no network.
		const installed = await ExpoSpeech.getAvailableVoicesAsync();
		return installed
			.sort((a, b) => merit(b) - merit(a))
			.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
	},

	speak({ text, voiceId, rate, onStart, onEnd }) {
		ExpoSpeech.speak(text, {
			voice: voiceId,
			rate: engineRate(rate),
			// The synthesiser's own session plays with the ring switch off, as a listener expects.
			useApplicationAudioSession: false,
			onStart,
			onDone: () => onEnd("done"),
			onStopped: () => onEnd("stopped"),
			onError: () => onEnd("failed"),
		});
	},

	stop() {
		void ExpoSpeech.stop();
	},
};
