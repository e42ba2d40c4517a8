import { useMemo, useState } from "react";
import { useOpeningQuery } from "@/hooks/navigation";
import { findMatches } from "@/src/search/matches";
import { blockPassages } from "@/src/search/passages";
import type { Block } from "@/src/types/block";
import type { TextRange } from "@/src/types/text-range";

/** The matches in one block, as offsets into all of its searchable text. */
export interface Found {
	query: string;
	text: string;
	marks: TextRange[];
	/** The place in `marks` of the match that the find bar is on, when it is in this block. */
	current?: number;
}

export interface NotebookFind {
	count: number;
	index: number;
	currentBlockId: string | undefined;
	foundIn(blockId: string): Found | undefined;
	step(by: 1 | -1): void;
	close(): void;
}

function findInBlock(block: Block, query: string): [blockId: string, Found] {
	const text = [...blockPassages([block])].join("\n· ");
	return [block.id, { query, text, marks: findMatches(text, query) }];
}

/** Steps through the matches of the search that opened the notebook. */
export function useNotebookFind(entryId: string, blocks: Block[]): NotebookFind {
	const [query, setQuery] = useState(useOpeningQuery(entryId));
	const [wanted, setWanted] = useState(0);
	const byBlock = useMemo(
		() => new Map(query ? blocks.map((block) => findInBlock(block, query)) : []),
		[blocks, query],
	);
	const matches = [...byBlock].flatMap(([blockId, { marks }]) =>
		marks.map((_, place) => ({ blockId, place })),
	);
	const index = Math.min(wanted, matches.length - 1);
	const current = matches[index];

	return {
		count: matches.length,
		index,
		currentBlockId: current?.blockId,
		foundIn(blockId) {
			const found = byBlock.get(blockId);
			if (!found?.marks.length) return undefined;
			return current?.blockId === blockId ? { ...found, current: current.place } : found;
		},
		step: (by) => setWanted((index + by + matches.length) % matches.length),
		close: () => setQuery(""),
	};
}
