import { useEffect, useState } from "react";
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
	matches: Match[];
	isComplete: boolean;
}

interface Find {
	/** Null while they are still being counted. */
	count: number | null;
	index: number;
	current: Match | null;
	marksOf(row: number): Mark[];
	/** Goes round at either end. */
	step(by: 1 | -1): void;
}

function* findAll(
	reading: Reading,
	query: string,
	onFirst: (match: Match) => void,
): Steps<Match[]> {
	const matches: Match[] = [];
	for (const [index, row] of reading.rows.entries()) {
		for (const range of findMatches(rowText(row, reading.document.definitions), query)) {
			const match = { ...range, row: index };
			if (matches.push(match) === 1) onFirst(match);
		}
		yield;
	}
	return matches;
}

/** The matches of a search in a text, once all of it is parsed. The first is known before the count. */
export function useFind(reading: Reading, isWhole: boolean, query: string): Find {
	const [latest, setFound] = useState<Found | null>(null);
	const [steps, setSteps] = useState(0);
	useEffect(() => {
		if (!query || !isWhole) return;
		return runInBackground(
			findAll(reading, query, (first) =>
				setFound({ reading, matches: [first], isComplete: false }),
			),
			(matches) => setFound({ reading, matches, isComplete: true }),
		);
	}, [reading, isWhole, query]);

	const found = query && latest?.reading === reading ? latest : null;
	const count = found?.matches.length ?? 0;
	const index = count && ((steps % count) + count) % count;
	const current = found?.matches[index] ?? null;
	return {
		count: !query || found?.isComplete ? count : null,
		index,
		current,
		step: (by) => setSteps(index + by),
		marksOf(at) {
			const row = reading.rows[at];
			if (!query || !row) return NO_MARKS;
			return findMatches(rowText(row, reading.document.definitions), query).map((range) => ({
				...range,
				isCurrent: current?.row === at && current.start === range.start,
			}));
		},
	};
}
