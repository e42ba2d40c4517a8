import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { logError } from "@/src/logger";
import type { PlainFile } from "@/src/types/plain-file";
import { scratch } from "../scratch";
import type { ReceivedFile, Share } from "./contract";

interface NativeFile {
	fileName?: string | null;
	mimeType?: string | null;
	/** iOS: the share extension's copy. */
	path?: string;
	/** Android: the other app's file, which may be the owner's original. */
	contentUri?: string;
}

/** What the patched native module sends: as JSON on iOS, and as an object on Android. */
interface Payload {
	text?: string | null;
	files?: NativeFile[];
}

function held(file: PlainFile): ReceivedFile {
	const release = scratch.spare(file);
	return {
		...file,
		discard() {
			release();
			return scratch.discard(file);
		},
	};
}

async function copyFromOtherApp(uri: string, copy: File): Promise<void> {
	// A file: address is read with this app's own rights, and could name its private files.
	if (!uri.startsWith("content:")) throw new Error("Not another app's file");
	const source = new File(uri);
	await source.copy(copy);
	// A streamed file, as mail and cloud apps send, has no size, and `copy` takes it for empty.
	if (copy.size === 0) copy.write(await source.bytes());
}

async function receive(native: NativeFile): Promise<ReceivedFile> {
	const named = { name: native.fileName || "Shared file", mimeType: native.mimeType ?? "" };
	if (native.path) return held({ ...named, uri: native.path });
	const copy = new File(Paths.cache, randomUUID());
	const file = held({ ...named, uri: copy.uri });
	// A part must not pass for the whole. The missing file is named when the share is saved.
	await copyFromOtherApp(native.contentUri ?? "", copy).catch((error: unknown) => {
		logError("Copy a shared file", error);
		return scratch.discard(file);
	});
	return file;
}

/** Files come first, then any text that was sent with them. */
export async function sharesIn(value: string | Payload): Promise<Share[]> {
	const { text, files = [] }: Payload = typeof value === "string" ? JSON.parse(value) : value;
	const words: Share = { kind: "text", text: text ?? "" };
	if (files.length === 0) return [words];
	const received: Share = { kind: "files", files: await Promise.all(files.map(receive)) };
	return text?.trim() ? [received, words] : [received];
}
