import { parseInSteps } from "@/src/capture/html/parse";
import { simplify } from "@/src/capture/html/simplify";
import { writeMarkdown } from "@/src/capture/html/writer";
import { finish } from "@/src/utils/steps";

export function htmlToMarkdown(html: string, baseUrl?: string): string {
	const root = finish(parseInSteps(html));
	const footnotes = finish(simplify(root));
	return finish(writeMarkdown(root.children, footnotes, baseUrl));
}
