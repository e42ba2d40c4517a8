import type { ReactNode } from "react";
import { View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { figureName } from "@/components/markdown/figure-part";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Formats } from "@/src/actions/copy-and-share/format";
import { blockFormats } from "@/src/actions/copy-and-share/reader-formats";
import { isSpeakerLabel, type ReaderBlock } from "@/src/markdown/blocks";
import { firstLineOf } from "@/src/markdown/outline";
import type { Reading } from "@/src/markdown/reading";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const ICONS: Record<ReaderBlock["kind"], IconName> = {
	prose: "align-left",
	code: "code",
	table: "grid",
	diagram: "git-branch",
	formula: "divide",
	image: "image",
};

interface BlockBarProps {
	/** The block at the top of the screen. */
	block: ReaderBlock | undefined;
	/** Shown above the first block. */
	caption: string;
	reading: Reading;
	/** The text of which `reading` is only the opening. */
	whole?: string;
}

function nameOf(block: ReaderBlock, { rows, document }: Reading): string {
	if (block.kind !== "prose") return figureName(block);
	const first = rows.find((row) => row.block === block && row.startsBlock);
	return (first && firstLineOf(first, document)) || "Text";
}

/** Deep in a long turn, the pair for all of it has scrolled away too, so it joins the menu. */
function formatsOf(block: ReaderBlock, { document }: Reading, whole?: string): Formats {
	const own = blockFormats(block, document, whole);
	const label =
		block.turn &&
		document.blocks.find((other) => other.turn === block.turn && isSpeakerLabel(other));
	return label && label !== block
		? [...own, ...blockFormats(label, document, whole).slice(0, 2)]
		: own;
}

/**
 * Holds the name and the pair of the block whose start has scrolled away. It stands above the list
 * and keeps its height, so it covers no text and moves none.
 */
export function BlockBar({ block, caption, reading, whole }: BlockBarProps): ReactNode {
	const styles = useStyles();
	return (
		<View testID="block-bar" style={[styles.bar, block && styles.ruled]}>
			{block && <Icon name={ICONS[block.kind]} size="small" tone="quiet" />}
			<Text variant={block ? "chip" : "small"} tone="quiet" numberOfLines={1} style={styles.name}>
				{block ? nameOf(block, reading) : caption}
			</Text>
			{block && <BlockControls key={block.start} formats={formatsOf(block, reading, whole)} />}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		minHeight: SIZE.target + 1,
		paddingHorizontal: SPACE.lg,
		borderBottomWidth: 1,
		borderBottomColor: "transparent",
	},
	ruled: { borderBottomColor: colors.rule },
	name: { flex: 1 },
}));
