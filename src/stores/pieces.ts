import type { Sql } from "@/src/device/db/contract";
import type { SearchDocument } from "@/src/search/document";
import type { Piece } from "@/src/search/pieces";
import type { QueryWord } from "@/src/search/query";
import { placeholders } from "./sql";

/** A piece's key is its entry's slot times this, plus its position, so it needs no index. */
export const KEYS_PER_SLOT = 65_536;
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

export async function writePieces(
	sql: Sql,
	slot: number,
	{ pieces }: SearchDocument,
): Promise<void> {
	const [first] = keysOf(slot);
	const texts = pieces.map(({ lead, text }, position) => [first + position, lead, text]);
	await insertRows(sql, "pieces", texts);
	// A search reads the first piece anyway.
	const words = pieces.map((piece, position) => [first + position, piece.words]).slice(1);
	await insertRows(sql, "piece_words", words);
}

export async function deletePieces(sql: Sql, slot: number): Promise<void> {
	await sql.run(`DELETE FROM pieces WHERE ${IN_SLOT}`, keysOf(slot));
	await sql.run(`DELETE FROM piece_words WHERE ${IN_SLOT}`, keysOf(slot));
}

export function readPieces(sql: Sql, slot: number): Promise<Piece[]> {
	return sql.all(`SELECT lead, text FROM pieces WHERE ${IN_SLOT} ORDER BY key`, keysOf(slot));
}

/** A later piece that has this word, if the first piece has not. */
export async function readPieceWith(sql: Sql, slot: number, word: QueryWord): Promise<Piece[]> {
	const firstKey = (table: string, column: string): string =>
		`SELECT key FROM ${table} WHERE ${IN_SLOT} AND instr(${column}, ?) ORDER BY key LIMIT 1`;
	const key = word.unspaced ? firstKey("pieces", "text") : firstKey("piece_words", "words");
	const clues = word.unspaced ? [word.typed] : [word, ...word.parts].map(({ text }) => ` ${text}`);
	for (const clue of clues) {
		const pieces = await sql.all<Piece>(`SELECT lead, text FROM pieces WHERE key = (${key})`, [
			...keysOf(slot),
			clue,
		]);
		if (pieces.length > 0) return pieces;
	}
	return [];
}
