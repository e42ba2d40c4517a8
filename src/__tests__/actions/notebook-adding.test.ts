import { truncateSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { audio } from "expo-audio";
import { documentPicker } from "expo-document-picker";
import { disk } from "expo-file-system";
import { imagePicker } from "expo-image-picker";
import { awakeFor } from "expo-keep-awake";
import { gps } from "expo-location";
import { getEntry, listEntries } from "@/src/actions/entries/entries";
import { updateSettings } from "@/src/actions/library/settings";
import { startRecognition } from "@/src/actions/media/recognise";
import { decryptToScratch } from "@/src/actions/media/temporary-files";
import { type BlockAdder, createBlockAdder } from "@/src/actions/notebook/adding";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { createNotebookEditor } from "@/src/actions/notebook/editor";
import { addFileBlock } from "@/src/actions/notebook/files";
import { createVoicePlayer } from "@/src/actions/notebook/playback";
import { recoverPicture, recoverRecordings } from "@/src/actions/notebook/recording";
import { locator } from "@/src/device/location";
import { mediaDevices } from "@/src/device/media";
import { pickers } from "@/src/device/pickers";
import { recorder } from "@/src/device/recorder";
import type { Library } from "@/src/stores/library";
import {
	cachedFiles,
	filesHolding,
	mediaFiles,
	openPhoneNotebook,
	until,
} from "../support/notebook";
import { leaveInCache, readSample, sampleFile, silentAac } from "../support/sample-media";

const devices = { ...mediaDevices, pickers, locator, recorder };
const PLENTY = disk.freeBytes;
let library: Library;
let entryId: string;
let adder: BlockAdder;
const blocks = () => getBlocks(library, entryId);

beforeEach(async () => {
	({ library, entryId } = await openPhoneNotebook());
	adder = createBlockAdder(library, devices, createNotebookEditor(library, entryId, false));
	imagePicker.cameraAllowed = gps.allowed = audio.microphoneAllowed = true;
	audio.seconds = 3;
});
afterEach(async () => {
	jest.useRealTimers();
	disk.freeBytes = PLENTY;
	await library.close();
});

async function record() {
	const done = adder.voice();
	await until(() => adder.state.get().step === "recording");
	return { done, stop: adder.state.get().recording.stop };
}

describe("pictures", () => {
	let stop: () => void;
	beforeEach(() => {
		stop = startRecognition(library, devices);
	});
	afterEach(() => stop());

	test.each([
		["image/jpeg", "IMG_1.JPG", 4000, 3000, { width: 2560, height: 1920, fileName: "IMG_1.jpg" }],
		["image/heic", "IMG_2.HEIC", 3024, 4032, { width: 1920, height: 2560, mimeType: "image/jpeg" }],
		["image/png", "Shot 10.15.png", 1170, 2532, { width: 1170, fileName: "Shot 10.15.png" }],
		["image/png", "Line.png", 9000, 1, { width: 2560, height: 1, mimeType: "image/png" }],
	])(
		"%s %s is stored with its text and no GPS tag",
		async (mimeType, fileName, width, height, expected) => {
			imagePicker.chosen = { mimeType, fileName, width, height, text: "Platform 4", gps: "38N" };
			await adder.image("gallery");
			await until(async () => (await blocks())[0].ocrText !== null);
			const [block] = await blocks();
			expect(block).toMatchObject({ ...expected, ocrText: "Platform 4" });
			expect(cachedFiles()).toEqual([]);
			expect(filesHolding("Platform 4")).toEqual([]);
			const stored = await decryptToScratch(library, devices.scratch, block);
			expect(readSample(stored.uri)).toEqual({
				width: block.width,
				height: block.height,
				text: "Platform 4",
			});
		},
	);

	test("a photo that was being taken when Android closed the app is kept", async () => {
		Object.assign(imagePicker, { interrupted: true, chosen: { width: 10, height: 10 } });
		expect(await recoverPicture(library, devices, pickers)).toBe(true);
		const [newest] = (await listEntries(library, { chip: "media" })).items;
		await until(async () => (await getBlocks(library, newest.id))[0].ocrText !== null);
		expect(cachedFiles()).toEqual([]);
		expect(await recoverPicture(library, devices, pickers)).toBe(false);
	});
});

describe("files", () => {
	test("a PDF is stored under its name with its page count", async () => {
		documentPicker.chosen = { name: "Übersicht 2024.pdf", pages: ["Secret plan", "Two"] };
		await adder.pdf();
		expect(await blocks()).toMatchObject([
			{ fileName: "Übersicht 2024.pdf", pageCount: 2, ocrText: null },
		]);
		expect(cachedFiles()).toEqual([]);
		expect(filesHolding("Secret plan")).toEqual([]);
	});

	test.each([
		[{ pages: ["a"], password: "x" }, "protected by a password"],
		[{}, "damaged or is not a PDF"],
		[{ pages: [] }, "damaged or is not a PDF"],
		[{ pages: [null] }, "damaged or is not a PDF"],
	])("the PDF %j is refused and leaves nothing", async (sample, cause) => {
		documentPicker.chosen = { name: "My password list.pdf", ...sample };
		await adder.pdf();
		expect(adder.state.get().message).toContain(cause);
		expect([...(await blocks()), ...cachedFiles(), ...mediaFiles()]).toEqual([]);
	});

	test.each([
		["a.jpg", "image/jpeg", {}, "picture is damaged"],
		["a.m4a", "audio/mp4", {}, "recording is damaged"],
		["a.mp3", "audio/mpeg", { seconds: 3700 }, "longer than 60 minutes"],
		["a.zip", "application/zip", {}, "Only pictures, PDFs and audio"],
	])("%s is refused with its cause", async (name, mimeType, sample, cause) => {
		const file = sampleFile(name, mimeType, sample);
		await expect(addFileBlock(library, devices, entryId, file)).rejects.toThrow(cause);
		expect([...(await blocks()), ...mediaFiles(), ...audio.players]).toEqual([]);
	});

	test("a PDF past 100 MB is refused unread", async () => {
		const file = sampleFile("Big.pdf", "application/pdf", {});
		truncateSync(fileURLToPath(file.uri), 100 * 2 ** 20 + 1);
		await expect(addFileBlock(library, devices, entryId, file)).rejects.toThrow(
			"larger than 100 MB",
		);
	});

	test("a file that is sent as plain bytes is known by its name", async () => {
		const file = sampleFile("Scan.PDF", "application/octet-stream", { pages: ["a"] });
		const block = await addFileBlock(library, devices, entryId, file);
		expect(block).toMatchObject({ type: "pdf", mimeType: "application/pdf" });
	});

	test("cancelling leaves nothing", async () => {
		documentPicker.chosen = { name: "a.pdf", pages: ["a"] };
		adder.state.subscribe(() => adder.state.get().cancel?.());
		await adder.pdf();
		expect(adder.state.get()).toEqual({ step: "idle" });
		expect([...(await blocks()), ...cachedFiles(), ...mediaFiles()]).toEqual([]);
	});
});

describe("places", () => {
	test("the current position is kept to six decimals", async () => {
		gps.coords = { latitude: 38.71390049, longitude: -0.0000001 };
		await adder.currentLocation();
		expect(await blocks()).toMatchObject([{ lat: 38.7139, lng: 0 }]);
	});

	test("after 15 seconds without a fix, a pin is asked for", async () => {
		jest.useFakeTimers();
		gps.coords = null;
		const locating = adder.currentLocation();
		await jest.advanceTimersByTimeAsync(14_999);
		expect(adder.state.get().step).toBe("working");
		await jest.advanceTimersByTimeAsync(1);
		await locating;
		expect(adder.state.get()).toEqual({ step: "placing", afterNoFix: true });
	});
});

test("each refused permission is named, and adds nothing", async () => {
	imagePicker.cameraAllowed = gps.allowed = audio.microphoneAllowed = false;
	const tries = {
		camera: () => adder.image("camera"),
		location: adder.currentLocation,
		microphone: adder.voice,
	};
	for (const [permission, add] of Object.entries(tries)) {
		await add();
		expect(adder.state.get()).toEqual({ step: "refused", permission });
	}
	expect(await blocks()).toEqual([]);
	expect(await recoverRecordings(library, devices, recorder)).toBeNull();
});

describe("recordings", () => {
	test("one outlives the sweep at a lock, is saved when the page is left, and leaves no copy", async () => {
		const { done } = await record();
		expect(audio.recorder.options).toMatchObject({ extension: ".aac", numberOfChannels: 1 });
		expect(awakeFor.size).toBe(1);
		await devices.scratch.sweep();
		expect(await recorder.leftovers()).toEqual([]);
		expect(cachedFiles()).toHaveLength(1);
		adder.setInSight(false);
		await done;
		expect(await blocks()).toMatchObject([
			{ fileName: "Voice memo.m4a", mimeType: "audio/mp4", durationMs: 3072 },
		]);
		expect([...cachedFiles(), ...awakeFor]).toEqual([]);
		expect(await recoverRecordings(library, devices, recorder)).toBeNull();
	});

	test("one ends by itself at 60 minutes", async () => {
		audio.seconds = 9999;
		const { done } = await record();
		await audio.recorder.stop();
		await done;
		expect(await blocks()).toMatchObject([{ durationMs: 3_600_000 }]);
	});

	test("one that cannot be saved is kept for another try", async () => {
		const { done, stop } = await record();
		disk.freeBytes = 0;
		stop();
		await done;
		expect(adder.state.get().message).toContain("Not enough storage");
		disk.freeBytes = PLENTY;
		await adder.state.get().retry();
		expect(await blocks()).toHaveLength(1);
		expect(cachedFiles()).toEqual([]);
	});

	test("another try still saves it after its new, empty notebook was left", async () => {
		entryId = library.cipher.randomId();
		const editor = createNotebookEditor(library, entryId, true);
		adder = createBlockAdder(library, devices, editor);
		const { done, stop } = await record();
		disk.freeBytes = 0;
		stop();
		await Promise.all([done, editor.leave()]);
		disk.freeBytes = PLENTY;
		await adder.state.get().retry();
		expect(await blocks()).toHaveLength(1);
	});

	test.each([
		["cut inside a frame", "saved", silentAac(32.1).subarray(0, -2), [{ durationMs: 32_000 }]],
		["cut before any sound", "lost", silentAac(0), []],
	])("a leftover %s is %s at the next launch", async (_, outcome, sample, expected) => {
		await updateSettings(library, { recordingEntryId: entryId });
		leaveInCache("Audio", "aac", sample);
		expect(await recoverRecordings(library, devices, recorder)).toBe(outcome);
		expect(await blocks()).toMatchObject(expected);
		expect(cachedFiles()).toEqual([]);
		expect(await recoverRecordings(library, devices, recorder)).toBeNull();
	});

	test("a leftover with no notebook gets one, if it plays", async () => {
		for (const seconds of [0, 5]) leaveInCache("ExpoAudio", "aac", silentAac(seconds));
		await recoverRecordings(library, devices, recorder);
		expect((await listEntries(library)).items).toHaveLength(2);
		const [{ id }] = (await listEntries(library, { chip: "media" })).items;
		expect((await getEntry(library, id)).title).toBe("Recovered recording");
	});

	test.each([
		["Call.AAC", "application/octet-stream"],
		["Call", "audio/aac-adts"],
		["Call.m4a", "audio/x-aac"],
	])("raw AAC shared as %s (%s) gets a length, and its copy goes", async (name, mimeType) => {
		const file = sampleFile(name, mimeType, silentAac(16));
		expect(await addFileBlock(library, devices, entryId, file)).toMatchObject({
			fileName: "Call.m4a",
			filePath: expect.stringContaining(".m4a"),
			durationMs: 16_000,
		});
		expect(cachedFiles()).toHaveLength(1);
	});

	test("one whose M4A copy the player refuses is kept as it was recorded", async () => {
		leaveInCache("ExpoAudio", "aac", silentAac(5));
		const open = async ({ name }) => (name.endsWith(".aac") ? { durationMs: 0, close() {} } : null);
		const outcome = await recoverRecordings(library, { ...devices, player: { open } }, recorder);
		expect(outcome).toBe("saved");
		const [{ id }] = (await listEntries(library, { chip: "media" })).items;
		expect(await getBlocks(library, id)).toMatchObject([{ fileName: "Voice memo.aac" }]);
		expect(cachedFiles()).toEqual([]);
	});

	test("one memo plays at a time, none during a recording, and each leaves no copy", async () => {
		const file = sampleFile("Idea.m4a", "audio/mp4", { seconds: 30 });
		const block = await addFileBlock(library, devices, entryId, file);
		await devices.scratch.discard(file);
		const [first, second] = [1, 2].map(() => createVoicePlayer(library, devices, block));
		await first.seek(12_000);
		await first.play();
		expect([...audio.players]).toMatchObject([{ playing: true, currentTime: 12 }]);
		await second.play();
		expect(first.state.get()).toMatchObject({ status: "stopped", positionMs: 12_000 });
		expect(cachedFiles()).toHaveLength(1);

		const { done, stop } = await record();
		await first.play();
		expect([audio.players.size, audio.allowsRecording]).toEqual([0, true]);
		stop();
		await done;
		await first.play();
		[...audio.players][0].report({ playing: false, didJustFinish: true });
		expect(first.state.get()).toEqual({ status: "stopped", positionMs: 0, failure: null });
		expect(cachedFiles()).toEqual([]);
	});
});
