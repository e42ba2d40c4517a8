import type { Sql } from "@/src/device/db/contract";
import { chipToken, tagToken } from "@/src/search/document";
import { type Ranking, rankingOf, wholeWordsOf } from "@/src/search/expression";
import type { Query } from "@/src/search/query";
import type { Chip } from "@/src/types/entry";
import type { Page } from "@/src/types/page";

/** A tier is read newest first, this many entries at a time. */
const BATCH = 40;
/** In a smaller library, even the commonest word is quick to read as a prefix. */
const LARGE_LIBRARY = 5000;
const ABOVE_EVERY_SLOT = Number.MAX_SAFE_INTEGER;

export interface Match {
	slot: number;
	hasPhrase: boolean;
}

/** The matches ranked so far, how many of them were shown, and where the next batch starts. */
export interface SearchCursor {
	ranking: Ranking;
	ranked: Match[];
	shown: number;
	tier: number;
	below: number;
}

export interface Filters {
	chip?: Chip;
	tag?: string | null;
}

type BatchReader = (expression: string, below?: number) => Promise<number[]>;

function batchReader(sql: Sql, { chip = "all", tag }: Filters): BatchReader {
	const filters = [...(chip === "all" ? [] : [chipToken(chip)]), ...(tag ? [tagToken(tag)] : [])];
	const known = new Map<string, number[]>();
	async function read(expression: string, below: number): Promise<number[]> {
		const [row] = await sql.all<{ slots: string }>(
			`SELECT json_group_array(rowid) AS slots FROM (
				SELECT rowid FROM search_index WHERE search_index MATCH ? AND rowid < CAST(? AS INTEGER)
				ORDER BY rowid DESC LIMIT ${BATCH})`,
			[[expression, ...filters.map((token) => `"${token}"`)].join(" AND "), below],
		);
		return JSON.parse(row?.slots ?? "[]");
	}
	return async (expression, below = ABOVE_EVERY_SLOT) => {
		const key = below + expression;
		const slots = known.get(key) ?? (await read(expression, below));
		known.set(key, slots);
		return slots;
	};
}

async function isLarge(sql: Sql): Promise<boolean> {
	const [row] = await sql.all<{ total: number }>("SELECT total(total) AS total FROM entry_counts");
	return (row?.total ?? 0) >= LARGE_LIBRARY;
}

async function startOf(sql: Sql, query: Query, readBatch: BatchReader): Promise<SearchCursor> {
	const abound =
		query.length > 1 &&
		(await isLarge(sql)) &&
		(await readBatch(wholeWordsOf(query))).length === BATCH;
	const ranking = rankingOf(query, abound);
	return { ranking, ranked: [], shown: 0, tier: 0, below: ABOVE_EVERY_SLOT };
}

/** The next matches, tier by tier. In a batch, phrases come first, then subjects, then the newest. */
export async function rankMatches(
	sql: Sql,
	query: Query,
	filters: Filters,
	after: SearchCursor | null,
	limit: number,
): Promise<Page<Match, SearchCursor>> {
	const readBatch = batchReader(sql, filters);
	let { ranking, ranked, shown, tier, below } = after ?? (await startOf(sql, query, readBatch));
	const { tiers, phrase, subjects } = ranking;
	const seen = new Set(ranked.map(({ slot }) => slot));
	const end = shown + limit;
	while (ranked.length <= end && tier < tiers.length) {
		const batch = await readBatch(tiers[tier] ?? "", below);
		const fresh = batch.filter((slot) => !seen.has(slot));
		if (fresh.length > 0) {
			const phrased = new Set(phrase ? await readBatch(phrase) : []);
			const dwelling = new Set(await readBatch(subjects));
			const merit = (slot: number): number =>
				2 * Number(phrased.has(slot)) + Number(dwelling.has(slot));
			fresh.sort((a, b) => merit(b) - merit(a) || b - a);
			ranked = [...ranked, ...fresh.map((slot) => ({ slot, hasPhrase: phrased.has(slot) }))];
			for (const slot of fresh) seen.add(slot);
		}
		below = batch[BATCH - 1] ?? ABOVE_EVERY_SLOT;
		if (batch.length < BATCH) tier++;
	}
	return {
		items: ranked.slice(shown, end),
		next: ranked.length > end ? { ranking, ranked, shown: end, tier, below } : null,
	};
}
