import {
	BLANK_ENTRY,
	countEntries,
	createEntry,
	deleteEntry,
	getEntry,
	listEntries,
	listTags,
	renameEntry,
	setPinned,
	setTags,
	wasSavedRecently,
} from "@/src/actions/entries/entries";
import { insertWholeEntry } from "@/src/actions/entries/save";
import { searchLibrary } from "@/src/actions/entries/search";
import { finishInterruptedWork } from "@/src/actions/library/maintenance";
import { getSettings, updateSettings } from "@/src/actions/library/settings";
import {
	addBlock,
	getBlocks,
	moveBlock,
	removeBlock,
	saveRecognisedText,
} from "@/src/actions/notebook/blocks";
import { bytesSource } from "@/src/device/files/bytes";
import type { Library } from "@/src/stores/library";
import { migrate, NewerLibraryError } from "@/src/stores/schema/migrations";
import { openTestLibrary } from "../support/library";

let library: Library;
let clock: number;
beforeEach(async () => {
	library = await openTestLibrary();
	clock = Date.UTC(2026, 0, 1);
	library.now = () => new Date(clock++);
});
afterEach(async () => {
	jest.useRealTimers();
	await library.close();
});

const save = (title, bodyMd = "", more = {}) =>
	createEntry(library, { kind: "answer", title, bodyMd, ...more });
const notebook = (title) => save(title, "", { kind: "notebook" });
const picture = () => ({ source: bytesSource(new Uint8Array(9)), extension: "jpg" });
const listed = async (request) =>
	(await listEntries(library, request)).items.map(({ title }) => title);
const found = async (query, more) =>
	(await searchLibrary(library, { query, ...more })).items.map(({ entry }) => entry.title);
const texts = async (id) => (await getBlocks(library, id)).map(({ text }) => text);

describe("entries", () => {
	test("a long body comes back exactly, and what SQLite cannot hold is replaced", async () => {
		const body = "Line 🎒 one\r\n\ufeff\n```\n小说\n".repeat(3000);
		expect((await getEntry(library, await save("Long", body))).bodyMd).toBe(body);
		expect((await getEntry(library, await save("Odd", "a\0b\ud800c"))).bodyMd).toBe(
			"a\ufffdb\ufffdc",
		);
	});

	test("titles and tags keep to their limits", async () => {
		const id = await save(`${"a".repeat(199)}👍🏽`);
		await setTags(library, id, [" #Food ", "FOOD", ""]);
		expect(await getEntry(library, id)).toMatchObject({ title: "a".repeat(199), tags: ["food"] });
		await expect(setTags(library, id, ["x".repeat(41)])).rejects.toThrow("at most 40");
		await renameEntry(library, id, " \n");
		expect(await listed({ tag: "food" })).toEqual(["Untitled"]);
	});

	test("pages run pinned first, then newest, also within one millisecond", async () => {
		library.now = () => new Date(clock);
		const ids = [];
		for (const title of "abcde") ids.push(await save(title));
		await setPinned(library, ids[1], true);
		const { next } = await listEntries(library, { limit: 2 });
		expect([await listed({ limit: 2 }), await listed({ after: next })]).toEqual([
			["b", "e"],
			["d", "c", "a"],
		]);
	});

	test("chips, counts and tags follow every change", async () => {
		const link = await save("Link trip", "", { kind: "link", tags: ["sea"] });
		const id = await notebook("Trip");
		await addBlock(library, id, { type: "pdf" }, picture());
		expect(await countEntries(library)).toEqual({
			all: 2,
			answers: 0,
			articles: 1,
			notebooks: 1,
			pdfs: 1,
			media: 0,
		});
		expect([await listed({ chip: "pdfs" }), await found("trip", { chip: "pdfs" })]).toEqual([
			["Trip"],
			["Trip"],
		]);
		expect(await found("trip", { tag: "sea" })).toEqual(["Link trip"]);
		await deleteEntry(library, link);
		await deleteEntry(library, id);
		expect([(await countEntries(library)).all, await listTags(library)]).toEqual([0, []]);
		expect(await library.files.list("media")).toEqual([]);
	});

	test("the same text counts as recent for ten minutes", async () => {
		await save("A", "same");
		expect([
			await wasSavedRecently(library, "same"),
			await wasSavedRecently(library, "other"),
		]).toEqual([true, false]);
		clock += 600_000;
		expect(await wasSavedRecently(library, "same")).toBe(false);
	});

	test("a full phone refuses saves, but not deletes or settings", async () => {
		const id = await save("A");
		library.files.freeBytes = async () => 49 * 1024 * 1024;
		await expect(save("B")).rejects.toThrow("Not enough storage");
		await expect(renameEntry(library, id, "B")).rejects.toThrow("Not enough storage");
		await updateSettings(library, { failedPinCount: 2 });
		await deleteEntry(library, id);
		expect([await listed(), (await getSettings(library)).failedPinCount]).toEqual([[], 2]);
	});

	test("a library from a newer version is refused", async () => {
		await library.db.exec("PRAGMA user_version = 99");
		await expect(migrate(library)).rejects.toBeInstanceOf(NewerLibraryError);
	});
});

