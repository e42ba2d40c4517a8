/** Numbered and full-width forms need a page's width, which a drawing of its own does not have. */
function withoutPageWidth(tex: string): string {
	return tex
		.replace(/\\tag(\*?)\s*\{((?:[^{}]|\{[^{}]*\})*)\}/g, (_, bare, tag) =>
			bare ? `\\qquad\\text{${tag}}` : `\\qquad\\text{(${tag})}`,
		)
		.replace(/(\\(?:begin|end)\{)multline/g, "$1gather")
		.replace(/(\\(?:begin|end)\{)flalign/g, "$1align");
}

/** Signs that answers leave bare. TeX refuses them in text, and drops all that follows a `%`. */
function withSignsEscaped(tex: string): string {
	return tex
		.replace(/\\text[a-z]*\{[^{}$]*\}/g, (text) => text.replace(/(?<!\\)[_&#%]/g, "\\$&"))
		.replace(/(\d)%/g, "$1\\%");
}

export function repairTex(tex: string): string {
	return withoutPageWidth(withSignsEscaped(tex));
}
