import "@shopify/flash-list/jestSetup";
import { cpSync, rmSync } from "node:fs";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { audio } from "expo-audio";
import { pasteboard } from "expo-clipboard";
import { documentPicker } from "expo-document-picker";
import { disk } from "expo-file-system";
import { switcher } from "expo-screen-capture";
import { engine } from "expo-speech";
import { Platform, Share } from "react-native";
import { listDrafts } from "@/src/actions/entries/drafts";
import { createEntry, listEntries } from "@/src/actions/entries/entries";
import { updateSettings } from "@/src/actions/library/settings";
import { createLockGuard } from "@/src/actions/lock/lock";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { appPresence } from "@/src/device/app-state";
import { biometrics } from "@/src/device/biometrics";
import { deviceExtras } from "@/src/device/device-extras";
import type { Library } from "@/src/stores/library";
import { announced, enterPin, eventually, fill, launch, seen, settle, tap } from "../support/app";
import { temporaryFolder } from "../support/folders";
import { cachedFiles, openPhoneNotebook } from "../support/notebook";
import { controlAppState, holdTimers } from "../support/presence";

const BODY = "A heron nests here.";
const PIN = "2580";

let become: ReturnType<typeof controlAppState>;
/** A second connection to the app's library, until a kill. */
let library: Library;
let notebookId: string;
let answerId: string;
let uptimeMs: number;

const moveTo = (state: "active" | "background") => act(async () => become(state));
const hostViews = (name: RegExp) =>
	screen.UNSAFE_root.findAll(({ type }) => typeof type === "string" && name.test(type));

/** The disk stays as it is at this moment: nothing that the app writes while closing counts. */
async function kill() {
	const snapshot = temporaryFolder();
	cpSync(disk.root, snapshot, { recursive: true });
	screen.unmount();
	await eventually(() => expect(audio.recorder).toBeNull());
	await settle();
	rmSync(disk.root, { recursive: true });
	cpSync(snapshot, disk.root, { recursive: true });
}

async function startRecording() {
	launch(`/notebook/${notebookId}`);
	await tap("Add block");
	await tap("Voice", "menuitem");
	await seen(/^Recording/);
}

