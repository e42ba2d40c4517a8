import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { GLOW } from "@/theme/palette";
import { launchPhone } from "./chromium";

const SIDE = 1024;

const GROUND = `
	<radialGradient id="glow" cx="0.5" cy="1.25" r="1.1">
		<stop offset="0.25" stop-color="${GLOW.orange}"/>
		<stop offset="0.45" stop-color="${GLOW.pink}"/>
		<stop offset="0.72" stop-color="${GLOW.blue}"/>
		<stop offset="1" stop-color="#000"/>
	</radialGradient>
	<rect width="100" height="100" fill="url(#glow)"/>`;

/** A bookmark with a keyhole. */
function mark(scale: number): string {
	return `<path fill="#fff" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -50)"
		d="M38 21h24a9 9 0 0 1 9 9v46a3 3 0 0 1-4.7 2.5L50 67 33.7 78.5A3 3 0 0 1 29 76V30a9 9 0 0 1 9-9z
		M50 33a6.5 6.5 0 0 0-2.8 12.4L45.5 55h9l-1.7-9.6A6.5 6.5 0 0 0 50 33z"/>`;
}

const PICTURES = {
	icon: GROUND + mark(1),
	"icon-ground": GROUND,
	// Android crops an adaptive icon to its middle two thirds.
	"icon-mark": mark(0.66),
	splash: `<g clip-path="circle(50%)">${GROUND}${mark(0.9)}</g>`,
};

async function drawIcons(): Promise<void> {
	const profile = mkdtempSync(join(tmpdir(), "icons-"));
	const browser = await launchPhone(profile, "about:blank", { width: SIDE, height: SIDE });
	const page = await browser.newPage();
	for (const [name, drawing] of Object.entries(PICTURES)) {
		await page.setContent(
			`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
		);
		await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
	}
	await browser.close();
	rmSync(profile, { recursive: true });
}

void drawIcons();
