import fc from "fast-check";
import { firstLineOf, outlineOf } from "@/src/markdown/outline";
import { characterAt, offsetOf, placeAt } from "@/src/markdown/places";
import { readWhole } from "@/src/markdown/reading";
import { finish } from "@/src/utils/steps";

const read = (markdown) => finish(readWhole(markdown));

test("a place survives being kept as an offset, also inside a listing drawn in parts", () => {
	const { rows } = read(
		`${"A word. ".repeat(900)}\n\n\`\`\`\n${"let n = 1;\n".repeat(700)}\`\`\`\n\n${"More. ".repeat(50)}`,
	);
	const places = fc.record({
		row: fc.nat(rows.length - 1),
		depth: fc.nat(95).map((percent) => percent / 100),
	});
	fc.assert(
		fc.property(places, (place) => {
			const back = placeAt(rows, offsetOf(rows, place));
			expect(back.row).toBe(place.row);
			expect(back.depth).toBeCloseTo(place.depth, 2);
		}),
		{ seed: 1 },
	);
});

test("a place beyond a text that has been shortened is its end", () => {
	expect(placeAt(read("One.\n\nTwo.").rows, 500)).toEqual({ row: 1, depth: 1 });
});

test("half way down a paragraph is about half way through its words", () => {
	const { start } = characterAt(read("A word. ".repeat(100)), { row: 0, depth: 0.5 });
	expect(Math.abs(start - 400)).toBeLessThan(45);
});

test.each([
	[
		"# A\n\n### B\n\n## C\n\n**D:**\ntext\n\n- **not** this\n\n> # nor this",
		["A", " B", " C", "  D:"],
	],
	["**Step 1**\n\nMix.\n\n**Step 2**\n\n**Bold** and more **bold**", ["Step 1", "Step 2"]],
	["# At 37$^\\circ$C\n\n# For ~~5~~ 3", ["At 37°C", "For 3"]],
	["User: Is $\\frac12$ small?\nAssistant: No.\nUser: Why?", ["Is 1/2 small?", "Why?"]],
	["# Alone\n\nText.", []],
	[
		"## User\n\nWhy?\n\n## Assistant\n\n# So\n\nText.\n\n## User\n\nHow?\n\n## Assistant\n\nThus.",
		["Why?", "How?"],
	],
	["## User\n\nWhy?\n\n## Assistant\n\n### One\n\n### Two", ["One", "Two"]],
])("the outline of %j", (markdown, expected) => {
	const { rows, document } = read(markdown);
	const lines = outlineOf(rows).map(
		({ row, depth }) => " ".repeat(depth) + firstLineOf(rows[row], document),
	);
	expect(lines).toEqual(expected);
});
