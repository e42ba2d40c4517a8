import type { InitializeConfig } from "@mermaid-js/mermaid-base";

export interface DiagramLook {
	dark: boolean;
	/** The colour that the diagram is drawn on. */
	page: string;
	width: number;
}

const NARROW = 600;

export function configFor({ dark, page, width }: DiagramLook): InitializeConfig {
	const chart = { width: Math.max(width, 420), height: Math.max(width, 420) * 0.75 };
	return {
		theme: dark ? "dark" : "default",
		// Labels cannot be read on Mermaid's own red.
		themeVariables: {
			background: page,
			critBkgColor: dark ? "#BC1F16" : "#FFB3AD",
			radar: { graticuleOpacity: 0.1 },
		},
		// The app's theme and font hold, whatever the diagram asks for.
		secure: ["theme", "themeVariables", "themeCSS", "darkMode", "fontFamily", "look"],
		deterministic: true,
		output: { cssVariables: false },
		// Mermaid's own sizes are for a desktop page, and shrink to specks on a phone.
		flowchart: { minNodeWidth: 60, nodeSpacing: 30, rankSpacing: 40, wrappingWidth: 160 },
		sequence: { width: 100, actorMargin: 50, diagramMarginX: 8, mirrorActors: false },
		gantt: { useWidth: Math.max(width, 560) },
		journey: { width: 120, taskMargin: 12, leftMargin: 90, diagramMarginX: 12 },
		timeline: { padding: 8, leftMargin: 0 },
		pie: { legendPosition: "bottom" },
		packet: { bitWidth: 16 },
		radar: { width: 320, height: 320, marginLeft: 80, marginRight: 80 },

		xyChart: chart,
		sankey: chart,
		venn: chart,
	};
}

/** A timeline that names no direction runs down a narrow screen, where its labels stay legible. */
export function turnedToFit(source: string, { width }: DiagramLook): string {
	return width < NARROW ? source.replace(/^(\s*timeline) *(?=\n)/, "$1 TD") : source;
}
