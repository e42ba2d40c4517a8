import { NOWHERE, withSource } from "@/src/device/files/bytes";
import type { ByteSource } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { openEnvelope } from "@/src/stores/archive/envelope";
import { createPlacer, type Placement, placed } from "@/src/stores/archive/placement";
import { readAsStage } from "@/src/stores/archive/progress";
import { eachRecord, type ReadRecord, verifyContents } from "@/src/stores/archive/records";
import { insertWholeEntry } from "@/src/stores/entries";
import { type Library, requireSpace } from "@/src/stores/library";
import { deleteLooseFiles, noteLooseFile } from "@/src/stores/loose-files";
import { MediaDamaged } from "@/src/stores/media";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import { startFresh } from "./erase";
import { openLibrary } from "./open-library";

/** Entries: new ones, second versions of ones that differ, and ones that were already there. */
export type ImportSummary = Record<Placement["outcome"], number>;

async function plan(library: Library, contents: ByteSource): Promise<Placement[]> {
	const place = createPlacer(library);
	const placements: Placement[] = [];
	let needed = 0;
	await eachRecord(contents, async (record) => {
		const placement = await place(record);
		placements.push(placement);
		if (placement.outcome !== "unchanged") needed += record.storedBytes;
	});
	await requireSpace(library, needed);
	return placements;
}

function eachPlaced(
	contents: ByteSource,
	placements: Placement[],
	visit: (record: ReadRecord, placement: Placement) => Promise<void>,
): Promise<void> {
	let index = 0;
	return eachRecord(contents, (record) => visit(record, placements[index++] as Placement));
}

/** An entry that is already there gets back any file that has been damaged since the export. */
async function repairFile({ media }: Library, path: string, file: ByteSource): Promise<void> {
	await media.readInto(path, NOWHERE).catch((error: unknown) => {
		if (!(error instanceof MediaDamaged)) throw error;
		return media.write(path, file);
	});
}

/** Files go first, noted as loose. One transaction then adds every row, which claims them. */
async function importContents(
	library: Library,
	contents: ByteSource,
	job: Job,
): Promise<ImportSummary> {
	const { db, media } = library;
	const placements = await plan(library, readAsStage(contents, job, 0, 0.1));
	const written: string[] = [];
	try {
		await eachPlaced(
			readAsStage(contents, job, 0.1, 0.6),
			placements,
			async (record, placement) => {
				for (const [index, { filePath }] of placed(record, placement).blocks.entries()) {
					const file = record.files[index];
					if (!filePath || !file) continue;
					if (placement.outcome === "unchanged") {
						await repairFile(library, filePath, file);
						continue;
					}
					written.push(filePath);
					await noteLooseFile(db, filePath);
					await media.write(filePath, file);
				}
			},
		);
		await db.transaction((sql) =>
			eachPlaced(readAsStage(contents, job, 0.6, 1), placements, async (record, placement) => {
				const { entry, blocks } = placed(record, placement);
				if (placement.outcome !== "unchanged") await insertWholeEntry(sql, entry, blocks);
			}),
		);
	} catch (error) {
		await deleteLooseFiles(library, written);
		throw error;
	}
	library.changes.announce(null);
	job.onProgress?.(1);
	const summary = { added: 0, copies: 0, unchanged: 0 };
	for (const { outcome } of placements) summary[outcome]++;
	return summary;
}

function withContents<Result>(
	storage: Storage,
	file: PlainFile,
	passphrase: string,
	work: (contents: ByteSource) => Promise<Result>,
): Promise<Result> {
	return withSource(storage.scratch.read(file), async (source) =>
		work(await openEnvelope(storage, passphrase, source)),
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
 * sound and small enough, and from then on the job cannot be cancelled. Open the library afterwards.
 */
export function restoreArchive(
	storage: Storage,
	file: PlainFile,
	passphrase: string,
	job: Job = {},
): Promise<ImportSummary> {
	return withContents(storage, file, passphrase, async (contents) => {
		await requireSpace(storage, await verifyContents(readAsStage(contents, job, 0, 0.25)));
		await startFresh(storage);
		const opening = await openLibrary(storage);
		if (opening.status !== "open")
			throw new OwnerError("A new library could not be made. Try again.");
		const onProgress = (share: number): void => job.onProgress?.(0.25 + 0.75 * share);
		return importContents(opening.library, contents, { onProgress }).finally(opening.library.close);
	});
}
