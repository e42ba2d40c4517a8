import { HEADINGS, names, type Tag } from "../html/tree";
import { firstWords } from "../html/walk";

/** How sure a tag's markup makes it that this is a site's boilerplate and not its article. */
export const Boilerplate = {
	none: 0,
	/** It stays if it reads like prose. */
	suspect: 1,
	/** It goes, unless it turns out to be a badly named wrapper of the article. */
	likely: 2,
	certain: 3,
} as const;

export type BoilerplateLevel = (typeof Boilerplate)[keyof typeof Boilerplate];

/** A year, a time of day, or "3 days ago". */
export const DATE = /\b(?:19|20)\d\d\b|\b\d\d?:\d\d\b|\d \w+ ago$/;

const CERTAIN_TAGS = names("nav footer");
const SUSPECT_TAGS = names("aside form header menu label");
const CERTAIN_ROLES = names("navigation contentinfo search dialog alertdialog menu menubar");
const LIKELY_ROLES = names("banner complementary toolbar");

/** An opinion piece is a commentary, or a single Kommentar. */
const COMMENTS = /\bcomment(?!ary|ator)|comments\b|disqus|kommentare|comentarios|komentarz/;
const CONSENT_WORDS = names("cookie cookies consent gdpr onetrust");

const LIKELY_WORDS = names(`
	ad ads adsense promo promotion trending popular outbrain taboola optin cta donate
	modal popup login respond nav navbar pager toc bio signature nocontent noprint editsection`);

/** These are also found run together with other words, as in `relatedposts`. */
const LIKELY_STEMS = new RegExp(
	[
		"advert|sponsor|werbung|publicid|reklam",
		"related|recommend|recirc|readmore|verwandt|relacionad|polecan",
		"shar(?:e(?!d\\b|hold|point)|ing)|partag|compartir",
		"newsletter|subscri(?:be|ption)|signup",
		"navigation|breadcrumb|pagination|sidebar|footer",
		"byline|postmeta|author ?(?:box|bio|info|card)",
	].join("|"),
);

const SUSPECT_WORDS = names(`
	author autor auteur teaser meta metadata date time timestamp dateline published tags tag category categories social
	menu toolbar tools actions widget banner header rating feedback print more next prev previous
	video player gallery caption credit copyright disclaimer skip search expand`);

/** Remarks that an author sets beside the text. */
const NOTE_WORDS = names("note admonition callout tip warning caution");
const NOTES = /(?:foot|end|side|sidebar|margin)[-_]?note/i;
export const NOTES_HEADING =
	/^(?:(?:foot|end)?notes|references|anmerkungen|fußnoten|notas|przypisy|примечания|脚注|注释):? /i;

/** Classes that say what a part has, as `has-sidebar` does, or how it looks on some screen. */
const DESCRIBING_CLASS = /\b(?:has|with|no|is)[-_]\S+|(?:^|\s)[^\s:[]*[:[]\S*/g;
/** A blog post is also classed by its subjects, which may be any word. */
const POST_CLASS = /(?:^|\s)(?:hentry|type-\w+|post-\d+)(?:\s|$)/;
const TITLED = /^(?:section(?: level\d)?|sect\d|dt|h\d)$/;
const MAX_LABEL_LENGTH = 1000;

/** Judges tags by their names. A page repeats its classes, so each is read once. */
export function boilerplateJudge(keepsComments: boolean): (tag: Tag) => BoilerplateLevel {
	const judged = new Map<string, BoilerplateLevel | undefined>();
	return (tag) => {
		if (isLandmark(tag) && !isNotes(tag)) return Boilerplate.certain;
		if (LIKELY_ROLES.has(tag.attributes.role ?? "")) return Boilerplate.likely;
		const label = labelOf(tag);
		if (!judged.has(label)) judged.set(label, judgeLabel(label, keepsComments));
		return (
			judged.get(label) ?? (SUSPECT_TAGS.has(tag.name) ? Boilerplate.suspect : Boilerplate.none)
		);
	};
}

/** An author's footnotes and side notes, which may be as short and as linked as any menu. */
export function isNotes(tag: Tag): boolean {
	const { class: classes = "", id = "", role = "" } = tag.attributes;
	if (NOTES.test(classes + id + role)) return true;
	return (tag.name === "footer" || tag.name === "aside") && NOTES_HEADING.test(firstWords(tag, 20));
}

/** Its tag or role says what it is, where a class or an id only hints. */
export function isLandmark({ name, attributes: { role = "" } }: Tag): boolean {
	return CERTAIN_TAGS.has(name) || CERTAIN_ROLES.has(role);
}

export function labelOf({ name, parent, attributes }: Tag): string {
	const { class: classes = "", id, itemprop = attributes["data-role"] } = attributes;
	// The id of a section or a heading is made from its title.
	const isChosen =
		id &&
		id.length < 30 &&
		!TITLED.test(name) &&
		!TITLED.test(classes) &&
		!HEADINGS.has(parent?.name ?? "");
	return classes + (isChosen ? ` ${id}` : "") + (itemprop ? ` ${itemprop}` : "");
}

function judgeLabel(label: string, keepsComments: boolean): BoilerplateLevel | undefined {
	if (POST_CLASS.test(label)) return Boilerplate.none;
	const words = label
		.slice(0, MAX_LABEL_LENGTH)
		.replace(DESCRIBING_CLASS, "")
		.replace(/([a-z])([A-Z])/g, "$1 $2")
		.toLowerCase()
		.split(/[^a-z]+/);
	const phrase = words.join(" ");
	const has = (list: Set<string>): boolean => words.some((word) => list.has(word));
	if (has(CONSENT_WORDS) || (!keepsComments && COMMENTS.test(phrase))) return Boilerplate.certain;
	if (has(LIKELY_WORDS) || LIKELY_STEMS.test(phrase)) return Boilerplate.likely;
	if (has(SUSPECT_WORDS)) return Boilerplate.suspect;
	return has(NOTE_WORDS) ? Boilerplate.none : undefined;
}
