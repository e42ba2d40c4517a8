import type { PlainFile } from "@/src/types/plain-file";
import type { ByteSink, ByteSource } from "../files/contract";

/** The private temporary place where files stand unencrypted, for as short a time as possible. */
export interface Scratch {
	read(file: PlainFile): Promise<ByteSource>;
	/** Makes a file under a safe form of `name`. Nothing is left behind when `fill` throws. */
	write(
		name: string,
		mimeType: string,
		fill: (sink: ByteSink) => Promise<void>,
		/** Encrypted content may lie on a browser's disk, where there is room for an archive. */
		options?: { isEncrypted: boolean },
	): Promise<PlainFile>;
	/** Deletes a file that lies in the app's temporary folders, and never any other. */
	discard(file: PlainFile): Promise<void>;
	/** Spares a file from sweeps until the returned function is called. */
	spare(file: PlainFile): () => void;
	/** Deletes temporary files, also those that libraries left, except spared ones and unfinished recordings. */
	sweep(): Promise<void>;
	/** Deletes every temporary file, sparing none. */
	clear(): Promise<void>;
}
