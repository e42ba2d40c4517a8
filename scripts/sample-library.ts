import { toHex } from "@exodus/bytes/hex.js";
import { createEntry, getEntry, getOriginal } from "@/src/actions/entries/entries";
import { addBlock, getBlocks } from "@/src/actions/notebook/blocks";
import { bytesSource, collectBytes } from "@/src/device/files/bytes";
import { readEntryIds } from "@/src/stores/entries/read";
import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";

/** Bytes that depend on the seed and on their place, and end in zeros as padding would. */
export function sampleBytes(seed: number, size: number): Uint8Array {
	const bytes = new Uint8Array(size);
	for (let at = 0; at < size - 2; at++) bytes[at] = Math.imul(at + seed, 0x9e3779b1) >>> 24;
	return bytes;
}

/** Adds every kind of entry and block, with every field in use. Resolves with the notebook's id. */
export async function fillWithSamples(library: Library, pdfBytes = 3000): Promise<string> {
	await createEntry(library, {
		kind: "answer",
		title: "Rotations in 3D",
		bodyMd: `# Quaternions\n\n| Axis | Angle |\n|---|---|\n| z | 90° |\n\n${"Naïve 回転 🙂 text.\n\n".repeat(600)}`,
		sourceLabel: "AI chat",
		tags: ["maths", "größe"],
		pinned: true,
		readingPlace: 4000,
	});
	await createEntry(library, {
		kind: "article",
		title: "Keeping a sourdough starter",
		bodyMd: "Feed it **twice** a day.",
		sourceUrl: "https://example.com/starter",
		original: "Accept cookies\n\nFeed it **twice** a day.",
		hasAutoTitle: true,
		byline: "The kitchen desk",
	});
	await createEntry(library, {
		kind: "link",
		title: "example.org",
		sourceUrl: "https://example.org/",
		remark: "Read this later",
		state: "failed",
		tries: 3,
		failureReason: "The page took too long",
	});
	const id = await createEntry(library, {
		kind: "notebook",
		title: "Harbour walk",
		tags: ["maths"],
	});
	const add = (
		fields: Parameters<typeof addBlock>[2],
		extension: string,
		size: number,
	): Promise<Block> =>
		addBlock(library, id, fields, { source: bytesSource(sampleBytes(size, size)), extension });
	await addBlock(library, id, { type: "text", text: "Start at the lighthouse." });
	await add(
		{ type: "image", mimeType: "image/jpeg", width: 4, height: 3, ocrText: "Ferry times" },
		"jpg",
		2000,
	);
	await add(
		{
			type: "pdf",
			mimeType: "application/pdf",
			fileName: "Tides.pdf",
			pageCount: 2,
			ocrText: "Spring\n\nNeap",
			pageStarts: [0, 8],
		},
		"pdf",
		pdfBytes,
	);
	await addBlock(library, id, {
		type: "location",
		lat: -33.856784,
		lng: 151.215297,
		placeLabel: "Quay",
	});
	await add({ type: "voice", mimeType: "audio/mp4", durationMs: 1500 }, "m4a", 1000);
	return id;
}

export interface EntryContents extends Entry {
	original: string | null;
	blocks: (Block & { fileDigest: string | null })[];
}

export async function contentsOfEntry(library: Library, id: string): Promise<EntryContents | null> {
	const entry = await getEntry(library, id);
	const blocks: EntryContents["blocks"] = [];
	for (const block of await getBlocks(library, id)) {
		const { filePath } = block;
		const bytes =
			filePath && (await collectBytes((sink) => library.media.readInto(filePath, sink)));
		blocks.push({ ...block, fileDigest: bytes ? toHex(await library.cipher.sha256(bytes)) : null });
	}
	return (
		entry && {
			...entry,
			original: entry.hasOriginal ? await getOriginal(library, id) : null,
			blocks,
		}
	);
}

/** All that a library holds for its owner, by id, in a form that can be compared. */
export async function contentsOf(library: Library): Promise<EntryContents[]> {
	const contents: EntryContents[] = [];
	for (const id of (await readEntryIds(library.db)).sort()) {
		const entry = await contentsOfEntry(library, id);
		if (entry) contents.push(entry);
	}
	return contents;
}
