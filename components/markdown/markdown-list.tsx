import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { useReveal } from "@/components/reader/scroller";
import { useFind } from "@/components/reader/use-find";
import { blockFormats } from "@/src/actions/copy-and-share/reader-formats";
import type { Row } from "@/src/markdown/rows";
import type { Sentence } from "@/src/markdown/sentences";
import { SPACE } from "@/theme/sizes";
import { FindBar } from "./find-bar";
import { MarkdownRow } from "./markdown-row";
import { useReading } from "./use-reading";

interface MarkdownListProps {
	markdown: string;
	/** Scrolls with the text, inside the same gutters. */
	header?: ReactElement;
	/** Gives each block its Copy and Share. */
	hasControls?: boolean;
	/** A search whose matches are marked and stepped through. */
	find?: { query: string; onClose: () => void };
	/** Highlighted and kept in view. */
	spoken?: Sentence | null;
	onScroll?: (offset: number) => void;
}

/** Draws a text of any length: only the rows that are on the screen. */
export function MarkdownList({
	markdown,
	header,
	hasControls,
	find,
	spoken = null,
	onScroll,
}: MarkdownListProps): ReactNode {
	const list = useRef<FlashListRef<Row>>(null);
	const [isLoaded, setLoaded] = useState(false);
	const { reading, isWhole, isOpening } = useReading(markdown);
	const { count, index, current, marksOf, step } = useFind(reading, isWhole, find?.query ?? "");
	useReveal(list, reading, isLoaded ? (spoken ?? current) : null);
	const { document } = reading;
	const controlsOf = ({ block }: Row): ReactNode => (
		<BlockControls formats={blockFormats(block, document, isOpening ? markdown : undefined)} />
	);
	return (
		<>
			{find && count !== 0 && (
				<FindBar
					count={count}
					index={index}
					onPrevious={() => step(-1)}
					onNext={() => step(1)}
					onClose={find.onClose}
				/>
			)}
			<FlashList
				ref={list}
				testID="markdown"
				data={reading.rows}
				keyExtractor={(_, at) => String(at)}
				// Rows are not recycled: they keep their own state and their reading order (see patches/).
				maxItemsInRecyclePool={0}
				getItemType={(row) => row.element.kind}
				renderItem={({ item, index: at }) => (
					<MarkdownRow
						row={item}
						document={document}
						marks={spoken?.row === at ? [spoken] : marksOf(at)}
						isFirst={at === 0}
						controls={hasControls && item.startsBlock && controlsOf(item)}
					/>
				)}
				ListHeaderComponent={header}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
				onLoad={() => setLoaded(true)}
				onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
});
