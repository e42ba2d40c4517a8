import type { Env, Token } from "markdown-it";
import type { TextRange } from "@/src/types/text-range";
import type { Steps } from "@/src/utils/steps";
import { collectDefinitions, type Definitions } from "./definitions";
import { type BlockElement, ElementReader } from "./elements";
import { parser } from "./parser";
import { findStop, isElementToken, type Stop } from "./resuming";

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

/** Finds the elements in a range of a text, one window at a time, and adds to its definitions. */
export function* readElements(
	markdown: string,
	{ start: first, end: limit }: TextRange,
	definitions: Definitions,
	windowSize: number,
): Steps<BlockElement[]> {
	const reader = new ElementReader();
	let start = first;
	let size = windowSize;
	let leadIn: string[] = [];
	/** What earlier windows held of a paragraph that runs on into this one. */
	let unfinished: { start: number; text: string } | null = null;
	while (true) {
		const end = start + size < limit ? markdown.indexOf("\n", start + size) + 1 || limit : limit;
		const text = markdown.slice(start, end);
		const env: Env = { isCutShort: end < limit };
		const tokens: Token[] = [];
		parser.block.parse([...leadIn, text.replace(/\r\n?/g, "\n")].join("\n"), parser, env, tokens);

		const leadInStart: number = unfinished?.start ?? start;
		const starts: number[] = [...leadIn.map(() => leadInStart), ...lineStarts(text, start)];
		const rangeOf = ({ map }: Token): TextRange => ({
			start: starts[map?.[0] ?? 0] ?? end,
			end: starts[map?.[1] ?? 0] ?? end,
		});
		const lineAt = (line: number): string =>
			leadIn[line] ?? markdown.slice(starts[line], starts[line + 1]).replace(/\r?\n?$/, "");
		const standIn = tokens.findLastIndex(
			(token) => (token.map?.[0] ?? 0) < leadIn.length && isElementToken(token),
		);
		const from: number = unfinished ? standIn : standIn + 1;
		const stop: Stop | null = env.isCutShort ? findStop(tokens, from, lineAt) : null;
		if (env.isCutShort && !stop) {
			size = text.length * WINDOW_GROWTH;
			yield;
			continue;
		}

		const [last, lastText] = stop ? tokens.slice(stop.index) : [];
		if (stop?.isUnfinished && last?.map && lastText) {
			last.map[1]--;
			lastText.content = lastText.content.slice(0, lastText.content.lastIndexOf("\n"));
		}
		const runOn = tokens[standIn + 1];
		if (unfinished && runOn) runOn.content = unfinished.text + runOn.content.slice(1);
		// A paragraph's or heading's text is in the token after it.
		const elementLength = stop?.isUnfinished ? 0 : 1 + (last?.nesting ?? 0);
		const kept = tokens.slice(from, stop ? stop.index + elementLength : undefined);
		reader.read(kept, rangeOf);
		collectDefinitions(definitions, kept, env, rangeOf);
		if (!stop || !last) return reader.elements;

		const range = rangeOf(last);
		unfinished = stop.isUnfinished ? { start: range.start, text: lastText?.content ?? "" } : null;
		({ leadIn } = stop);
		start = range.end;
		size = windowSize;
		yield;
	}
}
