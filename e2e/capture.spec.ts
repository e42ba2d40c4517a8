import { TIDE_PAGE } from "@/src/__tests__/support/web-page";
import { button, openApp, pasteLink, row, search, setClipboard } from "./support/library";
import { test } from "./support/site";
import { expect } from "./support/test";

const ARTICLE_TEXT = "the rock pools that usually lie under water";

test.beforeEach(({ page }) => openApp(page));

test("acceptance 3: a link saved offline is pending, and Fetch again makes it readable", async ({
	page,
	site,
}) => {
	await page.context().setOffline(true);
	await pasteLink(page, site.publish("/tides", TIDE_PAGE));
	await expect(page.getByText("Pending. You were offline.")).toBeVisible();
	await page.context().setOffline(false);
	await button(page, "Fetch again").click();
	await expect(page.getByRole("main").getByText(ARTICLE_TEXT).last()).toBeVisible();
	await expect(page.getByText("Coast Notes desk")).toBeVisible();
	await expect(button(page, "Fetch again")).toBeHidden();
	expect(site.requests).toHaveLength(1);
});

test("a redirect is followed, and the article is found after a restart", async ({
	page,
	site,
	browsers,
}) => {
	site.publish("/tides", TIDE_PAGE);
	const short = site.publish("/s", (_, response) =>
		response.writeHead(301, { Location: "/tides" }).end(),
	);
	await pasteLink(page, `Worth a read: ${short}.`);
	await expect(page.getByTestId("markdown").getByText("Worth a read")).toBeVisible();
	await expect(page.getByText("Coast Notes desk")).toBeVisible();
	const restarted = await browsers.restart(page);
	await search(restarted, "harbou");
	await expect(row(restarted, "Reading a tide table").getByTestId("match")).toHaveText(/^harbou/);
});

test("a slow page shows progress and can be cancelled", async ({ page, site }) => {
	let hungUp = false;
	const url = site.publish("/slow", (_, response) => {
		response.writeHead(200, { "Content-Type": "text/html", "Content-Length": 1000 });
		response.on("close", () => {
			hungUp = true;
		});
		response.write(" ".repeat(500));
	});
	await pasteLink(page, url);
	await expect(page.getByRole("progressbar", { name: "Fetching the page" })).toHaveAttribute(
		"aria-valuenow",
		"50",
	);
	await button(page, "Cancel").click();
	await expect(page.getByText("Pending. You cancelled the fetch.")).toBeVisible();
	await expect.poll(() => hungUp).toBe(true);
});

test("a page that breaks off is not saved in part, and three failures mark it failed", async ({
	page,
	site,
}) => {
	const url = site.publish("/cut", (_, response) => {
		response.writeHead(200, { "Content-Type": "text/html" });
		response.write(TIDE_PAGE, () => response.destroy());
	});
	await pasteLink(page, url);
	for (const tries of [1, 2]) {
		await expect.poll(() => site.requests.length).toBe(tries);
		await button(page, "Fetch again").click();
	}
	await expect(page.getByText("Failed after 3 tries")).toBeVisible();
	await button(page, "Back").click();
	await expect(page.getByTestId("entry-row")).toContainText("Failed");
});

test("capturing a saved address again offers to open it", async ({ page, site }) => {
	const url = site.publish("/tides", TIDE_PAGE);
	await pasteLink(page, url);
	await expect(page.getByText("Coast Notes desk")).toBeVisible();
	await button(page, "Back").click();
	await pasteLink(page, url);
	await page.getByRole("menuitem", { name: "Open it" }).click();
	await expect(page.getByText("Coast Notes desk")).toBeVisible();
	expect(site.requests).toHaveLength(1);
});

test("a chat's share link that needs JavaScript takes its answer by Paste the text", async ({
	page,
	site,
}) => {
	const shell =
		"<title>Shared chat</title><noscript>You need to enable JavaScript to run this app.</noscript><div id=root></div>";
	const url = site.publish("/share/1", shell);
	await pasteLink(page, url);
	await expect(page.getByText("needs JavaScript")).toBeVisible();
	await setClipboard(page, "# Bowline\n\nPass the end through the loop.");
	await button(page, "Paste the text").click();
	await button(page, "Save").click();
	await expect(button(page, "Save")).toBeHidden();
	await page.goto("/");
	await expect(page.getByTestId("entry-row")).toHaveText([/Pass the end.*127\.0\.0\.1/]);
});
