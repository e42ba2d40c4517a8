import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { CHIPS, type Chip as ChipName } from "@/src/types/entry";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import type { ListingControls } from "./use-listing";

export const CHIP_LABELS: Record<ChipName, string> = {
	all: "All",
	answers: "Answers",
	articles: "Articles",
	notebooks: "Notebooks",
	pdfs: "PDFs",
	media: "Media",
};

interface FilterRowProps {
	controls: ListingControls;
	counts: Record<ChipName, number> | undefined;
}

export function FilterRow({ controls, counts }: FilterRowProps): ReactNode {
	const styles = useStyles();
	const { chip, tag, query } = controls.listing;
	// The counts are the whole library's, so beside a narrower list they would mislead.
	const shownCounts = query || tag ? undefined : counts;
	return (
		<View style={styles.ruled}>
			<ScrollView
				key={tag}
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.row, styles.padded]}
			>
				{tag !== null && (
					<Chip
						label={`#${tag}`}
						icon="x"
						aria-label={`Stop showing only #${tag}`}
						onPress={controls.clearTag}
					/>
				)}
				<View role="radiogroup" aria-label="Type" style={styles.row}>
					{CHIPS.map((name) => (
						<Chip
							key={name}
							label={CHIP_LABELS[name]}
							aria-label={CHIP_LABELS[name]}
							count={shownCounts?.[name]}
							selected={name === chip}
							onPress={() => controls.setChip(name)}
						/>
					))}
				</View>
			</ScrollView>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	ruled: { borderBottomWidth: 1, borderBottomColor: colors.rule },
	row: { flexDirection: "row", gap: SPACE.sm },
	padded: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
}));
