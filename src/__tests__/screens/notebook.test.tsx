import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { audio } from "expo-audio";
import { disk } from "expo-file-system";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { AppState } from "react-native";
import { getBlocks } from "@/src/actions/blocks";
import { createLockGuard } from "@/src/actions/lock";
import { addTextBlock } from "@/src/actions/notebook";
import { addFileBlock } from "@/src/actions/notebook-files";
import { updateSettings } from "@/src/actions/settings";
import { consumeFile } from "@/src/actions/temporary-files";
import { appPresence } from "@/src/device/app-state";
import { biometrics } from "@/src/device/biometrics";
import { mediaDevices } from "@/src/device/media";
import type { Library } from "@/src/stores/library";
import { cachedFiles, openPhoneNotebook, until } from "../support/notebook";
import { leaveInCache, sampleFile } from "../support/sample-media";

const PATIENCE = { timeout: 60_000 };
const stateListeners = new Set<(state: string) => void>();
/** A second connection to the app's library. */
let library: Library;
let entryId: string;

const eventually = (check: () => unknown) => waitFor(check, PATIENCE);
const control = (name: string, role = "button") => screen.findByRole(role, { name }, PATIENCE);
const tap = async (name: string, role?: string) => fireEvent.press(await control(name, role));
const stored = () => getBlocks(library, entryId);
const moveTo = (state: string) =>
	act(async () => {
		for (const listener of stateListeners) listener(state);
	});

function addFile(name: string, mimeType: string, sample: object) {
	return consumeFile(mediaDevices.scratch, sampleFile(name, mimeType, sample), (file) =>
		addFileBlock(library, mediaDevices, entryId, file),
	);
}

async function openPage() {
	render(<ExpoRoot context={getMockContext("./app")} location={`/notebook/${entryId}`} />);
}

async function unlock() {
	await screen.findByText("Library locked", {}, PATIENCE);
	for (const name of ["1", "1", "1", "1", "Unlock"]) await tap(name);
}

async function openLockedPage() {
	await createLockGuard(library, appPresence, biometrics).setPin("1111", null);
	await updateSettings(library, { lockTimeoutSec: 0 });
	await openPage();
	await unlock();
}

async function choose(action: string, block: string, place = 0) {
	const menus = await screen.findAllByRole("button", { name: `Arrange ${block} block` }, PATIENCE);
	fireEvent(menus[place], "accessibilityAction", { nativeEvent: { actionName: action } });
}

beforeEach(async () => {
	jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
		stateListeners.add(listener);
		return { remove: () => stateListeners.delete(listener) };
	});
	disk.freeBytes = 2 ** 32;
	({ library, entryId } = await openPhoneNotebook());
});

afterEach(() => library.close());

test("a screen reader moves, deletes and restores a block", async () => {
	for (const text of ["One", "Two"]) await addTextBlock(library, entryId, text);
	const expectOrder = (texts: string[]) =>
		eventually(() => {
			const cards = screen.getAllByTestId("block-text");
			expect(cards).toHaveLength(texts.length);
			for (const [index, text] of texts.entries()) within(cards[index]).getByText(text);
		});
	await openPage();
	await choose("Move down", "Text");
	await expectOrder(["Two", "One"]);
	await choose("Delete", "Text");
	await expectOrder(["One"]);
	await tap("Undo");
	await expectOrder(["Two", "One"]);
	expect(await stored()).toMatchObject([{ text: "Two" }, { text: "One" }]);
});

test("a lock stops playback and removes the decrypted files of the page", async () => {
	await addFile("Idea.m4a", "audio/mp4", { seconds: 30 });
	await addFile("Map.png", "image/png", { width: 9, height: 9 });
	await addFile("Plan.pdf", "application/pdf", { pages: ["One", "Two"] });
	await until(async () => (await stored())[1].ocrText !== null);
	await openLockedPage();
	await tap("Play");
	await eventually(() => expect([...audio.players]).toMatchObject([{ playing: true }]));
	await tap("Open page 2");
	await screen.findByText("Page 2 of 2", {}, PATIENCE);
	await eventually(() => expect(screen.UNSAFE_getByType("Pdf").props.page).toBe(2));

	await moveTo("background");
	await eventually(() => expect([...audio.players, ...cachedFiles()]).toEqual([]));
	await moveTo("active");
	await unlock();
	await eventually(() => expect(cachedFiles()).toHaveLength(2));
	expect(audio.players.size).toBe(0);
});

test("a running recording and typing that could not be saved outlive a lock", async () => {
	await addTextBlock(library, entryId, "Old");
	await openLockedPage();
	await tap("Add block");
	await tap("Voice", "menuitem");
	await control("Stop recording");
	await choose("Edit", "Text");
	disk.freeBytes = 0;
	fireEvent.changeText(screen.getByDisplayValue("Old"), "New");
	// A permission prompt that has only just been answered excuses a departure.
	await eventually(async () => {
		await moveTo("background");
		await moveTo("active");
		screen.getByText("Library locked");
	});
	await unlock();

	await screen.findByText(/Not enough storage/, {}, PATIENCE);
	expect(screen.getByDisplayValue("New")).toBeTruthy();
	disk.freeBytes = 2 ** 32;
	await tap("Save again");
	await tap("Stop recording");
	await control("Play");
	expect(await stored()).toMatchObject([{ text: "New" }, { type: "voice" }]);
});

test("a recording that the closing app cut short is removed with a notice", async () => {
	await updateSettings(library, { recordingEntryId: entryId });
	leaveInCache("ExpoAudio", "m4a", {});
	await openPage();
	await screen.findByText(/A recording was cut short/, {}, PATIENCE);
	expect(cachedFiles()).toEqual([]);
});
