import { OwnerError } from "@/src/utils/errors";
import { htmlToMarkdown } from "../html/to-markdown";
import { looksLikeCode } from "./code-or-prose";
import { bannerOn } from "./widget-words";

/** Each kind of structure, as HTML writes it and as Markdown does. */
const STRUCTURES: [html: RegExp, markdown: RegExp][] = [
	[/<pre[\s>]/i, /^[ >]{0,40}(?:```|~~~)/m],
	[/<table[\s>]/i, /\| ?:?-[-:|]|-{2}:? ?\||\| - \|/],
	[
		/<math[\s>]|data-(?:math|latex|tex)|math\/tex/i,
		/\$\$|(?<!\\)\\[([]|\$[^\s$][^$\n]{0,200}(?<!\s)\$(?!\d)/,
	],
	[/<h[1-6][\s>]/i, /^#{1,6} |^(?:={3}|-{3})/m],
	[/<li[\s>]/i, /^[ >]{0,40}(?:[-*+]|\d{1,9}[.)]) /m],
	[/<(?:strong|b)[\s>]/i, /\*\*|__/],
	[/<code[\s>]/i, /`/],
	[/<a\s/i, /\[(?!http|www\.)[^[\]\n]{1,200}\](?:\(|: ?http)/],
];

/** Text with these is Markdown already, unless they are inside code, where they survive. */
const SOURCE_MARKS = /^ {0,12}(?:#{1,6} |```)/m;

/** Converting is one step that cannot pause, so more than this would freeze the screen. */
const LONGEST_HTML = 3_000_000;
const WORDS_SAMPLED = 200;

/** Guards against HTML that holds only a part of the selection, or something else altogether. */
function keepsTheWords(markdown: string, text: string): boolean {
	const words = text
		.split(/[\s!-/:-@[-`{-~]+/)
		.filter((word) => word.length > 2 && !/\d/.test(word));
	const step = Math.ceil(words.length / WORDS_SAMPLED);
	const sample = words.filter((word, at) => at % step === 0 && bannerOn(word)?.rest !== "");
	const missing = sample.filter((word) => !markdown.includes(word));
	return missing.length <= Math.max(2, sample.length * 0.6);
}

/** Terminals and file viewers put whatever they show, prose too, in one bare `<pre>`. */
function isOnlyPreformatted(markdown: string, text: string): boolean {
	const inside = /^(`{3,})\n([\s\S]*)\n\1$/.exec(markdown.trim())?.[2];
	return inside?.trim() === text.trim() && !looksLikeCode(text.trim().split("\n", 1)[0] ?? "");
}

/** A source's pill ends with the number of further sources, which the clipboard does not hold. */
const SOURCE_COUNT = /(?<=>)\+\d{1,2}(?=(?:<\/span>){1,6}<\/a>)/g;

function convert(html: string): string {
	try {
		return htmlToMarkdown(html.replace(SOURCE_COUNT, ""));
	} catch (error) {
		if (error instanceof OwnerError) return "";
		throw error;
	}
}

const fenceCount = (text: string): number => text.split("```").length - 1;

/** Whether the text was selected around a block of code, so that any fences in it are that code's. */
function showsCodeWidget(text: string, html: string): boolean {
	if (!/<pre[\s>]/i.test(html)) return false;
	if (/<button[\s>]/i.test(html) && /^Copy/m.test(text)) return true;
	const isRendered = /<p[\s>]/i.test(html) && /<code[\s>]/i.test(html);
	return isRendered && fenceCount(text) > 0 && fenceCount(text) === fenceCount(html);
}

/** The clipboard's HTML as Markdown, or null unless it holds structure that the text lacks. */
export function richerMarkdown(pasted: string, html: string | null): string | null {
	const text = pasted.replace(/\r\n?/g, "\n");
	if (!html || html.length > LONGEST_HTML) return null;
	if (!text.trim()) return convert(html) || null;
	// Asked for HTML when there is none, a phone hands back the text.
	if (html.replace(/\r\n?/g, "\n").includes(text.trim()) && /<[a-z]/i.test(text)) return null;
	const lacking = STRUCTURES.filter(([tag, syntax]) => tag.test(html) && !syntax.test(text));
	const hasWidget = showsCodeWidget(text, html);
	if (lacking.length === 0 && !hasWidget) return null;
	const markdown = convert(html);
	const gains = hasWidget || lacking.some(([, syntax]) => syntax.test(markdown));
	const loses = SOURCE_MARKS.test(text) && !SOURCE_MARKS.test(markdown);
	const isFaithful = !loses && keepsTheWords(markdown, text) && !isOnlyPreformatted(markdown, text);
	return gains && isFaithful ? markdown : null;
}
