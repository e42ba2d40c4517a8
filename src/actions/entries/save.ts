import type { Sql } from "@/src/device/db/contract";
import { indexEntry, prepareDocument } from "@/src/search";
import { readKey } from "@/src/stores/entries/read";
import {
	cleanEntry,
	type EntryFields,
	insertEntry,
	writeOriginal,
} from "@/src/stores/entries/write";
import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import { repairingDamage } from "../library/damage";

const lastChanges = new Map<string, Promise<unknown>>();

/**
 * Runs one entry's changes one after another. Each can then read the entry and do its slow work
 * outside a transaction, holding up no other entry and overwriting no other save.
 */
export function inEntryTurn<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
	const turn = (lastChanges.get(id) ?? Promise.resolve()).then(work, work);
	lastChanges.set(id, turn);
	return turn.finally(() => lastChanges.get(id) === turn && lastChanges.delete(id));
}

/** Runs `write` as one transaction and tells the screens. False when the entry no longer exists. */
export async function commitChange(
	library: Library,
	id: string,
	write: (sql: Sql, key: number) => Promise<void>,
): Promise<boolean> {
	const exists = await repairingDamage(library, () =>
		library.db.transaction(async (sql) => {
			const key = await readKey(sql, id);
			if (key !== null) await write(sql, key);
			return key !== null;
		}),
	);
	library.changes.announce(id);
	return exists;
}

/** An original is kept only when it says something else than the body. */
export function keptOriginal(original: string | null | undefined, bodyMd: string): string | null {
	return original && original !== bodyMd ? original : null;
}

/** Does the slow work of adding an entry, and gives the write that is left for a transaction. */
export async function prepareInsert(
	fields: EntryFields & { original?: string | null },
	blocks: Block[],
): Promise<(sql: Sql) => Promise<void>> {
	const { original, ...entry } = cleanEntry(fields);
	const kept = keptOriginal(original, entry.bodyMd);
	const document = await prepareDocument(entry.bodyMd, blocks);
	return async (sql) => {
		const key = await insertEntry(sql, entry, blocks);
		if (kept) await writeOriginal(sql, key, kept);
		await indexEntry(sql, key, document);
	};
}

/** Adds one of many entries to a transaction, keeping its ids and dates. */
export async function insertWholeEntry(
	sql: Sql,
	...whole: Parameters<typeof prepareInsert>
): Promise<void> {
	const insert = await prepareInsert(...whole);
	await insert(sql);
}
