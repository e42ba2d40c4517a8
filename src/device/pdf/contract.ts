import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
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

/** PDFKit, Android's renderer and pdf.js all word a locked file's error with "password". */
export function refusePdf(error: unknown): never {
	throw new OwnerError(
		/password (required|given)/i.test(String(error))
			? "This PDF is protected by a password. Save a copy without one and add that."
			: "This file is damaged or is not a PDF",
		{ cause: error },
	);
}
