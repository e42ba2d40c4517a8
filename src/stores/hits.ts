import type { Sql } from "@/src/device/db/contract";
import { matchWord } from "@/src/search/matches";
import { type Source, sourcePassages, withoutTitle } from "@/src/search/passages";
import type { Query } from "@/src/search/query";
import { followRecipe } from "@/src/search/recipe";
import { marked, type Snippet, snippetOf } from "@/src/search/snippet";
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

/** The texts in which a word may be, the quickest to read first. */
async function* textsToTry(
	sql: Sql,
	row: HitRow,
	entry: EntrySummary,
	wanted: Query,
): AsyncGenerator<string> {
	yield [...sourcePassages(row), ...entry.tags.map((tag) => `#${tag}`)].join("\n");
	for (const word of wanted) yield* await readPassageWith(sql, row, word);
	if (row.pieceCount > 1) yield* await readLaterPassages(sql, row.slot);
}

async function hitFor(sql: Sql, row: HitRow, query: Query): Promise<SearchHit> {
	const {
		slot: _slot,
		pieceCount: _count,
		remark: _remark,
		byline: _byline,
		text,
		recipe,
		...summary
	} = row;
	const entry = fromRow(summary);
	const title = marked(entry.title, query);
	const opening = withoutTitle(followRecipe(text ?? "", recipe ?? ""), entry.title);
	// The snippet is for the words that the title does not show, if there are any.
	const unseen = query.filter((word) => matchWord(entry.title, word, 1).length === 0);
	let snippet = snippetOf(opening, unseen.length > 0 ? unseen : query, query);
	if (!snippet && unseen.length > 0) {
		for await (const other of textsToTry(sql, row, entry, unseen)) {
			snippet = snippetOf(other, unseen, query);
			if (snippet) break;
		}
	}
	return { entry, title, snippet: snippet ?? { text: entry.preview, marks: [] } };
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
