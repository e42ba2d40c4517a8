import { isButtonLabel } from "../paste/widget-words";
import { ancestorsOf, BLOCKS, hasClass, lineOf, names, placeOf, type Tag, wordsOf } from "./tree";
import { firstWords } from "./walk";

const NEVER_TEXT = names(`
	head title meta link style script template svg canvas iframe object embed video audio map dialog
	select textarea datalist rp noframes source`);

const SPOKEN_CLASS =
	/(?:sr-only|visually-?hidden|screen-?reader[\w-]*|(?:^|\s)offscreen)(?:\s|$)(?<!:\S+\s?)/i;
const HIDING_CLASS =
	/(?:^|\s)(?:[\w-]*(?:sr-only|visually-?hidden|screen-?reader[\w-]*|invisible)|offscreen|hidden|hide|d-none|is-hidden)(?:\s|$)/i;
/** Utility classes that show it again on a wider screen. */
const SHOWING_CLASS = /:(?:block|flex|grid|inline|table)|\bd-\w\w-(?!none)/;
const ICON_CLASS = /material-(?:icons|symbols)|google-symbols|mat-icon/;
const MAX_LABEL_LENGTH = 200;

/** Whether a reader of the page would not see it. */
export function isHidden(tag: Tag): boolean {
	if (NEVER_TEXT.has(tag.name)) return true;
	const { attributes } = tag;
	const hidden =
		attributes.hidden !== undefined ||
		(attributes.style !== undefined &&
			/display:\s*none|(?<!-)visibility:\s*hidden/i.test(attributes.style)) ||
		(hasClass(tag, HIDING_CLASS) && !hasClass(tag, SHOWING_CLASS));
	return hidden && !isFolded(tag);
}

/** Hidden from screen readers. That marks ornaments and repeats, but also code in an editor. */
export const isUnspoken = (tag: Tag): boolean =>
	tag.attributes["aria-hidden"] === "true" && !isFolded(tag);

/** A label for screen readers, which is not seen and yet is copied with a selection. */
export const isSpokenOnly = (tag: Tag): boolean =>
	tag.textLength < MAX_LABEL_LENGTH && tag.tagCount < 20 && hasClass(tag, SPOKEN_CLASS);

/** Icon fonts draw names such as `content_copy` as pictures. */
export function isIcon(tag: Tag): boolean {
	if (tag.tagCount > 0 || tag.textLength === 0 || tag.textLength > 30) return false;
	if (tag.name === "mat-icon" || hasClass(tag, ICON_CLASS)) return true;
	return isUnspoken(tag) && (hasClass(tag, /icon/i) || /^[a-z]+_[a-z_]+$/.test(lineOf(tag)));
}

/** The closed parts of tabs and accordions are content, which one tap would show. */
function isFolded(tag: Tag): boolean {
	const { hidden, role } = tag.attributes;
	if (hidden === "until-found" || role === "tabpanel" || role === "region") return true;
	return hasClass(tag, /accordion|spoiler|faq/i) && tag.textLength > 40;
}

export function isControl(tag: Tag): boolean {
	if (tag.name === "input") return tag.attributes.type !== "checkbox";
	const isButton = tag.name === "button" || tag.attributes.role === "button";
	return isButton && tag.textLength < MAX_LABEL_LENGTH && tag.tagCount < 100;
}

/**
 * Whether a button's words belong to the text, as a name that opens a card does. In a selection
 * they do unless they are an app's command. A page is full of other buttons, so there they must
 * stand in a sentence, a heading or a cell.
 */
export function isWorded(button: Tag, before: string, isPage: boolean): boolean {
	if (button.textLength === 0) return false;
	const { name = "", textLength } =
		ancestorsOf(button, 4).find((tag) => BLOCKS.has(tag.name)) ?? {};
	const isTextBlock = /^(?:h\d|t[dh]|dt)$/.test(name);
	const endsSentence = /[^\s.!?] $/.test(before) && /^(?:p|li)$/.test(name);
	if (endsSentence || (before !== "" && isFollowedByText(button))) return true;
	if (isButtonLabel(wordsOf(button))) return isTextBlock && textLength === button.textLength;
	return !isPage || isTextBlock || isFollowedByText(button);
}

const isFollowedByText = (tag: Tag): boolean => textAfter(tag).trim() !== "";

/** The start of the text that stands right after a tag, other than a button's or a block's. */
export function textAfter(tag: Tag): string {
	const next = tag.parent?.children[placeOf(tag) + 1] ?? "";
	if (typeof next === "string") return next.slice(0, MAX_LABEL_LENGTH);
	if (next.textLength === 0 || isControl(next) || BLOCKS.has(next.name)) return "";
	return firstWords(next, MAX_LABEL_LENGTH);
}
