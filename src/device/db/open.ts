import { toHex } from "@exodus/bytes/hex.js";
import { createQueue } from "@/src/utils/queue";
import type { DatabaseKey, Db, Driver, Sql, SqlValue } from "./contract";
import { explained, WrongKey } from "./errors";

const CONNECTION_SETTINGS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
	PRAGMA temp_store = MEMORY;`;

function rethrow(error: unknown): never {
	throw explained(error);
}

function directSql(driver: Driver): Sql {
	const all = <Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> =>
		driver.all<Row>(sql, params).catch(rethrow);
	return {
		all,
		run: async (sql, params) => void (await all(sql, params)),
		exec: (script) => driver.exec(script).catch(rethrow),
	};
}

async function transact<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>): Promise<Result> {
	await sql.exec("BEGIN IMMEDIATE");
	try {
		const result = await work(sql);
		await sql.exec("COMMIT");
		return result;
	} catch (error) {
		// After a full disk or an I/O error SQLite has already rolled back, and says so.
		await sql.exec("ROLLBACK").catch(() => undefined);
		throw error;
	}
}

function queued(driver: Driver): Db {
	const direct = directSql(driver);
	const inTurn = createQueue();
	let closing: Promise<void> | undefined;

	function hold<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
		if (closing) return Promise.reject(new Error("The database is closed"));
		return inTurn(() => work(direct));
	}

	return {
		hold,
		run: (statement, params) => hold((sql) => sql.run(statement, params)),
		all: (statement, params) => hold((sql) => sql.all(statement, params)),
		exec: (script) => hold((sql) => sql.exec(script)),
		transaction: (work) => hold((sql) => transact(sql, work)),
		close: () => {
			closing ??= hold(() => driver.close());
			return closing;
		},
	};
}

/** Any key is accepted, so only a read can prove it. */
export async function proveKey(driver: Driver, key: DatabaseKey): Promise<void> {
	await driver.applyKey(key);
	await driver.all("SELECT count(*) FROM sqlite_schema", []).catch((error: unknown) => {
		throw /not a database/.test(String(error)) ? new WrongKey() : explained(error);
	});
}

/** On any failure the connection is closed, with nothing written. */
export async function openDb(driver: Driver, key: Uint8Array): Promise<Db> {
	const db = queued(driver);
	try {
		await proveKey(driver, { form: "raw", hex: toHex(key) });
		await db.exec(CONNECTION_SETTINGS);
		return db;
	} catch (error) {
		await db.close().catch(() => undefined);
		throw error;
	}
}
