import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Progress } from "@/components/ui/progress";
import { Touchable } from "@/components/ui/touchable";
import { slowValueHook } from "@/hooks/use-slow-value";
import { textsOf } from "@/src/markdown/drawing/drawing";
import { diagramOf } from "@/src/markdown/drawing/on-demand";
import { cutBetweenCharacters } from "@/src/utils/characters";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles, useTheme } from "@/theme/use-theme";
import { DrawingView, paintableScale } from "./drawing-view";
import { Undrawn } from "./undrawn";
import { ZoomViewer } from "./zoom-viewer";

const MAX_SPOKEN = 500;
/** Against the size at which its labels are as large as small text. */
const MAX_ZOOM = 3;

const useDiagram = slowValueHook(diagramOf);

/** A Mermaid diagram on the page's colour, fitted to the width that it is given. */
export function Diagram({ source }: { source: string }): ReactNode {
	const styles = useStyles();
	const { scheme, colors } = useTheme();
	const column = Math.min(useWindowDimensions().width, SIZE.contentWidth) - 2 * SPACE.xl;
	const [room, setRoom] = useState(column);
	const [enlarged, setEnlarged] = useState<string | null>(null);
	const outcome = useDiagram(source, { dark: scheme === "dark", page: colors.page, width: column });

	if (!outcome) {
		return (
			<View style={styles.waiting}>
				<Progress label="Drawing the diagram" />
			</View>
		);
	}
	if ("error" in outcome) return <Undrawn noun="diagram" source={source} error={outcome.error} />;

	const drawing = outcome.value;
	const large = paintableScale(drawing, 2);
	return (
		<>
			<Touchable
				aria-label={`Enlarge diagram: ${cutBetweenCharacters(textsOf(drawing.root).join(", "), MAX_SPOKEN)}`}
				onPress={() => setEnlarged(source)}
				onLayout={({ nativeEvent: { layout } }) => {
					if (layout.width > 0) setRoom(layout.width - 2 * SPACE.sm);
				}}
				style={styles.frame}
			>
				<DrawingView
					drawing={drawing}
					scale={paintableScale(drawing, Math.min(1, room / drawing.width))}
				/>
			</Touchable>
			{enlarged === source && (
				<ZoomViewer
					label="Diagram"
					content={{ width: drawing.width * large, height: drawing.height * large }}
					maxZoom={MAX_ZOOM / large}
					onClose={() => setEnlarged(null)}
				>
					<DrawingView drawing={drawing} scale={large} />
				</ZoomViewer>
			)}
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	waiting: { minHeight: 2 * SIZE.disc, justifyContent: "center" },
	frame: {
		alignItems: "center",
		padding: SPACE.sm,
		borderRadius: RADIUS.media,
		backgroundColor: colors.page,
		overflow: "hidden",
	},
}));
