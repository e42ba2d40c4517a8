import { writeTurns } from "@/src/markdown/conversation";
import { assistantAt } from "@/src/markdown/speakers";
import { titleOf } from "@/src/markdown/title";
import type { Steps } from "@/src/utils/steps";
import { cutBetweenCharacters } from "@/src/utils/text";
import { decodePage } from "./article/decode";
import { type Article, extractInSteps, MIN_ARTICLE_LENGTH } from "./article/extract";
import { wallSpeaking } from "./article/walls";
import { isShareShell, readSharedChat, type SharedChat } from "./chat-share";
import { createTag } from "./html/tree";
import { writeMarkdown } from "./html/writer";
import { cleanUp } from "./paste/clean-up";

export interface Capture extends Omit<Article, "outcome"> {
	/** "unreadChat" is a chat's link whose page does not hold the chat in a known form. */
	outcome: Article["outcome"] | "chat" | "unreadChat";
	assistant?: string;
}

const SLICE_LENGTH = 16_000;
/** With less text than this, a chat's page is the app's empty shell. */
const MAX_SHELL_LENGTH = 1000;
/** How assistants that are not known by name address a shared chat. */
const CHAT_ADDRESS = /^https?:\/\/(?:chat\.[^/]+|[^/]+(?:\.ai|[./]chat))\/(?:[scr]|share|chat)\//i;

/** Indentation or columns, which prose would collapse. */
const LAID_OUT = /^[ \t]+\S|\S(\t| {3,})\S/m;

const BINARY = /^%PDF-|\0[^\0]*\0/;

function* markdownOf(text: string): Steps<string> {
	const slices: string[] = [];
	let isLaidOut = false;
	for (let at = 0; at < text.length; at += slices.at(-1)?.length || 1) {
		const slice = cutBetweenCharacters(text.slice(at, at + SLICE_LENGTH + 2), SLICE_LENGTH);
		isLaidOut ||= LAID_OUT.test(at === 0 ? slice : `.${slice}`);
		slices.push(slice);
		yield;
	}
	const tag = createTag(isLaidOut ? "pre" : "div", slices);
	tag.attributes.style = "white-space: pre-line";
	return yield* writeMarkdown([tag], new Map(), undefined);
}

function* readText(text: string, isMarkdown: boolean): Steps<Capture> {
	const unsigned = { byline: null, description: null, original: null };
	const isShort = text.length < MIN_ARTICLE_LENGTH;
	const wall = isShort && wallSpeaking(text);
	if (wall) return { ...unsigned, title: "", markdown: "", original: text, outcome: wall };
	const markdown = isMarkdown ? text : yield* markdownOf(text.trimEnd());
	return {
		...unsigned,
		title: titleOf(markdown),
		markdown,
		outcome: isShort ? "short" : "article",
	};
}

function* cleanChat({ assistant, title, turns }: SharedChat): Steps<Capture> {
	const cleaned: SharedChat["turns"] = [];
	for (const { role, markdown } of turns) {
		cleaned.push({
			role,
			markdown: role === "answer" ? (yield* cleanUp(markdown)).markdown : markdown,
		});
	}
	// An answer that was shared alone needs no speaker's label.
	const isAlone = turns.length === 1;
	const markdown = (isAlone && cleaned[0]?.markdown) || (yield* writeTurns(cleaned, assistant));
	const original = (isAlone && turns[0]?.markdown) || (yield* writeTurns(turns, assistant));
	return {
		title: title || titleOf(markdown),
		byline: null,
		description: null,
		markdown,
		original,
		outcome: "chat",
		assistant,
	};
}

function* readPage(html: string, url: string): Steps<Capture> {
	const chat = yield* readSharedChat(html);
	if (chat) return yield* cleanChat(chat);
	const article = yield* extractInSteps(html, url);
	const assistant = assistantAt(url);
	const isBare = assistant
		? article.markdown.length < MAX_SHELL_LENGTH
		: article.outcome === "script" && CHAT_ADDRESS.test(url);
	const isShell = isBare || isShareShell(html, url);
	if (!isShell || article.outcome === "outage") return article;
	const title = article.title === assistant ? "" : article.title;
	return { ...article, title, description: null, markdown: "", outcome: "unreadChat" };
}

/** What a fetched web page or text file holds. Throws `OwnerError` past the nesting limit. */
export function* readDownload(
	bytes: Uint8Array,
	contentType: string | null,
	url: string,
): Steps<Capture> {
	const text = yield* decodePage(bytes, contentType);
	const start = text.slice(0, 2000);
	// A file of another kind may come without a type, or with a false one.
	if (BINARY.test(start) || !text.trim()) return yield* readPage("", url);
	const isPage = contentType
		? /html/i.test(contentType)
		: /<(?:!doctype|[a-z]\w*)[\s>]/i.test(start);
	if (isPage) return yield* readPage(text, url);
	// Code hosts serve Markdown files as plain text.
	const isMarkdown =
		/markdown/i.test(contentType ?? "") || /^[^?#]*\.(md|markdown)([?#]|$)/i.test(url);
	return yield* readText(text.replaceAll("\r\n", "\n").replaceAll("\r", "\n"), isMarkdown);
}
