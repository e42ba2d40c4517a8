import { splitRow, type Table } from "./tables";

const MAX_PROSE_LENGTH = 3000;
const MAX_CODE_LENGTH = 6000;
const MAX_CODE_LINES = 200;
const MAX_TABLE_CELLS = 48;
const MAX_TABLE_LENGTH = 1000;
const MAX_TRIES = 12;

const PROSE_BREAKS = ["\n", ". ", "。", " ", "，", ","];
const OPEN_IMAGE = /\]\(data:[^()]*$/;
const CODE_BREAKS = [" ", ",", ";"];

/** False when the text stops inside a link, code span, formula or emphasis. */
function closesItsMarkup(text: string): boolean {
	const isPaired = (marker: string): boolean => text.split(marker).length % 2 === 1;
	return (
		text.lastIndexOf("[") <= text.lastIndexOf("]") &&
		text.lastIndexOf("(") <= text.lastIndexOf(")") &&
		["`", "$", "*", "**"].every(isPaired)
	);
}

/** How much of `text` to take: up to the best break in its second half that `suits` accepts. */
function cutLength(text: string, breaks: string[], suits: (part: string) => boolean): number {
	let fallback = 0;
	for (const mark of breaks) {
		let at = text.lastIndexOf(mark);
		for (let tries = 0; at > text.length / 2 && tries < MAX_TRIES; tries++) {
			if (suits(text.slice(0, at))) return at + mark.length;
			fallback ||= at + mark.length;
			at = text.lastIndexOf(mark, at - 1);
		}
	}
	return fallback || text.length - (/[\uD800-\uDBFF]/.test(text.slice(-1)) ? 1 : 0);
}

function cutAt(
	text: string,
	limit: number,
	lengthOf: (start: string, from: number) => number,
): string[] {
	const parts: string[] = [];
	let from = 0;
	while (text.length - from > limit) {
		const to = from + lengthOf(text.slice(from, from + limit), from);
		parts.push(text.slice(from, to).replace(/\n$/, ""));
		from = to;
	}
	return from > 0 && from === text.length ? parts : [...parts, text.slice(from)];
}

function inGroups(lines: string[], size: number): string[] {
	return Array.from({ length: Math.ceil(lines.length / size) }, (_, group) =>
		lines.slice(group * size, (group + 1) * size).join("\n"),
	);
}

export function cutProse(text: string): string[] {
	return cutAt(text, MAX_PROSE_LENGTH, (start, from) => {
		// An embedded image is long in the source but not on the page, and a cut would break it.
		const imageEnd = OPEN_IMAGE.test(start) ? text.indexOf(")", from + start.length) : -1;
		if (imageEnd < 0) return cutLength(start, PROSE_BREAKS, closesItsMarkup);
		// What closes the emphasis or link around it stays with it.
		const after = text.slice(imageEnd, imageEnd + MAX_PROSE_LENGTH);
		const isLast = after.length < MAX_PROSE_LENGTH;
		return imageEnd - from + (isLast ? after.length : after.search(/\s|$/));
	});
}

/** Parts are coloured one by one, so a cut falls between top-level statements where it can. */
function codeLength(start: string): number {
	const between = Array.from(start.matchAll(/\n\n\S/g)).at(-1)?.index ?? 0;
	if (between > start.length / 2) return between + 1;
	return start.lastIndexOf("\n") + 1 || cutLength(start, CODE_BREAKS, () => true);
}

export function cutCode(code: string): string[] {
	return cutAt(code, MAX_CODE_LENGTH, codeLength).flatMap((part) =>
		inGroups(part.split("\n"), MAX_CODE_LINES),
	);
}

/** A cell too long to draw at once runs on in rows of its own. */
function cutRow(line: string): string[] {
	if (line.length <= MAX_PROSE_LENGTH) return [line];
	const cells = splitRow(line).map((cell) => cutProse(cell.replaceAll("|", "\\|")));
	const height = cells.reduce((most, parts) => Math.max(most, parts.length), 0);
	const row = (at: number): string => cells.map((parts) => parts[at] ?? "").join(" | ");
	return Array.from({ length: height }, (_, at) => `| ${row(at)} |`);
}

export function cutTable({ lines: whole, alignments }: Table): string[] {
	const lines = whole.flatMap(cutRow);
	const averageLength = lines.reduce((sum, line) => sum + line.length, 0) / lines.length;
	const size = Math.min(MAX_TABLE_CELLS / alignments.length, MAX_TABLE_LENGTH / averageLength);
	return inGroups(lines, Math.ceil(size));
}
