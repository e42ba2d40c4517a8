import type { Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import { indexMissing, purgeStep } from "@/src/search";
import { purgeRemovedBlocks } from "@/src/stores/entries/blocks";
import { hasSpace, type Library } from "@/src/stores/library";
import {
	emptyLog,
	readFileBytes,
	readPurge,
	rewriteFile,
	scheduleEditPurge,
	writePurge,
} from "@/src/stores/maintenance";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/media/loose-files";
import { yieldToScreen } from "@/src/utils/pause";
import { repairingIndex } from "./indexing";

/** A file up to this size is rewritten too quickly for the owner to notice. */
const SMALL_FILE_BYTES = 32_000_000;

/** Run on opening, before any other work: it deletes media that is still being written. */
export async function finishInterruptedWork(library: Library): Promise<void> {
	const { db } = library;
	await db.transaction(purgeRemovedBlocks);
	await deleteLooseFiles(library, await readLooseFiles(db));
}

/** Tells whether there is more to do. */
async function mergeStep(sql: Sql): Promise<boolean> {
	if ((await readPurge(sql)) !== "index") return false;
	if (await purgeStep(sql)) return true;
	await emptyLog(sql);
	await writePurge(sql, "pages");
	return false;
}

async function purgePages(sql: Sql, library: Library, mostBytes: number): Promise<void> {
	if ((await readPurge(sql)) !== "pages") return;
	const bytes = await readFileBytes(sql);
	if (bytes > mostBytes || !(await hasSpace(library, 2 * bytes))) return;
	await rewriteFile(sql);
	await writePurge(sql, null);
}

/**
 * For idle time: keeps the index complete, and clears deleted words out of the files.
 * It works in short steps, stops quietly on `signal`, and carries on from there the next time.
 * The last step is long for a large file, so one over `mostBytes` is left.
 */
export async function maintainLibrary(
	library: Library,
	signal?: AbortSignal,
	mostBytes = SMALL_FILE_BYTES,
): Promise<void> {
	const { db } = library;
	const step = async (): Promise<boolean> => (await indexMissing(db)) > 0 || db.hold(mergeStep);
	while (!signal?.aborted && (await repairingIndex(library, step))) await yieldToScreen();
	if (signal?.aborted) return;
	const purged = await db.hold((sql) => purgePages(sql, library, mostBytes)).catch(unlessDamaged);
	// A file with a damaged page cannot be rewritten, however often that is tried.
	if (purged === null) await writePurge(db, null);
}

/** The same for a file of any size. Once a day, it also clears out words that were edited away. */
export async function maintainOnLeaving(library: Library, signal?: AbortSignal): Promise<void> {
	await scheduleEditPurge(library.db, library.now());
	await maintainLibrary(library, signal, Infinity);
}
