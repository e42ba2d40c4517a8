import type { Page } from "@playwright/test";

const VOICES = [
	{ voiceURI: "cloud", name: "Cloud", lang: "en-GB", localService: false, default: true },
	{ voiceURI: "fern", name: "Fern", lang: "en-GB", localService: true, default: false },
	{ voiceURI: "moss", name: "Moss", lang: "en-US", localService: true, default: false },
];

/** Gives the page a voice that starts each utterance at once and ends it when the test says so. */
export async function installVoice(page: Page, voices = VOICES) {
	await page.addInitScript((installed) => {
		const engine = Object.assign(new EventTarget(), {
			said: [],
			current: null,
			getVoices: () => installed,
			speak(utterance) {
				const { text, rate, voice } = utterance;
				engine.said.push({ text, rate, voice: voice.name });
				engine.current = utterance;
				setTimeout(() => utterance.onstart());
			},
			cancel() {
				const utterance = engine.current;
				engine.current = null;
				setTimeout(() => utterance?.onerror({ error: "interrupted" }));
			},
			finish() {
				const utterance = engine.current;
				engine.current = null;
				utterance.onend();
			},
		});
		Object.defineProperty(window, "speechSynthesis", { value: engine });
		window.SpeechSynthesisUtterance = class {
			constructor(text) {
				this.text = text;
			}
		};
	}, voices);
	return {
		said: () => page.evaluate(() => speechSynthesis.said),
		isSpeaking: () => page.evaluate(() => speechSynthesis.current !== null),
		finishSentence: () => page.evaluate(() => speechSynthesis.finish()),
	};
}
