import type { Sql } from "@/src/device/db/contract";
import type { ByteSource } from "@/src/device/files/contract";
import { logAs } from "@/src/logger";
import { indexEntry, prepareDocument, relabelEntry } from "@/src/search";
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
import { firstLineTitle } from "@/src/stores/entries/labels";
import { readEntry } from "@/src/stores/entries/read";
import { storable } from "@/src/stores/entries/storable";
import { updateEntry } from "@/src/stores/entries/write";
import { type Library, requireSpace } from "@/src/stores/library";
import { noteEdit } from "@/src/stores/maintenance";
import { mediaPath } from "@/src/stores/media/files";
import { deleteLooseFiles, noteLooseFile } from "@/src/stores/media/loose-files";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";
import { getEntry } from "../entries/entries";
import { commitChange, inEntryTurn } from "../entries/save";
import { repairingDamage } from "../library/damage";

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
	pageStarts: null,
} satisfies Required<BlockChange>;

export function getBlocks({ db }: Library, entryId: string): Promise<Block[]> {
	return readBlocks(db, entryId);
}

/** Brings a notebook's date, automatic title, preview and chips in line with its blocks. */
async function refreshNotebook(
	sql: Sql,
	key: number,
	entryId: string,
	blocks: Block[],
	updated: Date | null,
): Promise<void> {
	const before = await readEntry(sql, entryId);
	if (!before) return;
	const opening = blocks.find(({ text }) => text?.trim())?.text ?? "";
	const title = before.hasAutoTitle ? firstLineTitle(opening) : before.title;
	const updatedAt = updated?.toISOString() ?? before.updatedAt;
	await updateEntry(sql, key, before, { ...before, title, updatedAt }, blocks);
}

function textsOf({ text, placeLabel, ocrText }: Block): (string | null)[] {
	return [text, placeLabel, ocrText];
}

interface BlockSave {
	/** Whether the block is on the page afterwards. Left out, that stays as it is. */
	isShown?: boolean;
	/** Set when the owner changed nothing. */
	keepsDate?: boolean;
	write(sql: Sql, block: Block): Promise<void>;
}

/** Writes a block, its notebook's row and the index as one transaction. Call it in the notebook's turn. */
async function saveBlock(
	library: Library,
	block: Block,
	{ isShown, keepsDate, write }: BlockSave,
): Promise<boolean> {
	const before = await getBlocks(library, block.entryId);
	const shown = before.find(({ id }) => id === block.id);
	const blocks = before.filter((other) => other !== shown);
	if (isShown ?? shown) blocks.push(storable(block));
	blocks.sort((a, b) => a.order - b.order);
	const entry = await getEntry(library, block.entryId);
	const document = await prepareDocument(entry?.bodyMd ?? "", blocks);
	return commitChange(library, block.entryId, async (sql, key) => {
		await write(sql, block);
		await refreshNotebook(sql, key, block.entryId, blocks, keepsDate ? null : library.now());
		await indexEntry(sql, key, document);
		if (shown) await noteEdit(sql, textsOf(shown), textsOf(block));
	});
}

/** Runs `work` on a block in its notebook's turn. False when the block no longer exists. */
async function withBlock(
	{ db }: Library,
	id: string,
	work: (block: Block) => Promise<boolean>,
): Promise<boolean> {
	const entryId = (await readBlock(db, id))?.entryId;
	if (!entryId) return false;
	return inEntryTurn(entryId, async () => {
		const block = await readBlock(db, id);
		return block !== null && work(block);
	});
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
		return await inEntryTurn(entryId, async () => {
			const place = { id, entryId, order: await nextOrder(db, entryId) };
			const createdAt = library.now().toISOString();
			const block = { ...BLANK_BLOCK, ...fields, ...file, ...place, createdAt };
			if (await saveBlock(library, block, { isShown: true, write: insertBlock })) return block;
			throw new OwnerError("This notebook has been deleted.");
		});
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
	await withBlock(library, id, (block) =>
		saveBlock(library, { ...block, ...change }, { write: writeBlock }),
	);
}

export async function saveRecognisedText(
	library: Library,
	id: string,
	ocrText: string,
	pageStarts: number[] | null = null,
): Promise<void> {
	await requireSpace(library);
	await withBlock(library, id, (block) => {
		// A PDF that a repair has recovered lacks its count of pages.
		const pageCount = block.pageCount ?? pageStarts?.length ?? null;
		const read = { ...block, ocrText, pageStarts, pageCount };
		return saveBlock(library, read, { keepsDate: true, write: writeBlock });
	});
}

/** Moves a block to `index` among its notebook's blocks. No text changes, so none is indexed again. */
export async function moveBlock(library: Library, id: string, index: number): Promise<void> {
	await withBlock(library, id, (block) =>
		commitChange(library, block.entryId, async (sql, key) => {
			const target = (await readBlocks(sql, block.entryId))[index];
			if (!target) return;
			await shiftBlock(sql, block, target.order);
			const blocks = await readBlocks(sql, block.entryId);
			await refreshNotebook(sql, key, block.entryId, blocks, library.now());
			// An automatic title may have changed.
			await relabelEntry(sql, key);
		}),
	);
}

function setRemovedAt(library: Library, id: string, removedAt: string | null): Promise<boolean> {
	const write = (sql: Sql): Promise<void> => writeRemovedAt(sql, id, removedAt);
	return withBlock(library, id, (block) =>
		saveBlock(library, block, { isShown: !removedAt, write }),
	);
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
	const removedAt = library.now().toISOString();
	await setRemovedAt(library, id, removedAt);
	const open = new AbortController();
	let timer: ReturnType<typeof setTimeout> | undefined;

	function purge(): void {
		open.abort();
		withBlock(library, id, async ({ entryId }) => {
			const paths = await repairingDamage(library, () =>
				library.db.transaction((sql) => purgeRemovedBlocks(sql, { id, removedAt })),
			);
			await deleteLooseFiles(library, paths);
			// The idle work that clears out its words starts from this.
			library.changes.announce(entryId);
			return true;
		}).catch(logAs("Purge a deleted block"));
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
			const restored = await setRemovedAt(library, id, null);
			if (!restored) throw new OwnerError("It is too late to undo that.");
			clearTimeout(timer);
			open.abort();
		},
	};
}
