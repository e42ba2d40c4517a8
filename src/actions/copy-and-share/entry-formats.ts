import { logError } from "@/src/logger";
import { splitBlocks } from "@/src/markdown/blocks";
import {
	coordinatesOf,
	entryDocument,
	mapLink,
	placeLines,
	voiceLine,
} from "@/src/markdown/export/entry";
import { toPlainText } from "@/src/markdown/export/text";
import { titleOf } from "@/src/markdown/title";
import type { Block } from "@/src/types/block";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";
import { getEntry } from "../entries/entries";
import { recogniseBlock } from "../media/recognise";
import { decryptToScratch } from "../media/temporary-files";
import { getBlocks } from "../notebook/blocks";
import {
	type Content,
	copy,
	copyAndShare,
	type Format,
	type Formats,
	proseFormats,
	richText,
	type SendContext,
	share,
} from "./format";

const recognising = (format: Format): Format => ({ ...format, activity: "Recognising text" });

/** A whole entry, as one Markdown document. */
export function entryFormats(entryId: string): Formats {
	async function document(context: SendContext): Promise<Content> {
		const entry = await getEntry(context.library, entryId);
		if (!entry) throw new OwnerError("This entry has been deleted");
		const blocks = await withAllText(await getBlocks(context.library, entryId), context);
		return richText(entryDocument(entry, blocks), entry.title);
	}
	return [recognising(copy("all", document)), recognising(share("entry", document))];
}

/** Reads the pictures and PDFs that have no text yet. One that fails is marked in the document. */
async function withAllText(
	blocks: Block[],
	{ library, devices, job }: SendContext,
): Promise<Block[]> {
	const files = blocks.filter(({ type }) => type === "image" || type === "pdf");
	const texts = new Map<Block, string>();
	for (const [index, block] of files.entries()) {
		const onProgress = (done: number): void => job.onProgress?.((index + done) / files.length);
		try {
			texts.set(block, await recogniseBlock(library, devices, block, { ...job, onProgress }));
		} catch (error) {
			stopIfCancelled(job.signal);
			logError("Recognise a file to copy", error);
		}
	}
	return blocks.map((block) => ({ ...block, ocrText: texts.get(block) ?? null }));
}

export function notebookFormats(block: Block): Formats {
	const decrypt = ({ library, devices, job }: SendContext): Promise<PlainFile> =>
		decryptToScratch(library, devices.scratch, block, job);
	const recognise = ({ library, devices, job }: SendContext): Promise<string> =>
		recogniseBlock(library, devices, block, job);
	const file = async (context: SendContext): Promise<Content> => ({ file: await decrypt(context) });

	switch (block.type) {
		case "text": {
			const text = block.text ?? "";
			function plain(): string {
				const { blocks, definitions } = splitBlocks(text);
				const elements = blocks.flatMap((each) => each.elements);
				return toPlainText(elements, definitions);
			}
			return proseFormats("text", () => richText(text, titleOf(text)), plain);
		}
		case "image":
			return imageFormats(decrypt, recognise);
		case "pdf":
			return [
				recognising(
					copy("PDF", async (context) => {
						const text = await recognise(context);
						if (!text) throw new OwnerError("No text found");
						return { text, name: "Text.txt" };
					}),
				),
				share("PDF", file),
			];
		case "voice":
			return [
				copy("voice memo", () => ({ text: voiceLine(block), name: "Voice memo.txt" })),
				share("voice memo", file),
			];
		case "location": {
			const name = `${block.placeLabel || "Location"}.txt`;
			return [
				copy("location", () => ({ text: coordinatesOf(block), name })),
				share("location", () => ({ text: placeLines(block).join("\n"), name })),
				...copyAndShare("map link", () => ({ text: mapLink(block), name })),
			];
		}
	}
}

/** Copy gives the text in a picture, or the picture when it has none. */
export function imageFormats(
	fileOf: (context: SendContext) => Promise<PlainFile>,
	recognise: (context: SendContext) => Promise<string>,
): Formats {
	const picture = async (context: SendContext): Promise<Content> => ({
		file: await fileOf(context),
	});
	return [
		recognising(
			copy("image", async (context) => {
				const text = await recognise(context);
				return text ? { text, name: "Text.txt" } : picture(context);
			}),
		),
		share("image", picture),
		copy("the picture", picture),
	];
}

export function linkFormats(address: string, title: string, noun = "link"): Formats {
	const titled = title && title !== address ? `${title}\n${address}` : address;
	return [
		copy(noun, () => ({ text: address, name: "Link.txt" })),
		share(noun, () => ({ text: titled, name: "Link.txt" })),
	];
}
