import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";
import { NO_MARKS } from "@/src/markdown/marks";
import type { Row } from "@/src/markdown/rows";
import { SPACE } from "@/theme/sizes";
import { ListRow } from "./list-row";
import { useReading } from "./use-reading";

export const END_SPACE = SPACE.xxl;

/** Draws only the rows that are on the screen. */
export function RowList(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
	return (
		<FlashList
			testID="markdown"
			keyExtractor={(_, at) => String(at)}
			// Rows are not recycled: they keep their own state and their reading order (see patches/).
			maxItemsInRecyclePool={0}
			getItemType={(row) => row.element.kind}
			keyboardShouldPersistTaps="handled"
			// On Android, selectable text takes the focus when it is tapped.
			scrollsChildToFocus={false}
			contentContainerStyle={styles.content}
			{...props}
		/>
	);
}

interface MarkdownListProps {
	markdown: string;
	/** Scrolls with the text, inside the same gutters. */
	header?: ReactElement;
}

/** Draws a text of any length, without controls. */
export function MarkdownList({ markdown, header }: MarkdownListProps): ReactNode {
	const { rows, document } = useReading(markdown).reading;
	return (
		<RowList
			data={rows}
			renderItem={({ item, index }) => (
				<ListRow row={item} rows={rows} index={index} document={document} marks={NO_MARKS} />
			)}
			ListHeaderComponent={header}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACE.lg, paddingBottom: END_SPACE },
});
