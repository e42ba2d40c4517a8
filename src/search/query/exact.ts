import type { Sql, SqlValue } from "@/src/device/db/contract";
import { filterBy } from "@/src/stores/entries/read";
import type { Chip } from "@/src/types/entry";
import { entryOf, entrySql, sectionId } from "../index/tables";
import {
	asAnyWord,
	asLabelled,
	asPhrase,
	asQuickRanking,
	asRanking,
	asUnprefixed,
	asWord,
} from "./expression";
import { type Query, type QueryWord, tellingWords } from "./parse";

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
/** BM25 first counts every section that has a word, and the commoner words change little. */
const RANKED_WORDS = 4;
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

function list(
	sql: Sql,
	expression: string,
	condition: Condition,
	limit?: number,
): Promise<number[]> {
	return selectMatches(sql, "rowid", expression, condition, limit);
}

/** The same sections, by BM25. */
async function rank(
	sql: Sql,
	expression: string,
	condition: Condition,
	limit?: number,
): Promise<number[]> {
	const scored = await selectMatches<[number, number]>(sql, SCORED, expression, condition, limit);
	return scored.sort((a, b) => a[1] - b[1]).map(([section]) => section);
}

const eachAlone = (sections: number[]): Ranked[] => sections.map((section) => [section]);

function among(column: string, values: number[]): Condition {
	return [`AND ${column} IN (SELECT value FROM json_each(?))`, [JSON.stringify(values)]];
}

/** The plus keeps FTS5 from running the whole query again for each section. */
const amongSections = (sections: number[]): Condition => among("+rowid", sections);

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

/** So that a question runs out of entries before its common words are read. */
async function rarestFirst(sql: Sql, query: Query): Promise<Query> {
	const words = [...new Map(query.map((word) => [asWord(word), word])).values()];
	// Of two words that the library lacks whole, the shorter starts more others.
	words.sort((a, b) => b.typed.length - a.typed.length);
	const order = await sql.all<{ at: number }>(
		`SELECT key AS at FROM json_each(?) ORDER BY (
			SELECT count(*) FROM (SELECT 1 FROM search_index WHERE search_index MATCH value LIMIT ${NEWEST_MATCHES})
		), key`,
		[JSON.stringify(words.map(asUnprefixed))],
	);
	return order.flatMap(({ at }) => words[at] ?? []);
}

interface Matching {
	/** Newest first. */
	entries: Ranked[];
	/** Those of their sections that may have every word. */
	sections: number[];
}

/** The entries that have every word, in one section or in several. */
async function readMatching(sql: Sql, words: Query, filter: Condition): Promise<Matching> {
	const shown = tellingWords(words).slice(0, SHOWN_WORDS);
	let matching: Map<number, Ranked> | undefined;
	let together: Set<number> | undefined;
	for (const word of words) {
		const keys = matching && [...matching.keys()];
		if (keys?.length === 0) break;
		const isShown = shown.includes(word);
		if (keys && !isShown && (await isSeenInAll(sql, word, keys))) continue;
		const condition = keys ? among(entrySql("rowid"), keys) : filter;
		const sections = await list(sql, asWord(word), condition);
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
		sections: [...(together ?? [])],
	};
}

/**
 * First the entries with every word in their title or tags, then the others by the BM25 of their best
 * section, and last those whose words lie in different sections.
 */
export function rankExact(query: Query, filters: Filters): Tier[] {
	const condition = filterSql("rowid", filters);
	const phrase = asPhrase(query);
	const labelled: Tier = async (sql) =>
		eachAlone(await rank(sql, asLabelled(query), condition, NEWEST_MATCHES));

	async function ofManyWords(sql: Sql): Promise<Ranked[]> {
		const words = await rarestFirst(sql, query);
		const { entries, sections } = await readMatching(sql, words, condition);
		if (sections.length === 0) return entries;
		const expression = asAnyWord(tellingWords(words).slice(0, RANKED_WORDS), phrase);
		const ranked = await rank(sql, expression, amongSections(sections));
		return [...(await labelled(sql)), ...eachAlone(ranked), ...entries];
	}
	if (query.length > FEW_WORDS) return [ofManyWords];

	let hasMore = false;
	async function newest(sql: Sql): Promise<Ranked[]> {
		const whole = await list(sql, asQuickRanking(query), condition, NEWEST_MATCHES);
		const hasMany = whole.length >= MANY_MATCHES;
		const ranked = hasMany
			? await rank(sql, asQuickRanking(tellingWords(query)), amongSections(whole), whole.length)
			: await rank(sql, asRanking(query), condition, NEWEST_MATCHES);
		hasMore = hasMany || ranked.length === NEWEST_MATCHES;
		if (!hasMore || !phrase) return eachAlone(ranked);
		// Listed only, since BM25 would match the phrase over the whole index once more.
		const phrases = new Set(await list(sql, phrase, condition, NEWEST_MATCHES));
		return eachAlone([...ranked.filter((section) => phrases.has(section)), ...phrases, ...ranked]);
	}
	async function scattered(sql: Sql): Promise<Ranked[]> {
		if (query.length === 1) return [];
		return (await readMatching(sql, await rarestFirst(sql, query), condition)).entries;
	}
	return [
		labelled,
		newest,
		async (sql) => (hasMore ? eachAlone(await rank(sql, asRanking(query), condition)) : []),
		scattered,
	];
}
