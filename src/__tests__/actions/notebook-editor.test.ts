import { countEntries, deleteEntry, getEntry, setTags } from "@/src/actions/entries/entries";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { createNotebookEditor, type NotebookEditor, UNTITLED } from "@/src/actions/notebook/editor";
import { addLocationBlock, addTextBlock } from "@/src/actions/notebook/notebook";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";
import { until } from "../support/notebook";

let library: Library;
let id: string;
let editor: NotebookEditor;
beforeEach(async () => {
	library = await openTestLibrary();
	id = library.cipher.randomId();
	editor = createNotebookEditor(library, id, true);
});
afterEach(() => {
	jest.useRealTimers();
	return library.close();
});

const addText = (text = "") => editor.write(() => addTextBlock(library, id, text));
const texts = async () => (await getBlocks(library, id)).map(({ text }) => text);

test("a burst of typing becomes one save after the pause", async () => {
	const block = await addText();
	const changed = jest.fn();
	library.changes.subscribe(changed);
	for (const text of ["M", "Mi", "Milk"]) editor.typeInBlock(block.id, "text", text);
	expect(await texts()).toEqual([""]);
	await until(() => changed.mock.calls.length);
	expect(await texts()).toEqual(["Milk"]);
	expect(changed).toHaveBeenCalledTimes(1);
});

test("what is typed during a save is saved too", async () => {
	const block = await addText();
	const stop = library.changes.subscribe(() => {
		stop();
		editor.typeInBlock(block.id, "text", "Later");
	});
	editor.typeInBlock(block.id, "text", "Earlier");
	await editor.save();
	await editor.leave();
	expect(await texts()).toEqual(["Later"]);
});

test("a failed save is shown, and the text is there for the next one", async () => {
	const block = await addText("Old");
	const full = jest.spyOn(library.files, "freeBytes").mockResolvedValue(0);
	editor.typeInBlock(block.id, "text", "New");
	editor.typeTitle("Plans");
	expect(await editor.save()).toBe(false);
	expect(editor.typing.get()).toMatchObject({
		failure: expect.stringContaining("Not enough storage"),
		blocks: { [block.id]: { text: "New" } },
	});
	full.mockRestore();
	expect(await editor.save()).toBe(true);
	expect([await texts(), (await getEntry(library, id)).title]).toEqual([["New"], "Plans"]);
	expect(editor.typing.get().failure).toBeNull();
});

test("a text past 2 MB is refused, not cut", async () => {
	const block = await addText("Old");
	editor.typeInBlock(block.id, "text", "é".repeat(2 ** 20 + 512));
	await editor.save();
	expect(editor.typing.get().failure).toBe("A block holds up to 2 MB. Shorten the text by 1 KB.");
	expect(await texts()).toEqual(["Old"]);
});

test.each([
	["nothing", 0, async () => {}],
	["a blank text", 0, () => addText(" \n")],
	["a title that was cleared", 0, () => ["Plans", " "].map(editor.typeTitle)],
	["a title", 1, () => editor.typeTitle("Plans")],
	["a tag", 1, () => editor.write(() => setTags(library, id, ["ideas"]))],
	[
		"a block still being added",
		1,
		() => void editor.write(() => addLocationBlock(library, id, { lat: 0, lng: 0 })),
	],
])("a new notebook with %s leaves %i entries", async (_, count, fill) => {
	await fill();
	await editor.leave();
	expect((await countEntries(library)).all).toBe(count);
});

test("an older notebook stays when it is emptied", async () => {
	editor.typeTitle("Plans");
	await editor.leave();
	const later = createNotebookEditor(library, id, false);
	later.typeTitle("");
	await later.leave();
	expect((await getEntry(library, id)).title).toBe(UNTITLED);
});

test("unsaved typing does not bring a deleted notebook back", async () => {
	await addText("Words");
	editor.typeTitle("Plans");
	await deleteEntry(library, id);
	await editor.leave();
	expect(await getEntry(library, id)).toBeNull();
});

test("typing that never pauses is saved all the same", async () => {
	const block = await addText();
	jest.useFakeTimers();
	for (let length = 1; length <= 20; length++) {
		editor.typeInBlock(block.id, "text", "a".repeat(length));
		await jest.advanceTimersByTimeAsync(200);
	}
	expect([await texts(), editor.typing.get().isSaved]).toEqual([["a".repeat(15)], false]);
	await editor.save();
	expect(editor.typing.get().isSaved).toBe(true);
});

test("one Undo brings back blocks that were deleted in quick succession, and no others", async () => {
	const blocks = [await addText("Gone"), await addText("First"), await addText("Second")];
	jest.useFakeTimers();
	let offer = null;
	for (const [index, waitMs] of [7000, 4000, 4000].entries()) {
		offer = await editor.remove(blocks[index].id);
		await jest.advanceTimersByTimeAsync(waitMs);
	}
	await offer.undo();
	expect([offer.count, await texts()]).toEqual([2, ["First", "Second"]]);
});

test("an emptied new notebook is not deleted under an owner who has opened it again", async () => {
	const block = await addText("Words");
	jest.useFakeTimers();
	await editor.remove(block.id);
	const leaving = editor.leave();
	const again = createNotebookEditor(library, id, false);
	await jest.advanceTimersByTimeAsync(7000);
	await leaving;
	await again.write(() => addTextBlock(library, id, "Second thoughts"));
	expect(await texts()).toEqual(["Second thoughts"]);
});

test.each([
	[true, 1],
	[false, 0],
])(
	"a new notebook outlasts the time to undo its only block (undone: %s)",
	async (undone, count) => {
		const block = await addText("Words");
		jest.useFakeTimers();
		const { undo } = await editor.remove(block.id);
		const leaving = editor.leave();
		await jest.advanceTimersByTimeAsync(3000);
		if (undone) await undo();
		await jest.advanceTimersByTimeAsync(4000);
		await leaving;
		expect((await countEntries(library)).all).toBe(count);
	},
);
