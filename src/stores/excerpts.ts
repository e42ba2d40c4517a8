import type { Sql } from "@/src/device/db/contract";
import { hasWord } from "@/src/search/matches";
import type { QueryWord } from "@/src/search/query";
import { followRecipe } from "@/src/search/recipe";
import type { Excerpt } from "@/src/search/snippet";
import { KEYS_PER_SLOT, listFor, positionIn } from "./pieces";

/** How many pieces are looked through for words that a snippet can do without. */
const GLANCE = 20;
const PIECES_PER_READ = 8;

/** A request for the first piece of an entry that has these words, one after the other. */
export interface Wanted {
	slot: number;
	pieceCount: number;
	words: QueryWord[];
	/** Whether to read on, to the entry's end if need be. */
	isNeeded: boolean;
}

interface PieceRow {
	key: number;
	text: string;
	recipe: string;
}

function excerptOf({ key, text, recipe }: PieceRow): Excerpt {
	return { position: key % KEYS_PER_SLOT, plain: followRecipe(text, recipe) };
}

/** For each request, the key before which its words do not all occur. */
async function readStarts(sql: Sql, requests: Wanted[]): Promise<number[]> {
	const listKey = ({ slot, pieceCount }: Wanted, { text, unspaced, parts }: QueryWord): number => {
		const list = unspaced || parts.length > 0 ? null : listFor(text, pieceCount);
		return list === null ? 0 : slot * KEYS_PER_SLOT + list;
	};
	const keys = requests.flatMap((wanted) => wanted.words.map((word) => listKey(wanted, word)));
	const rows = keys.some(Boolean)
		? await sql.all<{ key: number; words: string }>(
				"SELECT p.key, words FROM json_each(?) CROSS JOIN search_words p ON p.key = value",
				[JSON.stringify(keys.filter(Boolean))],
			)
		: [];
	const lists = new Map(rows.map(({ key, words }) => [key, words]));
	return requests.map((wanted) => {
		const positions = wanted.words.map((word) =>
			positionIn(lists.get(listKey(wanted, word)) ?? "", word.text),
		);
		return wanted.slot * KEYS_PER_SLOT + Math.max(...positions);
	});
}

/** LIKE ignores case only in ASCII, so another script's capital is left to a wildcard. */
function patternFor(words: QueryWord[]): string {
	const spellings = words.map(({ typed, unspaced }) =>
		unspaced ? typed : typed.replace(/^[\xc0-\u058f](?=..)|[-.'’]/g, "_"),
	);
	return `%${spellings.join(" ")}%`;
}

/** SQLite looks for the words as they were typed, so that few pieces are brought to JavaScript. */
async function readLikely(
	sql: Sql,
	requests: Wanted[],
	starts: number[],
): Promise<Map<number, Excerpt>> {
	const probes = requests.map(({ slot, words, isNeeded }, index) => {
		const first = starts[index] ?? 0;
		return [first, isNeeded ? (slot + 1) * KEYS_PER_SLOT : first + GLANCE, patternFor(words)];
	});
	const rows = await sql.all<PieceRow>(
		`WITH probes (first, beyond, pattern) AS MATERIALIZED (
			SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
		) SELECT key, text, recipe FROM probes CROSS JOIN search_pieces ON key = (
			SELECT key FROM search_pieces WHERE key >= first AND key < beyond
			AND (text LIKE pattern OR recipe LIKE pattern) ORDER BY key LIMIT 1)`,
		[JSON.stringify(probes)],
	);
	return new Map(rows.map((row) => [Math.floor(row.key / KEYS_PER_SLOT), excerptOf(row)]));
}

async function readOn(
	sql: Sql,
	{ slot, pieceCount }: Wanted,
	start: number,
	suits: (excerpt: Excerpt) => boolean,
): Promise<Excerpt | undefined> {
	const beyond = slot * KEYS_PER_SLOT + pieceCount;
	for (let first = start; first < beyond; ) {
		// Twice as far each time, so that a long entry takes few reads.
		const next = Math.min(beyond, first + Math.max(PIECES_PER_READ, first - start));
		const rows = await sql.all<PieceRow>(
			"SELECT key, text, recipe FROM search_pieces WHERE key >= ? AND key < ? ORDER BY key",
			[first, next],
		);
		const found = rows.map(excerptOf).find(suits);
		if (found) return found;
		first = next;
	}
	return undefined;
}

/** The piece found for each slot. There is at most one request for a slot. */
export async function readExcerpts(sql: Sql, requests: Wanted[]): Promise<Map<number, Excerpt>> {
	const found = new Map<number, Excerpt>();
	if (requests.length === 0) return found;
	const starts = await readStarts(sql, requests);
	const likely = await readLikely(sql, requests, starts);
	for (const [index, wanted] of requests.entries()) {
		const suits = ({ plain }: Excerpt): boolean =>
			wanted.words.every((word) => hasWord(plain, word));
		let excerpt = likely.get(wanted.slot);
		if (!excerpt || !suits(excerpt)) {
			excerpt = wanted.isNeeded ? await readOn(sql, wanted, starts[index] ?? 0, suits) : undefined;
		}
		if (excerpt) found.set(wanted.slot, excerpt);
	}
	return found;
}
