import { KEY_BYTES } from "@/src/device/cipher/contract";
import type { Db } from "@/src/device/db/contract";
import { CipherMissing, DatabaseDamaged, DatabaseInUse, WrongKey } from "@/src/device/db/errors";
import { openDb } from "@/src/device/db/open";
import { sameBytes } from "@/src/device/files/bytes";
import type { StoredFile } from "@/src/device/files/contract";
import { NotEnoughStorage } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { logAs, logError } from "@/src/logger";
import { createChangeFeed } from "@/src/stores/changes";
import { DATABASE_FOLDER, type Library } from "@/src/stores/library";
import { createMediaStore, MEDIA_FOLDER } from "@/src/stores/media/files";
import { migrate, NewerLibraryError } from "@/src/stores/schema/migrations";
import { readSettings } from "@/src/stores/settings";
import type { Job } from "@/src/types/job";
import { repairingDamage } from "./damage";
import { completeIndex } from "./indexing";
import { finishInterruptedWork } from "./maintenance";

export type Trouble =
	| "keystore-error"
	| "cipher-missing"
	| "lost-key"
	| "wrong-key"
	| "damaged"
	| "newer-format"
	| "in-use"
	| "no-space"
	| "storage-error";

export interface FailedOpening {
	status: Trouble;
	cause: unknown;
}

export type Opening = { status: "open"; library: Library } | FailedOpening;

/** Whether trying again cannot help, so that the owner may start fresh or import an archive. */
export function isBeyondRetry(trouble: Trouble): boolean {
	return trouble === "lost-key" || trouble === "wrong-key" || trouble === "damaged";
}

class KeyStoreFailed extends Error {}
class KeyLost extends Error {}

const TROUBLES: [new () => Error, Trouble][] = [
	[KeyStoreFailed, "keystore-error"],
	[CipherMissing, "cipher-missing"],
	[KeyLost, "lost-key"],
	[WrongKey, "wrong-key"],
	[DatabaseDamaged, "damaged"],
	[NewerLibraryError, "newer-format"],
	[DatabaseInUse, "in-use"],
	[NotEnoughStorage, "no-space"],
];

function keyStoreFailed(cause: unknown): never {
	throw new KeyStoreFailed("The keystore failed", { cause });
}

/** The key is stored before the database exists, so a database without one has lost it. */
async function obtainKey({ keyStore, files, cipher }: Storage): Promise<Uint8Array> {
	const stored = await keyStore.read().catch(keyStoreFailed);
	if (stored) return stored;
	if ((await files.list(DATABASE_FOLDER)).length > 0) throw new KeyLost();

	const created = cipher.randomBytes(KEY_BYTES);
	await keyStore.write(created).catch(keyStoreFailed);
	// Android does not report a write that failed.
	const kept = await keyStore.read().catch(keyStoreFailed);
	if (!kept || !sameBytes(kept, created)) throw new KeyStoreFailed();
	return created;
}

/** An emptied database opens under any key, so only this file or media tells it from a new one. */
const MARK = `${DATABASE_FOLDER}/made`;

/** Connecting to an empty file would write to it, and delete its log. */
function isEmptied(stored: StoredFile[]): boolean {
	return stored.every(({ path, size }) => size === 0 || /-(wal|shm|copy)$/.test(path));
}

async function hasTables(db: Db): Promise<boolean> {
	return (await db.all("SELECT 1 FROM sqlite_schema LIMIT 1")).length > 0;
}

/** The share of an upgrade's progress that moving the text takes. Indexing takes the rest. */
const MIGRATED = 0.2;

/**
 * Opens the library, creating it on the first run. In any trouble, what is stored stays as it is.
 * Progress is reported only when it has to be upgraded or indexed.
 */
export async function openLibrary(storage: Storage, { onProgress }: Job = {}): Promise<Opening> {
	const { files, cipher, sqlite } = storage;
	let db: Db | undefined;
	try {
		const stored = await files.list(DATABASE_FOLDER);
		const isMarked = stored.some(({ path }) => path === MARK);
		const wasMade = isMarked || (await files.list(MEDIA_FOLDER)).length > 0;
		if (wasMade && isEmptied(stored)) throw new DatabaseDamaged();
		const key = await obtainKey(storage);
		const media = createMediaStore(files, await cipher.sealerFor(key));
		db = await openDb(() => sqlite.connect(DATABASE_FOLDER), key);
		if (wasMade && !(await hasTables(db))) throw new DatabaseDamaged();
		await migrate({ db, files, cipher }, { onProgress: (share) => onProgress?.(MIGRATED * share) });
		// No screen shows without the settings, since they hold the lock.
		await readSettings(db);
		const changes = createChangeFeed();
		const library = { db, media, cipher, files, changes, now: () => new Date(), close: db.close };
		// A full disk or a damaged page must not keep the owner from the rest. The next launch tries again.
		await repairingDamage(library, () => finishInterruptedWork(library)).catch(
			logAs("Finish interrupted work"),
		);
		const indexing: Job = {
			onProgress: (share) => onProgress?.(MIGRATED + (1 - MIGRATED) * share),
		};
		await repairingDamage(library, () => completeIndex(library, indexing)).catch(logAs("Index"));
		if (!isMarked) await files.write(MARK, async () => undefined).catch(logAs("Mark the library"));
		return { status: "open", library };
	} catch (cause) {
		logError("Open the library", cause);
		await db?.close().catch(logAs("Close after a failed opening"));
		const status = TROUBLES.find(([kind]) => cause instanceof kind)?.[1] ?? "storage-error";
		return { status, cause };
	}
}
