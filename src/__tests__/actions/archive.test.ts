import { disk } from "expo-file-system";
import { contentsOf, type EntryContents, fillWithSamples } from "@/scripts/sample-library";
import { exportArchive } from "@/src/actions/archive/export";
import { importArchive, restoreArchive } from "@/src/actions/archive/import";
import { countEntries, createEntry, renameEntry, setPinned } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { openLibrary } from "@/src/actions/library/open";
import { getSettings, updateSettings } from "@/src/actions/library/settings";
import {
	addBlock,
	getBlocks,
	saveRecognisedText,
	updateBlock,
} from "@/src/actions/notebook/blocks";
import { collectBytes, readAll } from "@/src/device/files/bytes";
import { nodeStorage } from "@/src/device/storage/node";
import { indexAgreesWithEntries } from "@/src/search";
import { writeEnvelope } from "@/src/stores/archive/envelope";
import { writeRecord } from "@/src/stores/archive/records";
import { isUnread } from "@/src/stores/media/recognition";
import { CHUNK_BYTES } from "@/src/stores/media/sealed-stream";
import { Cancelled } from "@/src/utils/errors";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { damagePages } from "../support/pages";
import { freshPhoneStorage } from "../support/phone";

const PASSPHRASE = "caf\u00e9 'x' 🙂";

async function device(storage = nodeStorage()) {
	const library = await openTestLibrary(storage);
	const fileOf = (bytes) => storage.scratch.write("a.pdlarchive", "", (sink) => sink.write(bytes));
	return {
		storage,
		library,
		fileOf,
		take: async (bytes, passphrase = PASSPHRASE, job = {}) =>
			importArchive(library, storage, await fileOf(bytes), passphrase, job),
		give: async (job = {}) =>
			readAll(storage.scratch.read(await exportArchive(library, storage, PASSPHRASE, job))),
	};
}

let source: Awaited<ReturnType<typeof device>>;
let notebookId: string;
let archive: Uint8Array;
let exported: EntryContents[];

beforeAll(async () => {
	source = await device();
	notebookId = await fillWithSamples(source.library, 2.5 * CHUNK_BYTES);
	await updateSettings(source.library, { lockEnabled: true, pinHash: "theirs" });
	archive = await source.give();
	exported = await contentsOf(source.library);
});

test("a phone that never had the key gets an equal library, and its lock stays its own", async () => {
	const phone = await device(freshPhoneStorage());
	const shares = [];
	const summary = await phone.take(archive, " cafe\u0301 'x' 🙂\n", {
		onProgress: (share) => shares.push(share),
	});
	expect(summary).toEqual({ added: 4, copies: 0, unchanged: 0, repaired: 0 });
	expect(await contentsOf(phone.library)).toEqual(exported);
	expect(await getSettings(phone.library)).toMatchObject({ lockEnabled: false, pinHash: null });
	expect((await searchLibrary(phone.library, { query: "ferry" })).items).toHaveLength(1);
	expect(shares).toEqual([...shares].sort((a, b) => a - b));
	expect(shares.at(-1)).toBe(1);
	const log = { path: "database/library.db-wal", size: 0 };
	expect(await phone.storage.files.list("database")).toContainEqual(log);

	const next = await device();
	await next.take(await phone.give());
	expect(await contentsOf(next.library)).toEqual(exported);
	expect(Buffer.from(archive).includes("sourdough")).toBe(false);
});

