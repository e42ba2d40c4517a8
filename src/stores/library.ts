import type { Cipher } from "@/src/device/cipher/contract";
import type { Db } from "@/src/device/db/contract";
import type { Files } from "@/src/device/files/contract";
import { NotEnoughStorage } from "@/src/device/files/contract";
import type { ChangeFeed } from "./changes";
import type { MediaStore } from "./media/files";

export const DATABASE_FOLDER = "database";
export const RESERVED_BYTES = 50 * 1024 * 1024;

/** An open, unlocked library: what every action works on. */
export interface Library {
	db: Db;
	media: MediaStore;
	cipher: Cipher;
	files: Files;
	changes: ChangeFeed;
	now(): Date;
	close(): Promise<void>;
}

/** Whether `bytes` more would leave the device with 50 MB free. */
export async function hasSpace({ files }: Pick<Library, "files">, bytes: number): Promise<boolean> {
	const free = await files.freeBytes();
	return free === null || free - bytes >= RESERVED_BYTES;
}

export async function requireSpace(library: Pick<Library, "files">, bytes = 0): Promise<void> {
	if (!(await hasSpace(library, bytes))) throw new NotEnoughStorage();
}
