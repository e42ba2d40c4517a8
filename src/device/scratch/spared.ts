import type { PlainFile } from "@/src/types/plain-file";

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
