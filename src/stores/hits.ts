import type { Sql } from "@/src/device/db/contract";
import {
	blockPassages,
	likelyPassages,
	type Source,
	sourcePassages,
	textsOf,
} from "@/src/search/passages";
import type { Piece } from "@/src/search/pieces";
import type { Query } from "@/src/search/query";
import { marked, type Snippet, SnippetBuilder } from "@/src/search/snippet";
import type { EntrySummary } from "@/src/types/entry";
import { readBlocks } from "./blocks";
import { fromRow, type Stored, SUMMARY_COLUMNS } from "./entry-reads";
import { KEYS_PER_SLOT, readPieces, readPieceWith } from "./pieces";
import { placeholders } from "./sql";

export interface SearchHit {
	entry: EntrySummary;
	title: Snippet;
	/** The text around the matches, or the entry's preview when only its title matched. */
	snippet: Snippet;
}

interface HitRow extends Stored<EntrySummary>, Source, Piece {
	slot: number;
	pieceCount: number;
}

/** Tries the quick ways to find each word first, and parses whole pieces only for what is left. */
async function hitFor(sql: Sql, row: HitRow, query: Query): Promise<SearchHit> {
	const { slot, lead, text, pieceCount, remark: _remark, byline: _byline, ...summary } = row;
	const isLong = pieceCount > 1;
	const entry = fromRow(summary);
	const builder = new SnippetBuilder(query);
	const blocks = entry.kind === "notebook" ? await readBlocks(sql, entry.id) : [];
	const pieces = [{ lead, text }, ...blocks.map((block) => ({ lead: "", text: block.text ?? "" }))];
	for (const word of query) builder.offer(likelyPassages(pieces, word), word);
	const title = marked(entry.title, query);
	builder.settleFor(entry.title);
	for (const word of isLong ? query : []) {
		if (!builder.lacks(word)) continue;
		const later = await readPieceWith(sql, slot, word);
		builder.offer(likelyPassages(later, word), word);
		builder.offer(textsOf(later), word);
	}
	builder.offer([...sourcePassages(row), ...entry.tags.map((tag) => `#${tag}`)]);
	builder.offer(textsOf(pieces.slice(0, 1)));
	builder.offer(blockPassages(blocks));
	// Unspaced text may be spelt otherwise than it was typed, which only folding all of it shows.
	if (isLong && query.every((word) => builder.lacks(word))) {
		builder.offer(textsOf(await readPieces(sql, slot)));
	}
	return { entry, title, snippet: builder.build() ?? { text: entry.preview, marks: [] } };
}

/** The rows to show for ranked slots, in their order. */
export async function readHits(sql: Sql, slots: number[], query: Query): Promise<SearchHit[]> {
	const rows = await sql.all<HitRow>(
		`SELECT slot, ${SUMMARY_COLUMNS}, remark, byline, ifnull(lead, '') AS lead, ifnull(text, '') AS text,
			pieceCount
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
