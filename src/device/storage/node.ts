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
		cipher,
		scratch: nodeScratch(files),
		sqlite: nodeSqlite(folder),
	};
}
