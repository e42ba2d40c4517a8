import type { PlainFile } from "@/src/types/plain-file";
import type { Picture } from "../images/contract";

/** Pages count from 0. */
export interface PdfDocument {
	pageCount: number;
	/** A JPEG of the page, which the caller discards. */
	pageImage(page: number, longestSide: number): Promise<Picture>;
	/** The text that the page carries as text. Empty for a scan, and wherever it cannot be read. */
	embeddedText(page: number): Promise<string>;
	close(): Promise<void>;
}

export interface Pdf {
	/** Rejects with the cause when the file is damaged or needs a password. */
	open(file: PlainFile): Promise<PdfDocument>;
}
