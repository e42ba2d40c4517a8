import { button } from "./support/library";
import { openAnswer } from "./support/reader";
import { expect, test } from "./support/test";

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
