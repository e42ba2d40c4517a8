import { inScript } from "../../scripts";

const HEADERS = `flowchart graph sequenceDiagram classDiagram stateDiagram erDiagram gitGraph
	quadrantChart requirementDiagram mindmap timeline journey gantt pie`.split(/\s+/);

/** Mermaid draws bold, italics and links, and prints these as they are written. */
const UNDRAWN_TAG =
	/<(code|kbd|tt|pre|span|font|small|big|mark|center|div|p|h[1-6]|[uo]l|li)(?: [^<>\n]{0,300})?>([\s\S]{0,1000}?)<\/\1>/gi;

function withoutTags(text: string): string {
	return text.replace(UNDRAWN_TAG, (whole: string, tag: string, content: string, at: number) => {
		const endsLine =
			/^(?:div|p|h\d|li)$/i.test(tag) && /[^"\])}|\n]/.test(text.charAt(at + whole.length));
		const startsLine = /^(?:div|p|[uo]l)$/i.test(tag) && /[^">[({|]/.test(text.charAt(at - 1));
		const words = (tag === "li" ? "• " : "") + withoutTags(content);
		return (startsLine ? "<br>" : "") + words + (endsLine ? "<br>" : "");
	});
}

/** Undoes what copying does to a diagram, and spells its first line as Mermaid wants it. */
export function normaliseSource(source: string): string {
	// The second pass takes a tag that stands within one of its own name.
	return withoutTags(withoutTags(source))
		.replace(/<(su[bp])>([-+\d]{1,20})<\/\1>/g, (whole, tag, text) => inScript(text, tag) ?? whole)
		.replace(/<hr ?\/?>/gi, "<br>")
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
