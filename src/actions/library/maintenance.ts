import type { Sql } from "@/src/device/db/contract";
import { indexMissing, purgeStep } from "@/src/search";
import { purgeRemovedBlocks } from "@/src/stores/entries/blocks";
import { hasSpace, type Library } from "@/src/stores/library";
import {
	emptyLog,
	readFileBytes,
	readPurge,
	scheduleEditPurge,
	writePurge,
} from "@/src/stores/maintenance";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/media/loose-files";
import { rewriteFile } from "@/src/stores/rewrite/copy";
import { yieldToScreen } from "@/src/utils/pause";
import { repairingDamage } from "./damage";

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

async function purgePages(library: Library, mostBytes: number): Promise<void> {
	const { db } = library;
	if ((await readPurge(db)) !== "pages") return;
	const bytes = await readFileBytes(db);
	if (bytes <= mostBytes && (await hasSpace(library, bytes))) await rewriteFile(db);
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
	while (!signal?.aborted && (await repairingDamage(library, step))) await yieldToScreen();
	if (!signal?.aborted) await repairingDamage(library, () => purgePages(library, mostBytes));
}

/** The same for a file of any size. Once a day, it also clears out words that were edited away. */
export async function maintainOnLeaving(library: Library, signal?: AbortSignal): Promise<void> {
	await repairingDamage(library, () => scheduleEditPurge(library.db, library.now()));
	await maintainLibrary(library, signal, Infinity);
}
