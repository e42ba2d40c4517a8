import { isBlank, nearestFilled, type Page } from "@/src/markdown/code-lines";
import type { Steps } from "@/src/utils/steps";
import { isPause } from "@/src/utils/steps";
import { isMarkdown, looksLikeCode } from "./code-or-prose";
import {
	bannerOn,
	isButtonLabel,
	isCaution,
	isGluedBanner,
	runTogetherBanner,
	saysCopy,
	saysCopyCode,
} from "./widget-words";

/** What may be the language and buttons of a code widget, which a selection leaves as text. */
export interface Header {
	start: number;
	/** The line after the header. */
	end: number;
	indent: string;
	language: string | null;
	labels: string[];
	/** The first line of code, when it is glued to the labels. */
	glued: string;
}

const LONGEST_HEADER = 12;
const LONGEST_FIRST_LINE = 2000;
const ANY_LANGUAGE = /^[a-z][a-z\d+#-]{0,19}$/;

/** A label that comes twice, or after "Copy code", may be the first line of a sample of plain text. */
function opensText({ lines, kinds }: Page, at: number, labels: string[]): boolean {
	const below = kinds[at + 1] === "prose" ? (lines[at + 1] ?? "").trim() : "";
	const word = lines[at]?.trim() ?? "";
	const isSurplus = labels.includes(word) || (saysCopyCode(labels) && isButtonLabel(word));
	return isSurplus && below !== "" && !looksLikeCode(below);
}

function headerAt(page: Page, start: number): Header | null {
	const { lines, kinds } = page;
	let header: Header | null = null;
	for (let at = start; kinds[at] === "prose" && at < start + LONGEST_HEADER; at++) {
		const line = lines[at] ?? "";
		if (header && isBlank(line)) continue;
		const banner = bannerOn(line.trim());
		if (!banner) break;
		if (banner.rest && !isGluedBanner(banner)) break;
		// A second language, or one that has buttons of its own, belongs to the next widget.
		if (header && banner.language !== null) {
			const below = bannerOn(lines[nearestFilled(lines, at + 1, 1)]?.trim() ?? "");
			if (header.language !== null || banner.labels.length > 0 || below?.rest === "") break;
		}
		if (header && !banner.rest && opensText(page, at, header.labels)) break;
		header ??= {
			start,
			end: at,
			indent: /^ */.exec(line)?.[0] ?? "",
			...banner,
			labels: [],
			glued: "",
		};
		header.language ??= banner.language;
		header.labels.push(...banner.labels);
		header.end = at + 1;
		header.glued = banner.rest;
		if (banner.rest) break;
	}
	return header;
}

function runTogetherAt({ lines, kinds }: Page, at: number): Header | null {
	const line = lines[at] ?? "";
	if (kinds[at] !== "prose" || line.length > LONGEST_FIRST_LINE || !/^[a-z]{2}/.test(line))
		return null;
	const banner = runTogetherBanner(line, /[:：]\s*$/.test(lines[at - 1]?.slice(-20) ?? ""));
	if (!banner || /[a-z][.?]$/.test(line)) return null;
	return { ...banner, start: at, end: at + 1, indent: "", glued: banner.rest };
}

/** No list holds every language, so a lone word between a gap and a copy button counts as one. */
function withUnlistedLanguage({ lines, kinds }: Page, header: Header): Header {
	const at = header.start - 1;
	const word = lines[at]?.trim() ?? "";
	// One app's icons are copied as their names, and the first of them is "code".
	if (word === "code" && header.labels.includes("content_copy")) return { ...header, start: at };
	const isLanguage =
		header.language === null &&
		saysCopy(header.labels) &&
		kinds[at] === "prose" &&
		ANY_LANGUAGE.test(word) &&
		isBlank(lines[at - 1]) &&
		(header.labels.length > 1 || looksLikeCode(lines[header.end] ?? ""));
	return isLanguage ? { ...header, start: at, language: word } : header;
}

/** Such words are code as the first line under a copy button, or above a line that closes something. */
function isInsideCode({ lines }: Page, header: Header, above: Header | undefined): boolean {
	const { start, end, language, labels, glued } = header;
	const isFirstLine = above?.end === start && !above.glued && saysCopy(above.labels);
	if (glued || (language !== null && labels.length > 0)) return false;
	if (isFirstLine) return language === null || language !== above.language;
	return /^\s{0,200}(?:<\/|[)\]}])/.test(lines[end] ?? "");
}

export function* findHeaders(page: Page): Steps<Header[]> {
	const headers: Header[] = [];
	for (let at = 0; at < page.lines.length; at++) {
		if (isPause(at)) yield;
		const header = page.lines[at] ? (headerAt(page, at) ?? runTogetherAt(page, at)) : null;
		if (!header || isInsideCode(page, header, headers.at(-1))) continue;
		headers.push(withUnlistedLanguage(page, header));
		at = header.end - 1;
	}
	return headers;
}

interface Stretch {
	/** Without the header's indentation. */
	code: string[];
	/** The line that `code` starts on. */
	first: number;
	hasFooter: boolean;
}

/** All that could be a header's code: up to `limit`, a fence, a caution or the end of its list item. */
export function* stretchBelow(
	{ lines, kinds }: Page,
	header: Header,
	limit: number,
): Steps<Stretch> {
	const { end, glued } = header;
	const first = glued ? end - 1 : nearestFilled(lines, end, 1);
	const indent = lines[first]?.startsWith(header.indent) ? header.indent : "";
	const code = glued ? [glued] : [];
	let at = first + code.length;
	for (; at < limit && (kinds[at] !== "open" || isMarkdown(header.language)); at++) {
		const line = lines[at] ?? "";
		if (isPause(at)) yield;
		if (isCaution(line) || !(line.startsWith(indent) || isBlank(line))) break;
		code.push(line.slice(indent.length));
	}
	return { code, first, hasFooter: at < limit && isCaution(lines[at] ?? "") };
}
