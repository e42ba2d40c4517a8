import Slider from "@react-native-community/slider";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { Platform, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { createVoicePlayer } from "@/src/actions/notebook/playback";
import { appPresence } from "@/src/device/app-state";
import { mediaDevices } from "@/src/device/media";
import type { Block } from "@/src/types/block";
import { formatDate, formatDuration } from "@/src/utils/format";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles, useTheme } from "@/theme/use-theme";
import { seekKeys } from "./seek-keys";

interface VoiceBodyProps {
	block: Block;
	/** The card must not take a drag along the seek bar for a swipe. */
	onSeeking: (isSeeking: boolean) => void;
}

export function VoiceBody({ block, onSeeking }: VoiceBodyProps): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const library = useLibrary();
	const locked = useLocked();
	const [player] = useState(() => createVoicePlayer(library, mediaDevices, block));
	const { status, positionMs, failure } = useSyncExternalStore(
		player.state.subscribe,
		player.state.get,
	);
	const [heldMs, setHeldMs] = useState<number | null>(null);
	const isInSight = useIsFocused() && !locked;
	useEffect(() => (isInSight ? player.stop : undefined), [player, isInSight]);
	useEffect(() => {
		// A hidden tab plays on. A phone pauses, and would play again unasked on the owner's return.
		if (Platform.OS === "web") return;
		return appPresence.watch((presence) => presence !== "here" && player.stop());
	}, [player]);

	const durationMs = block.durationMs ?? 0;
	const isStopped = status === "stopped";
	const [position, duration] = [formatDuration(heldMs ?? positionMs), formatDuration(durationMs)];
	return (
		<>
			<View style={styles.row}>
				<IconButton
					icon={isStopped ? "play" : "pause"}
					label={isStopped ? "Play" : "Pause"}
					tone="onPrimary"
					aria-busy={status === "loading"}
					onPress={isStopped ? player.play : player.stop}
					style={styles.disc}
				/>
				<Slider
					// A phone's slider does not read `aria-label`.
					accessibilityLabel="Position"
					aria-valuemin={0}
					aria-valuemax={durationMs}
					aria-valuenow={Math.round(positionMs)}
					aria-valuetext={`${position} of ${duration}`}
					value={heldMs ?? positionMs}
					maximumValue={durationMs}
					tapToSeek
					minimumTrackTintColor={colors.primary}
					maximumTrackTintColor={colors.track}
					thumbTintColor={colors.primary}
					onSlidingStart={(ms) => {
						onSeeking(true);
						setHeldMs(ms);
					}}
					onValueChange={(ms) => (heldMs === null ? player.seek(ms) : setHeldMs(ms))}
					onSlidingComplete={(ms) => {
						void player.seek(ms);
						setHeldMs(null);
						onSeeking(false);
					}}
					{...seekKeys(positionMs, durationMs, player.seek)}
					style={styles.slider}
				/>
			</View>
			<View style={styles.facts}>
				<Text variant="small" tone="quiet" numberOfLines={2} style={styles.name}>
					{block.fileName?.replace(/\.\w+$/, "")} · {formatDate(block.createdAt)}
				</Text>
				<Text variant="small" tone="quiet" style={styles.digits}>
					{position} / {duration}
				</Text>
			</View>
			{failure && <Notice tone="danger" message={failure} />}
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
	disc: { backgroundColor: colors.primary },
	slider: { flex: 1, height: SIZE.target, borderRadius: RADIUS.pill },
	facts: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: SPACE.md,
	},
	name: { flexShrink: 1 },
	digits: { fontVariant: ["tabular-nums"] },
}));
