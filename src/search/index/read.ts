import type { Sql, SqlValue } from "@/src/device/db/contract";
import { filterBy } from "@/src/stores/entries/read";
import type { Chip } from "@/src/types/entry";
import { entrySql, sectionId } from "./tables";

/** A use in the title or tags counts as four in the text. */
const SCORED = "json_array(rowid, bm25(search_index, 1, 4))";
const FIRST_SECTIONS = Array.from({ length: 12 }, (_, at) => sectionId(0, at));

export interface Filters {
	chip?: Chip;
	tag?: string | null;
}

/** What to add to a WHERE clause. */
export type Condition = [sql: string, params: SqlValue[]];

const EVERYWHERE: Condition = ["", []];

/** Leaves only the sections of a chip and a tag. */
export function filterSql(section: string, { chip = "all", tag }: Filters): Condition {
	if (chip === "all" && !tag) return EVERYWHERE;
	const { conditions, params } = filterBy(chip, tag);
	const keys = `SELECT key FROM entries WHERE ${conditions.join(" AND ")}`;
	return [`AND ${entrySql(section)} IN (${keys})`, params];
}

function among(column: string, values: number[]): Condition {
	return [`AND ${column} IN (SELECT value FROM json_each(?))`, [JSON.stringify(values)]];
}

export const amongEntries = (keys: number[]): Condition => among(entrySql("rowid"), keys);

/** The plus keeps FTS5 from running the whole query again for each section. */
export const amongSections = (sections: number[]): Condition => among("+rowid", sections);

/** `value` for each section that matches, the first sections of the newest entries first. */
async function selectMatches<Value>(
	sql: Sql,
	value: string,
	expression: string,
	[filter, params]: Condition,
	limit: number,
): Promise<Value[]> {
	// One row, since each that crosses to JavaScript has its price.
	const [row] = await sql.all<{ list: string | null }>(
		`SELECT group_concat(value) AS list FROM (
			SELECT ${value} AS value FROM search_index WHERE search_index MATCH ? ${filter}
			ORDER BY rowid DESC LIMIT ${limit}
		)`,
		[expression, ...params],
	);
	return JSON.parse(`[${row?.list ?? ""}]`);
}

/** The sections that match an FTS5 expression, newest first. */
export function listMatches(
	sql: Sql,
	expression: string,
	condition = EVERYWHERE,
	limit = -1,
): Promise<number[]> {
	return selectMatches(sql, "rowid", expression, condition, limit);
}

/** The same sections, by BM25. That first counts all that have each word, whatever the limit. */
export async function rankMatches(
	sql: Sql,
	expression: string,
	condition: Condition,
	limit = -1,
): Promise<number[]> {
	const scored = await selectMatches<[number, number]>(sql, SCORED, expression, condition, limit);
	return scored.sort((a, b) => a[1] - b[1]).map(([section]) => section);
}

/** How many sections match each expression, up to `limit`. */
export async function countMatches(
	sql: Sql,
	expressions: string[],
	limit: number,
): Promise<number[]> {
	const rows = await sql.all<{ total: number }>(
		`SELECT (
			SELECT count(*) FROM (SELECT 1 FROM search_index WHERE search_index MATCH value LIMIT ${limit})
		) AS total FROM json_each(?)`,
		[JSON.stringify(expressions)],
	);
	return rows.map(({ total }) => total);
}

/** Whether each of these entries matches in one of its first sections. */
export async function matchesEarly(sql: Sql, expression: string, keys: number[]): Promise<boolean> {
	const lacking = await sql.all(
		`SELECT 1 FROM json_each(?) AS entry WHERE NOT EXISTS (
			SELECT 1 FROM json_each(?) AS section CROSS JOIN search_index
			WHERE search_index MATCH ? AND search_index.rowid = entry.value + section.value
		) LIMIT 1`,
		[JSON.stringify(keys), JSON.stringify(FIRST_SECTIONS), expression],
	);
	return lacking.length === 0;
}
