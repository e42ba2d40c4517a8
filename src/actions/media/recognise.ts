import type { MediaDevices } from "@/src/device/media/contract";
import type { PdfDocument } from "@/src/device/pdf/contract";
import { logAs } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { createQueue } from "@/src/utils/async";
import { Cancelled, stopIfCancelled } from "@/src/utils/errors";
import { saveRecognisedText } from "../notebook/blocks";
import { openStoredPdf } from "../notebook/pdf";
import { bandsOf, joinBands } from "./tall-picture";
import { consumeFile, decryptToScratch } from "./temporary-files";

const PAGE_SIDE = 2000;
/** With fewer characters than this, a page's own text may be only a stamp on a scan. */
const MIN_EMBEDDED_LENGTH = 200;

// Fifty shared photos are decrypted and read one at a time, and each only once.
const inTurn = createQueue();
const picturesInHand = new Map<string, Promise<string>>();

function readAndDiscard({ scratch, recogniser }: MediaDevices, file: PlainFile): Promise<string> {
	return consumeFile(scratch, file, recogniser.read);
}

/** The text in any picture, which is left as it was. */
export async function recognisePicture(devices: MediaDevices, file: PlainFile): Promise<string> {
	const whole = await devices.images.prepare(file);
	const bands = bandsOf(whole);
	if (bands.length === 0) return readAndDiscard(devices, whole.file);
	await devices.scratch.discard(whole.file);
	let text = "";
	for (const band of bands) {
		const part = await devices.images.prepare(file, undefined, band);
		text = joinBands(text, await readAndDiscard(devices, part.file));
	}
	return text;
}

function readStoredPicture(library: Library, devices: MediaDevices, block: Block): Promise<string> {
	const reading =
		picturesInHand.get(block.id) ??
		inTurn(async () => {
			const file = await decryptToScratch(library, devices.scratch, block);
			const text = await readAndDiscard(devices, file);
			await saveRecognisedText(library, block.id, text);
			return text;
		}).finally(() => picturesInHand.delete(block.id));
	picturesInHand.set(block.id, reading);
	return reading;
}

async function readPage(devices: MediaDevices, pdf: PdfDocument, page: number): Promise<string> {
	const embedded = (await pdf.embeddedText(page)).trim();
	if (embedded.length >= MIN_EMBEDDED_LENGTH) return embedded;
	const seen = await readAndDiscard(devices, (await pdf.pageImage(page, PAGE_SIDE)).file);
	return seen || embedded;
}

async function readStoredPdf(
	library: Library,
	devices: MediaDevices,
	block: Block,
	{ signal, onProgress }: Job,
): Promise<string> {
	const pdf = await openStoredPdf(library, devices, block, signal);
	const pages: string[] = [];
	try {
		while (pages.length < pdf.pageCount) {
			onProgress?.(pages.length / pdf.pageCount);
			pages.push(await readPage(devices, pdf, pages.length));
			stopIfCancelled(signal);
		}
	} finally {
		await pdf.close();
	}
	const text = pages.filter(Boolean).join("\n\n");
	await saveRecognisedText(library, block.id, text);
	return text;
}

/**
 * The whole text of an image or PDF block, recognised now unless it was kept earlier.
 * Cancelling answers at once, though the picture or page in hand cannot be interrupted.
 */
export function recogniseBlock(
	library: Library,
	devices: MediaDevices,
	block: Block,
	job: Job = {},
): Promise<string> {
	return new Promise((resolve, reject) => {
		if (block.ocrText !== null) return resolve(block.ocrText);
		stopIfCancelled(job.signal);
		job.signal?.addEventListener("abort", () => reject(new Cancelled()));
		const read = block.type === "pdf" ? readStoredPdf : readStoredPicture;
		read(library, devices, block, job).then(resolve, reject);
	});
}

/** Starts on the pictures that have no text yet. After a failure, their first Copy tries again. */
export function recognisePicturesSoon(
	library: Library,
	devices: MediaDevices,
	blocks: Block[],
): void {
	for (const block of blocks) {
		if (block.type === "image")
			recogniseBlock(library, devices, block).catch(logAs("Recognise a picture"));
	}
}
