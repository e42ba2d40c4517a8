import { pasteboard } from "expo-clipboard";
import { Platform } from "react-native";
import { copy } from "@/src/actions/copy-and-share/format";
import { send } from "@/src/actions/copy-and-share/send";
import { clipboard } from "@/src/device/clipboard";
import { toHtml } from "@/src/markdown/export/html";
import { finish } from "@/src/utils/steps";

function readOn(system: string, held, denied = false) {
	jest.replaceProperty(Platform, "OS", system);
	Object.assign(pasteboard, { held, denied });
	return clipboard.read();
}

afterEach(() => jest.restoreAllMocks());

test.each(["ios", "android"])(
	"on %s, HTML is given only when the clipboard has some",
	async (system) => {
		expect(await readOn(system, {})).toEqual({ text: "", html: null });
		expect(await readOn(system, { text: "a <b>" })).toEqual({ text: "a <b>", html: null });
		expect(await readOn(system, { text: "a", html: "<p>a</p>" })).toEqual({
			text: "a",
			html: "<p>a</p>",
		});
	},
);

test("on iOS, a bare link is text and a denied prompt is not an empty clipboard", async () => {
	expect((await readOn("ios", { url: "https://example.com" })).text).toBe("https://example.com");
	await expect(readOn("ios", { text: "a" }, true)).rejects.toThrow("Pasting was not allowed");
});

async function copyRich(system: string, text: string) {
	jest.replaceProperty(Platform, "OS", system);
	const format = copy("all", () => ({ text, name: "Answer.md", markdown: text }));
	await send(format, { devices: { clipboard }, job: {} });
	return pasteboard.held;
}

test.each(["ios", "android"])(
	"on %s, both flavours are held as given, and text alone replaces both",
	async (system) => {
		const both = { text: "**é** < 2", html: finish(toHtml("**é** < 2")) };
		expect(await readOn(system, await copyRich(system, both.text))).toEqual(both);
		await clipboard.writeText("ls");
		expect(await clipboard.read()).toEqual({ text: "ls", html: null });
	},
);

test("when both flavours would pass Android's limit, the text goes alone", async () => {
	const text = "Some words.\n\n".repeat(22_000);
	expect(await copyRich("android", text)).toEqual({ text });
	expect(await copyRich("ios", text)).toEqual({ text, html: finish(toHtml(text)) });
});

test("a copy too long for Android points to Share", async () => {
	jest.replaceProperty(Platform, "OS", "android");
	const format = copy("all", () => ({ text: "a".repeat(2_000_000), name: "Answer.md" }));
	await expect(send(format, { devices: { clipboard }, job: {} })).rejects.toThrow(
		"Share sends it as a file",
	);
});
