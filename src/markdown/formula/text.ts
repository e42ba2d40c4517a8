import { decodeHTMLStrict } from "entities";
import { oneLine } from "@/src/utils/text";
import { inScript, type Script, scriptSigns } from "../scripts";

const MAX_DEPTH = 50;
const OVER = "\\over";
const TOKEN = /\\(?:operatorname|tag|hspace)\*|\\[A-Za-z]+|\\\\(?:\[\d+\w*\])?|\\?[\s\S]/g;

function table(pairs: string): Map<string, string> {
	return new Map(pairs.split(/\s+/).map((pair) => [pair.slice(0, -1), pair.slice(-1)]));
}

/** HTML's entities know most signs by TeX's name. These are the ones that they lack or mistake. */
const SIGNS = table(`cdot· circ∘ infty∞ to→ gets← partial∂ neq≠ neg¬ lnot¬ land∧ lor∨ implies⇒
	ldots… dots… cdots… vdots⋮ ddots⋱ degree° prime′ star⋆ epsilonε lvert| rvert| lVert‖ rVert‖
	|‖ mid| iint∬ iiint∭ colon: coloneqq≔ emptyset∅ Re\u211c Im\u2111 textdollar$ euro€ pounds£`);
const ACCENTS = table(`hat\u0302 widehat\u0302 tilde\u0303 widetilde\u0303 bar\u0304 overline\u0305
	dot\u0307 ddot\u0308 vec\u20d7 cancel\u0336 bcancel\u0336 xcancel\u0336 sout\u0336
	not\u0338`);

const SPACES = /^(?:[,:; \n]|q?quad|enspace|thinspace)$/;
const STYLES =
	/^(?:!|math[a-z]+|text[a-z]*|mbox|operatorname|boldsymbol|bm|pmb|boxed|fbox|underline|substack|[a-z]+style|(?:no)?limits|hline|nonumber|notag|rm|bf|it|cal|ce|pu)$/;
const SIZES = /^(?:left|right|middle|[bB]igg?[lrm]?)$/;
const UNSEEN_ARGUMENT = /^(?:label|color|textcolor|colorbox|[hv]?phantom|[hv]space)$/;
const FUNCTIONS =
	/^(?:(?:arc)?(?:sin|cos|tan|cot|sec|csc)h?|log|ln|lg|exp|lim|min|max|sup|inf|det|deg|gcd|arg|dim)$/;

/** In brackets, unless it is one number, word or sign already. */
function bracketed(text: string): string {
	return /^(?:[\d.,]+|[A-Za-z]{3,}|[d∂√]?.|\([^()]*\))[!²³¹\u2070-\u209c]*$/.test(text)
		? text
		: `(${text})`;
}

