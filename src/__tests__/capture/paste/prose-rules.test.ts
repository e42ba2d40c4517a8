import { clean, tablesOf } from "./support";

test.each([
	["It floats.\ue200cite\ue202turn3view0\ue201 It is cork.", "It floats. It is cork."],
	["It floats \ue200cite\ue202turn0search1\ue201, mostly.", "It floats, mostly."],
	["\ue200i\ue202turn0image0\ue202turn0image1\ue201\nCork floats.", "\nCork floats."],
	['Ask \ue200entity\ue202["people", "Ada Voss", "potter"]\ue201.', "Ask Ada Voss."],
	['**\ue200product_entity\ue202["turn0product1","Kettle 2"]\ue201**', "**Kettle 2**"],
	[
		"See \ue200url\ue202the map\ue202https://example.org/m\ue201.",
		"See [the map](https://example.org/m).",
	],
	["\ue203Cork floats.\ue204 \ue200cite\ue202turn0search0\ue201\ue206", "Cork floats."],
	["Cork floats. citeturn0search2turn0news7\nSo does ice.", "Cork floats.\nSo does ice."],
	['Visit entity["city","Oslo",0] soon.', "Visit Oslo soon."],
	["## Cork [cite: 3]\n", "## Cork\n"],
	[
		"| Cork【3:0†a.pdf】 | 2 :contentReference[oaicite:1]{index=1} |\n|---|---|",
		"| Cork | 2 |\n|---|---|",
	],
	["Cork floats【12†L3-L9】【13†L1】 in water.", "Cork floats in water."],
	["软木会浮起来【1†source】它很轻。", "软木会浮起来它很轻。"],
	["Cork floats&#8203;:contentReference[oaicite:2]{index=2}.", "Cork floats."],
	["Cork floats [cite: 1, 2-4] [cite_start]and ice too.", "Cork floats and ice too."],
	["[cite_start]Cork floats. [cite: 1] [cite_start]Ice too. [cite: 2]", "Cork floats. Ice too."],
	["Cork floats.[cite_start]**Ice** too.", "Cork floats. **Ice** too."],
	["**Cork [cite: 1]** and **ice.[cite: 2]**, too", "**Cork** and **ice.**, too"],
	['1. [cite_start]"Cork" floats[cite: 1].', '1. "Cork" floats.'],
	["- A\n  [cite_start]B", "- A\n  B"],
	["Cork \\[cite\\_start\\]floats\\[cite: 1\\].", "Cork floats."],
	["[span_0](start_span)Cork floats[span_0](end_span).", "Cork floats."],
	["Cork floats[citation:3][citation:7].", "Cork floats."],
	["Cork floats.[web:1][web:2]", "Cork floats."],
	["Cork floats.\ue200cite\ue202turn0search1", "Cork floats."],
	["Cork floats[^1^].", "Cork floats."],
	["It costs $5[cite: 1] or $10.", "It costs $5 or $10."],
	["Use `a[cite: 1]`[cite: 2].", "Use `a[cite: 1]`."],
	[
		'Cork.<grok:render type="render_inline_citation"><argument name="citation_id">3</argument></grok:render><grok:render type="x">\n<argument name="citation_id">4</argument>\n</grok:render>Ice.',
		"Cork. Ice.",
	],
	[
		"Cork [oai_citation:0‡example.org](https://example.org/c)",
		"Cork [example.org](https://example.org/c)",
	],
])("citation markers: %j", (pasted, expected) => {
	expect(clean(pasted)).toBe(expected);
});

