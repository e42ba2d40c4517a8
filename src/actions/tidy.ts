import { TOKENIZER_VERSION } from "@/src/search/tokens";
import { purgeRemovedBlocks, readBlocks } from "@/src/stores/blocks";
import { rewriteEntry } from "@/src/stores/entries";
import { readEntry, readEntryIds } from "@/src/stores/entry-reads";
import type { Library } from "@/src/stores/library";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/loose-files";
import {
	mergeStep,
	noteDeletedWords,
	readIndexState,
	writeTokenizerVersion,
} from "@/src/stores/search-index";
import { yieldToScreen } from "@/src/utils/pause";

const ENTRIES_PER_COMMIT = 50;

/** The version is stored last, so a rebuild that was interrupted starts again. */
async function rebuildIndex({ db }: Library): Promise<void> {
	const ids = await readEntryIds(db);
	for (let start = 0; start < ids.length; start += ENTRIES_PER_COMMIT) {
		await db.transaction(async (sql) => {
			for (const id of ids.slice(start, start + ENTRIES_PER_COMMIT)) {
				const entry = await readEntry(sql, id);
				if (entry) await rewriteEntry(sql, entry, await readBlocks(sql, id));
			}
		});
		await yieldToScreen();
	}
	await writeTokenizerVersion(db, TOKENIZER_VERSION);
}

/** Run on opening, before any other work: it deletes media that is still being written. */
export async function finishInterruptedWork(library: Library): Promise<void> {
	const { db } = library;
	await db.transaction(purgeRemovedBlocks);
	await deleteLooseFiles(library, await readLooseFiles(db));
	if ((await readIndexState(db)).tokenizer !== TOKENIZER_VERSION) await rebuildIndex(library);
}

/**
 * For idle time: clears deleted and edited-away words out of the index and the write-ahead log.
 * It works in short steps, stops quietly on `signal`, and carries on from there the next time.
 */
export async function tidyLibrary({ db }: Library, signal?: AbortSignal): Promise<void> {
	while (!signal?.aborted) {
		const finished = await db.hold(async (sql) => {
			if (!(await readIndexState(sql)).holdsDeletedWords) return true;
			if (await mergeStep(sql)) return false;
			await sql.all("PRAGMA wal_checkpoint(TRUNCATE)");
			await noteDeletedWords(sql, false);
			return true;
		});
		if (finished) return;
		await yieldToScreen();
	}
}
