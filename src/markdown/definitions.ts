import type { Env, Token } from "markdown-it";
import type { TextRange } from "@/src/types/text-range";

/** A text's link definitions and footnotes, which any of its blocks may use. */
export interface Definitions {
	/** By label, in the form that the parser looks up. */
	links: NonNullable<Env["references"]>;
	/** The source range of each link definition, by the same label. */
	linkRanges: Map<string, TextRange>;
	/** Footnotes are numbered in the order they are written. */
	footnoteNumbers: Map<string, number>;
}

export function noDefinitions(): Definitions {
	return { links: {}, linkRanges: new Map(), footnoteNumbers: new Map() };
}

/** Adds what a window's tokens define. The first definition of a label wins. */
export function collectDefinitions(
	definitions: Definitions,
	tokens: Token[],
	env: Env,
	rangeOf: (token: Token) => TextRange,
): void {
	const { links, linkRanges, footnoteNumbers } = definitions;
	for (const token of tokens) {
		if (!token.meta) continue;
		const label = String(token.meta.label);
		const link = token.type === "reference_definition" && env.references?.[label];
		if (link && !linkRanges.has(label)) {
			links[label] = link;
			linkRanges.set(label, rangeOf(token));
		}
		if (token.type === "footnote_reference_open" && !footnoteNumbers.has(label)) {
			footnoteNumbers.set(label, footnoteNumbers.size + 1);
		}
	}
}
