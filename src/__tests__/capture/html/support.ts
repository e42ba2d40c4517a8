import { simplify } from "@/src/capture/html/simplify";
import { parseHtml } from "@/src/capture/html/tree";
import { writeMarkdown } from "@/src/capture/html/writer";
import { finish } from "@/src/utils/steps";

export function htmlToMarkdown(html: string, baseUrl?: string): string {
	const root = parseHtml(html);
	const footnotes = finish(simplify(root));
	return finish(writeMarkdown(root.children, footnotes, baseUrl));
}
