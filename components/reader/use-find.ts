import { useEffect, useMemo, useState } from "react";
import { useOpeningQuery } from "@/hooks/navigation";
import { runInBackground } from "@/hooks/run-in-background";
import { type Mark, NO_MARKS } from "@/src/markdown/marks";
import type { Reading } from "@/src/markdown/reading";
import { rowText } from "@/src/markdown/rows";
import { findMatches } from "@/src/search/matches";
import type { TextRange } from "@/src/types/text-range";
import type { Steps } from "@/src/utils/steps";

interface Match extends TextRange {
	row: number;
}

interface Found {
	reading: Reading;
	byRow: TextRange[][];
	matches: Match[];
	index: number;
}

interface Find {
	query: string;
	/** Whether its bar shows: when the owner asked for it, or a search has matches here. */
	isOpen: boolean;
	isAskedFor: boolean;
	/** Null while they are still being counted. */
	count: number | null;
	index: number;
	/** A new object after every step, even when there is only one match. */
	current: Match | null;
	marksOf(row: number): Mark[];
	/** Goes round at either end. */
	step(by: 1 | -1): void;
	type(text: string): void;
	close(): void;
}

function* findAll({ rows, document }: Reading, query: string): Steps<TextRange[][]> {
	const byRow: TextRange[][] = [];
	for (const row of rows) {
		byRow.push(findMatches(rowText(row, document.definitions), query));
		yield;
	}
	return byRow;
}

/** The matches in an entry of the search that opened it, or of what the owner types in Find. */
export function useFind(entryId: string, reading: Reading, isWhole: boolean): Find {
	const [query, setQuery] = useState(useOpeningQuery(entryId));
	const [isAskedFor, setAskedFor] = useState(false);
	const [latest, setFound] = useState<Found | null>(null);
	useEffect(() => {
		if (!query || !isWhole) return;
		return runInBackground(findAll(reading, query), (byRow) => {
			const matches = byRow.flatMap((ranges, row) => ranges.map((range) => ({ ...range, row })));
			setFound({ reading, byRow, matches, index: 0 });
		});
	}, [reading, isWhole, query]);

	const found = query && latest?.reading === reading ? latest : null;
	const count = query ? (found?.matches.length ?? null) : 0;
	const current = useMemo(() => {
		const match = found?.matches[found.index];
		return match ? { ...match } : null;
	}, [found]);
	return {
		query,
		isOpen: isAskedFor || count !== 0,
		isAskedFor,
		count,
		index: found?.index ?? 0,
		current,
		marksOf(row) {
			const ranges = found?.byRow[row] ?? NO_MARKS;
			if (current?.row !== row) return ranges;
			return ranges.map((range) => ({ ...range, isCurrent: range.start === current.start }));
		},
		step(by) {
			if (found && count) setFound({ ...found, index: (found.index + by + count) % count });
		},
		type(text) {
			setAskedFor(true);
			setQuery(text);
		},
		close() {
			setAskedFor(false);
			setQuery("");
			setFound(null);
		},
	};
}
