import type { Sql } from "@/src/device/db/contract";

/** A draft's id is its entry's, or a random one while it has no entry. */
export const DRAFTS_TABLE = `
CREATE TABLE drafts (
	id TEXT NOT NULL UNIQUE,
	entryId TEXT REFERENCES entries (id) ON DELETE CASCADE,
	json TEXT NOT NULL
)`;

export function writeDraft(sql: Sql, id: string, draft: object): Promise<void> {
	return sql.run("REPLACE INTO drafts VALUES (?, (SELECT id FROM entries WHERE id = ?), ?)", [
		id,
		id,
		JSON.stringify(draft),
	]);
}

export function removeDraft(sql: Sql, id: string): Promise<void> {
	return sql.run("DELETE FROM drafts WHERE id = ?", [id]);
}

export async function readDraft<Draft>(sql: Sql, id: string): Promise<Draft | null> {
	const [row] = await sql.all<{ json: string }>("SELECT json FROM drafts WHERE id = ?", [id]);
	return row ? JSON.parse(row.json) : null;
}

/** The latest first. */
export function readDraftIds(sql: Sql): Promise<{ id: string; entryId: string | null }[]> {
	return sql.all("SELECT id, entryId FROM drafts ORDER BY rowid DESC");
}