describe("blocks", () => {
	test("undo restores a block's place, also after the others moved", async () => {
		const id = await notebook("N");
		const blocks = [];
		for (const text of ["ant", "bee", "cat", "dog"])
			blocks.push(await addBlock(library, id, { type: "text", text }));
		const removal = await removeBlock(library, blocks[1].id);
		expect(await found("bee")).toEqual([]);
		await moveBlock(library, blocks[3].id, 0);
		await removal.undo();
		expect([await texts(id), await found("bee")]).toEqual([["dog", "ant", "bee", "cat"], ["N"]]);
	});

	test.each([
		["when the time to undo has passed", () => jest.advanceTimersByTimeAsync(7000)],
		["at the next launch", () => finishInterruptedWork(library)],
	])("a removed block's media goes %s", async (_when, pass) => {
		const block = await addBlock(library, await notebook("N"), { type: "image" }, picture());
		const read = () => library.media.readInto(block.filePath, { write: async () => {} });
		jest.useFakeTimers();
		const removal = await removeBlock(library, block.id);
		await jest.advanceTimersByTimeAsync(5000);
		await read();
		await pass();
		await expect(removal.undo()).rejects.toThrow("too late");
		await expect(read()).rejects.toThrow("missing");
	});
});

describe("search", () => {
	test("looks in blocks, file names and the source, and recognition keeps the date", async () => {
		const id = await notebook("N");
		await addBlock(library, id, { type: "location", placeLabel: "Harbour" });
		const image = await addBlock(library, id, { type: "image", fileName: "ticket.jpg" });
		await save("Page", "", { kind: "link", sourceUrl: "https://www.example.org/secret" });
		await saveRecognisedText(library, image.id, "Gate nine");
		expect([
			await found("harb gate ticket"),
			await found("example.org"),
			await found("secret"),
		]).toEqual([["N"], ["Page"], []]);
		expect(await listed()).toEqual(["Page", "N"]);
	});

	test("ranks titles and tags, then subjects, then mentions", async () => {
		const padding = "word ".repeat(400);
		await save("Rye oven");
		await save("Tagged", "", { tags: ["rye", "oven"] });
		await save("Rye", `oven ${padding}`);
		await save("Subject", `${"rye oven ".repeat(4)}${padding}`);
		await save("Mention", `rye oven ${padding}`);
		expect(await found("rye oven")).toEqual(["Rye oven", "Tagged", "Subject", "Rye", "Mention"]);
	});

	test("an imported entry takes its place by date", async () => {
		await save("Early", "fern");
		const updatedAt = new Date(clock + 86_400_000).toISOString();
		clock += 2 * 86_400_000;
		await save("Late", "fern");
		const entry = { ...BLANK_ENTRY, id: "old", kind: "answer", title: "Between", bodyMd: "fern" };
		await library.db.transaction((sql) =>
			insertWholeEntry(sql, { ...entry, createdAt: updatedAt, updatedAt }, []),
		);
		expect(await listed()).toEqual(["Late", "Between", "Early"]);
		expect((await found("fern")).sort()).toEqual(["Between", "Early", "Late"]);
	});

	test("a long entry is tokenised in slices, between which other work runs", async () => {
		let turns = 0;
		const timer = setInterval(() => turns++, 0);
		await save("Long", "A line of text.\n\n".repeat(30_000));
		clearInterval(timer);
		expect(turns).toBeGreaterThan(10);
	});
});
