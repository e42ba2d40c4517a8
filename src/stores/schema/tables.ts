import type { Db, Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import { logAs } from "@/src/logger";

const ROWS_PER_STEP = 256;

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

/** Deletes rows from both ends of a table, as far as damage allows, in ever smaller steps. */
async function deleteReachableRows(db: Db, table: string): Promise<void> {
	const columns = await db.all<{ name: string }>(
		"SELECT name FROM pragma_table_info(?) WHERE pk ORDER BY pk",
		[table],
	);
	// A virtual table has no key, and no pages of its own.
	if (columns.length === 0) return;
	const key = columns.map(({ name }) => `"${name}"`);
	for (const direction of ["ASC", "DESC"]) {
		const end = `SELECT ${key} FROM "${table}" ORDER BY ${key.map((name) => `${name} ${direction}`)}`;
		for (let limit = ROWS_PER_STEP; limit >= 1; ) {
			const deleted = await db
				.all(`DELETE FROM "${table}" WHERE (${key}) IN (${end} LIMIT ${limit}) RETURNING 1`)
				.catch(unlessDamaged);
			if (!deleted?.length) limit /= 16;
		}
	}
}

/**
 * `DROP TABLE` reads each page that it frees, and so fails on a damaged one. Such a table is emptied
 * as far as it can be, and struck from the schema. What is left of it stays in the file unused.
 */
export async function dropTables(db: Db, pattern: string): Promise<void> {
	for (const name of await readTables(db, pattern)) {
		await db.exec(`DROP TABLE IF EXISTS "${name}"`).catch(unlessDamaged);
	}
	const damaged = await readTables(db, pattern);
	if (damaged.length === 0) return;
	for (const name of damaged) await deleteReachableRows(db, name).catch(logAs("Empty a table"));
	await db.transaction(async (sql) => {
		await sql.exec("PRAGMA writable_schema = ON");
		await sql
			.run("DELETE FROM sqlite_schema WHERE tbl_name GLOB ?", [pattern])
			.finally(() => sql.exec("PRAGMA writable_schema = RESET"));
	});
}
