import fc from "fast-check";
import { clean, fence, fencesOf } from "./support";

const CLEAN = [
	"Take a[1], then b[2][3] and the class [^1] or [a-z].",
	"A claim.[^1]\n\n[^1]: Its source.",
	"A claim[^1^][1].\n\n[1]: https://example.org/a?id=3",
	"A claim.[web:1]\n\n[web:1] https://example.org/a",
	"Slice it with rows[page:2] or [cite: 3](https://example.org/3).",
	"Write `[cite: 1]`, ``a ` 【1†x】`` or `https://a.org/?utm_source=x`.",
	"Copy\nPaste\nUndo",
	"The menu has:\n\nCopy\nEdit\nDownload\n\nPick one of them.",
	"The button reads\n\nCopy code\n\nand sits at the top.",
	"Python\nJava\nGo\nRust",
	"Python\n\nIt is easy to learn, and it runs anywhere.",
	"Python\nDownload\nIt is free on the project's site.",
	"Go\nRun\nJump",
	"Swift\n(released in 2014)",
	"Python\n\n```python\nx = 1\n```",
	"Run\n\n```sh\nmake\n```\n\nEdit",
	"## Copy\n\n- Copy\n- Edit",
	"Copy the file, then edit it. Use code with caution.",
	"CopyEditor is the name of the class.",
	fence("js", "jsonCopy = clone(json);"),
	fence("", "sqlCopyButton.click()"),
	fence("js", "CopyEditor.open()"),
	fence("text", "Copy code\nand paste it"),
	fence("text", "Copy code to the server"),
	fence("", "bash\nCopy\nls"),
	fence("sh", "shCopy() { cp a b; }"),
	"~~~md\n```js\ngo()\n```\n~~~",
	"```md\n```js\n```\n\nThat opens a block.\n\n```\nplain\n```",
	"```md\n# A\n\n```\nText\n\n```sh\nls\n```",
	"Indented:\n\n    a[cite: 1] | b | c\n    | x | y |\n    | 1 | 2 |\n    python\n    Copy code\n    x = 1",
	"> ```\n> • [cite: 1]\n> ```",
	"Home | About | Contact",
	"Ann Lee | Baker\nBo Chen | Cook",
	"ls | sort | head\nps | grep x | wc\ndu | sort | tail",
	"Get-Item | Sort-Object\nGet-Date | Out-File\nGet-Job | Stop-Job",
	"type A = B | C\ntype D = E | F\ntype G = H | I",
	"|x| + |y|\n|a| + |b|",
	"P(A | B) = 0.2\nP(B | A) = 0.4\nP(A | C) = 0.1",
	"+---+---+\n| a | b |\n| c | d |\n+---+---+",
	"Before:\n| A | B |\n|:-:|--:|\n| `a \\| b` | 2 |\n## After",
	"| A | B |\n|---|---|\n| 1 | 2 |\n\n| C | D |\n|---|---|\n| 3 | 4 |",
	"| Key | Name |\n|---|---|\n| ` | backtick ` |",
	"| A | B |\n|---|---|\n| 1 | 2 |\n> A note",
	"A | B\n--|--\n1 | 2",
	"This | that\n---",
	"Name:\tAnn\nTown:\tOslo",
	"int\tcount;\nchar\tname;",
	"x = 1\t# one\ny = 2\t# two",
	"It rained all day.\tWe stayed in.\nIt cleared at six.\tWe went out.",
	"One line\twith a tab.",
	"type Jar struct {\n\tName\tstring\n\tSize\tint\n}",
	"start:\n\tmov\teax, 1\n\tint\t0x80",
	"match n with\n| 0 | 1 -> low\n| 2 | 3 -> high",
	"For UTM, tag it as https://example.org/?utm_source=newsletter&utm_medium=email first.",
	"[\n  C:\\Users\\ann\n]",
	"Salt • pepper • oil",
	"[\n  1,\n  2\n]",
	'[\n  {"a": "x=1"}\n]',
	"[\nsee below\n]",
	"Open the folder (C:\\to\\bar) or print (\\n).",
	"$$\n[\n\\frac{1}{2}\n]\n$$",
	"So $f (\\pi)$ is zero.",
	"<think> is a tag that some models print, and </think> ends it.",
	"Models wrap it in <think> and </think> tags.",
	"It is 10\u00a0km\u202f: « loin\u00a0»",
	"👨‍👩‍👧 🏳️‍🌈 1️⃣ می\u200cخواهم \u200fשלום",
	"ภาษา\u200bไทย",
	"【重要】请看【1】。",
	"[think] Should we move the launch?\n[do] Call the supplier.",
	"html.dark {\n  color: white;\n}",
	"html{\n  margin: 0;\n}",
	"java.toolchain {\n  languageVersion = 17\n}",
	"Tools we use:\nyamllint -c config.yml",
	"Add this line:\nyamlfile = open('a.yml')",
	"Run this:\npythonw script.py --opt=1",
	"What went wrong:\nbashed my knee on the door",
	"swiftlet nests are edible",
	"rust-- and its cure",
	"[\n[x_1, y_1]\n[x_2, y_2]\n]",
	"<details>\n<summary>Thinking about upgrading?</summary>\n\nBack up.\n</details>\n\nThen run it.",
	"<details><summary>Reasoning behind this design</summary>\nIt is small.\n</details>\n\n# Design",
	"Use this format:\n\n<think>\nsteps\n</think>\n<answer>\n42\n</answer>",
	"<thinking>\nThe tone is rude.\n</thinking>\n\n<verdict>Reject</verdict>",
	"<think>\n[your steps here]\n</think>\n\nPut that at the top of the prompt.",
	"<think>\n2 + 2 is 4.\n</think>\n\nThe model writes all of it between `<think>` and its end.",
	"<thinking>\n2 + 2 is 4.\n</thinking>\n\nA thinking block looks like that.",
	"<think>\n2 + 2 is 4.\n</think>\n<answer>4</answer>",
	"<details><summary>Reasoning</summary>\nBoth sides are even.\n</details>\n\nSo it holds.",
	"<thought>I wish it were Friday.</thought>\nShe smiled.",
	"Close it with this line:\n\n</think>\n\nand go on.",
	"Ticket [citation: 88213] is due at [post: 4], under [reference:48213].",
	"[Shop now](https://shop.example/?utm_source=mail&utm_medium=button)",
	"Use https://shop.example/?utm_source=claude&utm_campaign=spring there.",
	" X | O | X\n---+---+---\n O | X | O\n---+---+---\n X | O | X",
	"Client      Server\n  |   SYN     |\n  |---------->|\n  |<----------|",
	"-----------------\n| Menu | Search |\n| Body | Side   |\n-----------------",
	"1. Moss | Wiki\n2. Ferns | Wiki\n3. Oaks | Wiki",
	"**Chef | Oslo | 2020**\n**Cook | Bern | 2018**\n**Help | Rome | 2016**",
	"Scenario: Beds\n  Then these are shown:\n    | Bed | Crop |\n    | 1   | Kale |",
	"A | B\n--|--\nOne | x\nTwo\tZ | Y\nThree\tZ | Y",
	"http\n{\n    gzip on;\n}",
	"cd app\n\npython\nprint(1)",
	"Trailing spaces  \nmake a break.",
];

