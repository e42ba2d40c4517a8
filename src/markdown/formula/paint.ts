import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";
import { classesOf } from "../drawing/read-svg";

/** Readable stand-ins for TeX's colours, by name. `other` serves for any that has none. */
export type Inks = Record<string, string> & { other: string };

/** MathJax leaves the rules of an array to a style sheet. */
export function strokeRules(svg: Element): void {
	const isRule = ({ attribs }: Element): boolean =>
		"data-line" in attribs || "data-frame" in attribs;
	for (const rule of DomUtils.findAll(isRule, svg.children)) {
		Object.assign(rule.attribs, { "stroke-width": "70", fill: "none" });
		if (!classesOf(rule).includes("mjx-solid")) rule.attribs["stroke-dasharray"] = "140";
	}
}

/** Pure blue cannot be read on a dark page, nor white letters on a yellow box. */
export function recolour(svg: Element, inks: Inks): void {
	for (const { attribs } of DomUtils.findAll(({ attribs }) => "fill" in attribs, svg.children)) {
		const name = attribs.fill?.toLowerCase() ?? "";
		if ("data-bgcolor" in attribs) attribs["fill-opacity"] = "0.25";
		else if (name !== "none" && name !== "currentcolor") {
			const ink = (Object.hasOwn(inks, name) && inks[name]) || inks.other;
			Object.assign(attribs, { fill: ink, stroke: ink });
		}
	}
}
