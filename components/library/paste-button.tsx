import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { GLOW } from "@/theme/palette";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles, useTheme } from "@/theme/use-theme";

const RIM = 2;
const RIM_COLORS = [GLOW.orange, GLOW.pink, GLOW.lilac, GLOW.sky, GLOW.blue] as const;

/** The main button. Its rim is a square of gradient turning behind the pill. */
export function PasteButton({ onPress, busy }: { onPress: () => void; busy: boolean }): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const still = useReducedMotion();
	const [side, setSide] = useState(0);
	return (
		<Touchable aria-label="Paste" aria-busy={busy} onPress={onPress} style={styles.halo}>
			<View
				style={styles.rim}
				onLayout={({ nativeEvent: { layout } }) => {
					// A screen that another covers measures as nothing.
					if (layout.width > 0) setSide(Math.hypot(layout.width, layout.height));
				}}
			>
				<Animated.View style={[styles.wheel, { width: side, height: side }, !still && motion.turn]}>
					<LinearGradient colors={RIM_COLORS} start={[0, 0.5]} end={[1, 0.5]} style={styles.fill} />
				</Animated.View>
				<View style={styles.face}>
					{busy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon name="clipboard" />}
					<Text variant="button">Paste</Text>
				</View>
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	halo: { flexGrow: 1, borderRadius: RADIUS.pill, boxShadow: `0 2px 20px ${GLOW.pink}59` },
	rim: {
		alignItems: "center",
		justifyContent: "center",
		padding: RIM,
		borderRadius: RADIUS.pill,
		overflow: "hidden",
	},
	wheel: { position: "absolute" },
	fill: { flex: 1 },
	face: {
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		minHeight: SIZE.control - 2 * RIM,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.card,
	},
}));

const motion = css.create({
	turn: {
		animationName: {
			from: { transform: [{ rotate: "0deg" }] },
			to: { transform: [{ rotate: "360deg" }] },
		},
		animationDuration: "4s",
		animationIterationCount: "infinite",
		animationTimingFunction: "linear",
	},
});
