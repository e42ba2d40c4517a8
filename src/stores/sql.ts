import type { Sql, SqlValue } from "@/src/device/db/contract";

type Row = Record<string, SqlValue>;

/** `?, ?, ?` for three values. */
export function placeholders(values: unknown[]): string {
	return values.map(() => "?").join(", ");
}

export function insertRow(sql: Sql, table: string, row: Row): Promise<void> {
	const columns = Object.keys(row).map((name) => `"${name}"`);
	return sql.run(
		`INSERT INTO ${table} (${columns}) VALUES (${placeholders(columns)})`,
		Object.values(row),
	);
}

export function updateRow(sql: Sql, table: string, { id = null, ...fields }: Row): Promise<void> {
	const updates = Object.keys(fields).map((name) => `"${name}" = ?`);
	return sql.run(`UPDATE ${table} SET ${updates} WHERE id = ?`, [...Object.values(fields), id]);
}
