import fc from "fast-check";
import { readDocument, splitBlocks } from "@/src/markdown/blocks";
import { definitionsUsedBy, sectionOf } from "@/src/markdown/excerpts";
import { tableTexts } from "@/src/markdown/export/text";
import { parser } from "@/src/markdown/parser";
import { readOpening, readWhole } from "@/src/markdown/reading";
import { finish } from "@/src/utils/steps";

const PREFIXES = [
	"",
	"",
	"",
	"",
	"  ",
	"   ",
	"    ",
	"\t",
	"> ",
	"- ",
	"* ",
	"1. ",
	"7) ",
	"> - ",
	"[^a]: ",
];
const LINES = [
	"",
	"",
	"",
	"words",
	"more **words** 😀",
	"# Title",
	"## Part",
	"===",
	"---",
	"```",
	"```js",
	"~~~",
	"```mermaid",
	"| a | b |",
	"|---|--:|",
	"a | b",
	"--|--",
	"$$",
	"\\[",
	"\\]",
	"x^2 $$",
	"$$y$$",
	"see $$z$$ and ![one](https://a.test/1.png) too",
	"![two][ref]",
	"![split",
	"label](x.png)",
	"[ref]: https://a.test",
	"[late]:",
	'"title',
	'ends"',
	"[ ] task",
	"note[^a]",
	"--------",
	"────────",
	"run();",
	"\\begin{align}",
	"\\end{align}.",
	"$$y$$.",
	"<details>",
	"</details>",
	"[!NOTE]",
];
const markdown = fc
	.tuple(
		fc.array(fc.tuple(fc.constantFrom(...PREFIXES), fc.constantFrom(...LINES)), {
			maxLength: 40,
			size: "max",
		}),
		fc.constantFrom("\n", "\n", "\r\n", "\r"),
	)
	.map(([lines, ending]) => lines.map((parts) => parts.join("")).join(ending));
const SEEDED = { seed: 7, numRuns: 600 };

const kinds = (text) => splitBlocks(text).blocks.map((block) => block.kind);
const sources = (text) => splitBlocks(text).blocks.map((block) => block.source);

test("the blocks' ranges partition the text", () => {
	fc.assert(
		fc.property(fc.oneof(markdown, fc.string({ unit: "binary" })), (text) => {
			const pieces = splitBlocks(text).blocks.map(({ start, end }) => text.slice(start, end));
			expect(pieces.join("")).toBe(text);
			expect(pieces).not.toContain("");
			splitBlocks(text).blocks.forEach((block, at) => {
				expect(pieces[at]).toContain(block.source);
			});
		}),
		SEEDED,
	);
});

test("parsing in windows gives the same blocks as parsing the whole", () => {
	fc.assert(
		fc.property(markdown, fc.integer({ min: 1, max: 120 }), (text, windowSize) => {
			expect(finish(readDocument(text, windowSize))).toEqual(
				finish(readDocument(text, text.length)),
			);
		}),
		SEEDED,
	);
});

test.each([
	">> words\n\t\\[\n> > ---\n\t| a | b |",
	"> > > $$\n> [late]:\nmore words\n    $$\n  > | a | b |\n> words",
	"> > x^2 $$\n\t\\[\n> - ends\n> > $$",
	"> [ref]: https://a.test\n> - \n---\n\tcode\n> words",
])("a stray mark in quotes reads the same wherever a window ends: %j", (text) => {
	for (let windowSize = 1; windowSize < text.length; windowSize++) {
		expect(finish(readDocument(text, windowSize))).toEqual(splitBlocks(text));
	}
});

test("each figure is a block, and so is each run of prose under a heading", () => {
	const text = [
		"Intro",
		"# One\n\nText\n\n- a\n- b\n\n> ## Quoted heading",
		"```py\nx = 1\n```",
		"| a |\n|---|\n| 1 |",
		"```mermaid\ngraph TD\n```",
		"$$\na\n- b\n$$",
		"![Cat](https://a.test/cat.png)",
		"After",
		"## Two",
	];
	expect(sources(text.join("\n\n"))).toEqual(text);
	expect(kinds(text.join("\n\n")).join(" ")).toBe(
		"prose prose code table diagram formula image prose prose",
	);
});

