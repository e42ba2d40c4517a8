import type { Sql } from "@/src/device/db/contract";
import type { Section } from "../text/passages";
import { entryOf } from "./tables";
import { openVocabulary } from "./vocabulary";
import { columnsOf, countUnindexed, readDocument } from "./write";

const INDEXED = `
	SELECT id, tokens, ifnull(text, '') AS text FROM (
		SELECT doc AS id, group_concat(term, ' ' ORDER BY col DESC, offset) AS tokens
		FROM temp.term_uses GROUP BY doc
	) FULL JOIN search_sections USING (id)`;

/** Each pair must give the same rows. */
const KEPT_AND_COUNTED = [
	["SELECT key FROM search_entries", "SELECT key FROM entries"],
	["SELECT id FROM search_sections WHERE id >= 0", "SELECT key FROM entries"],
	[
		"SELECT name, entryId FROM tags",
		"SELECT value, entries.id FROM entries, json_each(entries.tags)",
	],
	[
		"SELECT * FROM entry_counts WHERE total != 0",
		"SELECT kind, hasPdf, hasMedia, count(*) FROM entries GROUP BY 1, 2, 3",
	],
];

/** In no order, since moving a block leaves the sections as they are. */
function linesOf(sections: Pick<Section, "text">[]): string {
	return sections
		.flatMap(({ text }) => text.split("\n").filter(Boolean))
		.sort()
		.join("\n");
}

/** Whether the index, tags and counts are exactly what the entries give. It reads the whole library. */
export async function indexAgreesWithEntries(sql: Sql): Promise<boolean> {
	for (const [kept, counted] of KEPT_AND_COUNTED) {
		const extra = await sql.all(`${kept} EXCEPT ${counted}`);
		const absent = await sql.all(`${counted} EXCEPT ${kept}`);
		if (extra.length + absent.length > 0) return false;
	}
	await openVocabulary(sql);
	const indexed = new Map<number, { text: string }[]>();
	for (const section of await sql.all<{ id: number; tokens: string; text: string }>(INDEXED)) {
		const columns = await columnsOf(sql, section.id, section.text);
		if (columns.join(" ").trim().replace(/ +/g, " ") !== section.tokens) return false;
		const key = entryOf(section.id);
		indexed.set(key, [...(indexed.get(key) ?? []), section]);
	}
	for (const { key, id } of await sql.all<{ key: number; id: string }>(
		"SELECT key, id FROM entries",
	)) {
		if (linesOf(indexed.get(key) ?? []) !== linesOf(await readDocument(sql, key, id))) return false;
		indexed.delete(key);
	}
	return indexed.size === 0 && (await countUnindexed(sql)) === 0;
}
