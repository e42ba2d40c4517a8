import type { Db, Sql } from "@/src/device/db/contract";
import { fromRow, type Stored, SUMMARY_COLUMNS } from "@/src/stores/entries/read";
import type { EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";
import type { Filters } from "../index/read";
import { entryOf } from "../index/tables";
import { fold } from "../text/fold";
import {
	PASSAGE_BREAK,
	type Passage,
	type ReadSection,
	type Section,
	type Source,
	sourceTexts,
} from "../text/passages";
import { type CloseRanking, rankClose } from "./close";
import { type Ranked, rankExact, type Tier } from "./exact";
import { loadLanguages } from "./language";
import { type Match, Matcher } from "./matches";
import { parseQuery, type Query } from "./parse";
import { type MatchedSection, marked, matchSection, type Snippet, snippetOf } from "./snippet";

export interface SearchHit {
	entry: EntrySummary;
	title: Snippet;
	/** The text around the matches, a few lines of a figure, or the preview if only the title matched. */
	snippet: Snippet;
	/** Where the snippet's first match lies. Null unless it is from the entry's text. */
	passage: Passage | null;
	/** What finds the same matches in the entry, close spellings included. */
	query: Query;
	isClose: boolean;
	/** In a close match, the entry's words that stood in for typed ones, and the typed ones it lacks. */
	spellings: string[];
	missing: string[];
}

/** Where a search has got to: what it looks for, the entries it has given, and those still to come. */
export interface SearchCursor extends Partial<Pick<CloseRanking, "missing">> {
	query: Query;
	given: number[];
	entries: Ranked[];
	tiers: Tier[];
}

export interface SearchRequest extends Filters {
	query: string;
	/** A BCP 47 tag. With it, close matches follow the exact ones, in forms of English or of this language. */
	language?: string;
	after?: SearchCursor | null;
	limit?: number;
}

type HitRow = Stored<EntrySummary> & Source & { key: number };

/** How the texts first write each word of the query, where that is not how it was typed. */
function spellingsIn(texts: { text: string; matches: Match[][] }[], query: Query): string[] {
	const others = query.flatMap(({ typed }, word) => {
		const { text, matches } = texts.find(({ matches }) => matches[word]?.length) ?? {};
		const first = matches?.[word]?.[0];
		const written = first && text?.slice(first.start, first.end);
		return written && written !== typed && fold(written).text !== fold(typed).text ? written : [];
	});
	return [...new Set(others)];
}

/** The index has no token for the `gluten` of `gluten-free`, which the text shows all the same. */
function lackedBy(texts: MatchedSection[], unindexed: string[], query: Query): string[] {
	const found = query.filter((_, word) => texts.some(({ matches }) => matches[word]?.length));
	return unindexed.filter((word) => !found.some(({ typed }) => typed === word));
}

function hitOf(
	row: HitRow,
	sections: ReadSection[],
	matcher: Matcher,
	{ query, missing }: SearchCursor,
): SearchHit {
	const { key, remark: _remark, byline: _byline, ...summary } = row;
	const entry = fromRow(summary);
	const matched = (text: string): MatchedSection =>
		matchSection({ text, anchors: [] }, "", matcher);
	const title = matched(entry.title);
	const texts = sections.map((section) => matchSection(section, entry.title, matcher));
	const about = matched(
		[...sourceTexts(row), ...entry.tags.map((tag) => `#${tag}`)].join(PASSAGE_BREAK),
	);
	const inText = snippetOf(texts, title.matches, matcher);
	const snippet =
		(inText ?? snippetOf([about], [], matcher))?.snippet ??
		marked(entry.preview, matcher.match(entry.preview));
	return {
		entry,
		title: marked(entry.title, title.matches),
		snippet,
		passage: inText?.passage ?? null,
		query,
		isClose: !!missing,
		spellings: missing ? spellingsIn([matched(snippet.text), title, ...texts, about], query) : [],
		missing: missing ? lackedBy([title, ...texts, about], missing(key), query) : [],
	};
}

async function readHits(sql: Sql, ranked: Ranked[], cursor: SearchCursor): Promise<SearchHit[]> {
	const rows = await sql.all<HitRow>(
		`SELECT key, ${SUMMARY_COLUMNS}, remark, byline FROM entries
		WHERE key IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(ranked.map(([section]) => entryOf(section)))],
	);
	const sections = await sql.all<Section & { id: number }>(
		`SELECT id, text, anchors FROM search_sections
		WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id DESC`,
		[JSON.stringify(ranked.flat())],
	);
	const matcher = new Matcher(cursor.query);
	return ranked.flatMap((ids) => {
		const row = rows.find(({ key }) => key === entryOf(ids[0]));
		const own = sections
			.filter(({ id }) => ids.includes(id))
			.map(({ text, anchors }) => ({ text, anchors: JSON.parse(anchors) }));
		return row ? hitOf(row, own, matcher, cursor) : [];
	});
}

async function readPage(
	sql: Sql,
	cursor: SearchCursor,
	{ limit = 30, language }: SearchRequest,
): Promise<Page<SearchHit, SearchCursor>> {
	const seen = new Set(cursor.given);
	const isNew = ([section]: Ranked): boolean => seen.size < seen.add(entryOf(section)).size;
	let entries = cursor.entries.filter(isNew);
	const tiers = [...cursor.tiers];
	while (tiers[0] && entries.length <= limit) {
		entries = entries.concat((await tiers[0](sql)).filter(isNew));
		tiers.shift();
	}
	const page = entries.splice(0, limit);
	const given = cursor.given.concat(page.map(([section]) => entryOf(section)));
	const hasMore = entries.length > 0 || (language !== undefined && !cursor.missing);
	return {
		items: page.length > 0 ? await readHits(sql, page, cursor) : [],
		next: hasMore ? { ...cursor, entries, tiers, given } : null,
	};
}

/**
 * The entries in which every word of the query starts a word, best first. The others that have much
 * of it, in some spelling, start on a page of their own, so that the exact ones never wait for them.
 */
export async function search(
	db: Db,
	request: SearchRequest,
): Promise<Page<SearchHit, SearchCursor>> {
	const { after, language = "en" } = request;
	if (after?.entries.length === 0) {
		// These take the database one statement at a time, so that the next search need not wait.
		const languages = await loadLanguages(language);
		const ranking = await rankClose(db, after.query, after.given, request, languages);
		return readPage(db, { ...after, ...ranking }, request);
	}
	if (after) return db.hold((sql) => readPage(sql, after, request));
	const query = parseQuery(request.query);
	if (query.length === 0) return { items: [], next: null };
	const tiers = rankExact(query, request);
	return db.hold((sql) => readPage(sql, { query, given: [], entries: [], tiers }, request));
}
