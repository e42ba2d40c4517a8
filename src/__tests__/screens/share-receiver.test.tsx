import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { act, screen } from "@testing-library/react-native";
import { disk, Paths } from "expo-file-system";
import { systemLinks } from "expo-linking";
import { otherApp, ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { requireLibrary } from "@/scripts/require-library";
import { getEntry, listEntries } from "@/src/actions/entries/entries";
import { createLockGuard } from "@/src/actions/lock/lock";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { appPresence } from "@/src/device/app-state";
import { biometrics } from "@/src/device/biometrics";
import { scratch } from "@/src/device/scratch";
import { webPage } from "@/src/device/web-page";
import type { Library } from "@/src/stores/library";
import { announced, enterPin, eventually, launch, seen, settle, tap } from "../support/app";
import { freshPhoneStorage } from "../support/phone";
import { controlAppState } from "../support/presence";
import { responseOf, TIDE_PAGE } from "../support/web-page";

const PHOTO = { name: "Pond.jpg", mimeType: "image/jpeg", width: 40, height: 30, text: "heron" };
const PDF = { name: "Lease 100%.pdf", mimeType: "application/pdf", pages: ["heron"] };
const MEMO = { name: "Memo.m4a", mimeType: "audio/mp4", seconds: 4, text: "heron" };
const VIDEO = { name: "Trip.mp4", mimeType: "video/mp4", text: "heron" };

let become: (state: string) => void;
/** A second connection to the app's library, to see what was stored. */
let library: Library;

const titleField = (title: string) => eventually(() => screen.getByDisplayValue(title));
const entries = async () => (await listEntries(library)).items;
const plaintextCopies = () =>
	disk
		.paths()
		.filter((path) => !path.includes("Other apps") && readFileSync(path).includes("heron"));

async function running() {
	launch();
	await seen("Nothing saved yet");
}

async function moveThrough(...states: string[]) {
	for (const state of states) await act(async () => become(state));
}

async function share(send: () => void) {
	await moveThrough("background");
	await act(async () => send());
	await moveThrough("active");
}

describe.each(["ios", "android"])("on %s", (platform) => {
	beforeEach(async () => {
		jest.replaceProperty(Platform, "OS", platform);
		become = controlAppState();
		jest.spyOn(webPage, "get").mockRejectedValue(new TypeError("Network request failed"));
		jest.spyOn(webPage, "isOffline").mockResolvedValue(true);
		otherApp.reset();
		disk.freeBytes = 2 ** 32;
		library = await requireLibrary(freshPhoneStorage());
	});

	afterEach(async () => {
		await settle();
		screen.unmount();
		await library.close();
	});

	test("a link shared offline is a pending card, and Fetch again makes it an article", async () => {
		otherApp.shareText("https://example.org/tides");
		launch();
		await seen(/^Pending\..*offline/i);
		const [card] = await entries();
		expect(card).toMatchObject({ kind: "link", state: "pending" });

		webPage.get.mockImplementation(async (url) => responseOf(TIDE_PAGE, { url }));
		await tap("Fetch again");
		await seen(/A tide table lists the times/);
		expect(await getEntry(library, card.id)).toMatchObject({ kind: "article", state: "ready" });
	});

	test("a link in a sentence arrives whole, and an answer with links stays an answer", async () => {
		await running();
		await share(() => otherApp.shareText("Look: https://example.org/Ærø_(a,b)."));
		await seen(/^Pending/);
		expect(await entries()).toMatchObject([{ sourceUrl: "https://example.org/Ærø_(a,b)" }]);
		await share(() => otherApp.shareText("# Moss\nSee https://example.org/a\nIt is soft."));
		await titleField("Moss");
	});

	test("two shares that arrive together are each previewed once, in order", async () => {
		await running();
		await share(() => otherApp.shareText("# First"));
		await share(() => otherApp.shareText("# Second"));
		for (const title of ["First", "Second"]) {
			await titleField(title);
			await moveThrough("background", "active");
			await tap("Save");
		}
		await eventually(() => expect(screen.queryByText("Preview")).toBeNull());
		await moveThrough("background", "active");
		await settle();
		expect((await entries()).map(({ title }) => title)).toEqual(["Second", "First"]);
		expect([screen.queryByText("Preview"), otherApp.isStored()]).toEqual([null, false]);
	});

	test("shared text is not thrown away without a question", async () => {
		otherApp.shareText("# Moss");
		launch();
		await titleField("Moss");
		await tap("Back");
		await tap("Discard");
		await seen("Nothing saved yet");
		expect(await entries()).toEqual([]);
	});

	test("files wait behind the lock, through its prompt and a sweep, and become one notebook", async () => {
		await createLockGuard(library, appPresence, biometrics).setPin("1111", null);
		otherApp.shareFiles(PHOTO, PDF, MEMO);
		launch();
		await seen("Library locked");
		await moveThrough("inactive", "active");
		jest.useFakeTimers();
		await scratch.sweep();
		jest.advanceTimersByTime(60_000);
		jest.useRealTimers();
		expect([await entries(), plaintextCopies().length]).toEqual([[], 3]);

		await enterPin("1111", "Unlock");
		await announced("Saved 3 files");
		const [notebook, ...others] = await entries();
		const blocks = await getBlocks(library, notebook.id);
		expect([blocks.map(({ type }) => type), others]).toEqual([["image", "pdf", "voice"], []]);
	});

	test("files of one name all arrive, and their plaintext copies go", async () => {
		await running();
		const named = (seconds: number) => ({ ...MEMO, name: "Memo #1 (50%).m4a", seconds });
		await share(() => otherApp.shareFiles(named(1), named(2)));
		await announced("Saved 2 files");
		const blocks = await getBlocks(library, (await entries())[0].id);
		expect(blocks.map(({ durationMs }) => durationMs)).toEqual([1000, 2000]);
		expect(plaintextCopies()).toEqual([]);
	});

	test("an unsupported file is named while the others are saved", async () => {
		await running();
		await share(() => otherApp.shareFiles(VIDEO, MEMO, { ...VIDEO, name: "Walk.mp4" }));
		await seen("Saved 1 of 3 files");
		await seen(/^Only pictures, PDFs and audio/);
		await seen("Trip.mp4, Walk.mp4");
		expect(plaintextCopies()).toEqual([]);
	});

	test.each([
		["nothing in it is supported", VIDEO, 2 ** 32, /^Only pictures/],
		["the phone is full", MEMO, 1000, /^Not enough storage/],
	])("a share leaves no empty notebook when %s", async (_, file, freeBytes, reason) => {
		await running();
		disk.freeBytes = freeBytes;
		await share(() => otherApp.shareFiles(file));
		await seen(reason);
		await seen(file.name);
		expect([await entries(), plaintextCopies()]).toEqual([[], []]);
	});

	test("a text file opens in the preview", async () => {
		otherApp.shareFiles({ name: "Notes.md", mimeType: "text/markdown", text: "heron" });
		for (const path of disk.paths().filter((path) => readFileSync(path).includes("heron"))) {
			writeFileSync(path, "\ufeff# Héron\r\n", "utf16le");
		}
		launch();
		await titleField("Héron");
	});

	test("text that is sent with a file is kept too", async () => {
		await running();
		await share(() => otherApp.share("# Moss", MEMO));
		await titleField("Moss");
		expect([await entries(), plaintextCopies()]).toMatchObject([[{ title: "Memo" }], []]);
	});

	test("an empty or failed share says so", async () => {
		await running();
		await share(() => otherApp.shareText(null));
		await announced("The share was empty");
		await share(() => otherApp.fail());
		await announced(/^The share could not be read/);
	});

	if (platform === "android") {
		test("the owner's original is left where it is", async () => {
			otherApp.shareFiles(MEMO);
			launch();
			await announced("Saved 1 file");
			expect(await entries()).toMatchObject([{ title: "Memo" }]);
			expect(disk.paths().filter((path) => path.includes("Other apps"))).toHaveLength(1);
		});

		test("two shares in the same instant are both kept", async () => {
			await running();
			await share(() => {
				otherApp.shareFiles(MEMO);
				otherApp.shareText("# Second");
			});
			await titleField("Second");
			expect(await entries()).toMatchObject([{ title: "Memo" }]);
		});

		test("a file that is streamed arrives whole", async () => {
			await running();
			await share(() => otherApp.shareFiles({ ...MEMO, isStreamed: true }));
			await eventually(async () => {
				const blocks = await getBlocks(library, (await entries())[0].id);
				expect(blocks).toMatchObject([{ durationMs: 4000 }]);
			});
		});

		test("an address inside the app's own folders is refused by name", async () => {
			otherApp.shareAddress(`${Paths.document.uri}library/database/library.db`);
			launch();
			await seen("This file could not be read");
			await seen("a.txt");
		});

		test("a file that the other app withdrew is named", async () => {
			otherApp.shareFiles(MEMO);
			rmSync(join(disk.root, "Other apps"), { recursive: true });
			launch();
			await seen("This file could not be read");
			await seen("Memo.m4a");
		});
	} else {
		test("a malformed share link reaches neither the native module nor the router", async () => {
			await running();
			const asked = jest.spyOn(ShareIntentModule, "getShareIntent");
			await share(() => systemLinks.open("privatelibrary://dataUrl=x"));
			await settle();
			expect(asked).not.toHaveBeenCalled();
			await seen("Nothing saved yet");
		});
	}
});
