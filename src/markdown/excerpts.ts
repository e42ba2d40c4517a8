import type { Token } from "markdown-it";
import type { TextRange } from "@/src/types/text-range";
import { onceEach } from "@/src/utils/once-each";
import { cutBetweenCharacters, oneLine } from "@/src/utils/text";
import {
	contentOf,
	type Excerpt,
	isSpeakerLabel,
	type MarkdownDocument,
	type ReaderBlock,
} from "./blocks";
import type { Turn } from "./conversation";
import type { BlockElement } from "./elements";
import { inlineTokens, labelText } from "./inline";
import { cellsOf } from "./tables";

const QUESTION_LENGTH = 200;

/** Each footnote, by label. The first of a label wins. */
const footnotesOf = onceEach(({ markdown, blocks }: MarkdownDocument): Map<string, Excerpt> => {
	const notes = new Map<string, Excerpt>();
	let open: Excerpt | undefined;
	for (const element of blocks.flatMap((block) => block.elements)) {
		const [note] = element.containers;
		if (note?.kind !== "footnote") continue;
		if (note.isFirstElement || !open) {
			const start = markdown.lastIndexOf(`[^${note.label}]:`, element.start + 3);
			open = { start, end: element.end, elements: [] };
		}
		if (!notes.has(note.label)) notes.set(note.label, open);
		open.end = element.end;
		open.elements.push(element);
	}
	return notes;
});

/** Only the parser can tell a reference from brackets in code, in a formula or after a backslash. */
function referencesIn(element: BlockElement, { definitions }: MarkdownDocument): Token[] {
	const own = "text" in element ? [element.text] : [];
	const texts =
		"table" in element ? element.table.lines.flatMap((row) => cellsOf(element.table, row)) : own;
	return texts.flatMap((text) => (text.includes("]") ? inlineTokens(text, definitions) : []));
}

/** The link definitions and footnotes that an excerpt refers to but does not hold, as written. */
export function definitionsUsedBy(excerpt: Excerpt, document: MarkdownDocument): string[] {
	const { linkRanges, footnoteNumbers } = document.definitions;
	if (linkRanges.size + footnoteNumbers.size === 0) return [];
	const footnotes = footnotesOf(document);
	// A set visits what is added while it is walked, so a footnote's own links come along.
	const used = new Set<TextRange & { elements?: BlockElement[] }>([excerpt]);
	for (const { elements = [] } of used) {
		for (const { type, meta } of elements.flatMap((element) => referencesIn(element, document))) {
			const found = meta && (type === "footnote_ref" ? footnotes : linkRanges).get(`${meta.label}`);
			if (found && (found.start < excerpt.start || found.start >= excerpt.end)) used.add(found);
		}
	}
	const sources = [...used].slice(1).map(({ start, end }) => document.markdown.slice(start, end));
	const own = document.markdown.slice(excerpt.start, excerpt.end);
	// Each answer of a chat can have a "[1]" of its own.
	const held = new Set(own.match(/^\[[^\]\n]+\]:/gm));
	return sources
		.map((lines) => lines.slice(lines.indexOf("[")).trimEnd())
		.filter((text) => !held.has(text.slice(0, text.indexOf("]") + 2)));
}

/** From a block's heading to the next heading of its rank, or the end of its turn. */
export function sectionOf(block: ReaderBlock, { markdown, blocks }: MarkdownDocument): Excerpt {
	const level = (block.kind === "prose" && block.headingLevel) || 6;
	const rest = blocks.filter(({ start, turn }) => start >= block.start && turn === block.turn);
	const next = rest.findIndex(
		(other, at) => at > 0 && other.kind === "prose" && (other.headingLevel ?? 7) <= level,
	);
	const elements = rest.slice(0, next < 0 ? undefined : next).flatMap((other) => other.elements);
	return {
		start: block.start,
		end: rest[next]?.start ?? block.turn?.end ?? markdown.length,
		elements,
	};
}

/** A turn without its label, and without the rule that an exporter draws under it. */
export function turnContent(turn: Turn, document: MarkdownDocument): Excerpt {
	const elements = elementsByTurn(document).get(turn) ?? [];
	const last = elements.at(-1);
	return { start: turn.contentStart, end: last?.kind === "rule" ? last.start : turn.end, elements };
}

const elementsByTurn = onceEach(({ blocks, turns }: MarkdownDocument) => {
	const byTurn = new Map<Turn | undefined, BlockElement[]>(turns.map((turn) => [turn, []]));
	for (const block of blocks.filter((each) => !isSpeakerLabel(each)))
		for (const element of block.elements) byTurn.get(block.turn)?.push(element);
	return byTurn;
});

/** The start of a question, on one line. */
export function questionText(turn: Turn, document: MarkdownDocument): string {
	const { elements } = turnContent(turn, document);
	const words = elements.flatMap((element) => ("text" in element ? element.text : [])).join("\n");
	const shown = words
		? labelText(cutBetweenCharacters(words, 4 * QUESTION_LENGTH), document.definitions)
		: (elements.find((element) => "code" in element)?.code ?? "");
	return oneLine(cutBetweenCharacters(shown, QUESTION_LENGTH)) || "Question";
}

export function blockAt(offset: number, { blocks }: MarkdownDocument): ReaderBlock | undefined {
	return blocks.findLast(({ start }) => start <= offset);
}

export function startsItem({ containers }: BlockElement): boolean {
	const item = containers.at(-1);
	return item?.isFirstElement === true && /bullet|number|task/.test(item.kind);
}

/** The paragraph at `offset`, or the list item that it starts, taken out of what stands around it. */
export function partAt(offset: number, { blocks }: MarkdownDocument): Excerpt {
	const all = blocks.flatMap((block) => block.elements);
	const at = all.findLastIndex(({ start }) => start <= offset);
	const depth = all[at] && startsItem(all[at]) ? all[at].containers.length - 1 : -1;
	let end = at + 1;
	while (all[end]?.containers[depth]?.isFirstElement === false) end++;
	const elements = all.slice(at, end).map((element) => ({
		...element,
		containers: end - at > 1 ? element.containers.slice(depth) : [],
	}));
	return contentOf({ start: offset, end: offset, elements });
}

export function headingAbove(
	block: ReaderBlock,
	{ blocks, definitions }: MarkdownDocument,
): string {
	const section = blocks.findLast(
		(other) =>
			other.start <= block.start &&
			other.kind === "prose" &&
			other.headingLevel &&
			other.turn === block.turn,
	);
	const heading = section?.elements.find((element) => element.kind === "heading");
	return heading ? labelText(heading.text, definitions) : "";
}
