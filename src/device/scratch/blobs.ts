import type { PlainFile } from "@/src/types/plain-file";

/** The browser's scratch files, by address. */
export const madeBlobs = new Map<string, Blob>();

/** The content of any file in the browser, also one that a picker or recorder made. */
export async function blobOf({ uri }: Pick<PlainFile, "uri">): Promise<Blob> {
	if (!/^(blob|data):/.test(uri)) throw new Error("Not a local file");
	// biome-ignore lint/style/noRestrictedGlobals: these addresses name memory, never the network
	return madeBlobs.get(uri) ?? (await fetch(uri)).blob();
}
