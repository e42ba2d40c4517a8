import { readFileSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import {
	button,
	openApp,
	pasteLink,
	readClipboard,
	row,
	saveAnswer,
	setClipboard,
} from "./support/library";
import {
	addImage,
	addLocation,
	addPdf,
	addText,
	addVoice,
	newNotebook,
	pdfOf,
	pictureOf,
} from "./support/notebook";
import { test } from "./support/site";
import { expect } from "./support/test";

const PROSE = "# Prices\n\nSee **the** [list][l].";
const CODE = "if x:\n\tprint('é')";
const TABLE = "| Item | Change |\n|:--|--:|\n| =A1 | -5 |";
const DIAGRAM = "graph LR\n  A[Tea] --> B";
const LINK = "[l]: https://example.com/list";
const ANSWER = [
	PROSE,
	`\`\`\`python\n${CODE}\n\`\`\``,
	TABLE,
	`\`\`\`mermaid\n${DIAGRAM}\n\`\`\``,
	"$$\nx^2\n$$",
	"![A cat](https://example.com/cat.png)",
	LINK,
].join("\n\n");

test.use({ phone: { height: 1600 } });

/** Gives the page a share sheet that records what it is handed. */
async function withShareSheet(page: Page) {
	const shared: string[] = [];
	await page.exposeFunction("recordShare", (what: string) => shared.push(what));
	await page.addInitScript(`
		navigator.canShare = () => true;
		navigator.share = async ({ text, files }) => {
			await recordShare(text ?? files[0].name + " " + files[0].size);
			throw new DOMException("Share canceled", "AbortError");
		};
	`);
	return shared;
}

async function openAnswer(page: Page, markdown = ANSWER) {
	await openApp(page);
	await saveAnswer(page, markdown);
	await row(page, "Prices").click();
}

async function choose(page: Page, control: string, choice: string) {
	await button(page, control).first().click({ delay: 700 });
	return page.getByRole("menuitem", { name: choice, exact: true });
}

async function expectCopy(page: Page, control: Locator, text: string | RegExp) {
	await setClipboard(page, "before");
	await control.click();
	const copied = expect.poll(() => readClipboard(page), { timeout: 60_000 });
	await (typeof text === "string" ? copied.toBe(text) : copied.toMatch(text));
}

async function download(page: Page, control: Locator) {
	const arriving = page.waitForEvent("download");
	await control.click();
	const file = await arriving;
	const bytes = readFileSync(await file.path());
	return { name: file.suggestedFilename(), bytes, text: bytes.toString() };
}

function clipboardTypes(page: Page) {
	return page.evaluate(async () =>
		(await navigator.clipboard.read()).flatMap(({ types }) => types),
	);
}

test("each block in the reader copies and shares its own text", async ({ page }) => {
	const shared = await withShareSheet(page);
	await openAnswer(page);
	const address = "https://example.com/cat.png";
	const blocks = [
		["text", `${PROSE}\n\n${LINK}`],
		["code", CODE],
		["table", TABLE],
		["diagram", DIAGRAM],
		["formula", "x^2"],
		["image address", address, `A cat\n${address}`],
	];
	for (const [noun, copied, sent = copied] of blocks) {
		await expectCopy(page, button(page, `Copy ${noun}`), copied);
		await expect(page.getByTestId("announcement")).toHaveText(`Copied ${noun}`);
		await button(page, `Share ${noun}`).dblclick();
		await expect.poll(() => shared.at(-1)).toBe(sent);
	}
	await expectCopy(page, button(page, "Copy all"), ANSWER);
	await button(page, "Share").click();
	await expect.poll(() => shared.slice(blocks.length)).toEqual([ANSWER]);
	await (await choose(page, "Share table", "Share as CSV file")).click();
	await expect.poll(() => shared.at(-1)).toBe("Prices.csv 25");
	await expect(page.getByText("Could not")).toHaveCount(0);
});

test("a long press offers the other forms, and without a share sheet files download", async ({
	page,
}) => {
	await openAnswer(page);
	await expectCopy(
		page,
		await choose(page, "Copy text", "Copy as plain text"),
		"Prices\n\nSee the list (https://example.com/list).",
	);
	await expectCopy(page, await choose(page, "Copy text", "Copy whole section"), ANSWER);
	await expectCopy(
		page,
		await choose(page, "Copy code", "Copy as fenced Markdown"),
		`\`\`\`python\n${CODE}\n\`\`\``,
	);
	await expectCopy(
		page,
		await choose(page, "Copy table", "Copy for a spreadsheet"),
		"Item\tChange\n'=A1\t-5",
	);
	const files = [
		["Share code", "Share as a file", "Prices.py", `${CODE}\n`],
		["Share table", "Share as CSV file", "Prices.csv", "\ufeffItem,Change\r\n'=A1,-5\r\n"],
		["Share diagram", "Share as SVG file", "Prices.svg", expect.stringMatching(/^<svg.*>Tea</)],
		["Share formula", "Share as SVG file", "Prices.svg", expect.stringMatching(/^<svg.*<path/)],
	] as const;
	for (const [control, choice, name, text] of files) {
		expect(await download(page, await choose(page, control, choice))).toMatchObject({ name, text });
	}
	expect(await download(page, button(page, "Share table"))).toMatchObject({
		name: "Prices.md",
		text: TABLE,
	});
});

test("a button lists the other formats too", async ({ page }) => {
	await openAnswer(page);
	await button(page, "Choose a format for table").click();
	await expectCopy(page, page.getByRole("menuitem", { name: "Copy as Markdown" }), TABLE);
	expect(await clipboardTypes(page)).toEqual(["text/plain"]);
});

/** Pastes into a rich editor and a plain field on a page of their own. */
async function pasteElsewhere(page: Page) {
	const other = await page.context().newPage();
	await other.setContent("<div contenteditable></div><textarea></textarea>");
	for (const field of ["div", "textarea"])
		await other.locator(field).first().press("ControlOrMeta+V");
	return { editor: other.locator("[contenteditable]"), field: other.locator("textarea") };
}

test("one tap pastes as rich text into an editor, and as Markdown into a plain field", async ({
	page,
}) => {
	await openAnswer(page);
	await expectCopy(page, button(page, "Copy all"), ANSWER);
	const all = await pasteElsewhere(page);
	await expect(all.field).toHaveValue(ANSWER);
	await expect(all.editor.getByRole("heading")).toHaveText("Prices");
	await expect(all.editor.locator("strong")).toHaveText("the");
	await expect(all.editor.getByRole("link", { name: "list" })).toHaveAttribute(
		"href",
		"https://example.com/list",
	);
	await expect(all.editor.locator("th, td")).toHaveText(["Item", "Change", "\u2060=A1", "-5"]);
	await expect(all.editor.locator("img")).toHaveCount(0);

	await page.bringToFront();
	await expectCopy(page, button(page, "Copy code"), CODE);
	expect(await clipboardTypes(page)).toEqual(["text/plain"]);
});

test("the tick follows a copy for two seconds, and a refused copy says so instead", async ({
	page,
}) => {
	await openAnswer(page);
	await button(page, "Copy code").click();
	await expect(page.getByTestId("copied")).toBeVisible();
	await expect(page.getByTestId("copied")).toHaveCount(0);
	await page.evaluate("navigator.clipboard.writeText = () => Promise.reject(new Error()); null");
	await button(page, "Copy code").click();
	await expect(page.getByText("Could not copy")).toBeVisible();
	await expect(page.getByTestId("copied")).toHaveCount(0);
});

test("an embedded image gives its text and its file", async ({ page }) => {
	const { buffer } = await pictureOf(page, "Platform nine");
	await openAnswer(
		page,
		`# Prices\n\n![Ticket](data:image/png;base64,${buffer.toString("base64")})`,
	);
	await expectCopy(page, button(page, "Copy image"), "Platform nine");
	const { name, bytes } = await download(page, button(page, "Share image"));
	expect([name, bytes.subarray(1, 4).toString()]).toEqual(["Ticket.png", "PNG"]);
});

test("acceptance 5: Copy on a location gives its coordinates", async ({ page }) => {
	const shared = await withShareSheet(page);
	await openApp(page);
	await newNotebook(page, "Trip");
	await addLocation(page, -33.8568, 151.2153);
	await expectCopy(page, button(page, "Copy location"), "-33.856800, 151.215300");
	const link =
		"https://www.openstreetmap.org/?mlat=-33.856800&mlon=151.215300#map=17/-33.856800/151.215300";
	await button(page, "Share location").click();
	await expect.poll(() => shared).toEqual([`-33.856800, 151.215300\n${link}`]);
	await expectCopy(page, await choose(page, "Copy location", "Copy map link"), link);
});

test("a notebook's text, image, PDF and voice blocks copy and share", async ({ page }) => {
	await openApp(page);
	await newNotebook(page, "Trip");
	await addText(page, "Pack **light**");
	await expectCopy(page, button(page, "Copy text"), "Pack **light**");
	expect((await download(page, button(page, "Share text"))).text).toBe("Pack **light**");

	const card = await addImage(page, await pictureOf(page, "Gate four"));
	await expectCopy(page, button(page, "Copy image"), "Gate four");
	const stored = await card
		.locator("img")
		.first()
		.evaluate(async ({ src }: HTMLImageElement) => [
			...new Uint8Array(await (await window.fetch(src)).arrayBuffer()),
		]);
	expect(await download(page, button(page, "Share image"))).toMatchObject({
		name: "Screenshot.png",
		bytes: Buffer.from(stored),
	});
	await (await choose(page, "Copy image", "Copy the picture")).click();
	await expect.poll(() => clipboardTypes(page)).toEqual(["image/png"]);

	const pdf = pdfOf(["First page", "Second page"], { name: "Q3 report.pdf" });
	await addPdf(page, pdf);
	await expectCopy(page, button(page, "Copy PDF"), "First page\n\nSecond page");
	expect(await download(page, button(page, "Share PDF"))).toMatchObject({
		name: pdf.name,
		bytes: pdf.buffer,
	});

	await addVoice(page);
	await expectCopy(
		page,
		button(page, "Copy voice memo"),
		/^Voice memo.* \(0:\d\d, \d+ \w+ \d{4}\)$/,
	);
	const voice = await download(page, button(page, "Share voice memo"));
	expect(voice.name).toMatch(/^Voice memo.*\.\w+$/);
	expect(voice.bytes.length).toBeGreaterThan(500);
});

test("an image without text copies as the picture", async ({ page }) => {
	await openApp(page);
	await newNotebook(page);
	await addImage(page, await pictureOf(page, "", { mimeType: "image/jpeg" }));
	await button(page, "Copy image").click();
	await expect.poll(() => clipboardTypes(page), { timeout: 60_000 }).toEqual(["image/png"]);
});

test("a long Copy shows progress, and Cancel leaves the clipboard alone", async ({ page }) => {
	await openApp(page);
	await newNotebook(page);
	await addPdf(page, pdfOf(Array(40).fill("A page")));
	await setClipboard(page, "before");
	await button(page, "Copy PDF").click();
	await expect(page.getByRole("progressbar", { name: "Recognising text" })).toHaveAttribute(
		"aria-valuenow",
		/^[1-9]/,
		{ timeout: 60_000 },
	);
	await button(page, "Cancel").click();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await expect(page.getByTestId("copied")).toHaveCount(0);
	expect(await readClipboard(page)).toBe("before");
});

test("a link card gives its address, and with its title to Share", async ({ page, site }) => {
	const shared = await withShareSheet(page);
	const address = site.publish("/clip", "<title>A short clip</title>");
	await openApp(page);
	await pasteLink(page, address);
	await expect(page.getByRole("heading", { name: "A short clip" })).toBeVisible();
	await expectCopy(page, button(page, "Copy link"), address);
	await button(page, "Share link").click();
	await expect.poll(() => shared).toEqual([`A short clip\n${address}`]);
});
