import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { act, screen } from "@testing-library/react-native";
import { documentPicker } from "expo-document-picker";
import { disk } from "expo-file-system";
import { SecurityLevel, sensor } from "expo-local-authentication";
import { switcher } from "expo-screen-capture";
import { keychain } from "expo-secure-store";
import { sheet } from "expo-sharing";
import { engine } from "expo-speech";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { createEntry } from "@/src/actions/entries/entries";
import { getSettings } from "@/src/actions/library/settings";
import { storage } from "@/src/device/storage";
import { enterPin, eventually, fill, launch, seen, settle, tap } from "../support/app";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";
import { leaveInCache } from "../support/sample-media";

const realTimeout = setTimeout;

/** Works on the app's library through a second connection. */
async function stored(work) {
	const library = await openTestLibrary(storage);
	return work(library).finally(library.close);
}

async function setPin(pin: string) {
	await tap(/^App lock/, "switch");
	await enterPin(pin, "Continue");
	await enterPin(pin, "Continue");
	await seen("Change PIN");
}

beforeEach(() => {
	freshPhoneStorage();
	engine.reset();
});
afterEach(async () => {
	globalThis.setTimeout = realTimeout;
	await settle();
});

test("the lock is set with a PIN typed twice, and its choices are kept", async () => {
	sensor.level = SecurityLevel.BIOMETRIC_STRONG;
	launch("/settings");
	await tap(/^App lock/, "switch");
	await enterPin("1234", "Continue");
	await enterPin("1243", "Continue");
	await seen(/^The two PINs differ/);
	await tap("Close");
	expect((await stored(getSettings)).lockEnabled).toBe(false);

	await setPin("1234");
	await tap(/^Face or fingerprint/, "switch");
	await tap("5 min", "radio");
	await settle();
	expect(await stored(getSettings)).toMatchObject({ biometricEnabled: true, lockTimeoutSec: 300 });
	expect(switcher.blur).toBe(1);

	await tap(/^App lock/, "switch");
	await enterPin("1234", "Continue");
	await eventually(() => screen.getByRole("switch", { name: /^App lock/, checked: false }));
	expect(await stored(getSettings)).toMatchObject({ lockEnabled: false });
	// The app switcher stays covered without the lock.
	expect(switcher.blur).toBe(1);
});

test("the chosen voice and speed read an entry aloud, until the owner leaves it", async () => {
	engine.install(["com.apple.voice.Ava", "en-US"], ["com.apple.voice.Tom", "en-US"]);
	const bodyMd = "First thing. Second thing.";
	await stored((library) => createEntry(library, { kind: "answer", title: "Things", bodyMd }));
	launch("/settings");
	await tap("Read slower");
	await tap(/^Voice/);
	await tap(/^Tom/, "radio");
	await tap("Back");
	await tap(/^Things/);
	await tap("Listen");
	await eventually(() => expect(engine.queue).toHaveLength(1));
	expect(engine.asked).toMatchObject([{ voice: "com.apple.voice.Tom", rate: 0.75 }]);

	await tap("Next sentence");
	await act(async () => engine.begin());
	await eventually(() => expect(screen.getByTestId("match")).toHaveTextContent("Second thing."));
	await tap("Back");
	await eventually(() => expect(engine.queue).toEqual([]));
});

test("an export gives an equal library under another key, after that key was lost too", async () => {
	const folder = mkdtempSync(join(tmpdir(), "archive-"));
	const path = join(folder, "Library.pdlarchive");
	await stored(fillWithSamples);
	const original = await stored(contentsOf);
	// The shared file's own deletion, minutes later, must not keep Jest running.
	globalThis.setTimeout = (...call) => realTimeout(...call).unref();
	launch("/settings");
	await tap(/^Export library/);
	await fill("Passphrase", "quiet herons");
	await fill("Repeat passphrase", "quiet herons");
	await tap("Export");
	await tap("Save or share");
	await eventually(() => expect(sheet.files).toHaveLength(1));
	// The first sheet was closed without saving.
	await tap("Save or share");
	await eventually(() => expect(sheet.files).toHaveLength(2));
	await tap("Done");
	copyFileSync(sheet.files[1].path, path);
	documentPicker.chosen = { name: "Library.pdlarchive", path };

	for (const [loseKey, start] of [
		[freshPhoneStorage, "Import archive"],
		[() => keychain.reset(), "Import a backup"],
	]) {
		screen.unmount();
		await settle();
		loseKey();
		launch("/settings");
		await tap(start);
		await fill("Passphrase", "loud geese");
		await tap("Import");
		await seen(/passphrase.*(not|wrong)|(not|wrong).*passphrase/i);
		await fill("Passphrase", "quiet herons");
		await tap("Import");
		await seen("Storage used");
		expect(await stored(contentsOf)).toEqual(original);
		await eventually(() => expect(disk.paths().join()).not.toContain("DocumentPicker"));
	}
	rmSync(folder, { recursive: true });
});

test("Delete all data leaves none of the old database, media, temporary files or key", async () => {
	await stored(fillWithSamples);
	const oldKey = [...keychain.items.values()];
	launch("/settings");
	await setPin("1234");
	leaveInCache("Audio", "m4a", { text: "heron" });
	await tap("Delete all data");
	await enterPin("1234", "Continue");
	await fill("Type DELETE to confirm", "delet");
	expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
	await fill("Type DELETE to confirm", "delete ");
	await tap("Delete");

	await seen("Nothing saved yet");
	expect(keychain.items.size).toBe(1);
	expect([...keychain.items.values()]).not.toEqual(oldKey);
	expect(disk.paths().filter((path) => !path.includes("/database/"))).toEqual([]);
	expect(await stored(contentsOf)).toEqual([]);
	expect((await stored(getSettings)).pinHash).toBeNull();
});
