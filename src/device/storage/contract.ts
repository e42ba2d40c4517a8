import type { Cipher } from "../cipher/contract";
import type { Sqlite } from "../db/contract";
import type { Files } from "../files/contract";
import type { KeyStore } from "../key-store/contract";
import type { Scratch } from "../scratch/contract";

/** The devices that an encrypted library stands on. */
export interface Storage {
	keyStore: KeyStore;
	files: Files;
	cipher: Cipher;
	scratch: Scratch;
	sqlite: Sqlite;
}
