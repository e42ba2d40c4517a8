import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { exportArchive } from "@/src/actions/archive/export";
import { deleteEntry, getEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { maintainLibrary } from "@/src/actions/library/maintenance";
import { isBeyondRetry, openLibrary } from "@/src/actions/library/open";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { SEAL_OVERHEAD } from "@/src/device/cipher/contract";
import { nodeStorage } from "@/src/device/storage/node";
import { readEntryIds } from "@/src/stores/entries/read";
import type { Library } from "@/src/stores/library";
import { readPurge } from "@/src/stores/maintenance";
import { MEDIA_FOLDER } from "@/src/stores/media/files";
import { CHUNK_BYTES } from "@/src/stores/media/sealed-stream";
import { OwnerError } from "@/src/utils/errors";
import { requireLibrary } from "../require-library";
import { contentsOfEntry } from "../sample-library";
import { DATABASE, demand, inspectFolder, modelOf, PAGE_BYTES } from "./inspect";
import { type Model, type Operation, PASSPHRASE, perform, predict } from "./operations";
import { copyOf, type Template } from "./write-faults";

const SEALED_CHUNK = CHUNK_BYTES + SEAL_OVERHEAD;
/** Exports are slow, since each stretches its passphrase twice. */
const EXPORTED_SHARE = 0.3;
const WORD = "lighthouse";
const REFUSED = Symbol();

type Random = () => number;
/** `unit` is the size of the file's pages or chunks, whose edges are where damage hides best. */
type Harm = (bytes: Buffer, unit: number, below: (limit: number) => number) => Buffer;

const HARMS = {
	flipped(bytes, _, below) {
		// A third of the flips are in the first bytes, where the headers lie.
		const at = below(below(3) ? bytes.length : Math.min(bytes.length, 10 ** (2 + below(3))));
		bytes.writeUInt8(bytes.readUInt8(at) ^ (1 << below(8)), at);
		return bytes;
	},
	cut: (bytes, unit, below) =>
		bytes.subarray(0, below(2) ? below(bytes.length) : below(bytes.length / unit) * unit),
	swapped(bytes, unit, below) {
		const size = bytes.length >= 2 * unit ? unit : 16;
		const parts = Math.floor(bytes.length / size);
		const first = below(parts);
		const second = (first + 1 + below(parts - 1)) % parts;
		const original = Buffer.from(bytes);
		original.copy(bytes, first * size, second * size, (second + 1) * size);
		original.copy(bytes, second * size, first * size, (first + 1) * size);
		return bytes;
	},
} satisfies Record<string, Harm>;

export type HarmName = keyof typeof HARMS;
export const HARM_NAMES = Object.keys(HARMS) as HarmName[];

function harmFile(path: string, harm: HarmName, unit: number, random: Random): void {
	const below = (limit: number): number => Math.floor(random() * limit);
	writeFileSync(path, HARMS[harm](readFileSync(path), unit, below));
}

/** A refusal in words for the owner is an answer. Any other error is a breach. */
function orRefused<Result>(work: Promise<Result>): Promise<Result | typeof REFUSED> {
	return work.catch((error: unknown) => {
		if (error instanceof OwnerError) return REFUSED;
		throw error;
	});
}

/** Demands that each entry is right or refused, and resolves with the ids of the refused. */
async function refusedEntries(library: Library, model: Model): Promise<string[]> {
	const refused: string[] = [];
	for (const [id, expected] of Object.entries(model)) {
		// Alone first, as the reader gets it: a later read can reveal damage that this one hid.
		const alone = await orRefused(getEntry(library, id));
		demand(alone === REFUSED || alone?.bodyMd === expected.body, "a wrong body");
		const entry = await orRefused(contentsOfEntry(library, id));
		if (entry === REFUSED) refused.push(id);
		else demand(!!entry && isDeepStrictEqual(modelOf([entry])[id], expected), "wrong content");
	}
	return refused;
}

/** Demands that an export still works, and leaves out nothing but the refused entries. */
async function demandExport(library: Library, refused: string[], random: Random): Promise<void> {
	if (refused.length === 0 || random() > EXPORTED_SHARE) return;
	const { leftOut } = await exportArchive(library, nodeStorage(), PASSPHRASE);
	demand(
		leftOut.length > 0 && leftOut.length <= refused.length,
		"the export left out the wrong things",
	);
}

async function holdsWord(library: Library, notebookId: string): Promise<boolean> {
	const blocks = await orRefused(getBlocks(library, notebookId));
	return blocks !== REFUSED && blocks.some(({ text }) => text?.includes(WORD));
}

/** Demands that every entry can be deleted, and that the purge then ends with a sound file. */
async function demandCleanDeletion(library: Library, ids: string[]): Promise<void> {
	const { db } = library;
	for (const id of ids) await deleteEntry(library, id);
	await maintainLibrary(library);
	demand((await readEntryIds(db)).length === 0, "an entry was not deleted");
	demand((await readPurge(db)) === null, "the purge did not end");
	demand((await db.all("PRAGMA cipher_integrity_check")).length === 0, "a damaged page is left");
}

async function damageDatabase(template: Template, harm: HarmName, random: Random): Promise<void> {
	const folder = copyOf(template);
	harmFile(join(folder, DATABASE), harm, PAGE_BYTES, random);
	const damaged = readFileSync(join(folder, DATABASE));
	const opening = await openLibrary(nodeStorage(folder));
	if (opening.status !== "open") {
		demand(isBeyondRetry(opening.status), `unexplained: ${opening.cause}`);
		return demand(damaged.equals(readFileSync(join(folder, DATABASE))), "the file was written to");
	}
	const { library } = opening;
	try {
		const ids = await orRefused(readEntryIds(library.db));
		const expected = Object.keys(template.model);
		demand(ids === REFUSED || isDeepStrictEqual(ids.sort(), expected.sort()), "a wrong list");
		const hits = await searchLibrary(library, { query: WORD });
		const refused = await refusedEntries(library, template.model);
		// A swap damages two pages, which can be the two that hold the word.
		const isLost = harm === "swapped" && !(await holdsWord(library, template.notebookId));
		demand(hits.items.length === 1 || isLost, "wrong search results");
		if (ids !== REFUSED) await demandExport(library, refused, random);
		// An entry that a fresh connection can read must not be refused because another one was.
		for (const id of refused) {
			const fresh = await requireLibrary(nodeStorage(folder));
			const alone = await orRefused(contentsOfEntry(fresh, id)).finally(fresh.close);
			demand(alone === REFUSED, "the damage spread");
		}
		await demandCleanDeletion(library, Object.keys(template.model));
	} finally {
		await library.close();
	}
}

async function damageMedia(template: Template, harm: HarmName, random: Random): Promise<void> {
	const folder = copyOf(template);
	const library = await requireLibrary(nodeStorage(folder));
	try {
		const stored = await library.files.list(MEDIA_FOLDER);
		const [path = "", other = ""] = stored
			.sort((a, b) => a.size - b.size)
			.map((file) => ({ path: file.path, lot: random() }))
			.sort((a, b) => a.lot - b.lot)
			.map((file) => file.path);
		if (harm === "swapped" && random() < 0.3) cpSync(join(folder, other), join(folder, path));
		else harmFile(join(folder, path), harm, SEALED_CHUNK, random);
		const refused = await refusedEntries(library, template.model);
		demand(
			isDeepStrictEqual(refused, [path.split("/")[1]]),
			"not just the damaged file was refused",
		);
		await demandExport(library, refused, random);
	} finally {
		await library.close();
	}
}

/** Damage to the write-ahead log may fall back to an earlier commit, but never to half of one. */
async function damageLog(template: Template, harm: HarmName, random: Random): Promise<void> {
	const folder = copyOf(template);
	const storage = nodeStorage(folder);
	const library = await requireLibrary(storage);
	const commits = [template.model];
	for (const seed of [1, 2, 3]) {
		const save: Operation = { kind: "save", id: `logged-${seed}`, seed, size: 9000 };
		await perform(save, library, storage, "");
		commits.push(predict(commits.at(-1) ?? {}, save, template.archive));
	}
	const crashed = `${folder}-crashed`;
	rmSync(crashed, { recursive: true, force: true });
	cpSync(folder, crashed, { recursive: true });
	await library.close();
	harmFile(join(crashed, `${DATABASE}-wal`), harm, PAGE_BYTES, random);
	await inspectFolder(crashed, commits);
}

async function damageArchive(template: Template, harm: HarmName, random: Random): Promise<void> {
	const folder = copyOf(template);
	const path = join(folder, "damaged.pdlarchive");
	cpSync(template.archive.path, path);
	harmFile(path, harm, SEALED_CHUNK, random);
	const storage = nodeStorage(folder);
	const library = await requireLibrary(storage);
	const importing = perform({ kind: "import", id: "", seed: 0, size: 0 }, library, storage, path);
	demand((await orRefused(importing).finally(library.close)) === REFUSED, "it was imported");
	await inspectFolder(folder, [template.model]);
}

export const DAMAGE_TRIALS = {
	database: damageDatabase,
	media: damageMedia,
	log: damageLog,
	archive: damageArchive,
};
