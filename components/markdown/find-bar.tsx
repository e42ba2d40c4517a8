import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

interface FindBarProps {
	/** Null while the matches are still being counted. */
	count: number | null;
	/** From 0. */
	index: number;
	onPrevious: () => void;
	onNext: () => void;
	onClose: () => void;
}

/** Steps through the search matches. It goes under the header. */
export function FindBar({ count, index, onPrevious, onNext, onClose }: FindBarProps): ReactNode {
	const styles = useStyles();
	return (
		<View role="toolbar" aria-label="Matches" style={styles.bar}>
			<Icon name="search" size="small" tone="quiet" />
			<Text aria-live="polite" variant="label" style={styles.count}>
				{count === null
					? "Finding…"
					: `${(index + 1).toLocaleString()} of ${count.toLocaleString()}`}
			</Text>
			<IconButton icon="chevron-up" label="Previous match" disabled={!count} onPress={onPrevious} />
			<IconButton icon="chevron-down" label="Next match" disabled={!count} onPress={onNext} />
			<IconButton icon="x" label="Close matches" tone="quiet" onPress={onClose} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACE.lg,
		paddingRight: SPACE.sm,
		backgroundColor: colors.card,
	},
	count: { flex: 1, marginLeft: SPACE.sm, fontVariant: ["tabular-nums"] },
}));
