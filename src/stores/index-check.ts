import type { Sql } from "@/src/device/db/contract";
import { type Labels, prepareDocument, tokensOf } from "@/src/search/document";
import { readBlocks } from "./entries/blocks";
import { readEntry } from "./entries/read";

const INDEXED_TOKENS = `
	SELECT id, tokens FROM (
		SELECT doc AS key, group_concat(term, ' ' ORDER BY offset) AS tokens
		FROM temp.indexed_terms GROUP BY doc
	) FULL JOIN entries USING (key)`;

/** Each pair must give the same rows. */
const KEPT_AND_COUNTED = [
	[
		"SELECT name, entryId FROM tags",
		"SELECT value, entries.id FROM entries, json_each(entries.tags)",
	],
	[
		"SELECT * FROM entry_counts WHERE total != 0",
		"SELECT kind, hasPdf, hasMedia, count(*) FROM entries GROUP BY 1, 2, 3",
	],
];

/** Whether the index, tags and counts are exactly what the entries give. It reads the whole library. */
export async function indexAgreesWithEntries(sql: Sql): Promise<boolean> {
	for (const [kept, counted] of KEPT_AND_COUNTED) {
		const extra = await sql.all(`${kept} EXCEPT ${counted}`);
		const absent = await sql.all(`${counted} EXCEPT ${kept}`);
		if (extra.length + absent.length > 0) return false;
	}
	await sql.exec(
		"CREATE VIRTUAL TABLE IF NOT EXISTS temp.indexed_terms USING fts5vocab (main, search_index, instance)",
	);
	const rows = await sql.all<{ id: string | null; tokens: string | null }>(INDEXED_TOKENS);
	for (const { id, tokens } of rows) {
		const entry = id && (await readEntry(sql, id));
		if (!entry) return false;
		const [labels] = await sql.all<Labels>("SELECT * FROM entries WHERE id = ?", [id]);
		const document = await prepareDocument(entry.bodyMd, await readBlocks(sql, entry.id));
		if (!labels || tokensOf(document, labels) !== tokens) return false;
	}
	return true;
}
