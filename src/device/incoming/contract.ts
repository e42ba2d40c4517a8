import type { PlainFile } from "@/src/types/plain-file";

export interface ReceivedFile extends PlainFile {
	/** Deletes the app's plaintext copy, which is spared from sweeps until then. */
	discard(): Promise<void>;
}

export type Share =
	| { kind: "text"; text: string }
	| { kind: "files"; files: ReceivedFile[] }
	/** The other app sent something that the system could not hand over. */
	| { kind: "unreadable" };

/** What other apps send through the system's share sheet. */
export interface Incoming {
	/** Reports each share once and in order, beginning with one that launched the app. */
	watch(listener: (share: Share) => void): () => void;
}