test("an entry that differs is kept in both versions, once", async () => {
	const { library, take } = await device();
	await take(archive);
	await setPinned(library, exported.find(({ kind }) => kind === "article").id, true);
	await updateBlock(library, (await getBlocks(library, notebookId))[0].id, { text: "Changed" });
	const mine = await contentsOf(library);

	expect(await take(archive)).toEqual({ added: 0, copies: 1, unchanged: 3, repaired: 0 });
	const both = await contentsOf(library);
	expect(both).toEqual(expect.arrayContaining(mine));
	const shown = ({ blocks }) => blocks.map(({ text, fileDigest }) => text ?? fileDigest);
	const copy = both.find(({ id }) => !mine.some((entry) => entry.id === id));
	expect(copy.title).toBe("Imported copy: Harbour walk");
	expect(shown(copy)).toEqual(shown(exported.find(({ id }) => id === notebookId)));

	expect(await take(archive)).toEqual({ added: 0, copies: 0, unchanged: 4, repaired: 0 });
	expect(await contentsOf(library)).toEqual(both);
	await renameEntry(library, copy.id, "Edited copy");
	expect(await take(archive)).toMatchObject({ copies: 1 });
	expect(await indexAgreesWithEntries(library.db)).toBe(true);
});

test("an export leaves out only damaged files and names them, and an earlier one restores them", async () => {
	const { library, take, storage } = await device();
	await take(archive);
	const [, picture, pdf] = await getBlocks(library, notebookId);
	await storage.files.remove(picture.filePath);
	const bytes = await readAll(storage.files.read(pdf.filePath));
	bytes[1.5 * CHUNK_BYTES] ^= 1;
	await storage.files.write(pdf.filePath, (sink) => sink.write(bytes));

	const partial = await exportArchive(library, storage, PASSPHRASE);
	expect(partial.leftOut).toEqual([
		{ title: "Harbour walk", file: { type: "image", fileName: null, position: 2 } },
		{ title: "Harbour walk", file: { type: "pdf", fileName: "Tides.pdf", position: 3 } },
	]);
	const partialBytes = await readAll(storage.scratch.read(partial));
	expect(await take(partialBytes)).toMatchObject({ unchanged: 4, repaired: 0 });

	const next = await device();
	await next.take(partialBytes);
	expect(await next.storage.files.list("media")).toHaveLength(1);
	await expect(contentsOf(next.library)).rejects.toThrow("damaged or missing");
	expect(await next.take(archive)).toMatchObject({ unchanged: 4, repaired: 2 });
	expect(await contentsOf(next.library)).toEqual(exported);
});

test.each([
	["blocks", [{ title: "Harbour walk" }]],
	["entries_all", []],
	["entries", Array(4).fill({ title: null })],
])("an export gets past a damaged page of %s", async (name, leftOut) => {
	const folder = temporaryFolder();
	const first = await device(nodeStorage(folder));
	await first.take(archive);
	const query = "SELECT rootpage FROM sqlite_schema WHERE name = ?";
	const [{ rootpage }] = await first.library.db.all(query, [name]);
	await first.library.close();
	await damagePages(folder, (_, number) => number === rootpage);

	const { library, storage } = await device(nodeStorage(folder));
	const partial = await exportArchive(library, storage, PASSPHRASE).finally(library.close);
	expect(partial.leftOut).toEqual(leftOut);
	const next = await device();
	await next.take(await readAll(storage.scratch.read(partial)));
	const kept = await contentsOf(next.library);
	expect(kept).toHaveLength(4 - leftOut.length);
	expect(exported).toEqual(expect.arrayContaining(kept));
});

const changed = (at, value?) =>
	archive.map((byte, index) => (index === at ? (value ?? byte ^ 1) : byte));

test.each([
	["a wrong passphrase", () => archive, "other", /passphrase does not open/],
	["a blank passphrase", () => archive, " ", /cannot be empty/],
	["an empty file", () => new Uint8Array(), PASSPHRASE, /is empty/],
	["another kind of file", () => Buffer.from("%PDF-1.7"), PASSPHRASE, /not a library archive/],
	["a newer format", () => changed(22, 99), PASSPHRASE, /newer version/],
	["a cut header", () => archive.subarray(0, 10), PASSPHRASE, /incomplete or damaged/],
	["an altered key slot", () => changed(500), PASSPHRASE, /incomplete or damaged/],
	["a cut end", () => archive.subarray(0, -1), PASSPHRASE, /incomplete or damaged/],
	["altered media", () => changed(1.5 * CHUNK_BYTES), PASSPHRASE, /incomplete or damaged/],
])("%s is refused, and the library stays as it was", async (_, bytes, passphrase, message) => {
	const { library, take, storage } = await device();
	await createEntry(library, { kind: "answer", title: "Mine" });
	const before = await contentsOf(library);
	await expect(take(bytes(), passphrase)).rejects.toThrow(message);
	expect(await contentsOf(library)).toEqual(before);
	expect(await storage.files.list("media")).toEqual([]);
});

