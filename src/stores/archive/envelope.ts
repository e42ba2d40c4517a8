import { utf8fromString } from "@exodus/bytes/utf8.js";
import { KEY_BYTES } from "@/src/device/cipher/contract";
import { joinBytes, sameBytes, sliceOf } from "@/src/device/files/bytes";
import type { ByteSink, ByteSource, Fill } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { OwnerError } from "@/src/utils/errors";
import { openSealed, type StreamKey, writeSealed } from "../media/sealed-stream";
import { KEY_SLOT_BYTES, makeKeySlot, openKeySlot } from "./key-slot";
import { archiveDamaged } from "./records";

/* An archive is: the signature, a format byte, the key slot, its SHA-256, then a sealed stream. */
const SIGNATURE = utf8fromString("PrivateLibraryArchive\n");
const FORMAT = 2;
const SLOT_START = SIGNATURE.length + 1;
const SLOT_END = SLOT_START + KEY_SLOT_BYTES;
const HEADER_BYTES = SLOT_END + 32;

async function streamKey(
	{ cipher }: Storage,
	key: Uint8Array,
	format = FORMAT,
): Promise<StreamKey> {
	return { sealer: await cipher.sealerFor(key), name: `archive ${format}` };
}

export async function writeEnvelope(
	storage: Storage,
	passphrase: string,
	file: ByteSink,
	fill: Fill,
): Promise<void> {
	const key = storage.cipher.randomBytes(KEY_BYTES);
	const slot = await makeKeySlot(storage, passphrase, key);
	const checksum = await storage.cipher.sha256(slot);
	await file.write(joinBytes([SIGNATURE, Uint8Array.of(FORMAT), slot, checksum]));
	await writeSealed(file, await streamKey(storage, key), fill);
}

function refuseForeign(header: Uint8Array): void {
	if (header.length === 0) throw new OwnerError("This file is empty.");
	if (!sameBytes(header.subarray(0, SIGNATURE.length), SIGNATURE.subarray(0, header.length))) {
		throw new OwnerError("This file is not a library archive.");
	}
	const format = header[SIGNATURE.length] ?? 0;
	if (format > FORMAT) {
		throw new OwnerError(
			"This archive was made by a newer version of the app. Update the app to import it.",
		);
	}
	if (format < 1 || header.length < HEADER_BYTES) archiveDamaged();
}

/** The archive's plain contents. Each read is authenticated. */
export async function openEnvelope(
	storage: Storage,
	passphrase: string,
	file: ByteSource,
): Promise<ByteSource> {
	const header = await file.read(0, HEADER_BYTES);
	refuseForeign(header);
	const slot = header.subarray(SLOT_START, SLOT_END);
	// Without the checksum, a damaged slot would be blamed on the passphrase.
	if (!sameBytes(await storage.cipher.sha256(slot), header.subarray(SLOT_END))) archiveDamaged();
	const format = header[SIGNATURE.length];
	const key = await streamKey(storage, await openKeySlot(storage, passphrase, slot), format);
	return openSealed(sliceOf(file, HEADER_BYTES, file.size - HEADER_BYTES), key, archiveDamaged);
}
