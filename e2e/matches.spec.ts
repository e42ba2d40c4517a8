import { sampleAnswer } from "@/bench/sample-answer";
import { button, openApp, readClipboard, row, saveAnswer, search } from "./support/library";
import { addPdf, addText, newNotebook, pdfOf } from "./support/notebook";
import { expect, test } from "./support/test";

const FILLER = "Plain words that fill the page, line after line.\n\n".repeat(60);
const CURRENT_COLOR = "rgb(255, 194, 102)";

async function openResult(page, body, query) {
	await openApp(page);
	await saveAnswer(page, `# Journal\n\n${body}`);
	await search(page, query);
	await expect(row(page, "Journal").getByTestId("match").first()).toBeVisible();
	await row(page, "Journal").click();
}

async function expectLanding(page, place, word) {
	await expect(page.getByRole("toolbar", { name: "Matches" })).toContainText(place, {
		timeout: 60_000,
	});
	const match = page.getByTestId("markdown").getByTestId("match").getByText(word, { exact: true });
	await expect(match).toHaveCSS("background-color", CURRENT_COLOR);
	await expect(match).toBeInViewport({ ratio: 0.9 });
	// It must also stay there once the rows around it have been measured.
	await page.waitForTimeout(700);
	await expect(match).toBeInViewport({ ratio: 0.9 });
}

test("a result opens at its first match, and steps through prose, code and a far cell", async ({
	page,
}) => {
	const code = `${"let n = 1;\n".repeat(120)}${"call(argument); ".repeat(8)}Quaternion();\n${"let n = 2;\n".repeat(40)}`;
	const wide = "| some words in a cell ".repeat(4);
	const table = `| a | b | c | d | e |\n|-|-|-|-|-|\n${`${wide}| x |\n`.repeat(40)}${wide}| QUATERNION |`;
	await openResult(
		page,
		`${FILLER}A **quaternion** turns.\n\n${FILLER}\`\`\`js\n${code}\`\`\`\n\n${table}\n\n${FILLER}`,
		"quat",
	);
	await expectLanding(page, "1 of 3", "quat");
	await button(page, "Next match").click();
	await expectLanding(page, "2 of 3", "Quat");
	await button(page, "Next match").click();
	await expectLanding(page, "3 of 3", "QUAT");
	await button(page, "Next match").click();
	await expectLanding(page, "1 of 3", "quat");
	await button(page, "Previous match").click();
	await expectLanding(page, "3 of 3", "QUAT");
	await expect(page.getByTestId("more-at-left").last()).toBeVisible();
	await button(page, "Close matches").click();
	await expect(page.getByTestId("markdown").getByTestId("match")).toHaveCount(0);
});

test("a match deep in one long paragraph is found without its accent", async ({ page }) => {
	const words = "Many words run on and on here. ";
	await openResult(page, `${words.repeat(260)}A café. ${words.repeat(100)}`, "cafe");
	await expectLanding(page, "1 of 1", "café");
});

test("a match at the end of a 2 MB answer is landed on", async ({ page }) => {
	await openResult(page, `${sampleAnswer(2_000_000)}The last word is zeppelin.`, "zeppelin");
	await expectLanding(page, "1 of 1", "zeppelin");
});

test("a result that matched only by its tag opens at the top, without the bar", async ({
	page,
}) => {
	await openApp(page);
	await saveAnswer(page, `# Journal\n\n${FILLER}`);
	await row(page, "Journal").click();
	await button(page, "Tags").click();
	await page.getByRole("textbox", { name: "New tag" }).fill("physics");
	await button(page, "Close").click();
	await button(page, "Back").click();
	await search(page, "physics");
	await page.waitForTimeout(600);
	await row(page, "Journal").click();
	await expect(page.getByRole("heading", { name: "Journal" })).toBeInViewport();
	await expect(page.getByRole("toolbar", { name: "Matches" })).toHaveCount(0);
});

for (const [query, fragments, first, second] of [
	["speed of light", "A lot of light, at speed.", "speed of light", "Speed of Light"],
	["e-mail", "Every mail van is early.", "e-mail", "E-Mail"],
]) {
	test(`'${query}' opens at the whole of it, and steps over its fragments`, async ({ page }) => {
		await openResult(page, `${fragments}\n\n${FILLER}The ${first}.\n\n${FILLER}${second}`, query);
		await expectLanding(page, "1 of 2", first);
		await button(page, "Next match").click();
		await expectLanding(page, "2 of 2", second);
	});
}

test("a result opens at the passage of its snippet, not at an earlier match", async ({ page }) => {
	await openResult(page, `A CATALOGUE.\n\n${FILLER}The cat sleeps.\n\n${FILLER}`, "cat");
	await expectLanding(page, "2 of 2", "cat");
});

