import {
	getStringAsync,
	getUrlAsync,
	hasImageAsync,
	hasStringAsync,
	hasUrlAsync,
	StringFormat,
	setImageAsync,
	setStringAsync,
} from "expo-clipboard";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import { deviceExtras } from "../device-extras";
import type { Clipboard, ClipboardContent } from "./contract";

/** iOS says without asking that it holds something, and gives nothing when its prompt is denied. */
function unlessDenied(text: string | null): string {
	if (text) return text;
	if (Platform.OS !== "ios") return "";
	throw new OwnerError("Pasting was not allowed. Tap Paste again and choose Allow Paste.");
}

async function read(): Promise<ClipboardContent> {
	if (!(await hasStringAsync())) {
		if (await hasImageAsync()) return { text: "", html: null, isPicture: true };
		const holdsLink = Platform.OS === "ios" && (await hasUrlAsync());
		return { text: holdsLink ? unlessDenied(await getUrlAsync()) : "", html: null };
	}
	const text = unlessDenied(await getStringAsync());
	const html = await getStringAsync({ preferredFormat: StringFormat.HTML });
	// Without real HTML, iOS repeats the text and Android escapes it.
	return { text, html: html !== text && html.includes("<") ? html : null };
}

export const clipboard: Clipboard = {
	// Android passes a clip, at up to two bytes a character, through a shared buffer of 1 MB.
	get maxLength(): number {
		return Platform.OS === "android" ? 400_000 : Number.POSITIVE_INFINITY;
	},
	read,
	async writeText(text: string, html?: string): Promise<void> {
		// expo-clipboard would derive the text from the HTML, and lose the Markdown.
		await (html ? deviceExtras().copyTextAndHtml(text, html) : setStringAsync(text));
	},
	async writeImage(file: PlainFile): Promise<void> {
		await setImageAsync(await new File(file.uri).base64());
	},
};
