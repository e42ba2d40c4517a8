import fc from "fast-check";
import MarkdownIt from "markdown-it";
import { seededRandom } from "@/bench/seeded";
import { splitBlocks } from "@/src/markdown/blocks";
import { codeFileName } from "@/src/markdown/export/code-file-name";
import { toCsv, toTsv } from "@/src/markdown/export/spreadsheet";
import { offerOf } from "@/src/markdown/outputs/offers";
import { finish } from "@/src/utils/steps";

/** What the first block of a kind gives, by the label of each choice. */
function outputs(markdown: string, kind: string) {
	const document = splitBlocks(markdown);
	const block = document.blocks.find((block) => block.kind === kind);
	const { copy, share, more } = offerOf({ kind: "reader", block, document });
	return Object.fromEntries([copy, share, ...more].map(({ label, output }) => [label, output()]));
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

test("code keeps the line endings it was saved with", () => {
	const given = outputs("```bat\r\necho a\r\necho b\r\n```", "code");
	expect(given["Copy code"].text).toBe("echo a\r\necho b");
	expect(given["Share as a file"].text).toBe("echo a\r\necho b\r\n");
});

test("plain text keeps paragraphs, numbers and nesting", () => {
	const markdown =
		"## A **plan**\n\nSee [this](https://example.com).\n\n3. One\n   - [x] done\n4. Two\n   lines\n\n> Said";
	expect(outputs(markdown, "prose")["Copy as plain text"].text).toBe(
		"A plan\n\nSee this.\n\n3. One\n   ☑ done\n4. Two\n   lines\n\nSaid",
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

test("Copy on the opening of a text gives what it gives on the whole, wherever the cut falls", () => {
	const lines =
		"||||text|# Head|===|---|- item|> quote|```|![p](u)|see ![p](u) too|![p][r]|[r]: /u|$$|x $$|[link|](u)".split(
			"|",
		);
	const copied = (subject) => {
		const output = offerOf({ kind: "reader", ...subject }).copy.output();
		return output.kind === "workedOut" ? finish(output.steps) : output;
	};
	const random = seededRandom(3);
	const line = () => lines[Math.floor(random() * lines.length)];
	for (let round = 0; round < 3000; round++) {
		const whole = Array.from({ length: 14 }, line).join("\n");
		const opening = splitBlocks(whole.slice(0, random() * whole.length));
		const document = splitBlocks(whole);
		for (const block of opening.blocks) {
			const own = document.blocks.findLast(({ start }) => start <= block.start);
			expect([whole, copied({ block, document: opening, whole })]).toEqual([
				whole,
				copied({ block: own, document }),
			]);
		}
	}
});

test("Copy waits for the whole text when the cut makes a definition of its last line", () => {
	const opening = "See\n![p][r]\nabove.\n\n# Next\n\n[r]: x";
	const document = splitBlocks(opening);
	const whole = `${opening} is no address`;
	const output = offerOf({
		kind: "reader",
		block: document.blocks[0],
		document,
		whole,
	}).copy.output();
	expect(finish(output.steps)).toMatchObject({ text: "See\n![p][r]\nabove." });
});

test("Copy waits for the whole text when the opening ends inside a formula", () => {
	const opening = "Sum\n\n$$\na\n=\nb\n=\nc\n=\nd\n";
	const document = splitBlocks(opening);
	const whole = `${opening}$$`;
	const given = document.blocks.slice(0, 2).map((block) => {
		const output = offerOf({ kind: "reader", block, document, whole }).copy.output();
		return output.kind === "workedOut" ? finish(output.steps) : output;
	});
	expect(given).toMatchObject([{ text: "Sum" }, { text: "a\n=\nb\n=\nc\n=\nd" }]);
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
	return offerOf({ kind: "reader", block: document.blocks.at(-1), document }).copy.output().text;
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
