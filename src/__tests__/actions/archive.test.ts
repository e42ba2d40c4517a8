import { disk } from "expo-file-system";
import { contentsOf, type EntryContents, fillWithSamples } from "@/scripts/sample-library";
import { exportArchive } from "@/src/actions/archive-export";
import { importArchive, restoreArchive } from "@/src/actions/archive-import";
import { getBlocks, updateBlock } from "@/src/actions/blocks";
import { countEntries, createEntry, renameEntry, setPinned } from "@/src/actions/entries";
import { openLibrary } from "@/src/actions/open-library";
import { searchLibrary } from "@/src/actions/search";
import { getSettings, updateSettings } from "@/src/actions/settings";
import { collectBytes, readAll } from "@/src/device/files/bytes";
import { nodeStorage } from "@/src/device/storage/node";
import { writeEnvelope } from "@/src/stores/archive/envelope";
import { writeRecord } from "@/src/stores/archive/records";
import { indexAgreesWithEntries } from "@/src/stores/index-check";
import { CHUNK_BYTES } from "@/src/stores/sealed-stream";
import { Cancelled } from "@/src/utils/errors";
import { openTestLibrary } from "../support/library";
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
	expect(summary).toEqual({ added: 4, copies: 0, unchanged: 0 });
	expect(await contentsOf(phone.library)).toEqual(exported);
	expect(await getSettings(phone.library)).toMatchObject({ lockEnabled: false, pinHash: null });
	expect((await searchLibrary(phone.library, { query: "ferry" })).items).toHaveLength(1);
	expect(shares).toEqual([...shares].sort((a, b) => a - b));
	expect(shares.at(-1)).toBe(1);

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

	expect(await take(archive)).toEqual({ added: 0, copies: 1, unchanged: 3 });
	const both = await contentsOf(library);
	expect(both).toEqual(expect.arrayContaining(mine));
	const shown = ({ blocks }) => blocks.map(({ text, fileDigest }) => text ?? fileDigest);
	const copy = both.find(({ id }) => !mine.some((entry) => entry.id === id));
	expect(shown(copy)).toEqual(shown(exported.find(({ id }) => id === notebookId)));

	expect(await take(archive)).toEqual({ added: 0, copies: 0, unchanged: 4 });
	expect(await contentsOf(library)).toEqual(both);
	await renameEntry(library, copy.id, "Edited copy");
	expect(await take(archive)).toMatchObject({ copies: 1 });
	expect(await indexAgreesWithEntries(library.db)).toBe(true);
});

test("a damaged file is named on export, and an import brings it back", async () => {
	const { library, take, give, storage } = await device();
	await take(archive);
	await storage.scratch.sweep();
	await storage.files.remove((await getBlocks(library, notebookId))[2].filePath);
	await expect(give()).rejects.toThrow("A file in “Harbour walk” is damaged");
	expect(await storage.files.list("scratch")).toEqual([]);
	await take(archive);
	expect(await contentsOf(library)).toEqual(exported);
});

const changed = (at, value?) =>
	archive.map((byte, index) => (index === at ? (value ?? byte ^ 1) : byte));

test.each([
	["a wrong passphrase", () => archive, "other", /passphrase does not open/],
	["a blank passphrase", () => archive, " ", /cannot be empty/],
	["an empty file", () => new Uint8Array(), PASSPHRASE, /is empty/],
	["another kind of file", () => Buffer.from("%PDF-1.7"), PASSPHRASE, /not a library archive/],
	["a newer format", () => changed(22, 2), PASSPHRASE, /newer version/],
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

test("cancelling late leaves nothing behind", async () => {
	const { library, take, storage } = await device();
	const cancelAt = (late) => {
		const control = new AbortController();
		return { signal: control.signal, onProgress: (share) => share > late && control.abort() };
	};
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

	await restoreArchive(storage, await fileOf(archive), PASSPHRASE);
	expect(await contentsOf(await openTestLibrary(storage))).toEqual(exported);
	expect(await storage.files.list("set-aside")).toHaveLength(1);
});
