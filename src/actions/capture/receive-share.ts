import { decodePage } from "@/src/capture/article/decode";
import { withSource } from "@/src/device/files/bytes";
import type { ReceivedFile } from "@/src/device/incoming/contract";
import type { MediaDevices } from "@/src/device/media/contract";
import type { Library } from "@/src/stores/library";
import { MAX_BODY_BYTES } from "@/src/types/entry";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { Cancelled, reportFailure, stopIfCancelled } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import { createEntry, deleteEntry } from "../entries/entries";
import { addFileBlock } from "../notebook/files";

export interface Receipt {
	/** Null when no file became a block. */
	notebookId: string | null;
	saved: number;
	/** What the plain text files held, for the paste preview. */
	texts: string[];
	refused: { name: string; reason: string }[];
}

const isText = ({ mimeType, name }: PlainFile): boolean =>
	/^text\/(?:plain|(?:x-)?markdown)/.test(mimeType) || /\.(?:txt|md|markdown)$/i.test(name);

function readText({ scratch }: MediaDevices, file: PlainFile): Promise<string> {
	// Enough to pass the limit in any encoding, so that the preview can say the text was cut.
	const enough = MAX_BODY_BYTES * 2 + 8;
	return withSource(scratch.read(file), async (source) =>
		finishBetweenFrames(
			decodePage(await source.read(0, Math.min(source.size, enough)), "text/plain; charset=utf-8"),
		),
	);
}

function titleFor(files: PlainFile[]): string {
	const [only, another] = files.filter((file) => !isText(file));
	return only && !another ? only.name.replace(/(?<=.)\.\w{1,5}$/, "") : "Shared files";
}

/** Saves the files as one new notebook, a block each. Their plaintext copies go whatever happens. */
export async function receiveFiles(
	library: Library,
	devices: MediaDevices,
	files: ReceivedFile[],
	{ signal, onProgress }: Job = {},
): Promise<Receipt> {
	const receipt: Receipt = { notebookId: null, saved: 0, texts: [], refused: [] };
	for (const [at, file] of files.entries()) {
		try {
			stopIfCancelled(signal);
			if (isText(file)) {
				receipt.texts.push(await readText(devices, file));
				continue;
			}
			receipt.notebookId ??= await createEntry(library, {
				kind: "notebook",
				title: titleFor(files),
			});
			await addFileBlock(library, devices, receipt.notebookId, file, {
				signal,
				onProgress: (share) => onProgress?.((at + share) / files.length),
			});
			receipt.saved++;
		} catch (error) {
			if (error instanceof Cancelled) continue;
			receipt.refused.push({
				name: file.name,
				reason: reportFailure(error, "This file could not be read"),
			});
		} finally {
			await file.discard();
		}
	}
	if (!receipt.notebookId || receipt.saved > 0) return receipt;
	await deleteEntry(library, receipt.notebookId);
	return { ...receipt, notebookId: null };
}
