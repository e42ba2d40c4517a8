import type { Token } from "markdown-it";
import { parser } from "./parser";
import { tableOf } from "./tables";

const ELEMENT =
	/^(paragraph_open|heading_open|fence|code_block|ruled_code|formula_block|table|hr|reference_def)/;
const CONTAINER = /^(list_item|blockquote|footnote_reference)_(open|close)$/;
export const MARKERS = /^(?:[ \t]*(?:>|(?:[-+*]|\d+[.)])(?![^ \t])|\[\^[^\s\]]+\]:))*[ \t]*/;
const ENDED_BY_GAP = /^(paragraph_open|heading_open|table|hr)$/;
const MAY_RUN_ON = /^(paragraph_open|fence|code_block|table)$/;
/** Every window parses its lead-in again. */
export const LONGEST_LEAD_IN = 20_000;
const MAY_DEFINE = /^\[[^\]]*(\]:|$)/;

export const isElementToken = ({ type }: Token): boolean => ELEMENT.test(type);
const isDefinition = (token?: Token): boolean => token?.type === "reference_definition";

/** Where a window is left, and how the next one gets back into the same lists and quotes. */
export interface Stop {
	/** The index of the last element to keep. */
	index: number;
	/** The element runs on, and its last line is read again. */
	isUnfinished: boolean;
	/** A line for each container around the element, then a short stand-in for the element. */
	leadIn: string[];
}

/** The last element may be cut short, and what it turns out to be can change the one before. */
function lastSettledElement(
	tokens: Token[],
	from: number,
	endsInGap: boolean,
): Omit<Stop, "leadIn"> | null {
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
	const { type = "", map } = tokens[index] ?? {};
	if (endsInGap && index >= from && ENDED_BY_GAP.test(type)) return { index, isUnfinished: false };
	const isLong = MAY_RUN_ON.test(type) && map && map[1] - map[0] > 3;
	const isPlain =
		!mayBeTitle(elements.length - 1) &&
		!MAY_DEFINE.test(tokens[index + 1]?.content.slice(0, LONGEST_LEAD_IN) ?? "");
	return isLong && isPlain ? { index, isUnfinished: true } : null;
}

/** Null when the window is too small to tell. The tokens before `from` have been read already. */
export function findStop(
	tokens: Token[],
	from: number,
	lineAt: (line: number) => string,
	endsInGap: boolean,
): Stop | null {
	const stop = lastSettledElement(tokens, from, endsInGap);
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
	if (stop.isUnfinished && element.type !== "paragraph_open") {
		// Code or a table is entered through its own first lines.
		const first = element.map?.[0] ?? 0;
		leadIn.splice(-1, 1, ...(element.type === "table" ? [first, first + 1] : [first]).map(lineAt));
		if (leadIn.some(({ length }) => length > LONGEST_LEAD_IN)) return null;
	}
	// With the lines between them left out, oddly indented lines can nest another way.
	const replayed: Token[] = [];
	parser.block.parse(leadIn.join("\n"), parser, {}, replayed);
	const { type, level, map } = replayed.findLast(isElementToken) ?? {};
	if ((stop.isUnfinished || type === "code_block") && type !== element.type) return null;
	return level === element.level && map?.[1] === leadIn.length ? { ...stop, leadIn } : null;
}

/** A paragraph's or heading's text is in the token after it. */
export function textToken(tokens: Token[], index: number): Token | undefined {
	return tokens[index + (tokens[index]?.nesting ?? 0)];
}

/** Takes its last line from an element that runs on, since the next window reads that again. */
export function dropLastLine(tokens: Token[], index: number): void {
	const { type, map } = tokens[index] ?? {};
	const token = textToken(tokens, index);
	if (!map || !token) return;
	const length = --map[1] - map[0] - (type === "fence" ? 1 : 0);
	if (type === "table") tableOf(token).lines.pop();
	else token.content = `${token.content.split("\n", length).join("\n")}\n`;
}

/** Puts what `before` held of an element in place of its stand-in. */
export function continueElement(tokens: Token[], index: number, before: Token): void {
	const token = textToken(tokens, index);
	if (!token) return;
	if (token.type === "table") {
		for (const line of tableOf(token).lines.slice(1)) tableOf(before).lines.push(line);
		token.meta = before.meta;
	} else {
		const own = token.type === "fence" ? 0 : token.content.indexOf("\n") + 1;
		const hasMore = own > 0 || token.type === "fence";
		token.content = hasMore ? before.content + token.content.slice(own) : before.content.trimEnd();
	}
}
