import { rowsOf } from "./tables";
import {
	ancestorsOf,
	BLOCKS,
	erase,
	findTag,
	findTags,
	type HtmlNode,
	hasClass,
	isTag,
	lineOf,
	rewrite,
	type Tag,
	textOf,
	wordsOf,
} from "./tree";
import { isControl, isHidden } from "./visibility";

const LANGUAGE_CLASS =
	/(?:^|\s)(?:lang(?:uage)?-|highlight-(?:source-|text-)?|brush:\s*|sourceCode\s+)([\w+#-]+)/;
const NO_LANGUAGE = /^(?:none|default|undefined|null|auto|code|wrap\w*|container|block|lines?)$/;
const GUTTER_CLASS = /line-?_?n(?:o|um)|gutter|\b(?:lnt?|num|nums|numbers?)\b/i;
const BANNER_CLASS = /head|banner|toolbar|lang|decoration|sticky|copy/i;
/** What stands around code without being a language: the labels of buttons, and notices. */
const BANNER_WORDS =
	/\b(?:copy(?: code| to clipboard)?|copied|edit|run(?: code)?|download|(?:un)?wrap|collapse|expand|preview|use code with caution)\b[.!]?|(?:content_copy|复制(?:代码)?|下载|运行)/gi;
const MAX_BANNER_LENGTH = 60;
const MAX_WRAPPERS = 5;

/** A `pre`, or code that a page lays out as a block by other means. */
export function isCodeBlock(tag: Tag): boolean {
	switch (tag.name) {
		case "pre":
			return true;
		case "code":
			return (
				findTag(tag, ({ name }) => name === "br" || name === "div") !== undefined ||
				(hasClass(tag, LANGUAGE_CLASS) && textOf(tag).trim().includes("\n"))
			);
		case "table":
			return isNumberedListing(tag);
		case "div": {
			const css = tag.attributes.style ?? "";
			return css.includes("monospace") && /white-space:\s*pre\s*(?:;|$)/.test(css);
		}
		default:
			return false;
	}
}

/** A table of line numbers beside code. */
function isNumberedListing(table: Tag): boolean {
	const first = findTag(table, ({ name }) => name === "td" || name === "th");
	const code = first?.parent?.children.filter(isTag)[1];
	if (!first || !code || first.tagCount > code.tagCount + code.textLength + 2) return false;
	if (findTag(first, ({ name }) => name === "table") || !/^[\d\s]*$/.test(textOf(first)))
		return false;
	if (hasClass(first, GUTTER_CLASS) && hasClass(code, /code|line/)) return true;
	return [first, code].every((cell) => findTag(cell, ({ name }) => name === "pre"));
}

/** Reduces a block of code and the widget around it to a `pre` with its text and language. */
export function simplifyCodeBlock(block: Tag): void {
	const inner = takeInnerBanner(block);
	const outer = takeOuterBanners(block);
	const cells = block.name === "table" ? rowsOf(block).flatMap((row) => row.slice(1)) : [block];
	const language = declaredLanguage(block) ?? inner ?? outer;
	const lines: string[] = [];
	for (const cell of cells) {
		const parts: string[] = [];
		gatherCode(cell, parts);
		lines.push(parts.join("").replace(/\n$/, ""));
	}
	const code = lines
		.join("\n")
		.replaceAll("\u00A0", " ")
		.replace(/^\s*\n/, "")
		.trimEnd();
	rewrite(block, "pre", { language }, code);
}

function declaredLanguage(block: Tag): string | undefined {
	const code = findTag(block, ({ name }) => name === "code");
	for (const tag of [code ?? block, block, ...ancestorsOf(block, 3)]) {
		const { attributes } = tag;
		const language = (
			attributes["data-language"] ??
			attributes["data-lang"] ??
			attributes.class?.match(LANGUAGE_CLASS)?.[1] ??
			(hasClass(tag, /^mermaid$/) ? "mermaid" : "")
		).toLowerCase();
		if (/^[\w+#-]+$/.test(language) && !NO_LANGUAGE.test(language)) return language;
	}
	return undefined;
}

function gatherCode(tag: Tag, parts: string[]): void {
	const endLine = (): void => {
		if (parts.length > 0 && !parts.at(-1)?.endsWith("\n")) parts.push("\n");
	};
	let afterBlock = false;
	for (const child of tag.children) {
		if (!isTag(child)) {
			// A line that is a block has ended already.
			const text: string = afterBlock ? child.replace(/^[ \t]*\n/, "") : child;
			if (text !== "" && !(afterBlock && text.trim() === "")) parts.push(text);
			afterBlock = false;
		} else if (child.name === "br") {
			parts.push("\n");
		} else if (!isHidden(child) && !isControl(child) && !isGutter(child)) {
			afterBlock = BLOCKS.has(child.name);
			const isLine = hasClass(child, /(?:^|[\s_-])line(?:\s|$)/);
			if (afterBlock || isLine) endLine();
			const before = parts.length;
			gatherCode(child, parts);
			if (afterBlock && isLine && parts.length === before) parts.push("\n");
			if (afterBlock) endLine();
		}
	}
}

/** Highlighters also call the numbers in code "number", so a gutter must be named as more. */
function isGutter(tag: Tag): boolean {
	const named = hasClass(tag, /line-?_?n(?:o|um)|gutter|(?:^|\s)lnt?(?:\s|$)/i);
	return named && tag.textLength <= tag.tagCount * 6 + 6 && /^[\d\s]*$/.test(textOf(tag));
}

/** Chat apps put the banner inside the `pre`, as a block before the one that holds the code. */
function takeInnerBanner(block: Tag): string | undefined {
	let language: string | undefined;
	let parent: Tag | undefined = block;
	while (parent && parent.name !== "code") {
		const parts: Tag[] = parent.children.filter(isTag);
		const code: Tag | undefined = parts.find(holdsCode);
		if (!code) break;
		for (const part of parts) {
			if (part === code || part.name === "code" || part.name === "br") continue;
			language = takeBanner(part, true) ?? language;
		}
		parent = isCodeHolder(code) ? undefined : code;
	}
	return language;
}

function isCodeHolder(tag: Tag): boolean {
	return tag.name === "code" || hasClass(tag, /editor|cm-content/);
}

function holdsCode(tag: Tag): boolean {
	return isCodeHolder(tag) || findTag(tag, isCodeHolder) !== undefined;
}

/** Climbs through the wrappers that hold nothing but the code and short labels. */
function takeOuterBanners(block: Tag): string | undefined {
	const banners: Tag[] = [];
	let inside = block;
	for (const wrapper of ancestorsOf(block, MAX_WRAPPERS)) {
		if (wrapper.children.length > 12) break;
		const others = wrapper.children.filter((child) => child !== inside);
		if (!others.every(mayBeBanner)) break;
		banners.push(...others.filter(isTag));
		inside = wrapper;
	}
	const hasButton = banners.some((banner) => isControl(banner) || findTag(banner, isControl));
	return banners.map((banner) => takeBanner(banner, hasButton)).find(Boolean);
}

function mayBeBanner(node: HtmlNode): boolean {
	if (!isTag(node)) return node.trim() === "";
	const isContent = ({ name }: Tag): boolean => /^(?:p|pre|h\d|ul|ol|img|table|code)$/.test(name);
	if (node.textLength > MAX_BANNER_LENGTH || node.tagCount > 60) return false;
	return !isContent(node) && !findTag(node, isContent);
}

/** Erases a banner and gives the language that it names. A file's name or a title is left alone. */
function takeBanner(banner: Tag, inWidget: boolean): string | undefined {
	if (banner.textLength > MAX_BANNER_LENGTH) return undefined;
	for (const control of findTags(banner, (tag) => isControl(tag) || isHidden(tag))) erase(control);
	const label = isControl(banner) ? "" : wordsOf(banner).replace(BANNER_WORDS, "").trim();
	const isLanguage = /^(?:[a-z][\w+#-]{0,19}|plain text|code snippet)$/i.test(label);
	const isBanner = inWidget || hasClass(banner, BANNER_CLASS) || label !== lineOf(banner);
	if (label !== "" && !(isLanguage && isBanner)) return undefined;
	erase(banner);
	return label === "" || label.includes(" ") ? undefined : label.toLowerCase();
}
