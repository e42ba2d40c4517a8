import { readSample } from "@/src/__tests__/support/sample-media";

export const TextRecognitionScript = {
	CHINESE: "Chinese",
	DEVANAGARI: "Devanagari",
	JAPANESE: "Japanese",
	KOREAN: "Korean",
};

export default {
	recognize: async (uri: string) => ({ text: readSample(uri).text ?? "", blocks: [] }),
};
