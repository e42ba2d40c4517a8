import { bannerOn, isCaution } from "../paste/widget-words";
import { isEditor, isEditorText } from "./editors";
import {
	ancestorsOf,
	BLOCKS,
	erase,
	findTag,
	findTags,
	type HtmlNode,
	hasClass,
	isTag,
	type Tag,
	wordsOf,
} from "./tree";
import { isControl, isHidden } from "./visibility";

/** Icon fonts draw names such as `content_copy` as pictures. */
const ICON_NAME = /\bcontent_copy\b/;
const MAX_BANNER_LENGTH = 60;
const MAX_WRAPPERS = 5;

/** Chat apps put the banner inside the `pre`, as a block before the one that holds the code. */
export function takeInnerBanner(block: Tag): string | undefined {
	let language: string | undefined;
	let parent = block;
	for (let depth = 0; depth < MAX_WRAPPERS && !isCodeHolder(parent); depth++) {
		if (parent.children.some((child) => !isTag(child) && child.trim() !== "")) break;
		const parts = parent.children.filter(isTag);
		const holder = parts.find(holdsCode);
		const code = holder ?? parts.at(-1);
		if (!code) break;
		for (const part of parts) {
			if (part === code || !mayBeBanner(part) || part.name === "br") continue;
			if (holder || holdsControl(part)) language = takeBanner(part, true) ?? language;
		}
		parent = code;
	}
	return language;
}

function holdsControl(tag: Tag): boolean {
	return isControl(tag) || findTag(tag, isControl) !== undefined;
}

function isCodeHolder(tag: Tag): boolean {
	return tag.name === "code" || isEditorText(tag) || hasClass(tag, /editor/);
}

function holdsCode(tag: Tag): boolean {
	return isCodeHolder(tag) || findTag(tag, isCodeHolder) !== undefined;
}

/** Climbs through the wrappers that hold nothing but the code and short labels. */
export function takeOuterBanners(block: Tag, previous: HtmlNode | undefined): string | undefined {
	const banners: Tag[] = [];
	let inside = block;
	for (const wrapper of ancestorsOf(block, MAX_WRAPPERS)) {
		if (wrapper.children.length > 12) break;
		const others = wrapper.children.filter((child) => child !== inside);
		if (!others.every(mayBeBanner)) break;
		banners.push(...others.filter(isTag));
		inside = wrapper;
	}
	if (inside === block && isTag(previous) && BLOCKS.has(previous.name) && mayBeBanner(previous))
		banners.push(previous);
	const hasButton = banners.some(holdsControl);
	return banners.map((banner) => takeBanner(banner, hasButton)).find(Boolean);
}

function mayBeBanner(node: HtmlNode): boolean {
	if (!isTag(node)) return node.trim() === "";
	const isContent = (tag: Tag): boolean =>
		/^(?:p|pre|h\d|ul|ol|hr|img|table|code|math|#formula)$/.test(tag.name) || isEditor(tag);
	if (node.textLength > MAX_BANNER_LENGTH || node.tagCount > 60) return false;
	return !isContent(node) && !findTag(node, isContent);
}

/** Erases a banner and gives the language that it names. A file's name or a title is left alone. */
function takeBanner(banner: Tag, inWidget: boolean): string | undefined {
	for (const control of findTags(banner, (tag) => isControl(tag) || isHidden(tag))) erase(control);
	const label = isControl(banner) ? "" : wordsOf(banner).replace(ICON_NAME, "").trim();
	const known = bannerOn(label);
	const isRareLanguage = inWidget && /^[a-z][a-z\d+#-]{0,19}$/.test(label);
	if (label !== "" && known?.rest !== "" && !isRareLanguage && !isCaution(label)) return undefined;
	erase(banner);
	return (isRareLanguage ? label : known?.language) || undefined;
}
