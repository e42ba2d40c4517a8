import type { Page } from "@playwright/test";
import axe from "axe-core";

async function seriousFaults(page: Page) {
	if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
	const { violations } = await page.evaluate(() =>
		window.axe.run({ resultTypes: ["violations"], preload: false }),
	);
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Controls that a thumb could miss, and controls or text that run off the side with no way to scroll. */
function layoutFaults(page: Page) {
	return page.evaluate(() => {
		const reachable = (element: Element) =>
			element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
			!element.closest("[inert], [aria-hidden=true], svg");
		const scrollsSideways = (element: Element | null) =>
			element !== null &&
			(/auto|scroll/.test(getComputedStyle(element).overflowX) ||
				scrollsSideways(element.parentElement));
		const name = (element: Element) => element.ariaLabel ?? element.textContent.slice(0, 40);
		const all = (selector: string) => [...document.querySelectorAll(selector)].filter(reachable);

		const controls = all("button, textarea, input, [role=radio], [role=switch], [role=menuitem]");
		const small = controls.filter((control) => {
			const { width, height } = control.getBoundingClientRect();
			return Math.min(width, height) < 43.5;
		});
		const cut = [...controls, ...all("div[dir]")].filter((element) => {
			const { left, right } = element.getBoundingClientRect();
			return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
		});
		return [
			...small.map((element) => `small target: ${name(element)}`),
			...cut.map((element) => `off the screen: ${name(element)}`),
		];
	});
}

export async function faultsOnScreen(page: Page) {
	return [...(await seriousFaults(page)), ...(await layoutFaults(page))];
}
