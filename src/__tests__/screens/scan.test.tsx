import { readFileSync } from "node:fs";
import { pasteboard } from "expo-clipboard";
import { disk } from "expo-file-system";
import { imagePicker } from "expo-image-picker";
import { createEntry, listEntries } from "@/src/actions/entries/entries";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { links } from "@/src/device/links";
import type { Library } from "@/src/stores/library";
import { announced, eventually, fill, launch, seen, settle, tap } from "../support/app";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";

let library: Library;

beforeEach(async () => {
	disk.freeBytes = 2 ** 32;
	library = await openTestLibrary(freshPhoneStorage());
	imagePicker.cameraAllowed = true;
	imagePicker.chosen = { width: 4000, height: 3000, text: "Grey heron\nby the weir" };
});
afterEach(async () => {
	await settle();
	await library.close();
});

test("a photo's text is copied and saved, and no copy of the photo stays", async () => {
	launch("/scan");
	await tap("Take a photo");
	await tap("Copy");
	await eventually(() => expect(pasteboard.held.text).toBe("Grey heron\nby the weir"));
	await tap("Save as new entry");
	await announced("Saved");
	const { items } = await listEntries(library);
	expect(items).toMatchObject([{ title: expect.stringMatching(/^Grey heron/) }]);
	expect(disk.paths().filter((path) => readFileSync(path).includes("heron"))).toEqual([]);
});

test("edited text outlasts a full phone, and goes into the chosen notebook", async () => {
	const id = await createEntry(library, { kind: "notebook", title: "Birds" });
	launch("/scan");
	await tap("Choose a picture");
	await fill("Recognised text", "Purple heron");
	disk.freeBytes = 1000;
	await tap("Save as new entry");
	await seen(/^Not enough storage/);

	disk.freeBytes = 2 ** 32;
	await tap("Add to notebook");
	await tap(/^Birds/);
	await announced("Added to notebook");
	expect(await getBlocks(library, id)).toMatchObject([{ type: "text", text: "Purple heron" }]);
});

test("a refused camera is explained, and the gallery still works", async () => {
	const openSettings = jest.spyOn(links, "openSettings").mockResolvedValue();
	imagePicker.cameraAllowed = false;
	imagePicker.chosen = { width: 40, height: 30 };
	launch("/scan");
	await tap("Take a photo");
	await tap("Open settings");
	expect(openSettings).toHaveBeenCalledTimes(1);
	await tap("Choose a picture");
	await seen("No text found");
});
