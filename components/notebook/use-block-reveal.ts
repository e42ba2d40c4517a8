import { type RefObject, useEffect, useRef, useState } from "react";
import type { FlatList } from "react-native-gesture-handler";
import type { Block } from "@/src/types/block";
import type { NotebookFind } from "./use-notebook-find";

/** Time for the list to draw and measure the blocks that it has just reached. */
const SETTLE_MS = 80;

interface BlockReveal {
	list: RefObject<FlatList<Block> | null>;
	showEndOf(blockId: string): void;
	onScrollToIndexFailed(miss: { index: number; averageItemLength: number }): void;
}

/** Scrolls to the block of the current search match, and to each block as it is added. */
export function useBlockReveal(blocks: Block[], find: NotebookFind): BlockReveal {
	const list = useRef<FlatList<Block>>(null);
	const [aim, setAim] = useState<{ blockId: string; edge: 0 | 1 } | null>(null);
	const showEndOf = (blockId: string): void => setAim({ blockId, edge: 1 });

	const match = `${find.currentBlockId} ${find.index}`;
	const [shownMatch, setShownMatch] = useState("");
	if (match !== shownMatch) {
		setShownMatch(match);
		if (find.currentBlockId) setAim({ blockId: find.currentBlockId, edge: 0 });
	}

	const [known, setKnown] = useState(() => new Set(blocks.map(({ id }) => id)));
	const added = blocks.findLast(({ id }) => !known.has(id));
	if (added) {
		setKnown(new Set([...known, ...blocks.map(({ id }) => id)]));
		showEndOf(added.id);
	}

	const index = blocks.findIndex(({ id }) => id === aim?.blockId);
	useEffect(() => {
		if (!aim || index < 0) return;
		const timer = setTimeout(() => {
			setAim(null);
			list.current?.scrollToIndex({ index, viewPosition: aim.edge, animated: false });
		}, SETTLE_MS);
		return () => clearTimeout(timer);
	}, [aim, index]);

	return {
		list,
		showEndOf,
		// The block has not been drawn yet: go to where it should be, and aim again.
		onScrollToIndexFailed({ index: missed, averageItemLength }) {
			list.current?.scrollToOffset({ offset: missed * averageItemLength, animated: false });
			setAim(aim && { ...aim });
		},
	};
}
