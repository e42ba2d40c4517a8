const HEADERS = `flowchart graph sequenceDiagram classDiagram stateDiagram erDiagram gitGraph
	quadrantChart requirementDiagram mindmap timeline journey gantt pie`.split(/\s+/);

/** Undoes what copying does to a diagram, and spells its first line as Mermaid wants it. */
export function normaliseSource(source: string): string {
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
