import { button, openApp, readClipboard, row } from "./support/library";
import { expect, test } from "./support/test";

/** A real screenshot of `html`, taken in a tab of its own. */
async function screenshotOf(page, html) {
	const tab = await page.context().newPage();
	await tab.setContent(`<body style="font: 26px sans-serif; padding: 12px">${html}</body>`);
	const buffer = await tab.screenshot();
	await tab.close();
	return { name: "Screenshot.png", mimeType: "image/png", buffer };
}

async function scan(page, html) {
	const picture = await screenshotOf(page, html);
	const choosing = page.waitForEvent("filechooser");
	await button(page, "Choose a picture").click();
	await (await choosing).setFiles(picture);
}

const RECOGNITION = { timeout: 90_000 };
const recognised = (page) => page.getByRole("textbox", { name: "Recognised text" });

test("acceptance 6: a screenshot is recognised offline and saved as an entry", async ({
	page,
	origin,
}) => {
	await page.context().route(
		(url) => url.origin !== origin,
		(route) => route.abort("internetdisconnected"),
	);
	await openApp(page);
	await button(page, "Scan text").click();
	await scan(page, "<p>Ferry timetable</p><p>The last boat leaves at 21:45</p>");
	await expect(recognised(page)).toHaveValue(
		/^Ferry timetable\s+The last boat leaves\s+at\s+21:45$/,
		RECOGNITION,
	);

	await button(page, "Copy").click();
	await expect.poll(() => readClipboard(page)).toBe(await recognised(page).inputValue());
	await button(page, "Save as new entry").click();
	await row(page, "Ferry timetable").click();
	await expect(button(page, "Listen")).toBeVisible();
	await expect(page.getByText("The last boat leaves").last()).toBeVisible();
});

test("a blank picture finds no text, and edited text goes into a notebook", async ({ page }) => {
	await openApp(page);
	await button(page, "Scan text").click();
	await scan(page, "");
	await expect(page.getByText("No text found")).toBeVisible(RECOGNITION);

	await scan(page, "Lantern oil");
	await expect(recognised(page)).toHaveValue("Lantern oil", RECOGNITION);
	await recognised(page).fill("Lantern oil and wicks");
	await button(page, "Back").click();
	await button(page, "Keep editing").click();
	await button(page, "Add to notebook").click();
	await page.getByRole("dialog").getByRole("button", { name: "New notebook" }).click();
	await page.getByRole("radio", { name: "Notebooks" }).click();
	await expect(row(page, "Lantern oil and wicks")).toBeVisible();
});
