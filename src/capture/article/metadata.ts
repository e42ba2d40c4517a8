import { decodeHTMLStrict } from "entities/decode";
import type { Steps } from "@/src/utils/steps";
import { attributeOf, lineOf, names, type Tag, textOf } from "../html/tree";
import { scanTags } from "../html/walk";
import { resolveAddress } from "../links";

/** What a page says about itself, outside its visible text. */
export interface Metadata {
	/** The best first. Any may carry the site's name. */
	titles: string[];
	siteName: string;
	author: string;
	description: string;
	baseUrl: string;
	/** The article's text as it is given to search engines. It may hold markup. */
	body: string;
	/** The title that is given with that text. */
	headline: string;
	/** Its schema.org types. */
	types: string[];
	/** Whether it calls itself an article. */
	isArticle: boolean;
	/** Whether it calls itself a video or a sound, which has no text to miss. */
	isPlayer: boolean;
	/** Whether it says that it is for paying readers. */
	isPaid: boolean;
}

type Thing = Record<string, unknown>;

const CONTENT_TYPE = /Article|Posting|Question|Report|Review|Recipe|VideoObject/;
/** A drawing is listed so that its own `title` is passed over. */
const SOURCES = names("meta title base script svg");
const MAX_LINKED_DATA_LENGTH = 500_000;

/** Reads the whole tree, since some pages put their `meta` tags far into the body. */
export function* readMetadata(root: Tag, url: string): Steps<Metadata> {
	const meta = new Map<string, string>();
	const things: Thing[] = [];
	const note = (key: string, value: string): void => {
		if (value && !meta.has(key)) meta.set(key, value);
	};
	const itemTypes = new Set<string>();
	const sources = yield* scanTags(root, ({ name, attributes: { itemtype } }) => {
		if (itemtype) itemTypes.add(itemtype);
		return SOURCES.has(name);
	});
	for (const tag of sources) {
		yield;
		const { property, name, itemprop, type } = tag.attributes;
		if (tag.name === "title") note("<title>", lineOf(tag));
		else if (tag.name === "base") note("<base>", attributeOf(tag, "href"));
		else if (type === "application/ld+json") things.push(...thingsIn(textOf(tag)));
		else if (tag.name === "meta") {
			for (const key of [property, name, itemprop]) {
				if (key) note(key.toLowerCase(), plain(attributeOf(tag, "content")));
			}
		}
	}
	const all = (...keys: string[]): string[] => keys.flatMap((key) => meta.get(key) ?? []);
	const work = things.find((thing) => CONTENT_TYPE.test(String(thing["@type"]))) ?? {};
	const authors = [
		namesOf(work.author, things),
		...all("author", "article:author", "dc.creator", "parsely-author", "citation_author"),
	];
	return {
		titles: [...all("og:title", "twitter:title"), plain(work.headline), ...all("<title>")].filter(
			Boolean,
		),
		siteName: all("og:site_name", "application-name")[0] ?? namesOf(work.publisher, things),
		author: authors.find((author) => author && !/^https?:|^@/.test(author)) ?? "",
		description:
			all("og:description", "description", "twitter:description")[0] ?? plain(work.description),
		baseUrl: resolveAddress(meta.get("<base>") ?? url, url) ?? url,
		body: typeof work.articleBody === "string" ? work.articleBody : "",
		headline: plain(work.headline),
		isArticle: meta.get("og:type") === "article" || /Article|Posting/.test(String(work["@type"])),
		isPlayer:
			/^(?:video|music)/.test(meta.get("og:type") ?? "") || meta.get("twitter:card") === "player",
		isPaid: /^false$/i.test(String(work.isAccessibleForFree)),
		types: [...things.map((thing) => String(thing["@type"])), ...itemTypes],
	};
}

function thingsIn(json: string): Thing[] {
	if (json.length > MAX_LINKED_DATA_LENGTH) return [];
	try {
		const things = asThings(JSON.parse(json.replace(/[\n\r\t]/g, " ")));
		return things.flatMap((thing) => [
			thing,
			...asThings(thing["@graph"]),
			...asThings(thing.mainEntity),
		]);
	} catch {
		return [];
	}
}

function asThings(value: unknown): Thing[] {
	return [value].flat().filter((item): item is Thing => typeof item === "object" && item !== null);
}

/** People may be given by name, as objects, or as references to objects elsewhere in the data. */
function namesOf(people: unknown, things: Thing[]): string {
	if (typeof people === "string") return plain(people);
	const found = [people]
		.flat()
		.slice(0, 10)
		.map((person) => {
			const [thing] = asThings(person);
			if (!thing) return plain(person);
			return plain(
				thing.name ??
					things.find((other) => other.name && thing["@id"] && other["@id"] === thing["@id"])?.name,
			);
		});
	return [...new Set(found.filter(Boolean))].join(", ");
}

/** Publishing systems often encode their entities twice. */
function plain(value: unknown): string {
	return typeof value === "string" ? decodeHTMLStrict(value).replace(/\s+/g, " ").trim() : "";
}
