import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { writeFileSync } from "node:fs";
import { extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { disk, Paths } from "expo-file-system";
import { systemLinks } from "expo-linking";
import { Platform } from "react-native";
import { type Sample, writeSample } from "@/src/__tests__/support/sample-media";

interface SentFile extends Sample {
	name: string;
	mimeType: string;
	/** On Android, mail and cloud apps send a file through a pipe. */
	isStreamed?: boolean;
}

const KEY = "privatelibraryShareKey";
const events = new EventEmitter();
/** The one slot in iOS's app-group preferences, or Android's queue of intents. */
let stored: object[] = [];

function onApple({ name, mimeType, ...sample }: SentFile) {
	const path = `${Object.values(Paths.appleSharedContainers)[0].uri}${randomUUID()}${extname(name)}`;
	writeSample(path, sample);
	return { path, fileName: name, mimeType };
}

function onAndroid({ name, mimeType, isStreamed, ...sample }: SentFile) {
	const id = randomUUID() + (isStreamed ? ".pipe" : "");
	writeSample(pathToFileURL(join(disk.root, "Other apps", id)).href, sample);
	return { contentUri: `content://other.app/${id}`, fileName: name, mimeType };
}

function openApp(payload: object, type: string) {
	stored = [payload];
	systemLinks.open(`privatelibrary://dataUrl=${KEY}?nonce=${randomUUID()}#${type}`);
}

/** Another app's share sheet, and the patched library. On Android, the test then resumes the app. */
export const otherApp = {
	share(text: string | null, ...sent: SentFile[]) {
		if (Platform.OS !== "ios") return void stored.push({ text, files: sent.map(onAndroid) });
		if (sent.length === 0) return openApp({ text: text ?? "" }, "text");
		const files = sent.map(onApple);
		if (text) {
			const note = onApple({ name: "Shared text.txt", mimeType: "text/plain" });
			writeFileSync(fileURLToPath(note.path), text);
			files.push(note);
		}
		openApp({ files }, "file");
	},
	shareText: (text: string | null) => otherApp.share(text),
	shareFiles: (...sent: SentFile[]) => otherApp.share(null, ...sent),
	/** Android only. */
	shareAddress: (contentUri: string) => stored.push({ files: [{ contentUri, fileName: "a.txt" }] }),
	fail: () => events.emit("onError", { value: "Cannot read the share" }),
	isStored: () => stored.length > 0,
	reset() {
		stored = [];
		systemLinks.latest = null;
	},
};

export const getShareExtensionKey = () => KEY;

export const ShareIntentModule = {
	addListener(name: string, listener: () => void) {
		events.on(name, listener);
		return { remove: () => events.off(name, listener) };
	},
	async getShareIntent(link: string) {
		const isApple = Platform.OS === "ios";
		if (isApple && !link.includes("#")) throw new Error("The real module crashes the app here");
		await Promise.resolve();
		for (const payload of isApple ? stored : stored.splice(0)) {
			events.emit("onChange", { value: isApple ? JSON.stringify(payload) : payload });
		}
	},
	clearShareIntent(key: string) {
		if (key === KEY) stored = [];
	},
};
