import type { Sql } from "@/src/device/db/contract";
import { buildDocument, type SearchDocument } from "@/src/search/document";
import type { Block } from "@/src/types/block";
import type { Chip, Entry, EntryKind } from "@/src/types/entry";
import { deletePieces, writePieces } from "../pieces";
import { addToIndex, LEFT_IN, noteDeletedWords, removeFromIndex } from "../search-index";
import { insertRow, updateRow } from "../sql";
import { insertBlock } from "./blocks";
import { cleanTags, cleanTitle } from "./labels";
import { storable } from "./storable";

const CHIP_OF_KIND: Record<EntryKind, Chip> = {
	answer: "answers",
	article: "articles",
	link: "articles",
	notebook: "notebooks",
};

type EntryFields = Omit<Entry, "preview">;

interface Place {
	slot: number;
	updatedAt: string;
}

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
	const minute = Math.floor(Date.parse(updatedAt) / 60_000) || 0;
	const [top] = await sql.all<Place>(
		"SELECT slot, updatedAt FROM entries ORDER BY slot DESC LIMIT 1",
	);
	if (top && top.updatedAt <= updatedAt) return Math.max(minute, top.slot + 1);
	const preceding = (pinned: number): string =>
		`ifnull((SELECT slot + 1 FROM entries WHERE pinned = ${pinned} AND updatedAt <= ?
		ORDER BY updatedAt DESC, slot DESC LIMIT 1), 1)`;
	const [free] = await sql.all<{ slot: number }>(
		`WITH RECURSIVE tried (slot) AS (
			SELECT max(CAST(? AS INTEGER), ${preceding(0)}, ${preceding(1)})
			UNION ALL SELECT slot + 1 FROM tried JOIN entries USING (slot)
		) SELECT max(slot) AS slot FROM tried`,
		[minute, updatedAt, updatedAt],
	);
	return free?.slot ?? 1;
}

async function store(
	sql: Sql,
	{ entry, chips, document }: PreparedEntry,
	slot: number,
	writeRow: typeof insertRow,
): Promise<void> {
	const { bodyMd: _, ...fields } = entry;
	await writeRow(sql, "entries", {
		...fields,
		slot,
		preview: document.preview,
		pieceCount: document.pieces.length,
		pinned: Number(entry.pinned),
		tags: JSON.stringify(entry.tags),
		hasPdf: Number(chips.includes("pdfs")),
		hasMedia: Number(chips.includes("media")),
	});
	await writePieces(sql, slot, document);
	await addToIndex(sql, slot, document.tokens);
}

export async function insertEntry(sql: Sql, prepared: PreparedEntry): Promise<void> {
	await store(sql, prepared, await freeSlot(sql, prepared.entry.updatedAt), insertRow);
}

/** Removes what is stored under an entry's slot, and returns where the entry stood. */
async function vacate(sql: Sql, id: string): Promise<Place | undefined> {
	const [place] = await sql.all<Place>("SELECT slot, updatedAt FROM entries WHERE id = ?", [id]);
	if (place) {
		await removeFromIndex(sql, place.slot);
		await deletePieces(sql, place.slot);
	}
	return place;
}

/**
 * Replaces a stored entry, and its row in the index, with `fields`. Clearing out the old text
 * takes a merge of the whole index, which is spared when the change `onlyAdds` to it.
 */
export async function rewriteEntry(
	sql: Sql,
	fields: EntryFields,
	blocks: Block[],
	{ onlyAdds = false } = {},
): Promise<void> {
	const prepared = await prepareEntry(fields, blocks);
	const place = await vacate(sql, fields.id);
	if (!onlyAdds) await noteDeletedWords(sql, LEFT_IN.index);
	const slot =
		place?.updatedAt === fields.updatedAt ? place.slot : await freeSlot(sql, fields.updatedAt);
	await store(sql, prepared, slot, updateRow);
}

/** Adds an entry that the library does not have, keeping its ids and dates. Oldest first is best. */
export async function insertWholeEntry(
	sql: Sql,
	entry: EntryFields,
	blocks: Block[],
): Promise<void> {
	await insertEntry(sql, await prepareEntry(entry, blocks));
	for (const block of blocks) await insertBlock(sql, block);
}

export async function removeEntry(sql: Sql, id: string): Promise<void> {
	await vacate(sql, id);
	await noteDeletedWords(sql);
	await sql.run("DELETE FROM entries WHERE id = ?", [id]);
}

export function writePinned(sql: Sql, id: string, pinned: boolean): Promise<void> {
	return sql.run("UPDATE entries SET pinned = ? WHERE id = ?", [Number(pinned), id]);
}
