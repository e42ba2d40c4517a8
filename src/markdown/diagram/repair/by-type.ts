import { FLOWCHART_REPAIRS } from "./flowchart";
import { asAscii, escaping, quoted, quoting, type Repair, replacing } from "./line";
import { stateId } from "./naming";

function quoteCategories(line: string): string {
	return line.replace(
		/^(\s*x-axis[^[]*\[)(.*)(?=\])/,
		(_, head, list: string) =>
			head + (list.match(/\s*"[^"]*"|[^,]+/g) ?? []).map(quoted).join(", "),
	);
}

const asMindmapNode = (line: string): string =>
	line.replace(/^(\s*)(?!\s|\[".*"\]$)(.+)/, (_, indent, text) => `${indent}[${quoted(text)}]`);

/** Quotes what stands in the last pair of square brackets. */
const LABEL_IN_BRACKETS = quoting(/^([^[]*\[)(.*)(?=\](?:\s*@\{.*| in \w+)?\s*$)/);
const ER_LINK = String.raw`\s+[|}o]{2}(?:--|\.\.)[|{o]{2}\s+`;
const SQL_CONSTRAINTS =
	/^(\s*[^\s"]+ +\w+ +(?:[PFU]K,? +)*)((?:NOT|NULL|UNIQUE|DEFAULT|AUTO_?INC|PRIMARY|FOREIGN|REFERENCES)[^"{}|]*)$/i;
/** The first letter of a participant that is named like a keyword. */
const KEYWORD_PARTICIPANT =
	/\b(?=(?:end|loop|box|link|note|actor|option|title)(?: ?(?:$|[:,]|--?[>x)])| as ))(?:(?<=(?:participant|actor|activate|over|of) |[>,+-] ?)|(?<=^\s*)(?=\w+ ?-))\w/gi;
const COLONS_IN_SECTION = escaping(/:/g, /^(\s*section )(.*)/);

/** For a line that Mermaid refused, by the type of diagram. */
export const REPAIRS: Record<string, Repair[]> = {
	flowchart: FLOWCHART_REPAIRS,
	sequence: [
		escaping(/(?<!#\w+);(?=.)/g, /^(\s*(?:loop|alt|else|opt|par) |[^:]*:)(.*)/),
		// Both branches of an `alt` end the same activation.
		replacing(/^([^:]*>>?\s*)-(?=[^:]*:)|^\s*deactivate .*/, "$1"),
		replacing(/^(\s*)(?:database|queue|boundary|control|entity|collections) /, "$1participant "),
		replacing(/^(\s*)if /, "$1alt "),
		replacing(/^(\s*note (?:over|\w+ of) \w+(?:, ?\w+)?) (?=[^:]+$)/i, "$1: "),
		replacing(/^([^:]*?)[→⟶]/, "$1->>"),
		replacing(/^([^:：]*)：/, "$1:"),
		replacing(/^(\s*)([^:<]+?)<<?(--?)([^:>]+):/, "$1$4$3>>$2:"),
		replacing(/^(\s*note over [^,:]+),[^:]*(,[^,:]+:)/i, "$1$2"),
		replacing(/^\s*(?:style|classDef|class) [^:>]*(?:fill|stroke|color).*/, ""),
		replacing(/^(\s*)end ?(?:if|alt|loop|opt|par)\s*$/, "$1end"),
		replacing(/^[^:]*-(?:>>?|[x)])[^:]+$/, "$&: #32;"),
		replacing(/^(\s*(?:note|title) [^:]*|\s*)(?:\/\/|# ).*/i, "$1"),
	],
	pie: [
		replacing(/^((?:pie)?\s*title):/, "$1"),
		replacing(/(?<=")\s*=/, " :"),
		quoting(/^(\s*)(.+)(?=:)/),
		replacing(/:\s*[$€£]?([\d.,]+)\s*%?\s*$/, ": $1"),
		replacing(/(?<=: [\d,]+),(?=\d{3}\b)/g, ""),
	],
	mindmap: [asMindmapNode],
	er: [
		quoting(/^([^:]*(?:--|\.\.)[^:]*:\s*)(.+)/),
		replacing(new RegExp(`^[^:]*${ER_LINK}[^:]*$`), '$& : ""'),
		quoting(new RegExp(`^(\\s*)([^\\s"][^"]*? [^"]*?)(?=${ER_LINK})`)),
		quoting(new RegExp(`(${ER_LINK})([^\\s":]+(?: [^\\s":]+)+)(?=\\s*:)`)),
		quoting(/^(\s*)([^\s"|]+(?: [^\s"|{]+)+)(?=\s*\{\s*$)/),
		replacing(/\b([PFU]K) (?=[PFU]K\b)/g, "$1, "),
		replacing(/^(\s*)(\w+): *([\w(),[\]]+)/, "$1$3 $2"),
		replacing(/^(\s*enum)\(.*\)/i, "$1"),
		// SQL's constraints become the attribute's comment.
		quoting(/^(\s*[^\s"]+ +\w+ +(?:[PFU]K(?:, [PFU]K)* +)?)(?![PFU]K\b)([A-Za-z][^"{}|]*)$/),
	],
	stateDiagram: [
		quoting(/^(\s*state )([^"{<]+?)(?= as \w)/),
		(line) =>
			line.replace(/(?<=state )\w+(?: \w+)+(?=\s*\{)/, (name) => `"${name}" as ${stateId(name)}`),
		replacing(/(?<!-)->/, "-->"),
		escaping(/:/g, /^([^:]*(?:-->|note )[^:]*:)(?!::)(.*)/),
	],
	classDiagram: [
		replacing(
			/^(\s*)(?:(interface|enum)|(abstract)(?: class)?) (\w+)\s*\{/,
			"$1class $4 {\n<<$2$3>>",
		),
		replacing(/^(\s*)(?:interface|enum|abstract class) /, "$1class "),
		replacing(/(?<=\w)<([\w, ]+)>/g, "~$1~"),
		replacing(/ ?\{static\}/, "$$"),
		replacing(/ ?\{abstract\}/, "*"),
		escaping(/[{}]/g, /^(\s*[-+#~]?\w+[:( ][^{]*)(?<!class .*)(\{.*\}.*)/),
		replacing(/ -> /, " --> "),
		escaping(/:/g, /^([^:]*(?:--|\.\.)[^:]*:)(.*)/),
	],
	journey: [replacing(/^[^:]+$/, "$&: 3")],
	gitGraph: [
		replacing(/\b(checkout|switch|merge) master\b/, "$1 main"),
		replacing(/\b(?:checkout -b|switch -c) /, "branch "),
		replacing(/\b(id|tag): *([^\s"]+)/g, '$1: "$2"'),
	],
	packet: [quoting(/^([\s\d+-]+:\s*)(.+)/)],
	// These steer PlantUML's layout.
	c4: [replacing(/^\s*(?:LAYOUT_|SHOW_|Lay_|[@!]).*/, "")],
	block: [(line) => line.replace(/(?<=\w\[)[^[\]"(][^[\]"]*(?=\])/g, quoted)],
	kanban: [LABEL_IN_BRACKETS],
	architecture: [LABEL_IN_BRACKETS],
	requirement: [quoting(/^(\s*(?:id|text|type|docref):\s*)(.+)/i)],
	sankey: [asAscii],
	timeline: [escaping(/:(?=\S)/g, /^()(.*)/)],
	xychart: [
		quoting(/^(\s*title )(.+)/),
		quoting(/^(\s*[xy]-axis )([^"[]+?)(?=\s*\[|\s+-?[\d.]+\s*-->|$)/),
		quoteCategories,
		(line) => (/^\s*(?:bar|line) *\[/.test(line) ? line.replace(/[%$€£]/g, "") : line),
	],
	quadrantChart: [
		quoting(/^(\s*(?:quadrant-\d|[xy]-axis) )(.+?)(?=\s*-->|$)/),
		quoting(/(-->\s*)(.+)/),
		quoting(/^(\s*)(.+?)(?=:\s*\[)/),
		replacing(/\b1\.0+\b/g, "1"),
	],
};

/** For every line: Mermaid accepts these forms, but draws other text than was meant. */
export const MISREADINGS: Record<string, Repair[]> = {
	// It shows an icon's name, adds a node for `style Two Words`, and reads `--No-->` as "N".
	flowchart: [
		replacing(/\bfa[bsrl]?:fa-[\w-]+ +(?=\S)|^\s*style \w+ \w+ .*/g, ""),
		replacing(/(?<![-=])(--|==)(\w[\w ]*[ox])(?=\1[->=])/g, "$1 $2 "),
	],
	classDiagram: [
		// It joins the words of a class's name, and puts its own colon before a return type.
		replacing(/^(\s*(?:abstract )?class (\w+)) extends (\w+)(.*)/, "$3 <|-- $2\n$1$4"),
		replacing(/^([ \t]*(?:abstract )?class (\w+)) implements (\w+)(.*)/m, "$3 <|.. $2\n$1$4"),
		replacing(/^(?!.*(?:--|\.\.[ >|]|\b(?:note|title|class) ))(.*\)) *: */, "$1 "),
		replacing(/~([\w, ]+, ?\w+)~(\w+)~~/g, "<$1<$2>>"),
	],
	// It reads what follows a final comma as more keys, and SQL's constraints as more attributes.
	er: [replacing(/(?<=\w)[,;] *$/, ""), quoting(SQL_CONSTRAINTS)],
	// After `#` it reads a comment.
	sequence: [
		replacing(/^(\s*\w+) "([^"]+)" as (\w+)\s*$/, "$1 $3 as $2"),
		escaping(/#(?!\w+;)/g, /^(\s*(?:participant|actor) \S+ as |[^:]*:)(.*)/),
		escaping(KEYWORD_PARTICIPANT, /^()([^:]*:?)/),
	],
	// After `;` it reads another state.
	stateDiagram: [
		replacing(/--> *\|(.+)\| *(\S+)\s*$/, "--> $2: $1"),
		escaping(/(?<!#\w+);(?=.)(?!.*-->)/g, /^([^:]*-->[^:]*:)(.*)/),
	],
	// Of `Scripts (JS)` it draws only what is in the brackets.
	mindmap: [
		replacing(/^\s*::icon\(.*/, ""),
		(line) =>
			/^\s+(?!root\b|%%)[^\s([{:][^([{]* [([][^([]*[)\]]\s*$/.test(line)
				? asMindmapNode(line)
				: line,
	],
	// It ends a name at its first colon.
	gantt: [
		replacing(/^(?!\s*(?:title|section))([^:]*:.*\d) ?([dwh])(?:ay|eek|our)s?\s*$/, "$1$2"),
		escaping(
			/:/g,
			/^(\s*)(?!\s|title|section|click|acc|todayMarker|\w+Format)((?:(?!%%).)*)(?=(?<!\d):|:(?!\d))/,
		),
	],
	journey: [COLONS_IN_SECTION, escaping(/:/g, /^()(.*)(?=:\s*\d\s*:)/)],
	timeline: [COLONS_IN_SECTION],
};
