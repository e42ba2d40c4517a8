import type { Speech, Voice } from "@/src/device/speech/contract";

export const NO_VOICE = "No text-to-speech voice installed";

/** Writing that a voice of another language passes over in silence. Kana comes before Han. */
const SCRIPTS: [language: string, letters: RegExp][] = [
	["ja", /[\u3040-\u30ff]/g],
	["ko", /[\uac00-\ud7af]/g],
	["zh", /[\u4e00-\u9fff]/g],
];

function baseLanguage(tag: string): string {
	return tag.replace(/[-_].*/, "").toLowerCase();
}

/** The voices on offer: those of the device's region first, then those of its language. */
export async function listVoices(
	speech: Speech,
	locale: string = new Intl.DateTimeFormat().resolvedOptions().locale,
): Promise<Voice[]> {
	const closeness = ({ language }: Voice): number =>
		Number(baseLanguage(language) === baseLanguage(locale)) +
		Number(locale.startsWith(language.replace("_", "-")));
	const voices = await speech.voices();
	return voices.sort((a, b) => closeness(b) - closeness(a));
}

/** The owner's voice if it is still installed, unless `text` is in a script that it cannot read. */
export function voiceFor(
	text: string,
	voices: Voice[],
	chosenId: string | null,
): Voice | undefined {
	const usual = voices.find(({ id }) => id === chosenId) ?? voices[0];
	const [language] =
		SCRIPTS.find(([, letters]) => (text.match(letters)?.length ?? 0) > text.length / 5) ?? [];
	if (!usual || !language) return usual;
	// A Japanese sentence can consist of Han characters alone.
	if (language === "zh" && baseLanguage(usual.language) === "ja") return usual;
	return [usual, ...voices].find((voice) => baseLanguage(voice.language) === language) ?? usual;
}
