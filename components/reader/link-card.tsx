import type { ReactNode } from "react";
import { View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCaptures } from "@/contexts/captures";
import { openLink } from "@/hooks/navigation";
import { usePaste } from "@/hooks/use-paste";
import { MAX_TRIES } from "@/src/actions/capture/article";
import { linkFormats } from "@/src/actions/copy-and-share/entry-formats";
import type { Entry } from "@/src/types/entry";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const TONES = { ready: "quiet", pending: "warning", failed: "danger" } as const;

function statusOf({ state, failureReason }: Entry): string {
	if (state === "ready") return failureReason ?? "This page has no article, so its link was kept.";
	const reason = failureReason ?? "The page has not been fetched yet.";
	return state === "pending" ? `Pending. ${reason}` : `Failed after ${MAX_TRIES} tries. ${reason}`;
}

/** A saved address, with what became of its page and what can be done about it. */
export function LinkCard({ entry }: { entry: Entry }): ReactNode {
	const styles = useStyles();
	const { running, fetchPage } = useCaptures();
	const paste = usePaste();
	const url = entry.sourceUrl ?? "";
	const fetching = running[entry.id];
	return (
		<View style={styles.column}>
			<View style={styles.card}>
				<View style={styles.head}>
					<Icon name="link" size="small" tone="quiet" />
					<Text variant="chip" tone="quiet" numberOfLines={1} style={styles.host}>
						{entry.sourceLabel}
					</Text>
					<BlockControls formats={linkFormats(url, entry.title)} />
				</View>
				<Touchable role="link" onPress={() => void openLink(url)} style={styles.address}>
					<Text variant="hint" tone="link" numberOfLines={3} style={styles.underlined}>
						{url}
					</Text>
				</Touchable>
			</View>
			{fetching ? (
				<>
					<Progress label="Fetching the page" share={fetching.share} />
					<Button small label="Cancel" variant="outline" onPress={fetching.cancel} />
				</>
			) : (
				<Notice tone={TONES[entry.state]} message={statusOf(entry)}>
					<Button
						small
						label="Fetch again"
						variant={entry.state === "ready" ? "outline" : undefined}
						onPress={() => fetchPage(entry.id)}
					/>
					<Button
						small
						label="Paste the text"
						variant="outline"
						onPress={() => void paste(entry)}
					/>
				</Notice>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	column: { gap: SPACE.md },
	card: { paddingLeft: SPACE.lg, borderRadius: RADIUS.notice, backgroundColor: colors.card },
	head: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
	host: { flex: 1 },
	address: { paddingRight: SPACE.lg, paddingBottom: SPACE.md },
	underlined: { textDecorationLine: "underline" },
}));
