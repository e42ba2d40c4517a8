import type { Env, Token } from "markdown-it";
import type { Definitions } from "./definitions";
import { parser } from "./parser";

const MARKUP = /[*_`[<&\\$~]|\s\n|\n\s/;

/** What the parser needs to resolve the references in one piece of inline Markdown. */
export function inlineEnv(source: string, { links, footnoteNumbers }: Definitions): Env {
	const refs: Record<string, number> = {};
	if (footnoteNumbers.size > 0) {
		for (const [, label = ""] of source.matchAll(/\[\^([^\s[\]]+)\]/g)) {
			if (footnoteNumbers.has(label)) refs[`:${label}`] = -1;
		}
	}
	return { references: links, footnotes: { refs } };
}

/** The tokens of inline Markdown. Bare addresses without a scheme are left as text. */
export function inlineTokens(source: string, definitions: Definitions): Token[] {
	const tokens: Token[] = [];
	parser.inline.parse(source, parser, inlineEnv(source, definitions), tokens);
	return tokens;
}

/** The characters that a token puts on the page. Marks count their offsets in these. */
export function tokenText(token: Token): string {
	if (token.type === "softbreak" || token.type === "hardbreak") return "\n";
	return token.children ? token.children.map(tokenText).join("") : token.content;
}

export function inlineText(source: string, definitions: Definitions): string {
	if (!MARKUP.test(source)) return source;
	return inlineTokens(source, definitions).map(tokenText).join("");
}
