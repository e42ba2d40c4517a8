import { toBase64 } from "@exodus/bytes/base64.js";
import { withSource } from "@/src/device/files/bytes";
import type { MediaDevices } from "@/src/device/media/contract";
import type { PdfDocument } from "@/src/device/pdf/contract";
import type { Library } from "@/src/stores/library";
import { readPagePreview, writePagePreview } from "@/src/stores/media/page-previews";
import type { Block } from "@/src/types/block";
import { createQueue } from "@/src/utils/async";
import { stopIfCancelled } from "@/src/utils/errors";
import { consumeFile, decryptToScratch, holdFile } from "../media/temporary-files";

export const PREVIEW_SIDE = 420;
/** How long the decrypted PDF stays for the next page that the owner may scroll to. */
const LINGER_MS = 3000;

type StoredPdf = Pick<Block, "id" | "filePath" | "mimeType">;

/** Closing the document also deletes its decrypted copy. */
export async function openStoredPdf(
	library: Library,
	{ scratch, pdf }: MediaDevices,
	block: StoredPdf,
	signal?: AbortSignal,
): Promise<PdfDocument> {
	// The phone's library builds its own file names from this one, and a long one would not fit.
	const file = await decryptToScratch(
		library,
		scratch,
		{ ...block, fileName: "pages" },
		{ signal },
	);
	const discard = holdFile(scratch, file);
	try {
		const opened = await pdf.open(file);
		return { ...opened, close: () => opened.close().finally(discard) };
	} catch (error) {
		await discard();
		throw error;
	}
}

export interface PagePreviews {
	/** A `data:` address, so that a preview never stands on disk unencrypted. */
	get(page: number, signal?: AbortSignal): Promise<string>;
	close(): Promise<void>;
}

/** Each preview is drawn once and kept in the database. The PDF is opened only for a missing one. */
export function createPagePreviews(
	library: Library,
	devices: MediaDevices,
	block: StoredPdf,
): PagePreviews {
	const inTurn = createQueue();
	let opened: PdfDocument | undefined;
	let idle: ReturnType<typeof setTimeout> | undefined;

	function close(): Promise<void> {
		return inTurn(async () => {
			clearTimeout(idle);
			const closing = opened?.close();
			opened = undefined;
			await closing;
		});
	}

	async function draw(page: number, signal?: AbortSignal): Promise<Uint8Array> {
		stopIfCancelled(signal);
		clearTimeout(idle);
		try {
			opened ??= await openStoredPdf(library, devices, block, signal);
			const { file } = await opened.pageImage(page, PREVIEW_SIDE);
			const jpeg = await consumeFile(devices.scratch, file, () =>
				withSource(devices.scratch.read(file), (source) => source.read(0, source.size)),
			);
			await writePagePreview(library.db, block.id, page, jpeg);
			return jpeg;
		} finally {
			idle = setTimeout(close, LINGER_MS);
		}
	}

	return {
		async get(page, signal) {
			const kept = await readPagePreview(library.db, block.id, page);
			const jpeg = kept ?? (await inTurn(() => draw(page, signal)));
			return `data:image/jpeg;base64,${toBase64(jpeg)}`;
		},
		close,
	};
}
