import { finish, isPause, type Steps } from "@/src/utils/steps";
import type { MarkdownDocument, ReaderBlock } from "./blocks";
import { cutCode, cutProse, cutTable } from "./cuts";
import type { Definitions } from "./definitions";
import { sharesDirection, startsFromRight } from "./direction";
import type { BlockElement } from "./elements";
import { texToText } from "./formula/text";
import { inlineText, readableText, tokenText } from "./inline";
import type { Mark } from "./marks";
import { cellsOf } from "./tables";

/** The rest of a longer note is read where it is written. */
const MAX_FOOTNOTE_ROWS = 50;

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
	/** The rows of one list or quote all run the same way. */
	isFromRight: boolean;
}

function partsOf(element: BlockElement): Iterable<string> {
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

export function* readRows({ blocks }: Pick<MarkdownDocument, "blocks">): Steps<Row[]> {
	const elements: BlockElement[] = [];
	for (const block of blocks) {
		for (const element of block.elements) if (isPause(elements.push(element))) yield;
	}
	const rows: Row[] = [];
	let at = 0;
	let isFromRight = false;
	for (const block of blocks) {
		const lead = block.elements.find(({ kind }) => kind !== "rule");
		for (const element of block.elements) {
			if (!sharesDirection(elements[at - 1], element)) isFromRight = startsFromRight(elements, at);
			let last: Row | undefined;
			for (const content of partsOf(element)) {
				if (last) yield;
				const startsElement: boolean = !last;
				const startsBlock = startsElement && element === lead;
				last = {
					block,
					element,
					content,
					startsBlock,
					startsElement,
					endsElement: false,
					isFromRight,
				};
				rows.push(last);
			}
			if (last) last.endsElement = true;
			if (isPause(at++)) yield;
		}
	}
	return rows;
}

/** A footnote's content, as a text of its own would show it. */
export function footnoteRows(label: string, document: MarkdownDocument): Row[] {
	const blocks = document.blocks.flatMap((block) => {
		const elements = block.elements
			.filter(({ containers: [note] }) => note?.kind === "footnote" && note.label === label)
			.map((element) => ({ ...element, containers: element.containers.slice(1) }));
		return elements.length > 0 ? { ...block, elements } : [];
	});
	return finish(readRows({ blocks })).slice(0, MAX_FOOTNOTE_ROWS);
}

/** The text that a row shows. Tabs stand between a table's cells. */
export function rowText(
	{ element, content }: Row,
	definitions: Definitions,
	textOf = tokenText,
): string {
	if (element.kind === "paragraph" || element.kind === "heading")
		return inlineText(content, definitions, textOf);
	if (element.kind !== "table") return content;
	const lineText = (line: string): string =>
		cellsOf(element.table, line)
			.map((cell) => inlineText(cell, definitions, textOf))
			.join("\t");
	return content.split("\n").map(lineText).join("\n");
}

/** What stands for a range of a row's text where nothing can be drawn or crossed out. */
export type Substitute = [start: number, end: number, text: string];

/** A row's text, with the values of each formula in it and nothing for what is struck. */
export function rowTextWithSubstitutes(row: Row, definitions: Definitions): [string, Substitute[]] {
	const { element, content } = row;
	if (element.kind === "formula") return [content, [[0, content.length, texToText(content)]]];
	const parts: [written: string, shown: string][] = [];
	let struck = 0;
	const text = rowText(row, definitions, (token) => {
		const written = tokenText(token);
		if (token.tag === "s") struck += token.nesting;
		parts.push([written, struck > 0 ? "" : readableText(token)]);
		return written;
	});
	const substitutes: Substitute[] = [];
	let end = 0;
	for (const [written, shown] of parts) {
		end = text.indexOf(written, end) + written.length;
		if (shown !== written) substitutes.push([end - written.length, end, shown]);
	}
	return [text, substitutes];
}

/** What it takes to draw a row. */
export interface RowProps {
	row: Row;
	document: MarkdownDocument;
	/** Offsets into the row's text. */
	marks: Mark[];
}
