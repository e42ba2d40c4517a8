import type { Sql } from "@/src/device/db/contract";
import { entryOf, entrySql } from "../index/tables";
import { openVocabulary, readUses } from "../index/vocabulary";
import { MARKERS, tokensOf } from "../text/tokens";
import { isInSequence, type Word, wordsOf } from "../text/words";
import { type Filters, filterSql, type Ranked, readMatching } from "./exact";
import { isStopWord, type Language } from "./language";
import { type Query, type Term, termOf } from "./parse";
import { readSpellings, readSyllables, type Spellings } from "./spellings";

/** BM25's usual constants, and the length of a usual answer. */
const K1 = 1.2;
const B = 0.75;
const USUAL_LENGTH = 2500;
const LABEL_WEIGHT = 2;

const MOST_KEYWORDS = 24;
const MOST_CANDIDATES = 300;
const MOST_USES = 100_000;

/** A word of the query, or a pair of characters of a run, that is looked for on its own. */
interface Keyword {
	typed: string;
	token: string;
	match: Term["match"];
	spellings: Spellings;
}

function keywordsIn(typed: string, word: Word): Keyword[] {
	const keyword = (
		token: string,
		match: Term["match"],
		text: string,
		others: string[] = [],
	): Keyword => ({
		typed: text,
		token,
		match,
		spellings: new Map([token, ...others].map((spelling) => [spelling, 1])),
	});
	const tokens = tokensOf(word);
	const [whole = word.text] = tokens;
	if (word.kind === "run") {
		// Pairs of hiragana are the endings and particles of Japanese.
		const isGrammar = (pair: string): boolean => /^[ぁ-ゖ]+$/.test(pair) && typed.includes(pair);
		const pairs = tokens.every(isGrammar) ? tokens : tokens.filter((pair) => !isGrammar(pair));
		return (pairs.length > 0 ? pairs : [whole]).map((pair) => keyword(pair, "run", pair));
	}
	if (word.joints.length === 0 || /\d/.test(whole)) {
		return [keyword(whole, "whole", typed, /\d/.test(whole) ? [] : tokens)];
	}
	return [0, ...word.joints]
		.map((start, at) => word.text.slice(start, word.joints[at]))
		.filter(({ length }) => length > 1)
		.map((part) => keyword(part, "whole", part, [whole]));
}

async function readKeywords(sql: Sql, query: Query, languages: Language[]): Promise<Keyword[]> {
	const all = query.flatMap(({ typed }) =>
		wordsOf(typed)
			.filter(isInSequence)
			.flatMap((word) => keywordsIn(typed, word)),
	);
	const telling = all.filter(
		({ typed }) => !languages.some((language) => isStopWord(typed, language)),
	);
	const distinct = new Map(telling.map((keyword) => [keyword.token, keyword]));
	const keywords = [...distinct.values()].slice(0, MOST_KEYWORDS);
	for (const keyword of keywords) {
		const { token, match, spellings } = keyword;
		// Numbers, versions and names such as C++ have no other spelling.
		const isWord = match === "whole" && token.length > 2 && !/[\d+#\ud800-\udfff]/.test(token);
		if (isWord)
			keyword.spellings = new Map([...(await readSpellings(sql, token, languages)), ...spellings]);
		else if (/^[가-힣]{2}$/.test(token))
			keyword.spellings = new Map([...(await readSyllables(sql, token)), ...spellings]);
	}
	return keywords;
}

/** How often a section uses a keyword, and the weight of its best spelling there. */
interface Use {
	count: number;
	weight: number;
}

async function readSectionsWith(
	sql: Sql,
	{ spellings, match }: Keyword,
): Promise<Map<number, Use>> {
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
		MOST_USES,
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

/** Close matches in order, with a query of the spellings that found them. */
export interface CloseRanking {
	entries: Ranked[];
	query: Query;
	/** The typed words that an entry has in no spelling. */
	missingIn(key: number): string[];
}

/**
 * The entries that have enough of the query's words in some spelling, and are no exact match.
 * FTS5 would score each spelling as a word of its own, so BM25 is taken here.
 */
export async function rankClose(
	sql: Sql,
	typed: Query,
	filters: Filters,
	languages: Language[],
): Promise<CloseRanking> {
	await openVocabulary(sql);
	const keywords = await readKeywords(sql, typed, languages);
	const [{ total } = { total: 0 }] = await sql.all<{ total: number }>(
		"SELECT entryCount AS total FROM search_state",
	);
	const found: { typed: string; uses: Map<number, Use>; rarity: number }[] = [];
	const shares = new Map<number, number>();
	for (const keyword of keywords) {
		const uses = await readSectionsWith(sql, keyword);
		const rarity = Math.log(1 + (Math.max(0, total - uses.size) + 0.5) / (uses.size + 0.5));
		found.push({ typed: keyword.match === "run" ? "" : keyword.typed, uses, rarity });
		for (const [section, { weight }] of uses)
			shares.set(section, (shares.get(section) ?? 0) + weight);
	}
	function scored(section: number, length: number): { section: number; score: number } {
		let score = 0;
		for (const { uses, rarity } of found) {
			const count = uses.get(section)?.count ?? 0;
			score += rarity * ((count * (K1 + 1)) / (count + K1 * (1 - B + (B * length) / USUAL_LENGTH)));
		}
		return { section, score: score * Math.sqrt(shares.get(section) ?? 0) };
	}
	const byScore = (a: { section: number; score: number }, b: typeof a): number =>
		b.score - a.score || b.section - a.section;

	// One word of three is enough, and two of twelve. A guess at a spelling counts for less than one.
	const enough = Math.sqrt(keywords.length / 3);
	const exact = new Set((await readMatching(sql, typed, {})).map(([section]) => entryOf(section)));
	const candidates = [...shares]
		.filter(([section, share]) => share >= enough && !exact.has(entryOf(section)))
		.map(([section]) => scored(section, USUAL_LENGTH))
		.sort(byScore);
	const [filter, params] = filterSql("value", filters);
	const lengths = await sql.all<{ section: number; length: number }>(
		`SELECT value AS section, textLength / sectionCount AS length
		FROM json_each(?) CROSS JOIN search_entries indexed_entry
		WHERE indexed_entry.key = ${entrySql("value")} ${filter} LIMIT ${MOST_CANDIDATES}`,
		[JSON.stringify(candidates.map(({ section }) => section)), ...params],
	);
	const holders = found.map(({ typed, uses }) => ({
		typed,
		keys: new Set([...uses.keys()].map(entryOf)),
	}));
	return {
		entries: lengths
			.map(({ section, length }) => scored(section, length))
			.sort(byScore)
			.map(({ section }) => [section]),
		query: keywords.map(({ typed, spellings, match }) => ({
			typed,
			spellings: [...spellings.keys()].map((text) => [termOf(text, match)]),
		})),
		missingIn: (key) => [
			...new Set(holders.flatMap(({ typed, keys }) => (typed && !keys.has(key) ? typed : []))),
		],
	};
}
