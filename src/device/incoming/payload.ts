import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import type { PlainFile } from "@/src/types/plain-file";
import { scratch } from "../scratch";
import type { ReceivedFile, Share } from "./contract";

interface NativeFile {
	fileName?: string | null;
	mimeType?: string | null;
	/** iOS: the extension's copy, and the still that it makes of a video. */
	path?: string;
	thumbnail?: string | null;
	/** Android: where the file can be read, and the library's copy or the owner's original. */
	contentUri?: string;
	filePath?: string | null;
}

/** What the native module sends: as JSON on iOS, and as an object on Android. */
interface Payload {
	text?: string | null;
	weburls?: { url: string }[];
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

async function receive(native: NativeFile): Promise<ReceivedFile> {
	const { path, thumbnail, contentUri, filePath } = native;
	const named = { name: native.fileName || "Shared file", mimeType: native.mimeType ?? "" };
	if (thumbnail) await scratch.discard({ ...named, uri: thumbnail });
	if (path) return held({ ...named, uri: path });

	// Android's copies go by their display names, so equal names have overwritten each other.
	const extension = /\.\w{1,5}$/.exec(named.name)?.[0] ?? "";
	const copy = new File(Paths.cache, randomUUID() + extension);
	const file = held({ ...named, uri: copy.uri });
	try {
		await new File(contentUri ?? "").copy(copy);
	} catch {
		// A part must not pass for the whole. The missing file is named when the share is saved.
		await scratch.discard(file);
	}
	if (filePath) {
		const uri = `file://${filePath.split("/").map(encodeURIComponent).join("/")}`;
		await scratch.discard({ ...named, uri });
	}
	return file;
}

/** Text is passed on whole, since the library cuts the links that it finds in it. */
export async function sharesIn(value: string | Payload): Promise<Share[]> {
	const { text, weburls, files }: Payload = typeof value === "string" ? JSON.parse(value) : value;
	if (weburls?.length) return weburls.map(({ url }) => ({ kind: "text", text: url }));
	if (!files) return [{ kind: "text", text: text ?? "" }];
	// On Android, a lone file comes with a second item that is no file.
	const real = files.filter(({ path, contentUri }) => path || contentUri?.startsWith("content:"));
	if (real.length === 0) return [{ kind: "unreadable" }];
	return [{ kind: "files", files: await Promise.all(real.map(receive)) }];
}
