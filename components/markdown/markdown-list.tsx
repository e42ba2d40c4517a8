import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useReading } from "@/hooks/use-reading";
import { NO_MARKS } from "@/src/markdown/marks";
import type { Row } from "@/src/markdown/rows";
import type { Sentence } from "@/src/markdown/sentences";
import { SPACE } from "@/theme/sizes";
import { MarkdownRow } from "./markdown-row";
import { useReveal } from "./use-reveal";

interface MarkdownListProps {
	markdown: string;
	/** Scrolls with the text, inside the same gutters. */
	header?: ReactElement;
	footer?: ReactElement;
	/** Highlighted and kept in view. */
	spoken?: Sentence | null;
}

/** Draws a text of any length, only the rows that are on the screen. */
export function MarkdownList({
	markdown,
	header,
	footer,
	spoken = null,
}: MarkdownListProps): ReactNode {
	const list = useRef<FlashListRef<Row>>(null);
	const [isLoaded, setLoaded] = useState(false);
	const { reading } = useReading(markdown);
	useReveal(list, reading, isLoaded ? spoken : null);
	return (
		<FlashList
			ref={list}
			data={reading.rows}
			getItemType={(row) => row.leaf.kind}
			renderItem={({ item, index }) => (
				<MarkdownRow
					key={index}
					row={item}
					document={reading.document}
					marks={spoken?.row === index ? [spoken] : NO_MARKS}
					isFirst={index === 0}
				/>
			)}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			onLoad={() => setLoaded(true)}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
});
