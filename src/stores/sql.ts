import type { Sql, SqlValue } from "@/src/device/db/contract";

export type Row = Record<string, SqlValue>;

/** `?, ?, ?` for three values. */
function placeholders(values: unknown[]): string {
	return values.map(() => "?").join(", ");
}

/** Resolves with the new row's rowid. */
export async function insertRow(sql: Sql, table: string, row: Row): Promise<number> {
	const columns = Object.keys(row).map((name) => `"${name}"`);
	const [added] = await sql.all<{ added: number }>(
		`INSERT INTO ${table} (${columns}) VALUES (${placeholders(columns)}) RETURNING rowid AS added`,
		Object.values(row),
	);
	return Number(added?.added);
}

export function updateRow(sql: Sql, table: string, { id = null, ...fields }: Row): Promise<void> {
	const updates = Object.keys(fields).map((name) => `"${name}" = ?`);
	return sql.run(`UPDATE ${table} SET ${updates} WHERE id = ?`, [...Object.values(fields), id]);
}
