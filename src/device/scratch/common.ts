import type { PlainFile } from "@/src/types/plain-file";

const MAX_STEM_CHARACTERS = 60;

/** A name that every file system takes: no separators, controls or leading dots, under 255 bytes. */
export function safeFileName(name: string): string {
	const cleaned = name
		.replace(
			/[^ -~\u00a0-\ud7ff\ue000-\u{10ffff}]|[\\/:*?"<>|%#^\u202a-\u202e\u2066-\u2069]/gu,
			" ",
		)
		// expo-file-system leaves square brackets unescaped, and Android then cannot parse the address.
		.replace(/[[\]]/g, (bracket) => (bracket === "[" ? "(" : ")"))
		.replace(/\s+/g, " ");
	const extension = /\.[a-z\d]{1,10}$/i.exec(cleaned)?.[0] ?? "";
	const stem = cleaned.slice(0, cleaned.length - extension.length).replace(/^[. ]+/, "");
	const short = Array.from(stem).slice(0, MAX_STEM_CHARACTERS).join("").trim();
	return (short || "file") + extension;
}

export interface SparedFiles {
	spare(file: Pick<PlainFile, "uri">): () => void;
	uris(): string[];
}

/** Several holders may spare one file, and each lets go for itself alone. */
export function sparedFiles(): SparedFiles {
	const holds = new Set<{ uri: string }>();
	return {
		spare({ uri }) {
			const hold = { uri };
			holds.add(hold);
			return () => void holds.delete(hold);
		},
		uris: () => [...holds].map(({ uri }) => uri),
	};
}
