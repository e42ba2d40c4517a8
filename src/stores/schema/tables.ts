import type { Db, Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import { noteDeletion } from "../maintenance";

/** The tables whose names match a GLOB pattern, virtual ones first. */
export async function readTables(sql: Sql, pattern: string): Promise<string[]> {
	const rows = await sql.all<{ name: string }>(
		"SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB ? ORDER BY rootpage",
		[pattern],
	);
	return rows.map(({ name }) => name);
}

/** Reads every page of the matching tables. */
export async function areTablesSound(db: Db, pattern: string): Promise<boolean> {
	for (const name of await readTables(db, pattern)) {
		const rows = await db
			.all<{ quick_check: string }>(`PRAGMA quick_check("${name}")`)
			.catch(unlessDamaged);
		if (rows?.[0]?.quick_check !== "ok") return false;
	}
	return true;
}

/**
 * `DROP TABLE` reads each page that it frees, and so fails on a damaged one. The tables are then
 * struck from the schema, and the next rewrite of the file leaves their pages behind.
 */
export async function dropTables(db: Db, pattern: string): Promise<void> {
	const dropped = await db
		.transaction(async (sql) => {
			for (const name of await readTables(sql, pattern)) {
				await sql.exec(`DROP TABLE IF EXISTS "${name}"`);
			}
		})
		.catch(unlessDamaged);
	if (dropped !== null) return;
	await db.transaction(async (sql) => {
		await noteDeletion(sql);
		await sql.exec("PRAGMA writable_schema = ON");
		await sql
			.run("DELETE FROM sqlite_schema WHERE tbl_name GLOB ?", [pattern])
			.finally(() => sql.exec("PRAGMA writable_schema = RESET"));
	});
}
