import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { depthOf } from "@/src/markdown/measures";
import type { Reading } from "@/src/markdown/reading";
import { type Row, rowText } from "@/src/markdown/rows";

// Shares of the list's height.
const COMFORTABLE = { from: 0.08, to: 0.72 };
const RESTING = 0.35;

/** Scrolls to a place in a row's text whenever it changes, unless it is in easy view already. */
export function useReveal(
	listRef: RefObject<FlashListRef<Row> | null>,
	{ rows, document }: Reading,
	place: { row: number; start: number } | null,
): void {
	const isStill = useReducedMotion();
	const index = place?.row ?? -1;
	const start = place?.start ?? 0;
	useEffect(() => {
		const list = listRef.current;
		const row = rows[index];
		if (!list || !row) return;
		const depth = depthOf(row, rowText(row, document.definitions), start);
		let isLatest = true;

		const settle = (animated: boolean): void => {
			const layout = isLatest && list.getLayout(index);
			if (!layout) return;
			const { height } = list.getWindowSize();
			const y = list.getFirstItemOffset() + layout.y + layout.height * depth;
			const share = (y - list.getAbsoluteLastScrollOffset()) / height;
			if (share > COMFORTABLE.from && share < COMFORTABLE.to) return;
			list.scrollToOffset({ offset: Math.max(0, y - height * RESTING), animated });
		};

		// A row that is far away has only an estimated place until the list has drawn it.
		const { startIndex, endIndex } = list.computeVisibleIndices();
		if (index >= startIndex - 1 && index <= endIndex + 1) settle(!isStill);
		else {
			const viewPosition = Math.min(Math.max(depth, 0.2), 0.6);
			void list.scrollToIndex({ index, viewPosition, animated: false }).then(() => settle(false));
		}
		return () => {
			isLatest = false;
		};
	}, [listRef, rows, document, index, start, isStill]);
}
