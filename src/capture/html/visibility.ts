import { hasClass, names, type Tag } from "./tree";

const NEVER_TEXT = names(`
	head title meta link style script template svg canvas iframe object embed video audio map dialog
	select textarea datalist rp noframes source`);

const HIDING_CLASS =
	/(?:^|\s)(?:[\w-]*(?:sr-only|visually-?hidden|screen-?reader[\w-]*|invisible)|offscreen|hidden|hide|d-none|is-hidden)(?:\s|$)/i;
/** Utility classes that show it again on a wider screen. */
const SHOWING_CLASS = /:(?:block|flex|grid|inline|table)|\bd-\w\w-(?!none)/;

/** Whether a reader of the page would not see it. */
export function isHidden(tag: Tag): boolean {
	if (NEVER_TEXT.has(tag.name)) return true;
	const { attributes } = tag;
	const hidden =
		attributes.hidden !== undefined ||
		attributes["aria-hidden"] === "true" ||
		(attributes.style !== undefined &&
			/display:\s*none|visibility:\s*hidden/i.test(attributes.style)) ||
		(hasClass(tag, HIDING_CLASS) && !hasClass(tag, SHOWING_CLASS));
	return hidden && !isFolded(tag);
}

/** The closed parts of tabs and accordions are content, which one tap would show. */
function isFolded(tag: Tag): boolean {
	const { hidden, role } = tag.attributes;
	if (hidden === "until-found" || role === "tabpanel" || role === "region") return true;
	return hasClass(tag, /accordion|spoiler|faq/i) && tag.textLength > 40;
}

export function isControl(tag: Tag): boolean {
	if (tag.name === "input") return tag.attributes.type !== "checkbox";
	if (tag.name !== "button" && tag.attributes.role !== "button") return false;
	// The heading of an accordion is a button too.
	return tag.textLength < 200 && !/^h\d$/.test(tag.parent?.name ?? "");
}
