import type { Db, Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import type { Job } from "@/src/types/job";
import { yieldToScreen } from "@/src/utils/pause";
import { countedStage } from "@/src/utils/progress";
import { readBlocks } from "../entries/blocks";
import { readEntry } from "../entries/read";
import { previewFor } from "../entries/write";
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

-- The pages read so far of a file whose recognition has not finished, and the tries at the next.
CREATE TABLE recognised_pages (
	blockId TEXT NOT NULL REFERENCES blocks (id) ON DELETE CASCADE,
	page INTEGER NOT NULL,
	tries INTEGER NOT NULL,
	text TEXT,
	UNIQUE (blockId, page)
);

CREATE TABLE maintenance (purge TEXT, hasEdits INTEGER NOT NULL, editsPurgedAt INTEGER NOT NULL);
-- One rewrite of the file gives back the room of the tables that go.
INSERT INTO maintenance VALUES ('index', 0, 0)`;

const ENTRIES_PER_STEP = 50;

async function joinPieces(sql: Sql, ids: string[]): Promise<void> {
	for (const id of ids) {
		await sql.run(
			`INSERT INTO bodies SELECT e.key, (
				SELECT ifnull(group_concat(text, '' ORDER BY p.key), '') FROM pieces p
				WHERE p.key BETWEEN e.key * 65536 AND e.key * 65536 + 65535
			) FROM entries e WHERE id = ?`,
			[id],
		);
		const entry = await readEntry(sql, id);
		if (!entry) continue;
		const blocks = entry.kind === "notebook" ? await readBlocks(sql, id) : [];
		await sql.run("UPDATE entries SET preview = ?, readingPlace = 0 WHERE id = ?", [
			previewFor(entry, blocks),
			id,
		]);
	}
}

/**
 * Earlier formats keep a body in pieces. This joins them, in steps that a later launch carries on,
 * and then drops those formats' index. An entry that was damaged gets no body, and so stays damaged.
 */
export async function moveBodies(db: Db, job: Job): Promise<void> {
	if ((await readTables(db, "pieces")).length === 0) return;
	const waiting = await db.all<{ id: string }>(
		"SELECT id FROM entries WHERE key NOT IN (SELECT key FROM bodies) ORDER BY +key",
	);
	const advance = countedStage(job, 0, 1, waiting.length);
	job.onProgress?.(0);
	// First, so that the bodies can take its room.
	await dropTables(db, "search_*");
	const move = (ids: string[]): Promise<unknown> =>
		db.transaction((sql) => joinPieces(sql, ids)).catch(unlessDamaged);
	while (waiting.length > 0) {
		const ids = waiting.splice(0, ENTRIES_PER_STEP).map(({ id }) => id);
		if ((await move(ids)) === null) for (const id of ids) await move([id]);
		advance(ids.length);
		await yieldToScreen();
	}
	await dropTables(db, "piece*");
}
