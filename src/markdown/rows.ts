import type { Steps } from "@/src/utils/steps";
import type { MarkdownDocument, ReaderBlock } from "./blocks";
import { cutCode, cutProse, cutTable } from "./cuts";
import type { Definitions } from "./definitions";
import type { BlockElement } from "./elements";
import { inlineText } from "./inline";
import { cellsOf } from "./tables";

const ROWS_PER_STEP = 200;

/** What is drawn at once: an element, or a part of one that is too long for that. */
export interface Row {
	block: ReaderBlock;
	element: BlockElement;
	/** This part of the element: inline Markdown, code, or a table's lines. */
	content: string;
	/** The row that carries the block's controls. */
	startsBlock: boolean;
	startsElement: boolean;
	endsElement: boolean;
}

function partsOf(element: BlockElement): string[] {
	switch (element.kind) {
		case "paragraph":
		case "heading":
			return cutProse(element.text);
		case "code":
			return cutCode(element.code);
		case "table":
			return cutTable(element.table);
		case "diagram":
			return [element.code];
		case "formula":
			return [element.tex];
		case "image":
			return [element.label];
		case "rule":
			return [""];
	}
}

export function* readRows({ blocks }: MarkdownDocument): Steps<Row[]> {
	const rows: Row[] = [];
	for (const block of blocks) {
		const lead = block.elements.find(({ kind }) => kind !== "rule");
		for (const element of block.elements) {
			const parts = partsOf(element);
			parts.forEach((content, index) => {
				const startsElement = index === 0;
				const startsBlock = startsElement && element === lead;
				const endsElement = index === parts.length - 1;
				rows.push({ block, element, content, startsBlock, startsElement, endsElement });
			});
			if (rows.length % ROWS_PER_STEP === 0) yield;
		}
	}
	return rows;
}

/** The text that a row shows. Tabs stand between a table's cells. */
export function rowText({ element, content }: Row, definitions: Definitions): string {
	if (element.kind === "paragraph" || element.kind === "heading")
		return inlineText(content, definitions);
	if (element.kind !== "table") return content;
	const lineText = (line: string): string =>
		cellsOf(element.table, line)
			.map((cell) => inlineText(cell, definitions))
			.join("\t");
	return content.split("\n").map(lineText).join("\n");
}
