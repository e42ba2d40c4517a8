import type { Scratch } from "@/src/device/scratch/contract";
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
