import { SEAL_OVERHEAD, type Sealer } from "@/src/device/cipher/contract";
import { withSource } from "@/src/device/files/bytes";
import type { ByteSink, ByteSource, Files } from "@/src/device/files/contract";
import { UNFINISHED_SUFFIX } from "@/src/device/files/whole-write";
import type { Job } from "@/src/types/job";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";
import { yieldToScreen } from "@/src/utils/pause";

export const MEDIA_FOLDER = "media";
export const CHUNK_BYTES = 1024 * 1024;

export class MediaDamaged extends OwnerError {
	constructor() {
		super("This file is damaged or missing and cannot be opened.");
	}
}

/** Encrypted files, named `media/<entryId>/<blockId>.<ext>`. Write the file, then commit its row. */
export interface MediaStore {
	/** Leaves `source` open. */
	write(path: string, source: ByteSource, job?: Job): Promise<void>;
	/** Rejects with `MediaDamaged` rather than pass on one wrong byte. */
	readInto(path: string, sink: ByteSink, job?: Job): Promise<void>;
	/** Removes a file and any unfinished write of it, or an entry's whole folder. */
	remove(path: string): Promise<void>;
}

interface Chunk {
	offset: number;
	length: number;
	/** Binds the chunk to its file and place, and marks the last, so none can be moved or cut off. */
	context: string;
}

async function eachChunk(
	path: string,
	size: number,
	chunkBytes: number,
	job: Job | undefined,
	work: (chunk: Chunk) => Promise<void>,
): Promise<void> {
	const count = Math.max(1, Math.ceil(size / chunkBytes));
	for (let index = 0; index < count; index++) {
		if (index > 0) await yieldToScreen();
		stopIfCancelled(job?.signal);
		const offset = index * chunkBytes;
		const context = `${path} ${index} ${index === count - 1 ? "last" : "more"}`;
		await work({ offset, length: Math.min(chunkBytes, size - offset), context });
		job?.onProgress?.((index + 1) / count);
	}
}

function damaged(): never {
	throw new MediaDamaged();
}

export function createMediaStore(files: Files, sealer: Sealer): MediaStore {
	return {
		write: (path, source, job) =>
			files.write(path, (sink) =>
				eachChunk(path, source.size, CHUNK_BYTES, job, async ({ offset, length, context }) => {
					const plain = await source.read(offset, length);
					if (plain.length !== length) throw new OwnerError("The file could not be read in full.");
					await sink.write(await sealer.seal(plain, context));
				}),
			),
		readInto: (path, sink, job) =>
			withSource(files.read(path).catch(damaged), (source) =>
				eachChunk(path, source.size, CHUNK_BYTES + SEAL_OVERHEAD, job, async (chunk) => {
					const sealed = await source.read(chunk.offset, chunk.length);
					await sink.write(await sealer.unseal(sealed, chunk.context).catch(damaged));
				}),
			),
		async remove(path) {
			await files.remove(path);
			await files.remove(path + UNFINISHED_SUFFIX);
		},
	};
}
