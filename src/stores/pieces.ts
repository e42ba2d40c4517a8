import type { Sql } from "@/src/device/db/contract";
import type { SearchDocument } from "@/src/search/document";
import { placeholders } from "./sql";

/** A piece's key is its entry's slot times this, plus its position, so it needs no index. */
export const KEYS_PER_SLOT = 65_536;
/** With fewer pieces, reading through them is as quick as looking a word up. */
const LISTED_FROM = 48;
const PIECES_PER_LIST = 3;
/** A word that shares this many letters with an earlier one is looked for from there on. */
const LISTED_LETTERS = 12;
const ROWS_PER_STATEMENT = 64;

const IN_SLOT = "key BETWEEN ? AND ?";

function keysOf(slot: number): [first: number, last: number] {
	return [slot * KEYS_PER_SLOT, (slot + 1) * KEYS_PER_SLOT - 1];
}

async function insertRows(sql: Sql, table: string, rows: (string | number)[][]): Promise<void> {
	for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
		const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
		const values = batch.map((row) => `(${placeholders(row)})`);
		await sql.run(`INSERT INTO ${table} VALUES ${values}`, batch.flat());
	}
}

/** A long entry's words are divided into lists by their first three letters. */
export function listFor(word: string, pieceCount: number): number | null {
	if (pieceCount < LISTED_FROM) return null;
	const start = word.charCodeAt(0) * 961 + word.charCodeAt(1) * 31 + word.charCodeAt(2);
	return Number.isNaN(start) ? null : start % Math.floor(pieceCount / PIECES_PER_LIST);
}

function listed(word: string): string {
	return word.slice(0, LISTED_LETTERS).replace(/[\ud800-\udbff]$/, "");
}

/** A list names the words that each piece is the first to use, and then that piece's position. */
function wordLists(pieces: SearchDocument["pieces"]): Map<number, string> {
	const lists = new Map<number, string>();
	pieces.forEach(({ words }, position) => {
		const added = new Set<number>();
		for (const word of words) {
			const list = listFor(word, pieces.length);
			if (list === null) continue;
			lists.set(list, `${lists.get(list) ?? ""} ${listed(word)}`);
			added.add(list);
		}
		for (const list of added) lists.set(list, `${lists.get(list)}\t${position}`);
	});
	return lists;
}

/** The position of the piece that first uses a word with this start, or 0 if the list has none. */
export function positionIn(list: string, start: string): number {
	const at = list.indexOf(` ${listed(start)}`);
	const tab = at < 0 ? at : list.indexOf("\t", at);
	return tab < 0 ? 0 : Number.parseInt(list.slice(tab + 1, tab + 7), 10);
}

export async function writePieces(
	sql: Sql,
	slot: number,
	{ pieces }: SearchDocument,
): Promise<void> {
	const [first] = keysOf(slot);
	const texts = pieces.map(({ text, recipe }, position) => [first + position, text, recipe]);
	await insertRows(sql, "search_pieces", texts);
	const lists = [...wordLists(pieces)].sort(([a], [b]) => a - b);
	const keyed = lists.map(([list, words]) => [first + list, words]);
	await insertRows(sql, "search_words", keyed);
}

export async function deletePieces(sql: Sql, slot: number): Promise<void> {
	await sql.run(`DELETE FROM search_pieces WHERE ${IN_SLOT}`, keysOf(slot));
	await sql.run(`DELETE FROM search_words WHERE ${IN_SLOT}`, keysOf(slot));
}
