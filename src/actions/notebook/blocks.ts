import type { Sql } from "@/src/device/db/contract";
import type { ByteSource } from "@/src/device/files/contract";
import { logAs } from "@/src/logger";
import {
	insertBlock,
	nextOrder,
	purgeRemovedBlocks,
	readBlock,
	readBlocks,
	shiftBlock,
	writeBlock,
	writeRemovedAt,
} from "@/src/stores/entries/blocks";
import { readEntry } from "@/src/stores/entries/read";
import { rewriteEntry } from "@/src/stores/entries/write";
import { type Library, requireSpace } from "@/src/stores/library";
import { mediaPath } from "@/src/stores/media/files";
import { deleteLooseFiles, noteLooseFile } from "@/src/stores/media/loose-files";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";

export const UNDO_MS = 5000;
/** Honours a tap on Undo in its last moment. */
const UNDO_GRACE_MS = 1000;

type BlockChange = Partial<
	Omit<Block, "id" | "entryId" | "order" | "type" | "filePath" | "createdAt">
>;

export const BLANK_BLOCK = {
	text: null,
	fileName: null,
	mimeType: null,
	sizeBytes: null,
	width: null,
	height: null,
	pageCount: null,
	lat: null,
	lng: null,
	placeLabel: null,
	durationMs: null,
	ocrText: null,
} satisfies Required<BlockChange>;

export function getBlocks({ db }: Library, entryId: string): Promise<Block[]> {
	return readBlocks(db, entryId);
}

/** Brings a notebook's preview, chips and index row in line with its blocks. */
async function refreshNotebook(
	sql: Sql,
	entryId: string,
	updated: Date | null,
	{ onlyAdds = false } = {},
): Promise<void> {
	const entry = await readEntry(sql, entryId);
	if (!entry) return;
	const updatedAt = updated?.toISOString() ?? entry.updatedAt;
	await rewriteEntry(sql, { ...entry, updatedAt }, await readBlocks(sql, entryId), { onlyAdds });
}

/** Runs `write` and the index change as one transaction. False when the block no longer exists. */
async function changeBlock(
	library: Library,
	id: string,
	updated: Date | null,
	write: (sql: Sql, block: Block) => Promise<void>,
): Promise<boolean> {
	const block = await library.db.transaction(async (sql) => {
		const current = await readBlock(sql, id);
		if (!current) return null;
		await write(sql, current);
		await refreshNotebook(sql, current.entryId, updated);
		return current;
	});
	if (block) library.changes.announce(block.entryId);
	return block !== null;
}

/** Adds a block at the end. Its media is encrypted first, and `source` is left open. */
export async function addBlock(
	library: Library,
	entryId: string,
	fields: BlockChange & Pick<Block, "type">,
	media?: { source: ByteSource; extension: string },
	job?: Job,
): Promise<Block> {
	const { db } = library;
	await requireSpace(library, media?.source.size);
	const id = library.cipher.randomId();
	const extension = media?.extension.match(/^\.?([a-z\d]{1,8})$/i)?.[1]?.toLowerCase() ?? "bin";
	const filePath = mediaPath(entryId, id, extension);
	const file = { filePath: media ? filePath : null, sizeBytes: media?.source.size ?? null };
	try {
		if (media) {
			await noteLooseFile(db, filePath);
			await library.media.write(filePath, media.source, job);
		}
		stopIfCancelled(job?.signal);
		const block = await db.transaction(async (sql) => {
			if (!(await readEntry(sql, entryId))) throw new OwnerError("This notebook has been deleted.");
			const now = library.now();
			const place = { id, entryId, order: await nextOrder(sql, entryId) };
			const added = { ...BLANK_BLOCK, ...fields, ...file, ...place, createdAt: now.toISOString() };
			await insertBlock(sql, added);
			await refreshNotebook(sql, entryId, now, { onlyAdds: true });
			return added;
		});
		library.changes.announce(entryId);
		return block;
	} catch (error) {
		if (media) await deleteLooseFiles(library, [filePath]);
		throw error;
	}
}

export async function updateBlock(
	library: Library,
	id: string,
	change: BlockChange,
): Promise<void> {
	await requireSpace(library);
	await changeBlock(library, id, library.now(), (sql, block) =>
		writeBlock(sql, { ...block, ...change }),
	);
}

/** The owner changed nothing, so the notebook keeps its updated date. */
export async function saveRecognisedText(
	library: Library,
	id: string,
	ocrText: string,
): Promise<void> {
	await requireSpace(library);
	await changeBlock(library, id, null, (sql, block) => writeBlock(sql, { ...block, ocrText }));
}

/** Moves a block to `index` among its notebook's blocks. */
export async function moveBlock(library: Library, id: string, index: number): Promise<void> {
	await changeBlock(library, id, library.now(), async (sql, block) => {
		const target = (await readBlocks(sql, block.entryId))[index];
		if (target) await shiftBlock(sql, block, target.order);
	});
}

export interface Removal {
	undo(): Promise<void>;
	/** Starts the time to undo again. False when it is over. */
	prolong(): boolean;
	/** Resolves once the removal has been undone, or no longer can be. */
	decided: Promise<void>;
}

/**
 * Hides a block at once, and deletes it with its media when it can no longer be undone.
 * If the app stops before then, the next launch does that.
 */
export async function removeBlock(library: Library, id: string): Promise<Removal> {
	const now = library.now();
	const removedAt = now.toISOString();
	await changeBlock(library, id, now, (sql) => writeRemovedAt(sql, id, removedAt));
	const open = new AbortController();
	let timer: ReturnType<typeof setTimeout> | undefined;

	function purge(): void {
		open.abort();
		library.db
			.transaction((sql) => purgeRemovedBlocks(sql, { id, removedAt }))
			.then((paths) => deleteLooseFiles(library, paths))
			.catch(logAs("Purge a deleted block"));
	}

	function prolong(): boolean {
		clearTimeout(timer);
		if (!open.signal.aborted) timer = setTimeout(purge, UNDO_MS + UNDO_GRACE_MS);
		return !open.signal.aborted;
	}

	prolong();
	return {
		prolong,
		decided: new Promise((resolve) => open.signal.addEventListener("abort", () => resolve())),
		async undo() {
			const restored = await changeBlock(library, id, library.now(), (sql) =>
				writeRemovedAt(sql, id, null),
			);
			if (!restored) throw new OwnerError("It is too late to undo that.");
			clearTimeout(timer);
			open.abort();
		},
	};
}
