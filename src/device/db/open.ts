import { toHex } from "@exodus/bytes/hex.js";
import { logAs } from "@/src/logger";
import { createQueue } from "@/src/utils/async";
import {
	COPY_SUFFIX,
	type DatabaseKey,
	type Db,
	type Driver,
	type Sql,
	type SqlValue,
	type Transact,
} from "./contract";
import { DatabaseDamaged, explained, StorageFault, WrongKey } from "./errors";

const CONNECTION_SETTINGS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	-- On iOS a plain sync leaves the data in the drive's cache.
	PRAGMA fullfsync = ON;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
	PRAGMA temp_store = MEMORY;`;

const COPY_SETTINGS = `
	-- An unfinished copy is thrown away, so it needs no journal on disk.
	PRAGMA copy.journal_mode = MEMORY;
	PRAGMA copy.synchronous = FULL;
	PRAGMA foreign_keys = OFF;`;

const READ_ONE_PAGE = "SELECT 1 FROM sqlite_schema LIMIT 1";

/** Any key is accepted, so only a read can prove it. */
export async function proveKey(driver: Driver, key: DatabaseKey): Promise<void> {
	await driver.applyKey(key);
	await driver.all("SELECT count(*) FROM sqlite_schema", []).catch((error: unknown) => {
		throw /not a database/.test(String(error)) ? new WrongKey() : error;
	});
}

interface Connection extends Pick<Driver, "close" | "file"> {
	sql: Sql;
	/** After one page has failed authentication, SQLCipher refuses every page on that connection. */
	isSpent(): boolean;
	/** Ends this connection and gives the next. */
	restart(how: "reopen" | "adoptCopy"): Promise<Connection>;
}

async function keyedConnection(
	driver: Driver,
	key: Uint8Array,
	restarted?: Promise<void>,
): Promise<Connection> {
	try {
		await restarted;
		await proveKey(driver, { form: "raw", hex: toHex(key) });
		await driver.exec(CONNECTION_SETTINGS);
	} catch (error) {
		await driver.close().catch(() => undefined);
		throw explained(error);
	}
	let spent = false;
	async function rethrow(cause: unknown): Promise<never> {
		// These words mean a damaged page only if the connection now refuses every other page too.
		const isOutOfMemory =
			/out of memory/.test(String(cause)) &&
			(await driver.all(READ_ONE_PAGE, []).catch(() => null));
		if (isOutOfMemory) throw cause;
		const error = explained(cause);
		spent ||= error instanceof DatabaseDamaged || error instanceof StorageFault;
		throw error;
	}
	const all = <Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> =>
		driver.all<Row>(sql, params).catch(rethrow);
	return {
		sql: {
			all,
			run: async (sql, params) => void (await all(sql, params)),
			exec: (script) => driver.exec(script).catch(rethrow),
		},
		isSpent: () => spent,
		restart: (how) => keyedConnection(driver, key, driver.file?.[how]()),
		file: driver.file,
		close: driver.close,
	};
}

/**
 * SQLCipher hands over a page that fails authentication as zeros, and reports that only at the next
 * page. A read that ended on one would pass for sound. A write needs no check, since it fails.
 */
function readChecked<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>): Promise<Result> {
	return work(sql).finally(() => sql.all(READ_ONE_PAGE));
}

async function transact<Result>(
	sql: Sql,
	work: (sql: Sql) => Promise<Result>,
	begin = "BEGIN IMMEDIATE",
): Promise<Result> {
	await sql.exec(begin);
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

/** Given no key, an attached database takes that of `main`. */
async function attachCopy(sql: Sql): Promise<void> {
	const attached = await sql.all<{ name: string; file: string }>("PRAGMA database_list");
	if (attached.some(({ name }) => name === "copy")) return;
	await sql.run("ATTACH ? AS copy", [attached[0]?.file + COPY_SUFFIX]);
	await sql.exec(COPY_SETTINGS);
}

/** On any failure to open, nothing is written and nothing is left open. */
export async function openDb(connect: () => Promise<Driver>, key: Uint8Array): Promise<Db> {
	const inTurn = createQueue();
	let connection: Connection | undefined;
	let closing: Promise<void> | undefined;

	async function disconnect(): Promise<void> {
		const last = connection;
		connection = undefined;
		await last?.close();
	}

	/** If this fails, the next call connects afresh. */
	async function restart(how: "reopen" | "adoptCopy"): Promise<void> {
		const last = connection;
		if (!last?.file) return;
		connection = undefined;
		connection = await last.restart(how);
	}

	async function workingSql(): Promise<Sql> {
		if (connection?.isSpent()) await restart("reopen");
		connection ??= await keyedConnection(await connect(), key);
		return connection.sql;
	}

	/** Only a working connection shows that the copy is not the one file left. */
	async function discardCopy(): Promise<void> {
		await workingSql();
		await connection?.file?.discardCopy();
	}

	const copyStep: Transact = async (work) => {
		const sql = await workingSql();
		await attachCopy(sql);
		return transact(sql, () => readChecked(sql, work), "BEGIN");
	};

	async function replaceFile(fill: (step: Transact) => Promise<void>): Promise<void> {
		if (!connection?.file) return;
		await discardCopy();
		try {
			await fill(copyStep);
			await restart("adoptCopy");
		} catch (error) {
			await restart("reopen").then(discardCopy).catch(logAs("Discard a failed copy"));
			throw error;
		}
	}

	function take<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
		if (closing) return Promise.reject(new Error("The database is closed"));
		return inTurn(async () => work(await workingSql()));
	}

	await workingSql();
	await discardCopy().catch(logAs("Discard an unfinished copy"));
	return {
		hold: (work) => take((sql) => readChecked(sql, work)),
		run: (statement, params) => take((sql) => sql.run(statement, params)),
		all: (statement, params) => take((sql) => readChecked(sql, () => sql.all(statement, params))),
		exec: (script) => take((sql) => sql.exec(script)),
		transaction: (work) => take((sql) => transact(sql, work)),
		replaceFile: (fill) => take(() => replaceFile(fill)),
		close: () => {
			closing ??= inTurn(disconnect);
			return closing;
		},
	};
}
