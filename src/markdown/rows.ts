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
/** A formula is read in one step, so a longer one keeps its TeX. */
const MAX_FORMULA_LENGTH = 8000;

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

/** Joins the text of each paragraph or cell in a row, with one character between them. */
function joinTexts({ element, content }: Row, textOf: (source: string) => string): string {
	if (element.kind === "paragraph" || element.kind === "heading") return textOf(content);
	if (element.kind !== "table") return content;
	const lineText = (line: string): string => cellsOf(element.table, line).map(textOf).join("\t");
	return content.split("\n").map(lineText).join("\n");
}

/** The text that a row shows. Tabs stand between a table's cells. */
export function rowText(row: Row, definitions: Definitions): string {
	return joinTexts(row, (source) => inlineText(source, definitions));
}

/** What stands for a range of a row's text where nothing can be drawn or crossed out. */
export type Substitute = [start: number, end: number, text: string];
export const FOR_STRUCK = " ";

/** A row's text, with the values of each formula in it and a space for what is struck. */
export function rowTextWithSubstitutes(row: Row, definitions: Definitions): [string, Substitute[]] {
	const { element, content } = row;
	if (element.kind === "formula" && content.length <= MAX_FORMULA_LENGTH) {
		return [content, [[0, content.length, texToText(content)]]];
	}
	const substitutes: Substitute[] = [];
	let next = 0;
	const text = joinTexts(row, (source) => {
		let at = next;
		const struckFrom: number[] = [];
		const part = inlineText(source, definitions, (token, index, tokens) => {
			const written = tokenText(token);
			if (token.type === "s_open") struckFrom.push(at);
			const start = token.type === "s_close" ? (struckFrom.pop() ?? at) : at;
			const shown = start < at ? FOR_STRUCK : readableText(token, index, tokens);
			at += written.length;
			if (shown !== written && struckFrom.length === 0) substitutes.push([start, at, shown]);
			return written;
		});
		next += part.length + 1;
		return part;
	});
	return [text, substitutes];
}

/** What it takes to draw a row. */
export interface RowProps {
	row: Row;
	document: MarkdownDocument;
	/** Offsets into the row's text. */
	marks: Mark[];
}
