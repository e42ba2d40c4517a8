import { decodePage } from "@/src/capture/article/decode";
import { extractArticle } from "@/src/capture/article/extract";
import { OwnerError } from "@/src/utils/errors";
import { readSavedPages } from "./saved-pages";

/** The Markdown of each page in a folder. A page that is refused has none. */
export async function evaluate(folder: string): Promise<Record<string, string>> {
	const results: Record<string, string> = {};
	for (const { name, url, bytes } of readSavedPages(folder)) {
		try {
			results[name] = extractArticle(decodePage(bytes), url).markdown;
		} catch (error) {
			if (!(error instanceof OwnerError)) throw error;
			console.error(`${name}: ${error.message}`);
			results[name] = "";
		}
	}
	return results;
}
