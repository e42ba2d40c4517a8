import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";
import { requireLibrary } from "@/scripts/require-library";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { decryptPages } from "@/src/__tests__/support/pages";
import { STORAGE_CONTRACT } from "@/src/__tests__/support/storage-contract";
import { exportArchive } from "@/src/actions/archive/export";
import { importArchive } from "@/src/actions/archive/import";
import { readAll } from "@/src/device/files/bytes";
import { nodeStorage } from "@/src/device/storage/node";
// The app loads this with import(), which Playwright does not compile for Node.
import "@/src/stores/archive/record-schema";
import { expect, test } from "./support/test";

const [bundle] = buildSync({
	stdin: {
		contents: `
			export { STORAGE_CONTRACT } from "@/src/__tests__/support/storage-contract";
			export { openLibrary } from "@/src/actions/library/open";
			export { exportArchive } from "@/src/actions/archive/export";
			export { importArchive } from "@/src/actions/archive/import";
			export { searchLibrary } from "@/src/actions/entries/search";
			export { createEntry, deleteEntry } from "@/src/actions/entries/entries";
			export { maintainLibrary } from "@/src/actions/library/maintenance";
			export { contentsOf, fillWithSamples } from "@/scripts/sample-library";
			export { rewriteFile } from "@/src/stores/rewrite/copy";
			export { readAll } from "@/src/device/files/bytes";
			export { storage } from "@/src/device/storage";`,
		resolveDir: ".",
	},
	bundle: true,
	write: false,
	globalName: "devices",
	define: { "process.env.EXPO_OS": '"web"' },
	resolveExtensions: [".web.ts", ".ts", ".js"],
}).outputFiles;

/** The browser's devices on the app's origin, without the app. */
async function loadDevices(page: Page) {
	await page.route("/devices", (route) => route.fulfill({ contentType: "text/html", body: "" }));
	await page.goto("/devices");
	await page.addScriptTag({ content: bundle.text });
}

for (const [name, { expected }] of Object.entries(STORAGE_CONTRACT)) {
	test(name, async ({ page }) => {
		await loadDevices(page);
		const seen = page.evaluate((key) => devices.STORAGE_CONTRACT[key].run(devices.storage), name);
		expect(await seen).toEqual(expected);
	});
}

test("a second tab is refused until the first has closed, and nothing is lost", async ({
	page,
}) => {
	const ask = (tab: Page, sql: string) =>
		tab.evaluate(async (statement) => {
			const { status, library } = await devices.openLibrary(devices.storage);
			return library?.db.all(statement) ?? status;
		}, sql);
	const second = await page.context().newPage();
	await loadDevices(page);
	await loadDevices(second);
	await ask(page, "CREATE TABLE t AS SELECT 'kept' AS word");
	expect(await ask(second, "SELECT * FROM t")).toBe("in-use");
	await page.close();
	for (let reloads = 0; reloads < 3; reloads++) {
		expect(await ask(second, "SELECT * FROM t")).toEqual([{ word: "kept" }]);
		await loadDevices(second);
	}
});

/** In a new page: opens the library and lists its words, or gives the trouble. */
async function wordsAfterReload(page: Page) {
	await loadDevices(page);
	return page.evaluate(async () => {
		const { status, library } = await devices.openLibrary(devices.storage);
		return library?.db.all("SELECT word FROM t").finally(library.close) ?? status;
	});
}

/** Leaves one word in the database's own file and one in its log, as a closed tab does. */
async function storeTwoWords(page: Page) {
	await loadDevices(page);
	await page.evaluate(async () => {
		const { db } = (await devices.openLibrary(devices.storage)).library;
		await db.exec(`CREATE TABLE t AS SELECT 'old' AS word; PRAGMA wal_checkpoint(TRUNCATE);
			INSERT INTO t VALUES ('new')`);
	});
	await loadDevices(page);
	await page.evaluate(() => navigator.locks.request("database", () => undefined));
}

/** Overwrites bytes of the pool's file of that name, or with no `value` cuts it there. */
function harmPoolFile(page: Page, name: string, [from, to, value]: number[]) {
	return expect(() =>
		page.evaluate(
			async ({ name, from, to, value }) => {
				const { files } = devices.storage;
				for (const { path } of await files.list("database")) {
					const bytes = await devices.readAll(files.read(path));
					if (!new TextDecoder().decode(bytes.subarray(0, 99)).startsWith(`${name}\0`)) continue;
					const harmed =
						value === undefined ? bytes.subarray(0, from) : bytes.fill(value, from, to);
					return files.write(path, (sink) => sink.write(harmed));
				}
				throw new Error("No such file in the pool");
			},
			{ name, from, to, value },
		),
	).toPass({ timeout: 10_000 });
}

function storedDigests(page: Page) {
	return page.evaluate(async () => {
		const { files, cipher } = devices.storage;
		const digestOf = async ({ path }) =>
			`${await cipher.sha256(await devices.readAll(files.read(path)))}`;
		const stored = (await files.list("database")).filter(({ size }) => size > 4096);
		return (await Promise.all(stored.map(digestOf))).sort();
	});
}

