import { type Mermaid, MermaidError } from "@mermaid-js/mermaid-base";
import type { Element } from "domhandler";
import { OwnerError } from "@/src/utils/errors";
import { yieldToScreen } from "@/src/utils/pause";
import type { Drawing } from "../drawing/drawing";
import { MAX_DIAGRAM_LENGTH } from "../drawing/drawing";
import { parseSvg, readShapes } from "../drawing/read-svg";
import { keepReadable } from "./contrast";
import { crowdedAxisLength, spreadPercentages } from "./crowding";
import { startEngine } from "./engine";
import { forPhones, lowerToBaseline, sinkBlendedLinks } from "./for-phones";
import { stackedIfGantt } from "./gantt";
import { configFor, type DiagramLook, turnedToFit } from "./look";
import { fromAscii } from "./repair/line";
import { repairDiagram } from "./repair/repair";

/** Native code takes the first name only. Android maps it to its own sans-serif. */
const FONT = "Arial, Helvetica, sans-serif";

let engine: Promise<Mermaid> | undefined;

function reasonFor({ code, line, shortMessage }: MermaidError): string {
	if (code === "UNSUPPORTED_DIAGRAM")
		return "Its first line names no diagram type that the app draws.";
	if (code === "LIMIT") return "It has too many parts to lay out.";
	return `Line ${line}: ${shortMessage}`;
}

async function layOut(
	mermaid: Mermaid,
	text: string,
	look: DiagramLook,
	crowdedLabels = 0,
): Promise<Element> {
	const options = { availableWidth: look.width, config: configFor(look, crowdedLabels) };
	// Unlike `render`, this pair needs no id and gives each diagram's gradients their own.
	await mermaid.prepare(text, options);
	await yieldToScreen();
	const { svg } = mermaid.renderSync(text, options);
	await yieldToScreen();
	return parseSvg(fromAscii(svg));
}

/** Draws Mermaid source, or throws an `OwnerError` that says why it cannot. */
export async function drawDiagram(source: string, look: DiagramLook): Promise<Drawing> {
	if (source.length > MAX_DIAGRAM_LENGTH)
		throw new OwnerError("It is longer than 50,000 characters.");
	engine ??= startEngine();
	const mermaid = await engine;
	try {
		const text = turnedToFit(await repairDiagram(mermaid, source), look);
		let svg = await layOut(mermaid, text, look);
		const axisLength = crowdedAxisLength(svg);
		if (axisLength > 0) svg = await layOut(mermaid, text, look, axisLength);
		svg = stackedIfGantt(svg, look.width, look.dark ? "white" : "black");
		spreadPercentages(svg);
		sinkBlendedLinks(svg);
		lowerToBaseline(svg);
		keepReadable(svg, look.page);
		await yieldToScreen();
		const {
			viewBox = "",
			fill = "black",
			"font-size": size = "14",
			"stroke-width": line = "1",
		} = svg.attribs;
		const [, , width = 0, height = 0] = viewBox.split(" ").map(Number);
		const root = readShapes(svg, FONT, { fill, "font-size": size, "stroke-width": line });
		return { width, height, viewBox, root: forPhones(root) };
	} catch (error) {
		throw error instanceof MermaidError ? new OwnerError(reasonFor(error)) : error;
	}
}
