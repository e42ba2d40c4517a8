import { pageOf } from "@/src/markdown/code-lines";
import { isPause, type Steps } from "@/src/utils/steps";
import { keepsWords } from "../guard";
import type { Change, Rule } from "./rule";
import { dotBullets, longDashes } from "./rules/bullets";
import { citedWords, deadCitations, ornaments, spanMarkers, wrappedNames } from "./rules/citations";
import { bareCode, cautions, codeLabels } from "./rules/code-widgets";
import { fenceLabels, gluedLabels, nestedFences } from "./rules/fences";
import { formulaBrackets, formulaHeadings } from "./rules/formulas";
import {
	hiddenFences,
	invisibles,
	lineEndings,
	markerSpaces,
	noBreakLines,
} from "./rules/invisibles";
import { pipeTables } from "./rules/pipe-tables";
import { reasoning, thinkingTags } from "./rules/reasoning";
import { emptyTabRows, tabTables } from "./rules/tab-tables";
import { flatTables, spacedRows, tableButtons } from "./rules/table-lines";
import { tracking } from "./rules/tracking";
import { wideBars } from "./rules/wide-bars";

/** The first rules settle what is code, which the later ones then leave alone. */
const RULES: Rule[] = [
	lineEndings,
	spanMarkers,
	hiddenFences,
	noBreakLines,
	fenceLabels,
	nestedFences,
	gluedLabels,
	codeLabels,
	bareCode,
	cautions,
	invisibles,
	markerSpaces,
	reasoning,
	thinkingTags,
	ornaments,
	wrappedNames,
	citedWords,
	deadCitations,
	tracking,
	dotBullets,
	longDashes,
	formulaHeadings,
	formulaBrackets,
	emptyTabRows,
	tabTables,
	wideBars,
	flatTables,
	spacedRows,
	pipeTables,
	tableButtons,
];

const MOST_ROUNDS = 6;
/** Enough of an edit's neighbours to see them run together, even as "20." and "5" do. */
const CONTEXT_LENGTH = 2;

interface Cleaned {
	markdown: string;
	/** What was done, as in "removed 4 citation marks". */
	summary: string[];
}

/** Makes the changes that lose no word but the rule's clutter, and counts what they did. */
function* applyGuarded(
	text: string,
	changes: Change[],
	{ clutter, summary: [verb] }: Rule,
): Steps<[result: string, count: number]> {
	let [result, left, copied, count, edits] = ["", "", 0, 0, 0];
	for (const change of changes) {
		let [passage, before, at, removed, isKept] = ["", left, copied, 0, true];
		for (const { start, end, text: replacement } of change) {
			if (isPause(edits++)) yield;
			const between = text.slice(at, start);
			before = (before + between.slice(-CONTEXT_LENGTH)).slice(-CONTEXT_LENGTH);
			const after = text.slice(end, end + CONTEXT_LENGTH);
			const pieces = clutter ? text.slice(start, end).split(clutter) : [text.slice(start, end)];
			const wanted = before + pieces.join(" ") + after;
			isKept &&= start >= at && (yield* keepsWords(wanted, before + replacement + after));
			passage += between + replacement;
			before += replacement.slice(-CONTEXT_LENGTH);
			removed += pieces.length - 1;
			at = end;
		}
		if (!isKept) continue;
		[result, left, copied] = [result + passage, before, at];
		count += verb === "removed" ? Math.max(1, removed) : 1;
	}
	return [result + text.slice(copied), count];
}

/**
 * Turns pasted text into sound Markdown. One rule can uncover work for another, so they run until
 * nothing changes, which also makes cleaning twice the same as cleaning once.
 */
export function* cleanUp(pasted: string, rules = RULES): Steps<Cleaned> {
	const counts: Record<string, Record<string, number>> = { removed: {} };
	let page = yield* pageOf(pasted);
	let lastToChange: Rule | undefined;
	for (let round = 0; round < MOST_ROUNDS; round++) {
		for (const rule of rules) {
			const [text, count] = yield* applyGuarded(page.text, yield* rule.find(page), rule);
			if (count === 0 && rule === (lastToChange ?? rules.at(-1))) {
				return { markdown: text, summary: summaryOf(counts) };
			}
			if (count === 0) continue;
			const [verb, noun] = rule.summary;
			counts[verb] = { ...counts[verb], [noun]: (counts[verb]?.[noun] ?? 0) + count };
			lastToChange = rule;
			yield;
			page = yield* pageOf(text);
		}
	}
	// Only text built to nest markers inside markers never settles.
	return { markdown: pasted, summary: [] };
}

function summaryOf(counts: Record<string, Record<string, number>>): string[] {
	return Object.entries(counts).flatMap(([verb, nouns]) => {
		const things = Object.entries(nouns).map(([noun, count]) =>
			noun.startsWith("the ") ? noun : `${count} ${noun}${count > 1 ? "s" : ""}`,
		);
		return things.length > 0 ? `${verb} ${things.join(" and ")}` : [];
	});
}
