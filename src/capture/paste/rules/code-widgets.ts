import { fenceOn, isBlank, type LineKind, lineKinds, nearestFilled } from "../code-lines";
import { codeLength, looksLikeCode } from "../code-or-prose";
import { bannerOn, CAUTION, isGluedBanner, saysCopyCode } from "../widget-words";

/** The language and button labels of one code widget, which a selection leaves as lines of text. */
interface Header {
	start: number;
	/** The line after the header. */
	end: number;
	language: string | null;
	labels: string[];
	/** The first line of code, when it is glued to the labels. */
	glued: string;
}

interface Page {
	lines: string[];
	kinds: LineKind[];
}

/** Lines `start` up to `end` give way to `lines`. */
interface Edit {
	start: number;
	end: number;
	lines: string[];
}

const LONGEST_HEADER = 12;
const isCaution = (line = ""): boolean => CAUTION.test(line.trim());

function headerAt({ lines, kinds }: Page, start: number): Header | null {
	const header: Header = { start, end: start, language: null, labels: [], glued: "" };
	for (let at = start; kinds[at] === "prose" && at < start + LONGEST_HEADER; at++) {
		const line = lines[at]?.trim();
		if (!line && at > start) continue;
		const banner = line ? bannerOn(line) : null;
		if (!banner || (banner.rest && (at > start || !isGluedBanner(banner)))) break;
		// A second language, or one set apart from the labels above it, belongs to the next widget.
		if (banner.language !== null && (header.language !== null || at > header.end)) break;
		header.language ??= banner.language;
		header.labels.push(...banner.labels);
		header.end = at + 1;
		header.glued = banner.rest;
		if (banner.rest) break;
	}
	if (header.end === start) return null;
	// So does one that follows the labels and has labels of its own.
	return header;
}

function findHeaders(page: Page): Header[] {
	const headers: Header[] = [];
	for (let at = 0; at < page.lines.length; at++) {
		const header = headerAt(page, at);
		if (!header) continue;
		headers.push(header);
		at = header.end - 1;
	}
	return headers;
}

function fenced(code: string[], language: string | null): string[] {
	const longest = code.reduce((most, line) => Math.max(most, fenceOn(line)?.marker.length ?? 0), 2);
	const marker = "`".repeat(longest + 1);
	return [marker + (language ?? ""), ...code, marker];
}

/** A header that stands above or below code that already has its fence. */
function besideFence({ lines, kinds }: Page, header: Header): Edit | null {
	const { start, language, labels } = header;
	const below = nearestFilled(lines, header.end, 1);
	const above = nearestFilled(lines, start - 1, -1);
	const hasButtons = labels.length > 1 || /Cop|Kop|[^ -~]/.test(labels.join());
	const fence = kinds[below] === "open" ? fenceOn(lines[below] ?? "") : null;
	if (fence) {
		// Without buttons, "Python" above a fence may be the author's own caption.
		const isLowerCase = lines[start]?.trim() === language;
		const repeats = isLowerCase && fence.info === language;
		const names = language && !fence.info && (isLowerCase || below === header.end);
		if (!hasButtons && (labels.length > 0 || !(repeats || names))) return null;
		return {
			start,
			end: below + 1,
			lines: [fence.lead + fence.marker + (fence.info || (language ?? ""))],
		};
	}
	const trails = kinds[above] === "close" && hasButtons && language === null;
	return trails ? { start: above + 1, end: header.end, lines: [] } : null;
}

/** A header above bare code, which ends at a caution line or else where prose resumes. */
function aboveBareCode({ lines, kinds }: Page, header: Header, limit: number): Edit | null {
	const { start, language, labels, glued } = header;
	const first = glued ? header.end : nearestFilled(lines, header.end, 1);
	let stop = first;
	while (stop < limit && kinds[stop] !== "open" && !isCaution(lines[stop])) stop++;
	const rest = [...(glued ? [glued] : []), ...lines.slice(first, stop)];
	if (rest.length === 0) return null;

	const hasFooter = stop < limit && isCaution(lines[stop]);
	const opening = rest.find((line) => !/^(?:#|\/\/|--) /.test(line)) ?? "";
	const isWidget =
		language === null
			? isTrailer(lines, header) === false && saysCopyCode(labels) && looksLikeCode(opening)
			: labels.length > 0 || hasFooter || looksLikeCode(opening);
	if (!isWidget && !glued) return null;
	const length = hasFooter
		? nearestFilled(rest, rest.length - 1, -1) + 1
		: codeLength(rest, language ?? "");
	const end = first + length - (glued ? 1 : 0);
	const block = fenced(rest.slice(0, length), language);
	if (start > 0 && !isBlank(lines[start - 1])) block.unshift("");
	if (end < lines.length && !isBlank(lines[end]) && !hasFooter) block.push("");
	return { start, end, lines: block };
}

/** "Copy code" directly under bare code. */
function isTrailer(lines: string[], { start, language, labels }: Header): boolean {
	return language === null && saysCopyCode(labels) && looksLikeCode(lines[start - 1] ?? "");
}

/** Fences the code of each widget, and drops its language line and buttons. */
export function fenceCodeWidgets(text: string): string {
	const lines = text.split("\n");
	const page = { lines, kinds: lineKinds(lines) };
	const headers = findHeaders(page);
	const result: string[][] = [];
	let copied = 0;
	headers.forEach((header, at) => {
		const limit = headers[at + 1]?.start ?? lines.length;
		const edit =
			(header.glued ? null : besideFence(page, header)) ??
			aboveBareCode(page, header, limit) ??
			(isTrailer(lines, header) ? { ...header, lines: [] } : null);
		if (!edit) return;
		result.push(lines.slice(copied, edit.start), edit.lines);
		copied = edit.end;
	});
	return [...result, lines.slice(copied)].flat().join("\n");
}

/** Drops "Use code with caution." from under a fence, which takes a language that follows it. */
export function dropCautions(text: string): string {
	const lines = text.split("\n");
	if (!lines.some(isCaution)) return text;
	const kinds = lineKinds(lines);
	const isFooter = (line: string, at: number): boolean =>
		kinds[at] === "prose" && isCaution(line) && kinds[nearestFilled(lines, at - 1, -1)] === "close";
	return lines.filter((line, at) => !isFooter(line, at)).join("\n");
}
