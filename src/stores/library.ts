import type { Cipher } from "@/src/device/cipher/contract";
import type { Db } from "@/src/device/db/contract";
import type { Files } from "@/src/device/files/contract";
import { NotEnoughStorage } from "@/src/device/files/errors";
import type { ChangeFeed } from "./changes";
import type { MediaStore } from "./media";

export const DATABASE_FOLDER = "database";
const RESERVED_BYTES = 50 * 1024 * 1024;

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

/** Refuses a save of `bytes` that would leave the device with under 50 MB free. */
export async function requireSpace({ files }: Pick<Library, "files">, bytes = 0): Promise<void> {
	const free = await files.freeBytes();
	if (free !== null && free - bytes < RESERVED_BYTES) throw new NotEnoughStorage();
}
