const CHEMISTRY_ARROWS = {
	rightarrow: "rightarrow",
	leftarrow: "leftarrow",
	leftrightarrow: "leftrightarrow",
	longrightarrow: "longrightarrow",
	longleftarrow: "longleftarrow",
	longleftrightarrow: "longleftrightarrow",
	longleftrightarrows: "rightleftarrows",
	longrightleftharpoons: "rightleftharpoons",
	longRightleftharpoons: "rightleftharpoons",
	longLeftrightharpoons: "rightleftharpoons",
	xrightarrow: "xrightarrow",
	xleftarrow: "xleftarrow",
	xleftrightarrow: "xleftrightarrow",
	xleftrightarrows: "xleftrightarrow",
	xrightleftharpoons: "xrightleftharpoons",
	xRightleftharpoons: "xrightleftharpoons",
	xLeftrightharpoons: "xrightleftharpoons",
};

const ALIASES = `Alpha:A Beta:B Epsilon:E Zeta:Z Eta:H Iota:I Kappa:K Mu:M Nu:N Omicron:O Rho:P Tau:T
	Chi:X rarr:→ larr:← harr:↔ lrarr:↔ uarr:↑ darr:↓ rArr:⇒ Rarr:⇒ lArr:⇐ Larr:⇐ hArr:⇔ Harr:⇔ lang:⟨
	rang:⟩ infin:∞ empty:∅ isin:∈ exist:∃ sub:⊂ sube:⊆ supe:⊇ sdot:⋅ plusmn:± bull:∙ reals:ℝ Reals:ℝ
	natnums:ℕ Complex:ℂ dag:† ddag:‡ pounds:£ euro:€ copyright:© mapsfrom:↤ colonequals:≔ permil:‰`;
const OPERATORS =
	"tg ctg arctg arcctg cotg cosec sh ch th cth sech csch arccot sgn tr Tr rank diag Var Cov lcm";

/** Commands that MathJax lacks. Chat apps draw with KaTeX, so their answers use its shorthands. */
export const MACROS: Record<string, string | [body: string, argumentCount: number]> = {
	...Object.fromEntries([..."NZQRC"].map((set) => [set, `\\mathbb{${set}}`])),
	// Chemistry's own arrows lie in a font that is not bundled.
	...Object.fromEntries(
		Object.entries(CHEMISTRY_ARROWS).map(([name, plain]) => [`mhchem${name}`, `\\${plain}`]),
	),
	...Object.fromEntries(ALIASES.split(/\s+/).map((pair) => pair.split(":"))),
	...Object.fromEntries(OPERATORS.split(" ").map((name) => [name, `\\operatorname{${name}}`])),
	abs: ["\\left|#1\\right|", 1],
	norm: ["\\left\\|#1\\right\\|", 1],
	dv: ["\\frac{d#1}{d#2}", 2],
	pdv: ["\\frac{\\partial #1}{\\partial #2}", 2],
	SI: ["#1\\,\\mathrm{#2}", 2],
	si: "\\mathrm",
	emph: "\\textit",
	textsc: "\\text",
	sout: "\\cancel",
	widecheck: "\\check",
	xlongequal: ["\\overset{#1}{=}", 1],
	medspace: "\\:",
	thickspace: "\\;",
	bm: "\\boldsymbol",
	bold: "\\mathbf",
	mathbbm: "\\mathbf",
	mathds: "\\mathbb",
	argmax: "\\operatorname*{arg\\,max}",
	argmin: "\\operatorname*{arg\\,min}",
	llbracket: "[\\![",
	rrbracket: "]\\!]",
	label: ["", 1],
};