for (const [part, harm] of Object.entries({
	name: [3, 4, 1],
	flags: [512, 516, 8],
	checksum: [516, 524, 7],
	"whole header": [0, 4096, 0],
})) {
	test(`damage to the ${part} of the pool's files loses nothing`, async ({ page }) => {
		await storeTwoWords(page);
		await harmPoolFile(page, "/library.db", harm);
		await harmPoolFile(page, "/library.db-wal", harm);
		expect(await wordsAfterReload(page)).toEqual([{ word: "old" }, { word: "new" }]);
	});
}

test("pool files that cannot be told apart are reported and left as they are", async ({ page }) => {
	await storeTwoWords(page);
	for (const name of ["/library.db", "/library.db-wal"])
		await harmPoolFile(page, name, [0, 5000, 9]);
	const before = await storedDigests(page);
	expect(await wordsAfterReload(page)).toBe("damaged");
	expect(await storedDigests(page)).toEqual(before);
});

test("a pool file that was cut to nothing does not pass for a new library", async ({ page }) => {
	await storeTwoWords(page);
	await harmPoolFile(page, "/library.db", [100]);
	const before = await storedDigests(page);
	expect(await wordsAfterReload(page)).toBe("damaged");
	expect(await storedDigests(page)).toEqual(before);
	await harmPoolFile(page, "/library.db-wal", [100]);
	expect(await wordsAfterReload(page)).toBe("damaged");
});

test("a damaged page at the end of a long text is refused, not read as zeros", async ({ page }) => {
	await loadDevices(page);
	const size = await page.evaluate(async () => {
		const { db, files } = (await devices.openLibrary(devices.storage)).library;
		await db.exec("CREATE TABLE t AS SELECT printf('%.9000c', 'x') AS word");
		await db.close();
		return Math.max(...(await files.list("database")).map((file) => file.size));
	});
	await harmPoolFile(page, "/library.db", [size - 900, size - 800, 1]);
	await expect(wordsAfterReload(page)).rejects.toThrow("damaged and cannot be read");
});

test("a search rebuilds a damaged index, and the entries stay as they were", async ({ page }) => {
	await loadDevices(page);
	const { contents, rootpage } = await page.evaluate(async () => {
		const { library } = await devices.openLibrary(devices.storage);
		await devices.fillWithSamples(library);
		const [table] = await library.db.all(
			"SELECT rootpage FROM sqlite_schema WHERE name = 'search_index_data'",
		);
		return { ...table, contents: await devices.contentsOf(library).finally(library.close) };
	});
	// The pool's own header takes the place of one page.
	await harmPoolFile(page, "/library.db", [rootpage * 4096 + 900, rootpage * 4096 + 1000, 1]);
	await loadDevices(page);
	const seen = await page.evaluate(async () => {
		const { library } = await devices.openLibrary(devices.storage);
		const damage = await library.db.all("SELECT count(*) FROM search_index_data").catch(String);
		const { items } = await devices.searchLibrary(library, { query: "lighthouse" });
		return { damage, found: items.length, contents: await devices.contentsOf(library) };
	});
	expect(seen).toEqual({ damage: expect.stringContaining("damaged"), found: 1, contents });
});

test("an entry with a damaged page is deleted, and leaves its words in no page", async ({
	page,
}) => {
	await loadDevices(page);
	const { contents, key } = await page.evaluate(async () => {
		const { library } = await devices.openLibrary(devices.storage);
		await devices.fillWithSamples(library);
		const contents = await devices.contentsOf(library);
		const bodyMd = Array.from({ length: 900 }, (_, at) => `Quokkabane **${at}**.`).join(" ");
		await devices
			.createEntry(library, { id: "long", kind: "answer", bodyMd })
			.finally(library.close);
		return { contents, key: await devices.storage.keyStore.read() };
	});
	const storedPages = async () => {
		const files = await page.evaluate(async ({ files } = devices.storage) =>
			Promise.all(
				(await files.list("database")).map(({ path }) => devices.readAll(files.read(path))),
			),
		);
		return files.flatMap((bytes) => decryptPages(key, bytes, 4096));
	};
	const number = (await storedPages()).findIndex((held) => held.includes("Quokkabane **450**")) + 1;
	await harmPoolFile(page, "/library.db", [number * 4096 + 900, number * 4096 + 1000, 1]);
	await loadDevices(page);
	const seen = await page.evaluate(async () => {
		const { library } = await devices.openLibrary(devices.storage);
		const damage = await devices.contentsOf(library).catch(String);
		await devices.deleteEntry(library, "long");
		await devices.maintainLibrary(library);
		return { damage, contents: await devices.contentsOf(library).finally(library.close) };
	});
	expect(seen).toEqual({ damage: expect.stringContaining("damaged"), contents });
	const left = Buffer.concat(await storedPages());
	expect([left.includes("uaternions"), left.includes("uokkabane")]).toEqual([true, false]);
});

