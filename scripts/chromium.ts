import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { type BrowserContext, chromium } from "@playwright/test";
import { DOUBLE_TAP } from "@/theme/sizes";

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

/**
 * A script's two clicks at one place can come as fast as a double tap. This covers the place once
 * the mouse moves on, so that Playwright waits as a person would. A meant double click never moves.
 */
const HUMAN_PACE = `{
	let last;
	addEventListener("click", ({ detail, timeStamp, clientX, clientY }) => {
		last = { detail, timeStamp, clientX, clientY };
	}, true);
	addEventListener("pointermove", ({ timeStamp }) => {
		const leftMs = last?.detail ? last.timeStamp + ${DOUBLE_TAP.ms} - timeStamp : 0;
		if (leftMs <= 0 || leftMs > ${DOUBLE_TAP.ms}) return;
		const cover = document.body.appendChild(document.createElement("div"));
		const reach = ${DOUBLE_TAP.distance} + 1;
		Object.assign(cover.style, {
			position: "fixed", zIndex: 1e6, padding: reach + "px",
			left: last.clientX - reach + "px", top: last.clientY - reach + "px",
		});
		// Not a timer, which a test may have stopped.
		cover.animate([], leftMs + 50).onfinish = () => cover.remove();
		last = null;
	}, true);
}`;

/** Chromium at phone size on a real profile folder, since the library lives in its storage. */
export async function launchPhone(
	profile: string,
	baseURL: string,
	{ width = 390, height = 844, textScale = 1, pixelRatio = 1, ...media }: Phone = {},
): Promise<BrowserContext> {
	const context = await chromium.launchPersistentContext(profile, {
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
	await context.addInitScript(HUMAN_PACE);
	return context;
}
