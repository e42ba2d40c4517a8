import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { haptics } from "@/src/device/haptics";
import type { Palette } from "@/theme/palette";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { useTheme } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
	primary: { fill: "primary", ink: "onPrimary" },
	secondary: { fill: "wash", ink: "text" },
	danger: { fill: "danger", ink: "onDanger" },
	outline: { ink: "text", line: "border" },
	plain: { ink: "text" },
} satisfies Record<string, Look>;

const PRESS_SPRING = { damping: 15, stiffness: 400, mass: 1 };

interface Look {
	ink: keyof Palette;
	fill?: keyof Palette;
	line?: keyof Palette;
}

interface ButtonProps {
	label: string;
	onPress: () => void;
	variant?: keyof typeof VARIANTS;
	icon?: IconName;
	small?: boolean;
	disabled?: boolean;
	/** Shows a spinner and ignores taps. */
	busy?: boolean;
	"aria-label"?: string;
	/** Places the button in its parent. */
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	onPress,
	variant = "primary",
	icon,
	small,
	disabled,
	busy,
	style,
	"aria-label": name,
}: ButtonProps): ReactNode {
	const { colors } = useTheme();
	const { ink, fill, line }: Look = VARIANTS[variant];
	const scale = useSharedValue(1);
	const springing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	return (
		<Animated.View style={[style, springing]}>
			<Touchable
				aria-label={name ?? label}
				aria-busy={busy}
				disabled={disabled}
				onPressIn={() => scale.set(withSpring(1.05, PRESS_SPRING))}
				onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
				onPress={() => {
					if (busy) return;
					haptics.tap();
					onPress();
				}}
				style={[
					styles.pill,
					small && styles.small,
					fill && { backgroundColor: colors[fill] },
					line && { borderWidth: 1, borderColor: colors[line] },
				]}
			>
				{busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
				{!busy && icon && <Icon name={icon} tone={ink} size={small ? "small" : "medium"} />}
				<Text variant={small ? "label" : "button"} tone={ink} centered style={styles.label}>
					{label}
				</Text>
			</Touchable>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		minHeight: SIZE.control,
		paddingHorizontal: SPACE.xl,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.pill,
	},
	small: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg },
	label: { flexShrink: 1 },
});
