import { requireLibrary } from "@/scripts/require-library";
import type { Storage } from "@/src/device/storage/contract";
import { nodeStorage } from "@/src/device/storage/node";
import type { Library } from "@/src/stores/library";

/** An empty library on real SQLCipher, in memory unless given other storage. Assign `now` to set its clock. */
export function openTestLibrary(storage: Storage = nodeStorage()): Promise<Library> {
	return requireLibrary(storage);
}
