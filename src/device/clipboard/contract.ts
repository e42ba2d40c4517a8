import type { PlainFile } from "@/src/types/plain-file";

export interface ClipboardContent {
	text: string;
	html: string | null;
	/** It holds a picture and no text. */
	isPicture?: boolean;
}

/** Each call rejects when the system refuses it. */
export interface Clipboard {
	/** An empty clipboard gives empty text. A refused paste rejects with an `OwnerError`. */
	read(): Promise<ClipboardContent>;
	writeText(text: string): Promise<void>;
	writeImage(file: PlainFile): Promise<void>;
}
