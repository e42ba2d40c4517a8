import type { Speech, Voice } from "@/src/device/speech/contract";

export const NO_VOICE = "No text-to-speech voice installed";

/**
 * Writing that a voice of another language passes over in silence, with the languages that use it,
 * the likeliest first. Kana comes before Han.
 */
const SCRIPTS: [languages: string, letters: RegExp][] = [
	["ja", /[\u3040-\u30ff]/g],
	["ko", /[\uac00-\ud7af]/g],
	["zh cmn yue ja", /[\u4e00-\u9fff]/g],
	["ru uk bg sr be mk kk", /[\u0400-\u04ff]/g],
	["ar fa ur", /[\u0600-\u06ff]/g],
	["hi mr ne", /[\u0900-\u0963]/g],
	["he iw", /[\u05d0-\u05ea]/g],
	["bn", /[\u0980-\u09ff]/g],
	["pa", /[\u0a00-\u0a7f]/g],
	["gu", /[\u0a80-\u0aff]/g],
	["ta", /[\u0b80-\u0bff]/g],
	["te", /[\u0c00-\u0c7f]/g],
	["kn", /[\u0c80-\u0cff]/g],
	["ml", /[\u0d00-\u0d7f]/g],
	["th", /[\u0e00-\u0e7f]/g],
	// Single letters are a formula's.
	["el", /[\u0386-\u03ce](?=[\u0386-\u03ce]{2})/g],
];

/** Letters that tell a language from the likeliest one of its script. */
const OWN_LETTERS: [language: string, letters: RegExp][] = [
	["uk", /[іїєґ]/],
	["ur", /[ٹڈڑںے]/],
	["fa", /[پچژگکی]/],
	["ja", /[\u3040-\u30fa]/],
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
	const script = SCRIPTS.find(
		([, letters]) => (text.match(letters)?.length ?? 0) > text.length / 5,
	);
	if (!usual || !script) return usual;
	const languages = script[0].split(" ");
	if (languages.includes(baseLanguage(usual.language))) return usual;
	const [named] = OWN_LETTERS.find(([, letters]) => letters.test(text)) ?? [];
	const [fitting] = [named, ...languages].flatMap((language) =>
		voices.filter((voice) => baseLanguage(voice.language) === language),
	);
	return fitting ?? usual;
}
