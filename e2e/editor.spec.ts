import { TIDE_PAGE } from "@/src/__tests__/support/web-page";
import { button, openApp, pasteLink, row, setClipboard } from "./support/library";
import { openAnswer } from "./support/reader";
import { test } from "./support/site";
import { expect } from "./support/test";

const ORIGINAL = "# Draft\n\nFirst words.";

async function edit(page, markdown) {
	const text = await openAnswer(page, ORIGINAL);
	await button(page, "Edit").click();
	const field = page.getByRole("textbox", { name: "Markdown" });
	await expect(field).toHaveValue(ORIGINAL);
	await field.fill(markdown);
	return { text, field };
}

test("a saved edit shows in the reader and outlives a restart", async ({ page, browsers }) => {
	const { text } = await edit(page, "# Draft\n\nBetter **words**.");
	await button(page, "Save").click();
	await expect(text.getByText("Better words.")).toBeVisible();
	const restarted = await browsers.restart(page);
	await expect(restarted.getByTestId("entry-row")).toContainText("Better words.");
});

test("Cancel and the system's Back both ask before losing changes", async ({ page }) => {
	const { text, field } = await edit(page, "Unsaved");
	await button(page, "Cancel").click();
	await button(page, "Keep editing").click();
	await expect(field).toHaveValue("Unsaved");
	for (let again = 0; again < 2; again++) {
		await page.evaluate(() => history.back());
		await button(page, "Keep editing").click();
		await expect(field).toHaveValue("Unsaved");
		await expect(page).toHaveURL(/\/edit$/);
	}
	await page.evaluate(() => history.back());
	await button(page, "Discard").click();
	await expect(text.getByText("First words.")).toBeVisible();
});

test("Cancel leaves at once when nothing changed", async ({ page }) => {
	await edit(page, ORIGINAL);
	await button(page, "Cancel").click();
	await expect(button(page, "Edit")).toBeVisible();
});

test("a text past 2 MB is refused and stays in the editor", async ({ page }) => {
	const long = "字".repeat(700_000);
	const { field } = await edit(page, long);
	await button(page, "Save").click();
	await expect(page.getByRole("alert")).toContainText("An entry holds up to 2 MB");
	expect(await field.evaluate((input) => input.value.length)).toBe(long.length);
});

test("an edit outlives the browser being closed, until it is discarded", async ({
	page,
	browsers,
}) => {
	await edit(page, "Half a thought");
	await page.waitForTimeout(1500);
	const again = await browsers.restart(page);
	await button(again, "Continue").click();
	await expect(again.getByRole("textbox", { name: "Markdown" })).toHaveValue("Half a thought");
	await button(again, "Cancel").click();
	await button(again, "Discard").click();
	await row(again, "Draft").click();
	await button(again, "Edit").click();
	await expect(again.getByRole("textbox", { name: "Markdown" })).toHaveValue(ORIGINAL);
});

test("a preview with a typed title opens again after a restart, until it is saved", async ({
	page,
	browsers,
}) => {
	await openApp(page);
	await setClipboard(page, ORIGINAL);
	await button(page, "Paste").click();
	await page.getByRole("textbox", { name: "Title" }).fill("Mine");
	await page.waitForTimeout(1500);
	const again = await browsers.restart(page);
	await expect(again.getByRole("textbox", { name: "Title" })).toHaveValue("Mine");
	await button(again, "Save").click();
	await expect(row(again, "Mine")).toContainText("First words.");
	await again.waitForTimeout(500);
	const last = await browsers.restart(again);
	await row(last, "Mine").click();
	await expect(button(last, "Copy all")).toBeVisible();
});

test("a link card can be edited before its page has been fetched", async ({ page, site }) => {
	await openApp(page);
	await page.context().setOffline(true);
	await pasteLink(page, site.publish("/tides", TIDE_PAGE));
	await expect(page.getByText("Pending. You were offline.")).toBeVisible();
	await page.context().setOffline(false);
	await button(page, "Edit").click();
	await page.getByRole("textbox", { name: "Markdown" }).fill("My own note");
	await button(page, "Save").click();
	await button(page, "Fetch again").click();
	await expect(page.getByTestId("markdown")).toContainText(/My own note.*A tide table lists/);
});

test("Paste the text keeps the notes and the title that the owner gave a card", async ({
	page,
	site,
}) => {
	await openApp(page);
	await pasteLink(
		page,
		site.publish("/chat", "<title>Chat</title><p>Please enable JavaScript.</p>"),
	);
	await expect(button(page, "Paste the text")).toBeVisible();
	await button(page, "Edit").click();
	await page.getByRole("textbox", { name: "Markdown" }).fill("My own note");
	await button(page, "Save").click();
	await button(page, "Back").click();
	await button(page, "Show actions for Chat").click();
	await page.getByRole("menuitem", { name: "Rename" }).click();
	await page.getByRole("textbox", { name: "Title" }).fill("Mine");
	await page.keyboard.press("Enter");
	await row(page, "Mine").click();
	await setClipboard(page, ORIGINAL);
	await button(page, "Paste the text").click();
	await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Mine");
	await button(page, "Save").click();
	await button(page, "Back").click();
	await expect(row(page, "Mine")).toContainText(/My own note.*First words/);
});

test("saving an emptied editor asks first", async ({ page }) => {
	const { text, field } = await edit(page, " ");
	await button(page, "Save").click();
	await button(page, "Keep editing").click();
	await expect(field).toBeVisible();
	await button(page, "Save").click();
	await button(page, "Erase").click();
	await expect(button(page, "Edit")).toBeVisible();
	await expect(text.getByText("First words.")).toHaveCount(0);
});

test("the notice of an unsaved edit goes once that edit is open again", async ({ page }) => {
	const { field } = await edit(page, "# Draft\n\nHalf a thought");
	await page.waitForTimeout(2000);
	page.on("dialog", (dialog) => dialog.accept());
	await openApp(page);
	const notice = page.getByText("An edit was not saved");
	await expect(notice).toBeVisible();
	await row(page, "Draft").click();
	await button(page, "Edit").click();
	await expect(field).toHaveValue(/Half a thought/);
	await button(page, "Save").click();
	expect(await notice.count()).toBe(0);
});

test("a switch to dark mode keeps the edit, and the next key adds to it", async ({ page }) => {
	const { field } = await edit(page, "Second words");
	await page.emulateMedia({ colorScheme: "dark" });
	await expect(field).toHaveCSS("color", "rgb(255, 255, 255)");
	await field.press("!");
	await expect(field).toHaveValue("Second words!");
});
