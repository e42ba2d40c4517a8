import { createHash } from "node:crypto";
import { cipher } from "../cipher/index.web";
import { nodeSqlite } from "../db/node";
import { diskFiles, memoryFiles } from "../files/node";
import { nodeKeyStore } from "../key-store/node";
import { nodeScratch } from "../scratch/node";
import type { Storage } from "./contract";

/** Storage in `folder`, or without one in memory. */
export function nodeStorage(folder?: string): Storage {
	const files = folder ? diskFiles(folder) : memoryFiles();
	return {
		files,
		keyStore: nodeKeyStore(files),
		// Web Crypto's trip to another thread takes far longer than the digest of an entry.
		cipher: {
			...cipher,
			sha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
		},
		scratch: nodeScratch(files),
		sqlite: nodeSqlite(folder),
	};
}
