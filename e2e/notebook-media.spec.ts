import { button, openApp, readClipboard, row, search } from "./support/library";
import {
	addImage,
	addPdf,
	addText,
	addVoice,
	blocks,
	chooseBlock,
	newNotebook,
	offerFile,
	pdfOf,
	pictureOf,
} from "./support/notebook";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await newNotebook(page, "Trip");
});

test("a large photo is shrunk to 2560 px and opens over the whole screen", async ({ page }) => {
	const size = { width: 4000, height: 3000, mimeType: "image/jpeg" };
	const card = await addImage(page, await pictureOf(page, "Harbour", size));
	await expect(card.locator("img")).toHaveJSProperty("naturalWidth", 2560);
	await button(page, "Open image").click();
	await expect(page.getByRole("dialog").locator("img")).toHaveJSProperty("naturalHeight", 1920);
});

test("every line of a scrolling screenshot is recognised before it is shrunk", async ({ page }) => {
	test.slow();
	const lines = Array.from({ length: 120 }, (_, at) => `Crate ${at + 200} holds lantern oil`);
	const size = { width: 780, height: 8026 };
	const card = await addImage(page, await pictureOf(page, lines.join("\n"), size));
	await expect(card.locator("img")).toHaveJSProperty("naturalHeight", 2560);
	await card.getByRole("button", { name: /^Copy/ }).click();
	const copied = async () => (await readClipboard(page)).split(/\n+/);
	await expect.poll(copied, { timeout: 240_000 }).toEqual(lines);
});

test("the viewer opens at the tapped page of a PDF and follows the scrolling", async ({ page }) => {
	await addPdf(page, pdfOf(Array.from({ length: 40 }, (_, index) => `Sheet ${index + 1}`)));
	await button(page, "Open page 3").click();
	const viewer = page.getByRole("dialog");
	await expect(viewer.getByAltText("Page 3", { exact: true })).toBeInViewport({ ratio: 0.9 });
	await expect(viewer).toContainText("Page 3 of 40");
	await page.mouse.wheel(0, 560);
	await expect(viewer).toContainText("Page 4 of 40");
});

test("a bad file is refused with its cause, and nothing is added", async ({ page }) => {
	const whole = pdfOf(["Words"]);
	const picture = await pictureOf(page, "Words");
	for (const [choice, file, cause] of [
		["PDF", pdfOf(["Secret"], { locked: true }), "protected by a password"],
		["PDF", { ...whole, buffer: whole.buffer.subarray(0, 60) }, "damaged or is not a PDF"],
		["Image from gallery", { ...picture, buffer: whole.buffer }, "picture is damaged"],
		["PDF", { ...whole, buffer: Buffer.alloc(0) }, "damaged or is not a PDF"],
	] as const) {
		await offerFile(page, choice, file);
		await expect(page.getByRole("alert")).toContainText(cause);
	}
	await expect(blocks(page)).toHaveCount(0);
});

