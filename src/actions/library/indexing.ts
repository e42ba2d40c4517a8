import { countUnindexed, indexMissing, openIndex } from "@/src/search";
import { readCounts } from "@/src/stores/entries/read";
import type { Library } from "@/src/stores/library";
import type { Job } from "@/src/types/job";
import { yieldToScreen } from "@/src/utils/pause";
import { countedStage } from "@/src/utils/progress";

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