test.each([
	["See https://example.org/a?utm_source=chatgpt.com.", "See https://example.org/a."],
	["(https://example.org/A_(b)?utm_source=openai&p=2#top)", "(https://example.org/A_(b)?p=2#top)"],
	["<https://example.org/?utm_source=perplexity&utm_medium=x>", "<https://example.org/>"],
	[
		"[a](https://a.org/?utm_source=openai),[b](https://b.org/?utm_source=openai)",
		"[a](https://a.org/),[b](https://b.org/)",
	],
	[
		"[https://a.org/?utm_source=openai](https://a.org/?utm_source=openai)",
		"[https://a.org/](https://a.org/)",
	],
	["**https://a.org/?utm_source=openai**", "**https://a.org/**"],
	["See https://a.org/?utm_source=openai&p=2 now", "See https://a.org/?p=2 now"],
	["On UTM: [a guide](https://a.org/?utm_source=openai)", "On UTM: [a guide](https://a.org/)"],
	["https://a.org/?utm_campaign=may&utm_source=chatgpt.com", "https://a.org/?utm_campaign=may"],
	["[1]: https://a.org/?utm_source=copilot.com", "[1]: https://a.org/"],
	["请看https://a.org/?utm_source=openai。谢谢", "请看https://a.org/。谢谢"],
	["|a|b|\n|-|-|\n|https://a.org/?utm_source=openai|2|", "|a|b|\n|-|-|\n|https://a.org/|2|"],
])("tracking parameters: %j", (pasted, expected) => {
	expect(clean(pasted)).toBe(expected);
});

test.each([
	[
		"<thinking>\nShort.\n\n# Plan\n</thinking>\nUse two cups.",
		"> Short.\n>\n> # Plan\n\nUse two cups.",
	],
	["<think>\nShort.\n</think>\n<p>Use two cups.</p>", "<p>Use two cups.</p>"],
	["  <think>Short.</think>Use two cups.", "Use two cups."],
	["<think> Short. </think> Use two cups.", "Use two cups."],
	["<think>\n\n</think>\n\nUse two cups.", "Use two cups."],
	["<think>\n```js\ngo()\n```\n</think>\nUse two cups.", "Use two cups."],
	[
		"Why?\n\n<think>\nA\n</think>\nOne\n\n## Assistant\n<think>\nB\n</think>\nTwo",
		"Why?\n\nOne\n\n## Assistant\nTwo",
	],
	["<thinking>\n</thinking>\nUse two cups.", "Use two cups."],
	["<think>\nShort.\n</think>\nI think block 3 fits.", "I think block 3 fits."],
	["<thinking>\nOnly this.\n</thinking>", "<thinking>\nOnly this.\n</thinking>"],
	["[THINK]Short.[/THINK]Use two cups.", "Use two cups."],
	["ChatGPT said:\nThought for 5s\nUse two cups.", "ChatGPT said:\nUse two cups."],
	[
		'Wait.\n\n<details type="tool_calls">\n<summary>Tool</summary>\n</details>\n\nFrost.',
		"Wait.\n\nFrost.",
	],
	["<think>\nIt was cut short.", "It was cut short."],
	["<think>\nOnly this.\n</think>", "Only this.\n"],
	["Short.\n</think>\n\nUse two cups.", "Short.\n\nUse two cups."],
])("reasoning: %j", (pasted, expected) => {
	expect(clean(pasted)).toBe(expected);
});

test.each([
	["• One\n• Two\nThat is all.", "- One\n- Two\n\nThat is all."],
	["Pack:\n\t•\tOne\n\t\t•\tInner\n\t•\tTwo", "Pack:\n- One\n   - Inner\n- Two"],
	["\t1.\tOne\n\t2.\tTwo", "1. One\n2. Two"],
	["1. One\n\t•\tInner\n2. Two", "1. One\n   - Inner\n2. Two"],
	["● One\n○ Inner\n● Two", "- One\n   - Inner\n- Two"],
	["Pack:\n\n    •    One\n    •    Two", "Pack:\n\n- One\n- Two"],
	["> • One\n> • Two", "> - One\n> - Two"],
	["One\n⸻\nTwo", "One\n***\nTwo"],
	["One\rTwo\r\nThree\u2028Four", "One\nTwo\nThree\nFour"],
	["\u200b# Ti\u00adtle\u2060\n-\u00a0One\n\u00a0\u00a0-\u00a0Two", "# Title\n- One\n  - Two"],
	["\u200b```\na\u200b\n\u200b```", "```\na\u200b\n```"],
])("lists and invisible characters: %j", (pasted, expected) => {
	expect(clean(pasted)).toBe(expected);
});

