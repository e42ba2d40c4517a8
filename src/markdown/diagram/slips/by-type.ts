import { FLOWCHART_REPAIRS } from "./flowchart";
import { escaping, quoted, quoting, type Repair, replacing } from "./repair";

function quoteCategories(line: string): string {
	return line.replace(
		/^(\s*x-axis[^[]*\[)(.*)(?=\])/,
		(_, head, list: string) =>
			head + (list.match(/\s*"[^"]*"|[^,]+/g) ?? []).map(quoted).join(", "),
	);
}

/** A state's name is one word, so one with a space or hyphen is declared under another. */
function declareStates(line: string, above: string): string {
	const [, from = "", to = "", label = ""] =
		/^([^:"{};%>]+)-->([^:"{};%>]+)(:.*)?$/.exec(line) ?? [];
	const names = [from.trim(), to.trim()];
	const idOf = (name: string): string => name.replace(/[ -]/g, "_");
	if (names.every((name) => idOf(name) === name)) return line;
	const declarations = [...new Set(names)]
		.filter((name) => idOf(name) !== name && !above.includes(`"${name}" as `))
		.map((name) => `state "${name}" as ${idOf(name)};`);
	return `${declarations.join("")}${names.map(idOf).join(" --> ")}${label}`;
}

const asMindmapNode = (line: string): string => line.replace(/\S.*/, (text) => `[${quoted(text)}]`);
const COLONS_IN_SECTION = escaping(/:/g, /^(\s*section )(.*)/);

/** For a line that Mermaid refused, by the type of diagram. */
export const REPAIRS: Record<string, Repair[]> = {
	flowchart: FLOWCHART_REPAIRS,
	sequence: [
		escaping(/(?<!#\w+);(?=.)/g, /^([^:]*:)(.*)/),
		// Both branches of an `alt` end the same activation.
		replacing(/^([^:]*>>?\s*)-(?=[^:]*:)|^\s*deactivate .*/, "$1"),
	],
	pie: [
		quoting(/^(\s*)(.+)(?=:)/),
		replacing(/:\s*[$€£]?([\d.,]+)\s*%?\s*$/, ": $1"),
		replacing(/(?<=: [\d,]+),(?=\d{3}\b)/g, ""),
	],
	mindmap: [asMindmapNode],
	er: [quoting(/^([^:]*(?:--|\.\.)[^:]*:\s*)(.+)/), replacing(/\b([PFU]K) (?=[PFU]K\b)/g, "$1, ")],
	timeline: [escaping(/:(?=\S)/g, /^()(.*)/)],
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

/** For every line: Mermaid accepts these forms, but draws other text than was meant. */
export const MISREADINGS: Record<string, Repair[]> = {
	// No icon font is bundled, so an icon's name would show.
	flowchart: [replacing(/\bfa[bsrl]?:fa-[\w-]+ +(?=\S)/g, "")],
	// After `#` it reads a comment.
	sequence: [escaping(/#(?!\w+;)/g, /^([^:]*:)(.*)/)],
	stateDiagram: [declareStates],
	// Of `Scripts (JS)` it draws only what is in the brackets.
	mindmap: [
		(line) =>
			/^\s+(?!root\b|%%)[^\s([{:][^([{]* [([][^([]*[)\]]\s*$/.test(line)
				? asMindmapNode(line)
				: line,
	],
	// It ends a name at its first colon.
	gantt: [
		escaping(
			/:/g,
			/^(\s*)(?!\s|title|section|click|acc|todayMarker|\w+Format)(.*)(?=(?<!\d):|:(?!\d))/,
		),
	],
	journey: [COLONS_IN_SECTION, escaping(/:/g, /^()(.*)(?=:\s*\d\s*:)/)],
	timeline: [COLONS_IN_SECTION],
};
