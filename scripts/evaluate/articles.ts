import { readDownload } from "@/src/capture/read-download";
import { OwnerError } from "@/src/utils/errors";
import { finish } from "@/src/utils/steps";
import { readSavedPages } from "./saved-pages";

/** The Markdown of each page in a folder. A page that is refused has none. */
export async function evaluate(folder: string): Promise<Record<string, string>> {
	const results: Record<string, string> = {};
	for (const { name, url, bytes } of readSavedPages(folder)) {
		try {
			results[name] = finish(readDownload(bytes, "text/html", url)).markdown;
		} catch (error) {
			if (!(error instanceof OwnerError)) throw error;
			console.error(`${name}: ${error.message}`);
			results[name] = "";
		}
	}
	return results;
}
