import type { Sql } from "@/src/device/db/contract";
import { PREVIEWED_LENGTH, previewOf } from "@/src/markdown/preview";
import { textToMarkdown } from "@/src/markdown/write/escape";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import { cutBetweenCharacters } from "@/src/utils/text";
import { noteDeletion } from "../maintenance";
import { insertRow, type Row, updateRow } from "../sql";
import { insertBlock } from "./blocks";
import { cleanTags, cleanTitle } from "./labels";
import { storable, storableText } from "./storable";

/** An entry without what is worked out from the rest of it. */
export type EntryFields = Omit<Entry, "preview" | "hasOriginal">;

/** The same entry, as it will read back once stored. */
export function cleanEntry<Fields extends EntryFields>(fields: Fields): Fields {
	return storable({ ...fields, title: cleanTitle(fields.title), tags: cleanTags(fields.tags) });
}

function asMarkdown(plain: string | null): string {
	return textToMarkdown(cutBetweenCharacters(plain ?? "", PREVIEWED_LENGTH));
}

/** From the body, a notebook's first blocks, or else the remark that came with a link. */
export function previewFor({ title, bodyMd, remark }: EntryFields, blocks: Block[]): string {
	let opening = bodyMd;
	for (const { text, placeLabel, ocrText } of blocks) {
		if (opening.length >= PREVIEWED_LENGTH) break;
		opening += `\n\n${text ?? asMarkdown(placeLabel ?? ocrText)}`;
	}
	return storableText(previewOf(opening, title) || previewOf(asMarkdown(remark), title));
}

function columnsOf({ bodyMd: _, ...fields }: EntryFields): Row {
	const columns = Object.entries(fields).map(([name, value]) => [
		name,
		typeof value === "boolean" ? Number(value) : value,
	]);
	return { ...Object.fromEntries(columns), tags: JSON.stringify(fields.tags) };
}

function derivedColumns(entry: EntryFields, blocks: Block[]): Row {
	return {
		preview: previewFor(entry, blocks),
		hasPdf: Number(blocks.some(({ type }) => type === "pdf")),
		hasMedia: Number(blocks.some(({ type }) => type === "image" || type === "voice")),
	};
}

/** Resolves with the entry's key, which never changes. */
export async function insertEntry(sql: Sql, entry: EntryFields, blocks: Block[]): Promise<number> {
	const row = { ...columnsOf(entry), ...derivedColumns(entry, blocks) };
	const key = await insertRow(sql, "entries", row);
	await sql.run("INSERT INTO bodies VALUES (?, ?)", [key, entry.bodyMd]);
	for (const block of blocks) await insertBlock(sql, block);
	return key;
}

/** Writes only what differs, and brings the preview and chips in line with it and with `blocks`. */
export async function updateEntry(
	sql: Sql,
	key: number,
	before: EntryFields,
	after: EntryFields,
	blocks: Block[],
): Promise<void> {
	const stored = columnsOf(before);
	const changed = Object.entries(columnsOf(after)).filter(
		([name, value]) => stored[name] !== value,
	);
	await updateRow(sql, "entries", {
		...Object.fromEntries(changed),
		...derivedColumns(after, blocks),
		id: before.id,
	});
	if (after.bodyMd === before.bodyMd) return;
	await sql.run("UPDATE bodies SET text = ? WHERE key = ?", [after.bodyMd, key]);
}

/** With null, the original is removed. */
export async function writeOriginal(sql: Sql, key: number, text: string | null): Promise<void> {
	await sql.run("UPDATE entries SET hasOriginal = ? WHERE key = ?", [Number(text !== null), key]);
	if (text === null) await sql.run("DELETE FROM originals WHERE key = ?", [key]);
	else await sql.run("REPLACE INTO originals VALUES (?, ?)", [key, text]);
}

export async function removeEntry(sql: Sql, key: number): Promise<void> {
	await sql.run("DELETE FROM entries WHERE key = ?", [key]);
	await noteDeletion(sql);
}

export function writePinned(sql: Sql, id: string, pinned: boolean): Promise<void> {
	return updateRow(sql, "entries", { id, pinned: Number(pinned) });
}

export function writeReadingPlace(sql: Sql, id: string, readingPlace: number): Promise<void> {
	return updateRow(sql, "entries", { id, readingPlace });
}
