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

/** Commands that MathJax lacks. Chat apps draw with KaTeX, so their answers use its shorthands. */
export const MACROS: Record<string, string | [body: string, argumentCount: number]> = {
	...Object.fromEntries([..."NZQRC"].map((set) => [set, `\\mathbb{${set}}`])),
	// Chemistry's own arrows lie in a font that is not bundled.
	...Object.fromEntries(
		Object.entries(CHEMISTRY_ARROWS).map(([name, plain]) => [`mhchem${name}`, `\\${plain}`]),
	),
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
