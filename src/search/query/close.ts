import type { Sql } from "@/src/device/db/contract";
import { type Filters, filterSql, listMatches } from "../index/read";
import { entryOf, entrySql, sectionId } from "../index/tables";
import { readUses } from "../index/vocabulary";
import { MARKERS } from "../text/tokens";
import type { Ranked } from "./exact";
import { asWord } from "./expression";
import { type Keyword, readKeywords } from "./keywords";
import type { Language } from "./language";
import { type Query, termOf } from "./parse";

/** BM25's usual constants, and the length of a usual answer. */
const K1 = 1.2;
const B = 0.75;
const USUAL_LENGTH = 2500;
const LABEL_WEIGHT = 2;

const MOST_CANDIDATES = 300;

/** A number for each section that has any keyword, as arrays are far quicker than a map a keyword. */
type Slots = Map<number, number>;

/** By slot, how often a section uses a keyword, and the weight of its best spelling there. */
interface Uses {
	counts: Float64Array;
	weights: Float64Array;
	sectionCount: number;
}

async function readSectionsWith(
	sql: Sql,
	{ typed, spellings, phrases, match }: Keyword,
	slots: Slots,
): Promise<Uses> {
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
	if (phrases.length > 0) {
		tokens.push({ token: typed, weight: 1, count: 1 });
		lists.push(await listMatches(sql, asWord({ typed, spellings: phrases })));
	}
	const counts = new Float64Array(lists.reduce((most, { length }) => most + length, slots.size));
	const weights = new Float64Array(counts.length);
	let sectionCount = 0;
	for (const [at, { count, weight }] of tokens.entries()) {
		const list = lists[at] ?? [];
		for (let from = 0, to = 0; from < list.length; from = to) {
			const section = list[from] ?? 0;
			while (to < list.length && list[to] === section) to++;
			const slot = slots.get(section) ?? slots.set(section, slots.size).size - 1;
			if (!counts[slot]) sectionCount++;
			counts[slot] = (counts[slot] ?? 0) + count * (to - from);
			weights[slot] = Math.max(weights[slot] ?? 0, weight);
		}
	}
	return { counts, weights, sectionCount };
}

/**
 * BM25, raised with the number of keywords that the section has. It is rounded, so that the last
 * bit of a logarithm, in which engines differ, breaks no tie.
 */
function scorer(keywords: Uses[], total: number): (slot: number, length: number) => number {
	const weighted = keywords.map(({ counts, weights, sectionCount }) => {
		const rarity = Math.log(1 + (Math.max(0, total - sectionCount) + 0.5) / (sectionCount + 0.5));
		return { counts, weights, rarity };
	});
	return (slot, length) => {
		const damping = K1 * (1 - B + (B * length) / USUAL_LENGTH);
		let score = 0;
		let share = 0;
		for (const { counts, weights, rarity } of weighted) {
			const count = counts[slot];
			if (!count) continue;
			score += (rarity * count) / (count + damping);
			share += weights[slot] ?? 0;
		}
		// One word of four is enough, and two of sixteen. A guess at a spelling counts for less than one.
		return share >= Math.sqrt(keywords.length) / 2 ? Math.fround(score * Math.sqrt(share)) : 0;
	};
}

interface Scored {
	section: number;
	score: number;
}

function bestFirst(scored: Scored[]): number[] {
	return scored
		.sort((a, b) => b.score - a.score || b.section - a.section)
		.map(({ section }) => section);
}

/** Close matches in order, with a query of the spellings that found them. */
export interface CloseRanking {
	entries: Ranked[];
	query: Query;
	/** By an entry's key, the typed words for which it has no token. */
	missing(key: number): string[];
}

/**
 * The entries that have enough of the query's words in some spelling, and are no exact match.
 * FTS5 would score each spelling as a word of its own, so the scores are taken here.
 */
export async function rankClose(
	sql: Sql,
	typed: Query,
	exactKeys: number[],
	filters: Filters,
	languages: Language[],
): Promise<CloseRanking> {
	const slots: Slots = new Map();
	const keywords: (Keyword & { uses: Uses })[] = [];
	for (const keyword of await readKeywords(sql, typed, languages)) {
		keywords.push({ ...keyword, uses: await readSectionsWith(sql, keyword, slots) });
	}
	const [state] = await sql.all<{ entryCount: number }>("SELECT entryCount FROM search_state");
	const scoreOf = scorer(
		keywords.map(({ uses }) => uses),
		state?.entryCount ?? 0,
	);

	const exact = new Set(exactKeys);
	const [filter, params] = filterSql("value", filters);
	const sections = [...slots.keys()];
	const scores = new Float64Array(sections).map((section, slot) =>
		exact.has(entryOf(section)) ? 0 : scoreOf(slot, USUAL_LENGTH),
	);
	// Only the best have their lengths read, and with a filter any may be among those.
	const least = filter ? 0 : (scores.slice().sort()[scores.length - MOST_CANDIDATES] ?? 0);
	const slotOf = (section: number): number => slots.get(section) ?? slots.size;
	const candidates: Scored[] = [];
	scores.forEach((score, slot) => {
		if (score > 0 && score >= least) candidates.push({ section: sections[slot] ?? 0, score });
	});
	const best = await sql.all<{ section: number; textLength: number; sectionCount: number }>(
		`SELECT value AS section, textLength, sectionCount FROM json_each(?) CROSS JOIN search_entries
		WHERE search_entries.key = ${entrySql("value")} ${filter} LIMIT ${MOST_CANDIDATES}`,
		[JSON.stringify(bestFirst(candidates)), ...params],
	);

	function missing(key: number): string[] {
		const length = best.find(({ section }) => entryOf(section) === key)?.sectionCount ?? 0;
		const own = Array.from({ length }, (_, at) => slotOf(sectionId(key, at)));
		return keywords
			.filter(({ match, uses }) => match === "whole" && !own.some((slot) => uses.counts[slot]))
			.map(({ typed }) => typed);
	}
	const scored = best.map(({ section, textLength, sectionCount }) => ({
		section,
		score: scoreOf(slotOf(section), textLength / sectionCount),
	}));
	return {
		entries: bestFirst(scored).map((section) => [section]),
		query: keywords.map(({ typed, spellings, phrases, match }) => ({
			typed,
			spellings: [...spellings.keys()]
				.map((text) => [termOf(text, match === "run" ? match : "part")])
				.concat(phrases),
		})),
		missing,
	};
}
