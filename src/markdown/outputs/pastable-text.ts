import type { Definitions } from "../definitions";
import type { Container, Leaf } from "../elements";
import { tableTexts } from "../excerpts";
import { inlineTokens, tokenText } from "../inline";

function markerOf(container: Container, { footnoteNumbers }: Definitions): string {
	switch (container.kind) {
		case "bullet":
			return "• ";
		case "number":
			return `${container.number}. `;
		case "task":
			return container.isDone ? "☑ " : "☐ ";
		case "footnote":
			return `[${footnoteNumbers.get(container.label)}] `;
		case "quote":
			return "";
	}
}

function wordsOf(leaf: Leaf, definitions: Definitions): string {
	switch (leaf.kind) {
		case "paragraph":
		case "heading":
			return inlineTokens(leaf.text, definitions)
				.map((token) => {
					const note =
						token.type === "footnote_ref" &&
						definitions.footnoteNumbers.get(`${token.meta?.label}`);
					return note ? `[${note}]` : tokenText(token);
				})
				.join("");
		case "code":
		case "diagram":
			return leaf.code;
		case "formula":
			return leaf.tex.trim();
		case "image":
			return leaf.label;
		case "table":
			return tableTexts(leaf.table, definitions)
				.map((cells) => cells.join("\t"))
				.join("\n");
		case "rule":
			return "";
	}
}

function isInList(leaf: Leaf | undefined): boolean {
	return leaf?.containers.some(({ kind }) => kind !== "quote") ?? false;
}

/** Text for a place that knows no Markdown. Paragraphs stay apart and lists keep their numbers. */
export function pastableText(leaves: Leaf[], definitions: Definitions): string {
	const shown = leaves.filter(({ kind }) => kind !== "rule");
	return shown
		.map((leaf, index) => {
			const markers = leaf.containers.map((container) => markerOf(container, definitions));
			const indents = markers.map((marker) => " ".repeat(marker.length));
			const lead = leaf.containers.map(
				({ isFirstLeaf }, depth) => (isFirstLeaf ? markers : indents)[depth],
			);
			const gap = isInList(leaf) && isInList(shown[index - 1]) ? "\n" : "\n\n";
			const words = wordsOf(leaf, definitions).replaceAll("\n", `\n${indents.join("")}`);
			return (index > 0 ? gap : "") + lead.join("") + words;
		})
		.join("");
}
