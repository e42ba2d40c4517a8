import type { Db, Sql } from "@/src/device/db/contract";
import { fromRow, type Stored, SUMMARY_COLUMNS } from "@/src/stores/entries/read";
import type { EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";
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
import { type Filters, type Ranked, rankExact, type Tier } from "./exact";
import { loadLanguages } from "./language";
import { Matcher } from "./matches";
import { parseQuery, type Query } from "./parse";
import { marked, type Snippet, snippetOf } from "./snippet";

export interface SearchHit {
	entry: EntrySummary;
	title: Snippet;
	/** The text around the matches, a few lines of a figure, or the preview if only the title matched. */
	snippet: Snippet;
	/** Where the snippet's first match lies. Null unless it is from the entry's text. */
	passage: Passage | null;
	/** What finds the same matches in the entry, close spellings included. */
	query: Query;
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
	after?: SearchCursor | null;
	limit?: number;
}

type HitRow = Stored<EntrySummary> & Source & { key: number };

/** How the texts first write each word of the query, where that is not how it was typed. */
function spellingsIn(texts: string[], matcher: Matcher): string[] {
	const others = matcher.query.flatMap(({ typed }, word) => {
		const text = texts.find((text) => matcher.match(text)[word]?.length) ?? "";
		const [first] = matcher.match(text)[word] ?? [];
		const written = first && text.slice(first.start, first.end);
		return written && fold(written).text !== fold(typed).text ? written : [];
	});
	return [...new Set(others)];
}

function hitOf(
	row: HitRow,
	sections: ReadSection[],
	matcher: Matcher,
	cursor: SearchCursor,
): SearchHit {
	const { key, remark: _remark, byline: _byline, ...summary } = row;
	const entry = fromRow(summary);
	const about = [...sourceTexts(row), ...entry.tags.map((tag) => `#${tag}`)].join(PASSAGE_BREAK);
	const inText = snippetOf(sections, entry.title, matcher);
	const snippet =
		(inText ?? snippetOf([{ text: about, anchors: [] }], "", matcher))?.snippet ??
		marked(entry.preview, matcher);
	const texts = [snippet.text, entry.title, ...sections.map(({ text }) => text), about];
	return {
		entry,
		title: marked(entry.title, matcher),
		snippet,
		passage: inText?.passage ?? null,
		query: matcher.query,
		spellings: cursor.missing ? spellingsIn(texts, matcher) : [],
		missing: cursor.missing?.get(key) ?? [],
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
	limit: number,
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
	return {
		items: await readHits(sql, page, cursor),
		next: entries.length > 0 ? { ...cursor, entries, tiers, given } : null,
	};
}

async function search(
	sql: Sql,
	{ query: typed, after, limit = 30 }: SearchRequest,
	rank: (query: Query) => Promise<Partial<SearchCursor>>,
): Promise<Page<SearchHit, SearchCursor>> {
	if (after) return readPage(sql, after, limit);
	const query = parseQuery(typed);
	if (query.length === 0) return { items: [], next: null };
	return readPage(sql, { query, given: [], entries: [], tiers: [], ...(await rank(query)) }, limit);
}

/** Entries in which every word of the query starts a word, best first. */
export function searchExact(
	db: Db,
	request: SearchRequest,
): Promise<Page<SearchHit, SearchCursor>> {
	return db.hold((sql) =>
		search(sql, request, async (query) => ({ tiers: await rankExact(sql, query, request) })),
	);
}

/**
 * The other entries that have much of it, also misspelt or in forms of English or of `language`.
 * It takes the database one statement at a time, so that the next search need not wait for it.
 */
export async function searchClose(
	db: Db,
	request: SearchRequest,
	language: string,
): Promise<Page<SearchHit, SearchCursor>> {
	const languages = await loadLanguages(language);
	return search(db, request, (query) => rankClose(db, query, request, languages));
}
