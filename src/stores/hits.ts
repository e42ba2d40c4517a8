import type { Sql } from "@/src/device/db/contract";
import { withoutTitle } from "@/src/markdown/preview";
import { hasWord } from "@/src/search/matches";
import { type Source, sourcePassages } from "@/src/search/passages";
import type { Query } from "@/src/search/query";
import { type Excerpt, joined, marked, type Snippet, snippetOf } from "@/src/search/snippet";
import type { EntrySummary } from "@/src/types/entry";
import { fromRow, type Stored, SUMMARY_COLUMNS } from "./entries/read";
import { readExcerpts, type Wanted } from "./excerpts";
import type { Match } from "./ranking";

/** A row has room for this many places in the text. */
const SHOWN_WORDS = 3;
/** Each place costs a read of its own, so after a screenful of rows a snippet comes from one. */
const ROWS_WITH_EVERY_PLACE = 8;

export interface SearchHit {
	entry: EntrySummary;
	title: Snippet;
	/** The text around the matches, or the entry's preview when only its title matched. */
	snippet: Snippet;
}

interface HitRow extends Stored<EntrySummary>, Source {
	slot: number;
	pieceCount: number;
}

/** A hit whose snippet is being gathered. */
interface Draft {
	entry: EntrySummary;
	/** Where the entry came from, and its tags. */
	about: string;
	/** The longest words that the title does not show, or if it shows them all, the longest. */
	words: Query;
	/** What is still to be looked for in the text, in turn. */
	requests: Wanted[];
	excerpts: Excerpt[];
	slot: number;
}

function draftOf(row: HitRow, query: Query, hasPhrase: boolean): Draft {
	const { slot, pieceCount, remark: _remark, byline: _byline, ...summary } = row;
	const entry = fromRow(summary);
	const about = [...sourcePassages(row), ...entry.tags.map((tag) => `#${tag}`)].join("\n");
	const unseen = query.filter((word) => !hasWord(entry.title, word));
	const words = [...(unseen.length > 0 ? unseen : query)]
		.sort((a, b) => b.text.length - a.text.length)
		.slice(0, SHOWN_WORDS);
	const requests = words.map((word) => {
		const isNeeded = unseen.length > 0 && !hasWord(about, word);
		return { slot, pieceCount, words: [word], isNeeded };
	});
	if (hasPhrase) requests.unshift({ slot, pieceCount, words: query, isNeeded: false });
	return { entry, about, words, requests, excerpts: [], slot };
}

function nextRequest({ requests, excerpts }: Draft): Wanted | undefined {
	const isMet = ({ words }: Wanted): boolean =>
		excerpts.some(({ plain }) => words.every((word) => hasWord(plain, word)));
	while (requests[0] && isMet(requests[0])) requests.shift();
	return requests.shift();
}

/** Each round asks once for all the hits, since every call to the database has its price. */
async function gatherExcerpts(sql: Sql, drafts: Draft[]): Promise<void> {
	while (drafts.some(({ requests }) => requests.length > 0)) {
		const requests = drafts.flatMap((draft) => nextRequest(draft) ?? []);
		const found = await readExcerpts(sql, requests);
		for (const [index, draft] of drafts.entries()) {
			const excerpt = found.get(draft.slot);
			if (!excerpt) continue;
			draft.excerpts.push(excerpt);
			if (index >= ROWS_WITH_EVERY_PLACE) draft.requests = [];
		}
	}
}

function hitOf({ entry, about, words, excerpts }: Draft, query: Query): SearchHit {
	const text = withoutTitle(joined(excerpts), entry.title);
	const snippet = snippetOf(text, words, query) ?? snippetOf(about, words, query);
	return {
		entry,
		title: marked(entry.title, query),
		snippet: snippet ?? marked(entry.preview, query),
	};
}

/** The rows to show for ranked matches, in their order. */
export async function readHits(sql: Sql, matches: Match[], query: Query): Promise<SearchHit[]> {
	const rows = await sql.all<HitRow>(
		`SELECT key AS slot, ${SUMMARY_COLUMNS}, remark, byline, pieceCount FROM entries JOIN search_entries USING (key)
		WHERE key IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(matches.map(({ slot }) => slot))],
	);
	const rowAt = new Map(rows.map((row) => [row.slot, row]));
	const drafts = matches.flatMap(({ slot, hasPhrase }) => {
		const row = rowAt.get(slot);
		return row ? draftOf(row, query, hasPhrase) : [];
	});
	await gatherExcerpts(sql, drafts);
	return drafts.map((draft) => hitOf(draft, query));
}
