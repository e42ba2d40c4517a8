import type { Sql } from "@/src/device/db/contract";

/** Pages merged in one step. Only a negative count merges everything, and so drops deleted words. */
const MERGE_STEP = -16;

interface IndexState {
	tokenizer: number;
	holdsDeletedWords: number;
}

export async function readIndexState(sql: Sql): Promise<IndexState> {
	const [state] = await sql.all<IndexState>("SELECT * FROM search_state");
	return state as IndexState;
}

export function addToIndex(sql: Sql, slot: number, tokens: string): Promise<void> {
	return sql.run("INSERT INTO search_index (rowid, tokens) VALUES (?, ?)", [slot, tokens]);
}

export function noteDeletedWords(sql: Sql, held = true): Promise<void> {
	return sql.run("UPDATE search_state SET holdsDeletedWords = ?", [Number(held)]);
}

/** The entry stops matching at once, but its words stay in the file until the index is merged. */
export async function removeFromIndex(sql: Sql, slot: number): Promise<void> {
	await sql.run("DELETE FROM search_index WHERE rowid = CAST(? AS INTEGER)", [slot]);
	await noteDeletedWords(sql);
}

export function writeTokenizerVersion(sql: Sql, version: number): Promise<void> {
	return sql.run("UPDATE search_state SET tokenizer = ?", [version]);
}

async function totalChanges(sql: Sql): Promise<number> {
	const [row] = await sql.all<{ total: number }>("SELECT total_changes() AS total");
	return row?.total ?? 0;
}

/** Does a little of the merge, and tells whether there was anything to do. */
export async function mergeStep(sql: Sql): Promise<boolean> {
	const before = await totalChanges(sql);
	await sql.run(`INSERT INTO search_index (search_index, rank) VALUES ('merge', ${MERGE_STEP})`);
	return (await totalChanges(sql)) - before >= 2;
}
