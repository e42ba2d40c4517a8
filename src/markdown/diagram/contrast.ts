import {
	composite,
	contrastRatio,
	formatColor,
	mixColors,
	parseColor,
	type Rgba,
} from "@mermaid-js/core/theme";
import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";
import { classesOf } from "../drawing/read-svg";
import { inherited } from "./for-phones";

const BLACK: Rgba = [0, 0, 0, 1];
const WHITE: Rgba = [255, 255, 255, 1];
const TEXT_CONTRAST = 4.5;
const FAINTEST_LINE = 2.5;
const LINE_CONTRAST = 7;
/** Leaves room for coloured lines and labels on a panel. */
const PANEL_CONTRAST = 12;

/** Mermaid's groups whose first shape lies behind their text; a panel also lies behind others. */
const PANELS = ["cluster", "statediagram-cluster", "box", "rects"];
const LABELLED = [...PANELS, "node", "edgeLabel"];

function inkFor(backdrop: Rgba): Rgba {
	return contrastRatio(BLACK, backdrop) > contrastRatio(WHITE, backdrop) ? BLACK : WHITE;
}

/** Mixes `colour` towards `goal` only as far as it takes to stand out from `other`. */
function setApart(colour: Rgba, goal: Rgba, other: Rgba, ratio: number): string {
	for (let share = 0; share < 1; share += 0.05) {
		const mixed = mixColors(goal, colour, share);
		if (contrastRatio(mixed, other) >= ratio) return formatColor(mixed);
	}
	return formatColor(goal);
}

function paintOf(element: Element, name: "fill" | "stroke", behind: Rgba): Rgba | undefined {
	const colour = parseColor(inherited(element, name) ?? "");
	if (!colour) return undefined;
	const alpha = colour[3] * Number(inherited(element, `${name}-opacity`) ?? 1);
	return composite([colour[0], colour[1], colour[2], alpha], behind);
}

function mutePanel(group: Element, page: Rgba): void {
	for (const panel of DomUtils.getElementsByTagName("rect", group.children, false)) {
		const fill = paintOf(panel, "fill", page);
		if (!fill || contrastRatio(fill, inkFor(page)) >= PANEL_CONTRAST) continue;
		panel.attribs.fill = setApart(fill, page, inkFor(page), PANEL_CONTRAST);
		delete panel.attribs["fill-opacity"];
	}
}

function inkLabels(group: Element, page: Rgba): void {
	const shapes = DomUtils.findAll(
		({ name }) => /^(rect|path|circle|ellipse|polygon)$/.test(name),
		group.children,
	);
	const backdrop = shapes.map((shape) => paintOf(shape, "fill", page)).find(Boolean) ?? page;
	for (const text of DomUtils.findAll(({ name }) => /^(text|tspan)$/.test(name), group.children)) {
		const fill = paintOf(text, "fill", backdrop) ?? BLACK;
		if (contrastRatio(fill, backdrop) < TEXT_CONTRAST)
			text.attribs.fill = formatColor(inkFor(backdrop));
	}
}

function inkEdge(group: Element, page: Rgba): void {
	for (const part of DomUtils.getElementsByTagName("path", group)) {
		const name = inherited(part, "stroke") === "none" ? "fill" : "stroke";
		const colour = paintOf(part, name, page);
		// A transparent edge only holds the layout together.
		const isHidden = parseColor(inherited(part, name) ?? "")?.[3] === 0;
		if (!colour || isHidden || contrastRatio(colour, page) >= FAINTEST_LINE) continue;
		part.attribs[name] = setApart(colour, inkFor(page), page, LINE_CONTRAST);
	}
}

/** A diagram's own colours were chosen for a white page. This keeps them readable on ours. */
export function keepReadable(svg: Element, pageColour: string): void {
	const page = parseColor(pageColour) ?? WHITE;
	for (const group of DomUtils.getElementsByTagName("g", svg)) {
		const classes = classesOf(group);
		if (PANELS.some((name) => classes.includes(name))) mutePanel(group, page);
		if (LABELLED.some((name) => classes.includes(name))) inkLabels(group, page);
		if (classes.includes("edge")) inkEdge(group, page);
	}
}
