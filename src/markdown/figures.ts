import type { Steps } from "@/src/utils/steps";
import type { Definitions } from "./definitions";
import { type BlockElement, continued, type Figure } from "./elements";
import { inlineEnv, inlineTokens, tokenText } from "./inline";
import { parser } from "./parser";

const FIGURE_START = /!\[|\$\$|\\\[|\\begin\{/;
const PUNCTUATION = / ?(?:[.,;:?](?!\S)|[。，；：？、])/y;
/** A mark that can neither start a block nor join a formula, where "!" would be a factorial. */
const CLINGING = /^(?:!(?!\[)|[)\]"”»！）」])/;
const PLAIN_RUN = /[^!$*<[\\`]{1,8000}/y;
const SEARCHED_AT_ONCE = 20_000;

function* mayHoldFigure(text: string): Steps<boolean> {
	for (let at = 0; at < text.length; at += SEARCHED_AT_ONCE) {
		if (at > 0) yield;
		if (FIGURE_START.test(text.slice(at, at + SEARCHED_AT_ONCE + "\\begin{".length))) return true;
	}
	return false;
}

function figureOf(source: string, definitions: Definitions): Figure | null {
	if (!/^(\[?!\[|\$\$|\\\[|\\begin)./s.test(source)) return null;
	const tokens = inlineTokens(source, definitions).filter(({ tag }) => tag !== "a");
	const [token] = tokens;
	if (!token || tokens.length > 1) return null;
	if (token.type === "display_formula") return { kind: "formula", tex: token.content };
	if (token.type !== "image") return null;
	return { kind: "image", address: String(token.attrGet("src")), label: tokenText(token) };
}

/** Where `text` ends in `source`, whose lines may also carry the markers of lists and quotes. */
function endIn(source: string, text: string, from: number): number {
	return text.split("\n").reduce((at, line) => {
		const found = source.indexOf(line.trim(), at);
		return found < 0 ? at : found + line.trim().length;
	}, from);
}

/** Takes the images and display formulas out of a paragraph, so that each can be a block. */
export function* splitAtFigures(
	element: BlockElement,
	markdown: string,
	definitions: Definitions,
): Steps<BlockElement[]> {
	if (element.kind !== "paragraph" || !(yield* mayHoldFigure(element.text))) return [element];
	const { text } = element;
	const source = markdown.slice(element.start, element.end);
	const parts: BlockElement[] = [];
	let textFrom = 0;
	let sourceFrom = 0;

	function add(content: Figure | { kind: "paragraph"; text: string }, sourceTo: number): void {
		const containers = parts.length > 0 ? continued(element.containers) : element.containers;
		const range = { start: element.start + sourceFrom, end: element.start + sourceTo };
		parts.push({ ...content, ...range, containers });
		sourceFrom = sourceTo;
	}

	function addText(textTo: number, sourceTo: number): void {
		const between = text.slice(textFrom, textTo).trim();
		if (between && between !== "\\") add({ kind: "paragraph", text: between }, sourceTo);
	}

	const state = new parser.inline.State(text, parser, inlineEnv(text, definitions), []);
	const lastStar = text.lastIndexOf("*");
	let openEmphases = 0;
	while (state.pos < text.length) {
		yield;
		const from = state.pos;
		PLAIN_RUN.lastIndex = from;
		if (PLAIN_RUN.test(text)) state.pos = PLAIN_RUN.lastIndex;
		else parser.inline.skipToken(state);
		const piece = text.slice(from, state.pos);
		// Cutting inside emphasis would strand its markers, so such a figure stays in its line.
		if (piece === "*" && text[from - 1] !== "*") {
			const { can_open, can_close } = state.scanDelims(from, true);
			if (can_close && openEmphases > 0) openEmphases--;
			else if (can_open && from < lastStar) openEmphases++;
		}
		const figure = openEmphases > 0 ? null : figureOf(piece, definitions);
		if (!figure) continue;
		if (figure.kind === "formula" && CLINGING.test(text.slice(state.pos, state.pos + 2))) continue;
		// The text before may quote the figure, as when an answer explains its syntax.
		const textEnd = endIn(source, text.slice(textFrom, from), sourceFrom);
		const start = source.indexOf(piece.slice(0, 2), textEnd);
		// The quote marks before a figure on a line of its own belong to the figure.
		const lineBreak = source.slice(textEnd, start).lastIndexOf("\n");
		addText(from, lineBreak < 0 ? start : textEnd + lineBreak + 1);
		PUNCTUATION.lastIndex = state.pos;
		if (figure.kind === "formula" && PUNCTUATION.test(text)) {
			state.pos = PUNCTUATION.lastIndex;
			figure.punctuation = text.charAt(state.pos - 1);
		}
		add(figure, endIn(source, text.slice(from, state.pos), start));
		textFrom = state.pos;
	}
	addText(text.length, source.length);
	return parts.length > 0 ? parts : [element];
}