test("too little space refuses import and export before anything is written", async () => {
	const { library, take, give, storage } = await device(freshPhoneStorage());
	disk.freeBytes = 51 * 2 ** 20;
	await expect(take(archive)).rejects.toThrow("Not enough storage");
	expect([(await countEntries(library)).all, await storage.files.list("media")]).toEqual([0, []]);
	disk.freeBytes = 49 * 2 ** 20;
	await expect(give()).rejects.toThrow("Not enough storage");
	disk.freeBytes = null;
	expect(await take(archive)).toMatchObject({ added: 4 });
});

function cancelAt(late, onCancel = () => {}) {
	const control = new AbortController();
	control.signal.addEventListener("abort", onCancel);
	return { signal: control.signal, onProgress: (share) => share > late && control.abort() };
}

test("an import that starts while a cancelled one is clearing up keeps its files", async () => {
	const { library, storage, fileOf } = await device(nodeStorage(temporaryFolder()));
	const { remove } = library.media;
	library.media.remove = (path) =>
		new Promise((go) => setTimeout(go, 400)).then(() => remove(path));
	const file = await fileOf(archive);
	const start = (job) => importArchive(library, storage, file, PASSPHRASE, job);
	let again: Promise<unknown>;
	await expect(
		start(
			cancelAt(0.8, () => {
				again = start();
			}),
		),
	).rejects.toThrow(Cancelled);
	await again;
	expect(await contentsOf(library)).toEqual(exported);
	await library.close();
});

test("progress follows the entries of an archive of text, and Cancel works among them", async () => {
	const many = await device();
	for (let index = 0; index < 60; index++)
		await createEntry(many.library, { kind: "answer", title: `Answer ${index}` });
	const bytes = await many.give();
	const { library, take } = await device();
	await expect(take(bytes, PASSPHRASE, cancelAt(0.95))).rejects.toThrow(Cancelled);
	expect((await countEntries(library)).all).toBe(0);
	const shares = [0];
	await take(bytes, PASSPHRASE, { onProgress: (share) => shares.push(share) });
	expect(Math.max(...shares.slice(1).map((share, at) => share - shares[at]))).toBeLessThan(0.03);
});

test("cancelling late leaves nothing behind", async () => {
	const { library, take, storage } = await device();
	await expect(take(archive, PASSPHRASE, cancelAt(0.3))).rejects.toThrow(Cancelled);
	expect([await contentsOf(library), await storage.files.list("media")]).toEqual([[], []]);
	await source.storage.scratch.sweep();
	await expect(source.give(cancelAt(0.7))).rejects.toThrow(Cancelled);
	expect(await source.storage.files.list("scratch")).toEqual([]);
});

describe("an archive written by another program", () => {
	const crafted = (entry, block) =>
		collectBytes((file) =>
			writeEnvelope(nodeStorage(), PASSPHRASE, file, (sink) => {
				const { blocks, ...fields } = exported.find(({ id }) => id === notebookId);
				return writeRecord(sink, {
					entry: { ...fields, id: "other", ...entry },
					blocks: [{ ...blocks[0], file: { extension: "jpg", size: 0 }, ...block }],
				});
			}),
		);

	test.each([
		[{ id: "../database" }, {}],
		[{}, { file: { extension: "jpg/../x", size: 0 } }],
		[{}, { file: { extension: "jpg", size: 9 } }],
	])("cannot choose a path or claim bytes it lacks: %j %j", async (entry, block) => {
		const { take, storage } = await device();
		await expect(take(await crafted(entry, block))).rejects.toThrow(/incomplete or damaged/);
		expect(await storage.files.list("media")).toEqual([]);
	});

	test("cannot take over a block that the library has", async () => {
		const { take, library } = await device();
		await take(archive);
		await take(await crafted({}, { filePath: "database/library.db" }));
		const contents = await contentsOf(library);
		expect(contents).toEqual(expect.arrayContaining(exported));
		expect(contents.at(-1).blocks[0].filePath).toMatch(/^media\/other\/[\w-]+\.jpg$/);
	});
});

