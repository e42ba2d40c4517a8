import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles, useTheme } from "@/theme/use-theme";
import { Text } from "./text";

interface ProgressProps {
	label: string;
	/** From 0 to 1. Without it, a spinner. */
	share?: number | null;
}

export function Progress({ label, share }: ProgressProps): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const percent = typeof share === "number" ? Math.round(share * 100) : undefined;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.progress}
		>
			{percent === undefined ? (
				<ActivityIndicator aria-hidden color={colors.quiet} />
			) : (
				<View style={styles.track}>
					<View style={[styles.done, { width: `${percent}%` }]} />
				</View>
			)}
			<Text variant="small" tone="quiet" centered>
				{label}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	progress: { gap: SPACE.sm, paddingVertical: SPACE.sm },
	track: {
		height: 4,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.track,
		overflow: "hidden",
	},
	done: { height: "100%", backgroundColor: colors.primary },
}));
