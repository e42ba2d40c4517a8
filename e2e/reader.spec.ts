import { button, openApp, readClipboard, row, saveAnswer } from "./support/library";
import { openAnswer } from "./support/reader";
import { expect, test } from "./support/test";

const DOT =
	"data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

test("lists, tasks, breaks, footnotes and stray HTML read as written", async ({ page }) => {
	const text = await openAnswer(
		page,
		"# Kinds\n\n7. seven\n7. eight\n   - inner\n\n- [x] done\n- [ ] open\n\nOne\ntwo <div>tag</div> ~~old~~ **注意：**重点, $5 and $10.[^n]\n\nשלום עולם\n\n[^n]: The proof.",
	);
	await expect(page.getByRole("heading", { name: "Kinds" })).toHaveCount(1);
	await expect(text).toContainText(/7\.seven8\.eight•inner/);
	await expect(text.getByRole("img", { name: "Done" })).toHaveCount(1);
	await expect(text.getByRole("img", { name: "To do" })).toHaveCount(1);
	expect(await text.getByText("<div>tag</div>").innerText()).toContain(
		"One\ntwo <div>tag</div> old 注意：重点, $5 and $10.",
	);
	await expect(text.getByText("old", { exact: true })).toHaveCSS(
		"text-decoration-line",
		"line-through",
	);
	await expect(text.getByText("注意：", { exact: true })).toHaveCSS("font-weight", "700");
	await expect(text.getByText("שלום עולם")).toHaveCSS("direction", "rtl");
	await text.getByRole("link", { name: "Footnote 1" }).click();
	await expect(page.getByRole("dialog", { name: "Footnote 1" })).toContainText("The proof.");
});

test("only web and mail links open, and only embedded images are drawn", async ({ page }) => {
	const text = await openAnswer(
		page,
		`# Links\n\n[web](https://a.test/x) [mail](mailto:me@a.test) [script](javascript:alert(1)) [file](file:///x)\n\n![A cat](https://pictures.test/cat.png)\n\n![A dot](${DOT})`,
	);
	await page.evaluate(() => {
		window.opened = [];
		window.open = (address) => void window.opened.push(address);
	});
	await expect(text.getByRole("link")).toHaveText(["web", "mail", /A cat.*pictures\.test/]);
	await expect(text).toContainText("web mail script file");
	await expect(text.getByRole("img", { name: "A dot" })).toHaveJSProperty("naturalWidth", 1);
	await expect(text.getByRole("img", { name: "A dot" })).toHaveJSProperty("clientHeight", 1);
	await expect(text.locator("img")).toHaveCount(1);
	await text.getByRole("link", { name: "web" }).click();
	await text.getByRole("link", { name: "A cat" }).click();
	expect(await page.evaluate(() => window.opened)).toEqual([
		"https://a.test/x",
		"https://pictures.test/cat.png",
	]);
});

test("a table of 5,000 rows is drawn in parts that scroll sideways together and copy as one", async ({
	page,
}) => {
	const lines = Array.from(
		{ length: 5000 },
		(_, n) => `| row ${n} | a rather long cell of words | more words here | ${n} |`,
	);
	const table = `| Name | Words | More | Number |\n| --- | --- | --- | ---: |\n${lines.join("\n")}`;
	const text = await openAnswer(page, `# Long\n\n${table}`);
	await button(page, "Copy table").click();
	await expect.poll(async () => (await readClipboard(page)).trim().split("\n").length).toBe(5002);
	expect(await text.getByRole("row").count()).toBeLessThan(100);

	await text.getByRole("cell", { name: "row 1", exact: true }).hover();
	await page.mouse.wheel(2000, 0);
	await expect(text.getByRole("cell", { name: "1", exact: true })).toBeInViewport({ ratio: 0.9 });
	await expect(text.getByText("1", { exact: true })).toHaveCSS("text-align", "right");
	await page.mouse.wheel(0, 3000);
	await expect(text.getByRole("cell", { name: "row 1", exact: true })).toHaveCount(0);
	const offsets = () =>
		text
			.getByTestId("sideways")
			.evaluateAll((parts) => [...new Set(parts.map((part) => part.scrollLeft > 100))]);
	await expect.poll(offsets).toEqual([true]);
});

