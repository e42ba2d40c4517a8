import type { Env, Token } from "markdown-it";
import type { TextRange } from "@/src/types/text-range";
import { collectDefinitions, type Definitions, noDefinitions } from "./definitions";
import { type Leaf, LeafReader } from "./leaves";
import { parser } from "./parser";
import type { Steps } from "./steps";

export const WINDOW_SIZE = 8192;
const WINDOW_GROWTH = 8;

/** Where each line starts, and then where the text ends. */
function lineStarts(text: string, offset: number): number[] {
	const starts = [offset];
	const lineEnd = /\r\n?|\n/g;
	while (lineEnd.test(text)) starts.push(offset + lineEnd.lastIndex);
	starts.push(offset + text.length);
	return starts;
}

/**
 * The index of the token at which the next window starts, or 0 when this one is too small to
 * tell. The last block may be cut short, and what it turns out to be can change the one before.
 */
function restartIndex(tokens: Token[], lineOf: (token: Token) => string): number {
	let seen = 0;
	for (let index = tokens.length - 1; index > 0; index--) {
		const token = tokens[index];
		const before = tokens[index - 1];
		if (!token?.map || token.level > 1 || !before) continue;
		// Read afresh, an item with a pipe could pass for a table's header.
		const isItem = before.type === "list_item_close" && token.type === "list_item_open";
		const isStart = token.level === 0 || (isItem && !lineOf(token).includes("|"));
		const leansOnDefinition =
			before.type === "reference_definition" && before.map?.[1] === token.map[0];
		if (isStart && !leansOnDefinition && ++seen === 2) return index;
	}
	return 0;
}

/** Finds a text's leaves one window at a time, and yields after each. */
export function* readLeaves(
	markdown: string,
	windowSize: number,
): Steps<{ leaves: Leaf[]; definitions: Definitions }> {
	const reader = new LeafReader();
	const definitions = noDefinitions();
	let start = 0;
	let size = windowSize;
	let continuesList = false;
	while (start < markdown.length) {
		const end = markdown.indexOf("\n", start + size) + 1 || markdown.length;
		const text = markdown.slice(start, end);
		const env: Env = { isCutShort: end < markdown.length };
		const tokens: Token[] = [];
		parser.block.parse(text.replace(/\r\n?/g, "\n"), parser, env, tokens);

		const starts = lineStarts(text, start);
		const rangeOf = ({ map }: Token): TextRange => ({
			start: starts[map?.[0] ?? 0] ?? end,
			end: starts[map?.[1] ?? 0] ?? end,
		});
		const lineOf = ({ map }: Token): string =>
			markdown.slice(starts[map?.[0] ?? 0], starts[(map?.[0] ?? 0) + 1]);
		const kept = env.isCutShort ? restartIndex(tokens, lineOf) : tokens.length;
		if (env.isCutShort && kept === 0) {
			size = text.length * WINDOW_GROWTH;
		} else {
			const [restart] = tokens.splice(kept);
			reader.read(tokens, rangeOf, continuesList);
			collectDefinitions(definitions, tokens, env, rangeOf);
			continuesList = restart?.type === "list_item_open";
			start = restart ? rangeOf(restart).start : end;
			size = windowSize;
		}
		yield;
	}
	return { leaves: reader.leaves, definitions };
}