describe.each(["ios", "android"])("on %s", (platform) => {
	beforeEach(async () => {
		jest.replaceProperty(Platform, "OS", platform);
		uptimeMs = 1_000_000;
		jest.spyOn(deviceExtras(), "sinceBoot").mockImplementation(() => uptimeMs);
		become = controlAppState();
		become("active");
		engine.reset();
		Object.assign(pasteboard, { held: {}, denied: false });
		({ library, entryId: notebookId } = await openPhoneNotebook());
		answerId = await createEntry(library, { kind: "answer", title: "Nest", bodyMd: BODY });
	});

	afterEach(async () => {
		holdTimers(Number.POSITIVE_INFINITY);
		await settle();
		screen.unmount();
		await library.close();
	});

	test("Paste tells an empty clipboard from a refused prompt, and then takes the HTML", async () => {
		launch();
		await tap("Paste");
		await announced("Clipboard is empty");
		pasteboard.held = {
			text: "Tides\nSpring\nNeap",
			html: "<h1>Tides</h1><ul><li>Spring<li>Neap</ul>",
		};
		if (platform === "ios") {
			pasteboard.denied = true;
			await tap("Paste");
			await announced(/^Pasting was not allowed/);
			pasteboard.denied = false;
		}
		await tap("Paste");
		await tap("Save");
		await tap(/^Tides/);
		await tap("Copy all");
		await eventually(() => expect(pasteboard.held.text).toContain("# Tides\n\n- Spring\n- Neap"));
	});

	test("a long save ends after the app is left, while no timer runs", async () => {
		pasteboard.held = { text: `# Long\n\n${`${BODY}\n\n`.repeat(10_000)}` };
		launch();
		await tap("Paste");
		await eventually(() => screen.getByDisplayValue("Long"));
		holdTimers();
		await tap("Save");
		await moveTo("background");
		await eventually(async () => expect((await listEntries(library)).items[0].title).toBe("Long"));
	});

	test("an edit is kept on leaving, with no timer, and is back after a kill", async () => {
		launch(`/entry/${answerId}/edit`);
		await eventually(() => screen.getByDisplayValue(BODY));
		holdTimers();
		await fill("Markdown", "Half a thought");
		await moveTo("background");
		await eventually(async () => expect(await listDrafts(library)).toHaveLength(1));
		holdTimers(Number.POSITIVE_INFINITY);
		await kill();
		become("active");
		launch(`/entry/${answerId}/edit`);
		await eventually(() => screen.getByDisplayValue("Half a thought"));
	});

	test("a recording that a kill cuts off is in its notebook at the next launch", async () => {
		await startRecording();
		await kill();
		launch(`/notebook/${notebookId}`);
		await announced("An interrupted recording was saved to its notebook");
		await seen("0:00 / 0:03");
		expect(cachedFiles()).toEqual([]);
	});

	test("without the lock, a playing memo stops on leaving and waits where it was", async () => {
		await startRecording();
		await tap("Stop recording");
		await tap("Play");
		await eventually(() => expect([...audio.players]).toMatchObject([{ playing: true }]));
		act(() => [...audio.players][0].report({ currentTime: 2 }));
		await moveTo("background");
		// expo-audio starts every player that it paused once the app returns.
		expect([...audio.players, ...cachedFiles()]).toEqual([]);
		await moveTo("active");
		await tap("Play");
		await eventually(() =>
			expect([...audio.players]).toMatchObject([{ playing: true, currentTime: 2 }]),
		);
	});

	test("a PDF with a password is refused, and another is on disk before its row is", async () => {
		const synced: [string, number][] = [];
		const sync = jest.spyOn(deviceExtras(), "syncToDisk").mockImplementation(async (uri) => {
			synced.push([uri.split("/Documents/")[1], (await getBlocks(library, notebookId)).length]);
		});
		launch(`/notebook/${notebookId}`);
		documentPicker.chosen = { name: "Lease.pdf", pages: ["Rent"], password: "secret" };
		await tap("Add block");
		await tap("PDF", "menuitem");
		await seen(/password/i);
		await tap("Dismiss");
		documentPicker.chosen = { name: "Lease.pdf", pages: ["Rent"] };
		await tap("Add block");
		await tap("PDF", "menuitem");
		await eventually(() => screen.getByRole("button", { name: "Open page 1" }));
		sync.mockRestore();
		expect(synced.slice(0, 4)).toEqual([
			[expect.stringMatching(/\.part$/), 0],
			[`library/media/${notebookId}/`, 0],
			["library/media/", 0],
			["library/", 0],
		]);
	});

	test("the chosen timeout applies to a stay in the share sheet", async () => {
		await createLockGuard(library, appPresence, biometrics).setPin(PIN, null);
		await updateSettings(library, { lockTimeoutSec: 0 });
		// Android answers at once, and iOS when the sheet closes.
		let closeSheet = () => {};
		const closed = new Promise((resolve) => (closeSheet = resolve));
		const sheet = jest
			.spyOn(Share, "share")
			.mockReturnValue(platform === "ios" ? closed : Promise.resolve({}));
		launch(`/entry/${answerId}`);
		await enterPin(PIN, "Unlock");
		await tap("Share");
		await eventually(() =>
			expect(sheet).toHaveBeenCalledWith({ message: expect.stringContaining(BODY) }),
		);
		await moveTo("background");
		await moveTo("active");
		expect(screen.getByText("Library locked")).toBeVisible();
		closeSheet();
		sheet.mockRestore();
	});

	test("a long press on a paragraph opens only the app's menu, where its words can be selected", async () => {
		launch(`/entry/${answerId}`);
		const paragraph = await seen(BODY);
		const selectable = () =>
			screen
				.getAllByText(BODY, { includeHiddenElements: true })
				.flatMap(({ props }) => props.selectable ?? []);
		expect(selectable()).toEqual([false]);
		fireEvent(paragraph, "longPress");
		await seen("Share paragraph");
		expect(selectable()).toEqual([false, true]);
		await tap("Copy paragraph", "menuitem");
		await announced("Copied paragraph");
		expect(Object.values(pasteboard.held)).toContain(BODY);
	});

	test("the wait after wrong PINs passes while the app is closed", async () => {
		await createLockGuard(library, appPresence, biometrics).setPin(PIN, null);
		launch();
		for (let tries = 0; tries < 5; tries++) await enterPin("1111", "Unlock");
		await seen("Try again in 0:30");
		await kill();
		uptimeMs += 12_000;
		launch();
		await seen("Try again in 0:18");
		await kill();
		uptimeMs += 28_000;
		launch();
		await enterPin(PIN, "Unlock");
		await seen("Nest");
	});

	test("without the lock, screenshots are allowed and iOS still covers the app switcher", async () => {
		switcher.blur = 0;
		launch();
		await seen("Nest");
		expect(switcher).toEqual({ blur: platform === "ios" ? 1 : 0, secure: false });
	});

	test("Listen sends no text to a phone whose only voice needs the network", async () => {
		engine.install(["en-us-x-sfg-network", "en-US"]);
		launch(`/entry/${answerId}`);
		await tap("Listen");
		await announced(/^No text-to-speech voice/);
		expect(engine.asked).toEqual([]);
	});

	test("only a swipe from the edge goes back, and a field is handed its latest text", async () => {
		launch(`/entry/${answerId}/edit`);
		await fill("Markdown", "Half a thought");
		// The native field returns to this text whenever its colour or size changes.
		const { value, defaultValue } = screen.getByLabelText("Markdown").props;
		expect(value ?? defaultValue).toBe("Half a thought");
		const swipes = hostViews(/^RNSScreen$/).map(({ props }) =>
			String(props.fullScreenSwipeEnabled),
		);
		expect(new Set(swipes)).toEqual(new Set(["false"]));
	});
});
