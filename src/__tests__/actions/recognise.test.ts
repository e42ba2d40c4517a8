import { deleteEntry, getEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { recogniseBlock, recognisePicture, startRecognition } from "@/src/actions/media/recognise";
import { consumeFile } from "@/src/actions/media/temporary-files";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { addFileBlock } from "@/src/actions/notebook/files";
import { createPagePreviews } from "@/src/actions/notebook/pdf";
import { mediaDevices as devices } from "@/src/device/media";
import { recogniser as androidRecogniser } from "@/src/device/recogniser/index.android";
import { storage } from "@/src/device/storage";
import type { Library } from "@/src/stores/library";
import { pageAt } from "@/src/types/block";
import { Cancelled } from "@/src/utils/errors";
import { openTestLibrary } from "../support/library";
import { cachedFiles, filesHolding, openPhoneNotebook, until } from "../support/notebook";
import { sampleFile } from "../support/sample-media";

let library: Library;
let entryId: string;
let stop = () => {};
beforeEach(async () => {
	({ library, entryId } = await openPhoneNotebook());
});
afterEach(() => {
	stop();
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

test("a page that cannot be drawn fails every Copy, and the other pages are found", async () => {
	const block = await addPdf(["One", null, "Three"]);
	await expect(recogniseBlock(library, devices, block)).rejects.toThrow("damaged");
	expect((await searchLibrary(library, { query: "three" })).items).toHaveLength(1);
	const [stored] = await getBlocks(library, entryId);
	await expect(recogniseBlock(library, devices, stored)).rejects.toThrow("damaged");
	expect(cachedFiles()).toEqual([]);
});

test("adding a picture does not wait for its text, and Copy joins the reading in hand", async () => {
	let finish = (_text: string) => {};
	const read = jest.spyOn(devices.recogniser, "read");
	read.mockReturnValue(new Promise((resolve) => (finish = resolve)));
	const block = await add("My café.png", "image/png", { width: 9, height: 9 });
	stop = startRecognition(library, devices);
	await until(() => read.mock.calls.length > 0);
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

describe("in the background", () => {
	const realRead = devices.recogniser.read;
	const texts = async () => (await getBlocks(library, entryId)).map(({ ocrText }) => ocrText);
	const addPicture = (text) => add("a.png", "image/png", { width: 9, height: 9, text });

	/** Lists the pages that are read, and holds up the one with these words until `release`. */
	function holdAt(words) {
		const held = { seen: [], release: null };
		jest.spyOn(devices.recogniser, "read").mockImplementation(async (file) => {
			const text = await realRead(file);
			held.seen.push(text);
			if (text === words) await new Promise((resolve) => (held.release = resolve));
			return text;
		});
		return held;
	}

	async function restart() {
		await until(() => cachedFiles().length === 0);
		await library.close();
		library = await openTestLibrary(storage);
		stop = startRecognition(library, devices);
	}

	test("a PDF is read on after a restart, and each word leads to its page", async () => {
		const held = holdAt("Two");
		stop = startRecognition(library, devices);
		await addPdf(["", "Two", "", "Four 🙂", "Five", ""]);
		await until(() => held.release);
		stop();
		held.release();
		await restart();
		await until(keptText);
		expect(held.seen).toEqual(["", "Two", "", "Four 🙂", "Five", ""]);
		const [block] = await getBlocks(library, entryId);
		const pages = ["Two", "wo", "Four", "🙂", "Five", "e"].map((word) =>
			pageAt(block, block.ocrText.indexOf(word)),
		);
		expect(pages).toEqual([1, 1, 3, 3, 4, 4]);
		expect((await searchLibrary(library, { query: "five" })).items).toHaveLength(1);
	});

	test("a long PDF gives way to a Copy and to a new picture", async () => {
		const wanted = await addPdf(["Wanted"]);
		library.now = () => new Date("2099-01-01");
		await addPdf(["One", "Two"]);
		const held = holdAt("One");
		stop = startRecognition(library, devices);
		await until(() => held.release);
		const copying = recogniseBlock(library, devices, wanted);
		await addPicture("Menu");
		held.release();
		expect(await copying).toBe("Wanted");
		await until(async () => (await texts()).every(Boolean));
		expect(held.seen).toEqual(["One", "Wanted", "Menu", "Two"]);
	});

	test("a deleted PDF is read no further", async () => {
		await addPdf(["One", "Two", "Three"]);
		const held = holdAt("One");
		stop = startRecognition(library, devices);
		await until(() => held.release);
		await deleteEntry(library, entryId);
		held.release();
		await until(() => cachedFiles().length === 0);
		expect(held.seen).toEqual(["One"]);
		expect(await library.db.all("SELECT * FROM recognised_pages")).toEqual([]);
	});

	test("a file that keeps failing is left after three launches, until Copy asks for it", async () => {
		const block = await addPicture("Blurred");
		let tries = 0;
		const read = jest.spyOn(devices.recogniser, "read").mockImplementation(async (file) => {
			if ((await realRead(file)) !== "Blurred") return "Clear";
			tries++;
			throw new Error("Not recognised");
		});
		for (let launch = 0; launch < 5; launch++) {
			await addPdf(["Read after the picture"]);
			await restart();
			await until(async () => (await texts()).at(-1));
			stop();
		}
		expect(tries).toBe(3);
		read.mockRestore();
		expect(await recogniseBlock(library, devices, block)).toBe("Blurred");
	});
});
