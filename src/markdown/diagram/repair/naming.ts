import { quoted, type Repair } from "./line";

export const stateId = (name: string): string => name.replaceAll('"', "").replace(/[ ()/-]/g, "_");

/** A note or a state's description, where an arrow is only text, or else a transition. */
const TRANSITION =
	/^[ \t]*note [^:\n]+\n(?:.*\n){0,100}?[ \t]*end note|^[ \t]*(?:note|state) ".*|^([^\n:{};%>]+)-->([^\n:{};%>|]+)(?=:|$)/gm;

/** A state's name is one word, so one with a space or hyphen gets another, declared at the end. */
function declareStates(source: string): string {
	const declarations = new Set<string>();
	const idOf = (name: string): string => {
		const id = stateId(name);
		if (id !== name) declarations.add(`state ${quoted(name)} as ${id}`);
		return id;
	};
	const renamed = source.replace(TRANSITION, (text, from, to) =>
		from ? `${idOf(from.trim())} --> ${idOf(to.trim())}` : text,
	);
	return [renamed, ...declarations].join("\n");
}

/** Mermaid draws a commit's id and never its message. Ids must differ, so a repeat is padded. */
function nameCommits(source: string): string {
	const repeats = new Map<string, number>();
	return source.replace(
		/^([ \t]*commit) (?:msg: ?|-m )?"([^"\n]*)"(?!.*id:)/gm,
		(_, head, message: string) => {
			const count = repeats.get(message) ?? 0;
			repeats.set(message, count + 1);
			return `${head} id: "${message}${" ".repeat(count)}"`;
		},
	);
}

/** A node that has the id of a subgraph is not drawn, so the subgraph gets another. */
function renameSubgraphs(source: string): string {
	const nodes = new Set(source.replace(/"[^"]*"|subgraph .*/g, "").match(/\b\w+(?=[[({])/g));
	return source.replace(/^([ \t]*subgraph )(\w+) *(\[.*)?$/gm, (line, head, id, title) =>
		nodes.has(id) ? `${head}${id}_group${title ?? `["${id}"]`}` : line,
	);
}

/** Repairs that need the whole source, by the type of diagram. */
export const NAMINGS: Record<string, Repair> = {
	flowchart: renameSubgraphs,
	stateDiagram: declareStates,
	gitGraph: nameCommits,
};
