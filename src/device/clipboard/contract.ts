import type { PlainFile } from "@/src/types/plain-file";

export interface ClipboardContent {
	text: string;
	html: string | null;
}

/** Each call rejects when the system refuses it. */
export interface Clipboard {
	read(): Promise<ClipboardContent>;
	writeText(text: string): Promise<void>;
	writeImage(file: PlainFile): Promise<void>;
}
