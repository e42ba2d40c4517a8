import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";
import type { Recogniser } from "./contract";

/** Each of these models reads Latin letters too. */
const SCRIPT_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
	zh: TextRecognitionScript.CHINESE,
	ja: TextRecognitionScript.JAPANESE,
	ko: TextRecognitionScript.KOREAN,
	hi: TextRecognitionScript.DEVANAGARI,
	mr: TextRecognitionScript.DEVANAGARI,
	ne: TextRecognitionScript.DEVANAGARI,
};

export const recogniser: Recogniser = {
	async read({ uri }) {
		// The library would download a web address.
		if (!uri.startsWith("file:")) throw new Error("Only local files are recognised");
		const [language = ""] = Intl.DateTimeFormat().resolvedOptions().locale.split("-");
		return (await TextRecognition.recognize(uri, SCRIPT_BY_LANGUAGE[language])).text.trim();
	},
};
