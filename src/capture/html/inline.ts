import { resolveAddress, stripTracking } from "../links";
import { escapeAddress, escapeBrackets, escapeInline, withoutInvisibles } from "./escape";
import { BOLD, ITALIC, LINK, STRUCK, type Style } from "./paragraph";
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

/** An image's Markdown, or null when its address leads nowhere. */
export function imageMarkup(image: Tag, baseUrl: string | undefined): string | null {
	const source = attributeOf(image, "src");
	const address = source.startsWith("data:image/")
		? source.replace(/\s/g, "")
		: resolveAddress(source, baseUrl);
	if (!address || !/^(?:https?|data):/i.test(address)) return null;
	const label = escapeInline(
		withoutInvisibles(lineOf(image.attributes.caption ?? attributeOf(image, "alt"))),
	);
	return `![${escapeBrackets(label.replace(/\\$/, "$& "))}](${escapeAddress(address)})`;
}

const SCRIPTS = { plain: "0123456789+-−=()", sup: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾", sub: "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎" };

/** Markdown cannot raise or lower text, and 10⁶ must not read as 106. */
export function scriptDigits(tag: Tag): string | null {
	const [text] = tag.children;
	if (tag.children.length !== 1 || typeof text !== "string") return null;
	if (!/^[\d+\-−=()]+$/.test(text)) return null;
	const digits = tag.name === "sup" ? SCRIPTS.sup : SCRIPTS.sub;
	return text.replace(/./g, (character) => digits.charAt(SCRIPTS.plain.indexOf(character)));
}
