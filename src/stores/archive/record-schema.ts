import * as z from "zod/mini";

/** Ids and extensions become parts of a path, so they can hold no dot and no separator. */
const id = z.string().check(z.regex(/^[a-z\d-]{1,64}$/));
const extension = z.string().check(z.regex(/^[a-z\d]{1,8}$/));
const date = z.iso.datetime({ precision: 3 });
const count = z.int().check(z.nonnegative());
const text = z.nullable(z.string());
const number = z.nullable(z.number());
const file = z.object({ extension, size: count });

const block = z.object({
	id,
	order: count,
	type: z.enum(["text", "image", "pdf", "location", "voice"]),
	text,
	file: z.nullable(file),
	/** In place of `file`, when that was damaged. Its bytes do not follow. */
	lostFile: z.optional(file),
	fileName: text,
	mimeType: text,
	width: number,
	height: number,
	pageCount: number,
	lat: number,
	lng: number,
	placeLabel: text,
	durationMs: number,
	ocrText: text,
	pageStarts: z._default(z.nullable(z.array(count)), null),
	createdAt: date,
});

const entry = z.object({
	id,
	kind: z.enum(["answer", "article", "notebook", "link"]),
	title: z.string(),
	bodyMd: z.string(),
	sourceUrl: text,
	sourceLabel: text,
	state: z.enum(["ready", "pending", "failed"]),
	pinned: z.boolean(),
	tags: z.array(z.string()),
	byline: text,
	remark: text,
	tries: count,
	failureReason: text,
	textHash: text,
	createdAt: date,
	updatedAt: date,
	original: z._default(text, null),
	hasAutoTitle: z._default(z.boolean(), false),
	readingPlace: z._default(count, 0),
});

/** Fields that it does not name are dropped. Those with a default are absent from format 1. */
export const recordSchema = z.object({ entry, blocks: z.array(block) });

export type ArchiveRecord = z.infer<typeof recordSchema>;
export type ArchivedBlock = z.infer<typeof block>;
