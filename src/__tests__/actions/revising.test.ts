import { statSync } from "node:fs";
import { saveScan } from "@/src/actions/capture/scan";
import {
	createEntry,
	deleteEntry,
	findByUrl,
	getEntry,
	getOriginal,
	renameEntry,
	restoreOriginal,
	reviseEntry,
	saveReadingPlace,
	setPinned,
	setTags,
} from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { getBlocks, moveBlock, updateBlock } from "@/src/actions/notebook/blocks";
import { addTextBlock } from "@/src/actions/notebook/notebook";
import { nodeStorage } from "@/src/device/storage/node";
import { readKey } from "@/src/stores/entries/read";
import type { Library } from "@/src/stores/library";
import { emptyLog } from "@/src/stores/maintenance";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { databaseIn } from "../support/pages";

const LONG = Array.from({ length: 20_000 }, (_, line) => `Line number ${line} of many.`).join(
	"\n\n",
);

let folder: string;
let library: Library;
beforeEach(async () => {
	folder = temporaryFolder();
	library = await openTestLibrary(nodeStorage(folder));
	let clock = Date.UTC(2026, 0, 1);
	library.now = () => new Date(clock++);
});
afterEach(() => library.close());

const save = (fields) => createEntry(library, { kind: "answer", ...fields });
const edit = (id, bodyMd) => reviseEntry(library, id, () => ({ bodyMd }));
const found = async (query) => (await searchLibrary(library, { query })).items.length;

test("an edit keeps the entry's key, and organising keeps its date", async () => {
	const id = await save({ bodyMd: "One two three" });
	await save({ bodyMd: "Later" });
	const key = await readKey(library.db, id);
	const { updatedAt } = await getEntry(library, id);
	await Promise.all([
		setPinned(library, id, true),
		renameEntry(library, id, "Heron"),
		setTags(library, id, ["birds"]),
	]);
	expect(await getEntry(library, id)).toMatchObject({
		updatedAt,
		pinned: true,
		title: "Heron",
		tags: ["birds"],
	});
	expect(await found("heron birds three")).toBe(1);
	await edit(id, "Four");
	expect((await getEntry(library, id)).updatedAt > updatedAt).toBe(true);
	expect(await readKey(library.db, id)).toBe(key);
});

test("organising writes far less than the text", async () => {
	const id = await save({ bodyMd: LONG });
	const notebook = await save({ kind: "notebook", title: "Notes" });
	const block = await addTextBlock(library, notebook, LONG);
	for (const text of ["Second", "Third"]) await addTextBlock(library, notebook, text);
	await emptyLog(library.db);
	await setPinned(library, id, true);
	await renameEntry(library, id, "Heron");
	await setTags(library, id, ["birds"]);
	await saveReadingPlace(library, id, 300_000);
	await moveBlock(library, block.id, 2);
	expect(statSync(`${databaseIn(folder)}-wal`).size).toBeLessThan(LONG.length / 2);
	expect((await getEntry(library, notebook)).preview).toMatch(/^Second/);
});

test("changes made during a slow save are all kept", async () => {
	const id = await save({ title: "Old", bodyMd: "Short" });
	await Promise.all([
		edit(id, LONG),
		renameEntry(library, id, "Heron"),
		setPinned(library, id, true),
		saveReadingPlace(library, id, 3),
	]);
	expect(await getEntry(library, id)).toMatchObject({
		bodyMd: LONG,
		title: "Heron",
		pinned: true,
		readingPlace: 3,
	});

	const notebook = await save({ kind: "notebook", title: "Notes" });
	await Promise.all(["ant", "bee", "cat"].map((text) => addTextBlock(library, notebook, text)));
	expect((await getBlocks(library, notebook)).map(({ order }) => order)).toEqual([0, 1, 2]);
	expect(await found("ant bee cat")).toBe(1);
});

test("an entry that is deleted during a save stays deleted", async () => {
	const id = await save({ bodyMd: "Short" });
	await reviseEntry(library, id, async () => {
		await deleteEntry(library, id);
		await save({ title: "Other" });
		return { bodyMd: "Heron" };
	});
	expect([await getEntry(library, id), await found("heron")]).toEqual([null, 0]);
});

test("the reading place changes no date and tells no screen", async () => {
	const id = await save({ bodyMd: "One two three" });
	const before = await getEntry(library, id);
	const listener = jest.fn();
	library.changes.subscribe(listener);
	await saveReadingPlace(library, id, 8);
	expect(await getEntry(library, id)).toEqual({ ...before, readingPlace: 8 });
	expect(listener).not.toHaveBeenCalled();
	await edit(id, "One");
	expect((await getEntry(library, id)).readingPlace).toBe(0);
});

describe("the original", () => {
	const kept = async (id) => [
		(await getEntry(library, id)).hasOriginal,
		await getOriginal(library, id),
	];

	test("is kept when it differs, unsearched, until the text is edited", async () => {
		expect(await kept(await save({ bodyMd: "Same", original: "\ufeffSame" }))).toEqual([
			false,
			null,
		]);
		const id = await save({ bodyMd: "Clean", original: "Clean swordfish" });
		await renameEntry(library, id, "Renamed");
		await edit(id, "Clean");
		expect([await kept(id), await found("swordfish")]).toEqual([[true, "Clean swordfish"], 0]);
		await edit(id, "Cleaner");
		expect(await kept(id)).toEqual([false, null]);
	});

	test("can become the body", async () => {
		const id = await save({ kind: "link", title: "Card" });
		await reviseEntry(library, id, () => ({ bodyMd: "Clean", original: "Clean swordfish" }));
		await restoreOriginal(library, id);
		await restoreOriginal(library, id);
		expect((await getEntry(library, id)).bodyMd).toBe("Clean swordfish");
		expect([await kept(id), await found("swordfish")]).toEqual([[false, null], 1]);
	});
});

describe("a title that the owner never set", () => {
	const title = async (id) => (await getEntry(library, id)).title;

	test("follows the text until Rename, even to the same words", async () => {
		const id = await save({ bodyMd: "Door code is swordfish" });
		await setTags(library, id, ["home"]);
		await edit(id, "Door code is marlin");
		expect([await title(id), await found("swordfish")]).toEqual(["Door code is marlin", 0]);
		await renameEntry(library, id, "Door code is marlin");
		await edit(id, "Door code is tuna");
		expect(await title(id)).toBe("Door code is marlin");
	});

	test("follows a scan's first line", async () => {
		const id = await saveScan(library, "Reciept\nTotal 12.50");
		await edit(id, "Receipt\nTotal 12.50");
		expect(await title(id)).toBe("Receipt");
	});

	test("follows a notebook's first text", async () => {
		const id = await save({ kind: "notebook" });
		const block = await addTextBlock(library, id, "Door code is swordfish");
		await addTextBlock(library, id, "Second");
		await updateBlock(library, block.id, { text: "Door code is marlin" });
		expect([await title(id), await found("swordfish")]).toEqual(["Door code is marlin", 0]);
	});
});

test.each([
	["/page", true],
	["/page#comments", true],
	["/page#", true],
	["/page#/route", false],
	["/page#!route", false],
	["/page!", false],
	["/pages", false],
])("an entry saved from %s is that of /page: %s", async (path, isSame) => {
	await save({ kind: "link", sourceUrl: `https://example.com${path}` });
	expect((await findByUrl(library, "https://example.com/page")) !== null).toBe(isSame);
});
