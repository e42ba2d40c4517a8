import { Paths } from "expo-file-system";
import { exportArchive } from "@/src/actions/archive/export";
import { importArchive } from "@/src/actions/archive/import";
import { createEntry } from "@/src/actions/entries/entries";
import { storageUsed } from "@/src/actions/library/erase";
import { addBlock } from "@/src/actions/notebook/blocks";
import { storage } from "@/src/device/storage";
import { DATABASE_FOLDER } from "@/src/stores/library";
import { MEDIA_FOLDER } from "@/src/stores/media/files";
import type { Job } from "@/src/types/job";
import { requireLibrary } from "../require-library";
import { sampleBytes } from "../sample-library";

const MB = 2 ** 20;
const FILE_SIZES_MB = [...Array(10).fill(100), ...Array(12).fill(2)];

/** Collects first, so that what counts is memory in use and not garbage that is waiting. */
function memoryInUse(): number {
	global.gc?.();
	const { heapUsed, arrayBuffers } = process.memoryUsage();
	return heapUsed + arrayBuffers;
}

/** Exports 1 GB of media and imports it under a new key, on the phone's code over the stand-ins. */
async function main(): Promise<void> {
	const first = await requireLibrary(storage);
	const id = await createEntry(first, { kind: "notebook", title: "Large files" });
	const bytes = sampleBytes(1, MB);
	for (const megabytes of FILE_SIZES_MB) {
		const source = { size: megabytes * MB, read: async () => bytes, close: async () => undefined };
		await addBlock(first, id, { type: "pdf" }, { source, extension: "pdf" });
	}
	const exported = (await storageUsed(first)).media;

	const before = memoryInUse();
	let peak = before;
	const job: Job = {
		onProgress() {
			peak = Math.max(peak, memoryInUse());
		},
	};
	const archive = await exportArchive(first, storage, "large", job);
	await first.close();
	await storage.keyStore.remove();
	for (const folder of [DATABASE_FOLDER, MEDIA_FOLDER]) await storage.files.remove(folder);
	const second = await requireLibrary(storage);
	await importArchive(second, storage, archive, "large", job);
	if ((await storageUsed(second)).media !== exported) throw new Error("Media is missing");

	const inMb = (size: number): number => Math.round(size / MB);
	console.log(JSON.stringify({ archiveMb: inMb(exported), archiveAddedMb: inMb(peak - before) }));
}

// The stand-in's disk is a temporary folder.
void main().finally(() => Paths.document.parentDirectory.delete());
