import { extractTextFromImage } from "expo-text-extractor";
import type { Recogniser } from "./contract";

/** Apple Vision. Android, where this library is not linked, loads `index.android.ts` instead. */
export const recogniser: Recogniser = {
	async read({ uri }) {
		// The library cuts off "file://" and takes the rest as a path, escapes included.
		const lines = await extractTextFromImage(decodeURIComponent(uri));
		return lines.join("\n").trim();
	},
};
