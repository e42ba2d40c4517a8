import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";
import { requireLibrary } from "@/scripts/require-library";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { STORAGE_CONTRACT } from "@/src/__tests__/support/storage-contract";
import { exportArchive } from "@/src/actions/archive-export";
import { importArchive } from "@/src/actions/archive-import";
import { readAll } from "@/src/device/files/bytes";
import { nodeStorage } from "@/src/device/storage/node";
import { expect, test } from "./support/test";

const [bundle] = buildSync({
	stdin: {
		contents: `
			export { STORAGE_CONTRACT } from "@/src/__tests__/support/storage-contract";
			export { openLibrary } from "@/src/actions/open-library";
			export { exportArchive } from "@/src/actions/archive-export";
			export { importArchive } from "@/src/actions/archive-import";
			export { contentsOf } from "@/scripts/sample-library";
			export { readAll } from "@/src/device/files/bytes";
			export { storage } from "@/src/device/storage";`,
		resolveDir: ".",
	},
	bundle: true,
	write: false,
	globalName: "devices",
	resolveExtensions: [".web.ts", ".ts", ".js"],
}).outputFiles;

/** The browser's devices on the app's origin, without the app. */
async function loadDevices(page: Page) {
	await page.route("/devices", (route) => route.fulfill({ contentType: "text/html", body: "" }));
	await page.goto("/devices");
	await page.addScriptTag({ content: bundle.text });
}

for (const [name, { expected }] of Object.entries(STORAGE_CONTRACT)) {
	test(name, async ({ page }) => {
		await loadDevices(page);
		const seen = page.evaluate((key) => devices.STORAGE_CONTRACT[key].run(devices.storage), name);
		expect(await seen).toEqual(expected);
	});
}

test("a second tab is refused until the first has closed, and nothing is lost", async ({
	page,
}) => {
	const ask = (tab: Page, sql: string) =>
		tab.evaluate(async (statement) => {
			const { status, library } = await devices.openLibrary(devices.storage);
			return library?.db.all(statement) ?? status;
		}, sql);
	const second = await page.context().newPage();
	await loadDevices(page);
	await loadDevices(second);
	await ask(page, "CREATE TABLE t AS SELECT 'kept' AS word");
	expect(await ask(second, "SELECT * FROM t")).toBe("in-use");
	await page.close();
	for (let reloads = 0; reloads < 3; reloads++) {
		expect(await ask(second, "SELECT * FROM t")).toEqual([{ word: "kept" }]);
		await loadDevices(second);
	}
});

test("an archive goes from SQLCipher to the browser and back", async ({ page }) => {
	const storage = nodeStorage();
	const [first, last] = [await requireLibrary(storage), await requireLibrary(nodeStorage())];
	await fillWithSamples(first);
	const sent = await readAll(storage.scratch.read(await exportArchive(first, storage, "there")));

	await loadDevices(page);
	const seen = await page.evaluate(async (bytes) => {
		const { storage } = devices;
		const { library } = await devices.openLibrary(storage);
		const file = await storage.scratch.write("a", "", (sink) => sink.write(bytes));
		const refusal = await devices.importArchive(library, storage, file, "wrong").catch(String);
		await devices.importArchive(library, storage, file, "there");
		const exported = await devices.exportArchive(library, storage, "back");
		const archive = await devices.readAll(storage.scratch.read(exported));
		await storage.scratch.clear();
		const folders = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
		return { refusal, archive, folders, contents: await devices.contentsOf(library) };
	}, sent);
	expect(seen.refusal).toContain("passphrase does not open");
	expect(seen.folders.sort()).toEqual(["database", "media"]);
	expect(seen.contents).toEqual(await contentsOf(first));

	const returned = await storage.scratch.write("a", "", (sink) => sink.write(seen.archive));
	await importArchive(last, storage, returned, "back");
	expect(await contentsOf(last)).toEqual(seen.contents);
});
