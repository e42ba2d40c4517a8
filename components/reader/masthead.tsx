import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { MarkedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { openLink } from "@/hooks/navigation";
import { hostOf } from "@/src/markdown/addresses";
import { findMatches, type Query } from "@/src/search";
import type { Entry } from "@/src/types/entry";
import { SPACE } from "@/theme/sizes";
import { LinkCard } from "./link-card";
import { TagChips } from "./tag-chips";

/** A longer title takes the smaller type, so that it leaves room for the text. */
const SHORT_TITLE = 60;

interface MastheadProps {
	entry: Entry;
	showsTitle: boolean;
	query: string | Query;
}

/** What stands above the text: title, origin, the remark that came with a link, and tags. */
export function Masthead({ entry, showsTitle, query }: MastheadProps): ReactNode {
	const { title, byline, sourceUrl, remark } = entry;
	const marked = (text: string): ReactNode => (
		<MarkedText text={text} marks={findMatches(text, query)} />
	);
	return (
		<View style={styles.masthead}>
			{showsTitle && (
				<Text
					selectable
					role="heading"
					variant={title.length > SHORT_TITLE ? "title" : "heading"}
					style={styles.title}
				>
					{marked(title)}
				</Text>
			)}
			<View style={styles.origin}>
				{byline ? (
					<Text selectable variant="small" tone="quiet" style={styles.shrinking}>
						{marked(byline)}
					</Text>
				) : null}
				{sourceUrl && entry.kind !== "link" && (
					<Touchable
						role="link"
						aria-label={`Open the original on ${hostOf(sourceUrl)}`}
						onPress={() => openLink(sourceUrl)}
						style={styles.source}
					>
						<Text variant="small" tone="link" numberOfLines={1} style={styles.shrinking}>
							{hostOf(sourceUrl)}
						</Text>
						<Icon name="arrow-up-right" size="small" tone="link" />
					</Touchable>
				)}
			</View>
			{remark ? (
				<Text selectable variant="hint" tone="quiet" style={styles.remark}>
					{marked(remark)}
				</Text>
			) : null}
			<TagChips tags={entry.tags} />
			{entry.kind === "link" && (
				<View style={styles.card}>
					<LinkCard entry={entry} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	masthead: { gap: SPACE.xs },
	title: { marginBottom: SPACE.xs },
	origin: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.md },
	source: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
	shrinking: { flexShrink: 1 },
	card: { marginTop: SPACE.md },
	remark: { fontStyle: "italic" },
});
