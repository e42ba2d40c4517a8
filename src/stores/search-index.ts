import type { Sql } from "@/src/device/db/contract";
import { TOKENIZER_VERSION } from "@/src/search/tokens";

const PAGES_PER_MERGE_STEP = 16;

/** Where words that are gone may still lie, as the bits of `holdsDeletedWords`. */
export const LEFT_IN = { index: 1, pages: 2 };

export async function hasLeftovers(sql: Sql, place: number): Promise<boolean> {
	const rows = await sql.all("SELECT 1 FROM search_state WHERE holdsDeletedWords & ?", [place]);
	return rows.length > 0;
}

export function addToIndex(sql: Sql, slot: number, tokens: string): Promise<void> {
	return sql.run("INSERT INTO search_index (rowid, tokens) VALUES (?, ?)", [slot, tokens]);
}

export function noteDeletedWords(sql: Sql, places = LEFT_IN.index | LEFT_IN.pages): Promise<void> {
	return sql.run("UPDATE search_state SET holdsDeletedWords = holdsDeletedWords | ?", [places]);
}

export function noteCleaned(sql: Sql, place: number): Promise<void> {
	return sql.run("UPDATE search_state SET holdsDeletedWords = holdsDeletedWords & ~?", [place]);
}

/** The entry stops matching at once, but its words stay in the file until the index is merged. */
export function removeFromIndex(sql: Sql, slot: number): Promise<void> {
	return sql.run("DELETE FROM search_index WHERE rowid = CAST(? AS INTEGER)", [slot]);
}

/** Marks every entry that another tokenizer indexed. */
export function noteTokenizer(sql: Sql): Promise<void> {
	return sql.run(
		`UPDATE search_state SET tokenizer = ${TOKENIZER_VERSION},
		staleBelow = ifnull((SELECT max(slot) + 1 FROM entries), 0) WHERE tokenizer != ${TOKENIZER_VERSION}`,
	);
}

export async function readNewestStale(sql: Sql): Promise<{ id: string; slot: number } | undefined> {
	const [stale] = await sql.all<{ id: string; slot: number }>(
		`SELECT id, slot FROM entries WHERE slot < (SELECT staleBelow FROM search_state)
		ORDER BY slot DESC LIMIT 1`,
	);
	return stale;
}

export function noteRenewedFrom(sql: Sql, slot: number): Promise<void> {
	return sql.run("UPDATE search_state SET staleBelow = ?", [slot]);
}

async function totalChanges(sql: Sql): Promise<number> {
	const [row] = await sql.all<{ total: number }>("SELECT total_changes() AS total");
	return row?.total ?? 0;
}

/**
 * Does a little of a merge, and tells whether there was anything to do. A query looks in every
 * segment, so those of like size are paired. Only merging them all drops deleted words.
 */
export async function mergeStep(sql: Sql, segments: "all" | "alike"): Promise<boolean> {
	const before = await totalChanges(sql);
	const pages = segments === "all" ? -PAGES_PER_MERGE_STEP : PAGES_PER_MERGE_STEP;
	await sql.run(`INSERT INTO search_index (search_index, rank) VALUES ('merge', ${pages})`);
	return (await totalChanges(sql)) - before >= 2;
}
