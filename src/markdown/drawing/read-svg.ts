import { type Element, isTag, isText } from "domhandler";
import { DomUtils, parseDocument } from "htmlparser2";
import { drawableAttributes } from "./attributes";
import { type Attributes, type Shape, TAGS } from "./drawing";

export function parseSvg(markup: string): Element {
	const document = parseDocument(markup, { xmlMode: true });
	const svg = DomUtils.findOne(({ name }) => name === "svg", document.children);
	if (!svg) throw new Error("The drawing is empty");
	return svg;
}

export function classesOf(element: Element): string[] {
	return element.attribs.class?.split(" ") ?? [];
}

/** Native code cannot nest one SVG in another, so the inner one becomes a clipped group. */
function windowOf({ attribs }: Element, children: Shape["children"]): Shape {
	const [x = "0", y = "0", width = "0", height = "0"] = attribs.viewBox?.split(" ") ?? [];
	const id = ["window", x, y, width, height].join("_");
	const frame: Shape = {
		tag: "rect",
		attributes: drawableAttributes({ x, y, width, height }),
		children: [],
	};
	const shift = [Number(attribs.x ?? 0) - Number(x), Number(attribs.y ?? 0) - Number(y)];
	return {
		tag: "g",
		attributes: drawableAttributes({ transform: `translate(${shift})` }),
		children: [
			{ tag: "clipPath", attributes: { id }, children: [frame] },
			{ tag: "g", attributes: { "clip-path": `url(#${id})` }, children },
		],
	};
}

function shapesOf(element: Element): Shape["children"] {
	const holdsText = element.name === "text" || element.name === "tspan" || element.name === "a";
	const children = element.children.flatMap((child) => {
		if (isTag(child)) return shapesOf(child);
		return holdsText && isText(child) ? [child.data] : [];
	});
	if (element.name === "a") return children;
	if (element.name === "svg") return [windowOf(element, children)];
	const tag = TAGS.find((name) => name === element.name);
	if (!tag) return [];
	const attributes = drawableAttributes(element.attribs);
	if (tag === "linearGradient") attributes.id = element.attribs.id ?? "";
	// Each group is a native view, and formulas have many that do nothing.
	if (tag === "g" && Object.keys(attributes).length === 0) return children;
	return [{ tag, attributes, children }];
}

/** The content of an SVG as one group, since react-native-svg passes no font down from its root. */
export function readShapes(svg: Element, font: string, inherited: Attributes = {}): Shape {
	const attributes = { ...drawableAttributes(inherited), "font-family": font };
	return { tag: "g", attributes, children: svg.children.filter(isTag).flatMap(shapesOf) };
}
