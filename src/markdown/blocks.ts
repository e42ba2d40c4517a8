import type { TextRange } from "@/src/types/text-range";
import { finish, type Steps } from "@/src/utils/steps";
import type { Definitions } from "./definitions";
import { type Figure, isProse, type Leaf } from "./elements";
import { splitAtFigures } from "./figures";
import { readLeaves, WINDOW_SIZE } from "./windows";

const LEAVES_PER_STEP = 200;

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
		leaves: Leaf[];
	};

export type Excerpt = TextRange & { leaves: Leaf[] };

export interface MarkdownDocument {
	markdown: string;
	blocks: ReaderBlock[];
	definitions: Definitions;
}

function headingLevelOf(leaf: Leaf): number | null {
	return leaf.kind === "heading" && leaf.containers.length === 0 ? leaf.level : null;
}

const isContent = ({ kind }: Leaf): boolean => kind !== "rule";

/** The first leaf that is more than a rule. */
export function firstContent(leaves: Leaf[]): Leaf | undefined {
	return leaves.find(isContent);
}

/** A block without the rules and link definitions around it. */
export function contentOf({ leaves, start, end }: Excerpt): Excerpt {
	return {
		start: firstContent(leaves)?.start ?? start,
		end: leaves.findLast(isContent)?.end ?? end,
		leaves,
	};
}

function joins(run: Leaf[], leaf: Leaf): boolean {
	if (leaf.kind === "rule") return true;
	const lead = firstContent(run);
	return !lead || (isProse(lead) && isProse(leaf) && headingLevelOf(leaf) === null);
}

function blockOf(leaves: Leaf[], range: TextRange, markdown: string): ReaderBlock {
	const lead = firstContent(leaves);
	const { start: from, end } = contentOf({ ...range, leaves });
	const source = markdown.slice(from, end).trimEnd();
	const startsMidLine = from > 0 && markdown[from - 1] !== "\n";
	const own: Figure | Prose =
		lead && !isProse(lead)
			? lead
			: { kind: "prose", headingLevel: lead ? headingLevelOf(lead) : null };
	return { ...own, ...range, source: startsMidLine ? source.trimStart() : source, leaves };
}

/** Parses in short steps, so that a long text can be read between frames. */
export function* readDocument(markdown: string, windowSize = WINDOW_SIZE): Steps<MarkdownDocument> {
	const { leaves, definitions } = yield* readLeaves(markdown, windowSize);
	const blocks: ReaderBlock[] = [];
	let run: Leaf[] = [];
	let start = 0;
	let count = 0;
	for (const whole of leaves) {
		for (const leaf of yield* splitAtFigures(whole, markdown, definitions)) {
			if (!joins(run, leaf)) {
				blocks.push(blockOf(run, { start, end: leaf.start }, markdown));
				run = [];
				start = leaf.start;
			}
			run.push(leaf);
		}
		if (++count % LEAVES_PER_STEP === 0) yield;
	}
	if (markdown) blocks.push(blockOf(run, { start, end: markdown.length }, markdown));
	return { markdown, blocks, definitions };
}

export function splitBlocks(markdown: string): MarkdownDocument {
	return finish(readDocument(markdown));
}
