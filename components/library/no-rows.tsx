import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import type { Listing } from "@/src/actions/entries/listing";
import { CHIP_LABELS } from "./filter-row";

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
				title={`No matches for '${query}'`}
				hint="Try fewer words, or only the start of a word."
			/>
		);
	}
	return (
		<CenteredMessage
			title={query ? `No matches for '${query}'` : "Nothing here yet"}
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
