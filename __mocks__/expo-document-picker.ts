import { copyFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { leaveInCache, type Sample } from "@/src/__tests__/support/sample-media";

/** `chosen` is what the owner picks next: a sample, or the real file at `path`. Null cancels. */
export const documentPicker = {
	chosen: null as (Sample & { name: string; mimeType?: string; path?: string }) | null,
};

export async function getDocumentAsync() {
	if (!documentPicker.chosen) return { canceled: true, assets: null };
	const { name, mimeType, path, ...sample } = documentPicker.chosen;
	const uri = leaveInCache("DocumentPicker", name.split(".").pop() ?? "", sample);
	if (path) copyFileSync(path, fileURLToPath(uri));
	return { canceled: false, assets: [{ uri, name, mimeType }] };
}
