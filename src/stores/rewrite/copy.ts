import type { Db, Sql } from "@/src/device/db/contract";
import { insertRow } from "../sql";

/** A row of `sqlite_schema`. Triggers and virtual tables have no pages, and so no `rootpage`. */
export type Definition = {
	type: string;
	name: string;
	tbl_name: string;
	rootpage: number;
	sql: string;
};

export function readSchema(sql: Sql): Promise<Definition[]> {
	return sql.all("SELECT * FROM main.sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid");
}

export function storedTables(schema: Definition[]): Definition[] {
	return schema.filter(({ type, rootpage }) => type === "table" && rootpage > 0);
}

/** SQLite stores the start of each definition in one spelling. */
export function createInCopy(sql: Sql, definition: Definition): Promise<void> {
	return sql.exec(definition.sql.replace(/^CREATE (TABLE|INDEX|UNIQUE INDEX) /, "$&copy."));
}

/** With a condition, SQLite builds the table's indexes from its rows, and reads none of the old ones. */
export function copyRows(sql: Sql, table: string): Promise<void> {
	return sql.run(`INSERT INTO copy."${table}" SELECT * FROM main."${table}" NOT INDEXED WHERE 1`);
}

export async function copyTables(sql: Sql, schema: Definition[]): Promise<void> {
	for (const table of storedTables(schema)) {
		await createInCopy(sql, table);
		await copyRows(sql, table.name);
	}
}

/** Adds what comes after the rows: indexes, triggers, virtual tables and the format's number. */
export async function finishCopy(sql: Sql, schema: Definition[]): Promise<void> {
	for (const definition of schema) {
		if (definition.type === "index") await createInCopy(sql, definition);
	}
	await sql.run("UPDATE copy.maintenance SET purge = NULL WHERE purge = 'pages'");
	const [format] = await sql.all<{ user_version: number }>("PRAGMA main.user_version");
	await sql.exec(`PRAGMA copy.user_version = ${format?.user_version}`);
	// As `VACUUM` does it, since creating a virtual table would also create the tables behind it.
	await sql.exec("PRAGMA writable_schema = ON");
	for (const definition of schema) {
		if (!definition.rootpage) await insertRow(sql, "copy.sqlite_schema", definition);
	}
}

/**
 * When SQLite rebuilds a page to share rows with its neighbours, it leaves the old bytes in the
 * page's unused middle, even with `secure_delete`. Only a rewrite reaches those. `VACUUM` would
 * write the file three times, and fail on any damaged page that it overwrites.
 */
export function rewriteFile(db: Db): Promise<void> {
	return db.replaceFile((step) =>
		step(async (sql) => {
			const schema = await readSchema(sql);
			await copyTables(sql, schema);
			await finishCopy(sql, schema);
		}),
	);
}
