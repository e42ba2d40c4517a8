import type { Sql } from "@/src/device/db/contract";

// The vocabulary is a view of the index, so it holds no word that an entry does not.

/** The views last as long as the connection. */
export function openVocabulary(sql: Sql): Promise<void> {
	return sql.exec(`
		CREATE VIRTUAL TABLE IF NOT EXISTS temp.terms USING fts5vocab (main, search_index, row);
		CREATE VIRTUAL TABLE IF NOT EXISTS temp.term_uses USING fts5vocab (main, search_index, instance)`);
}

/** The tokens that have one of these starts and a length in this range, the commonest first. */
export async function readTerms(
	sql: Sql,
	starts: string[],
	shortest: number,
	longest: number,
): Promise<string[]> {
	const rows = await sql.all<{ term: string }>(
		`SELECT DISTINCT term FROM json_each(?) CROSS JOIN temp.terms
		WHERE term >= value AND term <= value || char(1114111) AND length(term) BETWEEN ? AND ?
		ORDER BY doc DESC`,
		[JSON.stringify([...new Set(starts)]), shortest, longest],
	);
	return rows.map(({ term }) => term);
}

/** For each token, the section of each of its uses, or of the first `limit`. */
export async function readUses(sql: Sql, terms: string[], limit = -1): Promise<number[][]> {
	const rows = await sql.all<{ sections: string }>(
		`SELECT (
			SELECT json_group_array(doc) FROM (SELECT doc FROM temp.term_uses WHERE term = value LIMIT ${limit})
		) AS sections FROM json_each(?)`,
		[JSON.stringify(terms)],
	);
	return rows.map(({ sections }) => JSON.parse(sections));
}
