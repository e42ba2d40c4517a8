import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { Paths } from "expo-file-system";
import { Platform } from "react-native";

interface Held {
	text?: string;
	html?: string;
	url?: string;
	/** Base64. */
	image?: string;
}

/** What the phone's clipboard holds, and whether the owner denies the iOS paste prompt. */
export const pasteboard: { held: Held; denied: boolean } = { held: {}, denied: false };

export const StringFormat = { PLAIN_TEXT: "plainText", HTML: "html" };

export async function hasStringAsync() {
	return pasteboard.held.text !== undefined || pasteboard.held.html !== undefined;
}

export async function getStringAsync(options: { preferredFormat?: string } = {}) {
	const { text = "", html } = pasteboard.denied ? ({} as Held) : pasteboard.held;
	if (options.preferredFormat !== StringFormat.HTML) return text;
	const escaped = text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
	return html ?? (Platform.OS === "android" ? escaped : text);
}

export async function hasImageAsync() {
	return pasteboard.held.image !== undefined;
}

export async function hasUrlAsync() {
	if (Platform.OS !== "ios") throw new Error("hasUrlAsync is not available on Android");
	return pasteboard.held.url !== undefined;
}

export async function getUrlAsync() {
	return pasteboard.denied ? null : (pasteboard.held.url ?? null);
}

export async function setStringAsync(text: string) {
	if (Platform.OS === "android" && text.length * 2 > 1024 * 1024) {
		throw new Error("android.os.TransactionTooLargeException");
	}
	pasteboard.held = { text };
	return true;
}

export async function setImageAsync(image: string) {
	pasteboard.held = { image };
	if (Platform.OS !== "android") return;
	const folder = join(fileURLToPath(Paths.cache.uri), ".clipboard");
	rmSync(folder, { recursive: true, force: true });
	mkdirSync(folder, { recursive: true });
	writeFileSync(join(folder, "copied.jpeg"), image, "base64");
}
