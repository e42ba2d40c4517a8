import { attributeOf, type HtmlNode, isTag, type Tag, textOf } from "../tree";
import { ACCENTS, ENCLOSURES, LABELLED_ARROWS, UNDER_ACCENTS, WIDE_ACCENTS } from "./commands";
import { bracketed, tableToTex } from "./tables";
import { joinTerms, signsToTex, type Term, textTerms, tokenTerms } from "./tokens";

const BRACKET = /^[()[\]{}|∣∥‖⟨⟩⌊⌋⌈⌉/\\↑↓]$/;
const MAX_WRAPPERS = 8;

/** TeX that both KaTeX and MathJax set as this MathML was set. */
export function mathMlToTex(math: Tag): string {
	// A last space would leave its backslash against the closing dollar.
	return contentOf(math).replace(/(?<!\\)\\ $/, "~");
}

const contentOf = (tag: Tag): string => joinTerms(rowTerms(tag.children));
const texOf = (tag: Tag | undefined): string => joinTerms(tag ? termsOf(tag) : []);
const atom = (tex: string): Term[] => [{ tex, kind: "atom" }];

function rowTerms(nodes: HtmlNode[]): Term[] {
	const shown = nodes.filter((node) => isTag(node) || node.trim());
	return shown.flatMap((node, at) => {
		const next = shown[at + 1];
		return isTag(node) ? termsOf(node, isTag(next) ? next : undefined) : textTerms(node.trim());
	});
}

/** The element inside any groups that hold nothing else. */
function unwrapped(tag: Tag | undefined, depth = 0): Tag | undefined {
	if (!tag || depth > MAX_WRAPPERS || !/^m(?:row|style|padded)$/.test(tag.name)) return tag;
	const inner = tag.children.filter(isTag);
	return inner.length === 1 ? unwrapped(inner[0], depth + 1) : tag;
}

/** The text of an operator, and "" for anything else. */
function signOf(tag: Tag | undefined): string {
	const inner = unwrapped(tag);
	return inner?.name === "mo" && !inner.children.some(isTag) ? textOf(inner).trim() : "";
}

