import { canOpen } from "@/src/markdown/addresses";
import { noDefinitions } from "@/src/markdown/definitions";
import { inlineTokens } from "@/src/markdown/inline";
import { isRightToLeft } from "@/src/markdown/measures";
import { plainText } from "@/src/markdown/plain-text";
import { sentencesOf } from "@/src/markdown/sentences";

const tokens = (text) => inlineTokens(text, noDefinitions());
const formulas = (text) =>
	tokens(text)
		.filter(({ type }) => type.endsWith("formula"))
		.map(({ content }) => content);
const spoken = (text) => Array.from(sentencesOf(text), (sentence) => sentence.text);

test.each([
	["# A **bold** ~~old~~ `snake_case`", "A bold old snake_case"],
	['[label](https://a.test/hidden "title") [r][x]\n\n[x]: https://b.test', "label r"],
	["```python\nprint(1)\n```", "print(1)"],
	["- [x] done\n> quoted &amp; \\*plain\\*", "done\nquoted & *plain*"],
	["![A cat](data:image/png;base64,AAAA)", "A cat"],
	["Claim[^n]\n\n[^n]: Proof", "Claim\nProof"],
	["<b>tag</b> <script>x</script>", "<b>tag</b> <script>x</script>"],
	['"quotes" -- (c) ...', '"quotes" -- (c) ...'],
	["**注意：**这是重点", "注意：这是重点"],
	["one\ntwo  \nthree", "one\ntwo\nthree"],
	["[x](javascript:alert(1))", "x"],
])("the plain text of %j", (markdown, text) => {
	expect(plainText(markdown)).toBe(text);
});

test("cutting a giant paragraph strands no markup", () => {
	const text = plainText(
		"One [long. link](https://a.test/x) **bold. line** `a. b` here. ".repeat(500),
	);
	expect(text).not.toMatch(/[*`[\]()]/);
	expect(text.split(/\s+/).filter(Boolean)).toHaveLength(8 * 500);
});

test.each([
	["$x$, $a_1 * b_2$ and the $n$th", ["x", "a_1 * b_2", "n"]],
	["\\(a\\) \\[b^2\\] $$c$$ $ d = 1 $", ["a", "b^2", "c", "d = 1"]],
	["$2x$ for $5, or $10^3$", ["2x", "10^3"]],
	["面积是$S$平方米", ["S"]],
	["$5 and $10", []],
	["$5-$10, $20/$30 or US$4 and 5$", []],
	["costs 5 $ or 10 $", []],
	["**$5** now (**$8** later, was $9) or ($)", []],
	["$HOME/$USER and $PATH:$PWD", []],
	["`$a$` \\$b\\$ \\[1\\] \\[see a\\_b\\]", []],
	["priced $$ or $$$", []],
])("the formulas in %j", (text, expected) => {
	expect(formulas(text)).toEqual(expected);
});

test("bare addresses are links, and file names are not", () => {
	const links = tokens("See https://a.test/x_y_, www.example.com/p. or me@example.com in main.py")
		.filter(({ type }) => type === "link_open")
		.map((token) => token.attrGet("href"));
	expect(links).toEqual([
		"https://a.test/x_y_",
		"https://www.example.com/p",
		"mailto:me@example.com",
	]);
});

test("only web and mail addresses open", () => {
	expect(["HTTP://a.test", "https://a.test", "mailto:me@a.test"].every(canOpen)).toBe(true);
	const others = [
		"javascript:x",
		"file:///x",
		"tel:1",
		"intent://x",
		"data:text/html,x",
		"/x",
		"//a.test",
	];
	expect(others.filter(canOpen)).toEqual([]);
});

test("the first letter decides the direction", () => {
	expect(isRightToLeft("⚡️ Fast")).toBe(false);
	expect(["**שלום** world", "1. مرحبا", "Hi שלום", "你好", "12"].map(isRightToLeft)).toEqual([
		true,
		true,
		false,
		false,
		false,
	]);
});

test("sentences end at . ? ! before a space, at CJK ends, and with a heading or item", () => {
	expect(
		spoken('# Title\n\nPi is 3.14. Really? "Yes!" It\nwraps.\n\n- one\n- two\n\n你好。再见！'),
	).toEqual([
		"Title",
		"Pi is 3.14.",
		"Really?",
		'"Yes!"',
		"It wraps.",
		"one",
		"two",
		"你好。",
		"再见！",
	]);
});

test("code, tables and markup are not spoken", () => {
	const text =
		"A **bold** [link](https://a.test) $\\frac{a}{b}$.\n\n```\ncode\n```\n\n| a |\n|---|\n| 1 |\n\n---\n\n... End.";
	expect(spoken(text)).toEqual(["A bold link a b .", "End."]);
});

test("a sentence knows its place in the text that its row shows", () => {
	expect([...sentencesOf("# Hi\n\n**One** &amp; all. Two.")].at(-1)).toEqual({
		row: 1,
		start: 11,
		end: 15,
		text: "Two.",
	});
});
