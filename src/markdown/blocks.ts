import type { TextRange } from "@/src/types/text-range";
import { finish, type Steps } from "@/src/utils/steps";
import { findTurns, type Turn } from "./conversation";
import { type Definitions, noDefinitions } from "./definitions";
import { type BlockElement, type Figure, isProse } from "./elements";
import { splitAtFigures } from "./figures";
import { readElements, WINDOW_SIZE } from "./windows";

const ELEMENTS_PER_STEP = 200;

interface Prose {
	kind: "prose";
	/** The level of the heading that the run starts with, if it does. */
	headingLevel: number | null;
}

/** What one Copy and Share pair acts on. The blocks' ranges partition the text. */
export type ReaderBlock = (Figure | Prose) &
	TextRange & {
		/** The block's exact Markdown, without the blank lines, rules and link definitions around it. */
		source: string;
		elements: BlockElement[];
		turn?: Turn;
	};

export type Excerpt = TextRange & { elements: BlockElement[] };

export interface MarkdownDocument {
	markdown: string;
	blocks: ReaderBlock[];
	definitions: Definitions;
	/** Empty unless the text is a chat. */
	turns: Turn[];
}

function headingLevelOf(element: BlockElement): number | null {
	return element.kind === "heading" && element.containers.length === 0 ? element.level : null;
}

const isContent = ({ kind }: BlockElement): boolean => kind !== "rule";

/** The first element that is more than a rule. */
export function firstContent(elements: BlockElement[]): BlockElement | undefined {
	return elements.find(isContent);
}

/** A block without the rules and link definitions around it. */
export function contentOf({ elements, start, end }: Excerpt): Excerpt {
	return {
		start: firstContent(elements)?.start ?? start,
		end: elements.findLast(isContent)?.end ?? end,
		elements,
	};
}

function joins(run: BlockElement[], element: BlockElement): boolean {
	if (element.kind === "rule") return true;
	const lead = firstContent(run);
	return !lead || (isProse(lead) && isProse(element) && headingLevelOf(element) === null);
}

function blockOf(elements: BlockElement[], range: TextRange, markdown: string): ReaderBlock {
	const lead = firstContent(elements);
	const { start: from, end } = contentOf({ ...range, elements });
	const source = markdown.slice(from, end).trimEnd();
	const startsMidLine = from > 0 && markdown[from - 1] !== "\n";
	const own: Figure | Prose =
		lead && !isProse(lead)
			? lead
			: { kind: "prose", headingLevel: lead ? headingLevelOf(lead) : null };
	return { ...own, ...range, source: startsMidLine ? source.trimStart() : source, elements };
}

function* groupElements(
	elements: BlockElement[],
	range: TextRange,
	markdown: string,
	definitions: Definitions,
): Steps<ReaderBlock[]> {
	const blocks: ReaderBlock[] = [];
	let run: BlockElement[] = [];
	let { start } = range;
	let count = 0;
	for (const whole of elements) {
		for (const element of yield* splitAtFigures(whole, markdown, definitions)) {
			if (!joins(run, element)) {
				blocks.push(blockOf(run, { start, end: element.start }, markdown));
				run = [];
				start = element.start;
			}
			run.push(element);
		}
		if (++count % ELEMENTS_PER_STEP === 0) yield;
	}
	if (start < range.end) blocks.push(blockOf(run, { start, end: range.end }, markdown));
	return blocks;
}

function speakerLabel({ start, contentStart: end }: Turn, markdown: string): ReaderBlock {
	const text = markdown
		.slice(start, end)
		.replace(/^[\s#]+/, "")
		.trimEnd();
	return blockOf(
		[{ kind: "paragraph", text, start, end, containers: [] }],
		{ start, end },
		markdown,
	);
}

/** The label that opens a turn of a chat. Its pair acts on the whole turn. */
export function isSpeakerLabel({ turn, start }: ReaderBlock): boolean {
	return turn !== undefined && start < turn.contentStart;
}

/** Parses in short steps, so that a long text can be read between frames. */
export function* readDocument(markdown: string, windowSize = WINDOW_SIZE): Steps<MarkdownDocument> {
	const turns = yield* findTurns(markdown);
	const definitions = noDefinitions();
	// Each turn is parsed by itself, so that no list or table runs on into the next.
	const parts: { turn?: Turn; range: TextRange; elements: BlockElement[] }[] = [];
	for (const turn of [undefined, ...turns]) {
		const range = {
			start: turn?.contentStart ?? 0,
			end: turn?.end ?? turns[0]?.start ?? markdown.length,
		};
		parts.push({
			turn,
			range,
			elements: yield* readElements(markdown, range, definitions, windowSize),
		});
		yield;
	}
	const blocks: ReaderBlock[] = [];
	for (const { turn, range, elements } of parts) {
		const own = yield* groupElements(elements, range, markdown, definitions);
		if (turn && turn.start < turn.contentStart) own.unshift(speakerLabel(turn, markdown));
		for (const block of own) blocks.push(turn ? { ...block, turn } : block);
		yield;
	}
	return { markdown, blocks, definitions, turns };
}

export function splitBlocks(markdown: string): MarkdownDocument {
	return finish(readDocument(markdown));
}
