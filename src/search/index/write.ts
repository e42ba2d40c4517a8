import type { Db, Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import { readBlocks } from "@/src/stores/entries/blocks";
import { readBody } from "@/src/stores/entries/read";
import type { Block } from "@/src/types/block";
import { yieldToScreen } from "@/src/utils/pause";
import { finishBetweenFrames } from "@/src/utils/steps";
import { readSections, type Section, type Source, sourceTexts } from "../text/passages";
import { asLabels, tokenize } from "../text/tokens";
import { sectionId } from "./tables";

const ENTRIES_PER_STEP = 20;
const SECTIONS_PER_TURN = 2;
/** Enough merging to keep up with what one section adds, and far below a megabyte. */
const MERGED_PAGES = 24;

/** The part of indexing that needs no database, to be done before the transaction. */
export function prepareDocument(bodyMd: string, blocks: Block[]): Promise<Section[]> {
	return finishBetweenFrames(readSections(bodyMd, blocks));
}

export async function readDocument(sql: Sql, key: number, id: string): Promise<Section[]> {
	return prepareDocument(await readBody(sql, key), await readBlocks(sql, id));
}

/** A section's tokens for each column. The first one also carries the title, tags and source. */
export async function columnsOf(sql: Sql, id: number, text: string): Promise<[string, string]> {
	const [entry] = await sql.all<Source & { title: string; hasAutoTitle: number; tags: string }>(
		"SELECT title, hasAutoTitle, tags, remark, byline, sourceUrl, sourceLabel FROM entries WHERE key = ?",
		[id],
	);
	if (!entry) return [tokenize(text), ""];
	const tags: string[] = JSON.parse(entry.tags);
	// A title that was cut from the first sentence says no more than any other words of the text.
	const isCut = entry.hasAutoTitle && !`\n${text}\n`.includes(`\n${entry.title}\n`);
	const labels = isCut ? tags : [entry.title, ...tags];
	const all = [text, entry.title, ...tags, ...sourceTexts(entry)];
	return [tokenize(all.join("\n\n")), asLabels(tokenize(labels.join("\n\n")))];
}

function deleteTokens(sql: Sql, id: number): Promise<void> {
	return sql.run("DELETE FROM search_index WHERE rowid = CAST(? AS INTEGER)", [id]);
}

async function insertTokens(sql: Sql, id: number, text: string): Promise<void> {
	const columns = await columnsOf(sql, id, text);
	await sql.run("INSERT INTO search_index (rowid, text, labels) VALUES (?, ?, ?)", [
		id,
		...columns,
	]);
}

function merge(sql: Sql, pages: number): Promise<void> {
	return sql.run(`INSERT INTO search_index (search_index, rank) VALUES ('merge', ${pages})`);
}

async function readSection(sql: Sql, id: number): Promise<Section | undefined> {
	return (
		await sql.all<Section>("SELECT text, anchors FROM search_sections WHERE id = ?", [id])
	)[0];
}

/** Makes these the entry's sections, leaving alone those that are the same. Tells how many it wrote. */
async function writeSections(sql: Sql, key: number, sections: Section[]): Promise<number> {
	const [{ sectionCount } = { sectionCount: 0 }] = await sql.all<{ sectionCount: number }>(
		"DELETE FROM search_entries WHERE key = ? RETURNING sectionCount",
		[key],
	);
	let written = 0;
	// Last first: FTS5 starts a new segment whenever a rowid is lower than the one before.
	for (let position = Math.max(sectionCount, sections.length) - 1; position >= 0; position--) {
		const id = sectionId(key, position);
		const section = sections[position];
		if (position < sectionCount) {
			const held = section && position > 0 && (await readSection(sql, id));
			if (held && held.text === section.text && held.anchors === section.anchors) continue;
			await sql.run("DELETE FROM search_sections WHERE id = ?", [id]);
			await deleteTokens(sql, id);
		}
		if (!section) continue;
		await sql.run("INSERT INTO search_sections VALUES (?, ?, ?)", [
			id,
			section.anchors,
			section.text,
		]);
		await insertTokens(sql, id, section.text);
		if (++written % SECTIONS_PER_TURN === 0 && position > 0) await yieldToScreen();
	}
	if (sections.length > 0) {
		const textLength = sections.reduce((sum, { text }) => sum + text.length, 0);
		await sql.run("INSERT INTO search_entries VALUES (?, ?, ?)", [
			key,
			sections.length,
			textLength,
		]);
	}
	return written;
}

/** Adds or replaces an entry whose row has been written. */
export async function indexEntry(sql: Sql, key: number, sections: Section[]): Promise<void> {
	await merge(sql, MERGED_PAGES * (await writeSections(sql, key, sections)));
}

/** After a change of title, tags or source. It costs one section, however long the entry is. */
export async function relabelEntry(sql: Sql, key: number): Promise<void> {
	const first = await readSection(sql, key);
	if (!first) return;
	await deleteTokens(sql, key);
	await insertTokens(sql, key, first.text);
	await merge(sql, MERGED_PAGES);
}

/** The entry stops matching at once, but its words stay in the file until a purge. */
export async function unindexEntry(sql: Sql, key: number): Promise<void> {
	await writeSections(sql, key, []);
}

export async function countUnindexed(sql: Sql): Promise<number> {
	const [row] = await sql.all<{ total: number }>(
		"SELECT (SELECT total(total) FROM entry_counts) - entryCount AS total FROM search_state",
	);
	return row?.total ?? 0;
}

/** Indexes a few of the entries that the index lacks, and tells how many. */
export async function indexMissing(db: Db): Promise<number> {
	if ((await countUnindexed(db)) === 0) return 0;
	const missing = `FROM entries WHERE key NOT IN (SELECT key FROM search_entries)`;
	// Past the highest key first, so that a rebuild does not look again at all that it has done.
	const beyond = `${missing} AND key > (SELECT ifnull(max(key), -1) FROM search_entries)`;
	const addNext = (limit: number, read: typeof readDocument): Promise<number> =>
		db.transaction(async (sql) => {
			const select = (from: string): Promise<{ key: number; id: string }[]> =>
				sql.all(`SELECT key, id ${from} LIMIT ${limit}`);
			const next = await select(beyond);
			const rows = next.length > 0 ? next : await select(missing);
			let written = 0;
			for (const { key, id } of rows)
				written += await writeSections(sql, key, await read(sql, key, id));
			await merge(sql, MERGED_PAGES * written);
			return rows.length;
		});
	return (
		(await addNext(ENTRIES_PER_STEP, readDocument).catch(unlessDamaged)) ??
		(await addNext(1, readDocument).catch(unlessDamaged)) ??
		// An entry whose text is damaged can still be found by its title.
		addNext(1, () => prepareDocument("", []))
	);
}

async function totalChanges(sql: Sql): Promise<number> {
	const [row] = await sql.all<{ total: number }>("SELECT total_changes() AS total");
	return row?.total ?? 0;
}

/** Merges all segments, which alone drops deleted words. True while there is more to do. */
export async function purgeStep(sql: Sql): Promise<boolean> {
	const before = await totalChanges(sql);
	await merge(sql, -MERGED_PAGES);
	return (await totalChanges(sql)) - before >= 2;
}
