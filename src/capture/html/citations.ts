import { isPill, scriptOf } from "./inline";
import {
	ancestorsOf,
	createTag,
	firstTags,
	type HtmlNode,
	isTag,
	rewrite,
	type Tag,
	textOf,
	wordsOf,
} from "./tree";
import { isControl } from "./visibility";

/** With a number after it, one app's `citation` names the words that are cited. */
const CITATION_NAME =
	/citation(?!-(?:end-)?\d)|[\s_-]cite|sources?[_-]?(?:inline|chip|pill|badge|tag|index|num)|footnote|noteref/i;
/** Names that other things have too, so they count only on a tag that touches a word. */
const CHIP_NAME =
	/[\s_-](?:source|chip|pill|badge|rounded|inline-flex)s?[\s_-]|<cite>|data-state /i;
const MARK_NAME = /[\s_-](?:ref|reference|note|tag|cursor-pointer|tabindex)s?[\s_-]/i;
/** What colours a part of a word, or takes it from a word processor. */
const RUN_NAME = /highlight|match|run|bold|digit|hljs|token/i;
/** A number and its unit, a whole word or another chip. */
const CLAIM_END = /(?:\d%?|\d [a-z]{1,3}|[a-zà-ӿ]{4}[.,]?|^\])$/;
/** One app puts an unseen dash before the number, in a tag of its own. */
const NUMBERS = /^(?:- |[[ ])*(\d{1,3}(?:[,– -]+\d{1,3})*)[\] ]*$/;
/** How many more sources a chip would show when opened. The clipboard does not hold them. */
const COUNT = / ?\+(?<!\+\+) ?\d{1,2}$/;
const TOUCHES = /[^\s([{#$€£/§“"'‘+=–-]$/;
const IN_BRACKETS = /[[(][\d,;– -]*$/;

const isLink = (tag: Tag): boolean => tag.name === "a" && tag.attributes.href !== undefined;

/** The attributes by which a script finds a tag. */
const hooksIn = (attributes: Tag["attributes"]): string =>
	Object.keys(attributes)
		.filter((key) => /^(?:data-|tabindex)/.test(key))
		.join(" ");

const lookOf = ({ attributes }: Tag): string | undefined =>
	attributes.class || hooksIn(attributes) || attributes.style?.match(/font-size:[^;]*/)?.[0];

function namesOf({ name, attributes }: Tag): string {
	const { class: classes, "data-testid": id, "aria-label": label, role, style = "" } = attributes;
	const shape = isPill(style) ? "pill" : /cursor:\s*pointer/.test(style) && "cursor-pointer";
	const all = ` <${name}> ${classes} ${shape} ${id} ${role} ${label?.slice(0, 8)} ${hooksIn(attributes)} `;
	return all.replace(/([a-z])([A-Z])/g, "$1-$2");
}

/** Whether a tag that follows the text `before` on its line names a source of what that says. */
export function isCitation(tag: Tag, before: string, previous: HtmlNode | undefined): boolean {
	if (tag.textLength === 0 || tag.textLength > 80 || tag.tagCount > 20) return false;
	const touches = TOUCHES.test(before);
	const endsClaim = touches || /[.!?] $/.test(before);
	// Most tags are words in the middle of a sentence.
	if (!endsClaim && tag.tagCount === 0 && tag.textLength > 3) return false;
	const label = wordsOf(tag);
	const isNumber = NUMBERS.test(label);
	if (!(isNumber || endsClaim || COUNT.test(label)) || IN_BRACKETS.test(before)) return false;
	const tags = [tag, ...firstTags(tag)];
	const isLiteral = ({ name }: Tag): boolean => /^(?:code|kbd|samp|tt|mark)$/.test(name);
	if (tags.some(isLiteral) || ancestorsOf(tag, 3).some(isLiteral)) return false;
	if (!isNumber) return isNamedChip(tags, label, before);
	return isNumberedMark(tags, touches) || (CLAIM_END.test(before) && isOwnNumber(tag, previous));
}

/** Most apps' classes are generated and say nothing, but nobody styles half of a number. */
function isOwnNumber(tag: Tag, previous: HtmlNode | undefined): boolean {
	if (!/^[1-9]\d?$/.test(textOf(tag)) || [tag, ...firstTags(tag)].some(scriptOf)) return false;
	if (!/^(?:span|a|i)$/.test(tag.name)) return /^small$|-/.test(tag.name);
	const look = lookOf(tag);
	const continuesRun = isTag(previous) && lookOf(previous) === look;
	return look !== undefined && !continuesRun && !RUN_NAME.test(look);
}

const opens = (tag: Tag): boolean => isLink(tag) || isControl(tag);

function isNumberedMark(tags: Tag[], touches: boolean): boolean {
	const names = tags.map(namesOf).join("");
	if (CITATION_NAME.test(names)) return true;
	const isRaised = tags.some((tag) => scriptOf(tag) === "sup");
	return (
		(touches || isRaised) && (tags.some(opens) || CHIP_NAME.test(names) || MARK_NAME.test(names))
	);
}

function isNamedChip(tags: Tag[], label: string, before: string): boolean {
	const staysOnPage = tags.some(({ attributes }) => attributes.href?.startsWith("#"));
	if (staysOnPage || /^[[(.,;:]/.test(label) || label.split(" ").length > 8) return false;
	// A phrase that ends in a chip is no chip itself.
	const { length } = label.replace(COUNT, "").replaceAll(" ", "");
	// A count alone is a signed number, unless it follows a chip.
	if (length === 0 && !/\] ?$/.test(before)) return false;
	const whole = tags.filter(({ textLength }) => textLength >= length);
	const names = whole.map(namesOf).join("");
	const hasCount = tags.some((tag) => /^\+\d{1,2}$/.test(wordsOf(tag)));
	if (whole.some(opens) && (hasCount || CITATION_NAME.test(names))) return true;
	const runsIn = /[\w.%]$/.test(before) && /^\S/.test(textOf(tags[0] ?? ""));
	const hasIcon = tags.some(({ name }) => name === "img");
	if (runsIn && (hasCount || hasIcon) && /^[a-z]{3}/i.test(label)) return true;
	return (runsIn || COUNT.test(label)) && (CITATION_NAME.test(names) || CHIP_NAME.test(names));
}

function linked(label: string, tags: Tag[]): HtmlNode {
	const addresses = tags.flatMap(({ attributes }) =>
		Object.keys(attributes).flatMap((name) => (/href|url/.test(name) ? [attributes[name]] : [])),
	);
	const link = createTag("a", []);
	rewrite(link, "a", { href: addresses.find(Boolean) }, label);
	return link;
}

function numbered(tag: Tag): HtmlNode {
	const numbers = NUMBERS.exec(wordsOf(tag))?.[1] ?? wordsOf(tag);
	const label = numbers.replace(/ ?([–-]) ?/g, "$1").replace(/[, ]+/g, ", ");
	return linked(`[${label}]`, [tag, ...firstTags(tag)]);
}

/** Puts a number in square brackets and a name in round ones, so that neither reads as the text. */
export function setCitationApart(tag: Tag): void {
	const tags = [tag, ...firstTags(tag)];
	const label = wordsOf(tag);
	if (label === "" || tags.some(({ name }) => name === "#footnote")) return;
	const links = tags.filter((one) => isLink(one) && one.textLength > 0);
	const parts = links.length > 1 ? links : [tag];
	const named = (part: Tag): HtmlNode[] => {
		const name = wordsOf(part).replace(/(?:^| |(?<=[a-z]))\+ ?\d{1,2}(?: .*)?$/, "");
		return name ? [" (", linked(name, [part, ...firstTags(part)]), ")"] : [];
	};
	const gap = /^\s/.test(textOf(tag)) ? " " : "";
	const children = NUMBERS.test(label) ? [gap, ...parts.map(numbered)] : parts.flatMap(named);
	if (/\s$/.test(textOf(tag))) children.push(" ");
	Object.assign(tag, { name: "#citation", attributes: {}, shown: tag.children, children });
}
