import { OwnerError } from "@/src/utils/errors";

export interface ByteSource {
	size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
	close(): Promise<void>;
}

export interface ByteSink {
	write(bytes: Uint8Array): Promise<void>;
}

export type Fill = (sink: ByteSink) => Promise<void>;

export interface StoredFile {
	path: string;
	size: number;
}

/** The app's private, lasting folder. Paths are relative to it and use `/`. */
export interface Files {
	read(path: string): Promise<ByteSource>;
	/**
	 * The file appears whole or not at all: it is filled under another name, then renamed.
	 * On a phone it survives a power cut from the moment that this resolves.
	 */
	write(path: string, fill: Fill): Promise<void>;
	/** Every file under `folder`, at any depth. Empty when the folder is missing. */
	list(folder: string): Promise<StoredFile[]>;
	move(from: string, to: string): Promise<void>;
	/** Removes a file or a whole folder, if it is there. */
	remove(path: string): Promise<void>;
	/** Null when the system does not say. */
	freeBytes(): Promise<number | null>;
}

export class NotEnoughStorage extends OwnerError {
	constructor() {
		super("Not enough storage");
	}
}

/** Names a full disk, as Android and Node, iOS and browsers each report it. */
export function rethrowWriteError(error: unknown): never {
	const isFull = /ENOSPC|No space left|enough space|out of space|QuotaExceeded/.test(String(error));
	throw isFull ? new NotEnoughStorage() : error;
}
