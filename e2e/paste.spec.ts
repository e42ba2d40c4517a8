import type { Page } from "@playwright/test";
import { button, openApp, pasteLink, row, saveAnswer, setClipboard } from "./support/library";
import { chooseFromMenu } from "./support/reader";
import { test } from "./support/site";
import { expect } from "./support/test";

const KETTLES = `## Choosing a kettle

| Model | Capacity in litres | Power in watts | What owners say about it |
|---|--:|--:|---|
| Small | 0.8 | 1200 | Light enough to take on a journey |
| Large | 1.7 | 3000 | Boils enough for a whole pot |`;
const CLUTTERED = "Count the jars[cite: 3]:\n\nsql\nCopy code\nSELECT COUNT(*) FROM jars;";

const title = (page: Page) => page.getByRole("textbox", { name: "Title" });
const rows = (page: Page) => page.getByTestId("entry-row");

async function paste(page: Page, text: string, html?: string) {
	await setClipboard(page, text, html);
	await button(page, "Paste").click();
}

test.beforeEach(({ page }) => openApp(page));

test("a pasted four-column table is saved, and scrolls sideways in the reader", async ({
	page,
}) => {
	await saveAnswer(page, KETTLES);
	await expect(row(page, "Choosing a kettle")).toContainText("AI chat");
	await row(page, "Choosing a kettle").click();
	await expect(page.getByRole("columnheader")).toHaveCount(4);
	const last = page.getByRole("columnheader").last();
	await expect(last).not.toBeInViewport({ ratio: 1 });
	await page.getByRole("columnheader").first().hover();
	await page.mouse.wheel(2000, 0);
	await expect(last).toBeInViewport({ ratio: 0.9 });
});

