const ENTRIES = `
CREATE TABLE entries (
	-- Rises with updatedAt, and is the entry's rowid in the search index.
	slot INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	kind TEXT NOT NULL,
	title TEXT NOT NULL,
	preview TEXT NOT NULL,
	sourceUrl TEXT,
	sourceLabel TEXT,
	state TEXT NOT NULL,
	pinned INTEGER NOT NULL,
	tags TEXT NOT NULL,
	hasPdf INTEGER NOT NULL,
	hasMedia INTEGER NOT NULL,
	pieceCount INTEGER NOT NULL,
	byline TEXT,
	remark TEXT,
	tries INTEGER NOT NULL,
	failureReason TEXT,
	textHash TEXT,
	createdAt TEXT NOT NULL,
	updatedAt TEXT NOT NULL
);
CREATE INDEX entries_all ON entries (pinned, updatedAt);
CREATE INDEX entries_answers ON entries (pinned, updatedAt) WHERE kind = 'answer';
CREATE INDEX entries_articles ON entries (pinned, updatedAt) WHERE kind IN ('article', 'link');
CREATE INDEX entries_notebooks ON entries (pinned, updatedAt) WHERE kind = 'notebook';
CREATE INDEX entries_pdfs ON entries (pinned, updatedAt) WHERE hasPdf;
CREATE INDEX entries_media ON entries (pinned, updatedAt) WHERE hasMedia;
CREATE INDEX entries_by_url ON entries (sourceUrl) WHERE sourceUrl IS NOT NULL;

-- A body is its pieces joined in order. A key is the entry's slot times 65,536, plus a position.
-- The recipe makes plain text of the piece. A notebook's pieces have only that, for its blocks.
CREATE TABLE pieces (key INTEGER PRIMARY KEY, text TEXT NOT NULL, recipe TEXT NOT NULL)`;

const COUNTS_AND_TAGS = `
CREATE TABLE entry_counts (
	kind TEXT NOT NULL,
	hasPdf INTEGER NOT NULL,
	hasMedia INTEGER NOT NULL,
	total INTEGER NOT NULL,
	PRIMARY KEY (kind, hasPdf, hasMedia)
) WITHOUT ROWID;

CREATE TABLE tags (
	name TEXT NOT NULL,
	entryId TEXT NOT NULL,
	PRIMARY KEY (name, entryId)
) WITHOUT ROWID;

CREATE TRIGGER entry_added AFTER INSERT ON entries BEGIN
	INSERT INTO entry_counts VALUES (new.kind, new.hasPdf, new.hasMedia, 1)
		ON CONFLICT DO UPDATE SET total = total + 1;
	INSERT INTO tags SELECT value, new.id FROM json_each(new.tags);
END;

CREATE TRIGGER entry_changed AFTER UPDATE OF kind, hasPdf, hasMedia, tags ON entries BEGIN
	UPDATE entry_counts SET total = total - 1
		WHERE (kind, hasPdf, hasMedia) = (old.kind, old.hasPdf, old.hasMedia);
	DELETE FROM tags WHERE entryId = old.id AND name IN (SELECT value FROM json_each(old.tags));
	INSERT INTO entry_counts VALUES (new.kind, new.hasPdf, new.hasMedia, 1)
		ON CONFLICT DO UPDATE SET total = total + 1;
	INSERT INTO tags SELECT value, new.id FROM json_each(new.tags);
END;

CREATE TRIGGER entry_deleted AFTER DELETE ON entries BEGIN
	UPDATE entry_counts SET total = total - 1
		WHERE (kind, hasPdf, hasMedia) = (old.kind, old.hasPdf, old.hasMedia);
	DELETE FROM tags WHERE entryId = old.id AND name IN (SELECT value FROM json_each(old.tags));
END`;

const BLOCKS = `
CREATE TABLE blocks (
	id TEXT NOT NULL UNIQUE,
	entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
	"order" INTEGER NOT NULL,
	-- Set while the block's deletion can still be undone.
	removedAt TEXT,
	type TEXT NOT NULL,
	filePath TEXT,
	fileName TEXT,
	mimeType TEXT,
	sizeBytes INTEGER,
	width INTEGER,
	height INTEGER,
	pageCount INTEGER,
	lat REAL,
	lng REAL,
	placeLabel TEXT,
	durationMs INTEGER,
	createdAt TEXT NOT NULL,
	ocrText TEXT,
	text TEXT
);
CREATE INDEX blocks_in_order ON blocks (entryId, "order");
CREATE INDEX blocks_removed ON blocks (removedAt) WHERE removedAt IS NOT NULL;

CREATE TABLE page_previews (
	blockId TEXT NOT NULL REFERENCES blocks (id) ON DELETE CASCADE,
	page INTEGER NOT NULL,
	jpeg BLOB NOT NULL,
	UNIQUE (blockId, page)
);

-- Media files that no block owns: being written, or waiting to be deleted.
CREATE TABLE loose_files (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TRIGGER file_claimed AFTER INSERT ON blocks BEGIN
	DELETE FROM loose_files WHERE path = new.filePath;
END;

CREATE TRIGGER file_released AFTER DELETE ON blocks WHEN old.filePath IS NOT NULL BEGIN
	INSERT OR IGNORE INTO loose_files VALUES (old.filePath);
END`;

const SEARCH = `
CREATE VIRTUAL TABLE search_index USING fts5 (
	tokens, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '+#.^=%:'"
);
-- Small enough to fit an encrypted page, which the default is not.
INSERT INTO search_index (search_index, rank) VALUES ('pgsz', 3940);

-- For a long entry, a line for each piece with the words that it is the first to use.
CREATE TABLE piece_words (key INTEGER PRIMARY KEY, words TEXT NOT NULL);

CREATE TABLE search_state (tokenizer INTEGER NOT NULL, holdsDeletedWords INTEGER NOT NULL);
INSERT INTO search_state VALUES (1, 0)`;

const SETTINGS = `
CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID`;

export const FORMAT_1 = [ENTRIES, COUNTS_AND_TAGS, BLOCKS, SEARCH, SETTINGS].join(";");