test.each([
	["[\nE = mc^2\n]", "$$\nE = mc^2\n$$"],
	["[\n2x + 3\n]", "$$\n2x + 3\n$$"],
	["[\nA \\cup B \\subseteq C\n]", "$$\nA \\cup B \\subseteq C\n$$"],
	["[\n\\text{Cost} = \\$5\n]", "$$\n\\text{Cost} = \\$5\n$$"],
	["[\n\\sqrt{4}\n========\n\n2\n]", "$$\n\\sqrt{4}\n=\n2\n$$"],
	["1. So:\n   [\n   x = \\sqrt{2}\n   ]", "1. So:\n   $$\n   x = \\sqrt{2}\n   $$"],
	["[ \\int_0^1 f(x) dx ]", "$$\\int_0^1 f(x) dx$$"],
	[
		"[\n\\begin{aligned}\na &= 1,\\\\\nb &= 2\n\\end{aligned}\n]",
		"$$\n\\begin{aligned}\na &= 1,\\\\\nb &= 2\n\\end{aligned}\n$$",
	],
	[
		"With ( \\theta ) (in degrees):\n[\ny = 2 (\\pi)\n]",
		"With \\(\\theta\\) (in degrees):\n$$\ny = 2 (\\pi)\n$$",
	],
])("formulas: %j", (pasted, expected) => {
	expect(clean(pasted)).toBe(expected);
});

