import { OwnerError } from "@/src/utils/errors";

/** PDFKit, Android's renderer and pdf.js all word a locked file's error with "password". */
export function refusePdf(error: unknown): never {
	throw new OwnerError(
		/password (required|given)/i.test(String(error))
			? "This PDF is protected by a password. Save a copy without one and add that."
			: "This file is damaged or is not a PDF",
	);
}
