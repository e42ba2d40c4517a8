import type { Db, Sql } from "@/src/device/db/contract";
import { logError } from "@/src/logger";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import { yieldToScreen } from "@/src/utils/pause";
import { countedStage } from "@/src/utils/progress";
import { ORDER_BASE, readBlocks } from "../entries/blocks";
import { readEntry, readEntryIds } from "../entries/read";
import { previewFor } from "../entries/write";
import { noteDeletion } from "../maintenance";
import { noteIfUnread } from "../media/recognition";
import { type Row, updateRow } from "../sql";
import { dropTables, readTables } from "./tables";

export const FORMAT_4 = `
ALTER TABLE entries RENAME slot TO key;
-- Dropping a column would rewrite every row, which one damaged page prevents.
ALTER TABLE entries RENAME pieceCount TO readingPlace;
ALTER TABLE entries ADD hasAutoTitle INTEGER NOT NULL DEFAULT 0;
ALTER TABLE entries ADD hasOriginal INTEGER NOT NULL DEFAULT 0;

-- Apart from the entry's row, since SQLite writes a row whole when any column changes its size.
CREATE TABLE bodies (
	key INTEGER PRIMARY KEY REFERENCES entries (key) ON DELETE CASCADE,
	text TEXT NOT NULL
);
CREATE TABLE originals (
	key INTEGER PRIMARY KEY REFERENCES entries (key) ON DELETE CASCADE,
	text TEXT NOT NULL
);

ALTER TABLE blocks ADD pageStarts TEXT;

-- Pictures and PDFs whose text has not all been read, and the pages that have.
CREATE TABLE unread_files (
	blockId TEXT PRIMARY KEY REFERENCES blocks (id) ON DELETE CASCADE,
	tries INTEGER NOT NULL
) WITHOUT ROWID;
CREATE TABLE recognised_pages (
	blockId TEXT NOT NULL REFERENCES unread_files ON DELETE CASCADE,
	page INTEGER NOT NULL,
	text TEXT NOT NULL,
	UNIQUE (blockId, page)
);

CREATE TABLE maintenance (purge TEXT, hasEdits INTEGER NOT NULL, editsPurgedAt INTEGER NOT NULL);
INSERT INTO maintenance VALUES (NULL, 0, 0)`;

const ENTRIES_PER_STEP = 50;

async function upgradeBlocks(sql: Sql, entryId: string): Promise<Block[]> {
	await sql.run(`UPDATE blocks SET "order" = "order" + ${ORDER_BASE} WHERE entryId = ?`, [entryId]);
	const blocks = await readBlocks(sql, entryId);
	for (const block of blocks) await noteIfUnread(sql, block);
	return blocks;
}

async function upgradeEntry(sql: Sql, id: string): Promise<void> {
	// Until an entry has its body, `readingPlace` is still the count of its pieces.
	const joined = await sql.all(
		`INSERT INTO bodies SELECT e.key, ifnull(group_concat(p.text, '' ORDER BY p.key), '')
		FROM entries e LEFT JOIN pieces p ON p.key BETWEEN e.key * 65536 AND e.key * 65536 + 65535
		WHERE id = ? AND e.key NOT IN (SELECT key FROM bodies)
		GROUP BY e.key HAVING count(p.key) >= readingPlace OR kind = 'notebook' RETURNING key`,
		[id],
	);
	const entry = joined.length > 0 && (await readEntry(sql, id));
	if (!entry) return;
	const blocks = entry.kind === "notebook" ? await upgradeBlocks(sql, id) : [];
	const row: Row = { id, readingPlace: 0 };
	try {
		row.preview = previewFor(entry, blocks);
	} catch (error) {
		// The earlier preview will do. No one text may keep the library from opening.
		logError("Renew a preview", error);
	}
	await updateRow(sql, "entries", row);
}

/**
 * Earlier formats keep a body in pieces. This joins them, in steps that a later launch carries on,
 * and drops those formats' index. An entry that has lost a piece gets no body, and so reads as damaged.
 */
export async function upgradeEntries(db: Db, job: Job): Promise<void> {
	if ((await readTables(db, "pieces")).length === 0) return;
	const waiting = await readEntryIds(db);
	const advance = countedStage(job, 0, 1, waiting.length);
	// The rewrite of the file that follows gives back the room of the tables that go.
	if (waiting.length > 0) await noteDeletion(db);
	// First, so that the bodies can take its room.
	await dropTables(db, "search_*");
	await dropTables(db, "piece_words");
	while (waiting.length > 0) {
		const ids = waiting.splice(0, ENTRIES_PER_STEP);
		await db.transaction(async (sql) => {
			for (const id of ids) await upgradeEntry(sql, id);
		});
		advance(ids.length);
		await yieldToScreen();
	}
	await dropTables(db, "pieces");
}
