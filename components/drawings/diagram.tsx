import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { slowValueHook } from "@/hooks/use-slow-value";
import { isSlowToDraw, textsOf } from "@/src/markdown/drawing/drawing";
import { diagramOf } from "@/src/markdown/drawing/on-demand";
import { cutBetweenCharacters } from "@/src/utils/text";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles, useTheme } from "@/theme/use-theme";
import { DrawingView, paintableScale } from "./drawing-view";
import { Undrawn } from "./undrawn";
import { ZoomViewer } from "./zoom-viewer";

const MAX_SPOKEN = 500;
/** Against the size at which its labels are as large as small text. */
const MAX_ZOOM = 3;

const useDiagram = slowValueHook(diagramOf);

/** A layout cannot pause, so one that would hold up scrolling waits until it is asked for. */
export function Diagram({ source }: { source: string }): ReactNode {
	const styles = useStyles();
	const [isAskedFor, setAskedFor] = useState(false);
	if (isAskedFor || !isSlowToDraw(source)) return <DrawnDiagram source={source} />;
	return (
		<View style={[styles.waiting, styles.asking]}>
			<Text variant="small" tone="quiet" centered>
				This diagram is large and takes a moment to draw.
			</Text>
			<Button label="Draw it" variant="secondary" small onPress={() => setAskedFor(true)} />
		</View>
	);
}

/** A Mermaid diagram on the page's colour, fitted to the width that it is given. */
function DrawnDiagram({ source }: { source: string }): ReactNode {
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
	asking: { alignItems: "center", gap: SPACE.md, padding: SPACE.md },
	frame: {
		alignItems: "center",
		padding: SPACE.sm,
		borderRadius: RADIUS.media,
		backgroundColor: colors.page,
		overflow: "hidden",
	},
}));
