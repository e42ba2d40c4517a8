import type { Db, Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import { readBlocks } from "@/src/stores/entries/blocks";
import { readBody } from "@/src/stores/entries/read";
import { deletePieces, writePieces } from "@/src/stores/pieces";
import { readTables } from "@/src/stores/schema/tables";
import { type Labels, prepareDocument, type SearchDocument, tokensOf } from "./document";

export { prepareDocument };

const PAGES_PER_MERGE_STEP = 16;
const ENTRIES_PER_STEP = 20;

const TABLES = `
CREATE VIRTUAL TABLE search_index USING fts5 (
	tokens, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '+#.^=%:'"
);
-- Small enough to fit an encrypted page, which the default is not.
INSERT INTO search_index (search_index, rank) VALUES ('pgsz', 3940), ('usermerge', 2);
CREATE TABLE search_entries (key INTEGER PRIMARY KEY, pieceCount INTEGER NOT NULL);
CREATE TABLE search_pieces (key INTEGER PRIMARY KEY, text TEXT NOT NULL, recipe TEXT NOT NULL);
CREATE TABLE search_words (key INTEGER PRIMARY KEY, words TEXT NOT NULL)`;

export async function openIndex(db: Db): Promise<void> {
	if ((await readTables(db, "search_index")).length > 0) return;
	await db.transaction((sql) => sql.exec(TABLES));
}

/** The entry stops matching at once, but its words stay in the file until a purge. */
export async function unindexEntry(sql: Sql, key: number): Promise<void> {
	const held = await sql.all("DELETE FROM search_entries WHERE key = ? RETURNING key", [key]);
	if (held.length === 0) return;
	await sql.run("DELETE FROM search_index WHERE rowid = CAST(? AS INTEGER)", [key]);
	await deletePieces(sql, key);
}

/** Adds or replaces an entry whose row has been written. */
export async function indexEntry(sql: Sql, key: number, document: SearchDocument): Promise<void> {
	await unindexEntry(sql, key);
	const [labels] = await sql.all<Labels>("SELECT * FROM entries WHERE key = ?", [key]);
	if (!labels) return;
	await sql.run("INSERT INTO search_entries VALUES (?, ?)", [key, document.pieces.length]);
	await writePieces(sql, key, document);
	await sql.run("INSERT INTO search_index (rowid, tokens) VALUES (?, ?)", [
		key,
		tokensOf(document, labels),
	]);
}

export async function relabelEntry(sql: Sql, key: number): Promise<void> {
	const [row] = await sql.all<{ id: string }>("SELECT id FROM entries WHERE key = ?", [key]);
	if (!row) return;
	const document = await prepareDocument(await readBody(sql, key), await readBlocks(sql, row.id));
	await indexEntry(sql, key, document);
}

export async function countUnindexed(sql: Sql): Promise<number> {
	const [row] = await sql.all<{ total: number }>(
		"SELECT (SELECT total(total) FROM entry_counts) - count(*) AS total FROM search_entries",
	);
	return row?.total ?? 0;
}

/** Indexes a few of the entries that the index lacks, and tells how many. */
export async function indexMissing(db: Db): Promise<number> {
	if ((await countUnindexed(db)) === 0) return 0;
	const rows = await db.all<{ key: number }>(
		`SELECT key FROM entries WHERE key NOT IN (SELECT key FROM search_entries) LIMIT ${ENTRIES_PER_STEP}`,
	);
	for (const { key } of rows) {
		if ((await db.transaction((sql) => relabelEntry(sql, key)).catch(unlessDamaged)) === null) {
			await db.run("INSERT INTO search_entries VALUES (?, 0)", [key]);
		}
	}
	return rows.length;
}

async function totalChanges(sql: Sql): Promise<number> {
	const [row] = await sql.all<{ total: number }>("SELECT total_changes() AS total");
	return row?.total ?? 0;
}

async function mergeStep(sql: Sql, pages: number): Promise<boolean> {
	const before = await totalChanges(sql);
	await sql.run(`INSERT INTO search_index (search_index, rank) VALUES ('merge', ${pages})`);
	return (await totalChanges(sql)) - before >= 2;
}

/** Pairs segments of like size, since a query looks in each. True while there is more to do. */
export function compactStep(sql: Sql): Promise<boolean> {
	return mergeStep(sql, PAGES_PER_MERGE_STEP);
}

/** Merges all segments, which alone drops deleted words. True while there is more to do. */
export function purgeStep(sql: Sql): Promise<boolean> {
	return mergeStep(sql, -PAGES_PER_MERGE_STEP);
}
