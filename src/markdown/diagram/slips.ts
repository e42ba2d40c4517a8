import { FLOWCHART_REPAIRS, quoted } from "./flowchart-slips";

type Repair = (line: string) => string;

const MAX_REPAIRED_LINE = 2000;

/** Quotes the pattern's second group and keeps its first. */
function quoting(pattern: RegExp): Repair {
	return (line: string): string => line.replace(pattern, (_, head, text) => head + quoted(text));
}

function replacing(pattern: RegExp, replacement: string): Repair {
	return (line: string): string => line.replace(pattern, replacement);
}

const asEntity = (sign: string): string => `#${sign.charCodeAt(0)};`;

function quoteCategories(line: string): string {
	return line.replace(/(?<=x-axis.*\[).*(?=\])/, (list) =>
		(list.match(/\s*"[^"]*"|[^,]+/g) ?? []).map(quoted).join(", "),
	);
}

/** Repairs for a line that Mermaid refused, by the type of diagram. */
const REPAIRS: Record<string, Repair[]> = {
	"flowchart-v2": FLOWCHART_REPAIRS,
	sequence: [
		(line: string): string => line.replace(/(?<=:.*)(?<!#\w+);(?=.*\S)/g, asEntity),
		// Both branches of an `alt` end the same activation.
		replacing(/^([^:]*>>?\s*)-(?=[^:]*:)|^\s*deactivate .*/, "$1"),
	],
	pie: [quoting(/^(\s*)([^:]+)(?=:)/), replacing(/(:\s*[\d.]+)\s*%/, "$1")],
	mindmap: [(line: string): string => line.replace(/\S.*/, (text) => `[${quoted(text)}]`)],
	er: [quoting(/^([^:]*(?:--|\.\.)[^:]*:\s*)(.+)/), replacing(/\b([PFU]K) (?=[PFU]K\b)/g, "$1, ")],
	timeline: [(line: string): string => line.replace(/:(?=\S)/g, asEntity)],
	xychart: [
		quoting(/^(\s*title )(.+)/),
		quoting(/^(\s*[xy]-axis )([^"[]+?)(?=\s*\[|\s+-?[\d.]+\s*-->|$)/),
		quoteCategories,
	],
	quadrantChart: [
		quoting(/^(\s*(?:quadrant-\d|[xy]-axis) )(.+?)(?=\s*-->|$)/),
		quoting(/(-->\s*)(.+)/),
		quoting(/^(\s*)(.+?)(?=:\s*\[)/),
	],
};

/** Forms that Mermaid accepts, but draws with part of the text missing. */
const SILENT_LOSSES: Record<string, Repair> = {
	// After `#` it reads a comment.
	sequence: replacing(/(?<=:.*)#(?!\w+;)/g, "#35;"),
	// Of `Scripts (JS)` it draws only what is in the brackets.
	mindmap: (line: string): string =>
		line.replace(
			/^(\s+)(?!root\b)([^\s()[\]{}][^()[\]{}]* \([^()]*\))\s*$/,
			(_, indent, text) => `${indent}[${quoted(text)}]`,
		),
};

const HEADERS = `flowchart graph sequenceDiagram classDiagram stateDiagram erDiagram gitGraph
	quadrantChart requirementDiagram mindmap timeline journey gantt pie`.split(/\s+/);

/** Undoes what copying does to a diagram, and spells its first line as Mermaid wants it. */
export function tidySource(source: string): string {
	return source
		.replace(/\r\n?/g, "\n")
		.replace(/[\u00a0\u2002-\u200a\u202f]/g, " ")
		.replace(/[\ufeff\u200b\u2060]/g, "")
		.replace(
			/([-=.]-|==|-)((?:&gt;){1,2})/g,
			(_, shaft, head) => shaft + ">".repeat(head.length / 4),
		)
		.replace(/^(\s*)mermaid *(?=\n)/i, "$1")
		.replace(/^(\s*)([a-z]+)( +(?:td|tb|bt|lr|rl)\b)?/i, (_, space, word, direction = "") => {
			const header = HEADERS.find((name) => name.toLowerCase() === word.toLowerCase());
			return space + (header ?? word) + direction.toUpperCase();
		});
}

function repairLines(
	source: string,
	repairs: Repair[],
	isChosen: (start: number, end: number) => boolean,
): string {
	return source.replace(/.+/g, (line, start: number) =>
		line.length <= MAX_REPAIRED_LINE && isChosen(start, start + line.length)
			? repairs.reduce((text, repair) => repair(text), line)
			: line,
	);
}

export function keepAllText(source: string, type: string): string {
	const repair = SILENT_LOSSES[type];
	return repair ? repairLines(source, [repair], () => true) : source;
}

/** Mends the lines that hold the faults at `offsets`, and no others. */
export function repairSlips(source: string, type: string, offsets: number[]): string {
	return repairLines(source, REPAIRS[type] ?? [], (start, end) =>
		offsets.some((offset) => offset >= start && offset <= end),
	);
}
