import { logError } from "@/src/logger";
import { OwnerError } from "@/src/utils/errors";
import { NotEnoughStorage } from "../files/contract";

export class CipherMissing extends Error {}

/** Another browser tab or connection holds the database. */
export class DatabaseInUse extends Error {}

/** SQLCipher cannot tell a wrong key from a damaged first page. */
export class WrongKey extends Error {}

export class DatabaseDamaged extends OwnerError {
	constructor() {
		super("This part of the library is damaged and cannot be read.");
	}
}

/** Unlike damage, it may pass. */
export class StorageFault extends OwnerError {
	constructor() {
		super("The device's storage failed. Try again.");
	}
}

/**
 * SQLCipher may report a page that fails authentication as a bare "logic error". The phone's
 * version then says "out of memory" to every later read.
 */
const DAMAGE =
	/image is malformed|malformed database|not a database|SQL logic error|out of memory|vtable constructor failed|fts5: (corrupt|missing)/;

/** The three engines share SQLite's wording of errors, and no codes. */
export function explained(error: unknown): unknown {
	const message = String(error);
	if (/disk is full|SQLITE_FULL/.test(message)) return new NotEnoughStorage();
	if (DAMAGE.test(message)) return new DatabaseDamaged();
	return error;
}

/** For `.catch`, where the work goes on without what cannot be read. */
export function unlessDamaged(error: unknown): null {
	if (!(error instanceof DatabaseDamaged || error instanceof StorageFault)) throw error;
	logError("Read the database", error);
	return null;
}
