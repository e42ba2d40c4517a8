import {
	ancestorsOf,
	attributeOf,
	BLOCKS,
	dropClutter,
	erase,
	findTag,
	type HtmlNode,
	hasClass,
	isTag,
	lineOf,
	rewrite,
	type Tag,
} from "./tree";

const LAZY_SOURCE = /^data-(?:.*src|original|lazy|image|url)$/;
const PLACEHOLDER =
	/(?:spacer|blank|pixel|placeholder|transparent|1x1|lazy|loading)[^/]{0,20}\.(?:gif|png|svg)/i;
/** Smaller embedded images are the blurred stand-ins of lazy ones. */
const MIN_EMBEDDED_LENGTH = 100;
const CREDIT =
	/©| via \S+$|(?:^|[.(|] ?)(?:(?:(?:ph|f)oto|image|bild|cr[eé]dit)\w* ?:|fot\.|(?:photo|image) (?:by|from|via|courtesy))/i;
const MAX_ICON_SIZE = 48;
const MAX_CAPTION_LENGTH = 1000;
const MAX_GUESS_LENGTH = 140;

/** Reduces an image to its real address and its label. Icons and counters go. */
export function simplifyImage(image: Tag): void {
	const label = attributeOf(image, "alt");
	const { width, height, alt, caption } = image.attributes;
	const isIcon = [width, height].some((size) => size && Number(size) <= MAX_ICON_SIZE);
	if (isIcon || hasClass(image, /emoji|smil(?:ey|ie)|avatar/i)) {
		// An emoji drawn as a picture is still text.
		rewrite(
			image,
			"span",
			{},
			/^[^ -~]{1,12}$/.test(label) && /[\u2190-\u2BFF\uD83C-\uD83E]/.test(label) ? label : "",
		);
		return;
	}
	const src = sourcesOf(image).find((source) => source && !isPlaceholder(source));
	if (src) rewrite(image, "img", { src, alt, caption }, "");
	else erase(image);
}

/** Its possible addresses, the likeliest to be the real one first. */
function sourcesOf(image: Tag): (string | undefined)[] {
	const { attributes, parent } = image;
	const lazy = Object.keys(attributes).filter((name) => LAZY_SOURCE.test(name));
	return [
		...lazy.map((name) => attributes[name]).filter((value) => /^[^{\s]*[/.]/.test(value ?? "")),
		largestOf(attributes["data-srcset"] ?? attributes["data-lazy-srcset"]),
		attributes.src,
		largestOf(attributes.srcset),
		largestOf(parent?.attributes.srcset),
	];
}

function isPlaceholder(source: string): boolean {
	if (!source.startsWith("data:")) return PLACEHOLDER.test(source) || source === "about:blank";
	return source.length < MIN_EMBEDDED_LENGTH || /^data:image\/(?:svg|gif)/.test(source);
}

function largestOf(sourceSet: string | undefined): string | undefined {
	// An address may hold commas, but no spaces.
	const candidates = (sourceSet ?? "")
		.split(/,\s+|(?<=\d[wx]),/)
		.map((one) => one.trim().split(/\s+/));
	const sizeOf = (candidate: string[]): number => Number.parseFloat(candidate[1] ?? "1");
	return candidates.reduce((best, next) => (sizeOf(next) > sizeOf(best) ? next : best))[0];
}

/** Hands the addresses of a picture's sources, which are not kept, to its image. */
export function notePictureSource(picture: Tag): void {
	const { attributes } = findTag(picture, ({ name }) => name === "source", 1) ?? picture;
	picture.attributes.srcset = attributes["data-srcset"] ?? attributes.srcset;
}

/** Whether a line that follows an image reads as its caption: in small print, or with a credit. */
export function readsAsCaption(tag: Tag): boolean {
	if (tag.textLength === 0 || tag.textLength > 250 || tag.tagCount > 5) return false;
	if (
		!/^(?:p|div|small|em|i|span)$/.test(tag.name) ||
		findTag(tag, ({ name }) => /^(?:img|h\d)$/.test(name))
	)
		return false;
	// Words within a sentence are no caption.
	if (!BLOCKS.has(tag.name) && tag.textLength !== tag.parent?.textLength) return false;
	const isAside = ({ name, textLength }: Tag): boolean =>
		/^(?:small|em|i)$/.test(name) && textLength === tag.textLength;
	if (tag.parent?.name === "figure" || CREDIT.test(lineOf(tag))) return true;
	// Longer italics are a lead or an editor's note, and a label could not keep a link.
	if (tag.textLength > MAX_GUESS_LENGTH || findTag(tag, ({ name }) => name === "a")) return false;
	return isAside(tag) || findTag(tag, isAside) !== undefined;
}

export function isCaption(tag: Tag): boolean {
	if (tag.textLength === 0 || tag.textLength > MAX_CAPTION_LENGTH || tag.tagCount > 50)
		return false;
	const named = tag.name === "figcaption" || hasClass(tag, /caption|credit(?!-?card)|cutline/i);
	// A banner lays the page's title over its picture as a caption.
	return named && !findTag(tag, ({ name }) => name === "img" || name === "h1");
}

/** Makes a caption the label of the image that it stands with, if there is one. */
export function attachCaption(caption: Tag, imageBefore: Tag | null): void {
	const around = ancestorsOf(caption, 4);
	const figure = around.find(({ name, tagCount }) => name === "figure" && tagCount < 100);
	const isBeside = imageBefore && (!figure || ancestorsOf(imageBefore, 12).includes(figure));
	const image = isBeside ? imageBefore : figure && findTag(figure, ({ name }) => name === "img");
	if (!image) return;
	const { attributes } = image;
	const text = spacedText(caption).replace(/\s+/g, " ").trim();
	if (!attributes.caption?.includes(text)) {
		attributes.caption = `${attributes.caption ?? ""} ${text}`
			.trim()
			.slice(0, 2 * MAX_CAPTION_LENGTH);
	}
	dropClutter(caption);
}

function spacedText(node: HtmlNode): string {
	if (!isTag(node)) return node;
	const text = node.children.map(spacedText).join("");
	return BLOCKS.has(node.name) || /^(?:br|span|cite|small)$/.test(node.name) ? ` ${text} ` : text;
}
