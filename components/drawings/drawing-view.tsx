import { createElement, type ElementType, type ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import Svg, {
	Circle,
	ClipPath,
	Defs,
	Ellipse,
	G,
	Line,
	LinearGradient,
	Path,
	Polygon,
	Polyline,
	Rect,
	Stop,
	Text,
	TSpan,
} from "react-native-svg";
import type { Drawing, Shape } from "@/src/markdown/drawing/drawing";
import { withSystemLayout } from "@/src/markdown/drawing/joined-scripts";

const ELEMENTS: Record<Shape["tag"], ElementType> = {
	g: G,
	path: Path,
	rect: Rect,
	circle: Circle,
	ellipse: Ellipse,
	line: Line,
	polygon: Polygon,
	polyline: Polyline,
	text: Text,
	tspan: TSpan,
	defs: Defs,
	clipPath: ClipPath,
	linearGradient: LinearGradient,
	stop: Stop,
};

// A phone paints each drawing into one bitmap, and Android crashes on one over 100 MB.
const MAX_PIXELS = 12_000_000;
const MAX_SIDE = 8000;

/** The largest scale up to `wanted` at which a phone can paint the drawing. */
export function paintableScale({ width, height }: Drawing, wanted: number): number {
	const limit = Math.min(
		MAX_SIDE / Math.max(width, height),
		Math.sqrt(MAX_PIXELS / (width * height)),
	);
	return Math.min(wanted, limit / PixelRatio.get());
}

function elementOf(node: Shape | string): ReactNode {
	if (typeof node === "string") return node;
	const { tag, attributes, children } = Platform.OS === "android" ? withSystemLayout(node) : node;
	const props = Object.entries(attributes).map(([name, value]) => [
		name.replace(/[-:]([a-z])/g, (_, letter: string) => letter.toUpperCase()),
		value,
	]);
	return createElement(ELEMENTS[tag], Object.fromEntries(props), ...children.map(elementOf));
}

interface DrawingViewProps {
	drawing: Drawing;
	scale: number;
	/** What `currentColor` stands for. */
	color?: string;
}

export function DrawingView({ drawing, scale, color }: DrawingViewProps): ReactNode {
	return (
		<Svg
			aria-hidden
			pointerEvents="none"
			width={Math.ceil(drawing.width * scale)}
			height={Math.ceil(drawing.height * scale)}
			viewBox={drawing.viewBox}
			color={color}
		>
			{elementOf(drawing.root)}
		</Svg>
	);
}
