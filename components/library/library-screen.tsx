import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Glow } from "@/components/ui/glow";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Wordmark } from "@/components/ui/wordmark";
import { useLibraryQuery } from "@/hooks/use-library-query";
import { usePagedRows } from "@/hooks/use-paged-rows";
import { countEntries } from "@/src/actions/entries/entries";
import { SPACE } from "@/theme/sizes";
import { AddActions } from "./add-actions";
import { EntryList } from "./entry-list";
import { FilterRow } from "./filter-row";
import { Greeting } from "./greeting";
import { NoRows } from "./no-rows";
import { SearchPill } from "./search-pill";
import { useListing } from "./use-listing";

/** A little over a screenful, so that the first results wait for few snippets. */
const FIRST_PAGE_SIZE = 10;

export function LibraryScreen(): ReactNode {
	const counts = useLibraryQuery(countEntries).value;
	const controls = useListing();
	const { listing, rows, failed, loadMore } = usePagedRows(controls.listing, FIRST_PAGE_SIZE);
	const narrowed = Boolean(listing?.query || listing?.tag) || listing?.chip !== "all";
	const nothingListed = listing !== null && rows.length === 0 && !failed;
	const empty = nothingListed && !narrowed;

	function widen(): void {
		controls.setChip("all");
		controls.clearTag();
	}

	return (
		<Screen backdrop={<Glow />}>
			<View style={styles.top}>
				<SearchPill value={controls.typed} onChange={controls.setTyped} />
				<IconButton
					filled
					icon="settings"
					label="Settings"
					onPress={() => router.navigate("/settings")}
				/>
			</View>
			<FilterRow controls={controls} counts={counts} />
			<View style={styles.body}>
				{failed && (
					<View style={styles.notice}>
						<Notice
							tone="danger"
							message="Part of the library could not be read. A search or another type may still work."
						/>
					</View>
				)}
				{empty && (
					<CenteredMessage
						above={<Wordmark />}
						title="Nothing saved yet"
						hint="Copy an AI answer or a link, then paste it here. It stays on this device, encrypted."
					>
						<AddActions />
					</CenteredMessage>
				)}
				{nothingListed && narrowed && <NoRows listing={listing} onWiden={widen} />}
				{listing && rows.length > 0 && (
					<EntryList
						key={JSON.stringify(listing)}
						rows={rows}
						query={listing.query}
						header={narrowed || !counts ? null : <Greeting count={counts.all} />}
						additions={controls.additions}
						onEndReached={loadMore}
					/>
				)}
				{listing && !empty && <AddActions floating />}
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	top: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		paddingHorizontal: SPACE.lg,
		paddingTop: SPACE.md,
		paddingBottom: SPACE.sm,
	},
	body: { flex: 1 },
	notice: { padding: SPACE.lg },
});
