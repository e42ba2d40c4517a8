import type { PlainFile } from "@/src/types/plain-file";

export interface ClipboardContent {
	text: string;
	html: string | null;
	/** It holds a picture and no text. */
	isPicture?: boolean;
}

/** Each call rejects when the system refuses it. */
export interface Clipboard {
	/** The most characters that a copy is sure to hold, over all its flavours. */
	maxLength: number;
	/** An empty clipboard gives empty text. A refused paste rejects with an `OwnerError`. */
	read(): Promise<ClipboardContent>;
	/** With `html`, one item holds both flavours as given, and the app that pastes picks one. */
	writeText(text: string, html?: string): Promise<void>;
	writeImage(file: PlainFile): Promise<void>;
}
