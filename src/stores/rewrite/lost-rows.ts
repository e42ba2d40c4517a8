import type { Sql, Transact } from "@/src/device/db/contract";
import { DatabaseDamaged, unlessDamaged } from "@/src/device/db/errors";
import type { Files } from "@/src/device/files/contract";
import { previewOf } from "@/src/markdown/preview";
import { storableText } from "../entries/storable";
import type { Library } from "../library";
import { extensionOf, MEDIA_FOLDER, mediaPath } from "../media/files";
import { measureSealed } from "../media/sealed-stream";
import { readTables } from "../schema/tables";
import { insertRow, type Row } from "../sql";

/* Makes a library of a copy that lacks rows, so that all that was saved with them can be reached. */

const RECOVERED_TITLE = "Recovered entry";
const LOST_BLOCK: Row = { type: "text", text: "This block was damaged and could not be read." };
const FILE_BLOCKS: Record<string, Row> = {
	pdf: { type: "pdf", mimeType: "application/pdf" },
	jpg: { type: "image", mimeType: "image/jpeg" },
	png: { type: "image", mimeType: "image/png" },
};

/** What follows from the other rows. A lost body or original stays missing, and reads as damaged. */
const DERIVED_ROWS = `
DELETE FROM copy.entry_counts;
INSERT INTO copy.entry_counts SELECT kind, hasPdf, hasMedia, count(*) FROM copy.entries GROUP BY 1, 2, 3;
DELETE FROM copy.tags;
INSERT INTO copy.tags SELECT value, e.id FROM copy.entries e, json_each(e.tags);

UPDATE copy.drafts SET entryId = NULL WHERE entryId NOT IN (SELECT id FROM copy.entries);
DELETE FROM copy.page_previews WHERE blockId NOT IN (SELECT id FROM copy.blocks);
DELETE FROM copy.recognised_pages WHERE blockId NOT IN (SELECT id FROM copy.blocks);
DELETE FROM copy.unread_files WHERE blockId NOT IN (SELECT id FROM copy.blocks);
INSERT OR IGNORE INTO copy.unread_files
	SELECT blockId, 0 FROM copy.recognised_pages UNION
	SELECT id, 0 FROM copy.blocks WHERE filePath IS NOT NULL
		AND (type = 'pdf' AND pageStarts IS NULL OR type = 'image' AND ocrText IS NULL);

INSERT INTO copy.maintenance SELECT 'index', 0, 0 WHERE NOT EXISTS (SELECT 1 FROM copy.maintenance)`;

const NOTEBOOK_BODIES = `
INSERT OR IGNORE INTO copy.bodies SELECT key, '' FROM copy.entries WHERE kind = 'notebook'`;

/** What a table's indexes hold of each row that the copy lacks: columns, and a 1 under their names. */
export async function readTraces(step: Transact, table: string): Promise<Map<number, Row>> {
	const indexes = await step((sql) =>
		sql.all<{ name: string; sql: string | null }>(
			"SELECT name, sql FROM main.sqlite_schema WHERE type = 'index' AND tbl_name = ?",
			[table],
		),
	);
	const traces = new Map<number, Row>();
	for (const index of indexes) {
		const rows = await step(async (sql) => {
			const columns = await sql.all<{ name: string }>(`PRAGMA main.index_info(${index.name})`);
			return sql.all<Row & { at: number }>(
				`SELECT rowid AS at, ${columns.map(({ name }) => `"${name}"`)}, 1 AS ${index.name}
				FROM main.${table} INDEXED BY ${index.name} WHERE ${index.sql?.split(" WHERE ")[1] ?? 1}
				AND rowid NOT IN (SELECT rowid FROM copy.${table})`,
			);
		}).catch(unlessDamaged);
		for (const { at, ...row } of rows ?? []) traces.set(at, { ...traces.get(at), ...row });
	}
	return traces;
}

/** A block's file is named after it, and tells what kind of block it was. */
async function recoveredContent(files: Files, entryId: string, id: string): Promise<Row> {
	const stored = await files.list(`${MEDIA_FOLDER}/${entryId}`);
	const file = stored.find(({ path }) => path === mediaPath(entryId, id, extensionOf(path)));
	if (!file) return LOST_BLOCK;
	return {
		...(FILE_BLOCKS[extensionOf(file.path)] ?? { type: "voice" }),
		filePath: file.path,
		sizeBytes: measureSealed(file.size).size,
	};
}

