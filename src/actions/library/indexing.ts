import { DatabaseDamaged } from "@/src/device/db/errors";
import { logError } from "@/src/logger";
import { countUnindexed, indexMissing, openIndex } from "@/src/search";
import { readCounts } from "@/src/stores/entries/read";
import type { Library } from "@/src/stores/library";
import { areTablesSound, dropTables } from "@/src/stores/schema/tables";
import type { Job } from "@/src/types/job";
import { yieldToScreen } from "@/src/utils/pause";
import { countedStage } from "@/src/utils/progress";

const INDEX_TABLES = "search_*";

/** Makes the index if there is none, and adds the entries that it lacks. A later call carries on. */
export async function completeIndex({ db }: Library, job: Job = {}): Promise<void> {
	await openIndex(db);
	const missing = await countUnindexed(db);
	if (missing === 0) return;
	const { all } = await readCounts(db);
	const advance = countedStage(job, 0, 1, all);
	advance(all - missing);
	for (let added = await indexMissing(db); added > 0; added = await indexMissing(db)) {
		advance(added);
		await yieldToScreen();
	}
}

async function rebuildIfDamaged(library: Library): Promise<boolean> {
	if (await areTablesSound(library.db, INDEX_TABLES)) return false;
	await dropTables(library.db, INDEX_TABLES);
	await completeIndex(library);
	return true;
}

/** Work that meets the same damage waits for the same rebuild. */
const rebuilds = new WeakMap<Library, Promise<boolean>>();

/** Runs `work`. If it fails because the index is damaged, rebuilds the index and runs it again. */
export async function repairingIndex<Result>(
	library: Library,
	work: () => Promise<Result>,
): Promise<Result> {
	await rebuilds.get(library);
	try {
		return await work();
	} catch (error) {
		// Work that a rebuild has overtaken finds the tables gone.
		if (!(error instanceof DatabaseDamaged) && !rebuilds.has(library)) throw error;
		logError("Use the index", error);
		const rebuild =
			rebuilds.get(library) ?? rebuildIfDamaged(library).finally(() => rebuilds.delete(library));
		rebuilds.set(library, rebuild);
		if (!(await rebuild)) throw error;
		return work();
	}
}
