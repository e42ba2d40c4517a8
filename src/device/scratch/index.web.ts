import { blobSource } from "../files/bytes";
import type { Fill } from "../files/contract";
import { fileAt, files } from "../files/index.web";
import { folderAt, SCRATCH_FOLDER, unlessMissing } from "../files/opfs";
import { blobOf, madeBlobs } from "./blobs";
import { safeFileName, sparedFiles } from "./common";
import type { Scratch } from "./contract";

const { spare, uris } = sparedFiles();
/** What deletes each of this page's files on disk, by its id. */
const removers = new Map<string, () => Promise<void>>();

async function inMemory(fill: Fill): Promise<Blob[]> {
	// Each part becomes a blob at once, which takes it out of the page's own memory.
	const parts: Blob[] = [];
	await fill({
		write: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
	});
	return parts;
}

/** Resolves with what lets go of the lock, which also ends with the page. */
function claim(folder: string): Promise<() => void> {
	return new Promise((granted) => {
		void navigator.locks.request(folder, () => new Promise<void>((release) => granted(release)));
	});
}

/** Chromium may hold as little as 500 MB of blobs in memory. */
async function onDisk(id: string, fill: Fill): Promise<Blob[]> {
	const folder = `${SCRATCH_FOLDER}/${id}`;
	const release = await claim(folder);
	const remove = (): Promise<void> => files.remove(folder).finally(release);
	try {
		await files.write(`${folder}/file`, fill);
	} catch (error) {
		await remove().catch(() => undefined);
		throw error;
	}
	removers.set(id, remove);
	return [await (await fileAt(`${folder}/file`)).getFile()];
}

async function revoke(uri: string): Promise<void> {
	const blob = madeBlobs.get(uri);
	URL.revokeObjectURL(uri);
	madeBlobs.delete(uri);
	if (!(blob instanceof File)) return;
	const remove = removers.get(blob.name);
	removers.delete(blob.name);
	await remove?.();
}

/** What closed pages left. A file that is busy waits for the next sweep. */
async function removeUnclaimed(): Promise<void> {
	const parent = await folderAt(SCRATCH_FOLDER).catch(unlessMissing);
	for await (const name of parent?.keys() ?? []) {
		const folder = `${SCRATCH_FOLDER}/${name}`;
		await navigator.locks
			.request(folder, { ifAvailable: true }, (lock) => lock && files.remove(folder))
			.catch(() => undefined);
	}
}

async function revokeAllBut(kept: string[]): Promise<void> {
	await Promise.all([...madeBlobs.keys()].filter((uri) => !kept.includes(uri)).map(revoke));
}

/** Plain files are blobs in memory, which end with the page. */
export const scratch: Scratch = {
	spare,
	read: async (file) => blobSource(await blobOf(file)),
	async write(name, mimeType, fill, options) {
		const id = crypto.randomUUID();
		const parts = await (options?.isEncrypted ? onDisk(id, fill) : inMemory(fill));
		const blob = new File(parts, id, { type: mimeType });
		const uri = URL.createObjectURL(blob);
		madeBlobs.set(uri, blob);
		return { uri, name: safeFileName(name), mimeType };
	},
	discard: ({ uri }) => revoke(uri),
	async sweep() {
		await revokeAllBut(uris());
		await removeUnclaimed();
	},
	async clear() {
		await revokeAllBut([]);
		await files.remove(SCRATCH_FOLDER);
	},
};
