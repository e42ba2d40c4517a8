import type { Db, Sql } from "@/src/device/db/contract";
import { DatabaseDamaged } from "@/src/device/db/errors";
import { purgeRemovedBlocks, readBlocks } from "@/src/stores/entries/blocks";
import { readEntry } from "@/src/stores/entries/read";
import { rewriteEntry } from "@/src/stores/entries/write";
import { hasSpace, type Library } from "@/src/stores/library";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/media/loose-files";
import {
	hasLeftovers,
	LEFT_IN,
	mergeStep,
	noteCleaned,
	noteRenewedFrom,
	noteTokenizer,
	readNewestStale,
} from "@/src/stores/search-index";
import { yieldToScreen } from "@/src/utils/pause";

/** A file up to this size is rewritten too quickly for the owner to notice. */
export const SMALL_FILE_BYTES = 32_000_000;
const PAGE_BYTES = 4096;
const EMPTY_LOG = "PRAGMA wal_checkpoint(TRUNCATE)";

/** Run on opening, before any other work: it deletes media that is still being written. */
export async function finishInterruptedWork(library: Library): Promise<void> {
	const { db } = library;
	await db.transaction(purgeRemovedBlocks);
	await deleteLooseFiles(library, await readLooseFiles(db));
	await noteTokenizer(db);
}

/** Indexes one entry again for a new tokenizer. Until then, its old tokens find it. */
async function renewStep(db: Db): Promise<boolean> {
	const stale = await readNewestStale(db);
	if (!stale) return false;
	try {
		await db.transaction(async (sql) => {
			const entry = await readEntry(sql, stale.id);
			if (entry) await rewriteEntry(sql, entry, await readBlocks(sql, entry.id));
			await noteRenewedFrom(sql, stale.slot);
		});
	} catch (error) {
		if (!(error instanceof DatabaseDamaged)) throw error;
		// One entry that cannot be read must not hold up the rest.
		await noteRenewedFrom(db, stale.slot);
	}
	return true;
}

async function cleanStep(sql: Sql): Promise<boolean> {
	if (!(await hasLeftovers(sql, LEFT_IN.index))) return mergeStep(sql, "alike");
	if (await mergeStep(sql, "all")) return true;
	await sql.all(EMPTY_LOG);
	await noteCleaned(sql, LEFT_IN.index);
	return false;
}

/**
 * When SQLite rebuilds a page to share rows with its neighbours, it leaves the old bytes in the
 * page's unused middle, even with `secure_delete`. Only a rewrite reaches those. It is one
 * transaction, and needs room for a temporary copy and for the log.
 */
async function rewriteFile(sql: Sql, library: Library, mostBytes: number): Promise<void> {
	if (!(await hasLeftovers(sql, LEFT_IN.pages))) return;
	const [size] = await sql.all<{ page_count: number }>("PRAGMA page_count");
	const bytes = (size?.page_count ?? 0) * PAGE_BYTES;
	if (bytes > mostBytes || !(await hasSpace(library, 2 * bytes))) return;
	// SQLCipher encrypts the copy, so it can lie on disk. The browser's engine keeps it in memory.
	const isSqlcipher = (await sql.all("PRAGMA cipher_provider")).length > 0;
	if (isSqlcipher) await sql.exec("PRAGMA temp_store = FILE");
	try {
		await sql.exec("VACUUM");
	} finally {
		await sql.exec("PRAGMA temp_store = MEMORY");
		await sql.all(EMPTY_LOG);
	}
	await noteCleaned(sql, LEFT_IN.pages);
}

/**
 * For idle time: brings the index up to date, keeps it compact, and clears deleted and edited-away
 * words out of the files. It works in short steps, stops quietly on `signal`, and carries on from
 * there the next time. The last step is long for a large file, so one over `mostBytes` is left.
 */
export async function tidyLibrary(
	library: Library,
	signal?: AbortSignal,
	mostBytes = Infinity,
): Promise<void> {
	const { db } = library;
	while (!signal?.aborted && ((await renewStep(db)) || (await db.hold(cleanStep)))) {
		await yieldToScreen();
	}
	if (signal?.aborted) return;
	await db.hold(async (sql) => {
		// Words deleted since the last step would be copied along with the index.
		if (await hasLeftovers(sql, LEFT_IN.index)) return;
		await rewriteFile(sql, library, mostBytes);
	});
}
