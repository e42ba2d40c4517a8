import fc from "fast-check";
import { canOpen } from "@/src/markdown/addresses";
import { noDefinitions } from "@/src/markdown/definitions";
import { isRightToLeft } from "@/src/markdown/direction";
import { texToText } from "@/src/markdown/formula/text";
import { inlineTokens } from "@/src/markdown/inline";
import { plainText, readWhole } from "@/src/markdown/reading";
import { sentencesFrom } from "@/src/markdown/sentences";
import { finish } from "@/src/utils/steps";

const tokens = (text) => inlineTokens(text, noDefinitions());
const formulas = (text) =>
	tokens(text)
		.filter(({ type }) => type.endsWith("formula"))
		.map(({ content }) => content);
const r = String.raw;
const sentencesOf = (text, place = { row: 0, start: 0 }, step = 1) =>
	sentencesFrom(finish(readWhole(text)), place, step);
const spoken = (...given) => Array.from(sentencesOf(...given), (sentence) => sentence.text);

test.each([
	["# A **bold** ~~old~~ `snake_case`", "A bold old snake_case"],
	['[label](https://a.test/hidden "title") [r][x]\n\n[x]: https://b.test', "label r"],
	["```python\nprint(1)\n```", "print(1)"],
	["- [x] done\n> quoted &amp; \\*plain\\*", "done\nquoted & *plain*"],
	["![A cat](data:image/png;base64,AAAA)", "A cat"],
	["Claim[^n]\n\n[^n]: Proof", "Claim\nProof"],
	["<b>tag</b> <script>x</script>", "tag <script>x</script>"],
	[
		"H<sub>2</sub>O, 10<sup>-6</sup>, e<sup>iπ</sup>, V<SUB>max</SUB>",
		"H₂O, 10⁻⁶, e^(iπ), V_(max)",
	],
	["<kbd>Ctrl</kbd>+<kbd>*</kbd> <code>a &lt; b</code>", "Ctrl+* a < b"],
	['<span style="color:red">**red** <u>on</u></span> <a href="https://a.test">it</a>', "red on it"],
	["| a |\n|-|\n| Pros: <ul><li>x</li> <li><b>y</b></li></ul> end |", "a\nPros:\n• x\n• y\nend"],
	["| a |\n|-|\n| <ol><li>x<li>y</ol> |", "a\n1. x\n2. y"],
	['| a |\n|-|\n| <ol start="4"><li>x</li><li>y</li></ol> |', "a\n4. x\n5. y"],
	["| a |\n|-|\n| <li>x</li> <li>y</li> |", "a\n• x\n• y"],
	["How many?\n\n42.\n\n1. one\n2.\n\n3. three", "How many?\n42.\none\n\nthree"],
	["<details>\n<summary>Why?</summary>\n\n- Because\n</details>", "Why?\nBecause\n"],
	["<details><summary>Why?</summary>Because</details>", "Why?\nBecause"],
	["> [!WARNING]\n> Hot", "Warning\nHot"],
	[
		"*So 2*3 is six*, the *n*th, e**X**tra, 1)**Bold** **A**BC",
		"So 2*3 is six, the nth, eXtra, 1)Bold ABC",
	],
	["un*believ*able, walk*ed* home, habl*o*, habl*as*", "unbelievable, walked home, hablo, hablas"],
	["**Welcome! **\n**Note: **read **this**\n**Tip:**go", "Welcome! \nNote: read this\nTip:go"],
	["**Use **all** of it** or **2 ** 3**", "Use all of it or 2 ** 3"],
	["__bold__ and 这是*重点*内容", "bold and 这是重点内容"],
	['"quotes" -- (c) ...', '"quotes" -- (c) ...'],
	["**注意：**这是重点", "注意：这是重点"],
	["one\ntwo  \nthree", "one\ntwo\nthree"],
	["[x](javascript:alert(1))", "x"],
])("the plain text of %j", (markdown, text) => {
	expect(plainText(markdown)).toBe(text);
});

test.each([
	"Price range: $$-$$$",
	"$-$$, $$ – $$$$, $$/$$$ or $$ (moderate) to $$$",
	"$.50-$.99 and $1.50+$.25",
	"10 $ + 5 $ = 15 $",
	"$ 10 + $ 5",
	"3 $/kg or 5$",
	"$ = cheap, $$ = moderate",
	"Rosa's $$ Italian; the corner $$ Thai",
	"$5+ or 10$",
	"Compute 2*3*4.",
	"3米*4米*5米",
	"体积=长*宽*高",
	"a*b* matches, (p*q*), re*im*scale and in*out*k",
	"2*½*3, x₁*x₂*x₃, {a}*{b}*{c}, dx*dy*dz and 2*x* y",
	"192.168.*.* and *.*",
	"char **argv, char **envp",
	"(a+b)*(c+d)*e, width*height*depth, 2*-3*.5, 2*π*r and A* search",
	"x**2 + y**2 = 2**n",
	"def __init__(self) in __init__.py, if __name__ == '__main__'",
	"Date: __/__/____",
	"Use the <b> tag, or put it between <i> and </i>.",
	"List<String>, Map<K, U>, a<b and c>d, <u>open",
])("%s is shown as written, also in a cell", (text) => {
	expect(plainText(text)).toBe(text);
	expect(plainText(`| ${text} |\n|-|`)).toBe(text);
});

