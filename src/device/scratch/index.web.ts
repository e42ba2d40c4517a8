import { blobSource } from "../files/bytes";
import type { Fill } from "../files/contract";
import { fileAt, files } from "../files/index.web";
import { blobOf, madeBlobs } from "./blobs";
import type { Scratch } from "./contract";
import { safeFileName } from "./safe-name";
import { sparedFiles } from "./spared";

const FOLDER = "scratch";

const { spare, uris } = sparedFiles();
/** The names of this page's files on disk, from the moment that writing starts. */
const liveNames = new Set<string>();

async function inMemory(fill: Fill): Promise<Blob[]> {
	// Each part becomes a blob at once, which takes it out of the page's own memory.
	const parts: Blob[] = [];
	await fill({
		write: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
	});
	return parts;
}

/** Chromium may hold as little as 500 MB of blobs in memory. */
async function onDisk(name: string, fill: Fill): Promise<Blob[]> {
	liveNames.add(name);
	await files.write(`${FOLDER}/${name}`, fill);
	return [await (await fileAt(`${FOLDER}/${name}`)).getFile()];
}

async function revoke(uri: string): Promise<void> {
	const blob = madeBlobs.get(uri);
	URL.revokeObjectURL(uri);
	madeBlobs.delete(uri);
	if (blob instanceof File && liveNames.delete(blob.name)) {
		await files.remove(`${FOLDER}/${blob.name}`);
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
		// What an earlier page left. A file that is busy waits for the next sweep.
		for (const { path } of await files.list(FOLDER).catch(() => [])) {
			const isLive = [...liveNames].some((name) => path.includes(name));
			if (!isLive) await files.remove(path).catch(() => undefined);
		}
	},
	async clear() {
		await revokeAllBut([]);
		await files.remove(FOLDER);
	},
};
