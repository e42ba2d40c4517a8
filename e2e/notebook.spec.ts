import type { Locator, Page } from "@playwright/test";
import { button, openApp, readClipboard, row } from "./support/library";
import { setTabVisible } from "./support/lock";
import {
	addImage,
	addLocation,
	addPdf,
	addText,
	addVoice,
	blocks,
	chooseBlock,
	newNotebook,
	pdfOf,
	pictureOf,
} from "./support/notebook";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await newNotebook(page);
});

function types(page: Page) {
	return blocks(page).evaluateAll((cards) => cards.map((card) => card.dataset.testid?.slice(6)));
}

async function expectTexts(page: Page, texts: string[]) {
	await expect(blocks(page, "text")).toContainText(texts);
	await expect(blocks(page, "text")).toHaveCount(texts.length);
}

/** Moves a real finger from the middle of `from`. */
async function slide(page: Page, from: Locator, across: number, down: number) {
	await from.hover();
	const box = await from.boundingBox();
	if (!box) throw new Error("Nothing to touch");
	const session = await page.context().newCDPSession(page);
	const at = (share: number) => [
		{ x: box.x + box.width / 2 + across * share, y: box.y + box.height / 2 + down * share },
	];
	await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
	for (let step = 0; step <= 12; step++) {
		await page.waitForTimeout(40);
		await session.send("Input.dispatchTouchEvent", {
			type: "touchMove",
			touchPoints: at(step / 12),
		});
	}
	await page.waitForTimeout(200);
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 4: five kinds of block stand in order, also after a restart", async ({
	page,
	browsers,
}) => {
	await page.getByRole("textbox", { name: "Title" }).fill("Lisbon");
	await addText(page, "Take the **tram** early");
	await addImage(page, await pictureOf(page, "Platform 4"));
	await addPdf(page, pdfOf(["Ticket", "Hotel", "Map"]));
	await addLocation(page, 38.7139, -9.1334);
	await addVoice(page);
	await button(page, "Back").click();

	const again = await browsers.restart(page);
	await row(again, "Lisbon").click();
	await expect.poll(() => types(again)).toEqual(["text", "image", "pdf", "location", "voice"]);
	await expect(blocks(again, "text")).toContainText("Take the tram early");
	await expect(blocks(again, "image").locator("img")).toHaveJSProperty("naturalWidth", 900);
	const thumbnails = blocks(again, "pdf").locator("img");
	await expect(thumbnails).toHaveCount(3);
	await expect(thumbnails.first()).toHaveJSProperty("naturalHeight", 420);
	await expect(blocks(again, "location")).toContainText("38.713900, -9.133400");
	await expect(blocks(again, "voice")).toContainText(/0:00 \/ 0:(?!00)/);
});

test("acceptance 10: a refused microphone is explained, and other blocks still work", async ({
	page,
}) => {
	await chooseBlock(page, "Voice");
	await expect(page.getByText("needs the microphone")).toBeVisible();
	await button(page, "Open settings").click();
	await expect(page.getByText("site's settings")).toBeVisible();
	await addText(page, "Still works");
	expect(await types(page)).toEqual(["text"]);
});

test("acceptance 11: a swiped block comes back to its place with Undo", async ({ page }) => {
	const first = await addText(page, "First");
	await addText(page, "Second");
	await slide(page, first, -170, 0);
	await expectTexts(page, ["Second"]);
	await button(page, "Undo").click();
	await expectTexts(page, ["First", "Second"]);
	await expect(first).toBeInViewport({ ratio: 1 });
});

test("a short swipe deletes nothing, and Undo is offered for five seconds only", async ({
	page,
}) => {
	const card = await addText(page, "Keep");
	await slide(page, card, -60, 0);
	await expect(card).toBeInViewport({ ratio: 1 });
	await button(page, "Arrange Text block").click();
	await page.getByRole("menuitem", { name: "Delete" }).click();
	await expect(button(page, "Undo")).toBeVisible();
	await expect(button(page, "Undo")).toBeHidden();
	await expect(blocks(page)).toHaveCount(0);
});

test("blocks are reordered by drag and from their menu, and the order is kept", async ({
	page,
}) => {
	for (const text of ["One", "Two", "Three"]) await addText(page, text);
	await slide(page, page.getByTestId("drag-handle").first(), 0, 250);
	await expectTexts(page, ["Two", "Three", "One"]);
	await button(page, "Arrange Text block").nth(1).click();
	await page.getByRole("menuitem", { name: "Move up" }).click();
	await expectTexts(page, ["Three", "Two", "One"]);
	await expect(page.getByTestId("announcement")).toHaveText("Moved to position 1 of 3");
	await page.reload();
	await expectTexts(page, ["Three", "Two", "One"]);
});

