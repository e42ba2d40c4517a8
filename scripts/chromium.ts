import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { type BrowserContext, chromium } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

export interface Phone {
	width?: number;
	height?: number;
	colorScheme?: "light" | "dark";
	/** 2 is 200% text. */
	textScale?: number;
	reducedMotion?: "reduce" | "no-preference";
	pixelRatio?: number;
}

function findChromium(): string {
	const onPath = (process.env.PATH ?? "")
		.split(delimiter)
		.flatMap((folder) => NAMES.map((name) => join(folder, name)));
	const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
	if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM to its path.");
	return found;
}

/** Chromium at phone size on a real profile folder, since the library lives in its storage. */
export function launchPhone(
	profile: string,
	baseURL: string,
	{ width = 390, height = 844, textScale = 1, pixelRatio = 1, ...media }: Phone = {},
): Promise<BrowserContext> {
	return chromium.launchPersistentContext(profile, {
		executablePath: findChromium(),
		baseURL,
		viewport: { width, height },
		deviceScaleFactor: pixelRatio,
		hasTouch: true,
		locale: "en-GB",
		reducedMotion: "reduce",
		permissions: ["clipboard-read", "clipboard-write"],
		args: [
			"--disable-gpu",
			"--disable-quic",
			"--use-fake-device-for-media-stream",
			`--blink-settings=defaultFontSize=${16 * textScale}`,
		],
		...media,
	});
}
