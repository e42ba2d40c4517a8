import type { Page } from "@playwright/test";
import { button, openApp, row, saveAnswer } from "./support/library";
import { openAnswer } from "./support/reader";
import { expect, test } from "./support/test";

const fenced = (language: string, code: string) => `\`\`\`${language}\n${code}\n\`\`\``;

async function read(page: Page, ...blocks: string[]) {
	await openApp(page);
	await saveAnswer(page, ["# Drawn", ...blocks].join("\n\n"));
	await row(page, "Drawn").click();
}

test("a diagram is drawn without a request, and enlarges to pan and zoom", async ({ page }) => {
	const source =
		'graph TD\nA[Load (cold)] --> B@{ img: "https://example.com/a.png", label: "Logo" }\nB --> C --> D --> E';
	await read(page, fenced("mermaid", source));
	await page.getByRole("button", { name: "Enlarge diagram: Load (cold), Logo, C" }).click();
	const label = page.getByRole("dialog").getByText("Load (cold)");
	const box = async () => (await label.boundingBox()) ?? { y: 0, width: 0 };
	const whole = await box();
	await button(page, "Zoom in").click();
	await button(page, "Zoom in").click();
	await expect.poll(async () => (await box()).width).toBeGreaterThan(whole.width * 1.9);
	const zoomed = await box();
	await page.mouse.move(200, 300);
	await page.mouse.down();
	await page.mouse.move(200, 600, { steps: 10 });
	await page.mouse.up();
	await expect.poll(async () => (await box()).y).toBeGreaterThan(zoomed.y + 10);
	await button(page, "Close").click();
	await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("formulas are drawn in and between lines, and code is coloured", async ({ page }) => {
	await read(
		page,
		"With $x_1$ it costs $5 and $10.",
		"$$\n\\frac{a}{b}\n$$",
		fenced("js", "return 1"),
	);
	await expect(page.getByRole("img", { name: "x_1" }).locator("path")).toHaveCount(2);
	await expect(page.getByRole("img", { name: "\\frac{a}{b}" }).locator("path")).toHaveCount(2);
	await expect(page.getByText("it costs $5 and $10.").last()).toBeVisible();
	await expect(page.getByText("return", { exact: true })).toHaveCSS("color", "rgb(163, 33, 142)");
});

test("what cannot be drawn shows its source and the reason", async ({ page }) => {
	await read(
		page,
		fenced("mermaid", "graph TD\nA --> ]"),
		"$$\n\\frac{a}\n$$",
		"And $\\oops$ here.",
	);
	await expect(page.getByText("This diagram cannot be drawn. Line 2:")).toBeVisible();
	await expect(page.getByText("graph TD\nA --> ]", { exact: true })).toBeVisible();
	await expect(page.getByText("This formula cannot be drawn. Missing argument")).toBeVisible();
	await button(page, "\\oops").click();
	await expect(page.getByText("Undefined control sequence \\oops")).toBeVisible();
	for (const name of ["Share diagram", "Share formula"]) {
		await button(page, name).click({ delay: 800 });
		await expect(page.getByText("Share as SVG file")).toHaveCount(0);
	}
});

test("a large diagram is drawn when it is asked for", async ({ page }) => {
	const links = Array.from({ length: 150 }, (_, at) => `N${at >> 1} --> N${at + 1}`);
	await read(page, fenced("mermaid", `graph LR\n${links.join("\n")}`));
	await button(page, "Draw it").click();
	await expect(page.getByRole("button", { name: /^Enlarge diagram/ })).toBeVisible();
});

test("plain reading loads no code for drawings, colours, recognition, PDFs or archives", async ({
	page,
}) => {
	const scripts: Promise<string>[] = [];
	page.on("response", (response) => {
		if (/\.m?js$/.test(response.url())) scripts.push(response.text());
	});
	await read(page, "Only words.");
	await expect(button(page, "Copy text")).toBeVisible();
	const loaded = (await Promise.all(scripts)).join("");
	const marks = [
		"Enlarge diagram",
		"data-mermaid-version",
		"data-mml-node",
		"highlightAuto",
		"'loadLanguage'",
		"InvalidPDFException",
		"ZodError",
	];
	expect(marks.filter((mark) => loaded.includes(mark))).toEqual(["Enlarge diagram"]);
});

test.describe("on a narrow phone", () => {
	test.use({ phone: { width: 320 } });

	test("a long formula wraps within its line, and widens its column", async ({ page }) => {
		const text = await openAnswer(
			page,
			"# Sums\n\n- a\n  - b\n    - $x = 1200 + 3400 + 5600 + 7800 = 18000$ in all\n\n| a | b | c |\n|-|-|-|\n| 1 | $Y=C+I+G+NX$ | next |",
		);
		const formula = await text.getByRole("img", { name: "Y=C+I+G+NX" }).boundingBox();
		expect(formula.width).toBeGreaterThan(155);
		expect((await text.getByText("next").boundingBox()).x).toBeGreaterThan(
			formula.x + formula.width,
		);
		const ends = await text
			.getByText("in all")
			.locator("svg")
			.evaluateAll((terms) => terms.map((term) => term.getBoundingClientRect().right));
		expect(ends).toHaveLength(6);
		expect(Math.max(...ends)).toBeLessThanOrEqual(305);
	});

	test("a footnote's sheet draws its link, formula and code", async ({ page }) => {
		await openAnswer(
			page,
			"# Noted\n\nClaim[^a]\n\n[^a]: [Proof](https://a.test) $x^2$\n\n    ```\n    run()\n    ```",
		);
		await page.getByRole("link", { name: "Footnote 1" }).click();
		const sheet = page.getByRole("dialog", { name: "Footnote 1" });
		await expect(sheet.getByRole("link", { name: "Proof" })).toBeVisible();
		await expect(sheet.getByRole("img", { name: "x^2" })).toBeVisible();
		await expect(sheet.getByText("run()")).toBeVisible();
	});
});
