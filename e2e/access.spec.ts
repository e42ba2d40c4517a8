import type { Phone } from "@/scripts/chromium";
import { faultsOnScreen } from "./support/audit";
import { test } from "./support/site";
import { expect } from "./support/test";
import { takeTour } from "./support/tour";

/** Longer than an overlay takes to leave. */
const SETTLE_MS = 300;

const DEVICES: Record<string, Phone> = {
	"320 points, light, 200% text": { width: 320, height: 640, textScale: 2 },
	"430 points, dark": { width: 430, height: 932, colorScheme: "dark" },
	"tablet, light": { width: 820, height: 1180 },
};

for (const [name, phone] of Object.entries(DEVICES)) {
	test.describe(name, () => {
		test.use({ phone });

		test("every screen passes axe, fits and has thumb-sized controls", async ({ page, site }) => {
			test.slow();
			const faults: string[] = [];
			let count = 0;
			await takeTour(page, site, async (screen) => {
				await page.waitForTimeout(SETTLE_MS);
				count += 1;
				const file = `${String(count).padStart(2, "0")} ${screen}.png`;
				await page.screenshot({ path: test.info().outputPath(file) });
				faults.push(...(await faultsOnScreen(page)).map((fault) => `${screen}: ${fault}`));
			});
			expect(faults).toEqual([]);
		});
	});
}
