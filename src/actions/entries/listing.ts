import type { SearchCursor, SearchHit } from "@/src/search";
import type { ListCursor } from "@/src/stores/entries/read";
import type { Library } from "@/src/stores/library";
import type { Chip, EntrySummary } from "@/src/types/entry";
import type { Page } from "@/src/types/page";
import { listEntries } from "./entries";
import { searchLibrary } from "./search";

/** A search starts this long after the last key. */
export const TYPING_PAUSE_MS = 250;

/** What the home screen shows. With no query, the library in its own order. */
export interface Listing {
	query: string;
	chip: Chip;
	tag: string | null;
}

export type LibraryRow = SearchHit;

export interface RowPage {
	rows: LibraryRow[];
	readNext: ((limit: number) => Promise<RowPage>) | null;
}

function unmarked(entry: EntrySummary): LibraryRow {
	return {
		entry,
		title: { text: entry.title, marks: [] },
		snippet: { text: entry.preview, marks: [] },
		passage: null,
		query: [],
		isClose: false,
		spellings: [],
		missing: [],
	};
}

async function pageOf<Cursor>(
	read: (after: Cursor | null, limit: number) => Promise<Page<LibraryRow, Cursor>>,
	limit: number,
	after: Cursor | null = null,
): Promise<RowPage> {
	const { items, next } = await read(after, limit);
	return { rows: items, readNext: next === null ? null : (more) => pageOf(read, more, next) };
}

export function readRows(library: Library, listing: Listing, first: number): Promise<RowPage> {
	if (listing.query) {
		const language = Intl.DateTimeFormat().resolvedOptions().locale;
		return pageOf<SearchCursor>(
			(after, limit) => searchLibrary(library, { ...listing, language, after, limit }),
			first,
		);
	}
	return pageOf<ListCursor>(async (after, limit) => {
		const { items, next } = await listEntries(library, { ...listing, after, limit });
		return { items: items.map(unmarked), next };
	}, first);
}
