import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

const DISMISS_DISTANCE = 80;

interface SheetProps {
	title: string;
	onClose: () => void;
	children: ReactNode;
	/** Its content is a list, which does its own scrolling. */
	holdsList?: boolean;
}

/** A bottom sheet, open while it is mounted. Its content scrolls. */
export function Sheet(props: SheetProps): ReactNode {
	return (
		<Overlay label={props.title} placement="bottom" onClose={props.onClose}>
			<SheetPanel {...props} />
		</Overlay>
	);
}

function SheetPanel({ title, onClose, children, holdsList }: SheetProps): ReactNode {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const pulled = useSharedValue(0);
	const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
	const pull = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetY(SPACE.sm)
		.onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) => {
			if (translationY > DISMISS_DISTANCE) onClose();
			pulled.set(withSpring(0));
		});
	const content = [styles.content, { paddingBottom: bottom + SPACE.lg }];
	return (
		<Animated.View style={[styles.sheet, following]}>
			<GestureDetector gesture={pull}>
				<View collapsable={false}>
					<View style={styles.grabber} />
					<View style={styles.titleRow}>
						<Text role="heading" variant="header" centered numberOfLines={2} style={styles.title}>
							{title}
						</Text>
						<IconButton icon="x" label="Close" tone="quiet" onPress={onClose} />
					</View>
				</View>
			</GestureDetector>
			{holdsList ? (
				<View style={[content, styles.shrinking]}>{children}</View>
			) : (
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
					{children}
				</ScrollView>
			)}
		</Animated.View>
	);
}

const useStyles = themedStyles((colors) => ({
	sheet: {
		width: "100%",
		maxWidth: SIZE.contentWidth,
		maxHeight: "90%",
		borderTopLeftRadius: RADIUS.card,
		borderTopRightRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	grabber: {
		alignSelf: "center",
		width: 64,
		height: 6,
		marginTop: SPACE.md,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.track,
	},
	titleRow: { flexDirection: "row", alignItems: "center", padding: SPACE.sm },
	title: { flex: 1, marginLeft: SIZE.target },
	shrinking: { flexShrink: 1 },
	content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
}));
