import { eachInSteps, isPause, mapInSteps, type Steps } from "@/src/utils/steps";
import { keepsWords, WordReader } from "../guard";
import type { Block } from "../html/blocks";

/** So many letters, found once in each of two texts, are taken for the same place in both. */
const LANDMARK_LENGTH = 16;

/** The boundaries between parts, by the letters that lead up to or away from each. -1 for a repeat. */
function* landmarksOf(parts: string[]): Steps<Map<string, number>> {
	let letters = "";
	const offsets = [0];
	let count = 0;
	for (const part of parts) {
		const reader = new WordReader(part);
		for (let word: string | null = ""; word !== null; word = reader.next()) {
			if (isPause(count++)) yield;
			letters += word;
		}
		offsets.push(letters.length);
	}
	const landmarks = new Map<string, number>();
	for (const [at, offset] of offsets.entries()) {
		if (isPause(at)) yield;
		if (offset === offsets[at - 1]) continue;
		const leadingUp = `${letters.slice(Math.max(0, offset - LANDMARK_LENGTH), offset)}|`;
		const leadingAway = `|${letters.slice(offset, offset + LANDMARK_LENGTH)}`;
		for (const key of [leadingUp, leadingAway]) landmarks.set(key, landmarks.has(key) ? -1 : at);
	}
	return landmarks;
}

/**
 * Holds converted HTML to the clipboard's text. A passage that the guard refuses gives way to that
 * text, and the others keep their formatting. Null when none is left of them.
 */
export function* guardedBlocks(text: string, blocks: Block[]): Steps<Block[] | null> {
	const words = yield* mapInSteps(blocks, (block) => block.words);
	if (yield* keepsWords(text, words.join("\n"))) return blocks;
	const lines = text.split("\n");
	const inText = yield* landmarksOf(lines);
	const inBlocks = yield* landmarksOf(words);
	inText.set("end", lines.length);
	inBlocks.set("end", blocks.length);

	const result: Block[] = [];
	let [line, block, count, keepsAny] = [0, 0, 0, false];
	for (const [key, blockEnd] of inBlocks) {
		if (isPause(count++)) yield;
		const lineEnd = inText.get(key) ?? -1;
		if (lineEnd < line || blockEnd < block) continue;
		const passage = lines.slice(line, lineEnd).join("\n");
		const converted = blocks.slice(block, blockEnd);
		const isKept = yield* keepsWords(passage, words.slice(block, blockEnd).join("\n"));
		const plain = { lead: converted[0]?.lead ?? "", markdown: passage.trim(), words: passage };
		yield* eachInSteps(isKept ? converted : [plain], (next) => {
			const needsGap = result.length > 0 && !next.lead.startsWith("\n");
			result.push(needsGap ? { ...next, lead: `\n\n${next.lead}` } : next);
		});
		keepsAny ||= isKept && converted.length > 0;
		[line, block] = [lineEnd, blockEnd];
	}
	return keepsAny ? result : null;
}
