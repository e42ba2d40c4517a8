import type { Sql } from "@/src/device/db/contract";
import type { Block } from "@/src/types/block";
import { noteDeletion } from "../maintenance";
import { noteIfUnread } from "../media/recognition";
import { insertRow, type Row, updateRow } from "../sql";
import { storable } from "./storable";

/**
 * Added to each stored order, so that all take three bytes. SQLite writes a row whole, with all its
 * text, when a column changes its size, and otherwise only the page that differs.
 */
export const ORDER_BASE = 2 ** 15;

const COLUMNS = `id, entryId, "order" - ${ORDER_BASE} AS "order", type, text, filePath, fileName, mimeType,
	sizeBytes, width, height, pageCount, lat, lng, placeLabel, durationMs, ocrText, pageStarts, createdAt`;

async function selectBlocks(sql: Sql, condition: string, value: string): Promise<Block[]> {
	const rows = await sql.all<Omit<Block, "pageStarts"> & { pageStarts: string | null }>(
		`SELECT ${COLUMNS} FROM blocks WHERE ${condition} ORDER BY "order"`,
		[value],
	);
	return rows.map((row) => ({ ...row, pageStarts: JSON.parse(row.pageStarts ?? "null") }));
}

function toRow(block: Block): Row {
	return {
		...storable(block),
		order: block.order + ORDER_BASE,
		pageStarts: block.pageStarts && JSON.stringify(block.pageStarts),
	};
}

/** A removed block keeps its place, so `order` may have gaps. */
export function readBlocks(sql: Sql, entryId: string): Promise<Block[]> {
	return selectBlocks(sql, "entryId = ? AND removedAt IS NULL", entryId);
}

export async function readBlock(sql: Sql, id: string): Promise<Block | null> {
	const [block] = await selectBlocks(sql, "id = ?", id);
	return block ?? null;
}

export async function insertBlock(sql: Sql, block: Block): Promise<void> {
	await insertRow(sql, "blocks", toRow(block));
	await noteIfUnread(sql, block);
}

export function writeBlock(sql: Sql, block: Block): Promise<void> {
	return updateRow(sql, "blocks", toRow(block));
}

export async function nextOrder(sql: Sql, entryId: string): Promise<number> {
	const [last] = await sql.all<Pick<Block, "order">>(
		`SELECT "order" FROM blocks WHERE entryId = ? ORDER BY "order" DESC LIMIT 1`,
		[entryId],
	);
	return last ? last.order - ORDER_BASE + 1 : 0;
}

/** Gives `block` another's order, and shifts those between the two. */
export function shiftBlock(sql: Sql, block: Block, order: number): Promise<void> {
	const step = Math.sign(block.order - order);
	return sql.run(
		`UPDATE blocks SET "order" = iif(id = ?, ?, "order" + ?)
		WHERE entryId = ? AND "order" - ${ORDER_BASE} BETWEEN ? AND ?`,
		[
			block.id,
			order + ORDER_BASE,
			step,
			block.entryId,
			Math.min(block.order, order),
			Math.max(block.order, order),
		],
	);
}

export function writeRemovedAt(sql: Sql, id: string, removedAt: string | null): Promise<void> {
	return sql.run("UPDATE blocks SET removedAt = ? WHERE id = ?", [removedAt, id]);
}

/** Deletes removed blocks for good: all of them, or one if it is still removed since that time. */
export async function purgeRemovedBlocks(
	sql: Sql,
	only?: { id: string; removedAt: string },
): Promise<string[]> {
	const rows = await sql.all<Pick<Block, "filePath">>(
		`DELETE FROM blocks WHERE ${only ? "id = ? AND removedAt = ?" : "removedAt IS NOT NULL"}
		RETURNING filePath`,
		only ? [only.id, only.removedAt] : [],
	);
	if (rows.length > 0) await noteDeletion(sql);
	return rows.flatMap(({ filePath }) => filePath ?? []);
}
