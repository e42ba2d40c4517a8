import { withSource } from "@/src/device/files/bytes";
import type { ByteSink } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { openEnvelope, writeEnvelope } from "@/src/stores/archive/envelope";
import type { ArchivedBlock } from "@/src/stores/archive/record-schema";
import { verifyContents, writeRecord } from "@/src/stores/archive/records";
import {
	isSound,
	salvageEntry,
	salvageIds,
	salvageOriginal,
	salvageTitle,
} from "@/src/stores/archive/salvage";
import { type Library, requireSpace } from "@/src/stores/library";
import { extensionOf } from "@/src/stores/media/files";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { Cancelled, OwnerError } from "@/src/utils/errors";
import { formatIsoDay } from "@/src/utils/format";
import { countedStage, readAsStage } from "@/src/utils/progress";
import { storageUsed } from "../library/erase";

/** The share of the progress bar that writing takes. Reading back takes the rest. */
const WRITTEN = 0.7;
/** An entry's text takes about as long to export as this many bytes of media. */
const ENTRY_WEIGHT = 100_000;

/** Something too damaged to export: one file of an entry, its original, or else the whole entry. */
export interface Omission {
	/** Null when that cannot be read either. */
	title: string | null;
	file?: Pick<Block, "type" | "fileName"> & { position: number };
	isOriginal?: boolean;
}

export interface Archive extends PlainFile {
	leftOut: Omission[];
}

function archived(block: Block, isLost: boolean): ArchivedBlock {
	const { entryId: _, filePath, sizeBytes, ...fields } = block;
	if (!filePath) return { ...fields, file: null };
	const file = { extension: extensionOf(filePath), size: sizeBytes ?? 0 };
	return isLost ? { ...fields, file: null, lostFile: file } : { ...fields, file };
}

/** A record states its files' sizes, so each file is checked before the record is written. */
async function writeEntry(
	library: Library,
	id: string,
	sink: ByteSink,
	{ signal }: Job,
): Promise<Omission[]> {
	const salvaged = await salvageEntry(library, id);
	if (!salvaged) return [{ title: await salvageTitle(library, id) }];
	const { entry, blocks } = salvaged;
	if (!entry) return [];
	const lost: Block[] = [];
	for (const block of blocks) {
		if (block.filePath && !(await isSound(library, block.filePath, { signal }))) lost.push(block);
	}
	const { preview: _, hasOriginal, ...fields } = entry;
	const original = hasOriginal ? await salvageOriginal(library, id) : null;
	const records = blocks.map((block) => archived(block, lost.includes(block)));
	await writeRecord(sink, { entry: { ...fields, original }, blocks: records });
	for (const block of blocks) {
		if (block.filePath && !lost.includes(block)) await library.media.readInto(block.filePath, sink);
	}
	const leftOut: Omission[] = lost.map((block) => ({
		title: entry.title,
		file: { type: block.type, fileName: block.fileName, position: blocks.indexOf(block) + 1 },
	}));
	if (hasOriginal && original === null) leftOut.push({ title: entry.title, isOriginal: true });
	return leftOut;
}

async function writeContents(library: Library, sink: ByteSink, job: Job): Promise<Omission[]> {
	const ids = await salvageIds(library);
	const { database, media } = await storageUsed(library);
	await requireSpace(library, database + media);
	const advance = countedStage(job, 0, WRITTEN, media + ids.length * ENTRY_WEIGHT);
	const counted: ByteSink = {
		write: (bytes) => sink.write(bytes).then(() => advance(bytes.length)),
	};
	const leftOut: Omission[] = [];
	for (const id of ids) {
		leftOut.push(...(await writeEntry(library, id, counted, job)));
		advance(ENTRY_WEIGHT);
	}
	return leftOut;
}

/** Every undamaged entry, block, tag and media file as one sealed scratch file, read back in full. */
export async function exportArchive(
	library: Library,
	storage: Storage,
	passphrase: string,
	job: Job = {},
): Promise<Archive> {
	const { scratch } = storage;
	const name = `Library ${formatIsoDay(library.now())}.pdlarchive`;
	let leftOut: Omission[] = [];
	async function fill(sink: ByteSink): Promise<void> {
		leftOut = await writeContents(library, sink, job);
	}
	const file = await scratch.write(
		name,
		"application/octet-stream",
		(out) => writeEnvelope(storage, passphrase, out, fill),
		{ isEncrypted: true },
	);
	const release = scratch.spare(file);
	try {
		await withSource(scratch.read(file), async (source) => {
			const contents = await openEnvelope(storage, passphrase, source);
			await verifyContents(readAsStage(contents, job, WRITTEN, 1));
		});
		job.onProgress?.(1);
		return { ...file, leftOut };
	} catch (cause) {
		await scratch.discard(file);
		if (cause instanceof Cancelled) throw cause;
		throw new OwnerError("The archive did not read back correctly. Try again.", { cause });
	} finally {
		release();
	}
}
