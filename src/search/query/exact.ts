import type { Sql } from "@/src/device/db/contract";
import {
	amongEntries,
	amongSections,
	type Condition,
	countMatches,
	type Filters,
	filterSql,
	listMatches,
	matchesEarly,
	rankMatches,
} from "../index/read";
import { entryOf } from "../index/tables";
import {
	asAnyWord,
	asLabelled,
	asOpening,
	asPhrase,
	asQuickRanking,
	asRanking,
	asUnprefixed,
	asWord,
} from "./expression";
import { type Query, tellingWords } from "./parse";

/** Scoring is most of what a common word costs, so only this many matches are scored at first. */
const NEWEST_MATCHES = 500;
/** With this many matches of the whole words, those that only start a word can wait for a later page. */
const MANY_MATCHES = 100;
/** Up to this many entries, it is quicker to look for a word in their first sections than to list its uses. */
const FEW_ENTRIES = 40;
/** A snippet has room for no more. */
const SHOWN_WORDS = 3;
/** A longer query seldom matches, which is quicker to find out than to rank it. */
const FEW_WORDS = 3;
/** A long query is ranked by its rarest words, since the others change little. */
const RANKED_WORDS = 4;

/** An entry that matches, as the ids of the sections to show of it. */
export type Ranked = [number, ...number[]];

/** Reads some results in order, when those before them are used up. It may repeat their entries. */
export type Tier = (sql: Sql) => Promise<Ranked[]>;

const eachAlone = (sections: number[]): Ranked[] => sections.map((section) => [section]);

/** So that a question runs out of entries before its common words are read. */
async function rarestFirst(sql: Sql, query: Query): Promise<Query> {
	const words = [...new Map(query.map((word) => [asWord(word), word])).values()];
	const counts = await countMatches(sql, words.map(asUnprefixed), NEWEST_MATCHES);
	return words
		.map((word, at) => ({ word, count: counts[at] ?? 0 }))
		.sort((a, b) => a.count - b.count || b.word.typed.length - a.word.typed.length)
		.map(({ word }) => word);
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
		const mayGlance = keys && keys.length <= FEW_ENTRIES && !isShown;
		if (mayGlance && (await matchesEarly(sql, asUnprefixed(word), keys))) continue;
		const sections = await listMatches(sql, asWord(word), keys ? amongEntries(keys) : filter);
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

/** Listed only, since BM25 would match the phrase over the whole index once more. */
async function phraseFirst(
	sql: Sql,
	ranked: number[],
	phrase: string | null,
	condition: Condition,
): Promise<Ranked[]> {
	const phrases = new Set(phrase ? await listMatches(sql, phrase, condition, NEWEST_MATCHES) : []);
	return eachAlone([...ranked.filter((section) => phrases.has(section)), ...phrases, ...ranked]);
}

/**
 * First the entries with every word in their title or tags, then the others by the BM25 of their best
 * section, and last those whose words lie in different sections.
 */
export function rankExact(query: Query, filters: Filters): Tier[] {
	const filter = filterSql("rowid", filters);
	const labelled: Tier = async (sql) =>
		eachAlone(await rankMatches(sql, asLabelled(query), filter, NEWEST_MATCHES));

	async function ofManyWords(sql: Sql): Promise<Ranked[]> {
		const words = await rarestFirst(sql, query);
		const { entries, sections } = await readMatching(sql, words, filter);
		if (sections.length <= 1) return [...eachAlone(sections), ...entries];
		const among = amongSections(sections);
		const rarest = asAnyWord(tellingWords(words).slice(0, RANKED_WORDS));
		const ranked = await rankMatches(sql, rarest, among);
		const together = await phraseFirst(sql, ranked, asOpening(query), among);
		return [...(await labelled(sql)), ...together, ...entries];
	}
	if (query.length > FEW_WORDS) return [ofManyWords];

	let hasMore = false;
	async function newest(sql: Sql): Promise<Ranked[]> {
		const whole = await listMatches(sql, asQuickRanking(query), filter, NEWEST_MATCHES);
		const hasMany = whole.length >= MANY_MATCHES;
		const telling = asQuickRanking(tellingWords(query));
		const ranked = hasMany
			? await rankMatches(sql, telling, amongSections(whole), whole.length)
			: await rankMatches(sql, asRanking(query), filter, NEWEST_MATCHES);
		hasMore = hasMany || ranked.length === NEWEST_MATCHES;
		return phraseFirst(sql, ranked, hasMore ? asPhrase(query) : null, filter);
	}
	const older: Tier = async (sql) =>
		hasMore ? eachAlone(await rankMatches(sql, asRanking(query), filter)) : [];
	async function scattered(sql: Sql): Promise<Ranked[]> {
		if (query.length === 1) return [];
		return (await readMatching(sql, await rarestFirst(sql, query), filter)).entries;
	}
	return [labelled, newest, older, scattered];
}
