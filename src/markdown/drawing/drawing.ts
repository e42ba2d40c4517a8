/** The SVG elements that react-native-svg draws alike on both phones. None can load anything. */
export const TAGS = [
	"g",
	"path",
	"rect",
	"circle",
	"ellipse",
	"line",
	"polygon",
	"polyline",
	"text",
	"tspan",
	"defs",
	"clipPath",
	"linearGradient",
	"stop",
] as const;

export type Attributes = Record<string, string>;

export interface Shape {
	tag: (typeof TAGS)[number];
	attributes: Attributes;
	children: (Shape | string)[];
}

/** A diagram or formula, ready for the screen or a file. */
export interface Drawing {
	width: number;
	height: number;
	viewBox: string;
	root: Shape;
}

function textOf(node: Shape | string): string {
	return typeof node === "string" ? node : node.children.map(textOf).join("");
}

/** The strings that a shape draws, in order. */
export function textsOf(node: Shape | string): string[] {
	if (typeof node === "string") return [];
	return node.tag === "text" ? [textOf(node)] : node.children.flatMap(textsOf);
}
