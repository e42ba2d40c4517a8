import { textsOf } from "@/src/markdown/drawing/drawing";
import { svgFile } from "@/src/markdown/drawing/svg-file";
import { drawFormula, drawTerms } from "@/src/markdown/formula/draw";
import { OwnerError } from "@/src/utils/errors";

const r = String.raw;
const markup = (tex: string) => svgFile(drawFormula(tex, true));

test.each([
	r`x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`,
	r`\int_{-\infty}^{\infty} e^{-x^2}\,dx = \sqrt{\pi}`,
	r`\begin{pmatrix} a & b \\ c & d \\ e & f \\ g & h \end{pmatrix}`,
	r`f(x) = \begin{cases} 1 & \text{if } x > 0 \\ 0 & \text{otherwise} \end{cases}`,
	r`\begin{align} a &= b \tag{1} \\ &= c \tag*{(ii)} \label{last} \end{align}`,
	r`\begin{equation} E = mc^2 \end{equation}`,
	r`\begin{multline} a + b \\ = c \end{multline}`,
	r`\underbrace{a + b + c}_{n} \overbrace{x + y + z}^{m} \overline{AB}`,
	r`\mathbb{E}[X] \in \R, \bm{w}, \mathcal{L}, \argmax_\theta, 90\degree, a \coloneqq b`,
	r`\ce{2H2 + O2 -> 2H2O} \quad \ce{N2 <=> X} \quad \ce{A ->[heat] B}`,
	r`\boxed{\cancel{x}} \textcolor{red}{y} \braket{\phi|\psi} \text{50\% \textbf{off}}`,
	r`\text{user_id} + \text{R&D}`,
	r`a &= b \\ &= c`,
	r`\boxed{\begin{align*} a &= b \end{align*}}`,
	r`\text{Cost in $} \cdot \text{5 \mu m^2} + #items + max_batch_size`,
	r`\Alpha \rarr \abs{x} \isin \reals, \tg x, \SI{5}{kg}`,
	r`x × y ≤ 5 − π`,
])("%s is drawn from outlines alone", (tex) => {
	const drawing = drawFormula(tex, true);
	expect(drawing.width).toBeGreaterThan(10);
	expect(drawing.width).toBeLessThan(600);
	expect(textsOf(drawing.root)).toEqual([]);
	expect(svgFile(drawing).slice(4)).not.toMatch(/<svg|<use|href|\dex|NaN/);
});

test("an inline formula is one piece that knows its baseline", () => {
	expect(drawFormula("x", false).depth).toBeCloseTo(0, 0);
	expect(drawFormula("y_j", false).depth).toBeGreaterThan(4);
	expect(drawFormula("a + b = c", false).width).toBeGreaterThan(3 * drawFormula("a", false).width);
	expect(drawFormula(r`\sum_i^n`, false).height).toBeLessThan(
		drawFormula(r`\sum_i^n`, true).height,
	);
});

test("an array's rules have a width, and letters outside the font stay text", () => {
	expect(markup(r`\begin{array}{c|c} a & b \end{array}`)).toMatch(/<line[^>]*stroke-width="70"/);
	expect(textsOf(drawFormula(r`\text{速度} = v`, true).root)).toEqual(["速度"]);
});

test("what one formula defines does not change the next", () => {
	const before = markup(r`\alpha \color{red} x`);
	markup(r`\renewcommand{\alpha}{z} \alpha`);
	markup(r`\definecolor{red}{rgb}{0,0,1} x`);
	expect(markup(r`\alpha \color{red} x`)).toBe(before);
});

test("colours give way to the theme's, and a box is only a tint", () => {
	const inks = { blue: "#79BDFF", other: "#FF8AD8" };
	const file = svgFile(
		drawFormula(r`\textcolor{blue}{a} \textcolor{navy}{b} \colorbox{yellow}{c}`, true, inks),
	);
	expect(file).toMatch(/fill="#79BDFF".*fill="#FF8AD8".*fill="yellow"[^>]*fill-opacity="0.25"/);
});

test("a bare percent sign loses nothing", () => {
	expect(markup("50% + x")).toBe(markup(r`50\% + x`));
});

test("a colour cannot name an address", () => {
	expect(markup(r`\color{url(https://example.com/a)} x`)).not.toContain("example.com");
});

test.each([
	[r`\frac{a}`, /Missing argument for \\frac/],
	[r`\nosuchthing`, /Undefined control sequence \\nosuchthing/],
	[r`\href{https://example.com}{x}`, /Undefined control sequence/],
	[r`\def\a{\a\a}\a`, /exceeded/],
	["{".repeat(2400) + "}".repeat(2400), /nested too deeply/],
	["x+".repeat(2501), /longer than 5,000 characters/],
])("what cannot be drawn says why (%#)", (tex, reason) => {
	expect(() => drawFormula(tex, true)).toThrow(OwnerError);
	expect(() => drawFormula(tex, true)).toThrow(reason);
});

test("the terms of an inline formula add up to the whole", () => {
	const tex = r`x = 1200 + \frac{1}{2}`;
	const terms = drawTerms(tex);
	expect(terms).toHaveLength(3);
	expect(drawTerms(r`a = b \\ c = d`)).toHaveLength(1);
	const width = terms.reduce((sum, term) => sum + term.width + term.gap, 0);
	expect(width).toBeCloseTo(drawFormula(tex, false).width, 0);
});
