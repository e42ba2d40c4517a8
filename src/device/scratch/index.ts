import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { logError } from "@/src/logger";
import { rethrowWriteError } from "../files/contract";
import { readPhoneFile, writePhoneFile } from "../files/handles";
import { safeFileName, sparedFiles } from "./common";
import type { Scratch } from "./contract";
import { isTemporary, type Leftover, leftovers, localPath } from "./leftovers";

const FOLDER = "scratch";
/** Time for a share or a picked file to be announced to JavaScript, and spared. */
const ARRIVAL_GRACE_MS = 10_000;

const { spare, uris } = sparedFiles();

function remove(file: File): void {
	try {
		// Each scratch file has a folder to itself, so that equal names cannot collide.
		const folder = file.parentDirectory;
		(folder.parentDirectory.name === FOLDER ? folder : file).delete();
	} catch (error) {
		// The system may hold it. The next sweep tries again.
		if (file.exists) logError("Delete a temporary file", error);
	}
}

function removeUnspared(found: Leftover[]): void {
	const spared = new Set(uris().map(localPath));
	for (const { file, modified } of found) {
		const isSame = file.exists && file.lastModified === modified;
		if (isSame && !spared.has(localPath(file.uri))) remove(file);
	}
}

export const scratch: Scratch = {
	spare,
	read: async ({ uri }) => readPhoneFile(new File(uri)),
	async write(name, mimeType, fill) {
		const safeName = safeFileName(name);
		const file = new File(new Directory(Paths.cache, FOLDER, randomUUID()), safeName);
		const release = spare(file);
		try {
			await writePhoneFile(file, fill);
			return { uri: file.uri, name: safeName, mimeType };
		} catch (error) {
			remove(file);
			return rethrowWriteError(error);
		} finally {
			release();
		}
	},
	async discard({ uri }) {
		if (isTemporary(uri)) remove(new File(uri));
	},
	async sweep() {
		const found = leftovers();
		removeUnspared(found.filter(({ need }) => need === "none"));
		const arrivals = found.filter(({ need }) => need === "maybe-arriving");
		if (arrivals.length > 0) setTimeout(() => removeUnspared(arrivals), ARRIVAL_GRACE_MS);
	},
	async clear() {
		for (const { file } of leftovers()) remove(file);
	},
};
