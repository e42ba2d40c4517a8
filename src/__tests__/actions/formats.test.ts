import fc from "fast-check";
import MarkdownIt from "markdown-it";
import { seededRandom } from "@/bench/seeded";
import { labelOf } from "@/src/actions/copy-and-share/format";
import { blockFormats, partFormats } from "@/src/actions/copy-and-share/reader-formats";
import { splitBlocks } from "@/src/markdown/blocks";
import { codeFileName } from "@/src/markdown/export/code-file-name";
import { toCsv, toTsv } from "@/src/markdown/export/spreadsheet";

/** A file stands for the text that is written to it. */
const CONTEXT = {
	job: {},
	devices: {
		scratch: {
			write: (_name, _type, fill) => fill({ write: (bytes) => Buffer.from(bytes).toString() }),
		},
	},
};

/** What the first block of a kind gives, by the label of each format. */
function outputs(markdown: string, kind: string) {
	const document = splitBlocks(markdown);
	const block = document.blocks.find((block) => block.kind === kind);
	const formats = blockFormats(block, document).filter(({ draws }) => !draws);
	return Object.fromEntries(formats.map((format) => [labelOf(format), format.make(CONTEXT)]));
}

const nestings = {
	alone: (text: string) => text,
	quoted: (text: string) => text.replace(/^/gm, "> "),
	listed: (text: string) => `1. Step\n\n${text.replace(/^/gm, "   ")}`,
	"first in an item": (text: string) => `- ${text.replaceAll("\n", "\n  ")}`,
};

test.each(Object.entries(nestings))(
	"a table that stands %s is copied as a table of its own",
	(_, nest) => {
		const table = "| a | b \\| c |\n|:--|--:|\n| `x` | [y][ref] |";
		const { text } = outputs(`${nest(table)}\n\n[ref]: https://example.com`, "table")["Copy table"];
		expect(text).toBe(`${table}\n\n[ref]: https://example.com`);
		expect(new MarkdownIt().render(text)).toMatch(/^<table>.*b \| c.*example\.com.*<\/table>\n$/s);
	},
);

test("code is copied to the byte, wherever it stands, and fenced so that it reads back", () => {
	const piece = fc.constantFrom(
		"a",
		" ",
		"\t",
		"\n",
		"```",
		"$x$",
		"\\",
		"&amp;",
		"😀",
		"\u00a0",
		"> ",
	);
	fc.assert(
		fc.property(
			fc.array(piece, { maxLength: 20 }),
			fc.constantFrom(...Object.values(nestings)),
			(pieces, nest) => {
				const code = `x${pieces.join("")}`;
				const given = outputs(nest(`~~~js\n${code}\n~~~`), "code");
				expect(given["Copy code"].text).toBe(code);
				expect(new MarkdownIt().parse(given["Copy as fenced Markdown"].text, {})).toMatchObject([
					{ info: "js", content: `${code}\n` },
				]);
			},
		),
		{ seed: 11, numRuns: 300 },
	);
});

test("code keeps the line endings it was saved with", async () => {
	const given = outputs("```bat\r\necho a\r\necho b\r\n```", "code");
	expect(given["Copy code"].text).toBe("echo a\r\necho b");
	expect((await given["Share as a file"]).file).toBe("echo a\r\necho b\r\n");
});

test("plain text keeps paragraphs, numbers and nesting", () => {
	const markdown =
		"## A **plan**\n\nSee [this](https://example.com).\n\n3. One\n   - [x] done\n4. Two\n   lines\n\n> Said";
	expect(outputs(markdown, "prose")["Copy as plain text"].text).toBe(
		"A plan\n\nSee this (https://example.com).\n\n3. One\n   ☑ done\n4. Two\n   lines\n\nSaid",
	);
});

