import { type ReactElement, type ReactNode, useState } from "react";
import { Keyboard, ScrollView } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { FormatMenu } from "@/components/block-controls/format-menu";
import { ListRow } from "@/components/markdown/list-row";
import { RowList } from "@/components/markdown/markdown-list";
import { MarkdownRow } from "@/components/markdown/markdown-row";
import { partFormats } from "@/src/actions/copy-and-share/reader-formats";
import { haptics } from "@/src/device/haptics";
import type { ReaderBlock } from "@/src/markdown/blocks";
import { type Mark, NO_MARKS } from "@/src/markdown/marks";
import type { Reading } from "@/src/markdown/reading";
import type { Row } from "@/src/markdown/rows";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { BlockBar } from "./block-bar";
import type { Scroller } from "./scroller";

interface ReaderTextProps {
	reading: Reading;
	/** The text of which `reading` is only the opening. */
	whole?: string;
	/** Stands in the block bar until the text reaches it. */
	caption: string;
	header: ReactElement;
	scroller: Scroller;
	marksOf: (row: number) => Mark[];
	onScroll: (offset: number) => void;
}

/** An entry's text, with Copy and Share in reach for whatever is on the screen. */
export function ReaderText({
	reading,
	whole,
	caption,
	header,
	scroller,
	marksOf,
	onScroll,
}: ReaderTextProps): ReactNode {
	const styles = useStyles();
	const { rows, document } = reading;
	const { attach, release } = scroller;
	const [topBlock, setTopBlock] = useState<ReaderBlock>();
	const [held, setHeld] = useState<Row | null>(null);
	const followTop = (): void => setTopBlock(rows[scroller.top()?.row ?? -1]?.block);
	function hold(row: Row): void {
		haptics.longPress();
		setHeld(row);
	}
	return (
		<KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
			<BlockBar block={topBlock} caption={caption} reading={reading} whole={whole} />
			<RowList
				ref={attach}
				data={rows}
				renderItem={({ item, index }) => (
					<ListRow
						hasControls
						row={item}
						rows={rows}
						index={index}
						document={document}
						whole={whole}
						marks={marksOf(index)}
						onLongPress={hold}
					/>
				)}
				ListHeaderComponent={header}
				onCommitLayoutEffect={() => {
					scroller.onLayout();
					followTop();
				}}
				onScroll={({ nativeEvent }) => {
					// A browser reports once more after the list has left the page, at offset 0.
					if (!scroller.isShown()) return;
					scroller.onScroll();
					followTop();
					onScroll(nativeEvent.contentOffset.y);
				}}
				onScrollBeginDrag={() => {
					release();
					Keyboard.dismiss();
				}}
				// A browser reports no drag.
				overrideProps={{ onWheel: release, onTouchMove: release }}
			/>
			{held && (
				<FormatMenu
					formats={partFormats(held.element, document, whole)}
					onClose={() => setHeld(null)}
				>
					<ScrollView
						nestedScrollEnabled
						tabIndex={0}
						style={styles.part}
						contentContainerStyle={styles.inset}
					>
						<MarkdownRow row={held} document={document} marks={NO_MARKS} isFirst />
					</ScrollView>
				</FormatMenu>
			)}
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles((colors) => ({
	fill: { flex: 1 },
	part: { maxHeight: 184, borderRadius: RADIUS.notice, backgroundColor: colors.page },
	inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
