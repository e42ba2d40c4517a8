import type { Sql, SqlValue } from "@/src/device/db/contract";
import { filterBy } from "@/src/stores/entries/read";
import type { Chip } from "@/src/types/entry";
import { entryOf, entrySql } from "../index/tables";
import { asLabelled, asPhrase, asRanking, asWord } from "./expression";
import { ENGLISH, isStopWord } from "./language";
import type { Query, QueryWord } from "./parse";

/** Scoring is most of what a common word costs, so only this many matches are scored at first. */
const NEWEST_MATCHES = 500;
/** A longer query seldom matches, which is quicker to find out than to rank it. */
const FEW_WORDS = 3;
/** A use in the title or tags counts as four in the text. */
const SCORED = "json_array(rowid, bm25(search_index, 1, 4))";

export interface Filters {
	chip?: Chip;
	tag?: string | null;
}

/** An entry that matches, as the ids of the sections to show of it. */
export type Ranked = [number, ...number[]];

/** Reads some results in order, when those before them are used up. It may repeat their entries. */
export type Tier = (sql: Sql) => Promise<Ranked[]>;

/** What to add to a WHERE clause so that it leaves only the sections of a chip and a tag. */
export function filterSql(section: string, { chip = "all", tag }: Filters): [string, SqlValue[]] {
	if (chip === "all" && !tag) return ["", []];
	const { conditions, params } = filterBy(chip, tag);
	const keys = `SELECT key FROM entries WHERE ${conditions.join(" AND ")}`;
	return [`AND ${entrySql(section)} IN (${keys})`, params];
}

/** `value` for each section that matches, the first sections of the newest entries first. */
async function selectMatches<Value>(
	sql: Sql,
	value: string,
	expression: string,
	filters: Filters,
	limit = -1,
): Promise<Value[]> {
	const [filter, params] = filterSql("rowid", filters);
	// One row, since each that crosses to JavaScript has its price.
	const [row] = await sql.all<{ list: string | null }>(
		`SELECT group_concat(value) AS list FROM (
			SELECT ${value} AS value FROM search_index WHERE search_index MATCH ? ${filter}
			ORDER BY rowid DESC LIMIT ${limit}
		)`,
		[expression, ...params],
	);
	return JSON.parse(`[${row?.list ?? ""}]`);
}

type Scored = [section: number, score: number];

function bestFirst(scored: Scored[]): Ranked[] {
	return scored.sort((a, b) => a[1] - b[1]).map(([section]) => [section]);
}

/** The entries that have every word, in one section or in several, newest first. */
export async function readMatching(sql: Sql, query: Query, filters: Filters): Promise<Ranked[]> {
	// The likely rarest first, so that a question runs out of entries before its common words are read.
	const rarity = ({ typed }: QueryWord): number => (isStopWord(typed, ENGLISH) ? 0 : typed.length);
	const words = [...query].sort((a, b) => rarity(b) - rarity(a));
	let matching: Map<number, Ranked> | undefined;
	for (const word of new Set(words.map((word) => asWord(word)))) {
		const kept = new Map<number, Ranked>();
		for (const section of await selectMatches<number>(sql, "rowid", word, filters)) {
			const key = entryOf(section);
			const others = matching ? matching.get(key) : [];
			if (others && !kept.has(key)) kept.set(key, [section, ...others]);
		}
		if (kept.size === 0) return [];
		matching = kept;
	}
	return [...(matching ?? [])].sort(([a], [b]) => b - a).map(([, sections]) => sections);
}

/**
 * First the entries with every word in their title or tags, then the others by the BM25 of their best
 * section, and last those whose words lie in different sections.
 */
export async function rankExact(sql: Sql, query: Query, filters: Filters): Promise<Tier[]> {
	const matching = query.length > FEW_WORDS ? await readMatching(sql, query, filters) : null;
	if (matching?.length === 0) return [];
	const score = (sql: Sql, expression: string, limit?: number): Promise<Scored[]> =>
		selectMatches(sql, SCORED, expression, filters, limit);
	let hasOlder = false;
	async function newest(sql: Sql): Promise<Ranked[]> {
		const scored = await score(sql, asRanking(query), NEWEST_MATCHES);
		hasOlder = scored.length === NEWEST_MATCHES;
		const phrase = hasOlder && asPhrase(query);
		return bestFirst(phrase ? scored.concat(await score(sql, phrase, NEWEST_MATCHES)) : scored);
	}
	return [
		async (sql) => bestFirst(await score(sql, asLabelled(query), NEWEST_MATCHES)),
		newest,
		async (sql) => (hasOlder ? bestFirst(await score(sql, asRanking(query))) : []),
		async (sql) => matching ?? (query.length > 1 ? readMatching(sql, query, filters) : []),
	];
}
