import type { Page } from "@playwright/test";
import { expect } from "./test";

export function button(page: Page, name: string) {
	return page.getByRole("button", { name, exact: true });
}

/** A row of the library or of the search results. */
export function row(page: Page, title: string) {
	return page.getByTestId("entry-row").filter({ hasText: title });
}

export async function openApp(page: Page) {
	await page.goto("/");
	await expect(button(page, "Paste")).toBeVisible();
}

export async function setClipboard(page: Page, text: string, html?: string) {
	await page.evaluate((parts) => navigator.clipboard.write([new ClipboardItem(parts)]), {
		"text/plain": text,
		...(html && { "text/html": html }),
	});
}

export function readClipboard(page: Page) {
	return page.evaluate(() => navigator.clipboard.readText());
}

/** From the library: pastes and saves, and ends back in the library. */
export async function saveAnswer(page: Page, markdown: string) {
	await setClipboard(page, markdown);
	await button(page, "Paste").click();
	await button(page, "Save").click();
	await expect(button(page, "Paste")).toBeVisible();
}

export async function search(page: Page, query: string) {
	await page.getByRole("searchbox", { name: "Search" }).fill(query);
}

/** From the library: pastes an address, which opens its card. */
export async function pasteLink(page: Page, url: string) {
	await setClipboard(page, url);
	await button(page, "Paste").click();
}
