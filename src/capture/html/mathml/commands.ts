/** Reads a list in which each word is a sign followed by its command's name. */
function commands(list: string): Map<string, string> {
	const words = list.trim().split(/\s+/);
	return new Map(words.map((word) => [word.charAt(0), `\\${word.slice(1)}`]));
}

export const LARGE_OPERATORS = commands(`∑sum ∏prod ∐coprod ⋃bigcup ⋂bigcap ⋁bigvee ⋀bigwedge
	⨁bigoplus ⨂bigotimes ⨀bigodot ⨆bigsqcup ∫int ∬iint ∭iiint ∮oint`);

/** Both KaTeX and MathJax read any other sign as it stands. */
export const SIGNS = new Map([
	...LARGE_OPERATORS,
	...commands(`αalpha βbeta γgamma δdelta ϵepsilon εvarepsilon ζzeta ηeta θtheta ϑvartheta ιiota
		κkappa λlambda μmu νnu ξxi πpi ϖvarpi ρrho ϱvarrho σsigma ςvarsigma τtau υupsilon ϕphi φvarphi
		χchi ψpsi ωomega ΓGamma ΔDelta ΘTheta ΛLambda ΞXi ΠPi ΣSigma ΥUpsilon ΦPhi ΨPsi ΩOmega
		×times ⋅cdot ÷div ±pm ∓mp ∘circ ∙bullet ⋆star ⊕oplus ⊖ominus ⊗otimes ⊙odot ∪cup ∩cap ∖setminus
		∧land ∨lor ¬neg ≤le ≥ge ≠ne ≈approx ≡equiv ∼sim ≃simeq ≅cong ∝propto ≪ll ≫gg ≺prec ≻succ
		∈in ∉notin ∋ni ⊂subset ⊃supset ⊆subseteq ⊇supseteq ⊥perp ⊤top ⊢vdash ⊨models ∀forall ∃exists
		→to ←leftarrow ↔leftrightarrow ⇒Rightarrow ⇐Leftarrow ⇔Leftrightarrow ⟶longrightarrow
		⟵longleftarrow ⟹Longrightarrow ⟸Longleftarrow ⟺Longleftrightarrow ↦mapsto ↑uparrow ↓downarrow
		⇌rightleftharpoons ∞infty ∂partial ∇nabla ∅emptyset ℓell ℏhbar ℵaleph ∠angle △triangle □square
		∴therefore ∵because †dagger ′prime …ldots ⋯cdots ⋮vdots ⋱ddots ✓checkmark ⟨langle ⟩rangle
		⌊lfloor ⌋rfloor ⌈lceil ⌉rceil ∥| ‖| \\backslash {{ }} $$ %% ## && __`),
	...Object.entries({ "−": "-", "∗": "*", "∣": "|", "~": "\\sim", "^": "\\wedge" }),
]);

/** The signs that are a relation between two things, and a bracket elsewhere. */
export const RELATIONS = commands("∣mid ∥parallel");

export const ACCENTS = commands(`^hat ˆhat ˉbar ¯bar \u20d7vec →vec ˙dot ¨ddot ~tilde ˜tilde ˇcheck
	˘breve ˊacute ´acute ˋgrave \`grave ˚mathring`);
export const WIDE_ACCENTS = commands(`^widehat ˆwidehat ~widetilde ˜widetilde ‾overline ¯overline
	―overline _overline →overrightarrow ←overleftarrow ↔overleftrightarrow ⏞overbrace`);
export const UNDER_ACCENTS = commands(`‾underline ¯underline ―underline _underline →underrightarrow
	←underleftarrow ↔underleftrightarrow ⏟underbrace`);
export const LABELLED_ARROWS = commands(`→xrightarrow ←xleftarrow ↔xleftrightarrow ⇒xRightarrow
	⇐xLeftarrow ⇔xLeftrightarrow ↦xmapsto ⇌xrightleftharpoons`);

export const FUNCTIONS = new Set(
	`sin cos tan cot sec csc arcsin arccos arctan sinh cosh tanh coth exp log ln lg lim max min sup inf
	det dim ker deg gcd arg hom Pr`.split(/\s+/),
);

/** By `mathvariant`: the command in a formula, and the one in text. */
export const FONTS = new Map<string, [math: string, text?: string]>([
	["normal", ["\\mathrm"]],
	["italic", ["\\mathit", "\\textit"]],
	["bold", ["\\mathbf", "\\textbf"]],
	["bold-italic", ["\\boldsymbol", "\\textbf"]],
	["double-struck", ["\\mathbb"]],
	["script", ["\\mathcal"]],
	["fraktur", ["\\mathfrak"]],
	["sans-serif", ["\\mathsf", "\\textsf"]],
	["monospace", ["\\mathtt", "\\texttt"]],
]);

/** By an `menclose`'s notation. */
export const ENCLOSURES = new Map([
	["updiagonalstrike", "\\cancel"],
	["horizontalstrike", "\\cancel"],
	["downdiagonalstrike", "\\bcancel"],
	["updiagonalstrike downdiagonalstrike", "\\xcancel"],
	["top", "\\overline"],
	["bottom", "\\underline"],
	["radical", "\\sqrt"],
]);
