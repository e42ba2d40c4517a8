import { type Element, isTag } from "domhandler";
import { DomUtils } from "htmlparser2";
import type { Attributes, Shape } from "../drawing/drawing";

/** How far below its anchor the baseline lies, in ems. */
const BASELINE_DROPS: Record<string, number> = {
	middle: 0.26,
	central: 0.35,
	hanging: 0.72,
	"text-before-edge": 0.9,
};

export function inherited(element: Element, name: string): string | undefined {
	const { parent } = element;
	return element.attribs[name] ?? (parent && isTag(parent) ? inherited(parent, name) : undefined);
}

/** Native code ignores `dominant-baseline`, so such a text is moved down instead. */
export function lowerToBaseline(svg: Element): void {
	for (const text of DomUtils.getElementsByTagName("text", svg)) {
		const drop = BASELINE_DROPS[inherited(text, "dominant-baseline") ?? ""];
		if (!drop) continue;
		const shift = drop * Number.parseFloat(inherited(text, "font-size") ?? "14");
		text.attribs.transform =
			`${text.attribs.transform ?? ""} translate(0,${shift.toFixed(2)})`.trim();
	}
}

/** Native code cannot blend a Sankey diagram's links with its labels, so they go underneath. */
export function sinkBlendedLinks(svg: Element): void {
	const links = DomUtils.findOne(({ attribs }) => attribs.class === "links", svg.children, false);
	if (links) DomUtils.prependChild(svg, links);
}

/** Native code centres each span by itself, so every line becomes a text that holds its spans. */
function linesOf(text: Shape): Shape[] {
	const lines: Shape[] = [];
	for (const child of text.children) {
		const { x, y, ...style }: Attributes = typeof child === "string" ? {} : child.attributes;
		const isPlaced = x !== undefined && y !== undefined;
		if (isPlaced || lines.length === 0) {
			const attributes = isPlaced ? { ...text.attributes, x, y } : text.attributes;
			lines.push({ tag: "text", attributes, children: [] });
		}
		const run = lines.at(-1)?.children;
		if (typeof child === "string") run?.push(child);
		else if (Object.keys(style).length === 0) run?.push(...child.children);
		else run?.push({ ...child, attributes: style });
	}
	return lines;
}

/** Android gives each translucent group a bitmap of the whole diagram, so shapes fade singly. */
function faded(node: Shape | string, opacity: number): Shape | string {
	if (typeof node === "string" || opacity === 1) return node;
	const own = Number(node.attributes.opacity ?? 1);
	return { ...node, attributes: { ...node.attributes, opacity: String(own * opacity) } };
}

/** The same picture, in the forms that the native code draws as a browser would. */
export function forPhones(group: Shape): Shape {
	const { opacity = "1", ...attributes } = group.attributes;
	const children = group.children
		.map((child) => faded(child, Number(opacity)))
		.flatMap((child): Shape["children"] => {
			if (typeof child === "string") return [];
			if (child.tag === "text") return linesOf(child);
			return [child.tag === "g" ? forPhones(child) : child];
		});
	return { tag: "g", attributes, children };
}
