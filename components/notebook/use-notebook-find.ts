import { useMemo, useState } from "react";
import { useOpenedResult } from "@/hooks/navigation";
import { characterOf } from "@/src/markdown/places";
import { plainText, readWhole } from "@/src/markdown/reading";
import { rowText } from "@/src/markdown/rows";
import { findAcross, type Passage, type Query } from "@/src/search";
import { type Block, pageAt } from "@/src/types/block";
import type { TextRange } from "@/src/types/text-range";
import { finish } from "@/src/utils/steps";

const FIELD_BREAK = "\n\n· ";

/** The matches in one block, as offsets into its words and then its file's name. */
export interface Found {
	text: string;
	marks: TextRange[];
	/** The place in `marks` of the match that the find bar is on, when it is in this block. */
	current?: number;
	/** The page of a PDF that holds that match, or else the first. */
	page?: number;
}

export interface NotebookFind {
	count: number;
	index: number;
	currentBlockId: string | undefined;
	foundIn(blockId: string): Found | undefined;
	step(by: 1 | -1): void;
	close(): void;
}

/** A block has only one of these. */
function wordsOf({ text, placeLabel, ocrText }: Block): string {
	return text ? plainText(text) : placeLabel || ocrText || "";
}

function searchableText(block: Block): string {
	return [wordsOf(block), block.fileName].filter(Boolean).join(FIELD_BREAK);
}

function startOf(passage: Passage, block: Block, text: string): number {
	if (passage.field === "fileName")
		return text.length - (block.fileName?.length ?? 0) + passage.textOffset;
	if (passage.field !== "text") return passage.textOffset;
	const reading = finish(readWhole(block.text ?? ""));
	const { row, start } = characterOf(reading, passage);
	return reading.rows
		.slice(0, row)
		.reduce((sum, above) => sum + rowText(above, reading.document.definitions).length + 1, start);
}

function findInBlocks(blocks: Block[], query: Query): (Found & { block: Block })[] {
	const texts = blocks.map(searchableText);
	const marks = finish(findAcross(texts, query));
	return blocks.map((block, at) => ({ block, text: texts[at] ?? "", marks: marks[at] ?? [] }));
}

/** Steps through the matches of the search that opened the notebook, from the one that it showed. */
export function useNotebookFind(entryId: string, blocks: Block[]): NotebookFind {
	const [result, setResult] = useState(useOpenedResult(entryId));
	const byBlock = useMemo(
		() => (result ? findInBlocks(blocks, result.query) : []),
		[blocks, result],
	);
	const matches = byBlock.flatMap(({ block, marks }) =>
		marks.map(({ end }, place) => ({ block, place, end })),
	);
	const [wanted, setWanted] = useState(() => {
		const passage = result?.passage;
		const found = byBlock.find(({ block }) => block.id === passage?.blockId);
		if (!passage || !found) return 0;
		const start = startOf(passage, found.block, found.text);
		return Math.max(
			0,
			matches.findIndex(({ block, end }) => block === found.block && end > start),
		);
	});
	const index = Math.min(wanted, matches.length - 1);
	const match = matches[index];

	return {
		count: matches.length,
		index,
		currentBlockId: match?.block.id,
		foundIn(blockId) {
			const found = byBlock.find(({ block }) => block.id === blockId);
			const current = match?.block.id === blockId ? match.place : undefined;
			const shown = found?.marks[current ?? 0];
			if (!found || !shown) return undefined;
			const { block, text, marks } = found;
			const isOnPage = block.type === "pdf" && shown.start < (block.ocrText?.length ?? 0);
			return { text, marks, current, page: isOnPage ? pageAt(block, shown.start) : undefined };
		},
		step: (by) => setWanted((index + by + matches.length) % matches.length),
		close: () => setResult(undefined),
	};
}