async function recoverBlocks(
	{ files, cipher }: Pick<Library, "files" | "cipher">,
	step: Transact,
): Promise<void> {
	const createdAt = new Date().toISOString();
	const rows: Row[] = [];
	for (const trace of (await readTraces(step, "blocks")).values()) {
		const { id = cipher.randomId(), entryId, order = 0, removedAt = null } = trace;
		if (!entryId) continue;
		const content = await recoveredContent(files, String(entryId), String(id));
		rows.push({ id, entryId, order, removedAt, createdAt, ...content });
	}
	await step(async (sql) => {
		for (const row of rows) await insertRow(sql, "copy.blocks", row);
	});
}

async function insertRecoveredEntry(sql: Sql, trace: Row): Promise<void> {
	const { key = null, id = null, updatedAt = new Date().toISOString() } = trace;
	const [body] = await sql.all<{ text: string }>("SELECT text FROM copy.bodies WHERE key = ?", [
		key,
	]);
	await insertRow(sql, "copy.entries", {
		key,
		id,
		kind: trace.entries_notebooks ? "notebook" : trace.entries_articles ? "article" : "answer",
		title: RECOVERED_TITLE,
		preview: storableText(previewOf(body?.text ?? "", RECOVERED_TITLE)),
		sourceUrl: trace.sourceUrl ?? null,
		state: "ready",
		pinned: trace.pinned ?? 0,
		tags: "[]",
		hasPdf: trace.entries_pdfs ?? 0,
		hasMedia: trace.entries_media ?? 0,
		readingPlace: 0,
		tries: 0,
		createdAt: updatedAt,
		updatedAt,
	});
	await sql.run(
		`UPDATE copy.entries SET hasOriginal = key IN (SELECT key FROM copy.originals),
		tags = (SELECT json_group_array(name) FROM copy.tags WHERE entryId = ?) WHERE id = ?`,
		[id, id],
	);
}

async function recoverEntries({ cipher }: Pick<Library, "cipher">, step: Transact): Promise<void> {
	const traces = await readTraces(step, "entries");
	await step(async (sql) => {
		// Where the indexes are damaged too, a body or a block is the only sign of its entry.
		const bodies = await sql.all<{ key: number }>(
			"SELECT key FROM copy.bodies WHERE key NOT IN (SELECT key FROM copy.entries) AND text != ''",
		);
		for (const key of new Set([...traces.keys(), ...bodies.map((body) => body.key)])) {
			const trace = traces.get(key);
			// Its blocks know its id, and bring it back below.
			if (trace?.entries_notebooks && !trace.id) continue;
			await insertRecoveredEntry(sql, { key, id: cipher.randomId(), ...trace });
		}
		for (const table of ["bodies", "originals"]) {
			await sql.run(`DELETE FROM copy.${table} WHERE key NOT IN (SELECT key FROM copy.entries)`);
		}
		const notebooks = await sql.all<Row>(
			`SELECT DISTINCT entryId AS id, 1 AS entries_notebooks FROM copy.blocks
			WHERE entryId NOT IN (SELECT id FROM copy.entries)`,
		);
		for (const trace of notebooks) await insertRecoveredEntry(sql, trace);
	});
}

/** `incomplete` names the tables that lost rows. */
export async function restoreLostRows(
	library: Pick<Library, "files" | "cipher">,
	step: Transact,
	incomplete: Set<string>,
): Promise<void> {
	// Going on without the settings would turn the lock off.
	if (incomplete.has("settings")) throw new DatabaseDamaged();
	if (incomplete.has("blocks")) await recoverBlocks(library, step);
	if (incomplete.has("entries")) await recoverEntries(library, step);
	await step(async (sql) => {
		await sql.exec(DERIVED_ROWS);
		// During an upgrade, a missing body marks an entry that is still to be done.
		if ((await readTables(sql, "pieces")).length === 0) await sql.exec(NOTEBOOK_BODIES);
	});
}
