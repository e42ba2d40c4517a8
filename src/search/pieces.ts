import { cutBetweenCharacters } from "@/src/utils/text";

/** A part of a Markdown body that can be turned into text without the rest. */
interface Piece {
	/** Stands in for the rest: the link definitions that `text` uses, and its open fence or table. */
	lead: string;
	text: string;
}

const PIECE_LENGTH = 6000;
/** The best place for a cut first: between blocks, between lines, then between words. */
const CUTS = [
	/\n[ \t\r]*\n(?=\S)/,
	/\n(?=\S)/,
	/\n(?!\ufeff)/,
	/[ 。，](?=[^\s#>=|`~*+\d-])/,
	/(?<!base64)[,;](?=[\w"])(?!base64)/,
];

const FENCE = /^([ \t>]*(?:[-*+] +|\d{1,9}[.)] +)?)(`{3,}(?=[^`\n]*$)|~{3,})(.*)/gm;
const TABLE_RULE = /^(?=.*\|)[ \t>]*[:|-][-:| \t]*-[:| \t]*$/m;
const DEFINITION = /^ {0,3}(\[[^[\]\n]+\]):/gm;
const LABEL = /\[[^[\]\n]+\]/g;

/** An opening line for the code fence that `before` ends inside, if it does. */
function openFence(before: string): string {
	let open = "";
	let line = "";
	if (!before.includes("```") && !before.includes("~~~")) return "";
	for (const [, indent = "", marker = "", rest = ""] of before.matchAll(FENCE)) {
		if (!open) {
			open = marker;
			// List markers keep an indented fence a fence.
			line = `${indent.replace(/^(?: {2})+/, (pad) => "- ".repeat(pad.length / 2))}${marker}\n`;
		} else if (marker.startsWith(open) && !rest.trim()) {
			open = line = "";
		}
	}
	return line;
}

/** An empty header for the table that `before` ends inside, if it does. */
function openTable(before: string): string {
	const block = before.slice(Math.max(before.lastIndexOf("\n\n"), before.lastIndexOf("\n\r\n"), 0));
	const rule = block.includes("|") && TABLE_RULE.exec(block)?.[0].replace(/^[ \t>]+/, "");
	return rule ? `${rule.replace(/[-:]+/g, "&#32;")}\n${rule}\n` : "";
}

function labelsDefinedIn(markdown: string): Set<string> {
	const definitions = markdown.includes("]:") ? markdown.matchAll(DEFINITION) : [];
	return new Set(Array.from(definitions, ([, label = ""]) => label.toLowerCase()));
}

function definitionsFor(text: string, defined: Set<string>): string {
	if (defined.size === 0) return "";
	return [...new Set(text.toLowerCase().match(LABEL))]
		.filter((label) => defined.has(label))
		.map((label) => `${label}: ${label.startsWith("[^") ? "" : "#"}\n\n`)
		.join("");
}

/** Where a line without gaps can be cut. An embedded image stays whole however long it is. */
function gaplessEnd(markdown: string, start: number, limit: number): number {
	const text = markdown.slice(start, limit);
	const image = text.lastIndexOf("data:");
	if (image >= 0 && !text.includes(")", image)) {
		return markdown.indexOf(")", limit) + 1 || markdown.length;
	}
	const end = start + cutBetweenCharacters(text + markdown.charAt(limit), text.length).length;
	return markdown.charAt(end) === "\ufeff" ? end + 1 : end;
}

function pieceEnd(markdown: string, start: number, size: number): number {
	if (markdown.length - start <= 1.5 * size) return markdown.length;
	const from = start + size;
	const near = markdown.slice(from, from + size);
	const cut = CUTS.find((pattern) => pattern.test(near))?.exec(near);
	if (cut) return from + cut.index + cut[0].length;
	const limit = from + size;
	return limit < markdown.length ? gaplessEnd(markdown, start, limit) : markdown.length;
}

/** Joined in order, the pieces' texts are `markdown`. */
export function* cutPieces(markdown: string, size = PIECE_LENGTH): Generator<Piece> {
	const defined = labelsDefinedIn(markdown);
	let before = "";
	for (let start = 0; start < markdown.length; ) {
		const text = markdown.slice(start, pieceEnd(markdown, start, size));
		const lead = definitionsFor(text, defined) + (openFence(before) || openTable(before));
		yield { lead, text };
		before = lead + text;
		start += text.length;
	}
}
