import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { SpeedStepper } from "./speed-stepper";
import type { Listening } from "./use-listening";

export function ListenBar({ listening }: { listening: Listening }): ReactNode {
	const styles = useStyles();
	const { session, close } = listening;
	if (!session) return null;
	const { narrator, playing, rate, problem } = session;
	return (
		<View role="toolbar" aria-label="Listen" style={styles.bar}>
			{problem && (
				<View style={styles.problem}>
					<Notice tone="warning" message={problem} />
				</View>
			)}
			<View style={styles.controls}>
				<SpeedStepper rate={rate} onChange={narrator.setRate} />
				{/* With large text these share a line below the speed. */}
				<View style={styles.playback}>
					<View style={styles.transport}>
						<IconButton
							icon="skip-back"
							label="Previous sentence"
							onPress={() => narrator.skip(-1)}
						/>
						<IconButton
							icon={playing ? "pause" : "play"}
							label={playing ? "Pause" : "Play"}
							tone="onPrimary"
							style={styles.play}
							onPress={playing ? narrator.pause : narrator.play}
						/>
						<IconButton
							icon="skip-forward"
							label="Next sentence"
							onPress={() => narrator.skip(1)}
						/>
					</View>
					<IconButton icon="x" label="Stop listening" tone="quiet" onPress={close} />
				</View>
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		alignSelf: "center",
		width: "100%",
		maxWidth: SIZE.dialogWidth,
		marginVertical: SPACE.sm,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	problem: { padding: SPACE.sm },
	controls: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-evenly",
	},
	playback: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-around",
	},
	transport: { flexDirection: "row", alignItems: "center" },
	play: { width: SIZE.control, height: SIZE.control, backgroundColor: colors.primary },
}));
