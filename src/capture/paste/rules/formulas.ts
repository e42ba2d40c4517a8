import { replaceInProse } from "../prose";

const BARE_DISPLAY = /^( {0,12})\[ ?\n((?:.+\n){1,40}?) {0,12}\] ?$|^( {0,12})\[ (.{1,1000}) \]$/gm;
const BARE_INLINE = /(?<=^|[\s*])\( ?((?:[^()\n$]|\([^()\n$]{0,80}\)){1,200}?) ?\)/gm;
const TEX_COMMAND =
	/\\(?:[dt]?frac|sqrt|sum|prod|int|lim|cdot|times|div|pm|approx|[lgn]eq?|infty|text|math[a-z]{2,4}|begin|left|boxed|hat|vec|bar|partial|nabla|sin|cos|tan|log|ln|alpha|beta|gamma|[dD]elta|epsilon|theta|lambda|mu|pi|rho|[sS]igma|tau|phi|[oO]mega|(?:right|Right)arrow|to|in)(?![a-zA-Z\\])/;
const HAS_FORMULA = /\$|\\[([]/;

function isFormula(body: string): boolean {
	if (/["$]|^\s*[{[]|,\s*\n\s*\S.*,\s*$/m.test(body) && !TEX_COMMAND.test(body)) return false;
	return TEX_COMMAND.test(body) || (/=|\w[\^_][\w{]/.test(body) && !/[a-z]{4}|,$/m.test(body));
}

/** One Copy button drops the backslashes from `\[ … \]` and `\( … \)`. */
export function restoreFormulaBrackets(text: string): string {
	const displayed = replaceInProse(
		text,
		BARE_DISPLAY,
		([whole, indent, body, lineIndent, line]) => {
			if (body) return isFormula(body) ? `${indent}$$\n${body}${indent}$$` : whole;
			return TEX_COMMAND.test(line ?? "") ? `${lineIndent}$$${line}$$` : whole;
		},
	);
	// Brackets that still have their backslashes, or dollars, show that this button was not used.
	if (HAS_FORMULA.test(text) || !TEX_COMMAND.test(text)) return displayed;
	return restoreInline(displayed);
}

function restoreInline(text: string): string {
	const displays = [...text.matchAll(/\$\$/g)].map(({ index }) => index);
	let passed = 0;
	return replaceInProse(text, BARE_INLINE, ({ 0: whole, 1: body = "", index }) => {
		while ((displays[passed] ?? Infinity) < index) passed++;
		const isOutsideDisplay = passed % 2 === 0;
		return isOutsideDisplay && TEX_COMMAND.test(body) && !/[A-Z]:\\|`/.test(body)
			? `\\(${body}\\)`
			: whole;
	});
}
