import { button, openApp, row, saveAnswer } from "./support/library";
import { enterPin, setTabVisible, turnLockOn } from "./support/lock";
import { expect, test } from "./support/test";

const PIN = "2580";
const lockScreen = (page) => page.getByRole("heading", { name: "Library locked" });

/** How opaque an element is drawn, counting everything around it. */
function opacityOf(locator) {
	return locator.evaluate((element) => {
		let opacity = 1;
		for (let at = element; at; at = at.parentElement) opacity *= getComputedStyle(at).opacity;
		return opacity;
	});
}

test("acceptance 9: five wrong PINs block entry for 30 s, then the right one opens", async ({
	page: first,
	browsers,
}) => {
	await openApp(first);
	await saveAnswer(first, "# Locket\n\nA private word.");
	await turnLockOn(first, PIN);
	const page = await browsers.restart(first);
	await page.clock.install();
	await expect(lockScreen(page)).toBeVisible();

	for (let tries = 1; tries <= 4; tries++) {
		await enterPin(page, "1111", "Unlock");
		await expect(page.getByRole("alert")).toContainText("Wrong PIN");
	}
	await enterPin(page, "1111", "Unlock");
	await expect(page.getByRole("timer")).toHaveText(/Try again in 0:(30|2\d)/);
	await expect(button(page, "2")).toBeDisabled();

	// Neither a later date nor a restart shortens the wait.
	await page.clock.setSystemTime(Date.now() + 86_400_000);
	await page.reload();
	await expect(page.getByRole("timer")).toHaveText(/Try again in 0:[12]\d/);
	await page.keyboard.type(`${PIN}\n`);
	await expect(lockScreen(page)).toBeVisible();

	await page.clock.fastForward(30_000);
	await enterPin(page, PIN, "Unlock");
	await expect(row(page, "Locket")).toBeVisible();
});

test("a link to an entry puts none of it in the page until the PIN is typed", async ({ page }) => {
	await openApp(page);
	await saveAnswer(page, "# Locket\n\nA private word.");
	await row(page, "Locket").click();
	await expect(button(page, "Listen")).toBeVisible();
	const link = page.url();
	await button(page, "Back").click();
	await turnLockOn(page, PIN);

	await page.addInitScript(() => {
		new MutationObserver(() => {
			window.leaked ||= /Locket|private word/.test(document.body?.textContent);
		}).observe(document, { subtree: true, childList: true, characterData: true });
	});
	await page.goto(link);
	await expect(lockScreen(page)).toBeVisible();
	await enterPin(page, "1111", "Unlock");
	await expect(page.getByRole("alert")).toContainText("Wrong PIN");
	expect(await page.evaluate(() => window.leaked)).toBe(false);

	await page.keyboard.type(`${PIN}\n`);
	await expect(button(page, "Listen")).toBeVisible();
	expect(page.url()).toBe(link);
});

test("after the timeout an open sheet is out of sight and reach, and keeps its typing", async ({
	page,
}) => {
	await page.clock.install();
	await openApp(page);
	await saveAnswer(page, "# Locket\n\nA private word.");
	await turnLockOn(page, PIN);
	await button(page, "Back").click();
	await row(page, "Locket").click();
	await button(page, "Tags").click();
	await page.getByRole("dialog").getByRole("textbox").fill("unfinished");
	const field = page.locator("[role=dialog] input");

	await setTabVisible(page, false);
	await expect.poll(() => opacityOf(field)).toBe(0);
	await page.clock.fastForward(20_000);
	await setTabVisible(page, true);
	await expect.poll(() => opacityOf(field)).toBe(1);
	await expect(lockScreen(page)).toBeHidden();

	await setTabVisible(page, false);
	await page.clock.fastForward(60_000);
	await setTabVisible(page, true);
	await expect(lockScreen(page)).toBeVisible();
	expect(await opacityOf(field)).toBe(0);
	expect(await page.locator("body").ariaSnapshot()).not.toMatch(/Locket|private|unfinished/);
	for (let presses = 0; presses < 15; presses++) {
		await page.keyboard.press("Tab");
		expect(
			await page.evaluate(() => document.activeElement.closest("[aria-hidden=true]")),
		).toBeNull();
	}
	await page.keyboard.press("Escape");

	await enterPin(page, PIN, "Unlock");
	await expect(page.getByRole("dialog").getByRole("textbox")).toHaveValue("unfinished");
});

test("changing the PIN and turning the lock off both need the current PIN", async ({ page }) => {
	await openApp(page);
	await turnLockOn(page, PIN);
	await button(page, "Change PIN").click();
	await enterPin(page, "1111", "Continue");
	await expect(page.getByRole("alert")).toContainText("Wrong PIN");
	await enterPin(page, PIN, "Continue");
	await expect(page.getByRole("dialog")).toContainText("Choose 4 to 8 digits");
	await enterPin(page, "97531246", "Continue");
	await enterPin(page, "97531246", "Continue");
	await expect(page.getByText("PIN changed")).toBeVisible();

	const lock = page.getByRole("switch", { name: "App lock" });
	await lock.click();
	await enterPin(page, PIN, "Continue");
	await expect(page.getByRole("alert")).toContainText("Wrong PIN");
	await enterPin(page, "97531246", "Continue");
	await expect(lock).not.toBeChecked();
	await openApp(page);
});