test("rows stay in reading order after scrolling down and back", async ({ page }) => {
	const paragraphs = Array.from(
		{ length: 300 },
		(_, n) => `Paragraph ${n}.${" Word".repeat(n % 30)}`,
	);
	const text = await openAnswer(page, `# Order\n\n${paragraphs.join("\n\n")}`);
	const numbers = async () =>
		Array.from((await text.innerText()).matchAll(/Paragraph (\d+)/g), ([, n]) => Number(n));
	await text.hover();
	for (const distance of [3000, 900, -700, -700]) {
		const [before] = await numbers();
		await page.mouse.wheel(0, distance);
		await expect.poll(async () => (await numbers())[0]).not.toBe(before);
		const shown = await numbers();
		expect(shown).toEqual(shown.map((_, at) => shown[0] + at));
	}
});

test("tags are added and removed, and a tap on one lists its entries", async ({ page }) => {
	await openApp(page);
	await saveAnswer(page, "# Other\n\nNo tags.");
	await openAnswer(page, "# Soup\n\nLeeks.");
	await button(page, "Tags").click();
	const field = page.getByRole("textbox", { name: "New tag" });
	await field.fill("x".repeat(41));
	await field.press("Enter");
	await expect(page.getByRole("alert")).toContainText("at most 40 characters");
	await expect(field).toHaveValue("x".repeat(41));
	await field.fill("#Recipes, spare");
	await field.press("Enter");
	await button(page, "Remove tag spare").click();
	await field.fill("winter");
	await button(page, "Close").click();
	await expect(page.getByRole("button", { name: /^Show entries tagged/ })).toHaveText([
		"#recipes",
		"#winter",
	]);
	await button(page, "Show entries tagged recipes").click();
	await expect(page.getByTestId("entry-row")).toHaveText([/Soup/]);
});

test("a tag is suggested after a comma, and joins those typed before it", async ({ page }) => {
	const field = page.getByRole("textbox", { name: "New tag" });
	await openAnswer(page, "# Soup");
	await button(page, "Tags").click();
	await field.fill("recipes");
	await button(page, "Close").click();
	await expect(button(page, "Show entries tagged recipes")).toBeVisible();
	await openAnswer(page, "# Stew");
	await button(page, "Tags").click();
	await field.fill("work, rec");
	await button(page, "Add tag recipes").click();
	await expect(page.getByRole("button", { name: /^Remove tag/ })).toHaveText([/#work/, /#recipes/]);
});

test("Delete asks first and returns to the library", async ({ page }) => {
	await openAnswer(page, "# Doomed\n\nText.");
	await button(page, "Delete").click();
	await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
	await expect(page.getByText("Nothing saved yet")).toBeVisible();
	await expect(row(page, "Doomed")).toHaveCount(0);
});

test.describe("on a small phone with large text", () => {
	test.use({ phone: { width: 320, textScale: 2 } });

	test("every tool can be reached", async ({ page }) => {
		await openAnswer(page, "# Small\n\nText.");
		for (const name of ["Listen", "Copy all", "Share", "Edit", "Tags", "Delete"]) {
			await expect(button(page, name)).toBeInViewport({ ratio: 1 });
			expect((await button(page, name).boundingBox()).width).toBeGreaterThanOrEqual(44);
		}
	});
});

test("a tap on Copy while a long text is still being parsed gives the whole block", async ({
	page,
}) => {
	const definition = "[r]: https://example.com";
	const quote = "> - The sea rises twice a day.\n".repeat(40_000);
	await openApp(page);
	await saveAnswer(page, `# Long\n\nSee [it][r].\n\n## More\n\n${quote}\n${definition}`);
	const session = await page.context().newCDPSession(page);
	await session.send("Emulation.setCPUThrottlingRate", { rate: 4 });
	await row(page, "Long").click();
	await button(page, "Copy text").first().click();
	await expect
		.poll(() => readClipboard(page), { timeout: 30_000 })
		.toBe(`# Long\n\nSee [it][r].\n\n${definition}`);
});

test("the pair beside a list that runs from the right leaves its numbers in line", async ({
	page,
}) => {
	const text = await openAnswer(page, "# Steps\n\n```\nx\n```\n\n1. שלום\n2. עולם");
	const leftOf = async (label) => (await text.getByText(label, { exact: true }).boundingBox()).x;
	expect(await leftOf("1.")).toBe(await leftOf("2."));
});
