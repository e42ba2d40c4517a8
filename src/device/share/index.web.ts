import type { PlainFile } from "@/src/types/plain-file";
import { blobOf } from "../scratch/blobs";
import type { Share } from "./contract";

const hasSheet = "share" in navigator;

async function openSheet(data: ShareData): Promise<void> {
	try {
		await navigator.share(data);
	} catch (error) {
		const wasClosed = error instanceof DOMException && error.name === "AbortError";
		if (!wasClosed) throw error;
	}
}

function download(file: PlainFile): void {
	Object.assign(document.createElement("a"), { href: file.uri, download: file.name }).click();
}

export const share: Share = {
	maxTextLength: hasSheet ? 50_000 : 0,
	isAvailable: async (): Promise<boolean> => true,
	shareText: (text: string): Promise<void> => openSheet({ text }),
	async shareFile(file: PlainFile): Promise<void> {
		const files = [new File([await blobOf(file)], file.name, { type: file.mimeType })];
		if (!hasSheet || !navigator.canShare({ files })) return download(file);
		// A browser refuses some kinds of file, and any sheet that opens long after the tap.
		await openSheet({ files }).catch(() => download(file));
	},
};
