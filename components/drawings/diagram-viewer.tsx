import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Overlay } from "@/components/ui/overlay";
import { usePanZoom } from "@/hooks/use-pan-zoom";
import type { Drawing } from "@/src/markdown/drawing/drawing";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { DrawingView, paintableScale } from "./drawing-view";

/** Against the diagram's own size, at which its labels are as large as small text. */
const MAX_ZOOM = 3;
const ZOOM_STEP = 1.6;
const BAR_HEIGHT = SIZE.control + 2 * SPACE.sm;

interface DiagramViewerProps {
	drawing: Drawing;
	onClose: () => void;
}

/** A diagram over the whole screen, to pan and zoom. */
export function DiagramViewer(props: DiagramViewerProps): ReactNode {
	const { width } = useWindowDimensions();
	return (
		<Overlay label="Diagram" placement="fill" onClose={props.onClose}>
			<Stage key={width} {...props} />
		</Overlay>
	);
}

function Stage({ drawing, onClose }: DiagramViewerProps): ReactNode {
	const styles = useStyles();
	const { width, height } = useWindowDimensions();
	const { top, bottom, left, right } = useSafeAreaInsets();
	// Painted once and large, then only moved, so that gestures cost no drawing.
	const scale = paintableScale(drawing, 2);
	const content = { width: drawing.width * scale, height: drawing.height * scale };
	const frame = { width: width - left - right, height: height - top - bottom - BAR_HEIGHT };
	const { gesture, style, zoomBy } = usePanZoom(content, frame, MAX_ZOOM / scale);
	return (
		<View style={[styles.stage, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			<View style={styles.bar}>
				<IconButton filled icon="x" label="Close" onPress={onClose} style={styles.close} />
				<IconButton filled icon="zoom-out" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
				<IconButton filled icon="zoom-in" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
			</View>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={[styles.frame, frame]}>
					<Animated.View style={[content, style]}>
						<DrawingView drawing={drawing} scale={scale} />
					</Animated.View>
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
