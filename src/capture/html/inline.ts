import { codeSpan } from "@/src/markdown/write/code";
import {
	escapeAddress,
	escapeBrackets,
	escapeInline,
	withoutInvisibles,
} from "@/src/markdown/write/escape";
import { resolveAddress, stripTracking } from "../links";
import { BOLD, ITALIC, LINK, type Paragraph, STRUCK, type Style } from "./paragraph";
import { attributeOf, lineOf, type Tag } from "./tree";

const TAG_STYLES = new Map([
	["b", BOLD],
	["strong", BOLD],
	["dt", BOLD],
	["summary", BOLD],
	["i", ITALIC],
	["em", ITALIC],
	["s", STRUCK],
	["del", STRUCK],
	["strike", STRUCK],
]);

const SCRIPTS = { plain: "0123456789+-−=()", sup: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾", sub: "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎" };

/** The style that a tag gives its text, if any. */
export function styleOf(tag: Tag, baseUrl: string | undefined): Style | undefined {
	if (tag.name === "a") return linkStyle(attributeOf(tag, "href"), baseUrl);
	// Editors put their styles on spans, and may wrap a whole text in a `b` that is not bold.
	const css = tag.attributes.style;
	if (css && /font-weight:\s*(?:normal|400)/.test(css) && tag.name === "b") return undefined;
	if (css && tag.name === "span") {
		if (/font-weight:\s*(?:bold|[6-9]00)/.test(css)) return BOLD;
		if (/font-style:\s*italic/.test(css)) return ITALIC;
	}
	return TAG_STYLES.get(tag.name);
}

function linkStyle(href: string, baseUrl: string | undefined): Style | undefined {
	const address = href && !href.startsWith("#") ? resolveAddress(href, baseUrl) : null;
	if (!address || !/^(?:https?|mailto):/i.test(address)) return undefined;
	return { ...LINK, target: escapeAddress(stripTracking(address)) };
}

export function withoutLink(styles: readonly Style[]): Style[] {
	return styles.filter(({ open }) => open !== LINK.open);
}

export function addCode(paragraph: Paragraph, text: string, styles: readonly Style[]): void {
	const code = lineOf(text);
	if (/^\s/.test(text)) paragraph.addText(" ", styles);
	if (code === "") return;
	// In a link's label, `]:` would make the line a definition.
	paragraph.addMarkup(codeSpan(code), code.includes("]:") ? withoutLink(styles) : styles);
	if (text.trimEnd() !== text) paragraph.addText(" ", styles);
}

/** An image stands outside any link, since the reader opens it by itself. */
export function addImage(paragraph: Paragraph, image: Tag, baseUrl: string | undefined): void {
	const source = attributeOf(image, "src");
	const address = source.startsWith("data:image/")
		? source.replace(/\s/g, "")
		: resolveAddress(source, baseUrl);
	if (!address || !/^(?:https?:|data:image\/)/i.test(address)) return;
	const label = withoutInvisibles(lineOf(image.attributes.caption ?? attributeOf(image, "alt")));
	paragraph.addMarkup(`![${escapeBrackets(escapeInline(label))}](${escapeAddress(address)})`, []);
}

/** Markdown cannot raise or lower text, and 10⁶ must not read as 106. */
export function scriptDigits(tag: Tag): string | null {
	const [text] = tag.children;
	if (tag.children.length !== 1 || typeof text !== "string") return null;
	if (!/^[\d+\-−=()]+$/.test(text)) return null;
	const digits = tag.name === "sup" ? SCRIPTS.sup : SCRIPTS.sub;
	return text.replace(/./g, (character) => digits.charAt(SCRIPTS.plain.indexOf(character)));
}
