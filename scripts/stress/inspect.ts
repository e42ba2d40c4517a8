import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { exportArchive } from "@/src/actions/archive/export";
import { readAll } from "@/src/device/files/bytes";
import { nodeStorage } from "@/src/device/storage/node";
import { indexAgreesWithEntries } from "@/src/search";
import type { Library } from "@/src/stores/library";
import { MEDIA_FOLDER } from "@/src/stores/media/files";
import { CHUNK_BYTES } from "@/src/stores/media/sealed-stream";
import { requireLibrary } from "../require-library";
import { contentsOf, type EntryContents, fillWithSamples } from "../sample-library";
import { type Model, PASSPHRASE, type SampleArchive } from "./operations";

/** Something that the app must never do. */
class Breach extends Error {}

export function demand(holds: boolean, breach: string): void {
	if (!holds) throw new Breach(breach);
}

/** Runs one trial, and tells whether it passed. A failure is described on stderr. */
export async function passes(label: string, trial: () => Promise<unknown>): Promise<boolean> {
	try {
		await trial();
		return true;
	} catch (error) {
		process.stderr.write(`${label}: ${error}\n`);
		return false;
	}
}

export function modelOf(contents: EntryContents[]): Model {
	return Object.fromEntries(
		contents.map(({ id, bodyMd, blocks }) => [
			id,
			{ body: bodyMd, files: blocks.flatMap(({ fileDigest }) => fileDigest ?? []) },
		]),
	);
}

/** Demands a sound library that holds one of `allowed`, and resolves with that one. */
async function inspect(library: Library, allowed: Model[]): Promise<Model> {
	const { db, files } = library;
	const contents = await contentsOf(library);
	const held = modelOf(contents);
	const model = allowed.find((candidate) => isDeepStrictEqual(candidate, held));
	if (!model) throw new Breach("a save is lost or half done");

	const [check] = await db.all<{ integrity_check: string }>("PRAGMA integrity_check");
	demand(check?.integrity_check === "ok", "the integrity check fails");
	demand((await db.all("PRAGMA foreign_key_check")).length === 0, "a row has lost its entry");
	demand(await db.hold(indexAgreesWithEntries), "the index disagrees with the entries");
	const owned = contents.flatMap(({ blocks }) => blocks.map(({ filePath }) => filePath));
	const stored = await files.list(MEDIA_FOLDER);
	demand(
		stored.every(({ path }) => owned.includes(path)),
		"a media file is orphaned",
	);
	return model;
}

export async function inspectFolder(folder: string, allowed: Model[]): Promise<Model> {
	const library = await requireLibrary(nodeStorage(folder));
	return inspect(library, allowed).finally(library.close);
}

/** The library formats that earlier releases saved. */
export const EARLIER_FORMATS = ["format-1", "format-3"] as const;
/** Libraries whose opening has much to write. */
export const OPENINGS = [...EARLIER_FORMATS, "repair"] as const;
export type OpeningKind = (typeof OPENINGS)[number];

export const DATABASE = "database/library.db";
export const PAGE_BYTES = 4096;

/** Replaces `folder` with a library of that format, and gives what it holds. */
export function copyFixture(folder: string, format: string): Model {
	const fixture = `src/__tests__/fixtures/${format}`;
	rmSync(folder, { recursive: true, force: true });
	cpSync(fixture, folder, { recursive: true });
	return modelOf(JSON.parse(readFileSync(join(fixture, "contents.json"), "utf8")));
}

/** The library to repair has lost only what can be made again, and its opening meets the damage. */
export async function prepareOpening(folder: string, kind: OpeningKind): Promise<Model> {
	if (kind !== "repair") return copyFixture(folder, kind);
	const model = copyFixture(folder, "format-4");
	const { db } = await requireLibrary(nodeStorage(folder));
	const roots = await db
		.all<{ rootpage: number }>(
			`SELECT rootpage FROM sqlite_schema
			WHERE rootpage AND (name GLOB 'search_*' OR name IN ('entries_all', 'tags'))`,
		)
		.finally(db.close);
	const bytes = readFileSync(join(folder, DATABASE));
	for (const { rootpage } of roots)
		bytes.fill(0, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES);
	writeFileSync(join(folder, DATABASE), bytes);
	return model;
}

export async function makeSampleArchive(folder: string): Promise<SampleArchive> {
	const storage = nodeStorage();
	const library = await requireLibrary(storage);
	await fillWithSamples(library, 3.2 * CHUNK_BYTES);
	const path = join(folder, "sample.pdlarchive");
	const file = await exportArchive(library, storage, PASSPHRASE);
	writeFileSync(path, await readAll(storage.scratch.read(file)));
	const model = modelOf(await contentsOf(library));
	await library.close();
	return { path, model };
}
