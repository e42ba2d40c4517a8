import { names, type Tag } from "../html/tree";

/**
 * How sure a tag's markup makes it that this is a site's furniture and not its article. What is
 * only "suspect" stays if it reads like prose.
 */
export type Furniture = "certain" | "suspect" | null;

const CERTAIN_TAGS = names("nav footer");
const SUSPECT_TAGS = names("aside form header menu label");
const CERTAIN_ROLES = names(
	"navigation banner contentinfo complementary search dialog alertdialog menu menubar toolbar",
);

const CERTAIN_WORDS = names(`
	ad ads advert advertisement advertising adsense sponsor sponsored promo promotion
	related recommended recommendations recirculation recirc trending popular outbrain taboola teaser
	share sharing sharedaddy newsletter subscribe subscription signup optin cta donate
	cookie cookies consent gdpr onetrust respond modal popup login
	nav navbar navigation breadcrumb breadcrumbs pagination pager toc sidebar footer
	byline bio signature nocontent noprint editsection`);

const COMMENT_WORDS = names("comment comments commentlist disqus kommentar kommentare comentarios");

const SUSPECT_WORDS = names(`
	author meta metadata date time timestamp dateline published tags tag category categories social
	menu toolbar tools actions widget banner header rating feedback print more next prev previous
	video player gallery caption credit copyright disclaimer skip search expand`);

/** A year, a time of day, or "3 days ago". */
export const DATE = /\b(?:19|20)\d\d\b|\b\d\d?:\d\d\b|\d \w+ ago$/;

/** Judges tags by their names. A page repeats its classes, so each is read once. */
export function furnitureJudge(keepsComments: boolean): (tag: Tag) => Furniture {
	const judged = new Map<string, Furniture>();
	return ({ name, attributes }) => {
		if (CERTAIN_TAGS.has(name) || CERTAIN_ROLES.has(attributes.role ?? "")) return "certain";
		const label = labelOf(name, attributes);
		if (label && !judged.has(label)) judged.set(label, judgeWords(label, keepsComments));
		return judged.get(label) ?? (SUSPECT_TAGS.has(name) ? "suspect" : null);
	};
}

function labelOf(name: string, { class: classes = "", id, itemprop }: Tag["attributes"]): string {
	// The id of a section or a heading is made from its title.
	const isNamedByAuthor = id && !/^(?:section|h\d)$/.test(name) && id.length < 30;
	return classes + (isNamedByAuthor ? ` ${id}` : "") + (itemprop ? ` ${itemprop}` : "");
}

function judgeWords(label: string, keepsComments: boolean): Furniture {
	const isPost = /(?:^|\s)(?:hentry|type-\w+|post-\d+)(?:\s|$)/.test(label);
	if (isPost) return null;
	const words = label
		.replace(/\b(?:has|with|no|is)[-_]\S+|(?:^|\s)\S*[:[]\S*/g, "")
		.replace(/([a-z])([A-Z])/g, "$1 $2")
		.toLowerCase()
		.split(/[^a-z]+/);
	if (words.some((word) => CERTAIN_WORDS.has(word))) return "certain";
	if (!keepsComments && words.some((word) => COMMENT_WORDS.has(word))) return "certain";
	return words.some((word) => SUSPECT_WORDS.has(word)) ? "suspect" : null;
}
