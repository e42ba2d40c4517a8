import { titleOf } from "@/src/markdown/title";
import { fence } from "@/src/markdown/write/code";
import { textToMarkdown } from "@/src/markdown/write/escape";
import type { Steps } from "@/src/utils/steps";
import { decodePage } from "./article/decode";
import { type Article, extractInSteps } from "./article/extract";

/** Indentation or columns, which prose would collapse. */
const LAID_OUT = /^[ \t]+\S|\S(\t| {3,})\S/m;

const BINARY = /^%PDF-|\0[^\0]*\0/;

function readText(text: string, isMarkdown: boolean): Article {
	const markdown = isMarkdown
		? text
		: LAID_OUT.test(text)
			? fence(text.replace(/\n$/, ""), "")
			: textToMarkdown(text);
	return {
		title: titleOf(markdown),
		byline: null,
		description: null,
		markdown,
		outcome: "article",
	};
}

/** What a fetched web page or text file holds. Throws `OwnerError` past the nesting limit. */
export function* readDownload(
	bytes: Uint8Array,
	contentType: string | null,
	url: string,
): Steps<Article> {
	const text = decodePage(bytes, contentType);
	const start = text.slice(0, 2000);
	// A file of another kind may come without a type, or with a false one.
	if (BINARY.test(start) || !text.trim()) return yield* extractInSteps("", url);
	const isPage = contentType
		? /html/i.test(contentType)
		: /<(?:!doctype|[a-z]\w*)[\s>]/i.test(start);
	if (isPage) return yield* extractInSteps(text, url);
	// Code hosts serve Markdown files as plain text.
	const isMarkdown =
		/markdown/i.test(contentType ?? "") || /^[^?#]*\.(md|markdown)([?#]|$)/i.test(url);
	return readText(text.replace(/\r\n?/g, "\n"), isMarkdown);
}
