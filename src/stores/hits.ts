import type { Sql } from "@/src/device/db/contract";
import { type Source, sourcePassages, withoutTitle } from "@/src/search/passages";
import type { Query } from "@/src/search/query";
import { followRecipe } from "@/src/search/recipe";
import { marked, type Snippet, SnippetBuilder } from "@/src/search/snippet";
import type { EntrySummary } from "@/src/types/entry";
import { fromRow, type Stored, SUMMARY_COLUMNS } from "./entry-reads";
import { KEYS_PER_SLOT, readLaterPassages, readPassageWith } from "./pieces";
import { placeholders } from "./sql";

export interface SearchHit {
	entry: EntrySummary;
	title: Snippet;
	/** The text around the matches, or the entry's preview when only its title matched. */
	snippet: Snippet;
}

interface HitRow extends Stored<EntrySummary>, Source {
	slot: number;
	pieceCount: number;
	/** The first piece, if there is one. */
	text: string | null;
	recipe: string | null;
}

async function hitFor(sql: Sql, row: HitRow, query: Query): Promise<SearchHit> {
	const { slot, pieceCount, text, recipe, remark: _remark, byline: _byline, ...summary } = row;
	const entry = fromRow(summary);
	const builder = new SnippetBuilder(query);
	builder.offer([withoutTitle(followRecipe(text ?? "", recipe ?? ""), entry.title)]);
	builder.settleFor(entry.title);
	for (const word of query) {
		if (builder.lacks(word)) builder.offer(await readPassageWith(sql, row, word));
	}
	builder.offer([...sourcePassages(row), ...entry.tags.map((tag) => `#${tag}`)]);
	if (pieceCount > 1 && query.some((word) => builder.lacks(word))) {
		builder.offer(await readLaterPassages(sql, slot));
	}
	const snippet = builder.build() ?? { text: entry.preview, marks: [] };
	return { entry, title: marked(entry.title, query), snippet };
}

/** The rows to show for ranked slots, in their order. */
export async function readHits(sql: Sql, slots: number[], query: Query): Promise<SearchHit[]> {
	const rows = await sql.all<HitRow>(
		`SELECT slot, ${SUMMARY_COLUMNS}, remark, byline, pieceCount, text, recipe
		FROM entries LEFT JOIN pieces ON key = slot * ${KEYS_PER_SLOT}
		WHERE slot IN (${placeholders(slots)})`,
		slots,
	);
	const rowAt = new Map(rows.map((row) => [row.slot, row]));
	const hits: SearchHit[] = [];
	for (const slot of slots) {
		const row = rowAt.get(slot);
		if (row) hits.push(await hitFor(sql, row, query));
	}
	return hits;
}
