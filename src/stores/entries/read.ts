import type { Sql, SqlValue } from "@/src/device/db/contract";
import { CHIPS, type Chip, type Entry, type EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";
import { readBody } from "../pieces";

export const SUMMARY_COLUMNS =
	"id, kind, title, preview, sourceUrl, sourceLabel, state, pinned, tags, updatedAt";
const DETAIL_COLUMNS = "byline, remark, tries, failureReason, textHash, createdAt";

/** Each is worded as the condition of that chip's index, which SQLite needs in order to use it. */
const CHIP_CONDITIONS: Record<Chip, string> = {
	all: "1",
	answers: "kind = 'answer'",
	articles: "kind IN ('article', 'link')",
	notebooks: "kind = 'notebook'",
	pdfs: "hasPdf",
	media: "hasMedia",
};

export type Stored<Fields> = Omit<Fields, "pinned" | "tags"> & { pinned: number; tags: string };

export function fromRow<Row extends { pinned: number; tags: string }>(
	row: Row,
): Omit<Row, "pinned" | "tags"> & Pick<Entry, "pinned" | "tags"> {
	return { ...row, pinned: row.pinned === 1, tags: JSON.parse(row.tags) };
}

export type ListCursor = [pinned: number, updatedAt: string, slot: number];

export interface ListRequest {
	chip?: Chip;
	tag?: string | null;
	after?: ListCursor | null;
	limit?: number;
}

export async function readList(
	sql: Sql,
	{ chip = "all", tag, after, limit = 50 }: ListRequest,
): Promise<Page<EntrySummary, ListCursor>> {
	const conditions = [CHIP_CONDITIONS[chip]];
	const params: SqlValue[] = [];
	if (tag) {
		conditions.push("id IN (SELECT entryId FROM tags WHERE name = ?)");
		params.push(tag);
	}
	if (after) {
		conditions.push("(pinned, updatedAt, slot) < (?, ?, ?)");
		params.push(...after);
	}
	const rows = await sql.all<Stored<EntrySummary> & { slot: number }>(
		`SELECT slot, ${SUMMARY_COLUMNS} FROM entries WHERE ${conditions.join(" AND ")}
		ORDER BY pinned DESC, updatedAt DESC, slot DESC LIMIT ?`,
		[...params, limit + 1],
	);
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit).map(({ slot: _, ...row }) => fromRow(row)),
		next: last ? [last.pinned, last.updatedAt, last.slot] : null,
	};
}

export async function readCounts(sql: Sql): Promise<Record<Chip, number>> {
	const sums = CHIPS.map((chip) => `total(total * (${CHIP_CONDITIONS[chip]})) AS "${chip}"`);
	const [counts] = await sql.all(`SELECT ${sums} FROM entry_counts`);
	return counts as Record<Chip, number>;
}

/** Call it inside a transaction or `hold`, so that the row and its body belong together. */
export async function readEntry(sql: Sql, id: string): Promise<Entry | null> {
	const [row] = await sql.all<Stored<Omit<Entry, "bodyMd">> & { slot: number }>(
		`SELECT slot, ${SUMMARY_COLUMNS}, ${DETAIL_COLUMNS} FROM entries WHERE id = ?`,
		[id],
	);
	if (!row) return null;
	const { slot, ...fields } = row;
	return { ...fromRow(fields), bodyMd: await readBody(sql, slot) };
}

/** Every entry's id, oldest first. */
export async function readEntryIds(sql: Sql): Promise<string[]> {
	const rows = await sql.all<{ id: string }>("SELECT id FROM entries ORDER BY updatedAt, slot");
	return rows.map(({ id }) => id);
}

export async function readByUrl(sql: Sql, url: string): Promise<EntrySummary | null> {
	const [row] = await sql.all<Stored<EntrySummary>>(
		`SELECT ${SUMMARY_COLUMNS} FROM entries WHERE sourceUrl = ? ORDER BY slot DESC LIMIT 1`,
		[url],
	);
	return row ? fromRow(row) : null;
}

export async function hasHashSince(sql: Sql, textHash: string, since: string): Promise<boolean> {
	const rows = await sql.all(
		`SELECT 1 FROM entries
		WHERE pinned IN (0, 1) AND updatedAt >= ? AND createdAt >= ? AND textHash = ? LIMIT 1`,
		[since, since, textHash],
	);
	return rows.length > 0;
}

export function readTags(sql: Sql): Promise<{ name: string; count: number }[]> {
	return sql.all(
		"SELECT name, count(*) AS count FROM tags GROUP BY name ORDER BY count DESC, name",
	);
}
