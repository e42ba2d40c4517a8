import type { Sql, SqlValue } from "@/src/device/db/contract";
import type { SearchDocument } from "@/src/search/document";
import type { QueryWord } from "@/src/search/query";
import { followRecipe } from "@/src/search/recipe";
import { placeholders } from "./sql";

/** A piece's key is its entry's slot times this, plus its position, so it needs no index. */
export const KEYS_PER_SLOT = 65_536;
const PIECES_PER_LIST = 4;
const MAX_LISTS = 26;
const ROWS_PER_STATEMENT = 32;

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

/** A long entry's words are divided by first letter into this many lists. A short one needs none. */
function listCount(pieceCount: number): number {
	return Math.min(MAX_LISTS, Math.floor(pieceCount / PIECES_PER_LIST));
}

function wordLists(pieces: SearchDocument["pieces"]): string[] {
	const lists = Array.from({ length: listCount(pieces.length) }, () => pieces.map(() => ""));
	// A search reads the first piece anyway.
	for (let position = 1; position < pieces.length && lists.length > 0; position++) {
		for (const word of pieces[position]?.words ?? []) {
			const lines = lists[word.charCodeAt(0) % lists.length] ?? [];
			lines[position] += ` ${word}`;
		}
	}
	return lists.map((lines) => lines.join("\n"));
}

export async function writePieces(
	sql: Sql,
	slot: number,
	{ pieces }: SearchDocument,
): Promise<void> {
	const [first] = keysOf(slot);
	const texts = pieces.map(({ text, recipe }, position) => [first + position, text, recipe]);
	await insertRows(sql, "pieces", texts);
	const lists = wordLists(pieces).map((words, list) => [first + list, words]);
	await insertRows(sql, "piece_words", lists);
}

export async function deletePieces(sql: Sql, slot: number): Promise<void> {
	await sql.run(`DELETE FROM pieces WHERE ${IN_SLOT}`, keysOf(slot));
	await sql.run(`DELETE FROM piece_words WHERE ${IN_SLOT}`, keysOf(slot));
}

export async function readBody(sql: Sql, slot: number): Promise<string> {
	const rows = await sql.all<{ text: string }>(
		`SELECT text FROM pieces WHERE ${IN_SLOT} ORDER BY key`,
		keysOf(slot),
	);
	return rows.map(({ text }) => text).join("");
}

async function readPlain(sql: Sql, condition: string, params: SqlValue[]): Promise<string[]> {
	const rows = await sql.all<{ text: string; recipe: string }>(
		`SELECT text, recipe FROM pieces WHERE ${condition}`,
		params,
	);
	return rows.map(({ text, recipe }) => followRecipe(text, recipe));
}

/** The plain text of each piece after the first. */
export function readLaterPassages(sql: Sql, slot: number): Promise<string[]> {
	const [first, last] = keysOf(slot);
	return readPlain(sql, `${IN_SLOT} ORDER BY key`, [first + 1, last]);
}

/** The plain text of a later piece that has this word, when there is a quick way to tell which. */
export async function readPassageWith(
	sql: Sql,
	{ slot, pieceCount }: { slot: number; pieceCount: number },
	word: QueryWord,
): Promise<string[]> {
	const lists = listCount(pieceCount);
	if (lists === 0) return [];
	const [first, last] = keysOf(slot);
	if (word.unspaced) {
		const condition = `${IN_SLOT} AND instr(text || recipe, ?) ORDER BY key LIMIT 1`;
		return readPlain(sql, condition, [first + 1, last, word.typed]);
	}
	for (const { text } of [word, ...word.parts]) {
		const [list] = await sql.all<{ words: string }>("SELECT words FROM piece_words WHERE key = ?", [
			first + (text.charCodeAt(0) % lists),
		]);
		const position = list?.words.split("\n").findIndex((line) => line.includes(` ${text}`)) ?? -1;
		if (position > 0) return readPlain(sql, "key = ?", [first + position]);
	}
	return [];
}
