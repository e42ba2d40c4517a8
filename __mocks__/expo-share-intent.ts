import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { disk, Paths } from "expo-file-system";
import { systemLinks } from "expo-linking";
import { Platform } from "react-native";
import { type Sample, writeSample } from "@/src/__tests__/support/sample-media";

interface SentFile extends Sample {
	name: string;
	mimeType: string;
	/** On Android, a document from the phone's own storage is not copied. */
	isOriginal?: boolean;
}

const KEY = "privatelibraryShareKey";
const events = new EventEmitter();
/** iOS's app-group preferences, or the intent that started Android's activity. */
let stored: object | null = null;

function deliver(payload: object, type: string) {
	if (Platform.OS === "ios") {
		stored = payload;
		systemLinks.open(`privatelibrary://dataUrl=${KEY}?nonce=${randomUUID()}#${type}`);
	} else if (!events.emit("onChange", { value: payload })) {
		stored = payload;
	}
}

function onApple({ name, mimeType, ...sample }: SentFile) {
	const path = `${Object.values(Paths.appleSharedContainers)[0].uri}${randomUUID()}${extname(name)}`;
	writeSample(path, sample);
	const thumbnail = mimeType.startsWith("video/") ? `${path}.jpg` : undefined;
	if (thumbnail) writeSample(thumbnail, sample);
	return { path, thumbnail, fileName: name, mimeType };
}

function onAndroid({ name, mimeType, isOriginal, ...sample }: SentFile) {
	const id = randomUUID();
	const original = join(disk.root, "Other apps", id);
	const filePath = isOriginal ? original : join(fileURLToPath(Paths.cache.uri), name);
	for (const path of [original, filePath]) writeSample(pathToFileURL(path).href, sample);
	return { contentUri: `content://other.app/${id}`, filePath, fileName: name, mimeType };
}

/** Another app's share sheet. Before anything listens, a share waits as it does on a cold start. */
export const otherApp = {
	shareText: (text: string | null) => deliver({ text }, "text"),
	shareLink: (url: string) =>
		deliver(Platform.OS === "ios" ? { weburls: [{ url, meta: "" }] } : { text: url }, "weburl"),
	shareFiles(...sent: SentFile[]) {
		if (Platform.OS === "ios") return deliver({ files: sent.map(onApple) }, "file");
		const stray = sent.length === 1 ? [["type", "file"]] : [];
		deliver({ files: [...sent.map(onAndroid), ...stray] }, "file");
	},
	/** Android only: no event comes, though JavaScript may still be running. */
	startNewActivity(text: string) {
		stored = { text };
	},
	fail: (message: string) => events.emit("onError", { value: message }),
	isStored: () => stored !== null,
	reset() {
		stored = null;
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
		if (stored) events.emit("onChange", { value: isApple ? JSON.stringify(stored) : stored });
		if (!isApple) stored = null;
	},
	clearShareIntent(key: string) {
		if (key === KEY) stored = null;
	},
};