test("a fence or table inside a list or quote is its own block, without the nesting's marks", () => {
	const { blocks } = splitBlocks(
		"1. Run\n   ```sh title=x\n   make \\\n   \tall\n   ```\n2. See\n\n> | a | b |\n> |:-:|--:|\n> | 1 | 2 |",
	);
	expect(blocks).toMatchObject([
		{ kind: "prose", source: "1. Run" },
		{ kind: "code", code: "make \\\n\tall", language: "sh" },
		{ kind: "prose", source: "2. See" },
		{
			kind: "table",
			table: { alignments: ["center", "right"], lines: ["| a | b |", "| 1 | 2 |"] },
		},
	]);
});

test("images and display formulas that share a line with text become blocks", () => {
	expect(
		splitBlocks("So \\[ a=b \\] holds. [![A *cat*](c.png)](https://a.test)").blocks,
	).toMatchObject([
		{ source: "So" },
		{ kind: "formula", tex: "a=b" },
		{ source: "holds." },
		{ kind: "image", address: "c.png", label: "A cat" },
	]);
	expect(kinds("![a][later]\n\n[later]: https://a.test/a.png")).toEqual(["image"]);
	expect(kinds("`![a](b)` and **bold ![a](b) text** and \\[1\\]")).toEqual(["prose"]);
});

test.each([
	["The area is $$A=\\pi r^2$$.", "A=\\pi r^2"],
	["So\n\\[\na = b\n\\].", "a = b"],
	[
		"So\n\\begin{align*}\na &= b \\\\\n- c\n\\end{align*}.",
		"\\begin{align*}\na &= b \\\\\n- c\n\\end{align*}",
	],
])("the full stop of %j belongs to its formula", (text, tex) => {
	expect(splitBlocks(text).blocks).toMatchObject([{ kind: "prose" }, { tex, punctuation: "." }]);
});

test("no mark after a formula is left as a block of its own", () => {
	expect(splitBlocks("Is it $$V=1$$?").blocks).toMatchObject([
		{ kind: "prose" },
		{ tex: "V=1", punctuation: "?" },
	]);
	for (const source of ["It is $$120$$!", "The root ($$x=2$$) holds."])
		expect(splitBlocks(source).blocks).toMatchObject([{ kind: "prose", source }]);
});

test("a numbered task keeps its number, and an alert knows its kind", () => {
	const [{ elements }] = splitBlocks("3. [x] third\n\n> [!tip] Rest\n>\n> Often").blocks;
	expect(elements.map(({ containers }) => containers)).toMatchObject([
		[{ kind: "task", number: 3, isDone: true }],
		[{ alert: "tip" }],
		[{ alert: "tip" }],
	]);
});

test("code between two long rules is code, and prose or a worked sum is not", () => {
	const code = "# Adds up\nimport os\n\ndef total(*items):\n\n    return sum(items)";
	for (const rule of ["-".repeat(30), "─".repeat(30)]) {
		const between = (text) => `Here:\n\n${rule}\n${text}\n\n${rule}\n\nDone.`;
		expect(splitBlocks(between(code)).blocks).toMatchObject([{}, { code }, { source: "Done." }]);
		for (const prose of [
			"Step 2\n\nCall run();",
			"x = 2 + 3\nf(x) = 25",
			"WHERE TO STAY",
			"Prob(A and B) = P(A)P(B)",
			"The answer is A = [1, 2].\nSo B = [3, 4].",
			"from the hills we came\nlet it be\nuse a soft cloth",
			"for the dough:\n  200 g flour\nfor the filling:\n  3 apples",
			"He was born in 1950;\nshe in 1952;",
			"- one (1);\n- two (2);",
		]) {
			expect(kinds(between(prose))).toEqual(["prose"]);
		}
	}
});

test("rules and link definitions never make a block to copy", () => {
	expect(
		sources("---\n\nText\n\n---\n\n# Next\n\n```\nx\n```\n\n***\n[a]: https://a.test"),
	).toEqual(["Text", "# Next", "```\nx\n```"]);
});

test("lists count on from their start, also across windows", () => {
	const { blocks } = splitBlocks(`4. first\n${"1. the next item\n".repeat(2000)}`);
	expect(blocks).toHaveLength(1);
	expect(blocks[0].elements.at(-1).containers).toMatchObject([{ kind: "number", number: 2004 }]);
});

test("a block brings the definitions and footnotes that it uses", () => {
	const document = splitBlocks(
		"See [this][A b] and `[code]`.[^1]\n\n# Notes\n\n[^1]: From [c].\n\n    More.\n\n[a  B]: https://a.test 'A'\n[c]: https://c.test\n[code]: https://unused.test",
	);
	expect(definitionsUsedBy(document.blocks[0], document)).toEqual([
		"[a  B]: https://a.test 'A'",
		"[^1]: From [c].\n\n    More.",
		"[c]: https://c.test",
	]);
});

