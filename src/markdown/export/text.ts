import type { Definitions } from "../definitions";
import type { BlockElement, Container } from "../elements";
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

function wordsOf(element: BlockElement, definitions: Definitions): string {
	switch (element.kind) {
		case "paragraph":
		case "heading":
			return inlineTokens(element.text, definitions)
				.map((token) => {
					const note =
						token.type === "footnote_ref" &&
						definitions.footnoteNumbers.get(`${token.meta?.label}`);
					return note ? `[${note}]` : tokenText(token);
				})
				.join("");
		case "code":
		case "diagram":
			return element.code;
		case "formula":
			return element.tex.trim();
		case "image":
			return element.label;
		case "table":
			return tableTexts(element.table, definitions)
				.map((cells) => cells.join("\t"))
				.join("\n");
		case "rule":
			return "";
	}
}

function isInList(element: BlockElement | undefined): boolean {
	return element?.containers.some(({ kind }) => kind !== "quote") ?? false;
}

/** Text for a place that knows no Markdown. Paragraphs stay apart and lists keep their numbers. */
export function toPlainText(elements: BlockElement[], definitions: Definitions): string {
	const shown = elements.filter(({ kind }) => kind !== "rule");
	return shown
		.map((element, index) => {
			const markers = element.containers.map((container) => markerOf(container, definitions));
			const indents = markers.map((marker) => " ".repeat(marker.length));
			const lead = element.containers.map(
				({ isFirstElement }, depth) => (isFirstElement ? markers : indents)[depth],
			);
			const gap = isInList(element) && isInList(shown[index - 1]) ? "\n" : "\n\n";
			const words = wordsOf(element, definitions).replaceAll("\n", `\n${indents.join("")}`);
			return (index > 0 ? gap : "") + lead.join("") + words;
		})
		.join("");
}
