import { button, openApp, row, saveAnswer, search } from "./support/library";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => openApp(page));

async function chooseFromMenu(page, title: string, action: string) {
	await row(page, title).click({ delay: 700 });
	await page.getByRole("menuitem", { name: action, exact: true }).click();
}

test("a new library says so and offers Paste and New notebook", async ({ page }) => {
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
	await expect(button(page, "New notebook")).toBeVisible();
	await expect(page.getByRole("radio")).toHaveText([
		"All",
		"Answers",
		"Articles",
		"Notebooks",
		"PDFs",
		"Media",
	]);
});

test("a long press pins, renames and deletes", async ({ page }) => {
	const rows = page.getByTestId("entry-row");
	await saveAnswer(page, "# Older\n\nFirst words.");
	await saveAnswer(page, "# Newer\n\nSecond words.");
	await expect(rows).toHaveText([/Newer.*Second words\..*AI chat/, /Older/]);
	const topOf = async (title: string) => (await row(page, title).boundingBox()).y;

	await chooseFromMenu(page, "Older", "Pin");
	await expect.poll(async () => (await topOf("Older")) < (await topOf("Newer"))).toBe(true);

	await chooseFromMenu(page, "Newer", "Rename");
	await page.getByRole("textbox", { name: "Title" }).fill("Renamed");
	// A tap outside a dialog keeps what was typed.
	await page.mouse.click(4, 4);
	await button(page, "Save").click();
	await expect(row(page, "Renamed")).toBeVisible();

	await chooseFromMenu(page, "Renamed", "Delete");
	await button(page, "Cancel").click();
	await expect(rows).toHaveCount(2);
	await chooseFromMenu(page, "Renamed", "Delete");
	await button(page, "Delete").click();
	await expect(rows).toHaveText([/Older/]);
});

test("acceptance 8: a prefix finds the entry, marks the match and opens at it", async ({
	page,
}) => {
	const filler = Array.from({ length: 80 }, (_, index) => `Paragraph ${index} about rotations.`);
	await saveAnswer(page, ["# Rotations", ...filler, "Use a quaternion instead."].join("\n\n"));
	await saveAnswer(page, "# Bread\n\nFeed the starter.");
	await search(page, "quat");
	await expect(page.getByTestId("entry-row")).toHaveCount(1);
	await expect(row(page, "Rotations").getByTestId("match")).toHaveText(/^quat/);
	await row(page, "Rotations").click();
	await expect(
		page.getByText("Use a quaternion instead.").filter({ visible: true }),
	).toBeInViewport();
});

test("chips narrow the results, and an empty result says what to do", async ({ page }) => {
	await saveAnswer(page, "# Bread\n\nFeed the starter.");
	await search(page, 'zebra"(');
	await expect(page.getByText(`No matches for 'zebra"('`)).toBeVisible();
	await search(page, "start");
	await page.getByRole("radio", { name: "Articles" }).click();
	await expect(page.getByText("No matches for 'start'")).toBeVisible();
	await button(page, "Search everything").click();
	await expect(row(page, "Bread")).toBeVisible();
});

test("scrolling reaches every result, and Back returns to the same place", async ({ page }) => {
	for (let index = 1; index <= 34; index++)
		await saveAnswer(page, `# Note ${index}.\n\nAbout ferns.`);
	await search(page, "f");
	await expect(page.getByTestId("match").first()).toBeVisible();
	const rows = page.getByTestId("entry-row");
	const last = rows.last();
	const seen = new Set();
	await page.mouse.move(200, 400);
	await expect(async () => {
		for (const text of await rows.allTextContents()) seen.add(/Note \d+/.exec(text)[0]);
		await page.mouse.wheel(0, 1000);
		expect(seen.size).toBe(34);
		await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
	}).toPass();
	await last.hover();
	const place = await last.boundingBox();
	await last.click();
	await button(page, "Back").click();
	await expect(page.getByRole("searchbox")).toHaveValue("f");
	await expect.poll(() => last.boundingBox()).toEqual(place);
});

test("a new entry is in sight, however far the list was scrolled", async ({ page }) => {
	for (let index = 1; index <= 9; index++) await saveAnswer(page, `# Note ${index}.\n\nOf ferns.`);
	await expect(row(page, "Note 9.")).toBeInViewport();
	// The list draws its last rows a moment after the first.
	await expect(async () => {
		await row(page, "Note 1.").scrollIntoViewIfNeeded();
		await expect(row(page, "Note 9.")).not.toBeInViewport({ timeout: 1000 });
	}).toPass();
	await saveAnswer(page, "# Mosses");
	await expect(row(page, "Mosses")).toBeInViewport({ ratio: 1 });
});

test("a second tab says that the library is in use, and opens it once the first is closed", async ({
	page,
}) => {
	await saveAnswer(page, "# Bread\n\nFeed the starter.");
	const second = await page.context().newPage();
	await second.goto("/");
	await expect(second.getByText("open in another tab")).toBeVisible();
	await expect(button(second, "Start fresh")).toBeHidden();
	await page.close();
	await button(second, "Try again").click();
	await expect(row(second, "Bread")).toBeVisible();
});

test("a lost key fails closed until the owner confirms Start fresh", async ({ page, origin }) => {
	await saveAnswer(page, "# Bread\n\nFeed the starter.");
	await page.goto("about:blank");
	const devtools = await page.context().newCDPSession(page);
	await devtools.send("Storage.clearDataForOrigin", { origin, storageTypes: "indexeddb" });
	await page.goto("/");
	await expect(page.getByText("Library cannot be unlocked")).toBeVisible();
	await button(page, "Try again").click();
	await button(page, "Start fresh").click();
	await page.getByRole("dialog").getByRole("button", { name: "Start fresh" }).click();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("a row's time becomes its day on coming back the next morning", async ({ page }) => {
	await page.clock.setFixedTime(new Date(2027, 2, 14, 21, 30));
	await saveAnswer(page, "# Tides\n\nThey turn.");
	await expect(row(page, "Tides")).toContainText(":30");
	await page.clock.setFixedTime(new Date(2027, 2, 15, 8, 0));
	await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	await expect(row(page, "Tides")).toContainText(/Mar 14|14 Mar/);
});
