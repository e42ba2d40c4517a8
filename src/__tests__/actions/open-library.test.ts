import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { provider } from "expo-crypto";
import { disk } from "expo-file-system";
import { keychain, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";
import { build } from "expo-sqlite";
import { excludedFromBackup } from "react-native-blob-util";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { createEntry, getEntry, listEntries, renameEntry } from "@/src/actions/entries/entries";
import { eraseEverything, startFresh, storageUsed } from "@/src/actions/library/erase";
import { isBeyondRetry, openLibrary } from "@/src/actions/library/open";
import { getSettings, updateSettings } from "@/src/actions/library/settings";
import { addBlock } from "@/src/actions/notebook/blocks";
import { bytesSource } from "@/src/device/files/bytes";
import { storage } from "@/src/device/storage";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";

const DATABASE = join(disk.root, "Documents/library/database/library.db");
const everyFile = () => disk.paths().map((path) => [path, readFileSync(path, "base64")]);

async function closedLibrary(lastStatement = "SELECT 1") {
	const library = await openTestLibrary(storage);
	await fillWithSamples(library);
	const rows = await library.db.all(lastStatement);
	await library.close();
	return rows;
}

beforeEach(() => {
	freshPhoneStorage();
	build.hasCipher = true;
	provider.encryptPadding = 0;
});

test("the first run makes a 256-bit key for this device only, and stays out of iCloud", async () => {
	await closedLibrary();
	expect([...keychain.items.values()]).toEqual([expect.stringMatching(/^[\da-f]{64}$/)]);
	expect(keychain.lastOptions).toEqual({ keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
	const excluded = [join(disk.root, "Documents/library"), join(disk.root, "App Group")];
	expect([...excludedFromBackup]).toEqual(excluded);
	expect(disk.paths().filter((path) => !path.startsWith(excluded[0]))).toEqual([]);
});

test.each([
	["keystore-error", false, () => Object.assign(keychain, { unavailable: true })],
	["cipher-missing", false, () => Object.assign(build, { hasCipher: false })],
	["lost-key", true, () => keychain.items.clear()],
	["wrong-key", true, () => storage.keyStore.write(new Uint8Array(32))],
	["damaged", true, () => writeFileSync(DATABASE, "")],
	["newer-format", false, () => closedLibrary("PRAGMA user_version = 99")],
])("%s leaves every file and the key as they were", async (status, beyondRetry, cause) => {
	await closedLibrary();
	await cause();
	const before = [everyFile(), [...keychain.items]];
	expect((await openLibrary(storage)).status).toBe(status);
	expect([everyFile(), [...keychain.items]]).toEqual(before);
	expect(isBeyondRetry(status)).toBe(beyondRetry);
});

test.each([
	["emptied", () => writeFileSync(DATABASE, "")],
	["deleted", () => rmSync(DATABASE)],
])("a database that was %s does not pass for a new library, and keeps its log", async (_, harm) => {
	const library = await openTestLibrary(storage);
	await createEntry(library, { kind: "answer", title: "Only text" });
	const log = readFileSync(`${DATABASE}-wal`);
	await library.close();
	harm();
	expect((await openLibrary(storage)).status).toBe("damaged");
	writeFileSync(`${DATABASE}-wal`, log);
	const before = everyFile();
	expect((await openLibrary(storage)).status).toBe("damaged");
	expect(everyFile()).toEqual(before);
});

async function damageTable(name) {
	const [{ rootpage }] = await closedLibrary(
		`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`,
	);
	const bytes = readFileSync(DATABASE);
	bytes[rootpage * 4096 - 100] ^= 1;
	writeFileSync(DATABASE, bytes);
}

test("damaged settings lead to the screen that offers an import", async () => {
	await damageTable("settings");
	expect((await openLibrary(storage)).status).toBe("damaged");
});

test("no library is made under a key that the keystore did not keep, or without a cipher", async () => {
	keychain.dropsWrites = true;
	expect((await openLibrary(storage)).status).toBe("keystore-error");
	expect(disk.paths()).toEqual([]);
	keychain.reset();
	build.hasCipher = false;
	expect((await openLibrary(storage)).status).toBe("cipher-missing");
	expect(everyFile().filter(([, content]) => content)).toEqual([]);
});

test("one damaged page leaves the rest readable and writable", async () => {
	await damageTable("blocks");
	const library = await openTestLibrary(storage);
	await expect(contentsOf(library)).rejects.toThrow("damaged");
	expect((await listEntries(library)).items).toHaveLength(4);
	await updateSettings(library, { ttsRate: 2 });
	expect((await getSettings(library)).ttsRate).toBe(2);
	await library.close();
});

test("whichever page is damaged, a long text is read whole or refused, and never saved back wrong", async () => {
	const bodyMd = Array.from({ length: 2800 }, (_, index) => `word${index} `).join("");
	const first = await openTestLibrary(storage);
	const id = await createEntry(first, { kind: "answer", title: "Long", bodyMd });
	await first.close();
	const sound = readFileSync(DATABASE);
	const outcomes = new Set();
	for (let at = 100; at < sound.length; at += 4096) {
		writeFileSync(
			DATABASE,
			sound.map((byte, index) => (index === at ? byte ^ 1 : byte)),
		);
		const { library } = await openLibrary(storage);
		if (!library) continue;
		for (const title of ["Renamed", "Again"]) {
			const isWhole = getEntry(library, id).then((entry) => entry.bodyMd === bodyMd);
			outcomes.add(await isWhole.catch(({ message }) => message));
			await renameEntry(library, id, title).catch(() => {});
		}
		await library.close();
	}
	expect(outcomes).toEqual(
		new Set([true, "This part of the library is damaged and cannot be read."]),
	);
});

test("a file that the phone's cipher would garble is not saved", async () => {
	const library = await openTestLibrary(storage);
	const id = await createEntry(library, { kind: "notebook", title: "Notes" });
	provider.encryptPadding = 16;
	const media = { source: bytesSource(Uint8Array.of(1)), extension: "jpg" };
	await expect(addBlock(library, id, { type: "image" }, media)).rejects.toThrow();
	expect((await storageUsed(library)).media).toBe(0);
	await library.close();
});

test("starting fresh never sets aside a library that opens", async () => {
	await closedLibrary();
	const before = disk.paths();
	await expect(startFresh(storage)).rejects.toThrow("has changed");
	expect(disk.paths()).toEqual(before);
});

test("a keystore that refuses to delete the key leaves the library closed and whole", async () => {
	const library = await openTestLibrary(storage);
	await fillWithSamples(library);
	const keyStore = { ...storage.keyStore, remove: () => Promise.reject(new Error("Locked")) };
	await expect(eraseEverything(library, { ...storage, keyStore })).rejects.toThrow();
	await expect(listEntries(library)).rejects.toThrow("closed");
	const reopened = await openTestLibrary(storage);
	expect(await contentsOf(reopened).finally(reopened.close)).toHaveLength(4);
});

test("deleting all data leaves no key and no file, spared or not", async () => {
	const library = await openTestLibrary(storage);
	await fillWithSamples(library, 3000);
	expect((await storageUsed(library)).media).toBe(2000 + 3000 + 1000 + 3 * 28);
	storage.scratch.spare(await storage.scratch.write("shared.txt", "", async () => {}));
	writeFileSync(join(disk.root, "App Group/received.pdf"), "x");
	await eraseEverything(library, storage);
	expect([disk.paths(), keychain.items.size]).toEqual([[], 0]);
});
