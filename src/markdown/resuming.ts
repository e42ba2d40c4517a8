import type { Token } from "markdown-it";
import { parser } from "./parser";

const ELEMENT =
	/^(paragraph_open|heading_open|fence|code_block|ruled_code|formula_block|table|hr|reference_def)/;
const CONTAINER = /^(list_item|blockquote|footnote_reference)_(open|close)$/;
export const MARKERS = /^(?:[ \t]*(?:>|(?:[-+*]|\d+[.)])(?![^ \t])|\[\^[^\s\]]+\]:))*[ \t]*/;
const MAY_DEFINE = /^\[[^\]]*(\]:|$)/;

export const isElementToken = ({ type }: Token): boolean => ELEMENT.test(type);
const isDefinition = (token?: Token): boolean => token?.type === "reference_definition";

/** Where a window is left, and how the next one gets back into the same lists and quotes. */
export interface Stop {
	/** The index of the last element to keep. */
	index: number;
	/** The element is a paragraph that runs on, and its last line is read again. */
	isUnfinished: boolean;
	/** A line for each container around the element, then a short stand-in for the element. */
	leadIn: string[];
}

/** The last element may be cut short, and what it turns out to be can change the one before. */
function lastSettledElement(tokens: Token[], from: number): Omit<Stop, "leadIn"> | null {
	const elements = tokens.flatMap((token, index) => (isElementToken(token) ? index : []));
	const mayBeTitle = (at: number): boolean => {
		const [before, element] = [tokens[elements[at - 1] ?? -1], tokens[elements[at] ?? -1]];
		return isDefinition(before) && !isDefinition(element) && before?.map?.[1] === element?.map?.[0];
	};
	const settled = elements.findLast(
		(index, at) => index >= from && at < elements.length - 2 && !mayBeTitle(at + 1),
	);
	if (settled !== undefined) return { index: settled, isUnfinished: false };

	const index = elements.at(-1) ?? 0;
	const { type, map } = tokens[index] ?? {};
	const isLong = type === "paragraph_open" && map && map[1] - map[0] > 2;
	const isPlain =
		!mayBeTitle(elements.length - 1) && !MAY_DEFINE.test(tokens[index + 1]?.content ?? "");
	return isLong && isPlain ? { index, isUnfinished: true } : null;
}

/** Null when the window is too small to tell. The tokens before `from` have been read already. */
export function findStop(
	tokens: Token[],
	from: number,
	lineAt: (line: number) => string,
): Stop | null {
	const stop = lastSettledElement(tokens, from);
	const element = stop && tokens[stop.index];
	if (!element) return null;
	const openers: number[] = [];
	tokens.slice(0, stop.index).forEach(({ type, nesting, map }, at) => {
		if (!CONTAINER.test(type)) return;
		// A footnote's token has no lines of its own.
		if (nesting > 0) openers.push((map ?? tokens[at + 1]?.map)?.[0] ?? 0);
		else openers.pop();
	});
	const lines = [...new Set([...openers, element.map?.[0] ?? 0])].map(lineAt);
	const standIn = stop.isUnfinished ? "x" : isDefinition(element) ? "[x]: x" : "#";
	const leadIn = lines.map((line, at) => {
		const markers = MARKERS.exec(line)?.[0] ?? "";
		return markers === line ? line : markers + (at === lines.length - 1 ? standIn : "#");
	});
	// With the lines between them left out, oddly indented lines can nest another way.
	const replayed: Token[] = [];
	parser.block.parse(leadIn.join("\n"), parser, {}, replayed);
	const { level, map } = replayed.findLast(isElementToken) ?? {};
	return level === element.level && map?.[1] === leadIn.length ? { ...stop, leadIn } : null;
}
