import type { InitializeConfig } from "@mermaid-js/mermaid-base";
import { GANTT_CONFIG } from "./gantt";

export interface DiagramLook {
	dark: boolean;
	/** The colour that the diagram is drawn on. */
	page: string;
	width: number;
}

const NARROW = 600;
const LABEL_PITCH = 24;
/** Black text can be read on each, and neighbours differ in hue and in lightness. */
const SLICES =
	"#5AA9FF #FFB454 #4FC48A #FF8FA3 #F5E663 #B28DFF #8CE8EE #C9976B #D9D9DE #E86FD0 #B5E27A #8C96A8";

/** `crowdedLabels` is how many labels a chart's axis has to make room for. */
export function configFor(
	{ dark, page, width }: DiagramLook,
	crowdedLabels: number,
): InitializeConfig {
	const chartWidth = Math.max(width, 420, (crowdedLabels + 5) * LABEL_PITCH);
	const chart = { width: chartWidth, height: chartWidth * (crowdedLabels > 0 ? 0.9 : 0.75) };
	return {
		theme: dark ? "dark" : "default",
		// Labels cannot be read on Mermaid's own red.
		themeVariables: {
			background: page,
			critBkgColor: dark ? "#BC1F16" : "#FFB3AD",
			...Object.fromEntries(SLICES.split(" ").map((colour, at) => [`pie${at + 1}`, colour])),
			pieSectionTextColor: "#000000",
			pieStrokeColor: "#FFFFFF",
			pieSectionTextSize: "21px",
			pieLegendTextSize: "21px",
			pieTitleTextSize: "26px",
			radar: { graticuleOpacity: 0.1 },
		},
		// The app's theme, font and Gantt layout hold, whatever the diagram asks for.
		secure: ["theme", "themeVariables", "themeCSS", "darkMode", "fontFamily", "look", "gantt"],
		deterministic: true,
		output: { cssVariables: false },
		// Mermaid's own sizes are for a desktop page, and shrink to specks on a phone.
		flowchart: { minNodeWidth: 60, nodeSpacing: 30, rankSpacing: 40, wrappingWidth: 160 },
		sequence: { width: 100, actorMargin: 50, diagramMarginX: 8, mirrorActors: false },
		gantt: { ...GANTT_CONFIG, useWidth: width },
		journey: { width: 120, taskMargin: 12, leftMargin: 90, diagramMarginX: 12 },
		timeline: { padding: 8, leftMargin: 0 },
		pie: { legendPosition: "bottom" },
		packet: { bitWidth: 16 },
		radar: { width: 320, height: 320, marginLeft: 80, marginRight: 80 },

		xyChart: { ...chart, xAxis: { labelRotation: crowdedLabels > 0 ? -45 : 0 } },
		sankey: chart,
		venn: chart,
	};
}

/** A timeline that names no direction runs down a narrow screen, where its labels stay legible. */
export function turnedToFit(source: string, { width }: DiagramLook): string {
	return width < NARROW ? source.replace(/^(\s*timeline) *(?=\n)/, "$1 TD") : source;
}
