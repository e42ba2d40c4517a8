import type { Steps } from "@/src/utils/steps";
import { dotBulletsToLists, longDashesToRules } from "./rules/bullets";
import { dropDeadCitations, dropOrnaments, unwrapNames } from "./rules/citations";
import { dropCautions, fenceCodeWidgets } from "./rules/code-widgets";
import { lengthenOuterFences, unglueFenceLines, unglueLabels } from "./rules/fences";
import { restoreFormulaBrackets } from "./rules/formulas";
import {
	dropInvisibles,
	exposeFences,
	plainSpacesAtMarkers,
	unifyLineEndings,
} from "./rules/invisibles";
import { repairPipeTables } from "./rules/pipe-tables";
import { dropFoldedReasoning, dropReasoning } from "./rules/reasoning";
import { tabsToTables } from "./rules/tab-tables";
import { dropTableButtons, joinSpacedRows, splitFlatTables } from "./rules/table-lines";
import { dropTracking } from "./rules/tracking";
import { narrowWideBars } from "./rules/wide-bars";

/** The first rules settle what is code, which the later ones then leave alone. */
const RULES: ((text: string) => string | Steps<string>)[] = [
	unifyLineEndings,
	exposeFences,
	unglueFenceLines,
	lengthenOuterFences,
	unglueLabels,
	fenceCodeWidgets,
	dropCautions,
	dropInvisibles,
	plainSpacesAtMarkers,
	dropReasoning,
	dropFoldedReasoning,
	dropOrnaments,
	unwrapNames,
	dropDeadCitations,
	dropTracking,
	dotBulletsToLists,
	longDashesToRules,
	restoreFormulaBrackets,
	tabsToTables,
	narrowWideBars,
	splitFlatTables,
	joinSpacedRows,
	repairPipeTables,
	dropTableButtons,
];

const MOST_ROUNDS = 6;

/**
 * Turns pasted text into sound Markdown. One rule can uncover work for another, so they run until
 * nothing changes, which also makes cleaning twice the same as cleaning once.
 */
export function* cleanUp(pasted: string): Steps<string> {
	let text = pasted;
	for (let round = 0; round < MOST_ROUNDS; round++) {
		const before = text;
		for (const rule of RULES) {
			const work = rule(text);
			text = typeof work === "string" ? work : yield* work;
			yield;
		}
		if (text === before) return text;
	}
	// Only text built to nest markers inside markers never settles.
	return pasted;
}
