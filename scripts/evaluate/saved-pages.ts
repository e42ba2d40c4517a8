import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

interface SavedPage {
	name: string;
	url: string;
	bytes: Uint8Array;
}

const PAGE_ENDING = /\.html(?:\.gz)?$/;

/** Each `NAME.html` or `NAME.html.gz` in a folder, with its address if `truth.json` gives one. */
export function readSavedPages(folder: string): SavedPage[] {
	const index = join(folder, "truth.json");
	const addresses: Record<string, { url?: string }> = existsSync(index)
		? JSON.parse(new TextDecoder().decode(readFileSync(index)))
		: {};
	const files = readdirSync(folder).filter((file) => PAGE_ENDING.test(file));
	if (files.length === 0) throw new Error(`${folder} holds no NAME.html or NAME.html.gz.`);
	return files.map((file) => {
		const name = file.replace(PAGE_ENDING, "");
		const stored = readFileSync(join(folder, file));
		return {
			name,
			url: addresses[name]?.url || "https://example.com/",
			bytes: file.endsWith(".gz") ? gunzipSync(stored) : stored,
		};
	});
}
