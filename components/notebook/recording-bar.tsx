import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { MAX_VOICE_MS } from "@/src/actions/notebook/files";
import type { Recording } from "@/src/device/recorder/contract";
import { formatDuration } from "@/src/utils/format";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const TICK_MS = 250;

export function RecordingBar({ recording }: { recording: Recording }): ReactNode {
	const styles = useStyles();
	const [elapsedMs, setElapsedMs] = useState(0);
	useEffect(() => {
		const timer = setInterval(() => setElapsedMs(recording.elapsedMs()), TICK_MS);
		return () => clearInterval(timer);
	}, [recording]);
	return (
		<View style={styles.bar}>
			<View style={styles.light} />
			<View style={styles.words}>
				<Text role="timer" variant="subtitle" style={styles.digits}>
					{formatDuration(elapsedMs)}
				</Text>
				<Text role="status" variant="caption" tone="quiet">
					Recording, up to {MAX_VOICE_MS / 60_000} minutes
				</Text>
			</View>
			<IconButton
				filled
				icon="square"
				tone="onDanger"
				label="Stop recording"
				onPress={recording.stop}
				style={styles.stop}
			/>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		padding: SPACE.sm,
		paddingLeft: SPACE.lg,
		borderRadius: RADIUS.card + SPACE.sm,
		backgroundColor: colors.card,
	},
	light: {
		width: SPACE.md,
		height: SPACE.md,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.danger,
	},
	stop: { backgroundColor: colors.danger },
	words: { flex: 1 },
	digits: { fontVariant: ["tabular-nums"] },
}));
