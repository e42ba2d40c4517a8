import { toHex } from "@exodus/bytes/hex.js";
import { utf8fromString } from "@exodus/bytes/utf8.js";
import { unlessDamaged } from "@/src/device/db/errors";
import type { Block } from "@/src/types/block";
import { readBlock, readBlocks } from "../entries/blocks";
import { cleanTitle } from "../entries/labels";
import { readEntry, readKey } from "../entries/read";
import type { EntryFields } from "../entries/write";
import type { Library } from "../library";
import { mediaPath } from "../media/files";
import type { ArchivedBlock, ArchiveRecord } from "./record-schema";

/** Where an archived entry goes. An unchanged one is already there, under these ids. */
export interface Placement {
	outcome: "added" | "copies" | "unchanged";
	entryId: string;
	blockIds: string[];
}

/** An entry with its blocks, as a library stores it. */
export interface PlacedEntry {
	entry: ArchiveRecord["entry"];
	blocks: Block[];
}

function placeBlock(block: ArchivedBlock, entryId: string, id: string): Block {
	const { file, lostFile, ...fields } = block;
	// A lost file keeps its place, where importing an earlier archive can put it back.
	const named = file ?? lostFile;
	const filePath = named ? mediaPath(entryId, id, named.extension) : null;
	return { ...fields, id, entryId, filePath, sizeBytes: named?.size ?? null };
}

/** In front, since a row cuts a long title short. */
function asCopy(entry: PlacedEntry["entry"], id: string): PlacedEntry["entry"] {
	return { ...entry, id, title: cleanTitle(`Imported copy: ${entry.title}`), hasAutoTitle: false };
}

export function placed(
	{ entry, blocks }: ArchiveRecord,
	{ entryId, blockIds }: Omit<Placement, "outcome">,
): PlacedEntry {
	return {
		entry: entryId === entry.id ? entry : asCopy(entry, entryId),
		blocks: blocks.map((block, index) => placeBlock(block, entryId, blockIds[index] ?? block.id)),
	};
}

/** What the owner would miss. Pins, recognised text and fetch attempts make no second version. */
function contentOf({ entry, blocks }: { entry: EntryFields; blocks: Block[] }): string {
	return JSON.stringify([
		[entry.kind, entry.title, entry.bodyMd, entry.sourceUrl, entry.sourceLabel],
		[entry.byline, entry.remark, [...entry.tags].sort()],
		blocks.map((block) => [
			[block.type, block.text, block.lat, block.lng, block.placeLabel],
			// A block's file never changes, so these identify it.
			block.filePath && [block.createdAt, block.fileName, block.sizeBytes],
		]),
	]);
}

interface Version {
	digest: string;
	blockIds: string[];
}

/** Decides where each record goes, in the order asked, as if the earlier ones were already stored. */
export function createPlacer({
	db,
	cipher,
}: Library): (record: ArchiveRecord) => Promise<Placement> {
	const placedVersions = new Map<string, Version>();
	const placedBlockIds = new Set<string>();
	const digestOf = async (text: string): Promise<string> =>
		toHex(await cipher.sha256(utf8fromString(text)));

	async function readVersion(id: string): Promise<Version | null> {
		const entry = await db.hold((sql) => readEntry(sql, id));
		if (!entry) return null;
		const blocks = await readBlocks(db, id);
		const digest = await digestOf(contentOf({ entry, blocks }));
		return { digest, blockIds: blocks.map((block) => block.id) };
	}

	/** A damaged entry equals no version, so the archive's is added beside it. */
	async function versionAt(id: string): Promise<Version | undefined> {
		// Outside the guard: if no id could be looked up, the search for a free one would never end.
		if ((await readKey(db, id)) === null) return placedVersions.get(id);
		return (await readVersion(id).catch(unlessDamaged)) ?? { digest: "", blockIds: [] };
	}

	async function freeBlockId(wanted: string): Promise<string> {
		const isTaken = placedBlockIds.has(wanted) || (await readBlock(db, wanted));
		const id = isTaken ? cipher.randomId() : wanted;
		placedBlockIds.add(id);
		return id;
	}

	return async (record) => {
		let entryId = record.entry.id;
		const digest = await digestOf(contentOf(placed(record, { entryId, blockIds: [] })));
		for (let held = await versionAt(entryId); held; held = await versionAt(entryId)) {
			const placedDigest =
				entryId === record.entry.id
					? digest
					: await digestOf(contentOf(placed(record, { entryId, blockIds: [] })));
			// A copy may have lost its mark, or never had one.
			if ([digest, placedDigest].includes(held.digest))
				return { outcome: "unchanged", entryId, blockIds: held.blockIds };
			// The same version always gets the same id, so a second import finds its copy.
			entryId = asUuid(await digestOf(entryId + digest));
		}
		const blockIds: string[] = [];
		for (const block of record.blocks) blockIds.push(await freeBlockId(block.id));
		placedVersions.set(entryId, { digest, blockIds });
		return { outcome: entryId === record.entry.id ? "added" : "copies", entryId, blockIds };
	};
}

/** Version 8 is the UUID form for ids that a program derives. */
function asUuid(hex: string): string {
	return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
