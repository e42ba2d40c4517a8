import { readFileSync } from "node:fs";
import { contentsOf } from "@/scripts/sample-library";
import { copyFixture, EARLIER_FORMATS, inspectFolder } from "@/scripts/stress/inspect";
import type { Model } from "@/scripts/stress/operations";
import { deleteEntry, getEntry, listEntries } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { maintainLibrary } from "@/src/actions/library/maintenance";
import { openLibrary } from "@/src/actions/library/open";
import { nodeStorage } from "@/src/device/storage/node";
import { readNextUnread } from "@/src/stores/media/recognition";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { damagePages, databaseIn, decryptAll } from "../support/pages";

const found = async (library, query) => (await searchLibrary(library, { query })).items.length;

describe.each(EARLIER_FORMATS)("a library of %s", (format) => {
	let folder: string;
	let model: Model;
	beforeEach(() => {
		folder = temporaryFolder();
		model = copyFixture(folder, format);
	});

	test("reports its progress once, and ends with the tables of a new one", async () => {
		const shares = [];
		const open = async () =>
			(await openLibrary(nodeStorage(folder), { onProgress: (share) => shares.push(share) }))
				.library;
		await (await open()).close();
		expect(shares).toEqual([...new Set(shares)].sort());
		expect(shares.splice(0).at(-1)).toBe(1);
		const schemaOf = ({ db }) =>
			db.all("SELECT name FROM sqlite_schema ORDER BY name").finally(db.close);
		expect(await schemaOf(await open())).toEqual(await schemaOf(await openTestLibrary()));
		expect(shares).toEqual([]);
	});

	test("keeps its titles, starts each entry at the top, and has its PDF read", async () => {
		const library = await openTestLibrary(nodeStorage(folder));
		const contents = await contentsOf(library);
		for (const entry of contents) {
			expect(entry).toMatchObject({ hasAutoTitle: false, hasOriginal: false, readingPlace: 0 });
		}
		expect(contents.find(({ kind }) => kind === "link").preview).toBe("Read this later");
		const pdf = contents.flatMap(({ blocks }) => blocks).find(({ type }) => type === "pdf");
		expect(await readNextUnread(library.db, 1, [])).toBe(pdf.id);
		expect(await readNextUnread(library.db, 1, [pdf.id])).toBeUndefined();
		await library.close();
	});

	test("is left untouched while space is short", async () => {
		const before = readFileSync(databaseIn(folder));
		const storage = nodeStorage(folder);
		storage.files.freeBytes = async () => 50 * 2 ** 20 + before.length;
		expect(await openLibrary(storage)).toMatchObject({
			status: "no-space",
			cause: { message: expect.stringMatching(/needs 5\d.* MB/) },
		});
		expect(readFileSync(databaseIn(folder)).equals(before)).toBe(true);
		await inspectFolder(folder, [model]);
	});

	test("loses to a damaged page only the entry that lay on it", async () => {
		let seen = 0;
		await damagePages(
			folder,
			(page) => page.includes("Naïve 回転") && !page.includes("Quaternions") && seen++ === 1,
		);
		const library = await openTestLibrary(nodeStorage(folder));
		const [damaged, ...others] = (await listEntries(library)).items;
		await expect(getEntry(library, damaged.id)).rejects.toThrow("damaged");
		for (const { id } of others) expect((await getEntry(library, id)).bodyMd).toBe(model[id].body);
		expect([others.length, await found(library, "lighthouse")]).toEqual([3, 1]);
		await deleteEntry(library, damaged.id);
		await maintainLibrary(library);
		expect((await decryptAll(folder)).includes("Naïve 回転")).toBe(false);
		await library.close();
	});

	test("keeps no earlier form of an entry that is then deleted", async () => {
		const library = await openTestLibrary(nodeStorage(folder));
		const isLeft = async () => (await decryptAll(folder)).includes("uaternions");
		expect(await isLeft()).toBe(true);
		await deleteEntry(library, (await listEntries(library)).items[0].id);
		await maintainLibrary(library);
		expect(await isLeft()).toBe(false);
		await library.close();
	});
});
