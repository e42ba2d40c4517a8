import { quoteLabels } from "./flowchart-labels";
import { quoted, quoting, type Repair, replacing } from "./line";

const KEYWORD = String.raw`\b(end|graph|class|style|call|click|default)\b`;

function outsideQuotes(repair: Repair): Repair {
	return (line: string): string => {
		// Each quoted label is set aside, so that a pattern sees the line whole but not inside them.
		const labels = line.match(/"[^"]*"/g) ?? [];
		return repair(line.replace(/"[^"]*"/g, "\0")).replaceAll("\0", () => labels.shift() ?? "");
	};
}

/** A note, which only sequence and state diagrams have, becomes a node beside its subject. */
function noteAsNode(line: string): string {
	return line.replace(
		/^\s*note (?:over|(?:left|right) of) (\w+)[\w, ]*:(.+)/i,
		(_, subject, text) => `${subject} -.- note_${subject}_${text.length}[${quoted(text)}]`,
	);
}

function nameSpacedNodes(line: string): string {
	return line.replace(
		// Hermes never matches `^\s*` as one of a lookbehind's alternatives.
		/(?:(?<=^\s*)|(?<=[>|&]\s*|---\s*))(?!subgraph|title|note)[\w\u00c0-\u1fff]+(?: [\w\u00c0-\u1fff]+)+(?=\s*(?:$|;|&|[-=][-=.]))/gi,
		(name) => `${name.replaceAll(" ", "_")}[${quoted(name)}]`,
	);
}

/** A node that is only its label, as Graphviz writes it. */
function nameQuotedNodes(line: string): string {
	return line.replace(
		/(?:(?<=^\s*)|(?<=-->\s*))"([^"]+)"(?=\s*(?:$|;|-->))/g,
		(label, name: string) => `${name.replace(/[ -/:-@[-`{-~]/g, "_")}[${label}]`,
	);
}

/** A label after a colon, as state and sequence diagrams write it. */
function labelAfterColon(line: string): string {
	return line.replace(
		/(-->|-\.->|==>)\s*(\w+(?:\["[^"]*"\])?)\s*:(?!:)(.+)$/,
		(_, arrow, target, label) => `${arrow}|${quoted(label)}| ${target}`,
	);
}

/** A keyword cannot name a node. Under another name it keeps its label. Takes a whole source. */
export const renameKeywords = outsideQuotes((source) => {
	const labelled = new Set(source.match(new RegExp(`${KEYWORD}(?=[[({])`, "g")));
	const node = new RegExp(`${KEYWORD}(?:(?<=[>|&] *\\w+)|(?=[[({]| *[-=][-=.]))`, "g");
	return source.replace(node, (id) => (labelled.has(id) ? `${id}_` : `${id}_["${id}"]`));
});

export const FLOWCHART_REPAIRS: Repair[] = [
	// A style that cannot be read is left out, which costs only colour.
	replacing(/^\s*(?:style|classDef|linkStyle|class|click) \w.*/, ""),
	quoting(/^(\s*subgraph\s+)([^"[]+)$/),
	noteAsNode,
	replacing(/^\s*title[ :] *(\S.*)/, 'title_@{ shape: text, label: "$1" }'),
	quoteLabels,
	outsideQuotes(replacing(/(?:%%|\/\/|(?<=^|\s)# ).*/, "")),
	outsideQuotes(replacing(/(?<![-.=])(?:->|[→⟶]|[—–]-?>)|-->>/g, "-->")),
	labelAfterColon,
	replacing(/^(\s*\w+(?:\[".*"\])?) *<-- *(\|.*\|)? *(\w+(?:\[".*"\])?);?$/, "$3 -->$2 $1"),
	outsideQuotes(replacing(/(?<=-->[\w ,，]*\w) *[,，] *(?=\w)/g, " & ")),
	nameQuotedNodes,
	outsideQuotes((line) => (/[-=][-=.][->]/.test(line) ? nameSpacedNodes(line) : line)),
];
