import { readFileSync } from "node:fs";
import { button, openApp, readClipboard, row, saveAnswer, search } from "./support/library";
import { enterPin, setTabVisible, turnLockOn } from "./support/lock";
import { addPdf, addText, newNotebook, pdfOf } from "./support/notebook";
import { openAnswer } from "./support/reader";
import { expect, test } from "./support/test";

const PASSPHRASE = "seven quiet herons";
const field = (page, label) => page.getByLabel(label, { exact: true });
const action = (page, label) => page.getByRole("button", { name: label });

/** From Settings. */
async function exportLibrary(page) {
	await action(page, "Export library").click();
	await button(page, "Export").click();
	await expect(page.getByRole("alert")).toHaveText("Enter a passphrase");
	await field(page, "Passphrase").fill(PASSPHRASE);
	await expect(page.getByRole("alert")).toHaveText("The two passphrases differ");
	await field(page, "Repeat passphrase").fill(PASSPHRASE);
	await button(page, "Export").click();
	const downloading = page.waitForEvent("download");
	await button(page, "Save or share").click({ timeout: 60_000 });
	const download = await downloading;
	const buffer = readFileSync(await download.path());
	await expect(button(page, "Save or share")).toBeVisible();
	await button(page, "Done").click();
	return { name: download.suggestedFilename(), mimeType: "application/octet-stream", buffer };
}

async function chooseArchive(page, label, file) {
	const choosing = page.waitForEvent("filechooser");
	await action(page, label).click();
	await (await choosing).setFiles(file);
}

async function importWith(page, passphrase) {
	await field(page, "Passphrase").fill(passphrase);
	await button(page, "Import").click();
}

test("an export opens on another device, adds to its library and leaves its lock alone", async ({
	page,
	browsers,
}) => {
	await openApp(page);
	await saveAnswer(page, "# Quaternions\n\nThey rotate without gimbal lock.");
	await turnLockOn(page, "2580");
	const archive = await exportLibrary(page);
	expect(archive.buffer.includes("gimbal")).toBe(false);

	const other = await browsers.launch();
	await openApp(other);
	await saveAnswer(other, "# Already here");
	await button(other, "Settings").click();
	await chooseArchive(other, "Import archive", archive);
	await importWith(other, "eight loud geese");
	await expect(other.getByRole("alert")).toContainText(/passphrase/i);
	await importWith(other, PASSPHRASE);
	await expect(other.getByText("Imported 1 entry")).toBeVisible();
	await chooseArchive(other, "Import archive", archive);
	await importWith(other, PASSPHRASE);
	await expect(other.getByText("Nothing new in this archive")).toBeVisible();

	await openApp(other);
	await expect(other.getByTestId("entry-row")).toHaveCount(2);
	await search(other, "gimb");
	await expect(other.getByTestId("entry-row")).toHaveText([/Quaternions/]);
});

/** Holds up the next export or import at its first digest, until the returned function is called. */
async function stallJob(page) {
	await page.evaluate(() => {
		const { subtle } = crypto;
		const resumed = new Promise((resume) => addEventListener("resume-job", resume));
		subtle.digest = (...call) =>
			resumed.then(() => SubtleCrypto.prototype.digest.apply(subtle, call));
	});
	return () => page.evaluate(() => dispatchEvent(new Event("resume-job")));
}

async function startExport(page) {
	await action(page, "Export library").click();
	await field(page, "Passphrase").fill(PASSPHRASE);
	await field(page, "Repeat passphrase").fill(PASSPHRASE);
	await button(page, "Export").click();
}

