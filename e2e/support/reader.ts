import type { Page } from "@playwright/test";
import { button, openApp, row, saveAnswer } from "./library";
import { expect } from "./test";

/** Saves an answer that starts with a heading, opens it, and returns its text area. */
export async function openAnswer(page: Page, markdown: string) {
	await openApp(page);
	await saveAnswer(page, markdown);
	await row(page, /^# (.+)/.exec(markdown)[1]).click();
	await expect(button(page, "Copy all")).toBeVisible();
	return page.getByTestId("markdown");
}

export async function chooseFromMenu(page: Page, name: string) {
	await button(page, "Show entry actions").click();
	await page.getByRole("menuitem", { name, exact: true }).click();
}
