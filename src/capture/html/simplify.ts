import { isCodeBlock, simplifyCodeBlock } from "./code-blocks";
import { Footnotes } from "./footnotes";
import { isMathJaxDrawing, simplifyFormula, typesetsText, withTypedFormulas } from "./formulas";
import {
	attachCaption,
	isCaption,
	notePictureSource,
	readsAsCaption,
	simplifyImage,
} from "./images";
import { erase, findTag, HEADINGS, hasClass, lineOf, type Tag } from "./tree";
import { isControl, isHidden } from "./visibility";

/** Less than this in a `noscript` asks for JavaScript. More is the page's content. */
const MIN_NOSCRIPT_LENGTH = 400;

/**
 * Reduces a tree to what a reader sees, with one form each for code, formulas, images and
 * footnotes. Gives the text of the footnote that each mark refers to. A line that only looks
 * like a caption is taken for one in a site's page, and never in what the owner pastes.
 */
export function simplify(root: Tag, { guessesCaptions = false } = {}): Map<Tag, Tag> {
	const footnotes = new Footnotes();
	const hasTypesetter = findTag(root, typesetsText) !== undefined;
	/** The latest image, until text follows it. */
	let openImage: Tag | null = null;

	function visitChildren(tag: Tag, showsText: boolean): void {
		if (
			showsText &&
			(hasTypesetter || hasClass(tag, /\bmath\b|arithmatex/)) &&
			tag.name !== "code"
		) {
			tag.children = tag.children.flatMap((child) =>
				typeof child === "string" ? withTypedFormulas(child, tag) : child,
			);
		}
		if (!showsText) tag.children = tag.children.filter((child) => typeof child !== "string");
		let previous: Tag | undefined;
		for (const child of tag.children) {
			if (typeof child !== "string") {
				visit(child, showsText, previous);
				previous = child;
			} else if (openImage && child.trim() !== "") openImage = null;
		}
	}

	function visit(tag: Tag, showsText: boolean, previous: Tag | undefined): void {
		if (simplifyFormula(tag)) return;
		if (tag.name === "img") {
			visitImage(tag);
		} else if (isUnseen(tag)) {
			erase(tag);
		} else if (isCodeBlock(tag)) {
			simplifyCodeBlock(tag, previous);
			openImage = null;
		} else if (isCaption(tag) || (guessesCaptions && openImage && readsAsCaption(tag))) {
			const image = openImage;
			visitChildren(tag, showsText);
			attachCaption(tag, image);
			openImage = image;
		} else {
			if (tag.name === "picture") notePictureSource(tag);
			footnotes.notice(tag);
			const onlyImages =
				(tag.name === "noscript" && tag.textLength < MIN_NOSCRIPT_LENGTH) || isControl(tag);
			visitChildren(tag, showsText && !onlyImages);
		}
	}

	function visitImage(image: Tag): void {
		if (isHidden(image)) erase(image);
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
		if (isMathJaxDrawing(tag) || isPermalink(tag)) return true;
		// A page may arrive hidden, for a script to reveal. An unclosed head holds the body too.
		const isWholePage = tag.textLength > root.textLength / 2 && tag.tagCount > 0;
		return (
			isHidden(tag) && !(isWholePage && findTag(tag, ({ name }) => name === "h1" || name === "p"))
		);
	}

	visitChildren(root, true);
	return footnotes.lift();
}

/** The sign beside a heading that links to it, or to the top of the page. */
function isPermalink(tag: Tag): boolean {
	if (!tag.attributes.href?.includes("#") || tag.textLength > 4 || tag.tagCount > 5) return false;
	const { name = "", textLength = 0 } = tag.parent ?? {};
	const isBesideHeading = HEADINGS.has(name) && textLength > tag.textLength;
	return (isBesideHeading ? /^(?:[#¶§🔗↑]|top|link)$/iu : /^¶$/).test(lineOf(tag));
}
