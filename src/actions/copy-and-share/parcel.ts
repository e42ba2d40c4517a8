import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import type { MediaDevices } from "@/src/device/media/contract";
import type { Scratch } from "@/src/device/scratch/contract";
import { diagramOf, formulaOf } from "@/src/markdown/drawing/on-demand";
import { svgFile } from "@/src/markdown/drawing/svg-file";
import { entryDocument } from "@/src/markdown/export/entry";
import type { Media, Output } from "@/src/markdown/outputs/output";
import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import { getEntry } from "../entries/entries";
import { recogniseBlock, recognisePicture } from "../media/recognise";
import { consumeFile, decryptToScratch } from "../media/temporary-files";
import { getBlocks } from "../notebook/blocks";
import { embeddedPicture } from "./embedded-picture";

/** What is ready for the clipboard or the share sheet. Whoever takes a file discards it. */
export type Parcel = { text: string; name: string } | { file: PlainFile };

const ON_PAPER = { dark: false, page: "white", width: 960 };

export function writeTextFile(
	scratch: Scratch,
	text: string,
	name: string,
	mimeType: string,
): Promise<PlainFile> {
	return scratch.write(name, mimeType, (sink) => sink.write(utf8fromStringLoose(text)));
}

async function fileOf(
	library: Library,
	devices: MediaDevices,
	media: Media,
	job: Job,
): Promise<PlainFile> {
	return "block" in media
		? decryptToScratch(library, devices.scratch, media.block, job)
		: embeddedPicture(devices, media.address, media.name);
}

async function recognised(
	library: Library,
	devices: MediaDevices,
	media: Media,
	job: Job,
): Promise<Parcel> {
	const text =
		"block" in media
			? await recogniseBlock(library, devices, media.block, job)
			: await consumeFile(devices.scratch, await fileOf(library, devices, media, job), (file) =>
					recognisePicture(devices, file),
				);
	if (text) return { text, name: "Text.txt" };
	if ("block" in media && media.block.type === "pdf") throw new OwnerError("No text found");
	return { file: await fileOf(library, devices, media, job) };
}

/** Reads the pictures and PDFs that have no text yet. One that fails is marked in the document. */
async function withAllText(
	library: Library,
	devices: MediaDevices,
	blocks: Block[],
	job: Job,
): Promise<Block[]> {
	const unread = blocks.filter(
		({ type, ocrText }) => ocrText === null && (type === "image" || type === "pdf"),
	);
	const texts = new Map<Block, string | null>();
	for (const [index, block] of unread.entries()) {
		const onProgress = (share: number): void => job.onProgress?.((index + share) / unread.length);
		onProgress(0);
		texts.set(
			block,
			await recogniseBlock(library, devices, block, { ...job, onProgress }).catch(() => null),
		);
		stopIfCancelled(job.signal);
	}
	return blocks.map((block) => ({ ...block, ocrText: block.ocrText ?? texts.get(block) ?? null }));
}

async function make(
	library: Library,
	devices: MediaDevices,
	output: Output,
	job: Job,
): Promise<Parcel> {
	switch (output.kind) {
		case "text":
			return output;
		case "textFile":
			return {
				file: await writeTextFile(devices.scratch, output.text, output.name, output.mimeType),
			};
		case "svgFile": {
			const { of, source, name } = output;
			const drawing = await (of === "diagram"
				? diagramOf(source, ON_PAPER)
				: formulaOf(source, true)
			).catch(() => {
				throw new OwnerError(`This ${of} cannot be drawn`);
			});
			return {
				file: await writeTextFile(devices.scratch, svgFile(drawing), name, "image/svg+xml"),
			};
		}
		case "file":
			return { file: await fileOf(library, devices, output.media, job) };
		case "recognised":
			return recognised(library, devices, output.media, job);
		case "workedOut":
			return make(library, devices, await finishBetweenFrames(output.steps, job.signal), job);
		case "entry": {
			const entry = await getEntry(library, output.entryId);
			if (!entry) throw new OwnerError("This entry has been deleted");
			const blocks = await withAllText(library, devices, await getBlocks(library, entry.id), job);
			return { text: entryDocument(entry, blocks), name: `${entry.title}.md` };
		}
	}
}

/** Makes the whole of an output, or throws and leaves nothing behind. */
export async function prepareParcel(
	library: Library,
	devices: MediaDevices,
	output: Output,
	job: Job = {},
): Promise<Parcel> {
	const parcel = await make(library, devices, output, job);
	if (job.signal?.aborted && "file" in parcel) await devices.scratch.discard(parcel.file);
	stopIfCancelled(job.signal);
	if ("text" in parcel && !parcel.text.trim()) throw new OwnerError("There is no text here yet");
	return parcel;
}
