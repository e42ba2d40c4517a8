import type { Sql, SqlValue } from "@/src/device/db/contract";
import { filterBy } from "@/src/stores/entries/read";
import type { Chip } from "@/src/types/entry";
import { entryOf, entrySql, sectionId } from "../index/tables";
import {
	asLabelled,
	asPhrase,
	asQuickRanking,
	asRanking,
	asUnprefixed,
	asWord,
} from "./expression";
import { ENGLISH, isStopWord } from "./language";
import type { Query, QueryWord } from "./parse";

/** Scoring is most of what a common word costs, so only this many matches are scored at first. */
const NEWEST_MATCHES = 500;
/** With this many matches of the whole words, those that only start a word can wait for a later page. */
const MANY_MATCHES = 100;
/** Up to this many entries, it is quicker to look for a word in their first sections than to list its uses. */
const FEW_ENTRIES = 40;
const FIRST_SECTIONS = 12;
/** A snippet has room for no more. */
const SHOWN_WORDS = 3;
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

/** What to add to a WHERE clause. */
type Condition = [sql: string, params: SqlValue[]];

/** Leaves only the sections of a chip and a tag. */
export function filterSql(section: string, { chip = "all", tag }: Filters): Condition {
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
	[filter, params]: Condition,
	limit = -1,
): Promise<Value[]> {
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

function amongEntries(keys: number[]): Condition {
	return [`AND ${entrySql("rowid")} IN (SELECT value FROM json_each(?))`, [JSON.stringify(keys)]];
}

/** Whether a quick look finds the word in each of these entries. */
async function isSeenInAll(sql: Sql, word: QueryWord, keys: number[]): Promise<boolean> {
	if (keys.length > FEW_ENTRIES) return false;
	const offsets = Array.from({ length: FIRST_SECTIONS }, (_, at) => sectionId(0, at));
	const lacking = await sql.all(
		`SELECT 1 FROM json_each(?) AS entry WHERE NOT EXISTS (
			SELECT 1 FROM json_each(?) AS section CROSS JOIN search_index
			WHERE search_index MATCH ? AND search_index.rowid = entry.value + section.value
		) LIMIT 1`,
		[JSON.stringify(keys), JSON.stringify(offsets), asUnprefixed(word)],
	);
	return lacking.length === 0;
}

interface Matching {
	/** Newest first. */
	entries: Ranked[];
	/** True if it is certain that no one section has every word. */
	isScattered: boolean;
}

/** The entries that have every word, in one section or in several. */
export async function readMatching(sql: Sql, query: Query, filters: Filters): Promise<Matching> {
	// The likely rarest first, so that a question runs out of entries before its common words are read.
	const rarity = ({ typed }: QueryWord): number =>
		typed.length / (isStopWord(typed, ENGLISH) ? 10 : 1);
	const words = [...new Map(query.map((word) => [asWord(word), word])).values()];
	let matching: Map<number, Ranked> | undefined;
	let together: Set<number> | undefined;
	for (const [at, word] of words.sort((a, b) => rarity(b) - rarity(a)).entries()) {
		const keys = matching && [...matching.keys()];
		if (keys?.length === 0) break;
		const isShown = at < SHOWN_WORDS;
		if (keys && !isShown && (await isSeenInAll(sql, word, keys))) continue;
		const condition = keys ? amongEntries(keys) : filterSql("rowid", filters);
		const sections = await selectMatches<number>(sql, "rowid", asWord(word), condition);
		const kept = new Map<number, Ranked>();
		for (const section of sections) {
			const key = entryOf(section);
			const others = matching?.get(key);
			if (!kept.has(key)) kept.set(key, others && !isShown ? others : [section, ...(others ?? [])]);
		}
		matching = kept;
		together = new Set(sections.filter((section) => together?.has(section) ?? true));
	}
	return {
		entries: [...(matching ?? [])].sort(([a], [b]) => b - a).map(([, sections]) => sections),
		isScattered: !together?.size,
	};
}

/**
 * First the entries with every word in their title or tags, then the others by the BM25 of their best
 * section, and last those whose words lie in different sections.
 */
export async function rankExact(sql: Sql, query: Query, filters: Filters): Promise<Tier[]> {
	const matching = query.length > FEW_WORDS ? await readMatching(sql, query, filters) : null;
	const scattered: Tier = async (sql) =>
		query.length > 1 ? (matching ?? (await readMatching(sql, query, filters))).entries : [];
	if (matching?.isScattered) return [scattered];

	const condition = filterSql("rowid", filters);
	const list = (sql: Sql, expression: string, limit: number): Promise<number[]> =>
		selectMatches(sql, "rowid", expression, condition, limit);
	const score = (sql: Sql, expression: string, limit?: number): Promise<Scored[]> =>
		selectMatches(sql, SCORED, expression, condition, limit);
	let hasMore = false;
	async function newest(sql: Sql): Promise<Ranked[]> {
		const whole = asQuickRanking(query);
		const hasMany = (await list(sql, whole, MANY_MATCHES)).length === MANY_MATCHES;
		const ranked = bestFirst(await score(sql, hasMany ? whole : asRanking(query), NEWEST_MATCHES));
		hasMore = hasMany || ranked.length === NEWEST_MATCHES;
		const phrase = hasMore && asPhrase(query);
		if (!phrase) return ranked;
		// Listed only, since BM25 would match the phrase over the whole index once more.
		const phrases = new Set(await list(sql, phrase, NEWEST_MATCHES));
		return [
			...ranked.filter(([section]) => phrases.has(section)),
			...[...phrases].map((section): Ranked => [section]),
			...ranked,
		];
	}
	return [
		async (sql) => bestFirst(await score(sql, asLabelled(query), NEWEST_MATCHES)),
		newest,
		async (sql) => (hasMore ? bestFirst(await score(sql, asRanking(query))) : []),
		scattered,
	];
}