test("only its buttons stop an export or discard its archive, which names what was damaged", async ({
	page,
}) => {
	async function strayFrom(shown) {
		await expect(shown).toBeVisible();
		await page.mouse.click(3, 3);
		await page.keyboard.press("Escape");
		await page.evaluate(() => history.back());
		await page.waitForTimeout(500);
		await expect(shown).toBeVisible();
	}
	await openApp(page);
	await newNotebook(page, "Harbour");
	await addText(page, "Tides");
	await addPdf(page, pdfOf(["One"]));
	await button(page, "Back").click();
	await button(page, "Settings").click();
	await page.evaluate(async () =>
		(await navigator.storage.getDirectory()).removeEntry("media", { recursive: true }),
	);

	let resume = await stallJob(page);
	await startExport(page);
	await button(page, "Cancel").click();
	await expect(page.getByRole("progressbar", { name: "Stopping" })).toBeVisible();
	await resume();
	await expect(page.getByRole("dialog")).toHaveCount(0);

	resume = await stallJob(page);
	await startExport(page);
	await strayFrom(page.getByRole("progressbar", { name: /^Sealing/ }));
	await resume();
	await strayFrom(page.getByText("Block 2: Report.pdf"));
	await button(page, "Discard").click();
	await button(page, "Back").click();
	await expect(row(page, "Harbour")).toBeVisible();
});

test("the lock shows a running import, and takes the PIN once that has ended", async ({ page }) => {
	await openApp(page);
	await turnLockOn(page, "2580");
	await page.getByRole("radio", { name: "Immediately" }).click();
	await chooseArchive(page, "Import archive", await exportLibrary(page));
	const resume = await stallJob(page);
	await importWith(page, PASSPHRASE);
	// The file picker that has only just closed excuses a departure.
	await expect(async () => {
		await setTabVisible(page, false);
		await setTabVisible(page, true);
		await expect(button(page, "Cancel the import")).toBeVisible({ timeout: 500 });
	}).toPass();
	await resume();
	await enterPin(page, "2580", "Unlock");
	await expect(page.getByText("Nothing new in this archive")).toBeVisible();
});

test("a library whose key is lost comes back from its archive", async ({ page }) => {
	await openApp(page);
	await saveAnswer(page, "# Quaternions\n\nThey rotate without gimbal lock.");
	await button(page, "Settings").click();
	const archive = await exportLibrary(page);
	await page.evaluate(
		() =>
			new Promise((done) =>
				indexedDB.deleteDatabase("library-keys").addEventListener("success", done),
			),
	);

	await page.goto("/");
	await expect(page.getByText("Library cannot be unlocked")).toBeVisible();
	await chooseArchive(page, "Import a backup", archive);
	await importWith(page, PASSPHRASE);
	await expect(row(page, "Quaternions")).toBeVisible();
});

test("Delete all data takes the PIN and a typed word, and leaves a new, empty library", async ({
	page,
	browsers,
}) => {
	await openApp(page);
	await saveAnswer(page, "# Quaternions");
	await turnLockOn(page, "2580");
	await action(page, "Delete all data").click();
	await enterPin(page, "1111", "Continue");
	await expect(page.getByRole("alert")).toContainText("Wrong PIN");
	await enterPin(page, "2580", "Continue");
	await expect(button(page, "Delete")).toBeDisabled();
	await field(page, "Type DELETE to confirm").fill("DELETE");
	await button(page, "Delete").click();
	await expect(page.getByText("All data deleted")).toBeVisible();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();

	const restarted = await browsers.restart(page);
	await expect(restarted.getByText("Nothing saved yet")).toBeVisible();
});

test("the installed fonts and libraries are listed with their licences", async ({ page }) => {
	await page.goto("/settings");
	await page.getByRole("button", { name: "Open-source licences" }).click();
	await page.getByRole("button", { name: /^@expo-google-fonts\/inter.*OFL-1.1/ }).click();
	await expect(page.getByRole("dialog")).toContainText("SIL OPEN FONT LICENSE");
});

test("diagnostics name a failure and none of its words", async ({ page }) => {
	await openAnswer(page, "# Swordfish");
	await button(page, "Tags").click();
	await page.getByRole("textbox", { name: "New tag" }).fill("swordfish".repeat(5));
	await button(page, "Add").click();
	await expect(page.getByRole("alert")).toBeVisible();
	await button(page, "Close").click();
	await button(page, "Back").click();
	await button(page, "Settings").click();
	await page.getByRole("button", { name: "Copy diagnostics" }).click();
	await expect.poll(() => readClipboard(page)).toMatch(/tags could not be saved.*\(OwnerError\)/);
	expect(await readClipboard(page)).not.toMatch(/swordfish/i);
});
