import type { Sql } from "@/src/device/db/contract";

/** The tables whose names match a GLOB pattern, virtual ones first. */
export async function readTables(sql: Sql, pattern: string): Promise<string[]> {
	const rows = await sql.all<{ name: string }>(
		"SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB ? ORDER BY rootpage",
		[pattern],
	);
	return rows.map(({ name }) => name);
}

/** `DROP TABLE` reads each page that it frees, and so fails on a damaged one. */
export async function dropTables(sql: Sql, pattern: string): Promise<void> {
	for (const name of await readTables(sql, pattern))
		await sql.exec(`DROP TABLE IF EXISTS "${name}"`);
}
