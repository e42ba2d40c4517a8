import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { savePaste } from "@/src/actions/capture/paste";
import { type Listing, readRows } from "@/src/actions/entries/listing";
import { draftOf } from "@/src/capture/paste/read-paste";
import { nodeStorage } from "@/src/device/storage/node";
import type { Library } from "@/src/stores/library";
import { finish } from "@/src/utils/steps";
import { requireLibrary } from "../require-library";

const ROWS = 10;

interface RecallSet {
	entries: { id: string; text: string }[];
	queries: { id: string; query: string }[];
}

/** The ids of the first rows that the screen shows: the matches, then the close ones. */
async function firstRows(library: Library, query: string): Promise<string[]> {
	const listing: Listing = { query, chip: "all", tag: null };
	const { rows, readNext } = await readRows(library, listing, ROWS);
	if (readNext && rows.length < ROWS) rows.push(...(await readNext(ROWS - rows.length)).rows);
	return rows.map(({ entry }) => entry.id);
}

/** Pastes and saves every answer in one real library, and searches it for each query. */
export async function evaluate(path: string): Promise<Record<string, unknown>> {
	const { entries, queries }: RecallSet = JSON.parse(gunzipSync(readFileSync(path)).toString());
	const library = await requireLibrary(nodeStorage());
	try {
		const names = new Map<string, string>();
		for (const { id, text } of entries) {
			const { cleaned } = finish(draftOf({ text, html: null }));
			names.set(await savePaste(library, { ...cleaned, source: "AI chat" }), id);
		}
		const results: Record<string, unknown> = {};
		for (const { id, query } of queries) {
			results[id] = (await firstRows(library, query)).map((saved) => names.get(saved));
		}
		return results;
	} finally {
		await library.close();
	}
}
