import type { ReactNode } from "react";
import { View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MarkedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { openEntry } from "@/hooks/navigation";
import { storedBlockFormats } from "@/src/actions/copy-and-share/reader-formats";
import type { LibraryRow } from "@/src/actions/entries/listing";
import type { EntryKind, EntryState, EntrySummary } from "@/src/types/entry";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { FigureSnippet } from "./figure-snippet";

const PADDING = 18;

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

function Facts({ entry, when }: { entry: EntrySummary; when: string }): ReactNode {
	const styles = useStyles();
	const kind = KINDS[entry.kind];
	const state = STATES[entry.state];
	const facts = [entry.sourceLabel ?? kind.name, ...entry.tags.map((tag) => `#${tag}`)];
	return (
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
			<Text variant="caption" tone="quiet">
				{when}
			</Text>
		</View>
	);
}

/** How a close match differs from what was typed. */
function differenceOf({ spellings, missing }: LibraryRow): string {
	const listed = (lead: string, words: string[]): string[] =>
		words.length > 0 ? [`${lead} ${words.map((word) => `“${word}”`).join(", ")}`] : [];
	return [...listed("Found as", spellings), ...listed("Without", missing)].join(" · ");
}

export function EntryCard({ row, query, when, onMenu }: EntryCardProps): ReactNode {
	const styles = useStyles();
	const { entry, title, snippet, passage } = row;
	const figure = passage && passage.kind !== "prose" ? passage.kind : null;
	const difference = differenceOf(row);
	const facts = <Facts entry={entry} when={when} />;
	return (
		<View style={styles.slot}>
			<View style={styles.card}>
				<Touchable
					testID="entry-row"
					onPress={() =>
						openEntry(entry, query ? { typed: query, query: row.query, passage } : undefined)
					}
					onLongPress={() => onMenu(entry)}
					style={[styles.body, figure && styles.aboveControls]}
				>
					<Text variant="strong" numberOfLines={2} style={styles.title}>
						<MarkedText {...title} />
						{/* A title that was cut from a sentence, which the preview goes on with. */}
						{entry.preview.startsWith("…") && "…"}
					</Text>
					{figure && <FigureSnippet kind={figure} snippet={snippet} />}
					{!figure && snippet.text !== "" && (
						<Text variant="small" tone="quiet" numberOfLines={snippet.marks.length > 0 ? 4 : 2}>
							<MarkedText {...snippet} />
						</Text>
					)}
					{difference !== "" && (
						<Text variant="chip" numberOfLines={2}>
							{difference}
						</Text>
					)}
					{!figure && <View style={styles.lastLine}>{facts}</View>}
				</Touchable>
				{passage && figure && (
					<View style={styles.controls}>
						<View style={styles.besideControls}>{facts}</View>
						<BlockControls
							labelled
							formats={storedBlockFormats(entry.id, passage.offset, figure, passage.blockId)}
						/>
					</View>
				)}
				<IconButton
					icon="more-horizontal"
					label={`Show actions for ${entry.title}`}
					tone="quiet"
					onPress={() => onMenu(entry)}
					style={styles.more}
				/>
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	slot: { marginHorizontal: SPACE.lg, paddingBottom: SPACE.md },
	body: { gap: SPACE.xs, padding: PADDING },
	aboveControls: { paddingBottom: SPACE.sm },
	controls: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: SPACE.xs,
		paddingLeft: PADDING,
		paddingRight: SPACE.sm,
		paddingBottom: SPACE.md,
	},
	besideControls: { flexGrow: 1, flexBasis: 3 * SIZE.target, paddingRight: PADDING - SPACE.sm },
	lastLine: { marginTop: SPACE.xs },
	card: {
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
		boxShadow: `0 2px 6px ${colors.shadow}`,
	},
	title: { marginRight: SIZE.target - SPACE.md },
	facts: { flexDirection: "row", alignItems: "center", gap: 6 },
	source: { flex: 1 },
	more: { position: "absolute", top: 7, right: 7 },
}));
