import type { Sql } from "@/src/device/db/contract";
import { buildDocument, type SearchDocument } from "@/src/search/document";
import type { Block } from "@/src/types/block";
import type { Chip, Entry, EntryKind } from "@/src/types/entry";
import { writeBlock } from "./blocks";
import { cleanTags, cleanTitle } from "./labels";
import { addToIndex, removeFromIndex } from "./search-index";
import { placeholders, upsert } from "./sql";
import { storable } from "./storable";

const CHIP_OF_KIND: Record<EntryKind, Chip> = {
	answer: "answers",
	article: "articles",
	link: "articles",
	notebook: "notebooks",
};
const ROWS_PER_STATEMENT = 32;

type EntryFields = Omit<Entry, "preview">;

/** An entry with the slow work of saving it done, so that its transaction is short. */
interface PreparedEntry {
	entry: EntryFields;
	chips: Chip[];
	document: SearchDocument;
}

export async function prepareEntry(fields: EntryFields, blocks: Block[]): Promise<PreparedEntry> {
	const entry = storable({
		...fields,
		title: cleanTitle(fields.title),
		tags: cleanTags(fields.tags),
	});
	const chips = [CHIP_OF_KIND[entry.kind]];
	if (blocks.some(({ type }) => type === "pdf")) chips.push("pdfs");
	if (blocks.some(({ type }) => type === "image" || type === "voice")) chips.push("media");
	return { entry, chips, document: await buildDocument(entry, blocks, chips) };
}

/**
 * The first free slot after the entry that precedes this date. Slots keep pace with the minutes
 * of the clock, which leaves room for older entries to be imported in their place.
 */
async function freeSlot(sql: Sql, updatedAt: string): Promise<number> {
	const preceding = (pinned: number): string =>
		`ifnull((SELECT slot + 1 FROM entries WHERE pinned = ${pinned} AND updatedAt <= ?
		ORDER BY updatedAt DESC, slot DESC LIMIT 1), 1)`;
	const [free] = await sql.all<{ slot: number }>(
		`WITH RECURSIVE tried (slot) AS (
			SELECT max(CAST(? AS INTEGER), ${preceding(0)}, ${preceding(1)})
			UNION ALL SELECT slot + 1 FROM tried JOIN entries USING (slot)
		) SELECT max(slot) AS slot FROM tried`,
		[Date.parse(updatedAt) / 60_000 || 0, updatedAt, updatedAt],
	);
	return free?.slot ?? 1;
}

async function writeRow(sql: Sql, { entry, chips, document }: PreparedEntry): Promise<void> {
	const slot = await freeSlot(sql, entry.updatedAt);
	const { bodyMd: _, ...fields } = entry;
	await upsert(sql, "entries", {
		...fields,
		slot,
		preview: document.preview,
		pinned: Number(entry.pinned),
		tags: JSON.stringify(entry.tags),
		hasPdf: Number(chips.includes("pdfs")),
		hasMedia: Number(chips.includes("media")),
	});
	await addToIndex(sql, slot, document.tokens);
}

async function insertRows(sql: Sql, table: string, rows: (string | number)[][]): Promise<void> {
	for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
		const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
		const values = batch.map((row) => `(${placeholders(row)})`);
		await sql.run(`INSERT INTO ${table} VALUES ${values}`, batch.flat());
	}
}

export async function insertEntry(sql: Sql, prepared: PreparedEntry): Promise<void> {
	const { id } = prepared.entry;
	const { pieces } = prepared.document;
	await writeRow(sql, prepared);
	const texts = pieces.map(({ lead, text }, position) => [id, position, lead, text]);
	await insertRows(sql, "pieces", texts);
	// A search reads the first piece anyway.
	const words = pieces.map((piece, position) => [id, position, piece.words]).slice(1);
	await insertRows(sql, "piece_words", words);
}

/** Replaces a stored entry, and its place in the index, with `fields`. */
export async function rewriteEntry(sql: Sql, fields: EntryFields, blocks: Block[]): Promise<void> {
	const prepared = await prepareEntry(fields, blocks);
	await removeFromIndex(sql, fields.id);
	await sql.run("DELETE FROM pieces WHERE entryId = ?", [fields.id]);
	await sql.run("DELETE FROM piece_words WHERE entryId = ?", [fields.id]);
	await insertEntry(sql, prepared);
}

/** Adds an entry that the library does not have, keeping its ids and dates. Oldest first is best. */
export async function insertWholeEntry(
	sql: Sql,
	entry: EntryFields,
	blocks: Block[],
): Promise<void> {
	await insertEntry(sql, await prepareEntry(entry, blocks));
	for (const block of blocks) await writeBlock(sql, block);
}

export async function removeEntry(sql: Sql, id: string): Promise<void> {
	await removeFromIndex(sql, id);
	await sql.run("DELETE FROM entries WHERE id = ?", [id]);
}

export function writePinned(sql: Sql, id: string, pinned: boolean): Promise<void> {
	return sql.run("UPDATE entries SET pinned = ? WHERE id = ?", [Number(pinned), id]);
}
