import type { Db } from "@/src/device/db/contract";
import { dropTables, readTables } from "@/src/stores/schema/tables";

/** Raise this when the tables change, or any text would give other sections or tokens. */
const INDEX_VERSION = 3;

export const INDEX_PAGE_BYTES = 3940;
const KEY_RANGE = 2 ** 32;

/**
 * A first section has its entry's key, so that most ids are small and close together, which FTS5
 * stores in few bytes. The later ones are negative.
 */
export function sectionId(key: number, position: number): number {
	return key - position * KEY_RANGE;
}

export function entryOf(section: number): number {
	return section >>> 0;
}

/** `entryOf` in SQL. */
export function entrySql(section: string): string {
	return `(${section} & ${KEY_RANGE - 1})`;
}

/** The app makes the tokens, so FTS5 splits only at spaces. The quote is doubled for each string around it. */
const TOKENIZER = "'ascii tokenchars ''!\"#$%&''''()*+,-./:;<=>?@[\\]^_`{|}~'''";

const TABLES = `
CREATE VIRTUAL TABLE search_index USING fts5 (
	text, labels, content = '', contentless_delete = 1, tokenize = ${TOKENIZER}
);
-- The default pgsz does not fit an encrypted page, and one automatic merge can write megabytes.
INSERT INTO search_index (search_index, rank) VALUES ('pgsz', ${INDEX_PAGE_BYTES}), ('automerge', 0);
CREATE VIRTUAL TABLE search_terms USING fts5vocab (search_index, row);
CREATE VIRTUAL TABLE search_term_uses USING fts5vocab (search_index, instance);

CREATE TABLE search_sections (id INTEGER PRIMARY KEY, anchors TEXT NOT NULL, text TEXT NOT NULL);
CREATE TABLE search_entries (
	key INTEGER PRIMARY KEY,
	sectionCount INTEGER NOT NULL,
	textLength INTEGER NOT NULL
);

CREATE TABLE search_state (version INTEGER NOT NULL, entryCount INTEGER NOT NULL);
INSERT INTO search_state VALUES (${INDEX_VERSION}, 0);
CREATE TRIGGER search_entry_added AFTER INSERT ON search_entries BEGIN
	UPDATE search_state SET entryCount = entryCount + 1;
END;
CREATE TRIGGER search_entry_deleted AFTER DELETE ON search_entries BEGIN
	UPDATE search_state SET entryCount = entryCount - 1;
END`;

async function isCurrent(db: Db): Promise<boolean> {
	const tables = await readTables(db, "search_*");
	if (
		!["index", "sections", "entries", "state"].every((name) => tables.includes(`search_${name}`))
	) {
		return false;
	}
	return (await db.all(`SELECT 1 FROM search_state WHERE version = ${INDEX_VERSION}`)).length > 0;
}

/** Leaves an index of this version in the library. A new one is empty until `indexMissing` fills it. */
export async function openIndex(db: Db): Promise<void> {
	if (await isCurrent(db)) return;
	await dropTables(db, "search_*");
	await db.transaction((sql) => sql.exec(TABLES));
}
