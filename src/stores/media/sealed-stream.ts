import { SEAL_OVERHEAD, type Sealer } from "@/src/device/cipher/contract";
import { joinBytes } from "@/src/device/files/bytes";
import type { ByteSink, ByteSource, Fill } from "@/src/device/files/contract";
import type { Job } from "@/src/types/job";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";
import { yieldToScreen } from "@/src/utils/pause";

export const CHUNK_BYTES = 1024 * 1024;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + SEAL_OVERHEAD;

/** What media files and archives are encrypted under. */
export interface StreamKey {
	sealer: Sealer;
	name: string;
}

/** Binds a chunk to its stream and place, and marks the last, so none can be moved or cut off. */
function contextOf({ name }: StreamKey, index: number, isLast: boolean): string {
	return `${name} ${index} ${isLast ? "last" : "more"}`;
}

/** Encrypts all that `fill` writes into `sink`, holding one chunk at a time. */
export async function writeSealed(sink: ByteSink, key: StreamKey, fill: Fill): Promise<void> {
	const chunk = new Uint8Array(CHUNK_BYTES);
	let filled = 0;
	let index = 0;

	async function flush(isLast: boolean): Promise<void> {
		const context = contextOf(key, index++, isLast);
		await sink.write(await key.sealer.seal(chunk.subarray(0, filled), context));
		filled = 0;
	}

	await fill({
		async write(bytes) {
			for (let taken = 0; taken < bytes.length; ) {
				if (filled === CHUNK_BYTES) await flush(false);
				const part = bytes.subarray(taken, taken + CHUNK_BYTES - filled);
				chunk.set(part, filled);
				filled += part.length;
				taken += part.length;
			}
		},
	});
	await flush(true);
}

/** How many chunks a sealed stream has, and how many plain bytes. */
export function measureSealed(sealedSize: number): { count: number; size: number } {
	const count = Math.max(1, Math.ceil(sealedSize / SEALED_CHUNK_BYTES));
	return { count, size: sealedSize - count * SEAL_OVERHEAD };
}

/** The plain bytes of a sealed stream. A chunk that is not as it was written calls `onDamage`. */
export async function openSealed(
	sealed: ByteSource,
	key: StreamKey,
	onDamage: () => never,
): Promise<ByteSource> {
	const { count, size } = measureSealed(sealed.size);

	async function unseal(index: number): Promise<{ index: number; plain: Uint8Array }> {
		const bytes = await sealed.read(index * SEALED_CHUNK_BYTES, SEALED_CHUNK_BYTES);
		const context = contextOf(key, index, index === count - 1);
		return { index, plain: await key.sealer.unseal(bytes, context).catch(onDamage) };
	}

	// The last chunk vouches for the size.
	let current = await unseal(count - 1);

	async function read(offset: number, length: number): Promise<Uint8Array> {
		const end = Math.min(size, offset + length);
		const parts: Uint8Array[] = [];
		for (let at = offset; at < end; at = (current.index + 1) * CHUNK_BYTES) {
			const index = Math.floor(at / CHUNK_BYTES);
			if (index !== current.index) current = await unseal(index);
			parts.push(current.plain.subarray(at - index * CHUNK_BYTES, end - index * CHUNK_BYTES));
		}
		return parts.length === 1 && parts[0] ? parts[0] : joinBytes(parts);
	}

	return { size, read, close: sealed.close };
}

/** Copies a chunk at a time, letting the screen draw in between. */
export async function copyBytes(source: ByteSource, sink: ByteSink, job?: Job): Promise<void> {
	stopIfCancelled(job?.signal);
	for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
		if (offset > 0) await yieldToScreen();
		stopIfCancelled(job?.signal);
		const length = Math.min(CHUNK_BYTES, source.size - offset);
		const bytes = await source.read(offset, length);
		if (bytes.length !== length) throw new OwnerError("The file could not be read in full.");
		await sink.write(bytes);
		job?.onProgress?.((offset + length) / source.size);
	}
}
