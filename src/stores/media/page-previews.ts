import type { Sql } from "@/src/device/db/contract";

export async function readPagePreview(
	sql: Sql,
	blockId: string,
	page: number,
): Promise<Uint8Array | null> {
	const [row] = await sql.all<{ jpeg: Uint8Array }>(
		"SELECT jpeg FROM page_previews WHERE blockId = ? AND page = ?",
		[blockId, page],
	);
	return row?.jpeg ?? null;
}

/** Does nothing once the block has been deleted. */
export function writePagePreview(
	sql: Sql,
	blockId: string,
	page: number,
	jpeg: Uint8Array,
): Promise<void> {
	return sql.run("INSERT OR REPLACE INTO page_previews SELECT id, ?, ? FROM blocks WHERE id = ?", [
		page,
		jpeg,
		blockId,
	]);
}
