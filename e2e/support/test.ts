import { mkdtempSync, rmSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { launchPhone, type Phone } from "@/scripts/chromium";
import { serve } from "@/scripts/launcher/server";

export { expect };

interface Browsers {
	/** The profile folder of the test's first browser. */
	profile: string;
	/** Starts a browser and returns its page, still blank. With no folder, it is another device. */
	launch(profile?: string): Promise<Page>;
	/** Closes `page`'s browser, starts it again on the first profile and opens the app. */
	restart(page: Page): Promise<Page>;
}

/** Every test also fails on an uncaught error, or on any request to another origin. */
export const test = base.extend<{ phone: Phone; browsers: Browsers }, { origin: string }>({
	phone: [{}, { option: true }],
	origin: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
		async ({}, use) => {
			const server = await serve("dist", 0);
			await use(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
			server.close();
		},
		{ scope: "worker" },
	],
	browsers: async ({ origin, phone }, use) => {
		const root = mkdtempSync(join(tmpdir(), "profiles-"));
		const profile = join(root, "first");
		const started: BrowserContext[] = [];
		const faults: string[] = [];
		async function launch(folder = join(root, String(started.length))) {
			const context = await launchPhone(folder, origin, phone);
			started.push(context);
			context.setDefaultTimeout(30_000);
			context.on("request", (request) => {
				const url = request.url();
				if (!/^(data|blob):/.test(url) && new URL(url).origin !== origin) faults.push(url);
			});
			context.on("weberror", (event) => faults.push(event.error().stack ?? "page error"));
			context.on("console", (message) => {
				if (message.text().includes("Content Security Policy")) faults.push(message.text());
			});
			return context.pages()[0] as Page;
		}
		async function restart(page: Page) {
			await page.context().close();
			const next = await launch(profile);
			await next.goto("/");
			return next;
		}
		await use({ profile, launch, restart });
		for (const context of started) await context.close();
		rmSync(root, { recursive: true, force: true });
		expect(faults).toEqual([]);
	},
	page: async ({ browsers }, use) => use(await browsers.launch(browsers.profile)),
	context: async ({ page }, use) => use(page.context()),
});
