import { bannerOn, isCaution } from "../paste/widget-words";
import { countsLines, isCommand, isEditor, isEditorText, isGutter } from "./code-parts";
import {
	ancestorsOf,
	BLOCKS,
	dropClutter,
	findTags,
	firstTags,
	type HtmlNode,
	hasClass,
	isTag,
	type Tag,
	wordsOf,
} from "./tree";
import { isControl, isHidden, isIcon, textAfter } from "./visibility";

/** Icon fonts draw names such as `content_copy` as pictures. */
const ICON_NAME = /\bcontent_copy\b/;
const BANNER_CLASS = /header|banner|toolbar|(?:code|file)[\w-]*(?:title|name)/i;
const MAX_BANNER_LENGTH = 60;
const MAX_WRAPPERS = 5;
const MAX_PARTS = 12;

interface Labels {
	language?: string;
	/** Any other words, such as a file's name. */
	caption?: string;
}

const holds = (tag: Tag, matches: (tag: Tag) => boolean): boolean =>
	matches(tag) || firstTags(tag).some(matches);

/** A file's name and a word in a sentence may be buttons too, and are no part of the widget. */
const isButton = (tag: Tag): boolean =>
	isCommand(tag) && !/\w\.\w/.test(wordsOf(tag)) && !/^ [a-z]+[ :.]/.test(textAfter(tag));

/** Chat apps put the banner inside the `pre`, as a block before the one that holds the code. */
export function takeInnerBanner(block: Tag): Labels {
	const labels: Labels = {};
	let parent = block;
	for (let depth = 0; depth < MAX_WRAPPERS && !isCodeHolder(parent); depth++) {
		if (parent.children.length > MAX_PARTS) break;
		if (parent.children.some((child) => !isTag(child) && child.trim() !== "")) break;
		const parts = parent.children.filter(isTag);
		const holder = parts.find((part) => holds(part, isCodeHolder));
		const code = holder ?? parts.at(-1);
		if (!code) break;
		for (const part of parts) {
			if (part === code || !mayBeBanner(part) || part.name === "br") continue;
			const isBar = holds(part, isButton) || (part.name === "div" && hasClass(part, BANNER_CLASS));
			if (!holder && !isBar) continue;
			labels.language = takeBanner(part, true) ?? labels.language;
			if (!isBar || part.textLength === 0) continue;
			labels.caption = wordsOf(part);
			dropClutter(part);
		}
		parent = code;
	}
	return labels;
}

function isCodeHolder(tag: Tag): boolean {
	return tag.name === "code" || isEditorText(tag) || hasClass(tag, /editor/);
}

/** Climbs through the wrappers that hold nothing but the code, short labels and line numbers. */
export function takeOuterBanners(block: Tag, previous: Tag | undefined): string | undefined {
	const banners: Tag[] = [];
	let inside = block;
	for (const wrapper of ancestorsOf(block, MAX_WRAPPERS)) {
		if (wrapper.children.length > MAX_PARTS) break;
		const parts = wrapper.children.filter(isTag);
		const [first, second] = parts;
		const isBeside = first && second === inside && parts.length === 2 && first.name !== "p";
		if (isBeside && ((first.textLength > 0 && isGutter(first, 1)) || countsLines(first)))
			dropClutter(first);
		const others = wrapper.children.filter((child) => child !== inside);
		if (!others.every(mayBeBanner)) break;
		banners.push(...others.filter(isTag));
		inside = wrapper;
	}
	if (inside === block && previous && BLOCKS.has(previous.name) && mayBeBanner(previous))
		banners.push(previous);
	const hasButton = banners.some((banner) => holds(banner, isControl));
	return banners.map((banner) => takeBanner(banner, hasButton)).find(Boolean);
}

function mayBeBanner(node: HtmlNode): boolean {
	if (!isTag(node)) return node.trim() === "";
	const isContent = (tag: Tag): boolean =>
		/^(?:p|pre|h\d|ul|ol|hr|img|table|code|math|#formula)$/.test(tag.name) || isEditor(tag);
	return node.textLength <= MAX_BANNER_LENGTH && node.tagCount <= 60 && !holds(node, isContent);
}

/** Drops a banner and gives the language that it names. A file's name or a title is left alone. */
function takeBanner(banner: Tag, inWidget: boolean): string | undefined {
	const controls = findTags(banner, (tag) => isButton(tag) || isHidden(tag) || isIcon(tag));
	for (const control of controls) dropClutter(control);
	const label = isButton(banner) ? "" : wordsOf(banner).replace(ICON_NAME, "").trim();
	const known = bannerOn(label);
	const isRareLanguage = inWidget && /^[a-z][a-z\d+#-]{0,19}$/.test(label);
	if (label !== "" && known?.rest !== "" && !isRareLanguage && !isCaution(label)) return undefined;
	dropClutter(banner);
	return (isRareLanguage ? label : known?.language) || undefined;
}
