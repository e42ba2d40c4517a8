import { contrastRatio, parseColor } from "@mermaid-js/core/theme";
import fc from "fast-check";
import { highlight } from "@/src/markdown/highlight";
import { CODE_COLORS } from "@/theme/code-colors";
import { PALETTES } from "@/theme/palette";

test("code is split by role, whatever the case of its language", () => {
	expect(highlight('return "<a & b>" # done', "Python")).toEqual([
		{ text: "return", role: "keyword" },
		{ text: " ", role: null },
		{ text: '"<a & b>"', role: "string" },
		{ text: " ", role: null },
		{ text: "# done", role: "comment" },
	]);
});

test.each(["", "klingon", "constructor"])("the language %j leaves code plain", (language) => {
	expect(highlight("if x", language)).toEqual([{ text: "if x", role: null }]);
});

test("the runs always join to the code", () => {
	const piece = fc.constantFrom(
		"<span>",
		"</span>",
		"&amp;",
		"'",
		'"',
		"`${",
		"}",
		"if ",
		"\t",
		"\r\n",
		"/*",
		"😀",
		"1",
	);
	fc.assert(
		fc.property(
			fc.array(piece, { maxLength: 30 }),
			fc.constantFrom("ts", "html", "bash", "md", "sql", "dockerfile"),
			(pieces, language) => {
				const code = pieces.join("");
				expect(
					highlight(code, language)
						.map(({ text }) => text)
						.join(""),
				).toBe(code);
			},
		),
		{ seed: 5, numRuns: 300 },
	);
});

test.each(["light", "dark"] as const)("every %s colour is readable on a card", (scheme) => {
	const card = parseColor(PALETTES[scheme].card);
	const ratios = Object.values(CODE_COLORS[scheme]).map((color) =>
		contrastRatio(parseColor(color), card),
	);
	expect(Math.min(...ratios)).toBeGreaterThan(4.5);
});
