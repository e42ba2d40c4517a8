import type { Page } from "@playwright/test";
import { chatOf, said, sharePage } from "@/src/__tests__/support/shared-chat";
import {
	ONE_LINE_PAGE,
	PASSING_TROUBLES,
	SHORT_POST_PAGE,
	SIGN_IN_PAGE,
	TEASER_PAGE,
} from "@/src/__tests__/support/walled-pages";
import { TIDE_PAGE } from "@/src/__tests__/support/web-page";
import { button, openApp, pasteLink, row, search, setClipboard } from "./support/library";
import { test } from "./support/site";
import { expect } from "./support/test";

const ARTICLE_TEXT = "the rock pools that usually lie under water";
const reader = (page: Page) => page.getByTestId("markdown").filter({ visible: true });

test.beforeEach(({ page }) => openApp(page));

test("a redirect to a sign-in form leaves a card with none of its words", async ({
	page,
	site,
}) => {
	site.publish("/account", SIGN_IN_PAGE);
	await pasteLink(
		page,
		site.publish("/tides", (_, response) =>
			response.writeHead(302, { Location: "/account" }).end(),
		),
	);
	await expect(reader(page)).toContainText("asks you to sign in");
	await expect(reader(page)).not.toContainText("Members read");
	await expect(page.getByRole("heading", { name: /\/tides$/ })).toBeVisible();
	await expect(button(page, "Paste the text")).toBeVisible();
});

test("a teaser is kept and marked as a part", async ({ page, site }) => {
	await pasteLink(page, site.publish("/tides", TEASER_PAGE));
	await expect(reader(page)).toContainText(new RegExp(`Only a part.*${ARTICLE_TEXT}`));
	await expect(button(page, "Paste the text")).toBeVisible();
});

test("a short post with a link fills a card, which keeps its title under Articles", async ({
	page,
	site,
}) => {
	await pasteLink(page, site.publish("/tides", ONE_LINE_PAGE));
	await expect(button(page, "Paste the text")).toBeVisible();
	await setClipboard(page, "Spring range this week https://coast.example/chart");
	await button(page, "Paste the text").click();
	await button(page, "Save").click();
	await expect(button(page, "Save")).toBeHidden();
	await expect(button(page, "Paste the text")).toBeHidden();
	await page.goto("/");
	await page.getByRole("radio", { name: "Articles" }).click();
	await expect(row(page, "How tides work")).toContainText("Spring range");
	await search(page, "tides work");
	await expect(row(page, "How tides work").getByTestId("match").first()).toBeVisible();
});

test("a note saved while the page loads stays above the article", async ({ page, site }) => {
	let answer = (): unknown => null;
	await pasteLink(
		page,
		site.publish("/slow", (_, response) => {
			answer = () => response.writeHead(200, { "Content-Type": "text/html" }).end(TIDE_PAGE);
		}),
	);
	await button(page, "Edit").click();
	await page.getByRole("textbox").fill("For Saturday");
	await button(page, "Save").click();
	await expect(reader(page)).toContainText("For Saturday");
	answer();
	await expect(reader(page)).toContainText(new RegExp(`For Saturday.*${ARTICLE_TEXT}`));
});

for (const [name, [text, type, reason]] of Object.entries(PASSING_TROUBLES)) {
	test(`after ${name}, Fetch again brings the article`, async ({ page, site }) => {
		await pasteLink(
			page,
			site.publish("/tides", (_, response) =>
				response.writeHead(200, { "Content-Type": type }).end(text),
			),
		);
		await expect(reader(page)).toContainText(reason);
		site.publish("/tides", TIDE_PAGE);
		await button(page, "Fetch again").click();
		await expect(page.getByRole("heading", { name: "Reading a tide table" })).toBeVisible();
	});
}

test("a short post keeps its words", async ({ page, site }) => {
	await pasteLink(page, site.publish("/note", SHORT_POST_PAGE));
	await expect(reader(page)).toContainText("Low water at 10:30, bring boots");
});

test("pending links have titles that differ and can be read", async ({ page, site }) => {
	for (const path of ["/watch?v=one", "/watch?v=two", "/wiki/東京"]) {
		await pasteLink(page, site.publish(encodeURI(path), ""));
		await expect(reader(page)).toContainText("Pending");
		await button(page, "Back").click();
		await expect(row(page, path)).toBeVisible();
	}
});

test("a page that was saved with a fragment is offered for its plain address", async ({
	page,
	site,
}) => {
	const url = site.publish("/page", TIDE_PAGE);
	await pasteLink(page, `${url}#comments`);
	await expect(reader(page)).toContainText(ARTICLE_TEXT);
	await button(page, "Back").click();
	await pasteLink(page, url);
	await expect(page.getByRole("menuitem", { name: "Open it" })).toBeVisible();
});

test("a redirect loop is named", async ({ page, site }) => {
	await pasteLink(
		page,
		site.publish("/loop", (_, response) => response.writeHead(302, { Location: "/loop" }).end()),
	);
	await expect(reader(page)).toContainText("keeps redirecting");
});

test("a body that is cut midway is named", async ({ page, site }) => {
	await pasteLink(
		page,
		site.publish("/cut", (_, response) => response.write(TIDE_PAGE, () => response.destroy())),
	);
	await expect(reader(page)).toContainText("cut before the whole page");
});

test("a picture on the clipboard is named", async ({ page, site }) => {
	await pasteLink(page, site.publish("/tides", SIGN_IN_PAGE));
	await expect(button(page, "Paste the text")).toBeVisible();
	await page.evaluate(async () => {
		const canvas = new OffscreenCanvas(4, 4);
		canvas.getContext("2d");
		await navigator.clipboard.write([new ClipboardItem({ "image/png": canvas.convertToBlob() })]);
	});
	await button(page, "Paste the text").click();
	await expect(page.getByText("The clipboard holds a picture")).toBeVisible();
});

test("a shared chat becomes an answer from one GET", async ({ page, site }) => {
	const chat = chatOf([said("user", "Which knot?"), said("assistant", "A **bowline** holds.")]);
	await pasteLink(page, site.publish("/share/1", sharePage(chat)));
	await expect(reader(page)).toContainText(/Which knot\?.*A bowline holds/);
	await button(page, "Back").click();
	await page.getByRole("radio", { name: "Answers" }).click();
	await expect(row(page, "Knots")).toContainText("ChatGPT");
	expect(site.requests).toHaveLength(1);
});

test("a shared chat of an unknown shape leaves a card that says so", async ({ page, site }) => {
	await pasteLink(page, site.publish("/share/1", sharePage({ turns: ["Which knot?"] })));
	await expect(reader(page)).toContainText("This chat cannot be read from its link");
	await expect(button(page, "Paste the text")).toBeVisible();
});
