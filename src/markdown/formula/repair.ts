/** Numbered and full-width forms need a page's width, which a drawing of its own does not have. */
function withoutPageWidth(tex: string): string {
	return tex
		.replace(/\\tag(\*?)\s*\{((?:[^{}]|\{[^{}]*\})*)\}/g, (_, bare, tag) =>
			bare ? `\\qquad\\text{${tag}}` : `\\qquad\\text{(${tag})}`,
		)
		.replace(/(\\(?:begin|end)\{)multline/g, "$1gather")
		.replace(/(\\(?:begin|end)\{)flalign/g, "$1align");
}

/** What only a formula can hold, where answers write it in `\text`. */
const MATHS_IN_TEXT = /(?<!\\)\^-?(?:\d+|\\?[a-z]+)|\\(?!text|(?:rm|bf|it|tt|sf)\b)[A-Za-z]{2,}/g;

function repairText(text: string): string {
	if (/(?<!\\)\$.*\$|\\\(/.test(text)) return text;
	return text.replace(/(?<!\\)[_&#%$]/g, "\\$&").replace(MATHS_IN_TEXT, "\\($&\\)");
}

/** Signs that answers leave bare. TeX refuses them, and drops all that follows a `%`. */
function withSignsEscaped(tex: string): string {
	return tex
		.replace(
			/(\\(?:text(?!color|style)[a-z]*|mbox)\{)([^{}]*)(?=\})/g,
			(_, head, text) => head + repairText(text),
		)
		.replace(/(?<![\\\w])[a-z]{3,}(?:_[a-z]{3,})+\b/g, (name) => name.replaceAll("_", "\\_"))
		.replace(tex.includes("\n") ? /(?<=\d)%/g : /(?<!\\)%/g, "\\%")
		.replace(/(?<![\\{])#(?!\d)/g, "\\#");
}

/** Rows need an environment, and one that stands inside something else needs its inner form. */
function withRowsAligned(tex: string): string {
	if (!tex.includes("\\begin")) {
		if (!/(?<!\\)&/.test(tex) || /\\(?:[a-z]?matrix|cases|eqalign)/.test(tex)) return tex;
		return /\\\\|& ?=/.test(tex)
			? `\\begin{aligned}${tex}\\end{aligned}`
			: tex.replace(/(?<!\\)&/g, "\\&");
	}
	const rows = tex.replaceAll("{tabular}", "{array}");
	return /^\s*\\begin\{(?!equation)/.test(rows)
		? rows
		: rows.replace(/\{(align|gather)\*?\}/g, "{$1ed}");
}

export function repairTex(tex: string): string {
	return withRowsAligned(withoutPageWidth(withSignsEscaped(tex)));
}

/** The formula with a mark at the end of its last row. */
export function punctuated(tex: string, mark: string): string {
	const end =
		/(?:\\\\\s*)?(?:\\end\{(?:equation|[a-z]*align|gather|multline|eqnarray|split)[a-z*]*\}\s*)*$/;
	return tex.replace(end, `\\text{${mark}}$&`);
}
