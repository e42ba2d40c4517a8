import type { Sql } from "@/src/device/db/contract";
import { unlessDamaged } from "@/src/device/db/errors";
import { NOWHERE } from "@/src/device/files/bytes";
import { logError } from "@/src/logger";
import type { Block } from "@/src/types/block";
import type { Entry } from "@/src/types/entry";
import type { Job } from "@/src/types/job";
import { stopIfCancelled } from "@/src/utils/errors";
import { readBlocks } from "../entries/blocks";
import { readEntry, readEntryIds, readOriginal } from "../entries/read";
import type { Library } from "../library";
import { lacksPages } from "../media/recognition";

/* Reads that get what they can out of a library that may be damaged in places. */

/** Oldest first, or when a page of the list is damaged, as the index of ids has them. */
export async function salvageIds({ db }: Library): Promise<string[]> {
	const ordered = await readEntryIds(db).catch(unlessDamaged);
	if (ordered) return ordered;
	const rows = await db.all<{ id: string }>("SELECT id FROM entries ORDER BY id");
	return rows.map(({ id }) => id);
}

/** A PDF that is only partly read goes as unread, or its text would pass for the whole. */
async function readExportedBlocks(sql: Sql, entryId: string): Promise<Block[]> {
	const blocks: Block[] = [];
	for (const block of await readBlocks(sql, entryId)) {
		const isPartial = (await lacksPages(sql, block).catch(unlessDamaged)) ?? true;
		blocks.push(isPartial ? { ...block, ocrText: null, pageStarts: null } : block);
	}
	return blocks;
}

/** Null when any of it is damaged. `entry` is null when it has been deleted. */
export async function salvageEntry(
	{ db }: Library,
	id: string,
): Promise<{ entry: Entry | null; blocks: Block[] } | null> {
	const read = await db
		.hold(async (sql) => ({ entry: await readEntry(sql, id) }))
		.catch(unlessDamaged);
	if (!read) return null;
	const blocks = await readExportedBlocks(db, id).catch(unlessDamaged);
	// Damage among the blocks must not cost an entry of a kind that has none.
	return blocks || read.entry?.kind !== "notebook" ? { ...read, blocks: blocks ?? [] } : null;
}

export function salvageOriginal({ db }: Library, id: string): Promise<string | null> {
	return readOriginal(db, id).catch(unlessDamaged);
}

export async function salvageTitle({ db }: Library, id: string): Promise<string | null> {
	const query = "SELECT title FROM entries WHERE id = ?";
	const rows = await db.all<{ title: string }>(query, [id]).catch(unlessDamaged);
	return rows?.[0]?.title ?? null;
}

/** Whether a media file reads to its end. A disk's refusal counts as damage. */
export async function isSound({ media }: Library, path: string, job?: Job): Promise<boolean> {
	try {
		await media.readInto(path, NOWHERE, job);
		return true;
	} catch (error) {
		stopIfCancelled(job?.signal);
		logError("Check a media file", error);
		return false;
	}
}
