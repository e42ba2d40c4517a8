import { Platform } from "react-native";

export const VoiceQuality = { Default: "Default", Enhanced: "Enhanced" };

const installedVoice = (identifier, language, quality = "Default") => ({
	identifier,
	name: identifier.split(".").pop(),
	language,
	quality,
});

/** A speech engine that a test moves forward by hand. */
export const engine = {
	voices: [],
	/** Everything it was asked to say, oldest first. */
	asked: [],
	queue: [],
	install(...voices) {
		this.voices = voices.map((voice) => installedVoice(...voice));
	},
	begin() {
		this.queue[0].onStart();
	},
	finish() {
		this.queue.shift().onDone();
	},
	fail() {
		this.queue.shift().onError(new Error());
	},
	reset() {
		this.install(["com.apple.voice.compact.en-US.Samantha", "en-US"]);
		this.asked = [];
		this.queue = [];
	},
};
engine.reset();

/** As patched. Here a voice's name stands for Android's flag that it needs the network. */
const onDevice = () => engine.voices.filter(({ identifier }) => !identifier.endsWith("-network"));

export const getAvailableVoicesAsync = async () => onDevice();

export function speak(text, options) {
	engine.asked.push({ text, ...options });
	// Android's length limit and iOS's unknown voice both reject a promise that nobody holds.
	if (text.length > 4000) return;
	if (onDevice().some(({ identifier }) => identifier === options.voice)) engine.queue.push(options);
	else if (Platform.OS === "android") queueMicrotask(() => options.onError(new Error()));
}

export async function stop() {
	const stopped = engine.queue.splice(0);
	await null;
	for (const utterance of stopped) utterance.onStopped();
}