function scripted(text: string, script: Script): string {
	if (script === "sup" && /^[∘°′'*∗†]+$/.test(text)) return text.replace("∘", "°");
	const [open, close] = scriptSigns(text, script);
	const isWord = /[a-z]{3}/.test(text);
	return (!isWord && inScript(text.replaceAll(" ", ""), script)) || (text && open + text + close);
}

/** A formula as a line of plain text with the same values, such as `1/2 × 10³`. */
export function texToText(tex: string): string {
	const tokens: string[] = tex.match(TOKEN) ?? [];
	let at = 0;
	let depth = 0;

	function peek(): string {
		let next = at;
		while (tokens[next]?.trim() === "") next++;
		return tokens[next] ?? "";
	}

	function until(closer?: string): string {
		const parts: string[] = [];
		while (at < tokens.length && tokens[at] !== closer) {
			const part = next(parts.slice(-2).join(""));
			if (part) parts.push(part);
		}
		at++;
		const sides = parts.join("").split(OVER);
		return sides.length > 1
			? sides.map((side) => bracketed(side.trim())).join("/")
			: parts.join("");
	}

	function argument(): string {
		while (tokens[at]?.trim() === "") at++;
		const isGroup = tokens[at] === "{";
		const text = next("").trim();
		return text || isGroup || at >= tokens.length ? text : argument();
	}

	function option(): string {
		if (tokens[at] !== "[") return "";
		at++;
		return until("]");
	}

	function fraction(before: string): string {
		const text = `${bracketed(argument())}/${bracketed(argument())}`;
		// A mixed number must not read as 21/2, nor half of x as 1/2x.
		if (/\d$/.test(before) && /^[\d/]+$/.test(text)) return ` ${text}`;
		const touchesNext = /^(?:[\w({^]|\\(?!times|cdot|approx|text|q?quad|right|end|[lgn]eq?$)\w)/;
		return /[^\s=+\-<>([{,≈≤≥×·]$|[÷/] $/.test(before) || touchesNext.test(peek())
			? `(${text})`
			: text;
	}

	function environment(opens: boolean): string {
		const name = argument();
		if (opens && /array|align(?:ed)?at/.test(name)) argument();
		if (!name.includes("matrix")) return " ";
		return opens ? "[" : "]";
	}

	function command(name: string, before: string): string {
		if (name === "\\") return "; ";
		if (/^[dtc]?frac$/.test(name)) return fraction(before);
		if (/^[dt]?binom$/.test(name)) return `C(${argument()}, ${argument()})`;
		if (name === "sqrt")
			return `${scripted(option(), "sup").replace(/^./, " $&")}√${bracketed(argument())} `;
		if (name === "begin" || name === "end") return environment(name === "begin");
		if (/^(?:overset|underset|stackrel)$/.test(name)) {
			const mark = scripted(argument(), name === "underset" ? "sub" : "sup");
			return argument() + mark;
		}
		if (/^x\w+arrow$/.test(name)) return entity(name.slice(1)) + scripted(argument(), "sup");
		if (name === "ket") return `|${argument()}⟩`;
		if (name === "bra") return `⟨${argument()}|`;
		if (name === "tag") return ` (${argument()})`;
		if (/^(?:under|over)brace$/.test(name)) {
			const text = argument();
			if (!/^[_^]/.test(tokens[at] ?? "")) return text;
			at++;
			return `${text} [${argument()}]`;
		}
		if (name === "bmod") return " mod ";
		if (name === "pmod") return ` (mod ${argument()})`;
		if (name === "mathbb") return argument().replace(/[CNQRZ]/, (set) => entity(`${set}opf`));
		// Voices skip the bar, and would say a repeating decimal as if it ended there.
		if (/^(?:overline|bar)$/.test(name) && /[\d.]$/.test(before) && /\d/.test(tokens[at + 1] ?? ""))
			return `${argument().repeat(3)}…`;
		const accent = ACCENTS.get(name);
		if (accent) return argument().replace(/\S/g, `$&${accent}`).normalize();
		const sign = SIGNS.get(name);
		if (sign) return sign;
		if (SPACES.test(name)) return " ";
		if (SIZES.test(name) && peek() === ".") argument();
		if (UNSEEN_ARGUMENT.test(name)) argument();
		if (STYLES.test(name) || SIZES.test(name) || UNSEEN_ARGUMENT.test(name)) return "";
		if (!/^[a-z]/i.test(name)) return name;
		const word = `${/\w$/.test(before) ? " " : ""}${name}${/^[(_^]/.test(peek()) ? "" : " "}`;
		return (!FUNCTIONS.test(name) && entity(name)) || word;
	}

	function read(token: string, before: string): string {
		if (token === "{") return until("}");
		if (token === "^" || token === "_") return scripted(argument(), token === "^" ? "sup" : "sub");
		if (token === "&" || token === "~") return " ";
		if (token[0] !== "\\" || token === OVER) return token;
		return command(token.slice(1).replace(/\b\*$/, ""), before);
	}

	function next(before: string): string {
		const token = tokens[at++] ?? "";
		const text = ++depth > MAX_DEPTH ? token : read(token, before);
		depth--;
		return text;
	}

	return oneLine(until()).replace(/ (?=[;,)\]])|(?<=[([]) /g, "");
}

function entity(name: string): string {
	const sign = decodeHTMLStrict(`&${name};`);
	return sign.endsWith(";") ? "" : sign;
}