test("any mix of tags and marks nests properly and keeps its words", () => {
	const tags = "b sup kbd ul li a details summary".split(" ").flatMap((n) => [`<${n}>`, `</${n}>`]);
	const piece = fc.constantFrom(...tags, ..."* ** ` [ ](u) $ Q Q".split(" "), " ");
	fc.assert(
		fc.property(fc.array(piece, { maxLength: 30, size: "max" }), (pieces) => {
			const read = tokens(pieces.join(""));
			expect(read.reduce((depth, { nesting }) => depth + nesting, 0)).toBe(0);
			expect(read.flatMap(({ content }) => content.match(/Q/g) ?? [])).toEqual(
				pieces.filter((text) => text === "Q"),
			);
		}),
		{ seed: 3, numRuns: 2000 },
	);
});

test.each([
	[r`\frac{1}{2} \times 10^3`, "1/2 × 10³"],
	[r`2\frac12`, "2 1/2"],
	[r`0.1\overline{6} + \overline{x}`, "0.1666… + x̅"],
	[r`\frac{1}{2}mv^2 \div \frac{a+b}{2c}`, "(1/2)mv² ÷ ((a+b)/(2c))"],
	[r`\alpha \le \sqrt[3]{x+1}`, "α ≤ ³√(x+1)"],
	[r`1{,}200.5\,\text{mg} \cdot 25^\circ`, "1,200.5 mg · 25°"],
	[r`e^{i\pi} + 2^{0.5} + x_{10}`, "e^(iπ) + 2^(0.5) + x₁₀"],
	[r`\binom{5}{2} = {20 \over 1 + 1}`, "C(5, 2) = 20/(1 + 1)"],
	[r`\left. \sin\theta \right| \textcolor{red}{50\%}`, "sin θ | 50%"],
	[r`\begin{bmatrix} 1 & 2 \\ 3 & 4 \end{bmatrix} \in \mathbb{R}^2`, "[1 2; 3 4] ∈ ℝ²"],
])("%s reads as %s", (tex, text) => {
	expect(texToText(tex)).toBe(text);
});

test("TeX that is nested without end still reads", () => {
	expect(texToText(`${"{".repeat(8000)}7`)).toContain("7");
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
	["It costs 5 $. CO$_2$ is free", ["_2"]],
	[r`CO$_2$, 25$^\circ$C, 3$\times$4, $\sim$5`, ["_2", r`^\circ`, r`\times`, r`\sim`]],
	["C$_6$H$_{12}$O$_6$, Na$^+$, $^{14}$C", ["_6", "_{12}", "_6", "^+", "^{14}"]],
	["$-$, $5$, $2.5$, $1 + 2$ and $0^-$", ["-", "5", "2.5", "1 + 2", "0^-"]],
	[r`So \boxed{\frac{1}{2}}.`, [r`\boxed{\frac{1}{2}}`]],
	[r`A \begin{pmatrix} 1 & 2 \end{pmatrix} b`, [r`\begin{pmatrix} 1 & 2 \end{pmatrix}`]],
	[r`Put it in \boxed{}, or between \begin{align} and \end{align}.`, []],
	[r`\begin{itemize} a = b \end{itemize}`, []],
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
	expect(spoken(text)).toEqual(["A bold link a/b.", "End."]);
});

test("a sentence knows its place in the text that its row shows", () => {
	expect([...sentencesOf("# Hi\n\n**One** &amp; all. Two.")].at(-1)).toEqual({
		row: 1,
		start: 11,
		end: 15,
		text: "Two.",
	});
});

test("formulas are spoken as their values", () => {
	expect(spoken(r`Take $2.5$ mg. Half is $\frac{1}{2}$ and $10^3$. $5! < 10^{6}$ by far.`)).toEqual(
		["Take 2.5 mg.", "Half is 1/2 and 10³.", "5! < 10^6 by far."],
	);
});

test.each([
	["~~$50~~ $30 today.", ["$30 today."]],
	["Now <del>**$99**</del> $79 for ~~$x^2$~~ $y$.", ["Now $79 for y."]],
	["~~Meet at 3. Bring 20 euros.~~ Meet at 4.\n\n- ~~milk~~\n- eggs", ["Meet at 4.", "eggs"]],
	[r`Add 2$\frac{1}{2}$ cups.`, ["Add 2 1/2 cups."]],
	[r`Pay $\cancel{50}\,30$ or $\frac{\xcancel{2}x}{\bcancel{2}}$.`, ["Pay 30 or (2x)/(2)."]],
	["Add 1<sup>1</sup>/<sub>2</sub> cups.", ["Add 1 1/2 cups."]],
	[r`The answer is $$\boxed{10^6}$$. Check it.`, ["The answer is", "10^6.", "Check it."]],
])("%j is spoken with the numbers that hold", (text, sentences) => {
	expect(spoken(text)).toEqual(sentences);
});

test("a sentence after struck words keeps its place", () => {
	expect([...sentencesOf("~~At 3.~~ At 4.")]).toEqual([
		{ row: 0, start: 6, end: 11, text: "At 4." },
	]);
});

test("Arabic and Hindi sentences end at their own marks", () => {
	expect(spoken("كيف حالك؟ بخير.\n\nयह एक है। यह दो है।")).toHaveLength(4);
});

test("sentences run both ways from a place", () => {
	const text = "One.\n\nTwo. Three. Four.\n\n```\nx\n```\n\nFive.";
	expect(spoken(text, { row: 1, start: 7 })).toEqual(["Three.", "Four.", "Five."]);
	expect(spoken(text, { row: 1, start: 7 }, -1)).toEqual(["Two.", "One."]);
	expect(spoken(text, { row: 2, start: 0 })).toEqual(["Five."]);
});
