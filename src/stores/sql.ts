import type { Sql, SqlValue } from "@/src/device/db/contract";

/** `?, ?, ?` for three values. */
export function placeholders(values: unknown[]): string {
	return values.map(() => "?").join(", ");
}

/** Inserts a row, or updates the one with its `id`. Unlike REPLACE, that keeps the row's children. */
export function upsert(sql: Sql, table: string, row: Record<string, SqlValue>): Promise<void> {
	const columns = Object.keys(row).map((name) => `"${name}"`);
	const updates = columns
		.filter((name) => name !== '"id"')
		.map((name) => `${name} = excluded.${name}`);
	return sql.run(
		`INSERT INTO ${table} (${columns}) VALUES (${placeholders(columns)})
		ON CONFLICT (id) DO UPDATE SET ${updates}`,
		Object.values(row),
	);
}
