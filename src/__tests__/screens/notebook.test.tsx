import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { audio } from "expo-audio";
import { disk } from "expo-file-system";
import { updateSettings } from "@/src/actions/library/settings";
import { createLockGuard } from "@/src/actions/lock/lock";
import { consumeFile } from "@/src/actions/media/temporary-files";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { addFileBlock } from "@/src/actions/notebook/files";
import { addTextBlock } from "@/src/actions/notebook/notebook";
import { appPresence } from "@/src/device/app-state";
import { biometrics } from "@/src/device/biometrics";
import { mediaDevices } from "@/src/device/media";
import type { Library } from "@/src/stores/library";
import { announced, enterPin, eventually, launch, seen, tap } from "../support/app";
import { cachedFiles, openPhoneNotebook } from "../support/notebook";
import { controlAppState, holdTimers } from "../support/presence";
import { leaveInCache, sampleFile } from "../support/sample-media";

let become: ReturnType<typeof controlAppState>;
/** A second connection to the app's library. */
let library: Library;
let entryId: string;

const stored = () => getBlocks(library, entryId);
const moveTo = (state: "active" | "background") => act(async () => become(state));
const openPage = () => launch(`/notebook/${entryId}`);

function addFile(name: string, mimeType: string, sample: object) {
	return consumeFile(mediaDevices.scratch, sampleFile(name, mimeType, sample), (file) =>
		addFileBlock(library, mediaDevices, entryId, file),
	);
}

async function unlock() {
	await seen("Library locked");
	await enterPin("1111", "Unlock");
}

async function openLockedPage() {
	await createLockGuard(library, appPresence, biometrics).setPin("1111", null);
	await updateSettings(library, { lockTimeoutSec: 0 });
	openPage();
	await unlock();
}

async function choose(action: string, block: string) {
	const menus = await eventually(() =>
		screen.getAllByRole("button", { name: `Arrange ${block} block` }),
	);
	fireEvent(menus[0], "accessibilityAction", { nativeEvent: { actionName: action } });
}

beforeEach(async () => {
	become = controlAppState();
	become("active");
	disk.freeBytes = 2 ** 32;
	({ library, entryId } = await openPhoneNotebook());
});

afterEach(() => library.close());

test("a screen reader moves, deletes and restores a block", async () => {
	// Undo stays, however slow the machine is.
	holdTimers(3000);
	const date = jest.spyOn(Date, "now").mockReturnValue(Date.now());
	for (const text of ["One", "Two"]) await addTextBlock(library, entryId, text);
	const expectOrder = (texts: string[]) =>
		eventually(() => {
			const cards = screen.getAllByTestId("block-text");
			expect(cards).toHaveLength(texts.length);
			for (const [index, text] of texts.entries()) within(cards[index]).getByText(text);
		});
	openPage();
	await choose("Move down", "Text");
	await expectOrder(["Two", "One"]);
	await choose("Delete", "Text");
	await expectOrder(["One"]);
	await tap("Undo").finally(() => date.mockRestore());
	await expectOrder(["Two", "One"]);
	expect(await stored()).toMatchObject([{ text: "Two" }, { text: "One" }]);
});

test("a lock stops playback and removes the decrypted files of the page", async () => {
	await addFile("Idea.m4a", "audio/mp4", { seconds: 30 });
	await addFile("Map.png", "image/png", { width: 9, height: 9 });
	await addFile("Plan.pdf", "application/pdf", { pages: ["One", "Two"] });
	await openLockedPage();
	await eventually(async () => expect((await stored())[2].ocrText).not.toBeNull());
	expect(screen.getByLabelText("Position").props.accessibilityLabel).toBe("Position");
	await tap("Play");
	await eventually(() => expect([...audio.players]).toMatchObject([{ playing: true }]));
	await tap("Open page 2");
	await seen("Page 2 of 2");
	await eventually(() => expect(screen.UNSAFE_getByType("Pdf").props.page).toBe(2));

	await moveTo("background");
	await eventually(() => expect([...audio.players, ...cachedFiles()]).toEqual([]));
	await moveTo("active");
	await unlock();
	await eventually(() => expect(cachedFiles()).toHaveLength(2));
	expect(audio.players.size).toBe(0);
});

test("a link cannot make a notebook whose id is a path", async () => {
	launch("/notebook/..%2Fdatabase?new=1");
	expect(await seen("This notebook no longer exists")).toBeVisible();
});

test("a recording that could not be saved is not left behind without a question", async () => {
	launch("/");
	await tap("New notebook");
	await tap("Add block");
	await tap("Voice", "menuitem");
	await seen(/^Recording/);
	disk.freeBytes = 0;
	await tap("Stop recording");
	await seen(/Not enough storage/);
	expect(screen.queryByRole("button", { name: "Add block" })).toBeNull();
	await tap("Back");
	await tap("Keep editing");
	disk.freeBytes = 2 ** 32;
	await tap("Try again");
	expect(await seen("0:00 / 0:03")).toBeVisible();
});

test("a running recording and typing that could not be saved outlive a lock", async () => {
	holdTimers(3000);
	await addTextBlock(library, entryId, "Old");
	await openLockedPage();
	await tap("Add block");
	await tap("Voice", "menuitem");
	await seen(/^Recording/);
	await choose("Edit", "Text");
	disk.freeBytes = 0;
	fireEvent.changeText(screen.getByDisplayValue("Old"), "New");
	await moveTo("background");
	await moveTo("active");
	await unlock();

	await seen(/Not enough storage/);
	expect(screen.getByDisplayValue("New")).toBeTruthy();
	disk.freeBytes = 2 ** 32;
	await tap("Save again");
	await tap("Stop recording");
	await seen("0:00 / 0:03");
	expect(await stored()).toMatchObject([{ text: "New" }, { type: "voice" }]);
});

test("a recording that the closing app cut short before any sound is removed with a notice", async () => {
	await updateSettings(library, { recordingEntryId: entryId });
	leaveInCache("ExpoAudio", "aac", Buffer.alloc(0));
	openPage();
	await announced(/A recording was cut short/);
	expect(cachedFiles()).toEqual([]);
});
