import { createEntry } from "@/src/actions/entries/entries";
import { recognisePicture } from "@/src/actions/media/recognise";
import { joinBands } from "@/src/actions/media/tall-picture";
import { addFileBlock } from "@/src/actions/notebook/files";
import { mediaDevices as devices } from "@/src/device/media";
import { openTestLibrary } from "../support/library";
import { cachedFiles } from "../support/notebook";
import { freshPhoneStorage } from "../support/phone";
import { readSample, sampleFile } from "../support/sample-media";

const text = Array.from({ length: 200 }, (_, at) => `Line ${at}`).join("\n");

test("a scrolling screenshot is read at its full width, each line once", async () => {
	freshPhoneStorage();
	const file = sampleFile("Chat.png", "image/png", { width: 780, height: 8026, text });
	const widths = new Set();
	const read = (picture) => {
		widths.add(readSample(picture.uri).width);
		return devices.recogniser.read(picture);
	};
	expect(await recognisePicture({ ...devices, recogniser: { read } }, file)).toBe(text);
	expect([...widths]).toEqual([780]);
	await devices.scratch.discard(file);
	expect(cachedFiles()).toEqual([]);
});

test.each([
	["with its text", (picture) => devices.recogniser.read(picture), text],
	["unread if recognition fails", () => Promise.reject(new Error("busy")), null],
])("in a notebook it is stored at 2560 px, %s", async (_how, read, ocrText) => {
	const library = await openTestLibrary(freshPhoneStorage());
	const id = await createEntry(library, { kind: "notebook" });
	const file = sampleFile("Chat.png", "image/png", { width: 780, height: 8026, text });
	const block = await addFileBlock(library, { ...devices, recogniser: { read } }, id, file);
	expect(block).toMatchObject({ height: 2560, ocrText });
	await devices.scratch.discard(file);
	expect(cachedFiles()).toEqual([]);
	await library.close();
});

test.each([
	["lines cut by the edges", "a\nb\nc\nd\n~e~", "~b~\nc\nd\ne\nf", "a\nb\nc\nd\ne\nf"],
	["a line read two ways", "a\nb\nc1\nd", "b\ncl\nd\n\ne", "a\nb\ncl\nd\n\ne"],
	["a gap in the overlap", "a\nb", "c\nd", "a\nb\nc\nd"],
	["an empty band", "a", "", "a"],
])("bands are joined across %s", (_, upper, lower, joined) => {
	expect(joinBands(upper, lower)).toBe(joined);
});

test.each(
	[
		["Card payment", "#.50", "Completed"],
		["Post #", "Like", "Reply", "Share"],
		["Order #", "$#", "Delivered", "Buy again", "View"],
	].map((item) => [item.join("\n")]),
)("a list of items like %j loses none where bands meet", (item) => {
	const lines = Array.from({ length: 20 }, (_, at) => item.replaceAll("#", at).split("\n")).flat();
	const joined = joinBands(lines.slice(0, 35).join("\n"), lines.slice(30).join("\n"));
	expect(joined).toBe(lines.join("\n"));
});
