import { type InitializeConfig, type Mermaid, MermaidError } from "@mermaid-js/mermaid-base";
import { OwnerError } from "@/src/utils/errors";
import type { Drawing } from "../drawing/drawing";
import { parseSvg, readShapes } from "../drawing/read-svg";
import { keepReadable } from "./contrast";
import { startEngine } from "./engine";
import { forPhones, lowerToBaseline } from "./for-phones";
import { keepAllText, repairSlips, tidySource } from "./slips";

export interface DiagramLook {
	dark: boolean;
	/** The colour that the diagram is drawn on. */
	page: string;
	width: number;
}

const MAX_LENGTH = 50_000;
const MAX_REPAIR_ROUNDS = 20;
/** Native code takes the first name only. Android maps it to its own sans-serif. */
const FONT = "Arial, Helvetica, sans-serif";

let engine: Promise<Mermaid> | undefined;

function configFor({ dark, page, width }: DiagramLook): InitializeConfig {
	const chartWidth = Math.max(width, 420);
	return {
		theme: dark ? "dark" : "default",
		themeVariables: { background: page },
		// The app's theme and font hold, whatever the diagram asks for.
		secure: ["theme", "themeVariables", "themeCSS", "darkMode", "fontFamily", "look"],
		deterministic: true,
		output: { cssVariables: false },
		// Mermaid's own sizes are for a desktop page, and shrink to specks on a phone.
		flowchart: { minNodeWidth: 60, nodeSpacing: 30, rankSpacing: 40, wrappingWidth: 160 },
		sequence: { width: 90, height: 40, actorMargin: 24, diagramMarginX: 8, mirrorActors: false },
		gantt: { useWidth: Math.max(width, 560) },
		pie: { legendPosition: "bottom" },
		xyChart: { width: chartWidth, height: chartWidth * 0.75 },
		sankey: { width: chartWidth, height: chartWidth * 0.75 },
		radar: { width: 320, height: 320 },
	};
}

/** The source as Mermaid can read it. When no repair helps, the first fault is the one reported. */
async function readable(mermaid: Mermaid, original: string): Promise<string> {
	const tidied = tidySource(original);
	const type = mermaid.detectType(tidied);
	let source = keepAllText(tidied, type);
	let fault: unknown;
	for (let round = 0; round < MAX_REPAIR_ROUNDS; round++) {
		try {
			await mermaid.parse(source);
			return source;
		} catch (error) {
			if (!(error instanceof MermaidError)) throw error;
			fault = error;
			const offsets = error.diagnostics.map(({ range }) => range.start);
			const isUnclosed = /^Unclosed.*Add `end`/.test(error.shortMessage);
			const repaired = isUnclosed ? `${source}\nend` : repairSlips(source, type, offsets);
			if (repaired === source) break;
			source = repaired;
		}
	}
	throw fault;
}

function reasonFor({ code, line, shortMessage }: MermaidError): string {
	if (code === "UNSUPPORTED_DIAGRAM")
		return "Its first line names no diagram type that the app draws.";
	if (code === "LIMIT") return "It has too many parts to lay out.";
	return `Line ${line}: ${shortMessage}`;
}

/** Draws Mermaid source, or throws an `OwnerError` that says why it cannot. */
export async function drawDiagram(source: string, look: DiagramLook): Promise<Drawing> {
	if (source.length > MAX_LENGTH) throw new OwnerError("It is longer than 50,000 characters.");
	engine ??= startEngine();
	const mermaid = await engine;
	try {
		const { svg: markup } = await mermaid.render("diagram", await readable(mermaid, source), {
			availableWidth: look.width,
			config: configFor(look),
		});
		const svg = parseSvg(markup);
		lowerToBaseline(svg);
		keepReadable(svg, look.page);
		const {
			viewBox = "",
			fill = "black",
			"font-size": size = "14",
			"stroke-width": line = "1",
		} = svg.attribs;
		const [, , width = 0, height = 0] = viewBox.split(" ").map(Number);
		const root = readShapes(svg, {
			fill,
			"font-family": FONT,
			"font-size": size,
			"stroke-width": line,
		});
		return { width, height, viewBox, root: forPhones(root) };
	} catch (error) {
		throw error instanceof MermaidError ? new OwnerError(reasonFor(error)) : error;
	}
}
