import type { Token } from "markdown-it";
import { canOpen } from "../addresses";
import type { Definitions } from "../definitions";
import type { BlockElement, Container } from "../elements";
import { texToText } from "../formula/text";
import { inlineTokens, readableText } from "../inline";
import { cellsOf, type Table } from "../tables";

export function markerOf(container: Container, { footnoteNumbers }: Definitions): string {
	switch (container.kind) {
		case "bullet":
			return "• ";
		case "number":
			return `${container.number}. `;
		case "task":
			return (
				(container.number === undefined ? "" : `${container.number}. `) +
				(container.isDone ? "☑ " : "☐ ")
			);
		case "footnote":
			return `[${footnoteNumbers.get(container.label)}] `;
		case "quote":
			return "";
	}
}

export function footnoteMark({ meta }: Token, { footnoteNumbers }: Definitions): string {
	return `[${footnoteNumbers.get(`${meta?.label}`)}]`;
}

function withAddress(words: string, address: string): string {
	const bare = (text: string): string => text.replace(/^(?:https?:\/\/|mailto:)|\/$/gi, "");
	if (!canOpen(address) || bare(words) === bare(address)) return words;
	const shown = address.replace(/^mailto:/i, "");
	return words ? `${words} (${shown})` : shown;
}

/**
 * Drops the markup, but not what it means: struck words stay marked, a link keeps its address, and
 * a formula its values.
 */
function inlineWords(source: string, definitions: Definitions): string {
	let text = "";
	const links: { before: string; address: string }[] = [];
	const tokens = inlineTokens(source, definitions);
	for (const [at, token] of tokens.entries()) {
		const link = token.type === "link_close" && links.pop();
		if (link) text = link.before + withAddress(text, link.address);
		else if (token.type === "link_open") {
			links.push({ before: text, address: String(token.attrGet("href")) });
			text = "";
		} else if (token.type === "footnote_ref") text += footnoteMark(token, definitions);
		else text += token.tag === "s" ? "~~" : readableText(token, at, tokens);
	}
	return text;
}

/** A table's cells as plain text, the header first. */
export function tableTexts(table: Table, definitions: Definitions): string[][] {
	return table.lines.map((line) =>
		cellsOf(table, line).map((cell) => inlineWords(cell, definitions)),
	);
}

function wordsOf(element: BlockElement, definitions: Definitions): string {
	switch (element.kind) {
		case "paragraph":
		case "heading":
			return inlineWords(element.text, definitions);
		case "code":
		case "diagram":
			return element.code;
		case "formula":
			return texToText(element.tex) + (element.punctuation ?? "");
		case "image":
			return withAddress(element.label, element.address);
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
