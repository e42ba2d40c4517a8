import type { ByteSink, ByteSource, Fill } from "./contract";

export function bytesSource(bytes: Uint8Array): ByteSource {
	return {
		size: bytes.length,
		read: async (offset, length) => bytes.subarray(offset, offset + length),
		close: async () => undefined,
	};
}

export function blobSource(blob: Blob): ByteSource {
	return {
		size: blob.size,
		read: async (offset, length) =>
			new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
		close: async () => undefined,
	};
}

export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
	const whole = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
	let offset = 0;
	for (const part of parts) {
		whole.set(part, offset);
		offset += part.length;
	}
	return whole;
}

/** Gathers all that `fill` writes. For content that is small enough to hold in memory. */
export async function collectBytes(fill: Fill): Promise<Uint8Array<ArrayBuffer>> {
	const parts: Uint8Array[] = [];
	await fill({ write: async (bytes) => void parts.push(bytes) });
	return joinBytes(parts);
}

/** Closes the source whatever `work` does. */
export async function withSource<Result>(
	opening: Promise<ByteSource>,
	work: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
	const source = await opening;
	try {
		return await work(source);
	} finally {
		await source.close();
	}
}

export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
	return a.length === b.length && a.every((byte, index) => byte === b[index]);
}

/** A range of `source` as a source of its own. Closing it leaves `source` open. */
export function sliceOf(source: ByteSource, start: number, size: number): ByteSource {
	return {
		size,
		read: (offset, length) => source.read(start + offset, Math.min(length, size - offset)),
		close: async () => undefined,
	};
}

/** Reads a source whole, and closes it. */
export function readAll(opening: Promise<ByteSource>): Promise<Uint8Array> {
	return withSource(opening, (source) => source.read(0, source.size));
}

/** For reading something through only to learn whether it is sound. */
export const NOWHERE: ByteSink = { write: async () => undefined };
