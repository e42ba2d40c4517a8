import type { Sql } from "@/src/device/db/contract";
import { withSource } from "@/src/device/files/bytes";
import type { ByteSource } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { logAs } from "@/src/logger";
import { openEnvelope } from "@/src/stores/archive/envelope";
import { createPlacer, type Placement, placed } from "@/src/stores/archive/placement";
import {
	eachRecord,
	type ReadRecord,
	storedBytes,
	verifyContents,
} from "@/src/stores/archive/records";
import { isSound } from "@/src/stores/archive/salvage";
import { type Library, requireSpace } from "@/src/stores/library";
import { emptyLog } from "@/src/stores/maintenance";
import { deleteLooseFiles, noteLooseFile } from "@/src/stores/media/loose-files";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { createQueue } from "@/src/utils/async";
import { OwnerError } from "@/src/utils/errors";
import { countedStage, readAsStage } from "@/src/utils/progress";
import { insertWholeEntry } from "../entries/save";
import { repairingDamage } from "../library/damage";
import { startFresh } from "../library/erase";
import { openLibrary } from "../library/open";

/** Entries: new ones, second versions of ones that differ, and ones that were already there. */
export interface ImportSummary extends Record<Placement["outcome"], number> {
	/** Files of unchanged entries that had been damaged or lost. */
	repaired: number;
}

/** The shares of the progress bar that planning takes, and checking an archive before a restore. */
const PLANNED = 0.05;
const VERIFIED = 0.1;
/** Storing and indexing a byte of text takes about as long as this many bytes of media. */
const TEXT_WEIGHT = 40;

interface Plan {
	placements: Placement[];
	newTextBytes: number;
}

async function makePlan(library: Library, contents: ByteSource, job: Job): Promise<Plan> {
	const place = createPlacer(library);
	const plan: Plan = { placements: [], newTextBytes: 0 };
	let needed = 0;
	await eachRecord(readAsStage(contents, job, 0, PLANNED), async (record) => {
		const placement = await place(record);
		plan.placements.push(placement);
		if (placement.outcome === "unchanged") return;
		needed += storedBytes(record);
		plan.newTextBytes += record.textBytes;
	});
	await requireSpace(library, needed);
	return plan;
}

function eachPlaced(
	contents: ByteSource,
	{ placements }: Plan,
	visit: (record: ReadRecord, placement: Placement) => Promise<void>,
): Promise<void> {
	let index = 0;
	return eachRecord(contents, (record) => visit(record, placements[index++] as Placement));
}

/** Files go first, noted as loose. One transaction then adds every row, which claims them. */
async function importContents(
	library: Library,
	contents: ByteSource,
	job: Job,
): Promise<ImportSummary> {
	const { db, media } = library;
	const plan = await makePlan(library, contents, job);
	const filesDone =
		PLANNED +
		((1 - PLANNED) * contents.size) / Math.max(1, contents.size + plan.newTextBytes * TEXT_WEIGHT);
	const advance = countedStage(job, filesDone, 1, plan.newTextBytes);
	const summary = { added: 0, copies: 0, unchanged: 0, repaired: 0 };
	for (const { outcome } of plan.placements) summary[outcome]++;
	const written: string[] = [];

	async function writeFiles(record: ReadRecord, placement: Placement): Promise<void> {
		for (const [index, { filePath }] of placed(record, placement).blocks.entries()) {
			const file = record.files[index];
			if (!filePath || !file) continue;
			if (placement.outcome !== "unchanged") {
				written.push(filePath);
				await noteLooseFile(db, filePath);
				await media.write(filePath, file);
			} else if (!(await isSound(library, filePath, { signal: job.signal }))) {
				await media.write(filePath, file);
				summary.repaired++;
			}
		}
	}

	function addRows(sql: Sql): Promise<void> {
		return eachPlaced(contents, plan, async (record, placement) => {
			if (placement.outcome === "unchanged") return advance(0);
			const { entry, blocks } = placed(record, placement);
			await insertWholeEntry(sql, entry, blocks);
			advance(record.textBytes);
		});
	}

	try {
		await eachPlaced(readAsStage(contents, job, PLANNED, filesDone), plan, writeFiles);
		await repairingDamage(library, () => db.transaction(addRows));
	} catch (error) {
		await deleteLooseFiles(library, written);
		throw error;
	} finally {
		// The log has grown to the size of all that was added, and would stay so.
		await emptyLog(db).catch(logAs("Checkpoint after an import"));
	}
	library.changes.announce(null, summary.added + summary.copies > 0 ? "added" : undefined);
	job.onProgress?.(1);
	return summary;
}

/** A cancelled import is still deleting its files, whose paths the next one would use. */
const inTurn = createQueue();

function withContents<Result>(
	storage: Storage,
	file: PlainFile,
	passphrase: string,
	work: (contents: ByteSource) => Promise<Result>,
): Promise<Result> {
	return inTurn(() =>
		withSource(storage.scratch.read(file), async (source) =>
			work(await openEnvelope(storage, passphrase, source)),
		),
	).finally(storage.scratch.spare(file));
}

/** Adds all of an archive to the library, or nothing. It never removes or replaces an entry. */
export function importArchive(
	library: Library,
	storage: Storage,
	file: PlainFile,
	passphrase: string,
	job: Job = {},
): Promise<ImportSummary> {
	return withContents(storage, file, passphrase, (contents) =>
		importContents(library, contents, job),
	);
}

/**
 * For a library that cannot be opened. Its files are set aside only once the archive has proved
 * sound and small enough, and are put back if it then fails or is cancelled. Open the library afterwards.
 */
export function restoreArchive(
	storage: Storage,
	file: PlainFile,
	passphrase: string,
	job: Job = {},
): Promise<ImportSummary> {
	return withContents(storage, file, passphrase, async (contents) => {
		await requireSpace(storage, await verifyContents(readAsStage(contents, job, 0, VERIFIED)));
		const { undo } = await startFresh(storage);
		try {
			const opening = await openLibrary(storage);
			if (opening.status !== "open")
				throw new OwnerError("A new library could not be made. Try again.");
			const { library } = opening;
			const onProgress = (share: number): void =>
				job.onProgress?.(VERIFIED + (1 - VERIFIED) * share);
			return await importContents(library, contents, { ...job, onProgress }).finally(library.close);
		} catch (error) {
			await undo();
			throw error;
		}
	});
}
