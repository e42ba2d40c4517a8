export type BlockType = "text" | "image" | "pdf" | "location" | "voice";

/** One block of a notebook. Fields that its type has no use for are null. */
export interface Block {
	id: string;
	entryId: string;
	order: number;
	type: BlockType;
	text: string | null;
	/** `media/<entryId>/<blockId>.<ext>`, relative because the app's folder can move. */
	filePath: string | null;
	fileName: string | null;
	mimeType: string | null;
	sizeBytes: number | null;
	width: number | null;
	height: number | null;
	pageCount: number | null;
	lat: number | null;
	lng: number | null;
	placeLabel: string | null;
	durationMs: number | null;
	/** Null until recognition has finished; empty when it found nothing. */
	ocrText: string | null;
	/** For a PDF, where each page's text starts in `ocrText`. */
	pageStarts: number[] | null;
	createdAt: string;
}

/** The page of a PDF, counted from 0, that holds this offset of its recognised text. */
export function pageAt({ pageStarts }: Pick<Block, "pageStarts">, offset: number): number {
	return Math.max(0, (pageStarts ?? []).filter((start) => start <= offset).length - 1);
}
