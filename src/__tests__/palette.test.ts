import { PALETTES } from "@/theme/palette";

const channels = (hex: string) => hex.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16) / 255);

function over(ground: number[], hex: string) {
	const [red, green, blue, alpha = 1] = channels(hex);
	return [red, green, blue].map((value, at) => value * alpha + ground[at] * (1 - alpha));
}

function luminance(color: number[]) {
	const [red, green, blue] = color.map((value) =>
		value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
	);
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: string, ...layers: string[]) {
	const pair = [luminance(channels(ink)), luminance(layers.reduce(over, [0, 0, 0]))];
	return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

describe.each(Object.entries(PALETTES))("%s", (_scheme, colors) => {
	test.each(["text", "quiet", "link", "success", "warning", "danger"])(
		"%s is readable on the page, a card and a wash over a card",
		(ink) => {
			for (const layers of [[colors.page], [colors.card], [colors.card, colors.wash]]) {
				expect(contrast(colors[ink], ...layers)).toBeGreaterThanOrEqual(4.5);
			}
		},
	);

	test.each([
		["onPrimary", "primary"],
		["onDanger", "danger"],
		["text", "mark"],
		["text", "markCurrent"],
	])("%s is readable on %s", (ink, ground) => {
		expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
	});
});