test("a heading's section runs to the next heading of its rank", () => {
	const document = splitBlocks("Intro\n\n## A\n\n```\nx\n```\n\n### B\n\ntext\n\n## C");
	const { start, end } = sectionOf(document.blocks[1], document);
	expect(document.markdown.slice(start, end)).toBe("## A\n\n```\nx\n```\n\n### B\n\ntext\n\n");
});

test("table cells fill every column and read escaped pipes", () => {
	const document = splitBlocks("a | b\n--|--\n`x \\| y` | one<br>two | extra\nshort");
	expect(tableTexts(document.blocks[0].table, document.definitions)).toEqual([
		["a", "b"],
		["x | y", "one\ntwo"],
		["short", ""],
	]);
});

test.each([
	["table", `| n | square |\n|---|---|\n${"| 12 | 144 |\n".repeat(5000)}`],
	["code", `\`\`\`js\n${"let n = 1;\n".repeat(5000)}\`\`\``],
	["prose", "One [long](https://a.test/x.y) **bold. line** here. ".repeat(2000)],
])("a giant %s is one block that is drawn in short rows", (kind, text) => {
	const { document, rows } = finish(readWhole(text));
	expect(document.blocks).toMatchObject([{ kind, source: text.trimEnd() }]);
	expect(Math.max(...rows.map((row) => row.content.length))).toBeLessThanOrEqual(6000);
	expect(rows.filter((row) => row.startsBlock)).toHaveLength(1);
	expect(readOpening(text).rows[0].content).toBe(rows[0].content);
});

test.each([
	["fence", "```js\n", "let n;\n\n"],
	["quoted fence", "> 1. ~~~\n", ">    let n;\n"],
	["indented listing", "", "    let n;\n\n"],
	["table", "| a | b |\n|---|--:|\n", "| 1 | 2 |\n"],
	["gap", "words", "\n\n\n"],
	["quoted paragraph", "", "> one line\n"],
	["quote of paragraphs", "", "> one line\n>\n"],
	["quoted list", "", "> 1. one line\n"],
	["list item", "- first\n", "  one line\n"],
	["nested list", "1. first\n", "   - one line\n"],
	["footnote", "[^a]: first\n", "\n    one line\n"],
	["run of definitions", "", "[a]: https://a.test\n"],
])("a giant %s is parsed a window at a time", (_, start, line) => {
	const text = start + line.repeat(6000);
	const parse = jest.spyOn(parser.block, "parse");
	const document = splitBlocks(text);
	const longest = Math.max(...parse.mock.calls.map(([window]) => window.length));
	parse.mockRestore();
	expect(longest).toBeLessThan(9000);
	expect(JSON.stringify(document)).toBe(JSON.stringify(finish(readDocument(text, text.length))));
});

test("a giant cell, or a giant line with an embedded image, is drawn in short rows", () => {
	const words = "some words ".repeat(5000);
	const image = `![dot](data:image/png;base64,${"A".repeat(5000)})`;
	for (const text of [`| a | b |\n|---|---|\n| ${words}| x |`, `**${image}** ${words}`]) {
		const contents = finish(readWhole(text)).rows.map((row) => row.content);
		expect(Math.max(...contents.map(({ length }) => length))).toBeLessThan(6000);
		expect(contents.join("").match(/some/g)).toHaveLength(5000);
		expect(contents.some((content) => content.includes(`**${image}**`))).toBe(text.includes(image));
	}
});

test("a giant line or embedded image is read exactly, and so is what follows it", () => {
	const [words, address] = [
		"word ".repeat(20_000).trim(),
		`data:image/png;base64,${"A".repeat(90_000)}`,
	];
	const { blocks } = splitBlocks(`> ${words}\n\n\`\`\`\n\t${words}\n\`\`\`\n![a](${address}) End`);
	expect(blocks).toMatchObject([
		{ elements: [{ text: words }] },
		{ code: `\t${words}` },
		{ address },
		{ source: "End" },
	]);
});

test("a list runs one way, whatever one of its items starts with", () => {
	const directions = (text) => finish(readWhole(text)).rows.map((row) => row.isFromRight);
	expect(directions("- Python\n- لغة سهلة\n- لغة سريعة\n\nEnd")).toEqual([true, true, true, false]);
	expect(directions("1. שלום is peace\n2. Two\n3. Three")).toEqual([false, false, false]);
	expect(directions("`print()` تطبع\n\nPython لغة سهلة")).toEqual([true, true]);
});
