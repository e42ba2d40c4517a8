import { type Mermaid, MermaidError } from "@mermaid-js/mermaid-base";
import { yieldToScreen } from "@/src/utils/pause";
import { MISREADINGS, REPAIRS } from "./by-type";
import { renameKeywords } from "./flowchart";
import { quoteLabels } from "./flowchart-labels";
import { type Repair, replacing } from "./line";
import { NAMINGS } from "./naming";
import { normaliseSource } from "./normalise";

/** Each round parses the whole source again, so a long one gets fewer. */
const MAX_ROUNDS = 20;
const MAX_PARSED_CHARACTERS = 150_000;
/** Mermaid stops listing faults at about this many. Every line is then taken to have one. */
const MANY_FAULTS = 60;
/** A longer line is not prose with a mistake in it, and the patterns would be slow on it. */
const MAX_LINE = 500;
/** Settings and comments, which are left alone, or else one line. */
const PIECE = /(^\s*---\n[\s\S]*?\n\s*---|[ \t]*%%(?:\{[\s\S]{0,2000}?\}%%|.*)|\n)|.+/g;
const OPT_WITH_ELSE = /^([ \t]*)opt\b(?=(?:.*\n(?![ \t]*end\b)){1,50}?[ \t]*else\b)/gm;

/** Puts a label that runs over several lines on one. */
const OVER_SEVERAL_LINES: Record<string, Repair> = {
	flowchart: replacing(/\[([^[\]"\n]*)\n([^[\]"\n]*\].*)/g, "[$1<br>$2\n"),
	sequence: (source) =>
		source.replace(
			/^([ \t]*note [^:\n]+):?\n((?:.*\n){1,20}?)[ \t]*end note/gim,
			(_, head, lines: string) => `${head}: ${lines.trim().replace(/\n */g, "<br>")}`,
		),
};

/** Repairs the lines that hold one of the offsets in `faults`, or without it every line. */
function repairLines(source: string, repairs: Repair[] = [], faults?: number[]): string {
	let repaired = "";
	for (const { 0: piece, 1: leftAlone, index } of source.matchAll(PIECE)) {
		const isFaulty = faults?.some((at) => at >= index && at <= index + piece.length) ?? true;
		const chosen = isFaulty && !leftAlone && piece.length <= MAX_LINE ? repairs : [];
		repaired += chosen.reduce((line, repair) => repair(line), piece);
	}
	return repaired;
}

/** A mind map that has lost its indentation hangs from its first line. */
function underOneRoot(source: string): string {
	return source.replace(
		/(mindmap\s*\n)[ \t]*(.*)([\s\S]*)/,
		(_, header, root, rest: string) => header + root + rest.replaceAll("\n", "\n  "),
	);
}

function repairFault(
	source: string,
	type: string,
	{ shortMessage, diagnostics, line = 0 }: MermaidError,
): string {
	if (/^Unclosed.*Add `end`/.test(shortMessage)) return `${source}\nend`;
	const lines = source.split("\n");
	const isStrayEnd = diagnostics.length === 1 && lines[line - 1]?.trim() === "end";
	if (isStrayEnd) return lines.map((text, at) => (at === line - 1 ? "" : text)).join("\n");
	if (shortMessage.includes("block here is `opt`")) return source.replace(OPT_WITH_ELSE, "$1alt");
	if (type === "mindmap" && shortMessage.includes("only one root")) return underOneRoot(source);
	const joined = OVER_SEVERAL_LINES[type]?.(source) ?? source;
	if (joined !== source) return joined;
	const faults = diagnostics.length < MANY_FAULTS && diagnostics.map(({ range }) => range.start);
	const repaired = repairLines(source, REPAIRS[type], faults || undefined);
	if (repaired !== source || type !== "flowchart") return repaired;
	// A node is renamed on every line at once, also on those that Mermaid accepts.
	return renameKeywords(repairLines(source, [quoteLabels]));
}

/**
 * The source with the mistakes of chat answers repaired. Lines keep their numbers, and it throws the
 * first fault that no repair fixes.
 */
export async function repairDiagram(mermaid: Mermaid, original: string): Promise<string> {
	const normalised = normaliseSource(original);
	const [type = ""] = mermaid.detectType(normalised).split("-");
	let source = repairLines(NAMINGS[type]?.(normalised) ?? normalised, MISREADINGS[type]);
	for (let round = 1; ; round++) {
		try {
			await mermaid.parse(source);
			return source;
		} catch (error) {
			const repaired = error instanceof MermaidError ? repairFault(source, type, error) : source;
			const isSpent = round === MAX_ROUNDS || round * source.length > MAX_PARSED_CHARACTERS;
			if (repaired === source || isSpent) throw error;
			source = repaired;
			await yieldToScreen();
		}
	}
}
