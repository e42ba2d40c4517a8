import { sampleAnswer } from "@/bench/sample-answer";
import { button, openApp, row, saveAnswer, search } from "./support/library";
import { expect, test } from "./support/test";

const FILLER = "Plain words that fill the page, line after line.\n\n".repeat(60);
const CURRENT_COLOR = "rgb(255, 194, 102)";

async function openResult(page, body, query) {
	await openApp(page);
	await saveAnswer(page, `# Notes\n\n${body}`);
	await search(page, query);
	await expect(row(page, "Notes").getByTestId("match").first()).toBeVisible();
	await row(page, "Notes").click();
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
	await saveAnswer(page, `# Notes\n\n${FILLER}`);
	await row(page, "Notes").click();
	await button(page, "Tags").click();
	await page.getByRole("textbox", { name: "New tag" }).fill("physics");
	await button(page, "Close").click();
	await button(page, "Back").click();
	await search(page, "physics");
	await page.waitForTimeout(600);
	await row(page, "Notes").click();
	await expect(page.getByRole("heading", { name: "Notes" })).toBeInViewport();
	await expect(page.getByRole("toolbar", { name: "Matches" })).toHaveCount(0);
});
