import { useEffect, useState } from "react";
import type { OpenedResult } from "@/hooks/navigation";
import { runInBackground } from "@/hooks/run-in-background";
import { type Mark, NO_MARKS } from "@/src/markdown/marks";
import { characterOf } from "@/src/markdown/places";
import type { Reading } from "@/src/markdown/reading";
import { rowText } from "@/src/markdown/rows";
import { findAcross, type Passage, type Query } from "@/src/search";
import type { TextRange } from "@/src/types/text-range";
import type { Steps } from "@/src/utils/steps";
import { escapeRegExp } from "@/src/utils/text";

interface Match extends TextRange {
	row: number;
}

interface Found {
	reading: Reading;
	byRow: TextRange[][];
	matches: Match[];
	index: number;
	current: Match | null;
}

interface Sought {
	typed: string;
	query: string | Query;
	/** Where to start, for a result and for typed words. */
	passage?: Passage | null;
	fromRow?: number;
}

const NOTHING: Sought = { typed: "", query: "" };

interface Find extends Pick<Sought, "typed" | "query"> {
	/** Whether its bar shows: when the owner asked for it, or a search has matches here. */
	isOpen: boolean;
	/** Null while they are still being counted. */
	count: number | null;
	index: number;
	/** A new object after every step, even when there is only one match. */
	current: Match | null;
	marksOf(row: number): Mark[];
	/** Goes round at either end. */
	step(by: 1 | -1): void;
	/** What is typed is looked for from this row on. */
	open(row: number): void;
	type(text: string): void;
	close(): void;
}

function onMatch(found: Omit<Found, "index" | "current">, index: number): Found {
	const match = found.matches[index];
	return { ...found, index, current: match ? { ...match } : null };
}

function* textsOf({ rows, document }: Reading): Generator<string> {
	for (const row of rows) yield rowText(row, document.definitions);
}

/** Typed text that starts no word is looked for inside words, as a browser's Find would. */
function* findAll(reading: Reading, query: string | Query): Steps<TextRange[][]> {
	const byRow = yield* findAcross(textsOf(reading), query);
	if (typeof query !== "string" || byRow.some(({ length }) => length > 0)) return byRow;
	const literal = new RegExp(escapeRegExp(query), "gi");
	const inside: TextRange[][] = [];
	for (const text of textsOf(reading)) {
		inside.push(
			Array.from(text.matchAll(literal), ({ index }) => ({
				start: index,
				end: index + query.length,
			})),
		);
		yield;
	}
	return inside;
}

/** The matches in an entry of the result that opened it, or of what the owner types in Find. */
export function useFind(reading: Reading, isWhole: boolean, result?: OpenedResult): Find {
	const [sought, setSought] = useState<Sought>(result ?? NOTHING);
	const [askedAt, setAskedAt] = useState<number | null>(null);
	const [latest, setFound] = useState<Found | null>(null);
	const { typed, query } = sought;
	useEffect(() => {
		const { query, passage, fromRow = 0 } = sought;
		if (!query || !isWhole) return;
		return runInBackground(findAll(reading, query), (byRow) => {
			const matches = byRow.flatMap((ranges, row) => ranges.map((range) => ({ ...range, row })));
			const from = passage ? characterOf(reading, passage) : { row: fromRow, start: 0 };
			const next = matches.findIndex(
				({ row, end }) => row > from.row || (row === from.row && end > from.start),
			);
			setFound(onMatch({ reading, byRow, matches }, Math.max(0, next)));
		});
	}, [reading, isWhole, sought]);

	const found = query && latest?.reading === reading ? latest : null;
	const count = query ? (found?.matches.length ?? null) : 0;
	const current = found?.current ?? null;
	return {
		typed,
		query,
		isOpen: askedAt !== null || count !== 0,
		count,
		index: found?.index ?? 0,
		current,
		marksOf(row) {
			const ranges = found?.byRow[row] ?? NO_MARKS;
			if (current?.row !== row) return ranges;
			return ranges.map((range) => ({ ...range, isCurrent: range.start === current.start }));
		},
		step(by) {
			if (found && count) setFound(onMatch(found, (found.index + by + count) % count));
		},
		open: setAskedAt,
		type(text) {
			const fromRow = askedAt ?? current?.row ?? 0;
			setAskedAt(fromRow);
			setSought({ typed: text, query: text.trim(), fromRow });
		},
		close() {
			setAskedAt(null);
			setSought(NOTHING);
			setFound(null);
		},
	};
}
