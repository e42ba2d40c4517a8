import { button, openApp, pasteLink, row, saveAnswer, setClipboard } from "./support/library";
import { test } from "./support/site";
import { expect } from "./support/test";

/** Touches carry their own times, so a slow machine cannot stretch a double tap into two taps. */
async function fingerOn(control) {
	await control.tap({ trial: true });
	const { x, y, width, height } = await control.boundingBox();
	const session = await control.page().context().newCDPSession(control.page());
	// Long enough after any earlier press.
	await control.page().waitForTimeout(800);
	const start = Date.now() - 300;
	const touch = (type, touchPoints, ms) =>
		session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: (start + ms) / 1000 });
	return {
		down: (ms) => touch("touchStart", [{ x: x + width / 2, y: y + height / 2 }], ms),
		up: (ms) => touch("touchEnd", [], ms),
	};
}

/** The second tap lands once `changed` has resolved. */
async function doubleTap(control, changed) {
	const finger = await fingerOn(control);
	await finger.down(0);
	await finger.up(50);
	await changed();
	await finger.down(200);
	await finger.up(250);
	await control.page().waitForTimeout(500);
}

test.beforeEach(({ page }) => openApp(page));

test("a double tap on Paste stops at the preview", async ({ page }) => {
	await setClipboard(page, "# Kettles");
	await doubleTap(button(page, "Paste"), () => button(page, "Save").tap({ trial: true }));
	await expect(button(page, "Save")).toBeVisible();
});

test("a double tap on Fetch again fetches once, and goes on", async ({ page, site }) => {
	await page.context().setOffline(true);
	await pasteLink(
		page,
		site.publish("/slow", () => undefined),
	);
	await expect(button(page, "Fetch again")).toBeVisible();
	await page.context().setOffline(false);
	const cancel = page.getByRole("button", { name: /^Cancel/ });
	await doubleTap(button(page, "Fetch again"), () => cancel.waitFor());
	await expect(cancel).toBeVisible();
	await expect.poll(() => site.requests).toHaveLength(1);
});

test("a double tap removes one tag, and leaves one screen", async ({ page }) => {
	await saveAnswer(page, "# Kettles");
	await row(page, "Kettles").click();
	await button(page, "Tags").click();
	await page.getByRole("textbox", { name: "New tag" }).fill("home, work");
	await button(page, "Add").click();
	const first = button(page, "Remove tag home");
	await doubleTap(first, () => first.waitFor({ state: "hidden" }));
	await expect(button(page, "Remove tag work")).toBeVisible();
	await button(page, "Done").click();

	await button(page, "Edit").click();
	await doubleTap(button(page, "Cancel"), () => button(page, "Back").tap({ trial: true }));
	await expect(button(page, "Edit")).toBeVisible();
});

test("quick taps on a control that stays all count", async ({ page }) => {
	await button(page, "Settings").click();
	await doubleTap(page.getByRole("button", { name: /faster/i }), () => undefined);
	await expect(page.getByText("1.5×", { exact: true })).toBeVisible();
});

test("a menu opened by a long press stays when the finger lifts", async ({ page }) => {
	await saveAnswer(page, "# Kettles");
	const finger = await fingerOn(row(page, "Kettles"));
	await finger.down(300);
	await page.getByRole("menu").waitFor();
	await finger.up(900);
	await page.waitForTimeout(500);
	await expect(page.getByRole("menuitem", { name: "Rename" })).toBeVisible();
});
