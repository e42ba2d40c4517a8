import type { Sealer } from "@/src/device/cipher/contract";
import { withSource } from "@/src/device/files/bytes";
import type { ByteSink, ByteSource, Files } from "@/src/device/files/contract";
import { UNFINISHED_SUFFIX } from "@/src/device/files/whole-write";
import type { Job } from "@/src/types/job";
import { OwnerError } from "@/src/utils/errors";
import { copyBytes, openSealed, writeSealed } from "./sealed-stream";

export const MEDIA_FOLDER = "media";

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

export function mediaPath(entryId: string, blockId: string, extension: string): string {
	return `${MEDIA_FOLDER}/${entryId}/${blockId}.${extension}`;
}

export function extensionOf(path: string): string {
	return path.slice(path.lastIndexOf(".") + 1);
}

function damaged(): never {
	throw new MediaDamaged();
}

export function createMediaStore(files: Files, sealer: Sealer): MediaStore {
	return {
		write: (path, source, job) =>
			files.write(path, (file) =>
				writeSealed(file, { sealer, name: path }, (sink) => copyBytes(source, sink, job)),
			),
		readInto: (path, sink, job) =>
			withSource(files.read(path).catch(damaged), async (file) =>
				copyBytes(await openSealed(file, { sealer, name: path }, damaged), sink, job),
			),
		async remove(path) {
			await files.remove(path);
			await files.remove(path + UNFINISHED_SUFFIX);
		},
	};
}