const SEED = { seed: 20_270_106, numRuns: 400 };

test.each(CLEAN)("unchanged: %j", (text) => {
	expect(clean(text)).toBe(text);
});

test("clean texts stay unchanged in any company", () => {
	const standsAlone = CLEAN.filter((text) => !text.startsWith("```md"));
	fc.assert(
		fc.property(fc.array(fc.constantFrom(...standsAlone), { maxLength: 6 }), (texts) => {
			const joined = texts.join("\n\n# Next\n\nMore follows.\n\n");
			expect(clean(joined)).toBe(joined);
		}),
		SEED,
	);
});

const CLUTTER = [
	...["python", "Copy code", "Copy", "Edit", "bashCopyEdit", "Use code with caution.", "x = 1"],
	...["[cite: 1]", "[cite_start]", "\ue200cite\ue202a\ue201", "【1†a】", "<think>", "</think>"],
	...["| a | b |", "|---|---|", "A\tB", "\t•\t", "⸻", "[", "]", "\\frac{1}{2}", "(", ")", "$"],
	...["https://a.org/?utm_source=x", "\u200b", "\u00a0", "- ", "> ", "1. ", "## ", "    ", " "],
	...["It works.", "Export to Sheets", "`", "\n", "\n", "\n", "\n", "\n", "\n\n", "\n\n"],
];
const clutter = (...more: string[]) =>
	fc
		.array(fc.constantFrom(...CLUTTER, ...more), { maxLength: 40, size: "max" })
		.map((bits) => bits.join(""));

test("cleaning twice equals cleaning once", () => {
	fc.assert(
		fc.property(clutter("```", "\n```\n", "\n```md\n", "\r", "\ufeff"), (text) => {
			const once = clean(text);
			expect(clean(once)).toBe(once);
		}),
		SEED,
	);
});

test("fenced code keeps every byte, whatever stands around it", () => {
	const around = clutter().filter((text) => !text.includes("<think>"));
	fc.assert(
		fc.property(
			around,
			clutter().filter((code) => !code.includes("```")),
			around,
			(before, code, after) => {
				fc.pre(!`${before}${after}`.includes("``"));
				const pasted = `${before}\n\n${fence("c", `start\n${code}`)}\n\n${after}`;
				expect(fencesOf(clean(pasted))).toContainEqual(["c", `start\n${code}`]);
			},
		),
		SEED,
	);
});

test("a table's row that starts with the letter o is no bullet", () => {
	expect(clean("Key\tAction\ni\tinsert\no\topen\n• done")).toContain("| o | open |");
});
