import type { Steps } from "@/src/utils/steps";
import { findTag, HEADINGS, hasClass, lineOf, type Tag } from "../html/tree";
import { scanTags } from "../html/walk";
import type { Metadata } from "./metadata";

interface Headline {
	title: string;
	/** The heading that shows the title on the page. */
	heading: Tag | undefined;
}

const SEPARATOR = /(\s+(?:[-–—·•»«›/~]|::?)\s+|\s*[|｜]\s*|\s*_(?=[^ -~]))/;
const NAME_AFTER_DASH = /(?<=.{10}) [-–—](?: [A-ZÀ-ÞА-Я][^\s?!]*){1,3}$/;
const MAX_HEADING_LENGTH = 300;

/** The page's own heading is the best title, when its metadata confirms it. */
export function* findHeadline(root: Tag, metadata: Metadata, url: string): Steps<Headline> {
	const site = [metadata.siteName, ...(url.match(/\/\/([^/:]+)/)?.[1]?.split(".") ?? [])];
	const titles = metadata.titles.map((title) =>
		withoutSite(title.slice(0, 2 * MAX_HEADING_LENGTH), site),
	);
	const headings = (yield* scanTags(root, isHeadline))
		.filter(({ textLength }) => textLength > 0 && textLength < MAX_HEADING_LENGTH)
		.filter(({ name }, index) => index < (name === "h1" ? 2000 : 200))
		.filter((heading) => !isSiteName(lineOf(heading), site) && !findTag(heading, leadsHome));
	const keys = titles.map(keyOf);
	const confirmed = headings.filter((heading) => {
		const key = keyOf(lineOf(heading));
		return (
			key !== "" &&
			keys.some(
				(title) =>
					title.includes(key) &&
					(key.length > title.length / 2 || (heading.name === "h1" && title.startsWith(key))),
			)
		);
	});
	const isTop = ({ name }: Tag): boolean => name === "h1";
	const heading =
		confirmed.find(isTop) ?? confirmed.find(({ name }) => HEADINGS.has(name)) ?? confirmed[0];
	if (heading) return { title: lineOf(heading), heading };
	const tops = headings.filter(isTop);
	const marked = tops.find(({ attributes }) => attributes.itemprop === "headline");
	if (marked) return { title: lineOf(marked), heading: marked };
	const [top] = tops;
	// A page's only main heading is its title, even when search engines are given another.
	if (
		top &&
		(titles.length === 0 ||
			(tops.length === 1 && sharedWords(lineOf(top), metadata.titles.join("")) > 1))
	)
		return { title: lineOf(top), heading: top };
	// With nothing to confirm it, a name after a dash in the browser's title is the site's.
	const [title = ""] = titles;
	const isUncut = titles.length === 1 && title === metadata.titles[0];
	return { title: isUncut ? title.replace(NAME_AFTER_DASH, "") : title, heading: undefined };
}

function leadsHome({ attributes: { href = "" } }: Tag): boolean {
	return /^(?:\/|(?:https?:)?\/\/[^/?]+\/?)$/.test(href);
}

function isHeadline(tag: Tag): boolean {
	return (
		HEADINGS.has(tag.name) ||
		(tag.tagCount === 0 && tag.name !== "a" && hasClass(tag, /title|headline/i))
	);
}

function sharedWords(heading: string, title: string): number {
	const known = keyOf(title.slice(0, 6 * MAX_HEADING_LENGTH));
	return heading.split(" ").filter((word) => word.length > 3 && known.includes(keyOf(word))).length;
}

/** Linked data may describe a story that the page only points to. */
export function isOtherStory(headline: string, title: string): boolean {
	return headline !== "" && keyOf(headline) !== keyOf(title) && sharedWords(title, headline) === 0;
}

/** Its words alone, so that quotes, dashes and case make no difference. */
export function keyOf(text: string): string {
	return text.toLowerCase().replace(/[^a-z\d\u00C0-\u1FFF\u3040-\uD7FF]+/g, "");
}

function isSiteName(text: string, site: string[]): boolean {
	const key = keyOf(text.replace(/^www\.|\.\w{2,3}$/g, ""));
	return site.some((name) => name.length > 2 && keyOf(name) === key);
}

function withoutSite(title: string, site: string[]): string {
	const pieces = title.split(SEPARATOR);
	const mentionsSite = (piece = ""): boolean =>
		isSiteName(piece, site) ||
		(piece.length < 40 &&
			site.some((name) => name.length > 3 && keyOf(piece).includes(keyOf(name))));
	if (pieces.length > 1 && isSiteName(pieces[0] ?? "", site)) return pieces.slice(2).join("");
	// After a bar comes a section or the site. After a dash may come more of the title.
	while (pieces.length > 1) {
		const isBar = /[|｜·•»«]|::/.test(pieces.at(-2) ?? "");
		const rest = pieces.slice(0, -2).join("");
		if (!mentionsSite(pieces.at(-1)) && !(isBar && rest.length * 2 > (pieces.at(-1) ?? "").length))
			break;
		pieces.length -= 2;
	}
	return pieces.join("");
}
