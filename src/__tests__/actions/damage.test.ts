import { cpSync, existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { contentsOf, contentsOfEntry, fillWithSamples } from "@/scripts/sample-library";
import { exportArchive } from "@/src/actions/archive/export";
import { importArchive } from "@/src/actions/archive/import";
import {
	countEntries,
	createEntry,
	deleteEntry,
	getEntry,
	getOriginal,
	listEntries,
} from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { maintainLibrary } from "@/src/actions/library/maintenance";
import { openLibrary } from "@/src/actions/library/open";
import { addTextBlock } from "@/src/actions/notebook/notebook";
import { DatabaseDamaged, StorageFault } from "@/src/device/db/errors";
import { nodeStorage } from "@/src/device/storage/node";
import { indexAgreesWithEntries } from "@/src/search";
import { repairFile } from "@/src/stores/rewrite/repair";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { damagePages, databaseIn, decryptAll, decryptPages } from "../support/pages";

const LONG = Array.from({ length: 900 }, (_, at) => `Quokkabane **${at}**.`).join(" ");
const isInLongBody = (page) => page.includes("Quokkabane **450**");
const save = (library, id, bodyMd, more = {}) =>
	createEntry(library, { id, kind: "answer", title: "Note", bodyMd, ...more });
const open = (folder) => openTestLibrary(nodeStorage(folder));

/** The samples, an entry "long" with the word to look for, and whatever `fill` adds. */
async function closedLibrary(fill?) {
	const folder = temporaryFolder();
	const library = await open(folder);
	const notebookId = await fillWithSamples(library);
	await save(library, "long", LONG, { tags: ["quokkabane"] });
	await fill?.(library);
	const contents = await contentsOf(library);
	const schema = await library.db.all("SELECT name, rootpage FROM sqlite_schema");
	await library.close();
	const damageRoots = (names) =>
		damagePages(folder, (_, number) =>
			schema.some(({ name, rootpage }) => rootpage === number && names.test(name)),
		);
	return { folder, notebookId, contents, damageRoots };
}

async function faultsOf({ db }) {
	const checks = ["cipher_integrity_check", "integrity_check", "foreign_key_check"];
	const rows = await Promise.all(checks.map((check) => db.all(`PRAGMA ${check}`)));
	return rows.flat().filter((row) => row.integrity_check !== "ok");
}

test("whichever page is damaged, a deletion leaves its words in no page, and costs nothing readable", async () => {
	const { folder, contents } = await closedLibrary((library) =>
		// This leaves free pages.
		library.db.exec("CREATE TABLE t AS SELECT zeroblob(9000); DROP TABLE t"),
	);
	const kept = contents.filter(({ id }) => id !== "long");
	const copy = temporaryFolder();
	const pageCount = statSync(databaseIn(folder)).size / 4096;
	let unopened = 0;
	for (let page = 1; page <= pageCount; page++) {
		cpSync(folder, copy, { recursive: true });
		await damagePages(copy, (_, number) => number === page);
		const { library } = await openLibrary(nodeStorage(copy));
		if (!library) {
			unopened++;
			continue;
		}
		const read = () =>
			Promise.all(kept.map(({ id }) => contentsOfEntry(library, id).catch(() => null)));
		const before = await read();
		await deleteEntry(library, "long");
		await maintainLibrary(library);
		expect({
			page,
			isLeft: (await decryptAll(copy)).includes("uokkabane"),
			faults: await faultsOf(library),
			listed: (await listEntries(library)).items.map(({ id }) => id).sort(),
			readable: (await read()).map((entry, at) => before[at] && entry),
		}).toEqual({
			page,
			isLeft: false,
			faults: [],
			listed: kept.map(({ id }) => id),
			readable: before,
		});
		await library.close();
	}
	// Those of the schema and the settings.
	expect(unopened).toBeLessThan(7);
});

test("a damaged text is left alone when read, and after a repair is still listed, found and refused", async () => {
	const { folder, notebookId } = await closedLibrary((library) =>
		save(library, "cleaned", "Short", { original: LONG }),
	);
	await damagePages(folder, isInLongBody);
	const library = await open(folder);
	const expectRefusals = async () => {
		await expect(getEntry(library, "long")).rejects.toThrow(DatabaseDamaged);
		await expect(getOriginal(library, "cleaned")).rejects.toThrow(DatabaseDamaged);
	};
	await expectRefusals();
	await maintainLibrary(library);
	expect(await library.db.all("PRAGMA cipher_integrity_check")).toHaveLength(2);

	await deleteEntry(library, notebookId);
	await maintainLibrary(library);
	expect(await faultsOf(library)).toEqual([]);
	await expectRefusals();
	const { items } = await searchLibrary(library, { query: "quokkabane 450" });
	expect(items.map(({ entry }) => entry.id)).toEqual(["long"]);
	await library.close();
});

test("every row between many damaged pages is kept, however far apart the keys are", async () => {
	const { folder, contents } = await closedLibrary(async (library) => {
		for (let n = 0; n < 60; n++) {
			await save(library, `note-${n}`, `${"Some words. ".repeat(100)}Mark **${n}**.`);
			if (n !== 30) continue;
			await library.db.exec(`PRAGMA foreign_keys = OFF;
				UPDATE bodies SET key = 90000 WHERE key = (SELECT max(key) FROM entries);
				UPDATE entries SET key = 90000 WHERE id = 'note-30'`);
		}
	});
	await damagePages(folder, (page) => /Mark \*\*(3|9|15|30|59)\*/.test(page));
	const library = await open(folder);
	const read = () => Promise.all(contents.map(({ id }) => getEntry(library, id).catch(() => null)));
	const before = await read();
	expect(await repairFile(library)).toBe(true);
	expect((await read()).map((entry, at) => before[at] && entry)).toEqual(before);
	expect(before.filter(Boolean).length).toBeGreaterThan(45);
	expect([await faultsOf(library), await repairFile(library)]).toEqual([[], false]);
	await library.close();
});

describe("when the list's own rows are lost", () => {
	async function recovered(names) {
		const { folder, contents, damageRoots } = await closedLibrary();
		await damageRoots(names);
		const library = await open(folder);
		const { items } = await listEntries(library);
		expect(new Set(items.map(({ title }) => title))).toEqual(new Set(["Recovered entry"]));
		expect((await countEntries(library)).all).toBe(items.length);
		expect([await faultsOf(library), await library.db.hold(indexAgreesWithEntries)]).toEqual([
			[],
			true,
		]);
		return [contents, await contentsOf(library).finally(library.close)];
	}

	test("the indexes give each entry back", async () => {
		const [before, after] = await recovered(/^entries$/);
		expect(after).toMatchObject(
			before.map(({ id, bodyMd, original, blocks, pinned, updatedAt, sourceUrl, tags }) => ({
				...{ id, bodyMd, original, blocks, pinned, updatedAt, sourceUrl },
				tags: [...tags].sort(),
			})),
		);
	});

	test("with the indexes too, every text and block is still reached", async () => {
		const [before, after] = await recovered(/^(sqlite_autoindex_)?entries/);
		const held = (contents) =>
			contents
				.filter(({ kind }) => kind !== "link")
				.map(({ bodyMd, original, blocks }) => JSON.stringify([bodyMd, original, blocks]))
				.sort();
		expect(held(after)).toEqual(held(before));
	});
});

test("a lost block says so in its place, or comes back from its file", async () => {
	const { folder, notebookId, contents, damageRoots } = await closedLibrary();
	await damageRoots(/^blocks$/);
	const storage = nodeStorage(folder);
	const library = await openTestLibrary(storage);
	await deleteEntry(library, "long");
	await maintainLibrary(library);
	const { blocks } = contents.find(({ id }) => id === notebookId);
	expect((await contentsOfEntry(library, notebookId)).blocks).toMatchObject(
		blocks.map(({ id, type, sizeBytes, fileDigest }) =>
			fileDigest
				? { id, type, sizeBytes, fileDigest }
				: { id, text: expect.stringMatching("damaged") },
		),
	);
	await addTextBlock(library, notebookId, "More");
	const next = await openTestLibrary();
	await importArchive(next, storage, await exportArchive(library, storage, "secret"), "secret");
	expect(await contentsOf(next)).toEqual(await contentsOf(library).finally(library.close));
});

test("without room for a copy, a repair changes nothing and can be tried again", async () => {
	const { folder } = await closedLibrary();
	await damagePages(folder, isInLongBody);
	const before = readFileSync(databaseIn(folder));
	const library = await open(folder);
	library.files.freeBytes = async () => 50 * 2 ** 20 + before.length - 1;
	await expect(deleteEntry(library, "long")).rejects.toThrow("Not enough storage");
	expect(readFileSync(databaseIn(folder)).equals(before)).toBe(true);
	library.files.freeBytes = async () => 50 * 2 ** 20 + before.length;
	await deleteEntry(library, "long");
	expect(await getEntry(library, "long").finally(library.close)).toBeNull();
});

test("no repair goes on without the settings, which hold the lock", async () => {
	const { folder, damageRoots } = await closedLibrary();
	const library = await open(folder);
	await damageRoots(/^settings$/);
	await library.db.exec("PRAGMA shrink_memory");
	await expect(repairFile(library).finally(library.close)).rejects.toThrow(DatabaseDamaged);
	expect(existsSync(`${databaseIn(folder)}-copy`)).toBe(false);
	expect((await openLibrary(nodeStorage(folder))).status).toBe("damaged");
});

describe("a repair gives up no row", () => {
	/** Opens a library whose long text is damaged. `answer` may stand in for any statement. */
	async function withFault(answer) {
		const { folder, contents } = await closedLibrary(({ db }) =>
			db.run("REPLACE INTO settings VALUES ('ttsRate', '1.5')"),
		);
		const sound = readFileSync(databaseIn(folder));
		const endFault = () => writeFileSync(databaseIn(folder), sound);
		await damagePages(folder, isInLongBody);
		const storage = nodeStorage(folder);
		const { connect } = storage.sqlite;
		storage.sqlite.connect = async (place) => {
			const driver = await connect(place);
			const all = async (sql, params) =>
				answer(sql, { folder, endFault }) || driver.all(sql, params);
			return { ...driver, all };
		};
		const library = await openTestLibrary(storage);
		const outcome = await repairFile(library).catch((error) => error);
		endFault();
		expect(await contentsOf(library).finally(library.close)).toEqual(contents);
		expect(existsSync(`${databaseIn(folder)}-copy`)).toBe(false);
		return outcome;
	}

	test("for a fault that passes while it runs", async () => {
		const pass = (sql, { endFault }) => sql.includes('copy."originals"') && endFault();
		expect(await withFault(pass)).toBeInstanceOf(StorageFault);
	});

	test("while the disk refuses to read a page", async () => {
		const report = [{ cipher_integrity_check: "error reading 4096 bytes from file page 40" }];
		const refuse = (sql) => sql.includes("cipher_integrity_check") && report;
		expect(await withFault(refuse)).toBeInstanceOf(StorageFault);
	});

	test("for want of memory", async () => {
		const outcome = await withFault((sql) => {
			if (sql.startsWith('REPLACE INTO copy."bodies"')) throw new Error("out of memory");
		});
		expect(outcome).toEqual(new Error("out of memory"));
	});

	test("for a copy that is itself damaged", async () => {
		function spoil(sql, { folder }) {
			if (!sql.startsWith('REPLACE INTO copy."bodies"')) return;
			const copy = `${databaseIn(folder)}-copy`;
			const bytes = readFileSync(copy);
			const key = readFileSync(`${folder}/keys/data-key`);
			const page = decryptPages(key, bytes).findIndex((held) => held.includes("ttsRate"));
			writeFileSync(copy, bytes.fill(0, page * 4096, page * 4096 + 16));
		}
		expect(await withFault(spoil)).toBeInstanceOf(StorageFault);
	});
});
