import type { Sql } from "@/src/device/db/contract";

// The vocabulary is a view of the index, so it holds no word that an entry does not. What is looked
// for is MATERIALIZED, or SQLite would take it out of the JSON again for each row that it compares.

/** The first and the last token, in the index's order. */
export type TermRange = [from: string, to: string];

export function startingWith(starts: string[]): TermRange[] {
	return Array.from(new Set(starts), (start) => [start, `${start}\u{10ffff}`]);
}

/** The tokens in these ranges that have such a length, the commonest first. */
export async function readTerms(
	sql: Sql,
	ranges: TermRange[],
	shortest: number,
	longest: number,
): Promise<string[]> {
	// One row, since each that crosses to JavaScript has its price.
	const [row] = await sql.all<{ terms: string | null }>(
		`WITH ranges (least, most) AS MATERIALIZED (SELECT value ->> 0, value ->> 1 FROM json_each(?))
		SELECT group_concat(term, ' ') AS terms FROM (
			SELECT term FROM ranges CROSS JOIN search_terms
			WHERE term BETWEEN least AND most AND length(term) BETWEEN ? AND ?
			ORDER BY doc DESC
		)`,
		[JSON.stringify(ranges), shortest, longest],
	);
	return [...new Set(row?.terms?.split(" "))];
}

/** For each token, the section of each of its uses. */
export async function readUses(sql: Sql, terms: string[]): Promise<number[][]> {
	const rows = await sql.all<{ sections: string }>(
		`WITH wanted AS MATERIALIZED (SELECT value FROM json_each(?))
		SELECT (SELECT json_group_array(doc) FROM search_term_uses WHERE term = value) AS sections FROM wanted`,
		[JSON.stringify(terms)],
	);
	return rows.map(({ sections }) => JSON.parse(sections));
}