test("a match stays in view when a drawing arrives above it, and Next comes back to it", async ({
	page,
}) => {
	const steps = Array.from({ length: 14 }, (_, n) => `n${n} --> n${n + 1}`).join("\n");
	await openResult(
		page,
		`${FILLER}\`\`\`mermaid\ngraph TD\n${steps}\n\`\`\`\n\nThe zeppelin.\n\n${FILLER}`,
		"zeppelin",
	);
	const text = page.getByTestId("markdown");
	await expect(text.locator("svg").getByText("n14")).toBeVisible();
	await expectLanding(page, "1 of 1", "zeppelin");
	await text.hover();
	await page.mouse.wheel(0, 1500);
	await expect(text.getByText("zeppelin")).not.toBeInViewport();
	await button(page, "Next match").click();
	await expectLanding(page, "1 of 1", "zeppelin");
});

test("a match in code, a table, a formula or a diagram is copied from its row", async ({
	page,
}) => {
	const code = "cd /backups\ntar -xzf photos.tgz";
	const table = "| Tea | Minutes |\n| --- | --- |\n| Oolong | 4 |";
	const tex = "E = \\hbar \\omega";
	const diagram = "graph LR\n  A[Kettle] --> B[Pot]";
	await openApp(page);
	await saveAnswer(
		page,
		`# Journal\n\n\`\`\`sh\n${code}\n\`\`\`\n\n${table}\n\n$$\n${tex}\n$$\n\n\`\`\`mermaid\n${diagram}\n\`\`\``,
	);
	for (const [query, noun, copied] of [
		["xzf", "code", code],
		["oolong", "table", table],
		["kettle", "diagram", diagram],
		["hbar", "formula", tex],
	]) {
		await search(page, query);
		await expect(button(page, `Share ${noun}`)).toBeVisible();
		await expect(row(page, "Journal").getByTestId("match")).toContainText(query, {
			ignoreCase: true,
		});
		await button(page, `Copy ${noun}`).click();
		await expect.poll(() => readClipboard(page)).toBe(copied);
	}
	await expect(row(page, "Journal").locator("svg").first()).toBeVisible();
});

test("close matches follow the exact ones under a heading, and name their spelling", async ({
	page,
}) => {
	await openApp(page);
	await saveAnswer(page, "# Traffic\n\nCars are merging.");
	await saveAnswer(page, `# Branches\n\n${FILLER}We merged the quaternion code.`);
	const list = page.getByTestId("entry-list");
	await search(page, "merging");
	await expect(list).toHaveText(/^Traffic.*Close matchesBranches.*Found as “merged”/);
	await search(page, "zzqxv");
	await expect(page.getByText("No matches for 'zzqxv'")).toBeVisible();
	await expect(page.getByText("Close matches")).toHaveCount(0);
	await search(page, "quaternoin");
	await expect(list).toHaveText(
		/^No matches for 'quaternoin'Close matchesBranches.*Found as “quaternion”/,
	);
	await row(page, "Branches").click();
	await expectLanding(page, "1 of 1", "quaternion");
});

test("a PDF's result opens at its page, over its notebook", async ({ page }) => {
	await openApp(page);
	await newNotebook(page, "Papers");
	await addText(page, "A spring, and a tide.");
	await addPdf(
		page,
		pdfOf(["Spring came", "Nothing", "The spring tide", "Nothing", "A spring tide"]),
	);
	await button(page, "Back").click();
	await search(page, "spring tide");
	await row(page, "The spring tide")
		.filter({ has: page.getByTestId("match") })
		.click();
	await expect(page.getByRole("dialog").getByRole("img", { name: "Page 3" })).toBeInViewport();
	await expect(page.getByText("Page 3 of 5")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Next match").click();
	await button(page, "Show the match on page 5").click();
	await expect(page.getByText("Page 5 of 5")).toBeVisible();
});

test.describe("on a small phone with large text", () => {
	test.use({ phone: { width: 320, height: 568, textScale: 1.6 } });

	test("a match in a tall diagram is shown beneath it", async ({ page }) => {
		const steps = Array.from(
			{ length: 30 },
			(_, n) => `n${n}[${n === 9 ? "Kettle" : "Step"}] --> n${n + 1}`,
		);
		await openResult(
			page,
			`\`\`\`mermaid\ngraph TD\n${steps.join("\n")}\n\`\`\`\n\n${FILLER}`,
			"kettle",
		);
		await expect(page.getByTestId("markdown").locator("svg").getByText("Kettle")).toBeVisible();
		await expectLanding(page, "1 of 1", "Kettle");
	});
});
