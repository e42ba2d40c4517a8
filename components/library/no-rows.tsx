import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Text } from "@/components/ui/text";
import type { Listing } from "@/src/actions/entries/listing";
import { SPACE } from "@/theme/sizes";
import { CHIP_LABELS } from "./filter-row";

const noMatches = (query: string): string => `No matches for '${query}'`;

interface NoRowsProps {
	listing: Listing;
	onWiden: () => void;
}

/** Says why a search or a filter shows nothing, and how to see more. */
export function NoRows({ listing: { query, chip, tag }, onWiden }: NoRowsProps): ReactNode {
	const filters = [chip !== "all" && CHIP_LABELS[chip], tag && `#${tag}`]
		.filter(Boolean)
		.join(", ");
	if (!filters) {
		return (
			<CenteredMessage
				title={noMatches(query)}
				hint="Try fewer words, or only the start of a word."
			/>
		);
	}
	return (
		<CenteredMessage
			title={query ? noMatches(query) : "Nothing here yet"}
			hint={`The list is narrowed to ${filters}.`}
		>
			<Button
				label={query ? "Search everything" : "Show everything"}
				variant="secondary"
				onPress={onWiden}
			/>
		</CenteredMessage>
	);
}

interface CloseMatchesHeadingProps {
	query: string;
	/** No exact match stands above it. */
	isAlone: boolean;
}

export function CloseMatchesHeading({ query, isAlone }: CloseMatchesHeadingProps): ReactNode {
	return (
		<View style={styles.heading}>
			{isAlone && (
				<Text role="heading" variant="header" centered numberOfLines={3}>
					{noMatches(query)}
				</Text>
			)}
			<Text role="heading" variant="section" tone="quiet">
				Close matches
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { gap: SPACE.lg, paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.sm },
});
