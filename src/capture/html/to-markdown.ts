import { finish } from "@/src/utils/steps";
import { simplify } from "./simplify";
import { parseHtml } from "./tree";
import { writeMarkdown } from "./writer";

/** Converts a page or a clipboard's fragment. Throws `OwnerError` past the nesting limit. */
export function htmlToMarkdown(html: string, baseUrl?: string): string {
	const root = parseHtml(html);
	const footnotes = finish(simplify(root));
	return finish(writeMarkdown(root.children, footnotes, baseUrl));
}
