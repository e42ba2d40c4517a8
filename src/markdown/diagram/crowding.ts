import { type Element, isTag } from "domhandler";
import { DomUtils } from "htmlparser2";
import { classesOf } from "../drawing/read-svg";
import { widthOf } from "../measures";
import { inherited } from "./for-phones";

// Mermaid places a chart's labels without looking at their neighbours.

/** Of the font size. */
const CHARACTER_WIDTH = 0.58;
/** Where a slice's label may stand, as shares of its usual distance from the centre. */
const SLICE_DISTANCES = [1, 1.17, 0.8, 0.6];

type Box = Record<"x" | "y" | "width" | "height", number>;

export const textWidth = (text: string, fontSize: number): number =>
	(widthOf(text) + 0.5) * CHARACTER_WIDTH * fontSize;

function boxOf(label: Element): Box {
	const { x = 0, y = 0, transform = "" } = label.attribs;
	const [, right = 0, down = 0] = /translate\(([^,]+),([^)]+)/.exec(transform) ?? [];
	const height = Number.parseFloat(inherited(label, "font-size") ?? "14");
	const width = textWidth(DomUtils.textContent(label), height);
	return { x: Number(x) + Number(right), y: Number(y) + Number(down), width, height };
}

function touches(box: Box, others: Box[]): boolean {
	return others.some(
		({ x, y, width, height }) =>
			2 * Math.abs(x - box.x) < width + box.width && Math.abs(y - box.y) < height,
	);
}

function labelsOf(svg: Element, className: string): Element[] {
	return DomUtils.getElementsByTagName("text", svg).filter((text) =>
		[text, text.parent].some((node) => node && isTag(node) && classesOf(node).includes(className)),
	);
}

/** How many labels a bar or line chart has on an axis where they overprint, or else 0. */
export function crowdedAxisLength(svg: Element): number {
	const axes = DomUtils.findAll(({ attribs }) => /-axis$/.test(attribs.class ?? ""), svg.children);
	const crowded = axes
		.map((axis) => labelsOf(axis, "label").map(boxOf))
		.find((boxes) => boxes.some((box, at) => touches(box, boxes.slice(at + 1, at + 2))));
	return crowded?.length ?? 0;
}

/** Moves the percentages of thin slices along their radius until they are clear of each other. */
export function spreadPercentages(svg: Element): void {
	const kept: Box[] = [];
	for (const label of labelsOf(svg, "slice")) {
		const box = boxOf(label);
		const free = SLICE_DISTANCES.map((share) => ({
			...box,
			x: box.x * share,
			y: box.y * share,
		})).find((place) => !touches(place, kept));
		if (free) {
			kept.push(free);
			Object.assign(label.attribs, { x: free.x.toFixed(2), y: free.y.toFixed(2) });
		} else DomUtils.removeElement(label);
	}
}
