import { toHex } from "@exodus/bytes/hex.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { KEY_BYTES } from "@/src/device/cipher/contract";
import type { TemporaryDriver } from "@/src/device/db/contract";
import { WrongKey } from "@/src/device/db/errors";
import { proveKey } from "@/src/device/db/open";
import type { Storage } from "@/src/device/storage/contract";
import { OwnerError } from "@/src/utils/errors";
import { archiveDamaged } from "./records";

/*
 * An archive's random key travels in a two-page SQLCipher database that the passphrase opens.
 * SQLCipher is the only native key derivation on the phone, where JavaScript is too slow for one.
 */
export const KEY_SLOT_BYTES = 2 * 4096;

async function withSlot<Result>(
	{ sqlite, cipher }: Storage,
	passphrase: string,
	image: Uint8Array | undefined,
	work: (slot: TemporaryDriver) => Promise<Result>,
): Promise<Result> {
	// Keyboards differ in how they compose accents, and pasting adds spaces.
	const typed = passphrase.normalize("NFKC").trim();
	if (!typed) throw new OwnerError("The passphrase cannot be empty.");
	// As a digest, no passphrase can be taken for SQL or for a raw key.
	const hex = toHex(await cipher.sha256(utf8fromStringLoose(typed)));
	const slot = await sqlite.connectTemporary(image);
	try {
		await proveKey(slot, { form: "passphrase", hex });
		return await work(slot);
	} catch (error) {
		throw error instanceof WrongKey
			? new OwnerError("That passphrase does not open this archive.")
			: error;
	} finally {
		await slot.close();
	}
}

export function makeKeySlot(
	storage: Storage,
	passphrase: string,
	key: Uint8Array,
): Promise<Uint8Array> {
	return withSlot(storage, passphrase, undefined, async (slot) => {
		await slot.exec(`CREATE TABLE slot AS SELECT x'${toHex(key)}' AS key`);
		return slot.image();
	});
}

export function openKeySlot(
	storage: Storage,
	passphrase: string,
	image: Uint8Array,
): Promise<Uint8Array> {
	return withSlot(storage, passphrase, image, async (slot) => {
		const query = `SELECT key FROM slot WHERE length(key) = ${KEY_BYTES} LIMIT 1`;
		const [row] = await slot.all<{ key: Uint8Array }>(query, []).catch(archiveDamaged);
		return row ? Uint8Array.from(row.key) : archiveDamaged();
	});
}