test.each([
	[
		"~~$50~~ $30. See [docs](https://example.com/d).",
		"~~$50~~ $30. See docs (https://example.com/d).",
	],
	["<del>old</del> [me](mailto:a@example.com)", "~~old~~ me (a@example.com)"],
	[
		"<https://example.com/>, www.example.com, a@example.com, [top](#top)",
		"https://example.com/, www.example.com, a@example.com, top",
	],
	["Compute 2*3*4 for $$-$$$ or 10 $ + 5 $", "Compute 2*3*4 for $$-$$$ or 10 $ + 5 $"],
	["H<sub>2</sub>O, <kbd>Ctrl</kbd> and $x^2$", "H₂O, Ctrl and x²"],
	["Add **2**\\(\\frac12\\) or \\(\\frac14\\)5", "Add 2 1/2 or 1/4 5"],
	["37$^\\circ$C, 10$\\mu$m, $\\$1{,}200$ and $3\\frac14$", "37°C, 10μm, $1,200 and 3 1/4"],
])("%j keeps its meaning as plain text, and in a spreadsheet", (markdown, text) => {
	expect(outputs(markdown, "prose")["Copy as plain text"].text).toBe(text);
	expect(outputs(`| a |\n|---|\n| ${markdown} |`, "table")["Copy for a spreadsheet"].text).toBe(
		`a\n${text}`,
	);
});

test("only a block with a heading offers its section", () => {
	expect(Object.keys(outputs("Just words", "prose"))).not.toContain("Copy whole section");
});

test.each(["=1+1", "+SUM(A1)", "-2+3", "@cmd", "-5 kg", "＝1", "+1 555 0100", "-1e3+A1", "--x"])(
	"%s stays text in a spreadsheet",
	(cell) => {
		expect(toTsv([[cell]])).toBe(`'${cell}`);
	},
);

test.each(["-5", "-0.25", "+3.2%", "-$1,200.50", "-1e-3", "-.5", "-4,5 %", "-", "a=b", "5"])(
	"%s is left as it is",
	(cell) => {
		expect(toTsv([[cell]])).toBe(cell);
	},
);

test("separators, quotes and line breaks stay inside their cell", () => {
	const rows = [["a,b", '"=1"', "x\ny", "k;=1", "−7"]];
	expect(toCsv(rows)).toBe('\ufeff"a,b","""=1""","x\ny","k;=1",-7\r\n');
	expect(toTsv(rows)).toBe('a,b\t"""=1"""\t"x\ny"\tk;=1\t-7');
});

test.each([
	["Python", "Setup.py"],
	["c++", "Setup.cpp"],
	["tsx", "Setup.tsx"],
	["", "Setup.txt"],
	["{r}", "Setup.txt"],
	["dockerfile", "Dockerfile"],
	["ts:src/main.ts", "main.ts"],
	["12:30:src/app.py", "app.py"],
])("code in %j is shared as %s", (language, name) => {
	expect(codeFileName("Setup", language)).toBe(name);
});

const copied = (...block) => blockFormats(...block)[0].make(CONTEXT);

test("Copy on the opening of a text gives what it gives on the whole, wherever the cut falls", async () => {
	const lines =
		"||||text|# Head|===|---|- item|> quote|```|![p](u)|see ![p](u) too|![p][r]|[r]: /u|$$|x $$|[link|](u)".split(
			"|",
		);
	const random = seededRandom(3);
	const line = () => lines[Math.floor(random() * lines.length)];
	for (let round = 0; round < 500; round++) {
		const whole = Array.from({ length: 14 }, line).join("\n");
		const opening = splitBlocks(whole.slice(0, random() * whole.length));
		const document = splitBlocks(whole);
		for (const block of opening.blocks) {
			const own = document.blocks.findLast(({ start }) => start <= block.start);
			expect([whole, await copied(block, opening, whole)]).toEqual([whole, copied(own, document)]);
		}
	}
});

test.each([
	[
		"the cut makes a definition of its last line",
		"See\n![p][r]\nabove.\n\n# Next\n\n[r]: x",
		" is no address",
		0,
		"See\n![p][r]\nabove.",
	],
	[
		"the opening ends inside a formula",
		"Sum\n\n$$\na\n=\nb\n=\nc\n=\nd\n",
		"$$",
		1,
		"a\n=\nb\n=\nc\n=\nd",
	],
])("Copy waits for the whole text when %s", async (_, opening, rest, index, text) => {
	const document = splitBlocks(opening);
	expect(await copied(document.blocks[index], document, opening + rest)).toMatchObject({ text });
});

