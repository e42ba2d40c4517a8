/** Each node shape's brackets, the longest openers first. */
const SHAPES = [
	["(((", ")))"],
	["([", "])"],
	["[[", "]]"],
	["[(", ")]"],
	["((", "))"],
	["{{", "}}"],
	["[/", "/]"],
	["[/", "\\]"],
	["[\\", "\\]"],
	["[\\", "/]"],
	["[", "]"],
	["(", ")"],
	["{", "}"],
] as const;

/** What may follow a node: the line's end, a class, a comment, another node or any kind of arrow. */
const AFTER_NODE = /^\s*(?:$|[;&:→⟶—–]|%%|\/\/|#|[<ox]?[-=~][-=~.>])/;
const EDGE_LABEL_OR_NODE =
	/\|([^|]+)\|>?|((?:--|==|-\.) )(.+?)( (?:--|==|\.-))|"[^"]*"|@\{[^}]*\}|\s*[[({]/g;

export function quoted(label: string): string {
	const text = label.trim().replace(/^["“](.*)["”]$/, "$1");
	return `"${text.replace(/\\?"/g, "#quot;")}"`;
}

function isBalanced(text: string): boolean {
	return text.split(/[[({]/).length === text.split(/[\])}]/).length;
}

/** The node that opens `text`, with its label in quotes, and how much of `text` it took. */
function nodeAt(text: string): { node: string; length: number } | undefined {
	const readings = SHAPES.filter(([open]) => text.startsWith(open)).flatMap(([open, close]) => {
		const found = [];
		for (let end = text.indexOf(close); end > 0; end = text.indexOf(close, end + 1)) {
			const length = end + close.length;
			if (!AFTER_NODE.test(text.slice(length))) continue;
			const label = text.slice(open.length, end);
			found.push({ node: open + quoted(label) + close, length, label });
		}
		return found;
	});
	const shortestFirst = readings.sort((a, b) => a.length - b.length);
	return shortestFirst.find(({ label }) => isBalanced(label)) ?? shortestFirst[0];
}

/** Puts every label of a line in quotes, where brackets and other signs are plain text. */
function quoteLabels(line: string): string {
	let done = "";
	let rest = line;
	for (
		let [match] = rest.matchAll(EDGE_LABEL_OR_NODE);
		match;
		[match] = rest.matchAll(EDGE_LABEL_OR_NODE)
	) {
		const [found, piped, before, between, after] = match;
		const start = match.index + found.length - 1;
		const node = /[[({]$/.test(found) ? nodeAt(rest.slice(start)) : undefined;
		done += rest.slice(0, match.index);
		if (piped) done += `|${quoted(piped)}|`;
		else if (between) done += before + quoted(between) + after;
		else done += node?.node ?? found;
		rest = rest.slice(start + (node?.length ?? 1));
	}
	return done + rest;
}

function outsideQuotes(pattern: RegExp, replacement: string): (line: string) => string {
	return (line: string): string =>
		line
			.split(/("[^"]*")/)
			.map((part, index) => (index % 2 ? part : part.replace(pattern, replacement)))
			.join("");
}

function quoteSubgraphTitle(line: string): string {
	return line.replace(/^(\s*subgraph\s+)([^"[]+)$/, (_, head, title) => head + quoted(title));
}

export const FLOWCHART_REPAIRS: ((line: string) => string)[] = [
	quoteSubgraphTitle,
	quoteLabels,
	(line: string): string =>
		line.replace(/^([^"]*(?:"[^"]*"[^"]*)*?)(?:%%|\/\/|(?<=^|\s)# ).*/, "$1"),
	outsideQuotes(/(?<![-.=])(?:->|[→⟶]|[—–]-?>)|-->>/g, "-->"),
	// `end` closes a subgraph and cannot name a node; under another name it keeps its label.
	outsideQuotes(/(?<=[>|&-]\s*)\bend\b(?![[({])|\bend\b(?=\s*[-=]{2})/g, "end_[end]"),
	outsideQuotes(/\bend(?=[[({])/g, "end_"),
	// A label after a colon, as state and sequence diagrams write it.
	(line: string): string =>
		line.replace(
			/(-->|-\.->|==>)\s*(\w+(?:\["[^"]*"\])?)\s*:(?!:)(.+)$/,
			(_, arrow, target, label) => `${arrow}|${quoted(label)}| ${target}`,
		),
];