test("an empty clipboard says so, and nothing is saved", async ({ page }) => {
	await paste(page, "");
	await expect(page.getByText("Clipboard is empty")).toBeVisible();
	await page.reload();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("the chosen title and source are saved once, and the entry is on top", async ({ page }) => {
	await saveAnswer(page, "# Older");
	await page.getByRole("radio", { name: /^Notebooks/ }).click();
	await setClipboard(page, KETTLES);
	await button(page, "Paste").dblclick();
	await title(page).fill("Kettles");
	await page.getByRole("radio", { name: "Other" }).click();
	await button(page, "Save").evaluate((save: HTMLElement) => [save.click(), save.click()]);
	await expect(rows(page)).toHaveText([/Kettles.*Other|Other.*Kettles/, /Older/]);
	expect(page.url()).not.toContain("Kettle");
});

test("clutter is cleaned, unless the text is kept as pasted", async ({ page }) => {
	await paste(page, CLUTTERED);
	await expect(page.getByText("Count the jars:", { exact: true })).toBeVisible();
	await expect(page.getByText("Removed 1 citation mark, fenced 1 code block")).toBeVisible();
	await button(page, "Keep as pasted").click();
	await expect(title(page)).toHaveValue(/cite: 3/);
	await button(page, "Save").click();
	await expect(rows(page)).toHaveText([/Copy code/]);

	await paste(page, KETTLES);
	await expect(title(page)).toHaveValue("Choosing a kettle");
	await expect(button(page, "Keep as pasted")).toBeHidden();
});

test("the clipboard's HTML supplies what its text lacks", async ({ page }) => {
	const html =
		"<h2>Teas</h2><table><tr><td>Tea</td><td>Heat</td></tr><tr><td>Green</td><td>75</td></tr></table>";
	await paste(page, "Teas\nTea Heat\nGreen 75", html);
	await expect(title(page)).toHaveValue("Teas");
	await expect(page.getByRole("columnheader")).toHaveText(["Tea", "Heat"]);
});

test("a selected chat is labelled with its assistant, and keeps the clipboard's text", async ({
	page,
}) => {
	const html =
		'<div data-testid="user-message">What does it cost?</div><div class="font-claude-response">It costs $20<span class="citation">3</span>.</div>';
	await paste(page, "What does it cost?\nIt costs $203.", html);
	await expect(page.getByRole("radio", { name: "Claude" })).toBeChecked();
	await button(page, "Save").click();
	await expect(row(page, "What does it cost?")).toContainText("Claude");
	await row(page, "What does it cost?").click();
	await expect(button(page, "Copy answer")).toBeVisible();
	await chooseFromMenu(page, "Show original");
	await expect(page.getByText("It costs $203.")).toBeVisible();
});

test("a picture on the clipboard is named as the cause", async ({ page }) => {
	await page.evaluate(async () => {
		const canvas = new OffscreenCanvas(8, 8);
		canvas.getContext("2d");
		await navigator.clipboard.write([new ClipboardItem({ "image/png": canvas.convertToBlob() })]);
	});
	await button(page, "Paste").click();
	await expect(page.getByText("The clipboard holds a picture")).toBeVisible();
});

test("a short post with a link fills a titled card, which stays an article of that title", async ({
	page,
	site,
}) => {
	await pasteLink(page, site.publish("/tides", "<title>How tides work</title><div id=root></div>"));
	await expect(page.getByRole("heading", { name: "How tides work" }).last()).toBeVisible();
	await setClipboard(page, "The moon pulls the sea: https://example.org/moon");
	await button(page, "Paste the text").click();
	await expect(title(page)).toHaveValue("How tides work");
	await button(page, "Save").click();
	await expect(button(page, "Save")).toBeHidden();
	await page.goto("/");
	await page.getByRole("radio", { name: /^Articles/ }).click();
	await expect(row(page, "How tides work")).toContainText("The moon pulls the sea");
});

test("the same text asks before it is saved again", async ({ page }) => {
	await saveAnswer(page, KETTLES);
	await paste(page, KETTLES);
	await button(page, "Save").click();
	await expect(page.getByRole("heading", { name: "Save again?" })).toBeVisible();
	await button(page, "Cancel").click();
	await button(page, "Save").click();
	await button(page, "Save again").click();
	await expect(rows(page)).toHaveCount(2);
});

test("leaving asks first only when the title was edited", async ({ page }) => {
	await paste(page, KETTLES);
	await button(page, "Back").click();
	await button(page, "Paste").click();
	await title(page).fill("Kettles");
	await button(page, "Back").click();
	await button(page, "Keep editing").click();
	await expect(title(page)).toHaveValue("Kettles");
	await page.goBack();
	await button(page, "Discard").click();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
	await button(page, "Paste").click();
	await expect(title(page)).toHaveValue("Choosing a kettle");
	await page.reload();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("a full disk is reported, and the text stays to be saved later", async ({ page }) => {
	const leaveFree = (quota: number) =>
		page.evaluate((quota) => {
			navigator.storage.estimate = async () => ({ quota, usage: 0 });
		}, quota);
	await paste(page, KETTLES);
	await title(page).fill("Kettles");
	await leaveFree(40e6);
	await button(page, "Save").click();
	await expect(page.getByRole("alert")).toContainText("Not enough storage");
	await expect(title(page)).toHaveValue("Kettles");
	await leaveFree(1e9);
	await button(page, "Save").click();
	await expect(rows(page)).toHaveText([/Kettles/]);
});

test("text over 2 MB is cut, with a notice", async ({ page }) => {
	await paste(page, `# Tides\n\n${"The sea rises twice a day 🌊.\n\n".repeat(70_000)}`);
	await expect(page.getByText("Text truncated at 2 MB")).toBeVisible();
	await button(page, "Save").click();
	await expect(row(page, "Tides")).toBeVisible({ timeout: 60_000 });
});

test("Paste the text fills a link card, which keeps its address", async ({ page, site }) => {
	await pasteLink(
		page,
		site.publish("/chat", "<title>Chat</title><p>Please enable JavaScript.</p>"),
	);
	await button(page, "Paste the text").click();
	await expect(page.getByText("The clipboard holds a link")).toBeVisible();
	await setClipboard(page, KETTLES);
	await button(page, "Paste the text").click();
	await button(page, "Save").click();
	await expect(button(page, "Copy table")).toBeVisible();
	await button(page, "Back").click();
	await expect(rows(page)).toHaveCount(1);
	await expect(row(page, "Choosing a kettle")).toContainText("127.0.0.1");
});

test("the preview of a chat sets its questions apart, as the reader does", async ({ page }) => {
	await openApp(page);
	await setClipboard(page, "You said:\nWhy is ice slippery?\nChatGPT said:\nIts surface is loose.");
	await button(page, "Paste").click();
	await expect(page.getByTestId("question")).toHaveText("Why is ice slippery?");
	await expect(page.getByTestId("markdown")).toContainText("ChatGPTIts surface is loose.");
	await expect(button(page, "Copy answer")).toHaveCount(0);
});
