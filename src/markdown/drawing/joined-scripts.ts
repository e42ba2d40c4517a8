import { type Shape, textsOf } from "./drawing";

/** Arabic and the scripts of South and South-East Asia, whose letters change with their neighbours. */
const JOINED = /[\u0600-\u109f\u1780-\u17ff]/;
const BOX_WIDTH = 2000;
const ANCHOR_SHARES: Record<string, number> = { middle: 0.5, end: 1 };

/**
 * On Android react-native-svg draws letter by letter, unless a span has an `inline-size`: then the
 * system lays it out, from the left edge of a box that wide.
 */
export function withSystemLayout(shape: Shape): Shape {
	const [text = ""] = shape.tag === "text" ? textsOf(shape) : [];
	if (!JOINED.test(text)) return shape;
	const { x = "0", "text-anchor": anchor = "start" } = shape.attributes;
	const left = Number(x) - BOX_WIDTH * (ANCHOR_SHARES[anchor] ?? 0);
	// The left-to-right mark keeps "start" on the left.
	const span: Shape = {
		tag: "tspan",
		attributes: { "inline-size": String(BOX_WIDTH) },
		children: [`\u200e${text}`],
	};
	return { ...shape, attributes: { ...shape.attributes, x: String(left) }, children: [span] };
}
