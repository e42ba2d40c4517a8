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

export const MAX_DIAGRAM_LENGTH = 50_000;
const QUICK_LENGTH = 10_000;
const QUICK_LINKS = 120;

/** Laying out takes longer with each link. A diagram past the limit is refused at once. */
export function isSlowToDraw(source: string): boolean {
	if (source.length > QUICK_LENGTH) return source.length <= MAX_DIAGRAM_LENGTH;
	return source.split(/[-=.]{2,}|->| & /).length > QUICK_LINKS;
}