test.each([
	["Intro", "paragraph", "Intro [a][r].\n\n[r]: /u", "Intro a."],
	["Said", "paragraph", "Said\ntwice", "Said\ntwice"],
	[
		"Mix",
		"list item",
		"1. **Mix**\n   - flour\n     - sifted\n   - water",
		"1. Mix\n   • flour\n     • sifted\n   • water",
	],
	["flour", "list item", "- flour\n  - sifted", "• flour\n  • sifted"],
	["Bake", "list item", "Bake `it`", "Bake it"],
])("the part that holds %j is copied alone", async (word, noun, markdown, plain) => {
	const document = splitBlocks(
		"Intro [a][r].\n\n> Said\n> twice\n\n1. **Mix**\n   - flour\n     - sifted\n   - water\n2. Bake `it`\n\n[r]: /u",
	);
	const element = document.blocks[0].elements.find(({ text }) => text.includes(word));
	const [asMarkdown, , asText] = partFormats(element, document);
	expect(asMarkdown.what).toBe(noun);
	expect((await asMarkdown.make(CONTEXT)).text).toBe(markdown);
	expect((await asText.make(CONTEXT)).text).toBe(plain);
});

test.each(["$$x^2$$", "![A heron](https://example.com/heron.png)"])(
	"text that quotes %s before showing it is copied whole",
	(figure) => {
		const { blocks } = splitBlocks(`> Write \`${figure}\` to\n> get ${figure} here.`);
		expect(blocks.map(({ source }) => source)).toEqual([
			`> Write \`${figure}\` to\n> get`,
			figure,
			"here.",
		]);
	},
);

const lastCopy = (markdown: string) => {
	const document = splitBlocks(markdown);
	return copied(document.blocks.at(-1), document).text;
};

test.each([
	[
		"1. Run\n\n    ```\n    x\n    ```\n\n    Then wait.\n\n2. Stop\n    - now",
		"Then wait.\n\n2. Stop\n    - now",
	],
	["- a\n\t- b\n\t  ```\n\t  x\n\t  ```\n\t- c\n\t\t- d", "- c\n    - d"],
	["> 10. $$x^2$$\n>\n>     Then", "> Then"],
	["> So $$x^2$$ is\n> the area", "> is\n> the area"],
	["10. So $$x^2$$ holds.\n\n    Next", "holds.\n\nNext"],
])("prose after a figure in %j is copied so that it still reads as prose", (markdown, copy) => {
	expect(lastCopy(markdown)).toBe(copy);
});

test("a figure on its own line in a quote leaves no quote mark behind", () => {
	expect(outputs("> The area:\n> $$x^2$$", "prose")["Copy text"].text).toBe("> The area:");
});

test.each(["2 * 3 gives", "A* search costs", "2*3 gives"])(
	"the star in %j keeps no formula from being a block",
	(text) => {
		expect(outputs(`${text}\n$$x^2$$`, "formula")["Copy formula"].text).toBe("x^2");
	},
);

test.each([
	["$a[1]$, \\[1] and ``a `b` [1]``", ""],
	["[two words][1]", "[1]: /one"],
	["Write `[1]: /one` to get [1]", "[1]: /one"],
	["> [two\n> words]", "[two words]: /two"],
	["Said[^n] twice", "[^n]: First"],
])("%j is copied with just the definitions that it uses", (text, used) => {
	const rest = "# More\n\n[1]: /one\n[two words]: /two\n\n[^n]: First\n\nOther\n\n[^n]: Second";
	expect(outputs(`${text}\n\n${rest}`, "prose")["Copy text"].text).toBe(
		`${text}\n\n${used}`.trim(),
	);
});

test("brackets in a section's code bring no definition", () => {
	const section = "# A\n\n```\nlist[1]\n```";
	const given = outputs(`${section}\n\n# B\n\n[1]: /one`, "prose");
	expect(given["Copy whole section"].text).toBe(section);
});

test("plain text keeps footnote marks, numbered as the reader shows them", () => {
	const given = outputs("Tea[^why] helps.\n\n[^why]: It is warm.", "prose");
	expect(given["Copy as plain text"].text).toBe("Tea[1] helps.\n\n[1] It is warm.");
});

test("a figure after emphasis within emphasis stays in its line", () => {
	const text = "**See *this* ![map](https://example.com/map.png) first**";
	expect(lastCopy(text)).toBe(text);
});
