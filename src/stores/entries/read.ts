import type { Sql, SqlValue } from "@/src/device/db/contract";
import { DatabaseDamaged } from "@/src/device/db/errors";
import { CHIPS, type Chip, type Entry, type EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";

export const SUMMARY_COLUMNS =
	"id, kind, title, preview, sourceUrl, sourceLabel, state, pinned, tags, updatedAt";
const DETAIL_COLUMNS =
	"byline, remark, tries, failureReason, textHash, createdAt, hasAutoTitle, hasOriginal, readingPlace";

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

export type ListCursor = [pinned: number, updatedAt: string, key: number];

export interface ListRequest {
	chip?: Chip;
	tag?: string | null;
	after?: ListCursor | null;
	limit?: number;
}

/** Conditions on `entries` that leave those of a chip and a tag. */
export function filterBy(
	chip: Chip,
	tag?: string | null,
): { conditions: string[]; params: SqlValue[] } {
	const conditions = [CHIP_CONDITIONS[chip]];
	if (tag) conditions.push("id IN (SELECT entryId FROM tags WHERE name = ?)");
	return { conditions, params: tag ? [tag] : [] };
}

export async function readList(
	sql: Sql,
	{ chip = "all", tag, after, limit = 50 }: ListRequest,
): Promise<Page<EntrySummary, ListCursor>> {
	const { conditions, params } = filterBy(chip, tag);
	if (after) {
		conditions.push("(pinned, updatedAt, key) < (?, ?, ?)");
		params.push(...after);
	}
	const rows = await sql.all<Stored<EntrySummary> & { key: number }>(
		`SELECT key, ${SUMMARY_COLUMNS} FROM entries WHERE ${conditions.join(" AND ")}
		ORDER BY pinned DESC, updatedAt DESC, key DESC LIMIT ?`,
		[...params, limit + 1],
	);
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit).map(({ key: _, ...row }) => fromRow(row)),
		next: last ? [last.pinned, last.updatedAt, last.key] : null,
	};
}

export async function readCounts(sql: Sql): Promise<Record<Chip, number>> {
	const sums = CHIPS.map((chip) => `total(total * (${CHIP_CONDITIONS[chip]})) AS "${chip}"`);
	const [counts] = await sql.all(`SELECT ${sums} FROM entry_counts`);
	return counts as Record<Chip, number>;
}

export async function readKey(sql: Sql, id: string): Promise<number | null> {
	const [row] = await sql.all<{ key: number }>("SELECT key FROM entries WHERE id = ?", [id]);
	return row?.key ?? null;
}

export async function readBody(sql: Sql, key: number): Promise<string> {
	const [row] = await sql.all<{ text: string }>("SELECT text FROM bodies WHERE key = ?", [key]);
	if (!row) throw new DatabaseDamaged();
	return row.text;
}

/** Call it inside a transaction or `hold`, so that the row and its body belong together. */
export async function readEntry(sql: Sql, id: string): Promise<Entry | null> {
	const [row] = await sql.all<Stored<Omit<Entry, "bodyMd">> & { key: number }>(
		`SELECT key, ${SUMMARY_COLUMNS}, ${DETAIL_COLUMNS} FROM entries WHERE id = ?`,
		[id],
	);
	if (!row) return null;
	const { key, ...fields } = row;
	return {
		...fromRow(fields),
		hasAutoTitle: Boolean(row.hasAutoTitle),
		hasOriginal: Boolean(row.hasOriginal),
		bodyMd: await readBody(sql, key),
	};
}

export async function readOriginal(sql: Sql, id: string): Promise<string | null> {
	const [row] = await sql.all<{ text: string | null }>(
		"SELECT text FROM entries LEFT JOIN originals USING (key) WHERE id = ? AND hasOriginal",
		[id],
	);
	if (row?.text === null) throw new DatabaseDamaged();
	return row?.text ?? null;
}

/** Every entry's id, oldest first. */
export async function readEntryIds(sql: Sql): Promise<string[]> {
	const rows = await sql.all<{ id: string }>("SELECT id FROM entries ORDER BY updatedAt, key");
	return rows.map(({ id }) => id);
}

/** Also one saved with a fragment, unless that starts with / or ! and so names a page of its own. */
export async function readByUrl(sql: Sql, url: string): Promise<EntrySummary | null> {
	const [row] = await sql.all<Stored<EntrySummary>>(
		`SELECT ${SUMMARY_COLUMNS} FROM entries WHERE sourceUrl BETWEEN ? AND ?
		AND (sourceUrl = ? OR substr(sourceUrl || ' ', length(?) + 1) GLOB '#[^/!]*')
		ORDER BY +key DESC LIMIT 1`,
		[url, `${url}$`, url, url],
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
