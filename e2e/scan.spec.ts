import { button, openApp, readClipboard, row, setClipboard } from "./support/library";
import { expect, test } from "./support/test";

/** A real screenshot of `html`, taken in a tab of its own. */
async function screenshotOf(page, html) {
	const tab = await page.context().newPage();
	await tab.setContent(`<body style="font: 26px sans-serif; padding: 12px">${html}</body>`);
	const buffer = await tab.screenshot({ fullPage: true });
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

test("a saved scan is copied as it was on screen", async ({ page }) => {
	const text = "Dough\n1. Mix\n    _blue*Fox_42";
	await openApp(page);
	await button(page, "Scan text").click();
	await scan(page, "Lantern oil");
	await recognised(page).fill(text, RECOGNITION);
	await button(page, "Save as new entry").click();
	await row(page, "Dough").click();
	for (const control of ["Copy text", "Copy all"]) {
		await setClipboard(page, "other");
		await button(page, control).click();
		await expect.poll(() => readClipboard(page)).toBe(text);
	}
});

test("a scrolling screenshot keeps every line, and its first is the title", async ({ page }) => {
	test.slow();
	const lines = Array.from({ length: 133 }, (_, at) => `Crate ${at + 200} holds lantern oil`);
	const style = "font-size: 20px; line-height: 60px; width: 740px";
	await openApp(page);
	await button(page, "Scan text").click();
	await scan(page, `<div style="${style}">${lines.join("<br>")}</div>`);
	const text = await recognised(page).inputValue({ timeout: 240_000 });
	expect(text.split(/\n+/)).toEqual(lines);
	await button(page, "Save as new entry").click();
	await expect(row(page, "Crate").getByText(lines[0], { exact: true })).toBeVisible();
});
