import { button, openApp, row, saveAnswer } from "./support/library";
import { expect, test } from "./support/test";
import { installVoice } from "./support/voice";

async function listenTo(page, markdown, title) {
	await saveAnswer(page, markdown);
	await row(page, title).click();
	await button(page, "Listen").click();
}

test("acceptance 7: sentences are highlighted in turn, and the speed changes", async ({ page }) => {
	const voice = await installVoice(page);
	await openApp(page);
	await listenTo(page, "Tides turn twice a day. Why is **that**? The moon pulls!", "Tides");
	const highlighted = async () => (await page.getByTestId("match").allTextContents()).join("");
	await expect.poll(highlighted).toBe("Tides turn twice a day.");

	await button(page, "Read faster").click();
	await button(page, "Read faster").click();
	await expect(page.getByRole("group", { name: "Speed" })).toContainText("1.5×");
	await voice.finishSentence();
	await expect.poll(highlighted).toBe("Why is that?");
	await voice.finishSentence();
	await expect.poll(highlighted).toBe("The moon pulls!");
	await voice.finishSentence();
	await expect(button(page, "Play")).toBeVisible();
	await expect.poll(highlighted).toBe("");

	const said = await voice.said();
	expect(said[0]).toEqual({ text: "Tides turn twice a day.", rate: 1, voice: "Fern" });
	expect(said.slice(-3).map(({ rate }) => rate)).toEqual([1.5, 1.5, 1.5]);
});

test("the reading skips code and tables, scrolls along, and stops on leaving", async ({ page }) => {
	const voice = await installVoice(page);
	await openApp(page);
	await button(page, "Settings").click();
	await button(page, "Read slower").click();
	await page.getByRole("button", { name: /^Voice/ }).click();
	await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([
		/Automatic/,
		/Fern/,
		/Moss/,
	]);
	await page.getByRole("radio", { name: "Moss" }).click();
	await button(page, "Back").click();

	const code = `\`\`\`js\n${"step();\n".repeat(120)}\`\`\``;
	await listenTo(
		page,
		`# Harbour\n\n${code}\n\n| a | b |\n|---|---|\n| 1 | 2 |\n\nFar below.`,
		"Harbour",
	);
	await button(page, "Next sentence").click();
	await expect(page.getByTestId("match").filter({ hasText: "Far below." })).toBeInViewport();
	expect(await voice.said()).toEqual([
		{ text: "Harbour", rate: 0.75, voice: "Moss" },
		{ text: "Far below.", rate: 0.75, voice: "Moss" },
	]);

	await button(page, "Back").click();
	await expect.poll(voice.isSpeaking).toBe(false);
});

test("with no voice on the device, Listen says so", async ({ page }) => {
	await installVoice(page, []);
	await openApp(page);
	await listenTo(page, "Quiet words.", "Quiet");
	await expect(page.getByText("No text-to-speech voice installed")).toBeVisible();
});

test.describe("on a small phone with large text", () => {
	test.use({ phone: { width: 320, textScale: 2 } });

	test("Stop stays on the line of Pause", async ({ page }) => {
		await installVoice(page);
		await openApp(page);
		await listenTo(page, "Tides turn twice a day.", "Tides");
		const middleOf = async (name) => {
			const { y, height } = await button(page, name).boundingBox();
			return y + height / 2;
		};
		expect(await middleOf("Stop listening")).toBeCloseTo(await middleOf("Pause"));
	});
});

test("a struck price is not said, and a formula is marked while its value is", async ({ page }) => {
	const voice = await installVoice(page);
	await openApp(page);
	await listenTo(page, "Pay ~~$50~~ $30, which is\n\n$$\\frac{3}{5}$$", "Pay $30, which is");
	await expect.poll(voice.isSpeaking).toBe(true);
	await voice.finishSentence();
	await expect(page.getByTestId("match").getByRole("img")).toBeInViewport();
	await expect(page.getByTestId("markdown")).not.toContainText("frac");
	expect((await voice.said()).map(({ text }) => text)).toEqual(["Pay $30, which is", "3/5"]);
});