describe("tables", () => {
	const TEAS = [
		["Tea", "Heat", "Time"],
		["Green", "75", "2"],
		["Black", "95", "4"],
	];
	test.each([
		"| Tea | Heat | Time |\n| Green | 75 | 2 |\n| Black | 95 | 4 |",
		"|Tea|Heat|Time|\n|Green|75|2|\n|Black|95|4|",
		"Tea | Heat | Time\nGreen | 75 | 2\nBlack | 95 | 4",
		"| Tea | Heat | Time |\n|---|---|\n| Green | 75 | 2 |\n| Black | 95 | 4 |",
		"| Tea | Heat | Time |\n|—|—|—|\n| Green | 75 | 2 |\n| Black | 95 | 4 |",
		"｜Tea｜Heat｜Time｜\n｜---｜---｜---｜\n｜Green｜75｜2｜\n｜Black｜95｜4｜",
		"Tea | Heat | Time\n----+------+-----\nGreen | 75 | 2\nBlack | 95 | 4",
		"| Tea | Heat | Time |\n\n|---|---|---|\n\n| Green | 75 | 2 |\n\n| Black | 95 | 4 |",
		"| Tea | Heat | Time | |---|---|---| | Green | 75 | 2 | | Black | 95 | 4 |",
		"Tea\tHeat\tTime\nGreen\t75\t2\nBlack\t95\t4",
		"Tea\tHeat\tTime\t\nGreen\t75\t2\t\nBlack\t95\t4\t",
		"Tea\tHeat\tTime\nGreen\t75\t2\nBlack\t95\t4\nExport to Sheets",
	])("%j, wherever it stands", (table) => {
		const within = (lead: string) => table.replace(/^/gm, lead);
		for (const pasted of [
			`Before:\n\n${table}\n\nAfter.`,
			`Before:\n${table}\nAfter.`,
			`- Before:\n${table}\nAfter.`,
			`1. Before:\n${within("  ")}\n\nAfter.`,
			`1. Before:\n${within("   ")}\n   After.\n2. More`,
			`1. Before:\n\n${within("    ")}\n\nAfter.`,
		]) {
			expect([pasted, tablesOf(clean(pasted))]).toEqual([pasted, [TEAS]]);
			expect(clean(pasted)).toMatch(/^(?!.*Export).*Before:.*After\./s);
		}
	});

	test.each([
		[
			"> | A | B |\n> | 1 | 2 |\n> After",
			[
				["A", "B"],
				["1", "2"],
			],
		],
		[
			"- | A | B |\n  | 1 | 2 |",
			[
				["A", "B"],
				["1", "2"],
			],
		],
		[
			"| A | B |\n|-|-|\n| `a || b` | ``x | `y` `` |",
			[
				["A", "B"],
				["`a || b`", "``x | `y` ``"],
			],
		],
		[
			"| `a|b` | B |\n| `c|d` | 2 |",
			[
				["`a|b`", "B"],
				["`c|d`", "2"],
			],
		],
		[
			"| A | B | C |\n|-|-|-|\n| `a|b` | 2 |",
			[
				["A", "B", "C"],
				["`a|b`", "2", ""],
			],
		],
		[
			"| A | B |\n|-|-|\n| $|x|$ | 2 |",
			[
				["A", "B"],
				["$|x|$", "2"],
			],
		],
		[
			"| A | B |\n|-|-|\n| 1 | 2 | 3 |",
			[
				["A", "B", ""],
				["1", "2", "3"],
			],
		],
		[
			"| A | B |\n| - | - |\n| 1 | 2 |\n| - | - |\n| 3 | 4 |",
			[
				["A", "B"],
				["1", "2"],
				["-", "-"],
				["3", "4"],
			],
		],
		[
			"| A | B | C |\n| 1 | 2 |\n| 3 | 4 | 5 |",
			[
				["A", "B", "C"],
				["1", "2", ""],
				["3", "4", "5"],
			],
		],
		[
			"| 茶 | 温度 |\n| 绿 | 75 |",
			[
				["茶", "温度"],
				["绿", "75"],
			],
		],
		[
			"| A | B |\n|-|-|\n| 1 | 2 |\nUse `a | b` here.",
			[
				["A", "B"],
				["1", "2"],
			],
		],
		[
			"Sizes\n\n\tS\tM\nChest\t90\t100",
			[
				["", "S", "M"],
				["Chest", "90", "100"],
			],
		],
		[
			"A\tB\tC\na | b\t\t3\n4\t5",
			[
				["A", "B", "C"],
				["a | b", "", "3"],
				["4", "5", ""],
			],
		],
		[
			"#\tCity\n1\tOslo\n2\tBergen",
			[
				["#", "City"],
				["1", "Oslo"],
				["2", "Bergen"],
			],
		],
		[
			"Flag\tWhat does it do?\n-r\tCopies folders, too.",
			[
				["Flag", "What does it do?"],
				["-r", "Copies folders, too."],
			],
		],
	])("%j", (pasted, rows) => {
		expect(tablesOf(clean(pasted))).toEqual([rows]);
	});

	test.each([
		["Report\t\t\nA\tB\tC\n1\t2\t3\n\t\t\n4\t5\t6", "A,B,C;1,2,3;4,5,6"],
		["name | qty\npear | 3", "name,qty;pear,3"],
		["| A | B |\n|-|-|\n| 1 | 2 |\nWrite a | b to join them.", "A,B;1,2"],
		["Pick A | B below:\n| A | B |\n| 1 | 2 |", "A,B;1,2"],
		["| A | B |\n|-|-|\n| [Moss | Wiki](/moss) | 2 |", "A,B;[Moss | Wiki](/moss),2"],
		["| a | b |\n| 1 | 2\n| 3 | 4", "a,b;1,2;3,4"],
		['A\tB\tC\n1\t"two\nlines"\t3', "A,B,C;1,two<br>lines,3"],
	])("%j", (pasted, rows) => {
		expect(tablesOf(clean(pasted))[0].join(";")).toBe(rows);
	});

	test("two tables that touch are parted", () => {
		expect(tablesOf(clean("| A | B |\n|---|---|\n| 1 | 2 |\n| C |\n|---|\n| 3 |"))).toEqual([
			[
				["A", "B"],
				["1", "2"],
			],
			[["C"], ["3"]],
		]);
	});
});

test("full-width bars part only the cells of a table", () => {
	const pasted = "｜式｜意味｜\n｜---｜---｜\n｜P(A|B)｜`a｜b`｜\n出典：新聞｜2024年";
	expect(tablesOf(clean(pasted))).toEqual([
		[
			["式", "意味"],
			["P(A|B)", "`a｜b`"],
		],
	]);
	expect(clean(pasted)).toContain("\n\n出典：新聞｜2024年");
});

test("a full-width bar stays in code between double backticks", () => {
	expect(clean("｜A｜B｜\n｜---｜---｜\n｜``a｜b``｜2｜")).toContain("|``a｜b``|2|");
});
