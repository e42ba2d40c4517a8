import type { Page } from "@playwright/test";
import { button } from "./library";
import { expect } from "./test";

export async function enterPin(page: Page, pin: string, submit: "Unlock" | "Continue") {
	for (const digit of pin) await button(page, digit).click();
	await button(page, submit).click();
}

/** From the library, and ending in Settings. */
export async function turnLockOn(page: Page, pin: string) {
	await button(page, "Settings").click();
	await page.getByRole("switch", { name: "App lock" }).click();
	await enterPin(page, pin, "Continue");
	await expect(page.getByRole("dialog").getByText("Enter the new PIN again")).toBeVisible();
	await enterPin(page, pin, "Continue");
	await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
}

/** A headless tab is never hidden, so the page is told that it is. */
export function setTabVisible(page: Page, visible: boolean) {
	return page.evaluate(
		(value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true });
			document.dispatchEvent(new Event("visibilitychange"));
		},
		visible ? "visible" : "hidden",
	);
}
