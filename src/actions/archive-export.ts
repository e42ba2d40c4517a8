import { withSource } from "@/src/device/files/bytes";
import type { ByteSink } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { openEnvelope, writeEnvelope } from "@/src/stores/archive/envelope";
import { readAsStage, stageOf } from "@/src/stores/archive/progress";
import type { ArchivedBlock } from "@/src/stores/archive/record-schema";
import { verifyContents, writeRecord } from "@/src/stores/archive/records";
import { readBlocks } from "@/src/stores/blocks";
import { readEntry, readEntryIds } from "@/src/stores/entry-reads";
import { type Library, requireSpace } from "@/src/stores/library";
import { extensionOf, MediaDamaged } from "@/src/stores/media";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { Cancelled, OwnerError } from "@/src/utils/errors";
import { storageUsed } from "./erase";

/** The share of the progress bar that writing takes. Reading back takes the rest. */
const WRITTEN = 0.7;
/** An entry's text takes about as long to export as this many bytes of media. */
const ENTRY_WEIGHT = 100_000;

function archived({ entryId: _, filePath, sizeBytes, ...fields }: Block): ArchivedBlock {
	const file = filePath ? { extension: extensionOf(filePath), size: sizeBytes ?? 0 } : null;
	return { ...fields, file };
}

async function writeEntry({ db, media }: Library, id: string, sink: ByteSink): Promise<void> {
	const [entry, blocks] = await db.hold(
		async (sql) => [await readEntry(sql, id), await readBlocks(sql, id)] as const,
	);
	if (!entry) return;
	const { preview: _, ...fields } = entry;
	await writeRecord(sink, { entry: fields, blocks: blocks.map(archived) });
	try {
		for (const { filePath } of blocks) if (filePath) await media.readInto(filePath, sink);
	} catch (error) {
		if (!(error instanceof MediaDamaged)) throw error;
		throw new OwnerError(
			`A file in “${entry.title}” is damaged. Delete its block, then export again.`,
		);
	}
}

async function writeContents(library: Library, sink: ByteSink, job: Job): Promise<void> {
	const ids = await readEntryIds(library.db);
	const { database, media } = await storageUsed(library);
	await requireSpace(library, database + media);
	const report = stageOf(job, 0, WRITTEN);
	let done = 0;
	const advance = (weight: number): void => {
		done += weight;
		report(done / (media + ids.length * ENTRY_WEIGHT));
	};
	for (const id of ids) {
		await writeEntry(library, id, {
			write: (bytes) => sink.write(bytes).then(() => advance(bytes.length)),
		});
		advance(ENTRY_WEIGHT);
	}
}

/** Every entry, block, tag and media file as one sealed scratch file, already read back in full. */
export async function exportArchive(
	library: Library,
	storage: Storage,
	passphrase: string,
	job: Job = {},
): Promise<PlainFile> {
	const { scratch } = storage;
	const name = `Library ${library.now().toISOString().slice(0, 10)}.pdlarchive`;
	const file = await scratch.write(
		name,
		"application/octet-stream",
		(out) => writeEnvelope(storage, passphrase, out, (sink) => writeContents(library, sink, job)),
		{ isEncrypted: true },
	);
	const release = scratch.spare(file);
	try {
		await withSource(scratch.read(file), async (source) => {
			const contents = await openEnvelope(storage, passphrase, source);
			await verifyContents(readAsStage(contents, job, WRITTEN, 1));
		});
		job.onProgress?.(1);
		return file;
	} catch (cause) {
		await scratch.discard(file);
		if (cause instanceof Cancelled) throw cause;
		throw new OwnerError("The archive did not read back correctly. Try again.", { cause });
	} finally {
		release();
	}
}
