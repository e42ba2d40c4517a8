export type EntryKind = "answer" | "article" | "notebook" | "link";
export type EntryState = "ready" | "pending" | "failed";

export const CHIPS = ["all", "answers", "articles", "notebooks", "pdfs", "media"] as const;
export type Chip = (typeof CHIPS)[number];

export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_LENGTH = 40;
export const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** What a library row shows. It is read without touching the body. */
export interface EntrySummary {
	id: string;
	kind: EntryKind;
	title: string;
	/** The start of the entry as plain text. */
	preview: string;
	sourceUrl: string | null;
	sourceLabel: string | null;
	state: EntryState;
	pinned: boolean;
	tags: string[];
	/** ISO 8601, like every date here. */
	updatedAt: string;
}

export interface Entry extends EntrySummary {
	/** A link card's body is the page's description. A notebook's is empty. */
	bodyMd: string;
	byline: string | null;
	/** The line of text that arrived with a link. */
	remark: string | null;
	tries: number;
	failureReason: string | null;
	/** Of a pasted answer as first saved, or of the title and the text that a page gave. */
	textHash: string | null;
	createdAt: string;
	/** The owner never set the title, so it follows the text. */
	hasAutoTitle: boolean;
	/** The text as it arrived differs from the body, and is kept beside it. */
	hasOriginal: boolean;
	/** Where in the body the owner stopped reading. */
	readingPlace: number;
}
