import type { ReactNode, Ref } from "react";
import { type TextInput, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

interface FindBarProps {
	/** Null while the matches are still being counted. */
	count: number | null;
	/** From 0. */
	index: number;
	/** Lets the owner change what is sought. */
	field?: { value: string; ref: Ref<TextInput>; onChangeText: (text: string) => void };
	onPrevious: () => void;
	onNext: () => void;
	onClose: () => void;
}

function progressOf(count: number | null, index: number): string {
	if (count === null) return "Finding…";
	return count === 0
		? "No matches"
		: `${(index + 1).toLocaleString()} of ${count.toLocaleString()}`;
}

/** Steps through the search matches. It goes under the header. */
export function FindBar({
	count,
	index,
	field,
	onPrevious,
	onNext,
	onClose,
}: FindBarProps): ReactNode {
	const styles = useStyles();
	return (
		<View role="toolbar" aria-label="Matches" style={styles.bar}>
			<Icon name="search" size="small" tone="quiet" />
			{field && (
				<TextField
					bare
					label="Find in this entry"
					placeholder="Find"
					variant="label"
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					blurOnSubmit={false}
					onSubmitEditing={onNext}
					style={styles.lead}
					{...field}
				/>
			)}
			<Text
				aria-live="polite"
				variant={field ? "chip" : "label"}
				tone={field ? "quiet" : "text"}
				style={[styles.count, field ? styles.beside : styles.lead]}
			>
				{field?.value.trim() !== "" && progressOf(count, index)}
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
	lead: { flex: 1, minWidth: SIZE.target, marginLeft: SPACE.sm },
	beside: { flexShrink: 1, marginLeft: SPACE.xs, textAlign: "right" },
	count: { fontVariant: ["tabular-nums"] },
}));
