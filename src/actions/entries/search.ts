import { parseQuery } from "@/src/search/query";
import { readHits, type SearchHit } from "@/src/stores/hits";
import type { Library } from "@/src/stores/library";
import { type Filters, rankMatches, type SearchCursor } from "@/src/stores/ranking";
import type { Page } from "@/src/types/page";

interface SearchRequest extends Filters {
	query: string;
	after?: SearchCursor | null;
	limit?: number;
}

/** Entries in which every word of the query starts a word. Title and tag hits come first. */
export async function searchLibrary(
	{ db }: Library,
	{ query: typed, after = null, limit = 30, ...filters }: SearchRequest,
): Promise<Page<SearchHit, SearchCursor>> {
	const query = parseQuery(typed);
	if (query.length === 0) return { items: [], next: null };
	return db.hold(async (sql) => {
		const { items, next } = await rankMatches(sql, query, filters, after, limit);
		return { items: await readHits(sql, items, query), next };
	});
}
