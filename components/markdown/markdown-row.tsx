import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import type { Formats } from "@/src/actions/copy-and-share/format";
import { isProse } from "@/src/markdown/elements";
import { NO_MARKS } from "@/src/markdown/marks";
import type { Row, RowProps } from "@/src/markdown/rows";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { FigurePart } from "./figure-part";
import { DrawNoteRow } from "./footnote-mark";
import { Gutter } from "./gutter";
import { ProsePart, variantOf } from "./prose-part";
import { RowBoundary } from "./row-boundary";
import { useCharacterWidth } from "./use-widths";

const PAIR_WIDTH = 2 * SIZE.target - SPACE.xs;
/** Centres the controls on the first line. */
const CONTROLS_RISE = 9;
const FEWEST_COLUMNS = 13;
/** Sooner than a browser starts to select under a finger. */
const LONG_PRESS_MS = 380;

interface MarkdownRowProps extends RowProps {
	/** The block's Copy and Share, given to its first row. */
	formats?: Formats;
	/** On a paragraph, heading or list item. */
	onLongPress?: () => void;
	isFirst: boolean;
}

function gapAbove({ element, startsElement, startsBlock }: Row): number {
	if (!startsElement) return 0;
	if (element.kind === "heading") return element.level < 3 ? SPACE.xl + SPACE.xs : SPACE.xl;
	if (element.kind === "rule") return SPACE.xl;
	if (!isProse(element)) return SPACE.md;
	if (startsBlock) return SPACE.lg;
	const item = element.containers.at(-1);
	if (item?.isFirstElement && item.kind === "footnote") return SPACE.lg;
	return item?.isFirstElement && item.kind !== "quote" ? SPACE.sm : SPACE.md;
}

/** Headings and short text make room for the controls. Other text starts under them. */
function useFitsBesideControls({ element, content }: Row, controlsWidth: number): boolean {
	const width = Math.min(useWindowDimensions().width, SIZE.contentWidth);
	const room = width - controlsWidth - SPACE.xxl * (1 + element.containers.length);
	const columns = room / useCharacterWidth(variantOf(element));
	return columns >= FEWEST_COLUMNS && (element.kind === "heading" || content.length <= 3 * columns);
}

export function MarkdownRow({
	formats,
	onLongPress,
	isFirst,
	...props
}: MarkdownRowProps): ReactNode {
	const styles = useStyles();
	const { row, document } = props;
	const { element, isFromRight } = row;
	const floatsControls = formats !== undefined && isProse(element);
	// Beside text there is only the pair, except at the top, where the other formats are discovered.
	const controlsWidth = PAIR_WIDTH + (isFirst ? SIZE.target : 0);
	const isBeside = useFitsBesideControls(row, controlsWidth) && floatsControls;
	const usualGap = isFirst ? (floatsControls ? SPACE.md : 0) : gapAbove(row);
	const gap = floatsControls && !isBeside ? SIZE.target : usualGap;
	const drawNoteRow = (note: Row, at: number): ReactNode => (
		<MarkdownRow key={at} row={note} document={document} marks={NO_MARKS} isFirst={at === 0} />
	);
	const controls = formats && <BlockControls formats={formats} compact={isBeside && !isFirst} />;

	function content(): ReactNode {
		if (element.kind === "rule") return <View role="separator" style={styles.rule} />;
		if (!isProse(element)) return <FigurePart figure={element} controls={controls} {...props} />;
		// A phone would answer the same long press with its own selection menu.
		const selectable = !onLongPress || Platform.OS === "web";
		const prose = <ProsePart selectable={selectable} isFromRight={isFromRight} {...props} />;
		if (!onLongPress) return prose;
		return (
			<Pressable
				accessible={false}
				tabIndex={-1}
				delayLongPress={LONG_PRESS_MS}
				onLongPress={onLongPress}
				style={styles.pressable}
			>
				{prose}
			</Pressable>
		);
	}

	return (
		<View>
			<View
				style={[
					styles.row,
					isFromRight && styles.fromRight,
					isBeside &&
						(isFromRight ? { paddingLeft: controlsWidth } : { paddingRight: controlsWidth }),
				]}
			>
				<Gutter row={row} document={document} gap={gap} isFromRight={isFromRight} />
				<View
					style={[
						isProse(element) ? styles.prose : styles.figure,
						{ marginTop: gap },
						isBeside && styles.underControls,
					]}
				>
					<RowBoundary source={row.content} controls={floatsControls ? null : controls}>
						<DrawNoteRow value={drawNoteRow}>{content()}</DrawNoteRow>
					</RowBoundary>
				</View>
			</View>
			{floatsControls && (
				<View
					style={[
						isBeside && isFromRight ? styles.controlsAtLeft : styles.controls,
						isBeside ? { top: gap - CONTROLS_RISE } : styles.banner,
					]}
				>
					{!isBeside && (
						<View style={[styles.leader, element.containers.length > 0 && styles.indented]} />
					)}
					{controls}
				</View>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { flexDirection: "row" },
	fromRight: { flexDirection: "row-reverse" },
	// Starts from the width of its words, so that a bubble can fit them.
	prose: { flexGrow: 1, flexShrink: 1 },
	figure: { flex: 1 },
	pressable: { cursor: "auto" },
	underControls: { minHeight: SIZE.target - CONTROLS_RISE - SPACE.xs },
	controls: { position: "absolute", right: 0 },
	controlsAtLeft: { position: "absolute", left: 0 },
	banner: {
		top: SPACE.xs,
		left: 0,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
	},
	// Marks where the block starts, so that its controls do not float between two blocks.
	leader: {
		flex: 1,
		height: StyleSheet.hairlineWidth,
		marginRight: SPACE.sm,
		backgroundColor: colors.rule,
	},
	indented: { marginLeft: SPACE.xl },
	rule: { height: 1, marginBottom: SPACE.sm, backgroundColor: colors.rule },
}));
