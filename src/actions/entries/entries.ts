import { toHex } from "@exodus/bytes/hex.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { titleOf } from "@/src/markdown/title";
import { indexEntry, prepareDocument, relabelEntry, unindexEntry } from "@/src/search";
import { readBlocks } from "@/src/stores/entries/blocks";
import { followingTitle } from "@/src/stores/entries/labels";
import {
	hasHashSince,
	type ListCursor,
	type ListRequest,
	readByUrl,
	readCounts,
	readEntry,
	readList,
	readOriginal,
	readTags,
} from "@/src/stores/entries/read";
import {
	cleanEntry,
	type EntryFields,
	removeEntry,
	updateEntry,
	writeOriginal,
	writePinned,
	writeReadingPlace,
} from "@/src/stores/entries/write";
import { type Library, requireSpace } from "@/src/stores/library";
import { noteEdit } from "@/src/stores/maintenance";
import { MEDIA_FOLDER } from "@/src/stores/media/files";
import { deleteLooseFiles, readLooseFiles } from "@/src/stores/media/loose-files";
import type { Chip, Entry, EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";
import { repairingDamage } from "../library/damage";
import { commitChange, inEntryTurn, keptOriginal, prepareInsert } from "./save";

const DUPLICATE_WINDOW_MS = 10 * 60_000;
/** Changing only these is organising, which leaves the updated date as it is. */
const ORGANISING: (keyof Entry)[] = ["title", "hasAutoTitle", "tags", "pinned"];

export interface EntryChange extends Partial<Omit<EntryFields, "id" | "createdAt" | "updatedAt">> {
	/** The text as it arrived. A new body that comes without one drops the one that was kept. */
	original?: string | null;
}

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
	hasAutoTitle: false,
	readingPlace: 0,
} satisfies Partial<Entry>;

/** Pinned entries first, then the newest. */
export function listEntries(
	library: Library,
	request: ListRequest = {},
): Promise<Page<EntrySummary, ListCursor>> {
	return repairingDamage(library, () => readList(library.db, request));
}

export function countEntries(library: Library): Promise<Record<Chip, number>> {
	return repairingDamage(library, () => readCounts(library.db));
}

export function getEntry({ db }: Library, id: string): Promise<Entry | null> {
	return db.hold((sql) => readEntry(sql, id));
}

export function getOriginal({ db }: Library, id: string): Promise<string | null> {
	return readOriginal(db, id);
}

/** The most used first. */
export function listTags(library: Library): ReturnType<typeof readTags> {
	return repairingDamage(library, () => readTags(library.db));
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

/** Resolves with the new entry's id. Without a title, it gets one that follows its text. */
export async function createEntry(
	library: Library,
	fields: EntryChange & Pick<Entry, "kind"> & { id?: string },
): Promise<string> {
	const given = { ...BLANK_ENTRY, hasAutoTitle: fields.title === undefined, ...fields };
	await requireSpace(library);
	const id = fields.id ?? library.cipher.randomId();
	const title = fields.title ?? titleOf(given.bodyMd);
	const now = library.now().toISOString();
	const textHash = given.kind === "answer" ? await hashOf(library, given.bodyMd) : null;
	const entry = { ...given, id, title, textHash, createdAt: now, updatedAt: now };
	const insert = await prepareInsert(entry, []);
	await repairingDamage(library, () => library.db.transaction(insert));
	library.changes.announce(id, "added");
	return id;
}

/** The entry with the change made, and with what follows from it. */
function revised(before: Entry, change: EntryChange): Entry & EntryChange {
	const after = cleanEntry({ ...before, ...change });
	after.hasAutoTitle = change.hasAutoTitle ?? (before.hasAutoTitle && after.title === before.title);
	if (after.bodyMd === before.bodyMd) return after;
	if (after.hasAutoTitle && after.title === before.title) {
		after.title = followingTitle(before.title, before.bodyMd, after.bodyMd);
	}
	if (after.readingPlace >= after.bodyMd.length) after.readingPlace = 0;
	return after;
}

/** All that an edit can take words from. A title made of the address has none of its own. */
function textsOf(entry: Entry): (string | null)[] {
	const { title, tags, bodyMd, byline, remark, sourceUrl, hasOriginal } = entry;
	const ownTitle = entry.state !== "ready" && sourceUrl?.includes(title) ? "" : title;
	return [
		ownTitle,
		tags.join("\n"),
		bodyMd,
		byline,
		remark,
		sourceUrl,
		hasOriginal ? "original" : "",
	];
}

/**
 * Saves what `change` makes of the entry as it is after every earlier save, so that none of those is
 * overwritten. Nothing happens if the entry is gone, or if `change` gives null or nothing new.
 */
export function reviseEntry(
	library: Library,
	id: string,
	change: (current: Entry) => EntryChange | null | Promise<EntryChange | null>,
): Promise<void> {
	return inEntryTurn(id, async () => {
		await requireSpace(library);
		const before = await getEntry(library, id);
		if (!before) return;
		const { original, ...after } = revised(before, (await change(before)) ?? {});
		const changed = (Object.keys(before) as (keyof Entry)[]).filter((field) =>
			field === "tags"
				? before.tags.join("\n") !== after.tags.join("\n")
				: before[field] !== after[field],
		);
		if (changed.length === 0 && original === undefined) return;
		if (changed.some((field) => !ORGANISING.includes(field))) {
			after.updatedAt = library.now().toISOString();
		}
		const blocks = await readBlocks(library.db, id);
		const document = changed.includes("bodyMd") && (await prepareDocument(after.bodyMd, blocks));
		const replacesOriginal = changed.includes("bodyMd") || original !== undefined;
		await commitChange(library, id, async (sql, key) => {
			await updateEntry(sql, key, before, after, blocks);
			if (replacesOriginal) await writeOriginal(sql, key, keptOriginal(original, after.bodyMd));
			await (document ? indexEntry(sql, key, document) : relabelEntry(sql, key));
			await noteEdit(sql, textsOf(before), textsOf({ ...after, hasOriginal: !replacesOriginal }));
		});
	});
}

/** Makes the text as it arrived the body. */
export function restoreOriginal(library: Library, id: string): Promise<void> {
	return reviseEntry(library, id, async () => {
		const bodyMd = await getOriginal(library, id);
		return bodyMd === null ? null : { bodyMd, readingPlace: 0 };
	});
}

export function renameEntry(library: Library, id: string, title: string): Promise<void> {
	return reviseEntry(library, id, () => ({ title, hasAutoTitle: false }));
}

export function setTags(library: Library, id: string, tags: string[]): Promise<void> {
	return reviseEntry(library, id, () => ({ tags }));
}

export async function setPinned(library: Library, id: string, pinned: boolean): Promise<void> {
	await writePinned(library.db, id, pinned);
	library.changes.announce(id);
}

/** `offset` counts characters of the body. No list shows it, so no screen is told. */
export function saveReadingPlace({ db }: Library, id: string, offset: number): Promise<void> {
	return writeReadingPlace(db, id, Math.max(0, Math.floor(offset)));
}

/** Deletes the entry with its blocks, media and all that search keeps of it. */
export async function deleteEntry(library: Library, id: string): Promise<void> {
	await commitChange(library, id, async (sql, key) => {
		await unindexEntry(sql, key);
		await removeEntry(sql, key);
	});
	const folder = `${MEDIA_FOLDER}/${id}`;
	const loose = await readLooseFiles(library.db);
	await deleteLooseFiles(library, [
		...loose.filter((path) => path.startsWith(`${folder}/`)),
		folder,
	]);
}
