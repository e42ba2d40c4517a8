import type { ReactElement, ReactNode } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { firstLineOf, type OutlineItem } from "@/src/markdown/outline";
import type { Reading } from "@/src/markdown/reading";
import { RADIUS, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";

const DEEPEST_INDENT = 3;
/** The share of the window that the list may take. */
const TALLEST = 0.65;

interface OutlineSheetProps {
	outline: OutlineItem[];
	reading: Reading;
	/** The row at the top of the screen. */
	currentRow: number;
	onChoose: (row: number) => void;
	onClose: () => void;
}

export function OutlineSheet({
	outline,
	reading: { rows, document },
	currentRow,
	onChoose,
	onClose,
}: OutlineSheetProps): ReactNode {
	const styles = useStyles();
	const window = useWindowDimensions();
	const height = Math.ceil(2 * TYPE.label.lineHeight * window.fontScale) + SPACE.sm;
	const fitting = Math.min(outline.length, (TALLEST * window.height) / height);
	const current = outline.findLastIndex(({ row }) => row <= currentRow);
	const first = Math.ceil(Math.min(current - fitting / 2, outline.length - fitting));

	function draw({ item, index }: { item: OutlineItem; index: number }): ReactElement {
		const row = rows[item.row];
		const paddingLeft = SPACE.md + Math.min(item.depth, DEEPEST_INDENT) * SPACE.lg;
		return (
			<Touchable
				onPress={() => {
					onClose();
					onChoose(item.row);
				}}
				style={[styles.item, { height, paddingLeft }, index === current && styles.current]}
			>
				<Text variant={item.depth === 0 ? "label" : "hint"} numberOfLines={2}>
					{row && firstLineOf(row, document)}
				</Text>
			</Touchable>
		);
	}

	return (
		<Sheet title="Outline" onClose={onClose} holdsList>
			<FlatList
				data={outline}
				keyExtractor={({ row }) => String(row)}
				renderItem={draw}
				getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
				initialScrollIndex={Math.max(0, first)}
				initialNumToRender={Math.ceil(fitting) + 1}
				style={{ height: fitting * height }}
			/>
		</Sheet>
	);
}

const useStyles = themedStyles((colors) => ({
	item: { paddingRight: SPACE.md, borderRadius: RADIUS.media },
	current: { backgroundColor: colors.wash },
}));
