import type { Env, Token } from "markdown-it";
import type { Definitions } from "./definitions";
import { texToText } from "./formula/text";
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

export function inlineTokens(source: string, definitions: Definitions): Token[] {
	const env = inlineEnv(source, definitions);
	// The full pass adds only links for addresses that have no scheme, and its patterns are slow.
	if (/www\.|@/.test(source)) return parser.parseInline(source, env)[0]?.children ?? [];
	const tokens: Token[] = [];
	parser.inline.parse(source, parser, env, tokens);
	return tokens;
}

/** The characters that a token puts on the page. Marks count their offsets in these. */
export function tokenText(token: Token): string {
	if (token.type === "softbreak" || token.type === "hardbreak") return "\n";
	return token.children ? token.children.map(tokenText).join("") : token.content;
}

/** The text of the nearest token on one side that has any. */
function textBeside(tokens: Token[], at: number, step: 1 | -1): string {
	for (let next = at + step, token = tokens[next]; token; next += step, token = tokens[next]) {
		if (tokenText(token)) return tokenText(token);
	}
	return "";
}

/**
 * A token's text for a place that cannot draw: a formula is its values, not its TeX. A space keeps
 * those from reading as one number with their neighbours, as `2` and `1/2` would.
 */
export function readableText(token: Token, at: number, tokens: Token[]): string {
	if (!token.type.endsWith("formula")) return tokenText(token);
	const text = texToText(token.content);
	const touchesBefore =
		/[\d}]/.test(textBeside(tokens, at, -1).slice(-1)) && /^(?:\d|\p{No}+√)/u.test(text);
	const touchesAfter = /\d/.test(text.slice(-1)) && /^\d/.test(textBeside(tokens, at, 1));
	return (touchesBefore ? " " : "") + text + (touchesAfter ? " " : "");
}

export function inlineText(
	source: string,
	definitions: Definitions,
	textOf: typeof readableText = tokenText,
): string {
	if (!MARKUP.test(source)) return source;
	return inlineTokens(source, definitions).map(textOf).join("");
}

/** Where words cannot be crossed out they are left out, or `~~$50~~ $30` would name two prices. */
export function withoutStruck(tokens: Token[]): Token[] {
	let depth = 0;
	return tokens.filter(({ tag, nesting }) => {
		if (tag === "s") depth += nesting;
		return depth === 0;
	});
}

/** What inline Markdown says, for a title or label: no markup, TeX or struck words. */
export function labelText(source: string, definitions: Definitions): string {
	return withoutStruck(inlineTokens(source, definitions))
		.map((token, at, tokens) => (token.tag === "s" ? " " : readableText(token, at, tokens)))
		.join("");
}
