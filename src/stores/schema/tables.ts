import type { Db, Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";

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
 * `DROP TABLE` reads each page that it frees, and so fails on a damaged one. Such a table is struck
 * from the schema instead, and its pages stay in the file unused.
 */
export async function dropTables(db: Db, pattern: string): Promise<void> {
	for (const name of await readTables(db, pattern)) {
		await db.exec(`DROP TABLE IF EXISTS "${name}"`).catch(unlessDamaged);
	}
	if ((await readTables(db, pattern)).length === 0) return;
	await db.transaction(async (sql) => {
		await sql.exec("PRAGMA writable_schema = ON");
		await sql
			.run("DELETE FROM sqlite_schema WHERE tbl_name GLOB ?", [pattern])
			.finally(() => sql.exec("PRAGMA writable_schema = RESET"));
	});
}
