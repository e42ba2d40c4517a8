import type { Attributes } from "./drawing";

const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[-+]?\d+)?`;
const LENGTH = `${NUMBER}(?:px|em|pt|%)?`;
const SIZE = `(?!-)${LENGTH}`;
const listOf = (item: string): string => `${item}(?:[ ,]+${item})*`;

/**
 * On Android react-native-svg throws on any other value, where nothing can catch it. Any other
 * attribute would name an address, or only a browser would understand it.
 */
const GRAMMARS: [names: string, value: string][] = [
	["x y x1 y1 x2 y2 cx cy dx dy offset", LENGTH],
	["r rx ry width height stroke-width font-size", SIZE],
	["opacity fill-opacity stroke-opacity stop-opacity", NUMBER],
	[
		"fill stroke stop-color",
		String.raw`#[\da-fA-F]{3,8}|[a-zA-Z]+|(?:rgb|hsl)a?\([-\d\s.,%/]+\)|url\(#[\w-]+\)`,
	],
	["d", String.raw`[Mm][-+\d\s.,eMmLlHhVvCcSsQqTtAaZz]+`],
	["points", String.raw`[-+\d\s.,e]+`],
	[
		"transform",
		String.raw`(?:(?:translate|scale|rotate|matrix|skew[XY])\(${listOf(NUMBER)}\)[ ,]*)+`,
	],
	["stroke-dasharray", `none|${listOf(SIZE)}`],
	["stroke-linecap", "butt|round|square"],
	["stroke-linejoin", "miter|round|bevel"],
	["fill-rule", "nonzero|evenodd"],
	["font-weight", "normal|bold|bolder|lighter|[1-9]00"],
	["font-style", "normal|italic|oblique"],
	["text-anchor", "start|middle|end"],
	["text-decoration", "none|underline|overline|line-through"],
	["gradientUnits", "userSpaceOnUse|objectBoundingBox"],
	["xml:space", "default|preserve"],
];

const PATTERNS = new Map(
	GRAMMARS.flatMap(([names, value]) =>
		names.split(" ").map((name) => [name, new RegExp(`^(?:${value})$`)] as const),
	),
);

/** The attributes that native code knows, with values that it can parse. */
export function drawableAttributes(attributes: Attributes): Attributes {
	return Object.fromEntries(
		Object.entries(attributes).filter(([name, value]) => PATTERNS.get(name)?.test(value)),
	);
}
