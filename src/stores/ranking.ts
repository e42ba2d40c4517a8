import type { Sql } from "@/src/device/db/contract";
import { chipToken, tagToken } from "@/src/search/document";
import { tiersOf } from "@/src/search/expression";
import type { Query } from "@/src/search/query";
import type { Chip } from "@/src/types/entry";
import type { Page } from "@/src/types/page";

/** A match's place in the results. */
export interface SearchCursor {
	tier: number;
	slot: number;
}

export interface Filters {
	chip?: Chip;
	tag?: string | null;
}

/** The slots of the next matches. A tier runs newest first, so only one page of it is ever read. */
export async function rankMatches(
	sql: Sql,
	query: Query,
	{ chip = "all", tag }: Filters,
	after: SearchCursor | null,
	limit: number,
): Promise<Page<number, SearchCursor>> {
	const filters = [...(chip === "all" ? [] : [chipToken(chip)]), ...(tag ? [tagToken(tag)] : [])];
	const found: SearchCursor[] = [];
	for (const [tier, expression] of tiersOf(query).entries()) {
		if (tier < (after?.tier ?? 0) || found.length > limit) continue;
		const rows = await sql.all<{ slot: number }>(
			`SELECT rowid AS slot FROM search_index
			WHERE search_index MATCH ? AND rowid < CAST(? AS INTEGER) ORDER BY rowid DESC LIMIT ?`,
			[
				[`(${expression})`, ...filters.map((token) => `"${token}"`)].join(" AND "),
				tier === after?.tier ? after.slot : Number.MAX_SAFE_INTEGER,
				limit + 1 - found.length,
			],
		);
		for (const { slot } of rows) found.push({ tier, slot });
	}
	const page = found.slice(0, limit);
	return {
		items: page.map(({ slot }) => slot),
		next: (found.length > limit && page.at(-1)) || null,
	};
}