test("after a lost key, the old files are set aside only for a sound archive", async () => {
	const { library, storage, fileOf } = await device(freshPhoneStorage());
	await library.close();
	await storage.keyStore.remove();
	const altered = await fileOf(changed(1.5 * CHUNK_BYTES));
	await expect(restoreArchive(storage, altered, PASSPHRASE)).rejects.toThrow(/damaged/);
	expect((await openLibrary(storage)).status).toBe("lost-key");

	const before = await storage.files.list("database");
	const sound = await fileOf(archive);
	await expect(restoreArchive(storage, sound, PASSPHRASE, cancelAt(0.8))).rejects.toThrow(
		Cancelled,
	);
	expect((await openLibrary(storage)).status).toBe("lost-key");
	expect([await storage.files.list("database"), await storage.files.list("media")]).toEqual([
		before,
		[],
	]);

	await restoreArchive(storage, sound, PASSPHRASE);
	expect(await contentsOf(await openTestLibrary(storage))).toEqual(exported);
	expect(await storage.files.list("set-aside")).toHaveLength(before.length);
});

test("an export names a damaged original, and keeps its entry", async () => {
	const folder = temporaryFolder();
	const first = await device(nodeStorage(folder));
	await createEntry(first.library, { kind: "answer", bodyMd: "Kept", original: "Kept quokkabane" });
	await first.library.close();
	await damagePages(folder, (page) => page.includes("quokkabane"));
	const { library, storage } = await device(nodeStorage(folder));
	const partial = await exportArchive(library, storage, PASSPHRASE).finally(library.close);
	expect(partial.leftOut).toEqual([{ title: "Kept", isOriginal: true }]);
	const next = await device();
	await next.take(await readAll(storage.scratch.read(partial)));
	expect(await contentsOf(next.library)).toMatchObject([{ bodyMd: "Kept", hasOriginal: false }]);
});

test("an archive brings back the text of a damaged entry, once", async () => {
	const folder = temporaryFolder();
	const first = await device(nodeStorage(folder));
	const filler = "Some words.\n\n".repeat(1000);
	// An address is in the body alone, and not in the index.
	const bodyMd = `${filler}[Ferns](quokkabane)\n\n${filler}`;
	await createEntry(first.library, { kind: "answer", title: "Garden", bodyMd });
	const bytes = await first.give();
	await first.library.close();
	await damagePages(folder, (page) => page.includes("quokkabane"));
	const { library, take } = await device(nodeStorage(folder));
	expect(await take(bytes)).toMatchObject({ copies: 1 });
	expect(await take(bytes)).toMatchObject({ copies: 0, unchanged: 1 });
	await library.close();
});

test("a PDF that was only partly read is read again after an import", async () => {
	const { library, storage, fileOf, give } = await device();
	const entryId = await createEntry(library, { kind: "notebook" });
	const source = await storage.scratch.read(await fileOf(Buffer.from("%PDF-1.7")));
	const { id } = await addBlock(library, entryId, { type: "pdf" }, { source, extension: "pdf" });
	await saveRecognisedText(library, id, "One", [0, 3]);
	const next = await device();
	await next.take(await give());
	expect(await getBlocks(next.library, entryId)).toMatchObject([{ ocrText: null }]);
	expect(await isUnread(next.library.db, id)).toBe(true);
});
