/** A part of a Markdown body that can be turned into text without the rest. */
export interface Piece {
	/** Reopens the fence or table that `text` starts inside. It is not part of the body. */
	lead: string;
	text: string;
}

const PIECE_LENGTH = 8000;

const FENCE = /^[ \t>]*(?:[-*+] +|\d{1,9}[.)] +)?(`{3,}(?=[^`]*$)|~{3,})(.*)/s;
const TABLE_RULE = /^ {0,3}\|? *:?-+:? *\|[-:| \r\n]*$/;
const GAP_IN_LINE = /[ 。，](?=[^\s#>=|`~*+\d-])/g;

function linesOf(markdown: string): string[] {
	return markdown.match(/[^\n]*\n|[^\n]+/g) ?? [];
}

/** Cuts a very long line between words. One without gaps, such as an embedded image, stays whole. */
function* sectionsOf(line: string, size: number): Generator<string> {
	let start = 0;
	while (line.length - start > 2 * size) {
		GAP_IN_LINE.lastIndex = start + size;
		const gap = GAP_IN_LINE.exec(line);
		if (!gap) break;
		yield line.slice(start, gap.index + 1);
		start = gap.index + 1;
	}
	yield line.slice(start);
}

/** Cuts between blocks where it can, and inside one at twice the size. Joined, they are the body. */
export function* cutPieces(markdown: string, size = PIECE_LENGTH): Generator<Piece> {
	if (markdown.length <= size) {
		if (markdown) yield { lead: "", text: markdown };
		return;
	}
	let piece: Piece = { lead: "", text: "" };
	let fence = "";
	let reopening = "";
	let previous = "";
	for (const line of linesOf(markdown)) {
		const startsBlock = !fence && previous.trim() === "" && /^\S/.test(line);
		for (const section of sectionsOf(line, size)) {
			if (piece.text.length >= (startsBlock ? size : 2 * size)) {
				yield piece;
				piece = { lead: reopening, text: "" };
			}
			piece.text += section;
		}
		const [, marker, rest] = FENCE.exec(line) ?? [];
		if (fence) {
			if (marker?.startsWith(fence) && !rest?.trim()) fence = reopening = "";
		} else if (marker) {
			fence = marker;
			reopening = `${marker}\n`;
		} else if (TABLE_RULE.test(line)) {
			reopening = line.replace(/[-:]/g, " ") + line;
		} else if (line.trim() === "") {
			reopening = "";
		}
		previous = line;
	}
	yield piece;
}
