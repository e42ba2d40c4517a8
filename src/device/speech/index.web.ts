import type { Speech } from "./contract";

const VOICE_LOADING_MS = 1500;

/** Browsers load their voices after the first request, and say nothing when there are none. */
function voicesLoaded(): Promise<unknown> {
	return new Promise((resolve) => {
		speechSynthesis.addEventListener("voiceschanged", resolve, { once: true });
		setTimeout(resolve, VOICE_LOADING_MS);
	});
}

function localVoices(): SpeechSynthesisVoice[] {
	return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

export const speech: Speech = {
	async voices() {
		if (localVoices().length === 0) await voicesLoaded();
		return localVoices()
			.sort((a, b) => Number(b.default) - Number(a.default))
			.map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, language: lang }));
	},

	speak({ text, voiceId, rate, onStart, onEnd }) {
		const voice = localVoices().find(({ voiceURI }) => voiceURI === voiceId);
		// Left to choose, the browser might send the text to a network voice.
		if (!voice) return onEnd("failed");
		const utterance = new SpeechSynthesisUtterance(text);
		utterance.voice = voice;
		utterance.lang = voice.lang;
		utterance.rate = rate;
		utterance.onstart = onStart;
		utterance.onend = () => onEnd("done");
		utterance.onerror = ({ error }) =>
			onEnd(error === "canceled" || error === "interrupted" ? "stopped" : "failed");
		speechSynthesis.speak(utterance);
	},

	stop() {
		speechSynthesis.cancel();
	},
};
