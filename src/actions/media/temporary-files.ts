import type { Scratch } from "@/src/device/scratch/contract";
import type { Library } from "@/src/stores/library";
import { extensionOf, MediaDamaged } from "@/src/stores/media/files";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";

/** Spares a file from the sweep at a lock. The returned function discards it. */
export function holdFile(scratch: Scratch, file: PlainFile): () => Promise<void> {
	const release = scratch.spare(file);
	return () => {
		release();
		return scratch.discard(file);
	};
}

/** Keeps a temporary file for as long as `work` runs, and no longer. */
export async function consumeFile<Result>(
	scratch: Scratch,
	file: PlainFile,
	work: (file: PlainFile) => Promise<Result>,
): Promise<Result> {
	const discard = holdFile(scratch, file);
	try {
		return await work(file);
	} finally {
		await discard();
	}
}

/** A readable copy of a block's file, for a viewer, player or share sheet. Discard it after use. */
export async function decryptToScratch(
	library: Library,
	scratch: Scratch,
	{ filePath, fileName, mimeType }: Pick<Block, "filePath" | "fileName" | "mimeType">,
	job?: Job,
): Promise<PlainFile> {
	if (!filePath) throw new MediaDamaged();
	// Other apps go by the extension, and a picture's may have changed when it was compressed.
	const stem = fileName?.replace(/\.[a-z][a-z\d]{1,4}$/i, "") ?? "";
	return scratch.write(
		`${stem}.${extensionOf(filePath)}`,
		mimeType ?? "application/octet-stream",
		(sink) => library.media.readInto(filePath, sink, job),
	);
}
