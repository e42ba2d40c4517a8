import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";
import { STORAGE_CONTRACT } from "@/src/__tests__/support/storage-contract";
import { expect, test } from "./support/test";

const [bundle] = buildSync({
	stdin: {
		contents: `
			export { STORAGE_CONTRACT } from "@/src/__tests__/support/storage-contract";
			export { openLibrary } from "@/src/actions/open-library";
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
