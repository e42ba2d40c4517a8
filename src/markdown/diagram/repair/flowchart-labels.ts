import { quoted } from "./line";

/** Each node shape's opening and closing brackets, the longest first. */
const SHAPES = String.raw`((( ))),([ ]),[[ ]],[( )],(( )),{{ }},[/ /],[/ \],[\ \],[\ /],[ ],( ),{ }`
	.split(",")
	.map((pair) => pair.split(" "));

/** What may follow a node: the line's end, a class, a comment, another node or any kind of arrow. */
const AFTER_NODE = /^\s*(?:$|[;&:→⟶—–]|%%|\/\/|#|[<ox]?[-=~][-=~.>])/;

/** An edge's label between pipes or inside its arrow, what is quoted already, or a node's bracket. */
const PART =
	/\|("[^"]*"|[^|]+)\|>?|((?:--|==|-\.) )(.+?)( (?:--|==|\.-))|"[^"]*"|@\{[^}]*\}| *([[({])/;

interface Reading {
	label: string;
	node: string;
	length: number;
}

function isBalanced({ label }: Reading): boolean {
	return label.split(/[[({]/).length === label.split(/[\])}]/).length;
}

/** The node that opens `text`, with its label in quotes, and how much of `text` it takes. */
function nodeAt(text: string): Reading | undefined {
	const readings: Reading[] = [];
	for (const [open = "", close = ""] of SHAPES) {
		if (!text.startsWith(open)) continue;
		for (let end = text.indexOf(close); end > 0; end = text.indexOf(close, end + 1)) {
			const length = end + close.length;
			if (!AFTER_NODE.test(text.slice(length))) continue;
			const label = text.slice(open.length, end);
			const reading = { label, node: open + quoted(label) + close, length };
			readings.push(reading);
			if (isBalanced(reading)) break;
		}
	}
	readings.sort((a, b) => a.length - b.length);
	return readings.find(isBalanced) ?? readings[0];
}

/** Puts the label of every node and edge in quotes. */
export function quoteLabels(line: string): string {
	const match = PART.exec(line);
	if (!match) return line;
	const [, piped, tail, between, head, bracket] = match;
	const last = match.index + match[0].length - 1;
	const reading = bracket ? nodeAt(line.slice(last)) : undefined;
	const edge = piped ? `|${quoted(piped)}|` : between && tail + quoted(between) + head;
	const rest = quoteLabels(line.slice(last + (reading?.length ?? 1)));
	return line.slice(0, match.index) + (edge ?? reading?.node ?? match[0]) + rest;
}
