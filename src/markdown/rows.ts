import type { Steps } from "@/src/utils/steps";
import type { MarkdownDocument, ReaderBlock } from "./blocks";
import { cutCode, cutProse, cutTable } from "./cuts";
import type { Definitions } from "./definitions";
import type { Leaf } from "./elements";
import { inlineText } from "./inline";
import { cellsOf } from "./tables";

const ROWS_PER_STEP = 200;

/** What is drawn at once: a leaf, or a part of one that is too long for that. */
export interface Row {
	block: ReaderBlock;
	leaf: Leaf;
	/** This part of the leaf: inline Markdown, code, or a table's lines. */
	content: string;
	/** The row that carries the block's controls. */
	startsBlock: boolean;
	startsLeaf: boolean;
	endsLeaf: boolean;
}

function partsOf(leaf: Leaf): string[] {
	switch (leaf.kind) {
		case "paragraph":
		case "heading":
			return cutProse(leaf.text);
		case "code":
			return cutCode(leaf.code);
		case "table":
			return cutTable(leaf.table);
		case "diagram":
			return [leaf.code];
		case "formula":
			return [leaf.tex];
		case "image":
			return [leaf.label];
		case "rule":
			return [""];
	}
}

export function* readRows({ blocks }: MarkdownDocument): Steps<Row[]> {
	const rows: Row[] = [];
	for (const block of blocks) {
		const lead = block.leaves.find(({ kind }) => kind !== "rule");
		for (const leaf of block.leaves) {
			const parts = partsOf(leaf);
			parts.forEach((content, index) => {
				const startsLeaf = index === 0;
				const startsBlock = startsLeaf && leaf === lead;
				const endsLeaf = index === parts.length - 1;
				rows.push({ block, leaf, content, startsBlock, startsLeaf, endsLeaf });
			});
			if (rows.length % ROWS_PER_STEP === 0) yield;
		}
	}
	return rows;
}

/** The text that a row shows. Tabs stand between a table's cells. */
export function rowText({ leaf, content }: Row, definitions: Definitions): string {
	if (leaf.kind === "paragraph" || leaf.kind === "heading") return inlineText(content, definitions);
	if (leaf.kind !== "table") return content;
	const lineText = (line: string): string =>
		cellsOf(leaf.table, line)
			.map((cell) => inlineText(cell, definitions))
			.join("\t");
	return content.split("\n").map(lineText).join("\n");
}
