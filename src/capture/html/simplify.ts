import { mapInSteps, type Steps } from "@/src/utils/steps";
import { isCitation, setCitationApart } from "./citations";
import { isCodeBlock, isCodeLine, simplifyCodeBlock } from "./code-blocks";
import { Footnotes } from "./footnotes";
import { isMathJaxDrawing, simplifyFormula, typesetsText, withTypedFormulas } from "./formulas";
import {
	attachCaption,
	isCaption,
	notePictureSource,
	readsAsCaption,
	simplifyImage,
} from "./images";
import { RaisedNumbers } from "./raised-numbers";
import {
	attributeOf,
	BLOCKS,
	createTag,
	dropClutter,
	erase,
	findTag,
	findTags,
	firstTags,
	HEADINGS,
	type HtmlNode,
	hasClass,
	isTag,
	lineOf,
	placeOf,
	type Tag,
	textOf,
} from "./tree";
import {
	isControl,
	isHidden,
	isIcon,
	isSpokenOnly,
	isUnspoken,
	isWorded,
	textAfter,
} from "./visibility";
import { type Descent, scanTags, walk } from "./walk";

/** Less than this in a `noscript` asks for JavaScript. More is the page's content. */
const MIN_NOSCRIPT_LENGTH = 400;
/** How much of the text before a tag the rules are shown. */
const CONTEXT_LENGTH = 16;

/**
 * Reduces a tree to what a reader sees, with one form each for code, formulas, images, citations
 * and footnotes. Gives the text of the footnote that each mark refers to. A site's page is guessed
 * at more freely than a selection, all of which the owner saw and chose.
 */
export function* simplify(root: Tag, { isPage = false } = {}): Steps<Map<Tag, Tag>> {
	const footnotes = new Footnotes();
	const raisedNumbers = new RaisedNumbers();
	const citations: Tag[] = [];
	/** The tags whose text may hold TeX for a script to typeset. */
	const texts: Tag[] = [root];
	const hasTypesetter = (yield* scanTags(root, typesetsText)).length > 0;
	/** The latest image, until text follows it. */
	let openImage: Tag | null = null;
	/** The latest code that was written line by line, until text follows it. */
	let openCode: Tag | null = null;
	/** The end of the text so far on this line. */
	let before = "";
	let inCitation = false;

	function visit(node: HtmlNode): Descent | boolean {
		if (typeof node === "string") {
			const isBlank = node.trim() === "";
			if (!isBlank) openImage = openCode = null;
			if (!isBlank || before !== "") before = (before + node).slice(-CONTEXT_LENGTH);
			return false;
		}
		const { children, attributes } = node;
		if (BLOCKS.has(node.name) || node.name === "br") before = "";
		if (node.name === "br") openCode?.children.push("\n");
		if (attributes.placeholder) node.shown = [attributes.placeholder];
		if (simplifyFormula(node)) {
			if (!isPage) node.shown = glyphsOf([...children, attributes.alt ?? ""], node);
			before = "x";
		} else if (node.name === "img") visitImage(node);
		else if (isClutter(node)) dropClutter(node);
		else if (isUnseen(node)) (isSpokenOnly(node) ? dropClutter : erase)(node);
		else return visitShown(node);
		return false;
	}

	function visitShown(tag: Tag): Descent | boolean {
		if (isCodeBlock(tag)) {
			openImage = null;
			const above = isCodeLine(tag) && openCode?.parent === tag.parent ? openCode : null;
			openCode = above ?? (isCodeLine(tag) ? tag : null);
			return simplifyCodeBlock(tag, nodesBefore(tag).findLast(isTag), above);
		}
		if (tag.name === "picture") notePictureSource(tag);
		if (tag.name !== "code" && (hasTypesetter || hasClass(tag, /\bmath\b|arithmatex/))) {
			texts.push(tag);
		}
		if (isCaption(tag) || (isPage && openImage && readsAsCaption(tag))) return visitCaption(tag);
		footnotes.notice(tag, before);
		if (inCitation) return true;
		if (before !== "" && isCitation(tag, before, runBefore(tag))) {
			citations.push(tag);
			inCitation = true;
			return { nodes: tag.children, done: leaveCitation };
		}
		raisedNumbers.notice(tag, before);
		const asksForScripts = tag.name === "noscript" && tag.textLength < MIN_NOSCRIPT_LENGTH;
		if (asksForScripts || (isControl(tag) && !isWorded(tag, before, isPage))) {
			tag.shown = tag.children;
			tag.children = findTags(tag, ({ name }) => name === "img" || name === "picture");
		}
		return true;
	}

	function leaveCitation(): void {
		inCitation = false;
		before = "]";
	}

	function visitCaption(caption: Tag): Descent {
		const image = openImage;
		const done = (): void => {
			attachCaption(caption, image);
			openImage = image;
		};
		return { nodes: caption.children, done };
	}

	function visitImage(image: Tag): void {
		image.shown = [attributeOf(image, "alt")];
		if (isHidden(image) || isUnspoken(image)) erase(image);
		else simplifyImage(image);
		if (image.name !== "img") return;
		// A lazy image is often given twice, the second time for browsers without scripts.
		const isRepeat =
			openImage?.attributes.src === image.attributes.src || image.parent?.name === "noscript";
		if (openImage && isRepeat && !openImage.attributes.caption) erase(openImage);
		openImage = image;
	}

	function isUnseen(tag: Tag): boolean {
		if (tag.name === "input") return isControl(tag) || isHidden(tag);
		if (!isHidden(tag) && !(isPage && isOrnament(tag))) return false;
		// A page may arrive hidden, for a script to reveal. An unclosed head holds the body too.
		const isWholePage = tag.textLength > root.textLength / 2 && tag.tagCount > 0;
		return !(isWholePage && findTag(tag, ({ name }) => name === "h1" || name === "p"));
	}

	/** Of what a page hides from screen readers, code, signs and words in a sentence are its text. */
	function isOrnament(tag: Tag): boolean {
		if (!isUnspoken(tag) || signsNumber(tag, before)) return false;
		if (before !== "" && tag.tagCount < 10) return !/[^\s!-/:-@\u2000-\u2bff]/.test(textOf(tag));
		return ![tag, ...firstTags(tag, 10)].some(isCodeBlock);
	}

	/** The text that a tag may go on from. One chip does not go on from another. */
	function runBefore(tag: Tag): HtmlNode | undefined {
		const previous = nodesBefore(tag).at(-1);
		return previous === citations.at(-1) ? undefined : previous;
	}

	yield* walk(root.children, visit);
	yield* mapInSteps(hasTypesetter ? texts : texts.slice(1), (tag) => {
		tag.children = tag.children.flatMap((child) =>
			typeof child === "string" ? withTypedFormulas(child, tag) : child,
		);
	});
	const lifted = yield* footnotes.lift();
	yield* mapInSteps(citations.concat(raisedNumbers.citations()), setCitationApart);
	return lifted;
}

