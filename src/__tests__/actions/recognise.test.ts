import { getEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { recogniseBlock, recognisePicture } from "@/src/actions/media/recognise";
import { consumeFile } from "@/src/actions/media/temporary-files";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { addFileBlock } from "@/src/actions/notebook/files";
import { createPagePreviews } from "@/src/actions/notebook/pdf";
import { mediaDevices as devices } from "@/src/device/media";
import { recogniser as androidRecogniser } from "@/src/device/recogniser/index.android";
import type { Library } from "@/src/stores/library";
import { Cancelled } from "@/src/utils/errors";
import { cachedFiles, filesHolding, openPhoneNotebook, until } from "../support/notebook";
import { sampleFile } from "../support/sample-media";

let library: Library;
let entryId: string;
beforeEach(async () => {
	({ library, entryId } = await openPhoneNotebook());
});
afterEach(() => {
	jest.restoreAllMocks();
	return library.close();
});

function add(name, mimeType, sample) {
	return consumeFile(devices.scratch, sampleFile(name, mimeType, sample), (file) =>
		addFileBlock(library, devices, entryId, file),
	);
}
const addPdf = (pages) => add("Notes.pdf", "application/pdf", { pages });
const keptText = async () => (await getBlocks(library, entryId))[0].ocrText;

test("a PDF is read page by page, becomes searchable and keeps its notebook's date", async () => {
	const block = await addPdf(["Unit quaternions", "", "Rotate\nvectors"]);
	const { updatedAt } = await getEntry(library, entryId);
	library.now = () => new Date("2099-01-01");
	const onProgress = jest.fn();
	const text = await recogniseBlock(library, devices, block, { onProgress });
	expect(text).toBe("Unit quaternions\n\nRotate\nvectors");
	expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3, 2 / 3]);
	expect(await keptText()).toBe(text);
	expect((await searchLibrary(library, { query: "quat" })).items).toHaveLength(1);
	expect((await getEntry(library, entryId)).updatedAt).toBe(updatedAt);
	expect([...cachedFiles(), ...filesHolding("quaternions")]).toEqual([]);
});

test.each([0, 1, 2])("cancelling at page %i keeps no part", async (page) => {
	const block = await addPdf(["One", "Two", "Three"]);
	const stopper = new AbortController();
	const onProgress = (share) => share === page / 3 && stopper.abort();
	await expect(
		recogniseBlock(library, devices, block, { signal: stopper.signal, onProgress }),
	).rejects.toThrow(Cancelled);
	await until(() => cachedFiles().length === 0);
	expect(await keptText()).toBeNull();
});

test("a page that cannot be drawn fails the whole", async () => {
	const block = await addPdf(["One", null]);
	await expect(recogniseBlock(library, devices, block)).rejects.toThrow("damaged");
	expect(await keptText()).toBeNull();
	expect(cachedFiles()).toEqual([]);
});

test("adding a picture does not wait for its text, and Copy joins the reading in hand", async () => {
	let finish = (_text: string) => {};
	const read = jest.spyOn(devices.recogniser, "read");
	read.mockReturnValue(new Promise((resolve) => (finish = resolve)));
	const block = await add("My café.png", "image/png", { width: 9, height: 9 });
	const copying = recogniseBlock(library, devices, block);
	finish("Menu");
	expect(await copying).toBe("Menu");
	expect(read).toHaveBeenCalledTimes(1);
});

test.each([
	["iOS", devices.recogniser],
	["Android", androidRecogniser],
])("%s reads a picture whose name needs escaping", async (_, recogniser) => {
	const block = await add("My café.png", "image/png", { width: 9, height: 9, text: "One\nTwo" });
	await until(keptText);
	expect(await recogniseBlock(library, { ...devices, recogniser }, block)).toBe("One\nTwo");
	const original = sampleFile("a.jpg", "image/jpeg", { width: 9, height: 9 });
	expect(await recognisePicture({ ...devices, recogniser }, original)).toBe("");
	expect(cachedFiles()).toHaveLength(1);
});

test("Android's recogniser is never given a web address", async () => {
	await expect(androidRecogniser.read({ uri: "https://example.com/a.png" })).rejects.toThrow(
		"local",
	);
});

test("page previews are drawn once, from one opening, and kept encrypted", async () => {
	const block = await addPdf(["Cover", "Budget"]);
	const open = jest.spyOn(devices.pdf, "open");
	const visit = async () => {
		const previews = createPagePreviews(library, devices, block);
		return Promise.all([previews.get(0), previews.get(1)]).finally(previews.close);
	};
	const drawn = await visit();
	expect(JSON.parse(atob(drawn[1].split(",")[1]))).toMatchObject({ text: "Budget", height: 420 });
	expect(await visit()).toEqual(drawn);
	expect(open).toHaveBeenCalledTimes(1);
	expect([...cachedFiles(), ...filesHolding("Budget")]).toEqual([]);
});
