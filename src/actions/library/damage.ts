import { DatabaseDamaged } from "@/src/device/db/errors";
import { logError } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import { repairFile } from "@/src/stores/rewrite/repair";
import { completeIndex } from "./indexing";

async function repairIfDamaged(library: Library): Promise<boolean> {
	if (!(await repairFile(library))) return false;
	await completeIndex(library);
	library.changes.announce(null);
	return true;
}

/** Work that meets the same damage waits for the same repair. */
const repairs = new WeakMap<Library, Promise<boolean>>();

/** Runs `work`. If damage stops it, repairs the file and its index, and runs it again. */
export async function repairingDamage<Result>(
	library: Library,
	work: () => Promise<Result>,
): Promise<Result> {
	// A repair that fails is reported by the work that needed it.
	await repairs.get(library)?.catch(() => undefined);
	try {
		return await work();
	} catch (error) {
		// Work that a repair has overtaken may find the index gone.
		if (!(error instanceof DatabaseDamaged) && !repairs.has(library)) throw error;
		logError("Use the database", error);
		const repair =
			repairs.get(library) ?? repairIfDamaged(library).finally(() => repairs.delete(library));
		repairs.set(library, repair);
		if (!(await repair)) throw error;
		return work();
	}
}
