import { escapeUTF8 } from "entities";
import type { Drawing, Shape } from "./drawing";

function markupOf(node: Shape | string): string {
	if (typeof node === "string") return escapeUTF8(node);
	const attributes = Object.entries(node.attributes)
		.map(([name, value]) => ` ${name}="${escapeUTF8(value)}"`)
		.join("");
	return `<${node.tag}${attributes}>${node.children.map(markupOf).join("")}</${node.tag}>`;
}

/** A file of its own that draws dark ink on white wherever it is opened, and loads nothing. */
export function svgFile({ width, height, viewBox, root }: Drawing): string {
	const [x, y, boxWidth, boxHeight] = viewBox.split(" ");
	return [
		`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" color="black">`,
		`<rect x="${x}" y="${y}" width="${boxWidth}" height="${boxHeight}" fill="white"/>`,
		markupOf(root),
		"</svg>\n",
	].join("");
}
