import { accessSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { pasteboard } from "expo-clipboard";
import { Platform } from "react-native";

const BINDER_BYTES = 1024 * 1024;

const standIn = {
	sinceBoot: () => performance.now(),

	async copyTextAndHtml(text: string, html: string) {
		if (Platform.OS === "android" && (text.length + html.length) * 2 > BINDER_BYTES) {
			throw new Error("android.os.TransactionTooLargeException");
		}
		pasteboard.held = { text, html };
	},

	async syncToDisk(uri: string) {
		accessSync(fileURLToPath(uri));
	},
};

export const deviceExtras = () => standIn;
