import type { Db, Sql } from "@/src/device/db/contract";
import { DatabaseDamaged } from "@/src/device/db/errors";
import { purgeRemovedBlocks, readBlocks } from "@/src/stores/blocks";
import { rewriteEntry } from "@/src/stores/entries";
import { readEntry } from "@/src/stores/entry-reads";
import type { Library } from "@/src/stores/library";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/loose-files";
import {
	LEFT_BY,
	mergeStep,
	noteCleaned,
	noteRenewedFrom,
	noteTokenizer,
	readLeftovers,
	readNewestStale,
} from "@/src/stores/search-index";
import { yieldToScreen } from "@/src/utils/pause";

/** 32 MB. The rewrite cannot be done in steps, and holds the whole file in memory. */
const MOST_PAGES_REWRITTEN = 8000;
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

/** When SQLite moves a row to another page, a copy can stay in the first one's unused space. */
async function rewriteSmallFile(sql: Sql): Promise<void> {
	const [size] = await sql.all<{ page_count: number }>("PRAGMA page_count");
	if (!size || size.page_count > MOST_PAGES_REWRITTEN) return;
	await sql.exec("VACUUM");
	await sql.all(EMPTY_LOG);
}

async function cleanStep(sql: Sql): Promise<boolean> {
	const leftBy = await readLeftovers(sql);
	if (leftBy === LEFT_BY.nothing) return mergeStep(sql, "alike");
	if (await mergeStep(sql, "all")) return true;
	await sql.all(EMPTY_LOG);
	if (leftBy === LEFT_BY.deletion) await rewriteSmallFile(sql);
	await noteCleaned(sql);
	return false;
}

/**
 * For idle time: brings the index up to date, keeps it compact, and clears deleted and edited-away
 * words out of it and the write-ahead log. It works in short steps, stops quietly on `signal`, and
 * carries on from there the next time.
 */
export async function tidyLibrary({ db }: Library, signal?: AbortSignal): Promise<void> {
	while (!signal?.aborted && ((await renewStep(db)) || (await db.hold(cleanStep)))) {
		await yieldToScreen();
	}
}
