import fc from "fast-check";
import katex from "katex";
import { mathMlToTex } from "@/src/capture/html/mathml/to-tex";
import { parseInSteps } from "@/src/capture/html/parse";
import { findTag } from "@/src/capture/html/tree";
import { drawFormula } from "@/src/markdown/formula/draw";
import { finish } from "@/src/utils/steps";

const texOf = (html) =>
	mathMlToTex(findTag(finish(parseInSteps(html)), ({ name }) => name === "math"));

/** What a copied selection holds: the MathML, without the TeX that it was set from. */
const copied = (tex) =>
	katex
		.renderToString(tex, { output: "mathml", displayMode: true, strict: false })
		.replace(/<annotation.*<\/annotation>/s, "");

test.each(
	String.raw`\binom{5}{2} = 10
\begin{pmatrix} 1 &  & 3 \\ 4 & 5 & 6 \end{pmatrix}
\begin{bmatrix} a & b \\ {}[c] & d \end{bmatrix}^{-1}
\begin{vmatrix} a & b \\ c & d \end{vmatrix}
\left[ \begin{array}{cc|r} 1 & 2 & 3 \\ \hline 4 & 5 & 6 \end{array} \right]
\begin{array}{|l|} \hline a \\ b \end{array}
f(x) = \begin{cases} 1 & \text{if }x > 0 \\ -1 & \text{otherwise} \end{cases}
\begin{aligned} a & =b + c \\  & =d \end{aligned}
\begin{align} a & =b \\ c & =d \end{align}
\begin{equation} a = b \end{equation}
E = mc^2 \tag{3}
\sum_{\substack{i < n \\ j < m}}\int_0^1 x\,\mathrm{d}x
\lim_{x \to 0}\frac{\sin x}{x}
\log_2 8
\operatorname*{arg\,max}_x\operatorname{rank}A
\mathbf{v} \in \mathbb{R}^n,\boldsymbol{\theta},\mathcal{L}
\hat{y}\bar{x}\vec{v}\ddot{q}\overline{AB}\widetilde{ab}\underline{a}
\underbrace{1 + 1}_{\text{twice}}
A \xrightarrow[b]{\Delta} B \overset{?}{=} C
\boxed{42}\cancel{x}
f''(x) \ne \sqrt[3]{1{,}000.5}
{}^{14}C + {x^2}^3
\left. \frac{a}{b} \right|_0
P(A \mid B) \le |x| + \|y\|
\text{5\% of \$3 \& a\_b}
\textcolor{red}{x}`.split("\n"),
)("%s comes back from its MathML, and draws", (tex) => {
	expect(texOf(copied(tex))).toBe(tex);
	expect(drawFormula(tex, true).width).toBeGreaterThan(0);
});

test.each([
	["<mfenced><mi>a</mi><mi>b</mi></mfenced>", String.raw`\left( a,b \right)`],
	['<mfenced open="[" close=""><mi>a</mi></mfenced>', String.raw`\left[ a \right.`],
	[
		'<mfenced><mfrac linethickness="0"><mi>n</mi><mi>k</mi></mfrac></mfenced>',
		String.raw`\binom{n}{k}`,
	],
	[
		"<mmultiscripts><mi>U</mi><mprescripts/><mn>92</mn><mn>235</mn></mmultiscripts>",
		"{}_{92}^{235}U",
	],
	["\n <msup>\n <mn> 10 </mn>\n <mn>6</mn>\n </msup>", "10^6"],
	["<mi>speed</mi><mo>&InvisibleTimes;</mo><mi>t</mi>", String.raw`\mathrm{speed}t`],
	["<mfrac><mn>1</mn></mfrac>", String.raw`\frac{1}{}`],
])("MathML from other typesetters: %s", (mathMl, tex) => {
	expect(texOf(`<math>${mathMl}</math>`)).toBe(tex);
});

test("any nesting of structures is set again as it was", () => {
	const forms = String.raw`\frac{A}{B};{A}^{B};{A}_{B};\sqrt{A} B;\binom{A}{B};A + B;\left(A\right) B;\overline{A} B;\begin{pmatrix}A & \\ & B\end{pmatrix}`;
	const { formula } = fc.letrec((tie) => ({
		formula: fc.oneof(
			{ maxDepth: 4 },
			fc.constantFrom("x", "12", "\\pi", "\\mathbf{v}", "\\sin y", "\\text{a b}"),
			fc
				.tuple(fc.constantFrom(...forms.split(";")), tie("formula"), tie("formula"))
				.map(([form, a, b]) => form.replace(/[AB]/g, (place) => (place === "A" ? a : b))),
		),
	}));
	fc.assert(
		fc.property(formula, (tex) => {
			const withoutGroups = (source) => copied(source).replace(/<\/?mrow>/g, "");
			expect(withoutGroups(texOf(copied(tex)))).toBe(withoutGroups(tex));
		}),
		{ seed: 7, numRuns: 200 },
	);
});
