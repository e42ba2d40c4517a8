import { FLOWCHART_REPAIRS } from "./flowchart";
import { escaping, quoted, quoting, type Repair, replacing } from "./repair";

function quoteCategories(line: string): string {
	return line.replace(
		/^(\s*x-axis[^[]*\[)(.*)(?=\])/,
		(_, head, list: string) =>
			head + (list.match(/\s*"[^"]*"|[^,]+/g) ?? []).map(quoted).join(", "),
	);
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
	// After `;` it reads another state.
	stateDiagram: [escaping(/(?<!#\w+);(?=.)(?!.*-->)/g, /^([^:]*-->[^:]*:)(.*)/)],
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

/** A state's name is one word, so one with a space or hyphen gets another, declared at the end. */
export function declareStates(source: string): string {
	const declarations = new Set<string>();
	const idOf = (name: string): string => {
		const id = name.replace(/[ -]/g, "_");
		if (id !== name) declarations.add(`state "${name}" as ${id}`);
		return id;
	};
	const renamed = source.replace(
		/^([^\n:"{};%>]+)-->([^\n:"{};%>]+)(?=:|$)/gm,
		(_, from, to) => `${idOf(from.trim())} --> ${idOf(to.trim())}`,
	);
	return [renamed, ...declarations].join("\n");
}
