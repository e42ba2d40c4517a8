import { takeInnerBanner, takeOuterBanners } from "./code-banners";
import { isEditor, isEditorText } from "./editors";
import { rowsOf } from "./tables";
import {
	ancestorsOf,
	BLOCKS,
	findTag,
	findTags,
	type HtmlNode,
	hasClass,
	isTag,
	rewrite,
	type Tag,
	textOf,
} from "./tree";
import { isControl, isHidden } from "./visibility";

const LANGUAGE_CLASS =
	/(?:^|\s)(?:lang(?:uage)?-|highlight-(?:source-|text-)?|brush:\s*|sourceCode\s+)([\w+#-]+)/;
const NO_LANGUAGE = /^(?:none|default|undefined|null|auto|code|wrap\w*|container|block|lines?)$/;
const GUTTER_CLASS = /line-?_?n(?:o|um)|gutter|\b(?:lnt?|num|nums|numbers?)\b/i;

/** A `pre`, or code that a page lays out as a block by other means. */
export function isCodeBlock(tag: Tag): boolean {
	switch (tag.name) {
		case "pre":
			return true;
		case "code":
			return (
				findTag(tag, ({ name }) => name === "br" || name === "div", 2) !== undefined ||
				(hasClass(tag, LANGUAGE_CLASS) &&
					tag.children.some((child) => !isTag(child) && child.includes("\n")))
			);
		case "table":
			return isNumberedListing(tag);
		case "div": {
			if (isEditor(tag)) return true;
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
export function simplifyCodeBlock(block: Tag, previous: HtmlNode | undefined): void {
	const inner = takeInnerBanner(block);
	const outer = takeOuterBanners(block, previous);
	const edited = findTags(block, isEditorText);
	const own = edited.length > 0 ? edited : [block];
	const cells = block.name === "table" ? rowsOf(block).flatMap((row) => row.slice(1)) : own;
	const language = declaredLanguage(block, edited[0]) ?? inner ?? outer;
	const lines: string[] = [];
	for (const cell of cells) {
		const parts: string[] = [];
		gatherCode(cell, parts);
		lines.push(parts.join("").replace(/\n$/, ""));
	}
	const code = lines
		.join("\n")
		.replaceAll("\u00A0", " ")
		.replace(/^\u200B$/gm, "")
		.replace(/^\s*\n/, "")
		.trimEnd();
	rewrite(block, "pre", { language }, code);
}

function declaredLanguage(block: Tag, editorText = block): string | undefined {
	const code = findTag(block, ({ name }) => name === "code");
	for (const tag of [code ?? block, editorText, block, ...ancestorsOf(block, 3)]) {
		const { attributes } = tag;
		const language = (
			attributes["data-language"] ??
			attributes["data-lang"] ??
			attributes.class?.match(LANGUAGE_CLASS)?.[1] ??
			(tag.name === "pre" ? attributes.lang : undefined) ??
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
