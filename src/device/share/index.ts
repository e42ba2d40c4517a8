import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Share as TextSheet } from "react-native";
import type { PlainFile } from "@/src/types/plain-file";
import type { Share } from "./contract";

export const share: Share = {
	// Android passes the text, two bytes a character and more than once, through a 1 MB buffer.
	maxTextLength: 50_000,
	isAvailable: isAvailableAsync,
	async shareText(text: string): Promise<void> {
		await TextSheet.share({ message: text });
	},
	shareFile: (file: PlainFile): Promise<void> => shareAsync(file.uri, { mimeType: file.mimeType }),
};