function termsOf(tag: Tag, next?: Tag): Term[] {
	const { name, attributes } = tag;
	const parts = tag.children.filter(isTag);
	const [first, second, third] = parts;
	switch (name) {
		case "mi":
		case "mn":
		case "mo":
			if (!first) return tokenTerms(tag, next);
			return Number.parseFloat(attributes.lspace ?? "") > 0
				? atom(`\\mathbin{${contentOf(tag)}}`)
				: rowTerms(tag.children);
		case "mtext":
		case "ms":
			return first ? rowTerms(tag.children) : textTerms(textOf(tag), attributes.mathvariant);
		case "mspace":
			return [...spaceTerms(tag), ...rowTerms(tag.children)];
		case "mfrac":
			return isStack(tag)
				? atom(`{${texOf(first)} \\atop ${texOf(second)}}`)
				: [{ tex: `\\frac{${texOf(first)}}{${texOf(second)}}` }];
		case "msqrt":
			return atom(`\\sqrt{${contentOf(tag)}}`);
		case "mroot":
			return atom(`\\sqrt${option(texOf(second))}{${texOf(first)}}`);
		case "msub":
		case "msubsup":
			return scripted(first ? termsOf(first) : [], second, third);
		case "msup":
			return scripted(first ? termsOf(first) : [], undefined, second);
		case "munder":
		case "munderover":
			return stacked(first, second, third);
		case "mover":
			return stacked(first, undefined, second);
		case "mmultiscripts":
			return multiscripts(parts);
		case "menclose":
			return enclosed(tag, unwrapped(second ? undefined : first));
		case "mphantom":
			return atom(`\\phantom{${contentOf(tag)}}`);
		case "mtable":
			return atom(tableToTex(tag, contentOf));
		case "mfenced": {
			const sign = (side: string, usual: string): string =>
				side in attributes ? attributeOf(tag, side).charAt(0) : usual;
			const separator = { ...tag, name: "mo", children: [sign("separators", ",")] };
			const items = parts.flatMap((part, at) => (at > 0 ? [separator, part] : [part]));
			return fenced(items, sign("open", "("), sign("close", ")"));
		}
		case "mrow": {
			const [open, close] = [fenceOf(first), second ? fenceOf(parts.at(-1)) : ""];
			if (!open && !close) return rowTerms(tag.children);
			return fenced(parts.slice(open ? 1 : 0, close ? -1 : undefined), open, close);
		}
		case "maction":
			return first ? termsOf(first) : [];
		case "annotation":
		case "annotation-xml":
			return [];
		default: {
			const colour = /^(?:[a-z]+|#[\da-f]{6})$/i.exec(attributes.mathcolor ?? "");
			return colour ? atom(`\\textcolor{${colour[0]}}{${contentOf(tag)}}`) : rowTerms(tag.children);
		}
	}
}

function option(tex: string): string {
	if (tex === "") return "";
	return tex.includes("]") ? `[{${tex}}]` : `[${tex}]`;
}

function spaceTerms({ attributes: { linebreak, width = "" } }: Tag): Term[] {
	if (linebreak === "newline") return [{ tex: " \\\\ {}" }];
	const ems = width.endsWith("em") ? Number.parseFloat(width) : 0;
	if (!(ems > 0)) return [];
	return [{ tex: ems >= 1.5 ? "\\qquad" : ems >= 0.6 ? "\\quad" : "\\;" }];
}

/** A fraction without its bar, as in a binomial coefficient. */
function isStack(tag: Tag | undefined): boolean {
	return tag?.name === "mfrac" && Number.parseFloat(tag.attributes.linethickness ?? "") === 0;
}

/** A bracket that grows with what it holds. MathJax marks one by its class. */
function fenceOf(tag: Tag | undefined): string {
	if (tag?.name !== "mo") return "";
	const { fence, "data-mjx-texclass": texClass = "" } = tag.attributes;
	const sign = signOf(tag);
	return (fence === "true" || /OPEN|CLOSE/.test(texClass)) && BRACKET.test(sign) ? sign : "";
}

function fenced(inside: Tag[], ...signs: [open: string, close: string]): Term[] {
	const [open = "", close = ""] = signs.map(signsToTex);
	const only = inside.length === 1 ? unwrapped(inside[0]) : undefined;
	if (only?.name === "mtable") return atom(tableToTex(only, contentOf, { open, close }));
	if (only && isStack(only) && open + close === "()") {
		const [top, bottom] = only.children.filter(isTag);
		return atom(`\\binom{${texOf(top)}}{${texOf(bottom)}}`);
	}
	return atom(bracketed(joinTerms(rowTerms(inside)), open, close));
}

function enclosed(tag: Tag, only: Tag | undefined): Term[] {
	const { notation = "longdiv" } = tag.attributes;
	if (only?.name === "mtable" && /^(?:left|right|top|bottom)/.test(notation)) {
		return atom(tableToTex(only, contentOf, { frame: notation }));
	}
	if (notation === "longdiv") return atom(`\\overline{)${contentOf(tag)}}`);
	return atom(`${ENCLOSURES.get(notation) ?? "\\boxed"}{${contentOf(tag)}}`);
}

function script(mark: string, tag: Tag | undefined): string {
	if (!tag || tag.name === "none") return "";
	const tex = texOf(tag);
	if (mark === "^" && /^(?:\\prime)+$/.test(tex)) return tex.replaceAll("\\prime", "'");
	return /^[A-Za-z\d]$/.test(tex) ? mark + tex : `${mark}{${tex}}`;
}

function scripted(base: Term[], below: Tag | undefined, above: Tag | undefined): Term[] {
	const tex = base.length === 1 && base[0]?.kind ? joinTerms(base) : `{${joinTerms(base)}}`;
	return [{ tex: tex + script("_", below) + script("^", above) }];
}

/** An accent, a labelled arrow, an operator's limits, or anything else over or under its base. */
function stacked(tag: Tag | undefined, below: Tag | undefined, above: Tag | undefined): Term[] {
	const arrow = tag?.attributes.stretchy === "true" && LABELLED_ARROWS.get(signOf(tag));
	if (arrow) return [{ tex: `${arrow}${option(texOf(below))}{${texOf(above)}}`, kind: "infix" }];

	const base = tag ? termsOf(tag) : [];
	let tex = joinTerms(base);
	const kind = base.length === 1 ? base[0]?.kind : undefined;
	const isWide = base.length > 1 || unwrapped(above)?.attributes.stretchy === "true";
	const [narrow, wide] = [ACCENTS.get(signOf(above)), WIDE_ACCENTS.get(signOf(above))];
	const over = isWide ? (wide ?? narrow) : (narrow ?? wide);
	const under = UNDER_ACCENTS.get(signOf(below));
	if (kind === "operator" && !over && !under) {
		return scripted(atom(tex.replace(/^\\operatorname/, "$&*")), below, above);
	}
	if (below) tex = `${under ?? `\\underset{${texOf(below)}}`}{${tex}}`;
	if (above) tex = `${over ?? `\\overset{${texOf(above)}}`}{${tex}}`;
	// A brace takes its label as an operator takes a limit.
	const isBrace = (over ?? under)?.endsWith("brace");
	return [{ tex, kind: isBrace ? "operator" : kind === "infix" ? kind : "atom" }];
}

/** Pairs of scripts after a base, then `mprescripts` and the pairs before it. */
function multiscripts([base, ...scripts]: Tag[]): Term[] {
	const divider = scripts.findIndex(({ name }) => name === "mprescripts");
	const end = divider < 0 ? scripts.length : divider;
	const pairs = (tags: Tag[]): Term[] =>
		tags.flatMap((below, at) => (at % 2 ? [] : scripted([], below, tags[at + 1])));
	return [
		...pairs(scripts.slice(end + 1)),
		...(base ? termsOf(base) : []),
		...pairs(scripts.slice(0, end)),
	];
}