/** A selection may show a formula's glyphs in any grouping, and its source between two drawings. */
function glyphsOf(drawing: HtmlNode[], formula: Tag): string[] {
	const glyphs = [...textOf(createTag("span", drawing))].join(" ");
	return [glyphs, [...textOf(formula)].join(" "), glyphs];
}

function nodesBefore(tag: Tag): HtmlNode[] {
	const at = placeOf(tag);
	return tag.parent?.children.slice(Math.max(0, at - 2), at) ?? [];
}

function isClutter(tag: Tag): boolean {
	return isMathJaxDrawing(tag) || isPermalink(tag) || isIcon(tag);
}

/** A minus, a currency or a per cent sign, for which a page gives screen readers a word instead. */
function signsNumber(tag: Tag, before: string): boolean {
	if (tag.textLength !== 1 || tag.tagCount > 0) return false;
	const sign = lineOf(tag);
	if (/[%$¢-¥°±‰₠-₿−≈≠≤≥]/.test(sign)) return true;
	// These also part a menu's items, and open or close its boxes.
	return /[-+<=>×–]/.test(sign) && (/\d$/.test(before) || /^ ?\d/.test(textAfter(tag)));
}

/** The sign beside a heading that links to it, or to the top of the page. */
function isPermalink(tag: Tag): boolean {
	if (!tag.attributes.href?.includes("#") || tag.textLength > 4 || tag.tagCount > 5) return false;
	const { name = "", textLength = 0 } = tag.parent ?? {};
	const isBesideHeading = HEADINGS.has(name) && textLength > tag.textLength;
	return (isBesideHeading ? /^(?:[#¶§🔗↑]|top|link)$/iu : /^¶$/).test(lineOf(tag));
}
