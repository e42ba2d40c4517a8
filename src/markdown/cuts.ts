import { cellsOf, type Table } from "./tables";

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

function* cutAt(
	text: string,
	limit: number,
	lengthOf: (start: string, from: number) => number,
): Generator<string> {
	let from = 0;
	while (text.length - from > limit) {
		const to = from + lengthOf(text.slice(from, from + limit), from);
		yield text.slice(from, text[to - 1] === "\n" ? to - 1 : to);
		from = to;
	}
	if (from === 0 || from < text.length) yield text.slice(from);
}

export function cutProse(text: string): Generator<string> {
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

export function* cutCode(code: string): Generator<string> {
	for (const part of cutAt(code, MAX_CODE_LENGTH, codeLength)) {
		const lines = part.split("\n");
		for (let at = 0; at < lines.length; at += MAX_CODE_LINES) {
			yield lines.slice(at, at + MAX_CODE_LINES).join("\n");
		}
	}
}

/** A cell too long to draw at once runs on in rows of its own. */
function* cutRow(line: string, table: Table): Generator<string> {
	const cells = cellsOf(table, line).map(cutProse);
	while (true) {
		const parts = cells.map((cell) => cell.next());
		if (parts.every(({ done }) => done)) return;
		yield `| ${parts.map(({ value = "" }) => value.replaceAll("|", "\\|")).join(" | ")} |`;
	}
}

export function* cutTable(table: Table): Generator<string> {
	let lines: string[] = [];
	let length = 0;
	for (const whole of table.lines) {
		for (const line of whole.length > MAX_PROSE_LENGTH ? cutRow(whole, table) : [whole]) {
			if (length >= MAX_TABLE_LENGTH || lines.length * table.alignments.length >= MAX_TABLE_CELLS) {
				yield lines.join("\n");
				[lines, length] = [[], 0];
			}
			lines.push(line);
			length += line.length;
		}
	}
	yield lines.join("\n");
}
