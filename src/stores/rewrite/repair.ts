import type { Db, Sql, Transact } from "@/src/device/db/contract";
import { DatabaseDamaged, StorageFault, unlessDamaged } from "@/src/device/db/errors";
import { type Library, requireSpace } from "../library";
import { readFileBytes } from "../maintenance";
import {
	copyRows,
	copyTables,
	createInCopy,
	type Definition,
	finishCopy,
	readSchema,
	storedTables,
} from "./copy";
import { readTraces, restoreLostRows } from "./lost-rows";

const ROWS_PER_STEP = 1024;
/** The rowids of the tables that have no index to tell them. */
const ROWIDS_BY_ENTRY: Record<string, string> = {
	bodies: "SELECT key AS at FROM copy.entries",
	originals: "SELECT key AS at FROM copy.entries WHERE hasOriginal",
	pieces: "SELECT key * 65536 AS at FROM copy.entries",
};
/** For rows that nothing tells of, as when a table's index is damaged too. */
const LEAPS = Array.from({ length: 48 }, (_, power) => 2 ** power);

const isOfSearch = ({ tbl_name }: Definition): boolean => tbl_name.startsWith("search_");

/** Reads every page of one table, or of the whole file. */
async function isSound(sql: Sql, file: "main" | "copy", table?: string): Promise<boolean> {
	const rows = await sql
		.all<{ integrity_check: string }>(`PRAGMA ${file}.integrity_check(${table ? `"${table}"` : 1})`)
		.catch(unlessDamaged);
	return rows?.[0]?.integrity_check === "ok";
}

async function isSearchSound(db: Db): Promise<boolean> {
	for (const { type, name } of (await readSchema(db)).filter(isOfSearch)) {
		if (type === "table" && !(await isSound(db, "main", name))) return false;
	}
	return true;
}

interface Salvage {
	step: Transact;
	/** All that damage has stopped so far. */
	failures: ((sql: Sql) => Promise<unknown>)[];
}

/** A step that gives null for damage. It logs nothing, since one bad page is met many times. */
function attempt<Result>(
	{ step, failures }: Salvage,
	work: (sql: Sql) => Promise<Result>,
): Promise<Result | null> {
	return step(work).catch((error: unknown) => {
		if (!(error instanceof DatabaseDamaged)) throw error;
		failures.push(work);
		return null;
	});
}

/**
 * On a phone, SQLite reports a read that the disk refused as damage, though it may work later.
 * So rows are given up only if the disk hands over every page, and each failure then repeats.
 */
async function requireLastingDamage({ step, failures }: Salvage): Promise<void> {
	const pages = await step((sql) =>
		sql.all<{ cipher_integrity_check: string }>("PRAGMA main.cipher_integrity_check"),
	);
	if (pages.some((page) => page.cipher_integrity_check.startsWith("error reading"))) {
		throw new StorageFault();
	}
	for (const work of failures) {
		if ((await attempt({ step, failures: [] }, work)) !== null) throw new StorageFault();
	}
}

async function readKnownRowids(step: Transact, table: string): Promise<number[]> {
	const query = ROWIDS_BY_ENTRY[table];
	if (!query) return [...(await readTraces(step, table)).keys()];
	return (await step((sql) => sql.all<{ at: number }>(query))).map(({ at }) => at);
}

/** Where to go on, when the first row from rowid `from` on cannot be read. */
async function skipDamage(salvage: Salvage, table: string, from: number): Promise<number> {
	const query = `SELECT rowid AS at FROM main."${table}" WHERE rowid >= ? ORDER BY rowid LIMIT 1`;
	const seek = (rowid: number): Promise<{ at: number }[] | null> =>
		attempt(salvage, (sql) => sql.all<{ at: number }>(query, [rowid]));

	// A row that can be found has its damage further on, in a long value.
	const found = await seek(from);
	if (found) return Math.max(from, found[0]?.at ?? Infinity) + 1;

	// Bisecting alone could step over sound pages between two damaged ones.
	const known = await readKnownRowids(salvage.step, table);
	const tries = [...known, ...LEAPS.map((leap) => from + leap)];
	let failed = from;
	for (let reached of tries.filter((rowid) => rowid > from).sort((a, b) => a - b)) {
		if (!(await seek(reached))) {
			failed = reached;
			continue;
		}
		while (reached - failed > 1) {
			const middle = Math.floor((failed + reached) / 2);
			if (await seek(middle)) reached = middle;
			else failed = middle;
		}
		return reached;
	}
	return Infinity;
}

/** Copies each row that can be read, under its rowid. Tells whether that was all of them. */
async function copyReadableRows(salvage: Salvage, table: string): Promise<boolean> {
	const columns = await salvage.step((sql) =>
		sql.all<{ name: string }>(`PRAGMA main.table_info("${table}")`),
	);
	const names = ["rowid", ...columns.map(({ name }) => `"${name}"`)];
	const statement = `REPLACE INTO copy."${table}" (${names}) SELECT ${names} FROM main."${table}"
		WHERE rowid >= ? ORDER BY rowid LIMIT ? RETURNING rowid AS at`;
	const copyFrom = (rowid: number, limit: number): Promise<{ at: number }[] | null> =>
		attempt(salvage, (sql) => sql.all<{ at: number }>(statement, [rowid, limit]));
	let isWhole = true;
	for (let from = 0, limit = ROWS_PER_STEP; from < Infinity; ) {
		const copied = await copyFrom(from, limit);
		if (copied?.length === 0) break;
		if (!copied && limit > 1) {
			limit = 1;
			continue;
		}
		isWhole &&= copied !== null;
		from = copied
			? Math.max(from, ...copied.map(({ at }) => at)) + 1
			: await skipDamage(salvage, table, from);
		limit = Math.min(2 * limit, ROWS_PER_STEP);
	}
	return isWhole;
}

/** Tells whether every row was copied. A table without rowids is copied whole or not at all. */
async function salvageTable(salvage: Salvage, table: Definition): Promise<boolean> {
	await salvage.step((sql) => createInCopy(sql, table));
	if (!table.sql.endsWith("WITHOUT ROWID")) return copyReadableRows(salvage, table.name);
	return (await attempt(salvage, (sql) => copyRows(sql, table.name))) !== null;
}

/**
 * If the file is damaged, replaces it with one that holds all that can be read, and resolves with
 * true. The search tables are left out if they are damaged, or may hold an entry that was lost.
 */
export async function repairFile(
	library: Pick<Library, "db" | "files" | "cipher">,
): Promise<boolean> {
	const { db } = library;
	if (await isSound(db, "main")) return false;
	await requireSpace(library, await readFileBytes(db));
	const hasSoundSearch = await isSearchSound(db);
	await db.replaceFile(async (step) => {
		const schema = await step(readSchema);
		const own = schema.filter((definition) => !isOfSearch(definition));
		const salvage: Salvage = { step, failures: [] };
		const incomplete = new Set<string>();
		for (const table of storedTables(own)) {
			if (!(await salvageTable(salvage, table))) incomplete.add(table.name);
		}
		if (incomplete.size > 0) await requireLastingDamage(salvage);
		await restoreLostRows(library, step, incomplete);
		// Each failure was rolled back, and a write that fails in a rollback is reported nowhere.
		if (!(await step((sql) => isSound(sql, "copy")))) throw new StorageFault();
		const keepsSearch = hasSoundSearch && !incomplete.has("entries");
		const search = keepsSearch ? schema.filter(isOfSearch) : [];
		await step(async (sql) => {
			await copyTables(sql, search);
			await finishCopy(sql, [...own, ...search]);
		});
	});
	return true;
}
