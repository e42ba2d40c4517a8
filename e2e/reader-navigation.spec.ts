import { button, openApp, readClipboard, row, saveAnswer } from "./support/library";
import { chooseFromMenu, openAnswer } from "./support/reader";
import { expect, test } from "./support/test";

const numbered = (count, line, gap = "\n\n") =>
	Array.from({ length: count }, (_, n) => line(n)).join(gap);
const PROSE = numbered(60, (n) => `Paragraph ${n}.${" Word".repeat(n % 30)}`);
const CODE = numbered(450, (n) => `step(${n});`, "\n");
const TABLE = `| Name | Number |\n| --- | --- |\n${numbered(90, (n) => `| row ${n} | ${n} |`, "\n")}`;

async function scrollTo(page, target) {
	await page.getByTestId("markdown").hover();
	await expect(async () => {
		await page.mouse.wheel(0, 400);
		await expect(target).toBeInViewport({ timeout: 250 });
	}).toPass({ intervals: [0] });
}

async function holdByTouch(page, target) {
	const { x, y } = await target.boundingBox();
	const session = await page.context().newCDPSession(page);
	const touchPoints = [{ x: x + 8, y: y + 8 }];
	await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
	await page.waitForTimeout(1200);
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("deep in long prose, code or a table, its named pair stands above the text", async ({
	page,
}) => {
	const text = await openAnswer(
		page,
		`# Tides\n\n${PROSE}\n\n\`\`\`js\n${CODE}\n\`\`\`\n\n${TABLE}`,
	);
	const bar = page.getByTestId("block-bar");
	const frame = await text.boundingBox();
	await expect(bar.getByRole("button")).toHaveCount(0);
	for (const [shown, name, noun, copied] of [
		[text.getByText("Paragraph 40."), "Tides", "text", `# Tides\n\n${PROSE}`],
		[text.getByText("300", { exact: true }), "js", "code", CODE],
		[text.getByText("row 70"), "Table", "table", TABLE],
	]) {
		await scrollTo(page, shown);
		await expect(bar).toContainText(name);
		await expect(bar.getByRole("button", { name: `Share ${noun}` })).toBeInViewport({ ratio: 1 });
		await bar.getByRole("button", { name: `Copy ${noun}` }).click();
		await expect.poll(() => readClipboard(page)).toBe(copied);
		const { y, height } = await bar.boundingBox();
		expect(y + height).toBeLessThanOrEqual(frame.y);
		expect(await text.boundingBox()).toEqual(frame);
	}
});

test("a long press copies just a paragraph or a list item", async ({ page }) => {
	const text = await openAnswer(page, "# Parts\n\nFirst **one**.\n\nSecond.\n\n- Leeks\n- Onions");
	await text.getByText("First").click({ delay: 900 });
	await expect(page.getByRole("menuitem", { name: "Share paragraph" })).toBeVisible();
	await expect(page.getByRole("dialog")).toContainText("First one.");
	await page.getByRole("menuitem", { name: "Copy paragraph" }).click();
	await expect.poll(() => readClipboard(page)).toBe("First **one**.");
	await expect(page.getByRole("menu", { includeHidden: true })).toHaveCount(0);
	await holdByTouch(page, text.getByText("Onions"));
	await page.getByRole("menuitem", { name: "Copy list item" }).click();
	await expect.poll(() => readClipboard(page)).toBe("Onions");
});

test("Find follows the typing, and says when nothing matches", async ({ page }) => {
	const text = await openAnswer(
		page,
		`# Tides\n\n${PROSE}\n\nA neap tide.\n\n${PROSE}\n\nNeap again.`,
	);
	await chooseFromMenu(page, "Find");
	const bar = page.getByRole("toolbar", { name: "Matches" });
	await expect(bar.getByRole("textbox")).toBeFocused();
	await page.keyboard.type("neap");
	await expect(bar).toContainText("1 of 2");
	await expect(text.getByText("A neap tide.")).toBeInViewport();
	await page.keyboard.press("Enter");
	await expect(text.getByText("Neap again.")).toBeInViewport();
	await page.keyboard.type("x");
	await expect(bar).toContainText("No matches");
	await bar.getByRole("textbox").fill("gain.");
	await expect(bar).toContainText("1 of 1");
	await button(page, "Close matches").click();
	await expect(text.getByText("Neap again.")).toBeInViewport();
});

test("the outline goes to a heading, and opens again at it", async ({ page }) => {
	const sections = numbered(300, (n) => `## Part ${n}\n\n${"Some words. ".repeat(5 + (n % 40))}`);
	const text = await openAnswer(page, `# Tides\n\n${sections}`);
	await chooseFromMenu(page, "Outline");
	await button(page, "Part 60").click();
	await expect(text.getByRole("heading", { name: "Part 60" })).toBeInViewport({ ratio: 1 });
	await expect(page.getByTestId("block-bar")).toContainText("Part 60");
	await chooseFromMenu(page, "Outline");
	await expect(button(page, "Part 60")).toBeInViewport();
});

test("an entry returns to where it was left, also after a restart, and keeps its date", async ({
	page,
	browsers,
}) => {
	await openApp(page);
	await saveAnswer(page, `# Tides\n\n${PROSE}\n\n${PROSE}\n\nSlack water.\n\n${PROSE}`);
	await saveAnswer(page, "# Newer\n\nText.");
	await row(page, "Tides").click();
	const left = page.getByTestId("markdown").getByText("Slack water.");
	await scrollTo(page, left);
	await left.evaluate((node) => node.scrollIntoView({ block: "center" }));
	const { y } = await left.boundingBox();
	await button(page, "Back").click();
	await row(page, "Tides").click();
	await expect.poll(async () => Math.abs((await left.boundingBox()).y - y)).toBeLessThan(13);
	await button(page, "Back").click();
	await row(page, "Newer").click();
	await expect(button(page, "Copy all")).toBeVisible();

	const next = await browsers.restart(page);
	await expect(next.getByTestId("entry-row")).toHaveText([/Newer/, /Tides/]);
	await row(next, "Tides").click();
	await expect(next.getByTestId("markdown").getByText("Slack water.")).toBeInViewport();
});

test("a short entry's menu has no outline or original, and renames it", async ({ page }) => {
	await openAnswer(page, "# Tides\n\nText.");
	await button(page, "Show entry actions").click();
	await expect(page.getByRole("menuitem")).toHaveText([/Find/, /Rename/]);
	await page.getByRole("menuitem", { name: "Rename" }).click();
	await page.getByRole("textbox", { name: "Title" }).fill("The sea");
	await button(page, "Save").click();
	await expect(page.getByRole("heading", { name: "The sea" })).toBeVisible();
});

test("the original is shown, and replaces the text only after a question", async ({ page }) => {
	const pasted = "# Jars\n\nCount the **jars**[cite: 3] twice.";
	const text = await openAnswer(page, pasted);
	await chooseFromMenu(page, "Use original");
	await button(page, "Cancel").click();
	await expect(text).toContainText("Count the jars twice.");
	await chooseFromMenu(page, "Show original");
	await expect(page.getByRole("dialog", { name: "Original" })).toContainText(pasted);
	await button(page, "Copy original").click();
	await expect.poll(() => readClipboard(page)).toBe(pasted);
	await button(page, "Use original").click();
	await button(page, "Replace text").click();
	await expect(text).toContainText("Count the jars[cite: 3] twice.");
	await button(page, "Show entry actions").click();
	await expect(page.getByRole("menuitem")).toHaveText([/Find/, /Rename/]);
});

test("a conversation sets its questions apart, lists them, and copies one answer", async ({
	page,
}) => {
	const answer = "Run this:\n\n```sh\nls -la\n```\n\nThat is all.";
	await openApp(page);
	await saveAnswer(
		page,
		`You said:\nHow do I list files?\n\nChatGPT said:\n${answer}\n\nYou said:\nTell me more.\n\nChatGPT said:\n${PROSE}\n\nYou said:\nAnd folders?\n\nChatGPT said:\nThe same way.`,
	);
	await row(page, "How do I list files?").click();
	const questions = page.getByTestId("question");
	await expect(questions.first()).toHaveText("How do I list files?");
	await expect(questions.first()).toHaveCSS("background-color", "rgb(24, 24, 27)");
	await expect(page.getByTestId("markdown")).not.toContainText("said:");
	await expect(button(page, "Share answer").first()).toBeVisible();
	await button(page, "Copy answer").first().click();
	await expect.poll(() => readClipboard(page)).toBe(answer);
	await button(page, "Copy code").click();
	await expect.poll(() => readClipboard(page)).toBe("ls -la");
	await chooseFromMenu(page, "Outline");
	await expect(page.getByRole("dialog", { name: "Outline" })).toContainText(
		"How do I list files?Tell me more.And folders?",
	);
	await button(page, "And folders?").click();
	await expect(questions.filter({ hasText: "And folders?" })).toBeInViewport();
	await page.getByTestId("block-bar").getByRole("button", { name: "Choose a format" }).click();
	await page.getByRole("menuitem", { name: "Copy answer" }).click();
	await expect.poll(() => readClipboard(page)).toBe(PROSE);
});
