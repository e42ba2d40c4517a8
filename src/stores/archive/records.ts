import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { NOWHERE, sliceOf } from "@/src/device/files/bytes";
import type { ByteSink, ByteSource } from "@/src/device/files/contract";
import { OwnerError } from "@/src/utils/errors";
import { copyBytes } from "../media/sealed-stream";
import type { ArchiveRecord } from "./record-schema";

/* An archive's contents, for each entry: a 4-byte length, that much JSON, then its blocks' files. */
const LENGTH_BYTES = 4;
/** Text is stored with its index, and for a while stands in the write-ahead log as well. */
const STORED_PER_TEXT_BYTE = 4;

export function archiveDamaged(): never {
	throw new OwnerError("This archive is incomplete or damaged. Try another copy of it.");
}

export async function writeRecord(sink: ByteSink, record: ArchiveRecord): Promise<void> {
	const json = utf8fromString(JSON.stringify(record));
	const length = new Uint8Array(LENGTH_BYTES);
	new DataView(length.buffer).setUint32(0, json.length);
	await sink.write(length);
	await sink.write(json);
}

export interface ReadRecord extends ArchiveRecord {
	/** For each block, its file if it has one. */
	files: (ByteSource | null)[];
	textBytes: number;
	fileBytes: number;
}

/** About how much room a record will take in a library. */
export function storedBytes({ textBytes, fileBytes }: ReadRecord): number {
	return textBytes * STORED_PER_TEXT_BYTE + fileBytes;
}

/** Reads and checks each record in turn, passing over the files. */
export async function eachRecord(
	contents: ByteSource,
	visit: (record: ReadRecord) => Promise<void>,
): Promise<void> {
	// Loaded here, since the validator is slow to start and most launches need no archive.
	const { recordSchema } = await import("./record-schema");
	let offset = 0;

	function take(size: number): ByteSource {
		if (offset + size > contents.size) archiveDamaged();
		offset += size;
		return sliceOf(contents, offset - size, size);
	}

	function parse(json: Uint8Array): ArchiveRecord {
		try {
			return recordSchema.parse(JSON.parse(utf8toString(json)));
		} catch {
			return archiveDamaged();
		}
	}

	while (offset < contents.size) {
		const length = await take(LENGTH_BYTES).read(0, LENGTH_BYTES);
		const jsonBytes = new DataView(length.buffer, length.byteOffset).getUint32(0);
		const record = parse(await take(jsonBytes).read(0, jsonBytes));
		const files = record.blocks.map(({ file }) => file && take(file.size));
		const fileBytes = files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
		await visit({ ...record, files, textBytes: jsonBytes, fileBytes });
	}
}

/** Authenticates every byte and checks every record. Resolves with the room they need. */
export async function verifyContents(contents: ByteSource): Promise<number> {
	let needed = 0;
	await eachRecord(contents, async (record) => {
		for (const file of record.files) if (file) await copyBytes(file, NOWHERE);
		needed += storedBytes(record);
	});
	return needed;
}
