import { useEffect, useRef, useState } from "react";
import { useLibrary } from "@/contexts/library";
import {
	type LibraryRow,
	type Listing,
	type RowPage,
	readRows,
} from "@/src/actions/entries/listing";
import { logError } from "@/src/logger";

const PAGE_SIZE = 30;

interface PagedRows {
	/** What the rows answer. It lags behind the listing asked for, and is null before the first read. */
	listing: Listing | null;
	rows: LibraryRow[];
	failed: boolean;
}

/** A row that has not changed keeps its identity, so that its card is not drawn again. */
function reusing(shown: LibraryRow[], read: LibraryRow[]): LibraryRow[] {
	const known = new Map(shown.map((row) => [row.entry.id, row]));
	return read.map((row) => {
		const before = known.get(row.entry.id);
		return before && JSON.stringify(before) === JSON.stringify(row) ? before : row;
	});
}

/** The library's rows or a search's results, a page at a time, kept current. */
export function usePagedRows(
	{ query, chip, tag }: Listing,
	firstPageSize = PAGE_SIZE,
): PagedRows & { loadMore(): void } {
	const library = useLibrary();
	const [paged, setPaged] = useState<PagedRows>({ listing: null, rows: [], failed: false });
	const more = useRef<() => void>(undefined);

	useEffect(() => {
		const listing = { query, chip, tag };
		let read: RowPage = { rows: [], readNext: null };
		let drawn: LibraryRow[] = [];
		let latest = 0;
		// A list asks for more only once, so the request has to outlast a reload.
		let wanted = firstPageSize;
		function readMissing(): void {
			const missing = wanted - read.rows.length;
			if (missing > 0 && read.readNext) show(read.readNext(missing), read.rows);
		}
		function show(reading: Promise<RowPage>, kept: LibraryRow[]): void {
			latest += 1;
			const turn = latest;
			read = { ...read, readNext: null };
			reading.then(
				({ rows, readNext }) => {
					if (turn !== latest) return;
					read = { rows: [...kept, ...reusing(drawn, rows)], readNext };
					// While more is to come, the list neither shrinks nor says that nothing was found.
					if (!readNext || read.rows.length >= Math.min(wanted, drawn.length || 1)) {
						drawn = read.rows;
						setPaged({ listing, rows: drawn, failed: false });
					}
					readMissing();
				},
				(error) => {
					logError("List or search", error);
					if (turn === latest) setPaged({ listing, rows: read.rows, failed: true });
				},
			);
		}
		// As many rows as were asked for, so that the list keeps its position.
		const reload = (): void => show(readRows(library, listing, wanted), []);
		more.current = () => {
			wanted = drawn.length + PAGE_SIZE;
			readMissing();
		};
		reload();
		const unsubscribe = library.changes.subscribe(reload);
		return () => {
			latest += 1;
			unsubscribe();
		};
	}, [library, query, chip, tag, firstPageSize]);

	return { ...paged, loadMore: () => more.current?.() };
}
