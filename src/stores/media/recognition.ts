import type { Sql } from "@/src/device/db/contract";
import type { Block } from "@/src/types/block";

/** A PDF whose text came without its page boundaries is read again for them. */
export async function noteIfUnread(
	sql: Sql,
	{ id, type, filePath, ocrText, pageStarts }: Block,
): Promise<void> {
	const lacksText = type === "pdf" ? pageStarts === null : type === "image" && ocrText === null;
	if (lacksText && filePath)
		await sql.run("INSERT OR IGNORE INTO unread_files VALUES (?, 0)", [id]);
}

/** The picture or PDF to read next: pictures first, since each is quick, and the newest first. */
export async function readNextUnread(
	sql: Sql,
	mostTries: number,
	passedOver: string[],
): Promise<string | undefined> {
	const [row] = await sql.all<{ id: string }>(
		`SELECT id FROM unread_files CROSS JOIN blocks ON id = blockId
		WHERE tries < ? AND removedAt IS NULL AND id NOT IN (SELECT value FROM json_each(?))
		ORDER BY type = 'pdf', createdAt DESC, id LIMIT 1`,
		[mostTries, JSON.stringify(passedOver)],
	);
	return row?.id;
}

export async function isUnread(sql: Sql, blockId: string): Promise<boolean> {
	return (await sql.all("SELECT 1 FROM unread_files WHERE blockId = ?", [blockId])).length > 0;
}

/** Whether a PDF's text is that of only some of its pages. */
export async function lacksPages(sql: Sql, { id, pageStarts }: Block): Promise<boolean> {
	return pageStarts !== null && isUnread(sql, id);
}

export function addTries(sql: Sql, blockId: string, tries: number): Promise<void> {
	return sql.run("UPDATE unread_files SET tries = max(0, tries + ?) WHERE blockId = ?", [
		tries,
		blockId,
	]);
}

/** The text of each page that has been read so far. */
export async function readRecognisedPages(sql: Sql, blockId: string): Promise<Map<number, string>> {
	const rows = await sql.all<{ page: number; text: string }>(
		"SELECT page, text FROM recognised_pages WHERE blockId = ?",
		[blockId],
	);
	return new Map(rows.map(({ page, text }) => [page, text]));
}

/** Progress starts the count of tries again. Does nothing once the block has been deleted. */
export async function writeRecognisedPage(
	sql: Sql,
	blockId: string,
	page: number,
	text: string,
): Promise<void> {
	await sql.run("UPDATE unread_files SET tries = 0 WHERE blockId = ?", [blockId]);
	await sql.run(
		"REPLACE INTO recognised_pages SELECT blockId, ?, ? FROM unread_files WHERE blockId = ?",
		[page, text, blockId],
	);
}

/** Its pages go too, since the block now holds their text. */
export function noteRead(sql: Sql, blockId: string): Promise<void> {
	return sql.run("DELETE FROM unread_files WHERE blockId = ?", [blockId]);
}
