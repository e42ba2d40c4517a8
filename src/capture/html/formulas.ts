import { decodeHTMLAttribute } from "entities/decode";
import { TEX_COMMAND } from "../paste/code-or-prose";
import { mathMlToTex } from "./mathml/to-tex";
import {
	attributeOf,
	findTag,
	type HtmlNode,
	hasClass,
	isTag,
	lineOf,
	rewrite,
	type Tag,
	textOf,
} from "./tree";

/** Typesetters wrap a formula's source together with one or two drawings of it. */
const WRAPPER_CLASS = /(?:^|[\s-])(?:katex|math(?:jax)?)(?:[\s_-]|$)/i;
/** TeX as an author types it for a script to typeset: display forms first, then inline ones. */
const TYPED_TEX =
	/\$\$([^$]{1,2000})\$\$|\\\[((?:(?!\\\[)[\s\S]){1,2000}?)\\\]|\\\(((?:(?!\\\()[\s\S]){1,500}?)\\\)|(?<!\w)\$(?!\s)([^$\n]{1,300})(?<!\s)\$(?!\w)/g;
/** A formula is converted in one step. A larger one is no formula that anyone reads, and stays text. */
const MAX_FORMULA_TAGS = 20_000;

/** Reduces a formula in any of its forms to one copy of its TeX. False for any other tag. */
export function simplifyFormula(tag: Tag): boolean {
	const tex = tag.tagCount > MAX_FORMULA_TAGS ? undefined : texOf(tag)?.trim();
	if (!tex) return false;
	const math = tag.name === "math" ? tag : findTag(tag, ({ name }) => name === "math", 6);
	const display =
		math?.attributes.display === "block" ||
		tag.attributes.display === "true" ||
		tag.name === "div" ||
		/display|math-block/.test(`${tag.attributes.class} ${tag.attributes.type}`);
	rewrite(tag, "#formula", display ? { display: "block" } : {}, bareTex(tex));
	return true;
}

function bareTex(tex: string): string {
	return tex
		.replace(/^\{\\displaystyle\s([\s\S]*)\}$/, "$1")
		.replace(/^\$+|(?<!\\)\${1,2}$/g, "")
		.trim();
}

function texOf(tag: Tag): string | undefined {
	const { name, attributes } = tag;
	if (name === "math") {
		const source = findTag(tag, (inner) => /tex/i.test(inner.attributes.encoding ?? ""));
		return source ? textOf(source) : attributeOf(tag, "alttext") || mathMlToTex(tag);
	}
	if (name === "script") return attributes.type?.startsWith("math/tex") ? textOf(tag) : undefined;
	const given =
		attributes["data-math"] ||
		attributes["data-latex"] ||
		attributes["data-tex"] ||
		attributes["data-xpm-latex"];
	if (given) return decodeHTMLAttribute(given);
	if (name === "img") {
		const label = attributeOf(tag, "alt");
		return hasClass(tag, /latex|\btex\b|math/) || TEX_COMMAND.test(label) ? label : undefined;
	}
	const isWrapper = name === "mjx-container" || (name === "span" && hasClass(tag, WRAPPER_CLASS));
	if (!isWrapper || isMathJaxDrawing(tag)) return undefined;
	const math = findTag(tag, (inner) => inner.name === "math", 4);
	if (math) return texOf(math);
	// KaTeX can be told to draw without a source. Its glyphs are then all there is.
	return hasClass(tag, /^katex$/) ? lineOf(tag).replaceAll("\u200B", "") : undefined;
}

/** MathJax 2 leaves its drawings beside the script that holds the source. */
export function isMathJaxDrawing(tag: Tag): boolean {
	return hasClass(tag, /^(?:mjx-chtml )?MathJax(?:_\w+)?(?:\s|$)/) && tag.name !== "mjx-container";
}

/** Whether the page has TeX in its text for a script to typeset. Elsewhere a dollar is a dollar. */
export function typesetsText(tag: Tag): boolean {
	if (tag.name !== "script") return false;
	const [source = ""] = tag.children;
	const start = isTag(source) ? "" : source.slice(0, 300);
	return /mathjax|katex/i.test(`${tag.attributes.src} ${tag.attributes.type} ${start}`);
}

/** Splits text into its words and the formulas typed among them. */
export function withTypedFormulas(text: string, parent: Tag): HtmlNode[] {
	const nodes: HtmlNode[] = [];
	let at = 0;
	for (const match of text.matchAll(TYPED_TEX)) {
		const [whole, dollars, brackets, parentheses, dollar] = match;
		const formula = { ...parent, parent };
		const tex = (dollars ?? brackets ?? parentheses ?? dollar ?? "").trim();
		if (tex === "") continue;
		rewrite(formula, "#formula", dollars || brackets ? { display: "block" } : {}, tex);
		nodes.push(text.slice(at, match.index), formula);
		at = match.index + whole.length;
	}
	nodes.push(text.slice(at));
	return nodes;
}
