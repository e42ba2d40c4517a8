import type { Files } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { logAs } from "@/src/logger";
import { DATABASE_FOLDER, type Library } from "@/src/stores/library";
import { MEDIA_FOLDER } from "@/src/stores/media/files";
import { OwnerError } from "@/src/utils/errors";
import { isBeyondRetry, openLibrary } from "./open";

const SET_ASIDE_FOLDER = "set-aside";
/** The database comes last: while it is there, an interrupted run is noticed and can be repeated. */
const LIBRARY_FOLDERS = [MEDIA_FOLDER, DATABASE_FOLDER];

async function moveLibrary(files: Files, from: string, to: string): Promise<void> {
	for (const folder of LIBRARY_FOLDERS) {
		for (const { path } of await files.list(from + folder)) {
			await files.move(path, to + path.slice(from.length));
		}
		await files.remove(from + folder);
	}
}

/** Another tab may have made a good library since this one found none. */
async function requireBeyondRetry(storage: Storage): Promise<void> {
	const opening = await openLibrary(storage);
	if (opening.status === "open") await opening.library.close();
	else if (isBeyondRetry(opening.status)) return;
	throw new OwnerError("The library has changed in the meantime. Cancel, then try again.");
}

/**
 * Sets aside a library that cannot be opened, so that the next `openLibrary` makes a new one.
 * `undo` deletes that new one, which must be closed, and puts the old files back.
 */
export async function startFresh(storage: Storage): Promise<{ undo(): Promise<void> }> {
	const { files, cipher, keyStore } = storage;
	await requireBeyondRetry(storage);
	const place = `${SET_ASIDE_FOLDER}/${cipher.randomId()}/`;
	const hadKey = (await keyStore.read()) !== null;
	await moveLibrary(files, "", place);
	return {
		async undo() {
			for (const folder of LIBRARY_FOLDERS) await files.remove(folder);
			if (!hadKey) await keyStore.remove();
			await moveLibrary(files, place, "");
		},
	};
}

/** Closes the library and leaves no key, database, media or temporary file. */
export async function eraseEverything(library: Library, storage: Storage): Promise<void> {
	// A damaged library may fail to close, and must be deleted all the same.
	await library.close().catch(logAs("Close before erasing"));
	// With the key gone first, whatever an interruption leaves behind is unreadable.
	await storage.keyStore.remove();
	for (const folder of [SET_ASIDE_FOLDER, ...LIBRARY_FOLDERS]) await storage.files.remove(folder);
	await storage.scratch.clear();
}

/** In bytes. */
export interface StorageUsed {
	database: number;
	media: number;
	setAside: number;
	total: number;
}

export async function storageUsed({ files }: Library): Promise<StorageUsed> {
	const sizeOf = async (folder: string): Promise<number> =>
		(await files.list(folder)).reduce((sum, { size }) => sum + size, 0);
	const database = await sizeOf(DATABASE_FOLDER);
	const media = await sizeOf(MEDIA_FOLDER);
	const setAside = await sizeOf(SET_ASIDE_FOLDER);
	return { database, media, setAside, total: database + media + setAside };
}
