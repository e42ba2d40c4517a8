import type { Db, Sql, Transact } from "@/src/device/db/contract";
import { DatabaseDamaged, unlessDamaged } from "@/src/device/db/errors";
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
async function isSound(db: Db, table?: string): Promise<boolean> {
	const rows = await db
		.all<{ integrity_check: string }>(`PRAGMA integrity_check(${table ? `"${table}"` : 1})`)
		.catch(unlessDamaged);
	return rows?.[0]?.integrity_check === "ok";
}

async function isSearchSound(db: Db): Promise<boolean> {
	for (const { type, name } of (await readSchema(db)).filter(isOfSearch)) {
		if (type === "table" && !(await isSound(db, name))) return false;
	}
	return true;
}

/** Unlike `unlessDamaged` it logs nothing, since one bad page is met many times. */
function expectingDamage(error: unknown): null {
	if (error instanceof DatabaseDamaged) return null;
	throw error;
}

async function readKnownRowids(step: Transact, table: string): Promise<number[]> {
	const query = ROWIDS_BY_ENTRY[table];
	if (!query) return [...(await readTraces(step, table)).keys()];
	return (await step((sql) => sql.all<{ at: number }>(query))).map(({ at }) => at);
}

/** Where to go on, when the first row from rowid `from` on cannot be read. */
async function skipDamage(step: Transact, table: string, from: number): Promise<number> {
	const query = `SELECT rowid AS at FROM main."${table}" WHERE rowid >= ? ORDER BY rowid LIMIT 1`;
	const seek = (rowid: number): Promise<{ at: number }[] | null> =>
		step((sql) => sql.all<{ at: number }>(query, [rowid])).catch(expectingDamage);

	// A row that can be found has its damage further on, in a long value.
	const found = await seek(from);
	if (found) return Math.max(from, found[0]?.at ?? Infinity) + 1;

	// Bisecting alone could step over sound pages between two damaged ones.
	const tries = [...(await readKnownRowids(step, table)), ...LEAPS.map((leap) => from + leap)];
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
async function copyReadableRows(step: Transact, table: string): Promise<boolean> {
	const columns = await step((sql) =>
		sql.all<{ name: string }>(`PRAGMA main.table_info("${table}")`),
	);
	const names = ["rowid", ...columns.map(({ name }) => `"${name}"`)];
	const copyFrom = (sql: Sql, rowid: number, limit: number): Promise<{ at: number }[]> =>
		sql.all(
			`REPLACE INTO copy."${table}" (${names}) SELECT ${names} FROM main."${table}"
			WHERE rowid >= ? ORDER BY rowid LIMIT ${limit} RETURNING rowid AS at`,
			[rowid],
		);
	let isWhole = true;
	for (let from = 0, limit = ROWS_PER_STEP; from < Infinity; ) {
		const copied = await step((sql) => copyFrom(sql, from, limit)).catch(expectingDamage);
		if (copied?.length === 0) break;
		if (!copied && limit > 1) {
			limit = 1;
			continue;
		}
		// A row is given up only when it has failed on two connections, the second time alone.
		isWhole &&= copied !== null;
		from = copied
			? Math.max(from, ...copied.map(({ at }) => at)) + 1
			: await skipDamage(step, table, from);
		limit = Math.min(2 * limit, ROWS_PER_STEP);
	}
	return isWhole;
}

/** Tells whether every row was copied. A table without rowids is copied whole or not at all. */
async function salvageTable(step: Transact, table: Definition): Promise<boolean> {
	await step((sql) => createInCopy(sql, table));
	if (!table.sql.endsWith("WITHOUT ROWID")) return copyReadableRows(step, table.name);
	return (await step((sql) => copyRows(sql, table.name)).catch(expectingDamage)) !== null;
}

/**
 * If the file is damaged, replaces it with one that holds all that can be read, and resolves with
 * true. The search tables are left out if they are damaged, or may hold an entry that was lost.
 */
export async function repairFile(
	library: Pick<Library, "db" | "files" | "cipher">,
): Promise<boolean> {
	const { db } = library;
	if (await isSound(db)) return false;
	await requireSpace(library, await readFileBytes(db));
	const hasSoundSearch = await isSearchSound(db);
	await db.replaceFile(async (step) => {
		const schema = await step(readSchema);
		const own = schema.filter((definition) => !isOfSearch(definition));
		const incomplete = new Set<string>();
		for (const table of storedTables(own)) {
			if (!(await salvageTable(step, table))) incomplete.add(table.name);
		}
		await restoreLostRows(library, step, incomplete);
		const keepsSearch = hasSoundSearch && !incomplete.has("entries");
		const search = keepsSearch ? schema.filter(isOfSearch) : [];
		await step(async (sql) => {
			await copyTables(sql, search);
			await finishCopy(sql, [...own, ...search]);
		});
	});
	return true;
}