test("a voice memo plays, pauses and seeks, and dragging its bar does not delete it", async ({
	page,
}) => {
	const card = await addVoice(page, 4);
	await button(page, "Play").click();
	await expect(card).toContainText(/0:0[12] \//);
	await button(page, "Pause").click();
	const bar = card.getByRole("slider", { name: "Position" });
	const { width = 0 } = (await bar.boundingBox()) ?? {};
	await bar.hover({ position: { x: width - 2, y: 22 } });
	await page.mouse.down();
	await bar.hover({ position: { x: width - 40, y: 22 } });
	await bar.hover({ position: { x: 2, y: 22 } });
	await page.mouse.up();
	await expect(card).toContainText("0:00 /");
	await button(page, "Play").focus();
	await page.keyboard.press("Tab");
	for (const [key, shown] of [
		["End", /(0:\d\d) \/ \1/],
		["Home", /0:00 \//],
		["ArrowRight", /0:0[45] \//],
		["ArrowLeft", /0:00 \//],
	]) {
		await page.keyboard.press(key);
		await expect(card).toContainText(shown);
	}
	await bar.click({ position: { x: width * 0.8, y: 22 } });
	await expect(card).toContainText(/0:(0[3-9]|1.) \//);
	await button(page, "Play").click();
	await expect(card).toContainText("0:00 /");
	await expect(button(page, "Play")).toBeVisible();
});

test("leaving the page saves a running recording, and one lost with the app is reported", async ({
	page,
	browsers,
}) => {
	await page.context().grantPermissions(["microphone"]);
	await chooseBlock(page, "Voice");
	await expect(page.getByRole("timer")).not.toHaveText("0:00");
	await button(page, "Back").click();
	await row(page, "Trip").click();
	await expect(blocks(page, "voice")).toHaveCount(1);

	await chooseBlock(page, "Voice");
	await expect(page.getByRole("timer")).toBeVisible();
	const again = await browsers.restart(page);
	await expect(again.getByText("A recording was cut short")).toBeVisible();
});

test("with no fix in 15 seconds, a pin is placed by hand", async ({ page }) => {
	await page.clock.install();
	await page.evaluate(() => {
		navigator.geolocation.getCurrentPosition = () => {};
	});
	await chooseBlock(page, "Current location");
	await expect(page.getByText("Finding your location")).toBeVisible();
	await page.clock.fastForward(15_000);
	await expect(page.getByText("Your position could not be found")).toBeVisible();

	await button(page, "Add pin").click();
	await expect(page.getByText("Enter a number from -90 to 90")).toBeVisible();
	await page.getByTestId("pin-map").click({ position: { x: 90, y: 45 } });
	await expect(page.getByLabel("Latitude")).toHaveValue(/^4[45]\./);
	await expect(page.getByLabel("Longitude")).toHaveValue(/^-(89|90)\./);
	await page.getByLabel("Latitude").fill("-33.8567844, 151.213108");
	await button(page, "Add pin").click();
	await page.getByLabel("Place name").fill("Opera House");
	await button(page, "Copy location").click();
	await expect.poll(() => readClipboard(page)).toBe("-33.856784, 151.213108");
});

test("a refused location is explained", async ({ page }) => {
	await chooseBlock(page, "Current location");
	await expect(page.getByText("needs your location")).toBeVisible();
	await expect(button(page, "Open settings")).toBeVisible();
});

test("a search lands on matches in a long text, a picture and a PDF", async ({ page }) => {
	await addText(page, `${"Some filler words.\n\n".repeat(60)}The quaternion is here.`);
	await addImage(page, await pictureOf(page, "Quaternion lecture"));
	await addPdf(page, pdfOf(["Introduction", "Unit quaternions rotate"]));
	await button(page, "Copy image").click();
	await expect.poll(() => readClipboard(page), { timeout: 60_000 }).toBe("Quaternion lecture");
	await button(page, "Copy PDF").click();
	await expect
		.poll(() => readClipboard(page), { timeout: 60_000 })
		.toBe("Introduction\n\nUnit quaternions rotate");
	await button(page, "Back").click();

	await search(page, "quat");
	await expect(row(page, "Trip").getByTestId("match").first()).toBeVisible();
	await row(page, "Trip").click();
	for (const [index, type] of (["text", "image", "pdf"] as const).entries()) {
		await expect(page.getByRole("toolbar", { name: "Matches" })).toContainText(`${index + 1} of 3`);
		await expect(blocks(page, type).getByTestId("match").first()).toBeInViewport();
		await button(page, "Next match").click();
	}
});

test("a PDF is found without a Copy, though the app was closed while reading it", async ({
	page,
	browsers,
}) => {
	await addPdf(page, pdfOf(["Cover", "Contents", "Unit quaternions rotate"]));
	const again = await browsers.restart(page);
	await search(again, "quaternions");
	await expect(row(again, "Trip").getByTestId("match")).toBeVisible({ timeout: 90_000 });
});

test("a photo is turned upright and loses its tags", async ({ page }) => {
	const photo = await pictureOf(page, "Harbour", {
		width: 600,
		height: 400,
		mimeType: "image/jpeg",
	});
	// An Exif segment that says "turn a quarter", with a place after it.
	const tags = Buffer.concat([
		Buffer.from("4578696600004d4d002a00000008000101120003000000010006000000000000", "hex"),
		Buffer.from("GPS 38.7139"),
	]);
	const marker = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, tags.length + 2]);
	const buffer = Buffer.concat([marker, tags, photo.buffer.subarray(2)]);
	const card = await addImage(page, { ...photo, buffer });
	await expect(card.locator("img")).toHaveJSProperty("naturalHeight", 600);
	const stored = await card
		.locator("img")
		.evaluate(async (image: HTMLImageElement) => (await fetch(image.src)).text());
	expect(stored).toContain("JFIF");
	expect(stored).not.toMatch(/GPS|Exif/);
});

test("a busy picture without words is copied as a picture", async ({ page }) => {
	const address = await page.evaluate(() => {
		const canvas = Object.assign(document.createElement("canvas"), { width: 1170, height: 1400 });
		const context = canvas.getContext("2d") as CanvasRenderingContext2D;
		context.fillRect(0, 0, 1170, 1400);
		for (let i = 0; i < 900; i++) {
			context.fillStyle = `hsl(${(i * 37) % 360} 50% ${(i * 13) % 90}% / .7)`;
			context.beginPath();
			context.ellipse(
				(i * 131) % 1170,
				(i * 277) % 1400,
				5 + ((i * 7) % 80),
				5 + ((i * 11) % 60),
				i,
				0,
				7,
			);
			context.fill();
		}
		return canvas.toDataURL();
	});
	const buffer = Buffer.from(address.split(",")[1] ?? "", "base64");
	await addImage(page, { name: "Pebbles.png", mimeType: "image/png", buffer });
	await button(page, "Copy image").click();
	await expect(page.getByTestId("copied")).toBeVisible({ timeout: 60_000 });
	expect(await page.evaluate(async () => (await navigator.clipboard.read())[0]?.types)).toEqual([
		"image/png",
	]);
});
