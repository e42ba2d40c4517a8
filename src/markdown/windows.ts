import type { Env, Token } from "markdown-it";
import type { TextRange } from "@/src/types/text-range";
import type { Steps } from "@/src/utils/steps";
import { collectDefinitions, type Definitions } from "./definitions";
import { type BlockElement, ElementReader } from "./elements";
import { parser } from "./parser";
import {
	continueElement,
	dropLastLine,
	findStop,
	isElementToken,
	LONGEST_LEAD_IN,
	type Stop,
	textToken,
} from "./resuming";

export const WINDOW_SIZE = 8192;
const WINDOW_GROWTH = 3;

/** Where each line starts, and then where the text ends. */
function lineStarts(text: string, offset: number): number[] {
	const starts = [offset];
	if (text.includes("\r")) {
		for (const end of text.matchAll(/\r\n?|\n/g)) starts.push(offset + end.index + end[0].length);
	} else {
		// On a giant line this is many times quicker than a pattern.
		for (let at = text.indexOf("\n"); at >= 0; at = text.indexOf("\n", at + 1))
			starts.push(offset + at + 1);
	}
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
	let growth = windowSize;
	let leadIn: string[] = [];
	/** What earlier windows held of an element that runs on into this one. */
	let unfinished: { start: number; token: Token } | null = null;
	while (true) {
		const end = start + size < limit ? markdown.indexOf("\n", start + size) + 1 || limit : limit;
		const text = markdown.slice(start, end);
		const env: Env = { isCutShort: end < limit };
		const tokens: Token[] = [];
		const lines = text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text;
		if (env.isCutShort && !unfinished && lines.endsWith("\n\n") && !lines.trim()) {
			// One blank line says as much as many.
			start = end - (text.endsWith("\r\n") ? 2 : 1);
			yield;
			continue;
		}
		yield;
		parser.block.parse([...leadIn, lines].join("\n"), parser, env, tokens);
		yield;

		const leadInStart: number = unfinished?.start ?? start;
		const starts: number[] = [...leadIn.map(() => leadInStart), ...lineStarts(text, start)];
		const rangeOf = ({ map }: Token): TextRange => ({
			start: starts[map?.[0] ?? 0] ?? end,
			end: starts[map?.[1] ?? 0] ?? end,
		});
		const lineAt = (line: number): string =>
			leadIn[line] ??
			markdown
				.slice(starts[line], starts[line + 1])
				.slice(0, LONGEST_LEAD_IN + 1)
				.replace(/\r?\n?$/, "");
		const standIn = tokens.findLastIndex(
			(token) => (token.map?.[0] ?? 0) < leadIn.length && isElementToken(token),
		);
		const from: number = unfinished ? standIn : standIn + 1;
		const stop: Stop | null = env.isCutShort
			? findStop(tokens, from, lineAt, lines.endsWith("\n\n\n"))
			: null;
		if (env.isCutShort && !stop) {
			growth *= WINDOW_GROWTH;
			size = text.length + growth;
			yield;
			continue;
		}

		const last = stop && tokens[stop.index];
		if (stop?.isUnfinished) dropLastLine(tokens, stop.index);
		if (unfinished) continueElement(tokens, standIn, unfinished.token);
		// A paragraph's or heading's text is in the token after it.
		const elementLength = stop?.isUnfinished ? 0 : 1 + (last?.nesting ?? 0);
		const kept = tokens.slice(from, stop ? stop.index + elementLength : undefined);
		reader.read(kept, rangeOf);
		collectDefinitions(definitions, kept, env, rangeOf);
		if (!stop || !last) return reader.elements;

		const range = rangeOf(last);
		const token: Token | undefined = textToken(tokens, stop.index);
		unfinished = stop.isUnfinished && token ? { start: range.start, token } : null;
		({ leadIn } = stop);
		start = range.end;
		size = windowSize;
		growth = windowSize;
		yield;
	}
}
