import { blobSource } from "../files/bytes";
import { blobOf, madeBlobs } from "./blobs";
import type { Scratch } from "./contract";
import { safeFileName } from "./safe-name";
import { sparedFiles } from "./spared";

const { spare, uris } = sparedFiles();

function revoke(uri: string): void {
	URL.revokeObjectURL(uri);
	madeBlobs.delete(uri);
}

function revokeAllBut(kept: string[]): void {
	for (const uri of [...madeBlobs.keys()]) if (!kept.includes(uri)) revoke(uri);
}

/** Files are blobs, which end with the page. */
export const scratch: Scratch = {
	spare,
	read: async (file) => blobSource(await blobOf(file)),
	async write(name, mimeType, fill) {
		// Each part becomes a blob at once, which takes it out of the page's own memory.
		const parts: Blob[] = [];
		await fill({
			write: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
		});
		const blob = new Blob(parts, { type: mimeType });
		const uri = URL.createObjectURL(blob);
		madeBlobs.set(uri, blob);
		return { uri, name: safeFileName(name), mimeType };
	},
	discard: async ({ uri }) => revoke(uri),
	sweep: async () => revokeAllBut(uris()),
	clear: async () => revokeAllBut([]),
};
