import { inScript, type Script, scriptSigns } from "@/src/markdown/scripts";
import {
	codeSpan,
	escapeAddress,
	escapeBrackets,
	escapeInline,
	withoutInvisibles,
} from "@/src/markdown/write/escape";
import { resolveAddress, stripTracking } from "../links";
import { BOLD, ITALIC, LINK, type Paragraph, STRUCK, type Style } from "./paragraph";
import {
	attributeOf,
	BLOCKS,
	findTag,
	type HtmlNode,
	hasClass,
	lineOf,
	type Tag,
	textOf,
} from "./tree";
import { isControl } from "./visibility";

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
		if (/text-decoration[\w-]*:[^;]*line-through/.test(css)) return STRUCK;
		if (/font-weight:\s*(?:bold|[6-9]00)/.test(css)) return BOLD;
		if (/font-style:\s*italic/.test(css)) return ITALIC;
	}
	return TAG_STYLES.get(tag.name);
}

/** Most addresses have no query and nothing to escape. */
const PLAIN_ADDRESS = /^https?:[\w/.#%-]+$/;

const linkTo = (target: string): Style => ({ open: LINK.open, close: LINK.close, target });

function linkStyle(href: string, baseUrl: string | undefined): Style | undefined {
	const address = href && !href.startsWith("#") ? resolveAddress(href, baseUrl) : null;
	if (!address) return undefined;
	if (PLAIN_ADDRESS.test(address)) return linkTo(address);
	if (!/^(?:https?|mailto):/i.test(address)) return undefined;
	// In a selection, a campaign link may be what the answer was asked to build.
	return linkTo(escapeAddress(baseUrl ? stripTracking(address) : address));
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

const SCRIPT_CLASS = /(?:^|\s)(?:align-)?(su[pb])(?:er)?(?:script)?(?:\s|$)/;

/** Whether a tag raises or lowers its text. Editors do that with a style, and sites with a class. */
export function scriptOf(tag: Tag): Script | undefined {
	const { name, attributes, textLength } = tag;
	if (name === "sup" || name === "sub") return name;
	if (name !== "span") return undefined;
	const place =
		attributes.style?.match(/vertical-align:\s*(su[pb])/) ??
		(textLength < 5 ? attributes.class?.match(SCRIPT_CLASS) : null);
	return place?.[1] as Script | undefined;
}

/** Raised or lowered text in characters that need no markup, or null when there are none for it. */
export function scriptText(tag: Tag, script: Script): string | null {
	if (tag.textLength > 40 || tag.tagCount > 5) return null;
	if (findTag(tag, ({ name }) => /^(?:a$|su[pb]$|#)/.test(name))) return null;
	// Other small letters are missing from many fonts, and are hard to search for.
	const [, lead, text, trail] =
		/^(\s*)([\d+\-−=()n]+)(\s*)$/.exec(textOf(tag).replace("–", "−")) ?? [];
	return text ? `${lead}${inScript(text, script)}${trail}` : null;
}

/** The text of code, which has no markup with which to raise or lower a part. */
export function codeOf(node: HtmlNode): string {
	if (typeof node === "string" || node.name === "br") return textOf(node);
	const text = node.children.map(codeOf).join("");
	const script = scriptOf(node);
	if (!script || readsUnraised(node)) return text;
	return scriptText(node, script) ?? scriptSigns(text, script).join(text);
}

/** An ordinal's ending, a sign such as ™ or a mark in brackets reads the same on the line. */
export function readsUnraised(tag: Tag): boolean {
	if (tag.textLength > 200 || tag.tagCount > 20) return true;
	if (findTag(tag, ({ name }) => BLOCKS.has(name) || name === "br")) return true;
	return /^(?:st|nd|rd|th|\[.*\]|[™®©°ºª*†‡§, ]*)$/.test(lineOf(tag));
}

/** Whether a link that touches the character before it is a source's name, and no part of that word. */
export function startsOwnWord(link: Tag, touching: string): boolean {
	if (!/[a-z\d.]/.test(touching) || link.textLength > 80 || link.tagCount > 20) return false;
	const label = textOf(link);
	const host = link.attributes.href?.split("/")[2]?.split(".") ?? [];
	return (
		/^\d[a-z]/.test(touching + label) ||
		/^(?:[A-Z]|\w+\.[a-z]{2,})/.test(label) ||
		host.includes(label)
	);
}

const BOX_STYLE = /display:\s*(?:block|(?:inline-)?(?:flex|grid))/;
const BOX_CLASS = /(?:^|[\s_-])(?:badge|chip|pill|flex)(?:\s|$)|(?:^|\s)block(?:\s|$)/;

export const isPill = (style: string): boolean =>
	style.includes("border-radius") && /display:\s*inline-/.test(style);

/** Whether each of a tag's children is a box of its own. */
export const laysOutBoxes = (tag: Tag): boolean =>
	/display:\s*(?:(?:inline-)?(?:flex|grid)|table-row)/.test(tag.attributes.style ?? "") ||
	hasClass(tag, /(?:^|\s)(?:(?:d-|inline-)?(?:flex|grid)|table-row)(?:\s|$)/);

/** Whether a tag is seen as a word of its own, although no space stands beside it. */
export function standsApart(tag: Tag): boolean {
	const { style } = tag.attributes;
	// An old price stands right beside the new one.
	const isStruck = tag.textLength > 1 && TAG_STYLES.get(tag.name) === STRUCK;
	if (isStruck || isControl(tag) || hasClass(tag, BOX_CLASS)) return true;
	return style !== undefined && (BOX_STYLE.test(style) || isPill(style));
}
