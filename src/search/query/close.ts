import type { Sql } from "@/src/device/db/contract";
import { entryOf, entrySql, sectionId } from "../index/tables";
import { openVocabulary, readUses } from "../index/vocabulary";
import { MARKERS } from "../text/tokens";
import { type Filters, filterSql, type Ranked, readMatching } from "./exact";
import { type Keyword, readKeywords } from "./keywords";
import type { Language } from "./language";
import { type Query, termOf } from "./parse";

/** BM25's usual constants, and the length of a usual answer. */
const K1 = 1.2;
const B = 0.75;
const USUAL_LENGTH = 2500;
const LABEL_WEIGHT = 2;

const MOST_CANDIDATES = 300;

/** How often a section uses a keyword, and the weight of its best spelling there. */
interface Use {
	count: number;
	weight: number;
}

async function readSectionsWith(sql: Sql, { spellings, match }: Keyword): Promise<Uses> {
	const tokens = [...spellings].flatMap(([text, weight]) => {
		const token = match === "run" && [...text].length === 1 ? MARKERS.start + text : text;
		return [
			{ token, weight, count: weight },
			{ token: MARKERS.label + token, weight, count: weight * LABEL_WEIGHT },
		];
	});
	const lists = await readUses(
		sql,
		tokens.map(({ token }) => token),
	);
	const uses = new Map<number, Use>();
	for (const [at, { count, weight }] of tokens.entries()) {
		for (const section of lists[at] ?? []) {
			const use = uses.get(section);
			if (use) {
				use.count += count;
				use.weight = Math.max(use.weight, weight);
			} else uses.set(section, { count, weight });
		}
	}
	return uses;
}

type Uses = Map<number, Use>;

/** BM25, raised with the number of keywords that the section has. */
function scorer(keywords: Uses[], total: number): (section: number, length: number) => number {
	const weighted = keywords.map((uses) => {
		const rarity = Math.log(1 + (Math.max(0, total - uses.size) + 0.5) / (uses.size + 0.5));
		return { uses, rarity };
	});
	return (section, length) => {
		const damping = K1 * (1 - B + (B * length) / USUAL_LENGTH);
		let score = 0;
		let share = 0;
		for (const { uses, rarity } of weighted) {
			const use = uses.get(section);
			if (!use) continue;
			score += (rarity * use.count) / (use.count + damping);
			share += use.weight;
		}
		// One word of four is enough, and two of sixteen. A guess at a spelling counts for less than one.
		return share >= Math.sqrt(keywords.length) / 2 ? score * Math.sqrt(share) : 0;
	};
}

function bestFirst(scored: { section: number; score: number }[]): number[] {
	return scored
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score || b.section - a.section)
		.map(({ section }) => section);
}

/** Close matches in order, with a query of the spellings that found them. */
export interface CloseRanking {
	entries: Ranked[];
	query: Query;
	/** By an entry's key, the typed words that it has in no spelling. */
	missing: Map<number, string[]>;
}

/**
 * The entries that have enough of the query's words in some spelling, and are no exact match.
 * FTS5 would score each spelling as a word of its own, so the scores are taken here.
 */
export async function rankClose(
	sql: Sql,
	typed: Query,
	filters: Filters,
	languages: Language[],
): Promise<CloseRanking> {
	await openVocabulary(sql);
	const keywords: (Keyword & { uses: Uses })[] = [];
	for (const keyword of await readKeywords(sql, typed, languages)) {
		keywords.push({ ...keyword, uses: await readSectionsWith(sql, keyword) });
	}
	const [state] = await sql.all<{ entryCount: number }>("SELECT entryCount FROM search_state");
	const scoreOf = scorer(
		keywords.map(({ uses }) => uses),
		state?.entryCount ?? 0,
	);

	const matching = await readMatching(sql, typed, filters);
	const exact = new Set(matching.entries.map(([section]) => entryOf(section)));
	const candidates = [...new Set(keywords.flatMap(({ uses }) => [...uses.keys()]))]
		.filter((section) => !exact.has(entryOf(section)))
		.map((section) => ({ section, score: scoreOf(section, USUAL_LENGTH) }));
	// Only the best have their lengths read.
	const [filter, params] = filterSql("value", filters);
	const best = await sql.all<{ section: number; textLength: number; sectionCount: number }>(
		`SELECT value AS section, textLength, sectionCount FROM json_each(?) CROSS JOIN search_entries
		WHERE search_entries.key = ${entrySql("value")} ${filter} LIMIT ${MOST_CANDIDATES}`,
		[JSON.stringify(bestFirst(candidates)), ...params],
	);

	const missing = new Map<number, string[]>();
	for (const { section, sectionCount } of best) {
		const ids = Array.from({ length: sectionCount }, (_, at) => sectionId(entryOf(section), at));
		const lacked = keywords.filter(
			({ match, uses }) => match === "whole" && !ids.some((id) => uses.has(id)),
		);
		missing.set(
			entryOf(section),
			lacked.map(({ typed }) => typed),
		);
	}
	const scored = best.map(({ section, textLength, sectionCount }) => ({
		section,
		score: scoreOf(section, textLength / sectionCount),
	}));
	return {
		entries: bestFirst(scored).map((section) => [section]),
		query: keywords.map(({ typed, spellings, match }) => ({
			typed,
			spellings: [...spellings.keys()].map((text) => [termOf(text, match)]),
		})),
		missing,
	};
}
