import { wouldFuse } from "../guard";
import { looksLikeCode } from "../paste/code-or-prose";
import { isLanguage } from "../paste/widget-words";
import { takeInnerBanner, takeOuterBanners } from "./code-banners";
import {
	isCommand,
	isEditor,
	isEditorText,
	isGutter,
	isMonospace,
	isNamedGutter,
	keepsSpaces,
	startOf,
} from "./code-parts";
import { codeOf, scriptOf } from "./inline";
import { rowsAmong } from "./tables";
import {
	ancestorsOf,
	BLOCKS,
	erase,
	firstTags,
	type HtmlNode,
	hasClass,
	isTag,
	rewrite,
	type Tag,
} from "./tree";
import { isHidden, isIcon, isSpokenOnly } from "./visibility";
import type { Descent, Visitor } from "./walk";

const LANGUAGE_CLASS =
	/(?:^|\s)(?:lang(?:uage)?-|highlight-(?:source-|text-)?|brush:\s*|sourceCode\s+)([\w+#-]+)/;
const NO_LANGUAGE =
	/^(?:none|default|undefined|null|auto|code|wrap\w*|container|block|lines?|override)$/;
const CODE_CLASS =
	/(?:(?<!bb)code[_-]?(?:block|lines|snippet|sample|example|listing|content)|source-?code|hljs|prettyprint|(?:^|\s)(?:code|terminal))(?:\s|$)/i;
/** Spares most of a page's divisions the closer look. */
const ANY_CODE_SIGN =
	/code|hljs|pretty|terminal|lang|highlight|syntax|editor|cm-|lines|ace_|mono|courier|consol|menlo|monaco|\bpre/i;
/** Longer code in a line would be no easier to read than as a block. */
const MAX_SPAN_LENGTH = 5000;

/** A `pre`, or code that a page lays out as a block by other means. */
export function isCodeBlock(tag: Tag): boolean {
	switch (tag.name) {
		case "pre":
			return true;
		case "code": {
			if (tag.textLength + tag.tagCount > MAX_SPAN_LENGTH) return true;
			if (firstTags(tag).some(({ name }) => name === "br" || BLOCKS.has(name))) return true;
			const standsAlone = tag.textLength === tag.parent?.textLength;
			const keepsLines = standsAlone || hasClass(tag, LANGUAGE_CLASS) || keepsSpaces(tag);
			return keepsLines && startOf(tag, "").includes("\n");
		}
		case "table":
			return isNumberedListing(tag);
		case "div":
			return isStyledAsCode(tag) || isCodeLine(tag);
		case "p":
			return isCodeLine(tag);
		case "span":
			return isPreformatted(tag) && startOf(tag, "").includes("\n");
		default:
			return false;
	}
}

const isPreformatted = (tag: Tag): boolean =>
	tag.attributes.style !== undefined && keepsSpaces(tag) && isMonospace(tag);

/** A word processor has only paragraphs, so each line of code is one. */
export function isCodeLine({ name, children, textLength }: Tag): boolean {
	if (textLength === 0 || children.length > 100 || (name !== "p" && name !== "div")) return false;
	return children.every((child) => isTag(child) && child.name === "span" && isPreformatted(child));
}

const areCode = (lines: string[]): boolean =>
	lines.length > 1 && lines.filter((line) => looksLikeCode(line)).length >= lines.length / 2;

function isStyledAsCode(div: Tag): boolean {
	const {
		class: classes = "",
		style = "",
		"data-lang": lang,
		"data-language": language,
	} = div.attributes;
	if (div.textLength === 0 || !(lang || language || ANY_CODE_SIGN.test(classes + style)))
		return false;
	if (isEditor(div) || isEditorText(div)) return true;
	const isWrapper = (tag: Tag): boolean =>
		/^(?:pre|p|h\d|ul|ol|table|img|blockquote)$/.test(tag.name) || isEditor(tag);
	const tags = firstTags(div);
	if (tags.some(isWrapper)) return false;
	if (hasClass(div, CODE_CLASS) || isLanguage(languageOn(div))) return true;
	if (isMonospace(div) && [div, ...tags].some(keepsSpaces)) return true;
	const mayBeCode =
		isMonospace(div) ||
		/highlight|syntax/.test(classes) ||
		/white-space:\s*pre\s*(?:;|$)/.test(style);
	return mayBeCode && areCode(startOf(div, "").split(/\n+/));
}

/** A table of line numbers beside code. A selection may start after the first line's number. */
function isNumberedListing(table: Tag): boolean {
	const tags = firstTags(table);
	if (tags.some(({ name }) => name === "table")) return false;
	const rows = rowsAmong(tags);
	const [first] = (rows[0]?.length === 1 && rows[1]) || rows[0] || [];
	const cells = first?.parent?.children.slice(0, 9).filter(isTag) ?? [];
	const code = cells.pop();
	if (!code || code.name === "th" || cells.length === 0) return false;
	const counts = rows.every(([cell, next], at) => !cell || !next || isGutter(cell, at + 1));
	if (!counts || !cells.every((cell) => isGutter(cell, 1))) return false;
	if (hasClass(code, /code|(?:^|[\s_-])line/) || hasClass(table, /code|highlight/)) return true;
	const isSetAsCode = (tag: Tag): boolean =>
		tag.textLength >= code.textLength && (/^(?:pre|code)$/.test(tag.name) || isMonospace(tag));
	const lines = rows.map(([, cell]) => (cell ? startOf(cell, "") : ""));
	// Numbers beside single names may be their values, as in a table of exit codes.
	if (!first?.attributes.class && lines.every((line) => /^[\w.-]+$/.test(line))) return false;
	return [table, code, ...firstTags(code, 5)].some(isSetAsCode) || areCode(lines);
}

/**
 * Reduces a block of code and the widget around it to a `pre` with its text and language. With
 * `above`, it is one more line of that.
 */
export function simplifyCodeBlock(
	block: Tag,
	previous: Tag | undefined,
	above: Tag | null,
): Descent {
	const inner = takeInnerBanner(block);
	const outer = takeOuterBanners(block, previous);
	const language = declaredLanguage(block) ?? inner.language ?? outer;
	const listing = new Listing();
	return {
		nodes: block.children,
		visit: isEditor(block) ? listing.searchEditor : listing.gather,
		done() {
			const code = listing
				.finish()
				.replace(/^\s{0,1000}\n/, "")
				.trimEnd();
			if (above) {
				above.children.push(`\n${code}`);
				above.shown?.push(code);
				above.textLength += code.length;
				return erase(block);
			}
			rewrite(block, "pre", { language, caption: inner.caption }, code);
			block.shown = listing.shown;
		},
	};
}

function languageOn({ name, attributes }: Tag): string {
	return (
		attributes["data-language"] ??
		attributes["data-lang"] ??
		attributes["data-mode-id"] ??
		attributes.class?.match(LANGUAGE_CLASS)?.[1] ??
		(name === "pre" ? attributes.lang : undefined) ??
		(attributes.class === "mermaid" ? "mermaid" : "")
	).toLowerCase();
}

function declaredLanguage(block: Tag): string | undefined {
	const holders = firstTags(block).filter(
		(tag) => tag.name === "code" || isEditorText(tag) || "data-mode-id" in tag.attributes,
	);
	return [...holders, block, ...ancestorsOf(block, 3)]
		.map(languageOn)
		.find((language) => /^[\w+#-]+$/.test(language) && !NO_LANGUAGE.test(language));
}

/** Gathers code from the tags that a highlighter or an editor has cut it into. */
class Listing {
	private code = "";
	/** The code, with the line numbers and buttons that stood in it. */
	shown: HtmlNode[] = [];
	private line = 1;
	private isLineOpen = false;
	private followsBlock = false;
	/** What looked like line numbers, with their places in the code, until two of them count on. */
	private doubts: { at: number; text: string; isNamed: boolean }[] | null = [];

	/** The code, with the numbers that turned out to be its own. */
	finish(): string {
		const { code, doubts } = this;
		const [first, second] = doubts ?? [];
		if (!doubts || !first) return code;
		// A selection may start after the first line's number.
		const numbersLast = /^[12]$/.test(first.text) && /^.{1,1000}\n*$/.test(code.slice(first.at));
		if (!second && (first.isNamed || numbersLast)) return code;
		const pieces = doubts.map(({ at, text }, index) => {
			const rest = code.slice(at, doubts[index + 1]?.at);
			return text + (wouldFuse(text, rest) ? " " : "") + rest;
		});
		return code.slice(0, first.at) + pieces.join("");
	}

	gather: Visitor = (node) => {
		if (!isTag(node)) return this.addText(node);
		if (node.name === "br") return this.add("\n");
		const isMidLine = this.isLineOpen && node.name === "span" && node.parent?.children[0] !== node;
		const isNumber = !isMidLine && isGutter(node, this.line);
		const isButton = isCommand(node, this.code !== "");
		if (isNumber || node.shown || isButton || isIcon(node) || isSpokenOnly(node)) {
			if (isNumber && node.textLength > 0) this.countLine(node);
			this.shown.push(node);
			return false;
		}
		if (scriptOf(node) && node.textLength < 100) return this.addText(codeOf(node));
		if (isHidden(node)) return false;
		if (isEditor(node)) return { nodes: node.children, visit: this.searchEditor };
		const isBlock = BLOCKS.has(node.name);
		const isLine = node.name === "tr" || hasClass(node, /(?:^|[\s_-])line(?:\s|$)/);
		this.followsBlock = false;
		if (isBlock || isLine) this.endLine();
		if (!isBlock) return true;
		const { length } = this.code;
		const done = (): void => {
			if (isLine && this.code.length === length) this.add("\n");
			this.endLine();
			this.followsBlock = true;
		};
		return { nodes: node.children, visit: this.gather, done };
	};

	searchEditor: Visitor = (node) => {
		if (isTag(node)) return isEditorText(node) ? { nodes: [node], visit: this.gather } : true;
		if (/^[\d\s]+$/.test(node)) this.shown.push(node);
		return false;
	};

	private countLine(gutter: Tag): void {
		this.line++;
		if (!this.doubts) return;
		const text = startOf(gutter, " ");
		// A comparison of two versions numbers each line twice.
		const countsOn = this.doubts.slice(-2).some((one) => Number(one.text) + 1 === Number(text));
		if (countsOn || /\s/.test(text)) this.doubts = null;
		else this.doubts.push({ at: this.code.length, text, isNamed: isNamedGutter(gutter) });
	}

	private addText(text: string): false {
		// A line that is a block has ended already.
		const own = this.followsBlock ? text.replace(/^\s*$|^[ \t]*\n/, "") : text;
		this.followsBlock = false;
		this.shown.push(text);
		return this.add(own === "\u200B" ? "" : own.replaceAll("\u00A0", " "));
	}

	private add(text: string): false {
		this.code += text;
		if (text !== "") this.isLineOpen = !text.endsWith("\n");
		return false;
	}

	private endLine(): void {
		if (this.isLineOpen) this.add("\n");
	}
}
