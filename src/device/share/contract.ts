import type { PlainFile } from "@/src/types/plain-file";

/** The system's share sheet. Closing it unused is no error, and no call can tell that it was. */
export interface Share {
	/** Longer text has to go as a file. */
	maxTextLength: number;
	isAvailable(): Promise<boolean>;
	shareText(text: string): Promise<void>;
	/** May resolve before the receiving app has read the file. */
	shareFile(file: PlainFile): Promise<void>;
}
