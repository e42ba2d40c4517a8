import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MarkedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { openEntry } from "@/hooks/navigation";
import type { LibraryRow } from "@/src/actions/entries/listing";
import type { EntryKind, EntryState, EntrySummary } from "@/src/types/entry";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const KINDS: Record<EntryKind, { icon: IconName; name: string }> = {
	answer: { icon: "message-square", name: "Answer" },
	article: { icon: "file-text", name: "Article" },
	notebook: { icon: "book", name: "Notebook" },
	link: { icon: "link", name: "Link" },
};

const STATES: Record<EntryState, string | null> = {
	ready: null,
	pending: "Pending",
	failed: "Failed",
};

interface EntryCardProps {
	row: LibraryRow;
	query: string;
	/** The entry's date in words, which change at midnight even if the entry does not. */
	when: string;
	onMenu: (entry: EntrySummary) => void;
}

export function EntryCard({ row, query, when, onMenu }: EntryCardProps): ReactNode {
	const styles = useStyles();
	const { entry, title, snippet } = row;
	const kind = KINDS[entry.kind];
	const state = STATES[entry.state];
	const facts = [entry.sourceLabel ?? kind.name, when, ...entry.tags.map((tag) => `#${tag}`)];
	return (
		<View style={styles.slot}>
			<Touchable
				testID="entry-row"
				onPress={() => openEntry(entry, query)}
				onLongPress={() => onMenu(entry)}
				style={styles.card}
			>
				<Text variant="strong" numberOfLines={2} style={styles.title}>
					<MarkedText {...title} />
				</Text>
				{snippet.text !== "" && (
					<Text variant="small" tone="quiet" numberOfLines={snippet.marks.length > 0 ? 4 : 2}>
						<MarkedText {...snippet} />
					</Text>
				)}
				<View style={styles.facts}>
					<Icon name={kind.icon} size="small" tone="quiet" />
					<Text variant="caption" tone="quiet" numberOfLines={1} style={styles.source}>
						{facts.join(" · ")}
					</Text>
					{state && (
						<Text variant="caption" tone={entry.state === "failed" ? "danger" : "warning"}>
							{state}
						</Text>
					)}
					{entry.pinned && <Text variant="caption">Pinned</Text>}
				</View>
			</Touchable>
			<IconButton
				icon="more-horizontal"
				label={`Show actions for ${entry.title}`}
				tone="quiet"
				onPress={() => onMenu(entry)}
				style={styles.more}
			/>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	slot: { marginHorizontal: SPACE.lg, paddingBottom: SPACE.md },
	card: {
		gap: SPACE.xs,
		padding: 18,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
		boxShadow: `0 2px 6px ${colors.shadow}`,
	},
	title: { marginRight: SIZE.target - SPACE.md },
	facts: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: SPACE.xs },
	source: { flex: 1 },
	more: { position: "absolute", top: 7, right: 7 },
}));
