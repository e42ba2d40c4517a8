export type Script = "sup" | "sub";

const FORMS: Record<Script, { sign: string; plain: string; small: string }> = {
	sup: {
		sign: "^",
		plain: "0123456789+-−=()abcdefghijklmnoprstuvwxyzT",
		small: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀ",
	},
	sub: {
		sign: "_",
		plain: "0123456789+-−=()aehijklmnoprstuvx",
		small: "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ",
	},
};

/** The text in raised or lowered characters, or null where Unicode lacks one. */
export function inScript(text: string, script: Script): string | null {
	const { plain, small } = FORMS[script];
	const written = Array.from(text, (character) => small[plain.indexOf(character)]);
	return written.every(Boolean) ? written.join("") : null;
}

/** What sets a superscript or subscript apart in a line of plain text, as in `e^(iπ)`. */
export function scriptSigns(text: string, script: Script): [open: string, close: string] {
	const { sign } = FORMS[script];
	return text.length === 1 ? [sign, ""] : [`${sign}(`, ")"];
}

const SCRIPT_RUN = new RegExp(`([${FORMS.sup.small}]+)|[${FORMS.sub.small}]+`, "g");
const SMALL_FRACTION = /[⁰¹²³⁴-⁹]{1,9}[/⁄][₀-₉]+/g;

/** Voices know ² and ³. Other such characters they skip, or read as if 10⁶ were 106. */
export function withPlainScripts(text: string): string {
	const withFractions = text.replace(
		SMALL_FRACTION,
		(fraction) => ` ${fraction.normalize("NFKC")}`,
	);
	return withFractions.replace(SCRIPT_RUN, (run, raised?: string) => {
		const plain = run.normalize("NFKC");
		if (!raised) return ` ${plain} `;
		if (run === "²" || run === "³") return run;
		if (/^(?:st|nd|rd|th)$/.test(plain)) return plain;
		return /^−?\w+$/.test(plain) ? `^${plain}` : `^(${plain})`;
	});
}