test("a page that the browser fails to read for a while is not given up", async ({ page }) => {
	await loadDevices(page);
	const size = await page.evaluate(async () => {
		const { library } = await devices.openLibrary(devices.storage);
		const { db, files } = library;
		await devices.createEntry(library, { kind: "answer", bodyMd: "Short" });
		await db.exec(`CREATE VIEW t AS SELECT text AS word FROM bodies;
			UPDATE bodies SET text = printf('%.90000c', 'x'); UPDATE maintenance SET purge = 'pages'`);
		await db.close();
		return Math.max(...(await files.list("database")).map((file) => file.size));
	});
	const starting = page.waitForEvent("worker");
	const opening = await page.evaluateHandle(() => devices.openLibrary(devices.storage));
	await (await starting).evaluate((lastPage) => {
		const { read } = FileSystemSyncAccessHandle.prototype;
		FileSystemSyncAccessHandle.prototype.read = function (into, place) {
			if (place.at === lastPage) throw new Error("Failed to read the content");
			return read.call(this, into, place);
		};
	}, size - 4096);
	const failure = await opening.evaluate(async ({ library }) => {
		// An export goes on without that page.
		await devices.exportArchive(library, devices.storage, "secret");
		return devices.maintainLibrary(library).catch(String);
	});
	expect(await wordsAfterReload(page)).toEqual([{ word: "x".repeat(90_000) }]);
	expect(failure).toContain("storage failed");
});

for (const [when, words] of [
	["is written", ["old", "new"]],
	["is discarded", ["old", "new"]],
	["takes the file's place", ["copied"]],
] as const) {
	test(`a tab that closes while a copy ${when} leaves one whole database`, async ({ page }) => {
		await storeTwoWords(page);
		await page.evaluate(async () => {
			const { db } = (await devices.openLibrary(devices.storage)).library;
			await new Promise((written) => {
				const replaceFile = (fill) =>
					db.replaceFile(async (step) => {
						await fill(step);
						await step((sql) =>
							sql.exec("DELETE FROM copy.t; INSERT INTO copy.t VALUES ('copied')"),
						);
						await new Promise(() => written(null));
					});
				void devices.rewriteFile({ replaceFile });
			});
		});
		await loadDevices(page);
		// The pool blanks a file's name and flags, and then its checksum.
		if (when === "is discarded") await harmPoolFile(page, "/library.db-copy", [0, 516, 0]);
		if (when === "takes the file's place") {
			for (const name of ["/library.db-wal", "/library.db"]) await harmPoolFile(page, name, [0]);
		}
		expect(await wordsAfterReload(page)).toEqual(words.map((word) => ({ word })));
		expect(await storedDigests(page)).toHaveLength(1);
	});
}

test("a second tab's sweep takes the first tab's files only once that has closed", async ({
	page,
}) => {
	const second = await page.context().newPage();
	await loadDevices(page);
	await loadDevices(second);
	const sweep = () =>
		second.evaluate(async ({ scratch, files } = devices.storage) => {
			await scratch.sweep();
			return (await files.list("scratch")).length;
		});
	await page.exposeFunction("sweepElsewhere", sweep);
	const size = await page.evaluate(async () => {
		const { scratch } = devices.storage;
		const fill = (sink) => sink.write(new Uint8Array(9)).then(() => sweepElsewhere());
		const file = await scratch.write("a", "", fill, { isEncrypted: true });
		await sweepElsewhere();
		return (await devices.readAll(scratch.read(file))).length;
	});
	expect([size, await sweep()]).toEqual([9, 1]);
	await page.close();
	await expect.poll(sweep).toBe(0);
});

test("an archive goes from SQLCipher to the browser and back", async ({ page }) => {
	const storage = nodeStorage();
	const [first, last] = [await requireLibrary(storage), await requireLibrary(nodeStorage())];
	await fillWithSamples(first);
	const sent = await readAll(storage.scratch.read(await exportArchive(first, storage, "there")));

	await loadDevices(page);
	const seen = await page.evaluate(async (bytes) => {
		const { storage } = devices;
		const { library } = await devices.openLibrary(storage);
		const file = await storage.scratch.write("a", "", (sink) => sink.write(bytes));
		const refusal = await devices.importArchive(library, storage, file, "wrong").catch(String);
		await devices.importArchive(library, storage, file, "there");
		const exported = await devices.exportArchive(library, storage, "back");
		const archive = await devices.readAll(storage.scratch.read(exported));
		await storage.scratch.clear();
		const folders = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
		return { refusal, archive, folders, contents: await devices.contentsOf(library) };
	}, sent);
	expect(seen.refusal).toContain("passphrase does not open");
	expect(seen.folders.sort()).toEqual(["database", "media"]);
	expect(seen.contents).toEqual(await contentsOf(first));

	const returned = await storage.scratch.write("a", "", (sink) => sink.write(seen.archive));
	await importArchive(last, storage, returned, "back");
	expect(await contentsOf(last)).toEqual(seen.contents);
});
