import { openLibrary } from "@/src/actions/library/open";
import type { Storage } from "@/src/device/storage/contract";
import type { Library } from "@/src/stores/library";

/** Opens a library for a script or a test, where trouble is simply an error. */
export async function requireLibrary(storage: Storage): Promise<Library> {
	const opening = await openLibrary(storage);
	if (opening.status === "open") return opening.library;
	throw new Error(`The library did not open: ${opening.status}`, { cause: opening.cause });
}
