import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { disk, File } from "expo-file-system";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { createEntry, getEntry } from "@/src/actions/entries/entries";
import { openLibrary } from "@/src/actions/library/open";
import { DatabaseInUse } from "@/src/device/db/errors";
import { rewriteFile } from "@/src/stores/rewrite/copy";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";

const pathOf = (name = "") => join(disk.root, "Documents/library/database", name);
const storedNames = () => readdirSync(pathOf()).sort();
const save = (library) => createEntry(library, { id: "later", kind: "answer", bodyMd: "Kept" });

async function filledLibrary() {
	const storage = freshPhoneStorage();
	const library = await openTestLibrary(storage);
	await fillWithSamples(library);
	return { storage, library, contents: await contentsOf(library) };
}

/** A closed library, with that share of its database under each suffix. */
async function leftAs(shares: Record<string, number>) {
	const { storage, library, contents } = await filledLibrary();
	await library.close();
	const whole = readFileSync(pathOf("library.db"));
	rmSync(pathOf("library.db"));
	for (const [suffix, share] of Object.entries(shares)) {
		writeFileSync(pathOf(`library.db${suffix}`), whole.subarray(0, share * whole.length));
	}
	return { storage, contents };
}

afterEach(() => jest.restoreAllMocks());

test("the new file has the same schema, format and rows", async () => {
	const { library } = await filledLibrary();
	const { db } = library;
	async function dump() {
		const schema = await db.all("SELECT type, name, sql FROM sqlite_schema ORDER BY name");
		const tables = schema.filter(({ type }) => type === "table");
		const rows = await Promise.all(tables.map(({ name }) => db.all(`SELECT * FROM ${name}`)));
		return [schema, rows, await db.all("PRAGMA user_version")];
	}
	const before = await dump();
	await rewriteFile(db);
	expect(await dump().finally(library.close)).toEqual(before);
});

test.each([
	["the copy is written", { "": 1, "-copy": 0.5 }],
	["it is named as finished", { "": 1, "-copy": 1, "-new": 0.5 }],
	["the old file is deleted", { "-new": 1 }],
	["a move that copies has just begun", { "": 0, "-new": 1 }],
	["such a move is half done", { "": 0.5, "-new": 1 }],
])("a kill when %s leaves one whole library", async (_, shares) => {
	const { storage, contents } = await leftAs(shares);
	const library = await openTestLibrary(storage);
	expect(await contentsOf(library).finally(library.close)).toEqual(contents);
	expect(storedNames()).toEqual(["library.db", "made"]);
});

test("an unfinished copy is not taken for a database that has gone", async () => {
	const { storage } = await leftAs({ "-copy": 0.5 });
	expect((await openLibrary(storage)).status).toBe("damaged");
	expect(storedNames()).toEqual(["library.db-copy", "made"]);
});

test("no new key is made beside a finished copy", async () => {
	const { storage } = await leftAs({ "-new": 1 });
	await storage.keyStore.remove();
	expect((await openLibrary(storage)).status).toBe("lost-key");
	expect(storedNames()).toEqual(["library.db-new", "made"]);
});

test("while the last move fails, calls are refused and nothing is lost", async () => {
	const { storage, library, contents } = await filledLibrary();
	const { move } = File.prototype;
	const failing = jest.spyOn(File.prototype, "move").mockImplementation(function (target, options) {
		if (target.name !== "library.db") return move.call(this, target, options);
		target.write("");
		return Promise.reject(new Error("ENOSPC"));
	});
	await expect(rewriteFile(library.db)).rejects.toThrow("ENOSPC");
	await expect(save(library)).rejects.toThrow("ENOSPC");
	expect((await openLibrary(storage)).status).toBe("storage-error");
	failing.mockRestore();
	expect(await contentsOf(library).finally(library.close)).toEqual(contents);
});

test("the file is not replaced under another connection", async () => {
	const { storage, library } = await filledLibrary();
	const second = await openTestLibrary(storage);
	await expect(rewriteFile(library.db)).rejects.toThrow(DatabaseInUse);
	await save(second).finally(second.close);
	expect((await getEntry(library, "later").finally(library.close)).bodyMd).toBe("Kept");
	expect(storedNames()).toEqual(["library.db", "made"]);
});
