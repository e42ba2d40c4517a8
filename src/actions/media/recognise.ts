import { NotEnoughStorage } from "@/src/device/files/contract";
import type { MediaDevices } from "@/src/device/media/contract";
import type { PdfDocument } from "@/src/device/pdf/contract";
import { logAs, logError } from "@/src/logger";
import { readBlock } from "@/src/stores/entries/blocks";
import { storableText } from "@/src/stores/entries/storable";
import type { Library } from "@/src/stores/library";
import {
	addTries,
	isUnread,
	lacksPages,
	noteRead,
	readNextUnread,
	readRecognisedPages,
	writeRecognisedPage,
} from "@/src/stores/media/recognition";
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
/** After this many tries that read no new page, a file is read only when the owner asks. */
const MOST_TRIES = 3;

// Fifty shared photos are decrypted and read one at a time.
const inTurn = createQueue();
/** The file that is being read in the background. It gives way to whatever is more urgent. */
let background: { id: string; stopper: AbortController } | undefined;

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

async function readPdfPage(devices: MediaDevices, pdf: PdfDocument, page: number): Promise<string> {
	const embedded = (await pdf.embeddedText(page)).trim();
	if (embedded.length >= MIN_EMBEDDED_LENGTH) return embedded;
	const seen = await readAndDiscard(devices, (await pdf.pageImage(page, PAGE_SIDE)).file);
	return seen || embedded;
}

interface PagedFile {
	pageCount: number;
	read(page: number): Promise<string>;
	close?(): Promise<void>;
}

/** A picture is a file of one page. */
async function openPages(
	library: Library,
	devices: MediaDevices,
	block: Block,
	{ signal }: Job,
): Promise<PagedFile> {
	if (block.type === "pdf") {
		const pdf = await openStoredPdf(library, devices, block, signal);
		return { ...pdf, read: (page) => readPdfPage(devices, pdf, page) };
	}
	const read = async (): Promise<string> =>
		readAndDiscard(devices, await decryptToScratch(library, devices.scratch, block));
	return { pageCount: 1, read };
}

function joinPages(pages: string[]): { text: string; pageStarts: number[] } {
	let text = "";
	const pageStarts = pages.map((page) => {
		if (text && page) text += "\n\n";
		text += page;
		return text.length - page.length;
	});
	return { text, pageStarts };
}

/**
 * Reads the pages that no earlier run has read, keeping each as it goes. If some fail, it rejects,
 * but only after the text of the others has been saved, so that they can be found.
 */
async function readFile(
	library: Library,
	devices: MediaDevices,
	id: string,
	job: Job,
): Promise<string> {
	const { db } = library;
	stopIfCancelled(job.signal);
	const block = await readBlock(db, id);
	if (!block || !(await isUnread(db, id))) return block?.ocrText ?? "";
	const kept = await readRecognisedPages(db, id);
	const file = await openPages(library, devices, block, job);
	const pages: string[] = [];
	const failures: unknown[] = [];

	async function readPage(page: number): Promise<string> {
		job.onProgress?.(page / file.pageCount);
		try {
			const text = storableText(await file.read(page));
			await db.transaction((sql) => writeRecognisedPage(sql, id, page, text));
			return text;
		} catch (error) {
			failures.push(error);
			return "";
		}
	}

	try {
		while (pages.length < file.pageCount) {
			pages.push(kept.get(pages.length) ?? (await readPage(pages.length)));
			stopIfCancelled(job.signal);
		}
	} finally {
		await file.close?.();
	}
	const { text, pageStarts } = joinPages(pages);
	if (failures.length === 0 || text.length > (block.ocrText ?? "").length) {
		await saveRecognisedText(library, id, text, block.type === "pdf" ? pageStarts : null);
	}
	if (failures.length > 0) throw failures[0];
	await noteRead(db, id);
	return text;
}

/**
 * The whole text of an image or PDF block, recognised now unless it was kept earlier.
 * Cancelling answers at once, though the picture or page in hand cannot be interrupted.
 */
export async function recogniseBlock(
	library: Library,
	devices: MediaDevices,
	block: Block,
	job: Job = {},
): Promise<string> {
	const { id, ocrText } = block;
	if (ocrText !== null && !(await lacksPages(library.db, block))) return ocrText;
	stopIfCancelled(job.signal);
	background?.stopper.abort();
	return new Promise((resolve, reject) => {
		job.signal?.addEventListener("abort", () => reject(new Cancelled()));
		inTurn(() => readFile(library, devices, id, job)).then(resolve, reject);
	});
}

/** The try is counted first, since a bad file can end the app inside a native library. */
async function readInBackground(
	library: Library,
	devices: MediaDevices,
	id: string,
): Promise<void> {
	const stopper = new AbortController();
	background = { id, stopper };
	await addTries(library.db, id, 1);
	try {
		await inTurn(() => readFile(library, devices, id, { signal: stopper.signal }));
	} catch (error) {
		if (error instanceof Cancelled || error instanceof NotEnoughStorage) {
			await addTries(library.db, id, -1);
		}
		if (!(error instanceof Cancelled)) throw error;
	}
}

/**
 * Reads every picture and PDF that has not been read, and each one that is added, until the
 * returned function is called. A file that fails waits for the next start.
 */
export function startRecognition(library: Library, devices: MediaDevices): () => void {
	const runs = createQueue();
	const failed: string[] = [];
	let isStopped = false;

	async function next(): Promise<string | undefined> {
		const id = isStopped ? undefined : await readNextUnread(library.db, MOST_TRIES, failed);
		return isStopped ? undefined : id;
	}

	async function readAll(): Promise<void> {
		for (let id = await next(); id; id = await next()) {
			try {
				await readInBackground(library, devices, id);
			} catch (error) {
				logError("Recognise a file", error);
				failed.push(id);
			}
		}
	}

	async function wake(): Promise<void> {
		const id = await next();
		// The file in hand has been deleted, or a picture has come before it.
		if (id !== background?.id) background?.stopper.abort();
		if (id) await runs(readAll);
	}

	const onChange = (): Promise<void> => wake().catch(logAs("Look for unread files"));
	const unsubscribe = library.changes.subscribe(onChange);
	void onChange();
	return () => {
		isStopped = true;
		unsubscribe();
		background?.stopper.abort();
	};
}
