import type { Sql } from "@/src/device/db/contract";
import { chipToken, tagToken } from "@/src/search/document";
import type { Query } from "@/src/search/query";
import { expressionFor, isShort, LABEL_SCOPE } from "@/src/search/tokens";
import type { Chip } from "@/src/types/entry";
import type { Page } from "@/src/types/page";

/** Matches are ranked this many at a time, newest first, so the cost does not grow with the library. */
const WINDOW = 500;

export interface SearchCursor {
	/** Slots that are ranked but not yet shown. */
	ranked: number[];
	/** Where the next window starts. */
	tier: number;
	below: number;
}

export interface Filters {
	chip?: Chip;
	tag?: string | null;
}

/** Entries with every word in the title or tags, then those with some there, then the rest. */
function tiersOf(query: Query, { chip = "all", tag }: Filters): string[] {
	const anywhere = expressionFor(query, "AND");
	const allInLabels = expressionFor(query, "AND", LABEL_SCOPE);
	const someInLabels = expressionFor(query, "OR", LABEL_SCOPE);
	const tiers = [
		allInLabels,
		query.length > 1 && `(${anywhere} AND ${someInLabels}) NOT ${allInLabels}`,
		`${anywhere} NOT ${someInLabels}`,
	];
	const filters = [chip !== "all" && `"${chipToken(chip)}"`, tag && `"${tagToken(tag)}"`];
	return tiers
		.filter(Boolean)
		.map((tier) => [`(${tier})`, ...filters].filter(Boolean).join(" AND "));
}

/** The slots of the next `limit` matches. */
export async function rankMatches(
	sql: Sql,
	query: Query,
	filters: Filters,
	after: SearchCursor | null,
	limit: number,
): Promise<Page<number, SearchCursor>> {
	const tiers = tiersOf(query, filters);
	// A few letters say nothing about relevance, so those matches stay in order of date.
	const score = query.every(isShort) ? "0" : "bm25(search_index)";
	let { ranked, tier, below } = after ?? { ranked: [], tier: 0, below: Number.MAX_SAFE_INTEGER };
	while (ranked.length <= limit && tier < tiers.length) {
		const window = await sql.all<{ slot: number; score: number }>(
			`SELECT rowid AS slot, ${score} AS score FROM search_index
			WHERE search_index MATCH ? AND rowid < CAST(? AS INTEGER) ORDER BY rowid DESC LIMIT ${WINDOW}`,
			[tiers[tier] ?? "", below],
		);
		const oldest = window[WINDOW - 1];
		below = oldest?.slot ?? Number.MAX_SAFE_INTEGER;
		if (!oldest) tier++;
		ranked = [...ranked, ...window.sort((a, b) => a.score - b.score).map(({ slot }) => slot)];
	}
	const rest = ranked.slice(limit);
	return {
		items: ranked.slice(0, limit),
		next: rest.length > 0 ? { ranked: rest, tier, below } : null,
	};
}
