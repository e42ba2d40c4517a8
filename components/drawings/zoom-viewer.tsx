import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Overlay } from "@/components/ui/overlay";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { usePanZoom } from "./use-pan-zoom";

const ZOOM_STEP = 1.6;
const BAR_HEIGHT = SIZE.control + 2 * SPACE.sm;

interface ZoomViewerProps {
	label: string;
	/** The size of the children. They are laid out once, and then only moved and scaled. */
	content: { width: number; height: number };
	maxZoom: number;
	children: ReactNode;
	onClose: () => void;
}

/** A picture over the whole screen, to pan and zoom. */
export function ZoomViewer(props: ZoomViewerProps): ReactNode {
	const { width } = useWindowDimensions();
	return (
		<Overlay label={props.label} placement="fill" onClose={props.onClose}>
			<Stage key={width} {...props} />
		</Overlay>
	);
}

function Stage({ content, maxZoom, onClose, children }: ZoomViewerProps): ReactNode {
	const styles = useStyles();
	const { width, height } = useWindowDimensions();
	const { top, bottom, left, right } = useSafeAreaInsets();
	const frame = { width: width - left - right, height: height - top - bottom - BAR_HEIGHT };
	const { gesture, style, zoomBy } = usePanZoom(content, frame, maxZoom);
	return (
		<View style={[styles.stage, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			<View style={styles.bar}>
				<IconButton filled icon="x" label="Close" onPress={onClose} style={styles.close} />
				<IconButton filled icon="zoom-out" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
				<IconButton filled icon="zoom-in" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
			</View>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={[styles.frame, frame]}>
					<Animated.View style={[content, style]}>{children}</Animated.View>
				</View>
			</GestureDetector>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	stage: { flex: 1, backgroundColor: colors.page },
	bar: {
		flexDirection: "row",
		gap: SPACE.sm,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
	},
	close: { marginRight: "auto" },
	frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
}));