test("a drag lands right on a scrolled page whose blocks have changed height", async ({ page }) => {
	const first = await addText(page, "Start");
	for (const text of ["One", "Two", "Three"]) await addText(page, text);
	await first.getByText("Start").click();
	await page.keyboard.insertText("\n\nline".repeat(30));
	await button(page, "Done").click();
	await addText(page, "Four");
	await slide(page, page.getByTestId("drag-handle").last(), 0, -240);
	await expectTexts(page, ["Start", "One", "Four", "Two", "Three"]);
});

test("typing is saved at once on leaving, and before Copy all", async ({ page }) => {
	await chooseBlock(page, "Text");
	await expect(page.getByRole("textbox", { name: "Text", exact: true })).toBeFocused();
	await page.keyboard.type("Milk");
	await button(page, "Back").click();
	await row(page, "Milk").click();

	await blocks(page).getByText("Milk").click();
	await page.keyboard.type(" and eggs");
	await page.getByRole("textbox", { name: "Title" }).fill("Shopping");
	await button(page, "Copy all").click();
	await expect.poll(() => readClipboard(page)).toMatch(/^# Shopping\s+Milk and eggs/);
});

test("a browser asks before it closes on typing that is not saved yet", async ({ page }) => {
	const asksOnClosing = () =>
		page.evaluate(() => !dispatchEvent(new Event("beforeunload", { cancelable: true })));
	await page.evaluate(() => {
		navigator.storage.estimate = async () => ({ quota: 1, usage: 0 });
	});
	await page.getByRole("textbox", { name: "Title" }).fill("Plans");
	expect(await asksOnClosing()).toBe(true);
	await expect(page.getByRole("alert")).toContainText("Not enough storage");
	await page.evaluate(() => Reflect.deleteProperty(navigator.storage, "estimate"));
	await button(page, "Save again").click();
	await expect.poll(asksOnClosing).toBe(false);
});

test("a new notebook that is left empty leaves no entry", async ({ page }) => {
	await button(page, "Back").click();
	await newNotebook(page);
	await addText(page, " ");
	await button(page, "Back").click();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("a notebook is tagged and deleted from its header", async ({ page }) => {
	await addText(page, "Draft");
	await button(page, "Tags").click();
	await page.getByRole("dialog").getByRole("textbox").fill("Travel");
	await page.keyboard.press("Enter");
	await button(page, "Close").click();
	await expect(button(page, "Show entries tagged travel")).toBeVisible();
	await button(page, "Delete").click();
	await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("typing is saved when the app goes to the background, before the pause is over", async ({
	page,
}) => {
	const card = await addText(page, "Milk");
	await card.getByText("Milk").click();
	await page.clock.install();
	await page.clock.pauseAt(Date.now() + 5000);
	await page.keyboard.type(" and eggs");
	await setTabVisible(page, false);
	await expect(page.getByTestId("entry-row")).toContainText("Milk and eggs");
});

test("a finger scrolls the page and the thumbnails without moving or deleting a block", async ({
	page,
}) => {
	const text = await addText(page, "Line\n\n".repeat(20));
	await addPdf(page, pdfOf(Array(12).fill("Sheet")));
	await slide(page, button(page, "Open page 3"), -220, 0);
	await expect(button(page, "Open page 1")).not.toBeInViewport();
	await page.getByTestId("drag-handle").last().tap();
	await slide(page, page.getByText("Report.pdf", { exact: true }).last(), 0, 90);
	await slide(page, text, 0, 400);
	await expect(page.getByRole("textbox", { name: "Title" })).toBeInViewport();
	expect(await types(page)).toEqual(["text", "pdf"]);
});

test("a mouse drags and swipes too", async ({ page }) => {
	async function pull(from: Locator, across: number, down: number) {
		await from.hover();
		const { x = 0, y = 0, width = 0, height = 0 } = (await from.boundingBox()) ?? {};
		await page.mouse.down();
		await page.waitForTimeout(200);
		await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 20 });
		await page.waitForTimeout(200);
		await page.mouse.up();
	}
	for (const text of ["One", "Two"]) await addText(page, text);
	await pull(page.getByTestId("drag-handle").first(), 0, 130);
	await expectTexts(page, ["Two", "One"]);
	await pull(blocks(page).first(), -170, 0);
	await expectTexts(page, ["One"]);
	await expect(button(page, "Done")).toBeHidden();
});
