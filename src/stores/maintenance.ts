import type { Sql } from "@/src/device/db/contract";

const PAGE_BYTES = 4096;
const DAY_MS = 24 * 60 * 60_000;

/** Where words that the owner removed may still lie. The index is cleared first, then the pages. */
type Purge = "index" | "pages" | null;

export async function readPurge(sql: Sql): Promise<Purge> {
	const [row] = await sql.all<{ purge: Purge }>("SELECT purge FROM maintenance");
	return row?.purge ?? null;
}

export function writePurge(sql: Sql, purge: Purge): Promise<void> {
	return sql.run("UPDATE maintenance SET purge = ?", [purge]);
}

/** The purge that this asks for takes the words of earlier edits too. */
export function noteDeletion(sql: Sql): Promise<void> {
	return sql.run("UPDATE maintenance SET purge = 'index', hasEdits = 0");
}

/** Takes the same fields before and after an edit. One that only adds to them needs no purge. */
export async function noteEdit(
	sql: Sql,
	before: (string | null)[],
	after: (string | null)[],
): Promise<void> {
	if (before.every((text, index) => (after[index] ?? "").startsWith(text ?? ""))) return;
	await sql.run("UPDATE maintenance SET hasEdits = 1");
}

/** Asks for a purge of edited-away words, unless one was asked for within a day of `now`. */
export function scheduleEditPurge(sql: Sql, now: Date): Promise<void> {
	return sql.run(
		`UPDATE maintenance SET purge = 'index', hasEdits = 0, editsPurgedAt = ?
		WHERE hasEdits AND abs(? - editsPurgedAt) >= ${DAY_MS}`,
		[now.getTime(), now.getTime()],
	);
}

export async function readFileBytes(sql: Sql): Promise<number> {
	const [size] = await sql.all<{ page_count: number }>("PRAGMA page_count");
	return (size?.page_count ?? 0) * PAGE_BYTES;
}

/** The write-ahead log keeps earlier versions of pages, and never shrinks by itself. */
export async function emptyLog(sql: Sql): Promise<void> {
	await sql.all("PRAGMA wal_checkpoint(TRUNCATE)");
}
