import type { Sql } from "@/src/device/db/contract";
import type { Section } from "../text/passages";
import { sectionId } from "./tables";
import { columnsOf, countUnindexed, readDocument } from "./write";

const INDEXED = `
	SELECT id, tokens, text, anchors FROM (
		SELECT doc AS id, group_concat(term, ' ' ORDER BY col DESC, offset) AS tokens
		FROM search_term_uses GROUP BY doc
	) FULL JOIN search_sections USING (id)`;

/** Each pair must give the same rows. */
const KEPT_AND_COUNTED = [
	["SELECT key FROM search_entries", "SELECT key FROM entries"],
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
	const rows = await sql.all<Section & { id: number; tokens: string }>(INDEXED);
	const indexed = new Map(rows.map((row) => [row.id, row]));
	for (const { key, id } of await sql.all<{ key: number; id: string }>(
		"SELECT key, id FROM entries",
	)) {
		for (const [position, { text, anchors }] of (await readDocument(sql, key, id)).entries()) {
			const held = indexed.get(sectionId(key, position));
			if (held?.text !== text || held.anchors !== anchors) return false;
			const columns = await columnsOf(sql, held.id, text);
			if (columns.join(" ").trim().replace(/ +/g, " ") !== held.tokens) return false;
			indexed.delete(held.id);
		}
	}
	return indexed.size === 0 && (await countUnindexed(sql)) === 0;
}
