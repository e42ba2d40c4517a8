import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
	enabled: boolean;
	/** Answers whether it was deleted. If not, the card slides back. */
	onDelete: () => Promise<boolean>;
	children: ReactNode;
}

export function SwipeToDelete({ enabled, onDelete, children }: SwipeToDeleteProps): ReactNode {
	const styles = useStyles();
	const [width, setWidth] = useState(0);
	const shift = useSharedValue(0);
	async function finish(): Promise<void> {
		if (!(await onDelete())) shift.set(withTiming(0));
	}
	const swipe = Gesture.Pan()
		.enabled(enabled)
		.activeOffsetX(-SPACE.xl)
		.failOffsetX(SPACE.md)
		.failOffsetY([-SPACE.md, SPACE.md])
		.onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
		.onEnd(({ translationX }, completed) => {
			const deletes = completed && translationX < -DELETE_DISTANCE;
			shift.set(withTiming(deletes ? -width : 0, { duration: 150 }));
			if (deletes) scheduleOnRN(finish);
		});
	const following = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
	const showing = useAnimatedStyle(() => ({
		opacity: Math.min(1, -shift.get() / DELETE_DISTANCE),
	}));
	return (
		<View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			<Animated.View aria-hidden style={[styles.behind, showing]}>
				<Icon name="trash-2" size="large" tone="onDanger" />
			</Animated.View>
			<GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto" enableContextMenu>
				<Animated.View style={following}>{children}</Animated.View>
			</GestureDetector>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	behind: {
		position: "absolute",
		inset: 0,
		alignItems: "flex-end",
		justifyContent: "center",
		paddingRight: SPACE.xxl,
		borderRadius: RADIUS.card,
		backgroundColor: colors.danger,
	},
}));
