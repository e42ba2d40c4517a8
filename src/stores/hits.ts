import type { Sql } from "@/src/device/db/contract";
import { blockPassages, type Source, sourcePassages, textOfPiece } from "@/src/search/passages";
import type { Piece } from "@/src/search/pieces";
import type { Query, QueryWord } from "@/src/search/query";
import { marked, type Snippet, SnippetBuilder } from "@/src/search/snippet";
import type { EntrySummary } from "@/src/types/entry";
import { readBlocks } from "./blocks";
import { fromRow, readPieces, type Stored, SUMMARY_COLUMNS } from "./entry-reads";
import { placeholders } from "./sql";

export interface SearchHit {
	entry: EntrySummary;
	title: Snippet;
	/** The text around the matches, or the entry's preview when only its title matched. */
	snippet: Snippet;
}

type HitRow = Stored<EntrySummary> & Source & { slot: number; opening: string; long: number };

/** The first later piece with this word, found without reading the pieces before it. */
function readPieceWith(sql: Sql, entryId: string, word: QueryWord): Promise<Piece[]> {
	if (word.unspaced) {
		return sql.all(
			"SELECT lead, text FROM pieces WHERE entryId = ? AND instr(text, ?) ORDER BY position LIMIT 1",
			[entryId, word.typed],
		);
	}
	const first = `(SELECT position FROM piece_words
		WHERE entryId = pieces.entryId AND instr(words, ?) ORDER BY position LIMIT 1)`;
	const longestPart = [...word.parts].sort((a, b) => b.text.length - a.text.length)[0] ?? word;
	return sql.all(
		`SELECT lead, text FROM pieces WHERE entryId = ? AND position =
		(SELECT ifnull(${first}, ${first}) FROM (SELECT ? AS entryId) AS pieces)`,
		[entryId, ` ${word.text}`, ` ${longestPart.text}`, entryId],
	);
}

function* textsOf(pieces: Piece[]): Generator<string> {
	for (const piece of pieces) yield textOfPiece(piece);
}

async function hitFor(sql: Sql, row: HitRow, query: Query): Promise<SearchHit> {
	const { slot: _, opening, long, remark, byline, ...summary } = row;
	const entry = fromRow(summary);
	const title = marked(entry.title, query);
	const builder = new SnippetBuilder(query);
	builder.offer(textsOf([{ lead: "", text: opening }]));
	for (const word of long ? query : []) {
		if (builder.missing.includes(word))
			builder.offer(textsOf(await readPieceWith(sql, entry.id, word)));
	}
	if (entry.kind === "notebook") builder.offer(blockPassages(await readBlocks(sql, entry.id)));
	builder.offer([...sourcePassages(row), ...entry.tags.map((tag) => `#${tag}`)]);
	// Unspaced text may be spelt otherwise than it was typed, which only folding all of it shows.
	if (long && title.marks.length === 0 && builder.missing.length === query.length) {
		builder.offer(textsOf(await readPieces(sql, entry.id)));
	}
	return { entry, title, snippet: builder.build() ?? { text: entry.preview, marks: [] } };
}

/** The rows to show for ranked slots, in their order. */
export async function readHits(sql: Sql, slots: number[], query: Query): Promise<SearchHit[]> {
	const rows = await sql.all<HitRow>(
		`SELECT slot, ${SUMMARY_COLUMNS}, remark, byline,
			ifnull((SELECT text FROM pieces WHERE entryId = id AND position = 0), '') AS opening,
			EXISTS (SELECT 1 FROM pieces WHERE entryId = id AND position = 1) AS long
		FROM entries WHERE slot IN (${placeholders(slots)})`,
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
