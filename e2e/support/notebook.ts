import type { Page } from "@playwright/test";
import { button } from "./library";
import { expect } from "./test";

export interface Upload {
	name: string;
	mimeType: string;
	buffer: Buffer;
}

type BlockType = "text" | "image" | "pdf" | "location" | "voice";

/** The notebook's cards, or those of one type. */
export function blocks(page: Page, type?: BlockType) {
	return page.getByTestId(new RegExp(`^block-${type ?? "(text|image|pdf|location|voice)"}$`));
}

/** A real picture of black text on white, a line for each line of `text`. */
export async function pictureOf(
	page: Page,
	text: string,
	{ width = 900, height = 360, mimeType = "image/png" } = {},
): Promise<Upload> {
	const address = await page.evaluate(
		({ text, mimeType, ...size }) => {
			const canvas = Object.assign(document.createElement("canvas"), size);
			const context = canvas.getContext("2d") as CanvasRenderingContext2D;
			const unit = size.width / 18;
			context.fillStyle = "white";
			context.fillRect(0, 0, size.width, size.height);
			context.fillStyle = "black";
			context.font = `${unit}px sans-serif`;
			for (const [index, line] of text.split("\n").entries()) {
				context.fillText(line, unit, unit * (2 + index * 1.5));
			}
			return canvas.toDataURL(mimeType);
		},
		{ text, width, height, mimeType },
	);
	const name = mimeType === "image/png" ? "Screenshot.png" : "Photo.jpg";
	return { name, mimeType, buffer: Buffer.from(address.split(",")[1] ?? "", "base64") };
}

/** A real PDF with a page for each text, which is ASCII without brackets. */
export function pdfOf(pages: string[], { name = "Report.pdf", locked = false } = {}): Upload {
	const objects = [
		"<< /Type /Catalog /Pages 2 0 R >>",
		`<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + index * 2} 0 R`).join(" ")}] >>`,
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
		...pages.flatMap((text, index) => {
			const lines = text.split("\n").map((line) => `(${line}) '`);
			const drawing = `BT /F 24 Tf 36 TL 60 760 Td ${lines.join(" ")} ET`;
			return [
				`<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + index * 2} 0 R >>`,
				`<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
			];
		}),
	];
	let body = "%PDF-1.4\n";
	let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
	for (const [index, object] of objects.entries()) {
		table += `${String(body.length).padStart(10, "0")} 00000 n \n`;
		body += `${index + 1} 0 obj\n${object}\nendobj\n`;
	}
	const hash = `<${"5a".repeat(32)}>`;
	const lock = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
	const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${locked ? lock : ""} >>`;
	const buffer = Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
	return { name, mimeType: "application/pdf", buffer };
}

/** From the library. */
export async function newNotebook(page: Page, title?: string) {
	await button(page, "New notebook").first().click();
	await expect(button(page, "Add block")).toBeVisible();
	if (title) await page.getByRole("textbox", { name: "Title" }).fill(title);
}

export async function chooseBlock(page: Page, choice: string) {
	await button(page, "Add block").click();
	await page.getByRole("menuitem", { name: choice, exact: true }).click();
}

/** Hands a file to the picker, without waiting for what comes of it. */
export async function offerFile(page: Page, choice: string, file: Upload | string) {
	const choosing = page.waitForEvent("filechooser");
	await chooseBlock(page, choice);
	await (await choosing).setFiles(file);
}

async function adding(page: Page, type: BlockType, add: () => Promise<void>) {
	const before = await blocks(page, type).count();
	await add();
	// A tall picture is recognised first.
	await expect(blocks(page, type)).toHaveCount(before + 1, { timeout: 90_000 });
	return blocks(page, type).nth(before);
}

export function addText(page: Page, text: string) {
	return adding(page, "text", async () => {
		await chooseBlock(page, "Text");
		await page.getByRole("textbox", { name: "Text", exact: true }).fill(text);
		await button(page, "Done").click();
	});
}

export function addImage(page: Page, picture: Upload) {
	return adding(page, "image", () => offerFile(page, "Image from gallery", picture));
}

export function addPdf(page: Page, pdf: Upload | string) {
	return adding(page, "pdf", () => offerFile(page, "PDF", pdf));
}

export function addLocation(page: Page, latitude: number, longitude: number) {
	return adding(page, "location", async () => {
		await page.context().grantPermissions(["geolocation"]);
		await page.context().setGeolocation({ latitude, longitude });
		await chooseBlock(page, "Current location");
	});
}

/** Records Chromium's test tone for at least `seconds`, up to 9. */
export function addVoice(page: Page, seconds = 1) {
	return adding(page, "voice", async () => {
		await page.context().grantPermissions(["microphone"]);
		await chooseBlock(page, "Voice");
		await expect(page.getByRole("timer")).toHaveText(new RegExp(`0:(0[${seconds}-9]|[1-5].)`));
		await button(page, "Stop recording").click();
	});
}
