import { toHex } from "@exodus/bytes/hex.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { readBlocks } from "@/src/stores/entries/blocks";
import { addressAsTitle, cleanTags, cleanTitle } from "@/src/stores/entries/labels";
import {
	hasHashSince,
	type ListCursor,
	type ListRequest,
	readByUrl,
	readCounts,
	readEntry,
	readList,
	readTags,
} from "@/src/stores/entries/read";
import {
	insertEntry,
	prepareEntry,
	removeEntry,
	rewriteEntry,
	writePinned,
} from "@/src/stores/entries/write";
import { type Library, requireSpace } from "@/src/stores/library";
import { MEDIA_FOLDER } from "@/src/stores/media/files";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/media/loose-files";
import type { Chip, Entry, EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";

const DUPLICATE_WINDOW_MS = 10 * 60_000;
const TEXT_FIELDS = ["bodyMd", "sourceUrl", "sourceLabel", "byline", "remark"] as const;

export type EntryChange = Partial<Omit<Entry, "id" | "preview" | "createdAt" | "updatedAt">>;

export const BLANK_ENTRY = {
	bodyMd: "",
	sourceUrl: null,
	sourceLabel: null,
	state: "ready",
	pinned: false,
	tags: [],
	byline: null,
	remark: null,
	tries: 0,
	failureReason: null,
	textHash: null,
} satisfies Partial<Entry>;

/** Pinned entries first, then the newest. */
export function listEntries(
	{ db }: Library,
	request: ListRequest = {},
): Promise<Page<EntrySummary, ListCursor>> {
	return readList(db, request);
}

export function countEntries({ db }: Library): Promise<Record<Chip, number>> {
	return readCounts(db);
}

export function getEntry({ db }: Library, id: string): Promise<Entry | null> {
	return db.hold((sql) => readEntry(sql, id));
}

/** The most used first. */
export function listTags({ db }: Library): ReturnType<typeof readTags> {
	return readTags(db);
}

export function findByUrl({ db }: Library, url: string): Promise<EntrySummary | null> {
	return readByUrl(db, url);
}

export async function hashOf({ cipher }: Library, text: string): Promise<string> {
	return toHex(await cipher.sha256(utf8fromStringLoose(text)));
}

/** Whether an answer with this body was created in the last ten minutes. */
export async function wasSavedRecently(library: Library, text: string): Promise<boolean> {
	const since = new Date(library.now().getTime() - DUPLICATE_WINDOW_MS).toISOString();
	return hasHashSince(library.db, await hashOf(library, text), since);
}

/** Resolves with the new entry's id. */
export async function createEntry(
	library: Library,
	fields: EntryChange & Pick<Entry, "kind" | "title"> & { id?: string },
): Promise<string> {
	const given = { ...BLANK_ENTRY, ...fields };
	await requireSpace(library);
	const id = fields.id ?? library.cipher.randomId();
	const now = library.now().toISOString();
	const textHash = given.kind === "answer" ? await hashOf(library, given.bodyMd) : null;
	const prepared = await prepareEntry(
		{ ...given, id, textHash, createdAt: now, updatedAt: now },
		[],
	);
	await library.db.transaction((sql) => insertEntry(sql, prepared));
	library.changes.announce(id);
	return id;
}

/** As when a tag is added, or a link card that was titled by its address is filled. */
function keepsAllText(before: Entry, after: Entry): boolean {
	const isAddress =
		before.kind === "link" && before.title === addressAsTitle(after.sourceUrl ?? "");
	return (
		(before.title === after.title || isAddress) &&
		before.tags.every((tag) => after.tags.includes(tag)) &&
		TEXT_FIELDS.every((field) => (after[field] ?? "").includes(before[field] ?? ""))
	);
}

/**
 * Saves what `change` makes of the entry as it is inside the transaction, so that no other save is
 * overwritten. Nothing happens if the entry is gone, or if `change` gives null or nothing new.
 */
export async function reviseEntry(
	library: Library,
	id: string,
	change: (current: Entry) => EntryChange | null,
): Promise<void> {
	await requireSpace(library);
	await library.db.transaction(async (sql) => {
		const current = await readEntry(sql, id);
		if (!current) return;
		const revised = { ...current, ...change(current) };
		if (JSON.stringify(revised) === JSON.stringify(current)) return;
		const updatedAt = library.now().toISOString();
		await rewriteEntry(sql, { ...revised, updatedAt }, await readBlocks(sql, id), {
			onlyAdds: keepsAllText(current, revised),
		});
	});
	library.changes.announce(id);
}

export function renameEntry(library: Library, id: string, title: string): Promise<void> {
	return reviseEntry(library, id, () => ({ title: cleanTitle(title) }));
}

export function setTags(library: Library, id: string, tags: string[]): Promise<void> {
	return reviseEntry(library, id, () => ({ tags: cleanTags(tags) }));
}

/** Leaves the updated date as it is. */
export async function setPinned(library: Library, id: string, pinned: boolean): Promise<void> {
	await writePinned(library.db, id, pinned);
	library.changes.announce(id);
}

/** Deletes the entry with its blocks, media and index row. */
export async function deleteEntry(library: Library, id: string): Promise<void> {
	const folder = `${MEDIA_FOLDER}/${id}`;
	const released = await library.db.transaction(async (sql) => {
		await removeEntry(sql, id);
		return (await readLooseFiles(sql)).filter((path) => path.startsWith(`${folder}/`));
	});
	library.changes.announce(id);
	await deleteLooseFiles(library, [...released, folder]);
}
