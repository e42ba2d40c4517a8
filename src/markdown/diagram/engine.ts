import { createMermaid, type Mermaid } from "@mermaid-js/mermaid-base";

/** Mermaid with the diagram types in common use, each loaded when it is first drawn. */
export async function startEngine(): Promise<Mermaid> {
	const mermaid = createMermaid();
	// The limit is on what the owner saved, and repairing makes that longer.
	mermaid.initialize({ maxTextSize: 200_000 });
	await mermaid.registerPlugins([
		{ id: "architecture", loader: () => import("@mermaid-js/diagram-architecture") },
		{ id: "block", loader: () => import("@mermaid-js/diagram-block") },
		{ id: "c4", loader: () => import("@mermaid-js/diagram-c4") },
		{ id: "class", loader: () => import("@mermaid-js/diagram-class") },
		{ id: "er", loader: () => import("@mermaid-js/diagram-er") },
		{ id: "flowchart", loader: () => import("@mermaid-js/diagram-flowchart") },
		{ id: "gantt", loader: () => import("@mermaid-js/diagram-gantt") },
		{ id: "gitGraph", loader: () => import("@mermaid-js/diagram-gitgraph") },
		{ id: "ishikawa", loader: () => import("@mermaid-js/diagram-ishikawa") },
		{ id: "journey", loader: () => import("@mermaid-js/diagram-journey") },
		{ id: "kanban", loader: () => import("@mermaid-js/diagram-kanban") },
		{ id: "mindmap", loader: () => import("@mermaid-js/diagram-mindmap") },
		{ id: "packet", loader: () => import("@mermaid-js/diagram-packet") },
		{ id: "pie", loader: () => import("@mermaid-js/diagram-pie") },
		{ id: "quadrantChart", loader: () => import("@mermaid-js/diagram-quadrant") },
		{ id: "radar", loader: () => import("@mermaid-js/diagram-radar") },
		{ id: "requirement", loader: () => import("@mermaid-js/diagram-requirement") },
		{ id: "sankey", loader: () => import("@mermaid-js/diagram-sankey") },
		{ id: "sequence", loader: () => import("@mermaid-js/diagram-sequence") },
		{ id: "state", loader: () => import("@mermaid-js/diagram-state") },
		{ id: "timeline", loader: () => import("@mermaid-js/diagram-timeline") },
		{ id: "treemap", loader: () => import("@mermaid-js/diagram-treemap") },
		{ id: "treeView", loader: () => import("@mermaid-js/diagram-treeview") },
		{ id: "venn", loader: () => import("@mermaid-js/diagram-venn") },
		{ id: "xychart", loader: () => import("@mermaid-js/diagram-xychart") },
	]);
	return mermaid;
}
