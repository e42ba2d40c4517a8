import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/use-theme";
import { unreachable } from "./unreachable";
import { useModalKeys } from "./use-modal-keys";
import { useSingleTap } from "./use-single-tap";

export const EXIT_MS = 160;
const RISE = 360;
const RISE_SPRING = { damping: 18, stiffness: 140, mass: 0.7, overshootClamping: true };

export interface Layer {
	id: string;
	/** What a screen reader calls it. */
	label: string;
	placement: "bottom" | "center" | "fill";
	onClose: () => void;
	closing: boolean;
	children: ReactNode;
}

export function OverlayLayer({ layer, active }: { layer: Layer; active: boolean }): ReactNode {
	const { label, placement, onClose, closing, children } = layer;
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const panel = useModalKeys(active, onClose);
	const tapOutside = useSingleTap(onClose);
	const shown = useSharedValue(0);
	useEffect(() => {
		shown.set(closing ? withTiming(0, { duration: EXIT_MS }) : withSpring(1, RISE_SPRING));
	}, [closing, shown]);
	const fading = useAnimatedStyle(() => ({ opacity: Math.min(1, shown.get() * 1.5) }));
	const rising = useAnimatedStyle(() => ({
		transform: [{ translateY: placement === "bottom" ? (1 - shown.get()) * RISE : 0 }],
	}));
	return (
		<Animated.View
			style={[styles.layer, closing && styles.closing, fading]}
			{...unreachable(!active)}
		>
			{/* A dialog may hold typed text or running work, which a stray tap must not throw away. */}
			{placement !== "center" && (
				<Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={StyleSheet.absoluteFill} />
			)}
			<KeyboardAvoidingView behavior="padding" style={styles.frame} pointerEvents="box-none">
				<Animated.View
					pointerEvents="box-none"
					style={[styles.frame, placement !== "fill" && { paddingTop: top }, rising]}
				>
					<View
						ref={panel}
						role="dialog"
						aria-label={label}
						aria-modal
						tabIndex={-1}
						pointerEvents="box-none"
						onAccessibilityEscape={onClose}
						style={[styles.frame, styles[placement]]}
					>
						{children}
					</View>
				</Animated.View>
			</KeyboardAvoidingView>
		</Animated.View>
	);
}

const useStyles = themedStyles((colors) => ({
	layer: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
	closing: { pointerEvents: "none" },
	frame: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
	bottom: { justifyContent: "flex-end", alignItems: "center" },
	center: { justifyContent: "center", alignItems: "center" },
	fill: {},
}));
