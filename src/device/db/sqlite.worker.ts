import type { Database, SAHPoolUtil, Sqlite3Static } from "@evolu/sqlite-wasm";
import { filesUnder, SCRATCH_FOLDER } from "../files/opfs";
import {
	COPY_SUFFIX,
	DATABASE_FILE,
	type DatabaseFile,
	type DatabaseKey,
	LOG_SUFFIX,
} from "./contract";
import { type PoolFile, repairHeaders } from "./pool-headers";
import { FAULT, IN_USE, type WorkerRequest } from "./worker-messages";

declare function importScripts(path: string): void;
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

interface WorkerFile extends FileSystemFileHandle {
	createSyncAccessHandle(): Promise<PoolFile>;
}

/** A reloaded page's old worker needs a moment to let go. */
const HANDOVER_MS = 2000;
const RETRY_MS = 50;

const PATH = `/${DATABASE_FILE}`;
const COPY = PATH + COPY_SUFFIX;

let database: Database;
let pool: SAHPoolUtil | undefined;
let stored: DatabaseFile | undefined;
let isTemporary = false;
/** On this connection. The cipher takes a page that it could not read for a damaged one. */
let hasFileFailed = false;

/** The lock is held until this worker ends. */
function takeLock(folder: string): Promise<void> {
	return new Promise((granted, refused) => {
		navigator.locks
			.request(folder, { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
				granted();
				return new Promise(() => undefined);
			})
			.catch(() => refused(new Error(IN_USE)));
	});
}

async function openWhenFree(file: WorkerFile): Promise<PoolFile> {
	for (let waited = 0; waited < HANDOVER_MS; waited += RETRY_MS) {
		const handle = await file.createSyncAccessHandle().catch(() => null);
		if (handle) return handle;
		await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
	}
	throw new Error(IN_USE);
}

async function checkPool(folder: string): Promise<void> {
	const found = await filesUnder(`${folder}/.opaque`);
	const files = await Promise.all(found.map(([, file]) => openWhenFree(file as WorkerFile)));
	try {
		repairHeaders(files);
	} finally {
		for (const file of files) file.close();
	}
}

/** After any error in starting, the pool deletes its whole folder, and has no option not to. */
function forbidDeletingFolders(): void {
	const { removeEntry } = FileSystemDirectoryHandle.prototype;
	FileSystemDirectoryHandle.prototype.removeEntry = function (name) {
		return removeEntry.call(this, name, { recursive: false });
	};
}

function loadEngine(): Promise<Sqlite3Static> {
	// The pool reports the browser's errors only to this log.
	const error = (): void => {
		hasFileFailed = true;
	};
	Object.assign(self, { sqlite3ApiConfig: { error } });
	importScripts("/vendor/sqlite/sqlite3.js");
	return sqlite3InitModule();
}

/** The worker stays through all of these, so that no other tab can take the lock in between. */
function fileIn(held: SAHPoolUtil, folder: string, open: () => Database): DatabaseFile {
	return {
		async reopen() {
			database.close();
			database = open();
		},
		async adoptCopy() {
			database.close();
			const names = held.getFileNames();
			if (names.includes(PATH + LOG_SUFFIX) || !names.includes(COPY)) throw new Error(IN_USE);
			held.unlink(PATH);
			// The pool cannot rename a file. The check of its headers does, as it would after a kill.
			held.pauseVfs();
			await checkPool(folder);
			await held.unpauseVfs();
			database = open();
		},
		discardCopy: async () => void held.unlink(COPY),
	};
}

async function connect(folder: string): Promise<void> {
	const [engine] = await Promise.all([loadEngine(), takeLock(folder)]);
	await checkPool(folder);
	if (!isTemporary) forbidDeletingFolders();
	pool = await engine.installOpfsSAHPoolVfs({ directory: folder });
	function open(): Database {
		hasFileFailed = false;
		return new engine.oo1.DB(PATH, "c", "multipleciphers-opfs-sahpool");
	}
	stored = fileIn(pool, folder, open);
	database = open();
}

/** The pool can hand out an encrypted file but not take one in. The engine's memory does the reverse. */
async function connectTemporary(image: Uint8Array | undefined): Promise<void> {
	isTemporary = true;
	if (!image) return connect(`${SCRATCH_FOLDER}/${crypto.randomUUID()}`);
	const engine = await loadEngine();
	engine.capi.sqlite3_js_posix_create_file(PATH, image);
	database = new engine.oo1.DB(PATH, "w", "multipleciphers-unix-none");
}

async function close(): Promise<void> {
	database.close();
	await (isTemporary ? pool?.removeVfs() : pool?.pauseVfs());
}

/** These settings give SQLCipher 4's file format. */
function applyKey({ form, hex }: DatabaseKey): boolean {
	const cipher = database.selectValue("PRAGMA cipher = 'sqlcipher'");
	database.exec(`PRAGMA legacy = 4; PRAGMA key = '${form === "raw" ? "raw:" : ""}${hex}'`);
	// The pool has no shared memory, which write-ahead logging otherwise needs.
	database.exec("PRAGMA locking_mode = EXCLUSIVE");
	return cipher === "sqlcipher";
}

function answer(request: WorkerRequest): unknown {
	switch (request.call) {
		case "connect":
			return connect(request.folder);
		case "key":
			return applyKey(request.key);
		case "connect-temporary":
			return connectTemporary(request.image);
		case "image":
			return pool?.exportFile(PATH);
		case "all":
			return database.selectObjects(
				request.sql,
				request.params.length ? request.params : undefined,
			);
		case "exec":
			return void database.exec(request.script);
		case "reopen":
		case "adoptCopy":
		case "discardCopy":
			return stored?.[request.call]();
		case "close":
			return close();
	}
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
	try {
		self.postMessage({ result: await answer(data) });
	} catch (error) {
		const message = error instanceof Error ? error.message : String(error);
		self.postMessage({ error: hasFileFailed ? FAULT : message });
	}
};
