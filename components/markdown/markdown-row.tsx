import type { ReactNode } from "react";
import { View } from "react-native";
import { isProse } from "@/src/markdown/leaves";
import { isRightToLeft } from "@/src/markdown/measures";
import type { Row } from "@/src/markdown/rows";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { FigurePart } from "./figure-part";
import { Gutter } from "./gutter";
import { ProsePart } from "./prose-part";
import { RowBoundary } from "./row-boundary";
import type { RowProps } from "./row-props";

/** Text up to this long makes room for the controls beside it. Longer text starts under them. */
const SHORT_TEXT = 110;
/** Centres the controls on the first line. */
const CONTROLS_RISE = 9;

interface MarkdownRowProps extends RowProps {
	/** The block's Copy and Share, given to its first row. */
	controls?: ReactNode;
	isFirst: boolean;
}

function gapAbove({ leaf, startsLeaf, startsBlock }: Row): number {
	if (!startsLeaf) return 0;
	if (leaf.kind === "heading") return leaf.level < 3 ? SPACE.xl + SPACE.xs : SPACE.xl;
	if (leaf.kind === "rule") return SPACE.xl;
	if (!isProse(leaf)) return SPACE.md;
	if (startsBlock) return SPACE.lg;
	const item = leaf.containers.at(-1);
	return item?.isFirstLeaf && item.kind !== "quote" ? SPACE.sm : SPACE.md;
}

export function MarkdownRow({ controls, isFirst, ...props }: MarkdownRowProps): ReactNode {
	const styles = useStyles();
	const { row, document } = props;
	const { leaf } = row;
	const floatsControls = Boolean(controls) && isProse(leaf);
	const isBeside = floatsControls && (leaf.kind === "heading" || row.content.length <= SHORT_TEXT);
	const usualGap = isFirst ? (floatsControls ? SPACE.md : 0) : gapAbove(row);
	const gap = floatsControls && !isBeside ? SIZE.target : usualGap;
	const isFromRight = isProse(leaf) && isRightToLeft(row.content);

	function content(): ReactNode {
		if (leaf.kind === "rule") return <View role="separator" style={styles.rule} />;
		if (isProse(leaf)) return <ProsePart isFromRight={isFromRight} {...props} />;
		return <FigurePart figure={leaf} controls={controls} {...props} />;
	}

	return (
		<View>
			<View style={[styles.row, isFromRight && styles.fromRight, isBeside && styles.beside]}>
				<Gutter row={row} document={document} gap={gap} isFromRight={isFromRight} />
				<View style={[styles.content, { marginTop: gap }]}>
					<RowBoundary source={row.content} controls={floatsControls ? null : controls}>
						{content()}
					</RowBoundary>
				</View>
			</View>
			{floatsControls && (
				<View style={[styles.controls, { top: isBeside ? gap - CONTROLS_RISE : SPACE.xs }]}>
					{controls}
				</View>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { flexDirection: "row" },
	fromRight: { flexDirection: "row-reverse" },
	beside: { paddingRight: 2 * SIZE.target - SPACE.xs, paddingBottom: 2 },
	content: { flex: 1 },
	controls: { position: "absolute", right: 0 },
	rule: { height: 1, backgroundColor: colors.rule },
}));
